use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field, post_action};
use crate::support::{TestResponse, TestUser};

fn build_item(transaction: &Value) -> Value {
    json!({"id": transaction["id"], "expected_version": transaction["version"]})
}

fn build_unknown_transaction() -> Value {
    json!({"id": Uuid::new_v4(), "version": 1})
}

async fn post_review(admin: &TestUser, decision: &str, transactions: &[Value]) -> TestResponse {
    let items: Vec<Value> = transactions.iter().map(build_item).collect();
    let request = json!({"decision": decision, "note": "March", "items": items});
    admin.post("/approvals/review", request).await
}

async fn create_queue(school: &TestSchool, transaction_count: usize) -> Vec<Value> {
    let mut transactions = Vec::new();
    for _ in 0..transaction_count {
        transactions.push(school.create_pending(json!({})).await);
    }
    transactions
}

#[sqlx::test]
async fn the_decision_and_note_apply_to_every_item(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for (decision, status) in [("approve", "approved"), ("reject", "rejected")] {
        let transactions = create_queue(&school, 2).await;

        let result = post_review(&school.admin, decision, &transactions)
            .await
            .json();

        let ids = [&transactions[0]["id"], &transactions[1]["id"]];
        assert_eq!(result, json!({"reviewed_ids": ids, "skipped": []}));
        for transaction in &transactions {
            let reviewed = school.reload_transaction(transaction).await;
            assert_fields(&reviewed, json!({"status": status, "review_note": "March"}));
            assert_eq!(
                collect_field(&reviewed["status_events"], "to_status"),
                ["pending", status]
            );
        }
    }
}

#[sqlx::test]
async fn an_item_with_a_stale_version_is_skipped(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transactions = create_queue(&school, 2).await;
    let (changed, unchanged) = (&transactions[0], &transactions[1]);
    for action in ["withdraw", "submit"] {
        post_action(&school.staff, changed, action)
            .await
            .assert_success();
    }

    let result = post_review(&school.admin, "approve", &transactions)
        .await
        .json();

    assert_eq!(result["reviewed_ids"], json!([unchanged["id"]]));
    assert_eq!(
        result["skipped"],
        json!([{"id": changed["id"], "code": "version_conflict"}])
    );
    assert_eq!(
        school.reload_transaction(changed).await["status"],
        "pending"
    );
}

#[sqlx::test]
async fn each_skipped_item_has_the_code_of_a_single_review(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transactions = [
        school.create_draft().await,
        school.create_approved(json!({})).await,
        school.create_pending(json!({})).await,
        build_unknown_transaction(),
    ];
    school
        .update_settings(json!({"closed_through_date": "2026-03-31"}))
        .await;

    let result = post_review(&school.admin, "approve", &transactions)
        .await
        .json();

    assert_eq!(
        collect_field(&result["skipped"], "code"),
        [
            "status_conflict",
            "own_transaction",
            "period_closed",
            "not_found"
        ],
    );
}

#[sqlx::test]
async fn overlapping_bulk_reviews_review_each_item_once(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transactions = create_queue(&school, 20).await;
    let reversed: Vec<Value> = transactions.iter().rev().cloned().collect();

    let (approval, rejection) = tokio::join!(
        post_review(&school.admin, "approve", &transactions),
        post_review(&school.admin, "reject", &reversed),
    );

    let count_reviewed = |result: Value| result["reviewed_ids"].as_array().unwrap().len();
    assert_eq!(
        count_reviewed(approval.json()) + count_reviewed(rejection.json()),
        20
    );
}

#[sqlx::test]
async fn a_request_accepts_at_most_two_hundred_items(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transactions: Vec<Value> = (0..201).map(|_| build_unknown_transaction()).collect();

    let at_limit = post_review(&school.admin, "approve", &transactions[..200]).await;
    let over_limit = post_review(&school.admin, "approve", &transactions).await;

    at_limit.assert_success();
    over_limit.assert_invalid_field("invalid_value", "items");
}

#[sqlx::test]
async fn a_repeated_id_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({})).await;

    let response = post_review(
        &school.admin,
        "approve",
        &[transaction.clone(), transaction],
    )
    .await;

    response.assert_invalid_field("invalid_value", "items");
}
