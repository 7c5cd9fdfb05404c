//! Sums of approved transactions. Amounts in different currencies are never added.

use serde::Serialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use super::periods::DateRange;

#[derive(Clone, Copy, Default, Serialize, ToSchema)]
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

/// The transactions that a total covers.
#[derive(Clone, Copy)]
pub struct TotalsScope<'a> {
    pub range: DateRange,
    pub currency: &'a str,
    /// `None` covers every user.
    pub created_by: Option<Uuid>,
}

pub async fn sum_totals(
    executor: impl PgExecutor<'_>,
    scope: TotalsScope<'_>,
) -> sqlx::Result<Totals> {
    let row = sqlx::query!(
        r#"SELECT coalesce(sum(amount_minor) FILTER (WHERE type = 'income'), 0) AS "income_minor!",
            coalesce(sum(amount_minor) FILTER (WHERE type = 'expense'), 0) AS "expense_minor!"
        FROM transactions
        WHERE status = 'approved' AND date BETWEEN $1 AND $2 AND currency = $3
            AND ($4::uuid IS NULL OR created_by = $4)"#,
        scope.range.from,
        scope.range.to,
        scope.currency,
        scope.created_by,
    )
    .fetch_one(executor)
    .await?;
    Ok(Totals::new(row.income_minor, row.expense_minor))
}

/// What the totals of a scope leave out.
pub struct Exclusions {
    /// Ordered by code.
    pub other_currencies: Vec<String>,
    /// In every currency.
    pub pending_count: i64,
}

pub async fn find_exclusions(
    executor: impl PgExecutor<'_>,
    scope: TotalsScope<'_>,
) -> sqlx::Result<Exclusions> {
    sqlx::query_as!(
        Exclusions,
        r#"WITH in_range AS NOT MATERIALIZED (
            SELECT status, currency
            FROM transactions
            WHERE date BETWEEN $1 AND $2 AND ($4::uuid IS NULL OR created_by = $4)
        )
        SELECT (SELECT count(*) FROM in_range WHERE status = 'pending') AS "pending_count!",
            ARRAY(
                SELECT DISTINCT currency
                FROM in_range
                WHERE status = 'approved' AND currency <> $3
                ORDER BY currency
            ) AS "other_currencies!""#,
        scope.range.from,
        scope.range.to,
        scope.currency,
        scope.created_by,
    )
    .fetch_one(executor)
    .await
}
