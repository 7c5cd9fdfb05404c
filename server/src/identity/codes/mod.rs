//! The mailed single-use codes with which a user sets a password.

pub mod queries;

use askama::Template;
use chrono::TimeDelta;
use sqlx::PgConnection;
use uuid::Uuid;

use super::users::models::User;
use crate::error::ApiResult;
use crate::ledger::settings::queries::load_settings;
use crate::mail::{NewMail, enqueue_mail};
use crate::state::AppState;

#[derive(Clone, Copy, sqlx::Type)]
#[sqlx(type_name = "code_purpose", rename_all = "snake_case")]
pub enum CodePurpose {
    Invitation,
    PasswordReset,
}

impl CodePurpose {
    fn get_lifetime(self) -> TimeDelta {
        match self {
            Self::Invitation => TimeDelta::days(7),
            Self::PasswordReset => TimeDelta::minutes(30),
        }
    }

    fn format_subject(self, school_name: &str) -> String {
        match self {
            Self::Invitation => format!("Join {school_name} on Ledgerline"),
            Self::PasswordReset => "Reset your Ledgerline password".to_owned(),
        }
    }
}

#[derive(Template)]
#[template(path = "mail/code.txt")]
struct CodeMail<'a> {
    user: &'a User,
    school_name: &'a str,
    purpose: CodePurpose,
    code: &'a str,
}

/// Replaces the user's code for `purpose` and queues the mail that carries the new one.
pub async fn issue_code(
    state: &AppState,
    connection: &mut PgConnection,
    user: &User,
    purpose: CodePurpose,
) -> ApiResult<()> {
    let now = state.clock.now();
    let code = format!("{:08}", rand::random_range(0..100_000_000));
    let code_hash = hash_code(state, user.id, &code);
    let expires_at = now + purpose.get_lifetime();
    let code_id =
        queries::replace_code(connection, user.id, purpose, &code_hash, expires_at).await?;

    let school_name = load_settings(&mut *connection).await?.school_name;
    let template = CodeMail {
        user,
        school_name: &school_name,
        purpose,
        code: &code,
    };
    let subject = purpose.format_subject(&school_name);
    let mail = NewMail {
        verification_code_id: Some(code_id),
        ..NewMail::new(user.id, &user.email, &subject, &template)?
    };
    Ok(enqueue_mail(connection, mail, now).await?)
}

/// Uses one attempt and returns whether `typed_code` is valid. The caller must commit either way.
pub async fn verify_code(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
    typed_code: &str,
) -> sqlx::Result<bool> {
    // A typed or pasted code often contains spaces or a hyphen.
    let code: String = typed_code.matches(char::is_alphanumeric).collect();
    queries::consume_attempt(
        connection,
        user_id,
        &hash_code(state, user_id, &code),
        state.clock.now(),
    )
    .await
}

fn hash_code(state: &AppState, user_id: Uuid, code: &str) -> Vec<u8> {
    state
        .signing_keys
        .compute_keyed_hash(&format!("{user_id}:{code}"))
}
