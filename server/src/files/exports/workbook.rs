//! An XLSX workbook with a sheet of transactions and a summary sheet.

use std::io::Write;
use std::path::Path;

use rust_xlsxwriter::{Format, FormatAlign, RowNum, Workbook, Worksheet, XlsxError};
use zip::result::ZipError;

use super::missing_receipts;
use super::models::{Receipt, ReferenceData};
use super::summary_sheet::Summary;
use super::table::{COLUMNS, Cell, build_row};
use super::workbook_formats::{get_amount_pattern, write_table_header};
use crate::error::{ApiError, ApiResult};
use crate::ledger::transactions::models::Transaction;

/// Rows go to a temporary file as they are added, so memory does not grow with their count.
pub struct WorkbookWriter<'a> {
    workbook: Workbook,
    sheet: Worksheet,
    last_row: RowNum,
    summary: Summary,
    references: &'a ReferenceData,
}

impl<'a> WorkbookWriter<'a> {
    pub fn new(references: &'a ReferenceData, temporary_directory: &Path) -> ApiResult<Self> {
        let mut workbook = Workbook::new();
        workbook.set_tempdir(temporary_directory)?;
        let mut sheet = workbook.new_worksheet_with_constant_memory()?;
        write_table_header(sheet.set_name("Entries")?, &COLUMNS)?;
        Ok(Self {
            workbook,
            sheet,
            last_row: 0,
            summary: Summary::default(),
            references,
        })
    }

    pub fn add_transactions(&mut self, transactions: &[Transaction]) -> ApiResult<()> {
        let integer_format = Format::new().set_align(FormatAlign::Left);
        let date_format = integer_format.clone().set_num_format("yyyy-mm-dd");
        for transaction in transactions {
            self.last_row += 1;
            let (sheet, row) = (&mut self.sheet, self.last_row);
            for (column, cell) in (0..).zip(build_row(transaction, self.references)) {
                match cell {
                    Cell::Text(text) => sheet.write_string(row, column, text),
                    Cell::Integer(integer) => {
                        sheet.write_number_with_format(row, column, integer, &integer_format)
                    }
                    Cell::Date(date) => {
                        sheet.write_datetime_with_format(row, column, date, &date_format)
                    }
                    Cell::Amount(amount) => {
                        let format =
                            Format::new().set_num_format(get_amount_pattern(amount.exponent));
                        sheet.write_number_with_format(
                            row,
                            column,
                            amount.to_major_units(),
                            &format,
                        )
                    }
                }?;
            }
            self.summary.add_transaction(transaction);
        }
        Ok(())
    }

    pub fn write_to(
        mut self,
        output: impl Write + Send,
        missing_receipts: &[Receipt],
    ) -> ApiResult<()> {
        self.sheet
            .autofilter(0, 0, self.last_row, COLUMNS.len() as u16 - 1)?;
        self.workbook.push_worksheet(self.sheet);
        self.workbook
            .push_worksheet(self.summary.build_sheet(self.references)?);
        if !missing_receipts.is_empty() {
            self.workbook
                .push_worksheet(missing_receipts::build_sheet(missing_receipts)?);
        }
        Ok(self.workbook.save_to_writer(output)?)
    }
}

impl From<XlsxError> for ApiError {
    fn from(error: XlsxError) -> Self {
        match error {
            XlsxError::IoError(cause) | XlsxError::ZipError(ZipError::Io(cause)) => {
                Self::StorageUnavailable(cause)
            }
            XlsxError::RowColumnLimitError => Self::invalid_value(
                "format",
                "a workbook holds at most 1048575 transactions; narrow `from` and `to`, or use csv",
            ),
            _ => Self::internal(error),
        }
    }
}
