use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    BulkReviewItem, BulkReviewRequest, BulkReviewResult, ReviewDecision, SkippedReview,
};
use crate::error::{ApiError, ApiResult};
use crate::identity::CurrentUser;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::ledger::transactions::models::{LockedTransaction, TransactionStatus};
use crate::ledger::transactions::queries::{lock_transactions, update_status};
use crate::ledger::transactions::transitions::Action;
use crate::ledger::transactions::validation::parse_free_text;
use crate::ledger::transactions::writes::{WriteRequest, check_write};
use crate::live::{self, Change};

const MAX_ITEM_COUNT: usize = 200;

/// Reviews each item that a single review would accept, and reports the others as skipped.
pub async fn review_transactions(
    connection: &mut PgConnection,
    reviewer: &CurrentUser,
    request: BulkReviewRequest,
) -> ApiResult<BulkReviewResult> {
    let ids = collect_ids(&request.items)?;
    let note = parse_free_text("note", request.note.as_deref())?;
    let (action, status) = match request.decision {
        ReviewDecision::Approve => (Action::Approve, TransactionStatus::Approved),
        ReviewDecision::Reject => (Action::Reject, TransactionStatus::Rejected),
    };
    let transactions = lock_transactions(connection, &ids).await?;
    let settings = lock_settings_for_share(connection).await?;

    let mut result = BulkReviewResult::default();
    let mut creator_ids = HashSet::new();
    for item in &request.items {
        match check_item(reviewer, action, item, &transactions, &settings) {
            Ok(transaction) => {
                result.reviewed_ids.push(item.id);
                creator_ids.insert(transaction.created_by);
            }
            Err(error) => result.skipped.push(SkippedReview {
                id: item.id,
                code: error.get_code(),
            }),
        }
    }

    update_status(
        connection,
        &result.reviewed_ids,
        status,
        reviewer.id,
        note.as_deref(),
    )
    .await?;
    for created_by in creator_ids {
        live::notify(connection, Change::Transactions { created_by }).await?;
    }
    Ok(result)
}

fn collect_ids(items: &[BulkReviewItem]) -> ApiResult<Vec<Uuid>> {
    let ids: HashSet<Uuid> = items.iter().map(|item| item.id).collect();
    if ids.len() != items.len() || !(1..=MAX_ITEM_COUNT).contains(&ids.len()) {
        let message = format!("items must have 1 to {MAX_ITEM_COUNT} elements with distinct ids");
        return Err(ApiError::invalid_value("items", message));
    }
    Ok(ids.into_iter().collect())
}

fn check_item<'a>(
    reviewer: &CurrentUser,
    action: Action,
    item: &BulkReviewItem,
    transactions: &'a [LockedTransaction],
    settings: &Settings,
) -> ApiResult<&'a LockedTransaction> {
    let transaction = transactions
        .iter()
        .find(|transaction| transaction.id == item.id)
        .ok_or(ApiError::NotFound)?;
    let write = WriteRequest {
        expected_version: Some(item.expected_version),
        ..WriteRequest::new(item.id, action)
    };
    if check_write(reviewer, transaction, &write)? == TransactionStatus::Approved {
        settings.check_period_is_open(transaction.date)?;
    }
    Ok(transaction)
}
