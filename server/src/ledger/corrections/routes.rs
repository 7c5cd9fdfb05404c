use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::replacement::{parse_reason, replace_transaction};
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::idempotency::IdempotencyKey;
use crate::identity::AdminUser;
use crate::ledger::transactions::detail::load_transaction_detail;
use crate::ledger::transactions::models::{TransactionDetail, TransactionStatus};
use crate::ledger::transactions::transitions::Action;
use crate::ledger::transactions::values::CorrectTransactionRequest;
use crate::ledger::transactions::writes::{WriteRequest, WriteStart, begin_write};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(correct_transaction))
}

/// Deletes an approved transaction and returns its approved replacement.
///
/// The replacement has a new number and the original's creator, currency and attachments. It keeps
/// the money account unless its payment method changes. Both dates must be in the open period.
#[utoipa::path(
    post,
    path = "/transactions/{id}/correct",
    tag = "transactions",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = TransactionDetail),
        (status = OK, body = TransactionDetail, description = "`client_id` already exists"),
    ),
)]
async fn correct_transaction(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    Json(mut request): Json<CorrectTransactionRequest>,
) -> ApiResult<(StatusCode, Json<TransactionDetail>)> {
    request.reason = parse_reason(&request.reason)?;
    let now = state.clock.now();
    let key = IdempotencyKey::from_client_id("corrections", request.client_id);
    let write = WriteRequest {
        idempotency_key: key.clone(),
        expected_status: Some(TransactionStatus::Approved),
        expected_version: Some(request.expected_version),
        note: Some(request.reason.clone()),
        ..WriteRequest::new(id, Action::Delete)
    };

    let mut db_transaction = state.get_pool().begin().await?;
    let connection = &mut *db_transaction;
    let (status_code, replacement_id) = match begin_write(connection, &admin, write).await? {
        WriteStart::Permitted(deletion) => {
            let new_id =
                replace_transaction(connection, &admin, id, deletion, request, now).await?;
            key.save_result(connection, admin.id, &new_id).await?;
            (StatusCode::CREATED, new_id)
        }
        WriteStart::Replay => (StatusCode::OK, key.load_result(connection, admin.id).await?),
    };
    let detail = load_transaction_detail(connection, &admin, replacement_id, now).await?;
    db_transaction.commit().await?;
    Ok((status_code, Json(detail)))
}
