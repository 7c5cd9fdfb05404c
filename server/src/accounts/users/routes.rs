use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::User;
use super::queries;
use crate::accounts::CurrentUser;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_profile))
}

/// Returns the caller.
#[utoipa::path(get, path = "/me", responses((status = OK, body = User)))]
async fn get_profile(State(state): State<AppState>, caller: CurrentUser) -> ApiResult<Json<User>> {
    Ok(Json(queries::get_user(&state.pool, caller.id).await?))
}
