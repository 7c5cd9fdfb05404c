//! Scheduled jobs. Every instance runs them, so each is safe to run concurrently.

use std::time::Duration;

use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};

use crate::files::storage::{MediaStorage, run_blocking};
use crate::identity;
use crate::state::AppState;

const MAIL_RETRY_INTERVAL: Duration = Duration::from_secs(10);
const EXPIRY_INTERVAL: Duration = Duration::from_mins(1);
const TEMPORARY_FILE_INTERVAL: Duration = Duration::from_hours(1);

pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    let jobs = [
        build_job(state, MAIL_RETRY_INTERVAL, retry_mail)?,
        build_job(state, EXPIRY_INTERVAL, delete_expired_rows)?,
        build_job(state, TEMPORARY_FILE_INTERVAL, remove_temporary_files)?,
    ];
    for job in jobs {
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}

async fn retry_mail(state: AppState) {
    state.mailer.wake_worker();
}

async fn delete_expired_rows(state: AppState) {
    if let Err(error) = identity::delete_expired_rows(&state.pool, state.clock.now()).await {
        tracing::error!(%error, "cannot delete expired rows");
    }
}

async fn remove_temporary_files(state: AppState) {
    let storage = MediaStorage::new(&state.config.media_directory);
    if let Err(error) = run_blocking(move || storage.remove_old_temporary_files()).await {
        tracing::error!(?error, "cannot remove old temporary files");
    }
}

fn build_job<F: Future<Output = ()> + Send + 'static>(
    state: &AppState,
    interval: Duration,
    run_job: fn(AppState) -> F,
) -> Result<Job, JobSchedulerError> {
    let state = state.clone();
    Job::new_repeated_async(interval, move |_, _| Box::pin(run_job(state.clone())))
}
