use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::ledger::balances::checks::models::BalanceCheck;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct AccountTotalsParameters {
    /// The first date; by default, the start date.
    pub from: Option<NaiveDate>,
    /// The last date; by default, unlimited.
    pub to: Option<NaiveDate>,
}

/// An account's approved transactions and transfers in a date range.
#[derive(Serialize, ToSchema)]
pub struct AccountTotals {
    pub id: Uuid,
    pub name: String,
    #[schema(required)]
    pub user_id: Option<Uuid>,
    pub currency: String,
    pub currency_exponent: i16,
    /// The balance at the start of the range.
    pub opening_minor: i64,
    pub in_minor: i64,
    pub out_minor: i64,
    /// `opening_minor + in_minor - out_minor`.
    pub closing_minor: i64,
    /// The net of the pending transactions through the end of the range.
    pub pending_minor: i64,
    /// The latest check through the end of the range.
    #[schema(required)]
    pub last_check: Option<BalanceCheck>,
}
