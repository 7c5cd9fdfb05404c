//! The shares of a transaction's amount that belong to students.

use std::collections::HashSet;

use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::models::TransactionType;
use super::values::TransactionValues;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ledger::students::queries::find_unknown_id;

const MAX_ALLOCATION_COUNT: usize = 5;

// Stored as JSON in `transactions`, so a new field needs `#[serde(default)]`.
#[derive(Clone, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Allocation {
    pub student_id: Uuid,
    #[schema(minimum = 1)]
    pub amount_minor: i64,
    /// The part of an expense's `amount_minor` that the student does not owe again.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false, minimum = 1)]
    pub discount_minor: Option<i64>,
}

impl TransactionValues {
    pub fn list_student_ids(&self) -> Vec<Uuid> {
        self.allocations
            .iter()
            .map(|allocation| allocation.student_id)
            .collect()
    }
}

pub(super) fn check_allocations(values: &TransactionValues) -> ApiResult<()> {
    match find_problem(values) {
        Some(problem) => Err(ApiError::invalid_value("allocations", problem)),
        None => Ok(()),
    }
}

fn find_problem(values: &TransactionValues) -> Option<String> {
    let allocations = &values.allocations;
    let student_ids: HashSet<Uuid> = values.list_student_ids().into_iter().collect();
    if student_ids.len() != allocations.len() || allocations.len() > MAX_ALLOCATION_COUNT {
        return Some(format!(
            "allocations must have at most {MAX_ALLOCATION_COUNT} elements, with distinct students"
        ));
    }
    for allocation in allocations {
        if !(1..=values.amount_minor).contains(&allocation.amount_minor) {
            return Some(format!(
                "each allocation's amount_minor must be from 1 to {}",
                values.amount_minor
            ));
        }
        let is_discount_valid = allocation.discount_minor.is_none_or(|discount| {
            values.r#type == TransactionType::Expense
                && (1..=allocation.amount_minor).contains(&discount)
        });
        if !is_discount_valid {
            return Some(format!(
                "discount_minor requires an expense and must be from 1 to {}",
                allocation.amount_minor
            ));
        }
    }
    let sum_minor: i64 = allocations.iter().map(|item| item.amount_minor).sum();
    (!allocations.is_empty() && sum_minor != values.amount_minor).then(|| {
        format!(
            "allocations must sum to {}, got {sum_minor}",
            values.amount_minor
        )
    })
}

/// An archived student is accepted, so that a queued payment is never rejected for it.
pub(super) async fn check_students_exist(
    connection: &mut PgConnection,
    values: &TransactionValues,
) -> ApiResult<()> {
    if !values.allocations.is_empty()
        && let Some(id) = find_unknown_id(connection, &values.list_student_ids()).await?
    {
        let message = format!("student_id {id} does not exist");
        return Err(ApiError::validation(
            ErrorCode::UnknownStudent,
            "allocations",
            message,
        ));
    }
    Ok(())
}
