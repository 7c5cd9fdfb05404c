use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    Category, CreateCategoryRequest, ReorderCategoriesRequest, UpdateCategoryRequest,
};
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::identity::{AdminUser, CurrentUser};
use crate::ledger::names::{map_name_conflict, parse_record_name};
use crate::live::{self, Change};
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
    Ok(Json(queries::list_categories(&state.pool).await?))
}

/// Adds a category after the others of its type.
#[utoipa::path(
    post,
    path = "/categories",
    tag = "categories",
    security(("bearer" = ["admin"])),
    responses((status = CREATED, body = Category)),
)]
async fn create_category(
    State(state): State<AppState>,
    _admin: AdminUser,
    Json(mut request): Json<CreateCategoryRequest>,
) -> ApiResult<(StatusCode, Json<Category>)> {
    request.name = parse_record_name(&request.name)?;

    let mut db_transaction = state.pool.begin().await?;
    queries::lock_categories(&mut db_transaction).await?;
    let category = queries::insert_category(&mut db_transaction, &request)
        .await
        .map_err(map_name_conflict)?;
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
    responses((status = OK, body = Category)),
)]
async fn update_category(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
    Json(mut request): Json<UpdateCategoryRequest>,
) -> ApiResult<Json<Category>> {
    request.name = request.name.as_deref().map(parse_record_name).transpose()?;

    let mut db_transaction = state.pool.begin().await?;
    queries::lock_categories(&mut db_transaction).await?;
    let category = queries::update_category(&mut db_transaction, id, &request)
        .await
        .map_err(map_name_conflict)?
        .ok_or(ApiError::NotFound)?;
    if !queries::has_unarchived_category(&mut db_transaction, category.r#type).await? {
        let message = "at least one category of each type must stay unarchived";
        return Err(ApiError::validation(
            ErrorCode::LastCategory,
            "archived",
            message,
        ));
    }
    live::notify(&mut db_transaction, Change::Categories).await?;
    db_transaction.commit().await?;
    Ok(Json(category))
}

/// Reorders the categories of one type. The response lists every category.
#[utoipa::path(
    put,
    path = "/categories/order",
    tag = "categories",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<Category>)),
)]
async fn reorder_categories(
    State(state): State<AppState>,
    _admin: AdminUser,
    Json(request): Json<ReorderCategoriesRequest>,
) -> ApiResult<Json<Vec<Category>>> {
    let mut db_transaction = state.pool.begin().await?;
    queries::lock_categories(&mut db_transaction).await?;
    let transaction_type = queries::find_common_type(&mut db_transaction, &request.category_ids)
        .await?
        .ok_or_else(|| {
            let message = "category_ids must be distinct ids of categories of one type";
            ApiError::invalid_value("category_ids", message)
        })?;
    queries::reorder_categories(&mut db_transaction, transaction_type, &request.category_ids)
        .await?;
    let categories = queries::list_categories(&mut *db_transaction).await?;
    live::notify(&mut db_transaction, Change::Categories).await?;
    db_transaction.commit().await?;
    Ok(Json(categories))
}
