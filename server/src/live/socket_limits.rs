//! Limits the open WebSockets of one instance.
//!
//! A full group evicts its oldest socket, so that abandoned sockets cannot keep a new one out.

use std::collections::{HashMap, VecDeque};
use std::sync::Mutex;

use tokio_util::sync::{CancellationToken, DropGuard};
use uuid::Uuid;

const MAX_UNAUTHENTICATED_SOCKETS: usize = 128;
const MAX_SOCKETS_PER_USER: usize = 16;

#[derive(Clone, Copy, PartialEq, Eq, Hash)]
pub enum SocketGroup {
    Unauthenticated,
    User(Uuid),
}

/// Holds a token for each slot, oldest first. The token of a dropped or evicted slot is cancelled.
#[derive(Default)]
pub struct SocketLimits(Mutex<HashMap<SocketGroup, VecDeque<CancellationToken>>>);

/// Counts towards its group's limit until it is dropped or evicted.
pub struct SocketSlot {
    token: CancellationToken,
    _guard: DropGuard,
}

impl SocketLimits {
    pub fn acquire_slot(&self, group: SocketGroup) -> SocketSlot {
        let max_socket_count = match group {
            SocketGroup::Unauthenticated => MAX_UNAUTHENTICATED_SOCKETS,
            SocketGroup::User(_) => MAX_SOCKETS_PER_USER,
        };
        let mut groups = self.0.lock().expect("no holder of the lock panics");
        let tokens = groups.entry(group).or_default();
        tokens.retain(|token| !token.is_cancelled());
        if tokens.len() == max_socket_count
            && let Some(oldest_token) = tokens.pop_front()
        {
            oldest_token.cancel();
        }
        let token = CancellationToken::new();
        tokens.push_back(token.clone());
        SocketSlot {
            _guard: token.clone().drop_guard(),
            token,
        }
    }
}

impl SocketSlot {
    /// Returns `None` if the slot is evicted before `future` completes.
    pub async fn run_until_evicted<T>(self, future: impl Future<Output = T>) -> Option<T> {
        self.token.run_until_cancelled(future).await
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn a_dropped_slot_does_not_count_towards_the_limit() {
        let limits = SocketLimits::default();
        let group = SocketGroup::User(Uuid::nil());
        let oldest_slot = limits.acquire_slot(group);

        for _ in 0..MAX_SOCKETS_PER_USER {
            drop(limits.acquire_slot(group));
        }

        assert!(!oldest_slot.token.is_cancelled());
    }
}
