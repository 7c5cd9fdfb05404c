use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{DeletionRequest, DeletionState};
use super::queries;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::identity::sessions::queries::revoke_user_sessions;
use crate::identity::users::queries::{check_not_last_admin, lock_user};
use crate::identity::{AdminUser, CurrentUser};
use crate::live::{self, Change};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_deletion, list_deletion_requests))
        .routes(routes!(cancel_deletion_request))
        .routes(routes!(complete_deletion_request))
}

/// Requests deletion of the caller's account and revokes their sessions.
///
/// A repeat returns the open request.
#[utoipa::path(
    post,
    path = "/deletion-requests",
    tag = "deletion requests",
    responses((status = OK, body = DeletionRequest)),
)]
async fn request_deletion(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<DeletionRequest>> {
    let now = state.clock.now();
    let mut db_transaction = state.pool.begin().await?;
    lock_user(&mut db_transaction, user.id, now).await?;
    let request_id = queries::upsert_request(&mut db_transaction, user.id).await?;
    revoke_user_sessions(&mut db_transaction, user.id, None).await?;
    live::notify(&mut db_transaction, Change::User { user_id: user.id }).await?;
    let request = queries::load_request(&mut db_transaction, request_id).await?;
    db_transaction.commit().await?;
    Ok(Json(request))
}

/// Cancels the caller's open request. Succeeds without one too.
#[utoipa::path(
    delete,
    path = "/me/deletion-request",
    tag = "deletion requests",
    responses((status = NO_CONTENT)),
)]
async fn cancel_deletion_request(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<NoContent> {
    let now = state.clock.now();
    let mut db_transaction = state.pool.begin().await?;
    lock_user(&mut db_transaction, user.id, now).await?;
    queries::delete_open_request(&mut db_transaction, user.id).await?;
    live::notify(&mut db_transaction, Change::User { user_id: user.id }).await?;
    db_transaction.commit().await?;
    Ok(NoContent)
}

/// Lists deletion requests, open ones first.
#[utoipa::path(
    get,
    path = "/deletion-requests",
    tag = "deletion requests",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<DeletionRequest>)),
)]
async fn list_deletion_requests(
    State(state): State<AppState>,
    _admin: AdminUser,
) -> ApiResult<Json<Vec<DeletionRequest>>> {
    Ok(Json(queries::list_requests(&state.pool, None).await?))
}

/// Anonymizes the requesting user and keeps their transactions. A repeat changes nothing.
#[utoipa::path(
    post,
    path = "/deletion-requests/{id}/complete",
    tag = "deletion requests",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = DeletionRequest)),
)]
async fn complete_deletion_request(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<DeletionRequest>> {
    let now = state.clock.now();
    let mut db_transaction = state.pool.begin().await?;
    let request = queries::load_request(&mut db_transaction, id).await?;
    if matches!(request.state, DeletionState::Done) {
        return Ok(Json(request));
    }

    let user_id = request.user_id;
    check_not_last_admin(&mut db_transaction, user_id, "id").await?;
    lock_user(&mut db_transaction, user_id, now).await?;
    queries::anonymize_user(&mut db_transaction, user_id).await?;
    for change in [
        Change::User { user_id },
        Change::Transactions {
            created_by: user_id,
        },
    ] {
        live::notify(&mut db_transaction, change).await?;
    }
    // Fails, and so rolls back, if the user cancelled the request before their row was locked.
    let completed_request = queries::load_request(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok(Json(completed_request))
}
