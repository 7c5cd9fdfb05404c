use serde_json::json;
use sqlx::PgPool;

use super::fixtures::{BANK, CASH_BOX, STAFF, get_id};
use crate::ledger::fixtures::{TestSchool, post_action};
use crate::support::TestResponse;

async fn patch_start_date(school: &TestSchool, date: &str) -> TestResponse {
    school
        .admin
        .patch("/settings", json!({"balances_start_date": date}))
        .await
}

#[sqlx::test]
async fn setup_assigns_existing_transactions_by_the_confirmed_methods(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let staff_income = school.collect_income(&school.staff, "Card", 100).await;
    school.review_transaction(&staff_income, "approve").await;
    school.change_role(&school.staff, "admin").await;
    school.collect_income(&school.staff, "Card", 200).await;
    let rule = json!({"kind": "cash", "money_account_id": school.load_account_id(CASH_BOX).await});
    school.patch_payment_method("Card", rule).await;

    school.set_up_balances().await;

    assert_eq!(school.load_balance(STAFF).await, 100);
    assert_eq!(school.load_balance(CASH_BOX).await, 200);
    assert_eq!(school.load_balance(BANK).await, 0);
}

#[sqlx::test]
async fn setup_waits_for_a_submission_in_progress_and_assigns_it(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let pending = school.collect_income(&school.staff, "Card", 100).await;
    post_action(&school.staff, &pending, "withdraw").await;
    school
        .patch_payment_method("Card", json!({"kind": "personal"}))
        .await;
    let submission_blocker = school
        .hold_locks("LOCK TABLE status_events IN SHARE MODE")
        .await;

    let (submission, (), ()) = tokio::join!(
        post_action(&school.staff, &pending, "submit"),
        async {
            school.wait_for_blocked_sessions(1).await;
            school.set_up_balances().await;
        },
        async {
            school.wait_for_blocked_sessions(2).await;
            submission_blocker.rollback().await.unwrap();
        },
    );

    submission.assert_success();
    assert_eq!(school.load_account(STAFF).await["pending_minor"], 100);
}

#[sqlx::test]
async fn moving_the_start_date_reassigns_no_transaction(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.collect_income(&school.admin, "Card", 100).await;
    school
        .patch_payment_method("Card", json!({"kind": "personal"}))
        .await;

    patch_start_date(&school, "2026-02-01")
        .await
        .assert_success();

    assert_eq!(school.load_balance(BANK).await, 100);
}

#[sqlx::test]
async fn a_closing_that_reaches_the_start_date_locks_it_and_the_opening_amounts(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    school
        .update_settings(json!({"closed_through_date": "2026-01-01"}))
        .await;

    patch_start_date(&school, "2026-02-01")
        .await
        .assert_error(422, "period_closed");
    school
        .patch_account(BANK, json!({"opening_minor": 1}))
        .await
        .assert_error(422, "period_closed");
}

#[sqlx::test]
async fn a_closing_before_the_start_date_locks_neither(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    school
        .update_settings(json!({"closed_through_date": "2025-12-31"}))
        .await;

    patch_start_date(&school, "2026-02-01")
        .await
        .assert_success();
    school
        .patch_account(BANK, json!({"opening_minor": 1}))
        .await
        .assert_success();
}

#[sqlx::test]
async fn the_start_date_is_neither_closed_nor_in_the_future(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .update_settings(json!({"closed_through_date": "2026-01-31"}))
        .await;

    patch_start_date(&school, "2026-01-31")
        .await
        .assert_error(422, "period_closed");
    patch_start_date(&school, "2026-10-16")
        .await
        .assert_error(422, "date_in_future");
}

#[sqlx::test]
async fn a_currency_change_restarts_the_setup(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school
        .patch_account(BANK, json!({"opening_minor": 500}))
        .await;
    school.collect_income(&school.admin, "Card", 100).await;
    school.post_transfer(CASH_BOX, BANK, json!({})).await;

    let settings = school.update_settings(json!({"currency": "EUR"})).await;
    school.set_up_balances().await;

    assert!(settings["balances_start_date"].is_null());
    assert_eq!(school.load_balance(BANK).await, 0);
}

#[sqlx::test]
async fn returning_to_a_currency_keeps_the_accounts_of_its_earlier_setup(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.collect_income(&school.admin, "Card", 100).await;
    school
        .patch_payment_method("Card", json!({"kind": "personal"}))
        .await;

    school.update_settings(json!({"currency": "EUR"})).await;
    school.update_settings(json!({"currency": "USD"})).await;
    school.set_up_balances().await;

    assert_eq!(school.load_balance(BANK).await, 100);
}

#[sqlx::test]
async fn a_date_corrected_past_the_start_date_selects_the_confirmed_account(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let card_id = school.get_payment_method_id("Card");
    let expense = json!({"date": "2025-12-31", "amount_minor": 100, "payment_method_id": card_id});
    let original = school.create_approved(expense).await;
    let rule = json!({"money_account_id": school.load_account_id(CASH_BOX).await});
    school.patch_payment_method("Card", rule).await;
    school.set_up_balances().await;

    let path = format!("/transactions/{}/correct", get_id(&original));
    let correction = json!({"date": "2026-01-01", "reason": "Wrong date", "expected_version": 1});
    school
        .post_creation(&path, correction)
        .await
        .assert_success();

    assert_eq!(school.load_balance(CASH_BOX).await, -100);
}
