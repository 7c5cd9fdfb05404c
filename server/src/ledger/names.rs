//! The rules that category names and payment method names share.

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::validation::parse_name;

pub const MAX_NAME_LENGTH: usize = 40;

pub fn parse_record_name(name: &str) -> ApiResult<String> {
    parse_name("name", name, MAX_NAME_LENGTH)
}

/// Reports a violation of a table's unique name index as `name_taken`.
pub fn map_name_conflict(error: sqlx::Error) -> ApiError {
    match error.as_database_error() {
        Some(database_error) if database_error.is_unique_violation() => ApiError::validation(
            ErrorCode::NameTaken,
            "name",
            "name is already in use, ignoring case and including archived records",
        ),
        _ => error.into(),
    }
}
