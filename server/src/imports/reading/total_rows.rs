//! Recognizes the labels of total and balance rows.

use super::dates::parse_month_name;
use super::words::{Terms, fold_words};

const KEYWORDS: Terms = Terms(
    "total|totals|subtotal|subtotals|sum|balance|bal|turnover|net|summe|gesamt|gesamtsumme|\
    zwischensumme|saldo|anfangssaldo|endsaldo|kontostand|anfangsbestand|endbestand|ubertrag|solde|\
    totale|totaal|suma|razem|合计|总计|合計",
);
const KEY_PHRASES: Terms = Terms(
    "brought forward|carried forward|carry forward|carried over|carry over|b f|c f|b fwd|c fwd|\
    cash on hand|cash at bank",
);
/// These start a label whatever follows them, such as an account's name.
const LABEL_PREFIXES: Terms = Terms(
    "opening balance|closing balance|starting balance|beginning balance|ending balance|\
    opening cash|closing cash|starting cash|opening float|balance brought|balance carried|\
    balance forward|balance b f|balance c f|grand total|subtotal|sub total|total for",
);
const QUALIFIERS: Terms = Terms(
    "grand|sub|running|opening|closing|starting|beginning|ending|start|end|final|initial|previous|\
    new|current|available|brought|carried|forward|fwd|over|down|b|c|d|f|bf|cf|for|of|the|to|at|as|\
    on|from|this|last|date|day|daily|week|weekly|month|monthly|quarter|q1|q2|q3|q4|term|year|\
    yearly|annual|ytd|period|page|all|income|expense|expenses|fees|receipts|payments|debit|debits|\
    credit|credits|in|out|amount|cash|bank|account|statement|profit|lessons|tuition|sales|revenue|\
    received|paid|spent|costs|expenditure|petty|and|inicial|anterior|general|sous",
);

/// Whether `text` is only a label, such as "Total for March", unlike "Total Music Ltd".
pub fn is_total_label(text: &str) -> bool {
    let label = fold_words(text);
    let is_label_word = |word: &str| {
        KEYWORDS.contains(word)
            || QUALIFIERS.contains(word)
            || word.starts_with(|character: char| character.is_ascii_digit())
            || parse_month_name(word).is_some()
    };
    LABEL_PREFIXES.matches_start(&label)
        || (has_keyword(&label) && label.split(' ').all(is_label_word))
}

pub fn mentions_total(text: &str) -> bool {
    has_keyword(&fold_words(text))
}

fn has_keyword(label: &str) -> bool {
    label.split(' ').any(|word| KEYWORDS.contains(word)) || KEY_PHRASES.matches_within(label)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn distinguishes_labels_from_descriptions() {
        for (text, expected) in [
            ("TOTAL:", true),
            ("Sub-total", true),
            ("Total for March 2026", true),
            ("Opening balance", true),
            ("Balance b/f", true),
            ("Brought forward", true),
            ("Übertrag", true),
            ("Bal b/d", true),
            ("B/fwd", true),
            ("Cash c/f", true),
            ("Balance as at 1st January", true),
            ("Opening balance – Barclays", true),
            ("Opening float", true),
            ("Total lessons", true),
            ("Total Formwork Ltd", false),
            ("Feb fees", false),
            ("Cash in hand", false),
            ("Total Music Ltd", false),
            ("Balance of Mia's exam fee", false),
            ("March fees", false),
            ("", false),
        ] {
            assert_eq!(is_total_label(text), expected, "{text}");
        }
    }
}
