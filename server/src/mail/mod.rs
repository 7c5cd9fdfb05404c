//! Outgoing mail. A message is queued in the database transaction that causes it, so it survives
//! an SMTP outage. Call [`Mailer::wake_worker`] after the commit to send it at once.

mod queue;
mod worker;

pub use queue::{NewMail, enqueue_mail};
pub use worker::{Mailer, run_worker, send_due_mail};
