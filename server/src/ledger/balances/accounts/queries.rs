use sqlx::PgConnection;
use uuid::Uuid;

use super::models::{AccountRecord, MoneyAccount, UpdateMoneyAccountRequest};
use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::ledger::balances::checks::queries::list_last_checks;
use crate::ledger::settings::models::Settings;
use crate::ledger::settings::queries::lock_settings_for_share;

/// Serializes the writes to accounts, payment methods, transfers and checks, and blocks a closing,
/// until the database transaction ends.
pub async fn lock_money_accounts(connection: &mut PgConnection) -> sqlx::Result<Settings> {
    let settings = lock_settings_for_share(connection).await?;
    sqlx::query!("LOCK TABLE money_accounts IN SHARE ROW EXCLUSIVE MODE")
        .execute(connection)
        .await?;
    Ok(settings)
}

#[derive(Default)]
pub struct AccountFilter {
    pub id: Option<Uuid>,
    pub user_id: Option<Uuid>,
}

/// Lists the school's accounts in order of creation, and then the users' by name.
pub async fn list_accounts(
    connection: &mut PgConnection,
    filter: AccountFilter,
) -> sqlx::Result<Vec<MoneyAccount>> {
    let rows = sqlx::query!(
        r#"SELECT account.id, coalesce(name, display_name) AS "name!", user_id, archived,
            coalesce(users.active, NOT archived) AS "active!", opening_minor,
            currency, currency_exponent, balances_start_date,
            balance_minor AS "balance_minor!", pending_minor AS "pending_minor!",
            pending_count AS "pending_count!",
            (
                SELECT coalesce(sum(amount_minor), 0)::bigint FROM money_movements
                WHERE money_account_id = account.id AND status IN ('draft', 'rejected')
                    AND amount_minor > 0
            ) AS "unresolved_income_minor!"
        FROM money_accounts AS account
        JOIN list_account_balances(NULL) AS balance ON balance.id = account.id
        CROSS JOIN settings
        LEFT JOIN users ON users.id = user_id
        WHERE ($1::uuid IS NULL OR balance.id = $1)
            AND ($2::uuid IS NULL OR balance.id = (SELECT id FROM money_accounts WHERE user_id = $2))
        ORDER BY display_name COLLATE "und-x-icu" NULLS FIRST, sort"#,
        filter.id,
        filter.user_id,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut last_checks = list_last_checks(connection, None).await?;

    let accounts = rows.into_iter().map(|row| MoneyAccount {
        id: row.id,
        name: row.name,
        user_id: row.user_id,
        archived: row.archived,
        active: row.active,
        currency: row.currency,
        currency_exponent: row.currency_exponent,
        opening_date: row.balances_start_date,
        opening_minor: row.opening_minor,
        balance_minor: row.balance_minor,
        pending_minor: row.pending_minor,
        pending_count: row.pending_count,
        settlement_minor: row.user_id.map_or(0, |_| {
            propose_settlement(
                row.balance_minor + row.pending_minor,
                row.unresolved_income_minor,
            )
        }),
        last_check: last_checks.remove(&row.id),
    });
    Ok(accounts.collect())
}

/// Cash that was handed over for a rejected or withdrawn income is not owed back to the user.
fn propose_settlement(held_minor: i64, unresolved_income_minor: i64) -> i64 {
    if held_minor >= 0 {
        held_minor
    } else {
        (held_minor + unresolved_income_minor).min(0)
    }
}

pub async fn load_account(connection: &mut PgConnection, id: Uuid) -> ApiResult<MoneyAccount> {
    let filter = AccountFilter {
        id: Some(id),
        ..AccountFilter::default()
    };
    let mut accounts = list_accounts(connection, filter).await?;
    accounts.pop().ok_or(ApiError::NotFound)
}

pub async fn find_account_record(
    connection: &mut PgConnection,
    id: Uuid,
) -> sqlx::Result<Option<AccountRecord>> {
    sqlx::query_as!(
        AccountRecord,
        "SELECT id, user_id, archived FROM money_accounts WHERE id = $1",
        id
    )
    .fetch_optional(connection)
    .await
}

/// Loads the account that the request's `field` references.
pub async fn load_unarchived_account(
    connection: &mut PgConnection,
    field: &str,
    id: Uuid,
) -> ApiResult<AccountRecord> {
    let (code, problem) = match find_account_record(connection, id).await? {
        None => (ErrorCode::InvalidValue, "does not exist"),
        Some(account) if account.archived => (ErrorCode::MoneyAccountArchived, "is archived"),
        Some(account) => return Ok(account),
    };
    Err(ApiError::validation(
        code,
        field,
        format!("{field} {id} {problem}"),
    ))
}

pub async fn find_id_by_client_id(
    connection: &mut PgConnection,
    client_id: Uuid,
) -> sqlx::Result<Option<Uuid>> {
    sqlx::query_scalar!(
        "SELECT id FROM money_accounts WHERE client_id = $1",
        client_id
    )
    .fetch_optional(connection)
    .await
}

pub async fn insert_account(
    connection: &mut PgConnection,
    client_id: Uuid,
    name: &str,
    opening_minor: i64,
) -> sqlx::Result<Uuid> {
    sqlx::query_scalar!(
        "INSERT INTO money_accounts (client_id, name, opening_minor) VALUES ($1, $2, $3)
        RETURNING id",
        client_id,
        name,
        opening_minor,
    )
    .fetch_one(connection)
    .await
}

pub async fn update_account(
    connection: &mut PgConnection,
    id: Uuid,
    request: &UpdateMoneyAccountRequest,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE money_accounts
        SET name = coalesce($2, name), opening_minor = coalesce($3, opening_minor),
            archived = coalesce($4, archived)
        WHERE id = $1",
        id,
        request.name,
        request.opening_minor,
        request.archived,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn has_unarchived_payment_method(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<bool> {
    sqlx::query_scalar!(
        r#"SELECT EXISTS (
            SELECT FROM payment_methods WHERE money_account_id = $1 AND NOT archived
        ) AS "exists!""#,
        account_id,
    )
    .fetch_one(connection)
    .await
}
