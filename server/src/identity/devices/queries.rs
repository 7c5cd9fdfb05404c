use chrono::{DateTime, TimeDelta, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// Counted from the device's latest sign-in.
const KNOWN_DEVICE_LIFETIME: TimeDelta = TimeDelta::days(365);

pub struct SessionDevice {
    pub device_id: String,
    pub is_revoked: bool,
}

pub async fn is_known_device(pool: &PgPool, email: &str, device_id: &str) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
               SELECT FROM known_devices JOIN users ON users.id = user_id
               WHERE email = $1 AND device_id = $2
           ) AS "is_known!""#,
        email,
        device_id,
    )
    .fetch_one(pool)
    .await
}

pub async fn upsert_known_device(
    connection: &mut PgConnection,
    user_id: Uuid,
    device_id: &str,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO known_devices (user_id, device_id, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (user_id, device_id) DO UPDATE SET expires_at = excluded.expires_at",
        user_id,
        device_id,
        now + KNOWN_DEVICE_LIFETIME,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn load_session_device(
    connection: &mut PgConnection,
    user_id: Uuid,
    session_id: Uuid,
) -> ApiResult<SessionDevice> {
    sqlx::query_as!(
        SessionDevice,
        r#"SELECT device_id, revoked_at IS NOT NULL AS "is_revoked!" FROM sessions
           WHERE id = $1 AND user_id = $2"#,
        session_id,
        user_id,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::NotFound)
}
