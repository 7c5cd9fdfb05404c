use chrono::{Days, Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Copy, Serialize, Deserialize, ToSchema, sqlx::Type, Debug)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "frequency", rename_all = "snake_case")]
pub enum Frequency {
    Weekly,
    Fortnightly,
    Monthly,
    Quarterly,
    Yearly,
}

#[derive(Clone, Copy, Serialize, ToSchema)]
pub struct Schedule {
    pub frequency: Frequency,
    /// The first due date.
    pub start_date: NaiveDate,
    /// No later date is due.
    #[schema(required)]
    pub end_date: Option<NaiveDate>,
}

impl Schedule {
    /// Iterates over the due dates in ascending order.
    pub fn iterate_due_dates(self) -> impl Iterator<Item = NaiveDate> {
        (0..)
            .map_while(move |index| self.get_due_date(index))
            .take_while(move |&date| self.end_date.is_none_or(|end_date| date <= end_date))
    }

    /// Counts from `start_date`, so that a short month does not move the later dates.
    fn get_due_date(self, index: u32) -> Option<NaiveDate> {
        let start_date = self.start_date;
        let add_days = |count: u32| start_date.checked_add_days(Days::new(count.into()));
        let add_months = |count| start_date.checked_add_months(Months::new(count));
        match self.frequency {
            Frequency::Weekly => add_days(7 * index),
            Frequency::Fortnightly => add_days(14 * index),
            Frequency::Monthly => add_months(index),
            Frequency::Quarterly => add_months(3 * index),
            Frequency::Yearly => add_months(12 * index),
        }
    }
}
