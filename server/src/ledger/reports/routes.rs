use std::collections::BTreeSet;

use axum::extract::State;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use super::breakdowns::{
    build_buckets, build_category_totals, build_payment_method_totals, sum_buckets,
};
use super::models::{Report, ReportParameters};
use super::queries;
use crate::accounts::CurrentUser;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::ledger::currencies::parse_currency;
use crate::ledger::dates::check_query_date;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::totals::{count_pending, get_currency_totals, sum_by_currency};
use crate::ledger::transactions::filter::get_creator_restriction;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_report))
}

/// Get a period's approved totals in one currency. Staff get those of their own transactions.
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
    let settings = load_settings(&state.pool).await?;
    let currency = parse_currency(parameters.currency.as_ref().unwrap_or(&settings.currency))?;
    let start = parameters.start.unwrap_or_else(|| settings.get_today());
    check_query_date("start", start)?;
    let period = parameters.period;
    let range = period.get_range(start);
    let created_by = get_creator_restriction(&user);

    let (all_sums, previous_sums, pending_count) = tokio::try_join!(
        queries::sum_by_group(&state.pool, range, created_by),
        sum_by_currency(&state.pool, period.get_previous_range(start), created_by),
        count_pending(&state.pool, range, created_by),
    )?;
    let (sums, other_sums): (Vec<_>, Vec<_>) = all_sums
        .into_iter()
        .partition(|sum| sum.currency == currency.code);
    let other_currencies: BTreeSet<String> =
        other_sums.into_iter().map(|sum| sum.currency).collect();
    let buckets = build_buckets(&sums, range, period.get_bucket_period());

    Ok(Json(Report {
        totals: sum_buckets(&buckets),
        period,
        from: range.from,
        to: range.to,
        previous: get_currency_totals(&previous_sums, &currency.code),
        currency: currency.code,
        currency_exponent: currency.exponent,
        other_currencies: other_currencies.into_iter().collect(),
        buckets,
        categories: build_category_totals(&sums),
        payment_methods: build_payment_method_totals(&sums),
        pending_count,
    }))
}
