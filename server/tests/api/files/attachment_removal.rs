use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::{
    JPEG, count_stored_files, get_attachment_path, upload_file, upload_file_with_key,
};
use crate::ledger::fixtures::{TestSchool, get_path, post_action};
use crate::support::{TestResponse, TestUser};

async fn delete_attachment(
    user: &TestUser,
    transaction: &Value,
    attachment: &Value,
) -> TestResponse {
    user.request(
        Method::DELETE,
        &get_attachment_path(transaction, attachment),
    )
    .header("idempotency-key", attachment["id"].as_str().unwrap())
    .send()
    .await
}

#[sqlx::test]
async fn the_attachment_is_removed_and_its_file_is_left_to_the_sweep(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();

    let response = delete_attachment(&school.staff, &draft, &attachment).await;

    assert_eq!(response.json()["attachments"], json!([]));
    assert_eq!(count_stored_files(&school), 1);
}

#[sqlx::test]
async fn a_replay_succeeds_and_changes_nothing(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();
    let original = delete_attachment(&school.staff, &draft, &attachment).await;

    let replay = delete_attachment(&school.staff, &draft, &attachment).await;

    assert_eq!(replay.json(), original.json());
}

#[sqlx::test]
async fn a_pending_transaction_keeps_its_attachment(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();
    post_action(&school.staff, &draft, "submit")
        .await
        .assert_success();

    let response = delete_attachment(&school.staff, &draft, &attachment).await;

    response.assert_error(409, "status_conflict");
    assert_eq!(count_stored_files(&school), 1);
}

#[sqlx::test]
async fn an_attachment_is_not_reachable_through_another_transaction(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let (draft, other_draft) = (school.create_draft().await, school.create_draft().await);
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();

    delete_attachment(&school.staff, &other_draft, &attachment).await;

    let detail = school.staff.get(&get_path(&draft)).await.json();
    assert_eq!(detail["attachments"], json!([attachment]));
}

#[sqlx::test]
async fn removal_succeeds_after_another_device_removed_the_attachment_and_submitted(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, JPEG).await.json();
    let other_device = school.app.add_session(&school.staff).await;
    let path = get_attachment_path(&draft, &attachment);
    other_device.delete(&path).await.assert_success();
    let submitted = post_action(&other_device, &draft, "submit").await;

    let response = delete_attachment(&school.staff, &draft, &attachment).await;

    assert_eq!(response.json(), submitted.json());
}

#[sqlx::test]
async fn a_replayed_upload_succeeds_without_restoring_a_removed_attachment(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let send_upload = || upload_file_with_key(&school.staff, &draft, JPEG, "key");
    let attachment = send_upload().await.json();
    delete_attachment(&school.staff, &draft, &attachment)
        .await
        .assert_success();

    let replay = send_upload().await;

    assert_eq!(replay.json(), attachment);
    assert_eq!(count_stored_files(&school), 1);
}
