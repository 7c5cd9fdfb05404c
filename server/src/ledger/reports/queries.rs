use chrono::NaiveDate;
use sqlx::{FromRow, PgPool, QueryBuilder};
use uuid::Uuid;

use crate::ledger::totals::{SUM_COLUMNS, build_totals_filter};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::TransactionType;

/// The approved sums of either one date, one category or one payment method.
#[derive(FromRow)]
pub struct GroupSum {
    pub date: Option<NaiveDate>,
    pub category_id: Option<Uuid>,
    pub payment_method_id: Option<Uuid>,
    pub income_minor: i64,
    pub expense_minor: i64,
}

impl GroupSum {
    pub fn get_amount(&self, transaction_type: TransactionType) -> i64 {
        match transaction_type {
            TransactionType::Income => self.income_minor,
            TransactionType::Expense => self.expense_minor,
        }
    }
}

/// Returns categories and payment methods in their sort order.
///
/// One statement computes all three groupings, so they agree even during a concurrent approval.
pub async fn sum_by_group(
    pool: &PgPool,
    filter: &TransactionFilter,
    currency: &str,
) -> sqlx::Result<Vec<GroupSum>> {
    let mut query = QueryBuilder::new(format!(
        "SELECT date, category_id, payment_method_id, {SUM_COLUMNS} FROM transactions"
    ));
    build_totals_filter(filter, currency).push_where_clause(&mut query);
    query.push(
        " GROUP BY GROUPING SETS (date, category_id, payment_method_id)
        ORDER BY CASE
            WHEN category_id IS NOT NULL
                THEN (SELECT sort FROM categories WHERE id = category_id)
            WHEN payment_method_id IS NOT NULL
                THEN (SELECT sort FROM payment_methods WHERE id = payment_method_id)
        END",
    );
    query.build_query_as().fetch_all(pool).await
}
