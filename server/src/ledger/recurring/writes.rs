use chrono::{DateTime, Days, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    CreateRecurringTransactionRequest, RecurringRecord, RecurringValues,
    UpdateRecurringTransactionRequest,
};
use super::queries;
use super::schedule::Schedule;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::identity::CurrentUser;
use crate::ledger::currencies::check_currency_unit;
use crate::ledger::dates::check_ledger_date;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::transactions::models::TransactionStatus;
use crate::ledger::transactions::queries::{find_transaction, lock_transactions};
use crate::ledger::transactions::validation::{
    check_amount_range, check_category, check_payment_method, parse_free_text,
};
use crate::live::{self, Change};
use crate::stale_state::RecordEdit;

const LATEST_SCHEDULE_DATE: NaiveDate = NaiveDate::from_ymd_opt(2999, 12, 31).unwrap();

pub async fn create_record(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    request: CreateRecurringTransactionRequest,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let settings = load_settings(&mut *connection).await?;
    let today = settings.get_today(now);
    let schedule = parse_schedule(&request)?;
    let source_id = request.source_transaction_id;
    let source_values = match source_id {
        Some(id) => Some(lock_source(connection, id, today).await?),
        None => None,
    };
    if let Some(id) = request.predecessor_id {
        end_predecessor(connection, admin, id, &request, today).await?;
    }
    let values = RecurringValues {
        r#type: request.r#type,
        amount_minor: request.amount_minor,
        currency: request.currency.unwrap_or(settings.currency.clone()),
        currency_exponent: settings.currency_exponent,
        category_id: request.category_id,
        payment_method_id: request.payment_method_id,
        description: request.description,
    };
    let values = parse_values(connection, &settings, values, source_values.as_ref()).await?;

    let id = queries::insert_record(connection, &values, schedule, admin.id).await?;
    if source_id.is_some() {
        let due_date = schedule.start_date;
        queries::insert_resolved_occurrence(connection, id, due_date, source_id, admin.id).await?;
    }
    live::notify(connection, Change::RecurringTransactions).await?;
    Ok(id)
}

pub async fn update_record(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    id: Uuid,
    request: UpdateRecurringTransactionRequest,
) -> ApiResult<()> {
    let record = lock_record(connection, id).await?;
    register_changes(RecordEdit::new(connection, id, admin.id), &record, &request).await?;

    let settings = load_settings(&mut *connection).await?;
    let current = &record.values;
    let values = RecurringValues {
        r#type: request.r#type.unwrap_or(current.r#type),
        amount_minor: request.amount_minor.unwrap_or(current.amount_minor),
        currency: request.currency.unwrap_or(current.currency.clone()),
        currency_exponent: settings.currency_exponent,
        category_id: request.category_id.unwrap_or(current.category_id),
        payment_method_id: request
            .payment_method_id
            .unwrap_or(current.payment_method_id),
        description: request.description.unwrap_or(current.description.clone()),
    };
    let values = parse_values(connection, &settings, values, Some(current)).await?;
    let end_date = request.end_date.unwrap_or(record.schedule.end_date);
    if let Some(date) = end_date {
        check_ledger_date("end_date", date, LATEST_SCHEDULE_DATE)?;
    }

    queries::update_record(connection, id, &values, end_date, admin.id).await?;
    live::notify(connection, Change::RecurringTransactions).await?;
    Ok(())
}

async fn lock_record(connection: &mut PgConnection, id: Uuid) -> ApiResult<RecurringRecord> {
    let mut records = queries::lock_records(connection, &[id]).await?;
    records.pop().ok_or(ApiError::NotFound)
}

