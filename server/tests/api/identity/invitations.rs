use chrono::TimeDelta;
use ledgerline_server::identity::delete_expired_rows;
use ledgerline_server::mail::send_due_mail;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::{
    INVITED_EMAIL, NEW_PASSWORD, create_app_with_smtp, get_id, invite_user, receive_code,
    request_reset, set_password,
};
use crate::support::{TestApp, TestUser};

/// Returns a new admin and the path of the user whom they invited.
pub async fn create_invitation(app: &TestApp) -> (TestUser, String) {
    let admin = app.create_admin().await;
    let user_id = get_id(&invite_user(&admin, INVITED_EMAIL, "staff").await);
    (admin, format!("/users/{user_id}"))
}

pub async fn get_invitation_state(admin: &TestUser) -> Value {
    let users = admin.get("/users").await.json();
    assert_eq!(users[1]["email"], INVITED_EMAIL);
    users[1]["invitation_state"].clone()
}

#[sqlx::test]
async fn an_invited_user_sets_a_password_and_signs_in(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    create_invitation(&app).await;

    let code = receive_code(&app, &mut smtp).await;
    set_password(&app, INVITED_EMAIL, &code).await;

    let tokens = app.log_in(INVITED_EMAIL, NEW_PASSWORD).await.json();
    assert_eq!(tokens["user"]["role"], "staff");
}

#[sqlx::test]
async fn the_invitation_names_the_user_and_the_school_as_typed(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    app.execute_sql("UPDATE settings SET school_name = 'Flûte & <Cello>'")
        .await;
    create_invitation(&app).await;

    send_due_mail(&app.state).await.unwrap();

    let mail = smtp.receive_mail().await;
    assert_eq!(mail.recipients, [INVITED_EMAIL]);
    assert_eq!(mail.subject, "Join Flûte & <Cello> on Ledgerline");
    assert!(mail.body.starts_with("Hello Zoë Müller,"));
    assert!(mail.body.contains("Flûte & <Cello> has invited you"));
}

#[sqlx::test]
async fn the_state_moves_from_queued_through_sent_to_accepted(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;

    let (admin, _) = create_invitation(&app).await;
    assert_eq!(get_invitation_state(&admin).await, "queued");

    let code = receive_code(&app, &mut smtp).await;
    assert_eq!(get_invitation_state(&admin).await, "sent");

    set_password(&app, INVITED_EMAIL, &code).await;
    assert_eq!(get_invitation_state(&admin).await, "accepted");
}

#[sqlx::test]
async fn an_invited_user_cannot_sign_in_before_accepting(pool: PgPool) {
    let app = TestApp::new(pool);
    create_invitation(&app).await;

    let response = app.log_in(INVITED_EMAIL, "").await;

    response.assert_error(401, "invalid_credentials");
}

#[sqlx::test]
async fn an_email_that_differs_only_in_case_is_taken(pool: PgPool) {
    let app = TestApp::new(pool);
    let (admin, _) = create_invitation(&app).await;

    let response = invite_user(&admin, &INVITED_EMAIL.to_uppercase(), "staff").await;

    response.assert_invalid_field("email_taken", "email");
}

#[sqlx::test]
async fn an_invitation_expires_after_seven_days(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (admin, _) = create_invitation(&app).await;
    let code = receive_code(&app, &mut smtp).await;

    app.clock.advance_time(TimeDelta::days(7));

    let admin = app.add_session(&admin).await;
    assert_eq!(get_invitation_state(&admin).await, "expired");
    let response = set_password(&app, INVITED_EMAIL, &code).await;
    response.assert_invalid_field("invalid_code", "code");
}

#[sqlx::test]
async fn the_expiry_job_deletes_the_unsent_mail_of_an_expired_code(pool: PgPool) {
    let app = TestApp::new(pool);
    create_invitation(&app).await;
    app.clock.advance_time(TimeDelta::days(7));

    delete_expired_rows(&app.pool, app.state.clock.now())
        .await
        .unwrap();

    assert_eq!(app.count_rows("queued_mail").await, 0);
}

#[sqlx::test]
async fn a_password_reset_does_not_renew_an_expired_invitation(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    create_invitation(&app).await;
    receive_code(&app, &mut smtp).await;
    app.clock.advance_time(TimeDelta::days(7));

    request_reset(&app, INVITED_EMAIL).await.assert_success();

    assert_eq!(app.count_rows("queued_mail").await, 0);
}

#[sqlx::test]
async fn a_reset_request_leaves_the_invitation_code_valid(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    create_invitation(&app).await;
    let code = receive_code(&app, &mut smtp).await;

    request_reset(&app, INVITED_EMAIL).await.assert_success();

    set_password(&app, INVITED_EMAIL, &code)
        .await
        .assert_success();
}

#[sqlx::test]
async fn resending_replaces_the_code(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (admin, user_path) = create_invitation(&app).await;
    let old_code = receive_code(&app, &mut smtp).await;

    admin.post_empty(&format!("{user_path}/invitation")).await;
    let new_code = receive_code(&app, &mut smtp).await;

    set_password(&app, INVITED_EMAIL, &old_code)
        .await
        .assert_error(422, "invalid_code");
    set_password(&app, INVITED_EMAIL, &new_code)
        .await
        .assert_success();
}

#[sqlx::test]
async fn resending_replaces_an_unsent_invitation(pool: PgPool) {
    let app = TestApp::new(pool);
    let (admin, user_path) = create_invitation(&app).await;

    let response = admin.post_empty(&format!("{user_path}/invitation")).await;

    assert_eq!(response.json()["invitation_state"], "queued");
    assert_eq!(app.count_rows("queued_mail").await, 1);
}

#[sqlx::test]
async fn an_accepted_invitation_cannot_be_resent(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;

    let path = format!("/users/{}/invitation", admin.id);

    admin
        .post_empty(&path)
        .await
        .assert_error(422, "invalid_value");
}

#[sqlx::test]
async fn deactivation_invalidates_the_invitation(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (admin, user_path) = create_invitation(&app).await;
    let code = receive_code(&app, &mut smtp).await;

    admin.patch(&user_path, json!({"active": false})).await;

    let response = set_password(&app, INVITED_EMAIL, &code).await;
    response.assert_error(422, "invalid_code");
}
