use serde_json::json;
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field};

#[sqlx::test]
async fn a_new_school_has_the_default_settings(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    assert_eq!(
        school.staff.get("/settings").await.json(),
        json!({
            "school_name": "Music School", "currency": "USD", "currency_exponent": 2,
            "time_zone": "UTC", "week_start": "mon", "closed_through_date": null,
            "max_closed_through_date": null, "fiscal_year_start_month": 1,
            "setup_completed": false, "shows_getting_started": true,
            "balances_start_date": null,
            "fee_free_months": [],
        }),
    );
}

#[sqlx::test]
async fn saving_the_name_completes_the_set_up(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    school
        .update_settings(json!({"school_name": " École  Ravel "}))
        .await;

    assert_fields(
        &school.staff.get("/settings").await.json(),
        json!({"school_name": "École Ravel", "setup_completed": true}),
    );
}

#[sqlx::test]
async fn an_admin_can_hide_the_getting_started_checklist(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let changes = json!({"shows_getting_started": false});

    school.update_settings(changes.clone()).await;

    assert_fields(&school.admin.get("/settings").await.json(), changes);
}

#[sqlx::test]
async fn an_update_keeps_the_fields_that_it_omits(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let changes = json!({"currency": "EUR", "closed_through_date": "2026-01-31"});
    school.update_settings(changes.clone()).await;

    let settings = school
        .update_settings(json!({"time_zone": "Europe/Paris"}))
        .await;

    assert_fields(&settings, changes);
}

#[sqlx::test]
async fn an_invalid_setting_is_rejected_with_its_field(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for (field, value) in [
        ("school_name", " "),
        ("school_name", &"a".repeat(81)),
        ("currency", "ABC"),
        ("currency", "KWD"),
        ("time_zone", "Mars/Olympus"),
    ] {
        let response = school.admin.patch("/settings", json!({field: value})).await;
        response.assert_invalid_field("invalid_value", field);
    }
}

#[sqlx::test]
async fn only_circulating_currencies_with_zero_or_two_decimals_are_offered(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let codes = collect_field(&school.admin.get("/currencies").await.json(), "code");

    for (code, is_offered) in [
        ("EUR", true),
        ("JPY", true),
        ("KWD", false),
        ("XAU", false),
        ("HRK", false),
    ] {
        assert_eq!(codes.contains(&json!(code)), is_offered, "{code}");
    }
}

#[sqlx::test]
async fn time_zones_are_offered_by_region(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    let names = school.admin.get("/time-zones").await.json();

    for (name, is_offered) in [("America/Los_Angeles", true), ("UTC", true), ("EST", false)] {
        assert_eq!(
            names.as_array().unwrap().contains(&json!(name)),
            is_offered,
            "{name}"
        );
    }
}

#[sqlx::test]
async fn a_currency_keeps_the_exponent_of_its_first_use(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    // ISO 4217 now gives ISK no decimal places.
    let earlier_use = sqlx::query("INSERT INTO currencies (code, exponent) VALUES ('ISK', 2)");
    earlier_use.execute(&school.app.pool).await.unwrap();

    let settings = school.update_settings(json!({"currency": "ISK"})).await;
    let transaction = school.create_approved(json!({"currency": "ISK"})).await;
    let report = school.admin.get("/reports?period=day&currency=ISK").await;
    let preview = school
        .admin
        .get("/period-closings/preview?through=2026-03-31")
        .await;

    for record in [
        &settings,
        &transaction,
        &report.json(),
        &preview.json()["totals"][0],
    ] {
        assert_fields(record, json!({"currency_exponent": 2}));
    }
}
