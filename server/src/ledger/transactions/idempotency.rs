use axum::extract::FromRequestParts;
use axum::http::request::Parts;
use sqlx::PgConnection;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const HEADER_NAME: &str = "Idempotency-Key";
const MAX_KEY_LENGTH: usize = 128;

/// Extracts the optional `Idempotency-Key` header.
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
    pub value: Option<String>,
}

impl<S: Sync> FromRequestParts<S> for IdempotencyKey {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, _state: &S) -> ApiResult<Self> {
        let Some(header) = parts.headers.get(HEADER_NAME) else {
            return Ok(Self::default());
        };
        match header.to_str() {
            Ok(key) if (1..=MAX_KEY_LENGTH).contains(&key.len()) => Ok(Self {
                value: Some(key.to_owned()),
            }),
            _ => {
                let message =
                    format!("{HEADER_NAME} must have 1 to {MAX_KEY_LENGTH} ASCII characters");
                Err(ApiError::invalid_value(HEADER_NAME, message))
            }
        }
    }
}

/// Stores `key`, to be committed with the write. Returns `false` if an earlier write stored it.
pub(super) async fn claim_key(
    connection: &mut PgConnection,
    user_id: Uuid,
    key: &str,
    transaction_id: Uuid,
) -> ApiResult<bool> {
    let insertion = sqlx::query!(
        "INSERT INTO idempotency_keys (user_id, key, transaction_id) VALUES ($1, $2, $3)
        ON CONFLICT DO NOTHING",
        user_id,
        key,
        transaction_id,
    )
    .execute(&mut *connection)
    .await?;
    if insertion.rows_affected() == 1 {
        return Ok(true);
    }

    let original_transaction_id = sqlx::query_scalar!(
        "SELECT transaction_id FROM idempotency_keys WHERE user_id = $1 AND key = $2",
        user_id,
        key,
    )
    .fetch_one(connection)
    .await?;
    if original_transaction_id != transaction_id {
        return Err(build_key_reuse_error());
    }
    Ok(false)
}

pub fn build_key_reuse_error() -> ApiError {
    let message = format!("{HEADER_NAME} was already used for a different write");
    ApiError::invalid_value(HEADER_NAME, message)
}
