//! The uses of `JWT_SECRET`: access tokens and keyed hashes.

use chrono::{DateTime, TimeDelta, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const ALGORITHM: Algorithm = Algorithm::HS256;

#[derive(Serialize, Deserialize)]
struct Claims {
    /// The session id.
    sid: Uuid,
    /// The expiry, in seconds since the Unix epoch.
    exp: i64,
}

pub struct SigningKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    hmac: Hmac<Sha256>,
}

impl SigningKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(ALGORITHM);
        // The library would compare `exp` with the system time instead of the injected clock.
        validation.validate_exp = false;
        // A distinct key, so that a stored hash is never a valid token signature.
        let hash_key = format!("keyed-hash:{secret}");
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
            hmac: Hmac::new_from_slice(hash_key.as_bytes())?,
        })
    }

    pub fn sign_access_token(&self, session_id: Uuid, now: DateTime<Utc>) -> ApiResult<String> {
        let claims = Claims {
            sid: session_id,
            exp: (now + ACCESS_TOKEN_LIFETIME).timestamp(),
        };
        jsonwebtoken::encode(&Header::new(ALGORITHM), &claims, &self.encoding_key)
            .map_err(ApiError::internal)
    }

    /// Returns the id of the token's session.
    pub fn verify_access_token(&self, token: &str, now: DateTime<Utc>) -> ApiResult<Uuid> {
        jsonwebtoken::decode::<Claims>(token, &self.decoding_key, &self.validation)
            .ok()
            .filter(|token| token.claims.exp >= now.timestamp())
            .map(|token| token.claims.sid)
            .ok_or(ApiError::Unauthorized)
    }

    /// Hashes a low-entropy value, which brute force would recover from an unkeyed hash.
    pub fn compute_keyed_hash(&self, value: &str) -> Vec<u8> {
        let hmac = self.hmac.clone().chain_update(value);
        hmac.finalize().into_bytes().to_vec()
    }
}
