//! Money accounts, transfers and balance checks.
//!
//! The migration `0012_balances.sql` defines how a balance is derived, and the triggers that give a
//! transaction its account.

pub mod accounts;
pub mod assignment;
pub mod checks;
mod lines;
mod settlements;
pub mod setup;
pub mod totals;
pub mod transfers;
mod validation;

use sqlx::{PgPool, PgTransaction};
use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(accounts::routes::build_router())
        .merge(checks::routes::build_router())
        .merge(lines::routes::build_router())
        .merge(settlements::routes::build_router())
        .merge(totals::routes::build_router())
        .merge(transfers::routes::build_router())
}

/// Makes the figures of a response agree, although several statements read them.
async fn begin_snapshot(pool: &PgPool) -> sqlx::Result<PgTransaction<'static>> {
    pool.begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
        .await
}
