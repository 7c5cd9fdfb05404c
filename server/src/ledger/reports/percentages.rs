use std::cmp::Reverse;

/// 100.0 percent, in tenths of a percent.
const TOTAL_TENTHS: i128 = 1000;

/// Returns each amount's share of the sum, as a percentage with one decimal place.
///
/// The largest remainder method makes the result sum to exactly 100.0. A tie goes to the larger
/// amount, then to the lower index. Every amount must be positive.
pub fn calculate_percentages(amounts: &[i64]) -> Vec<f64> {
    let total: i128 = amounts.iter().copied().map(i128::from).sum();
    let (mut tenths, remainders): (Vec<i128>, Vec<i128>) = amounts
        .iter()
        .map(|amount| i128::from(*amount) * TOTAL_TENTHS)
        .map(|scaled_amount| (scaled_amount / total, scaled_amount % total))
        .unzip();

    let mut indexes: Vec<usize> = (0..amounts.len()).collect();
    indexes.sort_by_key(|&index| Reverse((remainders[index], amounts[index])));
    let unallocated_tenths = TOTAL_TENTHS - tenths.iter().sum::<i128>();
    for index in indexes.into_iter().take(unallocated_tenths as usize) {
        tenths[index] += 1;
    }

    tenths
        .into_iter()
        .map(|value| value as f64 / 10.0)
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::calculate_percentages;

    #[test]
    fn a_tie_between_equal_amounts_goes_to_the_lower_index() {
        assert_eq!(
            calculate_percentages(&[1000, 1000, 1000]),
            [33.4, 33.3, 33.3]
        );
    }

    #[test]
    fn a_tie_between_remainders_goes_to_the_larger_amount() {
        assert_eq!(calculate_percentages(&[1000, 15_000]), [6.2, 93.8]);
    }

    #[test]
    fn empty_input_returns_no_percentages() {
        assert!(calculate_percentages(&[]).is_empty());
    }

    fn generate_amounts() -> impl Strategy<Value = Vec<i64>> {
        prop::collection::vec(prop_oneof![1..10_i64, 1..100_000_i64, 1..i64::MAX], 1..40)
    }

    proptest! {
        #![proptest_config(ProptestConfig {
            rng_seed: RngSeed::Fixed(1),
            failure_persistence: None,
            ..ProptestConfig::with_cases(2000)
        })]

        #[test]
        fn percentages_sum_to_exactly_one_hundred(amounts in generate_amounts()) {
            let tenths: f64 = calculate_percentages(&amounts)
                .iter()
                .map(|percentage| (percentage * 10.0).round())
                .sum();
            prop_assert_eq!(tenths, 1000.0);
        }

        #[test]
        fn each_percentage_is_within_a_tenth_of_the_exact_share(amounts in generate_amounts()) {
            let total: f64 = amounts.iter().map(|amount| *amount as f64).sum();
            for (amount, percentage) in amounts.iter().zip(calculate_percentages(&amounts)) {
                prop_assert!((percentage - *amount as f64 / total * 100.0).abs() < 0.1);
            }
        }
    }
}
