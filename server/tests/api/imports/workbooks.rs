use std::io::{Cursor, Write, read_to_string};

use rust_xlsxwriter::{Format, Formula, Workbook};
use serde_json::json;
use sqlx::PgPool;
use zip::write::SimpleFileOptions;
use zip::{ZipArchive, ZipWriter};

use super::fixtures::*;
use crate::ledger::fixtures::assert_fields;

/// Returns a cover, a sheet with an income of 0.30, and one with expenses of 80.00 and -30.00.
pub fn build_workbook() -> Vec<u8> {
    let mut workbook = Workbook::new();
    let date_format = Format::new().set_num_format("mm/dd/yy");
    workbook.add_worksheet().write(0, 0, "Cash book").unwrap();
    let income = workbook.add_worksheet();
    income.write_row(2, 1, ["Date", "Income"]).unwrap();
    income.write_with_format(3, 1, 44895, &date_format).unwrap();
    income
        .write(
            3,
            2,
            Formula::new("=0.1+0.2").set_result("0.30000000000000004"),
        )
        .unwrap();
    let expenses = workbook.add_worksheet();
    expenses.write_row(0, 0, ["Date", "Expenses"]).unwrap();
    expenses
        .write_row_matrix(1, 0, [[44895, 80], [44896, -30]])
        .unwrap();
    workbook.save_to_buffer().unwrap()
}

/// Replaces `pattern` in every part of the workbook that `build_workbook` returns.
pub fn edit_workbook(pattern: &str, replacement: &str) -> Vec<u8> {
    let mut archive = ZipArchive::new(Cursor::new(build_workbook())).unwrap();
    build_archive((0..archive.len()).map(|index| {
        let part = archive.by_index(index).unwrap();
        let name = String::from_utf8_lossy(part.name_raw()).into_owned();
        (
            name,
            read_to_string(part).unwrap().replace(pattern, replacement),
        )
    }))
}

pub fn build_archive(parts: impl IntoIterator<Item = (String, String)>) -> Vec<u8> {
    let mut writer = ZipWriter::new(Cursor::new(Vec::new()));
    for (name, content) in parts {
        writer
            .start_file(name, SimpleFileOptions::default())
            .unwrap();
        writer.write_all(content.as_bytes()).unwrap();
    }
    writer.finish().unwrap().into_inner()
}

#[sqlx::test]
async fn reads_the_first_sheet_with_entries(pool: PgPool) {
    let school = create_school(pool).await;

    let preview = upload_entries(&school, build_workbook()).await;

    assert_eq!(get_sums(&preview), [30, 0]);
    let expected_file = json!({
        "sheet_names": ["Sheet1", "Sheet2", "Sheet3"],
        "sheet_index": 1,
        "header_row_number": 3,
        "columns": [
            {"index": 1, "name": "Date", "samples": ["2022-11-30"]},
            {"index": 2, "name": "Income", "samples": ["0.3"]},
        ],
    });
    assert_fields(&preview["file"], expected_file);
}

#[sqlx::test]
async fn reads_the_chosen_sheet(pool: PgPool) {
    let school = create_school(pool).await;
    let preview = upload_entries(&school, build_workbook()).await;

    let preview = send_answers(&school, &preview, json!({"sheet_index": 2})).await;

    assert_eq!(get_sums(&preview), [3000, 8000]);
}

#[sqlx::test]
async fn reads_a_1904_date_alike_in_every_time_zone(pool: PgPool) {
    let school = create_school(pool).await;
    let workbook = edit_workbook("<workbookPr", r#"<workbookPr date1904="1""#);

    for time_zone in ["Pacific/Pago_Pago", "Pacific/Kiritimati"] {
        school
            .update_settings(json!({"time_zone": time_zone}))
            .await;

        assert_eq!(
            upload_entries(&school, &workbook).await["entries"]["first_date"],
            "2026-12-01"
        );
    }
}
