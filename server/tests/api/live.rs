use ledgerline_server::live::{Change, notify};
use serde_json::json;
use sqlx::PgPool;

use crate::identity::create_app_with_smtp;
use crate::support::{LiveSocket, TestApp, TestUser};

async fn publish_change(app: &TestApp, change: Change) {
    let mut connection = app.pool.acquire().await.unwrap();
    notify(&mut connection, change).await.unwrap();
}

async fn publish_transaction_change(app: &TestApp, creator: &TestUser) {
    let created_by = creator.id;
    publish_change(app, Change::Transactions { created_by }).await;
}

/// Messages arrive in order, so a marker that arrives first proves that none preceded it.
async fn assert_no_pending_message(app: &TestApp, socket: &mut LiveSocket) {
    publish_change(app, Change::Settings).await;
    assert_eq!(socket.receive_topics().await, ["settings"]);
}

async fn terminate_listener_connection(app: &TestApp) {
    let sql = "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
               WHERE datname = current_database() AND query LIKE 'LISTEN%'";
    app.execute_sql(sql).await;
}

#[sqlx::test]
async fn an_invalid_first_message_closes_the_socket(pool: PgPool) {
    let app = TestApp::new(pool);
    let server = app.start_server().await;

    for first_message in [json!({"access_token": "invalid"}), json!("hello")] {
        let mut socket = LiveSocket::connect_and_send(&server, first_message).await;
        assert_eq!(socket.receive_close_code().await, 4401);
    }
}

#[sqlx::test]
async fn a_transaction_change_reaches_only_its_creator_and_admins(pool: PgPool) {
    let app = TestApp::new(pool);
    let server = app.start_server().await;
    let creator = app.create_staff().await;
    let mut creator_socket = LiveSocket::connect(&server, &creator).await;
    let mut admin_socket = LiveSocket::connect(&server, &app.create_admin().await).await;
    let mut other_socket = LiveSocket::connect(&server, &app.create_staff().await).await;

    publish_transaction_change(&app, &creator).await;

    assert_eq!(creator_socket.receive_topics().await, ["transactions"]);
    assert_eq!(admin_socket.receive_topics().await, ["transactions"]);
    assert_no_pending_message(&app, &mut other_socket).await;
}

#[sqlx::test]
async fn a_profile_change_reaches_only_that_user_and_admins(pool: PgPool) {
    let app = TestApp::new(pool);
    let server = app.start_server().await;
    let staff = app.create_staff().await;
    let mut staff_socket = LiveSocket::connect(&server, &staff).await;
    let mut admin_socket = LiveSocket::connect(&server, &app.create_admin().await).await;
    let mut other_socket = LiveSocket::connect(&server, &app.create_staff().await).await;

    staff.patch("/me", json!({"display_name": "Samuel"})).await;

    assert_eq!(staff_socket.receive_topics().await, ["profile"]);
    assert_eq!(admin_socket.receive_topics().await, ["users"]);
    assert_no_pending_message(&app, &mut other_socket).await;
}

#[sqlx::test]
async fn an_admin_is_notified_when_an_invitation_is_queued_and_when_it_is_sent(pool: PgPool) {
    let (app, _smtp) = create_app_with_smtp(pool).await;
    let admin = app.create_admin().await;
    let mut socket = LiveSocket::connect(&app.start_server().await, &admin).await;

    let body = json!({"display_name": "Zoe", "email": "zoe@school.test", "role": "staff"});
    admin.post("/users", body).await;

    assert_eq!(socket.receive_topics().await, ["users"]);
    assert_eq!(socket.receive_topics().await, ["users"]);
    let users = admin.get("/users").await.json();
    assert_eq!(users[1]["invitation_state"], "sent");
}

#[sqlx::test]
async fn a_change_reaches_the_sockets_of_both_instances(pool: PgPool) {
    let first_app = TestApp::new(pool.clone());
    let second_app = TestApp::new(pool);
    let admin = first_app.create_admin().await;
    let mut first_socket = LiveSocket::connect(&first_app.start_server().await, &admin).await;
    let mut second_socket = LiveSocket::connect(&second_app.start_server().await, &admin).await;

    admin
        .post("/payment-methods", json!({"name": "Cheque"}))
        .await;

    assert_eq!(first_socket.receive_topics().await, ["payment_methods"]);
    assert_eq!(second_socket.receive_topics().await, ["payment_methods"]);
}

#[sqlx::test]
async fn a_revocation_closes_the_socket_of_that_session_only(pool: PgPool) {
    let app = TestApp::new(pool);
    let server = app.start_server().await;
    let phone = app.create_staff().await;
    let tablet = app.add_session(&phone).await;
    let mut phone_socket = LiveSocket::connect(&server, &phone).await;
    let mut tablet_socket = LiveSocket::connect(&server, &tablet).await;

    tablet
        .delete(&format!("/me/sessions/{}", phone.session_id))
        .await;

    assert_eq!(phone_socket.receive_close_code().await, 4401);
    assert_no_pending_message(&app, &mut tablet_socket).await;
}

#[sqlx::test]
async fn deactivation_closes_the_socket(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let staff = app.create_staff().await;
    let mut socket = LiveSocket::connect(&app.start_server().await, &staff).await;

    let path = format!("/users/{}", staff.id);
    admin.patch(&path, json!({"active": false})).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}

#[sqlx::test]
async fn a_demoted_admin_no_longer_receives_other_users_changes(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let demoted_admin = app.create_admin().await;
    let mut socket = LiveSocket::connect(&app.start_server().await, &demoted_admin).await;

    let path = format!("/users/{}", demoted_admin.id);
    admin.patch(&path, json!({"role": "staff"})).await;
    publish_transaction_change(&app, &admin).await;

    assert_eq!(socket.receive_topics().await, ["profile"]);
    assert_no_pending_message(&app, &mut socket).await;
}

#[sqlx::test]
async fn after_a_listener_reconnect_every_topic_is_sent_and_changes_resume(pool: PgPool) {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let mut socket = LiveSocket::connect(&app.start_server().await, &admin).await;

    terminate_listener_connection(&app).await;

    let all_topics = [
        "transactions",
        "students",
        "categories",
        "payment_methods",
        "settings",
        "money_accounts",
        "users",
        "profile",
        "recurring_transactions",
    ];
    assert_eq!(socket.receive_topics().await, all_topics);
    publish_change(&app, Change::Categories).await;
    assert_eq!(socket.receive_topics().await, ["categories"]);
}

#[sqlx::test]
async fn a_revocation_missed_during_a_listener_outage_closes_the_socket(pool: PgPool) {
    let app = TestApp::new(pool);
    let staff = app.create_staff().await;
    let mut socket = LiveSocket::connect(&app.start_server().await, &staff).await;

    app.execute_sql("UPDATE sessions SET revoked_at = now()")
        .await;
    terminate_listener_connection(&app).await;

    assert_eq!(socket.receive_close_code().await, 4401);
}
