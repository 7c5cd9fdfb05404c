//! Rosters whose students are grouped under headings.

use serde_json::json;
use sqlx::PgPool;

use super::fixtures::*;
use crate::ledger::fixtures::assert_fields;

const GROUPED_FILE: &str = "Name,Teacher\nPiano,\nAna,Maya\nBen,Maya\nViolin,\nCy,Omar";

#[sqlx::test]
async fn asks_about_rows_that_start_sections(pool: PgPool) {
    let school = create_school(pool).await;
    let repeated_headers = "Piano\nName,Teacher\nAna,Maya\nViolin\nName,Teacher\nCy,Omar";

    for content in [GROUPED_FILE, repeated_headers] {
        let preview = upload_roster(&school, content).await;

        assert_eq!(
            list_question_codes(&preview),
            ["name_only_rows"],
            "{content}"
        );
    }
}

#[sqlx::test]
async fn headings_are_skipped(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_roster(&school, GROUPED_FILE).await;

    let preview = send_answers(&school, &preview, json!({"name_only_rows": "headings"})).await;

    assert_eq!(preview["row_count"], 3);
    assert_eq!(
        list_skipped_rows(&preview),
        [(2, "heading"), (5, "heading")]
    );
}

#[sqlx::test]
async fn name_only_rows_can_be_students(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_roster(&school, GROUPED_FILE).await;

    let preview = send_answers(&school, &preview, json!({"name_only_rows": "students"})).await;

    assert_fields(&preview, json!({"row_count": 5, "skipped_rows": []}));
}

#[sqlx::test]
async fn scattered_name_only_rows_are_students(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = upload_roster(
        &school,
        "Name,Teacher\nAna,Maya\nBen,\nCy,Omar\nDi,\nEd,Omar",
    )
    .await;

    assert_fields(&preview, json!({"row_count": 5, "questions": []}));
}
