use axum::extract::State;
use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{
    BalanceCheckDetail, CreateBalanceCheckRequest, DifferenceStatus, RecordDifferenceRequest,
};
use super::queries;
use crate::error::{ApiError, ApiResult, Conflict, ErrorCode};
use crate::extract::{Json, Path};
use crate::identity::AdminUser;
use crate::ledger::balances::accounts::queries::{find_account_record, lock_money_accounts};
use crate::ledger::balances::begin_snapshot;
use crate::ledger::balances::lines::queries::find_last_actor_name;
use crate::ledger::balances::validation::{
    BALANCE_RANGE, check_amount, check_balance_date, check_expected_currency,
};
use crate::ledger::transactions::creation::{Creation, create_or_replay};
use crate::ledger::transactions::values::CreateTransactionRequest;
use crate::live::{self, Change};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_balance_check))
        .routes(routes!(get_balance_check))
        .routes(routes!(record_difference))
}

/// Records a counted or statement amount, and compares it with the account's balance.
#[utoipa::path(
    post,
    path = "/money-accounts/{id}/checks",
    tag = "balances",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = BalanceCheckDetail),
        (status = OK, body = BalanceCheckDetail, description = "`client_id` was already used"),
    ),
)]
async fn create_balance_check(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    Json(request): Json<CreateBalanceCheckRequest>,
) -> ApiResult<(StatusCode, Json<BalanceCheckDetail>)> {
    let mut db_transaction = state.get_pool().begin().await?;
    let settings = lock_money_accounts(&mut db_transaction).await?;
    let account = find_account_record(&mut db_transaction, id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let existing_id =
        queries::find_id_by_client_id(&mut db_transaction, id, request.client_id).await?;
    if let Some(check_id) = existing_id {
        let detail = queries::load_check_detail(&mut db_transaction, check_id).await?;
        return Ok((StatusCode::OK, Json(detail)));
    }

    check_expected_currency(&settings, request.expected_currency.as_deref())?;
    check_amount("actual_minor", request.actual_minor, BALANCE_RANGE)?;
    check_balance_date(&settings, request.date, state.clock.now())?;
    let check_id = queries::insert_check(&mut db_transaction, id, admin.id, &request).await?;
    let detail = queries::load_check_detail(&mut db_transaction, check_id).await?;
    let user_id = account.user_id;
    live::notify(&mut db_transaction, Change::MoneyAccount { user_id }).await?;
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(detail)))
}

/// Returns a check, with what is left of its difference.
#[utoipa::path(
    get,
    path = "/balance-checks/{id}",
    tag = "balances",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = BalanceCheckDetail)),
)]
async fn get_balance_check(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<BalanceCheckDetail>> {
    let mut snapshot = begin_snapshot(&state.get_pool()).await?;
    Ok(Json(queries::load_check_detail(&mut snapshot, id).await?))
}

/// Creates an approved transaction for a check's remaining difference, unless it already has one.
#[utoipa::path(
    post,
    path = "/balance-checks/{id}/transaction",
    tag = "balances",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = BalanceCheckDetail),
        (status = OK, body = BalanceCheckDetail, description = "The difference was already recorded"),
    ),
)]
async fn record_difference(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    Json(request): Json<RecordDifferenceRequest>,
) -> ApiResult<(StatusCode, Json<BalanceCheckDetail>)> {
    let mut db_transaction = state.get_pool().begin().await?;
    lock_money_accounts(&mut db_transaction).await?;
    let current = queries::load_check_detail(&mut db_transaction, id).await?;
    if current.difference_status == DifferenceStatus::Recorded {
        return Ok((StatusCode::OK, Json(current)));
    }

    check_difference(
        &mut db_transaction,
        &current,
        request.expected_remaining_minor,
    )
    .await?;
    let transaction = build_transaction_request(&current, &request)?;
    let creation =
        create_or_replay(&mut db_transaction, &admin, transaction, state.clock.now()).await?;
    let Creation::Inserted(transaction_id) = creation else {
        let message = "client_id was already used for a different transaction";
        return Err(ApiError::invalid_value("client_id", message));
    };
    queries::link_transaction(&mut db_transaction, id, transaction_id).await?;
    let detail = queries::load_check_detail(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(detail)))
}

async fn check_difference(
    connection: &mut PgConnection,
    detail: &BalanceCheckDetail,
    expected_remaining_minor: Option<i64>,
) -> ApiResult<()> {
    if expected_remaining_minor.is_some_and(|expected| expected != detail.remaining_minor) {
        return Err(ApiError::StaleState(Conflict {
            field: "remaining_minor".to_owned(),
            current_value: detail.remaining_minor.into(),
            changed_by_name: find_last_actor_name(connection, detail.check.money_account_id)
                .await?,
        }));
    }
    if detail.difference_status != DifferenceStatus::Recordable {
        let message = "the check's difference_status must be recordable";
        return Err(ApiError::validation(
            ErrorCode::DifferenceNotRecordable,
            "id",
            message,
        ));
    }
    Ok(())
}

/// Builds the body of a `POST /transactions`, so that the same defaults and rules apply.
fn build_transaction_request(
    detail: &BalanceCheckDetail,
    request: &RecordDifferenceRequest,
) -> ApiResult<CreateTransactionRequest> {
    let body = json!({
        "client_id": request.client_id,
        "type": if detail.remaining_minor > 0 { "income" } else { "expense" },
        "amount_minor": detail.remaining_minor.abs(),
        "currency": detail.check.currency,
        "currency_exponent": detail.check.currency_exponent,
        "date": detail.check.date,
        "category_id": request.category_id,
        "payment_method_id": request.payment_method_id,
        "description": request.description,
    });
    serde_json::from_value(body).map_err(ApiError::internal)
}
