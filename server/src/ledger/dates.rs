use chrono::{Datelike, NaiveDate};

use crate::error::{ApiError, ApiResult, ErrorCode};

pub const EARLIEST_DATE: NaiveDate = NaiveDate::from_ymd_opt(2000, 1, 1).unwrap();

/// Checks a date that will be stored.
pub fn check_ledger_date(
    field: &'static str,
    date: NaiveDate,
    latest_date: NaiveDate,
) -> ApiResult<()> {
    if date < EARLIEST_DATE {
        let message = format!("{field} must not be before {EARLIEST_DATE}, got {date}");
        return Err(ApiError::validation(
            ErrorCode::DateTooEarly,
            field,
            message,
        ));
    }
    if date > latest_date {
        let message = format!("{field} must not be after {latest_date}, got {date}");
        return Err(ApiError::validation(
            ErrorCode::DateInFuture,
            field,
            message,
        ));
    }
    Ok(())
}

/// Checks a date that only selects rows. chrono also parses years that PostgreSQL rejects.
pub fn check_query_date(field: &'static str, date: NaiveDate) -> ApiResult<()> {
    if (1..=9999).contains(&date.year()) {
        return Ok(());
    }
    let message = format!("{field} must have a year from 1 to 9999, got {date}");
    Err(ApiError::invalid_value(field, message))
}
