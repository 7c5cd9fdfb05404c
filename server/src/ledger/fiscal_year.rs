use chrono::{Datelike, Days, Months, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The month in which the school's fiscal year starts, from 1 (January) to 12.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "i16", into = "i16")]
pub struct FiscalYearStart(u8);

impl FiscalYearStart {
    /// Returns the first day of the fiscal year that contains `date`.
    pub fn get_first_day(self, date: NaiveDate) -> NaiveDate {
        let elapsed_months = (date.month() + 12 - u32::from(self.0)) % 12;
        date - Days::new(date.day0().into()) - Months::new(elapsed_months)
    }
}

impl TryFrom<i16> for FiscalYearStart {
    type Error = String;

    fn try_from(month: i16) -> Result<Self, Self::Error> {
        match u8::try_from(month) {
            Ok(month @ 1..=12) => Ok(Self(month)),
            _ => Err(format!("expected a month from 1 to 12, got {month}")),
        }
    }
}

impl From<FiscalYearStart> for i16 {
    fn from(year_start: FiscalYearStart) -> Self {
        year_start.0.into()
    }
}
