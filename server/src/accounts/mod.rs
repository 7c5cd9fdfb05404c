//! Users, their credentials and their sessions.

mod current_user;
pub mod operator;
mod passwords;
mod rate_limit;
pub mod sessions;
mod signing_keys;
mod users;

use utoipa_axum::router::OpenApiRouter;

pub use current_user::{AdminUser, CurrentUser};
pub use passwords::hasher::PasswordHasher;
pub use signing_keys::SigningKeys;
pub use users::models::Role;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(sessions::routes::build_router())
        .merge(users::routes::build_router())
}
