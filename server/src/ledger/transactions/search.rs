//! Interprets the `q` parameter, which can match a description, an amount and a number at once.

use sqlx::{Postgres, QueryBuilder};

const TRIGRAM_LENGTH: usize = 3;
const DECIMAL_SEPARATORS: [char; 3] = ['.', ',', '٫'];
const GROUP_SEPARATORS: [char; 8] = ['.', ',', '٬', '\'', '’', ' ', '\u{a0}', '\u{202f}'];
/// The zero of the ASCII, Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits.
const ZERO_DIGITS: [char; 7] = ['0', '٠', '۰', '०', '০', '๐', '０'];
/// Signs and currency symbols that may surround an amount.
const AMOUNT_AFFIXES: &str = "+-−$€£¥￥₹₩₪₫₦₱₴₺₽฿";

#[derive(Clone, Debug)]
pub struct SearchTerm {
    text: String,
    number: Option<i32>,
    /// In hundredths of the major unit, whatever the currency's exponent.
    amount_hundredths: Option<i64>,
}

impl SearchTerm {
    pub fn push_condition(&self, query: &mut QueryBuilder<Postgres>) {
        query.push(" AND (search_text LIKE build_search_pattern(");
        query.push_bind(&self.text).push(")");
        // A term without a trigram would read the whole search index, which cannot serve `IS TRUE`.
        // A number such as `#5` has one, because pg_trgm pads the start of a word.
        if self.text.chars().count() < TRIGRAM_LENGTH && self.number.is_none() {
            query.push(" IS TRUE");
        }
        if let Some(number) = self.number {
            query.push(" OR number = ").push_bind(number);
        }
        if let Some(amount) = self.amount_hundredths {
            query.push(" OR amount_hundredths = ").push_bind(amount);
        }
        query.push(")");
    }
}

pub fn parse_search_term(query: &str) -> SearchTerm {
    let ascii_query: String = query.chars().map(convert_digit_to_ascii).collect();
    SearchTerm {
        text: query.to_owned(),
        number: parse_transaction_number(&ascii_query),
        amount_hundredths: parse_amount_hundredths(&ascii_query),
    }
}

fn convert_digit_to_ascii(character: char) -> char {
    ZERO_DIGITS
        .iter()
        .filter_map(|zero| u32::from(character).checked_sub(u32::from(*zero)))
        .find_map(|offset| char::from_digit(offset, 10))
        .unwrap_or(character)
}

fn parse_transaction_number(query: &str) -> Option<i32> {
    query.strip_prefix(['#', '＃'])?.trim().parse().ok()
}

/// An amount has at most two decimal places, so a separator before three digits groups them.
fn parse_amount_hundredths(query: &str) -> Option<i64> {
    let amount = query.trim_matches(|character: char| {
        character.is_whitespace() || AMOUNT_AFFIXES.contains(character)
    });
    let (integer_part, fraction) = amount
        .rsplit_once(DECIMAL_SEPARATORS)
        .filter(|(_, fraction)| fraction.len() <= 2)
        .unwrap_or((amount, ""));
    let has_valid_grouping = integer_part
        .rsplit_once(GROUP_SEPARATORS)
        .is_none_or(|(_, last_group)| last_group.len() == 3);
    if !has_valid_grouping {
        return None;
    }
    let digits = format!(
        "{}{fraction:0<2}",
        integer_part.replace(GROUP_SEPARATORS, "")
    );
    digits.parse().ok().filter(|hundredths| *hundredths > 0)
}

#[cfg(test)]
mod tests {
    use super::parse_search_term;

    fn assert_hundredths(queries: &[&str], expected: Option<i64>) {
        for query in queries {
            assert_eq!(
                parse_search_term(query).amount_hundredths,
                expected,
                "query {query:?}"
            );
        }
    }

    #[test]
    fn either_decimal_separator_is_accepted() {
        assert_hundredths(&["45.5", "45.50", "45,50", "45,5"], Some(4550));
    }

    #[test]
    fn signs_and_currency_symbols_are_ignored() {
        assert_hundredths(&["$45.50", "−$45.50", "+45.50", "45,50\u{a0}€"], Some(4550));
    }

    #[test]
    fn group_separators_are_ignored() {
        assert_hundredths(
            &["2,450.75", "2.450,75", "2 450,75", "2’450.75"],
            Some(245_075),
        );
    }

    #[test]
    fn a_separator_before_three_digits_groups_them() {
        assert_hundredths(&["1,250", "1.250"], Some(125_000));
    }

    #[test]
    fn digits_of_other_scripts_are_accepted() {
        assert_hundredths(&["٤٥٫٥٠", "۴۵٫۵", "४५.५०", "４５.５"], Some(4550));
    }

    #[test]
    fn a_partly_typed_amount_is_accepted() {
        assert_hundredths(&["45", "45.", "45.0"], Some(4500));
    }

    #[test]
    fn other_text_is_not_an_amount() {
        let queries = [
            "piano",
            "10%",
            "#45",
            "1.2.26",
            "$",
            ".",
            "1e3",
            "99999999999999999999",
        ];
        assert_hundredths(&queries, None);
    }

    #[test]
    fn a_transaction_number_requires_the_hash_prefix() {
        assert_eq!(parse_search_term("#123").number, Some(123));
        assert_eq!(parse_search_term("123").number, None);
    }
}
