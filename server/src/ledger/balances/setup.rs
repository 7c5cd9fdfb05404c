//! The effects of a settings change on balances. The caller holds `lock_settings_for_update`, and
//! saves `settings` afterward.

use chrono::{DateTime, NaiveDate, Utc};
use sqlx::PgConnection;

use super::assignment::confirm_money_accounts;
use super::validation::check_opening_is_unlocked;
use crate::error::ApiResult;
use crate::ledger::dates::check_ledger_date;
use crate::ledger::settings::models::Settings;

/// Sets Balances up, or moves its start date.
pub async fn set_start_date(
    connection: &mut PgConnection,
    settings: &mut Settings,
    start_date: NaiveDate,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    if settings.balances_start_date == Some(start_date) {
        return Ok(());
    }
    check_ledger_date("balances_start_date", start_date, settings.get_today(now))?;
    check_opening_is_unlocked(settings)?;
    settings.check_period_is_open(start_date)?;
    confirm_money_accounts(connection, &settings.currency, start_date).await?;
    settings.balances_start_date = Some(start_date);
    Ok(())
}

/// Clears the start date and the opening amounts. Call it before `settings.currency` changes.
pub async fn reset_setup(
    connection: &mut PgConnection,
    settings: &mut Settings,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE money_accounts SET opening_minor = 0 WHERE opening_minor <> 0")
        .execute(&mut *connection)
        .await?;
    if settings.balances_start_date.take().is_some() {
        sqlx::query!(
            "UPDATE currencies SET accounts_confirmed_until = clock_timestamp() WHERE code = $1",
            settings.currency,
        )
        .execute(connection)
        .await?;
    }
    Ok(())
}
