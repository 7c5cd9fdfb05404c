use std::ops::Deref;
use std::sync::{Arc, PoisonError, RwLock};

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;
use tokio_util::task::TaskTracker;
use webauthn_rs::Webauthn;

use crate::clock::Clock;
use crate::config::Config;
use crate::identity::{PasswordHasher, SigningKeys, build_relying_party};
use crate::live::{LiveHub, SocketLimits};
use crate::mail::Mailer;

/// A cheaply cloned handle to the resources that requests and background tasks share.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pool: RwLock<PgPool>,
    pub config: Config,
    pub clock: Arc<dyn Clock>,
    pub signing_keys: SigningKeys,
    pub password_hasher: PasswordHasher,
    /// `None` if `PUBLIC_URL` has no domain name, which passkeys require.
    pub relying_party: Option<Webauthn>,
    pub mailer: Mailer,
    pub live_hub: LiveHub,
    pub socket_limits: SocketLimits,
    /// The connections, WebSockets and background tasks that a graceful shutdown waits for.
    pub tasks: TaskTracker,
    /// Cancelling this token starts a graceful shutdown.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(pool: PgPool, config: Config, clock: Arc<dyn Clock>) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(SharedState {
            signing_keys: SigningKeys::new(&config.jwt_secret)?,
            password_hasher: PasswordHasher::default(),
            relying_party: build_relying_party(&config)?,
            mailer: Mailer::new(&config)?,
            live_hub: LiveHub::default(),
            socket_limits: SocketLimits::default(),
            tasks: TaskTracker::new(),
            shutdown: CancellationToken::new(),
            pool: RwLock::new(pool),
            config,
            clock,
        })))
    }

    /// Do not store the result, because the pool watchdog can replace and close the pool.
    pub fn get_pool(&self) -> PgPool {
        let pool = self.pool.read().unwrap_or_else(PoisonError::into_inner);
        pool.clone()
    }

    pub fn set_pool(&self, pool: PgPool) {
        *self.pool.write().unwrap_or_else(PoisonError::into_inner) = pool;
    }

    /// Spawns `task`, and cancels it when a shutdown starts.
    pub fn spawn_until_shutdown(&self, task: impl Future<Output = ()> + Send + 'static) {
        let shutdown = self.shutdown.clone();
        self.tasks.spawn(shutdown.run_until_cancelled_owned(task));
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
