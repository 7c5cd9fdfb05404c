//! The history of changes to a transaction's values and attachments, in any status.

use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use sqlx::PgConnection;
use sqlx::types::Json;
use utoipa::ToSchema;
use uuid::Uuid;

// Stored as JSON in `transaction_edits`, so a new field needs `#[serde(default)]`.
#[derive(Serialize, Deserialize, ToSchema)]
pub struct FieldChange {
    /// A field of the transaction, or `attachment`, whose values are an id and `null`.
    pub field: String,
    pub from: Value,
    pub to: Value,
}

impl FieldChange {
    pub fn new<T: Serialize>(field: &str, from: T, to: T) -> Self {
        Self {
            field: field.trim_start_matches("r#").to_owned(),
            from: json!(from),
            to: json!(to),
        }
    }

    pub fn from_added_attachment(id: Uuid) -> Self {
        Self::new("attachment", None, Some(id))
    }

    pub fn from_removed_attachment(id: Uuid) -> Self {
        Self::new("attachment", Some(id), None)
    }
}

#[derive(Serialize, Deserialize, ToSchema)]
pub struct TransactionEdit {
    actor_id: Uuid,
    actor_name: String,
    at: DateTime<Utc>,
    changes: Vec<FieldChange>,
}

/// Records `changes` under the locked transaction's latest status event. Ignores an empty list.
pub async fn record_edit(
    connection: &mut PgConnection,
    transaction_id: Uuid,
    actor_id: Uuid,
    changes: &[FieldChange],
) -> sqlx::Result<()> {
    if changes.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO transaction_edits (status_event_id, actor_id, changes)
        SELECT id, $2, $3 FROM status_events WHERE transaction_id = $1
        ORDER BY sequence_number DESC
        LIMIT 1",
        transaction_id,
        actor_id,
        Json(changes) as _,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn has_been_submitted(
    connection: &mut PgConnection,
    transaction_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
            SELECT FROM status_events WHERE transaction_id = $1 AND to_status <> 'draft'
        ) AS "exists!""#,
        transaction_id,
    )
    .fetch_one(connection)
    .await
}
