//! An admin's writes, repeated with the same `Idempotency-Key` after a lost response.

use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, get_action_path};
use crate::support::TestResponse;

async fn send_with_key(
    school: &TestSchool,
    method: Method,
    path: &str,
    body: &Value,
) -> TestResponse {
    let request = school.admin.request(method, path).json(body.clone());
    request.header("idempotency-key", "key-1").send().await
}

async fn assert_retry_returns_first_response(school: &TestSchool, path: &str, body: Value) {
    let first = send_with_key(school, Method::POST, path, &body).await;
    let retry = send_with_key(school, Method::POST, path, &body).await;
    assert_eq!(retry.json(), first.json());
}

#[sqlx::test]
async fn a_repeated_approval_succeeds(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_action_path(&school.create_pending(json!({})).await, "approve");

    assert_retry_returns_first_response(&school, &path, json!({"expected_version": 1})).await;
}

#[sqlx::test]
async fn a_repeated_rejection_succeeds(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_action_path(&school.create_pending(json!({})).await, "reject");

    assert_retry_returns_first_response(&school, &path, json!({"expected_version": 1})).await;
}

#[sqlx::test]
async fn a_repeated_bulk_review_reports_the_same_result(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let items = json!([
        {"id": school.create_pending(json!({})).await["id"], "expected_version": 1},
        {"id": school.create_pending(json!({})).await["id"], "expected_version": 7},
    ]);
    let request = json!({"decision": "approve", "items": items});

    assert_retry_returns_first_response(&school, "/approvals/review", request).await;
}

#[sqlx::test]
async fn a_repeated_creation_returns_the_same_category(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let request = json!({"name": "Exams", "type": "income"});

    assert_retry_returns_first_response(&school, "/categories", request).await;
}

#[sqlx::test]
async fn concurrent_creations_return_the_same_payment_method(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let request = json!({"name": "Cheque"});
    let send_request = || send_with_key(&school, Method::POST, "/payment-methods", &request);

    let (first, second) = tokio::join!(send_request(), send_request());

    assert_eq!(first.json(), second.json());
}

#[sqlx::test]
async fn a_repeated_rename_keeps_a_later_rename(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = format!("/categories/{}", school.get_category_id("Rent"));
    let request = json!({"name": "Hall"});
    send_with_key(&school, Method::PATCH, &path, &request)
        .await
        .assert_success();
    school
        .admin
        .patch(&path, json!({"name": "Lease"}))
        .await
        .assert_success();

    let retry = send_with_key(&school, Method::PATCH, &path, &request).await;

    assert_eq!(retry.json()["name"], "Lease");
}

#[sqlx::test]
async fn a_repeated_closing_does_not_reopen_a_later_one(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let request =
        json!({"closed_through_date": "2025-12-31", "expected_closed_through_date": null});
    send_with_key(&school, Method::PATCH, "/settings", &request)
        .await
        .assert_success();
    school
        .update_settings(json!({"closed_through_date": "2026-01-31"}))
        .await;

    let retry = send_with_key(&school, Method::PATCH, "/settings", &request).await;

    assert_eq!(retry.json()["closed_through_date"], "2026-01-31");
}

#[sqlx::test]
async fn a_failed_write_does_not_consume_its_key(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = "/payment-methods";
    send_with_key(&school, Method::POST, path, &json!({"name": "Cash"}))
        .await
        .assert_error(422, "name_taken");

    let response = send_with_key(&school, Method::POST, path, &json!({"name": "Cheque"})).await;

    assert_eq!(response.json()["name"], "Cheque");
}

#[sqlx::test]
async fn a_key_cannot_be_reused_on_another_route(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let request = json!({"name": "Exams", "type": "income"});
    send_with_key(&school, Method::POST, "/categories", &request)
        .await
        .assert_success();

    let response = send_with_key(&school, Method::POST, "/payment-methods", &request).await;

    response.assert_invalid_field("invalid_value", "Idempotency-Key");
}
