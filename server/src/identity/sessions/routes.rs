use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::{LoginRequest, LogoutRequest, RefreshTokenRequest, SessionTokens};
use super::{login, queries};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::identity::{CurrentUser, users};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(log_in))
        .routes(routes!(refresh_session))
        .routes(routes!(log_out))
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
    let session_id = queries::touch_session(&state.get_pool(), &request.refresh_token)
        .await?
        .ok_or(ApiError::SessionExpired)?;
    let user = CurrentUser::from_session(&state, session_id).await?;
    Ok(Json(SessionTokens {
        access_token: state.signing_keys.sign_access_token(session_id, now)?,
        refresh_token: request.refresh_token,
        session_id,
        user: users::queries::load_user(&state.get_pool(), user.id, now).await?,
    }))
}

/// Ends a session and keeps its passkeys. Succeeds for an unknown session too.
#[utoipa::path(
    post,
    path = "/auth/logout",
    tag = "sessions",
    security(()),
    responses((status = NO_CONTENT)),
)]
async fn log_out(
    State(state): State<AppState>,
    Json(request): Json<LogoutRequest>,
) -> ApiResult<NoContent> {
    let session_id = match request {
        LogoutRequest::RefreshToken { refresh_token } => {
            queries::touch_session(&state.get_pool(), &refresh_token).await?
        }
        LogoutRequest::SessionId { session_id } => Some(session_id),
    };
    if let Some(session_id) = session_id {
        queries::revoke_session(&state.get_pool(), session_id).await?;
    }
    Ok(NoContent)
}
