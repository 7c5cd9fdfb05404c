use std::time::Duration;

use axum::Router;
use axum::middleware::from_fn_with_state;
use utoipa_axum::router::OpenApiRouter;

use crate::error::ApiError;
use crate::middleware::{add_shared_layers, enforce_request_timeout};
use crate::state::AppState;
use crate::{files, health, identity, ledger, legal, live};

pub fn build_router(state: &AppState) -> Router {
    let router = Router::from(collect_routes(state.config.request_timeout))
        .fallback(async || ApiError::NotFound)
        .method_not_allowed_fallback(async || ApiError::MethodNotAllowed)
        .with_state(state.clone());
    add_shared_layers(router, &state.config)
}

/// Every route, with its OpenAPI description.
pub(crate) fn collect_routes(request_timeout: Duration) -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .merge(identity::build_router())
        .merge(health::build_router())
        .merge(ledger::build_router())
        .merge(legal::build_router())
        .merge(live::build_router())
        .layer(from_fn_with_state(request_timeout, enforce_request_timeout))
        // File transfers set their own, larger limits.
        .merge(files::build_router())
}
