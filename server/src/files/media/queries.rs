use sqlx::PgPool;
use uuid::Uuid;

use super::models::MediaRecord;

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
