use std::path::{Path, PathBuf};
use std::process::Output;
use std::time::Duration;

use chrono::Utc;
use sqlx::{ConnectOptions, PgPool};
use tokio::process::Command;

use crate::files::fixtures::upload_file;
use crate::ledger::fixtures::TestSchool;
use crate::support::{TestResponse, with_timeout};

pub const SERVER_BINARY: &str = env!("CARGO_BIN_EXE_ledgerline-server");
pub const DRAFT_ARCHIVE_PATH: &str = "/exports/transactions?format=zip&status=draft";

pub struct StoredReceipt {
    pub url_path: String,
    pub file_path: PathBuf,
}

/// A server process checks access tokens against the system clock.
pub async fn create_school_at_system_time(pool: PgPool) -> TestSchool {
    TestSchool::with_time(pool, Utc::now()).await
}

pub async fn create_draft_with_receipt(school: &TestSchool, content: &[u8]) -> StoredReceipt {
    let draft = school.create_draft().await;
    let attachment = upload_file(&school.staff, &draft, content).await.json();
    let id = attachment["media_public_id"].as_str().unwrap();
    StoredReceipt {
        url_path: format!("/media/{id}"),
        file_path: get_media_directory(school).join("receipts").join(id),
    }
}

pub fn get_media_directory(school: &TestSchool) -> &Path {
    &school.app.state.config.media_directory
}

/// Omits SQLx's own parameters, which PostgreSQL's tools reject.
pub fn get_database_url(school: &TestSchool) -> String {
    let mut url = school.app.pool.connect_options().to_url_lossy();
    url.set_query(None);
    url.into()
}

pub async fn run_verify_media(school: &TestSchool, media_directory: &Path) -> Output {
    let mut command = Command::new(SERVER_BINARY);
    command
        .arg("verify-media")
        .env("DATABASE_URL", get_database_url(school))
        .env("MEDIA_DIRECTORY", media_directory)
        .env("REQUEST_TIMEOUT_SECONDS", "60");
    with_timeout(command.output()).await.unwrap()
}

/// Retries after each 503, as the app's outbox does. Any other error fails the test.
pub async fn retry_until_success(send_request: impl AsyncFn() -> TestResponse) {
    with_timeout(async {
        loop {
            let response = send_request().await;
            if response.status.is_success() {
                return;
            }
            response.assert_error(503, "service_unavailable");
            tokio::time::sleep(Duration::from_millis(100)).await;
        }
    })
    .await;
}
