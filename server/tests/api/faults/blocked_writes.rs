//! A database that is reachable, but locked by another instance or read-only.

use std::time::Duration;

use futures_util::future::join_all;
use ledgerline_server::database::{build_pool, raise_timeouts};
use serde_json::json;
use sqlx::postgres::PgConnectOptions;
use sqlx::{Connection, PgConnection, PgPool};

use super::fixtures::retry_until_success;
use super::http_client::HttpClient;
use crate::ledger::fixtures::TestSchool;
use crate::support::{PASSWORD, TestApp};

/// The lock that a creation holds from its INSERT until its commit.
const LOCK_COUNTER: &str = "UPDATE transaction_counter SET last_number = last_number + 1";

fn get_connect_options(pool: &PgPool) -> PgConnectOptions {
    PgConnectOptions::clone(&pool.connect_options())
}

async fn load_timeout_settings(connection: &mut PgConnection) -> Vec<String> {
    let query =
        "SELECT ARRAY[current_setting('lock_timeout'), current_setting('statement_timeout'),
        current_setting('idle_in_transaction_session_timeout')]";
    sqlx::query_scalar(query)
        .fetch_one(connection)
        .await
        .unwrap()
}

#[sqlx::test]
async fn reads_and_sign_in_succeed_while_blocked_writes_outnumber_the_connections(pool: PgPool) {
    let app = TestApp::new(build_pool(
        get_connect_options(&pool),
        Duration::from_secs(10),
    ));
    let school = TestSchool::new(pool).await;
    let client = HttpClient::new(app.start_server().await.address, &school.staff);
    let _lock = school.hold_locks(LOCK_COUNTER).await;
    let connection_count = app.pool.options().get_max_connections();

    let writes = (0..=connection_count)
        .map(|_| client.post("/transactions", school.build_request(json!({}))));
    let credentials = json!({"email": school.staff.email, "password": PASSWORD});
    let (write_responses, (read, sign_in)) = tokio::join!(join_all(writes), async {
        school.wait_for_blocked_sessions(1).await;
        tokio::join!(
            client.get("/dashboard"),
            client.post("/auth/login", credentials)
        )
    });

    read.assert_success();
    sign_in.assert_success();
    for response in write_responses {
        response.assert_error(503, "service_unavailable");
    }
    client.get("/dashboard").await.assert_success();
    app.pool.close().await;
}

#[sqlx::test]
async fn writes_recover_after_an_instance_freezes_during_a_creation(pool: PgPool) {
    let frozen_pool = build_pool(get_connect_options(&pool), Duration::from_secs(5));
    let school = TestSchool::new(pool).await;
    let client = HttpClient::new(school.app.start_server().await.address, &school.staff);

    let mut frozen_transaction = frozen_pool.begin().await.unwrap();
    sqlx::query(LOCK_COUNTER)
        .execute(&mut *frozen_transaction)
        .await
        .unwrap();

    let request = school.build_request(json!({}));
    retry_until_success(async || client.post("/transactions", request.clone()).await).await;
    assert!(frozen_transaction.commit().await.is_err());
}

#[sqlx::test]
async fn raised_timeouts_apply_to_one_transaction(pool: PgPool) {
    let server_pool = build_pool(get_connect_options(&pool), Duration::from_secs(50));
    let mut connection = server_pool.acquire().await.unwrap().detach();
    let mut db_transaction = connection.begin().await.unwrap();

    raise_timeouts(&mut db_transaction, Duration::from_mins(10))
        .await
        .unwrap();

    assert_eq!(
        load_timeout_settings(&mut db_transaction).await,
        ["10min"; 3]
    );
    db_transaction.commit().await.unwrap();
    assert_eq!(
        load_timeout_settings(&mut connection).await,
        ["10s", "50s", "50s"]
    );
}

#[sqlx::test]
async fn an_export_outlasts_the_timeouts_of_its_connection(pool: PgPool) {
    let options = get_connect_options(&pool).options([("lock_timeout", "100ms")]);
    let app = TestApp::new(PgPool::connect_lazy_with(options));
    let school = TestSchool::new(pool).await;
    let client = HttpClient::new(app.start_server().await.address, &school.admin);
    let lock = school.hold_locks("LOCK TABLE transactions").await;

    let (response, ()) = tokio::join!(client.get("/exports/transactions?format=csv"), async {
        school.wait_for_blocked_sessions(1).await;
        tokio::time::sleep(Duration::from_millis(300)).await;
        lock.rollback().await.unwrap();
    });

    response.assert_success();
    app.pool.close().await;
}

#[sqlx::test]
async fn a_write_to_a_read_only_database_returns_503(pool: PgPool) {
    let options = get_connect_options(&pool).options([("default_transaction_read_only", "on")]);
    let app = TestApp::new(PgPool::connect_lazy_with(options));
    let school = TestSchool::new(pool).await;
    let client = HttpClient::new(app.start_server().await.address, &school.staff);

    let response = client
        .post("/transactions", school.build_request(json!({})))
        .await;

    response.assert_error(503, "service_unavailable");
    app.pool.close().await;
}
