use serde_json::json;
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields, get_action_path, post_action};

#[sqlx::test]
async fn an_approval_records_the_reviewer_and_the_note(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_action_path(&school.create_pending(json!({})).await, "approve");

    let review = json!({"note": " ok ", "expected_version": 1});
    let approved = school.admin.post(&path, review).await.json();

    assert_fields(
        &approved,
        json!({"status": "approved", "reviewed_by": school.admin.id, "review_note": "ok"}),
    );
    assert_fields(
        &approved["status_events"][1],
        json!({"actor_name": "Ada Admin", "note": "ok", "at": approved["reviewed_at"]}),
    );
}

#[sqlx::test]
async fn a_note_over_the_limit_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_action_path(&school.create_pending(json!({})).await, "reject");

    let response = school
        .admin
        .post(&path, json!({"note": "a".repeat(501)}))
        .await;

    response.assert_invalid_field("invalid_value", "note");
}

#[sqlx::test]
async fn a_review_of_a_resubmitted_transaction_conflicts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({})).await;
    for action in ["withdraw", "submit"] {
        post_action(&school.staff, &transaction, action)
            .await
            .assert_success();
    }

    let review = json!({"expected_version": transaction["version"]});
    let response = school
        .admin
        .post(&get_action_path(&transaction, "approve"), review)
        .await;

    response.assert_error(409, "version_conflict");
}

#[sqlx::test]
async fn exactly_one_of_two_concurrent_reviews_succeeds(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let other_admin = school.app.create_admin().await;
    let transaction = school.create_pending(json!({})).await;
    let row_lock = school
        .hold_locks("SELECT FROM transactions FOR UPDATE")
        .await;

    let (approval, rejection, ()) = tokio::join!(
        post_action(&school.admin, &transaction, "approve"),
        post_action(&other_admin, &transaction, "reject"),
        async {
            school.wait_for_blocked_sessions(2).await;
            row_lock.rollback().await.unwrap();
        },
    );

    let mut responses = [approval, rejection];
    responses.sort_by_key(|response| response.status);
    responses[1].assert_error(409, "status_conflict");
    assert_eq!(
        school.reload_transaction(&transaction).await,
        responses[0].json()
    );
}
