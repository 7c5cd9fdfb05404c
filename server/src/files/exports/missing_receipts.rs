//! Reports the receipts that an archive omits, in its workbook and in the response's headers.

use std::collections::BTreeSet;

use axum::http::HeaderName;
use rust_xlsxwriter::{Color, Workbook, Worksheet, XlsxError};

use super::models::Receipt;
use super::table::{Cell, Column};
use super::table_sheet::TableSheet;

pub const MISSING_RECEIPT_NUMBERS_HEADER: HeaderName =
    HeaderName::from_static("missing-receipt-transaction-numbers");
pub const MISSING_RECEIPT_COUNT_HEADER: HeaderName =
    HeaderName::from_static("missing-receipt-transaction-count");
/// Reverse proxies limit the size of a response's headers.
const MAX_LISTED_NUMBERS: usize = 10;
const COLUMNS: [Column; 2] = [
    Column::left("Number", 11),
    Column::left("File missing from the server", 36),
];

pub fn build_sheet(
    workbook: &mut Workbook,
    missing_receipts: &[Receipt],
) -> Result<Worksheet, XlsxError> {
    let mut table = TableSheet::new(workbook, "Missing receipts", &COLUMNS)?;
    for receipt in missing_receipts {
        table.add_row([
            Cell::Integer(receipt.transaction_number),
            Cell::from_text(receipt.get_archive_path()),
        ])?;
    }
    let mut sheet = table.into_worksheet();
    sheet.set_tab_color(Color::Red);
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
