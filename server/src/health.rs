use axum::extract::State;
use axum::response::NoContent;
use sqlx::Connection;
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::error::ApiResult;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(check_health))
}

/// Succeeds when the database responds. Also accepts HEAD.
#[utoipa::path(
    get,
    path = "/health",
    tag = "health",
    security(()),
    responses((status = NO_CONTENT)),
)]
async fn check_health(State(state): State<AppState>) -> ApiResult<NoContent> {
    state.get_pool().acquire().await?.ping().await?;
    Ok(NoContent)
}
