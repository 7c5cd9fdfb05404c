use sqlx::PgConnection;
use uuid::Uuid;

use crate::ledger::transactions::models::{
    LockedTransaction, TransactionFields, TransactionStatus,
};

pub struct NewTransaction {
    pub created_by: Uuid,
    pub client_id: Uuid,
    pub status: TransactionStatus,
    pub currency: String,
    pub currency_exponent: i16,
    pub fields: TransactionFields,
}

/// Inserts a transaction with the next number and its first event.
///
/// Returns `None` if `client_id` exists; the caller must then roll back to release the number.
pub async fn insert_transaction(
    connection: &mut PgConnection,
    transaction: &NewTransaction,
) -> sqlx::Result<Option<Uuid>> {
    let fields = &transaction.fields;
    sqlx::query_scalar!(
        "WITH counter AS (
            UPDATE transaction_counter SET last_number = last_number + 1 RETURNING last_number
        ), inserted AS (
            INSERT INTO transactions (
                number, created_by, client_id, status, currency, currency_exponent, type,
                amount_minor, date, category_id, payment_method_id, description, submitted_at
            )
            VALUES (
                (SELECT last_number FROM counter), $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11,
                CASE WHEN $3::transaction_status <> 'draft' THEN now() END
            )
            ON CONFLICT (created_by, client_id) DO NOTHING
            RETURNING id
        )
        INSERT INTO status_events (transaction_id, to_status, actor_id)
        SELECT id, $3, $1 FROM inserted
        RETURNING transaction_id",
        transaction.created_by,
        transaction.client_id,
        transaction.status as _,
        transaction.currency,
        transaction.currency_exponent,
        fields.r#type as _,
        fields.amount_minor,
        fields.date,
        fields.category_id,
        fields.payment_method_id,
        fields.description,
    )
    .fetch_optional(connection)
    .await
}

pub async fn update_fields(
    connection: &mut PgConnection,
    id: Uuid,
    fields: &TransactionFields,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE transactions
        SET type = $2, amount_minor = $3, date = $4, category_id = $5, payment_method_id = $6,
            description = $7
        WHERE id = $1",
        id,
        fields.r#type as _,
        fields.amount_minor,
        fields.date,
        fields.category_id,
        fields.payment_method_id,
        fields.description,
    )
    .execute(connection)
    .await?;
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
