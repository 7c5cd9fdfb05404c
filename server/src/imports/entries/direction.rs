//! Decides whether each row is income or an expense.

use std::collections::{BTreeMap, HashSet};

use super::Entry;
use super::rows::ParsedRow;
use crate::imports::answers::{DirectionCodeAction, ImportDirection, NegativeExpenses};
use crate::imports::context::{Findings, ImportContext};
use crate::imports::models::ImportField;
use crate::imports::questions::{ImportQuestion, QuestionCode, QuestionOption};
use crate::imports::reading::vocabulary::{
    EXPENSE_HEADINGS, list_named_types, parse_direction_code,
};
use crate::imports::reading::words::{fold_words, normalize_width, truncate_line};
use crate::imports::skipped_rows::{SkipCause, SkipReason, format_row};
use crate::ledger::names::MAX_NAME_LENGTH;
use crate::ledger::transactions::models::TransactionType::{self, Expense, Income};

const MAX_CODE_QUESTION_COUNT: usize = 20;
/// Rarer negative amounts may be refunds rather than expenses.
const MAX_POSITIVE_ROWS_PER_NEGATIVE_ROW: usize = 4;

/// Also returns the direction of the whole file, if no column states one.
///
/// `expense_category_names` holds the school's names as `fold_words` returns them.
pub fn assign_types(
    context: &ImportContext,
    rows: &[ParsedRow],
    expense_category_names: &HashSet<String>,
    findings: &mut Findings,
) -> (Vec<Entry>, Option<ImportDirection>) {
    let mut direction = None;
    if context.sheet.has_field(ImportField::Type)
        || rows.iter().any(|row| !row.direction_code.is_empty())
    {
        findings
            .questions
            .extend(build_code_questions(context, rows));
    } else if context.sheet.has_field(ImportField::Amount) {
        direction = Some(context.answers.direction.unwrap_or(ImportDirection::Sign));
        if !is_signed(context, rows, expense_category_names) {
            findings.questions.extend(
                rows.first()
                    .map(|row| build_direction_question(context, row)),
            );
        }
    }
    let stated_rows: Vec<(&ParsedRow, TransactionType)> = rows
        .iter()
        .filter_map(|row| {
            Some((
                row,
                findings
                    .accept_or_skip(row.source.index, read_stated_type(context, row, direction))?,
            ))
        })
        .collect();
    let has_negative_notation = direction == Some(ImportDirection::Sign)
        || decide_negative_expenses(context, &stated_rows, findings) == NegativeExpenses::Expenses;

    let entries = stated_rows.into_iter().map(|(row, stated_type)| {
        let is_inflow_positive = stated_type == Income || has_negative_notation;
        Entry {
            row_index: row.source.index,
            date: row.date,
            stated_type,
            r#type: if (row.amount_minor > 0) == is_inflow_positive {
                Income
            } else {
                Expense
            },
            amount_minor: row.amount_minor.abs(),
        }
    });
    (entries.collect(), direction)
}

fn read_stated_type(
    context: &ImportContext,
    row: &ParsedRow,
    direction: Option<ImportDirection>,
) -> Result<TransactionType, SkipCause> {
    match (row.column_type, direction) {
        (Some(column_type), _) => Ok(column_type),
        (_, Some(ImportDirection::Sign)) if row.amount_minor < 0 => Ok(Expense),
        (_, Some(ImportDirection::Sign | ImportDirection::Income)) => Ok(Income),
        (_, Some(ImportDirection::Expense)) => Ok(Expense),
        (None, None) => resolve_code(context, &read_code(row))
            .map_err(|reason| reason.with_field(ImportField::Type)),
    }
}

fn read_code(row: &ParsedRow) -> String {
    let code = normalize_width(row.direction_code).to_uppercase();
    truncate_line(&code, MAX_NAME_LENGTH)
}

fn resolve_code(context: &ImportContext, code: &str) -> Result<TransactionType, SkipReason> {
    match context.answers.direction_codes.get(code) {
        Some(DirectionCodeAction::Income) => Ok(Income),
        Some(DirectionCodeAction::Expense) => Ok(Expense),
        Some(DirectionCodeAction::Skip) => Err(SkipReason::MappedToSkip),
        None => parse_direction_code(code).ok_or(SkipReason::UnknownDirection),
    }
}

