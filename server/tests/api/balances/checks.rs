use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::{BANK, CASH_BOX, get_id};
use crate::files::audit_sheets::{correct_amount, delete_transaction};
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};
use crate::support::TestResponse;

/// Checks an account at the end of 2026-03-10.
pub async fn create_check(school: &TestSchool, account: &str, actual_minor: i64) -> Value {
    let request =
        json!({"client_id": Uuid::new_v4(), "date": "2026-03-10", "actual_minor": actual_minor});
    let path = school.build_account_path(account, "/checks").await;
    school.admin.post(&path, request).await.json()
}

async fn record_shortage(school: &TestSchool, check: &Value) -> TestResponse {
    let request = json!({
        "client_id": Uuid::new_v4(),
        "category_id": school.get_category_id("Other"),
        "payment_method_id": school.get_payment_method_id("Cash"),
        "expected_remaining_minor": check["remaining_minor"],
    });
    let path = format!("/balance-checks/{}/transaction", get_id(check));
    school.admin.post(&path, request).await
}

async fn reload_check(school: &TestSchool, check: &Value) -> Value {
    let path = format!("/balance-checks/{}", get_id(check));
    school.admin.get(&path).await.json()
}

async fn load_approved_transaction(school: &TestSchool) -> Value {
    let response = school.admin.get("/transactions?status=approved").await;
    response.json()["items"][0].take()
}

/// Returns a check of the cash box whose shortage of 700 is recorded.
async fn create_recorded_check(school: &TestSchool) -> Value {
    let check = create_check(school, CASH_BOX, -700).await;
    record_shortage(school, &check).await.assert_success();
    check
}

#[sqlx::test]
async fn a_check_compares_the_end_of_its_date_and_changes_no_balance(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.collect_income(&school.admin, "Cash", 25000).await;
    school
        .create_approved(json!({"amount_minor": 1000, "date": "2026-03-11"}))
        .await;

    create_check(&school, CASH_BOX, 24300).await;

    let account = school.load_account(CASH_BOX).await;
    assert_fields(
        &account["last_check"],
        json!({"expected_minor": 25000, "difference_minor": -700}),
    );
    assert_eq!(account["balance_minor"], 24000);
}

#[sqlx::test]
async fn a_repeated_check_is_saved_once(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let request = json!({"client_id": Uuid::new_v4(), "date": "2026-03-10", "actual_minor": 0});
    let path = school.build_account_path(BANK, "/checks").await;
    let first = school.admin.post(&path, request.clone()).await;

    let second = school.admin.post(&path, request).await;

    assert_eq!(second.json(), first.json());
}

#[sqlx::test]
async fn pending_transactions_are_named_and_block_recording_the_difference(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let card_id = school.get_payment_method_id("Card");
    for date in ["2026-03-10", "2026-03-11"] {
        school
            .create_pending(json!({"payment_method_id": card_id, "date": date}))
            .await;
    }

    let check = create_check(&school, BANK, -4550).await;

    assert_eq!(
        collect_field(&check["pending_transactions"], "date"),
        ["2026-03-10"]
    );
    record_shortage(&school, &check)
        .await
        .assert_error(422, "difference_not_recordable");
}

#[sqlx::test]
async fn the_difference_is_recorded_once_on_the_checks_date_and_account(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let check = create_check(&school, BANK, -700).await;

    let (first, second) = tokio::join!(
        record_shortage(&school, &check),
        record_shortage(&school, &check)
    );

    assert_eq!(first.json(), second.json());
    let transactions = school.admin.get("/transactions").await.json();
    assert_eq!(
        collect_field(&transactions["items"], "date"),
        ["2026-03-10"]
    );
    assert_eq!(school.load_year_report().await["expense_minor"], 700);
    assert_eq!(school.load_balance(BANK).await, -700);
}

#[sqlx::test]
async fn only_the_last_check_can_record_its_difference(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let earlier_check = create_check(&school, CASH_BOX, -700).await;
    create_check(&school, CASH_BOX, 0).await;

    let response = record_shortage(&school, &earlier_check).await;

    response.assert_error(422, "difference_not_recordable");
}

#[sqlx::test]
async fn a_difference_that_a_later_transaction_reduced_is_a_conflict(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let check = create_check(&school, CASH_BOX, -700).await;
    school.create_approved(json!({"amount_minor": 500})).await;

    let response = record_shortage(&school, &check).await;

    response.assert_error(409, "stale_state");
    assert_eq!(response.parse_body()["conflict"]["current_value"], -200);
}

#[sqlx::test]
async fn a_difference_in_a_closed_period_cannot_be_recorded(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school
        .update_settings(json!({"closed_through_date": "2026-03-10"}))
        .await;
    let check = create_check(&school, CASH_BOX, -700).await;

    record_shortage(&school, &check)
        .await
        .assert_error(422, "period_closed");
}

#[sqlx::test]
async fn a_deleted_transaction_no_longer_records_the_difference(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let check = create_recorded_check(&school).await;

    delete_transaction(&school, &load_approved_transaction(&school).await).await;

    assert_fields(
        &reload_check(&school, &check).await,
        json!({"difference_status": "recordable", "transaction_id": null}),
    );
}

#[sqlx::test]
async fn the_difference_can_be_recorded_again_after_its_replacement_is_deleted(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let check = create_recorded_check(&school).await;
    correct_amount(&school, &load_approved_transaction(&school).await, 600).await;
    delete_transaction(&school, &load_approved_transaction(&school).await).await;

    record_shortage(&school, &check).await.assert_success();

    assert_eq!(school.load_balance(CASH_BOX).await, -700);
}

#[sqlx::test]
async fn the_latest_replacement_records_the_difference(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let check = create_recorded_check(&school).await;

    for amount_minor in [600, 500] {
        correct_amount(
            &school,
            &load_approved_transaction(&school).await,
            amount_minor,
        )
        .await;
    }

    let replacement = load_approved_transaction(&school).await;
    assert_fields(
        &reload_check(&school, &check).await,
        json!({"difference_status": "recorded", "transaction_id": replacement["id"]}),
    );
}
