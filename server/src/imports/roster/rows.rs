//! Reads each row's student, or the reason to skip it.

use super::headings::decide_headings;
use crate::imports::answers::NegativeBalances;
use crate::imports::context::{AmountReader, Findings, ImportContext};
use crate::imports::models::ImportField::{self, *};
use crate::imports::models::{ImportKind, ImportStudent};
use crate::imports::questions::{ImportQuestion, QuestionCode, QuestionOption};
use crate::imports::reading::sheet::Sheet;
use crate::imports::reading::table::Row;
use crate::imports::reading::total_rows::is_total_label;
use crate::imports::reading::vocabulary::find_field_of_kind;
use crate::imports::reading::words::{Terms, fold_words};
use crate::imports::skipped_rows::{SkipCause, SkipReason, format_excerpt};
use crate::ledger::students::creation::{parse_student_name, parse_student_note};
use crate::ledger::students::enrollments::validation::parse_subject;

pub const NAME_FIELDS: [ImportField; 3] = [Name, FirstName, LastName];
/// Words in the name of a column whose positive values are debts.
const DEBT_WORDS: Terms = Terms("owe|owed|owes|owing|due|overdue|outstanding|arrears|debt|unpaid");

pub fn parse_students(context: &ImportContext, findings: &mut Findings) -> Vec<ImportStudent> {
    let sheet = &context.sheet;
    if !NAME_FIELDS.iter().any(|&field| sheet.has_field(field)) {
        findings.questions.push(ImportQuestion::for_column(
            QuestionCode::MissingColumn,
            Name,
        ));
        return Vec::new();
    }
    let heading_indexes = decide_headings(context, findings);
    let (rows, names): (Vec<Row>, Vec<String>) = sheet
        .list_data_rows()
        .filter_map(|row| {
            let name = if heading_indexes.contains(&row.index) {
                Err(SkipReason::Heading.into())
            } else {
                read_name(context, row)
            };
            Some((row, findings.accept_or_skip(row.index, name)?))
        })
        .unzip();
    let amount_reader = AmountReader::new(context, &rows, findings);
    let mut students: Vec<ImportStudent> = rows
        .into_iter()
        .zip(names)
        .filter_map(|(row, name)| {
            findings.accept_or_skip(row.index, read_student(sheet, &amount_reader, row, name))
        })
        .collect();
    if decide_negative_balances(context, &students, findings) == NegativeBalances::Owed {
        for student in &mut students {
            student.owed_minor = student.owed_minor.map(|amount_minor| -amount_minor);
        }
    }
    students
}

/// Adds a question if a balance is negative and the column's name does not define the sign.
fn decide_negative_balances(
    context: &ImportContext,
    students: &[ImportStudent],
    findings: &mut Findings,
) -> NegativeBalances {
    let sheet = &context.sheet;
    if DEBT_WORDS.matches_within(&fold_words(sheet.get_column_name(AmountOwed))) {
        return NegativeBalances::Credit;
    }
    let Some(example) = students
        .iter()
        .find(|student| student.owed_minor.is_some_and(i64::is_negative))
    else {
        return NegativeBalances::Credit;
    };
    let answer = context.answers.negative_balances;
    let row = sheet.file.table.get_row(example.row_index);
    let text = format!("{}, {}", example.name, sheet.get_text(row, AmountOwed));
    let question = ImportQuestion::new(QuestionCode::NegativeBalances, answer)
        .with_example(row, &text)
        .with_options([NegativeBalances::Owed, NegativeBalances::Credit].map(QuestionOption::new));
    findings.questions.push(question);
    answer.unwrap_or(NegativeBalances::Credit)
}

fn read_name(context: &ImportContext, row: Row) -> Result<String, SkipCause> {
    let parts = NAME_FIELDS.map(|field| context.sheet.get_text(row, field));
    let name = parts.join(" ");
    let is_column_name = |part: &&str| {
        find_field_of_kind(part, ImportKind::Students)
            .is_some_and(|field| NAME_FIELDS.contains(&field))
    };
    let is_total = |text: &str| is_total_label(text) || fold_words(text).starts_with("total ");
    let label = if name.trim().is_empty() {
        row.list_texts().next().unwrap_or_default()
    } else {
        &name
    };
    let reason = if is_total(label) && !context.answers.includes_row(row.number) {
        SkipReason::TotalRow
    } else if !name.contains(char::is_alphabetic) || parts.iter().any(|part| part.starts_with('#'))
    {
        // A failed formula leaves a value such as #REF!.
        SkipReason::MissingName
    } else if parts
        .iter()
        .filter(|part| !part.is_empty())
        .all(is_column_name)
    {
        SkipReason::Heading
    } else if context.sheet.has_shifted_cells(row) {
        SkipReason::ExtraCells
    } else {
        return parse_student_name(&name).map_err(|_| SkipReason::TextTooLong.into());
    };
    Err(reason.into())
}

fn read_student(
    sheet: &Sheet,
    amount_reader: &AmountReader,
    row: Row,
    name: String,
) -> Result<ImportStudent, SkipCause> {
    let fee_minor = amount_reader.read_amount(row, Fee)?;
    if fee_minor < 0 {
        return Err(SkipReason::AmountOutOfRange.with_field(Fee));
    }
    let owed_minor = amount_reader.read_amount(row, AmountOwed)?;
    let find_text = |field| Some(sheet.get_text(row, field)).filter(|text| !text.is_empty());
    Ok(ImportStudent {
        row_index: row.index,
        name,
        subject: parse_subject(find_text(Subject))
            .map_err(|_| SkipReason::TextTooLong.with_field(Subject))?,
        teacher_name: find_text(Teacher).map(format_excerpt),
        fee_minor,
        owed_minor: sheet.has_field(AmountOwed).then_some(owed_minor),
        note: parse_student_note(find_text(Note))
            .map_err(|_| SkipReason::TextTooLong.with_field(Note))?,
    })
}
