use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{CreateEnrollmentRequest, EnrollmentValues, UpdateEnrollmentRequest};
use super::queries;
use super::validation::parse_enrollment;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::AdminUser;
use crate::ledger::month::Month;
use crate::ledger::students::changes::publish_students;
use crate::ledger::students::models::Student;
use crate::ledger::students::writes::{StudentWrite, check_currency};
use crate::stale_state::RecordEdit;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_enrollment))
        .routes(routes!(update_enrollment, delete_enrollment))
}

/// Adds an enrollment, and returns the student.
#[utoipa::path(
    post,
    path = "/students/{id}/enrollments",
    tag = "students",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = Student),
        (status = OK, body = Student, description = "`client_id` already exists"),
    ),
)]
async fn create_enrollment(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    Json(request): Json<CreateEnrollmentRequest>,
) -> ApiResult<(StatusCode, Json<Student>)> {
    let key = IdempotencyKey::from_client_id("enrollment", request.client_id);
    let mut write = StudentWrite::begin(&state, admin, id).await?;
    let key_use = write.claim_key(&key).await?;
    if key_use == KeyUse::First {
        let expected = request.expected_currency.as_deref();
        check_currency(&mut write.db_transaction, &admin, &write.currency, expected).await?;
        let values = parse_values(&mut write, request.into_values()).await?;
        queries::insert_enrollments(&mut write.db_transaction, &write.currency, &[(id, &values)])
            .await?;
        publish_students(&mut write.db_transaction, &[id]).await?;
    }
    Ok((key_use.get_creation_status(), write.commit().await?))
}

/// Corrects or ends an enrollment, and returns the student.
#[utoipa::path(
    patch,
    path = "/students/{id}/enrollments/{enrollment_id}",
    tag = "students",
    security(("bearer" = ["admin"])),
    params(("id" = Uuid, Path), ("enrollment_id" = Uuid, Path), IdempotencyKey),
    responses((status = OK, body = Student)),
)]
async fn update_enrollment(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path((id, enrollment_id)): Path<(Uuid, Uuid)>,
    idempotency_key: IdempotencyKey,
    Json(request): Json<UpdateEnrollmentRequest>,
) -> ApiResult<Json<Student>> {
    let mut write = StudentWrite::begin(&state, admin, id).await?;
    if write.claim_key(&idempotency_key).await? == KeyUse::First {
        let current = queries::find_enrollment_values(&mut write.db_transaction, id, enrollment_id)
            .await?
            .ok_or(ApiError::NotFound)?;
        let edit = RecordEdit::new(&mut write.db_transaction, enrollment_id, admin.id);
        register_changes(edit, &current, &request).await?;
        let previous_last_month = current.last_month;
        let values = parse_values(&mut write, request.into_values(current)).await?;
        let is_extended = previous_last_month
            .is_some_and(|previous| values.last_month.is_none_or(|month| month > previous));
        if is_extended {
            check_enrollment_currency(&mut write, enrollment_id).await?;
        }
        queries::save_enrollment(&mut write.db_transaction, enrollment_id, &values).await?;
        publish_students(&mut write.db_transaction, &[id]).await?;
    }
    write.commit().await
}

/// Deletes an enrollment, if it exists, with all its fees. Returns the student.
#[utoipa::path(
    delete,
    path = "/students/{id}/enrollments/{enrollment_id}",
    tag = "students",
    security(("bearer" = ["admin"])),
    params(("id" = Uuid, Path), ("enrollment_id" = Uuid, Path)),
    responses((status = OK, body = Student)),
)]
async fn delete_enrollment(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path((id, enrollment_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Student>> {
    let mut write = StudentWrite::begin(&state, admin, id).await?;
    queries::delete_enrollment(&mut write.db_transaction, id, enrollment_id).await?;
    publish_students(&mut write.db_transaction, &[id]).await?;
    write.commit().await
}

async fn parse_values(
    write: &mut StudentWrite,
    values: EnrollmentValues,
) -> ApiResult<EnrollmentValues> {
    let current_month = Month::from_date(write.today);
    if write.student.archived && values.last_month.is_none_or(|month| month > current_month) {
        let message = format!("an archived student's last_month must not be after {current_month}");
        return Err(ApiError::validation(
            ErrorCode::StudentArchived,
            "last_month",
            message,
        ));
    }
    parse_enrollment(&mut write.db_transaction, values).await
}

/// No balance counts fees in a former currency.
async fn check_enrollment_currency(write: &mut StudentWrite, id: Uuid) -> ApiResult<()> {
    let currency = queries::load_enrollment_currency(&mut write.db_transaction, id).await?;
    if currency == write.currency {
        return Ok(());
    }
    let message = format!("last_month cannot be extended in the former currency {currency}");
    Err(ApiError::validation(
        ErrorCode::EnrollmentCurrencyOutdated,
        "last_month",
        message,
    ))
}

async fn register_changes(
    mut edit: RecordEdit<'_>,
    current: &EnrollmentValues,
    request: &UpdateEnrollmentRequest,
) -> ApiResult<()> {
    edit.register_change(
        "subject",
        &current.subject,
        &request.expected_subject,
        &request.subject,
    )
    .await?;
    edit.register_change(
        "teacher_id",
        &current.teacher_id,
        &request.expected_teacher_id,
        &request.teacher_id,
    )
    .await?;
    edit.register_change(
        "fee_minor",
        &current.fee_minor,
        &request.expected_fee_minor,
        &request.fee_minor,
    )
    .await?;
    edit.register_change(
        "interval_months",
        &current.interval_months,
        &request.expected_interval_months,
        &request.interval_months,
    )
    .await?;
    edit.register_change(
        "first_month",
        &current.first_month,
        &request.expected_first_month,
        &request.first_month,
    )
    .await?;
    edit.register_change(
        "last_month",
        &current.last_month,
        &request.expected_last_month,
        &request.last_month,
    )
    .await
}
