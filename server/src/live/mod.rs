//! Live updates: a change travels through PostgreSQL's NOTIFY to every server instance,
//! and from there to the WebSockets of the users who may read it.

mod change;

pub use change::{Change, notify};
