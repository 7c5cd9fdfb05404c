use std::collections::BTreeMap;

use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::audit_sheets::{MARCH_QUERY, correct_amount, delete_transaction};
use super::workbook_export::export_file;
use super::workbook_records::{list_sheet_names, read_columns};
use crate::balances::fixtures::{BANK, CASH_BOX, STAFF};
use crate::ledger::fixtures::TestSchool;

fn parse_minor_units(text: &str) -> i64 {
    (text.parse::<f64>().unwrap() * 100.0).round() as i64
}

/// Returns the column `title` of the Balances sheet, keyed by account name.
fn read_balances(workbook: &[u8], title: &str) -> BTreeMap<String, i64> {
    read_columns(workbook, "Balances", ["Account", title])
        .into_iter()
        .filter(|[name, amount]| !amount.is_empty() && !name.starts_with("Total, "))
        .map(|[name, amount]| (name, parse_minor_units(&amount)))
        .collect()
}

/// Adds the rows of Entries and Transfers to the opening balances.
fn recompute_closing_balances(workbook: &[u8]) -> BTreeMap<String, i64> {
    let mut balances = read_balances(workbook, "Opening");
    for [account, amount] in read_columns(workbook, "Entries", ["Account", "Signed amount"]) {
        if !account.is_empty() {
            *balances.get_mut(&account).unwrap() += parse_minor_units(&amount);
        }
    }
    for [from, to, amount, status] in
        read_columns(workbook, "Transfers", ["From", "To", "Amount", "Status"])
    {
        if status == "Counted" {
            *balances.get_mut(&from).unwrap() -= parse_minor_units(&amount);
            *balances.get_mut(&to).unwrap() += parse_minor_units(&amount);
        }
    }
    balances
}

/// Has movements in March and on both sides of it, and each kind of record that must not count.
async fn create_school_with_movements(pool: PgPool) -> TestSchool {
    let school = TestSchool::new(pool).await;
    school.update_settings(json!({"currency": "EUR"})).await;
    school.create_approved(json!({"currency": "EUR"})).await;
    school.update_settings(json!({"currency": "USD"})).await;
    school.set_up_balances().await;
    school
        .patch_account(CASH_BOX, json!({"opening_minor": 50000}))
        .await
        .assert_success();

    for date in ["2025-12-31", "2026-02-28", "2026-03-01", "2026-04-01"] {
        school
            .create_approved(json!({"date": date, "amount_minor": 1001}))
            .await;
    }
    delete_transaction(&school, &school.create_approved(json!({})).await).await;
    school.collect_income(&school.admin, "Card", 7000).await;
    school.collect_income(&school.staff, "Cash", 999).await;
    let fee = school.collect_income(&school.staff, "Cash", 18000).await;
    school.review_transaction(&fee, "approve").await;
    correct_amount(&school, &fee, 16000).await;

    for (from, to, date) in [
        (CASH_BOX, BANK, "2026-02-28"),
        (STAFF, CASH_BOX, "2026-03-31"),
        (CASH_BOX, BANK, "2026-04-01"),
    ] {
        school
            .post_transfer(from, to, json!({"date": date}))
            .await
            .assert_success();
    }
    let transfer = school.post_transfer(BANK, STAFF, json!({})).await.json();
    school.delete_transfer(&transfer).await.assert_success();
    school
}

#[sqlx::test]
async fn each_closing_balance_follows_from_the_rows_of_the_workbook(pool: PgPool) {
    let school = create_school_with_movements(pool).await;

    for (query, [bank, cash_box, staff]) in [
        (MARCH_QUERY, [17000, 47998, 6000]),
        ("format=xlsx", [27000, 36997, 6000]),
    ] {
        let workbook = export_file(&school, query).await;

        let expected = BTreeMap::from([
            (BANK.to_owned(), bank),
            (CASH_BOX.to_owned(), cash_box),
            (STAFF.to_owned(), staff),
        ]);
        assert_eq!(read_balances(&workbook, "Closing"), expected, "{query}");
        assert_eq!(recompute_closing_balances(&workbook), expected, "{query}");
    }
}

#[sqlx::test]
async fn school_accounts_and_people_have_separate_totals(pool: PgPool) {
    let school = create_school_with_movements(pool).await;

    let workbook = export_file(&school, MARCH_QUERY).await;

    let titles = [
        "Account",
        "Opening",
        "In",
        "Out",
        "Closing",
        "Waiting for approval",
    ];
    let mut rows = read_columns(&workbook, "Balances", titles);
    rows.retain(|row| row[0].starts_with("Total, "));
    assert_eq!(
        rows,
        [
            [
                "Total, school accounts",
                "489.99",
                "170",
                "10.01",
                "649.98",
                "0"
            ],
            ["Total, people", "0", "160", "100", "60", "9.99"]
        ]
    );
}

#[sqlx::test]
async fn accounts_with_the_same_name_stay_distinct(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.post_account(STAFF).await.assert_success();
    let fee = school.collect_income(&school.staff, "Cash", 100).await;
    school.review_transaction(&fee, "approve").await;

    let workbook = export_file(&school, MARCH_QUERY).await;

    let closing_balances = read_balances(&workbook, "Closing");
    assert_eq!(closing_balances["Sam Staff (2)"], 100);
    assert_eq!(recompute_closing_balances(&workbook), closing_balances);
}

#[sqlx::test]
async fn an_account_shows_its_last_check_through_the_end_of_the_period(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.collect_income(&school.admin, "Card", 7000).await;
    let path = school.build_account_path(BANK, "/checks").await;
    for date in ["2026-03-15", "2026-03-31", "2026-04-01"] {
        let check = json!({"client_id": Uuid::new_v4(), "date": date, "actual_minor": 6950});
        school.admin.post(&path, check).await.assert_success();
    }

    let workbook = export_file(&school, MARCH_QUERY).await;

    let titles = [
        "Account",
        "Last check",
        "Actual",
        "Expected",
        "Difference",
        "Checked by",
    ];
    assert_eq!(
        read_columns(&workbook, "Balances", titles)[0],
        [BANK, "2026-03-31", "69.5", "70", "-0.5", "Ada Admin"]
    );
}

#[sqlx::test]
async fn a_school_without_balances_has_no_balance_sheets(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    assert_eq!(
        list_sheet_names(&export_file(&school, MARCH_QUERY).await),
        ["Entries", "Summary", "Deleted and corrected"]
    );
}
