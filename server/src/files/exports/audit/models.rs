use chrono::{DateTime, NaiveDate, Utc};
use uuid::Uuid;

use super::balances::BalanceData;
use crate::ledger::transactions::models::TransactionStatus;

pub struct AuditData {
    /// `None` if Balances is not set up, or starts after the exported dates.
    pub balances: Option<BalanceData>,
    pub number_gaps: Vec<NumberGap>,
}

/// Consecutive numbers, between two exported ones, whose transactions are dated outside the export.
pub struct NumberGap {
    pub first_number: i32,
    pub last_number: i32,
    pub transaction_count: i32,
    pub earliest_date: NaiveDate,
    pub latest_date: NaiveDate,
}

pub struct Deletion {
    pub transaction_id: Uuid,
    pub previous_status: TransactionStatus,
    pub actor_id: Uuid,
    pub at: DateTime<Utc>,
    pub reason: Option<String>,
    /// Present if the deletion was a correction.
    pub replacement_number: Option<i32>,
}
