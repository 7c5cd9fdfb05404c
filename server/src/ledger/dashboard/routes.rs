use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::models::Dashboard;
use super::queries;
use crate::accounts::CurrentUser;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::ledger::periods::ReportPeriod;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::totals::{TotalsScope, find_exclusions, sum_totals};
use crate::ledger::transactions::filter::get_creator_restriction;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_dashboard))
}

/// Get this month's totals, today's transactions and the most recent ones. Staff get their own.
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
    let mut connection = state.pool.acquire().await?;
    let settings = load_settings(&mut *connection).await?;
    let today = settings.get_today();
    let created_by = get_creator_restriction(&user);
    let month = TotalsScope {
        range: ReportPeriod::Month.get_range(today),
        currency: &settings.currency,
        created_by,
    };

    let totals = sum_totals(&mut *connection, month).await?;
    let exclusions = find_exclusions(&mut *connection, month).await?;
    let counts = queries::count_transactions(&mut connection, &user, today).await?;
    let today_transactions =
        queries::list_transactions_on_date(&mut connection, today, created_by).await?;
    let recent_transactions =
        queries::list_recent_transactions(&mut connection, created_by).await?;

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
