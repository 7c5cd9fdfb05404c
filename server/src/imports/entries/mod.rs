//! Imports of entries.

mod dates;
mod direction;
mod duplicates;
mod names;
mod queries;
mod references;
mod rows;
pub mod writes;

use std::collections::BTreeMap;
use std::hash::{Hash, Hasher};
use std::sync::Arc;

use chrono::NaiveDate;
use sqlx::PgConnection;

use self::references::{References, SchoolNames, find_method_key};
use super::answers::ImportDirection;
use super::context::{Findings, ImportContext};
use super::models::{EntriesSummary, ImportMonth};
use super::questions::{ImportQuestion, QuestionCode};
use super::reading::sheet::Sheet;
use super::reading::table::Row;
use crate::error::{ApiError, ApiResult};
use crate::ledger::month::Month;
use crate::ledger::transactions::models::TransactionType;

/// Bounds the descriptions that one statement carries.
const BATCH_ROW_COUNT: usize = 5000;

/// The date, type and amount by which duplicates are found.
type EntryKey = (NaiveDate, TransactionType, i64);

/// An entry's texts stay in its row of the sheet.
#[derive(Clone, Copy, Hash)]
struct Entry {
    row_index: usize,
    date: NaiveDate,
    /// The type that the row's column or code states.
    stated_type: TransactionType,
    r#type: TransactionType,
    /// Positive.
    amount_minor: i64,
}

impl Entry {
    fn get_row<'a>(&self, sheet: &'a Sheet) -> Row<'a> {
        sheet.file.table.get_row(self.row_index)
    }

    fn get_key(&self) -> EntryKey {
        (self.date, self.r#type, self.amount_minor)
    }

    /// Whether the amount's sign made the entry the opposite type, as for a refund.
    fn is_reversed(&self) -> bool {
        self.r#type != self.stated_type
    }
}

pub struct EntriesPlan {
    entries: Vec<Entry>,
    references: References,
    direction: Option<ImportDirection>,
}

impl EntriesPlan {
    pub async fn build(
        connection: &mut PgConnection,
        context: &Arc<ImportContext>,
    ) -> ApiResult<(Self, Findings)> {
        let school_names = SchoolNames::load(connection).await?;
        school_names.check_answers(&context.answers)?;
        let expense_categories = school_names.fold_expense_categories();
        let task_context = Arc::clone(context);
        let task = tokio::task::spawn_blocking(move || {
            let mut findings = Findings::default();
            let rows = rows::parse_rows(&task_context, &mut findings);
            let (entries, direction) =
                direction::assign_types(&task_context, &rows, &expense_categories, &mut findings);
            (entries, direction, findings)
        });
        let (mut entries, direction, mut findings) = task.await.map_err(ApiError::internal)?;

        let references = References::resolve_entries(
            connection,
            context,
            &school_names,
            &mut entries,
            &mut findings,
        )
        .await?;
        duplicates::remove_duplicates(connection, context, &mut entries, &mut findings).await?;
        findings
            .questions
            .extend(build_payment_method_question(context, &entries));
        Ok((
            Self {
                entries,
                references,
                direction,
            },
            findings,
        ))
    }

    pub fn count_entries(&self) -> usize {
        self.entries.len()
    }

    pub fn sum_amounts(&self, entry_type: TransactionType) -> i64 {
        let entries = self
            .entries
            .iter()
            .filter(|entry| entry.r#type == entry_type);
        entries.map(|entry| entry.amount_minor).sum()
    }

    pub fn build_summary(&self) -> EntriesSummary {
        let mut months = BTreeMap::new();
        for entry in &self.entries {
            let month = Month::from_date(entry.date);
            let totals = months.entry(month).or_insert(ImportMonth {
                month,
                row_count: 0,
                income_minor: 0,
                expense_minor: 0,
            });
            totals.row_count += 1;
            match entry.r#type {
                TransactionType::Income => totals.income_minor += entry.amount_minor,
                TransactionType::Expense => totals.expense_minor += entry.amount_minor,
            }
        }
        let dates = self.entries.iter().map(|entry| entry.date);
        EntriesSummary {
            direction: self.direction,
            first_date: dates.clone().min(),
            last_date: dates.max(),
            months: months.into_values().collect(),
            categories: self.references.categories.list_names(),
            payment_methods: self.references.payment_methods.list_names(),
        }
    }
}

impl Hash for EntriesPlan {
    fn hash<H: Hasher>(&self, hasher: &mut H) {
        self.entries.hash(hasher);
        let References {
            categories,
            payment_methods,
        } = &self.references;
        for name in categories.names.iter().chain(&payment_methods.names) {
            name.choice.hash(hasher);
        }
    }
}

fn build_payment_method_question(
    context: &ImportContext,
    entries: &[Entry],
) -> Option<ImportQuestion> {
    let row_count = entries
        .iter()
        .filter(|entry| find_method_key(&context.sheet, entry).is_none())
        .count();
    let answer = context.answers.default_payment_method_id;
    (row_count > 0).then(|| {
        ImportQuestion::new(QuestionCode::DefaultPaymentMethodId, answer).with_row_count(row_count)
    })
}
