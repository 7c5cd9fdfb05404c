use axum::extract::State;
use axum::response::NoContent;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::queries::load_session_device;
use super::{sign_out_all_devices, sign_out_device};
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::identity::CurrentUser;
use crate::identity::sessions::models::DeviceSession;
use crate::identity::sessions::queries::list_device_sessions;
use crate::identity::users::queries::lock_user;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_sessions, revoke_other_sessions))
        .routes(routes!(revoke_session))
}

/// Lists the caller's signed-in devices.
#[utoipa::path(
    get,
    path = "/me/sessions",
    tag = "sessions",
    responses((status = OK, body = Vec<DeviceSession>)),
)]
async fn list_sessions(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<DeviceSession>>> {
    let sessions = list_device_sessions(&state.get_pool(), user, state.clock.now()).await?;
    Ok(Json(sessions))
}

/// Signs one of the caller's devices out, and removes the passkeys that were added or used on it.
#[utoipa::path(
    delete,
    path = "/me/sessions/{id}",
    tag = "sessions",
    responses((status = NO_CONTENT)),
)]
async fn revoke_session(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut db_transaction = state.get_pool().begin().await?;
    lock_user(&mut db_transaction, user.id, state.clock.now()).await?;
    let session = load_session_device(&mut db_transaction, user.id, id).await?;
    sign_out_device(&mut db_transaction, user.id, &session.device_id).await?;
    db_transaction.commit().await?;
    Ok(NoContent)
}

/// Signs the caller's other devices out, and removes the passkeys that were added or used on them.
#[utoipa::path(
    delete,
    path = "/me/sessions",
    tag = "sessions",
    responses((status = NO_CONTENT)),
)]
async fn revoke_other_sessions(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<NoContent> {
    let mut db_transaction = state.get_pool().begin().await?;
    lock_user(&mut db_transaction, user.id, state.clock.now()).await?;
    sign_out_all_devices(&mut db_transaction, user.id, Some(user.session_id)).await?;
    db_transaction.commit().await?;
    Ok(NoContent)
}
