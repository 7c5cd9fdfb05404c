use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{DeletionRequest, DeletionState};
use super::queries;
use crate::accounts::sessions::queries::revoke_user_sessions;
use crate::accounts::users::queries::{ensure_not_last_admin, lock_user};
use crate::accounts::{AdminUser, CurrentUser};
use crate::error::ApiResult;
use crate::extract::{Json, Path};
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
#[utoipa::path(post, path = "/deletion-requests", responses((status = OK, body = DeletionRequest)))]
async fn request_deletion(
    State(state): State<AppState>,
    caller: CurrentUser,
) -> ApiResult<Json<DeletionRequest>> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, caller.id).await?;
    let request_id = queries::upsert_request(&mut transaction, caller.id).await?;
    revoke_user_sessions(&mut transaction, caller.id, None).await?;
    live::notify(&mut transaction, Change::User { user_id: caller.id }).await?;
    let request = queries::get_request(&mut transaction, request_id).await?;
    transaction.commit().await?;
    Ok(Json(request))
}

/// Cancels the caller's open request. Succeeds without one too.
#[utoipa::path(delete, path = "/me/deletion-request", responses((status = NO_CONTENT)))]
async fn cancel_deletion_request(
    State(state): State<AppState>,
    caller: CurrentUser,
) -> ApiResult<NoContent> {
    let mut transaction = state.pool.begin().await?;
    lock_user(&mut transaction, caller.id).await?;
    queries::delete_open_request(&mut transaction, caller.id).await?;
    live::notify(&mut transaction, Change::User { user_id: caller.id }).await?;
    transaction.commit().await?;
    Ok(NoContent)
}

/// Lists deletion requests, open ones first.
#[utoipa::path(
    get,
    path = "/deletion-requests",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<DeletionRequest>))
)]
async fn list_deletion_requests(
    State(state): State<AppState>,
    _admin: AdminUser,
) -> ApiResult<Json<Vec<DeletionRequest>>> {
    Ok(Json(queries::select_requests(&state.pool, None).await?))
}

/// Anonymizes the requesting user and keeps their transactions. A repeat changes nothing.
#[utoipa::path(
    post,
    path = "/deletion-requests/{id}/complete",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = DeletionRequest))
)]
async fn complete_deletion_request(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<DeletionRequest>> {
    let mut transaction = state.pool.begin().await?;
    let request = queries::get_request(&mut transaction, id).await?;
    if matches!(request.state, DeletionState::Done) {
        return Ok(Json(request));
    }

    let user_id = request.user_id;
    ensure_not_last_admin(&mut transaction, user_id, "id").await?;
    lock_user(&mut transaction, user_id).await?;
    queries::anonymize_user(&mut transaction, user_id).await?;
    for change in [
        Change::User { user_id },
        Change::Transactions {
            created_by: user_id,
        },
    ] {
        live::notify(&mut transaction, change).await?;
    }
    // Fails, and so rolls back, if the user cancelled the request before their row was locked.
    let completed_request = queries::get_request(&mut transaction, id).await?;
    transaction.commit().await?;
    Ok(Json(completed_request))
}
