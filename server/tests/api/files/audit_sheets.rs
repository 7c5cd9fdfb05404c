use axum::http::Method;
use serde_json::{Value, json};
use sqlx::PgPool;
use uuid::Uuid;

use super::workbook_export::{export_file, read_summary_rows};
use super::workbook_records::{list_sheet_names, read_columns};
use crate::ledger::fixtures::{TestSchool, get_action_path, get_path};

pub const MARCH_QUERY: &str = "format=xlsx&from=2026-03-01&to=2026-03-31";
const DELETION_TITLES: [&str; 5] = ["Number", "Change", "Replaced by", "Changed by", "Reason"];

pub async fn delete_transaction(school: &TestSchool, transaction: &Value) {
    let request = school.admin.request(Method::DELETE, &get_path(transaction));
    request
        .json(json!({"reason": "Entered twice"}))
        .send()
        .await
        .assert_success();
}

pub async fn correct_amount(school: &TestSchool, transaction: &Value, amount_minor: i64) {
    let request = json!({
        "client_id": Uuid::new_v4(),
        "expected_version": school.reload_transaction(transaction).await["version"],
        "reason": "Wrong amount",
        "amount_minor": amount_minor,
    });
    let path = get_action_path(transaction, "correct");
    school.admin.post(&path, request).await.assert_success();
}

/// Numbers 2 to 10 span March, in every status. Numbers 1, 6, 7 and 11 have other dates.
async fn create_mixed_ledger(pool: PgPool) -> TestSchool {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({"date": "2026-02-28"})).await;
    let corrected = school.create_approved(json!({})).await;
    delete_transaction(&school, &school.create_approved(json!({})).await).await;
    school.create_pending(json!({})).await;
    school.create_draft().await;
    school.create_approved(json!({"date": "2026-04-01"})).await;
    school.create_pending(json!({"date": "2026-02-27"})).await;
    let rejected = school.create_pending(json!({})).await;
    school.review_transaction(&rejected, "reject").await;
    school.create_approved(json!({})).await;
    correct_amount(&school, &corrected, 5000).await;
    school.create_approved(json!({"date": "2026-04-02"})).await;
    school
}

#[sqlx::test]
async fn every_number_of_the_period_is_on_exactly_one_sheet(pool: PgPool) {
    let school = create_mixed_ledger(pool).await;

    let workbook = export_file(&school, MARCH_QUERY).await;

    let read_numbers = |sheet_name| read_columns(&workbook, sheet_name, ["Number"]).concat();
    assert_eq!(read_numbers("Entries"), ["10", "9"]);
    assert_eq!(read_numbers("Deleted and corrected"), ["3", "2"]);
    assert_eq!(read_numbers("Not approved"), ["4", "8", "5"]);
    let gap_titles = [
        "First number",
        "Last number",
        "Earliest date",
        "Latest date",
    ];
    assert_eq!(
        read_columns(&workbook, "Other dates", gap_titles)[..2],
        [["6", "7", "2026-02-27", "2026-04-01"], [""; 4]]
    );
}

#[sqlx::test]
async fn the_summary_counts_the_numbers_on_each_sheet(pool: PgPool) {
    let school = create_mixed_ledger(pool).await;

    let workbook = export_file(&school, MARCH_QUERY).await;

    assert_eq!(
        read_summary_rows(&workbook, "Entry numbers 2 to 10, by sheet").len(),
        1
    );
    for (label, count) in [
        ("Entries", 2.0),
        ("Deleted and corrected", 2.0),
        ("Not approved", 3.0),
        ("Other dates", 2.0),
        ("All numbers", 9.0),
    ] {
        assert_eq!(read_summary_rows(&workbook, label), [[count]], "{label}");
    }
}

#[sqlx::test]
async fn a_deletion_is_listed_with_its_actor_and_reason(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    delete_transaction(&school, &school.create_approved(json!({})).await).await;

    let workbook = export_file(&school, MARCH_QUERY).await;

    assert_eq!(
        read_columns(&workbook, "Deleted and corrected", DELETION_TITLES),
        [["1", "Deleted", "", "Ada Admin", "Entered twice"]]
    );
}

#[sqlx::test]
async fn a_correction_is_listed_with_its_replacement(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let transaction = school.create_pending(json!({})).await;
    school.review_transaction(&transaction, "approve").await;
    correct_amount(&school, &transaction, 5000).await;

    let workbook = export_file(&school, MARCH_QUERY).await;

    assert_eq!(
        read_columns(&workbook, "Deleted and corrected", DELETION_TITLES),
        [["1", "Corrected", "2", "Ada Admin", "Wrong amount"]]
    );
}

#[sqlx::test]
async fn an_unfiltered_workbook_of_an_admin_has_the_audit_sheets(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    assert_eq!(
        list_sheet_names(&export_file(&school, MARCH_QUERY).await),
        [
            "Entries",
            "Summary",
            "Balances",
            "Transfers",
            "Deleted and corrected"
        ]
    );
}

#[sqlx::test]
async fn a_filtered_workbook_has_no_audit_sheets(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    let workbook = export_file(&school, "format=xlsx&type=income").await;

    assert_eq!(list_sheet_names(&workbook), ["Entries", "Summary"]);
}

#[sqlx::test]
async fn a_staff_workbook_has_no_audit_sheets(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;

    let response = school.staff.get("/exports/transactions?format=xlsx").await;

    assert_eq!(list_sheet_names(&response.body), ["Entries", "Summary"]);
}
