//! Argon2id hashing, with bounded concurrency.

use std::sync::Arc;

use argon2::password_hash::phc::PasswordHash;
use argon2::{Argon2, PasswordHasher as _, PasswordVerifier};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::error::{ApiError, ApiResult};

const MIN_PASSWORD_LENGTH: usize = 10;
const MAX_PASSWORD_LENGTH: usize = 128;

/// Each hash occupies a core and 19 MiB, so a burst of sign-ins queues instead of running at once.
const MAX_CONCURRENT_HASHES: usize = 2;

pub struct PasswordHasher {
    semaphore: Arc<Semaphore>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self {
            semaphore: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
        }
    }
}

impl PasswordHasher {
    /// Validates the length of `password`, reporting an error against `field`, and hashes it.
    pub async fn hash_new_password(&self, field: &str, password: String) -> ApiResult<String> {
        if !(MIN_PASSWORD_LENGTH..=MAX_PASSWORD_LENGTH).contains(&password.chars().count()) {
            let message = format!(
                "{field} must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters"
            );
            return Err(ApiError::invalid_value(field, message));
        }
        let permit = self.acquire_permit().await?;
        permit.run_blocking(move || compute_hash(&password)).await
    }

    pub async fn acquire_permit(&self) -> ApiResult<HashPermit> {
        let permit = self.semaphore.clone().acquire_owned().await;
        permit.map(HashPermit).map_err(ApiError::internal)
    }
}

/// Permission to compute one hash.
pub struct HashPermit(OwnedSemaphorePermit);

impl HashPermit {
    /// Takes equally long without a `stored_hash`, so that timing does not reveal an account.
    pub async fn verify_password(
        self,
        password: String,
        stored_hash: Option<String>,
    ) -> ApiResult<bool> {
        self.run_blocking(move || match stored_hash {
            Some(stored_hash) => matches_hash(&password, &stored_hash),
            None => compute_hash(&password).map(|_| false),
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        self,
        operation: impl FnOnce() -> anyhow::Result<T> + Send + 'static,
    ) -> ApiResult<T> {
        let task = tokio::task::spawn_blocking(move || {
            // The task owns the permit because it outlives a cancelled request.
            let _permit = self.0;
            operation()
        });
        Ok(task.await.map_err(ApiError::internal)??)
    }
}

fn compute_hash(password: &str) -> anyhow::Result<String> {
    let hash = Argon2::default().hash_password(password.as_bytes())?;
    Ok(hash.to_string())
}

fn matches_hash(password: &str, stored_hash: &str) -> anyhow::Result<bool> {
    let hash = PasswordHash::new(stored_hash)?;
    let result = Argon2::default().verify_password(password.as_bytes(), &hash);
    Ok(result.is_ok())
}
