//! Arranges the sums of one currency into the parts of a report.

use std::cmp::Reverse;

use uuid::Uuid;

use super::models::{CategoryTotal, PaymentMethodTotal, PersonTotal, ReportBucket};
use super::percentages::calculate_percentages;
use super::queries::GroupSum;
use crate::ledger::fiscal_year::FiscalYearStart;
use crate::ledger::periods::{DateRange, ReportPeriod};
use crate::ledger::totals::Totals;
use crate::ledger::transactions::models::TransactionType;

pub fn build_buckets(
    sums: &[GroupSum],
    range: DateRange,
    bucket_period: ReportPeriod,
    year_start: FiscalYearStart,
) -> Vec<ReportBucket> {
    let first_days = range
        .from
        .iter_days()
        .take_while(|date| *date <= range.to)
        .filter(|date| bucket_period.get_first_day(*date, year_start) == *date);
    first_days
        .map(|date| build_bucket(sums, bucket_period.get_range(date, year_start)))
        .collect()
}

fn build_bucket(sums: &[GroupSum], range: DateRange) -> ReportBucket {
    let dates = range.from..=range.to;
    let sum_type = |transaction_type| {
        sums.iter()
            .filter(|sum| sum.r#type == transaction_type)
            .filter(|sum| sum.date.is_some_and(|date| dates.contains(&date)))
            .map(|sum| sum.amount_minor)
            .sum()
    };
    ReportBucket {
        date: range.from,
        income_minor: sum_type(TransactionType::Income),
        expense_minor: sum_type(TransactionType::Expense),
    }
}

pub fn sum_buckets(buckets: &[ReportBucket]) -> Totals {
    Totals::new(
        buckets.iter().map(|bucket| bucket.income_minor).sum(),
        buckets.iter().map(|bucket| bucket.expense_minor).sum(),
    )
}

pub fn build_category_totals(sums: &[GroupSum]) -> Vec<CategoryTotal> {
    calculate_shares(sums, |sum| sum.category_id)
        .into_iter()
        .map(|share| CategoryTotal {
            category_id: share.id,
            r#type: share.sum.r#type,
            amount_minor: share.sum.amount_minor,
            percentage: share.percentage,
        })
        .collect()
}

pub fn build_payment_method_totals(sums: &[GroupSum]) -> Vec<PaymentMethodTotal> {
    calculate_shares(sums, |sum| sum.payment_method_id)
        .into_iter()
        .map(|share| PaymentMethodTotal {
            payment_method_id: share.id,
            r#type: share.sum.r#type,
            amount_minor: share.sum.amount_minor,
            percentage: share.percentage,
        })
        .collect()
}

pub fn build_person_totals(sums: &[GroupSum]) -> Vec<PersonTotal> {
    calculate_shares(sums, |sum| sum.created_by)
        .into_iter()
        .map(|share| PersonTotal {
            created_by: share.id,
            created_by_name: share.sum.created_by_name.clone().unwrap_or_default(),
            r#type: share.sum.r#type,
            amount_minor: share.sum.amount_minor,
            transaction_count: share.sum.transaction_count,
            percentage: share.percentage,
        })
        .collect()
}

struct Share<'a> {
    id: Uuid,
    sum: &'a GroupSum,
    percentage: f64,
}

/// Returns the sums for which `get_id` has a value, largest first, with their share of their type.
fn calculate_shares(sums: &[GroupSum], get_id: fn(&GroupSum) -> Option<Uuid>) -> Vec<Share<'_>> {
    let mut shares = Vec::new();
    for transaction_type in [TransactionType::Income, TransactionType::Expense] {
        let groups: Vec<(Uuid, &GroupSum)> = sums
            .iter()
            .filter(|sum| sum.r#type == transaction_type)
            .filter_map(|sum| Some((get_id(sum)?, sum)))
            .collect();
        let amounts: Vec<i64> = groups.iter().map(|(_, sum)| sum.amount_minor).collect();
        for ((id, sum), percentage) in groups.into_iter().zip(calculate_percentages(&amounts)) {
            shares.push(Share {
                id,
                sum,
                percentage,
            });
        }
    }
    shares.sort_by_key(|share| Reverse(share.sum.amount_minor));
    shares
}
