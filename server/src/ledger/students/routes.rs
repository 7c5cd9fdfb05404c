use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::changes::publish_students;
use super::creation::{NewStudent, create_students, parse_student_name, parse_student_note};
use super::enrollments::queries::end_enrollments;
use super::enrollments::validation::parse_enrollment;
use super::models::{CreateStudentRequest, LockedStudent, Student, UpdateStudentRequest};
use super::queries;
use super::writes::{StudentWrite, check_currency, load_student};
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::{AdminUser, CurrentUser};
use crate::ledger::lookup_parameters::LookupParameters;
use crate::ledger::month::Month;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::stale_state::RecordEdit;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_students, create_student))
        .routes(routes!(update_student))
        .routes(routes!(look_up_students))
}

/// Lists the students by name. Staff get an archived one only if they teach them or allocated to them.
#[utoipa::path(
    get,
    path = "/students",
    tag = "students",
    responses((status = OK, body = Vec<Student>)),
)]
async fn list_students(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<Student>>> {
    let mut connection = state.get_pool().acquire().await?;
    let students = queries::list_students(&mut connection, &user, None, state.clock.now()).await?;
    Ok(Json(students))
}

/// Returns the students `ids`, which live messages have named.
#[utoipa::path(
    get,
    path = "/student-lookup",
    tag = "students",
    params(LookupParameters),
    responses((status = OK, body = Vec<Student>)),
)]
async fn look_up_students(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(parameters): Query<LookupParameters>,
) -> ApiResult<Json<Vec<Student>>> {
    let ids = parameters.parse_ids()?;
    let mut connection = state.get_pool().acquire().await?;
    let now = state.clock.now();
    let students = queries::list_students(&mut connection, &user, Some(&ids), now).await?;
    Ok(Json(students))
}

/// Adds a student with their enrollments.
#[utoipa::path(
    post,
    path = "/students",
    tag = "students",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = Student),
        (status = OK, body = Student, description = "`client_id` already exists"),
    ),
)]
async fn create_student(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Json(request): Json<CreateStudentRequest>,
) -> ApiResult<(StatusCode, Json<Student>)> {
    let key = IdempotencyKey::from_client_id("student", request.client_id);
    let mut db_transaction = state.get_pool().begin().await?;
    let settings = lock_settings_for_share(&mut db_transaction).await?;
    let key_use = key.claim(&mut db_transaction, admin.id).await?;
    if key_use == KeyUse::First {
        let expected = request.expected_currency.as_deref();
        check_currency(&mut db_transaction, &admin, &settings.currency, expected).await?;
        let mut student = NewStudent {
            id: Uuid::new_v4(),
            name: parse_student_name(&request.name)?,
            note: parse_student_note(request.note.as_deref())?,
            enrollments: Vec::new(),
            adjustments: Vec::new(),
        };
        for values in request.enrollments {
            let values = parse_enrollment(&mut db_transaction, values).await?;
            student.enrollments.push(values);
        }
        key.save_result(&mut db_transaction, admin.id, &student.id)
            .await?;
        create_students(&mut db_transaction, &settings.currency, &[student]).await?;
    }
    let id = key.load_result(&mut db_transaction, admin.id).await?;
    let student = load_student(&mut db_transaction, &admin, id, state.clock.now()).await?;
    db_transaction.commit().await?;
    Ok((key_use.get_creation_status(), Json(student)))
}

/// Renames, annotates, archives or restores a student.
#[utoipa::path(
    patch,
    path = "/students/{id}",
    tag = "students",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = Student)),
)]
async fn update_student(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    Json(request): Json<UpdateStudentRequest>,
) -> ApiResult<Json<Student>> {
    let mut write = StudentWrite::begin(&state, admin, id).await?;
    if write.claim_key(&idempotency_key).await? == KeyUse::Replay {
        return write.commit().await;
    }

    let name = request
        .name
        .as_deref()
        .map(parse_student_name)
        .transpose()?;
    let note = request
        .note
        .map(|note| parse_student_note(note.as_deref()))
        .transpose()?;
    let current = &write.student;
    let mut edit = RecordEdit::new(&mut write.db_transaction, id, admin.id);
    edit.register_change("name", &current.name, &request.expected_name, &name)
        .await?;
    edit.register_change("note", &current.note, &request.expected_note, &note)
        .await?;

    let student = LockedStudent {
        name: name.unwrap_or_else(|| current.name.clone()),
        note: note.unwrap_or_else(|| current.note.clone()),
        archived: request.archived.unwrap_or(current.archived),
    };
    queries::save_student(&mut write.db_transaction, id, &student).await?;
    if student.archived {
        let current_month = Month::from_date(write.today);
        end_enrollments(&mut write.db_transaction, Some(id), current_month).await?;
    }
    publish_students(&mut write.db_transaction, &[id]).await?;
    write.commit().await
}
