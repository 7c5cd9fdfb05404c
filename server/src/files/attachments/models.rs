use serde::Deserialize;
use utoipa::{IntoParams, ToSchema};

/// Returns `None` for a media type that is not accepted as a receipt.
pub fn find_file_extension(mime: &str) -> Option<&'static str> {
    match mime {
        "image/jpeg" => Some("jpg"),
        "image/png" => Some("png"),
        "application/pdf" => Some("pdf"),
        _ => None,
    }
}

pub fn build_file_name(stem: &str, mime: &str) -> String {
    let extension = find_file_extension(mime).expect("the attachments table constrains mime");
    format!("{stem}.{extension}")
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct UploadParameters {
    /// Lists the upload in the history even if the transaction has never been submitted.
    #[serde(default)]
    pub is_edit: bool,
}

#[derive(ToSchema)]
#[expect(
    dead_code,
    reason = "describes the multipart body, which is read as a stream"
)]
pub struct AttachmentUpload {
    /// A JPEG, PNG or PDF of at most 10 MiB. Its content determines its type.
    #[schema(value_type = String, format = Binary)]
    file: Vec<u8>,
}
