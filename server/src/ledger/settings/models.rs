use chrono::{DateTime, NaiveDate, Utc};
use chrono_tz::Tz;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ledger::fiscal_year::FiscalYearStart;
use crate::ledger::month::Month;
use crate::ledger::partial_update::deserialize_nullable;

#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum WeekStart {
    Mon,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct Settings {
    pub school_name: String,
    pub currency: String,
    pub currency_exponent: i16,
    /// An IANA time zone name.
    #[schema(value_type = String)]
    pub time_zone: Tz,
    #[schema(inline)]
    pub week_start: WeekStart,
    pub fiscal_year_start_month: FiscalYearStart,
    /// The approved totals up to and including this date cannot change.
    #[schema(required)]
    pub closed_through_date: Option<NaiveDate>,
    /// The latest value that `closed_through_date` has ever had. It is later after a reopening.
    #[schema(required)]
    pub max_closed_through_date: Option<NaiveDate>,
    pub setup_completed: bool,
    /// Whether admins see the Getting started checklist. Initially `true`.
    pub shows_getting_started: bool,
    /// The date of the accounts' opening amounts. `null` until Balances is set up.
    #[schema(required)]
    pub balances_start_date: Option<NaiveDate>,
    /// The months in which no monthly fee is due, in ascending order.
    pub fee_free_months: Vec<Month>,
}

impl Settings {
    /// Returns the current date in the school's time zone.
    pub fn get_today(&self, now: DateTime<Utc>) -> NaiveDate {
        now.with_timezone(&self.time_zone).date_naive()
    }

    pub fn get_current_month(&self, now: DateTime<Utc>) -> Month {
        Month::from_date(self.get_today(now))
    }

    pub fn check_period_is_open(&self, date: NaiveDate) -> ApiResult<()> {
        match self.closed_through_date {
            Some(closed_through_date) if date <= closed_through_date => {
                let message =
                    format!("date {date} is in the period closed through {closed_through_date}");
                Err(ApiError::validation(
                    ErrorCode::PeriodClosed,
                    "date",
                    message,
                ))
            }
            _ => Ok(()),
        }
    }
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
#[derive(Deserialize, ToSchema)]
pub struct UpdateSettingsRequest {
    /// Saving the name also sets `setup_completed`.
    #[schema(nullable = false, min_length = 1, max_length = 80)]
    pub school_name: Option<String>,
    #[schema(nullable = false)]
    pub currency: Option<String>,
    #[schema(nullable = false, value_type = Option<String>)]
    pub time_zone: Option<Tz>,
    #[schema(nullable = false)]
    pub fiscal_year_start_month: Option<FiscalYearStart>,
    /// A past date. `null` or an earlier date reopens a closed period.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub closed_through_date: Option<Option<NaiveDate>>,
    /// An open date up to today. Setting it first assigns the existing transactions to accounts.
    #[schema(nullable = false)]
    pub balances_start_date: Option<NaiveDate>,
    #[schema(nullable = false)]
    pub fee_free_months: Option<Vec<Month>>,
    #[schema(nullable = false)]
    pub shows_getting_started: Option<bool>,
    #[schema(nullable = false)]
    pub expected_fee_free_months: Option<Vec<Month>>,
    #[schema(nullable = false)]
    pub expected_school_name: Option<String>,
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
    #[schema(nullable = false, value_type = Option<String>)]
    pub expected_time_zone: Option<Tz>,
    #[schema(nullable = false)]
    pub expected_fiscal_year_start_month: Option<FiscalYearStart>,
    /// `null` expects that nothing is closed.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_closed_through_date: Option<Option<NaiveDate>>,
    /// `null` expects that Balances is not set up.
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_balances_start_date: Option<Option<NaiveDate>>,
}
