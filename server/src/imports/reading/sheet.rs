//! A table with its header and the column of each field.

use itertools::Itertools;

use super::column_proposal::propose_columns;
use super::columns::{Column, ColumnMap, apply_choices, list_columns};
use super::file::FileContent;
use super::header::find_header;
use super::table::{Cell, MAX_ROW_COUNT, Row, TableFormat};
use super::words::fold_words;
use crate::imports::answers::ImportAnswers;
use crate::imports::file_error::FileError;
use crate::imports::models::{ImportField, ImportKind};

const EXPORT_COLUMN_NAMES: [&str; 4] = ["Number", "Status", "Added by", "Reviewed by"];

pub struct Sheet {
    pub file: FileContent,
    pub columns: ColumnMap,
    header_index: Option<usize>,
    /// The header's number of fields, or else the commonest one.
    expected_width: usize,
}

impl Sheet {
    pub fn new(
        file: FileContent,
        kind: ImportKind,
        answers: &ImportAnswers,
    ) -> Result<Self, FileError> {
        let header = match answers.header_row_number {
            Some(number) => file.table.list_rows().find(|row| row.number == number),
            None => find_header(&file.table, kind),
        };
        let width_counts = file
            .table
            .list_rows()
            .map(|row| row.width)
            .counts()
            .into_iter();
        let commonest =
            width_counts.max_by_key(|&(width, count)| (count, std::cmp::Reverse(width)));
        let mut sheet = Self {
            header_index: header.map(|row| row.index),
            expected_width: header.map_or(commonest.unwrap_or_default().0, |row| row.width),
            columns: ColumnMap::new(),
            file,
        };
        if sheet.list_data_rows().len() > MAX_ROW_COUNT {
            return Err(FileError::TooManyRows);
        }
        sheet.columns = propose_columns(&sheet.list_columns(), kind);
        apply_choices(&mut sheet.columns, &answers.columns);
        Ok(sheet)
    }

    #[cfg(test)]
    pub fn from_text(text: &str, kind: ImportKind, answers: &ImportAnswers) -> Self {
        let file = super::file::read_file(text.as_bytes(), kind, None).unwrap();
        Self::new(file, kind, answers).unwrap()
    }

    pub fn get_header(&self) -> Option<Row<'_>> {
        self.header_index
            .map(|index| self.file.table.get_row(index))
    }

    pub fn list_title_rows(&self) -> impl Iterator<Item = Row<'_>> {
        self.file
            .table
            .list_rows()
            .take(self.header_index.unwrap_or(0))
    }

    pub fn list_data_rows(&self) -> impl ExactSizeIterator<Item = Row<'_>> {
        self.file
            .table
            .list_rows()
            .skip(self.header_index.map_or(0, |index| index + 1))
    }

    pub fn list_columns(&self) -> Vec<Column<'_>> {
        list_columns(self.get_header(), self.list_data_rows())
    }

    pub fn has_field(&self, field: ImportField) -> bool {
        self.columns.contains_key(&field)
    }

    /// Returns an empty cell if `field` has no column.
    pub fn get_cell<'a>(&self, row: Row<'a>, field: ImportField) -> Cell<'a> {
        self.columns
            .get(&field)
            .map(|&index| row.get_cell(index))
            .unwrap_or_default()
    }

    pub fn get_text<'a>(&self, row: Row<'a>, field: ImportField) -> &'a str {
        self.get_cell(row, field).text
    }

    pub fn has_value(&self, row: Row, field: ImportField) -> bool {
        !self.get_text(row, field).is_empty()
    }

    pub fn has_any_value(&self, row: Row, fields: &[ImportField]) -> bool {
        fields.iter().any(|&field| self.has_value(row, field))
    }

    pub fn get_column_name(&self, field: ImportField) -> &str {
        self.get_header()
            .map_or("", |header| self.get_text(header, field))
    }

    pub fn repeats_header(&self, row: Row) -> bool {
        self.columns.keys().all(|&field| {
            fold_words(self.get_text(row, field)) == fold_words(self.get_column_name(field))
        })
    }

    /// Whether Ledgerline wrote the file, so that every row is an entry and every name is exact.
    pub fn is_export(&self) -> bool {
        self.get_header().is_some_and(|header| {
            EXPORT_COLUMN_NAMES
                .iter()
                .all(|name| header.list_texts().contains(name))
        })
    }

    /// Whether an unquoted delimiter, as in `1,200.00`, has moved values to other columns.
    pub fn has_shifted_cells(&self, row: Row) -> bool {
        if self.file.table.format != TableFormat::Delimited || row.width <= self.expected_width {
            return false;
        }
        let mut amount_columns = self.columns.iter().filter(|(field, _)| field.is_amount());
        let starts_with_digit = |index| {
            row.get_cell(index)
                .text
                .starts_with(|character: char| character.is_ascii_digit())
        };
        row.list_cells()
            .any(|(index, _)| index >= self.expected_width)
            || amount_columns.any(|(_, &index)| {
                !row.get_cell(index).text.contains(['.', ',']) && starts_with_digit(index + 1)
            })
    }
}
