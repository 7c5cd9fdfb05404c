//! Runs the HTTP server until `AppState::shutdown` is cancelled.

use axum::serve::ListenerExt;
use tokio::net::TcpListener;

use crate::router::build_router;
use crate::state::AppState;

pub async fn serve(state: AppState, listener: TcpListener) -> anyhow::Result<()> {
    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, build_router(&state).into_make_service())
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
        .await?;
    Ok(())
}
