//! The Ledgerline HTTP API.

pub mod cli;
pub mod clock;
pub mod config;
mod connection;
pub mod database;
pub mod error;
pub mod extract;
pub mod files;
mod health;
pub mod idempotency;
pub mod identity;
pub mod imports;
mod jobs;
pub mod ledger;
mod legal;
pub mod live;
pub mod mail;
pub mod middleware;
pub mod openapi;
mod pool_watchdog;
pub mod router;
pub mod server;
pub mod stale_state;
pub mod state;
pub mod validation;
