use std::collections::HashMap;

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

use super::balances::BalanceData;
use super::models::{AuditData, Deletion, NumberGap};
use crate::ledger::balances::totals::queries::list_account_totals;
use crate::ledger::balances::transfers::queries::list_transfers_in_range;
use crate::ledger::settings::models::Settings;
use crate::ledger::transactions::models::{Transaction, TransactionStatus};

/// `None` leaves that end of the range open.
pub async fn load_audit_data(
    connection: &mut PgConnection,
    settings: &Settings,
    from: Option<NaiveDate>,
    to: Option<NaiveDate>,
) -> sqlx::Result<AuditData> {
    let accounts = list_account_totals(connection, from, to).await?;
    let balances = match settings.balances_start_date {
        Some(start_date) if !accounts.is_empty() => {
            let transfers = list_transfers_in_range(connection, from, to).await?;
            Some(BalanceData::new(settings, start_date, accounts, transfers))
        }
        _ => None,
    };
    Ok(AuditData {
        balances,
        number_gaps: list_number_gaps(connection, from, to).await?,
    })
}

async fn list_number_gaps(
    connection: &mut PgConnection,
    from: Option<NaiveDate>,
    to: Option<NaiveDate>,
) -> sqlx::Result<Vec<NumberGap>> {
    sqlx::query_as!(
        NumberGap,
        r#"WITH gaps AS (
            SELECT number + 1 AS first_number, lead(number) OVER (ORDER BY number) - 1 AS last_number
            FROM transactions
            WHERE date BETWEEN coalesce($1::date, '-infinity') AND coalesce($2::date, 'infinity')
        )
        SELECT first_number AS "first_number!", last_number AS "last_number!",
            count::integer AS "transaction_count!", min AS "earliest_date!", max AS "latest_date!"
        FROM gaps, LATERAL (
            SELECT count(*), min(date), max(date)
            FROM transactions WHERE number BETWEEN first_number AND last_number
        ) AS skipped
        WHERE first_number <= last_number AND count > 0
        ORDER BY first_number DESC"#,
        from,
        to,
    )
    .fetch_all(connection)
    .await
}

/// Returns the deletion of each deleted one of `transactions`, keyed by its id.
pub async fn load_deletions(
    connection: &mut PgConnection,
    transactions: &[Transaction],
) -> sqlx::Result<HashMap<Uuid, Deletion>> {
    let deleted_ids: Vec<Uuid> = transactions
        .iter()
        .filter(|transaction| transaction.status == TransactionStatus::Deleted)
        .map(|transaction| transaction.id)
        .collect();
    let deletions = sqlx::query_as!(
        Deletion,
        r#"SELECT transaction_id, from_status AS "previous_status!: TransactionStatus", actor_id, at,
            note AS reason,
            (
                SELECT number FROM corrections JOIN transactions ON transactions.id = replacement_id
                WHERE original_id = transaction_id
            ) AS replacement_number
        FROM status_events
        WHERE transaction_id = ANY($1) AND to_status = 'deleted' AND from_status IS NOT NULL"#,
        &deleted_ids,
    )
    .fetch_all(connection)
    .await?;
    Ok(deletions
        .into_iter()
        .map(|deletion| (deletion.transaction_id, deletion))
        .collect())
}
