use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::authenticator::Authenticator;
use super::{NEW_PASSWORD, create_app_with_smtp, receive_code, request_reset, set_password};
use crate::support::{PASSWORD, TestApp, TestClient, TestResponse, TestUser};

struct Device {
    client: TestClient,
    session_id: String,
}

impl Device {
    fn from_tokens(app: &TestApp, tokens: &Value) -> Self {
        let access_token = tokens["access_token"].as_str().unwrap();
        Self {
            client: app.anonymous.with_access_token(access_token),
            session_id: tokens["session_id"].as_str().unwrap().to_owned(),
        }
    }

    async fn sign_in(app: &TestApp, user: &TestUser, device_id: &str) -> Self {
        let response = log_in_on_device(app, user, device_id, PASSWORD).await;
        Self::from_tokens(app, &response.json())
    }

    fn get_session_path(&self) -> String {
        format!("/me/sessions/{}", self.session_id)
    }
}

pub async fn log_in_on_device(
    app: &TestApp,
    user: &TestUser,
    device_id: &str,
    password: &str,
) -> TestResponse {
    let body = json!({"email": user.email, "password": password, "device_id": device_id});
    app.anonymous.post("/auth/login", body).await
}

async fn exhaust_sign_in_limit(app: &TestApp, user: &TestUser, device_id: &str) {
    join_all((0..10).map(|_| log_in_on_device(app, user, device_id, "incorrect"))).await;
}

async fn add_passkey(app: &TestApp, client: &TestClient) -> Authenticator {
    let mut authenticator = Authenticator::new(app);
    authenticator
        .register_passkey(client)
        .await
        .assert_success();
    authenticator
}

#[sqlx::test]
async fn repeated_sign_ins_on_one_device_are_listed_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    join_all((0..5).map(|_| Device::sign_in(&app, &staff, "phone"))).await;

    let sessions = staff.get("/me/sessions").await.json();
    assert_eq!(sessions.as_array().unwrap().len(), 2);
}

#[sqlx::test]
async fn a_sign_in_keeps_another_users_session_with_the_same_device_id(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin_phone = Device::sign_in(&app, &app.create_admin().await, "phone").await;

    Device::sign_in(&app, &app.create_staff().await, "phone").await;

    admin_phone.client.get("/me").await.assert_success();
}

#[sqlx::test]
async fn a_strangers_failures_do_not_block_a_known_device(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    Device::sign_in(&app, &admin, "phone").await;

    exhaust_sign_in_limit(&app, &admin, "stranger").await;

    log_in_on_device(&app, &admin, "phone", PASSWORD)
        .await
        .assert_success();
}

#[sqlx::test]
async fn devices_that_never_signed_in_to_the_account_share_one_counter(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    Device::sign_in(&app, &app.create_staff().await, "staff phone").await;

    exhaust_sign_in_limit(&app, &admin, "stranger").await;

    let response = log_in_on_device(&app, &admin, "staff phone", PASSWORD).await;
    response.assert_error(429, "rate_limited");
}

#[sqlx::test]
async fn a_known_device_has_a_limit_of_its_own(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    Device::sign_in(&app, &staff, "phone").await;

    exhaust_sign_in_limit(&app, &staff, "phone").await;

    assert_eq!(
        log_in_on_device(&app, &staff, "phone", PASSWORD)
            .await
            .status,
        429
    );
    assert_eq!(app.log_in(&staff.email, PASSWORD).await.status, 200);
}

#[sqlx::test]
async fn a_reset_clears_the_counter_of_a_known_device(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let staff = app.create_staff().await;
    Device::sign_in(&app, &staff, "phone").await;
    exhaust_sign_in_limit(&app, &staff, "phone").await;
    request_reset(&app, &staff.email).await;

    set_password(&app, &staff.email, &receive_code(&app, &mut smtp).await).await;

    log_in_on_device(&app, &staff, "phone", NEW_PASSWORD)
        .await
        .assert_success();
}

#[sqlx::test]
async fn signing_a_device_out_removes_only_the_passkey_added_on_it(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let lost_phone = Device::sign_in(&app, &staff, "lost").await;
    let mut lost_passkey = add_passkey(&app, &lost_phone.client).await;
    let mut kept_passkey = add_passkey(&app, &staff).await;
    let later_session = Device::sign_in(&app, &staff, "lost").await;

    staff.delete(&later_session.get_session_path()).await;

    assert_eq!(lost_passkey.log_in(&app).await.status, 401);
    assert_eq!(kept_passkey.log_in(&app).await.status, 200);
}

#[sqlx::test]
async fn signing_a_device_out_removes_a_passkey_used_on_it(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let mut passkey = add_passkey(&app, &staff).await;
    let lost_phone = Device::from_tokens(&app, &passkey.log_in(&app).await.json());

    staff.delete(&lost_phone.get_session_path()).await;

    assert_eq!(passkey.log_in(&app).await.status, 401);
}

#[sqlx::test]
async fn signing_a_device_out_removes_a_passkey_whose_devices_are_unknown(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let mut passkey = add_passkey(&app, &staff).await;
    app.execute_sql("UPDATE passkeys SET device_ids = NULL")
        .await;
    passkey.log_in(&app).await.assert_success();
    let lost_phone = Device::sign_in(&app, &staff, "lost").await;

    staff.delete(&lost_phone.get_session_path()).await;

    assert_eq!(passkey.log_in(&app).await.status, 401);
}

#[sqlx::test]
async fn signing_out_all_others_keeps_only_the_current_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;

    phone.delete("/me/sessions").await.assert_success();

    phone.get("/me").await.assert_success();
    tablet.get("/me").await.assert_error(401, "session_revoked");
}

#[sqlx::test]
async fn signing_out_all_others_keeps_only_the_current_devices_passkey(pool: PgPool) {
    let app = TestApp::new(pool);
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;
    let mut phone_passkey = add_passkey(&app, &phone).await;
    let mut tablet_passkey = add_passkey(&app, &tablet).await;

    phone.delete("/me/sessions").await.assert_success();

    assert_eq!(phone_passkey.log_in(&app).await.status, 200);
    assert_eq!(tablet_passkey.log_in(&app).await.status, 401);
}

#[sqlx::test]
async fn a_password_change_removes_the_passkey_of_a_device_without_a_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let lost_phone = Device::sign_in(&app, &staff, "lost").await;
    let mut passkey = add_passkey(&app, &lost_phone.client).await;
    app.execute_sql("DELETE FROM sessions WHERE device_id = 'lost'")
        .await;

    let body = json!({"current_password": PASSWORD, "new_password": NEW_PASSWORD});
    staff.post("/me/password", body).await.assert_success();

    assert_eq!(passkey.log_in(&app).await.status, 401);
}

#[sqlx::test]
async fn logout_by_session_id_ends_the_session_but_not_its_passkey(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let mut passkey = add_passkey(&app, &staff).await;

    let body = json!({"session_id": staff.session_id});
    app.anonymous.post("/auth/logout", body).await;

    staff.get("/me").await.assert_error(401, "session_revoked");
    passkey.log_in(&app).await.assert_success();
}
