//! A reviewer's queue holds the pending transactions of every other user.

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::PendingCreator;
use crate::ledger::pagination::{Cursor, Page, PageRequest};
use crate::ledger::transactions::models::Transaction;
use crate::ledger::transactions::queries::select_transactions;

pub async fn list_queue(
    connection: &mut PgConnection,
    reviewer_id: Uuid,
    created_by: Option<Uuid>,
    page: PageRequest,
) -> sqlx::Result<Page<Transaction>> {
    let rows = select_transactions!(
        "WHERE status = 'pending' AND created_by <> $1
            AND ($2::uuid IS NULL OR created_by = $2)
            AND ($3::timestamptz IS NULL OR (submitted_at, id) > ($3, $4))
        ORDER BY submitted_at, id
        LIMIT $5",
        reviewer_id,
        created_by,
        page.cursor.map(|cursor| cursor.timestamp),
        page.cursor.map(|cursor| cursor.id),
        page.get_row_limit(),
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |transaction| Cursor {
        date: transaction.date,
        // The pending_is_submitted constraint guarantees a value.
        timestamp: transaction.submitted_at.unwrap_or_default(),
        id: transaction.id,
    }))
}

pub async fn list_pending_creators(
    connection: &mut PgConnection,
    reviewer_id: Uuid,
) -> sqlx::Result<Vec<PendingCreator>> {
    sqlx::query_as!(
        PendingCreator,
        r#"SELECT users.id, users.display_name, queue.pending_count AS "pending_count!"
        FROM (
            SELECT created_by, count(*) AS pending_count
            FROM transactions
            WHERE status = 'pending' AND created_by <> $1
            GROUP BY created_by
        ) AS queue
        JOIN users ON users.id = queue.created_by
        ORDER BY users.display_name COLLATE "und-x-icu", users.id"#,
        reviewer_id,
    )
    .fetch_all(connection)
    .await
}
