//! The columns that every export format shares.

use std::borrow::Cow;

use chrono::NaiveDate;
use rust_xlsxwriter::FormatAlign;

use super::models::ReferenceData;
use crate::ledger::transactions::models::{Transaction, TransactionStatus, TransactionType};

const COLUMN_COUNT: usize = 15;

/// Narrow enough to be legible on one landscape page. Longer text wraps.
pub const COLUMNS: [Column; COLUMN_COUNT] = [
    Column::left("Number", 9),
    Column::left("Date", 11),
    Column::left("Type", 9),
    Column::left("Category", 17),
    Column::left("Payment method", 16),
    Column::left("Description", 30),
    Column::right("Amount", 14),
    Column::left("Currency", 9),
    Column::left("Status", 10),
    Column::left("Added by", 14),
    Column::left("Reviewed by", 14),
    Column::left("Review note", 15),
    Column::left("Receipts", 9),
    Column::left("Students", 16),
    Column::right("Signed amount", 14),
];

#[derive(Clone, Copy)]
pub struct Column {
    pub title: &'static str,
    /// In characters.
    pub width: u8,
    pub alignment: FormatAlign,
}

impl Column {
    pub const fn left(title: &'static str, width: u8) -> Self {
        Self {
            title,
            width,
            alignment: FormatAlign::Left,
        }
    }

    pub const fn right(title: &'static str, width: u8) -> Self {
        Self {
            title,
            width,
            alignment: FormatAlign::Right,
        }
    }
}

#[derive(Clone, Copy)]
pub struct Amount {
    pub minor_units: i64,
    pub exponent: i16,
}

impl Amount {
    /// The nearest `f64`, which prints back exactly for any amount under 15 digits.
    pub fn to_major_units(self) -> f64 {
        self.minor_units as f64 / 10_f64.powi(self.exponent.into())
    }
}

pub enum Cell<'a> {
    Text(Cow<'a, str>),
    Integer(i32),
    Date(NaiveDate),
    Amount(Amount),
}

impl<'a> Cell<'a> {
    pub const EMPTY: Self = Self::Text(Cow::Borrowed(""));

    pub fn from_text(text: impl Into<Cow<'a, str>>) -> Self {
        Self::Text(text.into())
    }

    pub fn from_amount(minor_units: i64, exponent: i16) -> Self {
        Self::Amount(Amount {
            minor_units,
            exponent,
        })
    }
}

/// Returns the cells of `transaction` in the order of [`COLUMNS`].
pub fn build_row<'a>(
    transaction: &'a Transaction,
    references: &'a ReferenceData,
) -> [Cell<'a>; COLUMN_COUNT] {
    let values = &transaction.values;
    let reviewer_name = transaction
        .reviewed_by
        .map(|id| references.user_names[&id].as_str());
    let student_names: Vec<&str> = values
        .allocations
        .iter()
        .map(|allocation| references.student_names[&allocation.student_id].as_str())
        .collect();
    let signed_minor = match values.r#type {
        TransactionType::Income => values.amount_minor,
        TransactionType::Expense => -values.amount_minor,
    };
    [
        Cell::Integer(transaction.number),
        Cell::Date(values.date),
        Cell::from_text(get_type_label(values.r#type)),
        Cell::from_text(&references.categories[&values.category_id].name),
        Cell::from_text(&references.payment_method_names[&values.payment_method_id]),
        Cell::from_text(values.description.as_deref().unwrap_or_default()),
        Cell::from_amount(values.amount_minor, transaction.currency_exponent),
        Cell::from_text(&transaction.currency),
        Cell::from_text(get_status_label(transaction.status)),
        Cell::from_text(&transaction.created_by_name),
        Cell::from_text(reviewer_name.unwrap_or_default()),
        Cell::from_text(transaction.review_note.as_deref().unwrap_or_default()),
        Cell::Integer(transaction.attachment_count.into()),
        Cell::from_text(student_names.join(", ")),
        Cell::from_amount(signed_minor, transaction.currency_exponent),
    ]
}

pub fn get_type_label(transaction_type: TransactionType) -> &'static str {
    match transaction_type {
        TransactionType::Income => "Income",
        TransactionType::Expense => "Expense",
    }
}

pub fn get_status_label(status: TransactionStatus) -> &'static str {
    match status {
        TransactionStatus::Draft => "Draft",
        TransactionStatus::Pending => "Pending",
        TransactionStatus::Approved => "Approved",
        TransactionStatus::Rejected => "Rejected",
        TransactionStatus::Deleted => "Deleted",
    }
}
