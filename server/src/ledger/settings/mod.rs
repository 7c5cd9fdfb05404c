pub mod models;
pub mod queries;
pub mod routes;
mod utc_offsets;
