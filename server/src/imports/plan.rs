//! What an upload would add to the school as it is now.

use std::hash::{DefaultHasher, Hash, Hasher};
use std::sync::Arc;

use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::context::{Findings, ImportContext};
use super::entries::EntriesPlan;
use super::entries::writes::commit_entries;
use super::models::{ImportKind, ImportTotals};
use super::queries::{self, Upload};
use super::questions::ImportQuestion;
use super::reading::file::read_file;
use super::reading::sheet::Sheet;
use super::roster::RosterPlan;
use super::skipped_rows::SkipReason;
use crate::error::{ApiError, ApiResult, Conflict, ErrorCode};
use crate::ledger::settings::models::Settings;
use crate::ledger::transactions::models::TransactionType::{Expense, Income};

#[derive(Hash)]
pub enum Records {
    Entries(EntriesPlan),
    Roster(RosterPlan),
}

pub struct Plan {
    pub id: Uuid,
    pub kind: ImportKind,
    pub context: Arc<ImportContext>,
    pub findings: Findings,
    pub records: Records,
}

impl Plan {
    pub async fn build(
        connection: &mut PgConnection,
        upload: Upload,
        settings: Settings,
        now: DateTime<Utc>,
    ) -> ApiResult<Self> {
        let Upload {
            id,
            kind,
            file_name,
            content,
            answers,
        } = upload;
        let mut answers = answers.0;
        let task = tokio::task::spawn_blocking(move || {
            let file = read_file(&content, kind, answers.sheet_index)?;
            if answers
                .sheet_index
                .replace(file.sheet_index)
                .is_some_and(|index| index != file.sheet_index)
            {
                return Err(ApiError::invalid_value(
                    "sheet_index",
                    "the file has no sheet with sheet_index",
                ));
            }
            let sheet = Sheet::new(file, kind, &answers)?;
            Ok(Arc::new(ImportContext {
                file_name,
                sheet,
                answers,
                today: settings.get_today(now),
                settings,
            }))
        });
        let context = task.await.map_err(ApiError::internal)??;
        let (records, mut findings) = match kind {
            ImportKind::Transactions => {
                let (plan, findings) = EntriesPlan::build(connection, &context).await?;
                (Records::Entries(plan), findings)
            }
            ImportKind::Students => {
                let (plan, findings) = RosterPlan::build(connection, &context).await?;
                (Records::Roster(plan), findings)
            }
        };
        for row in context.sheet.list_title_rows() {
            findings.skip_row(row.index, SkipReason::Heading);
        }
        Ok(Self {
            id,
            kind,
            context,
            findings,
            records,
        })
    }

    pub fn compute_totals(&self) -> ImportTotals {
        let (row_count, income_minor, expense_minor) = match &self.records {
            Records::Entries(plan) => (
                plan.count_entries(),
                plan.sum_amounts(Income),
                plan.sum_amounts(Expense),
            ),
            Records::Roster(plan) => (plan.count_students(), 0, 0),
        };
        let causes = self.findings.skipped_rows.values();
        let duplicate_count = causes
            .filter(|cause| cause.reason == SkipReason::Duplicate)
            .count();
        ImportTotals {
            row_count: row_count as i64,
            duplicate_count: duplicate_count as i64,
            skipped_count: (self.findings.skipped_rows.len() - duplicate_count) as i64,
            income_minor,
            expense_minor,
        }
    }

    /// The file is constant, so its sheet and columns stand for the texts of the records.
    pub fn compute_fingerprint(&self) -> String {
        let ImportContext {
            sheet,
            answers,
            settings,
            ..
        } = &*self.context;
        let mut hasher = DefaultHasher::new();
        (&self.records, sheet.file.sheet_index, &sheet.columns).hash(&mut hasher);
        (answers.default_payment_method_id, &settings.currency).hash(&mut hasher);
        format!("{:016x}", hasher.finish())
    }

    pub fn check_fingerprint(&self, expected_fingerprint: &str) -> ApiResult<()> {
        let fingerprint = self.compute_fingerprint();
        if fingerprint == expected_fingerprint {
            return Ok(());
        }
        Err(ApiError::StaleState(Conflict {
            field: "fingerprint".to_owned(),
            current_value: fingerprint.into(),
            changed_by_name: None,
        }))
    }

    /// Writes the records and erases the upload. The caller holds `lock_settings_for_share`.
    pub async fn commit_records(
        self,
        connection: &mut PgConnection,
        admin_id: Uuid,
    ) -> ApiResult<()> {
        if self.findings.questions.iter().any(ImportQuestion::is_open) {
            let message = "every element of questions must be answered before the commit";
            return Err(ApiError::validation(
                ErrorCode::ImportHasQuestions,
                "questions",
                message,
            ));
        }
        queries::insert_import(connection, &self, admin_id).await?;
        queries::delete_upload(&mut *connection, self.id).await?;
        match self.records {
            Records::Entries(plan) => {
                commit_entries(connection, &self.context, plan, self.id, admin_id).await
            }
            Records::Roster(plan) => {
                plan.commit_students(connection, &self.context, self.id)
                    .await
            }
        }
    }
}
