use ledgerline_server::mail::send_due_mail;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::authenticator::Authenticator;
use super::{create_app_with_smtp, get_id, invite_user, request_reset};
use crate::ledger::fixtures::TestSchool;
use crate::support::{PASSWORD, TestApp, TestResponse, TestUser};

/// Returns the id of the request.
async fn request_deletion(user: &TestUser) -> String {
    get_id(&user.post_empty("/deletion-requests").await)
}

async fn complete_request(admin: &TestUser, request_id: &str) -> TestResponse {
    let path = format!("/deletion-requests/{request_id}/complete");
    admin.post_empty(&path).await
}

async fn delete_account(admin: &TestUser, user: &TestUser) -> Value {
    let request_id = request_deletion(user).await;
    complete_request(admin, &request_id).await.json()
}

#[sqlx::test]
async fn a_new_request_is_open(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let request = staff.post_empty("/deletion-requests").await.json();

    assert_eq!(request["state"], "open");
}

#[sqlx::test]
async fn a_request_revokes_every_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;

    request_deletion(&phone).await;

    phone.get("/me").await.assert_error(401, "session_revoked");
    tablet.get("/me").await.assert_error(401, "session_revoked");
}

#[sqlx::test]
async fn the_user_can_sign_in_again_and_sees_the_request(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let request = staff.post_empty("/deletion-requests").await.json();

    let user = &app.log_in(&staff.email, PASSWORD).await.json()["user"];

    assert_eq!(user["deletion_requested_at"], request["requested_at"]);
}

#[sqlx::test]
async fn a_repeated_request_returns_the_open_one(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let first_id = request_deletion(&staff).await;

    let second_id = request_deletion(&app.add_session(&staff).await).await;

    assert_eq!(second_id, first_id);
}

#[sqlx::test]
async fn a_request_is_mailed_once_to_each_other_admin(pool: PgPool) {
    let (app, mut smtp) = create_app_with_smtp(pool).await;
    let requester = app.create_admin().await;
    let other_admin = app.create_admin().await;
    app.create_staff().await;

    request_deletion(&requester).await;
    request_deletion(&app.add_session(&requester).await).await;
    send_due_mail(&app.state).await.unwrap();

    assert_eq!(smtp.count_unread_mail(), 1);
    let mail = smtp.receive_mail().await;
    assert_eq!(mail.recipients, [other_admin.email.as_str()]);
    assert_eq!(mail.subject, "Ada Admin asked to delete their account");
}

#[sqlx::test]
async fn only_an_admins_profile_counts_open_requests(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;

    delete_account(&admin, &app.create_staff().await).await;
    request_deletion(&app.create_staff().await).await;

    assert_eq!(admin.get("/me").await.json()["open_deletion_count"], 1);
    assert_eq!(staff.get("/me").await.json()["open_deletion_count"], 0);
}

#[sqlx::test]
async fn a_cancelled_request_cannot_be_completed(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    let request_id = request_deletion(&staff).await;

    let new_session = app.add_session(&staff).await;
    new_session.delete("/me/deletion-request").await;

    let response = complete_request(&admin, &request_id).await;
    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn completion_replaces_the_name_and_removes_the_email(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;

    let request = delete_account(&admin, &app.create_staff().await).await;

    assert_eq!(request["state"], "done");
    assert_eq!(request["display_name"], "Former user");
    assert_eq!(request["email"], Value::Null);
}

#[sqlx::test]
async fn completion_erases_credentials_sessions_and_queued_mail(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    Authenticator::new(&app)
        .register_passkey(&staff)
        .await
        .assert_success();
    request_reset(&app, &staff.email).await.assert_success();
    let message = json!({"subject": "Leaving", "message": "Goodbye"});
    staff
        .post("/support-messages", message)
        .await
        .assert_success();

    delete_account(&admin, &staff).await;

    for table in ["passkeys", "verification_codes", "queued_mail"] {
        assert_eq!(app.count_rows(table).await, 0, "{table}");
    }
    assert_eq!(app.count_rows("sessions").await, 1);
    assert_eq!(app.log_in(&staff.email, PASSWORD).await.status, 401);
}

#[sqlx::test]
async fn completion_makes_the_email_reusable(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;

    delete_account(&admin, &staff).await;

    let response = invite_user(&admin, &staff.email, "staff").await;
    assert_ne!(get_id(&response), staff.id.to_string());
}

#[sqlx::test]
async fn an_anonymized_user_is_not_listed(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    delete_account(&admin, &staff).await;

    let users = admin.get("/users").await.json();

    assert_eq!(users.as_array().unwrap().len(), 1);
}

#[sqlx::test]
async fn an_anonymized_user_cannot_be_reactivated(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    delete_account(&admin, &staff).await;

    let path = format!("/users/{}", staff.id);
    let response = admin.patch(&path, json!({"active": true})).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn a_repeated_completion_changes_nothing(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let request = delete_account(&admin, &app.create_staff().await).await;

    let response = complete_request(&admin, request["id"].as_str().unwrap()).await;

    assert_eq!(response.json(), request);
}

#[sqlx::test]
async fn open_requests_are_listed_first(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    delete_account(&admin, &app.create_staff().await).await;
    request_deletion(&app.create_staff().await).await;

    let requests = admin.get("/deletion-requests").await.json();

    assert_eq!(requests[0]["state"], "open");
    assert_eq!(requests[1]["state"], "done");
}

#[sqlx::test]
async fn the_last_admin_can_request_deletion_but_is_not_anonymized(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let request_id = request_deletion(&admin).await;

    let response = complete_request(&app.add_session(&admin).await, &request_id).await;

    response.assert_error(422, "last_admin");
}

#[sqlx::test]
async fn of_a_concurrent_anonymization_and_demotion_only_one_succeeds(pool: PgPool) {
    let app = TestApp::new(pool);
    let first_admin = app.create_admin().await;
    let second_admin = app.create_admin().await;
    let request_id = request_deletion(&first_admin).await;
    let first_admin = app.add_session(&first_admin).await;

    let path = format!("/users/{}", second_admin.id);
    let (anonymization, demotion) = tokio::join!(
        complete_request(&first_admin, &request_id),
        second_admin.patch(&path, json!({"role": "staff"})),
    );

    let mut statuses = [anonymization.status, demotion.status];
    statuses.sort();
    assert_eq!(statuses, [200, 422]);
}

#[sqlx::test]
async fn an_anonymized_users_transaction_stays_under_former_user(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({})).await;

    delete_account(&school.admin, &school.staff).await;

    let detail = school.reload_transaction(&transaction).await;
    assert_eq!(detail["created_by_name"], "Former user");
    assert_eq!(detail["status_events"][0]["actor_name"], "Former user");
}
