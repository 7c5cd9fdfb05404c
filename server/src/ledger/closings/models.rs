use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

use crate::ledger::totals::Totals;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct ClosingPreviewParameters {
    /// The last date that would be closed.
    pub through: NaiveDate,
}

#[derive(Serialize, ToSchema)]
pub struct CurrencyTotals {
    #[serde(flatten)]
    pub totals: Totals,
    pub currency: String,
    pub currency_exponent: i16,
}

#[derive(Serialize, ToSchema)]
pub struct ClosingPreview {
    /// The first open date, or `null` if nothing is closed.
    #[schema(required)]
    pub from: Option<NaiveDate>,
    pub through: NaiveDate,
    /// One element for each currency with approved transactions, the school's first.
    pub totals: Vec<CurrencyTotals>,
    pub approved_count: i64,
    #[serde(flatten)]
    pub unresolved_counts: UnresolvedCounts,
}

/// The transactions of every user that are neither approved nor deleted.
#[derive(Serialize, ToSchema)]
pub struct UnresolvedCounts {
    pub pending_count: i64,
    pub rejected_count: i64,
    pub draft_count: i64,
}

/// A change of `closed_through_date`: a closing or a reopening.
#[derive(Serialize, ToSchema)]
pub struct ClosingEvent {
    pub id: Uuid,
    #[schema(required)]
    pub previous_date: Option<NaiveDate>,
    #[schema(required)]
    pub closed_through_date: Option<NaiveDate>,
    pub actor_name: String,
    pub at: DateTime<Utc>,
}
