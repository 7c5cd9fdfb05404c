//! The lifecycle of the HTTP server and its background tasks.

use std::time::Duration;

use axum::serve::Listener;
use tokio::net::TcpListener;

use crate::connection::serve_connection;
use crate::router::build_router;
use crate::state::AppState;
use crate::{jobs, live, mail, pool_watchdog};

const SHUTDOWN_GRACE_PERIOD: Duration = Duration::from_secs(20);

/// Serves until `state.shutdown` is cancelled, then lets the work in progress finish.
pub async fn serve(state: AppState, listener: TcpListener) -> anyhow::Result<()> {
    live::start_listener(&state).await?;
    state.spawn_until_shutdown(pool_watchdog::run_watchdog(state.clone()));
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

async fn serve_and_drain(state: &AppState, mut listener: TcpListener) -> std::io::Result<()> {
    tracing::info!(address = %listener.local_addr()?, "listening");
    let router = build_router(state);
    let shutdown = &state.shutdown;
    // Unlike tokio's `accept`, axum's logs an error and retries.
    while let Some((stream, _)) = shutdown
        .run_until_cancelled(Listener::accept(&mut listener))
        .await
    {
        let connection = serve_connection(state.clone(), router.clone(), stream);
        state.tasks.spawn(async move {
            if let Err(error) = connection.await {
                tracing::debug!(error = format!("{error:#}"), "a connection failed");
            }
        });
    }
    drop(listener);
    state.tasks.close();
    state.tasks.wait().await;
    Ok(())
}
