use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{RecurringRecord, RecurringValues, ResolvedOccurrence, UnavailableValue};
use super::schedule::{Frequency, Schedule};
use crate::ledger::transactions::models::TransactionType;

/// Lists the records with `ids`, or all of them, in order of creation.
pub(super) async fn list_records(
    connection: &mut PgConnection,
    ids: Option<&[Uuid]>,
) -> sqlx::Result<Vec<RecurringRecord>> {
    let rows = sqlx::query!(
        r#"SELECT id, version, type AS "transaction_type: TransactionType", amount_minor, currency,
            currency_exponent, category_id, payment_method_id, description,
            frequency AS "frequency: Frequency", start_date, end_date,
            CASE
                WHEN currency <> (SELECT currency FROM settings) THEN 'currency'
                WHEN (SELECT archived FROM categories WHERE id = category_id) THEN 'category'
                WHEN (SELECT archived FROM payment_methods WHERE id = payment_method_id)
                    THEN 'payment_method'
            END AS "unavailable_value: UnavailableValue",
            (SELECT display_name FROM users WHERE id = updated_by) AS "updated_by_name!",
            ARRAY(
                SELECT due_date FROM resolved_occurrences
                WHERE recurring_transaction_id = recurring_transactions.id
            ) AS "resolved_dates!"
        FROM recurring_transactions
        WHERE $1::uuid[] IS NULL OR id = ANY($1)
        ORDER BY created_at"#,
        ids,
    )
    .fetch_all(connection)
    .await?;
    let records = rows.into_iter().map(|row| RecurringRecord {
        id: row.id,
        version: row.version,
        values: RecurringValues {
            r#type: row.transaction_type,
            amount_minor: row.amount_minor,
            currency: row.currency,
            currency_exponent: row.currency_exponent,
            category_id: row.category_id,
            payment_method_id: row.payment_method_id,
            description: row.description,
        },
        schedule: Schedule {
            frequency: row.frequency,
            start_date: row.start_date,
            end_date: row.end_date,
        },
        unavailable_value: row.unavailable_value,
        updated_by_name: row.updated_by_name,
        resolved_dates: row.resolved_dates.into_iter().collect(),
    });
    Ok(records.collect())
}

/// Serializes changes to the records and their occurrences. The id order prevents deadlocks.
pub(super) async fn lock_records(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<RecurringRecord>> {
    sqlx::query!(
        "SELECT FROM recurring_transactions WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE",
        ids,
    )
    .execute(&mut *connection)
    .await?;
    list_records(connection, Some(ids)).await
}

pub(super) async fn insert_record(
    connection: &mut PgConnection,
    values: &RecurringValues,
    schedule: Schedule,
    admin_id: Uuid,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO recurring_transactions (
            type, amount_minor, currency, currency_exponent, category_id, payment_method_id,
            description, frequency, start_date, end_date, updated_by
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
        RETURNING id",
        values.r#type as _,
        values.amount_minor,
        values.currency,
        values.currency_exponent,
        values.category_id,
        values.payment_method_id,
        values.description,
        schedule.frequency as _,
        schedule.start_date,
        schedule.end_date,
        admin_id,
    )
    .fetch_one(connection)
    .await
}

pub(super) async fn update_record(
    connection: &mut PgConnection,
    id: Uuid,
    values: &RecurringValues,
    end_date: Option<NaiveDate>,
    admin_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE recurring_transactions
        SET type = $2, amount_minor = $3, currency = $4, currency_exponent = $5, category_id = $6,
            payment_method_id = $7, description = $8, end_date = $9, updated_by = $10,
            version = version + 1
        WHERE id = $1",
        id,
        values.r#type as _,
        values.amount_minor,
        values.currency,
        values.currency_exponent,
        values.category_id,
        values.payment_method_id,
        values.description,
        end_date,
        admin_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub(super) async fn find_resolved_occurrence(
    connection: &mut PgConnection,
    recurring_transaction_id: Uuid,
    due_date: NaiveDate,
) -> sqlx::Result<Option<ResolvedOccurrence>> {
    sqlx::query_as!(
        ResolvedOccurrence,
        "SELECT recurring_transaction_id, due_date, transaction_id, display_name AS resolved_by_name
        FROM resolved_occurrences JOIN users ON users.id = resolved_by
        WHERE recurring_transaction_id = $1 AND due_date = $2",
        recurring_transaction_id,
        due_date,
    )
    .fetch_optional(connection)
    .await
}

pub(super) async fn insert_resolved_occurrence(
    connection: &mut PgConnection,
    recurring_transaction_id: Uuid,
    due_date: NaiveDate,
    transaction_id: Option<Uuid>,
    admin_id: Uuid,
) -> sqlx::Result<ResolvedOccurrence> {
    sqlx::query_as!(
        ResolvedOccurrence,
        r#"INSERT INTO resolved_occurrences (
            recurring_transaction_id, due_date, transaction_id, resolved_by
        )
        VALUES ($1, $2, $3, $4)
        RETURNING recurring_transaction_id, due_date, transaction_id,
            (SELECT display_name FROM users WHERE id = resolved_by) AS "resolved_by_name!""#,
        recurring_transaction_id,
        due_date,
        transaction_id,
        admin_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns the recurring transactions of which `transaction_id` is a saved occurrence.
pub(super) async fn list_ids_by_transaction(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT recurring_transaction_id FROM resolved_occurrences WHERE transaction_id = $1",
        transaction_id,
    )
    .fetch_all(connection)
    .await
}

/// Makes the occurrences that were saved as `original_id` reference its replacement.
pub async fn relink_occurrences(
    connection: &mut PgConnection,
    original_id: Uuid,
    replacement_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE resolved_occurrences SET transaction_id = $2 WHERE transaction_id = $1",
        original_id,
        replacement_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
