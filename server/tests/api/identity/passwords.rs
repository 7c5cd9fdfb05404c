use std::time::{Duration, Instant};

use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::{
    NEW_PASSWORD, count_status, create_app_with_smtp, receive_code, request_reset, set_password,
};
use crate::support::{PASSWORD, TestApp, TestResponse, TestUser};

/// Returns an app, a staff member and the reset code that was mailed to them.
async fn start_reset(pool: PgPool) -> (TestApp, TestUser, String) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let staff = app.create_staff().await;
    request_reset(&app, &staff.email).await.assert_success();
    let code = receive_code(&app, &mut smtp).await;
    (app, staff, code)
}

async fn guess_codes_concurrently(app: &TestApp, email: &str, guess_count: usize) {
    let guesses = (0..guess_count).map(|_| set_password(app, email, "incorrect"));
    assert_eq!(count_status(&join_all(guesses).await, 422), guess_count);
}

async fn change_password(user: &TestUser, current: &str, new: &str) -> TestResponse {
    let body = json!({"current_password": current, "new_password": new});
    user.post("/me/password", body).await
}

#[sqlx::test]
async fn a_reset_replaces_the_password(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;

    set_password(&app, &staff.email, &code).await;

    assert_eq!(app.log_in(&staff.email, PASSWORD).await.status, 401);
    assert_eq!(app.log_in(&staff.email, NEW_PASSWORD).await.status, 200);
}

#[sqlx::test]
async fn a_reset_revokes_every_session(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;

    set_password(&app, &staff.email, &code).await;

    staff.get("/me").await.assert_error(401, "session_revoked");
}

#[sqlx::test]
async fn a_reset_clears_the_sign_in_rate_limit(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;
    join_all((0..10).map(|_| app.log_in(&staff.email, "incorrect"))).await;

    set_password(&app, &staff.email, &code).await;

    app.log_in(&staff.email, NEW_PASSWORD)
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_code_may_contain_spaces_and_a_hyphen(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;

    let typed_code = format!(" {} - {}\n", &code[..4], &code[4..]);

    set_password(&app, &staff.email, &typed_code)
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_code_works_once_among_concurrent_requests(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;

    let responses = join_all((0..4).map(|_| set_password(&app, &staff.email, &code))).await;

    assert_eq!(count_status(&responses, 204), 1);
}

#[sqlx::test]
async fn a_code_is_valid_on_the_fifth_attempt(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;

    guess_codes_concurrently(&app, &staff.email, 4).await;

    set_password(&app, &staff.email, &code)
        .await
        .assert_success();
}

#[sqlx::test]
async fn five_concurrent_failures_invalidate_a_code(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;

    guess_codes_concurrently(&app, &staff.email, 5).await;

    let response = set_password(&app, &staff.email, &code).await;
    response.assert_error(422, "invalid_code");
}

#[sqlx::test]
async fn a_reset_code_expires_after_30_minutes(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;

    app.clock.advance_time(TimeDelta::minutes(30));

    let response = set_password(&app, &staff.email, &code).await;
    response.assert_error(422, "invalid_code");
}

#[sqlx::test]
async fn a_code_is_equally_invalid_for_another_user_and_an_unknown_email(pool: PgPool) {
    let (app, _, code) = start_reset(pool).await;
    let admin = app.create_admin().await;
    request_reset(&app, &admin.email).await;

    let known = set_password(&app, &admin.email, &code).await;
    let unknown = set_password(&app, "unknown@school.test", &code).await;

    known.assert_error(422, "invalid_code");
    assert_eq!(known.body, unknown.body);
}

#[sqlx::test]
async fn an_invalid_password_does_not_use_an_attempt(pool: PgPool) {
    let (app, staff, code) = start_reset(pool).await;

    for _ in 0..5 {
        let body = json!({"email": staff.email, "code": code, "password": "short"});
        let response = app.anonymous.post("/auth/set-password", body).await;
        response.assert_invalid_field("invalid_value", "password");
    }

    set_password(&app, &staff.email, &code)
        .await
        .assert_success();
}

#[sqlx::test]
async fn known_and_unknown_emails_both_get_five_reset_requests(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    for email in [&staff.email, "unknown@school.test"] {
        let responses = join_all((0..7).map(|_| request_reset(&app, email))).await;

        assert_eq!(count_status(&responses, 204), 5);
        assert_eq!(count_status(&responses, 429), 2);
    }
}

#[sqlx::test]
async fn the_reset_response_is_delayed_for_known_and_unknown_emails(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    for email in [&staff.email, "unknown@school.test"] {
        let start_time = Instant::now();

        request_reset(&app, email).await.assert_success();

        // A lower bound holds under any load.
        assert!(start_time.elapsed() >= Duration::from_millis(100));
    }
}

#[sqlx::test]
async fn failed_sign_ins_do_not_block_a_password_change(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    join_all((0..20).map(|_| app.log_in(&staff.email, "incorrect"))).await;

    let response = change_password(&staff, PASSWORD, NEW_PASSWORD).await;

    response.assert_success();
}

#[sqlx::test]
async fn ten_incorrect_current_passwords_block_that_session_only(pool: PgPool) {
    let app = TestApp::new(pool);
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;

    join_all((0..10).map(|_| change_password(&phone, "incorrect", NEW_PASSWORD))).await;

    assert_eq!(
        change_password(&phone, PASSWORD, NEW_PASSWORD).await.status,
        429
    );
    assert_eq!(
        change_password(&tablet, PASSWORD, NEW_PASSWORD)
            .await
            .status,
        204
    );
}

#[sqlx::test]
async fn unknown_and_deactivated_emails_get_no_reset_mail(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    app.execute_sql("UPDATE users SET active = false").await;

    for email in [&staff.email, "unknown@school.test"] {
        request_reset(&app, email).await.assert_success();
    }

    assert_eq!(app.count_rows("queued_mail").await, 0);
}

#[sqlx::test]
async fn a_password_change_revokes_only_the_other_sessions(pool: PgPool) {
    let app = TestApp::new(pool);
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;

    change_password(&phone, PASSWORD, NEW_PASSWORD).await;

    phone.get("/me").await.assert_success();
    tablet.get("/me").await.assert_error(401, "session_revoked");
}

#[sqlx::test]
async fn a_password_change_requires_the_current_password(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let response = change_password(&staff, "incorrect", NEW_PASSWORD).await;

    response.assert_invalid_field("incorrect_password", "current_password");
}

#[sqlx::test]
async fn a_password_has_10_to_128_characters(pool: PgPool) {
    let app = TestApp::new(pool);

    for (length, is_valid) in [(9, false), (10, true), (128, true), (129, false)] {
        let staff = app.create_staff().await;
        let password = "é".repeat(length);

        let change = change_password(&staff, PASSWORD, &password).await;
        let sign_in = app.log_in(&staff.email, &password).await;

        assert_eq!(change.status.is_success(), is_valid, "length {length}");
        assert_eq!(sign_in.status.is_success(), is_valid, "length {length}");
    }
}
