use serde::Serialize;
use utoipa::ToSchema;

use crate::ledger::totals::Totals;

#[derive(Serialize, ToSchema)]
pub struct TransactionTotals {
    /// The totals of the approved transactions in `currency`.
    #[serde(flatten)]
    pub totals: Totals,
    pub approved_count: i64,
    /// The totals of the pending transactions in `currency`.
    pub pending: Totals,
    pub pending_count: i64,
    /// The `currency` parameter, or else the school's currency.
    pub currency: String,
    pub currency_exponent: i16,
    /// The currencies of the approved and pending matches that the totals exclude.
    pub other_currencies: Vec<String>,
}
