//! Receives notifications on one database connection and broadcasts them to the WebSockets.

use std::collections::VecDeque;
use std::sync::{Mutex, MutexGuard, PoisonError};
use std::time::{Duration, Instant};

use sqlx::postgres::PgListener;
use sqlx::{Executor, PgPool};
use tokio::sync::broadcast;
use tokio::time::timeout;

use super::change::{Audience, Change, NOTIFICATION_CHANNEL};
use super::messages::{LiveMessage, LiveTopic};
use crate::database::{build_listener_pool, run_with_timeout};
use crate::identity::CurrentUser;
use crate::state::AppState;

const BROADCAST_CAPACITY: usize = 256;
const HISTORY_CAPACITY: usize = 256;
const RECONNECT_DELAY: Duration = Duration::from_millis(500);
const KEEPALIVE_INTERVAL: Duration = Duration::from_secs(10);
const KEEPALIVE_TIMEOUT: Duration = Duration::from_secs(5);

#[derive(Clone)]
pub enum LiveEvent {
    Changed(Change),
    /// Notifications were missed, so any data may have changed.
    Gap,
}

impl LiveEvent {
    /// Returns `None` if the event concerns nothing that `viewer` may read.
    pub fn build_message(&self, viewer: CurrentUser) -> Option<LiveMessage> {
        let topics = self.get_topics(viewer);
        if topics.is_empty() {
            return None;
        }
        let records = match self {
            Self::Changed(change) => change.list_records(),
            Self::Gap => vec![],
        };
        Some(LiveMessage::Changed { topics, records })
    }

    fn get_topics(&self, viewer: CurrentUser) -> Vec<LiveTopic> {
        match self {
            Self::Changed(change) => change.get_topics(viewer),
            Self::Gap => [
                Change::Transactions {
                    created_by: viewer.id,
                },
                Change::from_students(Audience::AllUsers, Vec::new()),
                Change::Categories,
                Change::PaymentMethods,
                Change::Settings,
                Change::MoneyAccount {
                    user_id: Some(viewer.id),
                },
                Change::User { user_id: viewer.id },
                Change::RecurringTransactions,
            ]
            .map(|change| change.get_topics(viewer))
            .concat(),
        }
    }

    pub fn affects_access(&self, viewer: CurrentUser) -> bool {
        match self {
            Self::Changed(change) => change.affects_access(viewer),
            Self::Gap => true,
        }
    }
}

pub struct LiveHub {
    sender: broadcast::Sender<LiveEvent>,
    /// The latest events, oldest first.
    history: Mutex<VecDeque<(Instant, LiveEvent)>>,
}

impl Default for LiveHub {
    fn default() -> Self {
        Self {
            sender: broadcast::Sender::new(BROADCAST_CAPACITY),
            history: Mutex::default(),
        }
    }
}

impl LiveHub {
    pub fn subscribe(&self) -> broadcast::Receiver<LiveEvent> {
        self.sender.subscribe()
    }

    /// Tells `viewer` for how long nothing has changed, which spares a refetch after connecting.
    pub fn build_ready_message(&self, viewer: CurrentUser) -> LiveMessage {
        let history = self.lock_history();
        let duration = history
            .iter()
            .rfind(|(_, event)| !event.get_topics(viewer).is_empty())
            .or(history.front())
            .map_or(Duration::ZERO, |(instant, _)| instant.elapsed());
        LiveMessage::Ready {
            unchanged_ms: duration.as_millis().try_into().unwrap_or(u32::MAX),
        }
    }

    fn lock_history(&self) -> MutexGuard<'_, VecDeque<(Instant, LiveEvent)>> {
        self.history.lock().unwrap_or_else(PoisonError::into_inner)
    }

    fn publish_event(&self, event: LiveEvent) {
        let mut history = self.lock_history();
        if history.len() == HISTORY_CAPACITY {
            history.pop_front();
        }
        history.push_back((Instant::now(), event.clone()));
        // Sending fails only when no WebSocket is connected.
        self.sender.send(event).ok();
    }
}

/// Returns once the listener is subscribed. It then runs, and reconnects, until shutdown.
pub async fn start_listener(state: &AppState) -> sqlx::Result<()> {
    let listener = connect_listener(&state.get_pool()).await?;
    // Changes before this point are unknown to the history.
    state.live_hub.publish_event(LiveEvent::Gap);
    state.spawn_until_shutdown(run_listener(state.clone(), listener));
    Ok(())
}

async fn run_listener(state: AppState, mut listener: PgListener) {
    loop {
        match receive_change(&mut listener).await {
            Ok(change) => state.live_hub.publish_event(LiveEvent::Changed(change)),
            Err(error) => {
                tracing::warn!(%error, "the notification listener failed");
                drop(listener);
                listener = reconnect_listener(&state.get_pool()).await;
                state.live_hub.publish_event(LiveEvent::Gap);
            }
        }
    }
}

async fn receive_change(listener: &mut PgListener) -> anyhow::Result<Change> {
    loop {
        // `recv` would reconnect silently and hide the gap; `try_recv` reports it.
        match timeout(KEEPALIVE_INTERVAL, listener.try_recv()).await {
            Ok(Ok(Some(notification))) => return Ok(serde_json::from_str(notification.payload())?),
            Ok(Ok(None)) => anyhow::bail!("the connection was closed"),
            Ok(Err(error)) => return Err(error.into()),
            // Only traffic reveals a connection that the network dropped without closing it.
            Err(_) => run_with_timeout(KEEPALIVE_TIMEOUT, listener.execute("SELECT 1")).await?,
        };
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(&build_listener_pool(pool)).await?;
    listener.eager_reconnect(false);
    listener.listen(NOTIFICATION_CHANNEL).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!(%error, "cannot reconnect the notification listener"),
        }
    }
}
