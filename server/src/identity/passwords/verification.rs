use sqlx::PgTransaction;

use super::queries::find_password_hash;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::identity::CurrentUser;
use crate::identity::rate_limit::{Counter, SIGN_IN_LIMIT};
use crate::identity::users::models::User;
use crate::identity::users::queries::{load_user, lock_user_by_email};
use crate::state::AppState;

/// Checks the password of `counter.email` under the sign-in limit, and returns `None` if it is incorrect.
///
/// Otherwise returns the user and a database transaction that locks their row, so that the password
/// stays current until the caller commits.
pub async fn verify_and_lock_user(
    state: &AppState,
    counter: &Counter<'_>,
    password: String,
) -> ApiResult<Option<(User, PgTransaction<'static>)>> {
    let now = state.clock.now();
    let email = counter.email;
    SIGN_IN_LIMIT
        .check_not_reached(&state.get_pool(), counter, now)
        .await?;
    let stored_hash = find_password_hash(&state.get_pool(), email).await?;
    let hasher = &state.password_hasher;
    if !hasher
        .verify_password(password, stored_hash.clone())
        .await?
    {
        SIGN_IN_LIMIT
            .record_attempt(&state.get_pool(), counter, now)
            .await?;
        return Ok(None);
    }

    // While the hash was being computed, concurrent guesses may have reached the limit,
    // or a reset may have replaced the password.
    let mut db_transaction = state.get_pool().begin().await?;
    let user = lock_user_by_email(&mut db_transaction, email, now).await?;
    SIGN_IN_LIMIT
        .check_not_reached(&mut *db_transaction, counter, now)
        .await?;
    if find_password_hash(&mut *db_transaction, email).await? != stored_hash {
        return Ok(None);
    }
    SIGN_IN_LIMIT
        .clear_counter(&mut *db_transaction, counter)
        .await?;
    Ok(user.map(|user| (user, db_transaction)))
}

/// [`verify_and_lock_user`] for a signed-in caller, whose session has its own counter.
pub async fn verify_current_password(
    state: &AppState,
    user: CurrentUser,
    current_password: String,
) -> ApiResult<(User, PgTransaction<'static>)> {
    let profile = load_user(&state.get_pool(), user.id, state.clock.now()).await?;
    let counter = Counter::for_session(&profile.email, user.session_id);
    verify_and_lock_user(state, &counter, current_password)
        .await?
        .ok_or_else(|| {
            let message = "current_password is incorrect";
            ApiError::validation(ErrorCode::IncorrectPassword, "current_password", message)
        })
}
