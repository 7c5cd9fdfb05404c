//! Checks that receipts have their files.

use std::io;

use anyhow::{Context, ensure};
use sqlx::PgPool;
use uuid::Uuid;

use super::queries;
use crate::files::storage::MediaStorage;

/// Returns whether the file exists with `expected_bytes`. Otherwise, logs `transaction_number`.
pub fn verify_receipt(
    storage: &MediaStorage,
    transaction_number: i32,
    media_public_id: Uuid,
    expected_bytes: i32,
) -> io::Result<bool> {
    let Some(defect) = storage.find_receipt_defect(media_public_id, expected_bytes)? else {
        return Ok(true);
    };
    tracing::error!(transaction_number, %media_public_id, "a receipt's file {defect}");
    Ok(false)
}

/// Prints each receipt whose file is missing or has the wrong size, and fails if there is one.
pub async fn verify_media(pool: &PgPool, storage: &MediaStorage) -> anyhow::Result<()> {
    let records = queries::list_media(pool).await?;
    let receipt_count = records.len();
    let mut defect_count = 0;
    for media in records {
        let path = storage.get_receipt_path(media.media_public_id);
        let defect = storage
            .find_receipt_defect(media.media_public_id, media.bytes)
            .with_context(|| format!("cannot read {}", path.display()))?;
        if let Some(defect) = defect {
            let number = media.transaction_number;
            println!("Entry #{number}: {} {defect}", path.display());
            defect_count += 1;
        }
    }
    ensure!(
        defect_count == 0,
        "{defect_count} of {receipt_count} receipts failed verification"
    );
    println!("Verified receipts: {receipt_count}");
    Ok(())
}
