use std::time::Duration;

use ledgerline_server::database::build_pool;
use serde_json::json;
use sqlx::PgPool;

use super::database_proxy::{DatabaseProxy, LinkState};
use crate::ledger::fixtures::TestSchool;
use crate::support::{LiveSocket, TestApp, with_timeout};

fn build_app_behind_proxy(proxy: &DatabaseProxy) -> TestApp {
    let pool = build_pool(proxy.connect_options.clone());
    TestApp::with_variables(pool, &[("REQUEST_TIMEOUT_SECONDS", "5")])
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
    // Retries as the app's outbox does: a broken connection fails once before the pool replaces it.
    with_timeout(async {
        while !send_creation().await.status.is_success() {
            tokio::time::sleep(Duration::from_millis(100)).await;
        }
    })
    .await;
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
