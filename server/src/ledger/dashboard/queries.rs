use sqlx::{FromRow, PgPool, QueryBuilder};

use crate::identity::CurrentUser;
use crate::ledger::approvals::queries::build_queue_filter;
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::{Transaction, TransactionStatus};
use crate::ledger::transactions::queries::build_select_query;

const RECENT_TRANSACTION_COUNT: u16 = 10;

#[derive(FromRow)]
pub struct DashboardCounts {
    pub pending_count: i64,
    pub rejected_count: i64,
    pub today_count: i64,
}

pub async fn count_transactions(
    pool: &PgPool,
    user: &CurrentUser,
    today_filter: &TransactionFilter,
) -> sqlx::Result<DashboardCounts> {
    let pending_filter = if user.is_admin() {
        build_queue_filter(user)
    } else {
        TransactionFilter::new(user).with_status(TransactionStatus::Pending)
    };
    let rejected_filter = TransactionFilter::new(user)
        .with_status(TransactionStatus::Rejected)
        .with_creator(Some(user.id));
    let mut query = QueryBuilder::new("SELECT (SELECT count(*) FROM transactions");
    pending_filter.push_where_clause(&mut query);
    query.push(") AS pending_count, (SELECT count(*) FROM transactions");
    rejected_filter.push_where_clause(&mut query);
    query.push(") AS rejected_count, (SELECT count(*) FROM transactions");
    today_filter.push_where_clause(&mut query);
    query.push(") AS today_count");
    query.build_query_as().fetch_one(pool).await
}

pub async fn list_recent_transactions(
    pool: &PgPool,
    user: &CurrentUser,
) -> sqlx::Result<Vec<Transaction>> {
    // Both columns are in order of creation, and each has an index for that role's filter.
    let column = if user.is_admin() {
        "number"
    } else {
        "created_at"
    };
    let mut query = build_select_query();
    TransactionFilter::new(user).push_where_clause(&mut query);
    query.push(" ORDER BY ").push(column);
    query.push(" DESC LIMIT ").push(RECENT_TRANSACTION_COUNT);
    query.build_query_as().fetch_all(pool).await
}
