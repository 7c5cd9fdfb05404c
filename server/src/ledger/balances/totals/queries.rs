use chrono::NaiveDate;
use sqlx::PgConnection;

use super::models::AccountTotals;
use crate::ledger::balances::checks::queries::list_last_checks;

/// Returns the totals of the school's unarchived accounts, and of every other account that has a
/// figure. `None` leaves that end of the range open.
///
/// The result is empty if Balances is not set up, or starts after `to`.
pub async fn list_account_totals(
    connection: &mut PgConnection,
    from: Option<NaiveDate>,
    to: Option<NaiveDate>,
) -> sqlx::Result<Vec<AccountTotals>> {
    let rows = sqlx::query!(
        r#"SELECT account.id, coalesce(name, display_name) AS "name!", user_id, currency,
            currency_exponent, in_minor AS "in_minor!", out_minor AS "out_minor!",
            balance_minor AS "closing_minor!", pending_minor AS "pending_minor!"
        FROM money_accounts AS account
        JOIN list_account_balances($2) AS balance ON balance.id = account.id
        JOIN settings ON balances_start_date <= coalesce($2::date, 'infinity')
        CROSS JOIN LATERAL (
            SELECT coalesce(sum(amount_minor) FILTER (WHERE amount_minor > 0), 0)::bigint AS in_minor,
                coalesce(-sum(amount_minor) FILTER (WHERE amount_minor < 0), 0)::bigint AS out_minor
            FROM money_movements
            WHERE money_account_id = account.id AND status = 'approved'
                AND date BETWEEN coalesce($1::date, '-infinity') AND coalesce($2::date, 'infinity')
        ) AS flow
        LEFT JOIN users ON users.id = user_id
        WHERE (user_id IS NULL AND NOT archived)
            OR (balance_minor, pending_minor, in_minor, out_minor) <> (0, 0, 0, 0)
        ORDER BY display_name COLLATE "und-x-icu" NULLS FIRST, sort"#,
        from,
        to,
    )
    .fetch_all(&mut *connection)
    .await?;
    let mut last_checks = list_last_checks(connection, to).await?;

    let totals = rows.into_iter().map(|row| AccountTotals {
        id: row.id,
        name: row.name,
        user_id: row.user_id,
        currency: row.currency,
        currency_exponent: row.currency_exponent,
        opening_minor: row.closing_minor - row.in_minor + row.out_minor,
        in_minor: row.in_minor,
        out_minor: row.out_minor,
        closing_minor: row.closing_minor,
        pending_minor: row.pending_minor,
        last_check: last_checks.remove(&row.id),
    });
    Ok(totals.collect())
}
