//! `TODAY` is 2026-10-15.

use serde_json::json;
use sqlx::PgPool;

use super::reports::{create_on_dates, get_report};
use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};

async fn create_september_school(pool: PgPool) -> TestSchool {
    let school = TestSchool::new(pool).await;
    school
        .update_settings(json!({"fiscal_year_start_month": 9}))
        .await;
    school
}

#[sqlx::test]
async fn the_year_report_covers_the_fiscal_year(pool: PgPool) {
    let school = create_september_school(pool).await;
    let expenses = [
        ("2025-08-31", 1),
        ("2025-09-01", 2),
        ("2026-08-31", 4),
        ("2026-09-01", 8),
    ];
    create_on_dates(&school, &expenses).await;

    assert_fields(
        &get_report(&school, "period=year&start=2026-01-01").await,
        json!({"from": "2025-09-01", "to": "2026-08-31", "expense_minor": 6}),
    );
}

#[sqlx::test]
async fn the_buckets_start_with_the_start_month(pool: PgPool) {
    let school = create_september_school(pool).await;

    let report = get_report(&school, "period=year").await;

    let dates = collect_field(&report["buckets"], "date");
    assert_eq!(dates.len(), 12);
    assert_eq!(dates[0], "2026-09-01");
    assert_eq!(dates[11], "2027-08-01");
}

#[sqlx::test]
async fn an_unfinished_fiscal_year_is_compared_with_the_same_days(pool: PgPool) {
    let school = create_september_school(pool).await;
    let expenses = [("2025-08-31", 1), ("2025-10-15", 2), ("2025-10-16", 4)];
    create_on_dates(&school, &expenses).await;

    let report = get_report(&school, "period=year").await;

    assert_eq!(report["previous"]["expense_minor"], 2);
    assert_fields(
        &report,
        json!({"previous_from": "2025-09-01", "previous_to": "2025-10-15"}),
    );
}

#[sqlx::test]
async fn a_start_month_outside_1_to_12_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for month in [-1, 0, 13, 257] {
        let changes = json!({"fiscal_year_start_month": month});
        let response = school.admin.patch("/settings", changes).await;
        response.assert_invalid_field("invalid_value", "fiscal_year_start_month");
    }
}

#[sqlx::test]
async fn a_stale_start_month_returns_409(pool: PgPool) {
    let school = create_september_school(pool).await;
    let changes = json!({"fiscal_year_start_month": 4, "expected_fiscal_year_start_month": 1});

    let response = school.admin.patch("/settings", changes).await;

    response.assert_error(409, "stale_state");
}
