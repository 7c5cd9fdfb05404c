use sqlx::PgPool;

use crate::ledger::fixtures::TestSchool;
use crate::support::{LiveSocket, TestApp, with_timeout};

#[sqlx::test]
async fn shutdown_closes_open_websockets_as_going_away(pool: PgPool) {
    let app = TestApp::new(pool);
    let server = app.start_server().await;
    let mut socket = LiveSocket::connect(&server, &app.create_staff().await).await;

    app.state.shutdown.cancel();

    assert_eq!(socket.receive_close_code().await, 1001);
    with_timeout(server.task).await.unwrap().unwrap();
}

#[sqlx::test]
async fn shutdown_waits_for_a_request_in_progress(pool: PgPool) {
    let school = TestSchool::new(pool).await;
    let server = school.app.start_server().await;
    let mut socket = LiveSocket::connect(&server, &school.staff).await;
    let lock = school.hold_locks("LOCK TABLE settings").await;
    let url = format!("http://{}/legal/terms", server.address);
    let client = reqwest::Client::builder().no_proxy().build().unwrap();
    let request = tokio::spawn(client.get(url).send());
    school.wait_for_blocked_sessions(1).await;

    school.app.state.shutdown.cancel();
    socket.receive_close_code().await;
    assert!(!server.task.is_finished());
    lock.rollback().await.unwrap();

    assert_eq!(request.await.unwrap().unwrap().status(), 200);
    with_timeout(server.task).await.unwrap().unwrap();
}
