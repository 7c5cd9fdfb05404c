//! Queries on `users`. None of them returns an anonymized user.
//!
//! A database transaction that changes a user's sessions, codes, passkeys or deletion request locks
//! the user's row first, which serializes it with deactivation and anonymization.

use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgExecutor};
use uuid::Uuid;

use super::models::{
    ANONYMIZED_DISPLAY_NAME, InvitationState, NewUser, Role, UpdateProfileRequest, User,
    build_unreadable_name_error, parse_display_name,
};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::live::{self, Change};
use crate::stale_state::RecordEdit;

/// Returns every user by name, or only the one with `user_id`.
pub async fn list_users(
    executor: impl PgExecutor<'_>,
    user_id: Option<Uuid>,
    now: DateTime<Utc>,
) -> sqlx::Result<Vec<User>> {
    sqlx::query_as!(
        User,
        r#"SELECT users.id, display_name, email AS "email!", role AS "role: Role", active, created_at,
                  (SELECT requested_at FROM deletion_requests WHERE user_id = users.id)
                      AS deletion_requested_at,
                  (SELECT count(*) FROM deletion_requests WHERE state = 'open' AND role = 'admin')
                      AS "open_deletion_count!",
                  CASE
                      WHEN password_hash IS NOT NULL THEN 'accepted'
                      WHEN code.id IS NULL THEN 'expired'
                      WHEN code.is_undeliverable THEN 'failed'
                      WHEN EXISTS (SELECT FROM queued_mail WHERE verification_code_id = code.id)
                          THEN 'queued'
                      ELSE 'sent'
                  END AS "invitation_state!: InvitationState"
           FROM users
           LEFT JOIN verification_codes code
               ON code.user_id = users.id AND code.purpose = 'invitation'
               AND code.expires_at > $2 AND code.remaining_attempts > 0
           WHERE anonymized_at IS NULL AND ($1::uuid IS NULL OR users.id = $1)
           ORDER BY lower(display_name), users.id"#,
        user_id,
        now,
    )
    .fetch_all(executor)
    .await
}

pub async fn load_user(
    executor: impl PgExecutor<'_>,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<User> {
    let mut users = list_users(executor, Some(user_id), now).await?;
    users.pop().ok_or(ApiError::NotFound)
}

pub async fn lock_user(
    connection: &mut PgConnection,
    user_id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<User> {
    sqlx::query!("SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE", user_id)
        .execute(&mut *connection)
        .await?;
    load_user(connection, user_id, now).await
}

pub async fn lock_user_by_email(
    connection: &mut PgConnection,
    email: &str,
    now: DateTime<Utc>,
) -> ApiResult<Option<User>> {
    let user_id = sqlx::query_scalar!(
        "SELECT id FROM users WHERE email = $1 FOR NO KEY UPDATE",
        email
    )
    .fetch_optional(&mut *connection)
    .await?;
    match user_id {
        Some(user_id) => load_user(connection, user_id, now).await.map(Some),
        None => Ok(None),
    }
}

pub async fn insert_user(
    connection: &mut PgConnection,
    user: &NewUser,
    password_hash: Option<&str>,
) -> ApiResult<Uuid> {
    let user_id = sqlx::query_scalar!(
        "INSERT INTO users (display_name, email, role, password_hash) VALUES ($1, $2, $3, $4)
         ON CONFLICT (email) DO NOTHING
         RETURNING id",
        user.display_name,
        user.email,
        user.role as Role,
        password_hash,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or_else(build_email_taken_error)?;
    live::notify(connection, Change::User { user_id }).await?;
    Ok(user_id)
}

pub async fn update_email(
    connection: &mut PgConnection,
    user_id: Uuid,
    email: &str,
) -> ApiResult<()> {
    let query = sqlx::query!("UPDATE users SET email = $2 WHERE id = $1", user_id, email);
    match query.execute(connection).await {
        Ok(_) => Ok(()),
        Err(sqlx::Error::Database(error)) if error.is_unique_violation() => {
            Err(build_email_taken_error())
        }
        Err(error) => Err(error.into()),
    }
}

fn build_email_taken_error() -> ApiError {
    ApiError::validation(
        ErrorCode::EmailTaken,
        "email",
        "another user has this email",
    )
}

/// Fails if `display_name` is invisible or looks like the name of a user other than `user_id`.
///
/// A unique index would reject existing namesakes, so an advisory lock serializes these checks
/// until the database transaction ends.
pub async fn check_name_available(
    connection: &mut PgConnection,
    user_id: Uuid,
    display_name: &str,
) -> ApiResult<()> {
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtext('users.display_name'))")
        .execute(&mut *connection)
        .await?;
    let name = sqlx::query!(
        r#"SELECT name = '' AS "is_invisible!",
                  name = normalize_display_name($3) OR EXISTS (
                      SELECT FROM users WHERE id <> $1 AND normalize_display_name(display_name) = name
                  ) AS "is_taken!"
           FROM normalize_display_name($2) AS name"#,
        user_id,
        display_name,
        ANONYMIZED_DISPLAY_NAME,
    )
    .fetch_one(connection)
    .await?;
    if name.is_invisible {
        return Err(build_unreadable_name_error());
    }
    if name.is_taken {
        let message = "another user has this display_name";
        return Err(ApiError::validation(
            ErrorCode::DisplayNameTaken,
            "display_name",
            message,
        ));
    }
    Ok(())
}

/// Renames a user whose row the caller has locked. Their current name is always available to them.
pub async fn rename_user(
    connection: &mut PgConnection,
    user: &mut User,
    editor_id: Uuid,
    request: UpdateProfileRequest,
) -> ApiResult<()> {
    let requested = request.display_name.as_deref();
    let requested = requested.map(parse_display_name).transpose()?;
    let expected = request.expected_display_name;
    RecordEdit::new(connection, user.id, editor_id)
        .register_change("display_name", &user.display_name, &expected, &requested)
        .await?;
    if let Some(display_name) = requested.filter(|name| *name != user.display_name) {
        check_name_available(connection, user.id, &display_name).await?;
        user.display_name = display_name;
        save_user(connection, user).await?;
    }
    Ok(())
}

/// Stores the name, role and active flag of a user whose row the caller has locked.
pub async fn save_user(connection: &mut PgConnection, user: &User) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE users SET display_name = $2, role = $3, active = $4 WHERE id = $1",
        user.id,
        user.display_name,
        user.role as Role,
        user.active,
    )
    .execute(&mut *connection)
    .await?;
    live::notify(connection, Change::User { user_id: user.id }).await
}

/// Fails, naming `field`, if `user_id` is the only admin who can sign in.
///
/// Locks every such admin until the database transaction ends, which serializes removals.
/// Call it before [`lock_user`], which keeps the lock order consistent.
pub async fn check_not_last_admin(
    connection: &mut PgConnection,
    user_id: Uuid,
    field: &str,
) -> ApiResult<()> {
    let admin_ids = sqlx::query_scalar!(
        "SELECT id FROM users WHERE role = 'admin' AND active AND password_hash IS NOT NULL
         ORDER BY id FOR NO KEY UPDATE"
    )
    .fetch_all(connection)
    .await?;
    if admin_ids == [user_id] {
        let message = "the last active admin cannot be demoted, deactivated or anonymized";
        return Err(ApiError::validation(ErrorCode::LastAdmin, field, message));
    }
    Ok(())
}
