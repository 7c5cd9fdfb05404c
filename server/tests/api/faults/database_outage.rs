use std::time::Duration;

use futures_util::future::{join_all, try_join_all};
use ledgerline_server::database::build_pool;
use serde_json::json;
use sqlx::PgPool;

use super::database_proxy::{DatabaseProxy, LinkState};
use super::fixtures::retry_until_success;
use super::http_client::HttpClient;
use crate::ledger::fixtures::TestSchool;
use crate::mail::send_support_message;
use crate::support::{LiveSocket, SmtpServer, TestApp, with_timeout};

const TIMEOUT_VARIABLE: (&str, &str) = ("REQUEST_TIMEOUT_SECONDS", "5");
/// Makes each deletion of a sent message wait for advisory lock 1.
const BLOCK_DEQUEUE_SQL: &str = "
    CREATE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN PERFORM pg_advisory_xact_lock(1); RETURN NULL; END';
    CREATE TRIGGER block_dequeue BEFORE DELETE ON queued_mail EXECUTE FUNCTION wait_for_lock()";

fn build_pool_behind_proxy(proxy: &DatabaseProxy) -> PgPool {
    build_pool(proxy.connect_options.clone(), Duration::from_secs(5))
}

fn build_app_behind_proxy(proxy: &DatabaseProxy) -> TestApp {
    TestApp::with_variables(build_pool_behind_proxy(proxy), &[TIMEOUT_VARIABLE])
}

async fn assert_requests_recover(pool: PgPool, outage: LinkState) {
    let proxy = DatabaseProxy::start(&pool).await;
    let school = TestSchool::new(pool).await;
    let app = build_app_behind_proxy(&proxy);
    let client = app.anonymous.with_access_token(&school.staff.access_token);
    let request = school.build_request(json!({}));
    let send_creation = || client.post("/transactions", request.clone());
    client.get("/health").await.assert_success();

    proxy.set_state(outage);
    let (write, read, health) = tokio::join!(
        send_creation(),
        client.get("/dashboard"),
        client.get("/health")
    );
    for response in [write, read, health] {
        response.assert_error(503, "service_unavailable");
    }

    proxy.set_state(LinkState::Connected);
    retry_until_success(async || send_creation().await).await;
    assert_eq!(
        school.staff.get("/dashboard").await.json()["pending_count"],
        1
    );
}

async fn assert_live_updates_recover(pool: PgPool, outage: LinkState) {
    let proxy = DatabaseProxy::start(&pool).await;
    let school = TestSchool::new(pool).await;
    let app = build_app_behind_proxy(&proxy);
    let server = app.start_server().await;
    let mut socket = LiveSocket::connect(&server, &school.admin).await;

    proxy.set_state(outage);
    app.anonymous
        .get("/health")
        .await
        .assert_error(503, "service_unavailable");
    proxy.set_state(LinkState::Connected);

    let topics_after_gap = socket.receive_topics().await;
    assert!(topics_after_gap.contains(&"settings".to_owned()));
    school.create_pending(json!({})).await;
    assert_eq!(socket.receive_topics().await, ["transactions"]);
}

async fn assert_busy_clients_recover(school: &TestSchool, app: &TestApp, proxy: &DatabaseProxy) {
    let client = HttpClient::new(app.start_server().await.address, &school.staff);
    retry_until_success(async || client.get("/health").await).await;
    let acquisitions = (0..app.pool.options().get_max_connections()).map(|_| app.pool.acquire());
    let connections = try_join_all(acquisitions).await.unwrap();

    proxy.silence_open_connections();
    drop(connections);

    let send_read = async || client.get("/dashboard").await;
    join_all((0..8).map(|_| retry_until_success(send_read))).await;
    retry_until_success(async || client.get("/health").await).await;
}

#[sqlx::test]
async fn requests_return_503_and_recover_after_closed_connections(pool: PgPool) {
    assert_requests_recover(pool, LinkState::Closed).await;
}

#[sqlx::test]
async fn requests_return_503_and_recover_after_silent_connections(pool: PgPool) {
    assert_requests_recover(pool, LinkState::Silent).await;
}

#[sqlx::test]
async fn live_updates_recover_after_closed_connections(pool: PgPool) {
    assert_live_updates_recover(pool, LinkState::Closed).await;
}

#[sqlx::test]
async fn live_updates_recover_after_silent_connections(pool: PgPool) {
    assert_live_updates_recover(pool, LinkState::Silent).await;
}

#[sqlx::test]
async fn busy_clients_recover_after_every_connection_in_use_goes_silent(pool: PgPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let app = build_app_behind_proxy(&proxy);

    assert_busy_clients_recover(&TestSchool::new(pool).await, &app, &proxy).await;
}

#[sqlx::test]
async fn busy_clients_recover_after_every_pool_slot_is_lost(pool: PgPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    // Simulates connections that go silent after the server's ping and before SQLx's.
    let options = build_pool_behind_proxy(&proxy).options().clone();
    let leaking_pool = options
        .after_release(|_, _| Box::pin(async { Ok(true) }))
        .connect_lazy_with(proxy.connect_options.clone());
    let app = TestApp::with_variables(leaking_pool, &[TIMEOUT_VARIABLE]);

    assert_busy_clients_recover(&TestSchool::new(pool).await, &app, &proxy).await;
}

#[sqlx::test]
async fn mail_recovers_after_connections_go_silent_during_a_delivery(pool: PgPool) {
    let proxy = DatabaseProxy::start(&pool).await;
    let mut smtp = SmtpServer::start().await;
    let variables = [TIMEOUT_VARIABLE, ("SMTP_URL", &smtp.url)];
    let app = TestApp::with_variables(build_pool_behind_proxy(&proxy), &variables);
    let school = TestSchool::new(pool).await;
    school.app.execute_sql(BLOCK_DEQUEUE_SQL).await;
    let dequeue_lock = school.hold_locks("SELECT pg_advisory_xact_lock(1)").await;
    send_support_message(&school.staff, "First").await;
    app.start_server().await;
    smtp.receive_mail().await;
    school.wait_for_blocked_sessions(1).await;
    // The worker's next claim must end first, or its timeout would mask the blocked deletion.
    with_timeout(async {
        while app.pool.size() as usize > app.pool.num_idle() + 1 {
            tokio::time::sleep(Duration::from_millis(5)).await;
        }
    })
    .await;

    proxy.silence_open_connections();
    dequeue_lock.rollback().await.unwrap();
    send_support_message(&school.staff, "Second").await;

    assert_eq!(smtp.receive_mail().await.subject, "[Ledgerline] Second");
}
