//! The support form.

use askama::Template;
use axum::extract::State;
use axum::response::NoContent;
use serde::Deserialize;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::CurrentUser;
use super::rate_limit::{Counter, SUPPORT_MESSAGE_LIMIT};
use super::users::models::User;
use super::users::queries::lock_user;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::ledger::settings::queries::load_settings;
use crate::mail::{NewMail, enqueue_mail};
use crate::state::AppState;
use crate::validation::{parse_name, parse_text};

const MAX_SUBJECT_LENGTH: usize = 200;
const MAX_MESSAGE_LENGTH: usize = 5000;

#[derive(Deserialize, ToSchema)]
struct SupportMessageRequest {
    subject: String,
    message: String,
}

#[derive(Template)]
#[template(path = "mail/support.txt")]
struct SupportMail<'a> {
    user: &'a User,
    school_name: String,
    message: String,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(send_support_message))
}

/// Mails a message to the support address, with the caller as its reply address.
#[utoipa::path(
    post,
    path = "/support-messages",
    tag = "support",
    params(IdempotencyKey),
    responses((status = NO_CONTENT)),
)]
async fn send_support_message(
    State(state): State<AppState>,
    user: CurrentUser,
    key: IdempotencyKey,
    Json(request): Json<SupportMessageRequest>,
) -> ApiResult<NoContent> {
    let now = state.clock.now();
    let subject = parse_name("subject", &request.subject, MAX_SUBJECT_LENGTH)?;
    let message = parse_text("message", &request.message, MAX_MESSAGE_LENGTH)?;

    let mut db_transaction = state.get_pool().begin().await?;
    let profile = lock_user(&mut db_transaction, user.id, now).await?;
    if key.claim(&mut db_transaction, user.id).await? == KeyUse::Replay {
        return Ok(NoContent);
    }
    SUPPORT_MESSAGE_LIMIT
        .record_attempt(
            &mut *db_transaction,
            &Counter::for_email(&profile.email),
            now,
        )
        .await?;
    let school_name = load_settings(&mut *db_transaction).await?.school_name;
    let template = SupportMail {
        user: &profile,
        school_name,
        message,
    };
    let recipient = state.config.support_email.email.to_string();
    let mail = NewMail {
        reply_to: Some(profile.email.clone()),
        ..NewMail::new(
            user.id,
            &recipient,
            &format!("[Ledgerline] {subject}"),
            &template,
        )?
    };
    enqueue_mail(&mut db_transaction, mail, now).await?;
    db_transaction.commit().await?;
    state.mailer.wake_worker();
    Ok(NoContent)
}
