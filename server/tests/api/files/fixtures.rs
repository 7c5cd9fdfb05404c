use std::fs;

use axum::http::Method;
use serde_json::Value;

use crate::ledger::fixtures::{TestSchool, get_action_path};
use crate::support::{TestClient, TestResponse};

pub const JPEG: &[u8] = b"\xff\xd8\xff\xe0 image data";
pub const PNG: &[u8] = b"\x89PNG\r\n\x1a\n image data";
pub const PDF: &[u8] = b"%PDF-1.7 document data";

/// Returns a JPEG signature padded to `byte_count` bytes.
pub fn build_jpeg(byte_count: usize) -> Vec<u8> {
    let mut content = JPEG.to_vec();
    content.resize(byte_count, b'x');
    content
}

pub async fn upload_file(user: &TestClient, transaction: &Value, content: &[u8]) -> TestResponse {
    let key = uuid::Uuid::new_v4().to_string();
    upload_file_with_key(user, transaction, content, &key).await
}

pub async fn upload_file_with_key(
    user: &TestClient,
    transaction: &Value,
    content: &[u8],
    key: &str,
) -> TestResponse {
    upload_file_to_path(
        user,
        &get_action_path(transaction, "attachments"),
        content,
        key,
    )
    .await
}

/// The part declares a JPEG type and a relative path as its file name, regardless of `content`.
pub async fn upload_file_to_path(
    user: &TestClient,
    path: &str,
    content: &[u8],
    key: &str,
) -> TestResponse {
    let part_header = "--boundary\r\n\
        Content-Disposition: form-data; name=\"file\"; filename=\"../receipt.jpg\"\r\n\
        Content-Type: image/jpeg\r\n\r\n";
    user.request(Method::POST, path)
        .header("content-type", "multipart/form-data; boundary=boundary")
        .header("idempotency-key", key)
        .body([part_header.as_bytes(), content, b"\r\n--boundary--\r\n"].concat())
        .send()
        .await
}

pub fn get_attachment_path(transaction: &Value, attachment: &Value) -> String {
    let attachment_id = attachment["id"].as_str().unwrap();
    get_action_path(transaction, &format!("attachments/{attachment_id}"))
}

pub fn get_media_path(attachment: &Value) -> String {
    format!("/media/{}", attachment["media_public_id"].as_str().unwrap())
}

/// Counts both receipts and temporary files.
pub fn count_stored_files(school: &TestSchool) -> usize {
    fs::read_dir(&school.app.state.config.media_directory)
        .unwrap()
        .filter_map(|entry| fs::read_dir(entry.unwrap().path()).ok())
        .map(Iterator::count)
        .sum()
}
