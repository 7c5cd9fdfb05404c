use sqlx::PgConnection;

use super::models::SettlementBreakdown;
use crate::ledger::balances::accounts::models::MoneyAccount;

pub async fn load_breakdown(
    connection: &mut PgConnection,
    account: &MoneyAccount,
) -> sqlx::Result<SettlementBreakdown> {
    sqlx::query_as!(
        SettlementBreakdown,
        r#"WITH last_transfer AS (
            SELECT date, created_at FROM money_movements
            WHERE money_account_id = $1 AND kind = 'transfer' AND status = 'approved'
            ORDER BY date DESC, created_at DESC LIMIT 1
        )
        SELECT (SELECT date FROM last_transfer) AS last_transfer_date,
            $2 - coalesce(sum(amount_minor), 0)::bigint AS "carried_minor!",
            coalesce(sum(amount_minor) FILTER (WHERE status = 'approved' AND amount_minor > 0), 0)::bigint
                AS "income_minor!",
            coalesce(-sum(amount_minor) FILTER (WHERE status = 'approved' AND amount_minor < 0), 0)::bigint
                AS "expense_minor!",
            coalesce(sum(amount_minor) FILTER (WHERE status = 'pending'), 0)::bigint AS "pending_minor!",
            count(*) FILTER (WHERE status = 'pending') AS "pending_count!"
        FROM money_movements AS movement
        WHERE money_account_id = $1 AND status IN ('approved', 'pending')
            AND NOT EXISTS (
                SELECT FROM last_transfer
                WHERE (date, created_at) >= (movement.date, movement.created_at)
            )"#,
        account.id,
        account.get_held_minor(),
    )
    .fetch_one(connection)
    .await
}
