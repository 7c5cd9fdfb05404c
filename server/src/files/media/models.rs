use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MediaSize {
    Thumbnail,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct MediaQuery {
    /// `thumbnail` returns a JPEG of at most 320 by 320 pixels. It fails with 415 for a PDF, and
    /// for an image that is corrupt or too large to decode.
    #[param(inline)]
    pub size: Option<MediaSize>,
}

pub struct MediaRecord {
    pub media_public_id: Uuid,
    pub mime: String,
    pub bytes: i32,
    pub transaction_number: i32,
    pub created_by: Uuid,
}
