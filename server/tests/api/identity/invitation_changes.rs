use ledgerline_server::mail::send_due_mail;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::invitations::{create_invitation, get_invitation_state};
use super::{
    INVITED_EMAIL, create_app_with_smtp, invite_user, receive_code, request_reset, set_password,
};
use crate::support::{SmtpFault, TestApp, TestResponse, TestUser};

const CORRECTED_EMAIL: &str = "zoe.mueller@school.test";

async fn correct_invitation(admin: &TestUser, user_path: &str, changes: Value) -> TestResponse {
    admin
        .patch(&format!("{user_path}/invitation"), changes)
        .await
}

async fn withdraw_invitation(admin: &TestUser, user_path: &str) -> TestResponse {
    admin.delete(&format!("{user_path}/invitation")).await
}

#[sqlx::test]
async fn an_invitation_rejected_with_550_has_failed(pool: PgPool) {
    let (app, smtp) = create_app_with_smtp(pool).await;
    smtp.add_fault("RCPT", SmtpFault::Reply("550 no such user"));
    let (admin, _) = create_invitation(&app).await;

    send_due_mail(&app.state).await.unwrap();

    assert_eq!(get_invitation_state(&admin).await, "failed");
}

#[sqlx::test]
async fn a_corrected_address_receives_one_valid_code_despite_a_repeat(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (admin, user_path) = create_invitation(&app).await;
    let changes = json!({"email": CORRECTED_EMAIL});

    correct_invitation(&admin, &user_path, changes.clone()).await;
    let code = receive_code(&app, &mut smtp).await;
    correct_invitation(&admin, &user_path, changes)
        .await
        .assert_success();

    set_password(&app, CORRECTED_EMAIL, &code)
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_correction_invalidates_the_codes_of_the_previous_address(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (admin, user_path) = create_invitation(&app).await;
    let invitation_code = receive_code(&app, &mut smtp).await;
    request_reset(&app, INVITED_EMAIL).await;
    let reset_code = receive_code(&app, &mut smtp).await;

    correct_invitation(&admin, &user_path, json!({"email": CORRECTED_EMAIL}))
        .await
        .assert_success();

    for code in [invitation_code, reset_code] {
        let response = set_password(&app, CORRECTED_EMAIL, &code).await;
        response.assert_error(422, "invalid_code");
    }
}

#[sqlx::test]
async fn a_corrected_name_sends_no_new_code(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (admin, user_path) = create_invitation(&app).await;
    receive_code(&app, &mut smtp).await;

    let user = correct_invitation(&admin, &user_path, json!({"display_name": "Zoe"}))
        .await
        .json();

    assert_eq!(user["display_name"], "Zoe");
    assert_eq!(user["invitation_state"], "sent");
}

#[sqlx::test]
async fn a_correction_to_another_users_address_is_rejected(pool: PgPool) {
    let app = TestApp::new(pool);
    let (admin, user_path) = create_invitation(&app).await;

    let response = correct_invitation(&admin, &user_path, json!({"email": admin.email})).await;

    response.assert_invalid_field("email_taken", "email");
}

#[sqlx::test]
async fn an_accepted_invitation_cannot_be_corrected_or_withdrawn(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let user_path = format!("/users/{}", app.create_staff().await.id);

    let correction =
        correct_invitation(&admin, &user_path, json!({"email": CORRECTED_EMAIL})).await;
    let withdrawal = withdraw_invitation(&admin, &user_path).await;

    correction.assert_error(409, "invitation_accepted");
    withdrawal.assert_error(409, "invitation_accepted");
}

#[sqlx::test]
async fn a_withdrawal_invalidates_the_code(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let (admin, user_path) = create_invitation(&app).await;
    let code = receive_code(&app, &mut smtp).await;

    withdraw_invitation(&admin, &user_path).await;

    let response = set_password(&app, INVITED_EMAIL, &code).await;
    response.assert_error(422, "invalid_code");
}

#[sqlx::test]
async fn a_withdrawal_makes_the_name_and_address_reusable(pool: PgPool) {
    let app = TestApp::new(pool);
    let (admin, user_path) = create_invitation(&app).await;

    withdraw_invitation(&admin, &user_path).await;

    invite_user(&admin, INVITED_EMAIL, "staff")
        .await
        .assert_success();
}

#[sqlx::test]
async fn a_repeated_withdrawal_succeeds(pool: PgPool) {
    let app = TestApp::new(pool);
    let (admin, user_path) = create_invitation(&app).await;
    withdraw_invitation(&admin, &user_path).await;

    withdraw_invitation(&admin, &user_path)
        .await
        .assert_success();
}
