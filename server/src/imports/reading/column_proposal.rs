//! Proposes a column for each field, from the columns' names and values.

use std::collections::BTreeMap;

use itertools::Itertools;

use super::amounts::{is_amount, is_negative_amount};
use super::columns::{Column, ColumnMap};
use super::dates::is_date;
use super::vocabulary::{
    NON_AMOUNT_WORDS, fold_column_name, get_column_names, parse_direction_code, rank_column_name,
};
use super::words::Terms;
use crate::imports::models::ImportField::{self, *};
use crate::imports::models::ImportKind;

const MAX_DIRECTION_CODE_COUNT: usize = 12;
/// Excludes "in" and "out" from the words that identify a column within a longer name.
const MIN_KEYWORD_BYTES: usize = 4;
/// Beside a numeric column with one of these words, "Amount" may be what was charged.
const PAYMENT_WORDS: Terms = Terms("paid|received");

pub fn propose_columns(columns: &[Column], kind: ImportKind) -> ColumnMap {
    let mut proposal = Proposal {
        columns,
        assigned: BTreeMap::new(),
    };
    match kind {
        ImportKind::Transactions => proposal.assign_entry_fields(),
        ImportKind::Students => proposal.assign_roster_fields(),
    }
    proposal
        .assigned
        .into_iter()
        .map(|(field, column)| (field, column.index))
        .collect()
}

impl Column<'_> {
    fn has_mostly(&self, predicate: impl Fn(&str) -> bool) -> bool {
        self.samples.iter().filter(|text| predicate(text)).count() * 2 > self.samples.len()
    }

    fn count_distinct_values(&self) -> usize {
        self.samples.iter().unique().count()
    }

    fn is_text(&self) -> bool {
        self.has_mostly(|text| !is_amount(text) && !is_date(text))
    }

    fn has_word(&self, predicate: impl Fn(&str) -> bool) -> bool {
        fold_column_name(self.name).split(' ').any(predicate)
    }

    fn has_keyword(&self, field: ImportField) -> bool {
        self.has_word(|word| {
            word.len() >= MIN_KEYWORD_BYTES && get_column_names(field).contains(word)
        })
    }

    fn may_hold_amounts(&self) -> bool {
        self.has_mostly(is_amount) && !self.has_word(|word| NON_AMOUNT_WORDS.contains(word))
    }

    /// Whether both names are equal, or differ only in a qualifier, as "Cash in" and "Bank in" do.
    fn has_similar_name(&self, other: &Column) -> bool {
        let [name, other_name] = [self.name, other.name].map(fold_column_name);
        match (name.split_once(' '), other_name.split_once(' ')) {
            (Some((_, suffix)), Some((_, other_suffix))) => suffix == other_suffix,
            _ => name == other_name,
        }
    }

    /// Whether the values allow the field that the column's name suggests.
    fn can_hold(&self, field: ImportField) -> bool {
        match field {
            Income | Expense => {
                self.samples.is_empty()
                    || self
                        .samples
                        .iter()
                        .any(|text| *text == "-" || is_amount(text))
            }
            Status if !self.has_word(|word| word == "status") => self.is_text(),
            _ => !self.samples.is_empty(),
        }
    }
}

struct Proposal<'a> {
    columns: &'a [Column<'a>],
    assigned: BTreeMap<ImportField, &'a Column<'a>>,
}

impl<'a> Proposal<'a> {
    fn list_unassigned(&self, predicate: impl Fn(&Column) -> bool) -> Vec<&'a Column<'a>> {
        let is_assigned = |column: &Column| {
            self.assigned
                .values()
                .any(|other| other.index == column.index)
        };
        self.columns
            .iter()
            .filter(|column| !is_assigned(column) && predicate(column))
            .collect()
    }

    fn has_field(&self, field: ImportField) -> bool {
        self.assigned.contains_key(&field)
    }

    /// Keeps an earlier assignment of `field`.
    fn assign_column(&mut self, field: ImportField, column: Option<&'a Column<'a>>) {
        if let Some(column) = column {
            self.assigned.entry(field).or_insert(column);
        }
    }

    fn assign_first(&mut self, field: ImportField, predicate: impl Fn(&Column) -> bool) {
        self.assign_column(field, self.list_unassigned(predicate).first().copied());
    }

    /// Several candidates leave `field` to a question.
    fn assign_only(&mut self, field: ImportField, predicate: impl Fn(&Column) -> bool) {
        self.assign_column(
            field,
            self.list_unassigned(predicate)
                .into_iter()
                .exactly_one()
                .ok(),
        );
    }

    fn reassign_column(&mut self, from: ImportField, to: ImportField) {
        let column = self.assigned.remove(&from);
        self.assign_column(to, column);
    }

    fn assign_by_names(&mut self, kind: ImportKind) {
        for &field in kind.list_fields() {
            let candidates = self
                .list_unassigned(|column| column.can_hold(field))
                .into_iter();
            let ranked = candidates.filter_map(|column| {
                Some((
                    rank_column_name(field, &fold_column_name(column.name))?,
                    column,
                ))
            });
            self.assign_column(
                field,
                ranked
                    .min_by_key(|&(rank, _)| rank)
                    .map(|(_, column)| column),
            );
        }
    }

