//! Recurring transactions. An occurrence becomes a transaction only when an admin saves it.

mod models;
pub mod occurrences;
pub mod queries;
pub mod routes;
mod schedule;
mod writes;
