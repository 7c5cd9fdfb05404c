//! Finds the row that names the columns.

use std::cmp::Reverse;

use itertools::Itertools;

use super::amounts::is_amount;
use super::dates::is_date;
use super::table::{MAX_HEADING_ROW_COUNT, Row, Table};
use super::vocabulary::find_field_of_kind;
use crate::imports::models::ImportKind;

pub fn find_header(table: &Table, kind: ImportKind) -> Option<Row<'_>> {
    find_header_by_names(table, kind).or_else(|| find_header_by_position(table, kind))
}

/// Whether the sheet looks like a table of `kind`, as opposed to a cover or a summary.
pub fn has_records(table: &Table, kind: ImportKind) -> bool {
    let mut rows = table.list_rows().take(2 * MAX_HEADING_ROW_COUNT);
    match kind {
        ImportKind::Transactions => rows.any(is_entry),
        ImportKind::Students => rows.any(|row| count_column_names(row, kind) >= 2),
    }
}

/// Counts the distinct fields that `row` names. A row with a date or an amount names none.
pub fn count_column_names(row: Row, kind: ImportKind) -> usize {
    if has_values(row) {
        return 0;
    }
    row.list_texts()
        .filter_map(|text| find_field_of_kind(text, kind))
        .unique()
        .count()
}

fn find_header_by_names(table: &Table, kind: ImportKind) -> Option<Row<'_>> {
    let rows = table.list_rows().take(MAX_HEADING_ROW_COUNT);
    let min_name_count = match kind {
        ImportKind::Transactions => 2,
        ImportKind::Students => 1,
    };
    // The search ends with the first table, so that a second one cannot supply the header.
    rows.map(|row| (row, count_column_names(row, kind)))
        .skip_while(|&(_, name_count)| name_count < min_name_count)
        .take_while(|&(row, _)| !is_entry(row))
        .min_by_key(|&(row, name_count)| Reverse((name_count, row.list_texts().len())))
        .map(|(row, _)| row)
}

/// Returns the row of plain text directly above the first record, if it labels each of its values.
fn find_header_by_position(table: &Table, kind: ImportKind) -> Option<Row<'_>> {
    let is_record = match kind {
        ImportKind::Transactions => is_entry,
        ImportKind::Students => has_values,
    };
    let record = table
        .list_rows()
        .take(MAX_HEADING_ROW_COUNT)
        .find(|&row| is_record(row))?;
    let candidate = table.get_row(record.index.checked_sub(1)?);
    let mut values = record.list_cells().filter(|(_, cell)| is_value(cell.text));
    let labels_values = values.all(|(index, _)| !candidate.get_cell(index).text.is_empty());
    (labels_values && !has_values(candidate)).then_some(candidate)
}

fn is_value(text: &str) -> bool {
    is_amount(text) || is_date(text)
}

fn has_values(row: Row) -> bool {
    row.list_texts().any(is_value)
}

fn is_entry(row: Row) -> bool {
    row.list_texts().any(is_date) && row.list_texts().any(is_amount)
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::imports::reading::delimited::read_delimited;

    #[test]
    fn finds_the_header_row() {
        use ImportKind::{Students, Transactions};
        for (kind, text, expected) in [
            (Transactions, "Date,Amount\n2026-11-03,5", Some(1)),
            (
                Transactions,
                "Cash book\nDate,2026-12-01\n\nDATE,Amount ($)\n2026-11-03,5",
                Some(4),
            ),
            (Transactions, "Päivä,Summa\n2026-11-03,5", Some(1)),
            (
                Transactions,
                "Date,In\n2026-11-03,5\nDate,Out,Category\n2026-11-03,5,Rent",
                Some(1),
            ),
            (Transactions, "Cash book\n2026-11-03,Lesson,5", None),
            (Transactions, "2026-11-03,Income,Payment,5", None),
            (Students, "Students\nName,Email\nMia,m@school.test", Some(2)),
            (Students, "Nimi,Maksu\nMia,120", Some(1)),
            (Students, "Mia Chen,Piano,\nLeo Chen,Cello,120", None),
        ] {
            let table = read_delimited(text.as_bytes()).unwrap();
            assert_eq!(
                find_header(&table, kind).map(|row| row.number),
                expected,
                "{text}"
            );
        }
    }
}
