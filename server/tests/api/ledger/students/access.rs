//! Staff never learn the amounts of a student whom they do not teach.

use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::{get_student_path, reload_student};
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field, get_path, list_numbers};
use crate::support::LiveSocket;

/// The fee, an approved payment, a pending payment and the balance, in minor and in major units.
const PRIVATE_AMOUNTS: [&str; 8] = [
    "98765432",
    "987654.32",
    "11111111",
    "111111.11",
    "22222222",
    "222222.22",
    "87654321",
    "876543.21",
];

async fn add_student_with_private_amounts(school: &TestSchool) -> Value {
    let student = school.add_taught_student(98_765_432, "2026-10").await;
    school
        .add_payment(&school.admin, &student, 11_111_111)
        .await;
    school
        .add_payment(&school.staff, &student, 22_222_222)
        .await;
    student
}

#[sqlx::test]
async fn a_teacher_gets_the_amounts_but_not_the_note(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = add_student_with_private_amounts(&school).await;
    school
        .admin
        .patch(&get_student_path(&student, ""), json!({"note": "Bursary"}))
        .await
        .assert_success();

    let student = reload_student(&school.staff, &student).await;

    assert_fields(
        &student,
        json!({"balance_minor": 87_654_321, "pending_minor": 22_222_222, "note": null}),
    );
    assert_eq!(student["enrollments"][0]["fee_minor"], 98_765_432);
}

#[sqlx::test]
async fn other_staff_get_only_the_name_subject_and_teacher(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = add_student_with_private_amounts(&school).await;
    let other_staff = school.add_staff().await;

    let payment = school.add_payment(&other_staff, &student, 100).await;

    for student in [
        &payment["students"][0],
        &reload_student(&other_staff, &student).await,
    ] {
        assert_fields(
            student,
            json!({"name": "Kim Park", "balance_minor": null, "pending_minor": null}),
        );
        assert_fields(
            &student["enrollments"][0],
            json!({"subject": "Piano", "teacher_name": "Sam Staff", "fee_minor": null}),
        );
    }
}

#[sqlx::test]
async fn no_route_or_export_gives_other_staff_an_amount(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = add_student_with_private_amounts(&school).await;
    let other_staff = school.add_staff().await;
    let mut draft = school.build_payment(&[(&student, 100)]);
    draft["is_draft"] = json!(true);
    let draft = school.post_transaction(&other_staff, draft).await.json();
    let id = student["id"].as_str().unwrap();
    let query = format!("student={id}&ids={id}&q=Kim&format=csv&period=year&start=2026-01-01");
    let document = ledgerline_server::openapi::build_document();
    let paths = document
        .paths
        .paths
        .keys()
        .map(|path| path.replace("{id}", id));

    let mut paths_with_student = Vec::new();
    for path in paths.chain([get_path(&draft)]) {
        let body = other_staff.get(&format!("{path}?{query}")).await.text();

        for amount in PRIVATE_AMOUNTS {
            assert!(!body.contains(amount), "{path} contains {amount}");
        }
        if body.contains("Kim Park") {
            paths_with_student.push(path);
        }
    }
    assert_eq!(
        paths_with_student,
        ["/student-lookup", "/students", &get_path(&draft)]
    );
}

#[sqlx::test]
async fn a_teacher_gets_neither_the_statement_nor_the_export(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-10").await;

    for path in [
        &get_student_path(&student, "/statement"),
        "/exports/students",
    ] {
        school.staff.get(path).await.assert_error(403, "forbidden");
    }
}

#[sqlx::test]
async fn a_teacher_lists_only_their_own_transactions_for_a_student(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = add_student_with_private_amounts(&school).await;

    let query = format!("student={}", student["id"].as_str().unwrap());

    assert_eq!(list_numbers(&school.staff, &query).await, [2]);
}

#[sqlx::test]
async fn a_former_teacher_gets_no_balance(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let enrollment = json!({
        "teacher_id": school.staff.id,
        "fee_minor": 100,
        "first_month": "2026-01",
        "last_month": "2026-09",
    });
    let student = school.add_student("Kim Park", json!([enrollment])).await;

    assert_eq!(
        reload_student(&school.staff, &student).await["balance_minor"],
        Value::Null
    );
}

#[sqlx::test]
async fn staff_list_an_archived_student_only_if_they_allocated_to_them(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let ada = school.add_student("Ada", json!([])).await;
    let ben = school.add_student("Ben", json!([])).await;
    school.add_payment(&school.staff, &ben, 100).await;
    school.archive_student(&ada).await;
    school.archive_student(&ben).await;

    let students = school.staff.get("/students").await.json();

    assert_eq!(collect_field(&students, "name"), ["Ben"]);
}

#[sqlx::test]
async fn a_live_message_names_a_changed_balance_to_the_teacher(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-10").await;
    let mut socket = LiveSocket::connect(&school.app.start_server().await, &school.staff).await;

    school.add_payment(&school.admin, &student, 100).await;

    assert_eq!(
        socket.receive_json().await,
        build_expected_message(&student, 2)
    );
}

#[sqlx::test]
async fn other_staff_get_a_live_message_for_a_rename_but_none_for_a_balance(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(12_000, "2026-10").await;
    let other_staff = school.add_staff().await;
    let mut socket = LiveSocket::connect(&school.app.start_server().await, &other_staff).await;

    school.add_payment(&school.admin, &student, 100).await;
    school.add_adjustment(&student, 100).await;
    school
        .admin
        .patch(&get_student_path(&student, ""), json!({"name": "Kim Lee"}))
        .await
        .assert_success();

    assert_eq!(
        socket.receive_json().await,
        build_expected_message(&student, 4)
    );
}

fn build_expected_message(student: &Value, version: i32) -> Value {
    json!({
        "type": "changed",
        "topics": ["students"],
        "records": [{"topic": "students", "id": student["id"], "version": version}],
    })
}
