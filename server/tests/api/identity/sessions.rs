use chrono::TimeDelta;
use ledgerline_server::identity::delete_expired_rows;
use serde_json::json;
use sqlx::PgPool;

use super::refresh_session;
use crate::support::{PASSWORD, TestApp};

#[sqlx::test]
async fn an_access_token_expires_after_15_minutes(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    app.clock.advance_time(TimeDelta::minutes(15));
    staff.get("/me").await.assert_success();

    app.clock.advance_time(TimeDelta::seconds(1));
    staff.get("/me").await.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn an_access_token_signed_with_another_secret_is_rejected(pool: PgPool) {
    let app = TestApp::new(pool.clone());
    let other_app = TestApp::with_variables(pool, &[("JWT_SECRET", &"x".repeat(32))]);
    let staff = other_app.create_staff().await;

    let client = app.anonymous.with_access_token(&staff.access_token);

    client.get("/me").await.assert_error(401, "unauthorized");
}

#[sqlx::test]
async fn a_refresh_returns_a_valid_access_token(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let tokens = refresh_session(&app, &staff.refresh_token).await.json();

    let client = staff.with_access_token(tokens["access_token"].as_str().unwrap());
    assert_eq!(client.get("/me").await.json()["email"], staff.email);
}

#[sqlx::test]
async fn a_refresh_keeps_the_refresh_token(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let tokens = refresh_session(&app, &staff.refresh_token).await.json();

    assert_eq!(tokens["refresh_token"], staff.refresh_token);
}

#[sqlx::test]
async fn an_unknown_refresh_token_returns_session_expired(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = refresh_session(&app, "unknown").await;

    response.assert_error(401, "session_expired");
}

#[sqlx::test]
async fn both_tokens_of_an_expired_session_are_rejected(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    app.clock
        .advance_time(TimeDelta::hours(24) - TimeDelta::minutes(1));
    let tokens = refresh_session(&app, &staff.refresh_token).await.json();
    let client = staff.with_access_token(tokens["access_token"].as_str().unwrap());

    app.clock.advance_time(TimeDelta::minutes(1));

    client.get("/me").await.assert_error(401, "session_expired");
    let response = refresh_session(&app, &staff.refresh_token).await;
    response.assert_error(401, "session_expired");
}

#[sqlx::test]
async fn logout_revokes_both_tokens_of_that_session_only(pool: PgPool) {
    let app = TestApp::new(pool);
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;

    let body = json!({"refresh_token": phone.refresh_token});
    app.anonymous
        .post("/auth/logout", body)
        .await
        .assert_success();

    phone.get("/me").await.assert_error(401, "session_revoked");
    let response = refresh_session(&app, &phone.refresh_token).await;
    response.assert_error(401, "session_revoked");
    tablet.get("/me").await.assert_success();
}

#[sqlx::test]
async fn the_device_list_has_the_callers_sessions_with_the_current_one_first(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    app.create_admin().await;
    let body = json!({"email": staff.email, "password": PASSWORD, "device_name": "Pixel 9"});
    app.anonymous
        .post("/auth/login", body)
        .await
        .assert_success();

    let sessions = staff.get("/me/sessions").await.json();

    assert_eq!(sessions.as_array().unwrap().len(), 2);
    assert_eq!(sessions[0]["is_current"], true);
    assert_eq!(sessions[1]["is_current"], false);
    assert_eq!(sessions[1]["device_name"], "Pixel 9");
}

#[sqlx::test]
async fn a_revoked_session_returns_401(pool: PgPool) {
    let app = TestApp::new(pool);
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;

    let path = format!("/me/sessions/{}", phone.session_id);
    tablet.delete(&path).await.assert_success();

    phone.get("/me").await.assert_error(401, "session_revoked");
}

#[sqlx::test]
async fn a_revoked_session_is_not_listed(pool: PgPool) {
    let app = TestApp::new(pool);
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;

    let path = format!("/me/sessions/{}", phone.session_id);
    tablet.delete(&path).await.assert_success();

    let sessions = tablet.get("/me/sessions").await.json();
    assert_eq!(sessions.as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn another_users_session_cannot_be_revoked(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let admin = app.create_admin().await;

    let path = format!("/me/sessions/{}", admin.session_id);
    staff.delete(&path).await.assert_error(404, "not_found");

    admin.get("/me").await.assert_success();
}

#[sqlx::test]
async fn the_expiry_job_deletes_only_expired_sessions(pool: PgPool) {
    let app = TestApp::new(pool);
    app.create_staff().await;
    app.clock.advance_time(TimeDelta::hours(24));
    let admin = app.create_admin().await;

    delete_expired_rows(&app.pool, app.state.clock.now())
        .await
        .unwrap();

    assert_eq!(app.count_rows("sessions").await, 1);
    admin.get("/me").await.assert_success();
}
