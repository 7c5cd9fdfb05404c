use iso_currency::IntoEnumIterator;
use serde::Serialize;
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

fn describe_supported_currency(currency: iso_currency::Currency) -> Option<Currency> {
    let exponent = currency.exponent()?;
    let is_supported = matches!(exponent, 0 | 2) && !currency.is_fund() && !currency.is_special();
    is_supported.then(|| Currency {
        code: currency.code().to_owned(),
        name: currency.name().to_owned(),
        exponent: exponent.cast_signed(),
    })
}
