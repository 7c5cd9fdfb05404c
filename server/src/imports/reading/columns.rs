//! A table's columns, and the map from fields to them.

use std::collections::BTreeMap;

use super::table::Row;
use crate::imports::models::ImportField;

const SAMPLE_COUNT: usize = 200;

pub type ColumnMap = BTreeMap<ImportField, usize>;

#[derive(Default)]
pub struct Column<'a> {
    pub index: usize,
    /// Empty without a header.
    pub name: &'a str,
    /// The first non-empty values.
    pub samples: Vec<&'a str>,
}

/// Lists the columns that have a name or a value.
pub fn list_columns<'a>(
    header: Option<Row<'a>>,
    rows: impl Iterator<Item = Row<'a>>,
) -> Vec<Column<'a>> {
    let mut columns: BTreeMap<usize, Column> = BTreeMap::new();
    for (index, cell) in header.into_iter().flat_map(Row::list_cells) {
        columns.entry(index).or_default().name = cell.text;
    }
    for (index, cell) in rows.flat_map(Row::list_cells) {
        let samples = &mut columns.entry(index).or_default().samples;
        if samples.len() < SAMPLE_COUNT {
            samples.push(cell.text);
        }
    }
    columns
        .into_iter()
        .map(|(index, column)| Column { index, ..column })
        .collect()
}

/// A chosen column leaves its proposed field, and one amount column excludes two.
pub fn apply_choices(columns: &mut ColumnMap, choices: &BTreeMap<ImportField, Option<usize>>) {
    for (&field, &choice) in choices {
        columns.remove(&field);
        if let Some(index) = choice {
            columns
                .retain(|&other, &mut other_index| other_index != index && !field.excludes(other));
            columns.insert(field, index);
        }
    }
}
