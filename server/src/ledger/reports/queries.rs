use chrono::NaiveDate;
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::ledger::periods::DateRange;
use crate::ledger::transactions::models::TransactionType;

/// The approved sum of one currency and type, for either a date, a category or a payment method.
pub struct GroupSum {
    pub currency: String,
    pub r#type: TransactionType,
    pub date: Option<NaiveDate>,
    pub category_id: Option<Uuid>,
    pub payment_method_id: Option<Uuid>,
    pub amount_minor: i64,
}

/// Returns the sums largest first, and equal ones in sort order.
///
/// One statement computes all three groupings, so they agree even during a concurrent approval.
pub async fn sum_by_group(
    executor: impl PgExecutor<'_>,
    range: DateRange,
    created_by: Option<Uuid>,
) -> sqlx::Result<Vec<GroupSum>> {
    sqlx::query_as!(
        GroupSum,
        r#"SELECT currency, type AS "type: _", date AS "date?", category_id AS "category_id?",
            payment_method_id AS "payment_method_id?", sum(amount_minor) AS "amount_minor!"
        FROM transactions
        WHERE status = 'approved' AND date BETWEEN $1 AND $2
            AND ($3::uuid IS NULL OR created_by = $3)
        GROUP BY currency, type, GROUPING SETS (date, category_id, payment_method_id)
        ORDER BY sum(amount_minor) DESC,
            (SELECT sort FROM categories WHERE categories.id = category_id),
            (SELECT sort FROM payment_methods WHERE payment_methods.id = payment_method_id)"#,
        range.from,
        range.to,
        created_by,
    )
    .fetch_all(executor)
    .await
}
