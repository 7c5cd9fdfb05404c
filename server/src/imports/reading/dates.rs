//! Reads dates, and decides the order of their parts once for a file.

use chrono::{Days, NaiveDate, TimeDelta, Weekday};
use itertools::Itertools;

use super::table::TableFormat;
use super::words::{Terms, fold_words, normalize_width};
use crate::imports::answers::DateOrder;
use crate::imports::questions::Detection;

const MONTH_NAMES: [Terms; 12] = [
    Terms("jan|january|januar|janvier|janv|enero|ene"),
    Terms("feb|february|februar|fevrier|fevr|febrero"),
    Terms("mar|march|marz|mrz|mars|marzo"),
    Terms("apr|april|avril|avr|abril|abr"),
    Terms("may|mai|mayo"),
    Terms("jun|june|juni|juin|junio"),
    Terms("jul|july|juli|juillet|juil|julio"),
    Terms("aug|august|aout|agosto|ago"),
    Terms("sep|sept|september|septembre|septiembre"),
    Terms("oct|october|oktober|okt|octobre|octubre"),
    Terms("nov|november|novembre|noviembre"),
    Terms("dec|december|dezember|dez|decembre|diciembre|dic"),
];
const FILLER_WORDS: Terms = Terms("st|nd|rd|th|of|de|at|t|年|月|日");
const MAX_DATE_BYTES: usize = 80;
const EPOCH_1900: NaiveDate = NaiveDate::from_ymd_opt(1899, 12, 30).unwrap();
const EPOCH_1904: NaiveDate = NaiveDate::from_ymd_opt(1904, 1, 1).unwrap();

pub fn parse_month_name(word: &str) -> Option<u32> {
    (1..)
        .zip(MONTH_NAMES)
        .find_map(|(month, names)| names.contains(word).then_some(month))
}

/// Whether `text` is a date in some order. A serial number does not count: it may be an amount.
pub fn is_date(text: &str) -> bool {
    [DateOrder::DayFirst, DateOrder::MonthFirst]
        .into_iter()
        .any(|order| parse_date(text, order).is_some())
}

/// Reads a cell of the date column, which may also hold a spreadsheet's serial number.
pub fn parse_date_cell(text: &str, order: DateOrder, format: TableFormat) -> Option<NaiveDate> {
    parse_date(text, order).or_else(|| {
        let serial = text
            .parse::<f64>()
            .ok()
            .filter(|serial| (30_000.0..80_000.0).contains(serial))?;
        let epoch = match format {
            TableFormat::Workbook {
                has_1904_epoch: true,
            } => EPOCH_1904,
            _ => EPOCH_1900,
        };
        Some(epoch + Days::new(serial as u64))
    })
}

/// `order` applies only where `text` leaves it open. A time and its offset are ignored.
pub fn parse_date(text: &str, order: DateOrder) -> Option<NaiveDate> {
    if text.len() > MAX_DATE_BYTES {
        return None;
    }
    let parts = split_parts(remove_time(&normalize_width(text)));
    let is_name = |part: &str| !part.starts_with(|character: char| character.is_ascii_digit());
    match (parts.as_slice(), order) {
        ([digits], _) if digits.len() == 8 && digits.starts_with("20") => {
            build_date(&digits[..4], &digits[4..6], &digits[6..])
        }
        ([month, day, year], _) if is_name(month) => build_date(year, month, day),
        ([year, month, day], _) if year.len() == 4 => build_date(year, month, day),
        ([year, month, day], DateOrder::YearFirst) => build_date(year, month, day),
        ([day, month, year], _) if is_name(month) => build_date(year, month, day),
        ([day, month, year], DateOrder::DayFirst) | ([month, day, year], DateOrder::MonthFirst) => {
            build_date(year, month, day)
        }
        _ => None,
    }
}

fn remove_time(text: &str) -> &str {
    match text.split_once(':') {
        Some((through_hour, _)) => {
            through_hour.trim_end_matches(|character: char| character.is_ascii_digit())
        }
        None => text,
    }
}

