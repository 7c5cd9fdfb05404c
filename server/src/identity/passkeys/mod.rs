//! Passkeys (WebAuthn discoverable credentials).

pub mod association;
pub mod ceremonies;
mod models;
pub mod queries;
pub mod relying_party;
pub mod routes;
