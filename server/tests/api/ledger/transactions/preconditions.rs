use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::files::fixtures::{JPEG, upload_file_to_path};
use crate::ledger::fixtures::{TestSchool, get_action_path, get_path, post_action};
use crate::support::TestResponse;

/// The method, the path suffix, and whether the write applies to a draft.
const WRITES: [(Method, &str, bool); 4] = [
    (Method::PATCH, "", true),
    (Method::POST, "/submit", true),
    (Method::DELETE, "", true),
    (Method::POST, "/withdraw", false),
];

async fn send_write(
    school: &TestSchool,
    method: Method,
    path_suffix: &str,
    expected: &Value,
) -> TestResponse {
    let path = format!("{}{path_suffix}", get_path(expected));
    let body = json!({"expected_values": expected});
    school.staff.request(method, &path).json(body).send().await
}

#[sqlx::test]
async fn a_write_with_stale_expected_values_returns_409_and_changes_nothing(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for (method, path_suffix, is_draft) in WRITES {
        let request = json!({"amount_minor": 77700, "is_draft": is_draft});
        let current = school.post_transaction(&school.staff, request).await.json();
        let mut stale = current.clone();
        stale["amount_minor"] = json!(1000);

        let response = send_write(&school, method, path_suffix, &stale).await;

        response.assert_error(409, "version_conflict");
        assert_eq!(school.staff.get(&get_path(&current)).await.json(), current);
    }
}

#[sqlx::test]
async fn a_write_with_current_expected_values_succeeds(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for (method, path_suffix, is_draft) in WRITES {
        let request = json!({"is_draft": is_draft});
        let current = school.post_transaction(&school.staff, request).await.json();

        let response = send_write(&school, method, path_suffix, &current).await;

        assert_eq!(response.json()["version"], 2);
    }
}

#[sqlx::test]
async fn an_expected_description_is_trimmed_like_a_stored_one(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let request = json!({"description": "Hall\u{85}", "is_draft": true});
    let mut expected = school.post_transaction(&school.staff, request).await.json();
    expected["description"] = json!("Hall\u{85}");

    let response = send_write(&school, Method::POST, "/submit", &expected).await;

    assert_eq!(response.json()["status"], "pending");
}

#[sqlx::test]
async fn an_upload_that_expects_a_draft_keeps_a_rejection(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let pending = school.create_pending(json!({})).await;
    let rejected = post_action(&school.admin, &pending, "reject").await.json();
    let path = get_action_path(&rejected, "attachments?expected_status=draft");

    let response = upload_file_to_path(&school.staff, &path, JPEG, "key").await;

    response.assert_error(409, "status_conflict");
    assert_eq!(school.reload_transaction(&rejected).await, rejected);
}
