use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::models::{DeviceSession, NewSession};
use crate::identity::CurrentUser;
use crate::live::{self, Change};

pub struct SessionRow {
    pub id: Uuid,
    pub user_id: Uuid,
}

pub async fn insert_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session: &NewSession,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, refresh_token_hash, device_name, expires_at)
         VALUES ($1, $2, $3, $4)
         RETURNING id",
        user_id,
        hash_refresh_token(&session.refresh_token),
        session.device_name,
        session.expires_at,
    )
    .fetch_one(executor)
    .await
}

/// Finds the session of `refresh_token`, valid or not, and updates its `last_used_at`.
pub async fn touch_session(pool: &PgPool, refresh_token: &str) -> sqlx::Result<Option<SessionRow>> {
    sqlx::query_as!(
        SessionRow,
        "UPDATE sessions SET last_used_at = now() WHERE refresh_token_hash = $1
         RETURNING id, user_id",
        hash_refresh_token(refresh_token),
    )
    .fetch_optional(pool)
    .await
}

/// Returns the caller's valid sessions: the current one, then the most recently used.
pub async fn list_device_sessions(
    pool: &PgPool,
    user: CurrentUser,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<DeviceSession>> {
    sqlx::query_as!(
        DeviceSession,
        r#"SELECT id, device_name, id = $2 AS "is_current!", created_at, last_used_at
           FROM sessions
           WHERE user_id = $1 AND revoked_at IS NULL AND expires_at > $3
           ORDER BY id = $2 DESC, last_used_at DESC"#,
        user.id,
        user.session_id,
        now,
    )
    .fetch_all(pool)
    .await
}

/// Returns whether the user has a session with `session_id`.
pub async fn revoke_session(pool: &PgPool, user_id: Uuid, session_id: Uuid) -> sqlx::Result<bool> {
    let mut db_transaction = pool.begin().await?;
    let result = sqlx::query!(
        "UPDATE sessions SET revoked_at = coalesce(revoked_at, now())
         WHERE id = $1 AND user_id = $2",
        session_id,
        user_id,
    )
    .execute(&mut *db_transaction)
    .await?;
    live::notify(&mut db_transaction, Change::Sessions { user_id }).await?;
    db_transaction.commit().await?;
    Ok(result.rows_affected() > 0)
}

pub async fn revoke_user_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET revoked_at = now()
         WHERE user_id = $1 AND revoked_at IS NULL AND id IS DISTINCT FROM $2",
        user_id,
        kept_session_id,
    )
    .execute(&mut *connection)
    .await?;
    live::notify(connection, Change::Sessions { user_id }).await
}

fn hash_refresh_token(refresh_token: &str) -> Vec<u8> {
    Sha256::digest(refresh_token).to_vec()
}
