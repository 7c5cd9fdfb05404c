//! The connection pool, its timeouts, and migrations.

use std::io;
use std::time::Duration;

use anyhow::Context;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool, PgTransaction};

use crate::config::Environment;

const MAX_CONNECTIONS: u32 = 15;
const IDLE_TIME_BEFORE_PING: Duration = Duration::from_secs(1);
/// Short, because one request may have to ping every connection. A false timeout costs a reconnect.
const PING_TIMEOUT: Duration = Duration::from_millis(500);
const LISTENER_CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
/// A write that waits for a lock occupies a connection. It fails after this fraction of the request
/// timeout, so that reads queued behind several rounds of such writes still succeed.
const LOCK_TIMEOUT_DIVISOR: u32 = 5;

const PERFORMANCE_SETTINGS: [(&str, &str); 3] = [
    // JIT compilation takes longer than any of this server's queries.
    ("jit", "off"),
    // The default, 4, models a spinning disk and makes a filtered list avoid its own index.
    ("random_page_cost", "1.1"),
    // Every search scans the trigram index's pending insertions. This is the smallest limit.
    ("gin_pending_list_limit", "64kB"),
];

/// Connects to `DATABASE_URL` and applies pending migrations, which have no timeout.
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
    Ok(build_pool(options, environment.parse_request_timeout()?))
}

/// PostgreSQL enforces `request_timeout` too, which ends the statement of a cancelled request and
/// releases the locks of a frozen instance.
pub fn build_pool(options: PgConnectOptions, request_timeout: Duration) -> PgPool {
    let timeout_settings = [
        ("lock_timeout", request_timeout / LOCK_TIMEOUT_DIVISOR),
        ("statement_timeout", request_timeout),
        ("idle_in_transaction_session_timeout", request_timeout),
    ]
    .map(|(name, timeout)| (name, timeout.as_millis()));
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTIONS)
        .acquire_timeout(request_timeout)
        // A ping costs a round trip, so a recently used connection skips it.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > IDLE_TIME_BEFORE_PING {
                    ping_with_timeout(connection).await?;
                }
                Ok(true)
            })
        })
        // SQLx's own ping on release has no timeout, so a silent connection would keep its slot.
        // `pool_watchdog` covers a connection that goes silent between this ping and that one.
        .after_release(|connection, _| {
            Box::pin(async move { ping_with_timeout(connection).await.map(|()| true) })
        })
        .connect_lazy_with(
            options
                .options(PERFORMANCE_SETTINGS)
                .options(timeout_settings),
        )
}

/// Returns a separate pool for one `PgListener`. A dropped listener sends UNLISTEN without a
/// timeout, so on a silent connection it would keep one of the slots of `pool`.
pub fn build_listener_pool(pool: &PgPool) -> PgPool {
    PgPoolOptions::new()
        .max_connections(1)
        .acquire_timeout(LISTENER_CONNECT_TIMEOUT)
        .connect_lazy_with(PgConnectOptions::clone(&pool.connect_options()))
}

async fn ping_with_timeout(connection: &mut PgConnection) -> sqlx::Result<()> {
    run_with_timeout(PING_TIMEOUT, connection.ping()).await
}

/// Bounds `operation` outside a request. On a silent connection it would never complete.
pub async fn run_with_timeout<T>(
    timeout: Duration,
    operation: impl Future<Output = sqlx::Result<T>>,
) -> sqlx::Result<T> {
    tokio::time::timeout(timeout, operation)
        .await
        .map_err(io::Error::from)?
}

/// Sets the lock, statement and idle timeouts to `timeout` until `db_transaction` ends.
pub async fn raise_timeouts(
    db_transaction: &mut PgTransaction<'_>,
    timeout: Duration,
) -> sqlx::Result<()> {
    sqlx::query!(
        "SELECT set_config('lock_timeout', $1, true) AS lock_timeout,
            set_config('statement_timeout', $1, true) AS statement_timeout,
            set_config('idle_in_transaction_session_timeout', $1, true) AS idle_timeout",
        timeout.as_millis().to_string(),
    )
    .fetch_one(&mut **db_transaction)
    .await?;
    Ok(())
}

/// Returns whether `error` is an availability or concurrency failure, which a retry may resolve.
pub fn is_transient_error(error: &sqlx::Error) -> bool {
    const SQLSTATE_PREFIXES: [&str; 7] = [
        "08",    // Connection exception
        "25006", // A write on a read-only standby
        "25P03", // Idle-in-transaction timeout
        "40",    // Transaction rollback
        "53",    // Insufficient resources
        "55",    // Object not in prerequisite state, including a lock timeout
        "57",    // Operator intervention, including a statement timeout
    ];
    match error {
        sqlx::Error::Io(_)
        | sqlx::Error::Tls(_)
        | sqlx::Error::Protocol(_)
        | sqlx::Error::PoolTimedOut
        | sqlx::Error::PoolClosed => true,
        sqlx::Error::Database(error) => error.code().is_some_and(|code| {
            SQLSTATE_PREFIXES
                .iter()
                .any(|prefix| code.starts_with(prefix))
        }),
        _ => false,
    }
}
