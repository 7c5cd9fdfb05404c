use serde::{Deserialize, Serialize};
use sqlx::FromRow;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::ledger::month::Month;
use crate::ledger::partial_update::deserialize_nullable;

/// A fee is due on the first of `first_month` and of every `interval_months` after it.
#[derive(Serialize, ToSchema, FromRow)]
pub struct Enrollment {
    pub id: Uuid,
    #[serde(skip)]
    pub student_id: Uuid,
    #[schema(required)]
    pub subject: Option<String>,
    #[schema(required)]
    pub teacher_id: Option<Uuid>,
    #[schema(required)]
    pub teacher_name: Option<String>,
    /// `null` for staff who do not teach the student.
    #[schema(required)]
    pub fee_minor: Option<i64>,
    pub currency: String,
    pub currency_exponent: i16,
    pub interval_months: i32,
    pub first_month: Month,
    #[schema(required)]
    pub last_month: Option<Month>,
}

pub fn get_default_interval() -> i32 {
    1
}

#[derive(Deserialize, ToSchema)]
pub struct EnrollmentValues {
    #[schema(max_length = 80)]
    pub subject: Option<String>,
    pub teacher_id: Option<Uuid>,
    /// In the school's current currency.
    #[schema(minimum = 0, maximum = 100000000)]
    pub fee_minor: i64,
    /// 1, 3, 4, 6 or 12. Defaults to 1.
    #[serde(default = "get_default_interval")]
    pub interval_months: i32,
    pub first_month: Month,
    pub last_month: Option<Month>,
}

// Repeats `EnrollmentValues`, because the errors of `#[serde(flatten)]` do not name the field.
#[derive(Deserialize, ToSchema)]
pub struct CreateEnrollmentRequest {
    /// Chosen by the client. A repeat by the same user adds nothing.
    pub client_id: Uuid,
    /// Any other school currency returns 409 `stale_state`.
    #[schema(nullable = false)]
    pub expected_currency: Option<String>,
    #[schema(max_length = 80)]
    subject: Option<String>,
    teacher_id: Option<Uuid>,
    /// In the school's current currency.
    #[schema(minimum = 0, maximum = 100000000)]
    fee_minor: i64,
    /// 1, 3, 4, 6 or 12. Defaults to 1.
    #[serde(default = "get_default_interval")]
    interval_months: i32,
    first_month: Month,
    last_month: Option<Month>,
}

impl CreateEnrollmentRequest {
    pub fn into_values(self) -> EnrollmentValues {
        EnrollmentValues {
            subject: self.subject,
            teacher_id: self.teacher_id,
            fee_minor: self.fee_minor,
            interval_months: self.interval_months,
            first_month: self.first_month,
            last_month: self.last_month,
        }
    }
}

/// Changing a field whose value is not `expected_<field>` returns 409 `stale_state`.
#[derive(Deserialize, ToSchema)]
pub struct UpdateEnrollmentRequest {
    #[serde(default, deserialize_with = "deserialize_nullable")]
    #[schema(max_length = 80)]
    pub subject: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub teacher_id: Option<Option<Uuid>>,
    /// Corrects every month. `POST /fee-changes` keeps the fee of the earlier ones.
    #[schema(nullable = false, minimum = 0, maximum = 100000000)]
    pub fee_minor: Option<i64>,
    #[schema(nullable = false)]
    pub interval_months: Option<i32>,
    #[schema(nullable = false)]
    pub first_month: Option<Month>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub last_month: Option<Option<Month>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_subject: Option<Option<String>>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_teacher_id: Option<Option<Uuid>>,
    #[schema(nullable = false)]
    pub expected_fee_minor: Option<i64>,
    #[schema(nullable = false)]
    pub expected_interval_months: Option<i32>,
    #[schema(nullable = false)]
    pub expected_first_month: Option<Month>,
    #[serde(default, deserialize_with = "deserialize_nullable")]
    pub expected_last_month: Option<Option<Month>>,
}

impl UpdateEnrollmentRequest {
    pub fn into_values(self, current: EnrollmentValues) -> EnrollmentValues {
        EnrollmentValues {
            subject: self.subject.unwrap_or(current.subject),
            teacher_id: self.teacher_id.unwrap_or(current.teacher_id),
            fee_minor: self.fee_minor.unwrap_or(current.fee_minor),
            interval_months: self.interval_months.unwrap_or(current.interval_months),
            first_month: self.first_month.unwrap_or(current.first_month),
            last_month: self.last_month.unwrap_or(current.last_month),
        }
    }
}
