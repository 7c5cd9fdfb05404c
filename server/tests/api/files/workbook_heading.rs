use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::workbook_export::{export_file, read_sheet};
use crate::ledger::fixtures::TestSchool;

/// Returns the Summary sheet's rows above its first blank one, with their cells joined by spaces.
fn read_heading(workbook: &[u8]) -> Vec<String> {
    read_sheet(workbook, "Summary")
        .rows()
        .map(|row| format!("{} {}", row[0], row[1]).trim().to_owned())
        .take_while(|line| !line.is_empty())
        .collect()
}

#[sqlx::test]
async fn the_summary_states_the_school_dates_filters_and_currency(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;

    let workbook = export_file(&school, "format=xlsx&from=2026-03-01&to=2026-03-31").await;

    assert_eq!(
        read_heading(&workbook),
        [
            "Music School",
            "Dates 1 Mar 2026 – 31 Mar 2026",
            "Filters None",
            "Currency USD",
            "Totals Approved entries, by category and month",
            "Exported 15 Oct 2026 by Ada Admin",
        ]
    );
}

#[sqlx::test]
async fn the_dates_name_a_fiscal_year_and_open_bounds(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .update_settings(json!({"fiscal_year_start_month": 9}))
        .await;

    for (query, expected) in [
        (
            "from=2026-09-01&to=2027-08-31",
            "Dates 1 Sep 2026 – 31 Aug 2027 (financial year 2026–27)",
        ),
        ("from=2026-09-01", "Dates From 1 Sep 2026"),
        ("to=2026-09-01", "Dates Through 1 Sep 2026"),
        ("", "Dates All dates"),
    ] {
        let workbook = export_file(&school, &format!("format=xlsx&{query}")).await;
        assert_eq!(read_heading(&workbook)[1], expected);
    }
}

#[sqlx::test]
async fn each_filter_is_named(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let query = format!(
        "format=xlsx&status=pending&category={}&payment_method={}&q=hall",
        school.get_category_id("Rent"),
        Uuid::new_v4(),
    );

    let workbook = export_file(&school, &query).await;

    assert_eq!(
        read_heading(&workbook)[2..6],
        [
            "Filters Status: Pending",
            "Category: Rent",
            "Payment method: unknown",
            "Search: hall"
        ]
    );
}

#[sqlx::test]
async fn a_staff_export_states_its_creator(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let response = school.staff.get("/exports/transactions?format=xlsx").await;

    assert_eq!(
        read_heading(&response.body)[2],
        "Filters Added by: Sam Staff"
    );
}

#[sqlx::test]
async fn only_a_filtered_file_is_named_as_filtered(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for (query, file_name) in [
        ("from=2026-03-01&status=approved&q=%20", "entries.csv"),
        ("type=income", "entries-filtered.csv"),
    ] {
        let path = format!("/exports/transactions?format=csv&{query}");
        assert_eq!(
            school.admin.get(&path).await.headers["content-disposition"],
            format!("attachment; filename=\"{file_name}\"")
        );
    }
}
