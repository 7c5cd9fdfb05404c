//! Reads an export's rows in batches, from one snapshot of the database.

use sqlx::{PgPool, PgTransaction};
use tokio::sync::mpsc::Sender;

use super::audit::models::AuditData;
use super::audit::queries::{load_audit_data, load_deletions};
use super::heading::ExportHeading;
use super::models::{ExportBatch, ExportFormat, ExportRequest, ReferenceData};
use super::queries::{list_receipts, load_user_names};
use crate::database::raise_timeouts;
use crate::files::TRANSFER_TIMEOUT;
use crate::ledger::categories::queries::list_categories;
use crate::ledger::pagination::PageRequest;
use crate::ledger::payment_methods::queries::list_payment_methods;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::students::queries::load_student_names;
use crate::ledger::transactions::filter::{FilterParameters, TransactionFilter};
use crate::ledger::transactions::models::TransactionStatus::{Deleted, Draft, Pending, Rejected};
use crate::ledger::transactions::queries::list_transactions;

const BATCH_SIZE: u16 = 1000;

/// Everything that an export holds besides its transactions.
pub struct ExportContext {
    pub references: ReferenceData,
    pub heading: ExportHeading,
    /// Present only for an admin's unfiltered workbook.
    pub audit: Option<AuditData>,
}

pub struct SnapshotReader {
    snapshot: PgTransaction<'static>,
}

impl SnapshotReader {
    pub async fn begin(pool: &PgPool) -> sqlx::Result<Self> {
        let mut snapshot = pool
            .begin_with("BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY")
            .await?;
        raise_timeouts(&mut snapshot, TRANSFER_TIMEOUT).await?;
        Ok(Self { snapshot })
    }

    pub async fn load_context(&mut self, request: &ExportRequest) -> sqlx::Result<ExportContext> {
        let references = self.load_reference_data().await?;
        let heading = ExportHeading::new(request, &references);
        let is_workbook = request.options.format != ExportFormat::Csv;
        let audit = if is_workbook && request.user.is_admin() && !heading.is_filtered() {
            let FilterParameters { from, to, .. } = request.filter_parameters;
            Some(load_audit_data(&mut self.snapshot, &references.settings, from, to).await?)
        } else {
            None
        };
        Ok(ExportContext {
            references,
            heading,
            audit,
        })
    }

    async fn load_reference_data(&mut self) -> sqlx::Result<ReferenceData> {
        let categories = list_categories(&mut *self.snapshot).await?;
        let payment_methods = list_payment_methods(&mut *self.snapshot).await?;
        Ok(ReferenceData {
            settings: load_settings(&mut *self.snapshot).await?,
            categories: categories
                .into_iter()
                .map(|category| (category.id, category))
                .collect(),
            payment_method_names: payment_methods
                .into_iter()
                .map(|method| (method.id, method.name))
                .collect(),
            student_names: load_student_names(&mut self.snapshot).await?,
            user_names: load_user_names(&mut self.snapshot).await?,
        })
    }

    /// Sends the matches of the request's filter and then, for audit sheets, the other statuses.
    pub async fn send_batches(
        mut self,
        request: &ExportRequest,
        has_audit_sheets: bool,
        sender: Sender<ExportBatch>,
    ) -> sqlx::Result<()> {
        let includes_receipts = request.options.format == ExportFormat::Zip;
        self.send_matches(&request.filter, includes_receipts, &sender)
            .await?;
        if has_audit_sheets {
            for status in [Pending, Rejected, Draft, Deleted] {
                let filter = request.filter.clone().with_status(status);
                self.send_matches(&filter, false, &sender).await?;
            }
        }
        Ok(())
    }

    /// Stops early if the receiver is dropped, which means that the writer failed.
    async fn send_matches(
        &mut self,
        filter: &TransactionFilter,
        includes_receipts: bool,
        sender: &Sender<ExportBatch>,
    ) -> sqlx::Result<()> {
        let mut cursor = None;
        loop {
            let request = PageRequest {
                cursor,
                limit: BATCH_SIZE,
            };
            let page = list_transactions(&mut *self.snapshot, filter, request).await?;
            let receipts = if includes_receipts {
                list_receipts(&mut self.snapshot, &page.items).await?
            } else {
                Vec::new()
            };
            let batch = ExportBatch {
                deletions: load_deletions(&mut self.snapshot, &page.items).await?,
                transactions: page.items,
                receipts,
            };
            cursor = page.next_cursor;
            if sender.send(batch).await.is_err() || cursor.is_none() {
                return Ok(());
            }
        }
    }
}
