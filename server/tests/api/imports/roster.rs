use ledgerline_server::identity::Role;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};

const OWED_FILE: &str = "Name,Fee,Owed\nAna,120,60\nBen,120,\nCy,120,-30\nTotal,360,30";
const TWO_SUBJECT_FILE: &str = "Name,Subject,Fee,Owed,Note\nKim Park,Piano,120,60,Grade 3\nLeo,Piano,120,0,\nKIM PARK,Violin,80,10,Rental";

async fn import_with_answers(school: &TestSchool, content: &str, answers: Value) -> Value {
    let preview = upload_roster(school, content).await;
    let preview = send_answers(school, &preview, answers).await;
    post_commit(school, &preview).await.json()
}

async fn import_roster(school: &TestSchool, content: &str, fee_start: &str) -> Value {
    import_with_answers(school, content, json!({"fee_start": fee_start})).await
}

async fn import_two_subjects(school: &TestSchool, repeated_names: &str) -> Value {
    let answers = json!({"fee_start": "this_month", "repeated_names": repeated_names});
    import_with_answers(school, TWO_SUBJECT_FILE, answers).await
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

    let preview = upload_roster(&school, OWED_FILE).await;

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

#[sqlx::test]
async fn asks_about_a_repeated_name_only_if_its_subjects_differ(pool: PgPool) {
    let school = create_school(pool).await;

    for (file, expected_codes) in [
        (
            "Name,Subject\nKim,Piano\nKim,Violin",
            vec!["repeated_names"],
        ),
        ("Name,Subject\nKim,Piano\nKim,PIANO", vec![]),
        ("Name,Subject\nKim,Piano\nKim,", vec![]),
    ] {
        let preview = upload_roster(&school, file).await;

        assert_eq!(list_question_codes(&preview), expected_codes, "{file}");
    }
}

#[sqlx::test]
async fn merges_the_rows_of_the_same_student(pool: PgPool) {
    let school = create_school(pool).await;

    import_two_subjects(&school, "same_student").await;

    let students = school.admin.get("/students").await.json();
    assert_eq!(collect_field(&students, "name"), ["Kim Park", "Leo"]);
    assert_fields(
        &students[0],
        json!({"balance_minor": 7000, "note": "Grade 3, Rental"}),
    );
    let mut fees = collect_field(&students[0]["enrollments"], "fee_minor");
    fees.sort_by_key(Value::as_i64);
    assert_eq!(fees, [8000, 12000]);
}

#[sqlx::test]
async fn keeps_different_students_with_one_name_separate(pool: PgPool) {
    let school = create_school(pool).await;

    import_two_subjects(&school, "different_students").await;

    assert_eq!(list_students(&school, "id").await.len(), 3);
}

#[sqlx::test]
async fn a_repeated_import_of_merged_rows_adds_no_student(pool: PgPool) {
    let school = create_school(pool).await;
    import_two_subjects(&school, "same_student").await;

    let repeat = import_two_subjects(&school, "same_student").await;

    assert_fields(&repeat, json!({"row_count": 0, "duplicate_count": 3}));
}

#[sqlx::test]
async fn skips_a_student_whose_merged_note_is_too_long(pool: PgPool) {
    let school = create_school(pool).await;
    let note = "n".repeat(300);
    let file = format!("Name,Subject,Note\nKim,Piano,{note}a\nKim,Violin,{note}b");
    let preview = upload_roster(&school, file).await;

    let preview = send_answers(&school, &preview, json!({"repeated_names": "same_student"})).await;

    assert_eq!(
        list_skipped_rows(&preview),
        [(2, "text_too_long"), (3, "text_too_long")]
    );
}

#[sqlx::test]
async fn asks_about_negative_balances_unless_the_column_names_a_debt(pool: PgPool) {
    let school = create_school(pool).await;

    for (file, expected_codes) in [
        ("Name,Balance\nAna,-60", vec!["negative_balances"]),
        ("Name,Balance\nAna,60", vec![]),
        ("Name,Balance due\nAna,-60", vec![]),
    ] {
        let preview = upload_roster(&school, file).await;

        assert_eq!(list_question_codes(&preview), expected_codes, "{file}");
    }
}

#[sqlx::test]
async fn the_negative_balances_answer_sets_the_sign_of_every_balance(pool: PgPool) {
    let school = create_school(pool).await;
    let file = "Name,Balance\nAna,-60\nBen,30";

    for (answer, expected_balances) in [("owed", [6000, -3000]), ("credit", [-6000, 3000])] {
        let import = import_with_answers(&school, file, json!({"negative_balances": answer})).await;

        assert_eq!(
            list_students(&school, "balance_minor").await,
            expected_balances
        );
        post_undo(&school, &import).await.assert_success();
    }
}

#[sqlx::test]
async fn undo_does_not_deadlock_with_a_payment_that_locks_students_in_reverse_order(pool: PgPool) {
    let school = create_school(pool).await;
    let import = import_roster(&school, OWED_FILE, "this_month").await;
    // The locks that an approval holds after inserting its first allocation.
    let mut payment = school.app.pool.begin().await.unwrap();
    for sql in [
        "LOCK TABLE settings IN ROW SHARE MODE",
        "SELECT FROM students ORDER BY id DESC LIMIT 1 FOR KEY SHARE",
    ] {
        sqlx::query(sql).execute(&mut *payment).await.unwrap();
    }
    let finish_payment = async {
        school.wait_for_blocked_sessions(1).await;
        sqlx::query("SELECT FROM students FOR KEY SHARE NOWAIT")
            .execute(&mut *payment)
            .await
            .expect("the blocked undo holds no lock on a student");
        payment.commit().await.unwrap();
    };

    let (response, ()) = tokio::join!(post_undo(&school, &import), finish_payment);

    assert_eq!(response.json()["removed_count"], 3);
}
