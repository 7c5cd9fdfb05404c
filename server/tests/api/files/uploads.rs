use std::convert::Infallible;

use axum::body::Body;
use axum::http::Method;
use futures_util::future::join_all;
use futures_util::stream;
use serde_json::json;
use sqlx::PgPool;

use super::fixtures::{
    JPEG, PDF, PNG, build_jpeg, count_stored_files, upload_file, upload_file_with_key,
};
use crate::ledger::fixtures::{TestSchool, assert_fields, get_action_path, post_action};
use crate::support::TestResponse;

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
const PDF_MULTIPART_BODY: &str = "--boundary\r\n\
    Content-Disposition: form-data; name=\"file\"\r\n\r\n%PDF-1.7\r\n--boundary--\r\n";

async fn post_multipart_body(school: &TestSchool, body: Body) -> TestResponse {
    let path = get_action_path(&school.create_draft().await, "attachments");
    school
        .staff
        .request(Method::POST, &path)
        .header("content-type", "multipart/form-data; boundary=boundary")
        .body(body)
        .send()
        .await
}

#[sqlx::test]
async fn the_content_determines_the_type(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    for (content, mime) in [
        (JPEG, "image/jpeg"),
        (PNG, "image/png"),
        (PDF, "application/pdf"),
    ] {
        let attachment = upload_file(&school.staff, &draft, content).await.json();

        assert_fields(&attachment, json!({"mime": mime, "bytes": content.len()}));
    }
}

#[sqlx::test]
async fn other_content_is_rejected_and_not_stored(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    for content in [&b"GIF89a image data"[..], b"<html></html>", b""] {
        upload_file(&school.staff, &draft, content)
            .await
            .assert_error(415, "unsupported_media_type");
    }
    assert_eq!(count_stored_files(&school), 0);
}

#[sqlx::test]
async fn a_file_at_the_size_limit_is_accepted(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    let response = upload_file(&school.staff, &draft, &build_jpeg(MAX_FILE_BYTES)).await;

    assert_eq!(response.json()["bytes"], MAX_FILE_BYTES);
}

#[sqlx::test]
async fn a_file_over_the_size_limit_is_rejected_and_not_stored(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    for byte_count in [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES] {
        upload_file(&school.staff, &draft, &build_jpeg(byte_count))
            .await
            .assert_error(413, "file_too_large");
    }
    assert_eq!(count_stored_files(&school), 0);
}

#[sqlx::test]
async fn concurrent_uploads_stop_at_five_attachments(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;

    let responses = join_all((0..8).map(|_| upload_file(&school.staff, &draft, JPEG))).await;

    let (accepted, rejected): (Vec<_>, Vec<_>) = responses
        .iter()
        .partition(|response| response.status.is_success());
    assert_eq!((accepted.len(), count_stored_files(&school)), (5, 5));
    for response in rejected {
        response.assert_invalid_field("too_many_attachments", "file");
    }
}

#[sqlx::test]
async fn concurrent_replays_store_one_file(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let send_upload = || upload_file_with_key(&school.staff, &draft, JPEG, "key");

    let (first, second) = tokio::join!(send_upload(), send_upload());

    assert_eq!(first.json(), second.json());
    assert_eq!(count_stored_files(&school), 1);
}

#[sqlx::test]
async fn a_replay_succeeds_after_the_transaction_was_submitted(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let original = upload_file_with_key(&school.staff, &draft, JPEG, "key").await;
    post_action(&school.staff, &draft, "submit")
        .await
        .assert_success();

    let replay = upload_file_with_key(&school.staff, &draft, JPEG, "key").await;

    assert_eq!(replay.json(), original.json());
}

#[sqlx::test]
async fn a_pending_transaction_rejects_an_upload(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let pending = school.create_pending(json!({})).await;

    let response = upload_file(&school.staff, &pending, JPEG).await;

    response.assert_error(409, "status_conflict");
    assert_eq!(count_stored_files(&school), 0);
}

#[sqlx::test]
async fn an_upload_returns_a_rejected_transaction_to_draft(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({})).await;
    post_action(&school.admin, &transaction, "reject")
        .await
        .assert_success();

    let attachment = upload_file(&school.staff, &transaction, JPEG).await.json();

    assert_fields(
        &school.reload_transaction(&transaction).await,
        json!({"status": "draft", "attachments": [attachment]}),
    );
}

#[sqlx::test]
async fn only_the_creator_can_upload(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let other_staff = school.add_staff().await;

    upload_file(&other_staff, &draft, JPEG)
        .await
        .assert_error(404, "not_found");
    upload_file(&school.admin, &draft, JPEG)
        .await
        .assert_error(403, "forbidden");
}

#[sqlx::test]
async fn a_field_before_the_file_is_ignored(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let other_field = "--boundary\r\nContent-Disposition: form-data; name=\"note\"\r\n\r\ntext\r\n";

    let response =
        post_multipart_body(&school, format!("{other_field}{PDF_MULTIPART_BODY}").into()).await;

    assert_eq!(response.json()["mime"], "application/pdf");
}

#[sqlx::test]
async fn an_upload_that_completes_after_a_deactivation_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let (admin, user_path) = (school.admin.clone(), format!("/users/{}", school.staff.id));
    // The server polls the body only after it has authenticated the request.
    let body = Body::from_stream(stream::once(async move {
        admin
            .patch(&user_path, json!({"active": false}))
            .await
            .assert_success();
        Ok::<_, Infallible>(PDF_MULTIPART_BODY)
    }));

    let response = post_multipart_body(&school, body).await;

    response.assert_error(403, "deactivated");
    assert_eq!(count_stored_files(&school), 0);
}
