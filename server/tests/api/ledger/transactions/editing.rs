use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{
    TestSchool, assert_fields, collect_field, get_action_path, get_path,
};
use crate::support::TestResponse;

async fn edit_transaction(
    school: &TestSchool,
    transaction: &Value,
    changes: Value,
) -> TestResponse {
    school.staff.patch(&get_path(transaction), changes).await
}

#[sqlx::test]
async fn an_edit_changes_only_the_fields_sent(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    edit_transaction(&school, &draft, json!({"description": "Hall"}))
        .await
        .assert_success();

    let edited = edit_transaction(&school, &draft, json!({"amount_minor": 5000}))
        .await
        .json();

    assert_fields(
        &edited,
        json!({"amount_minor": 5000, "description": "Hall", "date": draft["date"]}),
    );
}

#[sqlx::test]
async fn an_edit_of_a_draft_increments_the_version_without_an_event(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    let edited = edit_transaction(&school, &draft, json!({"date": "2026-10-01"}))
        .await
        .json();

    assert_fields(&edited, json!({"date": "2026-10-01", "version": 2}));
    assert_eq!(
        collect_field(&edited["status_events"], "id"),
        collect_field(&draft["status_events"], "id")
    );
}

#[sqlx::test]
async fn a_null_description_clears_it(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    edit_transaction(&school, &draft, json!({"description": "Hall"}))
        .await
        .assert_success();

    let edited = edit_transaction(&school, &draft, json!({"description": null}))
        .await
        .json();

    assert_fields(&edited, json!({"description": null}));
}

#[sqlx::test]
async fn the_type_changes_together_with_the_category(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let changes = json!({"type": "income", "category_id": school.get_category_id("Events")});

    let edited = edit_transaction(&school, &draft, changes.clone())
        .await
        .json();

    assert_fields(&edited, changes);
}

#[sqlx::test]
async fn an_edit_is_validated_like_a_creation(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let category = school.archive_category("Salary").await.json();
    let method = school.archive_payment_method("Card").await.json();
    for (changes, expected_code) in [
        (json!({"amount_minor": 0}), "amount_out_of_range"),
        (json!({"date": "9999-01-01"}), "date_in_future"),
        (json!({"type": "income"}), "category_type_mismatch"),
        (json!({"category_id": category["id"]}), "category_archived"),
        (
            json!({"payment_method_id": method["id"]}),
            "payment_method_archived",
        ),
        (json!({"description": "a".repeat(501)}), "invalid_value"),
    ] {
        let response = edit_transaction(&school, &draft, changes).await;
        response.assert_error(422, expected_code);
    }
}

#[sqlx::test]
async fn an_edit_can_keep_an_archived_category_and_payment_method(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let category = school.archive_category("Rent").await.json();
    let method = school.archive_payment_method("Cash").await.json();

    let changes = json!({"category_id": category["id"], "payment_method_id": method["id"]});

    edit_transaction(&school, &draft, changes)
        .await
        .assert_success();
}

#[sqlx::test]
async fn an_edit_of_a_rejected_transaction_moves_its_review_to_the_history(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({})).await;
    let path = get_action_path(&transaction, "reject");
    school
        .admin
        .post(&path, json!({"note": "Too much"}))
        .await
        .assert_success();

    let edited = edit_transaction(&school, &transaction, json!({"amount_minor": 1}))
        .await
        .json();

    assert_fields(
        &edited,
        json!({"status": "draft", "review_note": null, "reviewed_by": null}),
    );
    let events = &edited["status_events"];
    assert_eq!(
        collect_field(events, "to_status"),
        ["pending", "rejected", "draft"]
    );
    assert_eq!(events[1]["note"], "Too much");
}

#[sqlx::test]
async fn an_edit_with_a_stale_expected_status_conflicts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    let response = edit_transaction(&school, &draft, json!({"expected_status": "rejected"})).await;

    response.assert_error(409, "status_conflict");
}

#[sqlx::test]
async fn a_deletion_with_a_stale_expected_status_conflicts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_approved(json!({})).await;

    let path = format!("{}?expected_status=draft", get_path(&transaction));

    school
        .admin
        .delete(&path)
        .await
        .assert_error(409, "status_conflict");
}

#[sqlx::test]
async fn a_deletion_records_its_reason(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_approved(json!({})).await;

    let request = school
        .admin
        .request(Method::DELETE, &get_path(&transaction));
    let deleted = request
        .json(json!({"reason": "Entered twice"}))
        .send()
        .await
        .json();

    assert_fields(
        &deleted["status_events"][1],
        json!({"from_status": "approved", "to_status": "deleted", "note": "Entered twice"}),
    );
}

#[sqlx::test]
async fn a_deleted_draft_has_no_submission_time(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    let deleted = school.staff.delete(&get_path(&draft)).await.json();

    assert_fields(&deleted, json!({"submitted_at": null}));
}