/// Returns the runs of digits and of letters, without weekdays and filler words.
fn split_parts(text: &str) -> Vec<String> {
    let mut parts: Vec<String> = Vec::new();
    for word in fold_words(text).split(' ') {
        let runs = word.chars().chunk_by(char::is_ascii_digit);
        parts.extend(runs.into_iter().map(|(_, run)| run.collect()));
    }
    parts.retain(|part| !FILLER_WORDS.contains(part) && part.parse::<Weekday>().is_err());
    parts
}

fn build_date(year: &str, month: &str, day: &str) -> Option<NaiveDate> {
    let year = match (year.len(), year.parse().ok()?) {
        (4, year) => year,
        (2, year @ 70..) => 1900 + year,
        (2, year) => 2000 + year,
        _ => return None,
    };
    let month = month.parse().ok().or_else(|| parse_month_name(month))?;
    NaiveDate::from_ymd_opt(year, month, day.parse().ok()?)
}

pub fn detect_date_order(texts: &[&str]) -> Detection<DateOrder> {
    let detection = Detection::compare_readings(
        texts,
        [DateOrder::DayFirst, DateOrder::MonthFirst],
        parse_date,
    );
    let Detection::Settled(order) = detection else {
        return detection;
    };
    // 26/11/03 and 26/11/15 are valid day first, but 12 years apart instead of 12 days.
    let year_first_dates = || {
        texts
            .iter()
            .map(|text| parse_date(text, DateOrder::YearFirst))
    };
    let dates = || texts.iter().map(|text| parse_date(text, order));
    let readings = || dates().zip(year_first_dates());
    match readings().position(|(date, year_first)| date.is_some() && date != year_first) {
        Some(example_index)
            if readings().all(|(date, year_first)| date.is_none() || year_first.is_some())
                && measure_span(year_first_dates()) < measure_span(dates()) =>
        {
            Detection::Open { example_index }
        }
        _ => detection,
    }
}

fn measure_span(dates: impl Iterator<Item = Option<NaiveDate>>) -> Option<TimeDelta> {
    let (first, last) = dates.flatten().minmax().into_option()?;
    Some(last - first)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reads_each_spelling_of_a_date() {
        for text in [
            "2026-11-17",
            "2026/11/17",
            "2026. 11. 17.",
            "20261117",
            "17.11.26",
            "17/11/2026 9:30 PM",
            "17 NOV 2026",
            "17-Nov-26",
            "Nov 17, 2026",
            "Tuesday, 17th of November 2026",
            "17 de noviembre de 2026",
            "2026-11-17T23:59:00-08:00",
            "2026年11月17日",
            "２０２６－１１－１７",
            "46343",
        ] {
            let date = parse_date_cell(text, DateOrder::DayFirst, TableFormat::Delimited);
            assert_eq!(date, NaiveDate::from_ymd_opt(2026, 11, 17), "{text}");
        }
    }

    #[test]
    fn rejects_incomplete_and_impossible_dates() {
        for text in [
            "",
            "30/02/2026",
            "17/11",
            "November 2026",
            "1.200,00",
            "17/11/202",
            "10:30",
            "1-3 Nov 2026",
        ] {
            assert!(!is_date(text), "{text}");
        }
    }

    #[test]
    fn a_serial_number_follows_the_epoch_of_its_workbook() {
        let format = TableFormat::Workbook {
            has_1904_epoch: true,
        };
        let date = parse_date_cell("44895", DateOrder::DayFirst, format);
        assert_eq!(date, NaiveDate::from_ymd_opt(2026, 12, 1));
    }

    #[test]
    fn settles_the_order_only_on_evidence() {
        use Detection::{Open, Settled};
        for (texts, expected) in [
            (["11/03/2026", "11/25/2026"], Settled(DateOrder::MonthFirst)),
            (["03.11.26", "17.11.26"], Settled(DateOrder::DayFirst)),
            (["2026-11-03", "04/04/2026"], Settled(DateOrder::DayFirst)),
            (["2026-11-25", "11/03/2026"], Open { example_index: 1 }),
            (["25/11/2026", "11/25/2026"], Open { example_index: 0 }),
            (["26/11/03", "26/11/15"], Open { example_index: 0 }),
        ] {
            assert_eq!(detect_date_order(&texts), expected, "{texts:?}");
        }
    }
}
