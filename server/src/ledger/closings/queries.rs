use chrono::NaiveDate;
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::ClosingEvent;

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
