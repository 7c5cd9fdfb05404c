//! Reads the transactions that live messages have named.

use std::collections::HashMap;

use axum::extract::State;
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::filter::can_access_transaction;
use super::models::{Attachment, PossibleDuplicate, Transaction};
use super::queries::{build_select_query, find_possible_duplicates};
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::identity::CurrentUser;
use crate::ledger::lookup_parameters::LookupParameters;
use crate::state::AppState;

/// A transaction with every field that any list shows.
#[derive(Serialize, ToSchema)]
pub struct TransactionRecord {
    #[serde(flatten)]
    transaction: Transaction,
    attachments: Vec<Attachment>,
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
    let ids = parameters.parse_ids()?;
    let mut connection = state.get_pool().acquire().await?;
    let mut query = build_select_query();
    query.push(" WHERE id = ANY(").push_bind(&ids);
    query.push(") ORDER BY number");
    let mut transactions: Vec<Transaction> =
        query.build_query_as().fetch_all(&mut *connection).await?;
    transactions.retain(|transaction| can_access_transaction(&user, transaction.created_by));
    let records = load_records(&mut connection, &user, transactions).await?;
    Ok(Json(records))
}

/// Adds the fields that are not columns of `transactions`.
pub async fn load_records(
    connection: &mut PgConnection,
    user: &CurrentUser,
    transactions: Vec<Transaction>,
) -> sqlx::Result<Vec<TransactionRecord>> {
    let ids: Vec<Uuid> = transactions.iter().map(|item| item.id).collect();
    let mut duplicates = if user.is_admin() {
        find_possible_duplicates(connection, &ids).await?
    } else {
        HashMap::new()
    };
    let mut attachments = list_attachments_by_transaction(connection, &transactions).await?;
    let records = transactions
        .into_iter()
        .map(|transaction| TransactionRecord {
            attachments: attachments.remove(&transaction.id).unwrap_or_default(),
            possible_duplicate: duplicates.remove(&transaction.id),
            transaction,
        });
    Ok(records.collect())
}

/// Maps the id of each transaction that has attachments to them, in upload order.
async fn list_attachments_by_transaction(
    connection: &mut PgConnection,
    transactions: &[Transaction],
) -> sqlx::Result<HashMap<Uuid, Vec<Attachment>>> {
    let ids: Vec<Uuid> = transactions
        .iter()
        .filter(|transaction| transaction.attachment_count > 0)
        .map(|transaction| transaction.id)
        .collect();
    let mut attachments: HashMap<Uuid, Vec<Attachment>> = HashMap::new();
    if ids.is_empty() {
        return Ok(attachments);
    }
    let rows = sqlx::query!(
        "SELECT transaction_id, id, media_public_id, mime, bytes
        FROM attachments
        WHERE transaction_id = ANY($1)
        ORDER BY created_at",
        &ids,
    )
    .fetch_all(connection)
    .await?;
    for row in rows {
        let attachment = Attachment {
            id: row.id,
            media_public_id: row.media_public_id,
            mime: row.mime,
            bytes: row.bytes,
        };
        attachments
            .entry(row.transaction_id)
            .or_default()
            .push(attachment);
    }
    Ok(attachments)
}
