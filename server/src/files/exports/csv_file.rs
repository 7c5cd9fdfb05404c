use std::borrow::Cow;
use std::io::{self, Write};

use csv::{Terminator, WriterBuilder};

use super::models::{ExportBatch, ReferenceData};
use super::table::{COLUMNS, Cell, build_row};

/// Without this mark, Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK: &str = "\u{feff}";
/// A spreadsheet evaluates a field that starts with one of these.
pub const FORMULA_PREFIXES: [char; 10] = ['=', '+', '-', '@', '\t', '\r', '＝', '＋', '－', '＠'];

pub fn write_csv(
    mut output: impl Write,
    references: &ReferenceData,
    batches: impl Iterator<Item = ExportBatch>,
) -> io::Result<()> {
    output.write_all(BYTE_ORDER_MARK.as_bytes())?;
    let mut writer = WriterBuilder::new()
        .terminator(Terminator::CRLF)
        .from_writer(output);
    writer.write_record(COLUMNS.map(|(title, _)| title))?;
    for transaction in batches.flat_map(|batch| batch.transactions) {
        let fields = build_row(&transaction, references).map(format_cell);
        writer.write_record(fields.iter().map(|field| field.as_bytes()))?;
    }
    writer.flush()
}

fn format_cell(cell: Cell<'_>) -> Cow<'_, str> {
    match cell {
        Cell::Text(text) if text.starts_with(FORMULA_PREFIXES) => format!("'{text}").into(),
        Cell::Text(text) => text,
        Cell::Integer(integer) => integer.to_string().into(),
        Cell::Date(date) => date.to_string().into(),
        Cell::Amount(amount) => {
            let precision = usize::from(amount.exponent.unsigned_abs());
            format!("{:.precision$}", amount.to_major_units()).into()
        }
    }
}
