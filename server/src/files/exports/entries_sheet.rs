//! The shared columns, followed by each transaction's account and the links to its receipts.

use rust_xlsxwriter::{ColNum, RowNum, Url, Workbook, Worksheet, XlsxError};

use super::audit::balances::BalanceData;
use super::models::{ExportFormat, Receipt, ReferenceData};
use super::table::{COLUMNS, Cell, Column, build_row};
use super::table_sheet::TableSheet;
use crate::ledger::transactions::models::Transaction;

const ACCOUNT_COLUMN: Column = Column::left("Account", 14);
/// A cell holds only one link.
const LINK_COLUMNS: [Column; 5] = [
    Column::left("Receipt 1", 13),
    Column::left("Receipt 2", 13),
    Column::left("Receipt 3", 13),
    Column::left("Receipt 4", 13),
    Column::left("Receipt 5", 13),
];

pub struct EntriesSheet<'a> {
    table: TableSheet,
    first_link_column: ColNum,
    references: &'a ReferenceData,
    balances: Option<&'a BalanceData>,
}

impl<'a> EntriesSheet<'a> {
    pub fn new(
        workbook: &mut Workbook,
        format: ExportFormat,
        references: &'a ReferenceData,
        balances: Option<&'a BalanceData>,
    ) -> Result<Self, XlsxError> {
        let mut columns = COLUMNS.to_vec();
        if balances.is_some() {
            columns.push(ACCOUNT_COLUMN);
        }
        let first_link_column = columns.len() as ColNum;
        if format == ExportFormat::Zip {
            columns.extend(LINK_COLUMNS);
        }
        Ok(Self {
            table: TableSheet::new(workbook, "Entries", &columns)?,
            first_link_column,
            references,
            balances,
        })
    }

    pub fn get_row_count(&self) -> RowNum {
        self.table.get_row_count()
    }

    /// Links to those of `receipts` that belong to `transaction`.
    pub fn add_transaction(
        &mut self,
        transaction: &Transaction,
        receipts: &[Receipt],
    ) -> Result<(), XlsxError> {
        let account_cell = self.balances.map(|balances| {
            balances
                .find_account_name(transaction)
                .map_or(Cell::EMPTY, Cell::from_text)
        });
        let cells = build_row(transaction, self.references);
        self.table.add_row(cells.into_iter().chain(account_cell))?;

        let own_receipts = receipts
            .iter()
            .filter(|receipt| receipt.transaction_number == transaction.number);
        for (column, receipt) in (self.first_link_column..).zip(own_receipts) {
            // rust_xlsxwriter stores a `file:///` link without a drive letter as a relative path.
            let url = Url::new(format!("file:///{}", receipt.get_archive_path()));
            self.table
                .add_link(column, url.set_text(receipt.get_file_name()))?;
        }
        Ok(())
    }

    /// The links are not printed, which leaves the page's width to the other columns.
    pub fn into_worksheet(self) -> Result<Worksheet, XlsxError> {
        let last_row = self.table.get_row_count();
        let mut sheet = self.table.into_filterable_worksheet()?;
        sheet.set_print_area(0, 0, last_row, self.first_link_column - 1)?;
        Ok(sheet)
    }
}
