use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    Passkey, PasskeyChallenge, RegisterPasskeyRequest, RegistrationChallengeRequest,
};
use super::{ceremonies, queries};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::CurrentUser;
use crate::identity::passwords::verification::verify_current_password;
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

/// Checks the caller's password and starts a passkey registration, which `POST /me/passkeys` finishes.
#[utoipa::path(
    post,
    path = "/me/passkeys/challenge",
    tag = "passkeys",
    responses((status = OK, body = PasskeyChallenge)),
)]
async fn create_registration_challenge(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<RegistrationChallengeRequest>,
) -> ApiResult<Json<PasskeyChallenge>> {
    let (_, db_transaction) =
        verify_current_password(&state, user, request.current_password).await?;
    db_transaction.commit().await?;
    let challenge = ceremonies::start_registration(&state, user.id).await?;
    Ok(Json(challenge))
}

/// Adds a passkey to the caller's account and mails them. A repeat returns the same passkey.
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
    let passkey = ceremonies::finish_registration(&state, user, request).await?;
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
    let passkeys = queries::list_passkeys(&state.get_pool(), user.id).await?;
    Ok(Json(passkeys))
}

/// Removes one of the caller's passkeys.
#[utoipa::path(
    delete,
    path = "/me/passkeys/{id}",
    tag = "passkeys",
    params(IdempotencyKey),
    responses((status = NO_CONTENT)),
)]
async fn delete_passkey(
    State(state): State<AppState>,
    user: CurrentUser,
    key: IdempotencyKey,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut db_transaction = state.get_pool().begin().await?;
    if key.claim(&mut db_transaction, user.id).await? == KeyUse::First
        && !queries::delete_passkey(&mut db_transaction, user.id, id).await?
    {
        return Err(ApiError::NotFound);
    }
    db_transaction.commit().await?;
    Ok(NoContent)
}
