use std::io::Cursor;

use sqlx::PgPool;

use super::fixtures::*;
use super::workbooks::{build_archive, build_workbook, edit_workbook};
use crate::files::fixtures::{JPEG, PDF, PNG};

const MEBIBYTE: usize = 1024 * 1024;

async fn assert_rejected(pool: PgPool, files: &[impl AsRef<[u8]>], expected_code: &str) {
    let school = create_school(pool).await;
    for file in files {
        post_file(&school, "transactions", file)
            .await
            .assert_invalid_field(expected_code, "file");
    }
    assert_eq!(school.app.count_rows("import_uploads").await, 0);
}

fn build_compound_file(stream_name: &str) -> Vec<u8> {
    let mut file = cfb::CompoundFile::create(Cursor::new(Vec::new())).unwrap();
    file.create_stream(stream_name).unwrap();
    file.into_inner().into_inner()
}

/// Returns an archive whose only part has 1,000 bytes but declares `declared_bytes`.
fn build_misdeclared_archive(declared_bytes: u32) -> Vec<u8> {
    const SIZE_OFFSET: usize = 24;
    let mut archive = build_archive([("xl/worksheets/sheet1.xml".to_owned(), " ".repeat(1000))]);
    let directory_start = archive
        .windows(4)
        .position(|bytes| bytes == b"PK\x01\x02")
        .unwrap();
    archive[directory_start + SIZE_OFFSET..][..4].copy_from_slice(&declared_bytes.to_le_bytes());
    archive
}

#[sqlx::test]
async fn rejects_pictures_and_documents(pool: PgPool) {
    let document = build_archive([("word/document.xml".to_owned(), String::new())]);
    assert_rejected(pool, &[JPEG, PNG, PDF, &document], "import_not_spreadsheet").await;
}

#[sqlx::test]
async fn rejects_other_workbook_formats(pool: PgPool) {
    let files = [
        build_compound_file("Workbook"),
        build_archive([("content.xml".to_owned(), String::new())]),
        b"<html><table></table></html>".to_vec(),
    ];
    assert_rejected(pool, &files, "import_workbook_format").await;
}

#[sqlx::test]
async fn rejects_a_protected_workbook(pool: PgPool) {
    assert_rejected(
        pool,
        &[build_compound_file("EncryptedPackage")],
        "import_protected",
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_legacy_encoding(pool: PgPool) {
    assert_rejected(pool, &[b"Caf\xe9,5", b"a\0,\0b\0"], "import_encoding").await;
}

#[sqlx::test]
async fn rejects_a_truncated_workbook(pool: PgPool) {
    assert_rejected(pool, &[&build_workbook()[..2000]], "import_damaged").await;
}

#[sqlx::test]
async fn rejects_an_unclosed_quotation_mark(pool: PgPool) {
    assert_rejected(
        pool,
        &["2026-11-03,5,\"Piano\n2026-11-04,6,Cello"],
        "import_unclosed_quote",
    )
    .await;
}

#[sqlx::test]
async fn rejects_a_file_without_rows(pool: PgPool) {
    assert_rejected(pool, &["", " \n,,\n"], "import_empty").await;
}

#[sqlx::test]
async fn rejects_a_workbook_that_unpacks_to_too_much(pool: PgPool) {
    let files = [
        build_misdeclared_archive(201 * MEBIBYTE as u32),
        edit_workbook("<v>80", &format!("<v>{}", "8".repeat(9 * MEBIBYTE))),
    ];
    assert_rejected(pool, &files, "import_unpacked_too_large").await;
}

#[sqlx::test]
async fn rejects_a_part_that_exceeds_its_declared_size(pool: PgPool) {
    assert_rejected(pool, &[build_misdeclared_archive(10)], "import_damaged").await;
}

#[sqlx::test]
async fn rejects_a_huge_declared_sheet(pool: PgPool) {
    assert_rejected(
        pool,
        &[edit_workbook("B3:C4", "A1:XFD1048576")],
        "import_too_many_rows",
    )
    .await;
}

#[sqlx::test]
async fn rejects_more_than_100_000_rows(pool: PgPool) {
    assert_rejected(
        pool,
        &[format!("Date,Amount\n{}", "2026-11-03,5\n".repeat(100_001))],
        "import_too_many_rows",
    )
    .await;
}

#[sqlx::test]
async fn rejects_more_than_100_columns(pool: PgPool) {
    assert_rejected(pool, &["5,".repeat(101)], "import_too_many_columns").await;
}

#[sqlx::test]
async fn rejects_more_than_10_mib(pool: PgPool) {
    let school = create_school(pool).await;

    let response = post_file(&school, "transactions", vec![b'a'; 10 * MEBIBYTE + 1]).await;

    response.assert_error(413, "file_too_large");
}
