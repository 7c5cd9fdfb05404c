//! The steps that every change to an existing transaction takes, inside one database transaction:
//! `begin_write`, then the caller's own statements, then `apply_transition`.

use sqlx::PgConnection;
use uuid::Uuid;

use super::filter::can_access_transaction;
use super::idempotency::{IdempotencyKey, claim_key};
use super::models::{LockedTransaction, TransactionStatus};
use super::queries;
use super::transitions::{Action, TransitionContext, get_next_status};
use crate::error::{ApiError, ApiResult};
use crate::identity::CurrentUser;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::live::{self, Change};

pub struct WriteRequest {
    pub transaction_id: Uuid,
    pub action: Action,
    pub idempotency_key: IdempotencyKey,
    pub expected_status: Option<TransactionStatus>,
    pub expected_version: Option<i32>,
    /// Recorded on the status event, and as the review note of a review.
    pub note: Option<String>,
}

impl WriteRequest {
    pub fn new(transaction_id: Uuid, action: Action) -> Self {
        Self {
            transaction_id,
            action,
            idempotency_key: IdempotencyKey::default(),
            expected_status: None,
            expected_version: None,
            note: None,
        }
    }
}

/// A permitted change to a locked transaction.
#[must_use = "pass the transition to apply_transition"]
pub struct Transition {
    transaction_id: Uuid,
    created_by: Uuid,
    next_status: TransactionStatus,
    actor_id: Uuid,
    note: Option<String>,
}

pub enum WriteStart {
    Permitted(Transition),
    /// An earlier request with the same idempotency key made the change.
    Replay,
}

/// Locks the transaction, checks for a replay, and then checks that `user` may make the change.
pub async fn begin_write(
    connection: &mut PgConnection,
    user: &CurrentUser,
    request: WriteRequest,
) -> ApiResult<WriteStart> {
    let transaction = queries::lock_transactions(connection, &[request.transaction_id])
        .await?
        .pop()
        .filter(|transaction| can_access_transaction(user, transaction.created_by))
        .ok_or(ApiError::NotFound)?;
    if let Some(key) = &request.idempotency_key.value
        && !claim_key(connection, user.id, key, transaction.id).await?
    {
        return Ok(WriteStart::Replay);
    }

    let next_status = check_write(user, &transaction, &request)?;
    let changes_totals = [transaction.status, next_status].contains(&TransactionStatus::Approved);
    if changes_totals {
        lock_settings_for_share(connection)
            .await?
            .check_period_is_open(transaction.date)?;
    }
    Ok(WriteStart::Permitted(Transition {
        transaction_id: transaction.id,
        created_by: transaction.created_by,
        next_status,
        actor_id: user.id,
        note: request.note,
    }))
}

/// Sets the status, increments the version, records a status change and notifies live clients.
pub async fn apply_transition(
    connection: &mut PgConnection,
    transition: Transition,
) -> ApiResult<()> {
    let Transition {
        transaction_id,
        created_by,
        next_status,
        actor_id,
        note,
    } = transition;
    queries::update_status(
        connection,
        &[transaction_id],
        next_status,
        actor_id,
        note.as_deref(),
    )
    .await?;
    live::notify(connection, Change::Transactions { created_by }).await?;
    Ok(())
}

/// Applies the status rules and the request's preconditions, and returns the next status.
pub fn check_write(
    user: &CurrentUser,
    transaction: &LockedTransaction,
    request: &WriteRequest,
) -> ApiResult<TransactionStatus> {
    if request
        .expected_status
        .is_some_and(|expected| expected != transaction.status)
    {
        return Err(ApiError::StatusConflict);
    }
    let context = TransitionContext {
        status: transaction.status,
        actor_role: user.role,
        actor_is_creator: user.id == transaction.created_by,
        creator_is_active: transaction.creator_is_active,
    };
    let next_status = get_next_status(request.action, context)?;
    if request
        .expected_version
        .is_some_and(|expected| expected != transaction.version)
    {
        return Err(ApiError::VersionConflict);
    }
    Ok(next_status)
}
