use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    ApprovalPage, ApprovalParameters, BulkReviewRequest, BulkReviewResult, PendingTransaction,
};
use super::{bulk_review, queries};
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::identity::AdminUser;
use crate::ledger::pagination::{Cursor, PageParameters};
use crate::ledger::transactions::queries::find_possible_duplicates;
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
    let mut connection = state.pool.acquire().await?;
    let page =
        queries::list_queue(&mut connection, &admin, parameters.created_by, page_request).await?;
    let creators = queries::list_pending_creators(&mut connection, &admin).await?;
    let ids: Vec<Uuid> = page.items.iter().map(|item| item.id).collect();
    let mut duplicates = find_possible_duplicates(&mut connection, &ids).await?;

    let items = page
        .items
        .into_iter()
        .map(|transaction| PendingTransaction {
            possible_duplicate: duplicates.remove(&transaction.id),
            transaction,
        });
    Ok(Json(ApprovalPage {
        items: items.collect(),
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
    responses((status = OK, body = BulkReviewResult)),
)]
async fn review_transactions(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Json(request): Json<BulkReviewRequest>,
) -> ApiResult<Json<BulkReviewResult>> {
    let mut db_transaction = state.pool.begin().await?;
    let result = bulk_review::review_transactions(&mut db_transaction, &admin, request).await?;
    db_transaction.commit().await?;
    Ok(Json(result))
}
