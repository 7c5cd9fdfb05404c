//! The routes of an upload that is not committed yet.

use axum::extract::{DefaultBodyLimit, Request, State};
use axum::http::StatusCode;
use chrono::TimeDelta;
use percent_encoding::percent_decode_str;
use sqlx::PgConnection;
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::answers::ImportAnswers;
use super::models::{ImportKind, ImportPreview, ImportUpload, KindParameters};
use super::plan::Plan;
use super::preview;
use super::queries::{self, Upload};
use super::reading::file::check_file;
use super::skipped_rows::{SkippedRow, SkippedRowParameters, format_excerpt};
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path, Query};
use crate::files::multipart::{MAX_BODY_BYTES, check_file_size, open_file_field, seek_file_field};
use crate::identity::AdminUser;
use crate::ledger::settings::queries::load_settings;
use crate::state::AppState;

const UPLOAD_LIFETIME: TimeDelta = TimeDelta::days(1);
const SKIPPED_ROW_PAGE_SIZE: usize = 1000;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload_import))
        .layer(DefaultBodyLimit::max(MAX_BODY_BYTES))
        .routes(routes!(answer_import, discard_import))
        .routes(routes!(list_skipped_rows))
}

/// Reads a file and previews its import. The file is kept for a day, or until its commit.
#[utoipa::path(
    post,
    path = "/imports",
    tag = "imports",
    security(("bearer" = ["admin"])),
    params(KindParameters),
    request_body(content = ImportUpload, content_type = "multipart/form-data"),
    responses((status = CREATED, body = ImportPreview)),
)]
async fn upload_import(
    State(state): State<AppState>,
    _admin: AdminUser,
    Query(KindParameters { kind }): Query<KindParameters>,
    request: Request,
) -> ApiResult<(StatusCode, Json<ImportPreview>)> {
    let upload = receive_upload(request, kind).await?;
    let task = tokio::task::spawn_blocking(move || check_file(&upload.content).map(|()| upload));
    let upload = task.await.map_err(ApiError::internal)??;

    let mut db_transaction = queries::begin_exclusive(&state.get_pool()).await?;
    let content = upload.content.clone();
    let plan = build_plan(&state, &mut db_transaction, upload).await?;
    let expires_at = state.clock.now() + UPLOAD_LIFETIME;
    queries::insert_upload(&mut db_transaction, &plan, &content, expires_at).await?;
    let preview = preview::build_preview(plan);
    db_transaction.commit().await?;
    Ok((StatusCode::CREATED, Json(preview)))
}

/// Adds answers and previews the import again. An empty object only refreshes the preview.
#[utoipa::path(
    patch,
    path = "/imports/{id}",
    tag = "imports",
    security(("bearer" = ["admin"])),
    request_body = ImportAnswers,
    responses((status = OK, body = ImportPreview)),
)]
async fn answer_import(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
    Json(answers): Json<ImportAnswers>,
) -> ApiResult<Json<ImportPreview>> {
    answers.check_values()?;
    let mut db_transaction = queries::begin_exclusive(&state.get_pool()).await?;
    let mut upload = queries::load_upload(&mut db_transaction, id, state.clock.now()).await?;
    upload.answers.0 = upload.answers.0.merge(answers);
    let plan = build_plan(&state, &mut db_transaction, upload).await?;
    queries::save_answers(&mut db_transaction, id, &plan.context.answers).await?;
    let preview = preview::build_preview(plan);
    db_transaction.commit().await?;
    Ok(Json(preview))
}

/// Erases an uploaded file. A committed import is not affected.
#[utoipa::path(
    delete,
    path = "/imports/{id}",
    tag = "imports",
    security(("bearer" = ["admin"])),
    responses((status = NO_CONTENT)),
)]
async fn discard_import(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    queries::delete_upload(&state.get_pool(), id).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Lists up to 1,000 of the rows that an upload leaves out for `reason`, in the file's order.
#[utoipa::path(
    get,
    path = "/imports/{id}/skipped-rows",
    tag = "imports",
    security(("bearer" = ["admin"])),
    params(SkippedRowParameters),
    responses((status = OK, body = Vec<SkippedRow>)),
)]
async fn list_skipped_rows(
    State(state): State<AppState>,
    _admin: AdminUser,
    Path(id): Path<Uuid>,
    Query(parameters): Query<SkippedRowParameters>,
) -> ApiResult<Json<Vec<SkippedRow>>> {
    let mut db_transaction = queries::begin_exclusive(&state.get_pool()).await?;
    let upload = queries::load_upload(&mut db_transaction, id, state.clock.now()).await?;
    let plan = build_plan(&state, &mut db_transaction, upload).await?;
    let rows = preview::list_skipped_rows(
        &plan,
        parameters.reason,
        parameters.after_row_number.unwrap_or(0),
    );
    Ok(Json(rows.take(SKIPPED_ROW_PAGE_SIZE).collect()))
}

async fn receive_upload(request: Request, kind: ImportKind) -> ApiResult<Upload> {
    let mut multipart = seek_file_field(request).await?;
    let field = open_file_field(&mut multipart).await?;
    // React Native percent-encodes the name.
    let decoded_name =
        percent_decode_str(field.file_name().unwrap_or_default()).decode_utf8_lossy();
    let file_name = format_excerpt(&decoded_name.replace(char::is_control, " "));
    let content = field.bytes().await?;
    check_file_size(content.len())?;
    Ok(Upload {
        id: Uuid::new_v4(),
        kind,
        file_name,
        content,
        answers: Default::default(),
    })
}

async fn build_plan(
    state: &AppState,
    connection: &mut PgConnection,
    upload: Upload,
) -> ApiResult<Plan> {
    let settings = load_settings(&mut *connection).await?;
    Plan::build(connection, upload, settings, state.clock.now()).await
}
