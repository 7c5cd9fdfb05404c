use axum::body::Bytes;
use futures_util::future::join_all;
use reqwest::Method;
use sqlx::PgPool;
use tokio::io::{AsyncBufReadExt, BufReader};
use uuid::Uuid;

use super::fixtures::create_school_at_system_time;
use super::http_client::{HttpClient, send_request};
use super::server_process::ServerProcess;
use crate::ledger::fixtures::{TestSchool, get_action_path};
use crate::support::with_timeout;

/// Returns the request id that the server logs for a request with `request_id`.
async fn get_logged_request_id(pool: PgPool, request_id: &str) -> String {
    let school = create_school_at_system_time(pool).await;
    let mut server = ServerProcess::start(&school.app).await;
    let client = HttpClient::new(server.address, &school.staff);
    let request = client.build_request(Method::GET, "/health");
    send_request(request.header("x-request-id", request_id))
        .await
        .assert_success();
    let event = server.log.wait_for_event("/health").await;
    event["span"]["request_id"].as_str().unwrap().to_owned()
}

#[sqlx::test]
async fn concurrent_uploads_without_a_boundary_each_receive_400(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_action_path(&school.create_draft().await, "attachments");
    let client = HttpClient::new(school.app.start_server().await.address, &school.staff);
    let body = Bytes::from(vec![b'x'; 10_000_000]);

    let uploads = (0..15).map(|_| {
        let request = client
            .build_request(Method::POST, &path)
            .header("content-type", "multipart/form-data; boundary=boundary");
        send_request(request.body(body.clone()))
    });

    for response in join_all(uploads).await {
        response.assert_error(400, "malformed_request");
    }
}

#[sqlx::test]
async fn an_upload_whose_file_never_starts_is_rejected_before_its_body_is_buffered(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let path = get_action_path(&school.create_draft().await, "attachments");
    let client = HttpClient::new(school.app.start_server().await.address, &school.staff);
    let header_lines = [
        "content-type: multipart/form-data; boundary=boundary",
        "content-length: 10000000",
    ];
    let head = client.format_head(Method::POST, &path, &header_lines);

    // Without a boundary, and with a boundary whose headers never end.
    for body_start in ["", "--boundary\r\n"] {
        let partial_request = format!("{head}{body_start}{}", "x".repeat(70_000));
        let stream = client.connect_and_write(&partial_request).await;

        let mut lines = BufReader::new(stream).lines();
        let status_line = with_timeout(lines.next_line()).await.unwrap();
        assert_eq!(status_line.unwrap(), "HTTP/1.1 400 Bad Request");
    }
}

#[sqlx::test]
async fn an_oversized_request_id_is_replaced(pool: PgPool) {
    let logged_id = get_logged_request_id(pool, &"x".repeat(60_000)).await;

    assert!(Uuid::try_parse(&logged_id).is_ok());
}

#[sqlx::test]
async fn a_valid_request_id_is_kept(pool: PgPool) {
    assert_eq!(get_logged_request_id(pool, "proxy-17").await, "proxy-17");
}
