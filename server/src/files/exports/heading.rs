//! Describes what an export covers, in its reader's words.

use std::collections::HashMap;

use chrono::{Datelike, NaiveDate};
use uuid::Uuid;

use super::models::{ExportRequest, ReferenceData};
use super::table::{get_status_label, get_type_label};
use crate::ledger::fiscal_year::FiscalYearStart;
use crate::ledger::periods::{DateRange, ReportPeriod};
use crate::ledger::transactions::filter::{FilterParameters, get_creator_restriction};
use crate::ledger::transactions::models::TransactionStatus;

/// A filter accepts the id of a record that does not exist.
const UNKNOWN_NAME: &str = "unknown";

pub struct ExportHeading {
    pub dates: String,
    /// One line for each filter other than the dates and the approved status.
    pub filters: Vec<String>,
    /// The currency to state if the export has no transaction.
    pub default_currency: String,
    /// When the export was made, and by whom.
    pub origin: String,
}

impl ExportHeading {
    pub fn new(request: &ExportRequest, references: &ReferenceData) -> Self {
        let (parameters, settings) = (&request.filter_parameters, &references.settings);
        let currency = parameters.currency.as_ref().unwrap_or(&settings.currency);
        let today = format_date(settings.get_today(request.now));
        Self {
            dates: describe_dates(parameters, settings.fiscal_year_start_month),
            filters: describe_filters(request, references),
            default_currency: currency.clone(),
            origin: format!("{today} by {}", references.user_names[&request.user.id]),
        }
    }

    pub fn is_filtered(&self) -> bool {
        !self.filters.is_empty()
    }
}

pub fn format_date(date: NaiveDate) -> String {
    date.format("%-d %b %Y").to_string()
}

fn describe_dates(parameters: &FilterParameters, year_start: FiscalYearStart) -> String {
    match (parameters.from, parameters.to) {
        (None, None) => "All dates".to_owned(),
        (Some(from), None) => format!("From {}", format_date(from)),
        (None, Some(to)) => format!("Through {}", format_date(to)),
        (Some(from), Some(to)) => describe_range(DateRange { from, to }, year_start),
    }
}

fn describe_range(range: DateRange, year_start: FiscalYearStart) -> String {
    let DateRange { from, to } = range;
    let bounds = format!("{} – {}", format_date(from), format_date(to));
    if from.year() != to.year() && range == ReportPeriod::Year.get_range(from, year_start) {
        format!(
            "{bounds} (financial year {}–{:02})",
            from.year(),
            to.year() % 100
        )
    } else {
        bounds
    }
}

fn describe_filters(request: &ExportRequest, references: &ReferenceData) -> Vec<String> {
    // Without `..`, a new filter fails to compile until it is described here.
    let FilterParameters {
        from: _,
        to: _,
        q,
        category,
        r#type,
        status,
        payment_method,
        created_by,
        student,
        currency,
    } = &request.filter_parameters;
    let status = status.filter(|&status| status != TransactionStatus::Approved);
    let creator_id = get_creator_restriction(&request.user).or(*created_by);
    let category_name = category.map(|id| {
        let category = references.categories.get(&id);
        category.map_or(UNKNOWN_NAME, |category| &category.name)
    });
    let search_text = q.as_deref().map(str::trim).filter(|text| !text.is_empty());
    [
        ("Status", status.map(get_status_label)),
        ("Type", r#type.map(get_type_label)),
        ("Category", category_name),
        (
            "Payment method",
            find_name(&references.payment_method_names, *payment_method),
        ),
        ("Added by", find_name(&references.user_names, creator_id)),
        ("Student", find_name(&references.student_names, *student)),
        ("Currency", currency.as_deref()),
        ("Search", search_text),
    ]
    .into_iter()
    .filter_map(|(label, value)| Some(format!("{label}: {}", value?)))
    .collect()
}

fn find_name(names: &HashMap<Uuid, String>, id: Option<Uuid>) -> Option<&str> {
    id.map(|id| names.get(&id).map_or(UNKNOWN_NAME, String::as_str))
}
