//! The JSON frames of the `/live` WebSocket.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// The client's first frame.
#[derive(Deserialize, ToSchema)]
pub struct LiveAuthentication {
    pub access_token: String,
}

/// A frame from the server.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveMessage {
    Ready,
    Changed { topics: Vec<LiveTopic> },
}

/// A group of cached data that the client should refetch.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveTopic {
    Transactions,
    Categories,
    PaymentMethods,
    Settings,
    Users,
    Profile,
}
