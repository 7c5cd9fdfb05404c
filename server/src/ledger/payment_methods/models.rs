use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema)]
pub struct PaymentMethod {
    pub id: Uuid,
    pub name: String,
    pub archived: bool,
}

#[derive(Deserialize, ToSchema)]
pub struct CreatePaymentMethodRequest {
    #[schema(min_length = 1, max_length = 40)]
    pub name: String,
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
#[derive(Deserialize, ToSchema)]
pub struct UpdatePaymentMethodRequest {
    #[schema(nullable = false, min_length = 1, max_length = 40)]
    pub name: Option<String>,
    #[schema(nullable = false)]
    pub archived: Option<bool>,
    #[schema(nullable = false)]
    pub expected_name: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct ReorderPaymentMethodsRequest {
    /// Payment methods in their new order. The others follow them.
    pub payment_method_ids: Vec<Uuid>,
}
