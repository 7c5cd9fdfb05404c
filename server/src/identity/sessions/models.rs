use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::prelude::PublicKeyCredential;

use crate::error::ApiResult;
use crate::identity::devices::parse_device_id;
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
    #[serde(flatten)]
    pub options: SessionOptions,
}

#[derive(Deserialize, ToSchema)]
pub struct PasskeyLogin {
    pub challenge_id: Uuid,
    /// The WebAuthn assertion.
    #[schema(value_type = Value)]
    pub credential: Box<PublicKeyCredential>,
    #[serde(flatten)]
    pub options: SessionOptions,
}

#[derive(Default, Deserialize, ToSchema)]
pub struct SessionOptions {
    #[serde(default)]
    pub remember_me: bool,
    #[schema(nullable = false)]
    pub device_name: Option<String>,
    /// A random value for each installation. The sign-in replaces that device's earlier session.
    #[schema(nullable = false)]
    pub device_id: Option<String>,
}

/// A client that signs out offline keeps `session_id` for later, because it is not a credential.
#[derive(Deserialize, ToSchema)]
#[serde(untagged, expecting = "expected refresh_token or session_id")]
pub enum LogoutRequest {
    RefreshToken { refresh_token: String },
    SessionId { session_id: Uuid },
}

#[derive(Deserialize, ToSchema)]
pub struct RefreshTokenRequest {
    pub refresh_token: String,
}

#[derive(Serialize, ToSchema)]
pub struct SessionTokens {
    pub access_token: String,
    pub refresh_token: String,
    pub session_id: Uuid,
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
    pub device_id: Option<String>,
    pub expires_at: DateTime<Utc>,
}

impl NewSession {
    pub fn new(options: &SessionOptions, now: DateTime<Utc>) -> ApiResult<Self> {
        let lifetime = if options.remember_me {
            REMEMBERED_SESSION_LIFETIME
        } else {
            DEFAULT_SESSION_LIFETIME
        };
        Ok(Self {
            refresh_token: hex::encode(rand::random::<[u8; 32]>()),
            device_name: parse_optional_text(
                "device_name",
                options.device_name.as_deref(),
                MAX_DEVICE_NAME_LENGTH,
            )?,
            device_id: parse_device_id(options.device_id.as_deref())?,
            expires_at: now + lifetime,
        })
    }
}
