//! The daily sweep, which is the only code that removes a receipt's file.

use chrono::TimeDelta;

use super::queries;
use crate::database::raise_timeouts;
use crate::error::ApiResult;
use crate::files::TRANSFER_TIMEOUT;
use crate::files::storage::{MediaStorage, run_blocking};
use crate::state::AppState;

/// A backup copies the files after its dump, so they must outlive their last reference.
const RETENTION_PERIOD: TimeDelta = TimeDelta::weeks(1);

/// Removes the files that no attachment has referenced for `RETENTION_PERIOD`.
///
/// The period starts when a sweep first finds a file unreferenced, whatever the cause: a removed
/// attachment, an upload that was never committed, or the restoration of an older dump.
pub async fn sweep_media(state: &AppState) -> ApiResult<()> {
    let storage = MediaStorage::new(&state.config.media_directory);
    let stored_ids = run_blocking({
        let storage = storage.clone();
        move || storage.list_receipt_ids()
    })
    .await?;

    let now = state.clock.now();
    let mut db_transaction = state.get_pool().begin().await?;
    raise_timeouts(&mut db_transaction, TRANSFER_TIMEOUT).await?;
    queries::update_unreferenced_media(&mut db_transaction, &stored_ids, now).await?;
    let expired_ids =
        queries::list_unreferenced_media(&mut db_transaction, now - RETENTION_PERIOD).await?;
    db_transaction.commit().await?;

    run_blocking(move || {
        for media_public_id in expired_ids {
            storage.remove_receipt(media_public_id)?;
        }
        storage.remove_old_temporary_files()
    })
    .await
}
