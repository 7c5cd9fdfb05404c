use futures_util::future::join_all;
use reqwest::Method;
use sqlx::PgPool;
use tokio::io::AsyncReadExt;
use tokio::net::TcpStream;

use super::fixtures::{
    DRAFT_ARCHIVE_PATH, create_draft_with_receipt, create_school_at_system_time,
};
use super::http_client::HttpClient;
use super::server_process::ServerProcess;
use crate::files::fixtures::build_jpeg;
use crate::support::with_timeout;

const SHORTEN_IDLE_TIMEOUT: &str = "export IDLE_TIMEOUT_SECONDS=3";
/// More than the kernel buffers for one connection.
const RECEIPT_BYTES: usize = 10 * 1024 * 1024;

async fn read_until_closed(mut stream: TcpStream) -> Vec<u8> {
    let mut received = Vec::new();
    with_timeout(stream.read_to_end(&mut received))
        .await
        .unwrap();
    received
}

#[sqlx::test]
async fn a_connection_without_complete_headers_is_closed(pool: PgPool) {
    let school = create_school_at_system_time(pool).await;
    let server = ServerProcess::start_with_setup(&school.app, SHORTEN_IDLE_TIMEOUT).await;
    let client = HttpClient::new(server.address, &school.staff);

    let partial_heads = ["", "GET /health HTTP/1.1\r\nhost: loc"];
    let streams = join_all(partial_heads.map(|head| client.connect_and_write(head))).await;

    for stream in streams {
        assert_eq!(read_until_closed(stream).await, b"");
    }
}

#[sqlx::test]
async fn a_connection_that_is_idle_after_a_response_is_closed(pool: PgPool) {
    let school = create_school_at_system_time(pool).await;
    let server = ServerProcess::start_with_setup(&school.app, SHORTEN_IDLE_TIMEOUT).await;
    let client = HttpClient::new(server.address, &school.staff);

    let head = client.format_head(Method::GET, "/health", &[]);
    let stream = client.connect_and_write(&head).await;

    assert!(read_until_closed(stream).await.starts_with(b"HTTP/1.1 204"));
}

#[sqlx::test]
async fn an_unread_receipt_or_export_is_aborted(pool: PgPool) {
    let school = create_school_at_system_time(pool).await;
    let receipt = create_draft_with_receipt(&school, &build_jpeg(RECEIPT_BYTES)).await;
    let mut server = ServerProcess::start_with_setup(&school.app, SHORTEN_IDLE_TIMEOUT).await;
    let client = HttpClient::new(server.address, &school.staff);

    let heads = [receipt.url_path.as_str(), DRAFT_ARCHIVE_PATH]
        .map(|path| client.format_head(Method::GET, path, &[]));
    let streams = join_all(heads.iter().map(|head| client.connect_and_write(head))).await;
    for _ in &streams {
        server.log.wait_for_event("a connection failed").await;
    }

    for stream in streams {
        let received = read_until_closed(stream).await;
        assert!(received.starts_with(b"HTTP/1.1 200"));
        assert!(received.len() < RECEIPT_BYTES);
    }
}
