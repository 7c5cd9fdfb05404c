use chrono::{DateTime, Days, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::allocations::{check_allocations, check_students_exist};
use super::models::TransactionType;
use super::values::{CreateTransactionRequest, TransactionValues, UpdateTransactionRequest};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ledger::categories::queries::find_category;
use crate::ledger::currencies::check_currency_unit;
use crate::ledger::dates::check_ledger_date;
use crate::ledger::payment_methods::queries::find_payment_method;
use crate::ledger::settings::models::Settings;
use crate::validation::parse_optional_text;

pub const MAX_AMOUNT_MINOR: i64 = 100_000_000;
pub const MAX_TEXT_LENGTH: usize = 500;

pub(super) async fn validate_creation(
    connection: &mut PgConnection,
    settings: &Settings,
    request: CreateTransactionRequest,
    now: DateTime<Utc>,
) -> ApiResult<TransactionValues> {
    check_currency_unit(
        &mut *connection,
        settings,
        &request.currency,
        request.currency_exponent,
    )
    .await?;
    validate_new_values(connection, settings, request.into_values(), now).await
}

pub async fn validate_new_values(
    connection: &mut PgConnection,
    settings: &Settings,
    values: TransactionValues,
    now: DateTime<Utc>,
) -> ApiResult<TransactionValues> {
    let values = parse_values(values)?;
    check_date(settings, values.date, now)?;
    check_category(connection, values.category_id, values.r#type).await?;
    check_payment_method(connection, values.payment_method_id).await?;
    check_students_exist(connection, &values).await?;
    Ok(values)
}

/// Checks only the values that change, so an edit can keep an archived category or payment method.
pub async fn validate_update(
    connection: &mut PgConnection,
    settings: &Settings,
    current: &TransactionValues,
    request: UpdateTransactionRequest,
    now: DateTime<Utc>,
) -> ApiResult<TransactionValues> {
    let values = parse_values(request.into_values(current))?;
    if values.date != current.date {
        check_date(settings, values.date, now)?;
    }
    if values.category_id != current.category_id || values.r#type != current.r#type {
        check_category(connection, values.category_id, values.r#type).await?;
    }
    if values.payment_method_id != current.payment_method_id {
        check_payment_method(connection, values.payment_method_id).await?;
    }
    check_students_exist(connection, &values).await?;
    Ok(values)
}

/// Trims a description, a review note or a deletion reason. Blank text becomes `None`.
pub fn parse_free_text(field: &'static str, text: Option<&str>) -> ApiResult<Option<String>> {
    parse_optional_text(field, text, MAX_TEXT_LENGTH)
}

/// Applies the rules that depend on neither the database nor the clock.
pub(super) fn parse_values(mut values: TransactionValues) -> ApiResult<TransactionValues> {
    check_amount_range("amount_minor", values.amount_minor, 1)?;
    check_allocations(&values)?;
    values.description = parse_free_text("description", values.description.as_deref())?;
    Ok(values)
}

pub fn check_amount_range(field: &str, amount_minor: i64, minimum_minor: i64) -> ApiResult<()> {
    if (minimum_minor..=MAX_AMOUNT_MINOR).contains(&amount_minor) {
        return Ok(());
    }
    let message =
        format!("{field} must be from {minimum_minor} to {MAX_AMOUNT_MINOR}, got {amount_minor}");
    Err(ApiError::validation(
        ErrorCode::AmountOutOfRange,
        field,
        message,
    ))
}

fn check_date(settings: &Settings, date: NaiveDate, now: DateTime<Utc>) -> ApiResult<()> {
    let tomorrow = settings.get_today(now) + Days::new(1);
    check_ledger_date("date", date, tomorrow)
}

pub async fn check_category(
    connection: &mut PgConnection,
    id: Uuid,
    transaction_type: TransactionType,
) -> ApiResult<()> {
    let (code, problem) = match find_category(connection, id).await? {
        None => (ErrorCode::InvalidValue, "does not exist"),
        Some(category) if category.r#type != transaction_type => {
            (ErrorCode::CategoryTypeMismatch, "does not match type")
        }
        Some(category) if category.archived => (ErrorCode::CategoryArchived, "is archived"),
        Some(_) => return Ok(()),
    };
    let message = format!("category_id {id} {problem}");
    Err(ApiError::validation(code, "category_id", message))
}

pub async fn check_payment_method(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    let (code, problem) = match find_payment_method(connection, id).await? {
        None => (ErrorCode::InvalidValue, "does not exist"),
        Some(method) if method.archived => (ErrorCode::PaymentMethodArchived, "is archived"),
        Some(_) => return Ok(()),
    };
    let message = format!("payment_method_id {id} {problem}");
    Err(ApiError::validation(code, "payment_method_id", message))
}
