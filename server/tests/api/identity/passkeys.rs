use chrono::TimeDelta;
use ledgerline_server::mail::send_due_mail;
use serde_json::json;
use sqlx::PgPool;

use super::authenticator::{Authenticator, request_challenge};
use super::{create_app_with_smtp, receive_code, request_reset, set_password};
use crate::support::{PASSWORD, TestApp, TestUser};

const ANDROID_FINGERPRINT: &str = "FA:C6:17:45:DC:09:03:78:6F:B9:ED:E6:2A:96:2B:39:\
                                   9F:73:48:F0:BB:6F:89:9B:83:32:66:75:91:03:3B:9C";
const ANDROID_ORIGIN: &str = "android:apk-key-hash:-sYXRdwJA3hvue3mKpYrOZ9zSPC7b4mbgzJmdZEDO5w";
const APP_VARIABLES: [(&str, &str); 4] = [
    ("APPLE_APP_ID", "TEAM123456.test.school.ledger"),
    ("ANDROID_PACKAGE_NAME", "test.school.ledger"),
    ("ANDROID_CERTIFICATE_FINGERPRINTS", ANDROID_FINGERPRINT),
    ("PASSKEY_ALLOWED_ORIGINS", "https://ledger.school.test:5173"),
];

async fn create_staff_with_passkey(app: &TestApp) -> (TestUser, Authenticator) {
    let staff = app.create_staff().await;
    let mut authenticator = Authenticator::new(app);
    authenticator
        .register_passkey(&staff)
        .await
        .assert_success();
    (staff, authenticator)
}

async fn get_passkey_path(user: &TestUser) -> String {
    let passkeys = user.get("/me/passkeys").await.json();
    format!("/me/passkeys/{}", passkeys[0]["id"].as_str().unwrap())
}

#[sqlx::test]
async fn a_passkey_signs_in_without_an_email(pool: PgPool) {
    let app = TestApp::new(pool);
    let (staff, mut authenticator) = create_staff_with_passkey(&app).await;

    let tokens = authenticator.log_in(&app).await.json();

    assert_eq!(tokens["user"]["email"], staff.email);
}

#[sqlx::test]
async fn a_passkey_sign_in_sets_last_used_at(pool: PgPool) {
    let app = TestApp::new(pool);
    let (staff, mut authenticator) = create_staff_with_passkey(&app).await;

    authenticator.log_in(&app).await.assert_success();

    assert!(staff.get("/me/passkeys").await.json()[0]["last_used_at"].is_string());
}

