//! The files through which iOS and Android let the app use this domain's passkeys.

use axum::extract::State;
use serde_json::{Value, json};
use utoipa_axum::{router::OpenApiRouter, routes};

use crate::config::CertificateFingerprint;
use crate::extract::Json;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(get_apple_association))
        .routes(routes!(get_android_association))
}

/// Returns the iOS app's id, or none if `APPLE_APP_ID` is not set.
#[utoipa::path(
    get,
    path = "/.well-known/apple-app-site-association",
    tag = "passkeys",
    security(()),
    responses((status = OK, body = Value)),
)]
async fn get_apple_association(State(state): State<AppState>) -> Json<Value> {
    Json(json!({"webcredentials": {"apps": state.config.apple_app_id.as_slice()}}))
}

/// Returns the Android app's statement, or none if `ANDROID_PACKAGE_NAME` is not set.
#[utoipa::path(
    get,
    path = "/.well-known/assetlinks.json",
    tag = "passkeys",
    security(()),
    responses((status = OK, body = Value)),
)]
async fn get_android_association(State(state): State<AppState>) -> Json<Value> {
    let Some(package_name) = &state.config.android_package_name else {
        return Json(json!([]));
    };
    let certificates = state.config.android_certificate_fingerprints.iter();
    let fingerprints: Vec<String> = certificates.map(format_fingerprint).collect();
    Json(json!([{
        "relation": [
            "delegate_permission/common.get_login_creds",
            "delegate_permission/common.handle_all_urls",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": package_name,
            "sha256_cert_fingerprints": fingerprints,
        },
    }]))
}

fn format_fingerprint(CertificateFingerprint(digest): &CertificateFingerprint) -> String {
    digest.map(|byte| format!("{byte:02X}")).join(":")
}
