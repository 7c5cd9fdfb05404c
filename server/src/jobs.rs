//! Scheduled jobs. Every instance runs them, so each is safe to run concurrently.

use std::time::Duration;

use futures_util::future::BoxFuture;
use tokio_cron_scheduler::{Job, JobScheduler, JobSchedulerError};
use uuid::Uuid;

use crate::state::AppState;
use crate::{files, identity, imports};

const MAIL_RETRY_INTERVAL: Duration = Duration::from_secs(10);
const EXPIRY_INTERVAL: Duration = Duration::from_mins(1);
/// 03:30 UTC. An interval of a day would never elapse on a server that restarts daily.
const SWEEP_SCHEDULE: &str = "0 30 3 * * *";

pub async fn start_scheduler(state: &AppState) -> Result<JobScheduler, JobSchedulerError> {
    let scheduler = JobScheduler::new().await?;
    let jobs = [
        Job::new_repeated_async(MAIL_RETRY_INTERVAL, bind_state(state, retry_mail))?,
        Job::new_repeated_async(EXPIRY_INTERVAL, bind_state(state, delete_expired_rows))?,
        Job::new_async(SWEEP_SCHEDULE, bind_state(state, sweep_media))?,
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
    if let Err(error) = identity::delete_expired_rows(&state.get_pool(), state.clock.now()).await {
        tracing::error!(%error, "cannot delete expired rows");
    }
    if let Err(error) = imports::delete_expired_uploads(&state.get_pool(), state.clock.now()).await
    {
        tracing::error!(%error, "cannot delete expired import uploads");
    }
}

async fn sweep_media(state: AppState) {
    if let Err(error) = files::sweep_media(&state).await {
        tracing::error!(?error, "cannot sweep the media directory");
    }
}

/// Returns the scheduler's callback for `run_job`.
fn bind_state<F: Future<Output = ()> + Send + 'static>(
    state: &AppState,
    run_job: fn(AppState) -> F,
) -> impl Fn(Uuid, JobScheduler) -> BoxFuture<'static, ()> + use<F> {
    let state = state.clone();
    move |_, _| Box::pin(run_job(state.clone()))
}

#[cfg(test)]
mod tests {
    use chrono::{TimeDelta, Utc};

    use super::*;

    #[tokio::test]
    async fn the_sweep_is_scheduled_for_the_next_0330_utc() {
        let mut scheduler = JobScheduler::new().await.unwrap();
        let job = Job::new(SWEEP_SCHEDULE, |_, _| {}).unwrap();

        let job_id = scheduler.add(job).await.unwrap();

        let start = scheduler.next_tick_for_job(job_id).await.unwrap().unwrap();
        assert_eq!(start.time().to_string(), "03:30:00");
        assert!(start - Utc::now() <= TimeDelta::days(1));
    }
}
