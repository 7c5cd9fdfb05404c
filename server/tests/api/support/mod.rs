//! The test harness.

mod app;
mod client;
mod clock;
mod live_socket;
mod response;
mod smtp_server;

use std::time::Duration;

pub use app::{PASSWORD, TestApp, TestServer, TestUser, build_environment};
pub use client::TestClient;
pub use clock::{TODAY, TestClock};
pub use live_socket::LiveSocket;
pub use response::TestResponse;
pub use smtp_server::{SmtpEncryption, SmtpFault, SmtpServer};

/// Fails the test, instead of hanging it, if `future` never completes.
pub async fn with_timeout<T>(future: impl Future<Output = T>) -> T {
    let result = tokio::time::timeout(Duration::from_mins(1), future).await;
    result.expect("the awaited event did not occur")
}
