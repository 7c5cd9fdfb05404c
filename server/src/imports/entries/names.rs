//! Matches a file's categories or payment methods with the school's.

use std::cmp::Reverse;
use std::collections::BTreeMap;

use itertools::Itertools;
use sqlx::PgConnection;
use uuid::Uuid;

use crate::imports::answers::{NameAction, NameChoice};
use crate::imports::models::ImportName;
use crate::imports::queries::{fold_cases, normalize_texts};
use crate::ledger::transactions::models::TransactionType;

/// A category's type and name, or `None` and a payment method's name.
pub type NameKey = (Option<TransactionType>, String);

/// Spellings that differ only in case or accents share one element of `names`.
#[derive(Default)]
pub struct NameMap {
    pub names: Vec<ImportName>,
    indexes_by_spelling: BTreeMap<NameKey, usize>,
}

impl NameMap {
    /// `spellings` holds each distinct spelling with its number of rows.
    pub async fn resolve_names(
        connection: &mut PgConnection,
        spellings: BTreeMap<NameKey, usize>,
        records: &[(NameKey, Uuid)],
        choices: &[NameChoice],
        ignores_accents: bool,
    ) -> sqlx::Result<Self> {
        let keys = spellings
            .keys()
            .chain(records.iter().map(|(key, _)| key))
            .collect_vec();
        let texts = keys.iter().map(|(_, name)| name.as_str()).collect_vec();
        let exact_forms = fold_cases(connection, &texts).await?;
        let loose_forms = if ignores_accents {
            normalize_texts(connection, &texts).await?
        } else {
            exact_forms.clone()
        };
        let forms: BTreeMap<&NameKey, (String, String)> = keys
            .into_iter()
            .zip(exact_forms.into_iter().zip(loose_forms))
            .collect();

        let mut map = Self::default();
        let mut indexes_by_form = BTreeMap::new();
        // The commonest spelling names its group.
        for (key, row_count) in spellings
            .iter()
            .sorted_by_key(|&(_, row_count)| Reverse(row_count))
        {
            let (exact_form, loose_form) = &forms[key];
            let matched_id = records
                .iter()
                .filter(|(record, _)| record.0 == key.0 && forms[record].1 == *loose_form)
                .min_by_key(|(record, _)| forms[record].0 != *exact_form)
                .map(|&(_, id)| id);
            let index = *indexes_by_form
                .entry((key.0, loose_form, matched_id))
                .or_insert_with(|| {
                    map.names.push(build_name(key, matched_id, choices));
                    map.names.len() - 1
                });
            map.names[index].row_count += row_count;
            map.indexes_by_spelling.insert(key.clone(), index);
        }
        Ok(map)
    }

    /// `key` must be one of the resolved spellings.
    pub fn get_choice(&self, key: &NameKey) -> &NameChoice {
        &self.names[self.indexes_by_spelling[key]].choice
    }

    pub fn get_choice_mut(&mut self, key: &NameKey) -> &mut NameChoice {
        &mut self.names[self.indexes_by_spelling[key]].choice
    }

    pub fn list_names(&self) -> Vec<ImportName> {
        self.names
            .iter()
            .cloned()
            .sorted_by_key(|name| (name.is_matched, Reverse(name.row_count)))
            .collect()
    }
}

fn build_name(key: &NameKey, matched_id: Option<Uuid>, choices: &[NameChoice]) -> ImportName {
    let (name_type, name) = key;
    let answer = choices
        .iter()
        .find(|choice| choice.r#type == *name_type && choice.name == *name);
    let (action, target_id) = match answer.map(|choice| (choice.action, choice.target_id)) {
        Some((NameAction::Map, target_id)) => (NameAction::Map, target_id),
        Some((NameAction::Skip, _)) => (NameAction::Skip, None),
        _ if matched_id.is_some() => (NameAction::Map, matched_id),
        _ => (NameAction::Create, None),
    };
    ImportName {
        choice: NameChoice {
            name: name.clone(),
            r#type: *name_type,
            action,
            target_id,
        },
        is_matched: matched_id.is_some(),
        row_count: 0,
    }
}
