//! The Balances and Transfers sheets.

use std::collections::HashSet;

use chrono::NaiveDate;
use rust_xlsxwriter::{Workbook, XlsxError};
use uuid::Uuid;

use crate::files::exports::heading::format_date;
use crate::files::exports::table::{Cell, Column};
use crate::files::exports::table_sheet::TableSheet;
use crate::ledger::balances::totals::models::AccountTotals;
use crate::ledger::balances::transfers::models::Transfer;
use crate::ledger::settings::models::Settings;
use crate::ledger::transactions::models::Transaction;

const BALANCE_COLUMNS: [Column; 11] = [
    Column::left("Account", 22),
    Column::right("Opening", 17),
    Column::right("In", 17),
    Column::right("Out", 17),
    Column::right("Closing", 17),
    Column::right("Waiting for approval", 15),
    Column::left("Last check", 11),
    Column::right("Actual", 17),
    Column::right("Expected", 17),
    Column::right("Difference", 15),
    Column::left("Checked by", 16),
];
const TRANSFER_COLUMNS: [Column; 10] = [
    Column::left("Date", 11),
    Column::left("From", 18),
    Column::left("To", 18),
    Column::right("Amount", 19),
    Column::left("Currency", 9),
    Column::left("Note", 32),
    Column::left("Added by", 16),
    Column::left("Status", 15),
    Column::left("Deleted by", 16),
    Column::left("Deleted on", 11),
];

pub struct BalanceData {
    start_date: NaiveDate,
    currency: String,
    exponent: i16,
    accounts: Vec<AccountTotals>,
    transfers: Vec<Transfer>,
}

impl BalanceData {
    pub fn new(
        settings: &Settings,
        start_date: NaiveDate,
        mut accounts: Vec<AccountTotals>,
        transfers: Vec<Transfer>,
    ) -> Self {
        make_names_unique(&mut accounts);
        Self {
            start_date,
            currency: settings.currency.clone(),
            exponent: settings.currency_exponent,
            accounts,
            transfers,
        }
    }

    /// Returns `None` if `transaction` affects no balance.
    pub fn find_account_name(&self, transaction: &Transaction) -> Option<&str> {
        let name = self.find_name(transaction.money_account_id?)?;
        self.is_counted(transaction.values.date, &transaction.currency)
            .then_some(name)
    }

    fn find_name(&self, account_id: Uuid) -> Option<&str> {
        let account = self
            .accounts
            .iter()
            .find(|account| account.id == account_id)?;
        Some(&account.name)
    }

    fn is_counted(&self, date: NaiveDate, currency: &str) -> bool {
        date >= self.start_date && currency == self.currency
    }

    pub fn build_balances_table(&self, workbook: &mut Workbook) -> Result<TableSheet, XlsxError> {
        let mut table = TableSheet::new(workbook, "Balances", &BALANCE_COLUMNS)?;
        let (school_accounts, user_accounts): (Vec<_>, Vec<_>) = self
            .accounts
            .iter()
            .partition(|account| account.user_id.is_none());
        self.add_account_section(&mut table, &school_accounts, "Total, school accounts")?;
        if !user_accounts.is_empty() {
            self.add_account_section(&mut table, &user_accounts, "Total, people")?;
        }
        table.add_note(&format!(
            "Amounts are in {}. Balances start on {}; an entry before then or in another currency has no account.",
            self.currency,
            format_date(self.start_date),
        ))?;
        table.add_note("Closing = Opening + In − Out. In and Out are the account’s rows in Entries and its counted rows in Transfers.")?;
        table.add_note("A person’s balance is positive when they hold the school’s cash, and negative when the school owes them.")?;
        Ok(table)
    }

    fn add_account_section(
        &self,
        table: &mut TableSheet,
        accounts: &[&AccountTotals],
        total_label: &str,
    ) -> Result<(), XlsxError> {
        let to_cell = |minor_units| Cell::from_amount(minor_units, self.exponent);
        let mut totals = [0; 5];
        for account in accounts {
            let amounts = [
                account.opening_minor,
                account.in_minor,
                account.out_minor,
                account.closing_minor,
                account.pending_minor,
            ];
            let mut cells = vec![Cell::from_text(&account.name)];
            cells.extend(amounts.map(to_cell));
            if let Some(check) = &account.last_check {
                cells.push(Cell::Date(check.date));
                cells.extend(
                    [
                        check.actual_minor,
                        check.expected_minor,
                        check.difference_minor,
                    ]
                    .map(to_cell),
                );
                cells.push(Cell::from_text(&check.created_by_name));
            }
            table.add_row(pad_cells(cells))?;
            for (total, amount) in totals.iter_mut().zip(amounts) {
                *total += amount;
            }
        }
        let mut cells = vec![Cell::from_text(total_label)];
        cells.extend(totals.map(to_cell));
        table.add_total_row(pad_cells(cells))?;
        table.add_blank_row();
        Ok(())
    }

    pub fn build_transfers_table(
        &self,
        workbook: &mut Workbook,
        settings: &Settings,
    ) -> Result<TableSheet, XlsxError> {
        let mut table = TableSheet::new(workbook, "Transfers", &TRANSFER_COLUMNS)?;
        for transfer in self.transfers.iter().rev() {
            let from_name = self.find_name(transfer.from_account_id);
            let to_name = self.find_name(transfer.to_account_id);
            let deletion_date = transfer.deleted_at.map(|at| settings.get_today(at));
            table.add_row([
                Cell::Date(transfer.date),
                Cell::from_text(from_name.unwrap_or(&transfer.from_account_name)),
                Cell::from_text(to_name.unwrap_or(&transfer.to_account_name)),
                Cell::from_amount(transfer.amount_minor, transfer.currency_exponent),
                Cell::from_text(&transfer.currency),
                Cell::from_text(transfer.note.as_deref().unwrap_or_default()),
                Cell::from_text(&transfer.created_by_name),
                Cell::from_text(self.get_status_label(transfer)),
                Cell::from_text(transfer.deleted_by_name.as_deref().unwrap_or_default()),
                deletion_date.map_or(Cell::EMPTY, Cell::Date),
            ])?;
        }
        Ok(table)
    }

    fn get_status_label(&self, transfer: &Transfer) -> &'static str {
        if transfer.deleted_at.is_some() {
            "Deleted"
        } else if self.is_counted(transfer.date, &transfer.currency) {
            "Counted"
        } else {
            "Before balances"
        }
    }
}

/// Extends a row's border and fill to the last column.
fn pad_cells(mut cells: Vec<Cell<'_>>) -> Vec<Cell<'_>> {
    cells.resize_with(BALANCE_COLUMNS.len(), || Cell::EMPTY);
    cells
}

/// Deleted users share a name, and a spreadsheet matches an account's rows by name, ignoring case.
fn make_names_unique(accounts: &mut [AccountTotals]) {
    let mut used_names = HashSet::new();
    for account in accounts {
        let base_name = account.name.clone();
        let mut suffix = 1;
        while !used_names.insert(account.name.to_lowercase()) {
            suffix += 1;
            account.name = format!("{base_name} ({suffix})");
        }
    }
}
