use chrono::TimeDelta;
use ledgerline_server::mail::send_due_mail;
use sqlx::PgPool;

use super::fixtures::ReleasedSchool;
use crate::identity::{create_app_with_smtp, refresh_session, set_password};
use crate::support::PASSWORD;

#[sqlx::test(migrations = false)]
async fn a_password_signs_in(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;

    let tokens = school
        .app
        .log_in("admin@school.test", PASSWORD)
        .await
        .json();

    assert_eq!(tokens["user"]["role"], "admin");
}

#[sqlx::test(migrations = false)]
async fn a_passkey_signs_in(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let login = school.client_state["passkey_login"].clone();

    let tokens = school.app.anonymous.post("/auth/login", login).await.json();

    assert_eq!(tokens["user"]["email"], "staff@school.test");
}

#[sqlx::test(migrations = false)]
async fn a_refresh_token_stays_valid(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    school.app.clock.advance_time(TimeDelta::days(1));

    let response = refresh_session(&school.app, school.get_credential("refresh_token")).await;

    assert_eq!(response.json()["user"]["email"], "staff@school.test");
}

#[sqlx::test(migrations = false)]
async fn a_revoked_session_stays_revoked(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let refresh_token = school.get_credential("revoked_refresh_token");

    let response = refresh_session(&school.app, refresh_token).await;

    response.assert_error(401, "session_revoked");
}

#[sqlx::test(migrations = false)]
async fn a_deactivated_user_stays_deactivated(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;

    let response = school.app.log_in("inactive@school.test", PASSWORD).await;

    response.assert_error(403, "deactivated");
}

#[sqlx::test(migrations = false)]
async fn a_rate_limit_stays_in_effect(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;

    let response = school.app.log_in("blocked@school.test", PASSWORD).await;

    response.assert_error(429, "rate_limited");
}

#[sqlx::test(migrations = false)]
async fn an_invitation_code_sets_a_password(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let code = school.get_credential("invitation_code");

    let response = set_password(&school.app, "invited@school.test", code).await;

    response.assert_success();
}

#[sqlx::test(migrations = false)]
async fn a_reset_code_sets_a_password(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let code = school.get_credential("reset_code");

    let response = set_password(&school.app, "staff@school.test", code).await;

    response.assert_success();
}

#[sqlx::test(migrations = false)]
async fn an_open_deletion_request_can_be_completed(pool: PgPool) {
    let school = ReleasedSchool::new(pool).await;
    let admin = school.get_client("admin");
    let requests = admin.get("/deletion-requests").await.json();
    let request_id = requests[0]["id"].as_str().unwrap();

    let path = format!("/deletion-requests/{request_id}/complete");
    let request = admin.post_empty(&path).await.json();

    assert_eq!(request["state"], "done");
}

#[sqlx::test(migrations = false)]
async fn queued_mail_is_delivered(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let school = ReleasedSchool::from_app(app).await;
    school.app.clock.advance_time(TimeDelta::minutes(5));

    send_due_mail(&school.app.state).await.unwrap();

    let mut subjects = Vec::new();
    while smtp.count_unread_mail() > 0 {
        subjects.push(smtp.receive_mail().await.subject);
    }
    subjects.sort();
    let expected_subjects = [
        "Join École Ravel on Ledgerline",
        "Reset your Ledgerline password",
        "[Ledgerline] Reçu",
    ];
    assert_eq!(subjects, expected_subjects);
}
