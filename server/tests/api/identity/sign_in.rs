use chrono::TimeDelta;
use futures_util::future::join_all;
use serde_json::json;
use sqlx::PgPool;

use super::{count_status, refresh_session};
use crate::support::{PASSWORD, TestApp};

async fn fail_sign_ins(app: &TestApp, email: &str, attempt_count: usize) {
    for _ in 0..attempt_count {
        let response = app.log_in(email, "incorrect").await;
        response.assert_error(401, "invalid_credentials");
    }
}

#[sqlx::test]
async fn a_correct_password_returns_a_valid_access_token(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let tokens = app.log_in(&staff.email, PASSWORD).await.json();

    let access_token = tokens["access_token"].as_str().unwrap();
    let client = app.anonymous.with_access_token(access_token);
    assert_eq!(client.get("/me").await.json(), tokens["user"]);
}

#[sqlx::test]
async fn the_email_ignores_case_and_surrounding_spaces(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let typed_email = format!(" {} ", staff.email.to_uppercase());

    app.log_in(&typed_email, PASSWORD).await.assert_success();
}

#[sqlx::test]
async fn an_unknown_email_and_an_incorrect_password_return_the_same_response(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let known = app.log_in(&staff.email, "incorrect").await;
    let unknown = app.log_in("unknown@school.test", "incorrect").await;

    known.assert_error(401, "invalid_credentials");
    assert_eq!((known.status, known.body), (unknown.status, unknown.body));
}

#[sqlx::test]
async fn only_the_correct_password_reveals_a_deactivation(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    app.execute_sql("UPDATE users SET active = false").await;

    fail_sign_ins(&app, &staff.email, 1).await;
    let response = app.log_in(&staff.email, PASSWORD).await;

    response.assert_error(403, "deactivated");
}

#[sqlx::test]
async fn a_session_lasts_30_days_with_remember_me_and_24_hours_without(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    for (remember_me, expected_hours) in [(true, 30 * 24), (false, 24)] {
        let body = json!({"email": staff.email, "password": PASSWORD, "remember_me": remember_me});
        let tokens = app.anonymous.post("/auth/login", body).await.json();
        let refresh_token = tokens["refresh_token"].as_str().unwrap();

        app.clock
            .advance_time(TimeDelta::hours(expected_hours) - TimeDelta::seconds(1));
        refresh_session(&app, refresh_token).await.assert_success();

        app.clock.advance_time(TimeDelta::seconds(1));
        let response = refresh_session(&app, refresh_token).await;
        response.assert_error(401, "session_expired");
    }
}

#[sqlx::test]
async fn ten_failures_block_that_email_only(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let admin = app.create_admin().await;

    fail_sign_ins(&app, &staff.email, 10).await;

    let response = app.log_in(&staff.email, PASSWORD).await;
    response.assert_error(429, "rate_limited");
    app.log_in(&admin.email, PASSWORD).await.assert_success();
}

#[sqlx::test]
async fn the_failure_count_restarts_after_15_minutes(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    fail_sign_ins(&app, &staff.email, 10).await;

    app.clock.advance_time(TimeDelta::minutes(15));

    fail_sign_ins(&app, &staff.email, 9).await;
    app.log_in(&staff.email, PASSWORD).await.assert_success();
}

#[sqlx::test]
async fn a_successful_sign_in_clears_the_failure_count(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    fail_sign_ins(&app, &staff.email, 9).await;

    app.log_in(&staff.email, PASSWORD).await.assert_success();

    fail_sign_ins(&app, &staff.email, 10).await;
}

#[sqlx::test]
async fn concurrent_guesses_at_an_unknown_email_cannot_exceed_the_limit(pool: PgPool) {
    let app = TestApp::new(pool);

    let guesses = (0..25).map(|_| app.log_in("unknown@school.test", "incorrect"));
    let responses = join_all(guesses).await;

    assert_eq!(count_status(&responses, 401), 10);
    assert_eq!(count_status(&responses, 429), 15);
}

#[sqlx::test]
async fn concurrent_correct_passwords_do_not_reach_the_limit(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let responses = join_all((0..25).map(|_| app.log_in(&staff.email, PASSWORD))).await;

    assert_eq!(count_status(&responses, 200), 25);
}

#[sqlx::test]
async fn a_sign_in_that_times_out_is_not_counted_as_a_failure(pool: PgPool) {
    let app = TestApp::with_variables(pool, &[("REQUEST_TIMEOUT_SECONDS", "1")]);
    let staff = app.create_staff().await;
    let _lock = app.pool.begin_with("BEGIN; LOCK users").await.unwrap();

    let response = app.log_in(&staff.email, PASSWORD).await;

    response.assert_error(503, "service_unavailable");
    assert_eq!(app.count_rows("rate_limits").await, 0);
}
