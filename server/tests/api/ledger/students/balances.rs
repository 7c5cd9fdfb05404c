use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::reload_student;
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field, get_path, post_action};

async fn add_dated_payment(school: &TestSchool, student: &Value, amount_minor: i64, date: &str) {
    let mut payment = school.build_payment(&[(student, amount_minor)]);
    payment["date"] = json!(date);
    school.create_approved(payment).await;
}

async fn get_income(school: &TestSchool, month: &str) -> Value {
    let path = format!("/reports?period=month&start={month}-01");
    school.admin.get(&path).await.json()["income_minor"].take()
}

#[sqlx::test]
async fn a_partial_payment_leaves_the_rest_owed(pool: PgPool) {
    let mut school = TestSchool::with_date(pool, "2026-01-15").await;
    let student = school.add_taught_student(12_000, "2026-01").await;

    add_dated_payment(&school, &student, 7_000, "2026-01-15").await;
    assert_eq!(school.get_student_balance(&student).await, 5_000);

    school.set_date("2026-02-15").await;
    add_dated_payment(&school, &student, 17_000, "2026-02-15").await;
    assert_eq!(school.get_student_balance(&student).await, 0);
    assert_eq!(get_income(&school, "2026-01").await, 7_000);
    assert_eq!(get_income(&school, "2026-02").await, 17_000);
}

#[sqlx::test]
async fn a_prepayment_is_consumed_month_by_month(pool: PgPool) {
    let mut school = TestSchool::with_date(pool, "2025-12-20").await;
    let student = school.add_taught_student(12_000, "2026-01").await;
    add_dated_payment(&school, &student, 30_000, "2025-12-20").await;

    for (date, expected) in [
        ("2026-01-01", -18_000),
        ("2026-02-01", -6_000),
        ("2026-03-01", 6_000),
    ] {
        school.set_date(date).await;
        assert_eq!(
            school.get_student_balance(&student).await,
            expected,
            "{date}"
        );
    }
    assert_eq!(get_income(&school, "2025-12").await, 30_000);
}

#[sqlx::test]
async fn a_discount_lowers_the_balance_but_is_not_income(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2026-01-15").await;
    let student = school.add_taught_student(20_000, "2026-01").await;
    school.add_payment(&school.admin, &student, 5_000).await;

    school.add_adjustment(&student, -4_000).await;

    let lines = &school.get_statement(&student).await["lines"];
    assert_eq!(
        collect_field(lines, "kind"),
        ["adjustment", "payment", "fee"]
    );
    assert_eq!(
        collect_field(lines, "balance_minor"),
        [11_000, 15_000, 20_000]
    );
    assert_eq!(school.get_student_balance(&student).await, 11_000);
    assert_eq!(get_income(&school, "2026-01").await, 5_000);
}

#[sqlx::test]
async fn deleted_and_rejected_payments_do_not_count(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-10").await;
    let approved = school.add_payment(&school.admin, &student, 15_000).await;
    let pending = school.add_payment(&school.staff, &student, 12_000).await;

    school
        .admin
        .delete(&get_path(&approved))
        .await
        .assert_success();
    post_action(&school.admin, &pending, "reject")
        .await
        .assert_success();

    assert_fields(
        &reload_student(&school.admin, &student).await,
        json!({"balance_minor": 12_000, "pending_minor": 0}),
    );
}

#[sqlx::test]
async fn a_pending_payment_is_reported_apart_from_the_balance(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-10").await;

    let payment = school.add_payment(&school.staff, &student, 5_000).await;

    assert_fields(
        &payment["students"][0],
        json!({"balance_minor": 12_000, "pending_minor": 5_000, "version": 2}),
    );
}

#[sqlx::test]
async fn an_archived_student_keeps_their_debt_and_gets_no_further_fee(pool: PgPool) {
    let mut school = TestSchool::with_date(pool, "2026-03-15").await;
    let student = school.add_taught_student(12_000, "2026-03").await;
    school.add_payment(&school.admin, &student, 8_000).await;

    school.archive_student(&student).await;
    school.set_date("2026-04-15").await;

    assert_fields(
        &reload_student(&school.admin, &student).await,
        json!({"archived": true, "balance_minor": 4_000}),
    );
}

#[sqlx::test]
async fn a_fee_free_month_skips_only_monthly_fees(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let enrollments = json!([
        {"fee_minor": 100, "first_month": "2026-07"},
        {"fee_minor": 30_000, "first_month": "2026-07", "interval_months": 3},
    ]);
    let student = school.add_student("Kim Park", enrollments).await;

    school
        .update_settings(json!({"fee_free_months": ["2026-08", "2026-07", "2026-08"]}))
        .await;

    assert_eq!(school.get_student_balance(&student).await, 60_200);
}

#[sqlx::test]
async fn a_fee_is_due_at_the_start_of_the_month_in_the_school_time_zone(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2026-01-31").await;
    let student = school.add_taught_student(12_000, "2026-02").await;

    school
        .update_settings(json!({"time_zone": "Pacific/Auckland"}))
        .await;

    assert_eq!(school.get_student_balance(&student).await, 12_000);
}

#[sqlx::test]
async fn the_discount_of_a_refund_prevents_a_debt(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_student("Kim Park", json!([])).await;
    school.add_payment(&school.admin, &student, 3_000).await;
    let allocation =
        json!({"student_id": student["id"], "amount_minor": 5_000, "discount_minor": 2_000});

    school
        .create_approved(json!({"amount_minor": 5_000, "allocations": [allocation]}))
        .await;

    let lines = &school.get_statement(&student).await["lines"];
    assert_eq!(
        collect_field(lines, "kind"),
        ["refund", "refund_discount", "payment"]
    );
    assert_eq!(school.get_student_balance(&student).await, 0);
}

#[sqlx::test]
async fn a_change_of_currency_ends_enrollments_and_hides_their_balance(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-09").await;
    school.add_payment(&school.admin, &student, 5_000).await;
    school.add_adjustment(&student, 700).await;

    school.update_settings(json!({"currency": "EUR"})).await;

    let student = reload_student(&school.admin, &student).await;
    assert_eq!(student["balance_minor"], 0);
    assert_fields(
        &student["enrollments"][0],
        json!({"currency": "USD", "last_month": "2026-10"}),
    );
}
