//! Runs the shipped script, `deploy/ledgerline-backup`.

use std::collections::BTreeMap;
use std::fs;
use std::path::{Path, PathBuf};

use chrono::NaiveDate;
use ledgerline_server::files::sweep_media;
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::json;
use sqlx::PgPool;
use tempfile::TempDir;
use tokio::process::Command;

use super::fixtures::{
    create_draft_with_receipt, create_school_at_system_time, get_database_url, get_media_directory,
    run_verify_media,
};
use super::http_client::{HttpClient, send_request};
use super::server_process::ServerProcess;
use crate::files::fixtures::{JPEG, get_attachment_path};
use crate::ledger::fixtures::{TestSchool, get_action_path};
use crate::support::with_timeout;

const SCRIPT_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/deploy/ledgerline-backup");

fn build_backup_command(school: &TestSchool, backup_directory: &TempDir) -> Command {
    let mut command = Command::new(SCRIPT_PATH);
    command
        .arg(backup_directory.path())
        .env("DATABASE_URL", get_database_url(school))
        .env("MEDIA_DIRECTORY", get_media_directory(school));
    command
}

async fn run_successfully(mut command: Command) {
    let output = with_timeout(command.output()).await.unwrap();
    assert!(output.status.success(), "{output:?}");
}

/// Returns the content of each file that is directly in `directory`.
fn read_files(directory: &Path) -> BTreeMap<PathBuf, Vec<u8>> {
    fs::read_dir(directory)
        .unwrap()
        .map(|entry| entry.unwrap().path())
        .filter(|path| path.is_file())
        .map(|path| (path.clone(), fs::read(path).unwrap()))
        .collect()
}

/// Empties the school's database and restores the latest dump into it.
async fn restore_database(school: &TestSchool, backup_directory: &TempDir) {
    school
        .app
        .execute_sql("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        .await;
    let (dump_path, _) = read_files(&backup_directory.path().join("hourly"))
        .pop_last()
        .unwrap();
    let mut command = Command::new("pg_restore");
    command
        .args(["--no-owner", "--single-transaction", "--dbname"])
        .arg(get_database_url(school))
        .arg(dump_path);
    run_successfully(command).await;
}

/// Creates a draft with a receipt, and returns the attachment's URL path.
async fn upload_receipt(school: &TestSchool, client: &HttpClient) -> String {
    let request = school.build_request(json!({"is_draft": true}));
    let draft = client.post("/transactions", request).await.json();
    let upload = client
        .build_request(Method::POST, &get_action_path(&draft, "attachments"))
        .multipart(Form::new().part("file", Part::bytes(JPEG)));
    get_attachment_path(&draft, &send_request(upload).await.json())
}

/// Runs one successful backup, and then one with `variable` set to `value`.
async fn assert_failure_preserves_dumps(school: &TestSchool, variable: &str, value: &str) {
    let backup_directory = TempDir::new().unwrap();
    let read_dumps =
        || [".", "hourly", "daily"].map(|name| read_files(&backup_directory.path().join(name)));
    run_successfully(build_backup_command(school, &backup_directory)).await;
    let expected_dumps = read_dumps();

    let mut command = build_backup_command(school, &backup_directory);
    let output = with_timeout(command.env(variable, value).output()).await;

    assert!(!output.unwrap().status.success());
    assert!(read_dumps() == expected_dumps);
}

#[sqlx::test]
async fn a_backup_made_during_uploads_and_removals_restores_with_every_file(pool: PgPool) {
    let school = create_school_at_system_time(pool).await;
    let mut server = ServerProcess::start(&school.app).await;
    let client = HttpClient::new(server.address, &school.staff);
    let mut attachment_path = upload_receipt(&school, &client).await;
    let backup_directory = TempDir::new().unwrap();

    // Each receipt is removed after the next upload, so any snapshot references a short-lived one.
    let backup = tokio::spawn(run_successfully(build_backup_command(
        &school,
        &backup_directory,
    )));
    while !backup.is_finished() {
        let removal = client.build_request(Method::DELETE, &attachment_path);
        attachment_path = upload_receipt(&school, &client).await;
        send_request(removal).await.assert_success();
        sweep_media(&school.app.state).await.unwrap();
    }
    backup.await.unwrap();
    server.child.kill().await.unwrap();
    restore_database(&school, &backup_directory).await;

    assert_ne!(school.app.count_rows("attachments").await, 0);
    let output = run_verify_media(&school, &backup_directory.path().join("media")).await;
    assert!(output.status.success(), "{output:?}");
}

#[sqlx::test]
async fn a_failed_dump_fails_the_backup_and_preserves_earlier_dumps(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let absent_database_url = get_database_url(&school).replace("_sqlx_test", "absent");

    assert_failure_preserves_dumps(&school, "DATABASE_URL", &absent_database_url).await;
}

#[sqlx::test]
async fn a_failed_media_copy_fails_the_backup_and_adds_no_dump(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let absent_directory = get_media_directory(&school).join("absent");

    assert_failure_preserves_dumps(
        &school,
        "MEDIA_DIRECTORY",
        absent_directory.to_str().unwrap(),
    )
    .await;
}

#[sqlx::test]
async fn only_the_oldest_dumps_are_pruned(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let backup_directory = TempDir::new().unwrap();
    let limits = [("hourly", 48), ("daily", 90)]
        .map(|(name, dump_count)| (backup_directory.path().join(name), dump_count));
    let first_date = NaiveDate::from_ymd_opt(2001, 1, 1).unwrap();
    for (directory, dump_count) in &limits {
        fs::create_dir(directory).unwrap();
        for date in first_date.iter_days().take(*dump_count) {
            fs::write(directory.join(format!("{date}.dump")), "dump").unwrap();
        }
    }

    run_successfully(build_backup_command(&school, &backup_directory)).await;

    for (directory, expected_count) in limits {
        assert_eq!(read_files(&directory).len(), expected_count);
        assert!(!directory.join("2001-01-01.dump").exists());
    }
}

#[sqlx::test]
async fn a_truncated_receipt_does_not_replace_its_copy(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let receipt = create_draft_with_receipt(&school, JPEG).await;
    let backup_directory = TempDir::new().unwrap();
    run_successfully(build_backup_command(&school, &backup_directory)).await;
    fs::write(receipt.file_path, "").unwrap();

    run_successfully(build_backup_command(&school, &backup_directory)).await;

    let output = run_verify_media(&school, &backup_directory.path().join("media")).await;
    assert!(output.status.success(), "{output:?}");
}
