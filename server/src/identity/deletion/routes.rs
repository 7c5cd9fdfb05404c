use askama::Template;
use axum::extract::State;
use axum::response::NoContent;
use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{DeletionRequest, DeletionState, DeletionStatesRequest, UserDeletionState};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::identity::devices::parse_device_id;
use crate::identity::sessions::queries::revoke_user_sessions;
use crate::identity::users::models::User;
use crate::identity::users::queries::{check_not_last_admin, lock_user};
use crate::identity::{AdminUser, CurrentUser};
use crate::mail::{NewMail, enqueue_mail};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "mail/deletion_request.txt")]
struct DeletionRequestMail<'a> {
    user: &'a User,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(request_deletion, list_deletion_requests))
        .routes(routes!(cancel_deletion_request))
        .routes(routes!(complete_deletion_request))
        .routes(routes!(erase_user))
        .routes(routes!(list_deletion_states))
}

/// Requests deletion of the caller's account, revokes their sessions and mails the admins.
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
    let mut db_transaction = state.get_pool().begin().await?;
    let profile = lock_user(&mut db_transaction, user.id, now).await?;
    if profile.deletion_requested_at.is_none() {
        mail_other_admins(&mut db_transaction, &profile, now).await?;
    }
    let request_id = queries::upsert_request(&mut db_transaction, user.id).await?;
    revoke_user_sessions(&mut db_transaction, user.id, None).await?;
    queries::notify_request_change(&mut db_transaction, user.id).await?;
    let request = queries::load_request(&mut db_transaction, request_id).await?;
    db_transaction.commit().await?;
    state.mailer.wake_worker();
    Ok(Json(request))
}

async fn mail_other_admins(
    connection: &mut PgConnection,
    user: &User,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    let subject = format!("{} asked to delete their account", user.display_name);
    for admin in queries::list_admins(connection).await? {
        if admin.id != user.id {
            let mail = NewMail::new(
                user.id,
                &admin.email,
                &subject,
                &DeletionRequestMail { user },
            )?;
            enqueue_mail(connection, mail, now).await?;
        }
    }
    Ok(())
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
    let mut db_transaction = state.get_pool().begin().await?;
    lock_user(&mut db_transaction, user.id, now).await?;
    queries::delete_open_request(&mut db_transaction, user.id).await?;
    queries::notify_request_change(&mut db_transaction, user.id).await?;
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
    Ok(Json(queries::list_requests(&state.get_pool(), None).await?))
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
    let mut db_transaction = state.get_pool().begin().await?;
    let request = queries::load_request(&mut db_transaction, id).await?;
    if matches!(request.state, DeletionState::Done) {
        return Ok(Json(request));
    }

    let user_id = request.user_id;
    check_not_last_admin(&mut db_transaction, user_id, "id").await?;
    lock_user(&mut db_transaction, user_id, now).await?;
    queries::anonymize_user(&mut db_transaction, user_id).await?;
    // Fails, and so rolls back, if the user cancelled the request before their row was locked.
    let completed_request = queries::load_request(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok(Json(completed_request))
}

/// Anonymizes a deactivated user and keeps their transactions. A repeat changes nothing.
#[utoipa::path(
    delete,
    path = "/users/{id}",
    tag = "users",
    security(("bearer" = ["admin"])),
    responses((status = NO_CONTENT)),
)]
async fn erase_user(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut db_transaction = state.get_pool().begin().await?;
    if queries::is_anonymized(&mut db_transaction, id).await? {
        return Ok(NoContent);
    }
    let user = lock_user(&mut db_transaction, id, state.clock.now()).await?;
    if user.active {
        return Err(ApiError::UserActive);
    }
    queries::anonymize_user(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok(NoContent)
}

/// Tells a signed-out device which of its users are erased (`done`) or have a request (`open`).
///
/// An open request is reported only to a device that has signed in to that account.
#[utoipa::path(
    post,
    path = "/auth/deletion-states",
    tag = "deletion requests",
    security(()),
    responses((status = OK, body = Vec<UserDeletionState>)),
)]
async fn list_deletion_states(
    State(state): State<AppState>,
    Json(request): Json<DeletionStatesRequest>,
) -> ApiResult<Json<Vec<UserDeletionState>>> {
    let device_id = parse_device_id(request.device_id.as_deref())?;
    let states =
        queries::list_deletion_states(&state.get_pool(), &request.user_ids, device_id.as_deref())
            .await?;
    Ok(Json(states))
}
