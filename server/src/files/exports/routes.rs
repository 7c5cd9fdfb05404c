use std::io::Seek;
use std::iter;

use axum::extract::State;
use axum::response::{IntoResponse, Response};
use tokio::sync::{Semaphore, mpsc};
use utoipa::OpenApi;
use utoipa_axum::{router::OpenApiRouter, routes};

use super::archive::write_archive;
use super::csv_file::write_csv;
use super::missing_receipts;
use super::models::{
    CsvDialect, ExportBatch, ExportFile, ExportFormat, ExportParameters, ExportRequest,
};
use super::reader::{ExportContext, SnapshotReader};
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
#[openapi(components(schemas(ExportFormat, CsvDialect)))]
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
        headers(
            ("Missing-Receipt-Transaction-Count" = u32, description = "Present if an archive omits receipts: how many transactions are affected"),
            ("Missing-Receipt-Transaction-Numbers" = String, description = "The lowest 10 numbers of those transactions, separated by commas"),
        ),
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
    Query(options): Query<ExportParameters>,
    Query(mut parameters): Query<FilterParameters>,
) -> ApiResult<Response> {
    parameters.status.get_or_insert(TransactionStatus::Approved);
    let request = ExportRequest {
        user,
        options,
        filter: TransactionFilter::parse(&state.get_pool(), &user, parameters.clone()).await?,
        filter_parameters: parameters,
        now: state.clock.now(),
    };
    // The file is complete before the response starts, so a failure cannot truncate the export.
    let export = create_export_file(&state, &request).await?;
    let format = options.format;
    let suffix = if export.is_filtered { "-filtered" } else { "" };
    let file_name = format!("entries{suffix}.{}", format.get_file_extension());
    let response =
        build_download_response(export.file.into(), format.get_mime(), &file_name).await?;
    let headers = missing_receipts::build_headers(&export.missing_receipts);
    Ok((headers, response).into_response())
}

/// Reads the next batch from the database while a blocking thread writes the previous one.
async fn create_export_file(state: &AppState, request: &ExportRequest) -> ApiResult<ExportFile> {
    let permit = EXPORT_PERMITS.acquire().await.map_err(ApiError::internal)?;
    let storage = MediaStorage::new(&state.config.media_directory);
    let mut reader = SnapshotReader::begin(&state.get_pool()).await?;
    let context = reader.load_context(request).await?;
    let (options, has_audit_sheets) = (request.options, context.audit.is_some());

    let (sender, mut receiver) = mpsc::channel(1);
    let writer = tokio::task::spawn_blocking(move || {
        let _permit = permit;
        let batches = iter::from_fn(|| receiver.blocking_recv());
        write_export_file(options, &storage, &context, batches)
    });
    reader
        .send_batches(request, has_audit_sheets, sender)
        .await?;
    writer.await.map_err(ApiError::internal)?
}

fn write_export_file(
    options: ExportParameters,
    storage: &MediaStorage,
    context: &ExportContext,
    batches: impl Iterator<Item = ExportBatch>,
) -> ApiResult<ExportFile> {
    let directory = storage
        .create_temporary_directory()
        .map_err(ApiError::StorageUnavailable)?;
    let mut file = tempfile::tempfile_in(directory).map_err(ApiError::StorageUnavailable)?;
    let mut missing_receipts = Vec::new();
    match options.format {
        ExportFormat::Csv => write_csv(&file, options.csv_dialect, &context.references, batches)
            .map_err(ApiError::StorageUnavailable)?,
        ExportFormat::Xlsx => {
            let mut workbook = WorkbookWriter::new(context, options.format, directory)?;
            for batch in batches {
                workbook.add_batch(&batch)?;
            }
            workbook.write_to(&file, &[])?;
        }
        ExportFormat::Zip => {
            let workbook = WorkbookWriter::new(context, options.format, directory)?;
            missing_receipts = write_archive(&file, storage, workbook, batches)?;
        }
    }
    file.rewind().map_err(ApiError::StorageUnavailable)?;
    Ok(ExportFile {
        file,
        is_filtered: context.heading.is_filtered(),
        missing_receipts,
    })
}
