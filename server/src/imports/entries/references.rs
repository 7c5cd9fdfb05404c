//! The category and the payment method of each entry.

use std::collections::{BTreeMap, HashSet};

use sqlx::PgConnection;
use uuid::Uuid;

use super::Entry;
use super::names::{NameKey, NameMap};
use crate::error::{ApiError, ApiResult};
use crate::imports::answers::{ImportAnswers, NameAction};
use crate::imports::context::{Findings, ImportContext};
use crate::imports::models::ImportField;
use crate::imports::questions::{ImportQuestion, QuestionCode};
use crate::imports::reading::sheet::Sheet;
use crate::imports::reading::words::{fold_words, truncate_line};
use crate::imports::skipped_rows::SkipReason;
use crate::ledger::categories::queries::list_categories;
use crate::ledger::names::MAX_NAME_LENGTH;
use crate::ledger::payment_methods::queries::list_payment_methods;
use crate::ledger::transactions::models::TransactionType;

/// A column with more distinct values holds something else, such as descriptions.
const MAX_NAME_COUNT: usize = 500;

/// The school's categories and payment methods, including archived ones.
pub struct SchoolNames(Vec<(NameKey, Uuid)>);

impl SchoolNames {
    pub async fn load(connection: &mut PgConnection) -> sqlx::Result<Self> {
        let categories = list_categories(&mut *connection).await?;
        let methods = list_payment_methods(connection).await?;
        let categories = categories
            .into_iter()
            .map(|category| ((Some(category.r#type), category.name), category.id));
        let methods = methods
            .into_iter()
            .map(|method| ((None, method.name), method.id));
        Ok(Self(categories.chain(methods).collect()))
    }

    pub fn fold_expense_categories(&self) -> HashSet<String> {
        let expenses = self
            .0
            .iter()
            .filter(|((name_type, _), _)| *name_type == Some(TransactionType::Expense));
        expenses.map(|((_, name), _)| fold_words(name)).collect()
    }

    pub fn check_answers(&self, answers: &ImportAnswers) -> ApiResult<()> {
        let has_record = |name_type, target_id| {
            self.0
                .iter()
                .any(|(key, id)| (key.0, Some(*id)) == (name_type, target_id))
        };
        if answers.default_payment_method_id.is_some()
            && !has_record(None, answers.default_payment_method_id)
        {
            return Err(ApiError::invalid_value(
                "default_payment_method_id",
                "default_payment_method_id does not exist",
            ));
        }
        if answers
            .categories
            .iter()
            .any(|choice| choice.r#type.is_none())
        {
            return Err(ApiError::invalid_value(
                "type",
                "each element of categories needs a type",
            ));
        }
        let mut choices = answers.categories.iter().chain(&answers.payment_methods);
        if choices.any(|choice| {
            choice.action == NameAction::Map && !has_record(choice.r#type, choice.target_id)
        }) {
            return Err(ApiError::invalid_value(
                "target_id",
                "target_id does not exist or does not match type",
            ));
        }
        Ok(())
    }
}

#[derive(Default)]
pub struct References {
    pub categories: NameMap,
    pub payment_methods: NameMap,
}

impl References {
    /// Removes the elements of `entries` that have a name which is mapped to Skip.
    pub async fn resolve_entries(
        connection: &mut PgConnection,
        context: &ImportContext,
        school_names: &SchoolNames,
        entries: &mut Vec<Entry>,
        findings: &mut Findings,
    ) -> sqlx::Result<Self> {
        let ImportContext { sheet, answers, .. } = context;
        let (categories, methods) = count_spellings(sheet, entries);
        for (field, spellings) in [
            (ImportField::Category, &categories),
            (ImportField::PaymentMethod, &methods),
        ] {
            if spellings.len() > MAX_NAME_COUNT {
                findings.questions.push(ImportQuestion::for_column(
                    QuestionCode::TooManyNames,
                    field,
                ));
                entries.clear();
                return Ok(Self::default());
            }
        }
        let (records, ignores_accents) = (&school_names.0, !sheet.is_export());
        let references = Self {
            categories: NameMap::resolve_names(
                connection,
                categories,
                records,
                &answers.categories,
                ignores_accents,
            )
            .await?,
            payment_methods: NameMap::resolve_names(
                connection,
                methods,
                records,
                &answers.payment_methods,
                ignores_accents,
            )
            .await?,
        };
        entries.retain(|entry| {
            let skipped_field = references.find_skipped_field(sheet, entry);
            if let Some(field) = skipped_field {
                findings.skip_row(entry.row_index, SkipReason::MappedToSkip.with_field(field));
            }
            skipped_field.is_none()
        });
        Ok(references)
    }

    fn find_skipped_field(&self, sheet: &Sheet, entry: &Entry) -> Option<ImportField> {
        let is_skipped = |map: &NameMap, key| map.get_choice(&key).action == NameAction::Skip;
        if list_category_keys(sheet, entry).any(|key| is_skipped(&self.categories, key)) {
            return Some(ImportField::Category);
        }
        is_skipped(&self.payment_methods, find_method_key(sheet, entry)?)
            .then_some(ImportField::PaymentMethod)
    }
}

fn count_spellings(
    sheet: &Sheet,
    entries: &[Entry],
) -> (BTreeMap<NameKey, usize>, BTreeMap<NameKey, usize>) {
    let (mut categories, mut methods) = (BTreeMap::new(), BTreeMap::new());
    for entry in entries {
        for key in list_category_keys(sheet, entry) {
            *categories.entry(key).or_default() += 1;
        }
        if let Some(key) = find_method_key(sheet, entry) {
            *methods.entry(key).or_default() += 1;
        }
    }
    (categories, methods)
}

fn find_name(sheet: &Sheet, entry: &Entry, field: ImportField) -> Option<String> {
    let text = sheet.get_text(entry.get_row(sheet), field);
    (!text.is_empty()).then(|| truncate_line(text, MAX_NAME_LENGTH))
}

/// A reversed entry cannot keep the category in its row, which is of the other type.
pub fn get_category_key(sheet: &Sheet, entry: &Entry) -> NameKey {
    let default_name = match entry.r#type {
        TransactionType::Income => "Other Income",
        TransactionType::Expense => "Other",
    };
    let name = find_name(sheet, entry, ImportField::Category).filter(|_| !entry.is_reversed());
    (
        Some(entry.r#type),
        name.unwrap_or_else(|| default_name.to_owned()),
    )
}

/// Also lists the category in a reversed entry's row, because mapping it to Skip skips the row.
fn list_category_keys(sheet: &Sheet, entry: &Entry) -> impl Iterator<Item = NameKey> {
    let stated_name = entry
        .is_reversed()
        .then(|| find_name(sheet, entry, ImportField::Category))
        .flatten();
    let stated_key = stated_name.map(|name| (Some(entry.stated_type), name));
    stated_key
        .into_iter()
        .chain([get_category_key(sheet, entry)])
}

pub fn find_method_key(sheet: &Sheet, entry: &Entry) -> Option<NameKey> {
    find_name(sheet, entry, ImportField::PaymentMethod).map(|name| (None, name))
}
