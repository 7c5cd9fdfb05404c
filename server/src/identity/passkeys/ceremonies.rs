//! WebAuthn's two ceremonies. Their state is in the database, so any instance can finish one.

use askama::Template;
use serde_json::json;
use sqlx::PgTransaction;
use uuid::Uuid;
use webauthn_rs::Webauthn;
use webauthn_rs::prelude::{Passkey as Credential, PublicKeyCredential, WebauthnError};

use super::models::{Passkey, PasskeyChallenge, RegisterPasskeyRequest};
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::identity::CurrentUser;
use crate::identity::devices::queries::load_session_device;
use crate::identity::users::models::User;
use crate::identity::users::queries::{load_user, lock_user};
use crate::mail::{NewMail, enqueue_mail};
use crate::state::AppState;
use crate::validation::parse_name;

const MAX_PASSKEY_NAME_LENGTH: usize = 200;

#[derive(Template)]
#[template(path = "mail/passkey_added.txt")]
struct PasskeyAddedMail<'a> {
    user: &'a User,
    passkey_name: &'a str,
}

pub async fn start_registration(state: &AppState, user_id: Uuid) -> ApiResult<PasskeyChallenge> {
    let now = state.clock.now();
    let pool = &state.get_pool();
    let user = load_user(pool, user_id, now).await?;
    let auth_subject = queries::load_auth_subject(pool, user_id).await?;
    let registered_ids = queries::list_credential_ids(pool, user_id).await?;
    // Despite its name, this method works on iOS too: it requests a discoverable credential on
    // the device itself, which signing in without an email needs. The default method does not.
    let (challenge, ceremony_state) = get_relying_party(state)?
        .start_google_passkey_in_google_password_manager_only_registration(
            auth_subject,
            &user.email,
            &user.display_name,
            Some(registered_ids),
        )
        .map_err(ApiError::internal)?;
    Ok(PasskeyChallenge {
        challenge_id: queries::insert_challenge(pool, Some(user_id), json!(ceremony_state), now)
            .await?,
        options: json!(challenge.public_key),
    })
}

/// Stores the passkey and mails its user. A repeat returns the stored passkey.
pub async fn finish_registration(
    state: &AppState,
    caller: CurrentUser,
    request: RegisterPasskeyRequest,
) -> ApiResult<Passkey> {
    let now = state.clock.now();
    let user_id = caller.id;
    if let Some(passkey) =
        queries::find_passkey(&state.get_pool(), user_id, &request.credential.raw_id).await?
    {
        return Ok(passkey);
    }
    let name = parse_name("name", &request.name, MAX_PASSKEY_NAME_LENGTH)?;
    let ceremony_state =
        queries::take_challenge(&state.get_pool(), request.challenge_id, Some(user_id), now)
            .await?
            .ok_or_else(|| {
                build_passkey_error("the challenge is unknown, expired or already used")
            })?;
    let credential = get_relying_party(state)?
        .finish_passkey_registration(&request.credential, &ceremony_state)
        .map_err(|error| build_passkey_error(&error.to_string()))?;

    let mut db_transaction = state.get_pool().begin().await?;
    let user = lock_user(&mut db_transaction, user_id, now).await?;
    let session = load_session_device(&mut db_transaction, user_id, caller.session_id).await?;
    // The passkey must not outlive a sign-out that committed before the lock was acquired.
    if session.is_revoked {
        return Err(ApiError::SessionRevoked);
    }
    let passkey = queries::insert_passkey(
        &mut db_transaction,
        user_id,
        &session.device_id,
        &name,
        &credential,
    )
    .await?
    .ok_or_else(|| build_passkey_error("the credential is already registered"))?;
    let template = PasskeyAddedMail {
        user: &user,
        passkey_name: &name,
    };
    let subject = "A passkey was added to your Ledgerline account";
    let mail = NewMail::new(user_id, &user.email, subject, &template)?;
    enqueue_mail(&mut db_transaction, mail, now).await?;
    db_transaction.commit().await?;
    state.mailer.wake_worker();
    Ok(passkey)
}

pub async fn start_authentication(state: &AppState) -> ApiResult<PasskeyChallenge> {
    let now = state.clock.now();
    let (challenge, ceremony_state) = get_relying_party(state)?
        .start_discoverable_authentication()
        .map_err(ApiError::internal)?;
    Ok(PasskeyChallenge {
        challenge_id: queries::insert_challenge(
            &state.get_pool(),
            None,
            json!(ceremony_state),
            now,
        )
        .await?,
        options: json!(challenge.public_key),
    })
}

/// Verifies `assertion`. Returns its user, its updated credential, and a database transaction that
/// locks the user's row.
pub async fn finish_authentication(
    state: &AppState,
    challenge_id: Uuid,
    assertion: &PublicKeyCredential,
) -> ApiResult<(User, Credential, PgTransaction<'static>)> {
    let now = state.clock.now();
    let relying_party = get_relying_party(state)?;
    let ceremony_state = queries::take_challenge(&state.get_pool(), challenge_id, None, now)
        .await?
        .ok_or(ApiError::InvalidCredentials)?;
    let (auth_subject, credential_id) = relying_party
        .identify_discoverable_authentication(assertion)
        .map_err(reject_assertion)?;
    let user_id = queries::find_user_id(&state.get_pool(), auth_subject)
        .await?
        .ok_or(ApiError::InvalidCredentials)?;

    let mut db_transaction = state.get_pool().begin().await?;
    let user = lock_user(&mut db_transaction, user_id, now).await?;
    let mut credential = queries::find_credential(&mut db_transaction, user_id, credential_id)
        .await?
        .ok_or(ApiError::InvalidCredentials)?;
    let result = relying_party
        .finish_discoverable_authentication_v2(assertion, ceremony_state, &credential)
        .map_err(reject_assertion)?;
    credential.update_credential(&result);
    Ok((user, credential, db_transaction))
}

fn get_relying_party(state: &AppState) -> ApiResult<&Webauthn> {
    let relying_party = state.relying_party.as_ref();
    relying_party.ok_or_else(|| build_passkey_error("passkeys require a domain name in PUBLIC_URL"))
}

fn build_passkey_error(message: &str) -> ApiError {
    ApiError::validation(ErrorCode::InvalidPasskey, "credential", message)
}

/// The cause is only logged, because the caller is anonymous.
fn reject_assertion(error: WebauthnError) -> ApiError {
    tracing::info!(%error, "rejected a passkey assertion");
    ApiError::InvalidCredentials
}
