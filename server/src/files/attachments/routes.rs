use axum::extract::{DefaultBodyLimit, Request, State};
use axum::http::StatusCode;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{AttachmentUpload, UploadParameters};
use super::queries;
use super::upload::receive_file;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::files::multipart::MAX_BODY_BYTES;
use crate::files::storage::{MediaStorage, run_blocking};
use crate::idempotency::IdempotencyKey;
use crate::identity::CurrentUser;
use crate::ledger::transactions::detail::load_transaction_detail;
use crate::ledger::transactions::edits::{FieldChange, has_been_submitted, record_edit};
use crate::ledger::transactions::models::{
    Attachment, ExpectedStatusParameters, TransactionDetail,
};
use crate::ledger::transactions::transitions::Action;
use crate::ledger::transactions::writes::{
    WriteRequest, WriteStart, apply_transition, begin_write,
};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_attachment))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .routes(routes!(delete_attachment))
}

/// Attaches a file to the caller's draft or rejected transaction. A rejected one becomes a draft.
#[utoipa::path(
    post,
    path = "/transactions/{id}/attachments",
    tag = "attachments",
    params(ExpectedStatusParameters, UploadParameters, IdempotencyKey),
    request_body(content = AttachmentUpload, content_type = "multipart/form-data"),
    responses(
        (status = CREATED, body = Attachment),
        (status = OK, body = Attachment, description = "`Idempotency-Key` was already used"),
    ),
)]
async fn upload_attachment(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(ExpectedStatusParameters { expected_status }): Query<ExpectedStatusParameters>,
    Query(UploadParameters { is_edit }): Query<UploadParameters>,
    idempotency_key: IdempotencyKey,
    request: Request,
) -> ApiResult<(StatusCode, Json<Attachment>)> {
    // The file is received first, so that a slow client holds no connection and no row lock.
    // Its error is reported later, so that access and replay take precedence over validation.
    let storage = MediaStorage::new(&state.config.media_directory);
    let received_file = receive_file(storage.clone(), request).await;
    // The session may have ended during the transfer.
    let user = CurrentUser::from_session(&state, user.session_id).await?;

    let write = WriteRequest {
        idempotency_key: idempotency_key.clone(),
        expected_status,
        ..WriteRequest::new(id, Action::Edit)
    };
    let mut db_transaction = state.get_pool().begin().await?;
    let WriteStart::Permitted(transition) = begin_write(&mut db_transaction, &user, write).await?
    else {
        let attachment = idempotency_key
            .load_result(&mut db_transaction, user.id)
            .await?;
        return Ok((StatusCode::OK, Json(attachment)));
    };

    let file = received_file?;
    let attachment = queries::insert_attachment(&mut db_transaction, id, &file).await?;
    idempotency_key
        .save_result(&mut db_transaction, user.id, &attachment)
        .await?;
    apply_transition(&mut db_transaction, transition).await?;
    if is_edit || has_been_submitted(&mut db_transaction, id).await? {
        let change = FieldChange::from_added_attachment(attachment.id);
        record_edit(&mut db_transaction, id, user.id, &[change]).await?;
    }
    // The file is persisted before the commit, and kept if that fails with an unknown outcome.
    run_blocking(move || storage.persist_receipt(file.path, attachment.media_public_id)).await?;
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(attachment)))
}

/// Removes an attachment from the caller's draft or rejected transaction.
///
/// If the transaction has no such attachment, the request succeeds and changes nothing.
#[utoipa::path(
    delete,
    path = "/transactions/{id}/attachments/{attachment_id}",
    tag = "attachments",
    params(ExpectedStatusParameters, IdempotencyKey),
    responses((status = OK, body = TransactionDetail)),
)]
async fn delete_attachment(
    State(state): State<AppState>,
    user: CurrentUser,
    Path((id, attachment_id)): Path<(Uuid, Uuid)>,
    Query(ExpectedStatusParameters { expected_status }): Query<ExpectedStatusParameters>,
    idempotency_key: IdempotencyKey,
) -> ApiResult<Json<TransactionDetail>> {
    let write = WriteRequest {
        idempotency_key,
        expected_status,
        ..WriteRequest::new(id, Action::Edit)
    };
    let mut db_transaction = state.get_pool().begin().await?;
    // Checked first, because the device that removed the attachment may also have submitted.
    if queries::has_attachment(&mut db_transaction, id, attachment_id).await?
        && let WriteStart::Permitted(transition) =
            begin_write(&mut db_transaction, &user, write).await?
        && queries::delete_attachment(&mut db_transaction, attachment_id).await?
    {
        apply_transition(&mut db_transaction, transition).await?;
        let change = FieldChange::from_removed_attachment(attachment_id);
        record_edit(&mut db_transaction, id, user.id, &[change]).await?;
    }
    let detail = load_transaction_detail(&mut db_transaction, &user, id, state.clock.now()).await?;
    db_transaction.commit().await?;
    Ok(Json(detail))
}
