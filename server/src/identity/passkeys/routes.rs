use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{Passkey, PasskeyChallenge, RegisterPasskeyRequest};
use super::{ceremonies, queries};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::identity::CurrentUser;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_login_challenge))
        .routes(routes!(create_registration_challenge))
        .routes(routes!(list_passkeys, register_passkey))
        .routes(routes!(delete_passkey))
}

/// Starts a passkey sign-in, which `POST /auth/login` finishes.
#[utoipa::path(
    post,
    path = "/auth/passkey-challenge",
    tag = "passkeys",
    security(()),
    responses((status = OK, body = PasskeyChallenge)),
)]
async fn create_login_challenge(
    State(state): State<AppState>,
) -> ApiResult<Json<PasskeyChallenge>> {
    Ok(Json(ceremonies::start_authentication(&state).await?))
}

/// Starts a passkey registration, which `POST /me/passkeys` finishes.
#[utoipa::path(
    post,
    path = "/me/passkeys/challenge",
    tag = "passkeys",
    responses((status = OK, body = PasskeyChallenge)),
)]
async fn create_registration_challenge(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<PasskeyChallenge>> {
    let challenge = ceremonies::start_registration(&state, user.id).await?;
    Ok(Json(challenge))
}

/// Adds a passkey to the caller's account.
#[utoipa::path(
    post,
    path = "/me/passkeys",
    tag = "passkeys",
    responses((status = OK, body = Passkey)),
)]
async fn register_passkey(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<RegisterPasskeyRequest>,
) -> ApiResult<Json<Passkey>> {
    let passkey = ceremonies::finish_registration(&state, user.id, request).await?;
    Ok(Json(passkey))
}

/// Lists the caller's passkeys, oldest first.
#[utoipa::path(
    get,
    path = "/me/passkeys",
    tag = "passkeys",
    responses((status = OK, body = Vec<Passkey>)),
)]
async fn list_passkeys(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<Passkey>>> {
    let passkeys = queries::list_passkeys(&state.pool, user.id).await?;
    Ok(Json(passkeys))
}

/// Removes one of the caller's passkeys.
#[utoipa::path(
    delete,
    path = "/me/passkeys/{id}",
    tag = "passkeys",
    responses((status = NO_CONTENT)),
)]
async fn delete_passkey(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    if !queries::delete_passkey(&state.pool, user.id, id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(NoContent)
}
