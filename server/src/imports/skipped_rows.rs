//! The rows that an import leaves out.

use itertools::Itertools;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::models::ImportField;
use super::reading::sheet::Sheet;
use super::reading::table::Row;
use super::reading::words::truncate_line;

const MAX_EXCERPT_LENGTH: usize = 120;

/// `duplicate` occurs in `duplicate_rows`, never in `skipped_rows` or `skipped_groups`.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash, Serialize, Deserialize, ToSchema,
)]
#[serde(rename_all = "snake_case")]
pub enum SkipReason {
    Duplicate,
    Heading,
    TotalRow,
    MappedToSkip,
    NotApproved,
    OtherCurrency,
    PeriodClosed,
    SecondTable,
    ExtraCells,
    MissingDate,
    InvalidDate,
    DateTooEarly,
    DateInFuture,
    MissingAmount,
    InvalidAmount,
    TooManyDecimals,
    AmountOutOfRange,
    BothAmounts,
    UnknownDirection,
    MissingName,
    TextTooLong,
}

impl SkipReason {
    pub fn with_field(self, field: ImportField) -> SkipCause {
        SkipCause {
            reason: self,
            field: Some(field),
        }
    }
}

#[derive(Clone, Copy)]
pub struct SkipCause {
    pub reason: SkipReason,
    pub field: Option<ImportField>,
}

impl From<SkipReason> for SkipCause {
    fn from(reason: SkipReason) -> Self {
        Self {
            reason,
            field: None,
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct SkippedRow {
    /// As a spreadsheet numbers it, from 1.
    pub row_number: u32,
    pub reason: SkipReason,
    /// The cell that caused `reason`, if one did.
    #[schema(required)]
    pub value: Option<String>,
    /// The start of the row.
    pub text: String,
}

impl SkippedRow {
    pub fn new(sheet: &Sheet, row_index: usize, cause: SkipCause) -> Self {
        let row = sheet.file.table.get_row(row_index);
        Self {
            row_number: row.number,
            reason: cause.reason,
            value: cause
                .field
                .map(|field| format_excerpt(sheet.get_text(row, field))),
            text: format_row(row),
        }
    }
}

#[derive(Serialize, ToSchema)]
pub struct SkippedGroup {
    pub reason: SkipReason,
    pub row_count: usize,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct SkippedRowParameters {
    pub reason: SkipReason,
    /// The `row_number` of the last row that the client has.
    #[param(nullable = false)]
    pub after_row_number: Option<u32>,
}

pub fn format_excerpt(text: &str) -> String {
    truncate_line(text, MAX_EXCERPT_LENGTH)
}

pub fn format_row(row: Row) -> String {
    format_excerpt(&row.list_texts().join(" · "))
}
