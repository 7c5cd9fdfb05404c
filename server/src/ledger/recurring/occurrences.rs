use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    Occurrence, OccurrenceAction, OccurrenceItem, RecurringRecord, ResolveOccurrencesResult,
};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::identity::CurrentUser;
use crate::ledger::currencies::check_currency_unit;
use crate::ledger::dates::check_query_date;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::ledger::transactions::models::TransactionStatus;
use crate::ledger::transactions::queries::{NewTransaction, insert_transaction};
use crate::ledger::transactions::validation::validate_new_values;
use crate::ledger::transactions::values::TransactionValues;
use crate::live::{self, Change, RecordVersion};

const MAX_ITEM_COUNT: usize = 200;

/// Lists the unresolved occurrences up to and including `through_date`, earliest first.
pub async fn list_due_occurrences(
    connection: &mut PgConnection,
    through_date: NaiveDate,
) -> sqlx::Result<Vec<Occurrence>> {
    let mut occurrences = Vec::new();
    for record in queries::list_records(connection, None).await? {
        let dates = record.iterate_unresolved_dates();
        for due_date in dates.take_while(|&date| date <= through_date) {
            occurrences.push(Occurrence {
                recurring_transaction_id: record.id,
                due_date,
                version: record.version,
                values: record.values.clone(),
                unavailable_value: record.unavailable_value,
            });
        }
    }
    occurrences.sort_by_key(|occurrence| occurrence.due_date);
    Ok(occurrences)
}

/// Saves or skips each unresolved item. After an error, the caller must roll back.
pub(super) async fn resolve_items(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    items: &[OccurrenceItem],
    now: DateTime<Utc>,
) -> ApiResult<ResolveOccurrencesResult> {
    if !(1..=MAX_ITEM_COUNT).contains(&items.len()) {
        let message = format!("items must have 1 to {MAX_ITEM_COUNT} elements");
        return Err(ApiError::invalid_value("items", message));
    }
    let ids: Vec<Uuid> = items
        .iter()
        .map(|item| item.recurring_transaction_id)
        .collect();
    let settings = lock_settings_for_share(connection).await?;
    let records = queries::lock_records(connection, &ids).await?;

    let mut result = ResolveOccurrencesResult::default();
    for item in items {
        let (id, due_date) = (item.recurring_transaction_id, item.due_date);
        check_query_date("due_date", due_date)?;
        if let Some(earlier) = queries::find_resolved_occurrence(connection, id, due_date).await? {
            result.already_resolved.push(earlier);
            continue;
        }
        let record = get_due_record(&records, item, settings.get_today(now))?;
        let transaction_id = match item.action {
            OccurrenceAction::Save => {
                Some(create_transaction(connection, admin, &settings, record, item, now).await?)
            }
            OccurrenceAction::Skip => None,
        };
        result.resolved.push(
            queries::insert_resolved_occurrence(connection, id, due_date, transaction_id, admin.id)
                .await?,
        );
    }
    publish_result(connection, admin, &result).await?;
    Ok(result)
}

fn get_due_record<'a>(
    records: &'a [RecurringRecord],
    item: &OccurrenceItem,
    today: NaiveDate,
) -> ApiResult<&'a RecurringRecord> {
    let (id, due_date) = (item.recurring_transaction_id, item.due_date);
    let Some(record) = records.iter().find(|record| record.id == id) else {
        let message = format!("recurring_transaction_id {id} does not exist");
        return Err(ApiError::invalid_value("recurring_transaction_id", message));
    };
    record.check_version(item.expected_version)?;
    let is_due = record
        .schedule
        .iterate_due_dates()
        .take_while(|&date| date <= today)
        .any(|date| date == due_date);
    if !is_due {
        let message = format!("due_date {due_date} is not due for recurring transaction {id}");
        return Err(ApiError::invalid_value("due_date", message));
    }
    Ok(record)
}

async fn create_transaction(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    settings: &Settings,
    record: &RecurringRecord,
    item: &OccurrenceItem,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let defaults = record.values.clone();
    let exponent = Some(defaults.currency_exponent);
    check_currency_unit(&mut *connection, settings, &defaults.currency, exponent).await?;
    let values = TransactionValues {
        r#type: defaults.r#type,
        amount_minor: item.amount_minor.unwrap_or(defaults.amount_minor),
        date: item.date.unwrap_or(item.due_date),
        category_id: defaults.category_id,
        payment_method_id: defaults.payment_method_id,
        description: defaults.description,
        allocations: Vec::new(),
    };
    let values = validate_new_values(connection, settings, values, now).await?;
    settings.check_period_is_open(values.date)?;

    let transaction = NewTransaction {
        created_by: admin.id,
        client_id: Uuid::new_v4(),
        status: TransactionStatus::Approved,
        currency: defaults.currency,
        currency_exponent: defaults.currency_exponent,
        values,
    };
    let id = insert_transaction(connection, &transaction).await?;
    Ok(id.ok_or(sqlx::Error::RowNotFound)?)
}

async fn publish_result(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    result: &ResolveOccurrencesResult,
) -> sqlx::Result<()> {
    let transactions: Vec<RecordVersion> = result
        .resolved
        .iter()
        .filter_map(|occurrence| occurrence.transaction_id)
        .map(|id| RecordVersion { id, version: 1 })
        .collect();
    if !transactions.is_empty() {
        live::notify(
            connection,
            Change::from_transactions(admin.id, transactions),
        )
        .await?;
    }
    live::notify(connection, Change::RecurringTransactions).await
}
