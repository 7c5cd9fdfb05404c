use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// Money moved between two accounts. It is neither income nor expense.
#[derive(Serialize, ToSchema)]
pub struct Transfer {
    pub id: Uuid,
    pub client_id: Uuid,
    pub from_account_id: Uuid,
    pub from_account_name: String,
    pub to_account_id: Uuid,
    pub to_account_name: String,
    pub amount_minor: i64,
    pub currency: String,
    pub currency_exponent: i16,
    pub date: NaiveDate,
    #[schema(required)]
    pub note: Option<String>,
    pub created_by_name: String,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub deleted_by_name: Option<String>,
    #[schema(required)]
    pub deleted_at: Option<DateTime<Utc>>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateTransferRequest {
    pub client_id: Uuid,
    pub from_account_id: Uuid,
    pub to_account_id: Uuid,
    #[schema(minimum = 1, maximum = 1000000000000_i64)]
    pub amount_minor: i64,
    /// From `settings.balances_start_date` to tomorrow, in an open period.
    pub date: NaiveDate,
    #[schema(max_length = 500)]
    pub note: Option<String>,
    /// For a settlement: `balance_minor + pending_minor` of the user's account, or of the source if
    /// both are users'. Any other current amount returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_held_minor: Option<i64>,
    /// Any other current currency returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
}
