//! Counts a file's entries against the ledger's: each existing entry accounts for one row.

use std::collections::{HashMap, HashSet};
use std::hash::Hash;

use chrono::NaiveDate;
use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use super::rows::build_description;
use super::{BATCH_ROW_COUNT, Entry, EntryKey, queries};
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

impl ExistingEntry {
    fn get_key(&self) -> EntryKey {
        (self.date, self.r#type, self.amount_minor)
    }
}

/// The existing entries that no row has matched yet, by key and description hash.
type Candidates = HashMap<(EntryKey, Uuid), Vec<ExistingEntry>>;

pub async fn remove_duplicates(
    connection: &mut PgConnection,
    context: &ImportContext,
    entries: &mut Vec<Entry>,
    findings: &mut Findings,
) -> sqlx::Result<()> {
    let sheet = &context.sheet;
    let existing_entries =
        queries::list_existing_entries(connection, &context.settings.currency, entries).await?;
    let mut candidates: Candidates = existing_entries
        .into_iter()
        .into_group_map_by(|existing| (existing.get_key(), existing.description_hash));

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
    let mut app_entries = candidates
        .into_values()
        .flatten()
        .filter(|existing| !existing.is_imported)
        .into_group_map_by(ExistingEntry::get_key);
    let similar_entries = extract_matches(&mut distinct_entries, &mut app_entries, |entry| {
        Some(entry.get_key())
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
    let keys: HashSet<EntryKey> = candidates.keys().map(|&(key, _)| key).collect();
    let compared = entries
        .iter()
        .filter(|entry| keys.contains(&entry.get_key()))
        .copied()
        .collect_vec();
    let mut hashes_by_row_index = HashMap::new();
    for batch in compared.chunks(BATCH_ROW_COUNT) {
        let descriptions = batch.iter().map(&describe).collect_vec();
        let hashes = queries::hash_descriptions(connection, &descriptions).await?;
        hashes_by_row_index.extend(batch.iter().map(|entry| entry.row_index).zip(hashes));
    }
    Ok(extract_matches(entries, candidates, |entry| {
        Some((entry.get_key(), *hashes_by_row_index.get(&entry.row_index)?))
    }))
}

/// Removes each matching pair from `entries` and `groups`, and returns the removed entries.
fn extract_matches<Key: Eq + Hash>(
    entries: &mut Vec<Entry>,
    groups: &mut HashMap<Key, Vec<ExistingEntry>>,
    find_key: impl Fn(&Entry) -> Option<Key>,
) -> Vec<Entry> {
    let mut take_match = |entry: &Entry| groups.get_mut(&find_key(entry)?)?.pop();
    entries
        .extract_if(.., |entry| take_match(entry).is_some())
        .collect()
}
