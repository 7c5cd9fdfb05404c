use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use super::edits::TransactionEdit;
use super::values::TransactionValues;
use crate::ledger::corrections::models::CorrectionLinks;
use crate::ledger::students::models::Student;

#[derive(
    Clone,
    Copy,
    Debug,
    PartialEq,
    Eq,
    PartialOrd,
    Ord,
    Hash,
    Serialize,
    Deserialize,
    ToSchema,
    sqlx::Type,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "transaction_type", rename_all = "snake_case")]
pub enum TransactionType {
    Income,
    Expense,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "transaction_status", rename_all = "snake_case")]
pub enum TransactionStatus {
    Draft,
    Pending,
    Approved,
    Rejected,
    Deleted,
}

#[derive(Serialize, ToSchema, sqlx::FromRow)]
pub struct Transaction {
    pub id: Uuid,
    /// Sequential in order of creation, without gaps.
    pub number: i32,
    pub client_id: Uuid,
    #[serde(flatten)]
    #[sqlx(flatten)]
    #[schema(inline)]
    pub values: TransactionValues,
    pub currency: String,
    pub currency_exponent: i16,
    pub status: TransactionStatus,
    /// Incremented by every change.
    pub version: i32,
    pub created_by: Uuid,
    pub created_by_name: String,
    #[schema(required)]
    pub reviewed_by: Option<Uuid>,
    #[schema(required)]
    pub reviewed_at: Option<DateTime<Utc>>,
    #[schema(required)]
    pub review_note: Option<String>,
    #[schema(required)]
    pub submitted_at: Option<DateTime<Utc>>,
    pub created_at: DateTime<Utc>,
    pub updated_at: DateTime<Utc>,
    pub attachment_count: i16,
    /// The import that created the transaction. Absent if it was entered in the app.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub import_id: Option<Uuid>,
    /// `null` until the first submission, and provisional until Balances is set up.
    pub money_account_id: Option<Uuid>,
}

// Also stored as JSON in `idempotency_keys`, so a new field needs `#[serde(default)]`.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct Attachment {
    pub id: Uuid,
    pub media_public_id: Uuid,
    pub mime: String,
    pub bytes: i32,
}

#[derive(Serialize, ToSchema)]
pub struct StatusEvent {
    pub id: Uuid,
    /// `null` for the transaction's creation.
    #[schema(required)]
    pub from_status: Option<TransactionStatus>,
    pub to_status: TransactionStatus,
    pub actor_id: Uuid,
    pub actor_name: String,
    #[schema(required)]
    pub note: Option<String>,
    pub at: DateTime<Utc>,
    /// The edits made before the next status event, oldest first. Absent if there are none.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(value_type = Option<Vec<TransactionEdit>>, nullable = false)]
    pub edits: Option<Json<Vec<TransactionEdit>>>,
}

/// Another pending or approved transaction with the same type, amount and date, and either the same
/// student or the same category and description.
#[derive(Serialize, ToSchema)]
pub struct PossibleDuplicate {
    pub id: Uuid,
    pub client_id: Uuid,
    pub number: i32,
    pub status: TransactionStatus,
    pub created_by_name: String,
}

#[derive(Serialize, ToSchema)]
pub struct TransactionDetail {
    #[serde(flatten)]
    pub transaction: Transaction,
    pub attachments: Vec<Attachment>,
    /// Ordered by time, ascending.
    pub status_events: Vec<StatusEvent>,
    /// Always `null` for staff.
    #[schema(required)]
    pub possible_duplicate: Option<PossibleDuplicate>,
    /// The students in `allocations`, with their current balances. Absent if there are none.
    #[serde(skip_serializing_if = "Vec::is_empty")]
    pub students: Vec<Student>,
    #[serde(flatten)]
    pub correction_links: CorrectionLinks,
}

#[derive(Serialize, ToSchema)]
pub struct TransactionPage {
    pub items: Vec<Transaction>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ExpectedStatusParameters {
    /// Any other current status returns 409.
    pub expected_status: Option<TransactionStatus>,
}

#[derive(Default, Deserialize, ToSchema)]
pub struct DeleteTransactionRequest {
    #[schema(nullable = false, max_length = 500)]
    pub reason: Option<String>,
    /// Any other current values return 409.
    #[schema(nullable = false)]
    pub expected_values: Option<TransactionValues>,
}

#[derive(Deserialize, ToSchema)]
pub struct ExpectedValuesRequest {
    /// Any other current values return 409.
    #[schema(nullable = false)]
    pub expected_values: Option<TransactionValues>,
}

#[derive(Default, Deserialize, ToSchema)]
pub struct ReviewRequest {
    #[schema(nullable = false, max_length = 500)]
    pub note: Option<String>,
    /// Any other current version returns 409.
    #[schema(nullable = false)]
    pub expected_version: Option<i32>,
}

/// The state that decides whether a write is permitted, read under a row lock.
pub struct LockedTransaction {
    pub id: Uuid,
    pub status: TransactionStatus,
    pub version: i32,
    pub date: NaiveDate,
    pub created_by: Uuid,
    pub creator_is_active: bool,
    pub student_ids: Vec<Uuid>,
}
