//! Arranges the sums of one currency into the parts of a report.

use std::cmp::Reverse;

use uuid::Uuid;

use super::models::{CategoryTotal, PaymentMethodTotal, ReportBucket};
use super::percentages::calculate_percentages;
use super::queries::GroupSum;
use crate::ledger::periods::{DateRange, ReportPeriod};
use crate::ledger::totals::Totals;
use crate::ledger::transactions::models::TransactionType;

pub fn build_buckets(
    sums: &[GroupSum],
    range: DateRange,
    bucket_period: ReportPeriod,
) -> Vec<ReportBucket> {
    let first_days = range
        .from
        .iter_days()
        .take_while(|date| *date <= range.to)
        .filter(|date| bucket_period.get_first_day(*date) == *date);
    first_days
        .map(|date| build_bucket(sums, bucket_period.get_range(date)))
        .collect()
}

fn build_bucket(sums: &[GroupSum], range: DateRange) -> ReportBucket {
    let dates = range.from..=range.to;
    let daily_sums = sums
        .iter()
        .filter(|sum| sum.date.is_some_and(|date| dates.contains(&date)));
    ReportBucket {
        date: range.from,
        income_minor: daily_sums.clone().map(|sum| sum.income_minor).sum(),
        expense_minor: daily_sums.map(|sum| sum.expense_minor).sum(),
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
            r#type: share.r#type,
            amount_minor: share.amount_minor,
            percentage: share.percentage,
        })
        .collect()
}

pub fn build_payment_method_totals(sums: &[GroupSum]) -> Vec<PaymentMethodTotal> {
    calculate_shares(sums, |sum| sum.payment_method_id)
        .into_iter()
        .map(|share| PaymentMethodTotal {
            payment_method_id: share.id,
            r#type: share.r#type,
            amount_minor: share.amount_minor,
            percentage: share.percentage,
        })
        .collect()
}

struct Share {
    id: Uuid,
    r#type: TransactionType,
    amount_minor: i64,
    percentage: f64,
}

/// Returns the sums for which `get_id` has a value, largest first, with their share of their type.
fn calculate_shares(sums: &[GroupSum], get_id: fn(&GroupSum) -> Option<Uuid>) -> Vec<Share> {
    let mut shares = Vec::new();
    for transaction_type in [TransactionType::Income, TransactionType::Expense] {
        let (ids, amounts): (Vec<Uuid>, Vec<i64>) = sums
            .iter()
            .filter_map(|sum| Some((get_id(sum)?, sum.get_amount(transaction_type))))
            .filter(|(_, amount)| *amount > 0)
            .unzip();
        for (index, percentage) in calculate_percentages(&amounts).into_iter().enumerate() {
            shares.push(Share {
                id: ids[index],
                r#type: transaction_type,
                amount_minor: amounts[index],
                percentage,
            });
        }
    }
    shares.sort_by_key(|share| Reverse(share.amount_minor));
    shares
}
