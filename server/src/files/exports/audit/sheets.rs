use rust_xlsxwriter::{Workbook, Worksheet, XlsxError};

use super::models::{AuditData, Deletion};
use crate::files::exports::models::ReferenceData;
use crate::files::exports::table::{Cell, Column, get_status_label, get_type_label};
use crate::files::exports::table_sheet::TableSheet;
use crate::ledger::transactions::models::Transaction;

const DELETED_SHEET_NAME: &str = "Deleted and corrected";
const UNAPPROVED_SHEET_NAME: &str = "Not approved";
const GAP_SHEET_NAME: &str = "Other dates";

const TRANSACTION_COLUMNS: &[Column] = &[
    Column::left("Number", 9),
    Column::left("Date", 11),
    Column::left("Type", 9),
    Column::left("Category", 17),
    Column::left("Description", 30),
    Column::right("Amount", 14),
    Column::left("Currency", 9),
    Column::left("Added by", 15),
];
const DELETION_COLUMNS: &[Column] = &[
    Column::left("Status before", 10),
    Column::left("Change", 10),
    Column::left("Replaced by", 12),
    Column::left("Changed by", 15),
    Column::left("Changed on", 12),
    Column::left("Reason", 34),
];
const REVIEW_COLUMNS: &[Column] = &[Column::left("Status", 10), Column::left("Review note", 30)];
const GAP_COLUMNS: &[Column] = &[
    Column::left("First number", 18),
    Column::left("Last number", 18),
    Column::left("Count", 18),
    Column::left("Earliest date", 18),
    Column::left("Latest date", 18),
];

/// Each sheet's name, with how many transaction numbers it accounts for.
pub type NumberCounts = [(&'static str, u32); 4];

pub struct AuditSheets<'a> {
    deleted_table: TableSheet,
    unapproved_table: TableSheet,
    data: &'a AuditData,
    references: &'a ReferenceData,
}

impl<'a> AuditSheets<'a> {
    pub fn new(
        workbook: &mut Workbook,
        data: &'a AuditData,
        references: &'a ReferenceData,
    ) -> Result<Self, XlsxError> {
        let deleted_columns = [TRANSACTION_COLUMNS, DELETION_COLUMNS].concat();
        let unapproved_columns = [TRANSACTION_COLUMNS, REVIEW_COLUMNS].concat();
        Ok(Self {
            deleted_table: TableSheet::new(workbook, DELETED_SHEET_NAME, &deleted_columns)?,
            unapproved_table: TableSheet::new(
                workbook,
                UNAPPROVED_SHEET_NAME,
                &unapproved_columns,
            )?,
            data,
            references,
        })
    }

    /// Adds a transaction that is not approved.
    pub fn add_transaction(
        &mut self,
        transaction: &Transaction,
        deletion: Option<&Deletion>,
    ) -> Result<(), XlsxError> {
        let cells = build_transaction_cells(transaction, self.references).into_iter();
        match deletion {
            Some(deletion) => {
                let deletion_cells = build_deletion_cells(deletion, self.references);
                self.deleted_table.add_row(cells.chain(deletion_cells))
            }
            None => self.unapproved_table.add_row(cells.chain([
                Cell::from_text(get_status_label(transaction.status)),
                Cell::from_text(transaction.review_note.as_deref().unwrap_or_default()),
            ])),
        }
    }

    pub fn count_numbers(&self, approved_count: u32) -> NumberCounts {
        let gaps = self.data.number_gaps.iter();
        let skipped_count = gaps.map(|gap| gap.transaction_count.unsigned_abs()).sum();
        [
            ("Entries", approved_count),
            (DELETED_SHEET_NAME, self.deleted_table.get_row_count()),
            (UNAPPROVED_SHEET_NAME, self.unapproved_table.get_row_count()),
            (GAP_SHEET_NAME, skipped_count),
        ]
    }

    pub fn into_worksheets(self, workbook: &mut Workbook) -> Result<Vec<Worksheet>, XlsxError> {
        let mut sheets = Vec::new();
        if let Some(balances) = &self.data.balances {
            let transfers = balances.build_transfers_table(workbook, &self.references.settings)?;
            sheets.push(balances.build_balances_table(workbook)?.into_worksheet());
            sheets.push(finish_list(transfers)?);
        }
        sheets.push(finish_list(self.deleted_table)?);
        if self.unapproved_table.get_row_count() > 0 {
            sheets.push(finish_list(self.unapproved_table)?);
        }
        if !self.data.number_gaps.is_empty() {
            sheets.push(build_gap_sheet(workbook, self.data)?);
        }
        Ok(sheets)
    }
}

fn finish_list(mut table: TableSheet) -> Result<Worksheet, XlsxError> {
    if table.get_row_count() > 0 {
        return table.into_filterable_worksheet();
    }
    table.add_note("None in these dates.")?;
    Ok(table.into_worksheet())
}

fn build_transaction_cells<'a>(
    transaction: &'a Transaction,
    references: &'a ReferenceData,
) -> [Cell<'a>; TRANSACTION_COLUMNS.len()] {
    let values = &transaction.values;
    [
        Cell::Integer(transaction.number),
        Cell::Date(values.date),
        Cell::from_text(get_type_label(values.r#type)),
        Cell::from_text(&references.categories[&values.category_id].name),
        Cell::from_text(values.description.as_deref().unwrap_or_default()),
        Cell::from_amount(values.amount_minor, transaction.currency_exponent),
        Cell::from_text(&transaction.currency),
        Cell::from_text(&transaction.created_by_name),
    ]
}

fn build_deletion_cells<'a>(
    deletion: &'a Deletion,
    references: &'a ReferenceData,
) -> [Cell<'a>; DELETION_COLUMNS.len()] {
    let (change, replacement_cell) = match deletion.replacement_number {
        Some(number) => ("Corrected", Cell::Integer(number)),
        None => ("Deleted", Cell::EMPTY),
    };
    [
        Cell::from_text(get_status_label(deletion.previous_status)),
        Cell::from_text(change),
        replacement_cell,
        Cell::from_text(&references.user_names[&deletion.actor_id]),
        Cell::Date(references.settings.get_today(deletion.at)),
        Cell::from_text(deletion.reason.as_deref().unwrap_or("None given")),
    ]
}

fn build_gap_sheet(workbook: &mut Workbook, data: &AuditData) -> Result<Worksheet, XlsxError> {
    let mut table = TableSheet::new(workbook, GAP_SHEET_NAME, GAP_COLUMNS)?;
    for gap in &data.number_gaps {
        table.add_row([
            Cell::Integer(gap.first_number),
            Cell::Integer(gap.last_number),
            Cell::Integer(gap.transaction_count),
            Cell::Date(gap.earliest_date),
            Cell::Date(gap.latest_date),
        ])?;
    }
    table.add_blank_row();
    table.add_note(
        "Entries are numbered in the order they were added. These are dated outside this export.",
    )?;
    Ok(table.into_worksheet())
}
