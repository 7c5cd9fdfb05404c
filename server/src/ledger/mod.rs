//! The ledger: transactions, reviews, totals and settings.

mod approvals;
pub mod balances;
pub mod categories;
mod closings;
mod corrections;
mod currencies;
mod dashboard;
pub mod dates;
pub mod fiscal_year;
mod lookup_parameters;
pub mod month;
pub mod names;
mod ordering;
pub mod pagination;
mod partial_update;
pub mod payment_methods;
pub mod periods;
mod recurring;
mod reports;
pub mod settings;
pub mod students;
mod templates;
mod totals;
mod transaction_totals;
pub mod transactions;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(approvals::routes::build_router())
        .merge(balances::build_router())
        .merge(categories::routes::build_router())
        .merge(closings::routes::build_router())
        .merge(corrections::routes::build_router())
        .merge(dashboard::routes::build_router())
        .merge(payment_methods::routes::build_router())
        .merge(recurring::routes::build_router())
        .merge(reports::routes::build_router())
        .merge(settings::routes::build_router())
        .merge(students::build_router())
        .merge(templates::routes::build_router())
        .merge(transaction_totals::routes::build_router())
        .merge(transactions::routes::build_router())
        .merge(transactions::lookup::build_router())
}
