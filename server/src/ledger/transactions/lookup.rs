//! Reads the transactions that live messages have named.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::filter::can_access_transaction;
use super::models::{PossibleDuplicate, Transaction};
use super::queries::{build_select_query, find_possible_duplicates};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Query};
use crate::identity::CurrentUser;
use crate::live::MAX_NAMED_RECORD_COUNT;
use crate::state::AppState;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct LookupParameters {
    /// 1 to 100 transaction ids, separated by commas.
    ids: String,
}

/// A transaction with every field that any list shows.
#[derive(Serialize, ToSchema)]
struct TransactionRecord {
    #[serde(flatten)]
    transaction: Transaction,
    /// Always `null` for staff.
    #[schema(required)]
    possible_duplicate: Option<PossibleDuplicate>,
}

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(look_up_transactions))
}

/// Returns those of the transactions `ids` that the user may read, deleted ones included.
#[utoipa::path(
    get,
    path = "/transaction-lookup",
    tag = "transactions",
    params(LookupParameters),
    responses((status = OK, body = Vec<TransactionRecord>)),
)]
async fn look_up_transactions(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(parameters): Query<LookupParameters>,
) -> ApiResult<Json<Vec<TransactionRecord>>> {
    let ids = parse_ids(&parameters.ids)?;
    let mut connection = state.pool.acquire().await?;
    let mut query = build_select_query();
    query.push(" WHERE id = ANY(").push_bind(&ids);
    query.push(") ORDER BY number");
    let transactions: Vec<Transaction> = query.build_query_as().fetch_all(&mut *connection).await?;
    let mut duplicates = if user.is_admin() {
        find_possible_duplicates(&mut connection, &ids).await?
    } else {
        Default::default()
    };

    let records = transactions
        .into_iter()
        .filter(|transaction| can_access_transaction(&user, transaction.created_by))
        .map(|transaction| TransactionRecord {
            possible_duplicate: duplicates.remove(&transaction.id),
            transaction,
        });
    Ok(Json(records.collect()))
}

fn parse_ids(text: &str) -> ApiResult<Vec<Uuid>> {
    let ids: Result<Vec<Uuid>, _> = text.split(',').map(Uuid::parse_str).collect();
    ids.ok()
        .filter(|ids| ids.len() <= MAX_NAMED_RECORD_COUNT)
        .ok_or_else(|| {
            let message =
                format!("ids must be 1 to {MAX_NAMED_RECORD_COUNT} comma-separated UUIDs");
            ApiError::invalid_value("ids", message)
        })
}
