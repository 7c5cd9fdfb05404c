use axum::extract::State;
use axum::response::NoContent;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::queries::replace_password;
use super::verification::verify_and_lock_user;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::identity::CurrentUser;
use crate::identity::codes::{self, CodePurpose};
use crate::identity::rate_limit::PASSWORD_RESET_LIMIT;
use crate::identity::users::models::InvitationState;
use crate::identity::users::queries::{load_user, lock_user_by_email};
use crate::state::AppState;
use crate::validation::parse_email;

#[derive(Deserialize, ToSchema)]
struct PasswordResetRequest {
    email: String,
}

#[derive(Deserialize, ToSchema)]
struct SetPasswordRequest {
    email: String,
    code: String,
    password: String,
}

#[derive(Deserialize, ToSchema)]
struct ChangePasswordRequest {
    current_password: String,
    new_password: String,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_password_reset))
        .routes(routes!(set_password))
        .routes(routes!(change_password))
}

/// Mails a reset code. The response is the same whether or not the address has an account.
#[utoipa::path(
    post,
    path = "/auth/password-reset",
    tag = "passwords",
    security(()),
    responses((status = NO_CONTENT)),
)]
async fn request_password_reset(
    State(state): State<AppState>,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<NoContent> {
    let now = state.clock.now();
    let email = parse_email(&request.email)?;
    let mut db_transaction = state.pool.begin().await?;
    PASSWORD_RESET_LIMIT
        .record_attempt(&mut *db_transaction, &email, now)
        .await?;
    // Only an admin can renew an expired invitation.
    if let Some(user) = lock_user_by_email(&mut db_transaction, &email, now).await?
        && user.active
        && user.invitation_state != InvitationState::Expired
    {
        codes::issue_code(
            &state,
            &mut db_transaction,
            &user,
            CodePurpose::PasswordReset,
        )
        .await?;
    }
    db_transaction.commit().await?;
    state.mailer.wake_worker();
    Ok(NoContent)
}

/// Sets a password with an invitation or reset code, and revokes the user's sessions.
#[utoipa::path(
    post,
    path = "/auth/set-password",
    tag = "passwords",
    security(()),
    responses((status = NO_CONTENT)),
)]
async fn set_password(
    State(state): State<AppState>,
    Json(request): Json<SetPasswordRequest>,
) -> ApiResult<NoContent> {
    let now = state.clock.now();
    let email = parse_email(&request.email)?;
    let hasher = &state.password_hasher;
    let password_hash = hasher
        .hash_new_password("password", request.password)
        .await?;

    let mut db_transaction = state.pool.begin().await?;
    if let Some(user) = lock_user_by_email(&mut db_transaction, &email, now).await?
        && codes::verify_code(&state, &mut db_transaction, user.id, &request.code).await?
    {
        replace_password(&mut db_transaction, &user, &password_hash, None).await?;
        db_transaction.commit().await?;
        return Ok(NoContent);
    }
    // The failed attempt must count although the request fails.
    db_transaction.commit().await?;
    let message = "code is incorrect, expired or has no attempts left";
    Err(ApiError::validation(
        ErrorCode::InvalidCode,
        "code",
        message,
    ))
}

/// Changes the caller's password and revokes their other sessions.
#[utoipa::path(
    post,
    path = "/me/password",
    tag = "passwords",
    responses((status = NO_CONTENT)),
)]
async fn change_password(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<NoContent> {
    let now = state.clock.now();
    let hasher = &state.password_hasher;
    let password_hash = hasher
        .hash_new_password("new_password", request.new_password)
        .await?;
    let email = load_user(&state.pool, user.id, now).await?.email;

    let (profile, mut db_transaction) =
        verify_and_lock_user(&state, &email, request.current_password)
            .await?
            .ok_or_else(|| {
                let message = "current_password is incorrect";
                ApiError::validation(ErrorCode::IncorrectPassword, "current_password", message)
            })?;
    let kept_session_id = Some(user.session_id);
    replace_password(
        &mut db_transaction,
        &profile,
        &password_hash,
        kept_session_id,
    )
    .await?;
    db_transaction.commit().await?;
    Ok(NoContent)
}
