use chrono::{DateTime, Utc};
use serde::de::DeserializeOwned;
use serde_json::Value;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor, PgPool};
use uuid::Uuid;
use webauthn_rs::prelude::Passkey as Credential;

use super::models::Passkey;
use super::relying_party::CHALLENGE_LIFETIME;
use crate::error::{ApiError, ApiResult};

/// `user_id` is the registering user, or `None` for a sign-in.
pub async fn insert_challenge(
    pool: &PgPool,
    user_id: Option<Uuid>,
    ceremony_state: Value,
    now: DateTime<Utc>,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO passkey_challenges (user_id, ceremony_state, expires_at) VALUES ($1, $2, $3)
         RETURNING id",
        user_id,
        ceremony_state,
        now + CHALLENGE_LIFETIME,
    )
    .fetch_one(pool)
    .await
}

/// Deletes an unexpired challenge and returns its ceremony state, so that it is used only once.
pub async fn take_challenge<T: DeserializeOwned>(
    pool: &PgPool,
    id: Uuid,
    user_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> ApiResult<Option<T>> {
    let ceremony_state = sqlx::query_scalar!(
        "DELETE FROM passkey_challenges
         WHERE id = $1 AND user_id IS NOT DISTINCT FROM $2 AND expires_at > $3
         RETURNING ceremony_state",
        id,
        user_id,
        now,
    )
    .fetch_optional(pool)
    .await?;
    ceremony_state
        .map(serde_json::from_value)
        .transpose()
        .map_err(ApiError::internal)
}

pub async fn list_passkeys(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<Passkey>> {
    sqlx::query_as!(
        Passkey,
        "SELECT id, name, created_at, last_used_at FROM passkeys
         WHERE user_id = $1 ORDER BY created_at",
        user_id,
    )
    .fetch_all(pool)
    .await
}

pub async fn list_credential_ids(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Vec<Vec<u8>>> {
    sqlx::query_scalar!(
        "SELECT credential_id FROM passkeys WHERE user_id = $1",
        user_id
    )
    .fetch_all(pool)
    .await
}

pub async fn load_auth_subject(pool: &PgPool, user_id: Uuid) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!("SELECT auth_subject FROM users WHERE id = $1", user_id)
        .fetch_one(pool)
        .await
}

pub async fn find_user_id(
    executor: impl PgExecutor<'_>,
    auth_subject: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!("SELECT id FROM users WHERE auth_subject = $1", auth_subject)
        .fetch_optional(executor)
        .await
}

pub async fn find_passkey(
    pool: &PgPool,
    user_id: Uuid,
    credential_id: &[u8],
) -> sqlx::Result<Option<Passkey>> {
    sqlx::query_as!(
        Passkey,
        "SELECT id, name, created_at, last_used_at FROM passkeys
         WHERE user_id = $1 AND credential_id = $2",
        user_id,
        credential_id,
    )
    .fetch_optional(pool)
    .await
}

/// Returns `None` if the credential is already registered.
pub async fn insert_passkey(
    connection: &mut PgConnection,
    user_id: Uuid,
    device_id: &str,
    name: &str,
    credential: &Credential,
) -> sqlx::Result<Option<Passkey>> {
    sqlx::query_as!(
        Passkey,
        "INSERT INTO passkeys (user_id, name, credential_id, credential, device_ids)
         VALUES ($1, $2, $3, $4, ARRAY[$5])
         ON CONFLICT (credential_id) DO NOTHING
         RETURNING id, name, created_at, last_used_at",
        user_id,
        name,
        credential.cred_id(),
        Json(credential) as _,
        device_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn find_credential(
    connection: &mut PgConnection,
    user_id: Uuid,
    credential_id: &[u8],
) -> sqlx::Result<Option<Credential>> {
    let credential = sqlx::query_scalar!(
        r#"SELECT credential AS "credential: Json<Credential>" FROM passkeys
           WHERE user_id = $1 AND credential_id = $2"#,
        user_id,
        credential_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(credential.map(|Json(credential)| credential))
}

/// Stores the credential's new signature counter, and the time and device of its use.
pub async fn record_credential_use(
    connection: &mut PgConnection,
    credential: &Credential,
    session_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE passkeys
         SET credential = $2, last_used_at = now(),
             device_ids = CASE
                 WHEN device_id <> ALL(device_ids) THEN device_ids || device_id
                 ELSE device_ids
             END
         FROM sessions
         WHERE credential_id = $1 AND sessions.id = $3",
        credential.cred_id(),
        Json(credential) as _,
        session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Returns whether the user had a passkey with `id`.
pub async fn delete_passkey(
    connection: &mut PgConnection,
    user_id: Uuid,
    id: Uuid,
) -> sqlx::Result<bool> {
    let result = sqlx::query!(
        "DELETE FROM passkeys WHERE id = $1 AND user_id = $2",
        id,
        user_id
    )
    .execute(connection)
    .await?;
    Ok(result.rows_affected() > 0)
}

/// Deletes the passkeys that were, or may have been, added or used on the device.
pub async fn delete_device_passkeys(
    connection: &mut PgConnection,
    user_id: Uuid,
    device_id: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM passkeys WHERE user_id = $1 AND (device_ids IS NULL OR $2 = ANY(device_ids))",
        user_id,
        device_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Keeps only the passkeys that no device but that of `kept_session_id` has used.
pub async fn delete_user_passkeys(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM passkeys
         WHERE user_id = $1
           AND NOT EXISTS (SELECT FROM sessions WHERE id = $2 AND device_ids = ARRAY[device_id])",
        user_id,
        kept_session_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
