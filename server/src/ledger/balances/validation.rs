use std::ops::RangeInclusive;

use chrono::{DateTime, Days, NaiveDate, Utc};

use crate::error::{ApiError, ApiResult, Conflict, ErrorCode};
use crate::ledger::dates::check_ledger_date;
use crate::ledger::settings::models::Settings;

const MAX_AMOUNT_MINOR: i64 = 1_000_000_000_000;
pub const TRANSFER_RANGE: RangeInclusive<i64> = 1..=MAX_AMOUNT_MINOR;
pub const BALANCE_RANGE: RangeInclusive<i64> = -MAX_AMOUNT_MINOR..=MAX_AMOUNT_MINOR;

pub fn check_amount(field: &str, amount_minor: i64, range: RangeInclusive<i64>) -> ApiResult<()> {
    if range.contains(&amount_minor) {
        return Ok(());
    }
    let (minimum, maximum) = range.into_inner();
    let message = format!("{field} must be from {minimum} to {maximum}, got {amount_minor}");
    Err(ApiError::validation(
        ErrorCode::AmountOutOfRange,
        field,
        message,
    ))
}

/// Checks that Balances is set up, and that `date` is from its start date to tomorrow.
pub fn check_balance_date(
    settings: &Settings,
    date: NaiveDate,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let Some(start_date) = settings.balances_start_date else {
        let message = "settings.balances_start_date is not set";
        return Err(ApiError::validation(
            ErrorCode::BalancesNotSetUp,
            "date",
            message,
        ));
    };
    if date < start_date {
        let message =
            format!("date must not be before balances_start_date {start_date}, got {date}");
        return Err(ApiError::validation(
            ErrorCode::DateBeforeBalancesStart,
            "date",
            message,
        ));
    }
    check_ledger_date("date", date, settings.get_today(now) + Days::new(1))
}

/// A closing that reaches the start date locks that date and the opening amounts.
pub fn check_opening_is_unlocked(settings: &Settings) -> ApiResult<()> {
    match settings.balances_start_date {
        Some(start_date) => settings.check_period_is_open(start_date),
        None => Ok(()),
    }
}

pub fn check_expected_currency(settings: &Settings, expected: Option<&str>) -> ApiResult<()> {
    if expected.is_none_or(|currency| currency == settings.currency) {
        return Ok(());
    }
    Err(ApiError::StaleState(Conflict {
        field: "currency".to_owned(),
        current_value: settings.currency.as_str().into(),
        changed_by_name: None,
    }))
}
