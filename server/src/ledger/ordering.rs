//! The order that admins give to categories and payment methods.

use std::collections::HashSet;

use sqlx::{PgConnection, QueryBuilder};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::stale_state::RecordEdit;

pub struct OrderChange {
    pub table: &'static str,
    /// The request's name for `requested_ids`.
    pub field: &'static str,
    /// The whole list, in its current order.
    pub current_ids: Vec<Uuid>,
    pub requested_ids: Vec<Uuid>,
    /// The elements of `requested_ids`, in the order that the client read.
    pub expected_ids: Option<Vec<Uuid>>,
}

/// Puts `requested_ids` before the rest of `current_ids`. The caller holds the table's lock.
pub async fn apply_order_change(
    connection: &mut PgConnection,
    admin_id: Uuid,
    change: OrderChange,
) -> ApiResult<()> {
    let OrderChange {
        table,
        field,
        current_ids,
        requested_ids,
        expected_ids,
    } = change;
    let requested_set: HashSet<&Uuid> = requested_ids.iter().collect();
    let (matched_ids, other_ids): (Vec<Uuid>, Vec<Uuid>) = current_ids
        .iter()
        .partition(|id| requested_set.contains(id));
    if requested_ids.is_empty() || matched_ids.len() != requested_ids.len() {
        let message = format!("{field} must be one or more distinct ids from the same list");
        return Err(ApiError::invalid_value(field, message));
    }
    let ids = [requested_ids.as_slice(), &other_ids].concat();
    // A list has no id of its own.
    let list_id = current_ids.into_iter().min().unwrap_or_default();
    RecordEdit::new(connection, list_id, admin_id)
        .register_change(field, &matched_ids, &expected_ids, &Some(requested_ids))
        .await?;
    Ok(save_order(connection, table, &ids).await?)
}

/// Sets `sort` to 1, 2, ... in the order of `ids`.
async fn save_order(
    connection: &mut PgConnection,
    table: &'static str,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    let mut query = QueryBuilder::new(format!(
        "UPDATE {table} AS record SET sort = ordered.sort FROM unnest("
    ));
    query.push_bind(ids);
    query.push(") WITH ORDINALITY AS ordered (id, sort) WHERE record.id = ordered.id");
    query.build().execute(connection).await?;
    Ok(())
}
