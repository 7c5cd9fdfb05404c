use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use super::models::MediaRecord;
use crate::identity::CurrentUser;
use crate::ledger::transactions::filter::can_access_transaction;

/// Returns the file if `user` may access any of the transactions that reference it.
pub async fn find_media(
    pool: &PgPool,
    user: &CurrentUser,
    media_public_id: Uuid,
) -> sqlx::Result<Option<MediaRecord>> {
    let references = sqlx::query_as!(
        MediaRecord,
        "SELECT media_public_id, mime, bytes, number AS transaction_number, created_by
        FROM attachments JOIN transactions ON transactions.id = transaction_id
        WHERE media_public_id = $1",
        media_public_id,
    )
    .fetch_all(pool)
    .await?;
    Ok(references
        .into_iter()
        .find(|media| can_access_transaction(user, media.created_by)))
}

pub async fn list_media(pool: &PgPool) -> sqlx::Result<Vec<MediaRecord>> {
    sqlx::query_as!(
        MediaRecord,
        "SELECT media_public_id, mime, bytes, number AS transaction_number, created_by
        FROM attachments JOIN transactions ON transactions.id = transaction_id
        ORDER BY number, attachments.created_at",
    )
    .fetch_all(pool)
    .await
}

/// Makes the table hold exactly those of `stored_ids` that no attachment references. An existing
/// row keeps its `detected_at`.
pub async fn update_unreferenced_media(
    connection: &mut PgConnection,
    stored_ids: &[Uuid],
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH unreferenced AS (
            SELECT unnest($1::uuid[]) AS id EXCEPT SELECT media_public_id FROM attachments
        ), obsolete AS (
            DELETE FROM unreferenced_media
            WHERE NOT EXISTS (SELECT FROM unreferenced WHERE id = media_public_id)
        )
        INSERT INTO unreferenced_media (media_public_id, detected_at)
        SELECT id, $2 FROM unreferenced ORDER BY id
        ON CONFLICT DO NOTHING",
        stored_ids,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns the files that have been unreferenced since `cutoff` or earlier.
pub async fn list_unreferenced_media(
    connection: &mut PgConnection,
    cutoff: DateTime<Utc>,
) -> sqlx::Result<Vec<Uuid>> {
    sqlx::query_scalar!(
        "SELECT media_public_id FROM unreferenced_media WHERE detected_at <= $1",
        cutoff,
    )
    .fetch_all(connection)
    .await
}
