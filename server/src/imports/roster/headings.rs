//! A roster that groups its students under headings, such as subjects or teachers.

use std::collections::BTreeSet;

use itertools::Itertools;

use super::rows::NAME_FIELDS;
use crate::imports::answers::NameOnlyRows;
use crate::imports::context::{Findings, ImportContext};
use crate::imports::questions::{ImportQuestion, QuestionCode, QuestionOption};
use crate::imports::reading::sheet::Sheet;
use crate::imports::reading::table::Row;
use crate::imports::skipped_rows::format_row;

/// Returns the row indexes of the headings, and adds a question if the sheet may have any.
pub fn decide_headings(context: &ImportContext, findings: &mut Findings) -> BTreeSet<usize> {
    let answer = context.answers.name_only_rows;
    let candidates = list_heading_candidates(&context.sheet);
    if let Some(&example) = candidates.first() {
        let question = ImportQuestion::new(QuestionCode::NameOnlyRows, answer)
            .with_example(example, &format_row(example))
            .with_row_count(candidates.len())
            .with_options(
                [NameOnlyRows::Headings, NameOnlyRows::Students].map(QuestionOption::new),
            );
        findings.questions.push(question);
    }
    match answer {
        Some(NameOnlyRows::Headings) => candidates.iter().map(|row| row.index).collect(),
        _ => BTreeSet::new(),
    }
}

/// Lists the name-only rows that precede a row of several cells, if the sheet has sections.
///
/// It has sections if it starts with one of several such rows, or repeats its header under one.
fn list_heading_candidates(sheet: &Sheet) -> Vec<Row<'_>> {
    let (candidates, next_rows): (Vec<Row>, Vec<Row>) = sheet
        .list_data_rows()
        .tuple_windows::<(Row, Row)>()
        .filter(|&(row, next)| is_name_only(sheet, row) && next.list_cells().len() > 1)
        .unzip();
    let first_row = sheet.list_data_rows().next();
    let has_sections = (candidates.len() > 1
        && first_row.is_some_and(|row| is_name_only(sheet, row)))
        || next_rows.into_iter().any(|row| sheet.repeats_header(row));
    if has_sections { candidates } else { Vec::new() }
}

fn is_name_only(sheet: &Sheet, row: Row) -> bool {
    row.list_cells().len() == 1 && sheet.has_any_value(row, &NAME_FIELDS)
}
