use serde_json::json;
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::{assert_fields, post_action};

const RENT_FILE: &str = "Date,Details,Expense,Method\n2026-03-10,CAFE  rent,45.50,Card";

#[sqlx::test]
async fn counts_equal_rows(pool: PgPool) {
    let school = create_school(pool).await;
    let answers = json!({"direction": "income", "default_payment_method_id": school.get_payment_method_id("Cash")});

    for (repeat_count, expected_count) in [(2, 2), (2, 0), (3, 1)] {
        let preview =
            upload_entries(&school, "2026-11-03,Lesson,30.00\n".repeat(repeat_count)).await;
        let preview = send_answers(&school, &preview, answers.clone()).await;

        let import = post_commit(&school, &preview).await.json();

        assert_fields(
            &import,
            json!({"row_count": expected_count, "duplicate_count": repeat_count - expected_count}),
        );
    }
    assert_eq!(school.app.count_rows("transactions").await, 3);
}

#[sqlx::test]
async fn matches_a_pending_entry_by_its_normalized_description(pool: PgPool) {
    let school = create_school(pool).await;
    school
        .create_pending(json!({"description": "Café rent"}))
        .await;

    let preview = upload_entries(&school, RENT_FILE).await;

    assert_fields(
        &preview,
        json!({"row_count": 0, "duplicate_count": 1, "questions": []}),
    );
    assert_eq!(preview["duplicate_rows"][0]["row_number"], 2);
}

#[sqlx::test]
async fn ignores_a_rejected_entry(pool: PgPool) {
    let school = create_school(pool).await;
    let entry = school
        .create_pending(json!({"description": "Café rent"}))
        .await;
    post_action(&school.admin, &entry, "reject")
        .await
        .assert_success();

    assert_fields(
        &upload_entries(&school, RENT_FILE).await,
        json!({"row_count": 1, "questions": []}),
    );
}

#[sqlx::test]
async fn asks_about_a_row_that_differs_from_an_app_entry_only_in_description(pool: PgPool) {
    let school = create_school(pool).await;
    school
        .create_approved(json!({"description": "March"}))
        .await;
    let preview = upload_entries(&school, RENT_FILE).await;
    assert_eq!(list_question_codes(&preview), ["similar_entries"]);

    for (answer, expected_count) in [("skip", 0), ("import", 1)] {
        let preview = send_answers(&school, &preview, json!({"similar_entries": answer})).await;

        assert_fields(
            &preview,
            json!({"row_count": expected_count, "questions": []}),
        );
    }
}

#[sqlx::test]
async fn does_not_ask_about_a_similar_imported_entry(pool: PgPool) {
    let school = create_school(pool).await;
    import_entries(&school, LESSON_FILE).await;

    let preview = upload_entries(&school, LESSON_FILE.replace("Lesson", "Exam")).await;

    assert_fields(&preview, json!({"row_count": 1, "questions": []}));
}

#[sqlx::test]
async fn concurrent_commits_of_one_file_add_its_rows_once(pool: PgPool) {
    let school = create_school(pool).await;
    let first_path = get_import_path(&upload_entries(&school, LESSON_FILE).await, "/commit");
    let second_path = get_import_path(&upload_entries(&school, LESSON_FILE).await, "/commit");

    let (first, second) = tokio::join!(
        school.admin.post_empty(&first_path),
        school.admin.post_empty(&second_path)
    );

    first.assert_success();
    second.assert_success();
    assert_eq!(school.app.count_rows("transactions").await, 1);
}
