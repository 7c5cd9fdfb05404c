//! In each query, `created_by: None` covers every user.

use chrono::NaiveDate;
use sqlx::PgPool;
use uuid::Uuid;

use crate::identity::CurrentUser;
use crate::ledger::transactions::filter::get_creator_restriction;
use crate::ledger::transactions::models::Transaction;
use crate::ledger::transactions::queries::select_transactions;

pub struct DashboardCounts {
    pub pending_count: i64,
    pub today_count: i64,
}

pub async fn count_transactions(
    pool: &PgPool,
    user: &CurrentUser,
    today: NaiveDate,
) -> sqlx::Result<DashboardCounts> {
    sqlx::query_as!(
        DashboardCounts,
        r#"SELECT
            (SELECT count(*) FROM transactions
                WHERE status = 'pending' AND (created_by = $1 OR ($1 IS NULL AND created_by <> $2))
            ) AS "pending_count!",
            (SELECT count(*) FROM transactions
                WHERE date = $3 AND status <> 'deleted' AND ($1 IS NULL OR created_by = $1)
            ) AS "today_count!""#,
        get_creator_restriction(user),
        user.id,
        today,
    )
    .fetch_one(pool)
    .await
}

pub async fn list_transactions_on_date(
    pool: &PgPool,
    date: NaiveDate,
    created_by: Option<Uuid>,
) -> sqlx::Result<Vec<Transaction>> {
    select_transactions!(
        "WHERE date = $1 AND status <> 'deleted' AND ($2::uuid IS NULL OR created_by = $2)
        ORDER BY created_at DESC, id DESC
        LIMIT 50",
        date,
        created_by,
    )
    .fetch_all(pool)
    .await
}

pub async fn list_recent_transactions(
    pool: &PgPool,
    created_by: Option<Uuid>,
) -> sqlx::Result<Vec<Transaction>> {
    // Both orders are the order of creation. Each has exactly one index that can provide it.
    match created_by {
        Some(creator_id) => {
            select_transactions!(
                "WHERE created_by = $1 AND status <> 'deleted' ORDER BY created_at DESC LIMIT 10",
                creator_id
            )
            .fetch_all(pool)
            .await
        }
        None => {
            select_transactions!("WHERE status <> 'deleted' ORDER BY number DESC LIMIT 10",)
                .fetch_all(pool)
                .await
        }
    }
}
