//! The exceptions to the triggers that assign every submitted transaction's money account.

use chrono::NaiveDate;
use sqlx::PgConnection;
use uuid::Uuid;

/// Gives a correction's replacement the account of its original.
///
/// The payment method selects the account instead, by the role of the original's first submission,
/// if it differs or if the date moves into the range that `confirm_money_accounts` has covered.
pub async fn inherit_money_account(
    connection: &mut PgConnection,
    original_id: Uuid,
    replacement_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE transactions AS replacement
        SET submitter_role = original.submitter_role,
            money_account_id = CASE
                WHEN replacement.payment_method_id <> original.payment_method_id
                    OR accounts_confirmed_from BETWEEN original.date + 1 AND replacement.date
                THEN rule.money_account_id ELSE original.money_account_id END
        FROM transactions AS original, money_account_rules AS rule, currencies
        WHERE original.id = $1 AND replacement.id = $2 AND code = original.currency
            AND (rule.payment_method_id, rule.created_by, rule.submitter_role)
                = (replacement.payment_method_id, original.created_by, original.submitter_role)",
        original_id,
        replacement_id,
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// Applies the payment methods' current rules to the transactions that `start_date` includes for the
/// first time, and to those whose date can still change. Skipping the others keeps set-up fast.
pub(super) async fn confirm_money_accounts(
    connection: &mut PgConnection,
    currency: &str,
    start_date: NaiveDate,
) -> sqlx::Result<()> {
    sqlx::query!(
        "WITH reassigned AS (
            UPDATE transactions
            SET money_account_id = rule.money_account_id
            FROM money_account_rules AS rule, currencies
            WHERE (rule.payment_method_id, rule.created_by, rule.submitter_role)
                    = (transactions.payment_method_id, transactions.created_by, transactions.submitter_role)
                AND transactions.money_account_id <> rule.money_account_id
                AND currency = $1 AND code = $1
                AND (date >= $2 OR status IN ('draft', 'pending', 'rejected'))
                AND (date < accounts_confirmed_from OR created_at > accounts_confirmed_until)
        )
        UPDATE currencies
        SET accounts_confirmed_from = least(accounts_confirmed_from, $2),
            accounts_confirmed_until = 'infinity'
        WHERE code = $1",
        currency,
        start_date,
    )
    .execute(connection)
    .await?;
    Ok(())
}
