use std::fmt;

use chrono::{Datelike, Days, NaiveDate};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// `YYYY-MM`, from 2000-01 to 2099-12.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, ToSchema, sqlx::Type,
)]
#[serde(try_from = "String", into = "String")]
#[schema(value_type = String)]
#[sqlx(transparent)]
pub struct Month(NaiveDate);

impl Month {
    pub fn from_date(date: NaiveDate) -> Self {
        Self(date - Days::new(date.day0().into()))
    }
}

impl fmt::Display for Month {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        write!(formatter, "{}-{:02}", self.0.year(), self.0.month())
    }
}

impl From<Month> for String {
    fn from(month: Month) -> Self {
        month.to_string()
    }
}

impl TryFrom<String> for Month {
    type Error = &'static str;

    fn try_from(text: String) -> Result<Self, Self::Error> {
        format!("{text}-01")
            .parse()
            .ok()
            .map(Self)
            .filter(|month| (2000..=2099).contains(&month.0.year()) && month.to_string() == text)
            .ok_or("expected a month from 2000-01 to 2099-12")
    }
}
