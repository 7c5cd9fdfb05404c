use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::Dashboard;
use super::queries;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::identity::CurrentUser;
use crate::ledger::periods::ReportPeriod;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::totals::{TotalsScope, find_exclusions, sum_totals};
use crate::ledger::transactions::filter::get_creator_restriction;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_dashboard))
}

/// Returns this month's totals, today's transactions and the most recent ones. Staff get their own.
#[utoipa::path(
    get,
    path = "/dashboard",
    tag = "reports",
    responses((status = OK, body = Dashboard)),
)]
async fn get_dashboard(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Dashboard>> {
    let settings = load_settings(&state.pool).await?;
    let today = settings.get_today(state.clock.now());
    let created_by = get_creator_restriction(&user);
    let month = TotalsScope {
        range: ReportPeriod::Month.get_range(today),
        currency: &settings.currency,
        created_by,
    };

    let (totals, exclusions, counts, today_transactions, recent_transactions) = tokio::try_join!(
        sum_totals(&state.pool, month),
        find_exclusions(&state.pool, month),
        queries::count_transactions(&state.pool, &user, today),
        queries::list_transactions_on_date(&state.pool, today, created_by),
        queries::list_recent_transactions(&state.pool, created_by),
    )?;

    Ok(Json(Dashboard {
        totals,
        today,
        other_currencies: exclusions.other_currencies,
        currency: settings.currency,
        currency_exponent: settings.currency_exponent,
        pending_count: counts.pending_count,
        today_count: counts.today_count,
        today_transactions,
        recent_transactions,
    }))
}
