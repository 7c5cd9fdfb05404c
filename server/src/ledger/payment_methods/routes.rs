use axum::extract::State;
use axum::http::StatusCode;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{CreatePaymentMethodRequest, PaymentMethod, UpdatePaymentMethodRequest};
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::identity::{AdminUser, CurrentUser};
use crate::ledger::names::{map_name_conflict, parse_record_name};
use crate::live::{self, Change};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_payment_methods, create_payment_method))
        .routes(routes!(update_payment_method))
}

/// Lists every payment method, archived ones too, in creation order.
#[utoipa::path(
    get,
    path = "/payment-methods",
    tag = "payment methods",
    responses((status = OK, body = Vec<PaymentMethod>)),
)]
async fn list_payment_methods(
    State(state): State<AppState>,
    _user: CurrentUser,
) -> ApiResult<Json<Vec<PaymentMethod>>> {
    Ok(Json(queries::list_payment_methods(&state.pool).await?))
}

/// Adds a payment method.
#[utoipa::path(
    post,
    path = "/payment-methods",
    tag = "payment methods",
    security(("bearer" = ["admin"])),
    responses((status = CREATED, body = PaymentMethod)),
)]
async fn create_payment_method(
    State(state): State<AppState>,
    _admin: AdminUser,
    Json(request): Json<CreatePaymentMethodRequest>,
) -> ApiResult<(StatusCode, Json<PaymentMethod>)> {
    let name = parse_record_name(&request.name)?;

    let mut db_transaction = state.pool.begin().await?;
    let payment_method = queries::insert_payment_method(&mut db_transaction, &name)
        .await
        .map_err(map_name_conflict)?;
    live::notify(&mut db_transaction, Change::PaymentMethods).await?;
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(payment_method)))
}

/// Renames, archives or restores a payment method.
#[utoipa::path(
    patch,
    path = "/payment-methods/{id}",
    tag = "payment methods",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = PaymentMethod)),
)]
async fn update_payment_method(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
    Json(mut request): Json<UpdatePaymentMethodRequest>,
) -> ApiResult<Json<PaymentMethod>> {
    request.name = request.name.as_deref().map(parse_record_name).transpose()?;

    let mut db_transaction = state.pool.begin().await?;
    queries::lock_payment_methods(&mut db_transaction).await?;
    let payment_method = queries::update_payment_method(&mut db_transaction, id, &request)
        .await
        .map_err(map_name_conflict)?
        .ok_or(ApiError::NotFound)?;
    if !queries::has_unarchived_payment_method(&mut db_transaction).await? {
        let message = "at least one payment method must stay unarchived";
        return Err(ApiError::validation(
            ErrorCode::LastPaymentMethod,
            "archived",
            message,
        ));
    }
    live::notify(&mut db_transaction, Change::PaymentMethods).await?;
    db_transaction.commit().await?;
    Ok(Json(payment_method))
}
