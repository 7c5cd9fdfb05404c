use std::collections::HashSet;

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::schedule::{Frequency, Schedule};
use crate::error::{ApiError, ApiResult, Conflict};
use crate::ledger::partial_update::deserialize_nullable;
use crate::ledger::transactions::models::{Transaction, TransactionType};

/// The values that each occurrence's transaction gets.
#[derive(Clone, Serialize, ToSchema)]
pub struct RecurringValues {
    pub r#type: TransactionType,
    pub amount_minor: i64,
    pub currency: String,
    pub currency_exponent: i16,
    pub category_id: Uuid,
    pub payment_method_id: Uuid,
    #[schema(required)]
    pub description: Option<String>,
}

impl From<Transaction> for RecurringValues {
    fn from(transaction: Transaction) -> Self {
        Self {
            r#type: transaction.values.r#type,
            amount_minor: transaction.values.amount_minor,
            currency: transaction.currency,
            currency_exponent: transaction.currency_exponent,
            category_id: transaction.values.category_id,
            payment_method_id: transaction.values.payment_method_id,
            description: transaction.values.description,
        }
    }
}

/// A value that the school no longer offers. No occurrence can be saved until it is changed.
#[derive(Clone, Copy, Debug, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum UnavailableValue {
    Currency,
    Category,
    PaymentMethod,
}

/// A stored recurring transaction.
pub struct RecurringRecord {
    pub id: Uuid,
    pub version: i32,
    pub values: RecurringValues,
    pub schedule: Schedule,
    pub unavailable_value: Option<UnavailableValue>,
    pub updated_by_name: String,
    pub resolved_dates: HashSet<NaiveDate>,
}

impl RecurringRecord {
    pub fn iterate_unresolved_dates(&self) -> impl Iterator<Item = NaiveDate> {
        let due_dates = self.schedule.iterate_due_dates();
        due_dates.filter(|date| !self.resolved_dates.contains(date))
    }

    pub fn find_next_due_date(&self, today: NaiveDate) -> Option<NaiveDate> {
        self.iterate_unresolved_dates().find(|&date| date > today)
    }

    pub fn check_version(&self, expected_version: Option<i32>) -> ApiResult<()> {
        match expected_version {
            Some(version) if version != self.version => Err(self.build_conflict()),
            _ => Ok(()),
        }
    }

    pub fn build_conflict(&self) -> ApiError {
        ApiError::StaleState(Conflict {
            field: "version".to_owned(),
            current_value: self.version.into(),
            changed_by_name: Some(self.updated_by_name.clone()),
        })
    }

    pub fn into_response(self, today: NaiveDate) -> RecurringTransaction {
        RecurringTransaction {
            next_due_date: self.find_next_due_date(today),
            id: self.id,
            version: self.version,
            values: self.values,
            schedule: self.schedule,
            unavailable_value: self.unavailable_value,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct RecurringTransaction {
    id: Uuid,
    /// Incremented by every change.
    version: i32,
    #[serde(flatten)]
    values: RecurringValues,
    #[serde(flatten)]
    schedule: Schedule,
    /// The first due date after today. `null` if the schedule has ended.
    #[schema(required)]
    next_due_date: Option<NaiveDate>,
    #[schema(required)]
    unavailable_value: Option<UnavailableValue>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateRecurringTransactionRequest {
    /// Chosen by the client. A repeat by the same user returns the existing record.
    pub client_id: Uuid,
    pub r#type: TransactionType,
    #[schema(minimum = 1, maximum = 100000000)]
    pub amount_minor: i64,
    /// The school's current currency, which is the default, or the source transaction's.
    #[schema(nullable = false)]
    pub currency: Option<String>,
    pub category_id: Uuid,
    pub payment_method_id: Uuid,
    #[schema(max_length = 500)]
    pub description: Option<String>,
    pub frequency: Frequency,
    pub start_date: NaiveDate,
    pub end_date: Option<NaiveDate>,
    /// An approved transaction that counts as the saved occurrence of `start_date`.
    #[schema(nullable = false)]
    pub source_transaction_id: Option<Uuid>,
    /// A recurring transaction that this one reschedules. It ends today, or before `start_date` if
    /// that is earlier. If it has already ended, the request returns 409.
    #[schema(nullable = false)]
    pub predecessor_id: Option<Uuid>,
    /// Any other current version of the predecessor returns 409.
    #[schema(nullable = false)]
    pub expected_version: Option<i32>,
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
#[derive(Default, Deserialize, ToSchema)]
#[serde(deny_unknown_fields)]
pub struct UpdateRecurringTransactionRequest {
    #[schema(nullable = false)]
    pub r#type: Option<TransactionType>,
    #[schema(nullable = false, minimum = 1, maximum = 100000000)]
    pub amount_minor: Option<i64>,
    /// A new value must be the school's current currency.
    #[schema(nullable = false)]
    pub currency: Option<String>,
    #[schema(nullable = false)]
    pub category_id: Option<Uuid>,
    #[schema(nullable = false)]
    pub payment_method_id: Option<Uuid>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[schema(max_length = 500)]
    pub description: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub end_date: Option<Option<NaiveDate>>,
    #[schema(nullable = false)]
    pub expected_type: Option<TransactionType>,
    #[schema(nullable = false)]
    pub expected_amount_minor: Option<i64>,
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
    #[schema(nullable = false)]
    pub expected_category_id: Option<Uuid>,
    #[schema(nullable = false)]
    pub expected_payment_method_id: Option<Uuid>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_description: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_end_date: Option<Option<NaiveDate>>,
}

/// A due date that is neither saved nor skipped.
#[derive(Serialize, ToSchema)]
pub struct Occurrence {
    pub recurring_transaction_id: Uuid,
    pub due_date: NaiveDate,
    /// The version of the recurring transaction.
    pub version: i32,
    #[serde(flatten)]
    pub values: RecurringValues,
    #[schema(required)]
    pub unavailable_value: Option<UnavailableValue>,
}

#[derive(Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum OccurrenceAction {
    Save,
    Skip,
}

#[derive(Deserialize, ToSchema)]
pub struct OccurrenceItem {
    pub recurring_transaction_id: Uuid,
    pub due_date: NaiveDate,
    pub action: OccurrenceAction,
    /// By default, the recurring transaction's amount.
    #[schema(nullable = false, minimum = 1, maximum = 100000000)]
    pub amount_minor: Option<i64>,
    /// By default, `due_date`.
    #[schema(nullable = false)]
    pub date: Option<NaiveDate>,
    /// Any other current version of the recurring transaction returns 409.
    #[schema(nullable = false)]
    pub expected_version: Option<i32>,
}

#[derive(Deserialize, ToSchema)]
pub struct ResolveOccurrencesRequest {
    #[schema(min_items = 1, max_items = 200)]
    pub items: Vec<OccurrenceItem>,
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct ResolvedOccurrence {
    pub recurring_transaction_id: Uuid,
    pub due_date: NaiveDate,
    /// `null` if the occurrence was skipped.
    #[schema(required)]
    pub transaction_id: Option<Uuid>,
    pub resolved_by_name: String,
}

// Also stored as JSON in `idempotency_keys`, so a new field needs `#[serde(default)]`.
#[derive(Default, Serialize, Deserialize, ToSchema)]
pub struct ResolveOccurrencesResult {
    pub resolved: Vec<ResolvedOccurrence>,
    /// The items that were left as an earlier request resolved them.
    pub already_resolved: Vec<ResolvedOccurrence>,
}
