use super::reading::table::{MAX_COLUMN_COUNT, MAX_ROW_COUNT};
use crate::error::{ApiError, ErrorCode};

/// The reason why a whole file is rejected.
#[derive(Debug, PartialEq, thiserror::Error)]
pub enum FileError {
    #[error("the file is not a spreadsheet; use XLSX or CSV")]
    NotSpreadsheet,
    #[error("the workbook's format is not supported; save it as XLSX")]
    WorkbookFormat,
    #[error("the workbook is protected by a password; save a copy without one")]
    Protected,
    #[error("the text is not UTF-8; save it as a workbook or as CSV UTF-8")]
    Encoding,
    #[error("the workbook is damaged; save it again as XLSX")]
    Damaged,
    #[error("row {row_number} opens a quotation mark that is not closed")]
    UnclosedQuote { row_number: u32 },
    #[error("the file has no rows")]
    Empty,
    #[error("the file's content is too large; save fewer rows and columns as CSV UTF-8")]
    UnpackedTooLarge,
    #[error("the sheet has more than {MAX_ROW_COUNT} rows")]
    TooManyRows,
    #[error("the sheet has more than {MAX_COLUMN_COUNT} columns")]
    TooManyColumns,
}

impl From<FileError> for ApiError {
    fn from(error: FileError) -> Self {
        let code = match error {
            FileError::NotSpreadsheet => ErrorCode::ImportNotSpreadsheet,
            FileError::WorkbookFormat => ErrorCode::ImportWorkbookFormat,
            FileError::Protected => ErrorCode::ImportProtected,
            FileError::Encoding => ErrorCode::ImportEncoding,
            FileError::Damaged => ErrorCode::ImportDamaged,
            FileError::UnclosedQuote { .. } => ErrorCode::ImportUnclosedQuote,
            FileError::Empty => ErrorCode::ImportEmpty,
            FileError::UnpackedTooLarge => ErrorCode::ImportUnpackedTooLarge,
            FileError::TooManyRows => ErrorCode::ImportTooManyRows,
            FileError::TooManyColumns => ErrorCode::ImportTooManyColumns,
        };
        Self::validation(code, "file", error.to_string())
    }
}
