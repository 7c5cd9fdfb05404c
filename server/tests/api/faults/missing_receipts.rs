use std::fs;
use std::io::Cursor;

use calamine::Data;
use sqlx::PgPool;
use zip::ZipArchive;

use super::fixtures::{
    DRAFT_ARCHIVE_PATH, StoredReceipt, create_draft_with_receipt, create_school_at_system_time,
    get_media_directory, run_verify_media,
};
use super::http_client::HttpClient;
use super::server_process::ServerProcess;
use crate::files::fixtures::JPEG;
use crate::files::workbook_export::{read_archive_entry, read_sheet};
use crate::ledger::fixtures::TestSchool;

/// The receipt of transaction 1 is deleted, that of 2 is intact, and that of 3 is truncated.
struct CorruptedLedger {
    school: TestSchool,
    server: ServerProcess,
    client: HttpClient,
    deleted: StoredReceipt,
    truncated: StoredReceipt,
}

impl CorruptedLedger {
    async fn new(pool: PgPool) -> Self {
        let school = create_school_at_system_time(pool).await;
        let deleted = create_draft_with_receipt(&school, JPEG).await;
        create_draft_with_receipt(&school, JPEG).await;
        let truncated = create_draft_with_receipt(&school, JPEG).await;
        fs::remove_file(&deleted.file_path).unwrap();
        fs::write(&truncated.file_path, &JPEG[..4]).unwrap();
        let server = ServerProcess::start(&school.app).await;
        Self {
            client: HttpClient::new(server.address, &school.staff),
            school,
            server,
            deleted,
            truncated,
        }
    }
}

#[sqlx::test]
async fn a_deleted_or_truncated_file_is_reported_as_missing(pool: PgPool) {
    let ledger = CorruptedLedger::new(pool).await;

    for receipt in [&ledger.deleted, &ledger.truncated] {
        for query in ["", "?size=thumbnail"] {
            let path = format!("{}{query}", receipt.url_path);
            let response = ledger.client.get(&path).await;

            response.assert_error(410, "receipt_missing");
        }
    }
}

#[sqlx::test]
async fn the_archive_contains_only_the_intact_receipts(pool: PgPool) {
    let ledger = CorruptedLedger::new(pool).await;

    let archive = ledger.client.get(DRAFT_ARCHIVE_PATH).await.body;

    assert_eq!(read_archive_entry(&archive, "receipts/2-1.jpg"), JPEG);
    assert_eq!(ZipArchive::new(Cursor::new(archive)).unwrap().len(), 2);
}

#[sqlx::test]
async fn the_workbook_names_the_transactions(pool: PgPool) {
    let ledger = CorruptedLedger::new(pool).await;

    let archive = ledger.client.get(DRAFT_ARCHIVE_PATH).await.body;

    let workbook = read_archive_entry(&archive, "entries.xlsx");
    let rows: Vec<Vec<String>> = read_sheet(&workbook, "Missing receipts")
        .rows()
        .map(|row| row.iter().map(Data::to_string).collect())
        .collect();
    assert_eq!(
        rows[1..],
        [["1", "receipts/1-1.jpg"], ["3", "receipts/3-1.jpg"]]
    );
}

#[sqlx::test]
async fn the_response_headers_name_the_transactions(pool: PgPool) {
    let ledger = CorruptedLedger::new(pool).await;

    let headers = ledger.client.get(DRAFT_ARCHIVE_PATH).await.headers;

    assert_eq!(headers["missing-receipt-transaction-numbers"], "1,3");
    assert_eq!(headers["missing-receipt-transaction-count"], "2");
}

#[sqlx::test]
async fn the_log_names_the_transactions(pool: PgPool) {
    let mut ledger = CorruptedLedger::new(pool).await;

    ledger.client.get(DRAFT_ARCHIVE_PATH).await;

    for expected_number in [1, 3] {
        let event = ledger.server.log.wait_for_event("a receipt's file").await;
        assert_eq!(event["transaction_number"], expected_number);
    }
}

#[sqlx::test]
async fn verify_media_names_the_transactions_and_fails(pool: PgPool) {
    let ledger = CorruptedLedger::new(pool).await;

    let output = run_verify_media(&ledger.school, get_media_directory(&ledger.school)).await;

    assert_eq!(output.status.code(), Some(1));
    let expected_report = format!(
        "Entry #1: {} is missing\nEntry #3: {} has 4 bytes instead of {}\n",
        ledger.deleted.file_path.display(),
        ledger.truncated.file_path.display(),
        JPEG.len(),
    );
    assert_eq!(String::from_utf8(output.stdout).unwrap(), expected_report);
}
