//! Reads amounts exactly, and decides the decimal separator once for a file.

use super::currency::{SchoolCurrency, is_currency_mark};
use super::table::Cell;
use super::words::normalize_width;
use crate::imports::answers::DecimalSeparator;
use crate::imports::questions::Detection;
use crate::imports::skipped_rows::SkipReason;

pub const SEPARATORS: [DecimalSeparator; 2] = [DecimalSeparator::Point, DecimalSeparator::Comma];
const MAX_AMOUNT_BYTES: usize = 80;

/// An amount without its notation.
#[derive(PartialEq)]
struct Decimal {
    is_negative: bool,
    whole_digits: String,
    /// Without trailing zeros.
    fraction_digits: String,
    currency_mark: String,
}

pub fn is_amount(text: &str) -> bool {
    SEPARATORS
        .into_iter()
        .any(|separator| parse_decimal(text, separator).is_some())
}

pub fn is_negative_amount(text: &str) -> bool {
    SEPARATORS
        .into_iter()
        .filter_map(|separator| parse_decimal(text, separator))
        .any(|decimal| decimal.is_negative)
}

/// Returns signed minor units. An empty cell, or the dash of an accounting format, is 0.
pub fn parse_amount(
    cell: Cell,
    separator: DecimalSeparator,
    currency: &SchoolCurrency,
) -> Result<i64, SkipReason> {
    if currency.accepts_mark(cell.text.trim_matches(['-', '–', '—', ' '])) {
        return Ok(0);
    }
    let separator = if cell.is_number {
        DecimalSeparator::Point
    } else {
        separator
    };
    let decimal = parse_decimal(cell.text, separator).ok_or(SkipReason::InvalidAmount)?;
    if !currency.accepts_mark(&decimal.currency_mark) {
        return Err(SkipReason::OtherCurrency);
    }
    let exponent = currency.exponent;
    if decimal.fraction_digits.len() > exponent {
        return Err(SkipReason::TooManyDecimals);
    }
    let digits = format!(
        "0{}{:0<exponent$}",
        decimal.whole_digits, decimal.fraction_digits
    );
    let magnitude: i64 = digits.parse().map_err(|_| SkipReason::AmountOutOfRange)?;
    Ok(if decimal.is_negative {
        -magnitude
    } else {
        magnitude
    })
}

pub fn detect_decimal_separator(
    texts: &[&str],
    currency: &SchoolCurrency,
) -> Detection<DecimalSeparator> {
    Detection::compare_readings(texts, SEPARATORS, |text, separator| {
        let decimal = parse_decimal(text, separator)?;
        // In a currency without decimal places, 12,000 is never twelve.
        let has_grouped_reading = || {
            let mut readings = SEPARATORS
                .into_iter()
                .filter_map(|other| parse_decimal(text, other));
            readings.any(|other| other.whole_digits.len() > decimal.whole_digits.len())
        };
        (currency.exponent > 0 || !has_grouped_reading()).then_some(decimal)
    })
}

fn parse_decimal(text: &str, separator: DecimalSeparator) -> Option<Decimal> {
    if text.len() > MAX_AMOUNT_BYTES {
        return None;
    }
    let text = normalize_width(text).replace(['−', '–', '—', '‐'], "-");
    let (prefix, number, suffix) = split_number(&text)?;
    // The dash in "45,-" and "45/-" stands for no cents.
    let suffix = [",--", ".--", ",-", ".-", "/-"]
        .iter()
        .find_map(|dash| suffix.strip_prefix(dash))
        .unwrap_or(suffix);
    let (is_negative, currency_mark) = parse_affixes(prefix, suffix)?;

    let (decimal_mark, group_mark) = match separator {
        DecimalSeparator::Point => ('.', ','),
        DecimalSeparator::Comma => (',', '.'),
    };
    let (whole, fraction) = number.split_once(decimal_mark).unwrap_or((number, ""));
    let groups: Vec<&str> = whole.split([group_mark, ' ', '\'', '’']).collect();
    let has_only_digits = groups
        .iter()
        .chain([&fraction])
        .all(|part| part.bytes().all(|byte| byte.is_ascii_digit()));
    (has_only_digits && is_valid_grouping(&groups)).then(|| Decimal {
        is_negative,
        whole_digits: groups.concat(),
        fraction_digits: fraction.trim_end_matches('0').to_owned(),
        currency_mark,
    })
}

