//! The JSON frames of the `/live` WebSocket.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

/// The client's first frame.
#[derive(Deserialize, ToSchema)]
pub struct LiveAuthentication {
    pub access_token: String,
}

/// A frame from the server.
#[derive(Serialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum LiveMessage {
    Ready {
        /// Nothing that the user may read has changed for at least this many milliseconds.
        unchanged_ms: u32,
    },
    Changed {
        topics: Vec<LiveTopic>,
        /// If a topic has no element here, any of its records may have changed.
        records: Vec<LiveRecord>,
    },
}

/// A changed record, with its version after the change.
#[derive(Serialize, ToSchema)]
pub struct LiveRecord {
    pub topic: LiveTopic,
    pub id: Uuid,
    pub version: i32,
}

/// A group of data that a client may have cached.
#[derive(Clone, Copy, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveTopic {
    Transactions,
    Students,
    Categories,
    PaymentMethods,
    Settings,
    MoneyAccounts,
    Users,
    RecurringTransactions,
    Profile,
}
