//! What a file leaves open.

use chrono::NaiveDate;
use serde::Serialize;
use serde_json::{Value, json};
use utoipa::ToSchema;

use super::models::ImportField;
use super::reading::table::Row;
use super::skipped_rows::format_excerpt;

/// The `ImportAnswers` field of the same name answers a question. The exceptions are
/// `direction_code` (`direction_codes`), and `missing_column` and `too_many_names` (`columns`).
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum QuestionCode {
    MissingColumn,
    DateOrder,
    MissingDates,
    DecimalSeparator,
    Direction,
    DirectionCode,
    NegativeExpenses,
    TooManyNames,
    SimilarEntries,
    DefaultPaymentMethodId,
    NameOnlyRows,
    NegativeBalances,
    RepeatedNames,
    FeeStart,
}

#[derive(Serialize, ToSchema)]
pub struct ImportQuestion {
    pub code: QuestionCode,
    /// For `missing_column` and `too_many_names`: the field that needs another column.
    #[schema(required)]
    pub field: Option<ImportField>,
    /// For `direction_code`: the key of its answer. Empty for rows without a code.
    #[schema(required)]
    pub direction_code: Option<String>,
    #[schema(required)]
    pub example: Option<QuestionExample>,
    /// `null` if the question concerns the whole file.
    #[schema(required)]
    pub row_count: Option<usize>,
    /// Empty if the answer is a column or a payment method.
    pub options: Vec<QuestionOption>,
    #[schema(required, value_type = Option<String>)]
    pub answer: Value,
}

#[derive(Serialize, ToSchema)]
pub struct QuestionExample {
    pub row_number: u32,
    pub text: String,
}

#[derive(Serialize, ToSchema)]
pub struct QuestionOption {
    #[schema(value_type = String)]
    pub value: Value,
    /// The example as this option reads it, if it can. For `fee_start`, the first due date.
    #[schema(required)]
    pub date: Option<NaiveDate>,
    /// The example as this option reads it, if it can.
    #[schema(required)]
    pub amount_minor: Option<i64>,
}

impl QuestionOption {
    pub fn new(value: impl Serialize) -> Self {
        Self {
            value: json!(value),
            date: None,
            amount_minor: None,
        }
    }
}

impl ImportQuestion {
    pub fn new(code: QuestionCode, answer: Option<impl Serialize>) -> Self {
        Self {
            code,
            field: None,
            direction_code: None,
            example: None,
            row_count: None,
            options: Vec::new(),
            answer: json!(answer),
        }
    }

    pub fn for_column(code: QuestionCode, field: ImportField) -> Self {
        Self {
            field: Some(field),
            ..Self::new(code, None::<()>)
        }
    }

    pub fn with_example(self, row: Row, text: &str) -> Self {
        let example = QuestionExample {
            row_number: row.number,
            text: format_excerpt(text),
        };
        Self {
            example: Some(example),
            ..self
        }
    }

    pub fn with_row_count(self, row_count: usize) -> Self {
        Self {
            row_count: Some(row_count),
            ..self
        }
    }

    pub fn with_options(self, options: impl IntoIterator<Item = QuestionOption>) -> Self {
        Self {
            options: options.into_iter().collect(),
            ..self
        }
    }

    pub fn is_open(&self) -> bool {
        self.answer.is_null()
    }
}

/// Whether a file's values determine the notation in which they are written.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Detection<Notation> {
    Settled(Notation),
    Open { example_index: usize },
}

impl<Notation: Copy> Detection<Notation> {
    /// A notation is settled if some text needs it and none needs the other, or if both read
    /// every text alike.
    pub fn compare_readings<T: PartialEq>(
        texts: &[&str],
        notations: [Notation; 2],
        parse: impl Fn(&str, Notation) -> Option<T>,
    ) -> Self {
        let (mut first_only_index, mut second_only_index, mut ambiguous_index) = (None, None, None);
        for (index, text) in texts.iter().enumerate() {
            match notations.map(|notation| parse(text, notation)) {
                [Some(_), None] => first_only_index.get_or_insert(index),
                [None, Some(_)] => second_only_index.get_or_insert(index),
                [first, second] if first != second => ambiguous_index.get_or_insert(index),
                _ => continue,
            };
        }
        match (first_only_index, second_only_index, ambiguous_index) {
            (Some(_), None, _) | (None, None, None) => Self::Settled(notations[0]),
            (None, Some(_), _) => Self::Settled(notations[1]),
            (_, _, Some(example_index)) | (Some(example_index), Some(_), None) => {
                Self::Open { example_index }
            }
        }
    }
}
