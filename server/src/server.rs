//! The lifecycle of the HTTP server and its background tasks.

use std::time::Duration;

use axum::serve::ListenerExt;
use tokio::net::TcpListener;

use crate::router::build_router;
use crate::state::AppState;
use crate::{jobs, live, mail};

const SHUTDOWN_GRACE_PERIOD: Duration = Duration::from_secs(20);

/// Serves until `state.shutdown` is cancelled, then lets the work in progress finish.
pub async fn serve(state: AppState, listener: TcpListener) -> anyhow::Result<()> {
    live::start_listener(&state).await?;
    state.tasks.spawn(mail::run_worker(state.clone()));
    let mut scheduler = jobs::start_scheduler(&state).await?;

    let wait_for_deadline = async {
        state.shutdown.cancelled().await;
        tracing::info!("shutting down");
        tokio::time::sleep(SHUTDOWN_GRACE_PERIOD).await;
    };
    tokio::select! {
        result = serve_and_drain(&state, listener) => result?,
        () = wait_for_deadline => tracing::warn!("the grace period ended with work in progress"),
    }
    Ok(scheduler.shutdown().await?)
}

async fn serve_and_drain(state: &AppState, listener: TcpListener) -> std::io::Result<()> {
    tracing::info!(address = %listener.local_addr()?, "listening");
    let listener = listener.tap_io(|stream| {
        if let Err(error) = stream.set_nodelay(true) {
            tracing::debug!(%error, "cannot set TCP_NODELAY");
        }
    });
    axum::serve(listener, build_router(state).into_make_service())
        .with_graceful_shutdown(state.shutdown.clone().cancelled_owned())
        .await?;
    state.tasks.close();
    state.tasks.wait().await;
    Ok(())
}
