//! Reads an XLSX sheet cell by cell, so that its declared size allocates nothing.

use std::borrow::Cow;
use std::io::Cursor;

use calamine::{
    DataRef, Dimensions, ExcelDateTime, Reader, SheetType, SheetVisible, Xlsx, XlsxError,
};
use itertools::Itertools;

use super::table::{
    Cell, MAX_COLUMN_COUNT, MAX_HEADING_ROW_COUNT, MAX_ROW_COUNT, Table, TableFormat,
};
use crate::imports::file_error::FileError;

/// The serial number of 9999-12-31.
const MAX_DATE_SERIAL: f64 = 2_958_465.0;

pub struct Workbook<'a>(Xlsx<Cursor<&'a [u8]>>);

impl<'a> Workbook<'a> {
    pub fn open(content: &'a [u8]) -> Result<Self, FileError> {
        Ok(Self(Xlsx::new(Cursor::new(content))?))
    }

    /// Lists the worksheets, with the hidden ones last.
    pub fn list_sheet_names(&self) -> Vec<String> {
        let sheets = self.0.sheets_metadata().iter();
        sheets
            .filter(|sheet| sheet.typ == SheetType::WorkSheet)
            .sorted_by_key(|sheet| sheet.visible != SheetVisible::Visible)
            .map(|sheet| sheet.name.clone())
            .collect()
    }

    pub fn read_sheet(&mut self, name: &str) -> Result<Table, FileError> {
        let has_1904_epoch = self.0.has_1904_epoch();
        let mut table = Table::new(TableFormat::Workbook { has_1904_epoch });
        let mut reader = self.0.worksheet_cells_reader(name)?;
        check_dimensions(reader.dimensions())?;
        while let Some(source) = reader.next_cell()? {
            let (row_index, column_index) = source.get_position();
            let cell = Cell {
                text: &format_value(source.get_value()),
                is_number: matches!(source.get_value(), DataRef::Int(_) | DataRef::Float(_)),
            };
            table.push_cell(row_index.saturating_add(1), column_index as usize, cell)?;
        }
        Ok(table)
    }
}

/// Compares the area, because formatting alone extends a sheet far in one direction.
fn check_dimensions(dimensions: Dimensions) -> Result<(), FileError> {
    let (last_row_index, last_column_index) = dimensions.end;
    let (row_count, column_count) = (last_row_index as usize + 1, last_column_index as usize + 1);
    let max_row_count = MAX_HEADING_ROW_COUNT + MAX_ROW_COUNT;
    if row_count.saturating_mul(column_count) <= max_row_count * MAX_COLUMN_COUNT {
        Ok(())
    } else if row_count > max_row_count {
        Err(FileError::TooManyRows)
    } else {
        Err(FileError::TooManyColumns)
    }
}

fn format_value<'a>(value: &'a DataRef) -> Cow<'a, str> {
    match value {
        DataRef::Empty => "".into(),
        // PostgreSQL's text type cannot store NUL.
        DataRef::SharedString(text) => text.replace('\0', "").into(),
        DataRef::String(text) => text.replace('\0', "").into(),
        DataRef::DateTimeIso(text) | DataRef::DurationIso(text) => text.into(),
        DataRef::Int(number) => number.to_string().into(),
        // Six decimal places remove the binary rounding error of a formula's result.
        DataRef::Float(number) => ((number * 1e6).round() / 1e6).to_string().into(),
        DataRef::Bool(flag) => flag.to_string().into(),
        DataRef::DateTime(time) => format_date(time).into(),
        DataRef::Error(error) => error.to_string().into(),
    }
}

/// A duration or a time of day becomes text that is neither a date nor an amount.
fn format_date(time: &ExcelDateTime) -> String {
    if time.is_duration() || !(1.0..=MAX_DATE_SERIAL).contains(&time.as_f64()) {
        return format!("{:.2} hours", time.as_f64() * 24.0);
    }
    let (year, month, day, ..) = time.to_ymd_hms_milli();
    format!("{year}-{month:02}-{day:02}")
}

impl From<XlsxError> for FileError {
    fn from(error: XlsxError) -> Self {
        match error {
            XlsxError::Password => Self::Protected,
            _ => Self::Damaged,
        }
    }
}
