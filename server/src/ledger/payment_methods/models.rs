use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::partial_update::deserialize_nullable;

/// Selects a transaction's money account.
#[derive(Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "payment_method_kind", rename_all = "snake_case")]
pub enum PaymentMethodKind {
    /// The creator's account for staff, and the method's for an admin.
    Cash,
    /// The method's account.
    Account,
    /// The creator's account.
    Personal,
}

#[derive(Serialize, ToSchema)]
pub struct PaymentMethod {
    pub id: Uuid,
    pub name: String,
    pub archived: bool,
    pub kind: PaymentMethodKind,
    /// An account of the school, or `null` if `kind` is `personal`.
    #[schema(required)]
    pub money_account_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreatePaymentMethodRequest {
    #[schema(min_length = 1, max_length = 40)]
    pub name: String,
    /// `account` by default.
    #[schema(nullable = false)]
    pub kind: Option<PaymentMethodKind>,
    /// By default, the school's first unarchived account. Ignored if `kind` is `personal`.
    pub money_account_id: Option<Uuid>,
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
#[derive(Deserialize, ToSchema)]
pub struct UpdatePaymentMethodRequest {
    #[schema(nullable = false, min_length = 1, max_length = 40)]
    pub name: Option<String>,
    #[schema(nullable = false)]
    pub archived: Option<bool>,
    /// Once Balances is set up, `kind` and `money_account_id` affect only later submissions.
    #[schema(nullable = false)]
    pub kind: Option<PaymentMethodKind>,
    /// Ignored if `kind` is `personal`.
    pub money_account_id: Option<Uuid>,
    #[schema(nullable = false)]
    pub expected_name: Option<String>,
    #[schema(nullable = false)]
    pub expected_kind: Option<PaymentMethodKind>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_money_account_id: Option<Option<Uuid>>,
}

#[derive(Deserialize, ToSchema)]
pub struct ReorderPaymentMethodsRequest {
    /// Payment methods in their new order. The others follow them.
    pub payment_method_ids: Vec<Uuid>,
    /// The same ids, in the order that the client read.
    #[schema(nullable = false)]
    pub expected_payment_method_ids: Option<Vec<Uuid>>,
}
