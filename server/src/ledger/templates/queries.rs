use sqlx::PgPool;
use uuid::Uuid;

use super::models::TransactionTemplate;

const RECENT_TRANSACTION_COUNT: i64 = 200;
const MAX_TEMPLATE_COUNT: i64 = 6;

/// Groups the user's recent submissions, omitting values that a new transaction could not have.
///
/// Refunds are omitted too: a template has no student, and an expense's form cannot add one.
pub async fn list_templates(
    pool: &PgPool,
    user_id: Uuid,
) -> sqlx::Result<Vec<TransactionTemplate>> {
    sqlx::query_as!(
        TransactionTemplate,
        r#"SELECT type AS "type: _", amount_minor, category_id, payment_method_id, description,
            count(*) AS "use_count!"
        FROM (
            SELECT type, amount_minor, currency, category_id, payment_method_id, description, date,
                created_at
            FROM transactions
            WHERE created_by = $1 AND status IN ('pending', 'approved')
                AND (type = 'income' OR student_ids IS NULL)
            ORDER BY date DESC, created_at DESC
            LIMIT $2
        ) AS recent
        WHERE currency = (SELECT currency FROM settings)
            AND category_id NOT IN (SELECT id FROM categories WHERE archived)
            AND payment_method_id NOT IN (SELECT id FROM payment_methods WHERE archived)
        GROUP BY amount_minor, category_id, type, payment_method_id, description
        ORDER BY count(*) DESC, max(date) DESC, max(created_at) DESC
        LIMIT $3"#,
        user_id,
        RECENT_TRANSACTION_COUNT,
        MAX_TEMPLATE_COUNT,
    )
    .fetch_all(pool)
    .await
}
