use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{Role, UpdateProfileRequest, UpdateUserRequest, User};
use super::queries;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::identity::{AdminUser, CurrentUser, codes, devices};
use crate::live::{self, Change};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_profile, update_profile))
        .routes(routes!(list_users))
        .routes(routes!(update_user))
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
        queries::load_user(&state.get_pool(), user.id, state.clock.now()).await?,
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
    let mut db_transaction = state.get_pool().begin().await?;
    let mut profile = queries::lock_user(&mut db_transaction, user.id, now).await?;
    queries::rename_user(&mut db_transaction, &mut profile, user.id, request).await?;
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
        queries::list_users(&state.get_pool(), None, state.clock.now()).await?,
    ))
}

/// Changes a user's role or active flag. Deactivation removes their sessions, passkeys and codes.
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
    let mut db_transaction = state.get_pool().begin().await?;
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
        // Otherwise a reactivation would also restore access on a lost phone.
        devices::sign_out_all_devices(&mut db_transaction, id, None).await?;
        codes::queries::delete_user_codes(&mut db_transaction, id).await?;
    }

    let updated_user = queries::load_user(&mut *db_transaction, id, now).await?;
    db_transaction.commit().await?;
    Ok(Json(updated_user))
}
