use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::enrollments::models::{Enrollment, EnrollmentValues};
use super::unsubmitted::UnsubmittedPayment;
use crate::ledger::partial_update::deserialize_nullable;

/// Staff get the amounts only of a student with whom they have an enrollment in `enrollments`.
#[derive(Serialize, ToSchema)]
pub struct Student {
    pub id: Uuid,
    /// Incremented by every change, including one to an allocated transaction.
    pub version: i32,
    pub name: String,
    /// Always `null` for staff.
    #[schema(required)]
    pub note: Option<String>,
    pub archived: bool,
    /// The enrollments that have not ended before the current month, earliest first.
    pub enrollments: Vec<Enrollment>,
    /// In the school's current currency. Positive if the student owes.
    #[schema(required)]
    pub balance_minor: Option<i64>,
    /// The net of the pending allocations. Income is positive.
    #[schema(required)]
    pub pending_minor: Option<i64>,
    /// The caller's own latest one for this student. Absent if there is none.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub unsubmitted_payment: Option<UnsubmittedPayment>,
}

#[derive(Deserialize, ToSchema)]
pub struct CreateStudentRequest {
    /// Chosen by the client. A repeat by the same user returns the existing student.
    pub client_id: Uuid,
    /// Any other school currency returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
    #[schema(min_length = 1, max_length = 80)]
    pub name: String,
    #[schema(max_length = 500)]
    pub note: Option<String>,
    #[serde(default)]
    pub enrollments: Vec<EnrollmentValues>,
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
#[derive(Deserialize, ToSchema)]
pub struct UpdateStudentRequest {
    #[schema(nullable = false, min_length = 1, max_length = 80)]
    pub name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[schema(max_length = 500)]
    pub note: Option<Option<String>>,
    /// `true` ends the running enrollments with the current month and deletes the future ones.
    #[schema(nullable = false)]
    pub archived: Option<bool>,
    #[schema(nullable = false)]
    pub expected_name: Option<String>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_note: Option<Option<String>>,
}

/// The columns of `students`, read under a row lock.
pub struct LockedStudent {
    pub name: String,
    pub note: Option<String>,
    pub archived: bool,
}
