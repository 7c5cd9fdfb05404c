use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::transactions::models::TransactionType;

/// Values that a user has entered before, to prefill a new transaction.
#[derive(Serialize, ToSchema)]
pub struct TransactionTemplate {
    pub r#type: TransactionType,
    pub amount_minor: i32,
    pub category_id: Uuid,
    pub payment_method_id: Uuid,
    #[schema(required)]
    pub description: Option<String>,
    pub use_count: i64,
}
