use chrono::Days;
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};
use crate::support::TODAY;

#[sqlx::test]
async fn a_staff_transaction_starts_pending_with_the_values_sent(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let request = school.build_request(json!({"description": "March rent"}));

    let response = school.staff.post("/transactions", request.clone()).await;

    assert_eq!(response.status, 201);
    assert_fields(&response.json(), request);
    assert_fields(
        &response.json(),
        json!({"status": "pending", "version": 1, "created_by_name": "Sam Staff"}),
    );
}

#[sqlx::test]
async fn an_admin_transaction_starts_approved_with_one_event(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let transaction = school.create_approved(json!({})).await;

    assert_fields(
        &transaction,
        json!({"status": "approved", "reviewed_by": null}),
    );
    let events = &transaction["status_events"];
    assert_eq!(collect_field(events, "to_status"), ["approved"]);
    assert_fields(
        &events[0],
        json!({"from_status": null, "actor_id": school.admin.id}),
    );
}

#[sqlx::test]
async fn a_draft_is_not_submitted_for_either_role(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for user in [&school.staff, &school.admin] {
        let response = school
            .post_transaction(user, json!({"is_draft": true}))
            .await;
        assert_fields(
            &response.json(),
            json!({"status": "draft", "submitted_at": null}),
        );
    }
}

#[sqlx::test]
async fn values_at_the_limits_are_accepted(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for values in [
        json!({"amount_minor": 1}),
        json!({"amount_minor": 100_000_000}),
        json!({"date": "2000-01-01"}),
        json!({"date": TODAY + Days::new(1)}),
        json!({"description": "🎻".repeat(500)}),
    ] {
        assert_fields(&school.create_pending(values.clone()).await, values);
    }
}

#[sqlx::test]
async fn an_invalid_value_is_rejected_with_its_field_and_cause(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let day_after_tomorrow = TODAY + Days::new(2);
    let income_category_id = school.get_category_id("Admission");
    let unknown_id = uuid::Uuid::new_v4();
    for (field, value, expected_code) in [
        ("amount_minor", json!(0), "amount_out_of_range"),
        ("amount_minor", json!(-5), "amount_out_of_range"),
        ("amount_minor", json!(100_000_001), "amount_out_of_range"),
        ("amount_minor", json!(i64::MAX), "amount_out_of_range"),
        ("amount_minor", json!(45.5), "invalid_value"),
        ("date", json!(day_after_tomorrow), "date_in_future"),
        ("date", json!("1999-12-31"), "date_too_early"),
        ("date", json!("2026-02-30"), "invalid_value"),
        ("currency", json!("EUR"), "currency_mismatch"),
        (
            "category_id",
            json!(income_category_id),
            "category_type_mismatch",
        ),
        ("category_id", json!(unknown_id), "invalid_value"),
        ("payment_method_id", json!(unknown_id), "invalid_value"),
        ("description", json!("a".repeat(501)), "invalid_value"),
        ("description", json!("a\0b"), "invalid_value"),
    ] {
        let response = school
            .post_transaction(&school.staff, json!({field: value}))
            .await;
        response.assert_invalid_field(expected_code, field);
    }
}

#[sqlx::test]
async fn an_archived_category_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.archive_category("Rent").await.assert_success();

    let response = school.post_transaction(&school.staff, json!({})).await;

    response.assert_invalid_field("category_archived", "category_id");
}

#[sqlx::test]
async fn an_archived_payment_method_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.archive_payment_method("Cash").await.assert_success();

    let response = school.post_transaction(&school.staff, json!({})).await;

    response.assert_invalid_field("payment_method_archived", "payment_method_id");
}

#[sqlx::test]
async fn a_blank_description_is_stored_as_null(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({"description": " \n"})).await;
    assert_fields(&transaction, json!({"description": null}));
}

#[sqlx::test]
async fn a_failed_creation_uses_no_number(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let rejected = school
        .post_transaction(&school.staff, json!({"amount_minor": 0}))
        .await;
    assert_eq!(rejected.status, 422);

    assert_eq!(school.create_draft().await["number"], 1);
}

#[sqlx::test]
async fn concurrent_creations_get_consecutive_numbers(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let transactions = join_all((0..10).map(|_| school.create_draft())).await;

    let mut numbers = collect_field(&transactions.into(), "number");
    numbers.sort_by_key(Value::as_i64);
    assert_eq!(numbers, Vec::from_iter(1..=10));
}

#[sqlx::test]
async fn a_transaction_keeps_the_currency_that_it_was_entered_in(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.update_settings(json!({"currency": "JPY"})).await;
    let transaction = school
        .create_pending(json!({"currency": "JPY", "amount_minor": 8000}))
        .await;

    school.update_settings(json!({"currency": "EUR"})).await;

    assert_fields(
        &school.reload_transaction(&transaction).await,
        json!({"amount_minor": 8000, "currency": "JPY", "currency_exponent": 0}),
    );
}
