use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::reload_student;
use crate::ledger::fixtures::{TestSchool, collect_field};

/// Returns a request to raise a monthly fee from 120.00 to 130.00.
fn build_request(first_month: &str) -> Value {
    json!({
        "client_id": Uuid::new_v4(),
        "current_fee_minor": 12_000,
        "interval_months": 1,
        "fee_minor": 13_000,
        "first_month": first_month,
    })
}

async fn change_fee(school: &TestSchool, request: Value) -> Value {
    school.admin.post("/fee-changes", request).await.json()
}

#[sqlx::test]
async fn earlier_months_keep_their_fee(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2026-04-15").await;
    let student = school.add_taught_student(12_000, "2026-01").await;

    change_fee(&school, build_request("2026-03")).await;

    assert_eq!(school.get_student_balance(&student).await, 50_000);
}

#[sqlx::test]
async fn exactly_the_students_who_pay_the_fee_are_changed(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for (name, fee_minor) in [("Ada", 12_000), ("Ben", 9_000), ("Cy", 12_000)] {
        let enrollments = json!([{"fee_minor": fee_minor, "first_month": "2026-10"}]);
        school.add_student(name, enrollments).await;
    }

    let result = change_fee(&school, build_request("2026-09")).await;

    let students = school.admin.get("/students").await.json();
    assert_eq!(
        collect_field(&students, "balance_minor"),
        [13_000, 9_000, 13_000]
    );
    assert_eq!(result["student_count"], 2);
}

#[sqlx::test]
async fn an_enrollment_id_limits_the_change(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let changed = school.add_taught_student(12_000, "2026-10").await;
    let unchanged = school.add_taught_student(12_000, "2026-10").await;
    let mut request = build_request("2026-10");
    request["enrollment_id"] = changed["enrollments"][0]["id"].clone();

    change_fee(&school, request).await;

    assert_eq!(school.get_student_balance(&changed).await, 13_000);
    assert_eq!(school.get_student_balance(&unchanged).await, 12_000);
}

#[sqlx::test]
async fn a_quarterly_fee_changes_at_its_next_due_month(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let enrollments =
        json!([{"fee_minor": 12_000, "first_month": "2026-09", "interval_months": 3}]);
    let student = school.add_student("Kim Park", enrollments).await;
    let mut request = build_request("2026-10");
    request["interval_months"] = json!(3);

    change_fee(&school, request).await;

    let enrollments = &reload_student(&school.admin, &student).await["enrollments"];
    assert_eq!(
        collect_field(enrollments, "first_month"),
        ["2026-09", "2026-12"]
    );
    assert_eq!(
        collect_field(enrollments, "last_month"),
        [json!("2026-11"), Value::Null]
    );
}

#[sqlx::test]
async fn a_replay_returns_the_original_result(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.add_taught_student(12_000, "2026-01").await;
    let request = build_request("2026-10");
    change_fee(&school, request.clone()).await;

    let replay = change_fee(&school, request).await;

    assert_eq!(replay["student_count"], 1);
    assert_eq!(school.app.count_rows("enrollments").await, 2);
}

#[sqlx::test]
async fn a_fee_that_was_already_changed_is_a_conflict_that_names_the_editor(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.add_taught_student(12_000, "2026-01").await;
    change_fee(&school, build_request("2026-10")).await;

    let response = school
        .admin
        .post("/fee-changes", build_request("2026-10"))
        .await;

    response.assert_error(409, "stale_state");
    assert_eq!(
        response.parse_body()["conflict"]["changed_by_name"],
        "Ada Admin"
    );
}

/// Raises 120.00 to 130.00, and then 130.00 to 140.00, both from October.
async fn raise_two_fees(school: &TestSchool) {
    change_fee(school, build_request("2026-10")).await;
    let mut request = build_request("2026-10");
    request["current_fee_minor"] = json!(13_000);
    request["fee_minor"] = json!(14_000);
    change_fee(school, request).await;
}

#[sqlx::test]
async fn raising_one_fee_after_another_raises_nobody_twice(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let beginner = school.add_taught_student(12_000, "2026-09").await;
    let advanced = school.add_taught_student(13_000, "2026-09").await;

    raise_two_fees(&school).await;

    assert_eq!(school.get_student_balance(&beginner).await, 12_000 + 13_000);
    assert_eq!(school.get_student_balance(&advanced).await, 13_000 + 14_000);
}

#[sqlx::test]
async fn a_mistaken_change_can_be_corrected_from_the_same_month(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-09").await;

    raise_two_fees(&school).await;

    assert_eq!(school.get_student_balance(&student).await, 12_000 + 14_000);
}
