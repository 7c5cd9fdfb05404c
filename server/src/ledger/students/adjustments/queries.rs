use sqlx::{PgConnection, QueryBuilder};
use uuid::Uuid;

use super::models::AdjustmentValues;

pub async fn find_adjustment_values(
    connection: &mut PgConnection,
    student_id: Uuid,
    id: Uuid,
) -> sqlx::Result<Option<AdjustmentValues>> {
    sqlx::query_as!(
        AdjustmentValues,
        "SELECT date, amount_minor, reason FROM adjustments WHERE student_id = $1 AND id = $2",
        student_id,
        id,
    )
    .fetch_optional(connection)
    .await
}

/// Inserts each pair of a student's id and an adjustment.
pub async fn insert_adjustments(
    connection: &mut PgConnection,
    currency: &str,
    adjustments: &[(Uuid, &AdjustmentValues)],
) -> sqlx::Result<()> {
    if adjustments.is_empty() {
        return Ok(());
    }
    let mut query = QueryBuilder::new(
        "INSERT INTO adjustments (student_id, currency, date, amount_minor, reason) ",
    );
    query.push_values(adjustments, |mut row, (student_id, values)| {
        row.push_bind(student_id)
            .push_bind(currency)
            .push_bind(values.date)
            .push_bind(values.amount_minor)
            .push_bind(&values.reason);
    });
    query.build().persistent(false).execute(connection).await?;
    Ok(())
}

pub async fn save_adjustment(
    connection: &mut PgConnection,
    id: Uuid,
    values: &AdjustmentValues,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE adjustments SET date = $2, amount_minor = $3, reason = $4 WHERE id = $1",
        id,
        values.date,
        values.amount_minor,
        values.reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_adjustment(
    connection: &mut PgConnection,
    student_id: Uuid,
    id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM adjustments WHERE student_id = $1 AND id = $2",
        student_id,
        id
    )
    .execute(connection)
    .await?;
    Ok(())
}
