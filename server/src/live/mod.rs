//! Live updates: PostgreSQL's NOTIFY delivers a change to every server instance,
//! which forwards it to the WebSockets of the users who may read it.

mod change;
mod hub;
mod messages;
mod socket;
mod socket_limits;

pub use change::{Audience, Change, MAX_NAMED_RECORD_COUNT, RecordVersion, notify};
pub use hub::{LiveHub, start_listener};
pub use messages::{LiveAuthentication, LiveMessage};
pub use socket::build_router;
pub use socket_limits::SocketLimits;
