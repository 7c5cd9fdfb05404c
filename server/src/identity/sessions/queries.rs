use chrono::{DateTime, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;

use super::models::{DeviceSession, NewSession};
use crate::identity::CurrentUser;
use crate::live::{self, Change};

pub async fn insert_session(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    session: &NewSession,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO sessions (user_id, refresh_token_hash, device_name, device_id, expires_at)
         VALUES ($1, $2, $3, coalesce($4, gen_random_uuid()::text), $5)
         RETURNING id",
        user_id,
        hash_refresh_token(&session.refresh_token),
        session.device_name,
        session.device_id,
        session.expires_at,
    )
    .fetch_one(executor)
    .await
}

/// Returns the id of the session of `refresh_token`, valid or not, and updates its `last_used_at`.
pub async fn touch_session(pool: &PgPool, refresh_token: &str) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "UPDATE sessions SET last_used_at = now() WHERE refresh_token_hash = $1 RETURNING id",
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

pub async fn revoke_session(pool: &PgPool, session_id: Uuid) -> sqlx::Result<()> {
    let mut db_transaction = pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "UPDATE sessions SET revoked_at = now() WHERE id = $1 AND revoked_at IS NULL
         RETURNING user_id",
        session_id,
    )
    .fetch_optional(&mut *db_transaction)
    .await?;
    if let Some(user_id) = user_id {
        live::notify(&mut db_transaction, Change::Sessions { user_id }).await?;
    }
    db_transaction.commit().await
}

pub async fn revoke_device_sessions(
    connection: &mut PgConnection,
    user_id: Uuid,
    device_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE sessions SET revoked_at = now()
         WHERE user_id = $1 AND device_id = $2 AND revoked_at IS NULL",
        user_id,
        device_id,
    )
    .execute(&mut *connection)
    .await?;
    live::notify(connection, Change::Sessions { user_id }).await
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
