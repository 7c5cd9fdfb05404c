use std::ops::Deref;
use std::sync::Arc;

use sqlx::PgPool;
use tokio_util::sync::CancellationToken;

use crate::accounts::{PasswordHasher, SigningKeys};
use crate::config::Config;

/// A cheaply cloned handle to the resources that requests and background tasks share.
#[derive(Clone)]
pub struct AppState(Arc<SharedState>);

pub struct SharedState {
    pub pool: PgPool,
    pub config: Config,
    pub signing_keys: SigningKeys,
    pub password_hasher: PasswordHasher,
    /// Cancelling it starts a graceful shutdown.
    pub shutdown: CancellationToken,
}

impl AppState {
    pub fn new(pool: PgPool, config: Config) -> anyhow::Result<Self> {
        Ok(Self(Arc::new(SharedState {
            signing_keys: SigningKeys::new(&config.jwt_secret)?,
            password_hasher: PasswordHasher::default(),
            shutdown: CancellationToken::new(),
            pool,
            config,
        })))
    }
}

impl Deref for AppState {
    type Target = SharedState;

    fn deref(&self) -> &SharedState {
        &self.0
    }
}
