use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{DeviceSession, LoginRequest, RefreshTokenRequest, SessionTokens};
use super::{login, queries};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::identity::{CurrentUser, users};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(log_in))
        .routes(routes!(refresh_session))
        .routes(routes!(log_out))
        .routes(routes!(list_sessions))
        .routes(routes!(revoke_session))
}

/// Starts a session.
#[utoipa::path(
    post,
    path = "/auth/login",
    tag = "sessions",
    security(()),
    responses((status = OK, body = SessionTokens)),
)]
async fn log_in(
    State(state): State<AppState>,
    Json(request): Json<LoginRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let tokens = match request {
        LoginRequest::Password(request) => login::log_in_with_password(&state, request).await?,
        LoginRequest::Passkey(request) => login::log_in_with_passkey(&state, request).await?,
    };
    Ok(Json(tokens))
}

/// Issues a new access token. The refresh token and its expiry do not change.
#[utoipa::path(
    post,
    path = "/auth/refresh",
    tag = "sessions",
    security(()),
    responses((status = OK, body = SessionTokens)),
)]
async fn refresh_session(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let now = state.clock.now();
    let session = queries::touch_session(&state.pool, &request.refresh_token)
        .await?
        .ok_or(ApiError::SessionExpired)?;
    let user = CurrentUser::from_session(&state, session.id).await?;
    Ok(Json(SessionTokens {
        access_token: state.signing_keys.sign_access_token(session.id, now)?,
        refresh_token: request.refresh_token,
        user: users::queries::load_user(&state.pool, user.id, now).await?,
    }))
}

/// Ends a session. Succeeds for an unknown token too.
#[utoipa::path(
    post,
    path = "/auth/logout",
    tag = "sessions",
    security(()),
    responses((status = NO_CONTENT)),
)]
async fn log_out(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<NoContent> {
    if let Some(session) = queries::touch_session(&state.pool, &request.refresh_token).await? {
        queries::revoke_session(&state.pool, session.user_id, session.id).await?;
    }
    Ok(NoContent)
}

/// Lists the caller's signed-in devices.
#[utoipa::path(
    get,
    path = "/me/sessions",
    tag = "sessions",
    responses((status = OK, body = Vec<DeviceSession>)),
)]
async fn list_sessions(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<DeviceSession>>> {
    Ok(Json(
        queries::list_device_sessions(&state.pool, user, state.clock.now()).await?,
    ))
}

/// Signs one of the caller's devices out.
#[utoipa::path(
    delete,
    path = "/me/sessions/{id}",
    tag = "sessions",
    responses((status = NO_CONTENT)),
)]
async fn revoke_session(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    if !queries::revoke_session(&state.pool, user.id, id).await? {
        return Err(ApiError::NotFound);
    }
    Ok(NoContent)
}