#[sqlx::test]
async fn registration_requests_a_new_discoverable_credential(pool: PgPool) {
    let app = TestApp::new(pool);
    let (staff, _) = create_staff_with_passkey(&app).await;

    let challenge = request_challenge(&staff, PASSWORD).await.json();

    let options = &challenge["options"];
    assert_eq!(options["rp"]["id"], "ledger.school.test");
    assert_eq!(options["authenticatorSelection"]["residentKey"], "required");
    assert_eq!(options["excludeCredentials"].as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn registration_requires_the_current_password(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let response = request_challenge(&staff, "incorrect").await;

    response.assert_invalid_field("incorrect_password", "current_password");
}

#[sqlx::test]
async fn registration_mails_the_user(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (staff, _) = create_staff_with_passkey(&app).await;

    send_due_mail(&app.state).await.unwrap();

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.recipients, [staff.email.as_str()]);
    assert!(mail.body.contains(r#"A passkey named "iPhone" was added"#));
}

#[sqlx::test]
async fn a_password_reset_removes_every_passkey(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (staff, mut authenticator) = create_staff_with_passkey(&app).await;
    app.execute_sql("DELETE FROM queued_mail").await;
    request_reset(&app, &staff.email).await;
    let code = receive_code(&app, &mut smtp).await;

    set_password(&app, &staff.email, &code).await;

    let response = authenticator.log_in(&app).await;
    response.assert_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn reactivation_restores_no_passkey(pool: PgPool) {
    let app = TestApp::new(pool);
    let (staff, mut authenticator) = create_staff_with_passkey(&app).await;
    let admin = app.create_admin().await;
    let path = format!("/users/{}", staff.id);

    admin.patch(&path, json!({"active": false})).await;
    admin.patch(&path, json!({"active": true})).await;

    let response = authenticator.log_in(&app).await;
    response.assert_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn a_challenge_is_used_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, mut authenticator) = create_staff_with_passkey(&app).await;
    let valid_login = authenticator.build_login(&app).await;
    let mut invalid_login = valid_login.clone();
    invalid_login["credential"]["response"]["signature"] = json!("AAAA");

    for login in [invalid_login, valid_login] {
        let response = app.anonymous.post("/auth/login", login).await;
        response.assert_error(401, "invalid_credentials");
    }
}

#[sqlx::test]
async fn a_challenge_expires_after_five_minutes(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, mut authenticator) = create_staff_with_passkey(&app).await;
    let login = authenticator.build_login(&app).await;

    app.clock.advance_time(TimeDelta::minutes(5));

    let response = app.anonymous.post("/auth/login", login).await;
    response.assert_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn a_registration_challenge_belongs_to_one_user(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let admin = app.create_admin().await;
    let registration = Authenticator::new(&app).build_registration(&staff).await;

    let response = admin.post("/me/passkeys", registration).await;

    response.assert_error(422, "invalid_passkey");
}

#[sqlx::test]
async fn only_a_configured_origin_is_accepted(pool: PgPool) {
    let app = TestApp::with_variables(pool, &APP_VARIABLES);
    let (_, mut authenticator) = create_staff_with_passkey(&app).await;

    for (port, expected_status) in [(5173, 200), (5174, 401)] {
        authenticator.origin.set_port(Some(port)).unwrap();
        assert_eq!(authenticator.log_in(&app).await.status, expected_status);
    }
}

#[sqlx::test]
async fn the_android_certificate_is_an_allowed_origin(pool: PgPool) {
    let app = TestApp::with_variables(pool, &APP_VARIABLES);

    let relying_party = app.state.relying_party.as_ref().unwrap();

    let android_origin = ANDROID_ORIGIN.parse().unwrap();
    assert!(
        relying_party
            .get_allowed_origins()
            .contains(&android_origin)
    );
}

#[sqlx::test]
async fn a_deactivated_user_cannot_sign_in_with_a_passkey(pool: PgPool) {
    let app = TestApp::new(pool);
    let (_, mut authenticator) = create_staff_with_passkey(&app).await;

    app.execute_sql("UPDATE users SET active = false").await;

    let response = authenticator.log_in(&app).await;
    response.assert_error(403, "deactivated");
}

#[sqlx::test]
async fn a_removed_passkey_no_longer_signs_in(pool: PgPool) {
    let app = TestApp::new(pool);
    let (staff, mut authenticator) = create_staff_with_passkey(&app).await;

    staff.delete(&get_passkey_path(&staff).await).await;

    let response = authenticator.log_in(&app).await;
    response.assert_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn another_users_passkey_is_not_listed(pool: PgPool) {
    let app = TestApp::new(pool);
    create_staff_with_passkey(&app).await;
    let admin = app.create_admin().await;

    assert_eq!(admin.get("/me/passkeys").await.json(), json!([]));
}

#[sqlx::test]
async fn another_users_passkey_cannot_be_removed(pool: PgPool) {
    let app = TestApp::new(pool);
    let (staff, _) = create_staff_with_passkey(&app).await;
    let admin = app.create_admin().await;

    let response = admin.delete(&get_passkey_path(&staff).await).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn an_ip_address_in_public_url_disables_passkeys(pool: PgPool) {
    let app = TestApp::with_variables(pool, &[("PUBLIC_URL", "http://127.0.0.1:8080")]);

    let response = app.anonymous.post_empty("/auth/passkey-challenge").await;

    response.assert_error(422, "invalid_passkey");
}

#[sqlx::test]
async fn the_apple_association_file_names_the_app(pool: PgPool) {
    let app = TestApp::with_variables(pool, &APP_VARIABLES);

    let response = app
        .anonymous
        .get("/.well-known/apple-app-site-association")
        .await;

    let expected = json!({"webcredentials": {"apps": ["TEAM123456.test.school.ledger"]}});
    assert_eq!(response.json(), expected);
}

#[sqlx::test]
async fn the_android_association_file_names_the_package_and_certificate(pool: PgPool) {
    let app = TestApp::with_variables(pool, &APP_VARIABLES);

    let response = app.anonymous.get("/.well-known/assetlinks.json").await;

    let expected_target = json!({
        "namespace": "android_app",
        "package_name": "test.school.ledger",
        "sha256_cert_fingerprints": [ANDROID_FINGERPRINT],
    });
    assert_eq!(response.json()[0]["target"], expected_target);
}
