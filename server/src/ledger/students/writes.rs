//! The first and the last steps of every write to one student's records.

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::{PgConnection, PgTransaction};
use uuid::Uuid;

use super::models::{LockedStudent, Student};
use super::queries::{list_students, lock_student};
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::CurrentUser;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::ledger::settings::routes::SETTINGS_RECORD_ID;
use crate::stale_state::RecordEdit;
use crate::state::AppState;

pub struct StudentWrite {
    pub db_transaction: PgTransaction<'static>,
    pub student: LockedStudent,
    pub currency: String,
    pub today: NaiveDate,
    student_id: Uuid,
    admin: CurrentUser,
    now: DateTime<Utc>,
}

impl StudentWrite {
    /// Locks the student, and the settings against a change of currency.
    pub async fn begin(state: &AppState, admin: CurrentUser, student_id: Uuid) -> ApiResult<Self> {
        let now = state.clock.now();
        let mut db_transaction = state.get_pool().begin().await?;
        let settings = lock_settings_for_share(&mut db_transaction).await?;
        let student = lock_student(&mut db_transaction, student_id)
            .await?
            .ok_or(ApiError::NotFound)?;
        Ok(Self {
            db_transaction,
            student,
            today: settings.get_today(now),
            currency: settings.currency,
            student_id,
            admin,
            now,
        })
    }

    pub async fn claim_key(&mut self, key: &IdempotencyKey) -> ApiResult<KeyUse> {
        key.claim(&mut self.db_transaction, self.admin.id).await
    }

    /// Commits the write and returns the student after it.
    pub async fn commit(mut self) -> ApiResult<Json<Student>> {
        let student = load_student(
            &mut self.db_transaction,
            &self.admin,
            self.student_id,
            self.now,
        )
        .await?;
        self.db_transaction.commit().await?;
        Ok(Json(student))
    }
}

/// Rejects an amount that was entered before a change of the school's currency.
pub async fn check_currency(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    current: &str,
    expected: Option<&str>,
) -> ApiResult<()> {
    RecordEdit::new(connection, SETTINGS_RECORD_ID, admin.id)
        .check_unchanged("currency", &current, &expected)
        .await
}

pub async fn load_student(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<Student> {
    let mut students = list_students(connection, user, Some(&[id]), now).await?;
    students.pop().ok_or(ApiError::NotFound)
}
