use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    Category, CreateCategoryRequest, ReorderCategoriesRequest, UpdateCategoryRequest,
};
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::{AdminUser, CurrentUser};
use crate::ledger::names::{map_name_conflict, parse_record_name};
use crate::ledger::ordering::{OrderChange, apply_order_change};
use crate::live::{self, Change};
use crate::stale_state::RecordEdit;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_categories, create_category))
        .routes(routes!(update_category))
        .routes(routes!(reorder_categories))
}

/// Lists every category, archived ones too, by type and sort order.
#[utoipa::path(
    get,
    path = "/categories",
    tag = "categories",
    responses((status = OK, body = Vec<Category>)),
)]
async fn list_categories(
    State(state): State<AppState>,
    _user: CurrentUser,
) -> ApiResult<Json<Vec<Category>>> {
    Ok(Json(queries::list_categories(&state.get_pool()).await?))
}

/// Adds a category after the others of its type.
#[utoipa::path(
    post,
    path = "/categories",
    tag = "categories",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses(
        (status = CREATED, body = Category),
        (status = OK, body = Category, description = "`Idempotency-Key` was already used"),
    ),
)]
async fn create_category(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    idempotency_key: IdempotencyKey,
    Json(request): Json<CreateCategoryRequest>,
) -> ApiResult<(StatusCode, Json<Category>)> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::Replay {
        let id = idempotency_key
            .load_result(&mut db_transaction, admin.id)
            .await?;
        let category = load_category(&mut db_transaction, id).await?;
        return Ok((StatusCode::OK, Json(category)));
    }

    let name = parse_record_name(&request.name)?;
    queries::lock_categories(&mut db_transaction).await?;
    let category = queries::insert_category(
        &mut db_transaction,
        &CreateCategoryRequest { name, ..request },
    )
    .await
    .map_err(map_name_conflict)?;
    idempotency_key
        .save_result(&mut db_transaction, admin.id, &category.id)
        .await?;
    live::notify(&mut db_transaction, Change::Categories).await?;
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(category)))
}

/// Renames, restyles, archives or restores a category.
#[utoipa::path(
    patch,
    path = "/categories/{id}",
    tag = "categories",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = Category)),
)]
async fn update_category(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    Json(request): Json<UpdateCategoryRequest>,
) -> ApiResult<Json<Category>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::First {
        apply_update(&mut db_transaction, &admin, id, request).await?;
    }
    let category = load_category(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok(Json(category))
}

async fn load_category(connection: &mut PgConnection, id: Uuid) -> ApiResult<Category> {
    queries::find_category(connection, id)
        .await?
        .ok_or(ApiError::NotFound)
}

async fn apply_update(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    id: Uuid,
    mut request: UpdateCategoryRequest,
) -> ApiResult<()> {
    request.name = request.name.as_deref().map(parse_record_name).transpose()?;
    queries::lock_categories(connection).await?;
    let current = load_category(connection, id).await?;
    let mut edit = RecordEdit::new(connection, id, admin.id);
    edit.register_change("name", &current.name, &request.expected_name, &request.name)
        .await?;
    edit.register_change("icon", &current.icon, &request.expected_icon, &request.icon)
        .await?;
    edit.register_change(
        "color",
        &current.color,
        &request.expected_color,
        &request.color,
    )
    .await?;

    queries::update_category(connection, id, &request)
        .await
        .map_err(map_name_conflict)?;
    if !queries::has_unarchived_category(connection, current.r#type).await? {
        let message = "at least one category of each type must stay unarchived";
        return Err(ApiError::validation(
            ErrorCode::LastCategory,
            "archived",
            message,
        ));
    }
    live::notify(connection, Change::Categories).await?;
    Ok(())
}

/// Reorders the categories of one type. The response lists every category.
#[utoipa::path(
    put,
    path = "/categories/order",
    tag = "categories",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = Vec<Category>)),
)]
async fn reorder_categories(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    idempotency_key: IdempotencyKey,
    Json(request): Json<ReorderCategoriesRequest>,
) -> ApiResult<Json<Vec<Category>>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::First {
        apply_order(&mut db_transaction, &admin, request).await?;
    }
    let categories = queries::list_categories(&mut *db_transaction).await?;
    db_transaction.commit().await?;
    Ok(Json(categories))
}

async fn apply_order(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    request: ReorderCategoriesRequest,
) -> ApiResult<()> {
    queries::lock_categories(connection).await?;
    let current_ids =
        queries::list_ids_of_same_type(connection, request.category_ids.first()).await?;
    let change = OrderChange {
        table: "categories",
        field: "category_ids",
        current_ids,
        requested_ids: request.category_ids,
        expected_ids: request.expected_category_ids,
    };
    apply_order_change(connection, admin.id, change).await?;
    live::notify(connection, Change::Categories).await?;
    Ok(())
}
