//! Background work. A job finds what is due in the database, so a missed or repeated trigger is harmless.

use std::collections::HashMap;

use futures_util::future::{BoxFuture, join_all};
use tokio::sync::{Mutex, MutexGuard};
use tokio_cron_scheduler::JobScheduler;

use crate::{
    error::{ApiError, ApiResult},
    state::AppState,
};

// Cron expressions, starting with seconds.
const EVERY_SECOND: &str = "* * * * * *";
const EVERY_3_SECONDS: &str = "*/3 * * * * *";
const EVERY_5_SECONDS: &str = "*/5 * * * * *";
const EVERY_10_SECONDS: &str = "*/10 * * * * *";
const EVERY_MINUTE: &str = "0 * * * * *";
const EVERY_HOUR: &str = "0 0 * * * *";

pub struct Job {
    pub name: &'static str,
    schedule: &'static str,
    run: fn(AppState) -> BoxFuture<'static, ApiResult<()>>,
}

macro_rules! job {
    ($schedule:expr, $module:ident::$function:ident) => {
        Job {
            name: stringify!($function),
            schedule: $schedule,
            run: |state| Box::pin(crate::$module::$function(state)),
        }
    };
}

/// In the order of [`run_all_jobs`]: mail comes last, so that it sends what the others queued.
pub static JOBS: &[Job] = &[
    job!(EVERY_10_SECONDS, markets::save_prices),
    job!(EVERY_HOUR, markets::prune_candles),
    job!(EVERY_10_SECONDS, portfolio::sum_holding_changes),
    job!(EVERY_HOUR, portfolio::prune_holding_changes),
    job!(EVERY_MINUTE, auth::prune_expired_credentials),
    job!(EVERY_MINUTE, operations::prune_expired_rows),
    job!(EVERY_MINUTE, http::prune_rate_limits),
    job!(EVERY_10_SECONDS, operations::merge_search_segments),
    job!(EVERY_5_SECONDS, payments::reconcile_card_payments),
    job!(EVERY_SECOND, alerts::deliver_fired_alerts),
    job!(EVERY_3_SECONDS, recurring::run_due_plans),
    job!(EVERY_10_SECONDS, earn::accrue_interest),
    job!(EVERY_10_SECONDS, earn::release_redemptions),
    job!(EVERY_10_SECONDS, earn::notify_matured_positions),
    job!(EVERY_5_SECONDS, spend_card::sync_spend_cards),
    job!(EVERY_3_SECONDS, transfers::expire_sends),
    job!(EVERY_3_SECONDS, transfers::process_networks),
    job!(EVERY_HOUR, reserves::contribute_to_fund),
    job!(EVERY_MINUTE, reserves::take_daily_snapshot),
    job!(EVERY_SECOND, mail::send_due_mail),
];

/// One lock per job, so that a job never runs twice at once.
pub struct JobLocks(HashMap<&'static str, Mutex<()>>);

impl Default for JobLocks {
    fn default() -> Self {
        Self(JOBS.iter().map(|job| (job.name, Mutex::default())).collect())
    }
}

impl JobLocks {
    /// Waits for the runs in progress, and keeps new ones from starting while the guards live.
    pub async fn lock_all(&self) -> Vec<MutexGuard<'_, ()>> {
        join_all(self.0.values().map(Mutex::lock)).await
    }
}

impl Job {
    /// Waits for a run in progress, then runs the job.
    pub async fn run(&self, state: &AppState) -> ApiResult<()> {
        let _guard = state.job_locks.0[self.name].lock().await;
        (self.run)(state.clone()).await
    }

    async fn run_unless_busy(&self, state: AppState) {
        let Ok(_guard) = state.job_locks.0[self.name].try_lock() else { return };
        let result = (self.run)(state.clone()).await;
        state.metrics.record_job_run(self.name, result.is_ok());
        if let Err(error) = result {
            tracing::error!(job = self.name, %error, "job failed");
        }
    }
}

/// Runs the job whose function is called `name`, whatever its schedule.
pub async fn run_job(state: &AppState, name: &str) -> ApiResult<()> {
    let job = JOBS.iter().find(|job| job.name == name);
    job.ok_or_else(|| ApiError::not_found("job", name))?.run(state).await
}

/// Runs every job once, whatever its schedule, and returns the first error.
pub async fn run_all_jobs(state: &AppState) -> ApiResult<()> {
    let mut result = Ok(());
    for job in JOBS {
        result = result.and(job.run(state).await);
    }
    result
}

pub async fn start_scheduler(state: &AppState) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for job in JOBS {
        let state = state.clone();
        let trigger = tokio_cron_scheduler::Job::new_async(job.schedule, move |_, _| {
            Box::pin(job.run_unless_busy(state.clone()))
        })?;
        scheduler.add(trigger).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}
