use serde_json::{Value, json};
use sqlx::PgPool;

use super::fixtures::{create_recurring, list_due_dates, post_recurring};
use crate::ledger::fixtures::TestSchool;

async fn list_schedule(pool: PgPool, frequency: &str, start_date: &str, today: &str) -> Vec<Value> {
    let school = TestSchool::with_date(pool, today).await;
    let schedule = json!({"frequency": frequency, "start_date": start_date});
    create_recurring(&school, schedule).await;
    list_due_dates(&school).await
}

#[sqlx::test]
async fn a_monthly_schedule_returns_to_the_31st_after_february(pool: PgPool) {
    assert_eq!(
        list_schedule(pool, "monthly", "2027-01-31", "2027-03-31").await,
        ["2027-01-31", "2027-02-28", "2027-03-31"]
    );
}

#[sqlx::test]
async fn a_weekly_schedule_crosses_the_year(pool: PgPool) {
    assert_eq!(
        list_schedule(pool, "weekly", "2026-12-28", "2027-01-10").await,
        ["2026-12-28", "2027-01-04"]
    );
}

#[sqlx::test]
async fn a_quarterly_schedule_is_due_every_third_month(pool: PgPool) {
    assert_eq!(
        list_schedule(pool, "quarterly", "2026-11-30", "2027-06-01").await,
        ["2026-11-30", "2027-02-28", "2027-05-30"]
    );
}

#[sqlx::test]
async fn a_yearly_schedule_returns_to_the_leap_day(pool: PgPool) {
    let due_dates = list_schedule(pool, "yearly", "2024-02-29", "2028-03-01").await;

    assert_eq!(due_dates[3..], ["2027-02-28", "2028-02-29"]);
}

#[sqlx::test]
async fn a_fortnightly_schedule_has_two_due_dates_and_a_next_one(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-01-20").await;
    let schedule = json!({"frequency": "fortnightly", "start_date": "2027-01-04"});

    let recurring = create_recurring(&school, schedule).await;

    assert_eq!(list_due_dates(&school).await, ["2027-01-04", "2027-01-18"]);
    assert_eq!(recurring["next_due_date"], "2027-02-01");
    assert_eq!(school.app.count_rows("transactions").await, 0);
}

#[sqlx::test]
async fn the_end_date_is_the_last_possible_due_date(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-04-10").await;

    let rent = create_recurring(&school, json!({"end_date": "2027-02-01"})).await;

    assert_eq!(list_due_dates(&school).await, ["2027-01-01", "2027-02-01"]);
    assert_eq!(rent["next_due_date"], Value::Null);
}

#[sqlx::test]
async fn an_occurrence_is_due_from_the_schools_midnight(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2026-12-31").await;
    create_recurring(&school, json!({})).await;
    assert!(list_due_dates(&school).await.is_empty());

    school
        .update_settings(json!({"time_zone": "Pacific/Auckland"}))
        .await;

    assert_eq!(list_due_dates(&school).await, ["2027-01-01"]);
}

#[sqlx::test]
async fn the_source_transaction_is_the_first_saved_occurrence(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-02-10").await;
    let source = school.create_approved(json!({"date": "2027-01-01"})).await;

    create_recurring(&school, json!({"source_transaction_id": source["id"]})).await;

    assert_eq!(list_due_dates(&school).await, ["2027-02-01"]);
}

#[sqlx::test]
async fn a_transaction_cannot_be_the_source_of_two_running_schedules(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-02-10").await;
    let source = school.create_approved(json!({"date": "2027-01-01"})).await;
    let fields = json!({"source_transaction_id": source["id"]});
    create_recurring(&school, fields.clone()).await;

    let response = post_recurring(&school, fields).await;

    response.assert_invalid_field("already_recurring", "source_transaction_id");
}

#[sqlx::test]
async fn a_pending_transaction_cannot_be_a_source(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-02-10").await;
    let source = school.create_pending(json!({})).await;

    let response = post_recurring(&school, json!({"source_transaction_id": source["id"]})).await;

    response.assert_error(409, "status_conflict");
}

#[sqlx::test]
async fn a_new_schedule_cannot_end_before_it_starts(pool: PgPool) {
    let school = TestSchool::with_date(pool, "2027-02-10").await;

    let response = post_recurring(&school, json!({"end_date": "2026-12-31"})).await;

    response.assert_invalid_field("invalid_value", "end_date");
}
