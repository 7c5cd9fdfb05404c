//! The inputs and the findings that the readers of entries and of rosters share.

use std::collections::BTreeMap;

use chrono::NaiveDate;
use itertools::Itertools;

use super::answers::{DecimalSeparator, ImportAnswers};
use super::models::ImportField;
use super::questions::{Detection, ImportQuestion, QuestionCode, QuestionOption};
use super::reading::amounts::{SEPARATORS, detect_decimal_separator, parse_amount};
use super::reading::currency::SchoolCurrency;
use super::reading::sheet::Sheet;
use super::reading::table::Row;
use super::skipped_rows::{SkipCause, SkipReason};
use crate::ledger::settings::models::Settings;
use crate::ledger::transactions::validation::MAX_AMOUNT_MINOR;

pub struct ImportContext {
    pub file_name: String,
    pub sheet: Sheet,
    pub answers: ImportAnswers,
    pub settings: Settings,
    pub today: NaiveDate,
}

#[derive(Default)]
pub struct Findings {
    /// Both open and answered.
    pub questions: Vec<ImportQuestion>,
    /// By row index, including duplicates.
    pub skipped_rows: BTreeMap<usize, SkipCause>,
}

impl Findings {
    pub fn skip_row(&mut self, row_index: usize, cause: impl Into<SkipCause>) {
        self.skipped_rows.insert(row_index, cause.into());
    }

    /// Returns the value of `result`, or records its error as the reason to skip the row.
    pub fn accept_or_skip<T>(
        &mut self,
        row_index: usize,
        result: Result<T, SkipCause>,
    ) -> Option<T> {
        result.map_err(|cause| self.skip_row(row_index, cause)).ok()
    }
}

/// Reads the amount columns of a sheet with one decimal separator.
pub struct AmountReader<'a> {
    sheet: &'a Sheet,
    currency: SchoolCurrency,
    separator: DecimalSeparator,
    other_currency_fields: Vec<ImportField>,
}

impl<'a> AmountReader<'a> {
    /// Adds a question if `rows` do not settle the separator.
    pub fn new(context: &'a ImportContext, rows: &[Row], findings: &mut Findings) -> Self {
        let ImportContext {
            sheet,
            settings,
            answers,
            ..
        } = context;
        let currency = SchoolCurrency::new(&settings.currency, settings.currency_exponent);
        let fields = sheet
            .columns
            .keys()
            .copied()
            .filter(|field| field.is_amount());
        let (example_rows, texts): (Vec<Row>, Vec<&str>) = rows
            .iter()
            .cartesian_product(fields.clone())
            .map(|(&row, field)| (row, sheet.get_cell(row, field)))
            .filter_map(|(row, cell)| (!cell.is_number).then_some((row, cell.text)))
            .unique_by(|&(_, text)| text)
            .unzip();
        let detected = match detect_decimal_separator(&texts, &currency) {
            Detection::Settled(separator) => separator,
            Detection::Open { example_index } => {
                let text = texts[example_index];
                let options = SEPARATORS.map(|separator| QuestionOption {
                    amount_minor: parse_amount(text.into(), separator, &currency).ok(),
                    ..QuestionOption::new(separator)
                });
                let question =
                    ImportQuestion::new(QuestionCode::DecimalSeparator, answers.decimal_separator);
                findings.questions.push(
                    question
                        .with_example(example_rows[example_index], text)
                        .with_options(options),
                );
                DecimalSeparator::Point
            }
        };
        Self {
            sheet,
            separator: answers.decimal_separator.unwrap_or(detected),
            other_currency_fields: fields
                .filter(|&field| !currency.accepts_column_name(sheet.get_column_name(field)))
                .collect(),
            currency,
        }
    }

    /// Returns signed minor units, and 0 for an empty cell.
    pub fn read_amount(&self, row: Row, field: ImportField) -> Result<i64, SkipCause> {
        let reason = match parse_amount(
            self.sheet.get_cell(row, field),
            self.separator,
            &self.currency,
        ) {
            Ok(0) => return Ok(0),
            Ok(_) if self.other_currency_fields.contains(&field) => SkipReason::OtherCurrency,
            Ok(amount) if amount.abs() > MAX_AMOUNT_MINOR => SkipReason::AmountOutOfRange,
            Ok(amount) => return Ok(amount),
            Err(reason) => reason,
        };
        Err(reason.with_field(field))
    }
}
