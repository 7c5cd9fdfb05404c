//! Calendar arithmetic for totals. Callers bound their dates with `dates::check_query_date`.

use chrono::{Datelike, Days, Months, NaiveDate, Weekday};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::fiscal_year::FiscalYearStart;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ReportPeriod {
    Day,
    Week,
    Month,
    /// The school's fiscal year.
    Year,
}

/// Includes both `from` and `to`.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct DateRange {
    pub from: NaiveDate,
    pub to: NaiveDate,
}

impl ReportPeriod {
    /// Returns the first day of the period that contains `date`.
    pub fn get_first_day(self, date: NaiveDate, year_start: FiscalYearStart) -> NaiveDate {
        match self {
            Self::Day => date,
            Self::Week => date.week(Weekday::Mon).first_day(),
            Self::Month => date - Days::new(date.day0().into()),
            Self::Year => year_start.get_first_day(date),
        }
    }

    /// Returns the period that contains `date`.
    pub fn get_range(self, date: NaiveDate, year_start: FiscalYearStart) -> DateRange {
        let from = self.get_first_day(date, year_start);
        let next_from = match self {
            Self::Day => from + Days::new(1),
            Self::Week => from + Days::new(7),
            Self::Month => from + Months::new(1),
            Self::Year => from + Months::new(12),
        };
        DateRange {
            from,
            to: next_from - Days::new(1),
        }
    }

    /// Returns the period before the one that contains `date`. If that one contains `today` and has
    /// days left, the result ends on the day that corresponds to `today`.
    pub fn get_comparison_range(
        self,
        date: NaiveDate,
        today: NaiveDate,
        year_start: FiscalYearStart,
    ) -> DateRange {
        let range = self.get_range(date, year_start);
        let mut previous_range = self.get_range(range.from - Days::new(1), year_start);
        if (range.from..range.to).contains(&today) {
            previous_range.to = match self {
                Self::Day => today - Days::new(1),
                Self::Week => today - Days::new(7),
                Self::Month => today - Months::new(1),
                Self::Year => today - Months::new(12),
            };
        }
        previous_range
    }

    /// Returns the period that one bar of the report's chart covers.
    pub fn get_bucket_period(self) -> Self {
        match self {
            Self::Day | Self::Week | Self::Month => Self::Day,
            Self::Year => Self::Month,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_date(text: &str) -> NaiveDate {
        text.parse().unwrap()
    }

    fn build_year_start(month: i16) -> FiscalYearStart {
        month.try_into().unwrap()
    }

    fn build_range(from: &str, to: &str) -> DateRange {
        DateRange {
            from: parse_date(from),
            to: parse_date(to),
        }
    }

    #[test]
    fn a_sunday_belongs_to_the_week_of_the_preceding_monday() {
        let range = ReportPeriod::Week.get_range(parse_date("2026-01-04"), build_year_start(1));
        assert_eq!(range, build_range("2025-12-29", "2026-01-04"));
    }

    #[test]
    fn an_unfinished_period_is_compared_with_the_same_days() {
        for (period, today, from, to) in [
            (ReportPeriod::Week, "2027-01-09", "2026-12-28", "2027-01-02"),
            (
                ReportPeriod::Month,
                "2027-01-09",
                "2026-12-01",
                "2026-12-09",
            ),
            (
                ReportPeriod::Month,
                "2027-03-30",
                "2027-02-01",
                "2027-02-28",
            ),
            (ReportPeriod::Year, "2024-02-29", "2023-01-01", "2023-02-28"),
        ] {
            let today = parse_date(today);
            assert_eq!(
                period.get_comparison_range(today, today, build_year_start(1)),
                build_range(from, to)
            );
        }
    }

    #[test]
    fn a_month_on_its_last_day_is_compared_with_a_whole_month() {
        let today = parse_date("2027-02-28");
        let range = ReportPeriod::Month.get_comparison_range(today, today, build_year_start(1));
        assert_eq!(range, build_range("2027-01-01", "2027-01-31"));
    }

    #[test]
    fn a_fiscal_year_changes_on_the_first_of_its_start_month() {
        for (month, date, from, to) in [
            (9, "2026-08-31", "2025-09-01", "2026-08-31"),
            (9, "2026-09-01", "2026-09-01", "2027-08-31"),
            (3, "2024-02-29", "2023-03-01", "2024-02-29"),
            (12, "2027-01-31", "2026-12-01", "2027-11-30"),
        ] {
            let range = ReportPeriod::Year.get_range(parse_date(date), build_year_start(month));
            assert_eq!(range, build_range(from, to));
        }
    }

    #[test]
    fn a_leap_year_runs_from_january_to_december() {
        let range = ReportPeriod::Year.get_range(parse_date("2024-12-31"), build_year_start(1));
        assert_eq!(range, build_range("2024-01-01", "2024-12-31"));
    }
}
