use axum::http::Method;
use ledgerline_server::identity::Role;
use serde_json::json;
use sqlx::PgPool;

use super::fixtures::{
    build_item, create_recurring, list_due_dates, list_transactions, patch_recurring, post_items,
    save_occurrence,
};
use crate::ledger::fixtures::{TestSchool, assert_fields, get_path};

#[sqlx::test]
async fn saving_creates_the_callers_approved_transaction(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-02-10").await;
    let rent = create_recurring(&school, json!({"description": " Studio rent "})).await;
    let other_admin = school.app.create_user("Dana Lee", Role::Admin).await;

    save_occurrence(&other_admin, &rent, "2027-02-01")
        .await
        .assert_success();

    assert_fields(
        &list_transactions(&school).await[0],
        json!({
            "status": "approved", "created_by": other_admin.id, "amount_minor": 90000,
            "date": "2027-02-01", "description": "Studio rent",
        }),
    );
    assert_eq!(list_due_dates(&school).await, ["2027-01-01"]);
}

#[sqlx::test]
async fn the_amount_and_the_date_can_differ(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    let mut item = build_item(&rent, "2027-01-01", "save");
    item["amount_minor"] = json!(91250);
    item["date"] = json!("2027-01-04");

    post_items(&school.admin, &[item]).await.assert_success();

    let expected = json!({"amount_minor": 91250, "date": "2027-01-04"});
    assert_fields(&list_transactions(&school).await[0], expected);
    assert!(list_due_dates(&school).await.is_empty());
}

#[sqlx::test]
async fn a_skipped_occurrence_is_reported_and_stays_skipped(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    let other_admin = school.app.create_user("Dana Lee", Role::Admin).await;
    let skip = build_item(&rent, "2027-01-01", "skip");
    post_items(&other_admin, &[skip]).await.assert_success();

    let result = save_occurrence(&school.admin, &rent, "2027-01-01")
        .await
        .json();

    let expected = json!({"transaction_id": null, "resolved_by_name": "Dana Lee"});
    assert_fields(&result["already_resolved"][0], expected);
    assert_eq!(school.app.count_rows("transactions").await, 0);
}

#[sqlx::test]
async fn two_admins_saving_at_once_create_one_transaction(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-02-10").await;
    let rent = create_recurring(&school, json!({})).await;
    let other_admin = school.app.create_user("Dana Lee", Role::Admin).await;
    let locks = school
        .hold_locks("SELECT FROM recurring_transactions FOR UPDATE")
        .await;

    let (first, second, ()) = tokio::join!(
        save_occurrence(&school.admin, &rent, "2027-02-01"),
        save_occurrence(&other_admin, &rent, "2027-02-01"),
        async {
            school.wait_for_blocked_sessions(2).await;
            locks.rollback().await.unwrap();
        },
    );

    let mut reported_counts = [first, second].map(|response| {
        response.json()["already_resolved"]
            .as_array()
            .unwrap()
            .len()
    });
    reported_counts.sort_unstable();
    assert_eq!(reported_counts, [0, 1]);
    assert_eq!(school.app.count_rows("transactions").await, 1);
}

#[sqlx::test]
async fn an_occurrence_is_not_due_again_after_its_transaction_is_deleted(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-02-10").await;
    let rent = create_recurring(&school, json!({"start_date": "2027-02-01"})).await;
    save_occurrence(&school.admin, &rent, "2027-02-01")
        .await
        .assert_success();

    let path = get_path(&list_transactions(&school).await[0]);
    school.admin.delete(&path).await.assert_success();

    assert!(list_due_dates(&school).await.is_empty());
}

#[sqlx::test]
async fn a_replay_returns_the_original_result(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    let send_request = || {
        let request = school.admin.request(Method::POST, "/occurrences");
        let body = json!({"items": [build_item(&rent, "2027-01-01", "save")]});
        request.header("idempotency-key", "key").json(body).send()
    };

    let original = send_request().await.json();

    assert_eq!(send_request().await.json(), original);
    assert_eq!(school.app.count_rows("transactions").await, 1);
}

#[sqlx::test]
async fn an_item_in_a_closed_period_fails_the_whole_request(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-02-10").await;
    let rent = create_recurring(&school, json!({})).await;
    school
        .update_settings(json!({"closed_through_date": "2027-01-31"}))
        .await;
    let items = ["2027-02-01", "2027-01-01"].map(|date| build_item(&rent, date, "save"));

    let response = post_items(&school.admin, &items).await;

    response.assert_invalid_field("period_closed", "date");
    assert_eq!(list_due_dates(&school).await, ["2027-01-01", "2027-02-01"]);
    assert_eq!(school.app.count_rows("transactions").await, 0);
}

#[sqlx::test]
async fn a_future_or_unscheduled_date_is_rejected(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-31").await;
    let rent = create_recurring(&school, json!({})).await;

    for due_date in ["2027-02-01", "2027-01-02"] {
        let response = save_occurrence(&school.admin, &rent, due_date).await;
        response.assert_invalid_field("invalid_value", "due_date");
    }
}

#[sqlx::test]
async fn a_stale_item_names_the_admin_who_changed_the_record(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    let other_admin = school.app.create_user("Dana Lee", Role::Admin).await;
    patch_recurring(&other_admin, &rent, json!({"amount_minor": 95000}))
        .await
        .assert_success();
    let mut item = build_item(&rent, "2027-01-01", "save");
    item["expected_version"] = rent["version"].clone();

    let response = post_items(&school.admin, &[item]).await;

    response.assert_error(409, "stale_state");
    assert_eq!(
        response.parse_body()["conflict"]["changed_by_name"],
        "Dana Lee"
    );
}

#[sqlx::test]
async fn a_request_has_at_most_200_items(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-10").await;
    let rent = create_recurring(&school, json!({})).await;
    let items = vec![build_item(&rent, "2027-01-01", "save"); 201];

    let response = post_items(&school.admin, &items).await;

    response.assert_invalid_field("invalid_value", "items");
    post_items(&school.admin, &items[..200])
        .await
        .assert_success();
}
