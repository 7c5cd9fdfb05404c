//! Midnight and month ends in the school's time zone.

use chrono::TimeDelta;
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::TestSchool;

/// Returns a school in Los Angeles at 23:59:59 on 31 January, when UTC is already in February.
async fn create_school_before_midnight(pool: PgPool) -> TestSchool {
    create_school(pool, "America/Los_Angeles", "2026-01-31T23:59:59-08:00").await
}

async fn create_school(pool: PgPool, time_zone: &str, time: &str) -> TestSchool {
    let school = TestSchool::with_time(pool, time.parse().unwrap()).await;
    school
        .update_settings(json!({"time_zone": time_zone}))
        .await;
    school
}

fn advance_one_second(school: &TestSchool) {
    school.app.clock.advance_time(TimeDelta::seconds(1));
}

async fn get_dashboard(school: &TestSchool) -> Value {
    school.admin.get("/dashboard").await.json()
}

#[sqlx::test]
async fn today_changes_at_local_midnight(pool: PgPool) {
    for (time_zone, offset, date, next_date) in [
        ("America/Los_Angeles", "-08:00", "2026-03-07", "2026-03-08"),
        // Daylight saving time starts on this date.
        ("America/Los_Angeles", "-07:00", "2026-03-08", "2026-03-09"),
        ("Asia/Kathmandu", "+05:45", "2025-12-31", "2026-01-01"),
    ] {
        let time = format!("{date}T23:59:59{offset}");
        let school = create_school(pool.clone(), time_zone, &time).await;
        assert_eq!(get_dashboard(&school).await["today"], date);

        advance_one_second(&school);

        assert_eq!(get_dashboard(&school).await["today"], next_date);
    }
}

#[sqlx::test]
async fn the_count_of_todays_transactions_resets_at_midnight(pool: PgPool) {
    let school = create_school_before_midnight(pool).await;
    school.create_approved(json!({"date": "2026-01-31"})).await;
    assert_eq!(get_dashboard(&school).await["today_count"], 1);

    advance_one_second(&school);

    assert_eq!(get_dashboard(&school).await["today_count"], 0);
}

#[sqlx::test]
async fn the_latest_accepted_date_advances_at_midnight(pool: PgPool) {
    let school = create_school_before_midnight(pool).await;
    let send_creation = || school.post_transaction(&school.staff, json!({"date": "2026-02-02"}));
    send_creation().await.assert_error(422, "date_in_future");

    advance_one_second(&school);

    send_creation().await.assert_success();
}

#[sqlx::test]
async fn the_dashboard_totals_change_month_at_a_month_end(pool: PgPool) {
    let school = create_school_before_midnight(pool).await;
    for (date, amount_minor) in [("2026-01-31", 100), ("2026-02-01", 200)] {
        let values = json!({"date": date, "amount_minor": amount_minor});
        school.create_approved(values).await;
    }
    assert_eq!(get_dashboard(&school).await["expense_minor"], 100);

    advance_one_second(&school);

    assert_eq!(get_dashboard(&school).await["expense_minor"], 200);
}

#[sqlx::test]
async fn the_default_report_changes_month_at_a_month_end(pool: PgPool) {
    let school = create_school_before_midnight(pool).await;
    let get_report = || school.admin.get("/reports?period=month");
    assert_eq!(get_report().await.json()["from"], "2026-01-01");

    advance_one_second(&school);

    assert_eq!(get_report().await.json()["from"], "2026-02-01");
}

#[sqlx::test]
async fn a_month_can_be_closed_only_after_its_last_day(pool: PgPool) {
    let school = create_school_before_midnight(pool).await;
    let changes = json!({"closed_through_date": "2026-01-31"});
    let send_closing = || school.admin.patch("/settings", changes.clone());
    send_closing().await.assert_error(422, "date_in_future");

    advance_one_second(&school);

    send_closing().await.assert_success();
}
