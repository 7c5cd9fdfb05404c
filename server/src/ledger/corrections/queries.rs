use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{CorrectionLinks, LinkedTransaction};

pub async fn load_correction_links(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<CorrectionLinks> {
    let rows = sqlx::query!(
        r#"SELECT id, client_id, number, id = original_id AS "is_original!"
        FROM corrections
        JOIN transactions ON id = CASE original_id WHEN $1 THEN replacement_id ELSE original_id END
        WHERE original_id = $1 OR replacement_id = $1"#,
        transaction_id,
    )
    .fetch_all(connection)
    .await?;
    let mut links = CorrectionLinks::default();
    for row in rows {
        let linked = Some(LinkedTransaction {
            id: row.id,
            client_id: row.client_id,
            number: row.number,
        });
        if row.is_original {
            links.replaces = linked;
        } else {
            links.replaced_by = linked;
        }
    }
    Ok(links)
}

/// Links a new transaction to its original, and gives it the original's receipts.
/// Its approval is attributed to `admin_id`, with `reason`.
pub(super) async fn link_replacement(
    connection: &mut PgConnection,
    original_id: Uuid,
    replacement_id: Uuid,
    admin_id: Uuid,
    reason: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH correction AS (
            INSERT INTO corrections (original_id, replacement_id) VALUES ($1, $2)
        ), receipts AS (
            INSERT INTO attachments (transaction_id, media_public_id, mime, bytes, created_at)
            SELECT $2, media_public_id, mime, bytes, created_at
            FROM attachments
            WHERE transaction_id = $1
        ), first_event AS (
            UPDATE status_events SET actor_id = $3, note = $4 WHERE transaction_id = $2
        )
        UPDATE transactions AS replacement
        SET reviewed_by = nullif($3, original.created_by),
            reviewed_at = CASE WHEN $3 <> original.created_by THEN now() END
        FROM transactions AS original
        WHERE original.id = $1 AND replacement.id = $2",
        original_id,
        replacement_id,
        admin_id,
        reason,
    )
    .execute(connection)
    .await?;
    Ok(())
}
