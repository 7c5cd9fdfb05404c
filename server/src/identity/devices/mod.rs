//! A user's devices. Signing one out ends its session and removes the passkeys that were added or
//! used on it, because either would let whoever holds the device back in.

pub mod queries;
pub mod routes;

use sqlx::PgConnection;
use uuid::Uuid;

use super::{passkeys, sessions};
use crate::error::ApiResult;
use crate::validation::parse_optional_text;

const MAX_DEVICE_ID_LENGTH: usize = 128;

pub fn parse_device_id(value: Option<&str>) -> ApiResult<Option<String>> {
    parse_optional_text("device_id", value, MAX_DEVICE_ID_LENGTH)
}

/// The caller must have locked the user's row.
async fn sign_out_device(
    connection: &mut PgConnection,
    user_id: Uuid,
    device_id: &str,
) -> sqlx::Result<()> {
    passkeys::queries::delete_device_passkeys(connection, user_id, device_id).await?;
    sessions::queries::revoke_device_sessions(connection, user_id, device_id).await
}

/// Signs out every device but that of `kept_session_id`. The caller must have locked the user's row.
pub async fn sign_out_all_devices(
    connection: &mut PgConnection,
    user_id: Uuid,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    passkeys::queries::delete_user_passkeys(connection, user_id, kept_session_id).await?;
    sessions::queries::revoke_user_sessions(connection, user_id, kept_session_id).await
}
