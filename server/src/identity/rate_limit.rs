//! Limits per email address, counted in the database so that all instances share them.
//! They apply to unknown addresses too, so a 429 does not reveal that an account exists.

use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::PgExecutor;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// At most `max_attempts` in a `window` that starts with the first attempt.
pub struct RateLimit {
    action: &'static str,
    max_attempts: i32,
    window: TimeDelta,
}

/// Identifies one count of attempts.
pub struct Counter<'a> {
    pub email: &'a str,
    scope: String,
}

impl<'a> Counter<'a> {
    /// The counter that anyone who knows `email` can exhaust.
    pub fn for_email(email: &'a str) -> Self {
        let scope = String::new();
        Self { email, scope }
    }

    pub fn for_known_device(email: &'a str, device_id: &str) -> Self {
        let scope = format!("device:{device_id}");
        Self { email, scope }
    }

    pub fn for_session(email: &'a str, session_id: Uuid) -> Self {
        let scope = format!("session:{session_id}");
        Self { email, scope }
    }
}

pub const SIGN_IN_LIMIT: RateLimit = RateLimit {
    action: "sign_in",
    max_attempts: 10,
    window: TimeDelta::minutes(15),
};

pub const PASSWORD_RESET_LIMIT: RateLimit = RateLimit {
    action: "password_reset",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};

pub const SUPPORT_MESSAGE_LIMIT: RateLimit = RateLimit {
    action: "support_message",
    max_attempts: 5,
    window: TimeDelta::hours(1),
};

impl RateLimit {
    /// Counts one attempt, or rejects it if the limit has been reached.
    pub async fn record_attempt(
        &self,
        executor: impl PgExecutor<'_>,
        counter: &Counter<'_>,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let result = sqlx::query!(
            "INSERT INTO rate_limits AS stored (action, email_hash, scope, attempt_count, expires_at)
             VALUES ($1, $2, $6, 1, $3)
             ON CONFLICT (action, email_hash, scope) DO UPDATE SET
                 attempt_count =
                     CASE WHEN stored.expires_at <= $5 THEN 1 ELSE stored.attempt_count + 1 END,
                 expires_at =
                     CASE WHEN stored.expires_at <= $5 THEN $3 ELSE stored.expires_at END
             WHERE stored.expires_at <= $5 OR stored.attempt_count < $4",
            self.action,
            hash_email(counter.email),
            now + self.window,
            self.max_attempts,
            now,
            counter.scope,
        )
        .execute(executor)
        .await?;

        if result.rows_affected() == 0 {
            return Err(self.build_error());
        }
        Ok(())
    }

    pub async fn check_not_reached(
        &self,
        executor: impl PgExecutor<'_>,
        counter: &Counter<'_>,
        now: DateTime<Utc>,
    ) -> ApiResult<()> {
        let attempt_count = sqlx::query_scalar!(
            "SELECT attempt_count FROM rate_limits
             WHERE action = $1 AND email_hash = $2 AND scope = $3 AND expires_at > $4",
            self.action,
            hash_email(counter.email),
            counter.scope,
            now,
        )
        .fetch_optional(executor)
        .await?;

        if attempt_count.unwrap_or(0) >= self.max_attempts {
            return Err(self.build_error());
        }
        Ok(())
    }

    pub async fn clear_counter(
        &self,
        executor: impl PgExecutor<'_>,
        counter: &Counter<'_>,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM rate_limits WHERE action = $1 AND email_hash = $2 AND scope = $3",
            self.action,
            hash_email(counter.email),
            counter.scope,
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    pub async fn clear_all_counters(
        &self,
        executor: impl PgExecutor<'_>,
        email: &str,
    ) -> sqlx::Result<()> {
        sqlx::query!(
            "DELETE FROM rate_limits WHERE action = $1 AND email_hash = $2",
            self.action,
            hash_email(email),
        )
        .execute(executor)
        .await?;
        Ok(())
    }

    fn build_error(&self) -> ApiError {
        ApiError::RateLimited(format!(
            "{} is limited to {} attempts per email in {} minutes",
            self.action,
            self.max_attempts,
            self.window.num_minutes(),
        ))
    }
}

fn hash_email(email: &str) -> Vec<u8> {
    Sha256::digest(email).to_vec()
}
