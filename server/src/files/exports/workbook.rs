//! Assembles the sheets of an XLSX workbook.

use std::io::Write;
use std::path::Path;

use rust_xlsxwriter::{Workbook, XlsxError};
use zip::result::ZipError;

use super::audit::sheets::AuditSheets;
use super::entries_sheet::EntriesSheet;
use super::missing_receipts;
use super::models::{ExportBatch, ExportFormat, Receipt};
use super::reader::ExportContext;
use super::summary_sheet::Summary;
use super::workbook_formats::set_print_layout;
use crate::error::{ApiError, ApiResult};
use crate::ledger::transactions::models::TransactionStatus;

pub struct WorkbookWriter<'a> {
    workbook: Workbook,
    entries_sheet: EntriesSheet<'a>,
    summary: Summary,
    audit_sheets: Option<AuditSheets<'a>>,
    context: &'a ExportContext,
}

impl<'a> WorkbookWriter<'a> {
    pub fn new(
        context: &'a ExportContext,
        format: ExportFormat,
        temporary_directory: &Path,
    ) -> ApiResult<Self> {
        let mut workbook = Workbook::new();
        workbook.set_tempdir(temporary_directory)?;
        let (references, audit) = (&context.references, context.audit.as_ref());
        let balances = audit.and_then(|audit| audit.balances.as_ref());
        Ok(Self {
            entries_sheet: EntriesSheet::new(&mut workbook, format, references, balances)?,
            audit_sheets: audit
                .map(|audit| AuditSheets::new(&mut workbook, audit, references))
                .transpose()?,
            summary: Summary::default(),
            workbook,
            context,
        })
    }

    pub fn add_batch(&mut self, batch: &ExportBatch) -> ApiResult<()> {
        for transaction in &batch.transactions {
            self.summary.add_transaction(transaction);
            match &mut self.audit_sheets {
                Some(sheets) if transaction.status != TransactionStatus::Approved => {
                    sheets.add_transaction(transaction, batch.deletions.get(&transaction.id))?
                }
                _ => self
                    .entries_sheet
                    .add_transaction(transaction, &batch.receipts)?,
            }
        }
        Ok(())
    }

    pub fn write_to(
        mut self,
        output: impl Write + Send,
        missing_receipts: &[Receipt],
    ) -> ApiResult<()> {
        let ExportContext {
            references,
            heading,
            ..
        } = self.context;
        let entry_count = self.entries_sheet.get_row_count();
        let number_counts = self
            .audit_sheets
            .as_ref()
            .map(|sheets| sheets.count_numbers(entry_count));
        let mut sheets = vec![
            self.entries_sheet.into_worksheet()?,
            self.summary
                .build_sheet(heading, references, number_counts)?,
        ];
        if let Some(audit_sheets) = self.audit_sheets {
            sheets.extend(audit_sheets.into_worksheets(&mut self.workbook)?);
        }
        if !missing_receipts.is_empty() {
            sheets.push(missing_receipts::build_sheet(
                &mut self.workbook,
                missing_receipts,
            )?);
        }
        for mut sheet in sheets {
            set_print_layout(&mut sheet, &references.settings.school_name, &heading.dates);
            self.workbook.push_worksheet(sheet);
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
