use axum::extract::State;
use sqlx::PgTransaction;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    InvitationState, InviteUserRequest, NewUser, Role, UpdateProfileRequest, UpdateUserRequest,
    User, parse_display_name,
};
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::identity::codes::{self, CodePurpose};
use crate::identity::{AdminUser, CurrentUser, sessions};
use crate::live::{self, Change};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_profile, update_profile))
        .routes(routes!(list_users, invite_user))
        .routes(routes!(update_user))
        .routes(routes!(resend_invitation))
}

/// Returns the caller.
#[utoipa::path(
    get,
    path = "/me",
    tag = "users",
    responses((status = OK, body = User)),
)]
async fn get_profile(State(state): State<AppState>, user: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(
        queries::load_user(&state.pool, user.id, state.clock.now()).await?,
    ))
}

/// Renames the caller.
#[utoipa::path(
    patch,
    path = "/me",
    tag = "users",
    responses((status = OK, body = User)),
)]
async fn update_profile(
    State(state): State<AppState>,
    user: CurrentUser,
    Json(request): Json<UpdateProfileRequest>,
) -> ApiResult<Json<User>> {
    let now = state.clock.now();
    let mut db_transaction = state.pool.begin().await?;
    let mut profile = queries::lock_user(&mut db_transaction, user.id, now).await?;
    profile.display_name = parse_display_name(&request.display_name)?;
    queries::save_user(&mut db_transaction, &profile).await?;
    // Transactions carry their creator's name.
    let created_by = profile.id;
    live::notify(&mut db_transaction, Change::Transactions { created_by }).await?;
    db_transaction.commit().await?;
    Ok(Json(profile))
}

/// Lists users by name, without the anonymized ones.
#[utoipa::path(
    get,
    path = "/users",
    tag = "users",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<User>)),
)]
async fn list_users(
    State(state): State<AppState>,
    _admin: AdminUser,
) -> ApiResult<Json<Vec<User>>> {
    Ok(Json(
        queries::list_users(&state.pool, None, state.clock.now()).await?,
    ))
}

/// Creates a user and mails them an invitation code.
#[utoipa::path(
    post,
    path = "/users",
    tag = "users",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = User)),
)]
async fn invite_user(
    State(state): State<AppState>,
    _admin: AdminUser,
    Json(request): Json<InviteUserRequest>,
) -> ApiResult<Json<User>> {
    let new_user = NewUser::parse(&request.display_name, &request.email, request.role)?;
    let mut db_transaction = state.pool.begin().await?;
    let user_id = queries::insert_user(&mut db_transaction, &new_user, None).await?;
    Ok(Json(
        commit_invitation(&state, db_transaction, user_id).await?,
    ))
}

/// Mails a new invitation code, which replaces the previous one.
#[utoipa::path(
    post,
    path = "/users/{id}/invitation",
    tag = "users",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = User)),
)]
async fn resend_invitation(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<User>> {
    let db_transaction = state.pool.begin().await?;
    Ok(Json(commit_invitation(&state, db_transaction, id).await?))
}

async fn commit_invitation(
    state: &AppState,
    mut db_transaction: PgTransaction<'_>,
    user_id: Uuid,
) -> ApiResult<User> {
    let now = state.clock.now();
    let mut user = queries::lock_user(&mut db_transaction, user_id, now).await?;
    if !user.active || user.invitation_state == InvitationState::Accepted {
        let message = "the user is deactivated or has already accepted an invitation";
        return Err(ApiError::invalid_value("id", message));
    }
    codes::issue_code(state, &mut db_transaction, &user, CodePurpose::Invitation).await?;
    db_transaction.commit().await?;
    state.mailer.wake_worker();
    user.invitation_state = InvitationState::Queued;
    Ok(user)
}

/// Changes a user's role or active flag. Deactivation revokes their sessions and codes.
#[utoipa::path(
    patch,
    path = "/users/{id}",
    tag = "users",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = User)),
)]
async fn update_user(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateUserRequest>,
) -> ApiResult<Json<User>> {
    let now = state.clock.now();
    let mut db_transaction = state.pool.begin().await?;
    if request.role == Some(Role::Staff) {
        queries::check_not_last_admin(&mut db_transaction, id, "role").await?;
    }
    if request.active == Some(false) {
        queries::check_not_last_admin(&mut db_transaction, id, "active").await?;
    }

    let mut user = queries::lock_user(&mut db_transaction, id, now).await?;
    user.role = request.role.unwrap_or(user.role);
    user.active = request.active.unwrap_or(user.active);
    queries::save_user(&mut db_transaction, &user).await?;
    if !user.active {
        // Otherwise a reactivation would also restore the session on a lost phone.
        sessions::queries::revoke_user_sessions(&mut db_transaction, id, None).await?;
        codes::queries::delete_user_codes(&mut db_transaction, id).await?;
    }

    let updated_user = queries::load_user(&mut *db_transaction, id, now).await?;
    db_transaction.commit().await?;
    Ok(Json(updated_user))
}
