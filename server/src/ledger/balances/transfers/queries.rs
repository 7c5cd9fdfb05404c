use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{CreateTransferRequest, Transfer};
use crate::error::{ApiError, ApiResult};

/// Returns the transfers `ids`, oldest first.
pub async fn list_transfers(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Transfer>> {
    sqlx::query_as!(
        Transfer,
        r#"WITH accounts AS (
            SELECT money_accounts.id, coalesce(name, display_name) AS name
            FROM money_accounts LEFT JOIN users ON users.id = user_id
        )
        SELECT id, client_id, from_account_id, to_account_id, amount_minor, currency, date, note,
            created_at, deleted_at,
            (SELECT name FROM accounts WHERE id = from_account_id) AS "from_account_name!",
            (SELECT name FROM accounts WHERE id = to_account_id) AS "to_account_name!",
            (SELECT exponent FROM currencies WHERE code = currency) AS "currency_exponent!",
            (SELECT display_name FROM users WHERE id = created_by) AS "created_by_name!",
            (SELECT display_name FROM users WHERE id = deleted_by) AS deleted_by_name
        FROM transfers
        WHERE id = ANY($1)
        ORDER BY date, created_at"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns the transfers dated `from` through `to`, oldest first, in every currency and including
/// deleted ones. `None` leaves that end of the range open.
pub async fn list_transfers_in_range(
    connection: &mut PgConnection,
    from: Option<NaiveDate>,
    to: Option<NaiveDate>,
) -> sqlx::Result<Vec<Transfer>> {
    let ids = sqlx::query_scalar!(
        "SELECT id FROM transfers
        WHERE date BETWEEN coalesce($1::date, '-infinity') AND coalesce($2::date, 'infinity')",
        from,
        to,
    )
    .fetch_all(&mut *connection)
    .await?;
    list_transfers(connection, &ids).await
}

pub async fn load_transfer(connection: &mut PgConnection, id: Uuid) -> ApiResult<Transfer> {
    let mut transfers = list_transfers(connection, &[id]).await?;
    transfers.pop().ok_or(ApiError::NotFound)
}

pub async fn find_id_by_client_id(
    connection: &mut PgConnection,
    created_by: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM transfers WHERE created_by = $1 AND client_id = $2",
        created_by,
        client_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_transfer(
    connection: &mut PgConnection,
    created_by: Uuid,
    currency: &str,
    request: &CreateTransferRequest,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO transfers (
            created_by, currency, client_id, from_account_id, to_account_id, amount_minor, date, note
        )
        VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
        RETURNING id",
        created_by,
        currency,
        request.client_id,
        request.from_account_id,
        request.to_account_id,
        request.amount_minor,
        request.date,
        request.note,
    )
    .fetch_one(connection)
    .await
}

pub async fn mark_deleted(
    connection: &mut PgConnection,
    id: Uuid,
    deleted_by: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE transfers SET deleted_by = $2, deleted_at = clock_timestamp() WHERE id = $1",
        id,
        deleted_by,
    )
    .execute(connection)
    .await?;
    Ok(())
}
