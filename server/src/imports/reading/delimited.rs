//! Text that is separated by commas, semicolons or tabs.

use std::io::{Read, Take};

use csv::{Reader, ReaderBuilder, StringRecord};
use itertools::Itertools;

use super::dates::is_date;
use super::table::{MAX_COLUMN_COUNT, MAX_HEADING_ROW_COUNT, Table, TableFormat};
use super::vocabulary::find_named_field;
use crate::files::FORMULA_PREFIXES;
use crate::imports::file_error::FileError;

/// The last one wins a tie, because commas also occur in text and in amounts.
const DELIMITERS: [u8; 3] = *b",;\t";
const SAMPLE_BYTES: usize = 32 * 1024;
/// The reader buffers a whole record, with eight bytes for each field.
const MAX_RECORD_BYTES: u64 = 256 * 1024;

pub fn read_delimited(content: &[u8]) -> Result<Table, FileError> {
    let (text, _, has_errors) = encoding_rs::UTF_8.decode(content);
    if has_errors || text.contains('\0') {
        return Err(FileError::Encoding);
    }
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    let mut table = Table::new(TableFormat::Delimited);
    let mut reader = build_reader(&text, detect_delimiter(&text));
    let mut record = StringRecord::new();
    let (mut row_number, mut start) = (0, 0);
    while reader
        .read_record(&mut record)
        .map_err(|_| FileError::Encoding)?
    {
        let end = reader.position().byte() as usize;
        let source = &text[start..end];
        start = end;
        // The reader omits empty lines, which a spreadsheet numbers.
        row_number += 1 + source.bytes().take_while(|&byte| byte == b'\n').count() as u32;
        for (column_index, field) in record.iter().enumerate() {
            if has_unclosed_quote(field, source) {
                return Err(FileError::UnclosedQuote { row_number });
            }
            table.push_cell(row_number, column_index, remove_formula_guard(field).into())?;
        }
        match reader.get_ref().limit() {
            0 if record.len() > MAX_COLUMN_COUNT => return Err(FileError::TooManyColumns),
            0 => return Err(FileError::NotSpreadsheet),
            _ => reader.get_mut().set_limit(MAX_RECORD_BYTES),
        }
    }
    Ok(table)
}

fn build_reader(text: &str, delimiter: u8) -> Reader<Take<&[u8]>> {
    ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes().take(MAX_RECORD_BYTES))
}

fn detect_delimiter(text: &str) -> u8 {
    let sample = &text[..text.floor_char_boundary(SAMPLE_BYTES)];
    DELIMITERS
        .into_iter()
        .max_by_key(|&delimiter| score_delimiter(sample, delimiter))
        .expect("DELIMITERS is not empty")
}

/// Counts the fields that are dates or column names, and then the records of the commonest width.
fn score_delimiter(sample: &str, delimiter: u8) -> (usize, usize) {
    let records = build_reader(sample, delimiter)
        .into_records()
        .flatten()
        .take(2 * MAX_HEADING_ROW_COUNT)
        .collect_vec();
    let recognized_count = records
        .iter()
        .flat_map(|record| record.iter().take(MAX_COLUMN_COUNT))
        .filter(|field| !field.bytes().any(|byte| DELIMITERS.contains(&byte)))
        .filter(|field| is_date(field) || find_named_field(field).is_some())
        .count();
    let widths = records.iter().map(StringRecord::len);
    let width_counts = widths
        .filter(|&width| width > 1 || recognized_count > 0)
        .counts();
    (
        recognized_count,
        width_counts.into_values().max().unwrap_or(0),
    )
}

/// The reader tolerates a stray quotation mark by merging the following lines into `field`.
fn has_unclosed_quote(field: &str, source: &str) -> bool {
    field.contains('\n') && !source.contains(&format!("\"{}\"", field.replace('"', "\"\"")))
}

/// Removes the apostrophe with which an export keeps a spreadsheet from evaluating `field`.
fn remove_formula_guard(field: &str) -> &str {
    field
        .strip_prefix('\'')
        .filter(|rest| rest.starts_with(FORMULA_PREFIXES))
        .unwrap_or(field)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn splits_the_last_row_at_the_detected_delimiter() {
        for (text, expected) in [
            ("Date,Amount\r\n2026-11-03,5.00\r\n", "2026-11-03|5.00"),
            ("\u{feff}2026-11-03;85,50", "2026-11-03|85,50"),
            (
                "Books, 2026\r03.11.2026;Piano, Mia, Leo;85,50",
                "03.11.2026|Piano, Mia, Leo|85,50",
            ),
            ("2026-11-03\tA;B\t1,200.00", "2026-11-03|A;B|1,200.00"),
            ("2026-11-03 10:00,A;B,5", "2026-11-03 10:00|A;B|5"),
            ("1.200,00;H\n85,50;S", "85,50|S"),
            ("Name\nChen, Mia", "Chen, Mia"),
            ("a,\"b\n\"\"c\"\"\",'=1,'d", "a|b\n\"c\"|=1|'d"),
        ] {
            let table = read_delimited(text.as_bytes()).unwrap();
            let row = table.list_rows().last().unwrap();
            assert_eq!(row.list_texts().join("|"), expected);
        }
    }

    #[test]
    fn numbers_rows_as_a_spreadsheet_does() {
        let table = read_delimited(b"\r\na,1\r\n\r\n,\r\n\"b\r\nc\",2\r\nd,3").unwrap();
        assert_eq!(
            table.list_rows().map(|row| row.number).collect_vec(),
            [2, 5, 6]
        );
    }

    #[test]
    fn rejects_an_oversized_record_instead_of_truncating_it() {
        for (character, expected) in [
            (b',', FileError::TooManyColumns),
            (b'a', FileError::NotSpreadsheet),
        ] {
            let content = vec![character; MAX_RECORD_BYTES as usize + 1];
            assert_eq!(read_delimited(&content).err(), Some(expected));
        }
    }

    #[test]
    fn rejects_a_quotation_mark_that_merges_rows() {
        for text in ["1,a\n2,\"b\n3,c\n", "1,a\n2,\"b\n3,\"c\" d\n4,e"] {
            let error = read_delimited(text.as_bytes()).err();
            assert_eq!(error, Some(FileError::UnclosedQuote { row_number: 2 }));
        }
    }
}
