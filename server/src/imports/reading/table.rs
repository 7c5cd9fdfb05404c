//! The non-empty cells of one sheet. They share one buffer, which bounds the table's memory.

use std::ops::Range;

use crate::imports::file_error::FileError;

/// The limit on the rows below the header.
pub const MAX_ROW_COUNT: usize = 100_000;
pub const MAX_COLUMN_COUNT: usize = 100;
/// The limit on the header and the titles above it.
pub const MAX_HEADING_ROW_COUNT: usize = 50;
const MAX_TABLE_BYTES: usize = 48 * 1024 * 1024;

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub struct Cell<'a> {
    /// Trimmed. A workbook's date is `YYYY-MM-DD`.
    pub text: &'a str,
    /// Whether this is a workbook's number, whose decimal separator is always a point.
    pub is_number: bool,
}

impl<'a> From<&'a str> for Cell<'a> {
    fn from(text: &'a str) -> Self {
        Self {
            text,
            is_number: false,
        }
    }
}

#[derive(Clone, Copy, Debug, Default, PartialEq)]
pub enum TableFormat {
    #[default]
    Delimited,
    Workbook {
        has_1904_epoch: bool,
    },
}

struct StoredCell {
    text_range: Range<u32>,
    column_index: u8,
    is_number: bool,
}

struct StoredRow {
    number: u32,
    width: usize,
    cell_range: Range<usize>,
}

#[derive(Default)]
pub struct Table {
    pub format: TableFormat,
    text: String,
    cells: Vec<StoredCell>,
    rows: Vec<StoredRow>,
}

impl Table {
    pub fn new(format: TableFormat) -> Self {
        Self {
            format,
            ..Self::default()
        }
    }

    /// Cells must arrive row by row. An empty one only widens its row.
    pub fn push_cell(
        &mut self,
        row_number: u32,
        column_index: usize,
        cell: Cell,
    ) -> Result<(), FileError> {
        let text = cell.text.trim();
        if !text.is_empty() {
            self.check_capacity(column_index, text)?;
            self.start_row(row_number)?;
            let start = self.text.len() as u32;
            self.text.push_str(text);
            self.cells.push(StoredCell {
                text_range: start..self.text.len() as u32,
                column_index: column_index as u8,
                is_number: cell.is_number,
            });
        }
        if let Some(row) = self.rows.last_mut().filter(|row| row.number == row_number) {
            row.width = column_index + 1;
            row.cell_range.end = self.cells.len();
        }
        Ok(())
    }

    fn check_capacity(&self, column_index: usize, text: &str) -> Result<(), FileError> {
        if column_index >= MAX_COLUMN_COUNT {
            return Err(FileError::TooManyColumns);
        }
        if self.text.len() + text.len() + size_of_val(self.cells.as_slice()) > MAX_TABLE_BYTES {
            return Err(FileError::UnpackedTooLarge);
        }
        Ok(())
    }

    fn start_row(&mut self, number: u32) -> Result<(), FileError> {
        if self.rows.last().is_some_and(|row| row.number == number) {
            return Ok(());
        }
        if self.rows.len() == MAX_HEADING_ROW_COUNT + MAX_ROW_COUNT {
            return Err(FileError::TooManyRows);
        }
        let cell_range = self.cells.len()..self.cells.len();
        self.rows.push(StoredRow {
            number,
            width: 0,
            cell_range,
        });
        Ok(())
    }

    /// Lists the non-empty rows.
    pub fn list_rows(&self) -> impl ExactSizeIterator<Item = Row<'_>> + Clone {
        (0..self.rows.len()).map(|index| self.get_row(index))
    }

    pub fn get_row(&self, index: usize) -> Row<'_> {
        let row = &self.rows[index];
        Row {
            index,
            number: row.number,
            width: row.width,
            text: &self.text,
            cells: &self.cells[row.cell_range.clone()],
        }
    }
}

#[derive(Clone, Copy)]
pub struct Row<'a> {
    /// The position among the non-empty rows.
    pub index: usize,
    /// The number that a spreadsheet shows, from 1.
    pub number: u32,
    /// The number of fields, including empty ones.
    pub width: usize,
    text: &'a str,
    cells: &'a [StoredCell],
}

impl<'a> Row<'a> {
    /// Lists the non-empty cells with their column indexes.
    pub fn list_cells(self) -> impl ExactSizeIterator<Item = (usize, Cell<'a>)> {
        self.cells.iter().map(move |cell| {
            let text = &self.text[cell.text_range.start as usize..cell.text_range.end as usize];
            (
                cell.column_index.into(),
                Cell {
                    text,
                    is_number: cell.is_number,
                },
            )
        })
    }

    pub fn list_texts(self) -> impl ExactSizeIterator<Item = &'a str> {
        self.list_cells().map(|(_, cell)| cell.text)
    }

    pub fn get_cell(self, column_index: usize) -> Cell<'a> {
        self.list_cells()
            .find_map(|(index, cell)| (index == column_index).then_some(cell))
            .unwrap_or_default()
    }
}
