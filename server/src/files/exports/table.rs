//! The columns that every export format shares.

use std::borrow::Cow;

use chrono::NaiveDate;

use super::models::ReferenceData;
use crate::ledger::transactions::models::{Transaction, TransactionStatus, TransactionType};

const COLUMN_COUNT: usize = 14;

/// Each column's title and its width in a workbook, in characters.
pub const COLUMNS: [(&str, u8); COLUMN_COUNT] = [
    ("Number", 11),
    ("Date", 12),
    ("Type", 10),
    ("Category", 22),
    ("Payment method", 19),
    ("Description", 44),
    ("Amount", 14),
    ("Currency", 12),
    ("Status", 11),
    ("Added by", 20),
    ("Reviewed by", 20),
    ("Review note", 32),
    ("Receipts", 12),
    ("Students", 32),
];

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
    pub fn from_text(text: impl Into<Cow<'a, str>>) -> Self {
        Self::Text(text.into())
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
    [
        Cell::Integer(transaction.number),
        Cell::Date(values.date),
        Cell::from_text(get_type_label(values.r#type)),
        Cell::from_text(&references.categories[&values.category_id].name),
        Cell::from_text(&references.payment_method_names[&values.payment_method_id]),
        Cell::from_text(values.description.as_deref().unwrap_or_default()),
        Cell::Amount(Amount {
            minor_units: values.amount_minor,
            exponent: transaction.currency_exponent,
        }),
        Cell::from_text(&transaction.currency),
        Cell::from_text(get_status_label(transaction.status)),
        Cell::from_text(&transaction.created_by_name),
        Cell::from_text(reviewer_name.unwrap_or_default()),
        Cell::from_text(transaction.review_note.as_deref().unwrap_or_default()),
        Cell::Integer(transaction.attachment_count.into()),
        Cell::from_text(student_names.join(", ")),
    ]
}

pub fn get_type_label(transaction_type: TransactionType) -> &'static str {
    match transaction_type {
        TransactionType::Income => "Income",
        TransactionType::Expense => "Expense",
    }
}

fn get_status_label(status: TransactionStatus) -> &'static str {
    match status {
        TransactionStatus::Draft => "Draft",
        TransactionStatus::Pending => "Pending",
        TransactionStatus::Approved => "Approved",
        TransactionStatus::Rejected => "Rejected",
        TransactionStatus::Deleted => "Deleted",
    }
}
