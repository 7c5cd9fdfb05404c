//! Recognizes currency codes and symbols.

use std::collections::HashSet;
use std::sync::LazyLock;

use iso_currency::{Currency, IntoEnumIterator};

use super::words::normalize_width;

/// Marks in common use besides a currency's code and its standard symbol.
const LOCAL_MARKS: [(&str, &str); 11] = [
    ("INR", "RS"),
    ("PKR", "RS"),
    ("LKR", "RS"),
    ("NPR", "RS"),
    ("JPY", "円"),
    ("CNY", "元"),
    ("CNY", "RMB"),
    ("KRW", "원"),
    ("CHF", "FR"),
    ("RUB", "РУБ"),
    ("EUR", "EURO"),
];

static ALL_MARKS: LazyLock<HashSet<String>> = LazyLock::new(|| {
    Currency::iter()
        .flat_map(|currency| list_marks(currency.code()))
        .collect()
});

/// The currency in which a file's amounts must be.
pub struct SchoolCurrency {
    pub exponent: usize,
    marks: Vec<String>,
}

impl SchoolCurrency {
    pub fn new(code: &str, exponent: i16) -> Self {
        Self {
            exponent: exponent.unsigned_abs().into(),
            marks: list_marks(code),
        }
    }

    /// Whether `mark` is empty or can stand for this currency.
    pub fn accepts_mark(&self, mark: &str) -> bool {
        mark.is_empty() || self.marks.contains(&fold_mark(mark))
    }

    /// Whether `column_name` names no other currency, as "Amount (EUR)" or "Price €" may.
    pub fn accepts_column_name(&self, column_name: &str) -> bool {
        let words = column_name
            .split([' ', '(', ')', '[', ']', ',', '_'])
            .skip(1);
        // A symbol of one or two ASCII letters is more likely a word.
        words
            .filter(|word| word.len() > 2 || !word.bytes().all(|byte| byte.is_ascii_alphabetic()))
            .all(|word| !is_currency_mark(word) || self.accepts_mark(word))
    }
}

pub fn is_currency_mark(mark: &str) -> bool {
    ALL_MARKS.contains(&fold_mark(mark))
}

fn fold_mark(mark: &str) -> String {
    normalize_width(mark).trim_end_matches('.').to_uppercase()
}

fn list_marks(code: &str) -> Vec<String> {
    let local_marks = LOCAL_MARKS
        .iter()
        .filter(|(local_code, _)| *local_code == code);
    let mut marks: Vec<String> = local_marks.map(|&(_, mark)| mark.to_owned()).collect();
    marks.push(code.to_owned());
    marks.extend(Currency::from_code(code).map(|currency| fold_mark(&currency.symbol().symbol)));
    if marks.iter().any(|mark| mark.contains('$')) {
        // $, C$ and CA$.
        marks.extend((0..=2).map(|length| format!("{}$", &code[..length])));
    }
    marks
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_only_the_marks_of_its_currency() {
        for (code, mark, expected) in [
            ("USD", "$", true),
            ("USD", "usd", true),
            ("CAD", "CA$", true),
            ("INR", "Rs.", true),
            ("PLN", "zł", true),
            ("JPY", "￥", true),
            ("USD", "€", false),
            ("USD", "CA$", false),
            ("EUR", "$", false),
        ] {
            assert_eq!(
                SchoolCurrency::new(code, 2).accepts_mark(mark),
                expected,
                "{code} {mark}"
            );
        }
    }

    #[test]
    fn reads_the_currency_in_a_column_name() {
        for (name, expected) in [
            ("Amount", true),
            ("Amount ($)", true),
            ("Amount in EUR", false),
            ("Fee £", false),
        ] {
            assert_eq!(
                SchoolCurrency::new("USD", 2).accepts_column_name(name),
                expected,
                "{name}"
            );
        }
    }
}
