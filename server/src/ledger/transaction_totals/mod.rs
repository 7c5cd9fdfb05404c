mod models;
mod queries;
pub mod routes;
