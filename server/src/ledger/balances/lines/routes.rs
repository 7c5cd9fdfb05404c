use std::collections::HashMap;

use axum::extract::State;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{AccountLine, AccountLinePage};
use super::queries::{self, LineRow};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::identity::CurrentUser;
use crate::ledger::balances::accounts::queries::find_account_record;
use crate::ledger::balances::begin_snapshot;
use crate::ledger::balances::checks::queries::list_checks;
use crate::ledger::balances::transfers::queries::list_transfers;
use crate::ledger::pagination::{Cursor, PageParameters};
use crate::ledger::transactions::models::TransactionStatus::{Approved, Pending};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_account_lines))
}

/// Lists an account's lines with a running balance, latest first. Staff can read only their own.
///
/// A user's account includes pending transactions; an account of the school does not.
#[utoipa::path(
    get,
    path = "/money-accounts/{id}/lines",
    tag = "balances",
    params(PageParameters),
    responses((status = OK, body = AccountLinePage)),
)]
async fn list_account_lines(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(id): Path<Uuid>,
    Query(parameters): Query<PageParameters>,
) -> ApiResult<Json<AccountLinePage>> {
    let page_request = parameters.parse()?;
    let mut snapshot = begin_snapshot(&state.get_pool()).await?;
    let account = find_account_record(&mut snapshot, id)
        .await?
        .filter(|account| user.is_admin() || account.user_id == Some(user.id))
        .ok_or(ApiError::NotFound)?;
    let statuses = match account.user_id {
        Some(_) => [Approved, Pending].as_slice(),
        None => [Approved].as_slice(),
    };
    let page = queries::list_line_rows(&mut snapshot, id, statuses, page_request).await?;
    Ok(Json(AccountLinePage {
        items: attach_records(&mut snapshot, page.items).await?,
        next_cursor: page.next_cursor.map(Cursor::encode),
    }))
}

async fn attach_records(
    connection: &mut PgConnection,
    rows: Vec<LineRow>,
) -> sqlx::Result<Vec<AccountLine>> {
    let ids: Vec<Uuid> = rows.iter().map(|row| row.id).collect();
    let transactions = queries::list_transactions(connection, &ids).await?;
    let mut transactions = index_by_id(transactions, |transaction| transaction.id);
    let mut transfers = index_by_id(list_transfers(connection, &ids).await?, |transfer| {
        transfer.id
    });
    let mut checks = index_by_id(list_checks(connection, &ids).await?, |check| check.id);

    let lines = rows.into_iter().map(|row| AccountLine {
        id: row.id,
        kind: row.kind,
        date: row.date,
        amount_minor: row.amount_minor,
        balance_minor: row.balance_minor,
        transaction: transactions.remove(&row.id),
        transfer: transfers.remove(&row.id),
        check: checks.remove(&row.id),
    });
    Ok(lines.collect())
}

fn index_by_id<T>(records: Vec<T>, get_id: fn(&T) -> Uuid) -> HashMap<Uuid, T> {
    records
        .into_iter()
        .map(|record| (get_id(&record), record))
        .collect()
}
