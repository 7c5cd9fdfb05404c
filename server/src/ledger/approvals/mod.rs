mod bulk_review;
pub mod models;
pub mod queries;
pub mod routes;
