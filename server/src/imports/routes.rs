use axum::extract::State;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::entries::writes::undo_entries;
use super::models::{CommitImportRequest, ImportKind, ImportRecord, KindParameters};
use super::plan::Plan;
use super::queries;
use super::roster::undo_students;
use crate::error::ApiResult;
use crate::extract::{Json, Path, Query};
use crate::identity::AdminUser;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_imports))
        .routes(routes!(download_import_example))
        .routes(routes!(commit_import))
        .routes(routes!(undo_import))
}

/// Lists the committed imports, including undone ones, newest first.
#[utoipa::path(
    get,
    path = "/imports",
    tag = "imports",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = Vec<ImportRecord>)),
)]
async fn list_imports(
    State(state): State<AppState>,
    _admin: AdminUser,
) -> ApiResult<Json<Vec<ImportRecord>>> {
    Ok(Json(queries::list_imports(&state.get_pool()).await?))
}

/// Downloads a CSV file that shows the columns of an import of `kind`.
#[utoipa::path(
    get,
    path = "/imports/example",
    tag = "imports",
    security(("bearer" = ["admin"])),
    params(KindParameters),
    responses((status = OK, body = String, content_type = "text/csv")),
)]
async fn download_import_example(
    _admin: AdminUser,
    Query(KindParameters { kind }): Query<KindParameters>,
) -> Response {
    let (name, content) = match kind {
        ImportKind::Transactions => ("entries", include_str!("examples/entries.csv")),
        ImportKind::Students => ("students", include_str!("examples/students.csv")),
    };
    let headers = [
        (header::CONTENT_TYPE, "text/csv; charset=utf-8".to_owned()),
        (
            header::CONTENT_DISPOSITION,
            format!("attachment; filename=\"example-{name}.csv\""),
        ),
    ];
    // With a byte order mark, Excel saves the edited file as UTF-8 again.
    (headers, format!("\u{feff}{content}")).into_response()
}

/// Adds the upload's records atomically, after counting duplicates again, and erases the file.
///
/// A repeated request returns the same import. An open question returns 422 `import_has_questions`.
#[utoipa::path(
    post,
    path = "/imports/{id}/commit",
    tag = "imports",
    security(("bearer" = ["admin"])),
    request_body = Option<CommitImportRequest>,
    responses((status = OK, body = ImportRecord)),
)]
async fn commit_import(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
    request: Option<Json<CommitImportRequest>>,
) -> ApiResult<Json<ImportRecord>> {
    let now = state.clock.now();
    let mut db_transaction = queries::begin_exclusive(&state.get_pool()).await?;
    if queries::find_import(&mut db_transaction, id)
        .await?
        .is_none()
    {
        let upload = queries::load_upload(&mut db_transaction, id, now).await?;
        let settings = lock_settings_for_share(&mut db_transaction).await?;
        let plan = Plan::build(&mut db_transaction, upload, settings, now).await?;
        if let Some(expected) = request.and_then(|Json(request)| request.expected_fingerprint) {
            plan.check_fingerprint(&expected)?;
        }
        plan.commit_records(&mut db_transaction, admin.id).await?;
    }
    let import = queries::load_import(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok(Json(import))
}

/// Deletes the import's entries and their corrections, or its students who have no payments.
///
/// A repeated request changes nothing. An entry in a closed period returns 422 `period_closed`.
#[utoipa::path(
    post,
    path = "/imports/{id}/undo",
    tag = "imports",
    security(("bearer" = ["admin"])),
    responses((status = OK, body = ImportRecord)),
)]
async fn undo_import(
    State(state): State<AppState>,
    AdminUser(admin): AdminUser,
    Path(id): Path<Uuid>,
) -> ApiResult<Json<ImportRecord>> {
    let mut db_transaction = queries::begin_exclusive(&state.get_pool()).await?;
    let import = queries::load_import(&mut db_transaction, id).await?;
    if import.undone_at.is_none() {
        let removed_count = match import.kind {
            ImportKind::Transactions => undo_entries(&mut db_transaction, id, admin.id).await?,
            ImportKind::Students => undo_students(&mut db_transaction, id).await?,
        };
        queries::mark_undone(&mut db_transaction, id, admin.id, removed_count).await?;
    }
    let import = queries::load_import(&mut db_transaction, id).await?;
    db_transaction.commit().await?;
    Ok(Json(import))
}
