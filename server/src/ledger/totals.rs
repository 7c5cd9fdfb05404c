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

pub struct CurrencySum {
    pub currency: String,
    pub totals: Totals,
    pub transaction_count: i64,
}

/// Returns one sum for each currency present, ordered by code. `created_by: None` covers everyone.
pub async fn sum_by_currency(
    executor: impl PgExecutor<'_>,
    range: DateRange,
    created_by: Option<Uuid>,
) -> sqlx::Result<Vec<CurrencySum>> {
    sqlx::query!(
        r#"SELECT currency,
            coalesce(sum(amount_minor) FILTER (WHERE type = 'income'), 0) AS "income_minor!",
            coalesce(sum(amount_minor) FILTER (WHERE type = 'expense'), 0) AS "expense_minor!",
            count(*) AS "transaction_count!"
        FROM transactions
        WHERE status = 'approved' AND date BETWEEN $1 AND $2
            AND ($3::uuid IS NULL OR created_by = $3)
        GROUP BY currency
        ORDER BY currency"#,
        range.from,
        range.to,
        created_by,
    )
    .map(|row| CurrencySum {
        currency: row.currency,
        totals: Totals::new(row.income_minor, row.expense_minor),
        transaction_count: row.transaction_count,
    })
    .fetch_all(executor)
    .await
}

pub fn get_currency_totals(sums: &[CurrencySum], currency: &str) -> Totals {
    sums.iter()
        .find(|sum| sum.currency == currency)
        .map(|sum| sum.totals)
        .unwrap_or_default()
}

/// Counts the pending transactions that the totals of `range` leave out, in every currency.
pub async fn count_pending(
    executor: impl PgExecutor<'_>,
    range: DateRange,
    created_by: Option<Uuid>,
) -> sqlx::Result<i64> {
    sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!"
        FROM transactions
        WHERE status = 'pending' AND date BETWEEN $1 AND $2
            AND ($3::uuid IS NULL OR created_by = $3)"#,
        range.from,
        range.to,
        created_by,
    )
    .fetch_one(executor)
    .await
}
