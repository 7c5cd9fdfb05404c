//! An invitation is a user who has no password yet, and the code with which they set one.

use axum::extract::State;
use axum::response::NoContent;
use serde::Deserialize;
use sqlx::{PgConnection, PgTransaction};
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::codes::{self, CodePurpose};
use super::users::models::{InvitationState, NewUser, Role, UpdateProfileRequest, User};
use super::users::queries;
use super::{AdminUser, deletion};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::live::{self, Change};
use crate::stale_state::RecordEdit;
use crate::state::AppState;
use crate::validation::parse_email;

#[derive(Deserialize, ToSchema)]
struct InviteUserRequest {
    display_name: String,
    email: String,
    role: Role,
}

#[derive(Deserialize, ToSchema)]
struct UpdateInvitationRequest {
    #[serde(flatten)]
    profile: UpdateProfileRequest,
    #[schema(nullable = false)]
    email: Option<String>,
    /// The address that the admin saw. Another current address is a `stale_state` error.
    #[schema(nullable = false)]
    expected_email: Option<String>,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(invite_user))
        .routes(routes!(
            resend_invitation,
            update_invitation,
            withdraw_invitation
        ))
}

/// Creates a user and mails them an invitation code.
#[utoipa::path(
    post,
    path = "/users",
    tag = "users",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = User)),
)]
async fn invite_user(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    key: IdempotencyKey,
    Json(request): Json<InviteUserRequest>,
) -> ApiResult<Json<User>> {
    let new_user = NewUser::parse(&request.display_name, &request.email, request.role)?;
    let mut db_transaction = state.get_pool().begin().await?;
    if key.claim(&mut db_transaction, admin.id).await? == KeyUse::Replay {
        let user_id = key.load_result(&mut db_transaction, admin.id).await?;
        return commit_invitation(&state, db_transaction, user_id).await;
    }
    let user_id = queries::insert_user(&mut db_transaction, &new_user, None).await?;
    queries::check_name_available(&mut db_transaction, user_id, &new_user.display_name).await?;
    key.save_result(&mut db_transaction, admin.id, &user_id)
        .await?;
    issue_invitation(&state, &mut db_transaction, user_id).await?;
    commit_invitation(&state, db_transaction, user_id).await
}

/// Mails a new invitation code, which replaces the previous one.
#[utoipa::path(
    post,
    path = "/users/{id}/invitation",
    tag = "users",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = User)),
)]
async fn resend_invitation(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    key: IdempotencyKey,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<User>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if key.claim(&mut db_transaction, admin.id).await? == KeyUse::First {
        issue_invitation(&state, &mut db_transaction, id).await?;
    }
    commit_invitation(&state, db_transaction, id).await
}

/// Corrects an invitation. A new address is mailed a new code, and earlier codes stop working.
#[utoipa::path(
    patch,
    path = "/users/{id}/invitation",
    tag = "users",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = User)),
)]
async fn update_invitation(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    Json(request): Json<UpdateInvitationRequest>,
) -> ApiResult<Json<User>> {
    let email = request.email.as_deref().map(parse_email).transpose()?;

    let mut db_transaction = state.get_pool().begin().await?;
    let mut user = lock_invited_user(&state, &mut db_transaction, id).await?;
    queries::rename_user(&mut db_transaction, &mut user, admin.id, request.profile).await?;
    RecordEdit::new(&mut db_transaction, id, admin.id)
        .register_change("email", &user.email, &request.expected_email, &email)
        .await?;
    if let Some(email) = email.filter(|email| *email != user.email) {
        queries::update_email(&mut db_transaction, id, &email).await?;
        // The previous address may also have requested a reset code.
        codes::queries::delete_user_codes(&mut db_transaction, id).await?;
        issue_invitation(&state, &mut db_transaction, id).await?;
    }
    commit_invitation(&state, db_transaction, id).await
}

/// Withdraws an invitation and erases its name and address. A repeat changes nothing.
#[utoipa::path(
    delete,
    path = "/users/{id}/invitation",
    tag = "users",
    security(("bearer" = ["admin"])),
    responses((status = NO_CONTENT)),
)]
async fn withdraw_invitation(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<NoContent> {
    let mut db_transaction = state.get_pool().begin().await?;
    if !deletion::queries::is_anonymized(&mut db_transaction, id).await? {
        lock_invited_user(&state, &mut db_transaction, id).await?;
        deletion::queries::anonymize_user(&mut db_transaction, id).await?;
    }
    db_transaction.commit().await?;
    Ok(NoContent)
}

async fn lock_invited_user(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<User> {
    let user = queries::lock_user(connection, user_id, state.clock.now()).await?;
    if user.invitation_state == InvitationState::Accepted {
        return Err(ApiError::InvitationAccepted);
    }
    Ok(user)
}

async fn issue_invitation(
    state: &AppState,
    connection: &mut PgConnection,
    user_id: Uuid,
) -> ApiResult<()> {
    let user = queries::lock_user(connection, user_id, state.clock.now()).await?;
    if !user.active || user.invitation_state == InvitationState::Accepted {
        let message = "the user is deactivated or has already accepted an invitation";
        return Err(ApiError::invalid_value("id", message));
    }
    codes::issue_code(state, connection, &user, CodePurpose::Invitation).await?;
    Ok(live::notify(connection, Change::User { user_id }).await?)
}

/// Commits, starts sending the queued mail, and returns the invited user.
async fn commit_invitation(
    state: &AppState,
    mut db_transaction: PgTransaction<'_>,
    user_id: Uuid,
) -> ApiResult<Json<User>> {
    let user = queries::load_user(&mut *db_transaction, user_id, state.clock.now()).await?;
    db_transaction.commit().await?;
    state.mailer.wake_worker();
    Ok(Json(user))
}
