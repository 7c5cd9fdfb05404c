use chrono::NaiveDate;
use serde::Deserialize;
use utoipa::ToSchema;
use uuid::Uuid;

pub struct AdjustmentValues {
    pub date: NaiveDate,
    /// Positive for a charge and negative for a discount. Never 0.
    pub amount_minor: i64,
    pub reason: String,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateAdjustmentRequest {
    /// Chosen by the client. A repeat by the same user adds nothing.
    pub client_id: Uuid,
    /// Any other school currency returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
    pub date: NaiveDate,
    /// In the school's current currency: positive for a charge, negative for a discount.
    #[schema(minimum = -100000000, maximum = 100000000)]
    pub amount_minor: i64,
    #[schema(min_length = 1, max_length = 200)]
    pub reason: String,
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
#[derive(Deserialize, ToSchema)]
pub struct UpdateAdjustmentRequest {
    #[schema(nullable = false)]
    pub date: Option<NaiveDate>,
    #[schema(nullable = false)]
    pub amount_minor: Option<i64>,
    #[schema(nullable = false, min_length = 1, max_length = 200)]
    pub reason: Option<String>,
    #[schema(nullable = false)]
    pub expected_date: Option<NaiveDate>,
    #[schema(nullable = false)]
    pub expected_amount_minor: Option<i64>,
    #[schema(nullable = false)]
    pub expected_reason: Option<String>,
}
