use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::Dashboard;
use super::queries;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::identity::CurrentUser;
use crate::ledger::pagination::PageRequest;
use crate::ledger::periods::ReportPeriod;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::totals::{find_exclusions, sum_totals};
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::queries::list_transactions;
use crate::state::AppState;

const TODAY_PAGE: PageRequest = PageRequest {
    cursor: None,
    limit: 50,
};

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
    let pool = state.get_pool();
    let settings = load_settings(&pool).await?;
    let today = settings.get_today(state.clock.now());
    let build_filter = |period: ReportPeriod| {
        let range = period.get_range(today, settings.fiscal_year_start_month);
        TransactionFilter::new(&user).with_date_range(range)
    };
    let month_filter = build_filter(ReportPeriod::Month);
    let today_filter = build_filter(ReportPeriod::Day);

    let (totals, exclusions, counts, today_page, recent_transactions) = tokio::try_join!(
        sum_totals(&pool, &month_filter, &settings.currency),
        find_exclusions(&pool, &month_filter, &settings.currency),
        queries::count_transactions(&pool, &user, &today_filter),
        list_transactions(&pool, &today_filter, TODAY_PAGE),
        queries::list_recent_transactions(&pool, &user),
    )?;

    Ok(Json(Dashboard {
        totals,
        today,
        other_currencies: exclusions.other_currencies,
        currency: settings.currency,
        currency_exponent: settings.currency_exponent,
        pending_count: counts.pending_count,
        rejected_count: counts.rejected_count,
        today_count: counts.today_count,
        today_transactions: today_page.items,
        recent_transactions,
    }))
}
