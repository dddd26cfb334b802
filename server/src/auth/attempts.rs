//! Limits on wrong codes. They are rows, so neither a restart nor a new code resets them.

use actix_web::http::StatusCode;
use chrono::TimeDelta;

use super::codes::compute_digest;
use crate::{
    error::{ApiError, ApiResult},
    time::Timestamp,
    transaction::WriteTransaction,
};

const LONGEST_WINDOW: TimeDelta = TimeDelta::days(1);
/// The number of wrong codes allowed within each window.
const LIMITS: [(i64, TimeDelta); 2] = [(20, LONGEST_WINDOW), (5, TimeDelta::minutes(15))];

/// The wrong guesses at one secret.
pub struct AttemptCounter {
    subject_digest: Vec<u8>,
}

impl AttemptCounter {
    /// Refuses with 429 while a limit of `subject` is reached.
    pub async fn open(transaction: &mut WriteTransaction, subject: &str) -> ApiResult<Self> {
        let subject_digest = compute_digest(&transaction.state.config, "attempt subject", subject);
        for (max_count, window) in LIMITS {
            let oldest_counted_at = sqlx::query_scalar!(
                "SELECT created_at FROM failed_attempts WHERE subject_digest = ? AND created_at > ?
                 ORDER BY created_at DESC LIMIT 1 OFFSET ?",
                subject_digest,
                transaction.now - window,
                max_count - 1
            )
            .fetch_optional(transaction.connection())
            .await?;
            if let Some(created_at) = oldest_counted_at {
                return Err(build_limit_error(max_count, window - (transaction.now - Timestamp(created_at))));
            }
        }
        Ok(Self { subject_digest })
    }

    pub async fn record_failure(&self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        sqlx::query!(
            "INSERT INTO failed_attempts (subject_digest, created_at) VALUES (?, ?)",
            self.subject_digest,
            transaction.now
        )
        .execute(transaction.connection())
        .await?;
        Ok(())
    }
}

fn build_limit_error(max_count: i64, wait: TimeDelta) -> ApiError {
    let seconds = wait.num_seconds().unsigned_abs().max(1);
    let detail = format!("the limit of {max_count} wrong codes is reached; retry after {seconds} s");
    ApiError::new(StatusCode::TOO_MANY_REQUESTS, "too_many_codes", detail)
        .with_argument("minutes", seconds.div_ceil(60) as i64)
        .with_retry_after(seconds)
}

pub async fn delete_expired_attempts(transaction: &mut WriteTransaction) -> ApiResult<()> {
    sqlx::query!("DELETE FROM failed_attempts WHERE created_at <= ?", transaction.now - LONGEST_WINDOW)
        .execute(transaction.connection())
        .await?;
    Ok(())
}
