use chrono::{Datelike, Days};
use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field, get_path, post_action};
use crate::support::{TODAY, TestUser};

async fn get_dashboard(user: &TestUser) -> Value {
    user.get("/dashboard").await.json()
}

#[sqlx::test]
async fn a_new_school_has_zero_totals_and_no_transactions(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    assert_eq!(
        get_dashboard(&school.staff).await,
        json!({
            "today": TODAY, "currency": "USD", "currency_exponent": 2, "other_currencies": [],
            "income_minor": 0, "expense_minor": 0, "net_minor": 0, "pending_count": 0,
            "rejected_count": 0, "today_count": 0,
            "today_transactions": [], "recent_transactions": [],
        }),
    );
}

#[sqlx::test]
async fn a_submission_counts_as_pending_until_it_is_approved(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({"date": TODAY})).await;
    for user in [&school.staff, &school.admin] {
        assert_fields(
            &get_dashboard(user).await,
            json!({"pending_count": 1, "expense_minor": 0}),
        );
    }

    post_action(&school.admin, &transaction, "approve")
        .await
        .assert_success();

    for user in [&school.staff, &school.admin] {
        assert_fields(
            &get_dashboard(user).await,
            json!({"pending_count": 0, "expense_minor": 4550}),
        );
    }
}

#[sqlx::test]
async fn the_totals_cover_this_month(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let first_day = TODAY.with_day(1).unwrap();
    school
        .create_approved(json!({"date": first_day - Days::new(1)}))
        .await;
    school
        .create_approved(json!({"date": first_day, "amount_minor": 500}))
        .await;
    school
        .create_approved_income(json!({"date": first_day, "amount_minor": 200}))
        .await;

    assert_fields(
        &get_dashboard(&school.admin).await,
        json!({"income_minor": 200, "expense_minor": 500, "net_minor": -300}),
    );
}

#[sqlx::test]
async fn another_currency_is_listed_but_not_summed(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({"date": TODAY})).await;
    school.update_settings(json!({"currency": "JPY"})).await;
    school
        .create_approved(json!({"date": TODAY, "currency": "JPY", "amount_minor": 8000}))
        .await;

    assert_fields(
        &get_dashboard(&school.admin).await,
        json!({"expense_minor": 8000, "currency_exponent": 0, "other_currencies": ["USD"]}),
    );
}

#[sqlx::test]
async fn a_deleted_transaction_is_excluded(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let before = get_dashboard(&school.admin).await;
    let transaction = school.create_approved(json!({"date": TODAY})).await;

    school
        .admin
        .delete(&get_path(&transaction))
        .await
        .assert_success();

    assert_eq!(get_dashboard(&school.admin).await, before);
}

#[sqlx::test]
async fn recent_transactions_are_the_last_ten_created_regardless_of_date(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for day in (10..=21).rev() {
        school
            .create_pending(json!({"date": format!("2026-03-{day}")}))
            .await;
    }

    for user in [&school.staff, &school.admin] {
        let numbers = collect_field(&get_dashboard(user).await["recent_transactions"], "number");
        assert_eq!(numbers, Vec::from_iter((3..=12).rev()));
    }
}

#[sqlx::test]
async fn todays_transactions_are_the_newest_fifty_of_the_count(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for _ in 0..51 {
        school.create_pending(json!({"date": TODAY})).await;
    }
    school
        .create_pending(json!({"date": TODAY - Days::new(1)}))
        .await;

    let dashboard = get_dashboard(&school.staff).await;

    assert_eq!(dashboard["today_count"], 51);
    let numbers = collect_field(&dashboard["today_transactions"], "number");
    assert_eq!(numbers, Vec::from_iter((2..=51).rev()));
}

#[sqlx::test]
async fn today_follows_the_schools_time_zone(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    // These zones are 25 hours apart, so their dates always differ.
    school
        .update_settings(json!({"time_zone": "Pacific/Pago_Pago"}))
        .await;
    let western = get_dashboard(&school.staff).await;
    school
        .update_settings(json!({"time_zone": "Pacific/Kiritimati"}))
        .await;
    let eastern = get_dashboard(&school.staff).await;

    assert!(eastern["today"].as_str() > western["today"].as_str());
}

#[sqlx::test]
async fn a_rejected_transaction_of_any_date_counts_only_for_its_creator(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({"date": "2020-01-01"})).await;

    post_action(&school.admin, &transaction, "reject")
        .await
        .assert_success();

    assert_eq!(get_dashboard(&school.staff).await["rejected_count"], 1);
    assert_eq!(get_dashboard(&school.admin).await["rejected_count"], 0);
}
