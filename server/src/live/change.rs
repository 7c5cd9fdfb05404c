use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

pub const NOTIFICATION_CHANNEL: &str = "ledgerline_changes";

/// What a database transaction changed.
#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Change {
    Transactions { created_by: Uuid },
    Categories,
    PaymentMethods,
    Settings,
    User { user_id: Uuid },
    Sessions { user_id: Uuid },
}

/// Announces `change` to every server instance when the connection's transaction commits.
pub async fn notify(connection: &mut PgConnection, change: Change) -> sqlx::Result<()> {
    let payload = serde_json::json!(change).to_string();
    sqlx::query!(
        "SELECT FROM pg_notify($1, $2)",
        NOTIFICATION_CHANNEL,
        payload
    )
    .execute(connection)
    .await?;
    Ok(())
}
