use std::time::Duration;

use axum::extract::State;
use axum::response::NoContent;
use serde::Deserialize;
use tokio::time::{Instant, sleep_until};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::queries::replace_password;
use super::verification::verify_current_password;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::Json;
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::CurrentUser;
use crate::identity::codes::{self, CodePurpose};
use crate::identity::rate_limit::{Counter, PASSWORD_RESET_LIMIT};
use crate::identity::users::models::InvitationState;
use crate::identity::users::queries::lock_user_by_email;
use crate::state::AppState;
use crate::validation::parse_email;

/// Much longer than issuing a code takes, so that the response time does not reveal an account.
const RESET_RESPONSE_DELAY: Duration = Duration::from_millis(100);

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

/// Mails a reset code. The response and its timing are the same whether or not the address has an account.
#[utoipa::path(
    post,
    path = "/auth/password-reset",
    tag = "passwords",
    security(()),
    params(IdempotencyKey),
    responses((status = NO_CONTENT)),
)]
async fn request_password_reset(
    State(state): State<AppState>,
    key: IdempotencyKey,
    Json(request): Json<PasswordResetRequest>,
) -> ApiResult<NoContent> {
    let response_time = Instant::now() + RESET_RESPONSE_DELAY;
    let now = state.clock.now();
    let email = parse_email(&request.email)?;
    let mut db_transaction = state.get_pool().begin().await?;
    PASSWORD_RESET_LIMIT
        .record_attempt(&mut *db_transaction, &Counter::for_email(&email), now)
        .await?;
    // Only an admin can renew an expired invitation.
    if let Some(user) = lock_user_by_email(&mut db_transaction, &email, now).await?
        && user.active
        && user.invitation_state != InvitationState::Expired
        && key.claim(&mut db_transaction, user.id).await? == KeyUse::First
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
    sleep_until(response_time).await;
    Ok(NoContent)
}

/// Sets a password with an invitation or reset code, and removes the user's sessions and passkeys.
#[utoipa::path(
    post,
    path = "/auth/set-password",
    tag = "passwords",
    security(()),
    params(IdempotencyKey),
    responses((status = NO_CONTENT)),
)]
async fn set_password(
    State(state): State<AppState>,
    key: IdempotencyKey,
    Json(request): Json<SetPasswordRequest>,
) -> ApiResult<NoContent> {
    let now = state.clock.now();
    let email = parse_email(&request.email)?;
    let hasher = &state.password_hasher;
    let password_hash = hasher
        .hash_new_password("password", request.password)
        .await?;

    let mut db_transaction = state.get_pool().begin().await?;
    if let Some(user) = lock_user_by_email(&mut db_transaction, &email, now).await? {
        if key.is_committed(&mut *db_transaction, user.id).await? {
            return Ok(NoContent);
        }
        if codes::verify_code(&state, &mut db_transaction, user.id, &request.code).await?
            && key.claim(&mut db_transaction, user.id).await? == KeyUse::First
        {
            replace_password(&mut db_transaction, &user, &password_hash, None).await?;
            db_transaction.commit().await?;
            return Ok(NoContent);
        }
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

/// Changes the caller's password and signs their other devices out.
#[utoipa::path(
    post,
    path = "/me/password",
    tag = "passwords",
    params(IdempotencyKey),
    responses((status = NO_CONTENT)),
)]
async fn change_password(
    State(state): State<AppState>,
    user: CurrentUser,
    key: IdempotencyKey,
    Json(request): Json<ChangePasswordRequest>,
) -> ApiResult<NoContent> {
    let hasher = &state.password_hasher;
    let password_hash = hasher
        .hash_new_password("new_password", request.new_password)
        .await?;
    // The current_password of a replay is no longer current.
    if key.is_committed(&state.get_pool(), user.id).await? {
        return Ok(NoContent);
    }

    let (profile, mut db_transaction) =
        verify_current_password(&state, user, request.current_password).await?;
    if key.claim(&mut db_transaction, user.id).await? == KeyUse::First {
        let kept_session_id = Some(user.session_id);
        replace_password(
            &mut db_transaction,
            &profile,
            &password_hash,
            kept_session_id,
        )
        .await?;
    }
    db_transaction.commit().await?;
    Ok(NoContent)
}
