//! Streams a multipart upload to a temporary file.

use axum::extract::Request;
use axum::extract::multipart::Field;
use tempfile::{NamedTempFile, TempPath};
use tokio::fs::File;
use tokio::io::AsyncWriteExt;

use super::models::find_file_extension;
use crate::error::{ApiError, ApiResult};
use crate::files::multipart::{check_file_size, open_file_field, seek_file_field};
use crate::files::storage::{MediaStorage, run_blocking};

/// The number of leading bytes that determine a file's type.
const SIGNATURE_BYTES: usize = 1024;

/// A validated file on disk. Dropping it removes the file.
pub struct ReceivedFile {
    pub path: TempPath,
    pub mime: &'static str,
    pub bytes: i32,
}

pub async fn receive_file(storage: MediaStorage, request: Request) -> ApiResult<ReceivedFile> {
    let mut multipart = seek_file_field(request).await?;
    write_field(storage, open_file_field(&mut multipart).await?).await
}

async fn write_field(storage: MediaStorage, mut field: Field<'_>) -> ApiResult<ReceivedFile> {
    let (file, path) =
        run_blocking(move || NamedTempFile::new_in(storage.create_temporary_directory()?))
            .await?
            .into_parts();
    let mut file = File::from_std(file);
    let mut signature = Vec::with_capacity(SIGNATURE_BYTES);
    let mut byte_count = 0;
    while let Some(chunk) = field.chunk().await? {
        byte_count += chunk.len();
        check_file_size(byte_count)?;
        signature.extend(chunk.iter().take(SIGNATURE_BYTES - signature.len()));
        file.write_all(&chunk)
            .await
            .map_err(ApiError::StorageUnavailable)?;
    }
    // Checked after the whole body is read: a client that is rejected during its upload gets a
    // network error instead of the status, and would retry.
    let mime = detect_mime(&signature)?;

    // Only `flush` reports a failure of the last write, which tokio performs in the background.
    file.flush().await.map_err(ApiError::StorageUnavailable)?;
    file.sync_all()
        .await
        .map_err(ApiError::StorageUnavailable)?;
    let bytes = i32::try_from(byte_count).map_err(ApiError::internal)?;
    Ok(ReceivedFile { path, mime, bytes })
}

fn detect_mime(signature: &[u8]) -> ApiResult<&'static str> {
    infer::get(signature)
        .map(|file_type| file_type.mime_type())
        .filter(|mime| find_file_extension(mime).is_some())
        .ok_or_else(|| {
            ApiError::UnsupportedMediaType("the file's content is not JPEG, PNG or PDF".to_owned())
        })
}
