//! Reads an export's rows in batches, from one snapshot of the database.

use sqlx::{PgPool, PgTransaction};
use tokio::sync::mpsc::Sender;

use super::models::{ExportBatch, ExportFormat, ReferenceData};
use super::queries::{list_receipts, load_user_names};
use crate::database::raise_timeouts;
use crate::files::TRANSFER_TIMEOUT;
use crate::ledger::categories::queries::list_categories;
use crate::ledger::pagination::PageRequest;
use crate::ledger::payment_methods::queries::list_payment_methods;
use crate::ledger::settings::queries::load_settings;
use crate::ledger::students::queries::load_student_names;
use crate::ledger::transactions::filter::TransactionFilter;
use crate::ledger::transactions::queries::list_transactions;

const BATCH_SIZE: u16 = 1000;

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

    pub async fn load_reference_data(&mut self) -> sqlx::Result<ReferenceData> {
        let categories = list_categories(&mut *self.snapshot).await?;
        let payment_methods = list_payment_methods(&mut *self.snapshot).await?;
        Ok(ReferenceData {
            school_name: load_settings(&mut *self.snapshot).await?.school_name,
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

    /// Stops early if the receiver is dropped, which means that the writer failed.
    pub async fn send_batches(
        mut self,
        filter: &TransactionFilter,
        format: ExportFormat,
        sender: Sender<ExportBatch>,
    ) -> sqlx::Result<()> {
        let mut cursor = None;
        loop {
            let request = PageRequest {
                cursor,
                limit: BATCH_SIZE,
            };
            let page = list_transactions(&mut *self.snapshot, filter, request).await?;
            let receipts = match format {
                ExportFormat::Zip => list_receipts(&mut self.snapshot, &page.items).await?,
                ExportFormat::Csv | ExportFormat::Xlsx => Vec::new(),
            };
            let batch = ExportBatch {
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
