use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::transactions::models::Transaction;

/// A counted or statement amount at the end of `date`. It changes no balance.
#[derive(Serialize, ToSchema)]
pub struct BalanceCheck {
    pub id: Uuid,
    pub money_account_id: Uuid,
    pub date: NaiveDate,
    pub actual_minor: i64,
    /// The balance at the end of `date`, when the check was made.
    pub expected_minor: i64,
    /// `actual_minor - expected_minor`: negative if money is missing.
    pub difference_minor: i64,
    pub currency: String,
    pub currency_exponent: i16,
    /// The transaction that recorded the difference, or its latest replacement. `null` if deleted.
    #[schema(required)]
    pub transaction_id: Option<Uuid>,
    pub created_by_name: String,
    pub created_at: DateTime<Utc>,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DifferenceStatus {
    /// An approved transaction records the difference.
    Recorded,
    /// The current balance at the end of the check's date equals `actual_minor`.
    Matched,
    /// Transactions through the check's date are pending on the account.
    Pending,
    /// The account has a later check, or belongs to a user.
    Unrecordable,
    Recordable,
}

#[derive(Serialize, ToSchema)]
pub struct BalanceCheckDetail {
    #[serde(flatten)]
    pub check: BalanceCheck,
    /// The difference from the current balance at the end of `date`.
    pub remaining_minor: i64,
    pub difference_status: DifferenceStatus,
    /// The number of pending transactions on the account through `date`.
    pub pending_count: i64,
    /// The latest 20 of them.
    pub pending_transactions: Vec<Transaction>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateBalanceCheckRequest {
    pub client_id: Uuid,
    pub date: NaiveDate,
    pub actual_minor: i64,
    /// Any other current currency returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
}

/// The transaction takes its type, amount, date and account from the check.
#[derive(Deserialize, ToSchema)]
pub struct RecordDifferenceRequest {
    pub client_id: Uuid,
    pub category_id: Uuid,
    pub payment_method_id: Uuid,
    #[schema(max_length = 500)]
    pub description: Option<String>,
    /// Any other current `remaining_minor` returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_remaining_minor: Option<i64>,
}
