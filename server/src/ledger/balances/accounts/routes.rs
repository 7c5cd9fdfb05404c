use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{CreateMoneyAccountRequest, MoneyAccount, UpdateMoneyAccountRequest};
use super::queries::{self, AccountFilter};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::extract::{Json, Path};
use crate::idempotency::{IdempotencyKey, KeyUse};
use crate::identity::{AdminUser, CurrentUser};
use crate::ledger::balances::validation::{
    BALANCE_RANGE, check_amount, check_expected_currency, check_opening_is_unlocked,
};
use crate::ledger::names::{map_name_conflict, parse_record_name};
use crate::ledger::settings::models::Settings;
use crate::live::{self, Change};
use crate::stale_state::RecordEdit;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_money_accounts, create_money_account))
        .routes(routes!(update_money_account))
}

/// Lists every account with its balance. Staff get only their own.
#[utoipa::path(
    get,
    path = "/money-accounts",
    tag = "balances",
    responses((status = OK, body = Vec<MoneyAccount>)),
)]
async fn list_money_accounts(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<MoneyAccount>>> {
    let filter = AccountFilter {
        user_id: (!user.is_admin()).then_some(user.id),
        ..AccountFilter::default()
    };
    let mut connection = state.get_pool().acquire().await?;
    Ok(Json(queries::list_accounts(&mut connection, filter).await?))
}

/// Adds an account of the school.
#[utoipa::path(
    post,
    path = "/money-accounts",
    tag = "balances",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = MoneyAccount),
        (status = OK, body = MoneyAccount, description = "`client_id` was already used"),
    ),
)]
async fn create_money_account(
    State(state): State<AppState>,
    _admin: AdminUser,
    Json(request): Json<CreateMoneyAccountRequest>,
) -> ApiResult<(StatusCode, Json<MoneyAccount>)> {
    let client_id = request.client_id;
    let mut db_transaction = state.get_pool().begin().await?;
    let settings = queries::lock_money_accounts(&mut db_transaction).await?;
    if let Some(id) = queries::find_id_by_client_id(&mut db_transaction, client_id).await? {
        let account = queries::load_account(&mut db_transaction, id).await?;
        return Ok((StatusCode::OK, Json(account)));
    }

    let name = parse_record_name(&request.name)?;
    check_expected_currency(&settings, request.expected_currency.as_deref())?;
    check_opening_change(&settings, 0, request.opening_minor)?;
    let id = queries::insert_account(&mut db_transaction, client_id, &name, request.opening_minor)
        .await
        .map_err(map_name_conflict)?;
    let account = queries::load_account(&mut db_transaction, id).await?;
    live::notify(&mut db_transaction, Change::MoneyAccount { user_id: None }).await?;
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(account)))
}

/// Renames, archives or restores an account, or sets its opening amount.
#[utoipa::path(
    patch,
    path = "/money-accounts/{id}",
    tag = "balances",
    security(("bearer" = ["admin"])),
    params(IdempotencyKey),
    responses((status = OK, body = MoneyAccount)),
)]
async fn update_money_account(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    idempotency_key: IdempotencyKey,
    Json(request): Json<UpdateMoneyAccountRequest>,
) -> ApiResult<Json<MoneyAccount>> {
    let mut db_transaction = state.get_pool().begin().await?;
    if idempotency_key.claim(&mut db_transaction, admin.id).await? == KeyUse::First {
        apply_update(&mut db_transaction, &admin, id, request).await?;
    }
    let account = queries::load_account(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok(Json(account))
}

async fn apply_update(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    id: Uuid,
    mut request: UpdateMoneyAccountRequest,
) -> ApiResult<()> {
    request.name = request.name.as_deref().map(parse_record_name).transpose()?;
    let settings = queries::lock_money_accounts(connection).await?;
    let current = queries::load_account(connection, id).await?;
    check_expected_currency(&settings, request.expected_currency.as_deref())?;
    if current.user_id.is_some() && request.name.is_some() {
        return Err(ApiError::invalid_value(
            "name",
            "a user's account cannot be renamed",
        ));
    }
    register_changes(connection, admin, &current, &request).await?;

    let opening_minor = request.opening_minor.unwrap_or(current.opening_minor);
    check_opening_change(&settings, current.opening_minor, opening_minor)?;
    if request.archived == Some(true) && !current.archived {
        let balance_minor = current.balance_minor - current.opening_minor + opening_minor;
        check_archiving(connection, &current, balance_minor).await?;
    }
    queries::update_account(connection, id, &request)
        .await
        .map_err(map_name_conflict)?;
    let user_id = current.user_id;
    Ok(live::notify(connection, Change::MoneyAccount { user_id }).await?)
}

async fn register_changes(
    connection: &mut PgConnection,
    admin: &CurrentUser,
    current: &MoneyAccount,
    request: &UpdateMoneyAccountRequest,
) -> ApiResult<()> {
    let mut edit = RecordEdit::new(connection, current.id, admin.id);
    edit.register_change("name", &current.name, &request.expected_name, &request.name)
        .await?;
    edit.register_change(
        "opening_minor",
        &current.opening_minor,
        &request.expected_opening_minor,
        &request.opening_minor,
    )
    .await
}

fn check_opening_change(
    settings: &Settings,
    current_minor: i64,
    requested_minor: i64,
) -> ApiResult<()> {
    if requested_minor == current_minor {
        return Ok(());
    }
    check_amount("opening_minor", requested_minor, BALANCE_RANGE)?;
    check_opening_is_unlocked(settings)
}

async fn check_archiving(
    connection: &mut PgConnection,
    account: &MoneyAccount,
    balance_minor: i64,
) -> ApiResult<()> {
    let (code, problem) = if account.user_id.is_some() {
        (ErrorCode::InvalidValue, "belongs to a user")
    } else if balance_minor != 0 {
        (ErrorCode::MoneyAccountNotEmpty, "has a non-zero balance")
    } else if queries::has_unarchived_payment_method(connection, account.id).await? {
        (
            ErrorCode::MoneyAccountInUse,
            "has an unarchived payment method",
        )
    } else {
        return Ok(());
    };
    let message = format!(
        "account {} cannot be archived because it {problem}",
        account.id
    );
    Err(ApiError::validation(code, "archived", message))
}
