//! The connection pool and migrations.

use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

use crate::config::Environment;

const MAX_CONNECTIONS: u32 = 16;
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(3);
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(1);

const PLANNER_SETTINGS: [(&str, &str); 2] = [
    // JIT compilation takes longer than any of this server's queries.
    ("jit", "off"),
    // The default, 4, models a spinning disk and makes a filtered list avoid its own index.
    ("random_page_cost", "1.1"),
];

/// Connects to `DATABASE_URL` and applies pending migrations.
pub async fn connect_and_migrate(environment: &Environment) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = environment.parse_required("DATABASE_URL")?;
    // Unlike the pool, which retries until it times out, one connection reports why it failed.
    let mut connection = PgConnection::connect_with(&options)
        .await
        .context("cannot connect to DATABASE_URL")?;
    sqlx::migrate!()
        .run(&mut connection)
        .await
        .context("cannot apply migrations")?;
    connection.close().await?;
    Ok(build_pool(options))
}

pub fn build_pool(options: PgConnectOptions) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        // A ping costs a round trip, so a recently used connection skips it.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > IDLE_TIME_BEFORE_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options.options(PLANNER_SETTINGS))
}

/// Returns whether `error` is an availability or concurrency failure, which a retry may resolve.
pub fn is_transient_error(error: &sqlx::Error) -> bool {
    // Connection exception, transaction rollback, insufficient resources,
    // object not in prerequisite state, operator intervention.
    const SQLSTATE_CLASSES: [&str; 5] = ["08", "40", "53", "55", "57"];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error
            .code()
            .is_some_and(|code| SQLSTATE_CLASSES.iter().any(|class| code.starts_with(class))),
        _ => false,
    }
}
