//! Password hashing with bounded concurrency and memory.

use std::sync::{Arc, Mutex};

use tokio::sync::Semaphore;

use super::argon2id::{WorkingMemory, compute_hash, matches_hash};
use crate::error::{ApiError, ApiResult};

const MIN_PASSWORD_LENGTH: usize = 10;
const MAX_PASSWORD_LENGTH: usize = 128;

/// Each hash occupies a core and 19 MiB, so a burst of sign-ins queues instead of running at once.
const MAX_CONCURRENT_HASHES: usize = 2;

pub struct PasswordHasher {
    semaphore: Arc<Semaphore>,
    /// One buffer for each of the semaphore's permits, allocated on first use.
    buffers: Arc<[Mutex<WorkingMemory>; MAX_CONCURRENT_HASHES]>,
}

impl Default for PasswordHasher {
    fn default() -> Self {
        Self {
            semaphore: Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)),
            buffers: Arc::default(),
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
        self.run_blocking(move |memory| compute_hash(memory, &password))
            .await
    }

    /// Has the same duration without a `stored_hash`, so that timing does not reveal an account.
    pub async fn verify_password(
        &self,
        password: String,
        stored_hash: Option<String>,
    ) -> ApiResult<bool> {
        self.run_blocking(move |memory| match stored_hash {
            Some(stored_hash) => matches_hash(memory, &password, &stored_hash),
            None => compute_hash(memory, &password).map(|_| false),
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce(&mut WorkingMemory) -> anyhow::Result<T> + Send + 'static,
    ) -> ApiResult<T> {
        let semaphore = self.semaphore.clone();
        let permit = semaphore
            .acquire_owned()
            .await
            .map_err(ApiError::internal)?;
        let buffers = self.buffers.clone();
        let task = tokio::task::spawn_blocking(move || {
            // The task owns the permit because it outlives a cancelled request.
            let _permit = permit;
            let free_buffer = buffers.iter().find_map(|buffer| buffer.try_lock().ok());
            let mut memory = free_buffer.expect("a permit guarantees a free buffer");
            operation(&mut memory)
        });
        Ok(task.await.map_err(ApiError::internal)??)
    }
}
