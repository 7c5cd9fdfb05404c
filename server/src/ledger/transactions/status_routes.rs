//! The routes that change only a transaction's status.

use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::detail::load_transaction_detail;
use super::models::{
    DeleteTransactionRequest, ExpectedStatusParameters, ExpectedValuesRequest, ReviewRequest,
    TransactionDetail,
};
use super::transitions::Action;
use super::validation::parse_free_text;
use super::writes::{WriteRequest, WriteStart, apply_transition, begin_write};
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::idempotency::IdempotencyKey;
use crate::identity::{AdminUser, CurrentUser};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(submit_transaction))
        .routes(routes!(withdraw_transaction))
        .routes(routes!(approve_transaction))
        .routes(routes!(reject_transaction))
        .routes(routes!(delete_transaction))
}

/// Submits the caller's draft. It becomes pending for staff and approved for an admin.
#[utoipa::path(
    post,
    path = "/transactions/{id}/submit",
    tag = "transactions",
    params(IdempotencyKey),
    request_body = Option<ExpectedValuesRequest>,
    responses((status = OK, body = TransactionDetail)),
)]
async fn submit_transaction(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    body: Option<Json<ExpectedValuesRequest>>,
) -> ApiResult<Json<TransactionDetail>> {
    let write = WriteRequest {
        idempotency_key,
        expected_values: body.and_then(|Json(request)| request.expected_values),
        ..WriteRequest::new(id, Action::Submit)
    };
    change_status(&state, &user, write).await
}

/// Returns the caller's pending transaction to draft.
#[utoipa::path(
    post,
    path = "/transactions/{id}/withdraw",
    tag = "transactions",
    params(IdempotencyKey),
    request_body = Option<ExpectedValuesRequest>,
    responses((status = OK, body = TransactionDetail)),
)]
async fn withdraw_transaction(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    body: Option<Json<ExpectedValuesRequest>>,
) -> ApiResult<Json<TransactionDetail>> {
    let write = WriteRequest {
        idempotency_key,
        expected_values: body.and_then(|Json(request)| request.expected_values),
        ..WriteRequest::new(id, Action::Withdraw)
    };
    change_status(&state, &user, write).await
}

/// Approves another user's pending transaction.
#[utoipa::path(
    post,
    path = "/transactions/{id}/approve",
    tag = "transactions",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    request_body = Option<ReviewRequest>,
    responses((status = OK, body = TransactionDetail)),
)]
async fn approve_transaction(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    body: Option<Json<ReviewRequest>>,
) -> ApiResult<Json<TransactionDetail>> {
    let write = build_review(id, Action::Approve, idempotency_key, body)?;
    change_status(&state, &admin, write).await
}

/// Rejects another user's pending transaction.
#[utoipa::path(
    post,
    path = "/transactions/{id}/reject",
    tag = "transactions",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    request_body = Option<ReviewRequest>,
    responses((status = OK, body = TransactionDetail)),
)]
async fn reject_transaction(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    body: Option<Json<ReviewRequest>>,
) -> ApiResult<Json<TransactionDetail>> {
    let write = build_review(id, Action::Reject, idempotency_key, body)?;
    change_status(&state, &admin, write).await
}

/// Moves a transaction to the deleted status. Its history and attachments are kept.
///
/// The creator can delete a draft or a rejected transaction. An admin can delete an approved one,
/// and the drafts and rejected transactions of an inactive user.
#[utoipa::path(
    delete,
    path = "/transactions/{id}",
    tag = "transactions",
    params(ExpectedStatusParameters, IdempotencyKey),
    request_body = Option<DeleteTransactionRequest>,
    responses((status = OK, body = TransactionDetail)),
)]
async fn delete_transaction(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(parameters): Query<ExpectedStatusParameters>,
    idempotency_key: IdempotencyKey,
    body: Option<Json<DeleteTransactionRequest>>,
) -> ApiResult<Json<TransactionDetail>> {
    let request = body.map(|Json(request)| request).unwrap_or_default();
    let write = WriteRequest {
        idempotency_key,
        expected_status: parameters.expected_status,
        expected_values: request.expected_values,
        note: parse_free_text("reason", request.reason.as_deref())?,
        ..WriteRequest::new(id, Action::Delete)
    };
    change_status(&state, &user, write).await
}

fn build_review(
    id: Uuid,
    action: Action,
    idempotency_key: IdempotencyKey,
    body: Option<Json<ReviewRequest>>,
) -> ApiResult<WriteRequest> {
    let request = body.map(|Json(request)| request).unwrap_or_default();
    Ok(WriteRequest {
        idempotency_key,
        expected_version: request.expected_version,
        note: parse_free_text("note", request.note.as_deref())?,
        ..WriteRequest::new(id, action)
    })
}

async fn change_status(
    state: &AppState,
    user: &CurrentUser,
    write: WriteRequest,
) -> ApiResult<Json<TransactionDetail>> {
    let id = write.transaction_id;
    let mut db_transaction = state.get_pool().begin().await?;
    if let WriteStart::Permitted(transition) = begin_write(&mut db_transaction, user, write).await?
    {
        apply_transition(&mut db_transaction, transition).await?;
    }
    let detail = load_transaction_detail(&mut db_transaction, user, id, state.clock.now()).await?;
    db_transaction.commit().await?;
    Ok(Json(detail))
}
