use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::models::{DeletionRequest, DeletionState, UserDeletionState};
use crate::error::{ApiError, ApiResult};
use crate::identity::users::models::ANONYMIZED_DISPLAY_NAME;
use crate::live::{self, Change};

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

/// Omits the users who have no request, and the open requests of users who never used the device.
pub async fn list_deletion_states(
    pool: &PgPool,
    user_ids: &[Uuid],
    device_id: Option<&str>,
) -> sqlx::Result<Vec<UserDeletionState>> {
    sqlx::query_as!(
        UserDeletionState,
        r#"SELECT id AS "user_id!", 'done'::deletion_state AS "state!: DeletionState" FROM users
           WHERE id = ANY($1) AND anonymized_at IS NOT NULL
           UNION
           SELECT user_id, state FROM deletion_requests JOIN known_devices USING (user_id)
           WHERE user_id = ANY($1) AND device_id = $2"#,
        user_ids,
        device_id,
    )
    .fetch_all(pool)
    .await
}

pub struct Admin {
    pub id: Uuid,
    pub email: String,
}

/// Returns the admins who can sign in.
pub async fn list_admins(connection: &mut PgConnection) -> sqlx::Result<Vec<Admin>> {
    sqlx::query_as!(
        Admin,
        r#"SELECT id, email AS "email!" FROM users
           WHERE role = 'admin' AND active AND password_hash IS NOT NULL"#
    )
    .fetch_all(connection)
    .await
}

/// Publishes a change to the user's request, which also changes each admin's `open_deletion_count`.
pub async fn notify_request_change(
    connection: &mut PgConnection,
    user_id: Uuid,
) -> sqlx::Result<()> {
    for admin in list_admins(connection).await? {
        live::notify(connection, Change::User { user_id: admin.id }).await?;
    }
    live::notify(connection, Change::User { user_id }).await
}

/// Locks the user's row, so that the result holds until the database transaction ends.
pub async fn is_anonymized(connection: &mut PgConnection, user_id: Uuid) -> ApiResult<bool> {
    sqlx::query_scalar!(
        r#"SELECT anonymized_at IS NOT NULL AS "is_anonymized!" FROM users
           WHERE id = $1 FOR NO KEY UPDATE"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}

/// Erases the user's personal data and marks their request done. The row remains, because
/// their transactions refer to it.
pub async fn anonymize_user(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH deleted_sessions AS (DELETE FROM sessions WHERE user_id = $1),
              deleted_devices AS (DELETE FROM known_devices WHERE user_id = $1),
              deleted_passkeys AS (DELETE FROM passkeys WHERE user_id = $1),
              deleted_challenges AS (DELETE FROM passkey_challenges WHERE user_id = $1),
              deleted_codes AS (DELETE FROM verification_codes WHERE user_id = $1),
              deleted_mail AS (
                  DELETE FROM queued_mail
                  WHERE user_id = $1 OR recipient = (SELECT email FROM users WHERE id = $1)
              ),
              completed_request AS (UPDATE deletion_requests SET state = 'done' WHERE user_id = $1)
         UPDATE users
         SET display_name = $2, email = NULL, password_hash = NULL,
             auth_subject = gen_random_uuid(), active = false, anonymized_at = now()
         WHERE id = $1",
        user_id,
        ANONYMIZED_DISPLAY_NAME,
    )
    .execute(&mut *connection)
    .await?;
    // Transactions carry their creator's name.
    let created_by = user_id;
    live::notify(connection, Change::Transactions { created_by }).await?;
    notify_request_change(connection, user_id).await
}
