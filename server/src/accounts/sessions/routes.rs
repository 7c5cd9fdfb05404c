use axum::extract::State;
use axum::response::NoContent;
use sqlx::PgTransaction;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::{NewSession, PasswordLogin, RefreshTokenRequest, SessionTokens};
use super::queries;
use crate::accounts::users::models::User;
use crate::accounts::{CurrentUser, passwords, users};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(log_in))
        .routes(routes!(refresh_session))
        .routes(routes!(log_out))
}

/// Starts a session.
#[utoipa::path(post, path = "/auth/login", security(()), responses((status = OK, body = SessionTokens)))]
async fn log_in(
    State(state): State<AppState>,
    Json(request): Json<PasswordLogin>,
) -> ApiResult<Json<SessionTokens>> {
    Ok(Json(log_in_with_password(&state, request).await?))
}

async fn log_in_with_password(state: &AppState, login: PasswordLogin) -> ApiResult<SessionTokens> {
    let email = crate::validation::parse_email(&login.email)?;
    let session = NewSession::new(login.remember_me, login.device_name.as_deref())?;
    let (user, transaction) =
        passwords::verification::verify_and_lock_user(state, &email, login.password)
            .await?
            .ok_or(ApiError::InvalidCredentials)?;
    start_session(state, transaction, user, session).await
}

async fn start_session(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    user: User,
    session: NewSession,
) -> ApiResult<SessionTokens> {
    if !user.active {
        return Err(ApiError::Deactivated);
    }
    let session_id = queries::insert_session(&mut *transaction, user.id, &session).await?;
    transaction.commit().await?;
    Ok(SessionTokens {
        access_token: state.signing_keys.sign_access_token(session_id)?,
        refresh_token: session.refresh_token,
        user,
    })
}

/// Issues a new access token. The refresh token and its expiry do not change.
#[utoipa::path(post, path = "/auth/refresh", security(()), responses((status = OK, body = SessionTokens)))]
async fn refresh_session(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<Json<SessionTokens>> {
    let session = queries::touch_session(&state.pool, &request.refresh_token)
        .await?
        .ok_or(ApiError::SessionExpired)?;
    let caller = CurrentUser::from_session(&state.pool, session.id).await?;
    Ok(Json(SessionTokens {
        access_token: state.signing_keys.sign_access_token(session.id)?,
        refresh_token: request.refresh_token,
        user: users::queries::get_user(&state.pool, caller.id).await?,
    }))
}

/// Ends a session. Succeeds for an unknown token too.
#[utoipa::path(post, path = "/auth/logout", security(()), responses((status = NO_CONTENT)))]
async fn log_out(
    State(state): State<AppState>,
    Json(request): Json<RefreshTokenRequest>,
) -> ApiResult<NoContent> {
    if let Some(session) = queries::touch_session(&state.pool, &request.refresh_token).await? {
        queries::revoke_session(&state.pool, session.user_id, session.id).await?;
    }
    Ok(NoContent)
}
