//! Sums of approved transactions. Amounts in different currencies are never added.

use serde::Serialize;
use sqlx::{FromRow, PgExecutor, QueryBuilder};
use utoipa::ToSchema;

use super::transactions::filter::TransactionFilter;
use super::transactions::models::TransactionStatus::{Approved, Pending};

/// The select list of the sums `income_minor` and `expense_minor`.
pub const SUM_COLUMNS: &str = "
    coalesce(sum(amount_minor) FILTER (WHERE type = 'income'), 0) AS income_minor,
    coalesce(sum(amount_minor) FILTER (WHERE type = 'expense'), 0) AS expense_minor";

#[derive(Clone, Copy, Default, PartialEq, Serialize, ToSchema)]
pub struct Totals {
    income_minor: i64,
    expense_minor: i64,
    net_minor: i64,
}

impl Totals {
    pub fn new(income_minor: i64, expense_minor: i64) -> Self {
        Self {
            income_minor,
            expense_minor,
            net_minor: income_minor - expense_minor,
        }
    }
}

/// Narrows `filter` to the transactions that count in a total in `currency`.
pub fn build_totals_filter(filter: &TransactionFilter, currency: &str) -> TransactionFilter {
    filter.clone().with_status(Approved).with_currency(currency)
}

pub async fn sum_totals(
    executor: impl PgExecutor<'_>,
    filter: &TransactionFilter,
    currency: &str,
) -> sqlx::Result<Totals> {
    let mut query = QueryBuilder::new(format!("SELECT {SUM_COLUMNS} FROM transactions"));
    build_totals_filter(filter, currency).push_where_clause(&mut query);
    let (income_minor, expense_minor) = query.build_query_as().fetch_one(executor).await?;
    Ok(Totals::new(income_minor, expense_minor))
}

/// The transactions that match a filter but are excluded from its totals in one currency.
#[derive(FromRow)]
pub struct Exclusions {
    /// The currencies of the other approved transactions, ordered by code.
    pub other_currencies: Vec<String>,
    /// The number of pending transactions, in every currency.
    pub pending_count: i64,
}

pub async fn find_exclusions(
    executor: impl PgExecutor<'_>,
    filter: &TransactionFilter,
    currency: &str,
) -> sqlx::Result<Exclusions> {
    let pending_filter = filter.clone().with_status(Pending);
    let approved_filter = filter.clone().with_status(Approved);
    let mut query = QueryBuilder::new("SELECT (SELECT count(*) FROM transactions");
    pending_filter.push_where_clause(&mut query);
    query.push(") AS pending_count, ARRAY(SELECT DISTINCT currency FROM transactions");
    approved_filter.push_where_clause(&mut query);
    query.push(" AND currency <> ").push_bind(currency);
    query.push(" ORDER BY currency) AS other_currencies");
    query.build_query_as().fetch_one(executor).await
}
