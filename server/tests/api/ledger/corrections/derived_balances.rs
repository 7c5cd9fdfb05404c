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

#[sqlx::test]
async fn a_students_balance_follows_the_corrected_amount(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2026-01-20").await;
    let student = school.add_taught_student(12000, "2026-01").await;
    let original = school.add_payment(&school.admin, &student, 12000).await;

    correct_amount(&school.admin, &original, 7000)
        .await
        .assert_success();

    assert_eq!(school.get_student_balance(&student).await, 5000);
}

#[sqlx::test]
async fn a_correction_moves_a_payment_to_another_student(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2026-01-20").await;
    let kim = school.add_taught_student(12000, "2026-01").await;
    let leo = school.add_student("Leo Park", json!([])).await;
    let original = school.add_payment(&school.admin, &kim, 12000).await;

    let changes = school.build_payment(&[(&leo, 12000)]);
    post_correction(&school.admin, &original, changes)
        .await
        .assert_success();

    assert_eq!(school.get_student_balance(&kim).await, 12000);
    assert_eq!(school.get_student_balance(&leo).await, -12000);
}
