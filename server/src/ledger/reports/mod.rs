mod breakdowns;
pub mod models;
mod percentages;
pub mod queries;
pub mod routes;
