//! One currency's approved amounts, by category and month.

use std::collections::{BTreeSet, HashMap};

use chrono::{Datelike, NaiveDate};
use rust_xlsxwriter::{ColNum, Format, FormatAlign, FormatBorder, RowNum, Worksheet, XlsxError};
use uuid::Uuid;

use super::models::ReferenceData;
use super::table::{Amount, get_type_label};
use super::workbook_formats::{build_header_format, build_total_format, get_amount_pattern};
use crate::ledger::transactions::models::TransactionType;
use crate::ledger::transactions::values::TransactionValues;

pub const HEADER_ROW_HEIGHT: u8 = 22;
const AMOUNT_COLUMN_WIDTH: u8 = 15;

#[derive(Default)]
pub struct CurrencySums {
    /// The first day of each month that has a transaction.
    months: BTreeSet<NaiveDate>,
    by_category_and_month: HashMap<Uuid, HashMap<NaiveDate, i64>>,
}

impl CurrencySums {
    pub fn add_values(&mut self, values: &TransactionValues) {
        let month = values.date.with_day(1).expect("every month has a day 1");
        self.months.insert(month);
        let sums_by_month = self
            .by_category_and_month
            .entry(values.category_id)
            .or_default();
        *sums_by_month.entry(month).or_default() += values.amount_minor;
    }

    pub fn get_month_count(&self) -> usize {
        self.months.len()
    }
}

/// Writes one currency's table downward from `row`.
pub struct TableWriter<'a> {
    pub sheet: &'a mut Worksheet,
    pub row: RowNum,
    pub exponent: i16,
    pub sums: &'a CurrencySums,
    pub references: &'a ReferenceData,
}

impl TableWriter<'_> {
    pub fn write_table(&mut self, currency: &str) -> Result<(), XlsxError> {
        self.write_header(currency)?;
        let income = self.write_section(TransactionType::Income, "Total income")?;
        let expense = self.write_section(TransactionType::Expense, "Total expense")?;
        let net: Vec<i64> = income
            .iter()
            .zip(expense)
            .map(|(income, expense)| income - expense)
            .collect();
        self.write_amounts("Net", &net, &build_total_format())
    }

    fn write_header(&mut self, currency: &str) -> Result<(), XlsxError> {
        let month_format = build_header_format()
            .set_align(FormatAlign::Right)
            .set_num_format("mmm yyyy");
        let total_column = self.sums.months.len() as ColNum + 1;
        self.sheet
            .set_row_height(self.row, HEADER_ROW_HEIGHT)?
            .set_column_range_width(1, total_column, AMOUNT_COLUMN_WIDTH)?
            .write_string_with_format(self.row, 0, currency, &build_header_format())?
            .write_row_with_format(self.row, 1, &self.sums.months, &month_format)?
            .write_string_with_format(self.row, total_column, "Total", &month_format)?;
        self.row += 1;
        Ok(())
    }

    /// Writes the categories of one type and returns their total for each month.
    fn write_section(
        &mut self,
        transaction_type: TransactionType,
        total_label: &str,
    ) -> Result<Vec<i64>, XlsxError> {
        let bold = Format::new().set_bold();
        self.sheet.write_string_with_format(
            self.row,
            0,
            get_type_label(transaction_type),
            &bold,
        )?;
        self.row += 1;

        let mut categories: Vec<_> = self
            .sums
            .by_category_and_month
            .iter()
            .map(|(id, sums_by_month)| (&self.references.categories[id], sums_by_month))
            .filter(|(category, _)| category.r#type == transaction_type)
            .collect();
        categories.sort_by_key(|(category, _)| (category.sort, category.id));

        let mut totals = vec![0; self.sums.months.len()];
        for (category, sums_by_month) in categories {
            let amounts: Vec<i64> = self
                .sums
                .months
                .iter()
                .map(|month| sums_by_month.get(month).copied().unwrap_or(0))
                .collect();
            self.write_amounts(&category.name, &amounts, &Format::new())?;
            for (total, amount) in totals.iter_mut().zip(amounts) {
                *total += amount;
            }
        }
        self.write_amounts(
            total_label,
            &totals,
            &bold.set_border_top(FormatBorder::Thin),
        )?;
        self.row += 1;
        Ok(totals)
    }

    /// Writes a row of `label`, one amount for each month, and their sum.
    fn write_amounts(
        &mut self,
        label: &str,
        amounts: &[i64],
        format: &Format,
    ) -> Result<(), XlsxError> {
        let exponent = self.exponent;
        let amount_format = format.clone().set_num_format(get_amount_pattern(exponent));
        let values = amounts
            .iter()
            .copied()
            .chain([amounts.iter().sum()])
            .map(|minor_units| {
                Amount {
                    minor_units,
                    exponent,
                }
                .to_major_units()
            });
        self.sheet
            .write_string_with_format(self.row, 0, label, format)?
            .write_row_with_format(self.row, 1, values, &amount_format)?;
        self.row += 1;
        Ok(())
    }
}
