//! Describes a plan in a response whose size does not grow with the number of rows.

use itertools::Itertools;

use super::context::ImportContext;
use super::models::{ImportColumn, ImportFieldColumn, ImportFile, ImportPreview};
use super::plan::{Plan, Records};
use super::questions::ImportQuestion;
use super::skipped_rows::{SkipReason, SkippedGroup, SkippedRow, format_excerpt};

pub const MAX_LISTED_COUNT: usize = 100;
const MAX_SAMPLE_COUNT: usize = 3;

pub fn build_preview(mut plan: Plan) -> ImportPreview {
    let (questions, answered_questions) = plan
        .findings
        .questions
        .drain(..)
        .partition(ImportQuestion::is_open);
    let context = &plan.context;
    let (entries, roster) = match &plan.records {
        Records::Entries(entries) => (Some(entries.build_summary()), None),
        Records::Roster(roster) => (None, Some(roster.build_summary(context))),
    };
    let fields = plan
        .kind
        .list_fields()
        .iter()
        .map(|&field| ImportFieldColumn {
            field,
            column_index: context.sheet.columns.get(&field).copied(),
        });
    let skipped_groups = list_skipped_groups(&plan);
    let list_first_rows = |reason| list_skipped_rows(&plan, reason, 0).take(MAX_LISTED_COUNT);
    ImportPreview {
        id: plan.id,
        kind: plan.kind,
        file: describe_file(context),
        fields: fields.collect(),
        questions,
        answered_questions,
        totals: plan.compute_totals(),
        currency: context.settings.currency.clone(),
        currency_exponent: context.settings.currency_exponent,
        skipped_rows: skipped_groups
            .iter()
            .flat_map(|group| list_first_rows(group.reason))
            .sorted_by_key(|row| row.row_number)
            .collect(),
        skipped_groups,
        duplicate_rows: list_first_rows(SkipReason::Duplicate).collect(),
        entries,
        roster,
        fingerprint: plan.compute_fingerprint(),
    }
}

pub fn list_skipped_rows(
    plan: &Plan,
    reason: SkipReason,
    after_row_number: u32,
) -> impl Iterator<Item = SkippedRow> {
    let sheet = &plan.context.sheet;
    let rows = plan.findings.skipped_rows.iter();
    rows.filter(move |&(&index, cause)| {
        cause.reason == reason && sheet.file.table.get_row(index).number > after_row_number
    })
    .map(|(&index, &cause)| SkippedRow::new(sheet, index, cause))
}

fn list_skipped_groups(plan: &Plan) -> Vec<SkippedGroup> {
    let mut row_counts = plan
        .findings
        .skipped_rows
        .values()
        .counts_by(|cause| cause.reason);
    row_counts.remove(&SkipReason::Duplicate);
    row_counts
        .into_iter()
        .sorted()
        .map(|(reason, row_count)| SkippedGroup { reason, row_count })
        .collect()
}

fn describe_file(context: &ImportContext) -> ImportFile {
    let sheet = &context.sheet;
    let columns = sheet.list_columns().into_iter().map(|column| ImportColumn {
        index: column.index,
        name: (!column.name.is_empty()).then(|| format_excerpt(column.name)),
        samples: column
            .samples
            .into_iter()
            .unique()
            .take(MAX_SAMPLE_COUNT)
            .map(format_excerpt)
            .collect(),
    });
    ImportFile {
        name: context.file_name.clone(),
        sheet_names: sheet.file.sheet_names.clone(),
        sheet_index: sheet.file.sheet_index,
        header_row_number: sheet.get_header().map(|row| row.number),
        row_count: sheet.list_data_rows().len(),
        columns: columns.collect(),
    }
}
