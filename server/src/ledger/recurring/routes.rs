use axum::extract::State;
use axum::http::StatusCode;
use chrono::NaiveDate;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    CreateRecurringTransactionRequest, Occurrence, RecurringTransaction, ResolveOccurrencesRequest,
    ResolveOccurrencesResult, UpdateRecurringTransactionRequest,
};
use super::occurrences::{list_due_occurrences, resolve_items};
use super::{queries, writes};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::AdminUser;
use crate::ledger::settings::queries::load_settings;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(
            list_recurring_transactions,
            create_recurring_transaction
        ))
        .routes(routes!(update_recurring_transaction))
        .routes(routes!(list_occurrences, resolve_occurrences))
}

/// Lists every recurring transaction, ended ones too, in order of creation.
#[utoipa::path(
    get,
    path = "/recurring-transactions",
    tag = "recurring transactions",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<RecurringTransaction>)),
)]
async fn list_recurring_transactions(
    State(state): State<AppState>,
    _admin: AdminUser,
) -> ApiResult<Json<Vec<RecurringTransaction>>> {
    let mut connection = state.get_pool().acquire().await?;
    let today = load_today(&mut connection, &state).await?;
    let records = queries::list_records(&mut connection, None).await?;
    let responses = records
        .into_iter()
        .map(|record| record.into_response(today));
    Ok(Json(responses.collect()))
}

/// Adds a recurring transaction. It creates no transaction until an occurrence is saved.
#[utoipa::path(
    post,
    path = "/recurring-transactions",
    tag = "recurring transactions",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = RecurringTransaction),
        (status = OK, body = RecurringTransaction, description = "`client_id` already exists"),
    ),
)]
async fn create_recurring_transaction(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Json(request): Json<CreateRecurringTransactionRequest>,
) -> ApiResult<(StatusCode, Json<RecurringTransaction>)> {
    let key = IdempotencyKey::from_client_id("recurring-transactions", request.client_id);
    let mut db_transaction = state.get_pool().begin().await?;
    let key_use = key.claim(&mut db_transaction, admin.id).await?;
    let id = if key_use == KeyUse::First {
        let now = state.clock.now();
        let id = writes::create_record(&mut db_transaction, &admin, request, now).await?;
        key.save_result(&mut db_transaction, admin.id, &id).await?;
        id
    } else {
        key.load_result(&mut db_transaction, admin.id).await?
    };
    let response = load_response(&mut db_transaction, &state, id).await?;
    db_transaction.commit().await?;
    Ok((key_use.get_creation_status(), Json(response)))
}

/// Changes the occurrences that are not yet saved, or sets the end date.
///
/// `frequency` and `start_date` never change: create a successor with `predecessor_id` instead.
#[utoipa::path(
    patch,
    path = "/recurring-transactions/{id}",
    tag = "recurring transactions",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = RecurringTransaction)),
)]
async fn update_recurring_transaction(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    Json(request): Json<UpdateRecurringTransactionRequest>,
) -> ApiResult<Json<RecurringTransaction>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::First {
        writes::update_record(&mut db_transaction, &admin, id, request).await?;
    }
    let response = load_response(&mut db_transaction, &state, id).await?;
    db_transaction.commit().await?;
    Ok(Json(response))
}

/// Lists the occurrences up to today that are neither saved nor skipped, earliest first.
#[utoipa::path(
    get,
    path = "/occurrences",
    tag = "recurring transactions",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<Occurrence>)),
)]
async fn list_occurrences(
    State(state): State<AppState>,
    _admin: AdminUser,
) -> ApiResult<Json<Vec<Occurrence>>> {
    let mut connection = state.get_pool().acquire().await?;
    let today = load_today(&mut connection, &state).await?;
    Ok(Json(list_due_occurrences(&mut connection, today).await?))
}

/// Saves due occurrences as the caller's approved transactions, or skips them.
///
/// An occurrence that is already resolved is only reported. Any other invalid item fails the request.
#[utoipa::path(
    post,
    path = "/occurrences",
    tag = "recurring transactions",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = ResolveOccurrencesResult)),
)]
async fn resolve_occurrences(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    idempotency_key: IdempotencyKey,
    Json(request): Json<ResolveOccurrencesRequest>,
) -> ApiResult<Json<ResolveOccurrencesResult>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::Replay {
        let result = idempotency_key.load_result(&mut db_transaction, admin.id);
        return Ok(Json(result.await?));
    }
    let now = state.clock.now();
    let result = resolve_items(&mut db_transaction, &admin, &request.items, now).await?;
    idempotency_key
        .save_result(&mut db_transaction, admin.id, &result)
        .await?;
    db_transaction.commit().await?;
    Ok(Json(result))
}

async fn load_today(connection: &mut PgConnection, state: &AppState) -> sqlx::Result<NaiveDate> {
    let settings = load_settings(connection).await?;
    Ok(settings.get_today(state.clock.now()))
}

async fn load_response(
    connection: &mut PgConnection,
    state: &AppState,
    id: Uuid,
) -> ApiResult<RecurringTransaction> {
    let today = load_today(connection, state).await?;
    let mut records = queries::list_records(connection, Some(&[id])).await?;
    let record = records.pop().ok_or(ApiError::NotFound)?;
    Ok(record.into_response(today))
}