/// Returns the values of the transaction `id`, which must be approved and in no running schedule.
async fn lock_source(
    connection: &mut PgConnection,
    id: Uuid,
    today: NaiveDate,
) -> ApiResult<RecurringValues> {
    const FIELD: &str = "source_transaction_id";
    lock_transactions(connection, &[id]).await?;
    let source = find_transaction(connection, id)
        .await?
        .ok_or_else(|| ApiError::invalid_value(FIELD, format!("{FIELD} {id} does not exist")))?;
    if source.status != TransactionStatus::Approved {
        return Err(ApiError::StatusConflict);
    }
    let record_ids = queries::list_ids_by_transaction(connection, id).await?;
    let records = queries::list_records(connection, Some(&record_ids)).await?;
    if records
        .iter()
        .any(|record| record.find_next_due_date(today).is_some())
    {
        let message = format!("{FIELD} {id} is an occurrence of a running recurring transaction");
        return Err(ApiError::validation(
            ErrorCode::AlreadyRecurring,
            FIELD,
            message,
        ));
    }
    Ok(source.into())
}

async fn end_predecessor(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    id: Uuid,
    request: &CreateRecurringTransactionRequest,
    today: NaiveDate,
) -> ApiResult<()> {
    let predecessor = lock_record(connection, id).await?;
    predecessor.check_version(request.expected_version)?;
    if predecessor.find_next_due_date(today).is_none() {
        return Err(predecessor.build_conflict());
    }
    let ending = UpdateRecurringTransactionRequest {
        end_date: Some(Some(today.min(request.start_date - Days::new(1)))),
        ..Default::default()
    };
    update_record(connection, admin, id, ending).await
}

fn parse_schedule(request: &CreateRecurringTransactionRequest) -> ApiResult<Schedule> {
    let start_date = request.start_date;
    check_ledger_date("start_date", start_date, LATEST_SCHEDULE_DATE)?;
    if let Some(end_date) = request.end_date {
        check_ledger_date("end_date", end_date, LATEST_SCHEDULE_DATE)?;
        if end_date < start_date {
            let message = format!("end_date must not be before {start_date}, got {end_date}");
            return Err(ApiError::invalid_value("end_date", message));
        }
    }
    Ok(Schedule {
        frequency: request.frequency,
        start_date,
        end_date: request.end_date,
    })
}

/// Accepts a currency, category or payment method of `previous` even if it is no longer offered.
async fn parse_values(
    connection: &mut PgConnection,
    settings: &Settings,
    mut values: RecurringValues,
    previous: Option<&RecurringValues>,
) -> ApiResult<RecurringValues> {
    check_amount_range("amount_minor", values.amount_minor, 1)?;
    values.description = parse_free_text("description", values.description.as_deref())?;
    if let Some(previous) = previous.filter(|previous| previous.currency == values.currency) {
        values.currency_exponent = previous.currency_exponent;
    } else {
        let exponent = Some(values.currency_exponent);
        check_currency_unit(&mut *connection, settings, &values.currency, exponent).await?;
    }
    if previous.is_none_or(|previous| {
        previous.category_id != values.category_id || previous.r#type != values.r#type
    }) {
        check_category(connection, values.category_id, values.r#type).await?;
    }
    if previous.is_none_or(|previous| previous.payment_method_id != values.payment_method_id) {
        check_payment_method(connection, values.payment_method_id).await?;
    }
    Ok(values)
}

async fn register_changes(
    mut edit: RecordEdit<'_>,
    record: &RecurringRecord,
    request: &UpdateRecurringTransactionRequest,
) -> ApiResult<()> {
    macro_rules! register_field {
        ($current:expr, $field:ident, $expected_field:ident) => {
            let name = stringify!($field).trim_start_matches("r#");
            edit.register_change(
                name,
                &$current.$field,
                &request.$expected_field,
                &request.$field,
            )
            .await?;
        };
    }
    register_field!(record.values, r#type, expected_type);
    register_field!(record.values, currency, expected_currency);
    register_field!(record.values, amount_minor, expected_amount_minor);
    register_field!(record.values, category_id, expected_category_id);
    register_field!(record.values, payment_method_id, expected_payment_method_id);
    register_field!(record.values, description, expected_description);
    register_field!(record.schedule, end_date, expected_end_date);
    Ok(())
}
