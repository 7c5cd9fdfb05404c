use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::balances::checks::models::BalanceCheck;

#[derive(Serialize, ToSchema)]
pub struct MoneyAccount {
    pub id: Uuid,
    /// For a user's account, the user's display name.
    pub name: String,
    /// `null` for an account of the school.
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub archived: bool,
    /// False if the account is archived or its user is deactivated.
    pub active: bool,
    pub currency: String,
    pub currency_exponent: i16,
    /// Equals `settings.balances_start_date`.
    #[schema(required)]
    pub opening_date: Option<NaiveDate>,
    /// The balance at the start of `opening_date`.
    pub opening_minor: i64,
    /// The opening amount, approved transactions and transfers. Negative if a user is owed money.
    pub balance_minor: i64,
    /// The net of the pending transactions.
    pub pending_minor: i64,
    pub pending_count: i64,
    /// What a user should hand over or, if negative, be paid back. 0 for an account of the school.
    pub settlement_minor: i64,
    #[schema(required)]
    pub last_check: Option<BalanceCheck>,
}

impl MoneyAccount {
    /// Includes pending transactions, because a user's cash has already changed hands.
    pub fn get_held_minor(&self) -> i64 {
        self.balance_minor + self.pending_minor
    }
}

/// An account's stored columns, without derived figures.
pub struct AccountRecord {
    pub id: Uuid,
    pub user_id: Option<Uuid>,
    pub archived: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateMoneyAccountRequest {
    pub client_id: Uuid,
    #[schema(min_length = 1, max_length = 40)]
    pub name: String,
    #[serde(default)]
    pub opening_minor: i64,
    /// Any other current currency returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
/// A user's account accepts only `opening_minor`.
#[derive(Deserialize, ToSchema)]
pub struct UpdateMoneyAccountRequest {
    #[schema(nullable = false, min_length = 1, max_length = 40)]
    pub name: Option<String>,
    #[schema(nullable = false)]
    pub opening_minor: Option<i64>,
    /// Archiving needs a zero balance and no unarchived payment method.
    #[schema(nullable = false)]
    pub archived: Option<bool>,
    #[schema(nullable = false)]
    pub expected_name: Option<String>,
    #[schema(nullable = false)]
    pub expected_opening_minor: Option<i64>,
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
}
