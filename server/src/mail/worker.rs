use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::Mailbox;
use lettre::message::header::{ContentType, MIME_VERSION_1_0};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::Notify;

use super::queue::{self, QueuedMail};
use crate::config::Config;
use crate::state::AppState;

const SEND_TIMEOUT: Duration = Duration::from_mins(1);
/// Exceeds `SEND_TIMEOUT`, so that no other instance claims a message that is being sent.
const CLAIM_LEASE: Duration = Duration::from_mins(2);
const RETRY_DELAY_PER_ATTEMPT: Duration = Duration::from_secs(10);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(15);

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
    wake_signal: Notify,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        // lettre's own error can repeat part of the URL, which contains a password.
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .map_err(|_| anyhow!("SMTP_URL is invalid: expected an smtp:// or smtps:// URL"))?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
            wake_signal: Notify::new(),
        })
    }

    pub fn wake_worker(&self) {
        self.wake_signal.notify_one();
    }

    async fn send_mail(&self, mail: &QueuedMail) -> anyhow::Result<()> {
        // A stable id lets the recipient's provider discard a message repeated after a crash.
        let message_id = format!("<{}@{}>", mail.id, self.sender.email.domain());
        let mut builder = Message::builder()
            .message_id(Some(message_id))
            .from(self.sender.clone())
            .to(mail.recipient.parse()?)
            .subject(&mail.subject)
            .header(MIME_VERSION_1_0)
            .header(ContentType::TEXT_PLAIN);
        if let Some(reply_to) = &mail.reply_to {
            builder = builder.reply_to(reply_to.parse()?);
        }
        let message = builder.body(mail.body.clone())?;
        tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the SMTP server timed out")??;
        Ok(())
    }
}

/// Sends due mail at start-up and after each [`Mailer::wake_worker`], until shutdown.
pub async fn run_worker(state: AppState) {
    loop {
        if let Err(error) = send_due_mail(&state).await {
            tracing::error!(%error, "cannot access the mail queue");
        }
        tokio::select! {
            () = state.mailer.wake_signal.notified() => {}
            () = state.shutdown.cancelled() => return,
        }
    }
}

/// Attempts each due message once, and reschedules those that fail.
pub async fn send_due_mail(state: &AppState) -> sqlx::Result<()> {
    while !state.shutdown.is_cancelled()
        && let Some(mail) =
            queue::claim_next_mail(&state.pool, CLAIM_LEASE, state.clock.now()).await?
    {
        match state.mailer.send_mail(&mail).await {
            Ok(()) => queue::delete_sent_mail(&state.pool, mail.id).await?,
            Err(error) => {
                tracing::warn!(%mail.id, mail.attempt_count, %error, "cannot send mail");
                let delay = RETRY_DELAY_PER_ATTEMPT * mail.attempt_count.unsigned_abs();
                let next_attempt_at = state.clock.now() + delay.min(MAX_RETRY_DELAY);
                queue::reschedule_mail(&state.pool, mail.id, next_attempt_at).await?;
            }
        }
    }
    Ok(())
}
