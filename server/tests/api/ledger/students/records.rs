use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::get_student_path;
use crate::ledger::fixtures::{TestSchool, collect_field};

fn get_enrollment_path(student: &Value) -> String {
    let id = student["enrollments"][0]["id"].as_str().unwrap();
    get_student_path(student, &format!("/enrollments/{id}"))
}

/// Returns the path of a new charge of 25.00.
async fn add_charge(school: &TestSchool) -> String {
    let student = school.add_student("Kim Park", json!([])).await;
    school.add_adjustment(&student, 2_500).await;
    let statement = school.get_statement(&student).await;
    let id = statement["lines"][0]["record_id"].as_str().unwrap();
    get_student_path(&student, &format!("/adjustments/{id}"))
}

#[sqlx::test]
async fn two_students_can_have_one_name(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.add_student("Kim Park", json!([])).await;
    school.add_student(" Kim  Park ", json!([])).await;

    let students = school.staff.get("/students").await.json();

    assert_eq!(collect_field(&students, "name"), ["Kim Park", "Kim Park"]);
}

#[sqlx::test]
async fn a_repeated_client_id_creates_no_second_record(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_student("Kim Park", json!([])).await;
    let body = json!({
        "client_id": Uuid::new_v4(),
        "name": "Ada",
        "fee_minor": 100,
        "first_month": "2026-01",
        "date": "2026-01-01",
        "amount_minor": 100,
        "reason": "Exam",
    });

    for (table, path, expected_count) in [
        ("students", "/students".to_owned(), 2),
        ("enrollments", get_student_path(&student, "/enrollments"), 1),
        ("adjustments", get_student_path(&student, "/adjustments"), 1),
    ] {
        assert_eq!(school.admin.post(&path, body.clone()).await.status, 201);
        assert_eq!(school.admin.post(&path, body.clone()).await.status, 200);
        assert_eq!(school.app.count_rows(table).await, expected_count);
    }
}

#[sqlx::test]
async fn the_student_count_is_limited(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .app
        .execute_sql("INSERT INTO students (name) SELECT generate_series(1, 5000)")
        .await;

    let response = school
        .post_creation("/students", json!({"name": "Kim Park"}))
        .await;

    response.assert_error(422, "too_many_students");
    assert_eq!(school.app.count_rows("students").await, 5000);
}

#[sqlx::test]
async fn an_invalid_enrollment_names_its_field(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_enrollment_path(&school.add_taught_student(12_000, "2026-05").await);

    for (field, value, code) in [
        ("fee_minor", json!(-1), "amount_out_of_range"),
        ("interval_months", json!(2), "invalid_value"),
        ("first_month", json!("2026-5"), "invalid_value"),
        ("first_month", json!("1999-12"), "invalid_value"),
        ("last_month", json!("2026-04"), "invalid_value"),
        ("teacher_id", json!(Uuid::new_v4()), "invalid_value"),
    ] {
        let response = school.admin.patch(&path, json!({field: value})).await;
        response.assert_invalid_field(code, field);
    }
}

#[sqlx::test]
async fn correcting_an_enrollment_changes_every_month(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_enrollment_path(&school.add_taught_student(120_000, "2026-09").await);

    let student = school
        .admin
        .patch(&path, json!({"fee_minor": 12_000}))
        .await
        .json();

    assert_eq!(student["balance_minor"], 24_000);
}

#[sqlx::test]
async fn a_stale_correction_reports_the_current_value_and_its_editor(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_enrollment_path(&school.add_taught_student(100, "2026-09").await);
    school
        .admin
        .patch(&path, json!({"fee_minor": 200}))
        .await
        .assert_success();

    let response = school
        .admin
        .patch(&path, json!({"fee_minor": 300, "expected_fee_minor": 100}))
        .await;

    assert_eq!(
        response.parse_body()["conflict"],
        json!({"field": "fee_minor", "current_value": 200, "changed_by_name": "Ada Admin"})
    );
}

#[sqlx::test]
async fn an_adjustment_can_be_corrected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = add_charge(&school).await;

    let student = school
        .admin
        .patch(&path, json!({"amount_minor": -400}))
        .await
        .json();

    assert_eq!(student["balance_minor"], -400);
}

#[sqlx::test]
async fn deleting_an_enrollment_or_an_adjustment_is_idempotent(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-09").await;

    for path in [get_enrollment_path(&student), add_charge(&school).await] {
        school.admin.delete(&path).await.assert_success();

        assert_eq!(school.admin.delete(&path).await.json()["balance_minor"], 0);
    }
}

#[sqlx::test]
async fn archiving_ends_running_enrollments_and_deletes_future_ones(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let enrollments = json!([
        {"fee_minor": 0, "first_month": "2026-01"},
        {"fee_minor": 100, "first_month": "2026-11"},
    ]);
    let student = school.add_student("Kim Park", enrollments).await;

    let archived = school.archive_student(&student).await;

    assert_eq!(
        collect_field(&archived["enrollments"], "last_month"),
        ["2026-10"]
    );
}

#[sqlx::test]
async fn an_archived_student_cannot_get_future_fees(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-09").await;
    school.archive_student(&student).await;

    let response = school
        .admin
        .patch(&get_enrollment_path(&student), json!({"last_month": null}))
        .await;

    response.assert_error(422, "student_archived");
}

#[sqlx::test]
async fn an_amount_entered_before_a_change_of_currency_is_a_conflict(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_student("Kim Park", json!([])).await;
    school.update_settings(json!({"currency": "EUR"})).await;
    let body = json!({"fee_minor": 100, "first_month": "2026-01", "expected_currency": "USD"});

    let response = school
        .post_creation(&get_student_path(&student, "/enrollments"), body)
        .await;

    response.assert_error(409, "stale_state");
}

#[sqlx::test]
async fn an_enrollment_in_a_former_currency_cannot_be_extended(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-09").await;
    school.update_settings(json!({"currency": "EUR"})).await;

    let response = school
        .admin
        .patch(&get_enrollment_path(&student), json!({"last_month": null}))
        .await;

    response.assert_error(422, "enrollment_currency_outdated");
}

#[sqlx::test]
async fn a_refund_is_not_offered_as_a_template(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_student("Kim Park", json!([])).await;
    school.add_payment(&school.admin, &student, 3_000).await;
    let allocation = json!({"student_id": student["id"], "amount_minor": 3_000});
    school
        .create_approved(json!({"amount_minor": 3_000, "allocations": [allocation]}))
        .await;

    let templates = school.admin.get("/transaction-templates").await.json();

    assert_eq!(collect_field(&templates, "type"), ["income"]);
}
