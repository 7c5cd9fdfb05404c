use sqlx::{PgConnection, PgExecutor};

use super::models::{Settings, WeekStart};
use crate::ledger::fiscal_year::FiscalYearStart;
use crate::ledger::month::Month;

pub async fn load_settings(executor: impl PgExecutor<'_>) -> sqlx::Result<Settings> {
    let row = sqlx::query!(
        r#"SELECT school_name, currency, currency_exponent, time_zone, closed_through_date,
            setup_completed, balances_start_date, fee_free_months AS "fee_free_months: Vec<Month>",
            fiscal_year_start_month, max_closed_through_date, shows_getting_started
        FROM settings"#
    )
    .fetch_one(executor)
    .await?;
    Ok(Settings {
        school_name: row.school_name,
        currency: row.currency,
        currency_exponent: row.currency_exponent,
        time_zone: row.time_zone.parse().map_err(sqlx::Error::decode)?,
        week_start: WeekStart::Mon,
        fiscal_year_start_month: FiscalYearStart::try_from(row.fiscal_year_start_month)
            .map_err(|message| sqlx::Error::Decode(message.into()))?,
        closed_through_date: row.closed_through_date,
        max_closed_through_date: row.max_closed_through_date,
        setup_completed: row.setup_completed,
        shows_getting_started: row.shows_getting_started,
        balances_start_date: row.balances_start_date,
        fee_free_months: row.fee_free_months,
    })
}

/// Loads the settings and blocks changes to them until the database transaction ends.
///
/// A write that holds this lock commits either before a closing or not at all.
pub async fn lock_settings_for_share(connection: &mut PgConnection) -> sqlx::Result<Settings> {
    sqlx::query!("LOCK TABLE settings IN ROW SHARE MODE")
        .execute(&mut *connection)
        .await?;
    load_settings(connection).await
}

/// Waits for every holder of `lock_settings_for_share`. Plain reads are not blocked.
///
/// PostgreSQL grants table locks in order, whereas shared row locks could starve an update.
pub async fn lock_settings_for_update(connection: &mut PgConnection) -> sqlx::Result<Settings> {
    sqlx::query!("LOCK TABLE settings IN EXCLUSIVE MODE")
        .execute(&mut *connection)
        .await?;
    load_settings(connection).await
}

pub async fn save_settings(connection: &mut PgConnection, settings: &Settings) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE settings
        SET school_name = $1, currency = $2, currency_exponent = $3, time_zone = $4,
            closed_through_date = $5, setup_completed = $6, fee_free_months = $7,
            balances_start_date = $8, fiscal_year_start_month = $9, max_closed_through_date = $10,
            shows_getting_started = $11",
        settings.school_name,
        settings.currency,
        settings.currency_exponent,
        settings.time_zone.name(),
        settings.closed_through_date,
        settings.setup_completed,
        &settings.fee_free_months as _,
        settings.balances_start_date,
        i16::from(settings.fiscal_year_start_month),
        settings.max_closed_through_date,
        settings.shows_getting_started,
    )
    .execute(connection)
    .await?;
    Ok(())
}
