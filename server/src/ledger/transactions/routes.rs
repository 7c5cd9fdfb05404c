use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::creation::{Creation, create_or_replay};
use super::detail::load_transaction_detail;
use super::edits::record_edit;
use super::filter::{FilterParameters, TransactionFilter};
use super::models::{TransactionDetail, TransactionPage};
use super::transitions::Action;
use super::validation::validate_update;
use super::values::{CreateTransactionRequest, UpdateTransactionRequest};
use super::writes::{WriteRequest, WriteStart, apply_transition, begin_write};
use super::{queries, status_routes};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::idempotency::IdempotencyKey;
use crate::identity::CurrentUser;
use crate::ledger::pagination::{Cursor, PageParameters};
use crate::ledger::settings::queries::load_settings;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_transactions, create_transaction))
        .routes(routes!(get_transaction, update_transaction))
        .merge(status_routes::build_router())
}

/// Lists transactions, latest date first. Staff get only their own.
#[utoipa::path(
    get,
    path = "/transactions",
    tag = "transactions",
    params(FilterParameters, PageParameters),
    responses((status = OK, body = TransactionPage)),
)]
async fn list_transactions(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(filter_parameters): Query<FilterParameters>,
    Query(page_parameters): Query<PageParameters>,
) -> ApiResult<Json<TransactionPage>> {
    let filter = TransactionFilter::parse(&state.get_pool(), &user, filter_parameters).await?;
    let page_request = page_parameters.parse()?;
    let page = queries::list_transactions(&state.get_pool(), &filter, page_request).await?;
    Ok(Json(TransactionPage {
        items: page.items,
        next_cursor: page.next_cursor.map(Cursor::encode),
    }))
}

/// Creates a transaction: pending for staff, approved for an admin, or a draft.
#[utoipa::path(
    post,
    path = "/transactions",
    tag = "transactions",
    responses(
        (status = CREATED, body = TransactionDetail),
        (status = OK, body = TransactionDetail, description = "`client_id` already exists"),
    ),
)]
async fn create_transaction(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<CreateTransactionRequest>,
) -> ApiResult<(StatusCode, Json<TransactionDetail>)> {
    let mut connection = state.get_pool().acquire().await?;
    let now = state.clock.now();
    let (status_code, id) = match create_or_replay(&mut connection, &user, request, now).await? {
        Creation::Inserted(id) => (StatusCode::CREATED, id),
        Creation::Replayed(id) => (StatusCode::OK, id),
    };
    let detail = load_transaction_detail(&mut connection, &user, id, state.clock.now()).await?;
    Ok((status_code, Json(detail)))
}

/// Returns a transaction with its attachments and history.
#[utoipa::path(
    get,
    path = "/transactions/{id}",
    tag = "transactions",
    responses((status = OK, body = TransactionDetail)),
)]
async fn get_transaction(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<TransactionDetail>> {
    let mut connection = state.get_pool().acquire().await?;
    let detail = load_transaction_detail(&mut connection, &user, id, state.clock.now()).await?;
    Ok(Json(detail))
}

/// Edits the caller's draft or rejected transaction. A rejected one becomes a draft.
#[utoipa::path(
    patch,
    path = "/transactions/{id}",
    tag = "transactions",
    params(IdempotencyKey),
    responses((status = OK, body = TransactionDetail)),
)]
async fn update_transaction(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    Json(mut request): Json<UpdateTransactionRequest>,
) -> ApiResult<Json<TransactionDetail>> {
    let write = WriteRequest {
        idempotency_key,
        expected_status: request.expected_status,
        expected_values: request.expected_values.take(),
        ..WriteRequest::new(id, Action::Edit)
    };
    let mut db_transaction = state.get_pool().begin().await?;
    if let WriteStart::Permitted(transition) =
        begin_write(&mut db_transaction, &user, write).await?
    {
        let settings = load_settings(&mut *db_transaction).await?;
        let current = queries::find_transaction(&mut db_transaction, id)
            .await?
            .ok_or(ApiError::NotFound)?;
        let now = state.clock.now();
        let values = validate_update(
            &mut db_transaction,
            &settings,
            &current.values,
            request,
            now,
        )
        .await?;
        queries::update_values(&mut db_transaction, id, &values).await?;
        apply_transition(&mut db_transaction, transition).await?;
        let changes = current.values.list_changes(&values);
        record_edit(&mut db_transaction, id, user.id, &changes).await?;
    }
    let detail = load_transaction_detail(&mut db_transaction, &user, id, state.clock.now()).await?;
    db_transaction.commit().await?;
    Ok(Json(detail))
}
