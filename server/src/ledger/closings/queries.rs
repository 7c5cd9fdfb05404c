use chrono::NaiveDate;
use sqlx::{FromRow, PgConnection, PgPool, QueryBuilder};
use uuid::Uuid;

use super::models::{ClosingEvent, UnresolvedCounts};
use crate::ledger::periods::DateRange;
use crate::ledger::totals::SUM_COLUMNS;
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::models::TransactionStatus;

#[derive(FromRow)]
pub struct CurrencySum {
    pub currency: String,
    pub currency_exponent: i16,
    pub income_minor: i64,
    pub expense_minor: i64,
    pub transaction_count: i64,
}

/// Sums the approved transactions of `filter` for each currency, with `first_currency` first.
pub async fn sum_by_currency(
    connection: &mut PgConnection,
    filter: &TransactionFilter,
    first_currency: &str,
) -> sqlx::Result<Vec<CurrencySum>> {
    let mut query = QueryBuilder::new(format!(
        "SELECT currency, count(*) AS transaction_count, {SUM_COLUMNS},
            (SELECT exponent FROM currencies WHERE code = currency) AS currency_exponent
        FROM transactions"
    ));
    let approved_filter = filter.clone().with_status(TransactionStatus::Approved);
    approved_filter.push_where_clause(&mut query);
    query.push(" GROUP BY currency ORDER BY currency <> ");
    query.push_bind(first_currency).push(", currency");
    query.build_query_as().fetch_all(connection).await
}

pub async fn count_unresolved(
    connection: &mut PgConnection,
    range: DateRange,
) -> sqlx::Result<UnresolvedCounts> {
    sqlx::query_as!(
        UnresolvedCounts,
        r#"SELECT count(*) FILTER (WHERE status = 'pending') AS "pending_count!",
            count(*) FILTER (WHERE status = 'rejected') AS "rejected_count!",
            count(*) FILTER (WHERE status = 'draft') AS "draft_count!"
        FROM transactions
        WHERE status IN ('pending', 'rejected', 'draft') AND date BETWEEN $1 AND $2"#,
        range.from,
        range.to,
    )
    .fetch_one(connection)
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
