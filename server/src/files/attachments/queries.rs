use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::MediaRecord;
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

/// Returns the deleted attachment's `media_public_id`.
pub async fn delete_attachment(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    attachment_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "DELETE FROM attachments WHERE transaction_id = $1 AND id = $2 RETURNING media_public_id",
        transaction_id,
        attachment_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_media(pool: &PgPool, media_public_id: Uuid) -> sqlx::Result<Option<MediaRecord>> {
    sqlx::query_as!(
        MediaRecord,
        "SELECT mime, created_by
        FROM attachments JOIN transactions ON transactions.id = transaction_id
        WHERE media_public_id = $1",
        media_public_id,
    )
    .fetch_optional(pool)
    .await
}
