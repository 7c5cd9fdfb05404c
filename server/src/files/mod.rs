//! File uploads and downloads: receipts and exports.

mod attachments;
mod download;
mod exports;
mod media;
pub mod multipart;
pub mod storage;

use std::time::Duration;

use axum::middleware::from_fn_with_state;
use utoipa_axum::router::OpenApiRouter;

use crate::middleware::enforce_transfer_timeout;
use crate::state::AppState;

pub use exports::csv_file::FORMULA_PREFIXES;
pub use exports::missing_receipts::{MISSING_RECEIPT_COUNT_HEADER, MISSING_RECEIPT_NUMBERS_HEADER};
pub use media::sweep::sweep_media;
pub use media::verification::verify_media;

/// The timeout allows for the largest receipt on a slow mobile connection.
pub const TRANSFER_TIMEOUT: Duration = Duration::from_mins(10);

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(attachments::routes::build_router())
        .merge(exports::routes::build_router())
        .merge(exports::students::build_router())
        .merge(media::routes::build_router())
        .merge(crate::imports::build_router())
        .layer(from_fn_with_state(
            TRANSFER_TIMEOUT,
            enforce_transfer_timeout,
        ))
}
