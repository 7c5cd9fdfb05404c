use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::queries::link_replacement;
use crate::error::{ApiError, ApiResult};
use crate::identity::CurrentUser;
use crate::ledger::balances::assignment::inherit_money_account;
use crate::ledger::recurring::queries::relink_occurrences;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::ledger::students::changes::publish_balances;
use crate::ledger::transactions::allocations::Allocation;
use crate::ledger::transactions::edits::record_edit;
use crate::ledger::transactions::models::{Transaction, TransactionStatus};
use crate::ledger::transactions::queries::{NewTransaction, find_transaction, insert_transaction};
use crate::ledger::transactions::validation::{parse_free_text, validate_update};
use crate::ledger::transactions::values::{CorrectTransactionRequest, TransactionValues};
use crate::ledger::transactions::writes::{Transition, apply_transition};
use crate::live::{self, Change, RecordVersion};

pub fn parse_reason(reason: &str) -> ApiResult<String> {
    parse_free_text("reason", Some(reason))?
        .ok_or_else(|| ApiError::invalid_value("reason", "reason must not be blank"))
}

/// Applies `deletion` to the transaction `original_id`, and returns the id of its replacement.
pub async fn replace_transaction(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    original_id: Uuid,
    deletion: Transition,
    mut request: CorrectTransactionRequest,
    now: DateTime<Utc>,
) -> ApiResult<Uuid> {
    let (client_id, reason) = (request.client_id, request.reason.clone());
    let settings = lock_settings_for_share(connection).await?;
    let original = find_transaction(connection, original_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    resize_single_allocation(&mut request, &original.values.allocations);
    let update = request.into_update();
    let values = validate_update(connection, &settings, &original.values, update, now).await?;
    settings.check_period_is_open(values.date)?;
    let changes = original.values.list_changes(&values);
    let created_by = original.created_by;

    // One call locks the students of both transactions in order, before the transaction counter.
    let student_ids = [
        original.values.list_student_ids(),
        values.list_student_ids(),
    ];
    publish_balances(connection, &student_ids.concat()).await?;
    apply_transition(connection, deletion).await?;

    let id = insert_replacement(connection, original, client_id, values).await?;
    link_replacement(connection, original_id, id, admin.id, &reason).await?;
    inherit_money_account(connection, original_id, id).await?;
    record_edit(connection, id, admin.id, &changes).await?;
    relink_occurrences(connection, original_id, id).await?;

    let change = Change::from_transactions(created_by, vec![RecordVersion { id, version: 1 }]);
    live::notify(connection, change).await?;
    Ok(id)
}

/// Makes an only allocation follow a new amount, unless `request` has its own allocations.
fn resize_single_allocation(request: &mut CorrectTransactionRequest, current: &[Allocation]) {
    if let ([allocation], Some(amount_minor)) = (current, request.amount_minor) {
        request.allocations.get_or_insert(vec![Allocation {
            student_id: allocation.student_id,
            amount_minor,
            discount_minor: allocation
                .discount_minor
                .map(|discount| discount.min(amount_minor)),
        }]);
    }
}

async fn insert_replacement(
    connection: &mut PgConnection,
    original: Transaction,
    client_id: Uuid,
    values: TransactionValues,
) -> ApiResult<Uuid> {
    let replacement = NewTransaction {
        created_by: original.created_by,
        client_id,
        status: TransactionStatus::Approved,
        currency: original.currency,
        currency_exponent: original.currency_exponent,
        values,
    };
    insert_transaction(connection, &replacement)
        .await?
        .ok_or_else(|| {
            let message = format!("client_id {client_id} belongs to another transaction");
            ApiError::invalid_value("client_id", message)
        })
}
