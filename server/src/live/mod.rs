//! Live updates: a change travels through PostgreSQL's NOTIFY to every server instance,
//! and from there to the WebSockets of the users who may read it.

mod change;
mod hub;
mod messages;
mod socket;

pub use change::{Change, notify};
pub use hub::{LiveHub, start_listener};
pub use messages::{LiveAuthentication, LiveMessage};
pub use socket::build_router;
