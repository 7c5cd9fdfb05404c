pub mod models;
pub mod queries;
pub(super) mod routes;
pub mod validation;
