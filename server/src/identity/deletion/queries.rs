use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{DeletionRequest, DeletionState};
use crate::error::{ApiError, ApiResult};

/// Returns every request, open ones first, or only the one with `id`.
pub async fn list_requests(
    executor: impl PgExecutor<'_>,
    id: Option<Uuid>,
) -> sqlx::Result<Vec<DeletionRequest>> {
    sqlx::query_as!(
        DeletionRequest,
        r#"SELECT request.id, user_id, display_name, email, requested_at,
                  state AS "state: DeletionState"
           FROM deletion_requests request JOIN users ON users.id = request.user_id
           WHERE $1::uuid IS NULL OR request.id = $1
           ORDER BY state, requested_at"#,
        id,
    )
    .fetch_all(executor)
    .await
}

pub async fn load_request(connection: &mut PgConnection, id: Uuid) -> ApiResult<DeletionRequest> {
    let mut requests = list_requests(connection, Some(id)).await?;
    requests.pop().ok_or(ApiError::NotFound)
}

/// Returns the id of the user's request, inserting one if they have none.
pub async fn upsert_request(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Uuid> {
    // DO NOTHING would not return the existing row.
    sqlx::query_scalar!(
        "INSERT INTO deletion_requests (user_id) VALUES ($1)
         ON CONFLICT (user_id) DO UPDATE SET state = 'open'
         RETURNING id",
        user_id,
    )
    .fetch_one(connection)
    .await
}

pub async fn delete_open_request(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM deletion_requests WHERE user_id = $1 AND state = 'open'",
        user_id
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Erases the user's personal data and marks their request done. The row remains, because
/// their transactions refer to it.
pub async fn anonymize_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
              deleted_passkeys AS (DELETE FROM passkeys WHERE user_id = $1),
              deleted_challenges AS (DELETE FROM passkey_challenges WHERE user_id = $1),
              deleted_codes AS (DELETE FROM verification_codes WHERE user_id = $1),
              deleted_mail AS (DELETE FROM queued_mail WHERE user_id = $1),
              completed_request AS (UPDATE deletion_requests SET state = 'done' WHERE user_id = $1)
         UPDATE users
         SET display_name = 'Former user', email = NULL, password_hash = NULL,
             auth_subject = gen_random_uuid(), active = false, anonymized_at = now()
         WHERE id = $1",
        user_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
