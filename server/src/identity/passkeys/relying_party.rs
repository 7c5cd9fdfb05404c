use std::time::Duration;

use base64::prelude::{BASE64_URL_SAFE_NO_PAD, Engine};
use url::Url;
use webauthn_rs::{Webauthn, WebauthnBuilder};

use crate::config::{CertificateFingerprint, Config, HttpUrl};

pub const CHALLENGE_LIFETIME: Duration = Duration::from_mins(5);

/// Returns `None` if the host of `PUBLIC_URL` is an IP address, which WebAuthn does not permit.
pub fn build_relying_party(config: &Config) -> anyhow::Result<Option<Webauthn>> {
    let HttpUrl(public_url) = &config.public_url;
    let Some(domain) = public_url.domain() else {
        tracing::warn!("passkeys are disabled because PUBLIC_URL has no domain name");
        return Ok(None);
    };

    // iOS reports the domain as the app's origin, without the port of `PUBLIC_URL`.
    let ios_origin = Url::parse(&format!("https://{domain}"))?;
    let mut builder = WebauthnBuilder::new(domain, public_url)?
        .rp_name("Ledgerline")
        .timeout(CHALLENGE_LIFETIME)
        .append_allowed_origin(&ios_origin);
    for CertificateFingerprint(digest) in &config.android_certificate_fingerprints {
        let key_hash = BASE64_URL_SAFE_NO_PAD.encode(digest);
        let android_origin = Url::parse(&format!("android:apk-key-hash:{key_hash}"))?;
        builder = builder.append_allowed_origin(&android_origin);
    }
    for HttpUrl(origin) in &config.passkey_allowed_origins {
        builder = builder.append_allowed_origin(origin);
    }
    Ok(Some(builder.build()?))
}
