use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use serde_json::Value;
use utoipa::ToSchema;
use uuid::Uuid;
use webauthn_rs::prelude::RegisterPublicKeyCredential;

#[derive(Serialize, ToSchema)]
pub struct Passkey {
    pub id: Uuid,
    pub name: String,
    pub created_at: DateTime<Utc>,
    #[schema(required)]
    pub last_used_at: Option<DateTime<Utc>>,
}

#[derive(Serialize, ToSchema)]
pub struct PasskeyChallenge {
    pub challenge_id: Uuid,
    /// WebAuthn's `publicKey` options, with binary fields in unpadded base64url.
    pub options: Value,
}

#[derive(Deserialize, ToSchema)]
pub struct RegistrationChallengeRequest {
    pub current_password: String,
}

#[derive(Deserialize, ToSchema)]
pub struct RegisterPasskeyRequest {
    pub challenge_id: Uuid,
    /// The WebAuthn attestation.
    #[schema(value_type = Value)]
    pub credential: RegisterPublicKeyCredential,
    pub name: String,
}
