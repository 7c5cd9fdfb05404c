use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::{INVITED_EMAIL, count_status, invite_user};
use crate::support::{PASSWORD, TestApp, TestResponse, TestUser};

async fn update_user(admin: &TestUser, user_id: Uuid, changes: Value) -> TestResponse {
    admin.patch(&format!("/users/{user_id}"), changes).await
}

#[sqlx::test]
async fn a_user_renames_themself(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let body = json!({"display_name": "  Zoë   O’Neil "});
    staff.patch("/me", body).await.assert_success();

    assert_eq!(staff.get("/me").await.json()["display_name"], "Zoë O’Neil");
}

#[sqlx::test]
async fn the_profile_cannot_change_the_role(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;

    let body = json!({"display_name": "Sam", "role": "admin"});
    staff.patch("/me", body).await.assert_success();

    assert_eq!(staff.get("/me").await.json()["role"], "staff");
}

#[sqlx::test]
async fn a_role_change_applies_to_the_next_request(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let user = app.create_staff().await;

    update_user(&admin, user.id, json!({"role": "admin"})).await;
    user.get("/users").await.assert_success();

    update_user(&admin, user.id, json!({"role": "staff"})).await;
    user.get("/users").await.assert_error(403, "forbidden");
}

#[sqlx::test]
async fn a_deactivated_user_is_rejected_at_the_next_request(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;

    update_user(&admin, staff.id, json!({"active": false})).await;

    staff.get("/me").await.assert_error(403, "deactivated");
    let body = json!({"refresh_token": staff.refresh_token});
    let response = app.anonymous.post("/auth/refresh", body).await;
    response.assert_error(403, "deactivated");
}

#[sqlx::test]
async fn reactivation_permits_a_new_sign_in(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    update_user(&admin, staff.id, json!({"active": false})).await;

    update_user(&admin, staff.id, json!({"active": true})).await;

    app.log_in(&staff.email, PASSWORD).await.assert_success();
}

#[sqlx::test]
async fn reactivation_restores_no_session(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    update_user(&admin, staff.id, json!({"active": false})).await;

    update_user(&admin, staff.id, json!({"active": true})).await;

    staff.get("/me").await.assert_error(401, "session_revoked");
}

#[sqlx::test]
async fn an_unknown_user_returns_404(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;

    let response = update_user(&admin, Uuid::new_v4(), json!({"active": false})).await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn the_last_admin_cannot_be_demoted_or_deactivated(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;

    let demotion = update_user(&admin, admin.id, json!({"role": "staff"})).await;
    let deactivation = update_user(&admin, admin.id, json!({"active": false})).await;

    demotion.assert_invalid_field("last_admin", "role");
    deactivation.assert_invalid_field("last_admin", "active");
}

#[sqlx::test]
async fn the_last_admin_check_ignores_deactivated_and_invited_admins(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let other_admin = app.create_admin().await;
    update_user(&admin, other_admin.id, json!({"active": false})).await;
    invite_user(&admin, INVITED_EMAIL, "admin")
        .await
        .assert_success();

    let response = update_user(&admin, admin.id, json!({"role": "staff"})).await;

    response.assert_error(422, "last_admin");
}

#[sqlx::test]
async fn concurrent_demotions_leave_exactly_one_admin(pool: PgPool) {
    let app = TestApp::new(pool);
    let admins = join_all((0..4).map(|_| app.create_admin())).await;

    for _ in 0..10 {
        app.execute_sql("UPDATE users SET role = 'admin'").await;
        let demotions = admins
            .iter()
            .map(|admin| update_user(admin, admin.id, json!({"role": "staff"})));
        let responses = join_all(demotions).await;

        assert_eq!(count_status(&responses, 200), 3);
        assert_eq!(count_status(&responses, 422), 1);
    }
}
