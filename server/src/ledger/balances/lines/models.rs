use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::balances::checks::models::BalanceCheck;
use crate::ledger::balances::transfers::models::Transfer;
use crate::ledger::transactions::models::Transaction;

#[derive(Clone, Copy, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "account_line_kind", rename_all = "snake_case")]
pub enum AccountLineKind {
    Opening,
    Transaction,
    Transfer,
    Check,
}

/// Except for the opening amount, a line has the record that its `kind` names.
#[derive(Serialize, ToSchema)]
pub struct AccountLine {
    /// The id of the line's record, or of the account for its opening amount.
    pub id: Uuid,
    pub kind: AccountLineKind,
    pub date: NaiveDate,
    /// The signed change of the balance: 0 for a check or a deleted transfer.
    pub amount_minor: i64,
    /// The running balance after this line.
    pub balance_minor: i64,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub transaction: Option<Transaction>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub transfer: Option<Transfer>,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub check: Option<BalanceCheck>,
}

#[derive(Serialize, ToSchema)]
pub struct AccountLinePage {
    pub items: Vec<AccountLine>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}
