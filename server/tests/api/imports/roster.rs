use ledgerline_server::identity::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};

const OWED_FILE: &str = "Name,Fee,Owed\nAna,120,60\nBen,120,\nCy,120,-30\nTotal,360,30";

async fn import_roster(school: &TestSchool, content: &str, fee_start: &str) -> Value {
    let preview = post_file(school, "students", content).await.json();
    let preview = send_answers(school, &preview, json!({"fee_start": fee_start})).await;
    post_commit(school, &preview).await.json()
}

async fn list_students(school: &TestSchool, field: &str) -> Vec<Value> {
    collect_field(&school.admin.get("/students").await.json(), field)
}

#[sqlx::test]
async fn siblings_who_share_a_contact_are_imported_once(pool: PgPool) {
    let school = create_school(pool).await;
    let file = "First name,Last name,Email\nMia,Chen,chen@home.test\nLeo,Chen,chen@home.test";

    import_roster(&school, file, "this_month").await;
    let repeat = import_roster(&school, file, "this_month").await;

    assert_fields(&repeat, json!({"row_count": 0, "duplicate_count": 2}));
    assert_eq!(
        list_students(&school, "name").await,
        ["Leo Chen", "Mia Chen"]
    );
    assert!(
        !school
            .admin
            .get("/students")
            .await
            .text()
            .contains("home.test")
    );
}

#[sqlx::test]
async fn counts_students_with_one_name(pool: PgPool) {
    let school = create_school(pool).await;
    import_roster(&school, "Name\nKim Park", "this_month").await;

    let import = import_roster(&school, "Name\nKIM PÁRK\nKim Park", "this_month").await;

    assert_fields(&import, json!({"row_count": 1, "duplicate_count": 1}));
}

#[sqlx::test]
async fn asks_when_fees_start(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = post_file(&school, "students", OWED_FILE).await.json();

    assert_eq!(list_question_codes(&preview), ["fee_start"]);
    assert_fields(
        &preview["roster"],
        json!({"fee_minor": 36000, "owed_minor": 6000}),
    );
}

#[sqlx::test]
async fn fees_start_in_the_chosen_month(pool: PgPool) {
    let school = create_school(pool).await;

    import_roster(&school, "Name,Fee\nAna,120", "this_month").await;
    import_roster(&school, "Name,Fee\nBen,120", "next_month").await;

    assert_eq!(list_students(&school, "balance_minor").await, [12000, 0]);
}

#[sqlx::test]
async fn the_amount_owed_is_the_balance_today(pool: PgPool) {
    let school = create_school(pool).await;

    for (fee_start, fee_free_months) in [
        ("this_month", vec![]),
        ("next_month", vec![]),
        ("this_month", vec!["2027-01"]),
    ] {
        school
            .update_settings(json!({"fee_free_months": fee_free_months}))
            .await;
        let import = import_roster(&school, OWED_FILE, fee_start).await;

        assert_eq!(
            list_students(&school, "balance_minor").await,
            [6000, 0, -3000]
        );
        post_undo(&school, &import).await.assert_success();
    }
}

#[sqlx::test]
async fn links_a_teacher_only_if_exactly_one_user_matches(pool: PgPool) {
    let school = create_school(pool).await;
    let teacher = school.app.create_user("Priya Nair", Role::Staff).await;
    school.app.create_user("Dev Nair", Role::Staff).await;

    import_roster(
        &school,
        "Name,Subject,Teacher\nAna,Piano,PRIYA\nBen,Piano,Nair\nCy,Piano,Pri",
        "this_month",
    )
    .await;

    let enrollments = list_students(&school, "enrollments").await;
    let teacher_ids: Vec<_> = enrollments
        .iter()
        .map(|list| &list[0]["teacher_id"])
        .collect();
    assert_eq!(json!(teacher_ids), json!([teacher.id, null, null]));
}

#[sqlx::test]
async fn undo_keeps_a_student_who_has_paid(pool: PgPool) {
    let school = create_school(pool).await;
    let import = import_roster(&school, OWED_FILE, "this_month").await;
    let allocation =
        json!({"student_id": list_students(&school, "id").await[0], "amount_minor": 4550});
    school
        .create_approved_income(json!({"allocations": [allocation]}))
        .await;

    assert_eq!(post_undo(&school, &import).await.json()["removed_count"], 2);

    assert_eq!(list_students(&school, "name").await, ["Ana"]);
}

#[sqlx::test]
async fn rejects_more_students_than_a_school_can_have(pool: PgPool) {
    let school = create_school(pool).await;

    let response = post_file(
        &school,
        "students",
        format!("Name\n{}", "Ana\n".repeat(5001)),
    )
    .await;

    response.assert_error(422, "too_many_students");
}
