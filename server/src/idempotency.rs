//! Recognizes a write that a client repeats because it received no response.

use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use axum::http::{HeaderValue, StatusCode};
use serde::Serialize;
use serde::de::DeserializeOwned;
use sqlx::types::Json;
use sqlx::{PgConnection, PgExecutor};
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const HEADER_NAME: &str = "Idempotency-Key";
const MAX_KEY_LENGTH: usize = 128;

/// Extracts the optional `Idempotency-Key` header. Without it, no request is a replay.
#[derive(Clone, Default, IntoParams)]
#[into_params(parameter_in = Header)]
pub struct IdempotencyKey {
    /// A repeated request with the same key changes nothing and returns the current record.
    #[param(
        rename = "Idempotency-Key",
        nullable = false,
        min_length = 1,
        max_length = 128
    )]
    value: Option<String>,
    /// What the key may be repeated for. By default, the request's method and path.
    #[param(ignore)]
    scope: String,
}

#[must_use = "a replay must skip the write"]
#[derive(PartialEq, Eq)]
pub enum KeyUse {
    First,
    /// An earlier request with the same key committed the write.
    Replay,
}

impl KeyUse {
    pub fn get_creation_status(&self) -> StatusCode {
        match self {
            Self::First => StatusCode::CREATED,
            Self::Replay => StatusCode::OK,
        }
    }
}

impl IdempotencyKey {
    /// Identifies a creation by the `client_id` in its body, even after its record is deleted.
    pub fn from_client_id(resource: &str, client_id: Uuid) -> Self {
        Self {
            value: Some(format!("{resource}/{client_id}")),
            scope: resource.to_owned(),
        }
    }

    pub fn with_scope(&self, scope: impl ToString) -> Self {
        Self {
            value: self.value.clone(),
            scope: scope.to_string(),
        }
    }

    /// Stores the key, to be committed with the write. Waits for a concurrent request that holds it.
    pub async fn claim(&self, connection: &mut PgConnection, user_id: Uuid) -> ApiResult<KeyUse> {
        let Some(key) = &self.value else {
            return Ok(KeyUse::First);
        };
        let insertion = sqlx::query!(
            "INSERT INTO idempotency_keys (user_id, key, scope) VALUES ($1, $2, $3)
            ON CONFLICT DO NOTHING",
            user_id,
            key,
            self.scope,
        )
        .execute(&mut *connection)
        .await?;
        if insertion.rows_affected() == 1 {
            return Ok(KeyUse::First);
        }

        let original_scope = sqlx::query_scalar!(
            "SELECT scope FROM idempotency_keys WHERE user_id = $1 AND key = $2",
            user_id,
            key,
        )
        .fetch_one(connection)
        .await?;
        if original_scope != self.scope {
            return Err(build_key_reuse_error());
        }
        Ok(KeyUse::Replay)
    }

    /// Detects a replay without claiming the key, for a write that first checks a credential.
    pub async fn is_committed(
        &self,
        executor: impl PgExecutor<'_>,
        user_id: Uuid,
    ) -> sqlx::Result<bool> {
        sqlx::query_scalar!(
            r#"SELECT EXISTS (
                SELECT FROM idempotency_keys WHERE user_id = $1 AND key = $2 AND scope = $3
            ) AS "is_committed!""#,
            user_id,
            self.value,
            self.scope,
        )
        .fetch_one(executor)
        .await
    }

    /// Stores what a replay of the claimed key cannot derive from its request, such as a new id.
    pub async fn save_result(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
        result: &(impl Serialize + Sync),
    ) -> sqlx::Result<()> {
        if let Some(key) = &self.value {
            sqlx::query!(
                "UPDATE idempotency_keys SET result = $3 WHERE user_id = $1 AND key = $2",
                user_id,
                key,
                Json(result) as _,
            )
            .execute(connection)
            .await?;
        }
        Ok(())
    }

    /// Returns what the original request of a replay passed to `save_result`.
    pub async fn load_result<T: DeserializeOwned>(
        &self,
        connection: &mut PgConnection,
        user_id: Uuid,
    ) -> ApiResult<T> {
        let result = sqlx::query_scalar!(
            "SELECT result FROM idempotency_keys WHERE user_id = $1 AND key = $2",
            user_id,
            self.value,
        )
        .fetch_one(connection)
        .await?
        .ok_or_else(build_key_reuse_error)?;
        serde_json::from_value(result).map_err(ApiError::internal)
    }
}

impl<S: Sync> FromRequestParts<S> for IdempotencyKey {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        Ok(Self {
            value: parts.headers.get(HEADER_NAME).map(parse_key).transpose()?,
            scope: format!("{} {}", parts.method, parts.uri.path()),
        })
    }
}

fn parse_key(header: &HeaderValue) -> ApiResult<String> {
    match header.to_str() {
        Ok(key) if (1..=MAX_KEY_LENGTH).contains(&key.len()) => Ok(key.to_owned()),
        _ => {
            let message = format!("{HEADER_NAME} must have 1 to {MAX_KEY_LENGTH} ASCII characters");
            Err(ApiError::invalid_value(HEADER_NAME, message))
        }
    }
}

fn build_key_reuse_error() -> ApiError {
    let message = format!("{HEADER_NAME} was already used for a different write");
    ApiError::invalid_value(HEADER_NAME, message)
}
