use std::io::{Cursor, Read};

use axum::body::Bytes;
use calamine::{Data, DataType, Range, Reader, Xlsx};
use chrono::NaiveDate;
use serde_json::json;
use sqlx::PgPool;
use zip::ZipArchive;

use super::fixtures::{JPEG, PDF, upload_file};
use super::workbook_records::{list_sheet_names, read_columns};
use crate::ledger::fixtures::{TestSchool, post_action};

const DATE_COLUMN: usize = 1;
const DESCRIPTION_COLUMN: usize = 5;
const AMOUNT_COLUMN: usize = 6;

pub async fn export_file(school: &TestSchool, query: &str) -> Bytes {
    let response = school
        .admin
        .get(&format!("/exports/transactions?{query}"))
        .await;
    response.assert_success();
    response.body
}

pub fn read_sheet(workbook: &[u8], name: &str) -> Range<Data> {
    Xlsx::new(Cursor::new(workbook))
        .unwrap()
        .worksheet_range(name)
        .unwrap()
}

/// Returns the amounts of each summary row that is labelled `label`: its months, then its total.
pub fn read_summary_rows(workbook: &[u8], label: &str) -> Vec<Vec<f64>> {
    read_sheet(workbook, "Summary")
        .rows()
        .filter(|row| row[0] == label)
        .map(|row| row.iter().filter_map(DataType::get_float).collect())
        .collect()
}

pub fn read_archive_entry(archive: &[u8], name: &str) -> Vec<u8> {
    let mut archive = ZipArchive::new(Cursor::new(archive)).unwrap();
    let mut content = Vec::new();
    archive
        .by_name(name)
        .unwrap()
        .read_to_end(&mut content)
        .unwrap();
    content
}

fn read_xml_part(workbook: &[u8], path: &str) -> String {
    String::from_utf8(read_archive_entry(workbook, path)).unwrap()
}

async fn create_approved_with_receipts(school: &TestSchool, receipts: &[&[u8]]) {
    let draft = school.create_draft().await;
    for receipt in receipts {
        upload_file(&school.staff, &draft, receipt)
            .await
            .assert_success();
    }
    post_action(&school.staff, &draft, "submit")
        .await
        .assert_success();
    post_action(&school.admin, &draft, "approve")
        .await
        .assert_success();
}

#[sqlx::test]
async fn dates_and_amounts_are_typed_cells(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;

    let sheet = read_sheet(&export_file(&school, "format=xlsx").await, "Entries");

    assert!(sheet[(1, DATE_COLUMN)].is_datetime());
    assert_eq!(
        sheet[(1, DATE_COLUMN)].as_date(),
        NaiveDate::from_ymd_opt(2026, 3, 10)
    );
    assert_eq!(sheet[(1, AMOUNT_COLUMN)], Data::Float(45.5));
}

#[sqlx::test]
async fn descriptions_stay_text_as_typed(pool: PgPool) {
    let school = TestSchool::new(pool).await;

    for description in ["Flûte, \"新\"", "=2+3", "<r>&amp;</r>", "007"] {
        school
            .create_approved(json!({"description": description}))
            .await;
        let sheet = read_sheet(&export_file(&school, "format=xlsx").await, "Entries");

        assert_eq!(sheet[(1, DESCRIPTION_COLUMN)], description);
    }
}

#[sqlx::test]
async fn the_summary_equals_the_reports(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school
        .create_approved(json!({"date": "2026-02-28", "amount_minor": 10}))
        .await;
    school
        .create_approved(json!({"date": "2026-03-01", "amount_minor": 20}))
        .await;
    school
        .create_approved(json!({"date": "2026-03-31", "amount_minor": 1999}))
        .await;
    school
        .create_approved_income(json!({"amount_minor": 18000}))
        .await;
    school.create_pending(json!({})).await;
    let mut reports = Vec::new();
    for query in [
        "month&start=2026-02-01",
        "month&start=2026-03-01",
        "year&start=2026-01-01",
    ] {
        reports.push(
            school
                .admin
                .get(&format!("/reports?period={query}"))
                .await
                .json(),
        );
    }

    let workbook = export_file(&school, "format=xlsx").await;

    for (label, field) in [
        ("Student Fee", "income_minor"),
        ("Total income", "income_minor"),
        ("Rent", "expense_minor"),
        ("Total expense", "expense_minor"),
        ("Net", "net_minor"),
    ] {
        let expected: Vec<f64> = reports
            .iter()
            .map(|report| report[field].as_f64().unwrap() / 100.0)
            .collect();
        assert_eq!(read_summary_rows(&workbook, label), [expected], "{label}");
    }
}

