//! What the export covers, one table of approved amounts per currency, and where each number is.

use std::collections::BTreeMap;

use rust_xlsxwriter::{Format, FormatAlign, RowNum, Worksheet, XlsxError};

use super::audit::sheets::NumberCounts;
use super::heading::ExportHeading;
use super::models::ReferenceData;
use super::summary_table::{CurrencySums, HEADER_ROW_HEIGHT, TableWriter};
use super::workbook_formats::{build_header_format, build_note_format, build_total_format};
use crate::ledger::transactions::models::{Transaction, TransactionStatus};

const LABEL_COLUMN_WIDTH: u8 = 40;
const MAX_PORTRAIT_MONTH_COUNT: usize = 4;

#[derive(Default)]
pub struct Summary {
    /// Keyed by currency code and exponent. A currency without approved transactions has no months.
    currencies: BTreeMap<(String, i16), CurrencySums>,
    /// The lowest and the highest transaction number.
    number_bounds: Option<(i32, i32)>,
}

impl Summary {
    pub fn add_transaction(&mut self, transaction: &Transaction) {
        let number = transaction.number;
        let (lowest, highest) = self.number_bounds.unwrap_or((number, number));
        self.number_bounds = Some((lowest.min(number), highest.max(number)));

        let currency = (transaction.currency.clone(), transaction.currency_exponent);
        let sums = self.currencies.entry(currency).or_default();
        if transaction.status == TransactionStatus::Approved {
            sums.add_values(&transaction.values);
        }
    }

    pub fn build_sheet(
        &self,
        heading: &ExportHeading,
        references: &ReferenceData,
        number_counts: Option<NumberCounts>,
    ) -> Result<Worksheet, XlsxError> {
        let title_format = Format::new().set_bold().set_font_size(16);
        let mut sheet = Worksheet::new();
        sheet
            .set_name("Summary")?
            .set_screen_gridlines(false)
            .set_freeze_panes(0, 1)?
            .set_column_width(0, LABEL_COLUMN_WIDTH)?
            .write_string_with_format(0, 0, &references.settings.school_name, &title_format)?;
        let mut row = self.write_heading(&mut sheet, heading)? + 1;

        for ((currency, exponent), sums) in self.iterate_approved_sums() {
            if sums.get_month_count() > MAX_PORTRAIT_MONTH_COUNT {
                sheet.set_landscape();
            }
            let mut table = TableWriter {
                sheet: &mut sheet,
                row,
                exponent: *exponent,
                sums,
                references,
            };
            table.write_table(currency)?;
            row = table.row + 1;
        }
        if let Some((bounds, counts)) = self.number_bounds.zip(number_counts) {
            write_number_counts(&mut sheet, row, bounds, counts)?;
        }
        Ok(sheet)
    }

    fn iterate_approved_sums(&self) -> impl Iterator<Item = (&(String, i16), &CurrencySums)> {
        self.currencies
            .iter()
            .filter(|(_, sums)| sums.get_month_count() > 0)
    }

    /// Returns the first unused row.
    fn write_heading(
        &self,
        sheet: &mut Worksheet,
        heading: &ExportHeading,
    ) -> Result<RowNum, XlsxError> {
        let mut filters: Vec<&str> = heading.filters.iter().map(String::as_str).collect();
        if filters.is_empty() {
            filters.push("None");
        }
        let mut codes: Vec<&str> = self
            .currencies
            .keys()
            .map(|(code, _)| code.as_str())
            .collect();
        if codes.is_empty() {
            codes.push(&heading.default_currency);
        }
        let currencies = codes.join(", ");
        let totals = match self.iterate_approved_sums().next() {
            Some(_) => "Approved entries, by category and month",
            None => "This export has no approved entries",
        };

        let mut row = 1;
        for (label, lines) in [
            ("Dates", vec![heading.dates.as_str()]),
            ("Filters", filters),
            ("Currency", vec![&currencies]),
            ("Totals", vec![totals]),
            ("Exported", vec![&heading.origin]),
        ] {
            sheet.write_string_with_format(row, 0, label, &build_note_format())?;
            for line in lines {
                sheet.write_string(row, 1, line)?;
                row += 1;
            }
        }
        Ok(row)
    }
}

fn write_number_counts(
    sheet: &mut Worksheet,
    header_row: RowNum,
    (lowest, highest): (i32, i32),
    counts: NumberCounts,
) -> Result<(), XlsxError> {
    let title = format!("Entry numbers {lowest} to {highest}, by sheet");
    let count_header_format = build_header_format().set_align(FormatAlign::Right);
    let total_row = header_row + counts.len() as RowNum + 1;
    let total: u32 = counts.iter().map(|(_, count)| count).sum();
    sheet
        .set_row_height(header_row, HEADER_ROW_HEIGHT)?
        .write_string_with_format(header_row, 0, title, &build_header_format())?
        .write_string_with_format(header_row, 1, "Count", &count_header_format)?
        .write_column(header_row + 1, 0, counts.map(|(sheet_name, _)| sheet_name))?
        .write_column(header_row + 1, 1, counts.map(|(_, count)| count))?
        .write_string_with_format(total_row, 0, "All numbers", &build_total_format())?
        .write_number_with_format(total_row, 1, total, &build_total_format())?;
    Ok(())
}
