use std::borrow::Cow;
use std::io::{self, Write};

use csv::{Terminator, WriterBuilder};

use super::models::{CsvDialect, ExportBatch, ReferenceData};
use super::table::{COLUMNS, Cell, build_row};

/// Without this mark, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
/// A spreadsheet evaluates a field that starts with one of these.
pub const FORMULA_PREFIXES: [char; 10] = ['=', '+', '-', '@', '\t', '\r', '＝', '＋', '－', '＠'];

pub fn write_csv(
    mut output: impl Write,
    dialect: CsvDialect,
    references: &ReferenceData,
    batches: impl Iterator<Item = ExportBatch>,
) -> io::Result<()> {
    let (delimiter, decimal_separator) = match dialect {
        CsvDialect::Comma => (b',', "."),
        CsvDialect::Semicolon => (b';', ","),
    };
    output.write_all(BYTE_ORDER_MARK.as_bytes())?;
    let mut writer = WriterBuilder::new()
        .delimiter(delimiter)
        .terminator(Terminator::CRLF)
        .from_writer(output);
    writer.write_record(COLUMNS.map(|column| column.title))?;
    for transaction in batches.flat_map(|batch| batch.transactions) {
        let fields =
            build_row(&transaction, references).map(|cell| format_cell(cell, decimal_separator));
        writer.write_record(fields.iter().map(|field| field.as_bytes()))?;
    }
    writer.flush()
}

fn format_cell<'a>(cell: Cell<'a>, decimal_separator: &str) -> Cow<'a, str> {
    match cell {
        Cell::Text(text) if text.starts_with(FORMULA_PREFIXES) => format!("'{text}").into(),
        Cell::Text(text) => text,
        Cell::Integer(integer) => integer.to_string().into(),
        Cell::Date(date) => date.to_string().into(),
        Cell::Amount(amount) => {
            let precision = usize::from(amount.exponent.unsigned_abs());
            let text = format!("{:.precision$}", amount.to_major_units());
            text.replace('.', decimal_separator).into()
        }
    }
}
