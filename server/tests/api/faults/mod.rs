//! The server under failures of its process, its database, its disk and its clients.

mod backup;
mod blocked_writes;
mod database_outage;
mod database_proxy;
mod fixtures;
mod http_client;
mod malformed_requests;
mod missing_receipts;
mod process_kill;
mod server_process;
mod socket_limits;
mod stalled_clients;
mod unwritable_storage;
