use axum::http::Method;
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, collect_field, get_action_path, get_path, post_action};
use crate::support::{TestResponse, TestUser};

async fn send_with_key(user: &TestUser, method: Method, path: &str, body: Value) -> TestResponse {
    let request = user
        .request(method, path)
        .header("Idempotency-Key", "key-1");
    request.json(body).send().await
}

async fn submit_with_key(user: &TestUser, transaction: &Value) -> TestResponse {
    send_with_key(
        user,
        Method::POST,
        &get_action_path(transaction, "submit"),
        json!({}),
    )
    .await
}

#[sqlx::test]
async fn a_repeated_client_id_returns_the_current_record(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_pending(json!({})).await;
    let approved = post_action(&school.admin, &original, "approve")
        .await
        .json();

    let overrides = json!({"client_id": original["client_id"], "amount_minor": 1});
    let replay = school.post_transaction(&school.staff, overrides).await;

    assert_eq!(replay.status, 200);
    assert_eq!(replay.json(), approved);
}

#[sqlx::test]
async fn a_replayed_creation_is_not_validated_again(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_pending(json!({})).await;
    school.archive_category("Rent").await.assert_success();

    let replay = school
        .create_pending(json!({"client_id": original["client_id"]}))
        .await;

    assert_eq!(replay, original);
}

#[sqlx::test]
async fn a_replayed_creation_does_not_restore_a_deleted_transaction(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let deleted = school.staff.delete(&get_path(&draft)).await.json();

    let replay = school
        .create_pending(json!({"client_id": draft["client_id"]}))
        .await;

    assert_eq!(replay, deleted);
}

#[sqlx::test]
async fn a_client_id_is_scoped_to_its_creator(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let original = school.create_approved(json!({})).await;

    let other = school
        .create_pending(json!({"client_id": original["client_id"]}))
        .await;

    assert_ne!(other["id"], original["id"]);
}

#[sqlx::test]
async fn concurrent_duplicate_creations_use_one_number(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let request = school.build_request(json!({}));
    let counter_lock = school
        .hold_locks("SELECT FROM transaction_counter FOR UPDATE")
        .await;

    let (responses, ()) = tokio::join!(
        join_all((0..3).map(|_| school.staff.post("/transactions", request.clone()))),
        async {
            school.wait_for_blocked_sessions(3).await;
            counter_lock.rollback().await.unwrap();
        },
    );

    for response in responses {
        assert_eq!(response.json()["number"], 1);
    }
    assert_eq!(school.create_draft().await["number"], 2);
}

#[sqlx::test]
async fn concurrent_duplicate_submissions_record_one_event(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    let responses = join_all((0..4).map(|_| submit_with_key(&school.staff, &draft))).await;

    for response in responses {
        let events = &response.json()["status_events"];
        assert_eq!(collect_field(events, "to_status"), ["draft", "pending"]);
    }
}

#[sqlx::test]
async fn a_replayed_submission_does_not_undo_a_withdrawal(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    submit_with_key(&school.staff, &draft)
        .await
        .assert_success();
    let withdrawn = post_action(&school.staff, &draft, "withdraw").await.json();

    assert_eq!(
        submit_with_key(&school.staff, &draft).await.json(),
        withdrawn
    );
}

#[sqlx::test]
async fn a_replayed_edit_does_not_overwrite_a_later_edit(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_path(&school.create_draft().await);
    let send_edit = || {
        send_with_key(
            &school.staff,
            Method::PATCH,
            &path,
            json!({"amount_minor": 1}),
        )
    };
    send_edit().await.assert_success();
    let latest = school
        .staff
        .patch(&path, json!({"amount_minor": 2}))
        .await
        .json();

    assert_eq!(send_edit().await.json(), latest);
}

#[sqlx::test]
async fn a_replayed_withdrawal_succeeds(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_action_path(&school.create_pending(json!({})).await, "withdraw");
    let send_withdrawal = || send_with_key(&school.staff, Method::POST, &path, json!({}));

    assert_eq!(
        send_withdrawal().await.json(),
        send_withdrawal().await.json()
    );
}

#[sqlx::test]
async fn a_replayed_deletion_succeeds(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = format!(
        "{}?expected_status=draft",
        get_path(&school.create_draft().await)
    );
    let send_deletion = || send_with_key(&school.staff, Method::DELETE, &path, json!({}));

    assert_eq!(send_deletion().await.json(), send_deletion().await.json());
}

#[sqlx::test]
async fn a_failed_write_does_not_store_its_key(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({})).await;
    assert_eq!(
        submit_with_key(&school.staff, &transaction).await.status,
        409
    );
    post_action(&school.staff, &transaction, "withdraw")
        .await
        .assert_success();

    let response = submit_with_key(&school.staff, &transaction).await;

    assert_eq!(response.json()["status"], "pending");
}

#[sqlx::test]
async fn a_key_is_scoped_to_its_user(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    submit_with_key(&school.staff, &school.create_draft().await)
        .await
        .assert_success();
    let draft = school
        .post_transaction(&school.admin, json!({"is_draft": true}))
        .await
        .json();

    let response = submit_with_key(&school.admin, &draft).await;

    assert_eq!(response.json()["status"], "approved");
}

#[sqlx::test]
async fn a_key_reused_for_another_transaction_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    submit_with_key(&school.staff, &school.create_draft().await)
        .await
        .assert_success();

    let response = submit_with_key(&school.staff, &school.create_draft().await).await;

    response.assert_invalid_field("invalid_value", "Idempotency-Key");
}

#[sqlx::test]
async fn a_key_over_the_limit_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let request = school
        .staff
        .request(Method::DELETE, &get_path(&school.create_draft().await));

    let response = request
        .header("Idempotency-Key", &"k".repeat(129))
        .send()
        .await;

    response.assert_invalid_field("invalid_value", "Idempotency-Key");
}
