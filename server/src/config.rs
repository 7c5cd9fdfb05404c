//! Configuration from environment variables; see docs/configuration.md.

use std::collections::HashMap;
use std::ffi::OsString;
use std::fmt::Display;
use std::net::SocketAddr;
use std::num::NonZeroU16;
use std::path::PathBuf;
use std::str::FromStr;
use std::time::Duration;

use anyhow::{Context, anyhow, ensure};
use hex::FromHex;
use lettre::message::Mailbox;
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;
pub const DEFAULT_REQUEST_TIMEOUT: Duration = Duration::from_secs(5);
const DEFAULT_IDLE_TIMEOUT: Duration = Duration::from_mins(1);

// Not `Debug`: `jwt_secret` and `smtp_url` must never reach a log.
pub struct Config {
    pub listen_address: SocketAddr,
    pub public_url: HttpUrl,
    pub jwt_secret: String,
    pub media_directory: PathBuf,
    pub smtp_url: String,
    pub mail_from: Mailbox,
    pub support_email: Mailbox,
    pub request_timeout: Duration,
    /// The time that a client has to send a request's headers, or to read more of a response.
    pub idle_timeout: Duration,
    pub cors_allowed_origins: Vec<HttpUrl>,
    pub passkey_allowed_origins: Vec<HttpUrl>,
    pub apple_app_id: Option<String>,
    pub android_package_name: Option<String>,
    pub android_certificate_fingerprints: Vec<CertificateFingerprint>,
}

impl Config {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        let config = Self {
            listen_address: environment.parse_required("LISTEN_ADDRESS")?,
            public_url: environment.parse_required("PUBLIC_URL")?,
            jwt_secret: environment.parse_required("JWT_SECRET")?,
            media_directory: environment.parse_required("MEDIA_DIRECTORY")?,
            smtp_url: environment.parse_required("SMTP_URL")?,
            mail_from: environment.parse_required("MAIL_FROM")?,
            support_email: environment.parse_required("SUPPORT_EMAIL")?,
            request_timeout: environment.parse_request_timeout()?,
            idle_timeout: environment
                .parse_seconds("IDLE_TIMEOUT_SECONDS", DEFAULT_IDLE_TIMEOUT)?,
            cors_allowed_origins: environment.parse_list("CORS_ALLOWED_ORIGINS")?,
            passkey_allowed_origins: environment.parse_list("PASSKEY_ALLOWED_ORIGINS")?,
            apple_app_id: environment.parse_optional("APPLE_APP_ID")?,
            android_package_name: environment.parse_optional("ANDROID_PACKAGE_NAME")?,
            android_certificate_fingerprints: environment
                .parse_list("ANDROID_CERTIFICATE_FINGERPRINTS")?,
        };
        ensure!(
            config.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must be at least {MIN_JWT_SECRET_BYTES} bytes long"
        );
        ensure!(
            config.android_package_name.is_none()
                == config.android_certificate_fingerprints.is_empty(),
            "ANDROID_PACKAGE_NAME and ANDROID_CERTIFICATE_FINGERPRINTS must be set together"
        );
        Ok(config)
    }
}

/// Environment variables. A blank variable counts as unset, and an error never repeats a value.
pub struct Environment(pub HashMap<OsString, OsString>);

impl Environment {
    pub fn from_process() -> Self {
        Self(std::env::vars_os().collect())
    }

    pub fn parse_required<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<T> {
        self.parse_optional(name)?
            .with_context(|| format!("{name} is not set"))
    }

    pub fn parse_request_timeout(&self) -> anyhow::Result<Duration> {
        self.parse_seconds("REQUEST_TIMEOUT_SECONDS", DEFAULT_REQUEST_TIMEOUT)
    }

    fn parse_seconds(&self, name: &str, default: Duration) -> anyhow::Result<Duration> {
        let seconds = self.parse_optional::<NonZeroU16>(name)?;
        Ok(seconds.map_or(default, |seconds| Duration::from_secs(seconds.get().into())))
    }

    fn parse_optional<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Option<T>> {
        let value = self.get_value(name);
        value.map(|value| parse_variable(name, value)).transpose()
    }

    fn parse_list<T: FromStr<Err: Display>>(&self, name: &str) -> anyhow::Result<Vec<T>> {
        let items = self
            .get_value(name)
            .unwrap_or_default()
            .split_terminator(',');
        items
            .map(|item| parse_variable(name, item.trim()))
            .collect()
    }

    fn get_value(&self, name: &str) -> Option<&str> {
        let value = self.0.get(&OsString::from(name))?.to_str()?.trim();
        (!value.is_empty()).then_some(value)
    }
}

fn parse_variable<T: FromStr<Err: Display>>(name: &str, value: &str) -> anyhow::Result<T> {
    value
        .parse()
        .map_err(|error| anyhow!("{name} is invalid: {error}"))
}

/// An absolute `http` or `https` URL.
pub struct HttpUrl(pub Url);

impl FromStr for HttpUrl {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        match Url::parse(text) {
            Ok(url) if matches!(url.scheme(), "http" | "https") => Ok(Self(url)),
            _ => Err("expected a URL that starts with https:// or http://"),
        }
    }
}

/// The SHA-256 digest of an Android signing certificate.
pub struct CertificateFingerprint(pub [u8; 32]);

impl FromStr for CertificateFingerprint {
    type Err = &'static str;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        FromHex::from_hex(text.replace(':', ""))
            .map(Self)
            .map_err(|_| "expected 32 hexadecimal bytes separated by colons")
    }
}
