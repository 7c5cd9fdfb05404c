use sqlx::PgTransaction;

use super::queries::find_password_hash;
use crate::error::ApiResult;
use crate::identity::rate_limit::SIGN_IN_LIMIT;
use crate::identity::users::models::User;
use crate::identity::users::queries::lock_user_by_email;
use crate::state::AppState;

/// Checks a password under the sign-in limit, and returns `None` if it is incorrect.
///
/// Otherwise returns the user and a database transaction that locks their row, so that the password
/// stays current until the caller commits.
pub async fn verify_and_lock_user(
    state: &AppState,
    email: &str,
    password: String,
) -> ApiResult<Option<(User, PgTransaction<'static>)>> {
    let now = state.clock.now();
    SIGN_IN_LIMIT
        .check_not_reached(&state.pool, email, now)
        .await?;
    let stored_hash = find_password_hash(&state.pool, email).await?;
    let hasher = &state.password_hasher;
    if !hasher
        .verify_password(password, stored_hash.clone())
        .await?
    {
        SIGN_IN_LIMIT
            .record_attempt(&state.pool, email, now)
            .await?;
        return Ok(None);
    }

    // While the hash was being computed, concurrent guesses may have reached the limit,
    // or a reset may have replaced the password.
    let mut db_transaction = state.pool.begin().await?;
    let user = lock_user_by_email(&mut db_transaction, email, now).await?;
    SIGN_IN_LIMIT
        .check_not_reached(&mut *db_transaction, email, now)
        .await?;
    if find_password_hash(&mut *db_transaction, email).await? != stored_hash {
        return Ok(None);
    }
    SIGN_IN_LIMIT
        .clear_attempts(&mut *db_transaction, email)
        .await?;
    Ok(user.map(|user| (user, db_transaction)))
}