/// Splits `text` before its first digit and after its last.
fn split_number(text: &str) -> Option<(&str, &str, &str)> {
    let mut start = text.find(|character: char| character.is_ascii_digit())?;
    let end = text.rfind(|character: char| character.is_ascii_digit())? + 1;
    // The point belongs to the number in ".50", but to the currency in "Rs.50".
    if text[..start]
        .strip_suffix(['.', ','])
        .is_some_and(|rest| !rest.ends_with(char::is_alphabetic))
    {
        start -= 1;
    }
    Some((&text[..start], &text[start..end], &text[end..]))
}

/// Returns whether the text around a number makes it negative, and its currency mark.
fn parse_affixes(prefix: &str, suffix: &str) -> Option<(bool, String)> {
    let characters = prefix
        .chars()
        .chain(suffix.chars())
        .filter(|character| !character.is_whitespace());
    let (signs, mark): (String, String) =
        characters.partition(|&character| "+-()".contains(character));
    let is_negative = match signs.as_str() {
        "" | "+" => false,
        "-" => true,
        "()" if prefix.contains('(') && suffix.contains(')') => true,
        _ => return None,
    };
    // "5k" means thousands, although K is also a currency's symbol.
    let is_valid_mark = mark.is_empty() || (mark != "k" && is_currency_mark(&mark));
    is_valid_mark.then_some((is_negative, mark))
}

/// Accepts groups of three digits, and India's groups of two before the last one.
fn is_valid_grouping(groups: &[&str]) -> bool {
    let [first, middle @ .., last] = groups else {
        return true;
    };
    (1..=3).contains(&first.len())
        && !first.starts_with('0')
        && middle.iter().all(|group| matches!(group.len(), 2 | 3))
        && last.len() == 3
}

#[cfg(test)]
mod tests {
    use DecimalSeparator::{Comma, Point};

    use super::*;

    #[test]
    fn reads_each_spelling_of_an_amount() {
        for (text, separator, expected) in [
            ("−18.00", Point, -1800),
            ("(12.50)", Point, -1250),
            ("$ (12.50)", Point, -1250),
            ("12.50-", Point, -1250),
            ("-$0.30", Point, -30),
            ("+40.00", Point, 4000),
            ("12,000", Point, 1_200_000),
            ("12,000", Comma, 1200),
            ("1,20,000.5", Point, 12_000_050),
            ("1’200.00", Point, 120_000),
            ("1.200,00", Comma, 120_000),
            ("1\u{202f}200,00 USD", Comma, 120_000),
            ("45,-", Comma, 4500),
            (".5", Point, 50),
            ("４５．５", Point, 4550),
            ("$ -", Point, 0),
            ("", Point, 0),
        ] {
            let amount = parse_amount(text.into(), separator, &SchoolCurrency::new("USD", 2));
            assert_eq!(amount, Ok(expected), "{text}");
        }
    }

    #[test]
    fn names_the_reason_why_an_amount_is_unreadable() {
        use SkipReason::*;
        for (text, expected) in [
            ("abc", InvalidAmount),
            ("12,50", InvalidAmount),
            ("0,500", InvalidAmount),
            ("1.2.3", InvalidAmount),
            ("1.2E+3", InvalidAmount),
            ("10-20", InvalidAmount),
            ("--5", InvalidAmount),
            ("5%", InvalidAmount),
            ("5k", InvalidAmount),
            ("5 (USD)", InvalidAmount),
            ("#DIV/0!", InvalidAmount),
            ("€5", OtherCurrency),
            ("1.005", TooManyDecimals),
            ("99999999999999999999", AmountOutOfRange),
        ] {
            let amount = parse_amount(text.into(), Point, &SchoolCurrency::new("USD", 2));
            assert_eq!(amount, Err(expected), "{text}");
        }
    }

    #[test]
    fn a_number_cell_ignores_the_separator_of_the_file() {
        let cell = Cell {
            text: "1.5",
            is_number: true,
        };
        assert_eq!(
            parse_amount(cell, Comma, &SchoolCurrency::new("EUR", 2)),
            Ok(150)
        );
    }

    #[test]
    fn settles_the_separator_only_on_evidence() {
        use Detection::{Open, Settled};
        for (texts, exponent, expected) in [
            (["12,000", "45.50"], 2, Settled(Point)),
            (["1.200", "85,5"], 2, Settled(Comma)),
            (["12", "abc"], 2, Settled(Point)),
            (["12.000", "500"], 0, Settled(Comma)),
            (["12", "1.234"], 2, Open { example_index: 1 }),
            (["1.50", "1,50"], 2, Open { example_index: 0 }),
        ] {
            let currency = SchoolCurrency::new("USD", exponent);
            assert_eq!(
                detect_decimal_separator(&texts, &currency),
                expected,
                "{texts:?}"
            );
        }
    }
}
