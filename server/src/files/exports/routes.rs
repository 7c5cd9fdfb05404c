use std::fs::File;
use std::io::Seek;
use std::iter;

use axum::extract::State;
use axum::response::Response;
use tokio::sync::{Semaphore, mpsc};
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::archive::write_archive;
use super::csv_file::write_csv;
use super::models::{ExportBatch, ExportFormat, ExportParameters, ReferenceData};
use super::reader::SnapshotReader;
use super::workbook::WorkbookWriter;
use crate::error::{ApiError, ApiResult};
use crate::extract::Query;
use crate::files::download::build_download_response;
use crate::files::storage::MediaStorage;
use crate::identity::CurrentUser;
use crate::ledger::transactions::filter::{FilterParameters, TransactionFilter};
use crate::ledger::transactions::models::TransactionStatus;
use crate::state::AppState;

/// Limits concurrent exports, which bounds their memory, threads and connections.
static EXPORT_PERMITS: Semaphore = Semaphore::const_new(2);

/// utoipa does not collect the schemas of query parameters.
#[derive(OpenApi)]
#[openapi(components(schemas(ExportFormat)))]
struct ExportSchemas;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::with_openapi(ExportSchemas::openapi()).routes(routes!(export_transactions))
}

/// Exports the transactions that the list would return. `status` defaults to `approved`.
#[utoipa::path(
    get,
    path = "/exports/transactions",
    tag = "exports",
    params(ExportParameters, FilterParameters),
    responses((
        status = OK,
        description = "The file",
        content(
            ("text/csv"),
            ("application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"),
            ("application/zip"),
        ),
    )),
)]
async fn export_transactions(
    State(state): State<AppState>,
    user: CurrentUser,
    Query(ExportParameters { format }): Query<ExportParameters>,
    Query(mut parameters): Query<FilterParameters>,
) -> ApiResult<Response> {
    parameters.status.get_or_insert(TransactionStatus::Approved);
    let filter = TransactionFilter::parse(&user, parameters)?;
    // The file is complete before the response starts, so a failure cannot truncate the export.
    let file = create_export_file(&state, &filter, format).await?;
    let file_name = format!("entries.{}", format.get_file_extension());
    build_download_response(file.into(), format.get_mime(), &file_name).await
}

/// Reads the next batch from the database while a blocking thread writes the previous one.
async fn create_export_file(
    state: &AppState,
    filter: &TransactionFilter,
    format: ExportFormat,
) -> ApiResult<File> {
    let permit = EXPORT_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let storage = MediaStorage::new(&state.config.media_directory);
    let mut reader = SnapshotReader::begin(&state.pool).await?;
    let references = reader.load_reference_data().await?;

    let (sender, mut receiver) = mpsc::channel(1);
    let writer = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        let batches = iter::from_fn(|| receiver.blocking_recv());
        write_export_file(format, &storage, &references, batches)
    });
    reader.send_batches(filter, format, sender).await?;
    writer.await.map_err(ApiError::internal)?
}

/// Returns an unnamed file, which the operating system removes once it is closed.
fn write_export_file(
    format: ExportFormat,
    storage: &MediaStorage,
    references: &ReferenceData,
    batches: impl Iterator<Item = ExportBatch>,
) -> ApiResult<File> {
    let directory = storage
        .create_temporary_directory()
        .map_err(ApiError::StorageUnavailable)?;
    let mut file = tempfile::tempfile_in(directory).map_err(ApiError::StorageUnavailable)?;
    match format {
        ExportFormat::Csv => {
            write_csv(&file, references, batches).map_err(ApiError::StorageUnavailable)?
        }
        ExportFormat::Xlsx => {
            let mut workbook = WorkbookWriter::new(references, directory)?;
            for batch in batches {
                workbook.add_transactions(&batch.transactions)?;
            }
            workbook.write_to(&file)?;
        }
        ExportFormat::Zip => {
            let workbook = WorkbookWriter::new(references, directory)?;
            write_archive(&file, storage, workbook, batches)?;
        }
    }
    file.rewind().map_err(ApiError::StorageUnavailable)?;
    Ok(file)
}
