//! Reads each row's date and amount, or the reason to skip it.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use itertools::Itertools;

use super::dates::DateReader;
use crate::imports::context::{AmountReader, Findings, ImportContext};
use crate::imports::models::{ImportField, ImportKind};
use crate::imports::questions::{ImportQuestion, QuestionCode};
use crate::imports::reading::currency::SchoolCurrency;
use crate::imports::reading::header::count_column_names;
use crate::imports::reading::sections::list_section_headings;
use crate::imports::reading::sheet::Sheet;
use crate::imports::reading::table::Row;
use crate::imports::reading::total_rows::{is_total_label, mentions_total};
use crate::imports::reading::vocabulary::is_approved_status;
use crate::imports::skipped_rows::{SkipCause, SkipReason};
use crate::ledger::transactions::models::TransactionType;
use crate::ledger::transactions::validation::{MAX_TEXT_LENGTH, parse_free_text};

pub const AMOUNT_FIELDS: [ImportField; 3] = [
    ImportField::Amount,
    ImportField::Income,
    ImportField::Expense,
];

pub struct ParsedRow<'a> {
    pub source: Row<'a>,
    pub date: NaiveDate,
    /// Signed, and never 0.
    pub amount_minor: i64,
    /// Set if the amount is in an income or an expense column.
    pub column_type: Option<TransactionType>,
    /// The heading of the row's section, or else its cell in the type column.
    pub direction_code: &'a str,
}

pub fn parse_rows<'a>(context: &'a ImportContext, findings: &mut Findings) -> Vec<ParsedRow<'a>> {
    let missing_fields = list_missing_fields(&context.sheet);
    if !missing_fields.is_empty() && context.sheet.list_data_rows().len() > 0 {
        let build_question = |field| ImportQuestion::for_column(QuestionCode::MissingColumn, field);
        findings
            .questions
            .extend(missing_fields.into_iter().map(build_question));
        return Vec::new();
    }
    let section_headings = list_section_headings(&context.sheet);
    let rows = select_rows(context, &section_headings, findings);
    let date_reader = DateReader::new(context, &rows, findings);
    let amount_reader = AmountReader::new(context, &rows, findings);
    let parse_row = |row: Row<'a>| {
        let date = date_reader.read_date(row)?;
        let (amount_minor, column_type) = read_amount(&amount_reader, row)?;
        let description = context.sheet.get_text(row, ImportField::Description);
        parse_free_text("description", Some(description))
            .map_err(|_| SkipReason::TextTooLong.with_field(ImportField::Description))?;
        Ok(ParsedRow {
            source: row,
            date,
            amount_minor,
            column_type,
            direction_code: match section_headings.range(..row.index).next_back() {
                Some((_, &heading)) => heading,
                None => context.sheet.get_text(row, ImportField::Type),
            },
        })
    };
    rows.into_iter()
        .filter_map(|row| findings.accept_or_skip(row.index, parse_row(row)))
        .collect()
}

/// Appends as much of the payee and the student as fits in `MAX_TEXT_LENGTH`.
pub fn build_description(sheet: &Sheet, row: Row) -> String {
    let text = [
        ImportField::Description,
        ImportField::Payee,
        ImportField::Student,
    ]
    .into_iter()
    .map(|field| sheet.get_text(row, field))
    .filter(|text| !text.is_empty())
    .dedup()
    .join(", ");
    text.chars().take(MAX_TEXT_LENGTH).collect()
}

fn list_missing_fields(sheet: &Sheet) -> Vec<ImportField> {
    let alternatives: [&[ImportField]; 2] = [&[ImportField::Date], &AMOUNT_FIELDS];
    alternatives
        .into_iter()
        .filter(|fields| !fields.iter().any(|&field| sheet.has_field(field)))
        .map(|fields| fields[0])
        .collect()
}

/// Returns the rows that are meant as entries, so that no other row decides a notation.
fn select_rows<'a>(
    context: &'a ImportContext,
    section_headings: &BTreeMap<usize, &str>,
    findings: &mut Findings,
) -> Vec<Row<'a>> {
    let ImportContext {
        sheet,
        settings,
        answers,
        ..
    } = context;
    let currency = SchoolCurrency::new(&settings.currency, settings.currency_exponent);
    let is_export = sheet.is_export();
    let status_name = sheet.get_column_name(ImportField::Status);
    let mut is_in_second_table = false;
    let mut rows = Vec::new();
    for row in sheet.list_data_rows() {
        let cause = if !has_date_digits(sheet, row)
            && count_column_names(row, ImportKind::Transactions) >= 2
        {
            is_in_second_table = !rows.is_empty() && !sheet.repeats_header(row);
            SkipReason::Heading.into()
        } else if section_headings.contains_key(&row.index) {
            SkipReason::Heading.into()
        } else if is_in_second_table {
            SkipReason::SecondTable.into()
        } else if !is_export && is_total_row(sheet, row) && !answers.includes_row(row.number) {
            SkipReason::TotalRow.into()
        } else if sheet.has_shifted_cells(row) {
            SkipReason::ExtraCells.into()
        } else if !is_approved_status(sheet.get_text(row, ImportField::Status), status_name) {
            SkipReason::NotApproved.with_field(ImportField::Status)
        } else if !currency.accepts_mark(sheet.get_text(row, ImportField::Currency)) {
            SkipReason::OtherCurrency.with_field(ImportField::Currency)
        } else {
            rows.push(row);
            continue;
        };
        findings.skip_row(row.index, cause);
    }
    rows
}

fn has_date_digits(sheet: &Sheet, row: Row) -> bool {
    sheet
        .get_text(row, ImportField::Date)
        .contains(char::is_numeric)
}

fn is_total_row(sheet: &Sheet, row: Row) -> bool {
    if !has_date_digits(sheet, row) {
        return row.list_texts().any(mentions_total);
    }
    if sheet.get_text(row, ImportField::Description).is_empty() {
        return row.list_texts().any(is_total_label);
    }
    let labels = [
        ImportField::Description,
        ImportField::Category,
        ImportField::Type,
    ]
    .map(|field| sheet.get_text(row, field));
    row.list_texts().take(1).chain(labels).any(is_total_label)
}

fn read_amount(
    reader: &AmountReader,
    row: Row,
) -> Result<(i64, Option<TransactionType>), SkipCause> {
    let [amount, income, expense] = AMOUNT_FIELDS.map(|field| reader.read_amount(row, field));
    match (amount?, income?, expense?) {
        (0, 0, 0) => Err(SkipReason::MissingAmount.into()),
        (amount, 0, 0) => Ok((amount, None)),
        (0, income, 0) => Ok((income, Some(TransactionType::Income))),
        (0, 0, expense) => Ok((expense, Some(TransactionType::Expense))),
        _ => Err(SkipReason::BothAmounts.into()),
    }
}
