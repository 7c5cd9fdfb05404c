use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    CreatePaymentMethodRequest, PaymentMethod, PaymentMethodKind, ReorderPaymentMethodsRequest,
    UpdatePaymentMethodRequest,
};
use super::queries;
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::{AdminUser, CurrentUser};
use crate::ledger::balances::accounts::queries::{
    find_account_record, load_unarchived_account, lock_money_accounts,
};
use crate::ledger::names::{map_name_conflict, parse_record_name};
use crate::ledger::ordering::{OrderChange, apply_order_change};
use crate::live::{self, Change};
use crate::stale_state::RecordEdit;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_payment_methods, create_payment_method))
        .routes(routes!(update_payment_method))
        .routes(routes!(reorder_payment_methods))
}

/// Lists every payment method, archived ones too, in their sort order.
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
    Ok(Json(
        queries::list_payment_methods(&state.get_pool()).await?,
    ))
}

/// Adds a payment method.
#[utoipa::path(
    post,
    path = "/payment-methods",
    tag = "payment methods",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses(
        (status = CREATED, body = PaymentMethod),
        (status = OK, body = PaymentMethod, description = "`Idempotency-Key` was already used"),
    ),
)]
async fn create_payment_method(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    idempotency_key: IdempotencyKey,
    Json(request): Json<CreatePaymentMethodRequest>,
) -> ApiResult<(StatusCode, Json<PaymentMethod>)> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::Replay {
        let id = idempotency_key
            .load_result(&mut db_transaction, admin.id)
            .await?;
        let payment_method = load_payment_method(&mut db_transaction, id).await?;
        return Ok((StatusCode::OK, Json(payment_method)));
    }

    let name = parse_record_name(&request.name)?;
    lock_money_accounts(&mut db_transaction).await?;
    let inserted = queries::insert_payment_method(&mut db_transaction, &name)
        .await
        .map_err(map_name_conflict)?;
    let payment_method = apply_account_rule(
        &mut db_transaction,
        inserted.id,
        request.kind,
        request.money_account_id,
    )
    .await?;
    idempotency_key
        .save_result(&mut db_transaction, admin.id, &payment_method.id)
        .await?;
    live::notify(&mut db_transaction, Change::PaymentMethods).await?;
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(payment_method)))
}

/// Renames, archives or restores a payment method, or changes the account that it selects.
#[utoipa::path(
    patch,
    path = "/payment-methods/{id}",
    tag = "payment methods",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = PaymentMethod)),
)]
async fn update_payment_method(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    Json(request): Json<UpdatePaymentMethodRequest>,
) -> ApiResult<Json<PaymentMethod>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::First {
        apply_update(&mut db_transaction, &admin, id, request).await?;
    }
    let payment_method = load_payment_method(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok(Json(payment_method))
}

async fn load_payment_method(connection: &mut PgConnection, id: Uuid) -> ApiResult<PaymentMethod> {
    queries::find_payment_method(connection, id)
        .await?
        .ok_or(ApiError::NotFound)
}

async fn apply_update(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    id: Uuid,
    mut request: UpdatePaymentMethodRequest,
) -> ApiResult<()> {
    request.name = request.name.as_deref().map(parse_record_name).transpose()?;
    lock_money_accounts(connection).await?;
    queries::lock_payment_methods(connection).await?;
    let current = load_payment_method(connection, id).await?;
    let mut edit = RecordEdit::new(connection, id, admin.id);
    edit.register_change("name", &current.name, &request.expected_name, &request.name)
        .await?;
    edit.register_change("kind", &current.kind, &request.expected_kind, &request.kind)
        .await?;
    edit.register_change(
        "money_account_id",
        &current.money_account_id,
        &request.expected_money_account_id,
        &request.money_account_id.map(Some),
    )
    .await?;

    queries::update_payment_method(connection, id, &request)
        .await
        .map_err(map_name_conflict)?;
    apply_account_rule(connection, id, request.kind, request.money_account_id).await?;
    if !queries::has_unarchived_payment_method(connection).await? {
        let message = "at least one payment method must stay unarchived";
        return Err(ApiError::validation(
            ErrorCode::LastPaymentMethod,
            "archived",
            message,
        ));
    }
    live::notify(connection, Change::PaymentMethods).await?;
    Ok(())
}

/// A method's account must be the school's, and can be archived only if the method is.
async fn apply_account_rule(
    connection: &mut PgConnection,
    id: Uuid,
    kind: Option<PaymentMethodKind>,
    money_account_id: Option<Uuid>,
) -> ApiResult<PaymentMethod> {
    if let Some(account_id) = money_account_id {
        let account = find_account_record(connection, account_id).await?;
        if account.is_none_or(|account| account.user_id.is_some()) {
            let message = format!("money_account_id {account_id} is not an account of the school");
            return Err(ApiError::invalid_value("money_account_id", message));
        }
    }
    let method = queries::update_account_rule(connection, id, kind, money_account_id).await?;
    if let Some(account_id) = method.money_account_id.filter(|_| !method.archived) {
        load_unarchived_account(connection, "money_account_id", account_id).await?;
    }
    Ok(method)
}

/// Reorders the payment methods. The response lists all of them.
#[utoipa::path(
    put,
    path = "/payment-methods/order",
    tag = "payment methods",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = Vec<PaymentMethod>)),
)]
async fn reorder_payment_methods(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    idempotency_key: IdempotencyKey,
    Json(request): Json<ReorderPaymentMethodsRequest>,
) -> ApiResult<Json<Vec<PaymentMethod>>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::First {
        apply_order(&mut db_transaction, &admin, request).await?;
    }
    let payment_methods = queries::list_payment_methods(&mut *db_transaction).await?;
    db_transaction.commit().await?;
    Ok(Json(payment_methods))
}

async fn apply_order(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    request: ReorderPaymentMethodsRequest,
) -> ApiResult<()> {
    queries::lock_payment_methods(connection).await?;
    let payment_methods = queries::list_payment_methods(&mut *connection).await?;
    let current_ids = payment_methods.iter().map(|method| method.id).collect();
    let change = OrderChange {
        table: "payment_methods",
        field: "payment_method_ids",
        current_ids,
        requested_ids: request.payment_method_ids,
        expected_ids: request.expected_payment_method_ids,
    };
    apply_order_change(connection, admin.id, change).await?;
    live::notify(connection, Change::PaymentMethods).await?;
    Ok(())
}
