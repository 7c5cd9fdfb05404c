use sqlx::PgConnection;

use super::models::{NewSession, PasskeyLogin, PasswordLogin, SessionTokens};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::identity::devices;
use crate::identity::passkeys::ceremonies::finish_authentication;
use crate::identity::passkeys::queries::record_credential_use;
use crate::identity::passwords::verification::verify_and_lock_user;
use crate::identity::rate_limit::Counter;
use crate::identity::users::models::User;
use crate::state::AppState;
use crate::validation::parse_email;

pub async fn log_in_with_password(
    state: &AppState,
    login: PasswordLogin,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let email = parse_email(&login.email)?;
    let session = NewSession::new(&login.options, now)?;
    let counter = if let Some(device_id) = &session.device_id
        && devices::queries::is_known_device(&state.get_pool(), &email, device_id).await?
    {
        Counter::for_known_device(&email, device_id)
    } else {
        Counter::for_email(&email)
    };
    let (user, mut db_transaction) = verify_and_lock_user(state, &counter, login.password)
        .await?
        .ok_or(ApiError::InvalidCredentials)?;
    let tokens = start_session(state, &mut db_transaction, user, session).await?;
    db_transaction.commit().await?;
    Ok(tokens)
}

pub async fn log_in_with_passkey(
    state: &AppState,
    login: PasskeyLogin,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    let session = NewSession::new(&login.options, now)?;
    let (user, credential, mut db_transaction) =
        finish_authentication(state, login.challenge_id, &login.credential).await?;
    let tokens = start_session(state, &mut db_transaction, user, session).await?;
    record_credential_use(&mut db_transaction, &credential, tokens.session_id).await?;
    db_transaction.commit().await?;
    Ok(tokens)
}

/// `connection` must have locked `user` since their credentials were verified.
async fn start_session(
    state: &AppState,
    connection: &mut PgConnection,
    user: User,
    session: NewSession,
) -> ApiResult<SessionTokens> {
    let now = state.clock.now();
    if !user.active {
        return Err(ApiError::Deactivated);
    }
    if let Some(device_id) = &session.device_id {
        queries::revoke_device_sessions(connection, user.id, device_id).await?;
        devices::queries::upsert_known_device(connection, user.id, device_id, now).await?;
    }
    let session_id = queries::insert_session(connection, user.id, &session).await?;
    Ok(SessionTokens {
        access_token: state.signing_keys.sign_access_token(session_id, now)?,
        refresh_token: session.refresh_token,
        session_id,
        user,
    })
}
