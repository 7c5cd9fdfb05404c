use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::error::ErrorCode;
use crate::ledger::transactions::lookup::TransactionRecord;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ApprovalParameters {
    pub created_by: Option<Uuid>,
}

#[derive(Serialize, ToSchema)]
pub struct PendingTransaction(pub TransactionRecord);

#[derive(Serialize, ToSchema, sqlx::FromRow)]
pub struct PendingCreator {
    pub id: Uuid,
    pub display_name: String,
    pub pending_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct ApprovalPage {
    pub items: Vec<PendingTransaction>,
    #[schema(required)]
    pub next_cursor: Option<String>,
    /// The size of the whole queue, ignoring `created_by`.
    pub total_count: i64,
    /// Every creator in the queue, by name, ignoring `created_by`.
    pub creators: Vec<PendingCreator>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReviewDecision {
    Approve,
    Reject,
}

#[derive(Deserialize, ToSchema)]
pub struct BulkReviewItem {
    pub id: Uuid,
    pub expected_version: i32,
}

#[derive(Deserialize, ToSchema)]
pub struct BulkReviewRequest {
    pub decision: ReviewDecision,
    #[schema(nullable = false, max_length = 500)]
    pub note: Option<String>,
    #[schema(min_items = 1, max_items = 200)]
    pub items: Vec<BulkReviewItem>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct SkippedReview {
    pub id: Uuid,
    /// The error that reviewing this transaction alone would have returned.
    pub code: ErrorCode,
}

#[derive(Default, Serialize, Deserialize, ToSchema)]
pub struct BulkReviewResult {
    pub reviewed_ids: Vec<Uuid>,
    pub skipped: Vec<SkippedReview>,
}
