use sqlx::PgTransaction;

use super::queries::find_password_hash;
use crate::accounts::rate_limit::SIGN_IN_LIMIT;
use crate::accounts::users::models::User;
use crate::accounts::users::queries::lock_user_by_email;
use crate::error::ApiResult;
use crate::state::AppState;

/// Checks a password under the sign-in limit, and returns `None` if it is incorrect.
///
/// Otherwise returns the user and a transaction that locks their row, so that the password
/// stays current until the caller commits.
pub async fn verify_and_lock_user(
    state: &AppState,
    email: &str,
    password: String,
) -> ApiResult<Option<(User, PgTransaction<'static>)>> {
    // The attempt is counted before the check, so concurrent guesses cannot exceed the limit,
    // but after the queue, so a burst of correct passwords does not reach it.
    let permit = state.password_hasher.acquire_permit().await?;
    SIGN_IN_LIMIT.record_attempt(&state.pool, email).await?;
    let stored_hash = find_password_hash(&state.pool, email).await?;
    if !permit
        .verify_password(password, stored_hash.clone())
        .await?
    {
        return Ok(None);
    }
    SIGN_IN_LIMIT.clear_attempts(&state.pool, email).await?;

    let mut transaction = state.pool.begin().await?;
    let user = lock_user_by_email(&mut transaction, email).await?;
    // A reset may have replaced the password while the hash was being computed.
    if find_password_hash(&mut *transaction, email).await? != stored_hash {
        return Ok(None);
    }
    Ok(user.map(|user| (user, transaction)))
}
