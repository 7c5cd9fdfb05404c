use iso_currency::IntoEnumIterator;
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;

use crate::error::{ApiError, ApiResult};

#[derive(Serialize, ToSchema)]
pub struct Currency {
    pub code: String,
    pub name: String,
    /// The number of decimal places: 0 or 2.
    pub exponent: i16,
}

/// Returns the supported currencies that are in circulation, ordered by code.
pub fn list_current_currencies() -> Vec<Currency> {
    let mut currencies: Vec<Currency> = iso_currency::Currency::iter()
        .filter(|currency| currency.is_superseded().is_none())
        .filter_map(describe_supported_currency)
        .collect();
    currencies.sort_by(|left, right| left.code.cmp(&right.code));
    currencies
}

/// Also accepts a superseded currency, because old transactions can be in one.
pub fn parse_currency(code: &str) -> ApiResult<Currency> {
    iso_currency::Currency::from_code(code)
        .and_then(describe_supported_currency)
        .ok_or_else(|| {
            ApiError::invalid_value(
                "currency",
                "currency must be the ISO 4217 code of a currency with 0 or 2 decimal places",
            )
        })
}

/// Returns the exponent that the school's amounts in `code` have, or would have if it is unused.
pub async fn load_exponent(executor: impl PgExecutor<'_>, code: &str) -> ApiResult<i16> {
    let currency = parse_currency(code)?;
    let stored_exponent =
        sqlx::query_scalar!("SELECT exponent FROM currencies WHERE code = $1", code)
            .fetch_optional(executor)
            .await?;
    Ok(stored_exponent.unwrap_or(currency.exponent))
}

/// Fixes the exponent of `code` at its first use, and returns it.
pub async fn register_currency(connection: &mut PgConnection, code: &str) -> ApiResult<i16> {
    let exponent = load_exponent(&mut *connection, code).await?;
    sqlx::query!(
        "INSERT INTO currencies (code, exponent) VALUES ($1, $2) ON CONFLICT DO NOTHING",
        code,
        exponent
    )
    .execute(connection)
    .await?;
    Ok(exponent)
}

fn describe_supported_currency(currency: iso_currency::Currency) -> Option<Currency> {
    let exponent = currency.exponent()?;
    let is_supported = matches!(exponent, 0 | 2) && !currency.is_fund() && !currency.is_special();
    is_supported.then(|| Currency {
        code: currency.code().to_owned(),
        name: currency.name().to_owned(),
        exponent: exponent.cast_signed(),
    })
}
