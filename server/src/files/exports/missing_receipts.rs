//! Reports the receipts that an archive omits, in its workbook and in the response's headers.

use std::collections::BTreeSet;

use axum::http::HeaderName;
use rust_xlsxwriter::{Color, Format, FormatAlign, Worksheet, XlsxError};

use super::models::Receipt;
use super::workbook_formats::write_table_header;

pub const MISSING_RECEIPT_NUMBERS_HEADER: HeaderName =
    HeaderName::from_static("missing-receipt-transaction-numbers");
pub const MISSING_RECEIPT_COUNT_HEADER: HeaderName =
    HeaderName::from_static("missing-receipt-transaction-count");
/// Reverse proxies limit the size of a response's headers.
const MAX_LISTED_NUMBERS: usize = 10;
const COLUMNS: [(&str, u8); 2] = [("Number", 11), ("File missing from the server", 36)];

pub fn build_sheet(missing_receipts: &[Receipt]) -> Result<Worksheet, XlsxError> {
    let mut sheet = Worksheet::new();
    sheet
        .set_name("Missing receipts")?
        .set_tab_color(Color::Red);
    write_table_header(&mut sheet, &COLUMNS)?;
    let number_format = Format::new().set_align(FormatAlign::Left);
    for (row, receipt) in (1..).zip(missing_receipts) {
        sheet
            .write_number_with_format(row, 0, receipt.transaction_number, &number_format)?
            .write_string(row, 1, receipt.get_archive_path())?;
    }
    Ok(sheet)
}

/// Returns `None` if no receipt is missing.
pub fn build_headers(missing_receipts: &[Receipt]) -> Option<[(HeaderName, String); 2]> {
    if missing_receipts.is_empty() {
        return None;
    }
    let numbers: BTreeSet<i32> = missing_receipts
        .iter()
        .map(|receipt| receipt.transaction_number)
        .collect();
    let listed_numbers: Vec<String> = numbers
        .iter()
        .take(MAX_LISTED_NUMBERS)
        .map(i32::to_string)
        .collect();
    Some([
        (MISSING_RECEIPT_NUMBERS_HEADER, listed_numbers.join(",")),
        (MISSING_RECEIPT_COUNT_HEADER, numbers.len().to_string()),
    ])
}
