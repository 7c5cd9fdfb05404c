use std::io::Cursor;

use calamine::{Reader, Xlsx};
use serde_json::json;
use sqlx::PgPool;

use crate::ledger::fixtures::TestSchool;

#[sqlx::test]
async fn the_student_workbook_lists_what_each_owes(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let student = school.add_taught_student(20_000, "2026-10").await;
    school.add_payment(&school.admin, &student, 5_000).await;
    school.add_payment(&school.staff, &student, 1_050).await;
    school.add_adjustment(&student, -4_000).await;

    let response = school.admin.get("/exports/students").await;

    let mut workbook = Xlsx::new(Cursor::new(response.body)).unwrap();
    let sheet = workbook.worksheet_range("Students").unwrap();
    let cells: Vec<String> = sheet
        .rows()
        .nth(1)
        .unwrap()
        .iter()
        .map(ToString::to_string)
        .collect();
    assert_eq!(
        cells.join("|"),
        "Kim Park|Piano|Sam Staff|110|10.5|99.5|USD|Active|"
    );
}

#[sqlx::test]
async fn an_exported_transaction_names_its_students_as_text(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let ben = school.add_student("=Ben", json!([])).await;
    let ada = school.add_student("Ada", json!([])).await;
    school
        .create_approved(school.build_payment(&[(&ben, 300), (&ada, 200)]))
        .await;

    let csv = school
        .admin
        .get("/exports/transactions?format=csv")
        .await
        .text();

    assert!(csv.contains(",0,\"'=Ben, Ada\""), "{csv}");
}
