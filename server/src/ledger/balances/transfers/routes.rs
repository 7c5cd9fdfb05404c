use axum::extract::State;
use axum::http::StatusCode;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{CreateTransferRequest, Transfer};
use super::queries;
use crate::error::{ApiError, ApiResult, Conflict};
use crate::extract::{Json, Path};
use crate::identity::AdminUser;
use crate::ledger::balances::accounts::queries::{
    find_account_record, load_account, load_unarchived_account, lock_money_accounts,
};
use crate::ledger::balances::lines::queries::find_last_actor_name;
use crate::ledger::balances::validation::{
    TRANSFER_RANGE, check_amount, check_balance_date, check_expected_currency,
};
use crate::ledger::transactions::validation::parse_free_text;
use crate::live::{self, Change};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(create_transfer))
        .routes(routes!(delete_transfer))
}

/// Moves money between two accounts.
#[utoipa::path(
    post,
    path = "/transfers",
    tag = "balances",
    security(("bearer" = ["admin"])),
    responses(
        (status = CREATED, body = Transfer),
        (status = OK, body = Transfer, description = "`client_id` was already used"),
    ),
)]
async fn create_transfer(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Json(mut request): Json<CreateTransferRequest>,
) -> ApiResult<(StatusCode, Json<Transfer>)> {
    let mut db_transaction = state.get_pool().begin().await?;
    let settings = lock_money_accounts(&mut db_transaction).await?;
    let existing_id =
        queries::find_id_by_client_id(&mut db_transaction, admin.id, request.client_id).await?;
    if let Some(id) = existing_id {
        let transfer = queries::load_transfer(&mut db_transaction, id).await?;
        return Ok((StatusCode::OK, Json(transfer)));
    }

    request.note = parse_free_text("note", request.note.as_deref())?;
    check_expected_currency(&settings, request.expected_currency.as_deref())?;
    check_amount("amount_minor", request.amount_minor, TRANSFER_RANGE)?;
    check_balance_date(&settings, request.date, state.clock.now())?;
    settings.check_period_is_open(request.date)?;
    check_accounts(&mut db_transaction, &request).await?;

    let id = queries::insert_transfer(&mut db_transaction, admin.id, &settings.currency, &request)
        .await?;
    let transfer = queries::load_transfer(&mut db_transaction, id).await?;
    notify_accounts(&mut db_transaction, &transfer).await?;
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(transfer)))
}

/// Deletes a transfer, which stays in its accounts' lines. Repeating the request changes nothing.
#[utoipa::path(
    delete,
    path = "/transfers/{id}",
    tag = "balances",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Transfer)),
)]
async fn delete_transfer(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Transfer>> {
    let mut db_transaction = state.get_pool().begin().await?;
    let settings = lock_money_accounts(&mut db_transaction).await?;
    let current = queries::load_transfer(&mut db_transaction, id).await?;
    if current.deleted_at.is_some() {
        return Ok(Json(current));
    }

    settings.check_period_is_open(current.date)?;
    queries::mark_deleted(&mut db_transaction, id, admin.id).await?;
    let transfer = queries::load_transfer(&mut db_transaction, id).await?;
    notify_accounts(&mut db_transaction, &transfer).await?;
    db_transaction.commit().await?;
    Ok(Json(transfer))
}

async fn check_accounts(
    connection: &mut PgConnection,
    request: &CreateTransferRequest,
) -> ApiResult<()> {
    if request.from_account_id == request.to_account_id {
        let message = "to_account_id must differ from from_account_id";
        return Err(ApiError::invalid_value("to_account_id", message));
    }
    let source =
        load_unarchived_account(connection, "from_account_id", request.from_account_id).await?;
    let destination =
        load_unarchived_account(connection, "to_account_id", request.to_account_id).await?;
    let Some(expected_held_minor) = request.expected_held_minor else {
        return Ok(());
    };

    let settled_id = if source.user_id.is_some() {
        source.id
    } else {
        destination.id
    };
    let held_minor = load_account(connection, settled_id).await?.get_held_minor();
    if held_minor == expected_held_minor {
        return Ok(());
    }
    Err(ApiError::StaleState(Conflict {
        field: "held_minor".to_owned(),
        current_value: held_minor.into(),
        changed_by_name: find_last_actor_name(connection, settled_id).await?,
    }))
}

async fn notify_accounts(connection: &mut PgConnection, transfer: &Transfer) -> sqlx::Result<()> {
    for account_id in [transfer.from_account_id, transfer.to_account_id] {
        let account = find_account_record(connection, account_id).await?;
        let user_id = account.and_then(|account| account.user_id);
        live::notify(connection, Change::MoneyAccount { user_id }).await?;
    }
    Ok(())
}