    fn assign_roster_fields(&mut self) {
        self.assign_by_names(ImportKind::Students);
        // "Name" is the missing half beside "Surname" or "First name".
        match (self.has_field(FirstName), self.has_field(LastName)) {
            (false, false) => {
                self.assign_first(Name, |column| column.name.is_empty() && column.is_text())
            }
            (false, true) => self.reassign_column(Name, FirstName),
            (true, _) => self.reassign_column(Name, LastName),
        }
    }

    fn assign_entry_fields(&mut self) {
        self.assign_first(Type, |column| {
            column.has_mostly(|text| parse_direction_code(text).is_some())
        });
        self.assign_by_names(ImportKind::Transactions);
        self.assign_first(Date, |column| column.has_mostly(is_date));
        self.assign_amounts();
        self.unassign_ambiguous_amounts();
        self.unassign_adjacent_tables();
        self.assign_type();
        self.assign_first(Currency, |column| {
            column.has_mostly(|text| iso_currency::Currency::from_code(text).is_some())
        });
        for field in [Category, Description] {
            self.assign_first(field, |column| {
                column.has_keyword(field) && column.is_text()
            });
        }
        if !self.has_field(Payee) && !self.has_field(Student) && !self.has_empty_description() {
            let candidates = self.list_unassigned(|column| column.is_text()).into_iter();
            self.assign_column(
                Description,
                candidates
                    .rev()
                    .max_by_key(|column| column.count_distinct_values()),
            );
        }
    }

    fn has_empty_description(&self) -> bool {
        self.columns
            .iter()
            .any(|column| column.samples.is_empty() && column.has_keyword(Description))
    }

    fn assign_amounts(&mut self) {
        if !self.has_field(Amount) {
            for field in [Income, Expense] {
                self.assign_only(field, |column| {
                    column.has_keyword(field) && column.may_hold_amounts()
                });
            }
        }
        if self.has_field(Income) && self.has_field(Expense) {
            self.assigned.remove(&Amount);
            return;
        }
        for field in [Income, Expense] {
            // Without its counterpart, a name such as "Paid" does not say who paid.
            let states_direction =
                |column: &&Column| column.has_word(|word| parse_direction_code(word).is_some());
            if self.has_field(Amount)
                || self.has_field(Type)
                || !self.assigned.get(&field).is_some_and(states_direction)
            {
                self.reassign_column(field, Amount);
            }
        }
        if !self.has_field(Income) && !self.has_field(Expense) {
            self.assign_only(Amount, |column| {
                column.has_keyword(Amount) && column.may_hold_amounts()
            });
            self.assign_only(Amount, |column| column.may_hold_amounts());
        }
    }

    /// Reading only one of two similar columns would omit the other's amounts without a question.
    fn unassign_ambiguous_amounts(&mut self) {
        let unread_columns = self.list_unassigned(|column| column.may_hold_amounts());
        let is_ambiguous = self.assigned.iter().any(|(&field, column)| {
            unread_columns.iter().any(|other| match field {
                Amount => {
                    column.has_similar_name(other)
                        || other.has_word(|word| PAYMENT_WORDS.contains(word))
                }
                Income | Expense => column.has_similar_name(other) || other.has_keyword(field),
                _ => false,
            })
        });
        if is_ambiguous {
            self.assigned.retain(|field, _| !field.is_amount());
        }
    }

    /// A repeated date column indicates tables side by side, whose dates and amounts must not mix.
    fn unassign_adjacent_tables(&mut self) {
        let Some(dates) = self.assigned.get(&Date) else {
            return;
        };
        let name = fold_column_name(dates.name);
        let repeated_columns = self.list_unassigned(|column| fold_column_name(column.name) == name);
        if !name.is_empty() && !repeated_columns.is_empty() {
            self.assigned
                .retain(|&field, _| field != Date && !field.is_amount());
        }
    }

    fn assign_type(&mut self) {
        let has_many_values =
            |column: &&Column| column.count_distinct_values() > MAX_DIRECTION_CODE_COUNT;
        if self.has_field(Income)
            || self.has_field(Expense)
            || self.assigned.get(&Type).is_some_and(has_many_values)
        {
            let column = self.assigned.remove(&Type);
            self.assign_column(
                Category,
                column.filter(|column| {
                    column.has_mostly(|text| parse_direction_code(text).is_none())
                }),
            );
        }
        let Some(amounts) = self.assigned.get(&Amount).copied() else {
            return;
        };
        // Under a name, codes beside signed amounts more likely mean something else.
        let is_signed = amounts.samples.iter().any(|text| is_negative_amount(text));
        self.assign_first(Type, |column| {
            (column.name.is_empty() || !is_signed)
                && column.count_distinct_values() <= 3
                && column
                    .has_mostly(|text| text.len() <= 2 && text.chars().all(char::is_alphabetic))
        });
    }
}

#[cfg(test)]
mod tests;
