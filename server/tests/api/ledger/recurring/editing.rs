use ledgerline_server::identity::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::{
    build_recurring_request, create_recurring, list_due_dates, list_occurrences, list_transactions,
    patch_recurring, post_recurring, save_occurrence,
};
use crate::ledger::fixtures::{TestSchool, collect_field};

#[sqlx::test]
async fn a_repeated_creation_returns_the_same_record(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let request = build_recurring_request(&school, json!({}));
    let send_request = || {
        school
            .admin
            .post("/recurring-transactions", request.clone())
    };

    let (original, replay) = (send_request().await, send_request().await);

    assert_eq!([original.status, replay.status], [201, 200]);
    assert_eq!(replay.json(), original.json());
}

#[sqlx::test]
async fn a_new_amount_affects_only_unsaved_occurrences(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-03-10").await;
    let rent = create_recurring(&school, json!({})).await;
    for due_date in ["2027-01-01", "2027-02-01"] {
        save_occurrence(&school.admin, &rent, due_date)
            .await
            .assert_success();
    }

    patch_recurring(&school.admin, &rent, json!({"amount_minor": 95000}))
        .await
        .assert_success();
    save_occurrence(&school.admin, &rent, "2027-03-01")
        .await
        .assert_success();

    let amounts = collect_field(&list_transactions(&school).await, "amount_minor");
    assert_eq!(amounts, [95000, 90000, 90000]);
    let totals = school.admin.get("/transaction-totals").await.json();
    assert_eq!(totals["expense_minor"], 275_000);
}

#[sqlx::test]
async fn a_stale_edit_names_the_field_and_its_editor(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    let other_admin = school.app.create_user("Dana Lee", Role::Admin).await;
    patch_recurring(&other_admin, &rent, json!({"amount_minor": 95000}))
        .await
        .assert_success();

    let changes = json!({"amount_minor": 92000, "expected_amount_minor": 90000});
    let response = patch_recurring(&school.admin, &rent, changes).await;

    response.assert_error(409, "stale_state");
    assert_eq!(
        response.parse_body()["conflict"],
        json!({"field": "amount_minor", "current_value": 95000, "changed_by_name": "Dana Lee"})
    );
}

#[sqlx::test]
async fn the_frequency_and_the_start_date_never_change(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;

    for changes in [
        json!({"frequency": "weekly"}),
        json!({"start_date": "2027-01-05"}),
    ] {
        let response = patch_recurring(&school.admin, &rent, changes).await;
        response.assert_error(422, "invalid_value");
    }
}

#[sqlx::test]
async fn rescheduling_ends_the_predecessor_and_keeps_its_due_occurrences(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;

    let successor = json!({"predecessor_id": rent["id"], "start_date": "2027-02-05"});
    create_recurring(&school, successor).await;

    let records = school.admin.get("/recurring-transactions").await.json();
    let next_due_dates = collect_field(&records, "next_due_date");
    assert_eq!(next_due_dates, [Value::Null, json!("2027-02-05")]);
    assert_eq!(list_due_dates(&school).await, ["2027-01-01"]);
}

#[sqlx::test]
async fn a_record_cannot_be_rescheduled_twice(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    let successor = json!({"predecessor_id": rent["id"], "start_date": "2027-02-05"});
    create_recurring(&school, successor.clone()).await;

    let response = post_recurring(&school, successor).await;

    response.assert_error(409, "stale_state");
}

/// Asserts that January's occurrence reports `unavailable_value`, and that saving it fails with
/// `error_code` until `changes` are applied.
async fn assert_blocked_until_edited(
    school: &TestSchool,
    rent: &Value,
    unavailable_value: &str,
    error_code: &str,
    changes: Value,
) {
    let save_january = || save_occurrence(&school.admin, rent, "2027-01-01");
    assert_eq!(
        list_occurrences(school).await[0]["unavailable_value"],
        unavailable_value
    );
    save_january().await.assert_error(422, error_code);

    let edited = patch_recurring(&school.admin, rent, changes).await.json();

    assert_eq!(edited["unavailable_value"], Value::Null);
    save_january().await.assert_success();
}

#[sqlx::test]
async fn an_archived_category_blocks_saving(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    school.archive_category("Rent").await.assert_success();

    let changes = json!({"category_id": school.get_category_id("Other")});
    assert_blocked_until_edited(&school, &rent, "category", "category_archived", changes).await;
}

#[sqlx::test]
async fn an_archived_payment_method_blocks_saving(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    school.archive_payment_method("Cash").await.assert_success();

    let changes = json!({"payment_method_id": school.get_payment_method_id("Card")});
    let error_code = "payment_method_archived";
    assert_blocked_until_edited(&school, &rent, "payment_method", error_code, changes).await;
}

#[sqlx::test]
async fn a_former_currency_blocks_saving(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    school.update_settings(json!({"currency": "JPY"})).await;

    let changes = json!({"currency": "JPY", "amount_minor": 130_000});
    assert_blocked_until_edited(&school, &rent, "currency", "currency_mismatch", changes).await;
}
