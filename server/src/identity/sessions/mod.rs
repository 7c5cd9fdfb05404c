mod login;
pub mod models;
pub mod queries;
pub mod routes;
