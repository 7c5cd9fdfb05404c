use chrono::NaiveDate;
use serde::Serialize;
use utoipa::ToSchema;

use crate::ledger::totals::Totals;
use crate::ledger::transactions::models::Transaction;

#[derive(Serialize, ToSchema)]
pub struct Dashboard {
    /// This month's approved totals, in the school's currency.
    #[serde(flatten)]
    pub totals: Totals,
    /// The current date in the school's time zone.
    pub today: NaiveDate,
    pub currency: String,
    pub currency_exponent: i16,
    /// The currencies of this month's approved transactions that the totals exclude.
    pub other_currencies: Vec<String>,
    /// The size of an admin's approval queue, or a staff member's own pending transactions.
    pub pending_count: i64,
    /// The caller's own rejected transactions, of any date.
    pub rejected_count: i64,
    pub today_count: i64,
    /// The newest 50 of the `today_count` transactions dated today.
    pub today_transactions: Vec<Transaction>,
    /// The 10 transactions created last.
    pub recent_transactions: Vec<Transaction>,
}
