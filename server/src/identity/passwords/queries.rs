use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use crate::identity::rate_limit::SIGN_IN_LIMIT;
use crate::identity::users::models::User;
use crate::identity::{codes, devices};
use crate::live::{self, Change};

/// Returns `None` for an unknown address and for an invitation that is not yet accepted.
pub async fn find_password_hash(
    executor: impl PgExecutor<'_>,
    email: &str,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!("SELECT password_hash FROM users WHERE email = $1", email)
        .fetch_optional(executor)
        .await
        .map(Option::flatten)
}

/// Stores `password_hash`, invalidates the user's codes, and signs out every device but that of
/// `kept_session_id`.
pub async fn replace_password(
    connection: &mut PgConnection,
    user: &User,
    password_hash: &str,
    kept_session_id: Option<Uuid>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET password_hash = $2 WHERE id = $1",
        user.id,
        password_hash
    )
    .execute(&mut *connection)
    .await?;
    codes::queries::delete_user_codes(connection, user.id).await?;
    devices::sign_out_all_devices(connection, user.id, kept_session_id).await?;
    SIGN_IN_LIMIT
        .clear_all_counters(&mut *connection, &user.email)
        .await?;
    live::notify(connection, Change::User { user_id: user.id }).await
}
