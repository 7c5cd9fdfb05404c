//! The read-only routes of period closings. `PATCH /settings` closes and reopens a period.

use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::{ClosingEvent, ClosingPreview, ClosingPreviewParameters, CurrencyTotals};
use super::queries::{self, CurrencySum};
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::identity::AdminUser;
use crate::ledger::dates::{EARLIEST_DATE, check_query_date};
use crate::ledger::periods::DateRange;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::totals::Totals;
use crate::ledger::transactions::filter::TransactionFilter;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_closing_events))
        .routes(routes!(preview_closing))
}

/// Lists every closing and reopening, newest first.
#[utoipa::path(
    get,
    path = "/period-closings",
    tag = "period closings",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<ClosingEvent>)),
)]
async fn list_closing_events(
    State(state): State<AppState>,
    _admin: AdminUser,
) -> ApiResult<Json<Vec<ClosingEvent>>> {
    Ok(Json(queries::list_closing_events(&state.get_pool()).await?))
}

/// Returns the totals of the open dates that closing through a date would lock.
#[utoipa::path(
    get,
    path = "/period-closings/preview",
    tag = "period closings",
    security(("bearer" = ["admin"])),
    params(ClosingPreviewParameters),
    responses((status = OK, body = ClosingPreview)),
)]
async fn preview_closing(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Query(parameters): Query<ClosingPreviewParameters>,
) -> ApiResult<Json<ClosingPreview>> {
    let through = parameters.through;
    check_query_date("through", through)?;
    let mut connection = state.get_pool().acquire().await?;
    let settings = load_settings(&mut *connection).await?;
    let from = settings
        .closed_through_date
        .and_then(|date| date.succ_opt());
    let range = DateRange {
        from: from.unwrap_or(EARLIEST_DATE),
        to: through,
    };
    let filter = TransactionFilter::new(&admin).with_date_range(range);

    let sums = queries::sum_by_currency(&mut connection, &filter, &settings.currency).await?;
    let unresolved_counts = queries::count_unresolved(&mut connection, range).await?;
    Ok(Json(ClosingPreview {
        from,
        through,
        approved_count: sums.iter().map(|sum| sum.transaction_count).sum(),
        totals: sums.into_iter().map(build_currency_totals).collect(),
        unresolved_counts,
    }))
}

fn build_currency_totals(sum: CurrencySum) -> CurrencyTotals {
    CurrencyTotals {
        totals: Totals::new(sum.income_minor, sum.expense_minor),
        currency: sum.currency,
        currency_exponent: sum.currency_exponent,
    }
}