fn build_code_questions(context: &ImportContext, rows: &[ParsedRow]) -> Vec<ImportQuestion> {
    let mut rows_by_code: BTreeMap<String, Vec<&ParsedRow>> = BTreeMap::new();
    for row in rows {
        rows_by_code.entry(read_code(row)).or_default().push(row);
    }
    rows_by_code.retain(|code, _| parse_direction_code(code).is_none());
    if rows_by_code.len() > MAX_CODE_QUESTION_COUNT {
        return vec![ImportQuestion::for_column(
            QuestionCode::TooManyNames,
            ImportField::Type,
        )];
    }
    let actions = [
        DirectionCodeAction::Income,
        DirectionCodeAction::Expense,
        DirectionCodeAction::Skip,
    ];
    let questions = rows_by_code.into_iter().map(|(code, rows)| {
        let question = ImportQuestion::new(
            QuestionCode::DirectionCode,
            context.answers.direction_codes.get(&code),
        )
        .with_example(rows[0].source, &format_row(rows[0].source))
        .with_row_count(rows.len())
        .with_options(actions.map(QuestionOption::new));
        ImportQuestion {
            direction_code: Some(code),
            ..question
        }
    });
    questions.collect()
}

/// Negative amounts settle the direction, unless they may be refunds in a list of expenses.
fn is_signed(
    context: &ImportContext,
    rows: &[ParsedRow],
    expense_category_names: &HashSet<String>,
) -> bool {
    let (positive_rows, negative_rows): (Vec<_>, Vec<_>) =
        rows.iter().partition(|row| row.amount_minor > 0);
    let names_expense_category = |row: &ParsedRow| {
        [ImportField::Category, ImportField::Description]
            .into_iter()
            .any(|field| {
                expense_category_names
                    .contains(&fold_words(context.sheet.get_text(row.source, field)))
            })
    };
    let positive_expense_count = positive_rows
        .iter()
        .filter(|row| names_expense_category(row))
        .count();
    positive_rows.len() <= negative_rows.len() * MAX_POSITIVE_ROWS_PER_NEGATIVE_ROW
        && positive_expense_count * 2 <= positive_rows.len()
        && !is_titled_expenses(context)
}

fn is_titled_expenses(context: &ImportContext) -> bool {
    let sheet = &context.sheet;
    let sheet_name = sheet.file.sheet_names.get(sheet.file.sheet_index);
    let heading_rows = sheet.list_title_rows().chain(sheet.get_header());
    heading_rows
        .flat_map(|row| row.list_texts())
        .chain(sheet_name.map(String::as_str))
        .chain([context.file_name.as_str()])
        .any(is_expense_heading)
}

fn is_expense_heading(text: &str) -> bool {
    let types = list_named_types(text);
    (types.contains(&Expense) || EXPENSE_HEADINGS.matches_within(&fold_words(text)))
        && !types.contains(&Income)
}

fn build_direction_question(context: &ImportContext, example: &ParsedRow) -> ImportQuestion {
    let directions = [
        ImportDirection::Income,
        ImportDirection::Expense,
        ImportDirection::Sign,
    ];
    ImportQuestion::new(QuestionCode::Direction, context.answers.direction)
        .with_example(example.source, &format_row(example.source))
        .with_options(directions.map(QuestionOption::new))
}

/// Asks if most expenses are negative, because one positive refund must not hide that notation.
fn decide_negative_expenses(
    context: &ImportContext,
    rows: &[(&ParsedRow, TransactionType)],
    findings: &mut Findings,
) -> NegativeExpenses {
    let answer = context.answers.negative_expenses;
    let (negative_rows, positive_rows): (Vec<&ParsedRow>, Vec<&ParsedRow>) = rows
        .iter()
        .filter_map(|&(row, stated_type)| (stated_type == Expense).then_some(row))
        .partition(|row| row.amount_minor < 0);
    if negative_rows.len() <= positive_rows.len() {
        return answer.unwrap_or(NegativeExpenses::Refunds);
    }
    let example = negative_rows[0].source;
    let question = ImportQuestion::new(QuestionCode::NegativeExpenses, answer)
        .with_example(example, &format_row(example))
        .with_row_count(negative_rows.len())
        .with_options(
            [NegativeExpenses::Expenses, NegativeExpenses::Refunds].map(QuestionOption::new),
        );
    findings.questions.push(question);
    answer.unwrap_or(NegativeExpenses::Expenses)
}
