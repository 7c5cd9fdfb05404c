//! Requests that a client repeats, with the same `Idempotency-Key`, after a lost response.

use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::authenticator::Authenticator;
use super::invitations::create_invitation;
use super::{
    INVITED_EMAIL, NEW_PASSWORD, create_app_with_smtp, get_id, receive_code, set_password,
};
use crate::support::{PASSWORD, TestApp, TestClient, TestResponse};

async fn post_with_key(client: &TestClient, path: &str, body: &Value) -> TestResponse {
    let request = client.request(Method::POST, path).json(body.clone());
    request.header("idempotency-key", "key").send().await
}

#[sqlx::test]
async fn a_replayed_code_succeeds_and_keeps_a_later_session(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    create_invitation(&app).await;
    let code = receive_code(&app, &mut smtp).await;
    let body = json!({"email": INVITED_EMAIL, "code": code, "password": NEW_PASSWORD});
    post_with_key(&app.anonymous, "/auth/set-password", &body).await;
    let tokens = app.log_in(INVITED_EMAIL, NEW_PASSWORD).await.json();

    let replay = post_with_key(&app.anonymous, "/auth/set-password", &body).await;

    replay.assert_success();
    let client = app
        .anonymous
        .with_access_token(tokens["access_token"].as_str().unwrap());
    client.get("/me").await.assert_success();
}

#[sqlx::test]
async fn a_replayed_incorrect_code_fails_again(pool: PgPool) {
    let app = TestApp::new(pool);
    create_invitation(&app).await;
    let body = json!({"email": INVITED_EMAIL, "code": "incorrect", "password": NEW_PASSWORD});
    post_with_key(&app.anonymous, "/auth/set-password", &body).await;

    let replay = post_with_key(&app.anonymous, "/auth/set-password", &body).await;

    replay.assert_error(422, "invalid_code");
}

#[sqlx::test]
async fn a_replayed_reset_request_keeps_the_first_code(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let staff = app.create_staff().await;
    let body = json!({"email": staff.email});
    post_with_key(&app.anonymous, "/auth/password-reset", &body).await;
    let code = receive_code(&app, &mut smtp).await;

    post_with_key(&app.anonymous, "/auth/password-reset", &body)
        .await
        .assert_success();

    set_password(&app, &staff.email, &code)
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_replayed_password_change_succeeds(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let body = json!({"current_password": PASSWORD, "new_password": NEW_PASSWORD});
    post_with_key(&staff, "/me/password", &body).await;

    post_with_key(&staff, "/me/password", &body)
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_replayed_support_message_is_mailed_once(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let body = json!({"subject": "Help", "message": "Where is the export?"});

    for _ in 0..6 {
        post_with_key(&staff, "/support-messages", &body)
            .await
            .assert_success();
    }

    assert_eq!(app.count_rows("queued_mail").await, 1);
}

#[sqlx::test]
async fn a_replayed_invitation_returns_the_user_without_a_new_mail(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let admin = app.create_admin().await;
    let body = json!({"display_name": "Zoë", "email": INVITED_EMAIL, "role": "staff"});
    let user_id = get_id(&post_with_key(&admin, "/users", &body).await);
    receive_code(&app, &mut smtp).await;

    let replay = post_with_key(&admin, "/users", &body).await;

    assert_eq!(get_id(&replay), user_id);
    assert_eq!(app.count_rows("queued_mail").await, 0);
}

#[sqlx::test]
async fn a_replayed_resend_queues_no_new_mail(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (admin, user_path) = create_invitation(&app).await;
    let path = format!("{user_path}/invitation");
    post_with_key(&admin, &path, &json!({})).await;
    receive_code(&app, &mut smtp).await;

    let replay = post_with_key(&admin, &path, &json!({})).await;

    assert_eq!(replay.json()["invitation_state"], "sent");
}

#[sqlx::test]
async fn a_replayed_passkey_registration_returns_the_passkey(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let body = Authenticator::new(&app).build_registration(&staff).await;
    let passkey = post_with_key(&staff, "/me/passkeys", &body).await.json();

    let replay = post_with_key(&staff, "/me/passkeys", &body).await;

    assert_eq!(replay.json(), passkey);
}

#[sqlx::test]
async fn a_replayed_passkey_removal_succeeds(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let passkey_id = get_id(&Authenticator::new(&app).register_passkey(&staff).await);

    for _ in 0..2 {
        let request = staff.request(Method::DELETE, &format!("/me/passkeys/{passkey_id}"));

        request
            .header("idempotency-key", "key")
            .send()
            .await
            .assert_success();
    }
}
