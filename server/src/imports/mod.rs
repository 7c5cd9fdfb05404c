//! Imports of entries and students from a spreadsheet.
//!
//! Only the file and the admin's answers are stored. Each preview and the commit derive a `Plan`
//! from them and from the current ledger.

mod answers;
mod context;
mod entries;
mod file_error;
mod models;
mod plan;
mod preview;
mod queries;
mod questions;
mod reading;
mod roster;
mod routes;
mod skipped_rows;
mod upload_routes;

use utoipa_axum::router::OpenApiRouter;

use crate::state::AppState;

pub use queries::delete_expired_uploads;

pub fn build_router() -> OpenApiRouter<AppState> {
    upload_routes::build_router().merge(routes::build_router())
}
