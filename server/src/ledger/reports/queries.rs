use chrono::NaiveDate;
use sqlx::{FromRow, PgPool, QueryBuilder};
use uuid::Uuid;

use crate::identity::CurrentUser;
use crate::ledger::periods::DateRange;
use crate::ledger::totals::{Totals, build_totals_filter, sum_totals};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::TransactionType;

/// The approved sum of one type for either one date, category, payment method or creator.
#[derive(FromRow)]
pub struct GroupSum {
    pub r#type: TransactionType,
    pub date: Option<NaiveDate>,
    pub category_id: Option<Uuid>,
    pub payment_method_id: Option<Uuid>,
    pub created_by: Option<Uuid>,
    pub created_by_name: Option<String>,
    pub amount_minor: i64,
    pub transaction_count: i64,
}

/// Returns categories and payment methods in their sort order, and creators by name.
///
/// One statement computes all groupings, so they agree even during a concurrent approval.
pub async fn sum_by_group(
    pool: &PgPool,
    filter: &TransactionFilter,
    currency: &str,
) -> sqlx::Result<Vec<GroupSum>> {
    let mut query = QueryBuilder::new(
        "SELECT type, date, category_id, payment_method_id, created_by,
            CASE WHEN created_by IS NOT NULL
                THEN (SELECT display_name FROM users WHERE id = created_by)
            END AS created_by_name,
            sum(amount_minor) AS amount_minor, count(*) AS transaction_count
        FROM transactions",
    );
    build_totals_filter(filter, currency).push_where_clause(&mut query);
    query.push(
        " GROUP BY type, GROUPING SETS (date, category_id, payment_method_id, created_by)
        ORDER BY CASE
            WHEN category_id IS NOT NULL
                THEN (SELECT sort FROM categories WHERE id = category_id)
            WHEN payment_method_id IS NOT NULL
                THEN (SELECT sort FROM payment_methods WHERE id = payment_method_id)
        END, created_by_name, created_by",
    );
    query.build_query_as().fetch_all(pool).await
}

/// Returns `None` if `range` ends before the first approved transaction in `currency` that `user`
/// can read.
pub async fn find_comparison_totals(
    pool: &PgPool,
    user: &CurrentUser,
    range: DateRange,
    currency: &str,
) -> sqlx::Result<Option<Totals>> {
    let filter = TransactionFilter::new(user);
    let totals = sum_totals(pool, &filter.clone().with_date_range(range), currency).await?;
    if totals != Totals::default() {
        return Ok(Some(totals));
    }
    let mut query = QueryBuilder::new("SELECT max(date) IS NOT NULL FROM transactions");
    build_totals_filter(&filter, currency).push_where_clause(&mut query);
    query.push(" AND date < ").push_bind(range.from);
    let has_earlier_transaction: bool = query.build_query_scalar().fetch_one(pool).await?;
    Ok(has_earlier_transaction.then_some(totals))
}
