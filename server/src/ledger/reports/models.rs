use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::ledger::periods::ReportPeriod;
use crate::ledger::totals::Totals;
use crate::ledger::transactions::models::TransactionType;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ReportParameters {
    pub period: ReportPeriod,
    /// Any date in the period; today by default.
    pub start: Option<NaiveDate>,
    /// The school's currency by default.
    pub currency: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct ReportBucket {
    /// The bucket's first day.
    pub date: NaiveDate,
    pub income_minor: i64,
    pub expense_minor: i64,
}

#[derive(Serialize, ToSchema)]
pub struct CategoryTotal {
    pub category_id: Uuid,
    pub r#type: TransactionType,
    pub amount_minor: i64,
    /// The share of the type's total. Each type's percentages sum to exactly 100.0.
    pub percentage: f64,
}

#[derive(Serialize, ToSchema)]
pub struct PaymentMethodTotal {
    pub payment_method_id: Uuid,
    pub r#type: TransactionType,
    pub amount_minor: i64,
    /// The share of the type's total. Each type's percentages sum to exactly 100.0.
    pub percentage: f64,
}

#[derive(Serialize, ToSchema)]
pub struct PersonTotal {
    pub created_by: Uuid,
    pub created_by_name: String,
    pub r#type: TransactionType,
    pub amount_minor: i64,
    pub transaction_count: i64,
    /// The share of the type's total. Each type's percentages sum to exactly 100.0.
    pub percentage: f64,
}

#[derive(Serialize, ToSchema)]
pub struct Report {
    #[serde(flatten)]
    pub totals: Totals,
    pub period: ReportPeriod,
    pub from: NaiveDate,
    pub to: NaiveDate,
    pub currency: String,
    pub currency_exponent: i16,
    /// The currencies of the period's approved transactions that the report excludes.
    pub other_currencies: Vec<String>,
    /// The totals from `previous_from` to `previous_to`. Null if those days precede the first
    /// approved transaction in `currency`.
    #[schema(required)]
    pub previous: Option<Totals>,
    /// The first day of the preceding period.
    pub previous_from: NaiveDate,
    /// The last day of the preceding period or, while this period is unfinished, the day of the
    /// preceding period that corresponds to today.
    pub previous_to: NaiveDate,
    /// One bucket for each day of the period, or for each month of a year, including empty ones.
    pub buckets: Vec<ReportBucket>,
    /// Ordered by amount, descending.
    pub categories: Vec<CategoryTotal>,
    /// Ordered by amount, descending.
    pub payment_methods: Vec<PaymentMethodTotal>,
    /// Ordered by amount, descending. Empty for staff.
    pub people: Vec<PersonTotal>,
    /// The pending transactions dated in the period, which the report excludes.
    pub pending_count: i64,
}
