//! The order that admins give to categories and payment methods.

use std::collections::HashSet;

use sqlx::{PgConnection, QueryBuilder};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// Returns `requested_ids`, followed by the rest of `current_ids`.
pub fn parse_order(
    field: &str,
    requested_ids: &[Uuid],
    current_ids: impl Iterator<Item = Uuid>,
) -> ApiResult<Vec<Uuid>> {
    let requested_set: HashSet<&Uuid> = requested_ids.iter().collect();
    let (matched_ids, other_ids): (Vec<Uuid>, Vec<Uuid>) =
        current_ids.partition(|id| requested_set.contains(id));
    if requested_ids.is_empty() || matched_ids.len() != requested_ids.len() {
        let message = format!("{field} must be one or more distinct ids from the same list");
        return Err(ApiError::invalid_value(field, message));
    }
    Ok([requested_ids, &other_ids].concat())
}

/// Sets `sort` to 1, 2, ... in the order of `ids`.
pub async fn save_order(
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
