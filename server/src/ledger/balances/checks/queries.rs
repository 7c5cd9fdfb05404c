use std::collections::HashMap;

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{
    BalanceCheck, BalanceCheckDetail, CreateBalanceCheckRequest, DifferenceStatus,
};
use crate::error::{ApiError, ApiResult};
use crate::ledger::balances::lines::queries::list_latest_transactions;
use crate::ledger::transactions::models::TransactionStatus;

pub async fn list_checks(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<BalanceCheck>> {
    sqlx::query_as!(
        BalanceCheck,
        r#"SELECT id, money_account_id, date, actual_minor, expected_minor, currency,
            created_at, actual_minor - expected_minor AS "difference_minor!",
            (SELECT exponent FROM currencies WHERE code = currency) AS "currency_exponent!",
            (SELECT display_name FROM users WHERE id = created_by) AS "created_by_name!",
            (
                WITH RECURSIVE correction_chain (id) AS (
                    SELECT balance_checks.transaction_id
                    UNION ALL
                    SELECT replacement_id
                    FROM corrections JOIN correction_chain ON original_id = correction_chain.id
                )
                SELECT id FROM correction_chain JOIN transactions USING (id)
                WHERE status = 'approved'
            ) AS "transaction_id?"
        FROM balance_checks
        WHERE id = ANY($1)"#,
        ids,
    )
    .fetch_all(connection)
    .await
}

/// Returns each account's latest check, up to `through_date` if given, by account id.
pub async fn list_last_checks(
    connection: &mut PgConnection,
    through_date: Option<NaiveDate>,
) -> sqlx::Result<HashMap<Uuid, BalanceCheck>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT DISTINCT ON (money_account_id) id AS "id!"
        FROM current_balance_checks
        WHERE date <= coalesce($1::date, 'infinity')
        ORDER BY money_account_id, date DESC, created_at DESC"#,
        through_date,
    )
    .fetch_all(&mut *connection)
    .await?;
    let checks = list_checks(connection, &ids).await?.into_iter();
    Ok(checks
        .map(|check| (check.money_account_id, check))
        .collect())
}

pub async fn load_check_detail(
    connection: &mut PgConnection,
    id: Uuid,
) -> ApiResult<BalanceCheckDetail> {
    let check = list_checks(connection, &[id])
        .await?
        .pop()
        .ok_or(ApiError::NotFound)?;
    let account = sqlx::query!(
        r#"SELECT user_id, balance_minor AS "balance_minor!", pending_count AS "pending_count!"
        FROM money_accounts JOIN list_account_balances($2) USING (id)
        WHERE id = $1"#,
        check.money_account_id,
        check.date,
    )
    .fetch_one(&mut *connection)
    .await?;
    let last_checks = list_last_checks(connection, None).await?;
    let is_last_check = last_checks.values().any(|last_check| last_check.id == id);

    let remaining_minor = check.actual_minor - account.balance_minor;
    let difference_status = if check.transaction_id.is_some() {
        DifferenceStatus::Recorded
    } else if remaining_minor == 0 {
        DifferenceStatus::Matched
    } else if account.pending_count > 0 {
        DifferenceStatus::Pending
    } else if is_last_check && account.user_id.is_none() {
        DifferenceStatus::Recordable
    } else {
        DifferenceStatus::Unrecordable
    };
    let pending_transactions = list_latest_transactions(
        connection,
        check.money_account_id,
        &[TransactionStatus::Pending],
        Some(check.date),
    )
    .await?;
    Ok(BalanceCheckDetail {
        check,
        remaining_minor,
        difference_status,
        pending_count: account.pending_count,
        pending_transactions,
    })
}

pub async fn find_id_by_client_id(
    connection: &mut PgConnection,
    account_id: Uuid,
    client_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM balance_checks WHERE money_account_id = $1 AND client_id = $2",
        account_id,
        client_id,
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_check(
    connection: &mut PgConnection,
    account_id: Uuid,
    created_by: Uuid,
    request: &CreateBalanceCheckRequest,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO balance_checks (
            money_account_id, created_by, client_id, date, actual_minor, expected_minor, currency
        )
        SELECT id, $2, $3, $4, $5, balance_minor, currency
        FROM list_account_balances($4), settings
        WHERE id = $1
        RETURNING id",
        account_id,
        created_by,
        request.client_id,
        request.date,
        request.actual_minor,
    )
    .fetch_one(connection)
    .await
}

/// Links a transaction to the check, and puts it on the check's account whatever its payment method.
pub async fn link_transaction(
    connection: &mut PgConnection,
    check_id: Uuid,
    transaction_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH linked AS (
            UPDATE balance_checks SET transaction_id = $2 WHERE id = $1 RETURNING money_account_id
        )
        UPDATE transactions SET money_account_id = linked.money_account_id FROM linked WHERE id = $2",
        check_id,
        transaction_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}
