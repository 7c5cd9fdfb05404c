use std::convert::Infallible;

use axum::body::{Body, Bytes};
use axum::http::Method;
use futures_util::stream;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{TestApp, TestResponse};

async fn send_preflight(app: &TestApp, origin: &str) -> TestResponse {
    app.anonymous
        .request(Method::OPTIONS, "/me")
        .header("origin", origin)
        .header("access-control-request-method", "PATCH")
        .send()
        .await
}

#[sqlx::test]
async fn health_accepts_get_and_head(pool: PgPool) {
    let app = TestApp::new(pool);

    for method in [Method::GET, Method::HEAD] {
        let response = app.anonymous.request(method, "/health").send().await;
        assert_eq!(response.status, 204);
    }
}

#[sqlx::test]
async fn an_unknown_route_returns_404(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = app.anonymous.get("/unknown").await;

    response.assert_error(404, "not_found");
}

#[sqlx::test]
async fn an_unsupported_method_returns_405(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = app.anonymous.delete("/me").await;

    response.assert_error(405, "method_not_allowed");
}

#[sqlx::test]
async fn a_missing_or_mistyped_field_is_named(pool: PgPool) {
    let app = TestApp::new(pool);

    for body in [json!({}), json!({"email": 5})] {
        let response = app.anonymous.post("/auth/password-reset", body).await;
        response.assert_invalid_field("invalid_value", "email");
    }
}

#[sqlx::test]
async fn successes_and_errors_have_security_headers(pool: PgPool) {
    let app = TestApp::new(pool);

    for path in ["/health", "/me", "/unknown", "/legal/terms"] {
        let headers = app.anonymous.get(path).await.headers;

        assert_eq!(headers["x-content-type-options"], "nosniff");
        assert_eq!(headers["cache-control"], "no-store");
        let policy = headers["content-security-policy"].to_str().unwrap();
        assert!(policy.starts_with("default-src 'none'"));
    }
}

#[sqlx::test]
async fn each_response_has_its_own_request_id(pool: PgPool) {
    let app = TestApp::new(pool);

    let first = app.anonymous.get("/health").await.headers;
    let second = app.anonymous.get("/health").await.headers;

    assert_ne!(first["x-request-id"], second["x-request-id"]);
}

#[sqlx::test]
async fn no_origin_is_allowed_by_default(pool: PgPool) {
    let app = TestApp::new(pool);

    let response = send_preflight(&app, "http://localhost:5173").await;

    assert_eq!(response.headers.get("access-control-allow-origin"), None);
}

#[sqlx::test]
async fn only_a_configured_origin_is_allowed(pool: PgPool) {
    let app = TestApp::with_variables(pool, &[("CORS_ALLOWED_ORIGINS", "http://localhost:5173/")]);

    let allowed = send_preflight(&app, "http://localhost:5173").await.headers;
    let rejected = send_preflight(&app, "http://localhost:5174").await.headers;

    assert_eq!(
        allowed["access-control-allow-origin"],
        "http://localhost:5173"
    );
    assert_eq!(rejected.get("access-control-allow-origin"), None);
}

#[sqlx::test]
async fn a_handler_that_exceeds_the_request_timeout_returns_503(pool: PgPool) {
    let app = TestApp::with_variables(pool, &[("REQUEST_TIMEOUT_SECONDS", "1")]);
    let _lock = app
        .pool
        .begin_with("BEGIN; LOCK TABLE settings")
        .await
        .unwrap();

    let response = app.anonymous.get("/legal/terms").await;

    response.assert_error(503, "service_unavailable");
}

#[sqlx::test]
async fn a_stalled_request_body_returns_408(pool: PgPool) {
    let app = TestApp::with_variables(pool, &[("REQUEST_TIMEOUT_SECONDS", "1")]);
    let body = Body::from_stream(stream::pending::<Result<Bytes, Infallible>>());

    let request = app.anonymous.request(Method::POST, "/auth/login");
    let response = request.body(body).send().await;

    response.assert_error(408, "request_timeout");
}
