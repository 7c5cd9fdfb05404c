//! Server operation: configuration, commands, logs, headers and shutdown.

mod command_line;
mod compression;
mod configuration;
mod middleware;
mod shutdown;
