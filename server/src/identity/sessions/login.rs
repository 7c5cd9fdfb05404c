use sqlx::PgTransaction;

use super::models::{NewSession, PasskeyLogin, PasswordLogin, SessionTokens};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::identity::passkeys::ceremonies::finish_authentication;
use crate::identity::passwords::verification::verify_and_lock_user;
use crate::identity::users::models::User;
use crate::state::AppState;
use crate::validation::parse_email;

pub async fn log_in_with_password(
    state: &AppState,
    login: PasswordLogin,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let email = parse_email(&login.email)?;
    let session = NewSession::new(login.remember_me, login.device_name.as_deref(), now)?;
    let (user, db_transaction) = verify_and_lock_user(state, &email, login.password)
        .await?
        .ok_or(ApiError::InvalidCredentials)?;
    start_session(state, db_transaction, user, session).await
}

pub async fn log_in_with_passkey(
    state: &AppState,
    login: PasskeyLogin,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let session = NewSession::new(login.remember_me, login.device_name.as_deref(), now)?;
    let (user, db_transaction) =
        finish_authentication(state, login.challenge_id, &login.credential).await?;
    start_session(state, db_transaction, user, session).await
}

/// Commits `db_transaction`, which has locked `user` since their credentials were verified.
async fn start_session(
    state: &AppState,
    mut db_transaction: PgTransaction<'_>,
    user: User,
    session: NewSession,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    if !user.active {
        return Err(ApiError::Deactivated);
    }
    let session_id = queries::insert_session(&mut *db_transaction, user.id, &session).await?;
    db_transaction.commit().await?;
    Ok(SessionTokens {
        access_token: state.signing_keys.sign_access_token(session_id, now)?,
        refresh_token: session.refresh_token,
        user,
    })
}
