//! A report's `previous` totals. `TODAY` is 2026-10-15.

use serde_json::json;
use sqlx::PgPool;

use super::reports::{create_on_dates, get_report};
use crate::ledger::fixtures::{TestSchool, assert_fields};

#[sqlx::test]
async fn a_finished_month_is_compared_with_the_whole_preceding_month(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let expenses = [
        ("2026-01-31", 1),
        ("2026-02-01", 2),
        ("2026-02-28", 4),
        ("2026-03-01", 8),
    ];
    create_on_dates(&school, &expenses).await;

    assert_eq!(
        get_report(&school, "period=month&start=2026-03-31").await["previous"],
        json!({"income_minor": 0, "expense_minor": 6, "net_minor": -6}),
    );
}

#[sqlx::test]
async fn an_unfinished_month_is_compared_with_the_same_days(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_on_dates(&school, &[("2026-09-15", 1), ("2026-09-16", 2)]).await;

    let report = get_report(&school, "period=month").await;

    assert_eq!(report["previous"]["expense_minor"], 1);
    assert_fields(
        &report,
        json!({"previous_from": "2026-09-01", "previous_to": "2026-09-15"}),
    );
}

#[sqlx::test]
async fn previous_is_null_for_days_before_the_first_transaction(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_on_dates(&school, &[("2026-09-16", 1)]).await;

    assert_fields(
        &get_report(&school, "period=month").await,
        json!({"previous": null}),
    );
}

#[sqlx::test]
async fn previous_is_null_before_the_first_transaction_in_the_currency(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_on_dates(&school, &[("2026-08-01", 1), ("2026-09-01", 1)]).await;
    school.update_settings(json!({"currency": "EUR"})).await;
    school
        .create_approved(json!({"currency": "EUR", "date": "2026-10-01"}))
        .await;

    assert_fields(
        &get_report(&school, "period=month").await,
        json!({"previous": null}),
    );
}

#[sqlx::test]
async fn previous_is_zero_for_an_empty_month_after_the_first_transaction(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_on_dates(&school, &[("2026-08-31", 1)]).await;

    assert_eq!(
        get_report(&school, "period=month").await["previous"]["net_minor"],
        0
    );
}
