use sqlx::{PgExecutor, Postgres, QueryBuilder};

use super::{build_select_list, build_select_query};
use crate::ledger::pagination::{Cursor, Page, PageRequest};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::Transaction;
use crate::ledger::transactions::search::SearchTerm;

const LIST_ORDER: &str = " ORDER BY date DESC, created_at DESC, id DESC";
/// A search scans this many times its page size in list order before it uses the search index.
const SCANNED_PAGE_COUNT: u32 = 20;
const EXTENDED_SCANNED_PAGE_COUNT: u32 = 60;

/// Returns one page of the transactions that match `filter`, latest date first.
pub async fn list_transactions(
    executor: impl PgExecutor<'_>,
    filter: &TransactionFilter,
    page: PageRequest,
) -> sqlx::Result<Page<Transaction>> {
    let mut query = match filter.get_search_term() {
        Some(search_term) => build_search_query(filter, search_term, page),
        None => build_filter_query(filter, page),
    };
    push_order_and_limit(&mut query, page);
    let rows = query.build_query_as().fetch_all(executor).await?;
    Ok(page.build_page(rows, get_cursor))
}

fn build_filter_query(filter: &TransactionFilter, page: PageRequest) -> QueryBuilder<Postgres> {
    let mut query = build_select_query();
    filter.push_where_clause(&mut query);
    push_cursor_condition(&mut query, page);
    query
}

/// A term that is frequent in the latest rows fills its page from a short scan in list order. For
/// any other term, finding and sorting all matches is faster. The planner's statistics do not
/// record the dates at which a term is frequent, so the statement tries the short scan first.
fn build_search_query(
    filter: &TransactionFilter,
    search_term: &SearchTerm,
    page: PageRequest,
) -> QueryBuilder<Postgres> {
    let mut query = build_select_list();
    query.push(" FROM (WITH latest_matches AS (SELECT * FROM (SELECT * FROM transactions");
    filter.push_where_clause_without_search(&mut query);
    push_cursor_condition(&mut query, page);
    let scanned_page_count = if search_term.is_costly_to_match_fully() {
        EXTENDED_SCANNED_PAGE_COUNT
    } else {
        SCANNED_PAGE_COUNT
    };
    let scanned_row_count = u32::from(page.limit) * scanned_page_count;
    query.push(format_args!(
        "{LIST_ORDER} LIMIT {scanned_row_count}) AS latest_rows WHERE "
    ));
    search_term.push_condition(&mut query);
    push_order_and_limit(&mut query, page);

    let is_page_full = format!("(SELECT count(*) > {} FROM latest_matches)", page.limit);
    query.push(format_args!(
        ") SELECT * FROM latest_matches WHERE {is_page_full}
        UNION ALL (SELECT * FROM (SELECT * FROM transactions"
    ));
    filter.push_where_clause(&mut query);
    push_cursor_condition(&mut query, page);
    // `OFFSET 0` hides the order from the subquery, which would otherwise scan the date index.
    query.push(format_args!(
        " OFFSET 0) AS all_matches WHERE NOT {is_page_full}"
    ));
    push_order_and_limit(&mut query, page);
    query.push(")) AS transactions");
    query
}

fn push_cursor_condition(query: &mut QueryBuilder<Postgres>, page: PageRequest) {
    if let Some(cursor) = page.cursor {
        query.push(" AND (date, created_at, id) < (");
        query.push_bind(cursor.date).push(", ");
        query.push_bind(cursor.timestamp).push(", ");
        query.push_bind(cursor.id).push(")");
    }
}

fn push_order_and_limit(query: &mut QueryBuilder<Postgres>, page: PageRequest) {
    query.push(LIST_ORDER);
    page.push_limit(query);
}

fn get_cursor(transaction: &Transaction) -> Cursor {
    Cursor {
        date: transaction.values.date,
        timestamp: transaction.created_at,
        id: transaction.id,
    }
}
