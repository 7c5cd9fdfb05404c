use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::TransactionTotals;
use super::queries::{self, StatusSum};
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::identity::CurrentUser;
use crate::ledger::currencies::load_exponent;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::transactions::filter::{FilterParameters, TransactionFilter};
use crate::ledger::transactions::models::TransactionStatus::{Approved, Pending};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_transaction_totals))
}

/// Totals, in one currency, the transactions that `GET /transactions` lists for the same filters.
#[utoipa::path(
    get,
    path = "/transaction-totals",
    tag = "transactions",
    params(FilterParameters),
    responses((status = OK, body = TransactionTotals)),
)]
async fn get_transaction_totals(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(parameters): Query<FilterParameters>,
) -> ApiResult<Json<TransactionTotals>> {
    let (currency, currency_exponent) = match &parameters.currency {
        Some(code) => (code.clone(), load_exponent(&state.get_pool(), code).await?),
        None => {
            let settings = load_settings(&state.get_pool()).await?;
            (settings.currency, settings.currency_exponent)
        }
    };
    let filter = TransactionFilter::parse(&state.get_pool(), &user, parameters).await?;
    let sums = queries::sum_by_status(&state.get_pool(), &filter).await?;
    Ok(Json(build_totals(&sums, currency, currency_exponent)))
}

fn build_totals(sums: &[StatusSum], currency: String, currency_exponent: i16) -> TransactionTotals {
    let get_totals_and_count = |status| {
        sums.iter()
            .find(|sum| sum.currency == currency && sum.status == status)
            .map(|sum| (sum.get_totals(), sum.transaction_count))
            .unwrap_or_default()
    };
    let (totals, approved_count) = get_totals_and_count(Approved);
    let (pending, pending_count) = get_totals_and_count(Pending);
    let mut other_currencies: Vec<String> = sums
        .iter()
        .map(|sum| sum.currency.clone())
        .filter(|code| *code != currency)
        .collect();
    other_currencies.dedup();
    TransactionTotals {
        totals,
        approved_count,
        pending,
        pending_count,
        currency,
        currency_exponent,
        other_currencies,
    }
}
