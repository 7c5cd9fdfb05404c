use sqlx::PgConnection;

use super::models::EnrollmentValues;
use super::queries::is_existing_user;
use crate::error::{ApiError, ApiResult};
use crate::ledger::transactions::validation::check_amount_range;
use crate::validation::parse_optional_text;

const MAX_SUBJECT_LENGTH: usize = 80;
const INTERVALS_MONTHS: [i32; 5] = [1, 3, 4, 6, 12];

pub fn parse_subject(subject: Option<&str>) -> ApiResult<Option<String>> {
    parse_optional_text("subject", subject, MAX_SUBJECT_LENGTH)
}

pub fn check_fee(fee_minor: i64) -> ApiResult<()> {
    check_amount_range("fee_minor", fee_minor, 0)
}

pub async fn parse_enrollment(
    connection: &mut PgConnection,
    mut values: EnrollmentValues,
) -> ApiResult<EnrollmentValues> {
    values.subject = parse_subject(values.subject.as_deref())?;
    check_fee(values.fee_minor)?;
    if !INTERVALS_MONTHS.contains(&values.interval_months) {
        let message = format!("interval_months must be one of {INTERVALS_MONTHS:?}");
        return Err(ApiError::invalid_value("interval_months", message));
    }
    if values
        .last_month
        .is_some_and(|month| month < values.first_month)
    {
        let message = "last_month must not be before first_month";
        return Err(ApiError::invalid_value("last_month", message));
    }
    if let Some(id) = values.teacher_id
        && !is_existing_user(connection, id).await?
    {
        let message = format!("teacher_id {id} does not exist");
        return Err(ApiError::invalid_value("teacher_id", message));
    }
    Ok(values)
}
