use chrono::{DateTime, Utc};
use sqlx::{Connection, PgConnection};
use uuid::Uuid;

use super::models::TransactionStatus;
use super::queries::{self, NewTransaction};
use super::transitions::get_initial_status;
use super::validation::validate_creation;
use super::values::CreateTransactionRequest;
use crate::error::ApiResult;
use crate::identity::CurrentUser;
use crate::ledger::settings::queries::lock_settings_for_share;
use crate::ledger::students::changes::publish_balances;
use crate::live::{self, Change, RecordVersion};

pub enum Creation {
    Inserted(Uuid),
    Replayed(Uuid),
}

/// Creates the transaction unless `user` already has one with the request's `client_id`.
///
/// A replay is recognized before validation, because the rules can change after the first request.
pub async fn create_or_replay(
    connection: &mut PgConnection,
    user: &CurrentUser,
    request: CreateTransactionRequest,
    now: DateTime<Utc>,
) -> ApiResult<Creation> {
    let client_id = request.client_id;
    if let Some(id) = queries::find_id_by_client_id(connection, user.id, client_id).await? {
        return Ok(Creation::Replayed(id));
    }
    if let Some(id) = validate_and_insert(connection, user, request, now).await? {
        return Ok(Creation::Inserted(id));
    }
    // A concurrent duplicate committed between the lookup and the insertion.
    let id = queries::find_id_by_client_id(connection, user.id, client_id).await?;
    Ok(Creation::Replayed(id.ok_or(sqlx::Error::RowNotFound)?))
}

async fn validate_and_insert(
    connection: &mut PgConnection,
    user: &CurrentUser,
    request: CreateTransactionRequest,
    now: DateTime<Utc>,
) -> ApiResult<Option<Uuid>> {
    let client_id = request.client_id;
    let status = get_initial_status(user.role, request.is_draft);
    let mut db_transaction = connection.begin().await?;
    let settings = lock_settings_for_share(&mut db_transaction).await?;
    let values = validate_creation(&mut db_transaction, &settings, request, now).await?;
    if status == TransactionStatus::Approved {
        settings.check_period_is_open(values.date)?;
    }

    // Every write locks students before the transaction counter.
    publish_balances(&mut db_transaction, &values.list_student_ids()).await?;
    let transaction = NewTransaction {
        created_by: user.id,
        client_id,
        status,
        currency: settings.currency,
        currency_exponent: settings.currency_exponent,
        values,
    };
    let Some(id) = queries::insert_transaction(&mut db_transaction, &transaction).await? else {
        db_transaction.rollback().await?;
        return Ok(None);
    };
    let change = Change::from_transactions(user.id, vec![RecordVersion { id, version: 1 }]);
    live::notify(&mut db_transaction, change).await?;
    db_transaction.commit().await?;
    Ok(Some(id))
}
