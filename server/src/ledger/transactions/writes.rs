//! The steps that every change to an existing transaction takes, inside one database transaction:
//! `begin_write`, then the caller's own statements, then `apply_transition`.
//! `apply_writes` takes the same steps for a batch of status changes.

use std::collections::HashMap;

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::filter::can_access_transaction;
use super::models::{LockedTransaction, TransactionStatus};
use super::queries;
use super::transitions::{Action, TransitionContext, get_next_status};
use super::validation::parse_values;
use super::values::TransactionValues;
use crate::error::{ApiError, ApiResult};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::CurrentUser;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::ledger::students::changes::publish_balances;
use crate::live::{self, Change, RecordVersion};

pub struct WriteRequest {
    pub transaction_id: Uuid,
    pub action: Action,
    pub idempotency_key: IdempotencyKey,
    pub expected_status: Option<TransactionStatus>,
    pub expected_version: Option<i32>,
    pub expected_values: Option<TransactionValues>,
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
            expected_values: None,
            note: None,
        }
    }
}

/// A permitted change to a locked transaction.
#[must_use = "pass the transition to apply_transition"]
pub struct Transition {
    transaction_id: Uuid,
    created_by: Uuid,
    student_ids: Vec<Uuid>,
    next_status: TransactionStatus,
    next_version: i32,
    /// The date whose approved totals change, which must be in an open period.
    totals_date: Option<NaiveDate>,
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
    mut request: WriteRequest,
) -> ApiResult<WriteStart> {
    // The settings are locked first, because a change to them can update transactions.
    let settings = lock_settings_for_share(connection).await?;
    let transactions = queries::lock_transactions(connection, &[request.transaction_id]).await?;
    let transaction = get_accessible_transaction(user, &transactions, request.transaction_id)?;
    let idempotency_key = request.idempotency_key.with_scope(transaction.id);
    if idempotency_key.claim(connection, user.id).await? == KeyUse::Replay {
        return Ok(WriteStart::Replay);
    }

    let expected_values = request.expected_values.take();
    let transition = check_write(user, transaction, request)?;
    if let Some(expected_values) = expected_values {
        check_values(connection, transaction.id, expected_values).await?;
    }
    if let Some(date) = transition.totals_date {
        settings.check_period_is_open(date)?;
    }
    Ok(WriteStart::Permitted(transition))
}

/// Sets the status, increments the version, records a status change and notifies live clients.
pub async fn apply_transition(
    connection: &mut PgConnection,
    transition: Transition,
) -> ApiResult<()> {
    apply_transitions(connection, &[transition]).await
}

/// Applies the permitted ones among `requests`, and returns each request's outcome in order.
///
/// The requests must have distinct transaction ids, and neither idempotency keys nor expected values.
pub async fn apply_writes(
    connection: &mut PgConnection,
    user: &CurrentUser,
    requests: Vec<WriteRequest>,
) -> ApiResult<Vec<ApiResult<()>>> {
    let ids: Vec<Uuid> = requests.iter().map(|write| write.transaction_id).collect();
    let settings = lock_settings_for_share(connection).await?;
    let transactions = queries::lock_transactions(connection, &ids).await?;

    let mut transitions = Vec::new();
    let mut outcomes = Vec::new();
    for request in requests {
        let result = check_batched_write(user, &transactions, &settings, request);
        outcomes.push(result.map(|transition| transitions.push(transition)));
    }
    apply_transitions(connection, &transitions).await?;
    Ok(outcomes)
}

fn check_batched_write(
    user: &CurrentUser,
    transactions: &[LockedTransaction],
    settings: &Settings,
    request: WriteRequest,
) -> ApiResult<Transition> {
    let transaction = get_accessible_transaction(user, transactions, request.transaction_id)?;
    let transition = check_write(user, transaction, request)?;
    if let Some(date) = transition.totals_date {
        settings.check_period_is_open(date)?;
    }
    Ok(transition)
}

/// Applies one actor's transitions. Adjacent ones with the same status and note share a statement.
async fn apply_transitions(
    connection: &mut PgConnection,
    transitions: &[Transition],
) -> ApiResult<()> {
    let batches = transitions
        .chunk_by(|left, right| left.next_status == right.next_status && left.note == right.note);
    for batch in batches {
        let ids: Vec<Uuid> = batch.iter().map(|item| item.transaction_id).collect();
        let first = &batch[0];
        let note = first.note.as_deref();
        queries::update_status(connection, &ids, first.next_status, first.actor_id, note).await?;
    }
    let mut records_by_creator: HashMap<Uuid, Vec<RecordVersion>> = HashMap::new();
    for transition in transitions {
        let records = records_by_creator.entry(transition.created_by).or_default();
        records.push(RecordVersion {
            id: transition.transaction_id,
            version: transition.next_version,
        });
    }
    for (created_by, records) in records_by_creator {
        live::notify(connection, Change::from_transactions(created_by, records)).await?;
    }
    let student_ids: Vec<Uuid> = transitions
        .iter()
        .flat_map(|transition| transition.student_ids.clone())
        .collect();
    publish_balances(connection, &student_ids).await?;
    Ok(())
}

fn get_accessible_transaction<'a>(
    user: &CurrentUser,
    transactions: &'a [LockedTransaction],
    id: Uuid,
) -> ApiResult<&'a LockedTransaction> {
    transactions
        .iter()
        .find(|transaction| transaction.id == id)
        .filter(|transaction| can_access_transaction(user, transaction.created_by))
        .ok_or(ApiError::NotFound)
}

/// `expected` is normalized first, because a client remembers the values as it sent them.
async fn check_values(
    connection: &mut PgConnection,
    id: Uuid,
    expected: TransactionValues,
) -> ApiResult<()> {
    let current = queries::find_transaction(connection, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    if current.values == parse_values(expected)? {
        Ok(())
    } else {
        Err(ApiError::VersionConflict)
    }
}

/// Applies the status rules and the request's preconditions.
fn check_write(
    user: &CurrentUser,
    transaction: &LockedTransaction,
    request: WriteRequest,
) -> ApiResult<Transition> {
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
    let changes_totals = [transaction.status, next_status].contains(&TransactionStatus::Approved);
    Ok(Transition {
        transaction_id: transaction.id,
        created_by: transaction.created_by,
        student_ids: transaction.student_ids.clone(),
        next_status,
        next_version: transaction.version + 1,
        totals_date: changes_totals.then_some(transaction.date),
        actor_id: user.id,
        note: request.note,
    })
}
