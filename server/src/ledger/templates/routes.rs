use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::models::TransactionTemplate;
use super::queries;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::identity::CurrentUser;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(list_transaction_templates))
}

/// Lists up to six of the caller's most frequent recent transactions.
#[utoipa::path(
    get,
    path = "/transaction-templates",
    tag = "transactions",
    responses((status = OK, body = Vec<TransactionTemplate>)),
)]
async fn list_transaction_templates(
    State(state): State<AppState>,
    user: CurrentUser,
) -> ApiResult<Json<Vec<TransactionTemplate>>> {
    Ok(Json(
        queries::list_templates(&state.get_pool(), user.id).await?,
    ))
}
