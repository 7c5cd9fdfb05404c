use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::*;
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field, get_action_path};

/// Corrects the school's only approved entry.
async fn correct_entry(school: &TestSchool, mut changes: Value) {
    let entry = &list_approved(school).await[0];
    changes["client_id"] = json!(Uuid::new_v4());
    changes["expected_version"] = entry["version"].clone();
    changes["reason"] = json!("Mistyped");
    school
        .admin
        .post(&get_action_path(entry, "correct"), changes)
        .await
        .assert_success();
}

#[sqlx::test]
async fn deletes_only_the_entries_of_the_import(pool: PgPool) {
    let school = create_school(pool).await;
    let import = import_entries(&school, LESSON_FILE).await;
    import_entries(&school, LESSON_FILE.replace("Lesson", "Exam")).await;
    school.create_approved(json!({"description": "Rent"})).await;

    assert_eq!(post_undo(&school, &import).await.json()["removed_count"], 1);

    assert_eq!(
        collect_field(&list_approved(&school).await, "description"),
        ["Exam", "Rent"]
    );
}

#[sqlx::test]
async fn a_repeated_undo_changes_nothing(pool: PgPool) {
    let school = create_school(pool).await;
    let import = import_entries(&school, LESSON_FILE).await;
    let undone = post_undo(&school, &import).await.json();

    assert_eq!(post_undo(&school, &import).await.json(), undone);
}

#[sqlx::test]
async fn one_closed_date_prevents_the_whole_undo(pool: PgPool) {
    let school = create_school(pool).await;
    let import = import_entries(&school, format!("{LESSON_FILE}2026-04-10,Exam,5,Card")).await;
    school
        .update_settings(json!({"closed_through_date": "2026-03-31"}))
        .await;

    post_undo(&school, &import)
        .await
        .assert_error(422, "period_closed");

    assert_eq!(
        collect_field(&list_approved(&school).await, "number"),
        [1, 2]
    );
}

#[sqlx::test]
async fn a_corrected_original_accounts_for_one_row(pool: PgPool) {
    let school = create_school(pool).await;
    import_entries(&school, LESSON_FILE).await;
    correct_entry(
        &school,
        json!({"category_id": school.get_category_id("Events")}),
    )
    .await;
    correct_entry(&school, json!({"amount_minor": 3500})).await;

    let preview = upload_entries(
        &school,
        format!("{LESSON_FILE}2026-03-10,Lesson,30.00,Cash"),
    )
    .await;

    assert_fields(&preview, json!({"row_count": 1, "duplicate_count": 1}));
}

#[sqlx::test]
async fn deletes_corrections_so_that_the_file_can_be_imported_again(pool: PgPool) {
    let school = create_school(pool).await;
    let import = import_entries(&school, LESSON_FILE).await;
    correct_entry(&school, json!({"amount_minor": 3500})).await;
    correct_entry(&school, json!({"amount_minor": 3600})).await;

    post_undo(&school, &import).await.assert_success();
    import_entries(&school, LESSON_FILE).await;

    assert_eq!(
        collect_field(&list_approved(&school).await, "amount_minor"),
        [3000]
    );
}
