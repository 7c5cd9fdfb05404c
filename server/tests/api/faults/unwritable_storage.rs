use std::fs;
use std::path::PathBuf;

use serde_json::json;
use sqlx::PgPool;

use super::fixtures::create_school_at_system_time;
use super::http_client::HttpClient;
use super::server_process::ServerProcess;
use crate::files::fixtures::{
    JPEG, count_stored_files, get_media_path, upload_file, upload_file_with_key,
};
use crate::ledger::fixtures::TestSchool;

/// Creates a file at a subdirectory's path. Unlike permissions, this also blocks a superuser.
fn block_directory(school: &TestSchool, name: &str) -> PathBuf {
    let path = school.app.state.config.media_directory.join(name);
    fs::write(&path, "").unwrap();
    path
}

#[sqlx::test]
async fn a_failed_upload_changes_nothing(pool: PgPool) {
    for directory_name in ["temporary", "receipts"] {
        let school = TestSchool::new(pool.clone()).await;
        let draft = school.create_draft().await;
        block_directory(&school, directory_name);

        let response = upload_file(&school.staff, &draft, JPEG).await;

        response.assert_error(503, "storage_unavailable");
        assert_eq!(school.reload_transaction(&draft).await, draft);
        assert_eq!(count_stored_files(&school), 0);
    }
}

#[sqlx::test]
async fn a_retry_with_the_same_key_succeeds_once_storage_is_writable(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let draft = school.create_draft().await;
    let blocking_file = block_directory(&school, "receipts");
    upload_file_with_key(&school.staff, &draft, JPEG, "key")
        .await
        .assert_error(503, "storage_unavailable");
    fs::remove_file(blocking_file).unwrap();

    let attachment = upload_file_with_key(&school.staff, &draft, JPEG, "key")
        .await
        .json();

    assert_eq!(
        school.staff.get(&get_media_path(&attachment)).await.body,
        JPEG
    );
}

#[sqlx::test]
async fn an_export_returns_storage_unavailable(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    block_directory(&school, "temporary");

    let response = school.admin.get("/exports/transactions?format=xlsx").await;

    response.assert_error(503, "storage_unavailable");
}

#[sqlx::test]
async fn a_disk_that_fills_during_a_workbook_returns_storage_unavailable(pool: PgPool) {
    let school = create_school_at_system_time(pool).await;
    school.create_approved(json!({})).await;

    // A write past the file size limit fails as on a full disk. Each limit interrupts another step.
    for block_count in [0, 1, 4, 8, 12] {
        let setup = format!("trap '' XFSZ; ulimit -f {block_count}");
        let server = ServerProcess::start_with_setup(&school.app, &setup).await;
        let client = HttpClient::new(server.address, &school.admin);

        for format in ["xlsx", "zip"] {
            let response = client
                .get(&format!("/exports/transactions?format={format}"))
                .await;

            response.assert_error(503, "storage_unavailable");
        }
    }
}
