use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::{
    ApprovalPage, ApprovalParameters, BulkReviewRequest, BulkReviewResult, PendingTransaction,
};
use super::{bulk_review, queries};
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::AdminUser;
use crate::ledger::pagination::{Cursor, PageParameters};
use crate::ledger::transactions::lookup::load_records;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_approvals))
        .routes(routes!(review_transactions))
}

/// Lists other users' pending transactions, oldest submission first.
#[utoipa::path(
    get,
    path = "/approvals",
    tag = "approvals",
    security(("bearer" = ["admin"])),
    params(ApprovalParameters, PageParameters),
    responses((status = OK, body = ApprovalPage)),
)]
async fn list_approvals(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Query(parameters): Query<ApprovalParameters>,
    Query(page_parameters): Query<PageParameters>,
) -> ApiResult<Json<ApprovalPage>> {
    let page_request = page_parameters.parse()?;
    let mut connection = state.get_pool().acquire().await?;
    let page =
        queries::list_queue(&mut connection, &admin, parameters.created_by, page_request).await?;
    let creators = queries::list_pending_creators(&mut connection, &admin).await?;
    let records = load_records(&mut connection, &admin, page.items).await?;
    Ok(Json(ApprovalPage {
        items: records.into_iter().map(PendingTransaction).collect(),
        next_cursor: page.next_cursor.map(Cursor::encode),
        total_count: creators.iter().map(|creator| creator.pending_count).sum(),
        creators,
    }))
}

/// Approves or rejects several transactions. `skipped` lists those that cannot be reviewed.
#[utoipa::path(
    post,
    path = "/approvals/review",
    tag = "approvals",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = BulkReviewResult)),
)]
async fn review_transactions(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    idempotency_key: IdempotencyKey,
    Json(request): Json<BulkReviewRequest>,
) -> ApiResult<Json<BulkReviewResult>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::Replay {
        let result = idempotency_key
            .load_result(&mut db_transaction, admin.id)
            .await?;
        return Ok(Json(result));
    }

    let result = bulk_review::review_transactions(&mut db_transaction, &admin, request).await?;
    idempotency_key
        .save_result(&mut db_transaction, admin.id, &result)
        .await?;
    db_transaction.commit().await?;
    Ok(Json(result))
}
