//! Students, their fees and their balances.

pub mod adjustments;
pub mod changes;
pub mod creation;
pub mod enrollments;
mod fee_changes;
pub mod models;
pub mod queries;
mod routes;
mod statement;
mod unsubmitted;
mod writes;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    routes::build_router()
        .merge(adjustments::routes::build_router())
        .merge(enrollments::routes::build_router())
        .merge(fee_changes::build_router())
        .merge(statement::build_router())
}
