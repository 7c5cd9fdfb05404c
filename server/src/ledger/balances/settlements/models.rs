use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::ledger::balances::accounts::models::MoneyAccount;
use crate::ledger::transactions::models::Transaction;

/// What happened on an account after its last transfer. `carried_minor + income_minor -
/// expense_minor + pending_minor` equals the account's `balance_minor + pending_minor`.
#[derive(Serialize, ToSchema)]
pub struct SettlementBreakdown {
    #[schema(required)]
    pub last_transfer_date: Option<NaiveDate>,
    /// The running balance after the last transfer or, without one, the opening amount.
    pub carried_minor: i64,
    pub income_minor: i64,
    pub expense_minor: i64,
    pub pending_minor: i64,
    pub pending_count: i64,
}

#[derive(Serialize, ToSchema)]
pub struct Settlement {
    pub account: MoneyAccount,
    pub breakdown: SettlementBreakdown,
    /// The latest 20 rejected and withdrawn transactions on the account.
    pub unresolved_transactions: Vec<Transaction>,
    /// The user who last changed a transfer or a transaction's status on the account.
    #[schema(required)]
    pub changed_by_name: Option<String>,
}
