use serde::Deserialize;
use utoipa::IntoParams;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult};
use crate::live::MAX_NAMED_RECORD_COUNT;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct LookupParameters {
    /// 1 to 100 ids, separated by commas.
    ids: String,
}

impl LookupParameters {
    pub fn parse_ids(&self) -> ApiResult<Vec<Uuid>> {
        let ids: Result<Vec<Uuid>, _> = self.ids.split(',').map(Uuid::parse_str).collect();
        ids.ok()
            .filter(|ids| ids.len() <= MAX_NAMED_RECORD_COUNT)
            .ok_or_else(|| {
                let message =
                    format!("ids must be 1 to {MAX_NAMED_RECORD_COUNT} comma-separated UUIDs");
                ApiError::invalid_value("ids", message)
            })
    }
}
