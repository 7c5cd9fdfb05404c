//! The media directory. `receipts/` holds one file per attachment, named by its
//! `media_public_id`, and `thumbnails/` caches their previews under the same names.
//! `temporary/` holds uploads and exports in progress.

use std::fs::{self, File};
use std::io::{self, Write};
use std::path::{Path, PathBuf};
use std::time::{Duration, SystemTime};

use tempfile::{NamedTempFile, TempPath};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// Exceeds `TRANSFER_TIMEOUT`, so that no instance is still writing a file of this age.
const MAX_TEMPORARY_FILE_AGE: Duration = Duration::from_hours(24);

#[derive(Debug, thiserror::Error)]
pub enum ReceiptDefect {
    #[error("is missing")]
    Missing,
    #[error("has {actual_bytes} bytes instead of {expected_bytes}")]
    WrongSize {
        actual_bytes: u64,
        expected_bytes: i32,
    },
}

/// The methods perform blocking I/O; async code calls them through [`run_blocking`].
#[derive(Clone)]
pub struct MediaStorage {
    receipts_directory: PathBuf,
    thumbnails_directory: PathBuf,
    temporary_directory: PathBuf,
}

impl MediaStorage {
    pub fn new(media_directory: &Path) -> Self {
        Self {
            receipts_directory: media_directory.join("receipts"),
            thumbnails_directory: media_directory.join("thumbnails"),
            temporary_directory: media_directory.join("temporary"),
        }
    }

    pub fn get_receipt_path(&self, media_public_id: Uuid) -> PathBuf {
        self.receipts_directory.join(media_public_id.to_string())
    }

    pub fn get_thumbnail_path(&self, media_public_id: Uuid) -> PathBuf {
        self.thumbnails_directory.join(media_public_id.to_string())
    }

    pub fn create_temporary_directory(&self) -> io::Result<&Path> {
        fs::create_dir_all(&self.temporary_directory)?;
        Ok(&self.temporary_directory)
    }

    /// Moves a synced temporary file to its permanent path, so that the move survives a power loss.
    pub fn persist_receipt(&self, file: TempPath, media_public_id: Uuid) -> io::Result<()> {
        fs::create_dir_all(&self.receipts_directory)?;
        file.persist(self.get_receipt_path(media_public_id))?;
        // The media directory is synced too, because `receipts/` may be new.
        self.receipts_directory
            .ancestors()
            .take(2)
            .try_for_each(|directory| File::open(directory)?.sync_all())
    }

    /// Writes atomically, so that no request reads a partial thumbnail.
    pub fn save_thumbnail(&self, media_public_id: Uuid, content: &[u8]) -> io::Result<()> {
        let mut file = NamedTempFile::new_in(self.create_temporary_directory()?)?;
        file.write_all(content)?;
        file.as_file().sync_all()?;
        fs::create_dir_all(&self.thumbnails_directory)?;
        file.persist(self.get_thumbnail_path(media_public_id))?;
        Ok(())
    }

    pub fn find_receipt_defect(
        &self,
        media_public_id: Uuid,
        expected_bytes: i32,
    ) -> io::Result<Option<ReceiptDefect>> {
        let metadata = ignore_not_found(fs::metadata(self.get_receipt_path(media_public_id)))?;
        Ok(match metadata.map(|metadata| metadata.len()) {
            None => Some(ReceiptDefect::Missing),
            Some(actual_bytes) if i32::try_from(actual_bytes) == Ok(expected_bytes) => None,
            Some(actual_bytes) => Some(ReceiptDefect::WrongSize {
                actual_bytes,
                expected_bytes,
            }),
        })
    }

    /// Skips any file whose name is not a UUID.
    pub fn list_receipt_ids(&self) -> io::Result<Vec<Uuid>> {
        let Some(entries) = ignore_not_found(fs::read_dir(&self.receipts_directory))? else {
            return Ok(Vec::new());
        };
        let mut ids = Vec::new();
        for entry in entries {
            if let Ok(id) = Uuid::try_parse_ascii(entry?.file_name().as_encoded_bytes()) {
                ids.push(id);
            }
        }
        Ok(ids)
    }

    /// Also removes the thumbnail. Succeeds if another instance has removed the files.
    pub fn remove_receipt(&self, media_public_id: Uuid) -> io::Result<()> {
        ignore_not_found(fs::remove_file(self.get_thumbnail_path(media_public_id)))?;
        ignore_not_found(fs::remove_file(self.get_receipt_path(media_public_id)))?;
        Ok(())
    }

    /// Removes the partial uploads of a killed process.
    pub fn remove_old_temporary_files(&self) -> io::Result<()> {
        let cutoff = SystemTime::now() - MAX_TEMPORARY_FILE_AGE;
        for entry in fs::read_dir(self.create_temporary_directory()?)? {
            // The file is absent if its upload finished, or another instance removed it.
            ignore_not_found(remove_if_older(&entry?.path(), cutoff))?;
        }
        Ok(())
    }
}

fn ignore_not_found<T>(result: io::Result<T>) -> io::Result<Option<T>> {
    match result {
        Err(error) if error.kind() == io::ErrorKind::NotFound => Ok(None),
        result => result.map(Some),
    }
}

fn remove_if_older(path: &Path, cutoff: SystemTime) -> io::Result<()> {
    if fs::metadata(path)?.modified()? < cutoff {
        fs::remove_file(path)?;
    }
    Ok(())
}

/// Runs `operation` on the blocking thread pool. Its failure is `StorageUnavailable`.
pub async fn run_blocking<T: Send + 'static>(
    operation: impl FnOnce() -> io::Result<T> + Send + 'static,
) -> ApiResult<T> {
    tokio::task::spawn_blocking(operation)
        .await
        .map_err(ApiError::internal)?
        .map_err(ApiError::StorageUnavailable)
}
