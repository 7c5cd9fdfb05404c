//! Serves one HTTP connection. `axum::serve` has no setting for the timeouts that it needs.

use std::pin::pin;

use axum::Router;
use hyper::server::conn::http1;
use hyper_util::rt::{TokioIo, TokioTimer};
use hyper_util::service::TowerToHyperService;
use tokio::net::TcpStream;
use tokio_io_timeout::TimeoutWriter;

use crate::state::AppState;

/// After `state.shutdown` is cancelled, finishes the request in progress and closes `stream`.
pub async fn serve_connection(
    state: AppState,
    router: Router,
    stream: TcpStream,
) -> anyhow::Result<()> {
    stream.set_nodelay(true)?;
    let mut stream = TimeoutWriter::new(stream);
    stream.set_timeout(Some(state.config.idle_timeout));
    let connection = http1::Builder::new()
        .timer(TokioTimer::new())
        // This timeout also runs while a connection waits for its next request.
        .header_read_timeout(state.config.idle_timeout)
        .serve_connection(
            TokioIo::new(Box::pin(stream)),
            TowerToHyperService::new(router),
        )
        .with_upgrades();
    let mut connection = pin!(connection);
    tokio::select! {
        result = &mut connection => return Ok(result?),
        () = state.shutdown.cancelled() => connection.as_mut().graceful_shutdown(),
    }
    Ok(connection.await?)
}
