use serde_json::{Value, json};
use sqlx::PgPool;

use super::{correct_amount, post_correction};
use crate::balances::fixtures::{BANK, CASH_BOX, STAFF};
use crate::ledger::fixtures::{TestSchool, post_action};

/// Returns an approved income of 100.00 that the staff member collected by `method`.
async fn collect_approved_income(school: &TestSchool, method: &str) -> Value {
    let pending = school.collect_income(&school.staff, method, 10000).await;
    post_action(&school.admin, &pending, "approve").await.json()
}

#[sqlx::test]
async fn the_cash_that_a_teacher_holds_follows_each_replacement(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let original = collect_approved_income(&school, "Cash").await;

    let replacement = correct_amount(&school.admin, &original, 7000).await.json();
    correct_amount(&school.admin, &replacement, 8000)
        .await
        .assert_success();

    assert_eq!(school.load_balance(STAFF).await, 8000);
    assert_eq!(school.load_balance(CASH_BOX).await, 0);
}

#[sqlx::test]
async fn the_replacement_keeps_its_account_after_the_method_is_remapped(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let original = collect_approved_income(&school, "Card").await;
    let mapping = json!({"money_account_id": school.load_account_id(CASH_BOX).await});
    school
        .patch_payment_method("Card", mapping)
        .await
        .assert_success();

    correct_amount(&school.admin, &original, 7000)
        .await
        .assert_success();

    assert_eq!(school.load_balance(BANK).await, 7000);
}

#[sqlx::test]
async fn a_new_method_selects_the_account_by_the_role_of_the_first_submission(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    let original = collect_approved_income(&school, "Card").await;
    school.change_role(&school.staff, "admin").await;

    let changes = json!({"payment_method_id": school.get_payment_method_id("Cash")});
    post_correction(&school.admin, &original, changes)
        .await
        .assert_success();

    assert_eq!(school.load_balance(STAFF).await, 10000);
    assert_eq!(school.load_balance(BANK).await, 0);
}