#[sqlx::test]
async fn the_summary_has_one_table_per_currency(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;
    school.update_settings(json!({"currency": "JPY"})).await;
    school
        .create_approved(json!({"currency": "JPY", "amount_minor": 8000}))
        .await;

    let workbook = export_file(&school, "format=xlsx").await;

    assert_eq!(
        read_summary_rows(&workbook, "Rent"),
        [[8000.0, 8000.0], [45.5, 45.5]]
    );
}

#[sqlx::test]
async fn the_summary_omits_unapproved_transactions(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_pending(json!({})).await;

    let workbook = export_file(&school, "format=xlsx&status=pending").await;

    assert!(read_summary_rows(&workbook, "Rent").is_empty());
}

#[sqlx::test]
async fn the_archive_names_receipts_by_transaction_number(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;
    create_approved_with_receipts(&school, &[JPEG, PDF]).await;

    let archive = export_file(&school, "format=zip").await;

    assert_eq!(read_archive_entry(&archive, "receipts/2-1.jpg"), JPEG);
    assert_eq!(read_archive_entry(&archive, "receipts/2-2.pdf"), PDF);
}

#[sqlx::test]
async fn the_archive_contains_the_workbook(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.create_approved(json!({})).await;

    let archive = export_file(&school, "format=zip").await;

    let workbook = read_archive_entry(&archive, "entries.xlsx");
    assert_eq!(read_summary_rows(&workbook, "Net"), [[-45.5, -45.5]]);
}

#[sqlx::test]
async fn the_archive_links_each_transaction_to_its_receipts(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    create_approved_with_receipts(&school, &[JPEG]).await;
    create_approved_with_receipts(&school, &[JPEG, PDF]).await;

    let archive = export_file(&school, "format=zip").await;

    let workbook = read_archive_entry(&archive, "entries.xlsx");
    assert_eq!(
        read_columns(&workbook, "Entries", ["Number", "Receipt 1", "Receipt 2"]),
        [["2", "2-1.jpg", "2-2.pdf"], ["1", "1-1.jpg", ""]]
    );
    let relationships = read_xml_part(&workbook, "xl/worksheets/_rels/sheet1.xml.rels");
    for path in ["receipts/1-1.jpg", "receipts/2-1.jpg", "receipts/2-2.pdf"] {
        assert!(
            relationships.contains(&format!("Target=\"{path}\"")),
            "{relationships}"
        );
    }
}

#[sqlx::test]
async fn every_sheet_prints_one_page_wide(pool: PgPool) {
    let school = TestSchool::with_balances(pool).await;
    school.create_pending(json!({})).await;

    let workbook = export_file(&school, "format=xlsx").await;

    for (number, name) in (1..).zip(list_sheet_names(&workbook)) {
        let xml = read_xml_part(&workbook, &format!("xl/worksheets/sheet{number}.xml"));
        assert!(xml.contains(r#"fitToPage="1""#), "{name}");
        assert!(xml.contains(r#"fitToHeight="0""#), "{name}");
    }
}

#[sqlx::test]
async fn the_page_header_escapes_an_ampersand_in_the_school_name(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    school.update_settings(json!({"school_name": "R&B"})).await;

    let workbook = export_file(&school, "format=xlsx").await;

    assert!(read_xml_part(&workbook, "xl/worksheets/sheet1.xml").contains("R&amp;&amp;B"));
}
