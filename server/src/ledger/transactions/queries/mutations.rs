use sqlx::{PgConnection, QueryBuilder};
use uuid::Uuid;

use crate::ledger::transactions::models::{LockedTransaction, TransactionStatus};
use crate::ledger::transactions::values::TransactionValues;

pub struct NewTransaction {
    pub created_by: Uuid,
    pub client_id: Uuid,
    pub status: TransactionStatus,
    pub currency: String,
    pub currency_exponent: i16,
    pub values: TransactionValues,
}

/// Inserts a transaction with the next number and its first event.
///
/// Returns `None` if `client_id` exists; the caller must then roll back to release the number.
pub async fn insert_transaction(
    connection: &mut PgConnection,
    transaction: &NewTransaction,
) -> sqlx::Result<Option<Uuid>> {
    let columns = TransactionValues::format_columns();
    let mut query = QueryBuilder::new(format!(
        "WITH counter AS (
            UPDATE transaction_counter SET last_number = last_number + 1 RETURNING last_number
        ), inserted AS (
            INSERT INTO transactions (
                {columns}, created_by, client_id, status, currency, currency_exponent,
                submitted_at, number
            )
            VALUES ("
    ));
    transaction.values.push_binds(&mut query);
    query.push(", ").push_bind(transaction.created_by);
    query.push(", ").push_bind(transaction.client_id);
    query.push(", ").push_bind(transaction.status);
    query.push(", ").push_bind(&transaction.currency);
    query.push(", ").push_bind(transaction.currency_exponent);
    query.push(match transaction.status {
        TransactionStatus::Draft => ", NULL",
        _ => ", now()",
    });
    query.push(
        ", (SELECT last_number FROM counter))
            ON CONFLICT (created_by, client_id) DO NOTHING
            RETURNING id, status, created_by
        )
        INSERT INTO status_events (transaction_id, to_status, actor_id)
        SELECT id, status, created_by FROM inserted
        RETURNING transaction_id",
    );
    query.build_query_scalar().fetch_optional(connection).await
}

pub async fn update_values(
    connection: &mut PgConnection,
    id: Uuid,
    values: &TransactionValues,
) -> sqlx::Result<()> {
    let columns = TransactionValues::format_columns();
    let mut query = QueryBuilder::new(format!("UPDATE transactions SET ({columns}) = ("));
    values.push_binds(&mut query);
    query.push(") WHERE id = ").push_bind(id);
    query.build().execute(connection).await?;
    Ok(())
}

/// Locks the rows in id order, so that overlapping bulk reviews cannot deadlock.
pub async fn lock_transactions(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<LockedTransaction>> {
    sqlx::query_as!(
        LockedTransaction,
        r#"SELECT id, status AS "status: _", version, date, created_by,
            coalesce(student_ids, '{}') AS "student_ids!",
            (SELECT active FROM users WHERE users.id = created_by) AS "creator_is_active!"
        FROM transactions
        WHERE id = ANY($1)
        ORDER BY id
        FOR NO KEY UPDATE"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Moves locked transactions to `status`, increments their versions and records each status change.
///
/// Leaving the pending status for approved or rejected is a review. Returning to draft clears the
/// submission and the review, which stay in the history.
pub async fn update_status(
    connection: &mut PgConnection,
    ids: &[Uuid],
    status: TransactionStatus,
    actor_id: Uuid,
    note: Option<&str>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH events AS (
            INSERT INTO status_events (transaction_id, from_status, to_status, actor_id, note)
            SELECT id, status, $2, $3, $4 FROM transactions WHERE id = ANY($1) AND status <> $2
        )
        UPDATE transactions
        SET status = $2, version = version + 1, updated_at = now(),
            submitted_at = CASE $2 WHEN 'draft' THEN NULL WHEN 'deleted' THEN submitted_at
                ELSE coalesce(submitted_at, now()) END,
            reviewed_at = CASE WHEN $2 = 'draft' THEN NULL WHEN status = 'pending' THEN now()
                ELSE reviewed_at END,
            reviewed_by = CASE WHEN $2 = 'draft' THEN NULL WHEN status = 'pending' THEN $3
                ELSE reviewed_by END,
            review_note = CASE WHEN $2 = 'draft' THEN NULL WHEN status = 'pending' THEN $4
                ELSE review_note END
        WHERE id = ANY($1)",
        ids,
        status as _,
        actor_id,
        note,
    )
    .execute(connection)
    .await?;
    Ok(())
}
