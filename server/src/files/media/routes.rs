use std::fs::File;

use axum::extract::State;
use axum::http::header;
use axum::response::{IntoResponse, Response};
use utoipa_axum::{router::OpenApiRouter, routes};
use uuid::Uuid;

use super::models::{MediaQuery, MediaRecord, MediaSize};
use super::queries;
use super::thumbnail::load_thumbnail;
use super::verification::verify_receipt;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Path, Query};
use crate::files::attachments::models::build_file_name;
use crate::files::download::build_download_response;
use crate::files::storage::{MediaStorage, run_blocking};
use crate::identity::CurrentUser;
use crate::state::AppState;

pub fn build_router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(download_media))
}

/// Downloads an attachment's file, as its transaction's creator or an admin.
///
/// Fails with 410 `receipt_missing` if the file is absent or has the wrong size.
#[utoipa::path(
    get,
    path = "/media/{media_public_id}",
    tag = "attachments",
    params(MediaQuery),
    responses((status = OK, description = "The file", content(("image/jpeg"), ("image/png"), ("application/pdf")))),
)]
async fn download_media(
    State(state): State<AppState>,
    user: CurrentUser,
    Path(media_public_id): Path<Uuid>,
    Query(query): Query<MediaQuery>,
) -> ApiResult<Response> {
    let media = queries::find_media(&state.get_pool(), &user, media_public_id)
        .await?
        .ok_or(ApiError::NotFound)?;
    let storage = MediaStorage::new(&state.config.media_directory);
    let file = open_receipt(storage.clone(), &media).await?;
    match query.size {
        Some(MediaSize::Thumbnail) => {
            let thumbnail = load_thumbnail(storage, media_public_id, file, &media.mime).await?;
            Ok(([(header::CONTENT_TYPE, "image/jpeg")], thumbnail).into_response())
        }
        None => {
            let file_name = build_file_name("receipt", &media.mime);
            build_download_response(file.into(), &media.mime, &file_name).await
        }
    }
}

async fn open_receipt(storage: MediaStorage, media: &MediaRecord) -> ApiResult<File> {
    let &MediaRecord {
        transaction_number,
        media_public_id,
        bytes,
        ..
    } = media;
    let file = run_blocking(move || {
        if !verify_receipt(&storage, transaction_number, media_public_id, bytes)? {
            return Ok(None);
        }
        File::open(storage.get_receipt_path(media_public_id)).map(Some)
    });
    file.await?.ok_or(ApiError::ReceiptMissing)
}
