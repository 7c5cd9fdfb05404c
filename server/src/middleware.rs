//! Behaviour shared by all routes: request ids, logging, security headers, CORS, compression and
//! timeouts.

use std::time::Duration;

use anyhow::anyhow;
use axum::Router;
use axum::extract::{MatchedPath, Request, State};
use axum::http::{Extensions, HeaderMap, HeaderName, HeaderValue, StatusCode, Version, header};
use axum::middleware::{Next, map_request, map_response};
use axum::response::{IntoResponse, Response};
use tower_http::LatencyUnit;
use tower_http::catch_panic::CatchPanicLayer;
use tower_http::compression::CompressionLayer;
use tower_http::compression::predicate::{Predicate, SizeAbove};
use tower_http::cors::{AllowHeaders, AllowMethods, CorsLayer};
use tower_http::request_id::{MakeRequestUuid, PropagateRequestIdLayer, SetRequestIdLayer};
use tower_http::trace::{DefaultOnResponse, TraceLayer};
use tracing::{Level, Span};

use crate::config::{Config, HttpUrl};
use crate::error::{ApiError, ApiResult};
use crate::extract::read_body;
use crate::files::{MISSING_RECEIPT_COUNT_HEADER, MISSING_RECEIPT_NUMBERS_HEADER};

const REQUEST_ID_HEADER: &str = "x-request-id";
const MAX_REQUEST_ID_BYTES: usize = 64;
const CORS_PREFLIGHT_MAX_AGE: Duration = Duration::from_hours(1);
/// Below this size, gzip's framing and headers cost more than it saves.
const MIN_COMPRESSED_BYTES: u64 = 256;

/// Default values: a handler that sets one of these headers keeps its own value.
const SECURITY_HEADERS: [(HeaderName, &str); 5] = [
    (header::CACHE_CONTROL, "no-store"),
    (
        header::CONTENT_SECURITY_POLICY,
        "default-src 'none'; frame-ancestors 'none'",
    ),
    (header::REFERRER_POLICY, "no-referrer"),
    (header::STRICT_TRANSPORT_SECURITY, "max-age=31536000"),
    (header::X_CONTENT_TYPE_OPTIONS, "nosniff"),
];

/// Wraps `router` in the shared layers. The layer added last runs first.
pub fn add_shared_layers(router: Router, config: &Config) -> Router {
    let mut router = router.layer(CatchPanicLayer::custom(|_| {
        ApiError::Internal(anyhow!("the handler panicked")).into_response()
    }));
    if !config.cors_allowed_origins.is_empty() {
        router = router.layer(build_cors_layer(&config.cors_allowed_origins));
    }
    let log_response = DefaultOnResponse::new()
        .level(Level::INFO)
        .latency_unit(LatencyUnit::Micros);
    let trace_layer = TraceLayer::new_for_http()
        .make_span_with(create_request_span)
        .on_response(log_response)
        .on_failure(());
    let compression_layer =
        CompressionLayer::new().compress_when(SizeAbove::new(MIN_COMPRESSED_BYTES).and(is_json));
    router
        .layer(compression_layer)
        .layer(map_response(add_security_headers))
        .layer(trace_layer)
        .layer(PropagateRequestIdLayer::x_request_id())
        .layer(SetRequestIdLayer::x_request_id(MakeRequestUuid))
        .layer(map_request(remove_invalid_request_id))
}

/// Allows `timeout` for receiving the body and again for the handler, which distinguishes a slow
/// client (408) from a slow database or a saturated server (503).
pub async fn enforce_request_timeout(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    let (parts, body) = request.into_parts();
    let bytes = tokio::time::timeout(timeout, read_body(Request::new(body)))
        .await
        .map_err(|_| ApiError::RequestTimeout)??;
    let request = Request::from_parts(parts, bytes.into());
    Ok(tokio::time::timeout(timeout, next.run(request)).await?)
}

/// For routes that stream their body. Returns 408 if there is no response within `timeout`.
pub async fn enforce_transfer_timeout(
    State(timeout): State<Duration>,
    request: Request,
    next: Next,
) -> ApiResult<Response> {
    tokio::time::timeout(timeout, next.run(request))
        .await
        .map_err(|_| ApiError::RequestTimeout)
}

/// A request without an id gets a generated one, so the log never repeats an invalid one.
async fn remove_invalid_request_id(mut request: Request) -> Request {
    let is_valid = request.headers().get(REQUEST_ID_HEADER).is_some_and(|id| {
        (1..=MAX_REQUEST_ID_BYTES).contains(&id.len())
            && id.as_bytes().iter().all(u8::is_ascii_graphic)
    });
    if !is_valid {
        request.headers_mut().remove(REQUEST_ID_HEADER);
    }
    request
}

/// Records the route's template, because a URI can contain search text or a media id.
fn create_request_span(request: &Request) -> Span {
    let request_id = request.headers().get(REQUEST_ID_HEADER);
    // At the error level, the span accompanies errors whatever `RUST_LOG` filters out.
    tracing::error_span!(
        "request",
        request_id = request_id.and_then(|value| value.to_str().ok()),
        method = request.method().as_str(),
        route = request.extensions().get().map(MatchedPath::as_str),
    )
}

async fn add_security_headers(mut response: Response) -> Response {
    for (name, value) in SECURITY_HEADERS {
        let entry = response.headers_mut().entry(name);
        entry.or_insert(HeaderValue::from_static(value));
    }
    response
}

/// Files keep their `Content-Length`, with which a client detects a truncated download.
fn is_json(_: StatusCode, _: Version, headers: &HeaderMap, _: &Extensions) -> bool {
    headers
        .get(header::CONTENT_TYPE)
        .is_some_and(|content_type| content_type == "application/json")
}

fn build_cors_layer(allowed_origins: &[HttpUrl]) -> CorsLayer {
    let origins: Vec<HeaderValue> = allowed_origins
        .iter()
        .map(|HttpUrl(url)| url.origin().ascii_serialization())
        .map(|origin| origin.parse().expect("a serialized origin is ASCII"))
        .collect();
    CorsLayer::new()
        .allow_origin(origins)
        .allow_methods(AllowMethods::mirror_request())
        .allow_headers(AllowHeaders::mirror_request())
        .expose_headers([
            header::CONTENT_DISPOSITION,
            MISSING_RECEIPT_COUNT_HEADER,
            MISSING_RECEIPT_NUMBERS_HEADER,
        ])
        .max_age(CORS_PREFLIGHT_MAX_AGE)
}
