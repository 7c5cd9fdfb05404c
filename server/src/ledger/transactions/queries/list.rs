use sqlx::PgExecutor;

use super::build_select_query;
use crate::ledger::pagination::{Cursor, Page, PageRequest};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::Transaction;

/// Returns one page of the transactions that match `filter`, latest date first.
pub async fn list_transactions(
    executor: impl PgExecutor<'_>,
    filter: &TransactionFilter,
    page: PageRequest,
) -> sqlx::Result<Page<Transaction>> {
    let mut query = build_select_query();
    filter.push_where_clause(&mut query);
    if let Some(cursor) = page.cursor {
        query.push(" AND (date, created_at, id) < (");
        query.push_bind(cursor.date).push(", ");
        query.push_bind(cursor.timestamp).push(", ");
        query.push_bind(cursor.id).push(")");
    }
    query.push(" ORDER BY date DESC, created_at DESC, id DESC");
    page.push_limit(&mut query);

    // The best index for a search depends on its term's frequency, so its plan is not reused.
    let rows = query
        .build_query_as()
        .persistent(filter.get_search_term().is_none())
        .fetch_all(executor)
        .await?;
    Ok(page.build_page(rows, get_cursor))
}

fn get_cursor(transaction: &Transaction) -> Cursor {
    Cursor {
        date: transaction.values.date,
        timestamp: transaction.created_at,
        id: transaction.id,
    }
}
