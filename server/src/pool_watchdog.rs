//! Replaces a connection pool that has no usable slot left.
//!
//! SQLx pings a released connection without a timeout, and has no way to cancel that ping. If the
//! connection goes silent at that moment, its slot is lost until the operating system closes it.

use std::time::Duration;

use sqlx::PgPool;
use sqlx::postgres::PgConnectOptions;

use crate::state::AppState;

const CHECK_INTERVAL: Duration = Duration::from_secs(1);

pub async fn run_watchdog(state: AppState) {
    loop {
        tokio::time::sleep(CHECK_INTERVAL).await;
        let pool = state.get_pool();
        if is_exhausted(&pool).await {
            tracing::warn!("replacing the exhausted connection pool");
            let options = PgConnectOptions::clone(&pool.connect_options());
            state.set_pool(pool.options().clone().connect_lazy_with(options));
            // `close` waits for every connection in use, including the silent ones.
            tokio::spawn(async move { pool.close().await });
        }
    }
}

async fn is_exhausted(pool: &PgPool) -> bool {
    let is_full = pool.size() == pool.options().get_max_connections() && pool.num_idle() == 0;
    is_full && matches!(pool.acquire().await, Err(sqlx::Error::PoolTimedOut))
}
