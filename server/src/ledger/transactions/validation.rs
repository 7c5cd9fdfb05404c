use chrono::{DateTime, Days, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    CreateTransactionRequest, Transaction, TransactionFields, TransactionType,
    UpdateTransactionRequest,
};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ledger::categories::queries::find_category;
use crate::ledger::dates::check_ledger_date;
use crate::ledger::payment_methods::queries::find_payment_method;
use crate::ledger::settings::models::Settings;
use crate::validation::parse_optional_text;

const MAX_AMOUNT_MINOR: i32 = 100_000_000;
const MAX_TEXT_LENGTH: usize = 500;

pub(super) async fn validate_creation(
    connection: &mut PgConnection,
    settings: &Settings,
    request: &CreateTransactionRequest,
    now: DateTime<Utc>,
) -> ApiResult<TransactionFields> {
    if request.currency != settings.currency {
        let message = format!("currency must be the school's, {}", settings.currency);
        return Err(ApiError::validation(
            ErrorCode::CurrencyMismatch,
            "currency",
            message,
        ));
    }
    let fields = TransactionFields {
        r#type: request.r#type,
        amount_minor: parse_amount(request.amount_minor)?,
        date: request.date,
        category_id: request.category_id,
        payment_method_id: request.payment_method_id,
        description: parse_free_text("description", request.description.as_deref())?,
    };
    check_date(settings, fields.date, now)?;
    check_category(connection, fields.category_id, fields.r#type).await?;
    check_payment_method(connection, fields.payment_method_id).await?;
    Ok(fields)
}

/// Checks only the values that change, so an edit can keep an archived category or payment method.
pub(super) async fn validate_update(
    connection: &mut PgConnection,
    settings: &Settings,
    current: Transaction,
    request: UpdateTransactionRequest,
    now: DateTime<Utc>,
) -> ApiResult<TransactionFields> {
    let description = request.description.unwrap_or(current.description);
    let fields = TransactionFields {
        r#type: request.r#type.unwrap_or(current.r#type),
        amount_minor: parse_amount(request.amount_minor.unwrap_or(current.amount_minor.into()))?,
        date: request.date.unwrap_or(current.date),
        category_id: request.category_id.unwrap_or(current.category_id),
        payment_method_id: request
            .payment_method_id
            .unwrap_or(current.payment_method_id),
        description: parse_free_text("description", description.as_deref())?,
    };
    if fields.date != current.date {
        check_date(settings, fields.date, now)?;
    }
    if fields.category_id != current.category_id || fields.r#type != current.r#type {
        check_category(connection, fields.category_id, fields.r#type).await?;
    }
    if fields.payment_method_id != current.payment_method_id {
        check_payment_method(connection, fields.payment_method_id).await?;
    }
    Ok(fields)
}

/// Trims a description, a review note or a deletion reason. Blank text becomes `None`.
pub fn parse_free_text(field: &'static str, text: Option<&str>) -> ApiResult<Option<String>> {
    parse_optional_text(field, text, MAX_TEXT_LENGTH)
}

fn parse_amount(amount_minor: i64) -> ApiResult<i32> {
    i32::try_from(amount_minor)
        .ok()
        .filter(|amount| (1..=MAX_AMOUNT_MINOR).contains(amount))
        .ok_or_else(|| {
            let message =
                format!("amount_minor must be from 1 to {MAX_AMOUNT_MINOR}, got {amount_minor}");
            ApiError::validation(ErrorCode::AmountOutOfRange, "amount_minor", message)
        })
}

fn check_date(settings: &Settings, date: NaiveDate, now: DateTime<Utc>) -> ApiResult<()> {
    let tomorrow = settings.get_today(now) + Days::new(1);
    check_ledger_date("date", date, tomorrow)
}

async fn check_category(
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

async fn check_payment_method(connection: &mut PgConnection, id: Uuid) -> ApiResult<()> {
    let (code, problem) = match find_payment_method(connection, id).await? {
        None => (ErrorCode::InvalidValue, "does not exist"),
        Some(method) if method.archived => (ErrorCode::PaymentMethodArchived, "is archived"),
        Some(_) => return Ok(()),
    };
    let message = format!("payment_method_id {id} {problem}");
    Err(ApiError::validation(code, "payment_method_id", message))
}
