use axum::extract::State;
use axum::http::StatusCode;
use chrono::{Days, NaiveDate};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{AdjustmentValues, CreateAdjustmentRequest, UpdateAdjustmentRequest};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::AdminUser;
use crate::ledger::dates::check_ledger_date;
use crate::ledger::students::changes::publish_balances;
use crate::ledger::students::models::Student;
use crate::ledger::students::writes::{StudentWrite, check_currency};
use crate::ledger::transactions::validation::check_amount_range;
use crate::stale_state::RecordEdit;
use crate::state::AppState;
use crate::validation::parse_name;

const MAX_REASON_LENGTH: usize = 200;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_adjustment))
        .routes(routes!(update_adjustment, delete_adjustment))
}

/// Adds a charge or a discount, and returns the student.
#[utoipa::path(
    post,
    path = "/students/{id}/adjustments",
    tag = "students",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = Student),
        (status = OK, body = Student, description = "`client_id` already exists"),
    ),
)]
async fn create_adjustment(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    Json(request): Json<CreateAdjustmentRequest>,
) -> ApiResult<(StatusCode, Json<Student>)> {
    let key = IdempotencyKey::from_client_id("adjustment", request.client_id);
    let mut write = StudentWrite::begin(&state, admin, id).await?;
    let key_use = write.claim_key(&key).await?;
    if key_use == KeyUse::First {
        let expected = request.expected_currency.as_deref();
        check_currency(&mut write.db_transaction, &admin, &write.currency, expected).await?;
        let values = parse_adjustment(
            request.date,
            request.amount_minor,
            &request.reason,
            write.today,
        )?;
        queries::insert_adjustments(&mut write.db_transaction, &write.currency, &[(id, &values)])
            .await?;
        publish_balances(&mut write.db_transaction, &[id]).await?;
    }
    Ok((key_use.get_creation_status(), write.commit().await?))
}

/// Corrects an adjustment, and returns the student.
#[utoipa::path(
    patch,
    path = "/students/{id}/adjustments/{adjustment_id}",
    tag = "students",
    security(("bearer" = ["admin"])),
    params(("id" = Uuid, Path), ("adjustment_id" = Uuid, Path), IdempotencyKey),
    responses((status = OK, body = Student)),
)]
async fn update_adjustment(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path((id, adjustment_id)): Path<(Uuid, Uuid)>,
    idempotency_key: IdempotencyKey,
    Json(request): Json<UpdateAdjustmentRequest>,
) -> ApiResult<Json<Student>> {
    let mut write = StudentWrite::begin(&state, admin, id).await?;
    if write.claim_key(&idempotency_key).await? == KeyUse::Replay {
        return write.commit().await;
    }

    let current = queries::find_adjustment_values(&mut write.db_transaction, id, adjustment_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let mut edit = RecordEdit::new(&mut write.db_transaction, adjustment_id, admin.id);
    edit.register_change("date", &current.date, &request.expected_date, &request.date)
        .await?;
    edit.register_change(
        "amount_minor",
        &current.amount_minor,
        &request.expected_amount_minor,
        &request.amount_minor,
    )
    .await?;
    edit.register_change(
        "reason",
        &current.reason,
        &request.expected_reason,
        &request.reason,
    )
    .await?;

    let values = parse_adjustment(
        request.date.unwrap_or(current.date),
        request.amount_minor.unwrap_or(current.amount_minor),
        &request.reason.unwrap_or(current.reason),
        write.today,
    )?;
    queries::save_adjustment(&mut write.db_transaction, adjustment_id, &values).await?;
    publish_balances(&mut write.db_transaction, &[id]).await?;
    write.commit().await
}

/// Deletes an adjustment, if it exists, and returns the student.
#[utoipa::path(
    delete,
    path = "/students/{id}/adjustments/{adjustment_id}",
    tag = "students",
    security(("bearer" = ["admin"])),
    params(("id" = Uuid, Path), ("adjustment_id" = Uuid, Path)),
    responses((status = OK, body = Student)),
)]
async fn delete_adjustment(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path((id, adjustment_id)): Path<(Uuid, Uuid)>,
) -> ApiResult<Json<Student>> {
    let mut write = StudentWrite::begin(&state, admin, id).await?;
    queries::delete_adjustment(&mut write.db_transaction, id, adjustment_id).await?;
    publish_balances(&mut write.db_transaction, &[id]).await?;
    write.commit().await
}

fn parse_adjustment(
    date: NaiveDate,
    amount_minor: i64,
    reason: &str,
    today: NaiveDate,
) -> ApiResult<AdjustmentValues> {
    check_ledger_date("date", date, today + Days::new(1))?;
    check_amount_range("amount_minor", amount_minor.saturating_abs(), 1)?;
    Ok(AdjustmentValues {
        date,
        amount_minor,
        reason: parse_name("reason", reason, MAX_REASON_LENGTH)?,
    })
}
