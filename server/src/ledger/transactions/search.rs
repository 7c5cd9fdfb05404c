//! Interprets the `q` parameter. A transaction matches if each word is part of its description,
//! its category's name or a student's name, or if the whole of `q` is its amount or its number.

use sqlx::{PgExecutor, Postgres, QueryBuilder};
use uuid::Uuid;

const TRIGRAM_LENGTH: usize = 3;
const DECIMAL_SEPARATORS: [char; 3] = ['.', ',', '٫'];
const GROUP_SEPARATORS: [char; 8] = ['.', ',', '٬', '\'', '’', ' ', '\u{a0}', '\u{202f}'];
/// The zero of the ASCII, Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits.
const ZERO_DIGITS: [char; 7] = ['0', '٠', '۰', '०', '০', '๐', '０'];
/// Signs and currency symbols that may surround an amount.
const AMOUNT_AFFIXES: &str = "+-−$€£¥￥₹₩₪₫₦₱₴₺₽฿";

#[derive(Clone, Debug)]
pub struct SearchTerm {
    words: Vec<SearchWord>,
    pub number: Option<i32>,
    /// In hundredths of the major unit, whatever the currency's exponent.
    amount_hundredths: Option<i64>,
}

#[derive(Clone, Debug)]
struct SearchWord {
    text: String,
    /// The `LIKE` pattern of the normalized `text`.
    pattern: String,
    /// The categories whose name matches `pattern`.
    category_ids: Vec<Uuid>,
    /// The students whose name matches `pattern`.
    student_ids: Vec<Uuid>,
}

impl SearchTerm {
    /// An amount or a category typically matches a few percent of the rows of every year, and a
    /// term without a trigram reads every row.
    pub fn is_costly_to_match_fully(&self) -> bool {
        self.amount_hundredths.is_some()
            || self.words.iter().any(|word| !word.category_ids.is_empty())
            || !self.words.iter().any(|word| has_trigram(&word.text))
    }

    /// Appends a parenthesized condition on the columns of `transactions`.
    pub fn push_condition(&self, query: &mut QueryBuilder<Postgres>) {
        // Normalization removes a word that has only combining marks, so `words` can be empty.
        query.push(if self.words.is_empty() {
            "(false"
        } else {
            "(true"
        });
        for word in &self.words {
            query.push(" AND ");
            word.push_condition(query);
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

impl SearchWord {
    fn push_condition(&self, query: &mut QueryBuilder<Postgres>) {
        // The subquery hides `pattern` from the planner, so that PostgreSQL reuses one plan.
        query.push("(search_text LIKE (SELECT ");
        query.push_bind(&self.pattern).push(")");
        // A word without a trigram would read the whole search index, which cannot serve `IS TRUE`.
        if !has_trigram(&self.text) {
            query.push(" IS TRUE");
        }
        if !self.category_ids.is_empty() {
            query.push(" OR category_id = ANY(");
            query.push_bind(&self.category_ids).push(")");
        }
        if !self.student_ids.is_empty() {
            query.push(" OR ");
            self.push_student_condition(query);
        }
        query.push(")");
    }

    fn push_student_condition(&self, query: &mut QueryBuilder<Postgres>) {
        // A short word reads every row and matches hundreds of students, whom `&&` would compare
        // one by one. `IN` uses a hash table, and most rows have only one student.
        if !has_trigram(&self.text) {
            query.push("student_ids[1] IN (SELECT unnest(");
            query.push_bind(&self.student_ids);
            query.push(")) OR cardinality(student_ids) > 1 AND ");
        }
        query.push("student_ids && (SELECT ");
        query.push_bind(&self.student_ids).push(")");
    }
}

/// pg_trgm indexes only letters and digits. It pads the start of each run, so `#5` has a trigram.
fn has_trigram(word: &str) -> bool {
    word.split(|character: char| !character.is_alphanumeric())
        .enumerate()
        .any(|(index, run)| match index {
            0 => run.chars().count() >= TRIGRAM_LENGTH,
            _ => !run.is_empty(),
        })
}

pub async fn load_search_term(
    executor: impl PgExecutor<'_>,
    query: &str,
) -> sqlx::Result<SearchTerm> {
    let texts: Vec<String> = query.split_whitespace().map(str::to_owned).collect();
    // The subquery around $1 hides its length, so that PostgreSQL reuses one plan.
    let words = sqlx::query_as!(
        SearchWord,
        r#"SELECT DISTINCT ON (pattern) word AS "text!", pattern AS "pattern!",
            ARRAY(SELECT id FROM categories WHERE search_text LIKE pattern) AS "category_ids!",
            ARRAY(SELECT id FROM students WHERE search_text LIKE pattern) AS "student_ids!"
        FROM unnest((SELECT $1::text[])) AS word, build_search_pattern(word) AS pattern
        WHERE pattern IS NOT NULL"#,
        &texts,
    )
    .fetch_all(executor)
    .await?;
    Ok(SearchTerm {
        words,
        number: parse_transaction_number(query),
        amount_hundredths: parse_amount_hundredths(query),
    })
}

fn convert_digits_to_ascii(text: &str) -> String {
    text.chars().map(convert_digit_to_ascii).collect()
}

fn convert_digit_to_ascii(character: char) -> char {
    ZERO_DIGITS
        .iter()
        .filter_map(|zero| u32::from(character).checked_sub(u32::from(*zero)))
        .find_map(|offset| char::from_digit(offset, 10))
        .unwrap_or(character)
}

fn parse_transaction_number(query: &str) -> Option<i32> {
    let query = convert_digits_to_ascii(query);
    query.strip_prefix(['#', '＃'])?.trim().parse().ok()
}

/// An amount has at most two decimal places, so a separator before three digits groups them.
fn parse_amount_hundredths(query: &str) -> Option<i64> {
    let query = convert_digits_to_ascii(query);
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
    use super::{has_trigram, parse_amount_hundredths, parse_transaction_number};

    fn assert_hundredths(queries: &[&str], expected: Option<i64>) {
        for query in queries {
            assert_eq!(parse_amount_hundredths(query), expected, "query {query:?}");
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
        assert_eq!(parse_transaction_number("#123"), Some(123));
        assert_eq!(parse_transaction_number("123"), None);
    }

    #[test]
    fn short_words_and_punctuation_have_no_trigram() {
        assert_eq!(["qx", "...", "a--"].map(has_trigram), [false; 3]);
    }

    #[test]
    fn three_letters_or_the_start_of_a_run_form_a_trigram() {
        assert_eq!(["fee", "#5", "45.5"].map(has_trigram), [true; 3]);
    }
}
