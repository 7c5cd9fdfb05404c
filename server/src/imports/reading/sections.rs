//! A sheet that lists its income under one heading and its expenses under another.

use std::collections::BTreeMap;

use itertools::Itertools;

use super::dates::is_date;
use super::sheet::Sheet;
use super::table::Row;
use super::vocabulary::{list_named_types, parse_direction_code};
use crate::imports::models::ImportField::{Amount, Date, Type};

/// Returns each section's heading by row index. Returns none if columns state the direction, or
/// if no heading between two entries names one.
pub fn list_section_headings(sheet: &Sheet) -> BTreeMap<usize, &str> {
    if sheet.has_field(Type) {
        return BTreeMap::new();
    }
    let entry_indexes = sheet
        .list_data_rows()
        .filter(|&row| sheet.has_value(row, Amount) && sheet.has_value(row, Date))
        .map(|row| row.index);
    let (first_index, last_index) = entry_indexes.minmax().into_option().unwrap_or_default();
    let rows = sheet.file.table.list_rows();
    let headings: BTreeMap<usize, &str> = rows
        .filter_map(|row| Some((row.index, find_heading(row)?)))
        .collect();
    let has_sections = headings.range(first_index..last_index).any(|(_, text)| {
        parse_direction_code(text).is_some() || !list_named_types(text).is_empty()
    });
    if has_sections {
        headings
    } else {
        BTreeMap::new()
    }
}

fn find_heading(row: Row<'_>) -> Option<&str> {
    let text = row.list_texts().exactly_one().ok()?;
    (text.starts_with(char::is_alphabetic) && !is_date(text)).then_some(text)
}
