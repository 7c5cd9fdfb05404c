use serde_json::{Value, json};
use sqlx::PgPool;

use crate::files::fixtures::upload_file_to_path;
use crate::ledger::fixtures::{TestSchool, collect_field};
use crate::support::TestResponse;

pub const LESSON_FILE: &str = "Date,Description,Income,Method\n2026-03-10,Lesson,30.00,Cash\n";

/// Returns a school in which every date of 2026 is past.
pub async fn create_school(pool: PgPool) -> TestSchool {
    TestSchool::with_time(pool, "2027-01-09T12:00:00Z".parse().unwrap()).await
}

pub async fn post_file(school: &TestSchool, kind: &str, content: impl AsRef<[u8]>) -> TestResponse {
    upload_file_to_path(
        &school.admin,
        &format!("/imports?kind={kind}"),
        content.as_ref(),
        "unused",
    )
    .await
}

pub async fn upload_entries(school: &TestSchool, content: impl AsRef<[u8]>) -> Value {
    post_file(school, "transactions", content).await.json()
}

pub async fn upload_roster(school: &TestSchool, content: impl AsRef<[u8]>) -> Value {
    post_file(school, "students", content).await.json()
}

pub fn get_import_path(import: &Value, suffix: &str) -> String {
    format!("/imports/{}{suffix}", import["id"].as_str().unwrap())
}

pub async fn send_answers(school: &TestSchool, preview: &Value, answers: Value) -> Value {
    school
        .admin
        .patch(&get_import_path(preview, ""), answers)
        .await
        .json()
}

pub async fn post_commit(school: &TestSchool, preview: &Value) -> TestResponse {
    let body = json!({"expected_fingerprint": preview["fingerprint"]});
    school
        .admin
        .post(&get_import_path(preview, "/commit"), body)
        .await
}

pub async fn post_undo(school: &TestSchool, import: &Value) -> TestResponse {
    school
        .admin
        .post_empty(&get_import_path(import, "/undo"))
        .await
}

/// Uploads and commits a file that raises no question.
pub async fn import_entries(school: &TestSchool, content: impl AsRef<[u8]>) -> Value {
    post_commit(school, &upload_entries(school, content).await)
        .await
        .json()
}

/// Lists the approved transactions, oldest first.
pub async fn list_approved(school: &TestSchool) -> Value {
    let mut items = school
        .admin
        .get("/transactions?status=approved")
        .await
        .json()["items"]
        .take();
    items.as_array_mut().unwrap().reverse();
    items
}

pub fn list_question_codes(preview: &Value) -> Vec<Value> {
    collect_field(&preview["questions"], "code")
}

pub fn list_skipped_rows(preview: &Value) -> Vec<(u64, &str)> {
    let rows = preview["skipped_rows"].as_array().unwrap().iter();
    rows.map(|row| {
        (
            row["row_number"].as_u64().unwrap(),
            row["reason"].as_str().unwrap(),
        )
    })
    .collect()
}

/// Returns `income_minor` and `expense_minor`.
pub fn get_sums(totals: &Value) -> [i64; 2] {
    ["income_minor", "expense_minor"].map(|field| totals[field].as_i64().unwrap())
}
