//! The values that a transaction's creator enters and can edit.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sqlx::{FromRow, Postgres, QueryBuilder};
use utoipa::ToSchema;
use uuid::Uuid;

use super::allocations::Allocation;
use super::edits::FieldChange;
use super::models::{TransactionStatus, TransactionType};
use super::values_macro::declare_transaction_values;
use crate::ledger::partial_update::deserialize_nullable;

// Each name is both a JSON field and a column of `transactions`.
declare_transaction_values! {
    required {
        r#type: TransactionType,
        #[schema(minimum = 1, maximum = 100000000)]
        #[sqlx(try_from = "i32")]
        amount_minor: i64,
        date: NaiveDate,
        category_id: Uuid,
        payment_method_id: Uuid,
    }
    optional {
        #[schema(max_length = 500)]
        description: String,
    }
    lists {
        allocations: Allocation,
    }
}
