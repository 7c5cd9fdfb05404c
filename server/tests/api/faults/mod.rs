//! The server under failures of its process, its database and its disk.

mod database_outage;
mod database_proxy;
mod process_kill;
mod server_process;
mod unwritable_storage;
