use std::error::Error;
use std::time::Duration;

use anyhow::{Context, anyhow};
use lettre::message::Mailbox;
use lettre::message::header::{ContentType, MIME_VERSION_1_0};
use lettre::transport::smtp::{self, PoolConfig};
use lettre::{AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::sync::Notify;
use tokio::task::JoinSet;

use super::queue::{self, DeliveryOutcome, QueuedMail};
use crate::config::Config;
use crate::database::run_with_timeout;
use crate::state::AppState;

const SEND_TIMEOUT: Duration = Duration::from_mins(1);
/// Exceeds `SEND_TIMEOUT`, so that no other instance claims a message that is being sent.
const CLAIM_LEASE: Duration = Duration::from_mins(2);
const RETRY_DELAY_PER_ATTEMPT: Duration = Duration::from_secs(10);
const MAX_RETRY_DELAY: Duration = Duration::from_mins(15);
const MAX_CONCURRENT_DELIVERIES: usize = 8;
/// The SMTP reply codes that reject an address. Other 5xx codes, such as 535 for an incorrect
/// password, concern the configuration, and their mail is retried.
const REJECTED_ADDRESS_CODES: [u16; 4] = [550, 551, 553, 556];
/// The enhanced status codes (RFC 3463) for the sender's address, quota and authorization.
const SENDER_STATUS_PREFIXES: [&str; 4] = ["5.1.7", "5.1.8", "5.4.5", "5.7."];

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
            // A pool sends QUIT in the background, so a stalled QUIT cannot time out a message
            // that was already accepted. With a size of 0 it keeps no idle connection.
            .pool_config(PoolConfig::new().max_size(0))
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

    async fn send_mail(&self, mail: &QueuedMail) -> anyhow::Result<DeliveryOutcome> {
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
        let result = tokio::time::timeout(SEND_TIMEOUT, self.transport.send(message))
            .await
            .context("the SMTP server timed out")?;
        match result {
            Ok(_) => Ok(DeliveryOutcome::Accepted),
            Err(error) if is_recipient_rejected(&error) => {
                tracing::warn!(%mail.id, %error, "the SMTP server rejected the recipient");
                Ok(DeliveryOutcome::Rejected)
            }
            Err(error) => Err(error.into()),
        }
    }
}

fn is_recipient_rejected(error: &smtp::Error) -> bool {
    let code = error.status().map(u16::from);
    let reply_text = error.source().map(ToString::to_string).unwrap_or_default();
    code.is_some_and(|code| REJECTED_ADDRESS_CODES.contains(&code))
        && !SENDER_STATUS_PREFIXES
            .iter()
            .any(|prefix| reply_text.starts_with(prefix))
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
///
/// Deliveries run concurrently, but only one for each recipient, so that a recipient who stalls
/// cannot occupy all of them.
pub async fn send_due_mail(state: &AppState) -> anyhow::Result<()> {
    let mut deliveries = JoinSet::new();
    let result = run_deliveries(state, &mut deliveries).await;
    // Dropping the set after an error would abort its deliveries, which would then be repeated.
    deliveries.detach_all();
    result
}

/// Each task in `deliveries` returns its recipient.
async fn run_deliveries(
    state: &AppState,
    deliveries: &mut JoinSet<sqlx::Result<String>>,
) -> anyhow::Result<()> {
    let mut busy_recipients = Vec::new();
    loop {
        while !state.shutdown.is_cancelled()
            && deliveries.len() < MAX_CONCURRENT_DELIVERIES
            && let Some(mail) = claim_mail(state, &busy_recipients).await?
        {
            busy_recipients.push(mail.recipient.clone());
            deliveries.spawn(state.tasks.track_future(deliver_mail(state.clone(), mail)));
        }
        tokio::select! {
            finished = deliveries.join_next() => {
                let Some(result) = finished else { return Ok(()) };
                let recipient = result??;
                busy_recipients.retain(|busy_recipient| *busy_recipient != recipient);
            }
            () = state.mailer.wake_signal.notified() => {}
        }
    }
}

async fn claim_mail(
    state: &AppState,
    busy_recipients: &[String],
) -> sqlx::Result<Option<QueuedMail>> {
    let pool = state.get_pool();
    let claim = queue::claim_next_mail(&pool, CLAIM_LEASE, busy_recipients, state.clock.now());
    run_with_timeout(state.config.request_timeout, claim).await
}

async fn deliver_mail(state: AppState, mail: QueuedMail) -> sqlx::Result<String> {
    let result = state.mailer.send_mail(&mail).await;
    let update = record_attempt(&state, &mail, result);
    run_with_timeout(state.config.request_timeout, update).await?;
    Ok(mail.recipient)
}

async fn record_attempt(
    state: &AppState,
    mail: &QueuedMail,
    result: anyhow::Result<DeliveryOutcome>,
) -> sqlx::Result<()> {
    match result {
        Ok(outcome) => queue::dequeue_mail(&state.get_pool(), mail.id, outcome).await,
        Err(error) => {
            tracing::warn!(%mail.id, mail.attempt_count, %error, "cannot send mail");
            let delay = RETRY_DELAY_PER_ATTEMPT * mail.attempt_count.unsigned_abs();
            let next_attempt_at = state.clock.now() + delay.min(MAX_RETRY_DELAY);
            queue::reschedule_mail(&state.get_pool(), mail.id, next_attempt_at).await
        }
    }
}
