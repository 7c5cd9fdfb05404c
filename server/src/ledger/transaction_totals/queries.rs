use sqlx::{FromRow, PgPool, QueryBuilder};

use crate::ledger::totals::{SUM_COLUMNS, Totals};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::TransactionStatus;

/// The sums of one status in one currency.
#[derive(FromRow)]
pub struct StatusSum {
    pub currency: String,
    pub status: TransactionStatus,
    pub transaction_count: i64,
    income_minor: i64,
    expense_minor: i64,
}

impl StatusSum {
    pub fn get_totals(&self) -> Totals {
        Totals::new(self.income_minor, self.expense_minor)
    }
}

/// Sums the approved and the pending matches of `filter` in one scan. Ordered by currency.
pub async fn sum_by_status(
    pool: &PgPool,
    filter: &TransactionFilter,
) -> sqlx::Result<Vec<StatusSum>> {
    let mut query = QueryBuilder::new(format!(
        "SELECT currency, status, count(*) AS transaction_count, {SUM_COLUMNS} FROM transactions"
    ));
    filter.push_where_clause(&mut query);
    query
        .push(" AND status IN ('approved', 'pending') GROUP BY currency, status ORDER BY currency");
    query.build_query_as().fetch_all(pool).await
}
