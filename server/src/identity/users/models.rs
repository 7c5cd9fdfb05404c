use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::ApiResult;
use crate::validation::{parse_email, parse_name};

const MAX_DISPLAY_NAME_LENGTH: usize = 80;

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
    pub created_at: DateTime<Utc>,
}

#[derive(Deserialize, ToSchema)]
pub struct UpdateProfileRequest {
    pub display_name: String,
}

#[derive(Deserialize, ToSchema)]
pub struct InviteUserRequest {
    pub display_name: String,
    pub email: String,
    pub role: Role,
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
    parse_name("display_name", value, MAX_DISPLAY_NAME_LENGTH)
}
