//! Text comparison for a file's own labels. Stored names are compared by PostgreSQL.

use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;
use unicode_normalization::char::is_combining_mark;

/// Terms in the form that `fold_words` returns, separated by `|`.
#[derive(Clone, Copy)]
pub struct Terms(pub &'static str);

impl Terms {
    pub fn contains(self, term: &str) -> bool {
        // The substring search rejects most words much faster than splitting does.
        self.0.contains(term) && self.0.split('|').contains(&term)
    }

    /// Whether the first whole words of `folded_text` are a term.
    pub fn matches_start(self, folded_text: &str) -> bool {
        folded_text
            .match_indices(' ')
            .map(|(index, _)| &folded_text[..index])
            .chain([folded_text])
            .take_while(|prefix| self.0.contains(prefix))
            .any(|prefix| self.contains(prefix))
    }

    /// Whether any consecutive whole words of `folded_text` are a term.
    pub fn matches_within(self, folded_text: &str) -> bool {
        let mut spaces = folded_text.match_indices(' ');
        self.matches_start(folded_text)
            || spaces.any(|(index, _)| self.matches_start(&folded_text[index + 1..]))
    }
}

/// Maps full-width and no-break characters to their plain forms, and removes invisible ones.
pub fn normalize_width(text: &str) -> String {
    if text.is_ascii() {
        return text.to_owned();
    }
    text.nfkc()
        .filter(|character| !matches!(character, '\u{200b}'..='\u{200f}' | '\u{202a}'..='\u{202e}' | '\u{feff}'))
        .collect()
}

fn remove_accents(text: &str) -> String {
    if text.is_ascii() {
        return text.to_owned();
    }
    text.nfkd()
        .filter(|&character| !is_combining_mark(character))
        .collect()
}

/// Returns the words of `text` in lower case, without accents, and separated by single spaces.
pub fn fold_words(text: &str) -> String {
    remove_accents(text)
        .to_lowercase()
        .split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .collect_vec()
        .join(" ")
}

/// Returns `text` on one line, with at most `max_length` characters.
pub fn truncate_line(text: &str, max_length: usize) -> String {
    let line = text.split_whitespace().collect_vec().join(" ");
    match line.char_indices().nth(max_length) {
        Some((end_index, _)) => line[..end_index].trim_end().to_owned(),
        None => line,
    }
}
