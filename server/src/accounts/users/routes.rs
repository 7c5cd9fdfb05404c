use axum::extract::State;
use sqlx::PgTransaction;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    InvitationState, InviteUserRequest, NewUser, Role, UpdateProfileRequest, UpdateUserRequest,
    User, parse_display_name,
};
use super::queries;
use crate::accounts::codes::{self, CodePurpose};
use crate::accounts::{AdminUser, CurrentUser, sessions};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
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
#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_profile(State(state): State<AppState>, caller: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(queries::get_user(&state.pool, caller.id).await?))
}

/// Renames the caller.
#[utoipa::path(patch, path = "/me", responses((status = OK, body = User)))]
async fn update_profile(
    State(state): State<AppState>,
    caller: CurrentUser,
    Json(request): Json<UpdateProfileRequest>,
) -> ApiResult<Json<User>> {
    let mut transaction = state.pool.begin().await?;
    let mut user = queries::lock_user(&mut transaction, caller.id).await?;
    user.display_name = parse_display_name(&request.display_name)?;
    queries::save_user(&mut transaction, &user).await?;
    // Transactions carry their creator's name.
    let created_by = user.id;
    live::notify(&mut transaction, Change::Transactions { created_by }).await?;
    transaction.commit().await?;
    Ok(Json(user))
}

/// Lists users by name, without the anonymized ones.
#[utoipa::path(
    get,
    path = "/users",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<User>))
)]
async fn list_users(
    State(state): State<AppState>,
    _admin: AdminUser,
) -> ApiResult<Json<Vec<User>>> {
    Ok(Json(queries::select_users(&state.pool, None).await?))
}

/// Creates a user and mails them an invitation code.
#[utoipa::path(
    post,
    path = "/users",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = User))
)]
async fn invite_user(
    State(state): State<AppState>,
    _admin: AdminUser,
    Json(request): Json<InviteUserRequest>,
) -> ApiResult<Json<User>> {
    let new_user = NewUser::parse(&request.display_name, &request.email, request.role)?;
    let mut transaction = state.pool.begin().await?;
    let user_id = queries::insert_user(&mut transaction, &new_user, None).await?;
    Ok(Json(commit_invitation(&state, transaction, user_id).await?))
}

/// Mails a new invitation code, which replaces the previous one.
#[utoipa::path(
    post,
    path = "/users/{id}/invitation",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = User))
)]
async fn resend_invitation(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<User>> {
    let transaction = state.pool.begin().await?;
    Ok(Json(commit_invitation(&state, transaction, id).await?))
}

async fn commit_invitation(
    state: &AppState,
    mut transaction: PgTransaction<'_>,
    user_id: Uuid,
) -> ApiResult<User> {
    let mut user = queries::lock_user(&mut transaction, user_id).await?;
    if !user.active || user.invitation_state == InvitationState::Accepted {
        let message = "the user is deactivated or has already accepted an invitation";
        return Err(ApiError::invalid_value("id", message));
    }
    codes::issue_code(state, &mut transaction, &user, CodePurpose::Invitation).await?;
    transaction.commit().await?;
    state.mailer.wake_worker();
    user.invitation_state = InvitationState::Queued;
    Ok(user)
}

/// Changes a user's role or active flag. Deactivation revokes their sessions and codes.
#[utoipa::path(
    patch,
    path = "/users/{id}",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = User))
)]
async fn update_user(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateUserRequest>,
) -> ApiResult<Json<User>> {
    let mut transaction = state.pool.begin().await?;
    if request.role == Some(Role::Staff) {
        queries::ensure_not_last_admin(&mut transaction, id, "role").await?;
    }
    if request.active == Some(false) {
        queries::ensure_not_last_admin(&mut transaction, id, "active").await?;
    }

    let mut user = queries::lock_user(&mut transaction, id).await?;
    user.role = request.role.unwrap_or(user.role);
    user.active = request.active.unwrap_or(user.active);
    queries::save_user(&mut transaction, &user).await?;
    if !user.active {
        // Otherwise a reactivation would also restore the session on a lost phone.
        sessions::queries::revoke_user_sessions(&mut transaction, id, None).await?;
        codes::queries::delete_user_codes(&mut transaction, id).await?;
    }

    let updated_user = queries::get_user(&mut *transaction, id).await?;
    transaction.commit().await?;
    Ok(Json(updated_user))
}
