use chrono::NaiveDate;
use sqlx::PgPool;
use uuid::Uuid;

use crate::ledger::totals::TotalsScope;
use crate::ledger::transactions::models::TransactionType;

/// The approved sums of either one date, one category or one payment method.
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
pub async fn sum_by_group(pool: &PgPool, scope: TotalsScope<'_>) -> sqlx::Result<Vec<GroupSum>> {
    sqlx::query_as!(
        GroupSum,
        r#"SELECT date AS "date?", category_id AS "category_id?",
            payment_method_id AS "payment_method_id?",
            coalesce(sum(amount_minor) FILTER (WHERE type = 'income'), 0) AS "income_minor!",
            coalesce(sum(amount_minor) FILTER (WHERE type = 'expense'), 0) AS "expense_minor!"
        FROM transactions
        WHERE status = 'approved' AND date BETWEEN $1 AND $2 AND currency = $3
            AND ($4::uuid IS NULL OR created_by = $4)
        GROUP BY GROUPING SETS (date, category_id, payment_method_id)
        ORDER BY CASE
            WHEN category_id IS NOT NULL
                THEN (SELECT sort FROM categories WHERE id = category_id)
            WHEN payment_method_id IS NOT NULL
                THEN (SELECT sort FROM payment_methods WHERE id = payment_method_id)
        END"#,
        scope.range.from,
        scope.range.to,
        scope.currency,
        scope.created_by,
    )
    .fetch_all(pool)
    .await
}
