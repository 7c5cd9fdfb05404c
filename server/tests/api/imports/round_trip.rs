//! Exporting a ledger and importing it into an empty school gives the same reports.

use chrono::{Days, NaiveDate};
use itertools::Itertools;
use proptest::collection::vec;
use proptest::prelude::{Strategy, any, prop_compose, prop_oneof};
use proptest::sample::{Index, select};
use proptest::strategy::ValueTree;
use proptest::test_runner::TestRunner;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::fixtures::*;
use crate::ledger::fixtures::{TestSchool, assert_fields};

const EXPORT_QUERIES: [&str; 3] = [
    "format=csv",
    "format=csv&csv_dialect=semicolon",
    "format=xlsx",
];
/// Texts that resemble totals, headers, formulas, dates, amounts or each other.
const MISLEADING_TEXTS: [&str; 12] = [
    "Total",
    "Opening balance",
    "Date",
    "Income",
    "=SUM(A1)",
    "-5",
    "03/11/2026",
    "1.234",
    "Café",
    "Cafe",
    "a;b,\"c\"",
    "EUR",
];

#[derive(Clone, Debug)]
struct GeneratedEntry {
    day_offset: u64,
    amount_minor: i64,
    description: String,
    category: Index,
    payment_method: Index,
    is_approved: bool,
}

prop_compose! {
    fn generate_entry()(
        day_offset in 0..730_u64,
        amount_minor in prop_oneof![1..2000_i64, 1..=100_000_000_i64],
        description in prop_oneof![
            select(&MISLEADING_TEXTS[..]).prop_map(String::from),
            "[a,;\"'=\t\r\n ]{0,8}",
            "\\PC{0,30}",
        ],
        category in any::<Index>(),
        payment_method in any::<Index>(),
        is_approved in proptest::bool::weighted(0.8),
    ) -> GeneratedEntry {
        GeneratedEntry { day_offset, amount_minor, description, category, payment_method, is_approved }
    }
}

async fn create_ledger(school: &TestSchool, currency: &str, entries: &[GeneratedEntry]) {
    school.update_settings(json!({"currency": currency})).await;
    let (mut categories, mut methods) = (Vec::new(), Vec::new());
    for name in MISLEADING_TEXTS {
        for category_type in ["income", "expense"] {
            categories.push(
                school
                    .admin
                    .post("/categories", json!({"name": name, "type": category_type}))
                    .await
                    .json(),
            );
        }
        methods.push(
            school
                .admin
                .post("/payment-methods", json!({"name": name}))
                .await
                .json(),
        );
    }
    for entry in entries {
        let category = entry.category.get(&categories);
        let values = json!({
            "date": NaiveDate::from_ymd_opt(2025, 1, 1).unwrap() + Days::new(entry.day_offset),
            "type": category["type"],
            "category_id": category["id"],
            "payment_method_id": entry.payment_method.get(&methods)["id"],
            "amount_minor": entry.amount_minor,
            "currency": currency,
            "description": entry.description,
        });
        let user = if entry.is_approved {
            &school.admin
        } else {
            &school.staff
        };
        school.post_transaction(user, values).await.assert_success();
    }
}

async fn empty_school(school: &TestSchool) {
    for statement in [
        "DELETE FROM status_events",
        "DELETE FROM transactions",
        "DELETE FROM categories",
        "DELETE FROM payment_methods",
    ] {
        school.app.execute_sql(statement).await;
    }
}

/// Returns each year's report with names instead of ids, and without the people.
async fn load_reports(school: &TestSchool) -> Vec<Value> {
    let mut figures = Vec::new();
    for year in [2025, 2026] {
        let report = school
            .admin
            .get(&format!("/reports?period=year&start={year}-01-01"))
            .await
            .json();
        figures.push(json!([get_sums(&report), report["buckets"]]));
        for (breakdown, id_field, path) in [
            ("categories", "category_id", "/categories"),
            ("payment_methods", "payment_method_id", "/payment-methods"),
        ] {
            let records = school.admin.get(path).await.json();
            let lines = report[breakdown].as_array().unwrap().iter().map(|line| {
                let record = records
                    .as_array()
                    .unwrap()
                    .iter()
                    .find(|record| record["id"] == line[id_field]);
                format!(
                    "{} {} {}",
                    record.unwrap()["name"],
                    line["type"],
                    line["amount_minor"]
                )
            });
            figures.push(lines.sorted().collect());
        }
    }
    figures
}

#[sqlx::test]
async fn an_imported_export_gives_the_same_reports(pool: PgPool) {
    let school = create_school(pool).await;
    let mut runner = TestRunner::deterministic();

    for (currency, entry_count) in ["USD", "JPY"]
        .into_iter()
        .cartesian_product([0, 1, 2, 5, 40])
    {
        let entries = vec(generate_entry(), entry_count)
            .new_tree(&mut runner)
            .unwrap()
            .current();
        empty_school(&school).await;
        create_ledger(&school, currency, &entries).await;
        let expected = load_reports(&school).await;
        let mut exports = Vec::new();
        for query in EXPORT_QUERIES {
            exports.push((
                query,
                school
                    .admin
                    .get(&format!("/exports/transactions?{query}"))
                    .await
                    .body,
            ));
        }

        for (query, export) in exports {
            empty_school(&school).await;
            import_entries(&school, export).await;

            assert_eq!(
                load_reports(&school).await,
                expected,
                "{currency} {query} {entries:?}"
            );
        }
    }
}

#[sqlx::test]
async fn an_export_with_students_adds_nothing_to_its_own_school(pool: PgPool) {
    let school = create_school(pool).await;
    let student = school
        .admin
        .post(
            "/students",
            json!({"client_id": Uuid::new_v4(), "name": "Mia"}),
        )
        .await
        .json();
    let allocation = json!({"student_id": student["id"], "amount_minor": 4550});
    school
        .create_approved_income(json!({"description": "Piano", "allocations": [allocation]}))
        .await;

    for query in EXPORT_QUERIES {
        let export = school
            .admin
            .get(&format!("/exports/transactions?{query}"))
            .await;

        let preview = upload_entries(&school, export.body).await;

        assert_fields(
            &preview,
            json!({"row_count": 0, "duplicate_count": 1, "questions": []}),
        );
    }
}

#[sqlx::test]
async fn an_export_with_audit_sheets_needs_no_answer(pool: PgPool) {
    let school = create_school(pool).await;
    school.set_up_balances().await;
    school.create_approved(json!({})).await;
    for amount_minor in [1, 2, 3] {
        school
            .create_pending(json!({"amount_minor": amount_minor}))
            .await;
    }
    let export = school.admin.get("/exports/transactions?format=xlsx").await;

    let preview = upload_entries(&school, export.body).await;

    assert_fields(
        &preview,
        json!({"row_count": 0, "duplicate_count": 1, "questions": []}),
    );
}
