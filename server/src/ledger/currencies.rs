use std::collections::HashMap;

use iso_currency::IntoEnumIterator;
use serde::Serialize;
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;

use super::settings::models::Settings;
use crate::error::{ApiError, ApiResult, ErrorCode};

/// These have no decimal places despite ISO 4217, so that the largest amount holds a month's rent.
const WHOLE_UNIT_CODES: [&str; 28] = [
    "AFN", "ALL", "AOA", "ARS", "CDF", "COP", "CRC", "HUF", "IDR", "IQD", "IRR", "KHR", "KPW",
    "LAK", "LBP", "MGA", "MMK", "MNT", "MWK", "NGN", "PKR", "SDG", "SOS", "SSP", "SYP", "TZS",
    "UZS", "YER",
];

#[derive(Serialize, ToSchema)]
pub struct Currency {
    pub code: String,
    pub name: String,
    /// The number of decimal places: 0 or 2.
    pub exponent: i16,
}

/// Returns the supported currencies that are in circulation, ordered by code.
pub async fn list_current_currencies(executor: impl PgExecutor<'_>) -> sqlx::Result<Vec<Currency>> {
    let stored_exponents: HashMap<String, i16> =
        sqlx::query!("SELECT code, exponent FROM currencies")
            .fetch_all(executor)
            .await?
            .into_iter()
            .map(|row| (row.code, row.exponent))
            .collect();
    let mut currencies: Vec<Currency> = iso_currency::Currency::iter()
        .filter(|currency| currency.is_superseded().is_none())
        .filter_map(describe_supported_currency)
        .map(|currency| Currency {
            exponent: *stored_exponents
                .get(&currency.code)
                .unwrap_or(&currency.exponent),
            ..currency
        })
        .collect();
    currencies.sort_by(|left, right| left.code.cmp(&right.code));
    Ok(currencies)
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

/// Checks that a new amount is in the school's currency and minor unit.
///
/// `exponent` is required only if the currency's has changed, because a request without one could
/// then mean either unit.
pub async fn check_currency_unit(
    executor: impl PgExecutor<'_>,
    settings: &Settings,
    code: &str,
    exponent: Option<i16>,
) -> ApiResult<()> {
    let build_error = |field, expected: String| {
        let message = format!("{field} must be the school's, {expected}");
        ApiError::validation(ErrorCode::CurrencyMismatch, field, message)
    };
    if code != settings.currency {
        return Err(build_error("currency", settings.currency.clone()));
    }
    let is_mismatch = match exponent {
        Some(exponent) => exponent != settings.currency_exponent,
        None => {
            sqlx::query_scalar!("SELECT is_rescaled FROM currencies WHERE code = $1", code)
                .fetch_one(executor)
                .await?
        }
    };
    if is_mismatch {
        return Err(build_error(
            "currency_exponent",
            settings.currency_exponent.to_string(),
        ));
    }
    Ok(())
}

fn describe_supported_currency(currency: iso_currency::Currency) -> Option<Currency> {
    let exponent = if WHOLE_UNIT_CODES.contains(&currency.code()) {
        0
    } else {
        currency.exponent()?
    };
    let is_supported = matches!(exponent, 0 | 2) && !currency.is_fund() && !currency.is_special();
    is_supported.then(|| Currency {
        code: currency.code().to_owned(),
        name: currency.name().to_owned(),
        exponent: exponent.cast_signed(),
    })
}
