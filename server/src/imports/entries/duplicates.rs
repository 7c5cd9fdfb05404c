//! Counts a file's entries against the ledger's: each existing entry accounts for one row.

use std::collections::{BTreeMap, HashMap};

use chrono::NaiveDate;
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::rows::build_description;
use super::{BATCH_ROW_COUNT, Entry, queries};
use crate::imports::answers::SimilarEntriesAction;
use crate::imports::context::{Findings, ImportContext};
use crate::imports::models::ImportField;
use crate::imports::questions::{ImportQuestion, QuestionCode, QuestionOption};
use crate::imports::skipped_rows::{SkipReason, format_row};
use crate::ledger::transactions::models::TransactionType;

pub struct ExistingEntry {
    pub date: NaiveDate,
    pub r#type: TransactionType,
    pub amount_minor: i64,
    pub description_hash: Uuid,
    pub is_imported: bool,
}

/// The existing entries that no row has matched yet, by date, type and amount.
type Candidates = BTreeMap<(NaiveDate, TransactionType, i64), Vec<ExistingEntry>>;

pub async fn remove_duplicates(
    connection: &mut PgConnection,
    context: &ImportContext,
    entries: &mut Vec<Entry>,
    findings: &mut Findings,
) -> sqlx::Result<()> {
    let sheet = &context.sheet;
    let mut candidates = Candidates::new();
    for existing in
        queries::list_existing_entries(connection, &context.settings.currency, entries).await?
    {
        candidates
            .entry((existing.date, existing.r#type, existing.amount_minor))
            .or_default()
            .push(existing);
    }

    let describe = |entry: &Entry| build_description(sheet, entry.get_row(sheet));
    let mut duplicates =
        extract_by_description(connection, entries, &mut candidates, describe).await?;
    if sheet.is_export() {
        // The exported entry has allocations instead of students in its description.
        let describe = |entry: &Entry| {
            sheet
                .get_text(entry.get_row(sheet), ImportField::Description)
                .to_owned()
        };
        duplicates
            .extend(extract_by_description(connection, entries, &mut candidates, describe).await?);
    }

    let answer = context.answers.similar_entries;
    let mut distinct_entries = entries.clone();
    let similar_entries = extract_matches(&mut distinct_entries, &mut candidates, |_, existing| {
        !existing.is_imported
    });
    if let Some(example) = similar_entries.first().map(|entry| entry.get_row(sheet)) {
        let question = ImportQuestion::new(QuestionCode::SimilarEntries, answer)
            .with_example(example, &format_row(example))
            .with_row_count(similar_entries.len())
            .with_options(
                [SimilarEntriesAction::Skip, SimilarEntriesAction::Import].map(QuestionOption::new),
            );
        findings.questions.push(question);
    }
    if answer == Some(SimilarEntriesAction::Skip) {
        *entries = distinct_entries;
        duplicates.extend(similar_entries);
    }
    for entry in duplicates {
        findings.skip_row(entry.row_index, SkipReason::Duplicate);
    }
    Ok(())
}

async fn extract_by_description(
    connection: &mut PgConnection,
    entries: &mut Vec<Entry>,
    candidates: &mut Candidates,
    describe: impl Fn(&Entry) -> String,
) -> sqlx::Result<Vec<Entry>> {
    let compared = entries
        .iter()
        .filter(|entry| candidates.contains_key(&entry.get_key()))
        .copied()
        .collect_vec();
    let mut hashes_by_row_index = HashMap::new();
    for batch in compared.chunks(BATCH_ROW_COUNT) {
        let descriptions = batch.iter().map(&describe).collect_vec();
        let hashes = queries::hash_descriptions(connection, &descriptions).await?;
        hashes_by_row_index.extend(batch.iter().map(|entry| entry.row_index).zip(hashes));
    }
    Ok(extract_matches(entries, candidates, |entry, existing| {
        hashes_by_row_index[&entry.row_index] == existing.description_hash
    }))
}

/// Removes each matching pair from `entries` and `candidates`, and returns the removed entries.
fn extract_matches(
    entries: &mut Vec<Entry>,
    candidates: &mut Candidates,
    is_match: impl Fn(&Entry, &ExistingEntry) -> bool,
) -> Vec<Entry> {
    let mut take_candidate = |entry: &Entry| {
        let group = candidates.get_mut(&entry.get_key())?;
        let index = group
            .iter()
            .position(|existing| is_match(entry, existing))?;
        Some(group.swap_remove(index))
    };
    entries
        .extract_if(.., |entry| take_candidate(entry).is_some())
        .collect()
}
