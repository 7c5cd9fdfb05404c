use axum::http::Method;
use sqlx::PgPool;

use crate::support::{TestApp, TestClient, TestResponse};

async fn get_with_gzip(client: &TestClient, path: &str) -> TestResponse {
    client
        .request(Method::GET, path)
        .header("accept-encoding", "gzip")
        .send()
        .await
}

#[sqlx::test]
async fn json_is_compressed_on_request(pool: PgPool) {
    let staff = TestApp::new(pool).create_staff().await;

    let plain = staff.get("/categories").await;
    let compressed = get_with_gzip(&staff, "/categories").await;

    assert_eq!(compressed.headers["content-encoding"], "gzip");
    assert!(compressed.body.len() < plain.body.len() / 2);
}

#[sqlx::test]
async fn a_file_is_not_compressed(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = get_with_gzip(
        &*app.create_admin().await,
        "/exports/transactions?format=xlsx",
    )
    .await;

    response.assert_success();
    assert_eq!(response.headers.get("content-encoding"), None);
}
