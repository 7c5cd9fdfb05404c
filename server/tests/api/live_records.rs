use std::time::Instant;

use ledgerline_server::live::{Change, MAX_NAMED_RECORD_COUNT, RecordVersion, notify};
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::ledger::fixtures::{TestSchool, post_action};
use crate::support::{LiveSocket, TestApp};

fn build_expected_message(transaction: &Value) -> Value {
    json!({
        "type": "changed",
        "topics": ["transactions"],
        "records": [{"topic": "transactions", "id": transaction["id"], "version": transaction["version"]}],
    })
}

async fn receive_bulk_change(pool: PgPool, record_count: usize) -> Value {
    let app = TestApp::new(pool);
    let admin = app.create_admin().await;
    let mut socket = LiveSocket::connect(&app.start_server().await, &admin).await;
    let record = RecordVersion {
        id: Uuid::new_v4(),
        version: i32::MAX,
    };
    let change = Change::from_transactions(admin.id, vec![record; record_count]);
    let mut connection = app.pool.acquire().await.unwrap();
    notify(&mut connection, change).await.unwrap();
    socket.receive_json().await
}

#[sqlx::test]
async fn a_creation_names_its_record(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let mut socket = LiveSocket::connect(&school.app.start_server().await, &school.admin).await;

    let transaction = school.create_pending(json!({})).await;

    assert_eq!(
        socket.receive_json().await,
        build_expected_message(&transaction)
    );
}

#[sqlx::test]
async fn a_review_names_the_new_version(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let pending = school.create_pending(json!({})).await;
    let mut socket = LiveSocket::connect(&school.app.start_server().await, &school.staff).await;

    let approved = post_action(&school.admin, &pending, "approve").await.json();

    assert_eq!(
        socket.receive_json().await,
        build_expected_message(&approved)
    );
}

#[sqlx::test]
async fn staff_receive_no_record_of_another_user(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let mut socket = LiveSocket::connect(&school.app.start_server().await, &school.staff).await;

    school.create_approved(json!({})).await;
    let own = school.create_draft().await;

    assert_eq!(socket.receive_json().await, build_expected_message(&own));
}

#[sqlx::test]
async fn the_largest_named_change_fits_in_a_notification(pool: PgPool) {
    let message = receive_bulk_change(pool, MAX_NAMED_RECORD_COUNT).await;

    assert_eq!(
        message["records"].as_array().unwrap().len(),
        MAX_NAMED_RECORD_COUNT
    );
}

#[sqlx::test]
async fn a_change_of_100_000_records_names_only_its_topic(pool: PgPool) {
    let message = receive_bulk_change(pool, 100_000).await;

    assert_eq!(
        message,
        json!({"type": "changed", "topics": ["transactions"], "records": []})
    );
}

#[sqlx::test]
async fn the_unchanged_duration_ends_at_the_last_change(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let server = school.app.start_server().await;
    let mut observer = LiveSocket::connect(&server, &school.admin).await;
    let start_time = Instant::now();
    school.create_draft().await;
    observer.receive_json().await;

    let mut socket = LiveSocket::send_token(&server, &school.staff).await;

    let unchanged_ms = socket.receive_json().await["unchanged_ms"]
        .as_u64()
        .unwrap();
    assert!(u128::from(unchanged_ms) <= start_time.elapsed().as_millis());
}
