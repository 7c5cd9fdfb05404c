//! Account deletion: a user requests it, and an admin completes it by anonymizing them.
//! An admin can also anonymize a deactivated user without a request.

mod models;
pub mod queries;
pub mod routes;
