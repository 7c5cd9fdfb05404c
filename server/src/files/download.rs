use axum::body::Body;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use tokio::fs::File;
use tokio_util::io::ReaderStream;

use crate::error::{ApiError, ApiResult};

const CHUNK_BYTES: usize = 64 * 1024;

/// Streams `file` from its start. `file_name` is sent in a header and must contain no user input.
pub async fn build_download_response(
    file: File,
    mime: &str,
    file_name: &str,
) -> ApiResult<Response> {
    let metadata = file
        .metadata()
        .await
        .map_err(ApiError::StorageUnavailable)?;
    let headers = [
        (header::CONTENT_TYPE, mime.to_owned()),
        (header::CONTENT_LENGTH, metadata.len().to_string()),
        (
            header::CONTENT_DISPOSITION,
            format!("attachment; filename=\"{file_name}\""),
        ),
    ];
    let body = Body::from_stream(ReaderStream::with_capacity(file, CHUNK_BYTES));
    Ok((headers, body).into_response())
}
