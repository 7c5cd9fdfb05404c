use chrono::{DateTime, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::filter::can_access_transaction;
use super::models::TransactionDetail;
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::identity::{CurrentUser, Role};
use crate::ledger::corrections::queries::load_correction_links;
use crate::ledger::students::queries::list_students;

/// Loads a transaction as `user` may see it. For staff, another user's id is `NotFound`.
pub async fn load_transaction_detail(
    connection: &mut PgConnection,
    user: &CurrentUser,
    id: Uuid,
    now: DateTime<Utc>,
) -> ApiResult<TransactionDetail> {
    let transaction = queries::find_transaction(connection, id)
        .await?
        .filter(|transaction| can_access_transaction(user, transaction.created_by))
        .ok_or(ApiError::NotFound)?;
    let status_events = queries::list_status_events(connection, id).await?;
    let attachments = match transaction.attachment_count {
        0 => Vec::new(),
        _ => queries::list_attachments(connection, id).await?,
    };
    let possible_duplicate = match user.role {
        Role::Admin => queries::find_possible_duplicates(connection, &[id])
            .await?
            .remove(&id),
        Role::Staff => None,
    };
    let student_ids = transaction.values.list_student_ids();
    Ok(TransactionDetail {
        students: list_students(connection, user, Some(&student_ids), now).await?,
        correction_links: load_correction_links(connection, id).await?,
        transaction,
        attachments,
        status_events,
        possible_duplicate,
    })
}
