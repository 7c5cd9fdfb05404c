//! A correction deletes an approved transaction and creates its replacement.

pub mod models;
pub mod queries;
mod replacement;
pub mod routes;
