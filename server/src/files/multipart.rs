//! Finds the `file` field of a multipart request, in bounded memory.

use std::time::Duration;

use axum::body::{Body, BodyDataStream, Bytes};
use axum::extract::multipart::{Field, MultipartError, MultipartRejection};
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use axum::http::request::Parts;
use futures_util::{StreamExt, TryStreamExt, future, stream};

use crate::error::{ApiError, ApiResult};

const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
/// The size limit of the multipart boundaries, the headers and any other fields.
const MAX_FRAMING_BYTES: usize = 64 * 1024;
pub const MAX_BODY_BYTES: usize = MAX_FILE_BYTES + MAX_FRAMING_BYTES;
const DISCARD_TIMEOUT: Duration = Duration::from_mins(1);
const FIELD_NAME: &str = "file";

/// Returns a parser whose next field is the file.
pub async fn seek_file_field(request: Request) -> ApiResult<Multipart> {
    let (parts, body) = request.into_parts();
    let mut chunks = body.into_data_stream();
    // The parser buffers its input while it searches for a boundary or the end of a field's
    // headers, so it gets the rest of the body only if the file starts within the prefix.
    let prefix = read_prefix(&mut chunks).await?;
    let field_index = match find_file_field_index(parts.clone(), prefix.clone()).await {
        Ok(field_index) => field_index,
        Err(error) => {
            discard_in_background(chunks);
            return Err(error);
        }
    };

    let body = Body::from_stream(stream::iter([Ok(prefix)]).chain(chunks));
    let mut multipart = parse_multipart(parts, body).await?;
    for _ in 0..field_index {
        multipart.next_field().await?;
    }
    Ok(multipart)
}

/// `multipart` must come from `seek_file_field`.
pub async fn open_file_field(multipart: &mut Multipart) -> ApiResult<Field<'_>> {
    let field = multipart.next_field().await?;
    Ok(field.expect("the prefix contains the field"))
}

pub fn check_file_size(byte_count: usize) -> ApiResult<()> {
    if byte_count > MAX_FILE_BYTES {
        return Err(ApiError::FileTooLarge {
            max_bytes: MAX_FILE_BYTES,
        });
    }
    Ok(())
}

/// Reads at least `MAX_FRAMING_BYTES`, unless the body is shorter.
async fn read_prefix(chunks: &mut BodyDataStream) -> ApiResult<Bytes> {
    let mut prefix = Vec::new();
    while prefix.len() < MAX_FRAMING_BYTES
        && let Some(chunk) = chunks.next().await
    {
        let chunk = chunk.map_err(|error| ApiError::MalformedRequest(error.to_string()))?;
        prefix.extend_from_slice(&chunk);
    }
    Ok(prefix.into())
}

async fn find_file_field_index(parts: Parts, prefix: Bytes) -> ApiResult<usize> {
    let mut multipart = parse_multipart(parts, prefix.into()).await?;
    let mut field_index = 0;
    while let Some(field) = multipart.next_field().await? {
        if field.name() == Some(FIELD_NAME) {
            return Ok(field_index);
        }
        field_index += 1;
    }
    let message = format!("the multipart field `{FIELD_NAME}` is missing");
    Err(ApiError::invalid_value(FIELD_NAME, message))
}

async fn parse_multipart(parts: Parts, body: Body) -> ApiResult<Multipart> {
    Ok(Multipart::from_request(Request::from_parts(parts, body), &()).await?)
}

/// Closing a connection with unread input resets it, and the client would lose the response.
fn discard_in_background(chunks: BodyDataStream) {
    let discard_chunks = chunks.try_for_each(|_| future::ok(()));
    tokio::spawn(tokio::time::timeout(DISCARD_TIMEOUT, discard_chunks));
}

impl From<MultipartRejection> for ApiError {
    fn from(rejection: MultipartRejection) -> Self {
        Self::MalformedRequest(rejection.body_text())
    }
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => Self::FileTooLarge {
                max_bytes: MAX_FILE_BYTES,
            },
            _ => Self::MalformedRequest(error.body_text()),
        }
    }
}
