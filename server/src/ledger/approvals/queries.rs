use sqlx::{PgConnection, QueryBuilder};
use uuid::Uuid;

use super::models::PendingCreator;
use crate::identity::CurrentUser;
use crate::ledger::pagination::{Cursor, Page, PageRequest};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::{Transaction, TransactionStatus};
use crate::ledger::transactions::queries::build_select_query;

/// Selects the pending transactions of every user except `reviewer`.
pub fn build_queue_filter(reviewer: &CurrentUser) -> TransactionFilter {
    TransactionFilter::new(reviewer)
        .with_status(TransactionStatus::Pending)
        .without_creator(reviewer.id)
}

pub async fn list_queue(
    connection: &mut PgConnection,
    reviewer: &CurrentUser,
    created_by: Option<Uuid>,
    page: PageRequest,
) -> sqlx::Result<Page<Transaction>> {
    let filter = build_queue_filter(reviewer).with_creator(created_by);
    let mut query = build_select_query();
    filter.push_where_clause(&mut query);
    if let Some(cursor) = page.cursor {
        query.push(" AND (submitted_at, id) > (");
        query.push_bind(cursor.timestamp).push(", ");
        query.push_bind(cursor.id).push(")");
    }
    query.push(" ORDER BY submitted_at, id");
    page.push_limit(&mut query);

    let rows: Vec<Transaction> = query.build_query_as().fetch_all(connection).await?;
    Ok(page.build_page(rows, |transaction| Cursor {
        date: transaction.values.date,
        // The pending_is_submitted constraint guarantees a value.
        timestamp: transaction.submitted_at.unwrap_or_default(),
        id: transaction.id,
    }))
}

pub async fn list_pending_creators(
    connection: &mut PgConnection,
    reviewer: &CurrentUser,
) -> sqlx::Result<Vec<PendingCreator>> {
    let mut query = QueryBuilder::new(
        "WITH queue AS (SELECT created_by, count(*) AS pending_count FROM transactions",
    );
    build_queue_filter(reviewer).push_where_clause(&mut query);
    query.push(
        r#" GROUP BY created_by)
        SELECT id, display_name, pending_count
        FROM queue JOIN users ON users.id = queue.created_by
        ORDER BY display_name COLLATE "und-x-icu", id"#,
    );
    query.build_query_as().fetch_all(connection).await
}
