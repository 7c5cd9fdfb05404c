use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::breakdowns::{
    build_buckets, build_category_totals, build_payment_method_totals, build_person_totals,
    sum_buckets,
};
use super::models::{Report, ReportParameters};
use super::queries;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::identity::CurrentUser;
use crate::ledger::currencies::load_exponent;
use crate::ledger::dates::check_query_date;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::totals::find_exclusions;
use crate::ledger::transactions::filter::TransactionFilter;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_report))
}

/// Returns a period's approved totals in one currency. Staff get those of their own transactions.
#[utoipa::path(
    get,
    path = "/reports",
    tag = "reports",
    params(ReportParameters),
    responses((status = OK, body = Report)),
)]
async fn get_report(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(parameters): Query<ReportParameters>,
) -> ApiResult<Json<Report>> {
    let pool = state.get_pool();
    let settings = load_settings(&pool).await?;
    let today = settings.get_today(state.clock.now());
    let start = parameters.start.unwrap_or(today);
    check_query_date("start", start)?;
    let (currency, currency_exponent) = match &parameters.currency {
        Some(code) => (code, load_exponent(&pool, code).await?),
        None => (&settings.currency, settings.currency_exponent),
    };
    let period = parameters.period;
    let year_start = settings.fiscal_year_start_month;
    let range = period.get_range(start, year_start);
    let filter = TransactionFilter::new(&user).with_date_range(range);
    let previous_range = period.get_comparison_range(start, today, year_start);

    let (sums, previous, exclusions) = tokio::try_join!(
        queries::sum_by_group(&pool, &filter, currency),
        queries::find_comparison_totals(&pool, &user, previous_range, currency),
        find_exclusions(&pool, &filter, currency),
    )?;
    let buckets = build_buckets(&sums, range, period.get_bucket_period(), year_start);
    let people = if user.is_admin() {
        build_person_totals(&sums)
    } else {
        Vec::new()
    };

    Ok(Json(Report {
        totals: sum_buckets(&buckets),
        period,
        from: range.from,
        to: range.to,
        previous,
        previous_from: previous_range.from,
        previous_to: previous_range.to,
        currency: currency.clone(),
        currency_exponent,
        other_currencies: exclusions.other_currencies,
        buckets,
        categories: build_category_totals(&sums),
        payment_methods: build_payment_method_totals(&sums),
        people,
        pending_count: exclusions.pending_count,
    }))
}
