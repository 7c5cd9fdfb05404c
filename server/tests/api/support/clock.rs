use std::sync::Mutex;

use chrono::{DateTime, NaiveDate, TimeDelta, Utc};
use ledgerline_server::clock::Clock;

/// The UTC date at which a [`TestClock`] starts.
pub const TODAY: NaiveDate = NaiveDate::from_ymd_opt(2026, 10, 15).unwrap();

/// A clock that changes only when a test sets or advances it.
pub struct TestClock(Mutex<DateTime<Utc>>);

impl Default for TestClock {
    fn default() -> Self {
        Self(Mutex::new(TODAY.and_hms_opt(12, 0, 0).unwrap().and_utc()))
    }
}

impl TestClock {
    pub fn set_time(&self, time: DateTime<Utc>) {
        *self.0.lock().unwrap() = time;
    }

    pub fn advance_time(&self, duration: TimeDelta) {
        *self.0.lock().unwrap() += duration;
    }
}

impl Clock for TestClock {
    fn now(&self) -> DateTime<Utc> {
        *self.0.lock().unwrap()
    }
}
