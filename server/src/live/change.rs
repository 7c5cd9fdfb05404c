use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::messages::{LiveRecord, LiveTopic};
use crate::identity::CurrentUser;

pub const NOTIFICATION_CHANNEL: &str = "ledgerline_changes";
/// Keeps a notification below PostgreSQL's payload limit of 8,000 bytes.
pub const MAX_NAMED_RECORD_COUNT: usize = 100;

#[derive(Clone, Copy, Debug, Serialize, Deserialize)]
pub struct RecordVersion {
    pub id: Uuid,
    pub version: i32,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Audience {
    AllUsers,
    Admins,
    StaffMember(Uuid),
}

impl Audience {
    fn includes_user(self, user: CurrentUser) -> bool {
        match self {
            Self::AllUsers => true,
            Self::Admins => user.is_admin(),
            Self::StaffMember(id) => user.id == id && !user.is_admin(),
        }
    }
}

/// The data that a database transaction changed.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum Change {
    /// Any number of the creator's transactions.
    Transactions {
        created_by: Uuid,
    },
    /// Built by `from_transactions`, which limits the length of `records`.
    NamedTransactions {
        created_by: Uuid,
        records: Vec<RecordVersion>,
    },
    /// Built by `from_students`. If `records` is empty, any student may have changed.
    Students {
        audience: Audience,
        records: Vec<RecordVersion>,
    },
    Categories,
    PaymentMethods,
    Settings,
    /// An account, its transfers or its checks. `user_id` is `None` for an account of the school.
    MoneyAccount {
        user_id: Option<Uuid>,
    },
    User {
        user_id: Uuid,
    },
    Sessions {
        user_id: Uuid,
    },
    RecurringTransactions,
}

impl Change {
    /// Names `records`, unless there are more than `MAX_NAMED_RECORD_COUNT`.
    pub fn from_transactions(created_by: Uuid, records: Vec<RecordVersion>) -> Self {
        if records.len() > MAX_NAMED_RECORD_COUNT {
            return Self::Transactions { created_by };
        }
        Self::NamedTransactions {
            created_by,
            records,
        }
    }

    /// Names `records`, unless there are more than `MAX_NAMED_RECORD_COUNT`.
    pub fn from_students(audience: Audience, mut records: Vec<RecordVersion>) -> Self {
        if records.len() > MAX_NAMED_RECORD_COUNT {
            records.clear();
        }
        Self::Students { audience, records }
    }

    /// The topics that this change makes stale, among those that `viewer` may read.
    pub fn get_topics(&self, viewer: CurrentUser) -> Vec<LiveTopic> {
        match *self {
            Self::Transactions { created_by } | Self::NamedTransactions { created_by, .. }
                if viewer.is_admin() || viewer.id == created_by =>
            {
                vec![LiveTopic::Transactions]
            }
            Self::Transactions { .. } | Self::NamedTransactions { .. } | Self::Sessions { .. } => {
                vec![]
            }
            Self::Students { audience, .. } if audience.includes_user(viewer) => {
                vec![LiveTopic::Students]
            }
            Self::Students { .. } => vec![],
            Self::Categories => vec![LiveTopic::Categories],
            Self::PaymentMethods => vec![LiveTopic::PaymentMethods],
            Self::Settings => vec![LiveTopic::Settings],
            Self::MoneyAccount { user_id } if viewer.is_admin() || user_id == Some(viewer.id) => {
                vec![LiveTopic::MoneyAccounts]
            }
            Self::MoneyAccount { .. } => vec![],
            Self::User { user_id } => {
                let users = viewer.is_admin().then_some(LiveTopic::Users);
                let profile = (viewer.id == user_id).then_some(LiveTopic::Profile);
                users.into_iter().chain(profile).collect()
            }
            Self::RecurringTransactions if viewer.is_admin() => {
                vec![LiveTopic::RecurringTransactions]
            }
            Self::RecurringTransactions => vec![],
        }
    }

    /// The named records. Only a viewer for whom `get_topics` is not empty may receive them.
    pub fn list_records(&self) -> Vec<LiveRecord> {
        let (topic, records) = match self {
            Self::NamedTransactions { records, .. } => (LiveTopic::Transactions, records),
            Self::Students { records, .. } => (LiveTopic::Students, records),
            _ => return vec![],
        };
        records
            .iter()
            .map(|&RecordVersion { id, version }| LiveRecord { topic, id, version })
            .collect()
    }

    /// Whether this change may have ended the session of `viewer` or altered their role.
    pub fn affects_access(&self, viewer: CurrentUser) -> bool {
        matches!(*self, Self::User { user_id } | Self::Sessions { user_id } if user_id == viewer.id)
    }
}

/// Publishes `change` to every server instance when the database transaction commits.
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
