use std::collections::HashSet;

use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    BulkReviewItem, BulkReviewRequest, BulkReviewResult, ReviewDecision, SkippedReview,
};
use crate::error::{ApiError, ApiResult};
use crate::identity::CurrentUser;
use crate::ledger::transactions::transitions::Action;
use crate::ledger::transactions::validation::parse_free_text;
use crate::ledger::transactions::writes::{WriteRequest, apply_writes};

const MAX_ITEM_COUNT: usize = 200;

/// Reviews each item that a single review would accept, and reports the others as skipped.
pub async fn review_transactions(
    connection: &mut PgConnection,
    reviewer: &CurrentUser,
    request: BulkReviewRequest,
) -> ApiResult<BulkReviewResult> {
    check_items(&request.items)?;
    let note = parse_free_text("note", request.note.as_deref())?;
    let action = match request.decision {
        ReviewDecision::Approve => Action::Approve,
        ReviewDecision::Reject => Action::Reject,
    };
    let writes = request.items.iter().map(|item| WriteRequest {
        expected_version: Some(item.expected_version),
        note: note.clone(),
        ..WriteRequest::new(item.id, action)
    });
    let outcomes = apply_writes(connection, reviewer, writes.collect()).await?;

    let mut result = BulkReviewResult::default();
    for (item, outcome) in request.items.iter().zip(outcomes) {
        match outcome {
            Ok(()) => result.reviewed_ids.push(item.id),
            Err(error) => result.skipped.push(SkippedReview {
                id: item.id,
                code: error.get_code(),
            }),
        }
    }
    Ok(result)
}

fn check_items(items: &[BulkReviewItem]) -> ApiResult<()> {
    let ids: HashSet<Uuid> = items.iter().map(|item| item.id).collect();
    if ids.len() != items.len() || !(1..=MAX_ITEM_COUNT).contains(&ids.len()) {
        let message = format!("items must have 1 to {MAX_ITEM_COUNT} elements with distinct ids");
        return Err(ApiError::invalid_value("items", message));
    }
    Ok(())
}
