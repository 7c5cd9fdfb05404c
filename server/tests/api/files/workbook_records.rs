//! Reads a workbook's tables by their column titles.

use std::io::Cursor;

use calamine::{Data, DataType, Reader, Xlsx};

use super::workbook_export::read_sheet;

pub fn list_sheet_names(workbook: &[u8]) -> Vec<String> {
    Xlsx::new(Cursor::new(workbook)).unwrap().sheet_names()
}

/// Returns the cells under `titles` as text, for each row below the header.
pub fn read_columns<const N: usize>(
    workbook: &[u8],
    sheet_name: &str,
    titles: [&str; N],
) -> Vec<[String; N]> {
    let sheet = read_sheet(workbook, sheet_name);
    let header = sheet.headers().unwrap();
    let indexes = titles.map(|title| header.iter().position(|text| text == title).expect(title));
    let rows = sheet.rows().skip(1);
    rows.map(|row| indexes.map(|index| format_cell(&row[index])))
        .collect()
}

fn format_cell(cell: &Data) -> String {
    match cell {
        Data::DateTime(_) => cell.as_date().unwrap().to_string(),
        _ => cell.to_string(),
    }
}
