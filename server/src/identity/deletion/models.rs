use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "deletion_state", rename_all = "snake_case")]
pub enum DeletionState {
    Open,
    Done,
}

#[derive(Serialize, ToSchema)]
pub struct DeletionRequest {
    pub id: Uuid,
    pub user_id: Uuid,
    pub display_name: String,
    /// Null once the request is done.
    #[schema(required)]
    pub email: Option<String>,
    pub requested_at: DateTime<Utc>,
    pub state: DeletionState,
}

#[derive(Deserialize, ToSchema)]
pub struct DeletionStatesRequest {
    /// The users whose data the device stores.
    pub user_ids: Vec<Uuid>,
    #[schema(nullable = false)]
    pub device_id: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct UserDeletionState {
    pub user_id: Uuid,
    pub state: DeletionState,
}
