//! Reads the date column of a sheet in one order.

use std::collections::BTreeMap;

use chrono::{Days, NaiveDate};
use itertools::Itertools;

use super::rows::AMOUNT_FIELDS;
use crate::imports::answers::{DateOrder, MissingDates};
use crate::imports::context::{Findings, ImportContext};
use crate::imports::models::ImportField::{Category, Date, Description, Payee, Student};
use crate::imports::questions::{Detection, ImportQuestion, QuestionCode, QuestionOption};
use crate::imports::reading::dates::{detect_date_order, parse_date, parse_date_cell};
use crate::imports::reading::sheet::Sheet;
use crate::imports::reading::table::Row;
use crate::imports::skipped_rows::{SkipCause, SkipReason, format_row};
use crate::ledger::dates::EARLIEST_DATE;

/// A single row without a date is an omission rather than a notation.
const MIN_UNDATED_ROW_COUNT: usize = 2;

pub struct DateReader<'a> {
    context: &'a ImportContext,
    order: DateOrder,
    /// Empty unless the answer to `missing_dates` is `date_above`.
    dates_above: BTreeMap<usize, &'a str>,
}

impl<'a> DateReader<'a> {
    /// Adds a question for each notation that `rows` do not settle.
    pub fn new(context: &'a ImportContext, rows: &[Row<'a>], findings: &mut Findings) -> Self {
        Self {
            context,
            order: decide_date_order(context, rows, findings),
            dates_above: decide_missing_dates(context, rows, findings),
        }
    }

    pub fn read_date(&self, row: Row) -> Result<NaiveDate, SkipCause> {
        let text = self.context.sheet.get_text(row, Date);
        if !text.is_empty() {
            return self
                .parse_text(text)
                .map_err(|reason| reason.with_field(Date));
        }
        let text_above = self.dates_above.get(&row.index);
        match text_above.map(|text| self.parse_text(text)) {
            Some(Ok(date)) => Ok(date),
            Some(Err(SkipReason::PeriodClosed)) => Err(SkipReason::PeriodClosed.into()),
            // The row that has the date reports what is wrong with it.
            _ => Err(SkipReason::MissingDate.into()),
        }
    }

    fn parse_text(&self, text: &str) -> Result<NaiveDate, SkipReason> {
        let ImportContext {
            sheet,
            settings,
            today,
            ..
        } = self.context;
        match parse_date_cell(text, self.order, sheet.file.table.format) {
            None => Err(SkipReason::InvalidDate),
            Some(date) if date < EARLIEST_DATE => Err(SkipReason::DateTooEarly),
            Some(date) if date > *today + Days::new(1) => Err(SkipReason::DateInFuture),
            Some(date) if settings.check_period_is_open(date).is_err() => {
                Err(SkipReason::PeriodClosed)
            }
            Some(date) => Ok(date),
        }
    }
}

fn decide_date_order(context: &ImportContext, rows: &[Row], findings: &mut Findings) -> DateOrder {
    let answer = context.answers.date_order;
    let (example_rows, texts): (Vec<Row>, Vec<&str>) = rows
        .iter()
        .map(|&row| (row, context.sheet.get_text(row, Date)))
        .unique_by(|&(_, text)| text)
        .unzip();
    let example_index = match detect_date_order(&texts) {
        Detection::Settled(order) => return answer.unwrap_or(order),
        Detection::Open { example_index } => example_index,
    };
    let text = texts[example_index];
    let year_first = parse_date(text, DateOrder::YearFirst).map(|_| DateOrder::YearFirst);
    let options = [DateOrder::DayFirst, DateOrder::MonthFirst]
        .into_iter()
        .chain(year_first)
        .map(|order| QuestionOption {
            date: parse_date(text, order),
            ..QuestionOption::new(order)
        });
    let question = ImportQuestion::new(QuestionCode::DateOrder, answer);
    findings.questions.push(
        question
            .with_example(example_rows[example_index], text)
            .with_options(options),
    );
    answer.unwrap_or(DateOrder::DayFirst)
}

fn decide_missing_dates<'a>(
    context: &ImportContext,
    rows: &[Row<'a>],
    findings: &mut Findings,
) -> BTreeMap<usize, &'a str> {
    let answer = context.answers.missing_dates;
    let dates_above = list_dates_above(&context.sheet, rows);
    let example_index = match dates_above.keys().next() {
        Some(&index) if dates_above.len() >= MIN_UNDATED_ROW_COUNT => index,
        _ => return BTreeMap::new(),
    };
    let example = context.sheet.file.table.get_row(example_index);
    let question = ImportQuestion::new(QuestionCode::MissingDates, answer)
        .with_example(example, &format_row(example))
        .with_row_count(dates_above.len())
        .with_options([MissingDates::DateAbove, MissingDates::Skip].map(QuestionOption::new));
    findings.questions.push(question);
    match answer {
        Some(MissingDates::DateAbove) => dates_above,
        _ => BTreeMap::new(),
    }
}

/// Maps the index of each undated entry to the date above it.
///
/// An empty or skipped row ends a date's entries, so that a summary under the table gets no date.
fn list_dates_above<'a>(sheet: &Sheet, rows: &[Row<'a>]) -> BTreeMap<usize, &'a str> {
    let mut dates_above = BTreeMap::new();
    for (&previous, &row) in rows.iter().tuple_windows() {
        let date_text = match dates_above.get(&previous.index) {
            Some(&text) => text,
            None => sheet.get_text(previous, Date),
        };
        let is_adjacent = row.number == previous.number + 1;
        if is_adjacent && !date_text.is_empty() && is_undated_entry(sheet, row) {
            dates_above.insert(row.index, date_text);
        }
    }
    dates_above
}

/// An amount without any text may be a day's total.
fn is_undated_entry(sheet: &Sheet, row: Row) -> bool {
    !sheet.has_value(row, Date)
        && sheet.has_any_value(row, &AMOUNT_FIELDS)
        && sheet.has_any_value(row, &[Description, Category, Payee, Student])
}
