use sqlx::PgConnection;
use uuid::Uuid;

use super::upload::ReceivedFile;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ledger::transactions::models::Attachment;

const COUNT_CONSTRAINT: &str = "transactions_attachment_count_check";

pub async fn insert_attachment(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    file: &ReceivedFile,
) -> ApiResult<Attachment> {
    sqlx::query_as!(
        Attachment,
        "INSERT INTO attachments (transaction_id, media_public_id, mime, bytes)
        VALUES ($1, gen_random_uuid(), $2, $3)
        RETURNING id, media_public_id, mime, bytes",
        transaction_id,
        file.mime,
        file.bytes,
    )
    .fetch_one(connection)
    .await
    .map_err(|error| match error.as_database_error() {
        Some(cause) if cause.constraint() == Some(COUNT_CONSTRAINT) => ApiError::validation(
            ErrorCode::TooManyAttachments,
            "file",
            "a transaction can have at most 5 attachments",
        ),
        _ => error.into(),
    })
}

pub async fn has_attachment(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    attachment_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (SELECT FROM attachments WHERE transaction_id = $1 AND id = $2) AS "exists!""#,
        transaction_id,
        attachment_id,
    )
    .fetch_one(connection)
    .await
}

/// Returns whether the attachment existed.
pub async fn delete_attachment(connection: &mut PgConnection, id: Uuid) -> sqlx::Result<bool> {
    let result = sqlx::query!("DELETE FROM attachments WHERE id = $1", id)
        .execute(connection)
        .await?;
    Ok(result.rows_affected() > 0)
}
