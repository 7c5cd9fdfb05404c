use futures_util::StreamExt;
use serde_json::json;
use sqlx::PgPool;
use tokio_tungstenite::connect_async;
use tokio_tungstenite::tungstenite::Message;

use super::fixtures::create_school_at_system_time;
use super::http_client::HttpClient;
use super::server_process::ServerProcess;
use crate::ledger::fixtures::TestSchool;
use crate::support::{LiveSocket, with_timeout};

const MAX_SOCKETS_PER_USER: usize = 16;
const TRY_AGAIN_LATER: u16 = 1013;

#[sqlx::test]
async fn unauthenticated_sockets_cannot_exhaust_the_file_descriptors(pool: PgPool) {
    let school = create_school_at_system_time(pool).await;
    let server = ServerProcess::start_with_setup(&school.app, "ulimit -n 180").await;
    let url = format!("ws://{}/live", server.address);

    let mut sockets = Vec::new();
    for _ in 0..200 {
        sockets.push(with_timeout(connect_async(&url)).await.unwrap().0);
    }

    let client = HttpClient::new(server.address, &school.staff);
    client.get("/dashboard").await.assert_success();
    let message = with_timeout(sockets[0].next()).await.unwrap().unwrap();
    let Message::Close(Some(frame)) = message else {
        panic!("expected a close frame, received {message:?}");
    };
    assert_eq!(u16::from(frame.code), TRY_AGAIN_LATER);
}

#[sqlx::test]
async fn a_socket_over_the_limit_evicts_only_the_oldest_socket_of_its_user(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let server = school.app.start_server().await;
    let mut retained_sockets = vec![LiveSocket::connect(&server, &school.admin).await];
    let mut oldest_socket = LiveSocket::connect(&server, &school.staff).await;

    for _ in 0..MAX_SOCKETS_PER_USER {
        retained_sockets.push(LiveSocket::connect(&server, &school.staff).await);
    }

    assert_eq!(oldest_socket.receive_close_code().await, TRY_AGAIN_LATER);
    school.create_pending(json!({})).await;
    for socket in &mut retained_sockets {
        assert_eq!(socket.receive_topics().await, ["transactions"]);
    }
}
