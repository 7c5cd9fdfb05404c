//! Groups a roster's rows into students.

use itertools::Itertools;

use crate::imports::answers::RepeatedNames;
use crate::imports::context::{Findings, ImportContext};
use crate::imports::models::{ImportField, ImportStudent};
use crate::imports::questions::{ImportQuestion, QuestionCode, QuestionOption};
use crate::imports::reading::words::fold_words;
use crate::imports::skipped_rows::SkipReason;
use crate::ledger::students::creation::parse_student_note;

#[derive(Hash)]
pub struct RosterStudent {
    pub normalized_name: String,
    /// One row for each enrollment, in file order. Never empty.
    pub rows: Vec<ImportStudent>,
}

impl RosterStudent {
    /// Sums the amounts of `rows`, and joins their distinct texts.
    pub fn merge_rows(&self) -> ImportStudent {
        let owed_amounts = self.rows.iter().map(|row| row.owed_minor);
        ImportStudent {
            row_index: self.rows[0].row_index,
            name: self.rows[0].name.clone(),
            subject: self.join_texts(|row| row.subject.as_deref()),
            teacher_name: self.join_texts(|row| row.teacher_name.as_deref()),
            fee_minor: self.rows.iter().map(|row| row.fee_minor).sum(),
            owed_minor: owed_amounts.sum(),
            note: self.join_texts(|row| row.note.as_deref()),
        }
    }

    fn join_texts(&self, get_text: fn(&ImportStudent) -> Option<&str>) -> Option<String> {
        let text = self.rows.iter().filter_map(get_text).unique().join(", ");
        (!text.is_empty()).then_some(text)
    }

    /// Whether there are several rows, each with a different non-empty subject.
    fn has_distinct_subjects(&self) -> bool {
        let subjects = self.rows.iter().filter_map(|row| row.subject.as_deref());
        self.rows.len() > 1 && subjects.map(fold_words).unique().count() == self.rows.len()
    }

    fn split_rows(self) -> impl Iterator<Item = Self> {
        let normalized_name = self.normalized_name;
        self.rows.into_iter().map(move |row| Self {
            normalized_name: normalized_name.clone(),
            rows: vec![row],
        })
    }
}

/// Returns the students in file order. `normalized_names` has one element for each of `rows`.
pub fn group_rows(
    context: &ImportContext,
    rows: Vec<ImportStudent>,
    normalized_names: Vec<String>,
    findings: &mut Findings,
) -> Vec<RosterStudent> {
    let rows_by_name = normalized_names.into_iter().zip(rows).into_group_map();
    let groups = rows_by_name
        .into_iter()
        .map(|(normalized_name, rows)| RosterStudent {
            normalized_name,
            rows,
        })
        .collect_vec();
    let answer = decide_repeated_names(context, &groups, findings);
    let mut students: Vec<RosterStudent> = Vec::new();
    for group in groups {
        if answer == RepeatedNames::DifferentStudents || !group.has_distinct_subjects() {
            students.extend(group.split_rows());
        } else if parse_student_note(group.merge_rows().note.as_deref()).is_ok() {
            students.push(group);
        } else {
            let cause = SkipReason::TextTooLong.with_field(ImportField::Note);
            for row in &group.rows {
                findings.skip_row(row.row_index, cause);
            }
        }
    }
    students.sort_by_key(|student| student.rows[0].row_index);
    students
}

/// Adds a question if the rows with one name could be one student with several subjects.
fn decide_repeated_names(
    context: &ImportContext,
    groups: &[RosterStudent],
    findings: &mut Findings,
) -> RepeatedNames {
    let answer = context.answers.repeated_names;
    let example = groups
        .iter()
        .filter(|group| group.has_distinct_subjects())
        .map(RosterStudent::merge_rows)
        .min_by_key(|student| student.row_index);
    if let Some(student) = example {
        let row = context.sheet.file.table.get_row(student.row_index);
        let text = format!("{} ({})", student.name, student.subject.unwrap_or_default());
        let options = [RepeatedNames::SameStudent, RepeatedNames::DifferentStudents];
        let question = ImportQuestion::new(QuestionCode::RepeatedNames, answer)
            .with_example(row, &text)
            .with_options(options.map(QuestionOption::new));
        findings.questions.push(question);
    }
    answer.unwrap_or(RepeatedNames::SameStudent)
}
