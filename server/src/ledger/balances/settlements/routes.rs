use axum::extract::State;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::Settlement;
use super::queries;
use crate::error::ApiResult;
use crate::extract::{Json, Path};
use crate::identity::AdminUser;
use crate::ledger::balances::accounts::queries::load_account;
use crate::ledger::balances::begin_snapshot;
use crate::ledger::balances::lines::queries::{find_last_actor_name, list_latest_transactions};
use crate::ledger::transactions::models::TransactionStatus::{Draft, Rejected};
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_settlement))
}

/// Explains what a user holds or is owed. `POST /transfers` settles it.
#[utoipa::path(
    get,
    path = "/money-accounts/{id}/settlement",
    tag = "balances",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Settlement)),
)]
async fn get_settlement(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<Settlement>> {
    let mut snapshot = begin_snapshot(&state.get_pool()).await?;
    let account = load_account(&mut snapshot, id).await?;
    // A draft has an account only if it was once submitted.
    let unresolved_transactions =
        list_latest_transactions(&mut snapshot, id, &[Draft, Rejected], None).await?;
    Ok(Json(Settlement {
        breakdown: queries::load_breakdown(&mut snapshot, &account).await?,
        changed_by_name: find_last_actor_name(&mut snapshot, id).await?,
        unresolved_transactions,
        account,
    }))
}
