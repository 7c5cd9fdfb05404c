use std::collections::HashMap;

use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

/// An income that its creator has yet to submit: a draft or a rejected one.
#[derive(Serialize, ToSchema)]
pub struct UnsubmittedPayment {
    id: Uuid,
    client_id: Uuid,
    amount_minor: i32,
    is_rejected: bool,
}

/// Maps a student's id to the latest such payment that `created_by` has allocated to them.
pub async fn load_unsubmitted_payments(
    connection: &mut PgConnection,
    created_by: Uuid,
    currency: &str,
) -> sqlx::Result<HashMap<Uuid, UnsubmittedPayment>> {
    let rows = sqlx::query!(
        r#"SELECT unnest(student_ids) AS "student_id!", id, client_id, amount_minor,
            status = 'rejected' AS "is_rejected!"
        FROM transactions
        WHERE status IN ('draft', 'rejected') AND created_by = $1 AND currency = $2
            AND type = 'income'
        ORDER BY number"#,
        created_by,
        currency,
    )
    .fetch_all(connection)
    .await?;
    let payments = rows.into_iter().map(|row| {
        let payment = UnsubmittedPayment {
            id: row.id,
            client_id: row.client_id,
            amount_minor: row.amount_minor,
            is_rejected: row.is_rejected,
        };
        (row.student_id, payment)
    });
    Ok(payments.collect())
}
