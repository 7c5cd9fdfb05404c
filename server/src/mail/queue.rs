use std::time::Duration;

use askama::Template;
use chrono::{DateTime, Utc};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::live::{self, Change};

pub struct NewMail {
    /// The user whose personal data the message contains.
    pub user_id: Uuid,
    pub verification_code_id: Option<Uuid>,
    pub recipient: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub body: String,
}

impl NewMail {
    /// A message without a code or a reply address.
    pub fn new(
        user_id: Uuid,
        recipient: &str,
        subject: &str,
        template: &impl Template,
    ) -> ApiResult<Self> {
        Ok(Self {
            user_id,
            verification_code_id: None,
            recipient: recipient.to_owned(),
            reply_to: None,
            subject: subject.to_owned(),
            body: template.render().map_err(ApiError::internal)?,
        })
    }
}

pub struct QueuedMail {
    pub id: Uuid,
    pub recipient: String,
    pub reply_to: Option<String>,
    pub subject: String,
    pub body: String,
    /// Includes the current attempt.
    pub attempt_count: i32,
}

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum DeliveryOutcome {
    Accepted,
    /// The SMTP server permanently rejected the recipient.
    Rejected,
}

pub async fn enqueue_mail(
    connection: &mut PgConnection,
    mail: NewMail,
    now: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "INSERT INTO queued_mail (
             user_id, verification_code_id, recipient, reply_to, subject, body, next_attempt_at
         )
         VALUES ($1, $2, $3, $4, $5, $6, $7)",
        mail.user_id,
        mail.verification_code_id,
        mail.recipient,
        mail.reply_to,
        mail.subject,
        mail.body,
        now,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Claims the next due message for the duration of `lease`. Unlike a row lock, a lease
/// holds no connection and blocks no request while the SMTP server is slow.
pub async fn claim_next_mail(
    pool: &PgPool,
    lease: Duration,
    excluded_recipients: &[String],
    now: DateTime<Utc>,
) -> sqlx::Result<Option<QueuedMail>> {
    sqlx::query_as!(
        QueuedMail,
        "UPDATE queued_mail
         SET attempt_count = attempt_count + 1, next_attempt_at = $1
         WHERE id = (
             SELECT id FROM queued_mail WHERE next_attempt_at <= $2 AND recipient <> ALL($3)
             ORDER BY next_attempt_at LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING id, recipient, reply_to, subject, body, attempt_count",
        now + lease,
        now,
        excluded_recipients,
    )
    .fetch_optional(pool)
    .await
}

pub async fn reschedule_mail(
    pool: &PgPool,
    id: Uuid,
    next_attempt_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE queued_mail SET next_attempt_at = $2 WHERE id = $1",
        id,
        next_attempt_at,
    )
    .execute(pool)
    .await?;
    Ok(())
}

/// Removes a message that the SMTP server accepted or permanently rejected.
pub async fn dequeue_mail(pool: &PgPool, id: Uuid, outcome: DeliveryOutcome) -> sqlx::Result<()> {
    let mut db_transaction = pool.begin().await?;
    if outcome == DeliveryOutcome::Rejected {
        sqlx::query!(
            "UPDATE verification_codes SET is_undeliverable = true
             WHERE id = (SELECT verification_code_id FROM queued_mail WHERE id = $1)",
            id,
        )
        .execute(&mut *db_transaction)
        .await?;
    }
    let user_id = sqlx::query_scalar!(
        "DELETE FROM queued_mail WHERE id = $1 RETURNING user_id",
        id
    )
    .fetch_optional(&mut *db_transaction)
    .await?;
    // The user's invitation state may have changed.
    if let Some(user_id) = user_id {
        live::notify(&mut db_transaction, Change::User { user_id }).await?;
    }
    db_transaction.commit().await
}
