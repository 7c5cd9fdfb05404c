//! Users, their credentials and their sessions.

mod codes;
mod current_user;
mod deletion;
mod devices;
mod invitations;
pub mod operator;
mod passkeys;
mod passwords;
mod rate_limit;
pub mod sessions;
mod signing_keys;
mod support;
mod users;

use chrono::{DateTime, Utc};
use sqlx::PgPool;
use utoipa_axum::router::OpenApiRouter;

pub use current_user::{AdminUser, CurrentUser};
pub use passkeys::relying_party::build_relying_party;
pub use passwords::hasher::PasswordHasher;
pub use signing_keys::SigningKeys;
pub use users::models::Role;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(deletion::routes::build_router())
        .merge(devices::routes::build_router())
        .merge(invitations::build_router())
        .merge(passkeys::association::build_router())
        .merge(passkeys::routes::build_router())
        .merge(passwords::routes::build_router())
        .merge(sessions::routes::build_router())
        .merge(support::build_router())
        .merge(users::routes::build_router())
}

/// Deletes expired sessions, known devices, challenges, rate-limit counters, and codes with their
/// unsent mail.
pub async fn delete_expired_rows(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH expired_sessions AS (DELETE FROM sessions WHERE expires_at <= $1),
              expired_devices AS (DELETE FROM known_devices WHERE expires_at <= $1),
              expired_challenges AS (DELETE FROM passkey_challenges WHERE expires_at <= $1),
              expired_limits AS (DELETE FROM rate_limits WHERE expires_at <= $1)
         DELETE FROM verification_codes WHERE expires_at <= $1",
        now,
    )
    .execute(pool)
    .await?;
    Ok(())
}
