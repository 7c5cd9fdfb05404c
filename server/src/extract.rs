//! Replacements for axum's extractors whose rejections use the API's error shape.

use axum::body::Bytes;
use axum::extract::rejection::{BytesRejection, PathRejection, QueryRejection};
use axum::extract::{
    DefaultBodyLimit, FromRequest, FromRequestParts, OptionalFromRequest, Request,
};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::{Map, Value};

use crate::error::{ApiError, ApiResult};

const MAX_JSON_BODY_BYTES: usize = 64 * 1024;

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Path), rejection(ApiError))]
pub struct Path<T>(pub T);

#[derive(FromRequestParts)]
#[from_request(via(axum::extract::Query), rejection(ApiError))]
pub struct Query<T>(pub T);

/// A JSON request or response body. `Option<Json<T>>` also accepts an empty request body.
pub struct Json<T>(pub T);

impl<T: DeserializeOwned, S: Send + Sync> FromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _state: &S) -> ApiResult<Self> {
        parse_body(&read_body(request).await?)
    }
}

impl<T: DeserializeOwned, S: Send + Sync> OptionalFromRequest<S> for Json<T> {
    type Rejection = ApiError;

    async fn from_request(request: Request, _state: &S) -> ApiResult<Option<Self>> {
        let body = read_body(request).await?;
        if body.is_empty() {
            return Ok(None);
        }
        parse_body(&body).map(Some)
    }
}

impl<T: Serialize> IntoResponse for Json<T> {
    fn into_response(self) -> Response {
        axum::Json(self.0).into_response()
    }
}

pub async fn read_body(mut request: Request) -> ApiResult<Bytes> {
    DefaultBodyLimit::max(MAX_JSON_BODY_BYTES).apply(&mut request);
    Ok(Bytes::from_request(request, &()).await?)
}

fn parse_body<T: DeserializeOwned>(body: &[u8]) -> ApiResult<Json<T>> {
    let object: Map<String, Value> = serde_json::from_slice(body).map_err(|error| {
        ApiError::MalformedRequest(format!("the body is not a JSON object: {error}"))
    })?;
    serde_path_to_error::deserialize(object)
        .map(Json)
        .map_err(|error| ApiError::invalid_value(&get_field_name(&error), error.to_string()))
}

/// serde reports a missing field at the path of its parent, and names it only in the message.
fn get_field_name(error: &serde_path_to_error::Error<serde_json::Error>) -> String {
    match error.inner().to_string().strip_prefix("missing field ") {
        Some(quoted_name) => quoted_name.trim_matches('`').to_owned(),
        None if error.path().iter().next().is_none() => "body".to_owned(),
        None => error.path().to_string(),
    }
}

impl From<BytesRejection> for ApiError {
    fn from(rejection: BytesRejection) -> Self {
        match rejection.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::BodyTooLarge {
                max_bytes: MAX_JSON_BODY_BYTES,
            },
            _ => Self::MalformedRequest(rejection.body_text()),
        }
    }
}

impl From<PathRejection> for ApiError {
    fn from(rejection: PathRejection) -> Self {
        Self::MalformedRequest(rejection.body_text())
    }
}

impl From<QueryRejection> for ApiError {
    fn from(rejection: QueryRejection) -> Self {
        Self::MalformedRequest(rejection.body_text())
    }
}
