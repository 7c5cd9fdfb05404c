use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

/// The other transaction of a correction.
#[derive(Serialize, ToSchema)]
pub struct LinkedTransaction {
    pub id: Uuid,
    pub client_id: Uuid,
    pub number: i32,
}

#[derive(Default, Serialize, ToSchema)]
pub struct CorrectionLinks {
    /// The deleted transaction that this one corrects.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub replaces: Option<LinkedTransaction>,
    /// The transaction that corrects this one.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub replaced_by: Option<LinkedTransaction>,
}
