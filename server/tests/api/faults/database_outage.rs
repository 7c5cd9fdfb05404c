use std::time::Duration;

use ledgerline_server::database::build_pool;
use serde_json::json;
use sqlx::PgPool;

use super::database_proxy::{DatabaseProxy, LinkState};
use crate::ledger::fixtures::TestSchool;
use crate::support::{LiveSocket, with_timeout};

async fn start_school_behind_proxy(pool: &PgPool) -> (TestSchool, DatabaseProxy) {
    let proxy = DatabaseProxy::start(pool).await;
    let school = TestSchool::new(build_pool(proxy.connect_options.clone())).await;
    (school, proxy)
}

/// Retries as the app's outbox does: a pooled connection fails once before it is replaced.
async fn create_with_retries(school: &TestSchool) {
    let request = school.build_request(json!({}));
    with_timeout(async {
        while !school
            .staff
            .post("/transactions", request.clone())
            .await
            .status
            .is_success()
        {
            tokio::time::sleep(Duration::from_millis(100)).await;
        }
    })
    .await;
}

async fn assert_requests_recover(pool: PgPool, outage: LinkState) {
    let (school, proxy) = start_school_behind_proxy(&pool).await;

    proxy.set_state(outage);
    let (read, write, health) = tokio::join!(
        school.staff.get("/dashboard"),
        school.post_transaction(&school.staff, json!({})),
        school.app.anonymous.get("/health"),
    );
    proxy.set_state(LinkState::Connected);
    create_with_retries(&school).await;

    for response in [read, write, health] {
        response.assert_error(503, "service_unavailable");
    }
    assert_eq!(
        school.staff.get("/dashboard").await.json()["pending_count"],
        1
    );
}

async fn assert_live_updates_recover(pool: PgPool, outage: LinkState) {
    let (school, proxy) = start_school_behind_proxy(&pool).await;
    let server = school.app.start_server().await;
    let mut socket = LiveSocket::connect(&server, &school.admin).await;

    proxy.set_state(outage);
    school
        .app
        .anonymous
        .get("/health")
        .await
        .assert_error(503, "service_unavailable");
    proxy.set_state(LinkState::Connected);

    let topics_after_gap = socket.receive_topics().await;
    assert!(topics_after_gap.contains(&"settings".to_owned()));
    create_with_retries(&school).await;
    assert_eq!(socket.receive_topics().await, ["transactions"]);
}

#[sqlx::test]
async fn requests_answer_503_and_recover_after_closed_connections(pool: PgPool) {
    assert_requests_recover(pool, LinkState::Closed).await;
}

#[sqlx::test]
async fn requests_answer_503_and_recover_after_silent_connections(pool: PgPool) {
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
