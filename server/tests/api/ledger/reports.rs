use serde_json::{Value, json};
use sqlx::PgPool;

use crate::ledger::fixtures::{TestSchool, assert_fields, collect_field, get_path, post_action};

const MARCH: &str = "period=month&start=2026-03-31";

pub async fn get_report(school: &TestSchool, query: &str) -> Value {
    school.admin.get(&format!("/reports?{query}")).await.json()
}

pub async fn create_on_dates(school: &TestSchool, expenses: &[(&str, i64)]) {
    for (date, amount_minor) in expenses {
        school
            .create_approved(json!({"date": date, "amount_minor": amount_minor}))
            .await;
    }
}

async fn create_in_categories(school: &TestSchool, expenses: &[(&str, i64)]) {
    for (name, amount_minor) in expenses {
        let id = school.get_category_id(name);
        school
            .create_approved(json!({"category_id": id, "amount_minor": amount_minor}))
            .await;
    }
}

#[sqlx::test]
async fn a_week_runs_from_monday_to_sunday_across_a_year_end(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let expenses = [
        ("2025-12-28", 100),
        ("2025-12-29", 1000),
        ("2026-01-04", 2000),
        ("2026-01-05", 4000),
    ];
    create_on_dates(&school, &expenses).await;

    let report = get_report(&school, "period=week&start=2026-01-01").await;

    assert_fields(
        &report,
        json!({"from": "2025-12-29", "to": "2026-01-04", "expense_minor": 3000}),
    );
    assert_eq!(
        collect_field(&report["buckets"], "expense_minor"),
        [1000, 0, 0, 0, 0, 0, 2000]
    );
}

#[sqlx::test]
async fn a_day_has_one_bucket_with_both_types(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;
    school
        .create_approved_income(json!({"amount_minor": 5000}))
        .await;

    let report = get_report(&school, "period=day&start=2026-03-10").await;

    assert_eq!(report["net_minor"], 450);
    assert_eq!(
        report["buckets"],
        json!([{"date": "2026-03-10", "income_minor": 5000, "expense_minor": 4550}])
    );
}

#[sqlx::test]
async fn a_year_has_one_bucket_for_each_month(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_on_dates(
        &school,
        &[("2025-02-01", 1), ("2025-02-28", 2), ("2025-12-31", 4)],
    )
    .await;

    let report = get_report(&school, "period=year&start=2025-06-15").await;

    assert_eq!(report["buckets"][11]["date"], "2025-12-01");
    assert_eq!(
        collect_field(&report["buckets"], "expense_minor"),
        [0, 3, 0, 0, 0, 0, 0, 0, 0, 0, 0, 4]
    );
}

#[sqlx::test]
async fn only_approved_transactions_are_summed(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_draft().await;
    school.create_pending(json!({})).await;
    for action in ["approve", "reject"] {
        let transaction = school.create_pending(json!({"amount_minor": 700})).await;
        post_action(&school.admin, &transaction, action)
            .await
            .assert_success();
    }
    let path = get_path(&school.create_approved(json!({})).await);
    school.admin.delete(&path).await.assert_success();

    for user in [&school.admin, &school.staff] {
        let report = user.get(&format!("/reports?{MARCH}")).await.json();
        assert_fields(&report, json!({"expense_minor": 700, "pending_count": 1}));
    }
}

#[sqlx::test]
async fn equal_categories_give_the_extra_tenth_to_the_first_in_sort_order(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_in_categories(
        &school,
        &[("Other", 1000), ("Salary", 1000), ("Repairs", 1000)],
    )
    .await;

    let categories = &get_report(&school, MARCH).await["categories"];

    assert_eq!(collect_field(categories, "percentage"), [33.4, 33.3, 33.3]);
    let expected_ids = ["Salary", "Repairs", "Other"].map(|name| school.get_category_id(name));
    assert_eq!(collect_field(categories, "category_id"), expected_ids);
}

#[sqlx::test]
async fn categories_are_largest_first_with_a_share_of_their_own_type(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_in_categories(&school, &[("Rent", 1000), ("Salary", 15_000)]).await;
    school
        .create_approved_income(json!({"amount_minor": 2000}))
        .await;

    let categories = &get_report(&school, MARCH).await["categories"];

    assert_eq!(
        collect_field(categories, "amount_minor"),
        [15_000, 2000, 1000]
    );
    assert_eq!(collect_field(categories, "percentage"), [93.8, 100.0, 6.2]);
}

#[sqlx::test]
async fn payment_methods_are_totalled_for_each_type(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let [cash_id, card_id] = ["Cash", "Card"].map(|name| school.get_payment_method_id(name));
    school.create_approved(json!({"amount_minor": 100})).await;
    school
        .create_approved(json!({"amount_minor": 300, "payment_method_id": card_id}))
        .await;
    school
        .create_approved_income(json!({"amount_minor": 50}))
        .await;

    let methods = &get_report(&school, MARCH).await["payment_methods"];

    assert_eq!(
        collect_field(methods, "payment_method_id"),
        [card_id, cash_id, cash_id]
    );
    assert_eq!(
        collect_field(methods, "type"),
        ["expense", "expense", "income"]
    );
    assert_eq!(collect_field(methods, "percentage"), [75.0, 25.0, 100.0]);
}

#[sqlx::test]
async fn only_admins_get_the_totals_of_each_person(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_in_categories(&school, &[("Rent", 100), ("Salary", 200)]).await;
    let transaction = school.create_pending(json!({"amount_minor": 100})).await;
    post_action(&school.admin, &transaction, "approve")
        .await
        .assert_success();

    let people = &get_report(&school, MARCH).await["people"];
    let staff_report = school.staff.get(&format!("/reports?{MARCH}")).await.json();

    assert_fields(
        &people[0],
        json!({"created_by_name": "Ada Admin", "amount_minor": 300, "transaction_count": 2}),
    );
    assert_eq!(collect_field(people, "percentage"), [75.0, 25.0]);
    assert_eq!(staff_report["people"], json!([]));
}

#[sqlx::test]
async fn a_report_covers_one_currency_and_names_the_others(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;
    school.update_settings(json!({"currency": "JPY"})).await;
    school
        .create_approved(json!({"currency": "JPY", "amount_minor": 8000}))
        .await;

    assert_fields(
        &get_report(&school, MARCH).await,
        json!({"expense_minor": 8000, "currency_exponent": 0, "other_currencies": ["USD"]}),
    );
    assert_fields(
        &get_report(&school, &format!("{MARCH}&currency=USD")).await,
        json!({"expense_minor": 4550, "currency_exponent": 2, "other_currencies": ["JPY"]}),
    );
}

#[sqlx::test]
async fn sums_can_exceed_32_bits(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_in_categories(&school, &[("Rent", 100_000_000); 43]).await;

    assert_eq!(
        get_report(&school, MARCH).await["expense_minor"],
        4_300_000_000_i64
    );
}

#[sqlx::test]
async fn a_start_outside_the_supported_years_is_rejected(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for start in ["-262143-01-01", "%2B262142-12-31"] {
        let response = school
            .admin
            .get(&format!("/reports?period=year&start={start}"))
            .await;
        response.assert_invalid_field("invalid_value", "start");
    }
}

#[sqlx::test]
async fn the_first_and_last_supported_dates_return_an_empty_report(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    for start in ["0001-01-01", "9999-12-31"] {
        let report = get_report(&school, &format!("period=week&start={start}")).await;
        assert_fields(&report, json!({"net_minor": 0, "categories": []}));
    }
}
