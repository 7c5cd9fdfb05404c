mod models;
mod queries;
pub mod routes;
pub mod sweep;
mod thumbnail;
pub mod verification;
