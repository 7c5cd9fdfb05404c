use chrono::NaiveDate;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::ClosingEvent;
use crate::ledger::periods::DateRange;

pub struct CurrencySum {
    pub currency: String,
    pub currency_exponent: i16,
    pub income_minor: i64,
    pub expense_minor: i64,
    pub transaction_count: i64,
}

/// Sums every user's approved transactions for each currency, with `first_currency` first.
pub async fn sum_by_currency(
    connection: &mut PgConnection,
    range: DateRange,
    first_currency: &str,
) -> sqlx::Result<Vec<CurrencySum>> {
    sqlx::query_as!(
        CurrencySum,
        r#"SELECT currency, count(*) AS "transaction_count!",
            (SELECT exponent FROM currencies WHERE code = currency) AS "currency_exponent!",
            coalesce(sum(amount_minor) FILTER (WHERE type = 'income'), 0) AS "income_minor!",
            coalesce(sum(amount_minor) FILTER (WHERE type = 'expense'), 0) AS "expense_minor!"
        FROM transactions
        WHERE status = 'approved' AND date BETWEEN $1 AND $2
        GROUP BY currency
        ORDER BY currency <> $3, currency"#,
        range.from,
        range.to,
        first_currency,
    )
    .fetch_all(connection)
    .await
}

pub async fn list_closing_events(pool: &PgPool) -> sqlx::Result<Vec<ClosingEvent>> {
    sqlx::query_as!(
        ClosingEvent,
        "SELECT closing_events.id, previous_date, closed_through_date, at,
            users.display_name AS actor_name
        FROM closing_events
        JOIN users ON users.id = actor_id
        ORDER BY at DESC"
    )
    .fetch_all(pool)
    .await
}

pub async fn insert_closing_event(
    connection: &mut PgConnection,
    actor_id: Uuid,
    previous_date: Option<NaiveDate>,
    closed_through_date: Option<NaiveDate>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO closing_events (actor_id, previous_date, closed_through_date)
        VALUES ($1, $2, $3)",
        actor_id,
        previous_date,
        closed_through_date,
    )
    .execute(connection)
    .await?;
    Ok(())
}
