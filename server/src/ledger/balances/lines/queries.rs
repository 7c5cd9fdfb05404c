use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;
use uuid::Uuid;

use super::models::AccountLineKind;
use crate::ledger::pagination::{Cursor, Page, PageRequest};
use crate::ledger::transactions::models::{Transaction, TransactionStatus};
use crate::ledger::transactions::queries::build_select_query;

const MAX_LATEST_TRANSACTION_COUNT: i64 = 20;

pub struct LineRow {
    pub id: Uuid,
    pub kind: AccountLineKind,
    pub date: NaiveDate,
    pub created_at: DateTime<Utc>,
    pub amount_minor: i64,
    pub balance_minor: i64,
}

/// Returns one page of an account's lines, latest first, counting the movements in `statuses`.
pub async fn list_line_rows(
    connection: &mut PgConnection,
    account_id: Uuid,
    statuses: &[TransactionStatus],
    page: PageRequest,
) -> sqlx::Result<Page<LineRow>> {
    let rows = sqlx::query_as!(
        LineRow,
        r#"WITH lines AS NOT MATERIALIZED (
            SELECT * FROM money_movements
            WHERE money_account_id = $1
                AND (date, created_at, id) < (coalesce($3::date, 'infinity'), $4, $5)
        ), other_lines AS (
            SELECT * FROM (
                SELECT 'check'::account_line_kind AS kind, id, date, created_at, 0 AS amount_minor
                FROM current_balance_checks WHERE money_account_id = $1
                UNION ALL
                SELECT 'opening', id, balances_start_date, 'epoch', opening_minor
                FROM money_accounts, settings WHERE id = $1
            ) AS checks_and_opening
            WHERE (date, created_at, id) < (coalesce($3::date, 'infinity'), $4, $5)
        ), page AS (
            SELECT latest.* FROM unnest($2::transaction_status[]) AS counted (status), LATERAL (
                SELECT kind, id, date, created_at, amount_minor FROM lines
                WHERE status = counted.status
                ORDER BY date DESC, created_at DESC, id DESC LIMIT $6
            ) AS latest
            UNION ALL
            SELECT kind, id, date, created_at, 0 FROM lines
            WHERE kind = 'transfer' AND status = 'deleted'
            UNION ALL
            SELECT * FROM other_lines
            ORDER BY date DESC, created_at DESC, id DESC LIMIT $6
        ), first_line AS MATERIALIZED (
            SELECT (SELECT opening_minor FROM money_accounts WHERE id = $1) + coalesce(
                sum((SELECT sum(amount_minor) FROM lines WHERE status = counted.status)), 0
            ) AS balance_minor
            FROM unnest($2::transaction_status[]) AS counted (status)
        )
        SELECT id AS "id!", kind AS "kind!: _", date AS "date!", created_at AS "created_at!",
            amount_minor AS "amount_minor!",
            (first_line.balance_minor - sum(amount_minor) OVER latest_first + amount_minor)::bigint
                AS "balance_minor!"
        FROM page, first_line
        WINDOW latest_first AS (ORDER BY date DESC, created_at DESC, id DESC)
        ORDER BY date DESC, created_at DESC, id DESC"#,
        account_id,
        statuses as _,
        page.cursor.map(|cursor| cursor.date),
        page.cursor
            .map_or(DateTime::UNIX_EPOCH, |cursor| cursor.timestamp),
        page.cursor.map_or(Uuid::nil(), |cursor| cursor.id),
        i64::from(page.limit) + 1,
    )
    .fetch_all(connection)
    .await?;
    Ok(page.build_page(rows, |row| Cursor {
        date: row.date,
        timestamp: row.created_at,
        id: row.id,
    }))
}

/// Returns the transactions `ids`, latest first.
pub async fn list_transactions(
    connection: &mut PgConnection,
    ids: &[Uuid],
) -> sqlx::Result<Vec<Transaction>> {
    let mut query = build_select_query();
    query.push(" WHERE id = ANY(").push_bind(ids);
    query.push(") ORDER BY date DESC, created_at DESC");
    query.build_query_as().fetch_all(connection).await
}

/// Returns an account's latest transactions in `statuses`, up to `through_date` if given.
pub async fn list_latest_transactions(
    connection: &mut PgConnection,
    account_id: Uuid,
    statuses: &[TransactionStatus],
    through_date: Option<NaiveDate>,
) -> sqlx::Result<Vec<Transaction>> {
    let ids = sqlx::query_scalar!(
        r#"SELECT id AS "id!" FROM money_movements
        WHERE money_account_id = $1 AND kind = 'transaction' AND status = ANY($2)
            AND date <= coalesce($3::date, 'infinity')
        ORDER BY date DESC, created_at DESC LIMIT $4"#,
        account_id,
        statuses as _,
        through_date,
        MAX_LATEST_TRANSACTION_COUNT,
    )
    .fetch_all(&mut *connection)
    .await?;
    list_transactions(connection, &ids).await
}

/// Returns the name of the user who last changed a transfer or a transaction's status on an account.
pub async fn find_last_actor_name(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<String>> {
    sqlx::query_scalar!(
        "SELECT display_name
        FROM (
            SELECT coalesce(deleted_by, created_by) AS actor_id, coalesce(deleted_at, created_at) AS at
            FROM transfers WHERE from_account_id = $1 OR to_account_id = $1
            UNION ALL
            SELECT actor_id, at FROM status_events WHERE transaction_id = (
                SELECT id FROM transactions WHERE money_account_id = $1
                ORDER BY updated_at DESC LIMIT 1
            )
        ) AS changes
        JOIN users ON users.id = actor_id
        ORDER BY at DESC LIMIT 1",
        account_id,
    )
    .fetch_optional(connection)
    .await
}
