//! A ZIP archive of the workbook and every receipt.

use std::fs::File;
use std::io::{self, BufWriter, Seek, Write};

use zip::write::SimpleFileOptions;
use zip::{CompressionMethod, ZipWriter};

use super::models::{ExportBatch, Receipt};
use super::workbook::WorkbookWriter;
use crate::error::{ApiError, ApiResult};
use crate::files::media::verification::verify_receipt;
use crate::files::storage::MediaStorage;

/// Bounds the archive's directory, which stays in memory, and is under a sheet's limit of 65,530 links.
const MAX_RECEIPT_COUNT: usize = 50_000;

/// Returns the receipts that were omitted because their files are missing.
pub fn write_archive(
    output: &File,
    storage: &MediaStorage,
    mut workbook: WorkbookWriter,
    batches: impl Iterator<Item = ExportBatch>,
) -> ApiResult<Vec<Receipt>> {
    let (mut receipts, mut missing_receipts) = (Vec::new(), Vec::new());
    for mut batch in batches {
        if receipts.len() + missing_receipts.len() + batch.receipts.len() > MAX_RECEIPT_COUNT {
            let message = format!(
                "an archive holds at most {MAX_RECEIPT_COUNT} receipts; narrow `from` and `to`"
            );
            return Err(ApiError::invalid_value("format", message));
        }
        let (intact, missing) =
            partition_receipts(storage, batch.receipts).map_err(ApiError::StorageUnavailable)?;
        batch.receipts = intact;
        workbook.add_batch(&batch)?;
        receipts.extend(batch.receipts);
        missing_receipts.extend(missing);
    }
    missing_receipts.sort_by_key(|receipt| receipt.transaction_number);

    let mut archive = ZipWriter::new(BufWriter::new(output));
    start_entry(&mut archive, "entries.xlsx").map_err(ApiError::StorageUnavailable)?;
    workbook.write_to(&mut archive, &missing_receipts)?;
    add_receipts_and_finish(archive, storage, receipts).map_err(ApiError::StorageUnavailable)?;
    Ok(missing_receipts)
}

/// Returns the intact receipts and the missing ones, each in order of transaction number.
fn partition_receipts(
    storage: &MediaStorage,
    mut receipts: Vec<Receipt>,
) -> io::Result<(Vec<Receipt>, Vec<Receipt>)> {
    receipts.sort_by_key(|receipt| (receipt.transaction_number, receipt.position));
    let (mut intact_receipts, mut missing_receipts) = (Vec::new(), Vec::new());
    for receipt in receipts {
        let number = receipt.transaction_number;
        if verify_receipt(storage, number, receipt.media_public_id, receipt.bytes)? {
            intact_receipts.push(receipt);
        } else {
            missing_receipts.push(receipt);
        }
    }
    Ok((intact_receipts, missing_receipts))
}

fn add_receipts_and_finish(
    mut archive: ZipWriter<impl Write + Seek>,
    storage: &MediaStorage,
    receipts: Vec<Receipt>,
) -> io::Result<()> {
    for receipt in receipts {
        start_entry(&mut archive, &receipt.get_archive_path())?;
        let mut file = File::open(storage.get_receipt_path(receipt.media_public_id))?;
        io::copy(&mut file, &mut archive)?;
    }
    archive.finish()?.flush()
}

fn start_entry(archive: &mut ZipWriter<impl Write + Seek>, name: &str) -> io::Result<()> {
    // Images, PDFs and workbooks are already compressed.
    let options = SimpleFileOptions::default().compression_method(CompressionMethod::Stored);
    Ok(archive.start_file(name, options)?)
}
