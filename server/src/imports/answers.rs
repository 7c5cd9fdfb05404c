//! The admin's decisions about a file.

use std::collections::BTreeMap;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::models::ImportField;
use super::reading::table::MAX_COLUMN_COUNT;
use crate::error::{ApiError, ApiResult};
use crate::ledger::names::MAX_NAME_LENGTH;
use crate::ledger::transactions::models::TransactionType;
use crate::validation::parse_optional_text;

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
#[expect(
    clippy::enum_variant_names,
    reason = "the variants are the API's values"
)]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
    YearFirst,
}

#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DecimalSeparator {
    Point,
    Comma,
}

/// With `sign`, positive amounts are income and negative ones are expenses.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportDirection {
    Income,
    Expense,
    Sign,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DirectionCodeAction {
    Income,
    Expense,
    Skip,
}

/// What happens to the undated entries that directly follow a dated one.
#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum MissingDates {
    DateAbove,
    Skip,
}

/// What negative expenses are.
#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NegativeExpenses {
    Expenses,
    Refunds,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum SimilarEntriesAction {
    Skip,
    Import,
}

#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum FeeStart {
    ThisMonth,
    NextMonth,
}

/// What a roster's rows of one cell are, where they seem to start sections.
#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NameOnlyRows {
    Headings,
    Students,
}

/// What a negative value in a roster's balance column is. A positive value is the opposite.
#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NegativeBalances {
    Owed,
    Credit,
}

/// What a roster's rows with one name and different subjects are.
#[derive(Clone, Copy, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RepeatedNames {
    SameStudent,
    DifferentStudents,
}

#[derive(Clone, Copy, PartialEq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NameAction {
    Create,
    Map,
    Skip,
}

/// What happens to the rows with one category or payment method.
#[derive(Clone, Hash, Serialize, Deserialize, ToSchema)]
pub struct NameChoice {
    pub name: String,
    /// A category's type. Absent for a payment method.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub r#type: Option<TransactionType>,
    pub action: NameAction,
    /// For `map`: the school's category of the same type, or its payment method.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub target_id: Option<Uuid>,
}

/// A request adds to the earlier answers. Maps and lists are merged by key and by name.
#[derive(Clone, Default, Serialize, Deserialize, ToSchema)]
pub struct ImportAnswers {
    /// Another sheet discards the earlier answers.
    #[schema(nullable = false)]
    pub sheet_index: Option<usize>,
    /// 0 if the sheet has no header.
    #[schema(nullable = false)]
    pub header_row_number: Option<u32>,
    /// The column index of each `ImportField`, or `null` for none. Discards the answers about
    /// the field's previous column.
    #[serde(default)]
    #[schema(value_type = BTreeMap<String, Option<usize>>)]
    pub columns: BTreeMap<ImportField, Option<usize>>,
    #[schema(nullable = false)]
    pub date_order: Option<DateOrder>,
    #[schema(nullable = false)]
    pub missing_dates: Option<MissingDates>,
    #[schema(nullable = false)]
    pub decimal_separator: Option<DecimalSeparator>,
    /// Applies to a file with one amount column and no type column.
    #[schema(nullable = false)]
    pub direction: Option<ImportDirection>,
    /// The keys are the `direction_code` values of questions.
    #[serde(default)]
    pub direction_codes: BTreeMap<String, DirectionCodeAction>,
    #[schema(nullable = false)]
    pub negative_expenses: Option<NegativeExpenses>,
    /// For the rows that name no payment method.
    #[schema(nullable = false)]
    pub default_payment_method_id: Option<Uuid>,
    #[schema(nullable = false)]
    pub similar_entries: Option<SimilarEntriesAction>,
    #[serde(default)]
    pub categories: Vec<NameChoice>,
    #[serde(default)]
    pub payment_methods: Vec<NameChoice>,
    /// The rows that are entries although they look like totals. Replaces the earlier list.
    #[schema(nullable = false)]
    pub included_row_numbers: Option<Vec<u32>>,
    #[schema(nullable = false)]
    pub fee_start: Option<FeeStart>,
    #[schema(nullable = false)]
    pub name_only_rows: Option<NameOnlyRows>,
    #[schema(nullable = false)]
    pub negative_balances: Option<NegativeBalances>,
    #[schema(nullable = false)]
    pub repeated_names: Option<RepeatedNames>,
}

impl ImportAnswers {
    /// Applies the rules that depend on neither the file nor the database.
    pub fn check_values(&self) -> ApiResult<()> {
        if self
            .columns
            .values()
            .flatten()
            .any(|&index| index >= MAX_COLUMN_COUNT)
        {
            let message = format!("each index in columns must be less than {MAX_COLUMN_COUNT}");
            return Err(ApiError::invalid_value("columns", message));
        }
        for code in self.direction_codes.keys() {
            parse_optional_text("direction_codes", Some(code), MAX_NAME_LENGTH)?;
        }
        for choice in self.categories.iter().chain(&self.payment_methods) {
            parse_optional_text("name", Some(&choice.name), MAX_NAME_LENGTH)?;
        }
        Ok(())
    }

    pub fn includes_row(&self, row_number: u32) -> bool {
        self.included_row_numbers
            .as_ref()
            .is_some_and(|numbers| numbers.contains(&row_number))
    }

    pub fn merge(mut self, new: Self) -> Self {
        if new.sheet_index.is_some() && new.sheet_index != self.sheet_index {
            return new;
        }
        for (field, index) in new.columns {
            self.set_column(field, index);
        }
        self.direction_codes.extend(new.direction_codes);
        Self {
            sheet_index: self.sheet_index,
            header_row_number: new.header_row_number.or(self.header_row_number),
            columns: self.columns,
            date_order: new.date_order.or(self.date_order),
            missing_dates: new.missing_dates.or(self.missing_dates),
            decimal_separator: new.decimal_separator.or(self.decimal_separator),
            direction: new.direction.or(self.direction),
            direction_codes: self.direction_codes,
            negative_expenses: new.negative_expenses.or(self.negative_expenses),
            default_payment_method_id: new
                .default_payment_method_id
                .or(self.default_payment_method_id),
            similar_entries: new.similar_entries.or(self.similar_entries),
            categories: merge_choices(self.categories, new.categories),
            payment_methods: merge_choices(self.payment_methods, new.payment_methods),
            included_row_numbers: new.included_row_numbers.or(self.included_row_numbers),
            fee_start: new.fee_start.or(self.fee_start),
            name_only_rows: new.name_only_rows.or(self.name_only_rows),
            negative_balances: new.negative_balances.or(self.negative_balances),
            repeated_names: new.repeated_names.or(self.repeated_names),
        }
    }

    fn set_column(&mut self, field: ImportField, index: Option<usize>) {
        if self.columns.get(&field) == Some(&index) {
            return;
        }
        if index.is_some() {
            self.columns
                .retain(|&other, other_index| *other_index != index && !field.excludes(other));
        }
        self.columns.insert(field, index);
        if field == ImportField::Date {
            self.date_order = None;
            self.missing_dates = None;
        } else if field.is_amount() {
            self.decimal_separator = None;
            self.direction = None;
            self.negative_expenses = None;
            self.negative_balances = None;
        }
    }
}

fn merge_choices(mut choices: Vec<NameChoice>, new_choices: Vec<NameChoice>) -> Vec<NameChoice> {
    for new in new_choices {
        choices.retain(|old| (&old.name, old.r#type) != (&new.name, new.r#type));
        choices.push(new);
    }
    choices
}
