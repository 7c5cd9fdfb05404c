//! Account deletion: a user requests it, and an admin completes it by anonymizing them.

mod models;
mod queries;
pub mod routes;
