use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::prelude::PublicKeyCredential;

use crate::error::ApiResult;
use crate::identity::users::models::User;
use crate::validation::parse_optional_text;

const REMEMBERED_SESSION_LIFETIME: TimeDelta = TimeDelta::days(30);
const DEFAULT_SESSION_LIFETIME: TimeDelta = TimeDelta::hours(24);
const MAX_DEVICE_NAME_LENGTH: usize = 200;

#[derive(Deserialize, ToSchema)]
#[serde(
    untagged,
    expecting = "expected email and password, or challenge_id and credential"
)]
pub enum LoginRequest {
    Password(PasswordLogin),
    Passkey(PasskeyLogin),
}

#[derive(Deserialize, ToSchema)]
pub struct PasswordLogin {
    pub email: String,
    pub password: String,
    #[serde(default)]
    pub remember_me: bool,
    #[schema(nullable = false)]
    pub device_name: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct PasskeyLogin {
    pub challenge_id: Uuid,
    /// The WebAuthn assertion.
    #[schema(value_type = Value)]
    pub credential: Box<PublicKeyCredential>,
    #[serde(default)]
    pub remember_me: bool,
    #[schema(nullable = false)]
    pub device_name: Option<String>,
}

#[derive(Deserialize, ToSchema)]
pub struct RefreshTokenRequest {
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
pub struct SessionTokens {
    pub access_token: String,
    pub refresh_token: String,
    pub user: User,
}

#[derive(Serialize, ToSchema)]
pub struct DeviceSession {
    pub id: Uuid,
    #[schema(required)]
    pub device_name: Option<String>,
    pub is_current: bool,
    pub created_at: DateTime<Utc>,
    /// The time of the latest token refresh.
    pub last_used_at: DateTime<Utc>,
}

/// A session to insert, with its newly generated refresh token.
pub struct NewSession {
    pub refresh_token: String,
    pub device_name: Option<String>,
    pub expires_at: DateTime<Utc>,
}

impl NewSession {
    pub fn new(
        remember_me: bool,
        device_name: Option<&str>,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let lifetime = if remember_me {
            REMEMBERED_SESSION_LIFETIME
        } else {
            DEFAULT_SESSION_LIFETIME
        };
        Ok(Self {
            refresh_token: hex::encode(rand::random::<[u8; 32]>()),
            device_name: parse_optional_text("device_name", device_name, MAX_DEVICE_NAME_LENGTH)?,
            expires_at: now + lifetime,
        })
    }
}
