use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::validation::{parse_email, parse_name};

const MAX_DISPLAY_NAME_LENGTH: usize = 80;
pub const ANONYMIZED_DISPLAY_NAME: &str = "Former user";
/// Reverses the characters that follow it, so that one name is displayed as another.
const RIGHT_TO_LEFT_OVERRIDE: char = '\u{202e}';

#[derive(
    Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type, clap::ValueEnum,
)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "user_role", rename_all = "snake_case")]
pub enum Role {
    Staff,
    Admin,
}

#[derive(Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum InvitationState {
    Queued,
    Sent,
    /// The SMTP server permanently rejected the address.
    Failed,
    Expired,
    Accepted,
}

#[derive(Serialize, ToSchema)]
pub struct User {
    pub id: Uuid,
    pub display_name: String,
    pub email: String,
    pub role: Role,
    pub active: bool,
    pub invitation_state: InvitationState,
    #[schema(required)]
    pub deletion_requested_at: Option<DateTime<Utc>>,
    /// The number of open deletion requests that this user can complete; 0 for staff.
    pub open_deletion_count: i64,
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateProfileRequest {
    #[schema(nullable = false)]
    pub display_name: Option<String>,
    /// The name that the user saw. Another current name is a `stale_state` error.
    #[schema(nullable = false)]
    pub expected_display_name: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateUserRequest {
    #[schema(nullable = false)]
    pub role: Option<Role>,
    #[schema(nullable = false)]
    pub active: Option<bool>,
}

/// The validated fields of a user to insert.
pub struct NewUser {
    pub display_name: String,
    pub email: String,
    pub role: Role,
}

impl NewUser {
    pub fn parse(display_name: &str, email: &str, role: Role) -> ApiResult<Self> {
        Ok(Self {
            display_name: parse_display_name(display_name)?,
            email: parse_email(email)?,
            role,
        })
    }
}

pub fn parse_display_name(value: &str) -> ApiResult<String> {
    if value.contains(RIGHT_TO_LEFT_OVERRIDE) {
        return Err(build_unreadable_name_error());
    }
    parse_name("display_name", value, MAX_DISPLAY_NAME_LENGTH)
}

pub fn build_unreadable_name_error() -> ApiError {
    let message = "display_name must have a visible character and no right-to-left override";
    ApiError::validation(ErrorCode::DisplayNameUnreadable, "display_name", message)
}
