use serde_json::{Value, json};
use sqlx::PgPool;

use super::devices::log_in_on_device;
use crate::support::{PASSWORD, TestApp, TestResponse, TestUser};

async fn erase_user(admin: &TestUser, user: &TestUser) -> TestResponse {
    admin.delete(&format!("/users/{}", user.id)).await
}

async fn deactivate_and_erase_user(admin: &TestUser, user: &TestUser) {
    let path = format!("/users/{}", user.id);
    admin.patch(&path, json!({"active": false})).await;
    erase_user(admin, user).await.assert_success();
}

async fn list_deletion_states(app: &TestApp, user: &TestUser, device_id: &str) -> Value {
    let body = json!({"user_ids": [user.id], "device_id": device_id});
    app.anonymous
        .post("/auth/deletion-states", body)
        .await
        .json()
}

#[sqlx::test]
async fn erasing_a_deactivated_user_removes_them_and_their_devices(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    log_in_on_device(&app, &staff, "phone", PASSWORD).await;

    deactivate_and_erase_user(&admin, &staff).await;

    assert_eq!(
        admin.get("/users").await.json().as_array().unwrap().len(),
        1
    );
    assert_eq!(app.count_rows("known_devices").await, 0);
}

#[sqlx::test]
async fn a_repeated_erasure_succeeds(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    deactivate_and_erase_user(&admin, &staff).await;

    erase_user(&admin, &staff).await.assert_success();
}

#[sqlx::test]
async fn an_active_user_cannot_be_erased(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;

    let response = erase_user(&admin, &app.create_staff().await).await;

    response.assert_error(409, "user_active");
}

#[sqlx::test]
async fn a_signed_out_device_learns_of_an_erasure(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    assert_eq!(list_deletion_states(&app, &staff, "phone").await, json!([]));

    deactivate_and_erase_user(&app.create_admin().await, &staff).await;

    let expected = json!([{"user_id": staff.id, "state": "done"}]);
    assert_eq!(list_deletion_states(&app, &staff, "phone").await, expected);
}

#[sqlx::test]
async fn only_a_known_device_learns_of_an_open_request(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    log_in_on_device(&app, &staff, "phone", PASSWORD).await;

    staff.post_empty("/deletion-requests").await;

    let expected = json!([{"user_id": staff.id, "state": "open"}]);
    assert_eq!(list_deletion_states(&app, &staff, "phone").await, expected);
    assert_eq!(list_deletion_states(&app, &staff, "other").await, json!([]));
}
