use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::{AccountTotals, AccountTotalsParameters};
use super::queries;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::identity::AdminUser;
use crate::ledger::dates::check_query_date;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_account_totals))
}

/// Lists each account's opening and closing balance, money in and out, and last check for a date range.
#[utoipa::path(
    get,
    path = "/money-account-totals",
    tag = "balances",
    security(("bearer" = ["admin"])),
    params(AccountTotalsParameters),
    responses((status = OK, body = Vec<AccountTotals>)),
)]
async fn list_account_totals(
    State(state): State<AppState>,
    _admin: AdminUser,
    Query(parameters): Query<AccountTotalsParameters>,
) -> ApiResult<Json<Vec<AccountTotals>>> {
    let AccountTotalsParameters { from, to } = parameters;
    for (field, date) in [("from", from), ("to", to)] {
        if let Some(date) = date {
            check_query_date(field, date)?;
        }
    }
    let mut connection = state.get_pool().acquire().await?;
    Ok(Json(
        queries::list_account_totals(&mut connection, from, to).await?,
    ))
}
