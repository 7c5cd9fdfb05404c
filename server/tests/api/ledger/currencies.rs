use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields};

/// Upgrades a released school that chose IDR with two decimal places and has no transactions.
async fn upgrade_empty_rupiah_school(pool: PgPool) -> TestSchool {
    let migrator = sqlx::migrate!();
    migrator.run_to(2, &pool).await.unwrap();
    let choice = sqlx::raw_sql(
        "INSERT INTO currencies (code, exponent) VALUES ('IDR', 2);
        UPDATE settings SET currency = 'IDR'",
    );
    choice.execute(&pool).await.unwrap();
    migrator.run(&pool).await.unwrap();
    TestSchool::new(pool).await
}

async fn get_listed_exponent(school: &TestSchool, code: &str) -> Value {
    let currencies = school.admin.get("/currencies").await.json();
    let mut rows = currencies.as_array().unwrap().iter();
    rows.find(|row| row["code"] == code).unwrap()["exponent"].clone()
}

#[sqlx::test]
async fn a_rent_of_five_million_rupiah_is_saved(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.update_settings(json!({"currency": "IDR"})).await;

    let rent = school
        .create_approved(json!({"currency": "IDR", "amount_minor": 5_000_000}))
        .await;

    assert_fields(
        &rent,
        json!({"amount_minor": 5_000_000, "currency_exponent": 0}),
    );
}

#[sqlx::test]
async fn low_value_currencies_are_listed_without_decimals(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for (code, exponent) in [("HUF", 0), ("IQD", 0), ("MGA", 0), ("INR", 2)] {
        assert_eq!(get_listed_exponent(&school, code).await, exponent, "{code}");
    }
}

#[sqlx::test]
async fn a_used_currency_is_listed_with_its_stored_exponent(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let earlier_use = sqlx::query("INSERT INTO currencies (code, exponent) VALUES ('IDR', 2)");
    earlier_use.execute(&school.app.pool).await.unwrap();

    assert_eq!(get_listed_exponent(&school, "IDR").await, 2);
}

#[sqlx::test(migrations = false)]
async fn an_upgrade_removes_the_decimals_of_a_currency_without_transactions(pool: PgPool) {
    let school = upgrade_empty_rupiah_school(pool).await;
    let values = json!({"currency": "IDR", "currency_exponent": 0, "amount_minor": 5_000_000});

    assert_fields(&school.create_approved(values.clone()).await, values);
}

#[sqlx::test(migrations = false)]
async fn a_creation_queued_before_the_exponent_changed_is_rejected(pool: PgPool) {
    let school = upgrade_empty_rupiah_school(pool).await;

    for values in [
        json!({"currency": "IDR", "currency_exponent": 2}),
        json!({"currency": "IDR"}),
    ] {
        let response = school
            .staff
            .post("/transactions", school.build_request(values))
            .await;
        response.assert_invalid_field("currency_mismatch", "currency_exponent");
    }
}
