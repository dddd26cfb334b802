use chrono::TimeDelta;
use serde::Serialize;
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    stream,
    time::Timestamp,
    transaction::WriteTransaction,
    transfers,
};

/// The time that the owner of an account has to notice a change that someone else made.
pub const SECURITY_DELAY: TimeDelta = TimeDelta::hours(24);

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SecurityStatus {
    /// Null unless a security change has paused whatever moves value out of the account.
    pub withdrawals_paused_until: Option<Timestamp>,
    pub allowlist_enabled: bool,
    /// Null unless the allowlist was switched off and still applies.
    pub allowlist_ends_at: Option<Timestamp>,
    /// The unused recovery codes.
    pub recovery_code_count: i64,
}

impl SecurityStatus {
    pub fn is_allowlist_enforced(&self) -> bool {
        self.allowlist_enabled || self.allowlist_ends_at.is_some()
    }
}

pub async fn get_status(executor: impl SqliteExecutor<'_>, user_id: Id, now: Timestamp) -> ApiResult<SecurityStatus> {
    let row = sqlx::query!(
        r#"SELECT withdrawals_paused_until, allowlist_enabled AS "allowlist_enabled: bool", allowlist_ends_at,
                  (SELECT count(*) FROM recovery_codes WHERE user_id = users.id) AS "recovery_code_count!: i64"
           FROM users WHERE id = ?"#,
        user_id
    )
    .fetch_one(executor)
    .await?;
    let keep_if_future = |unix_ms: Option<i64>| unix_ms.map(Timestamp).filter(|time| *time > now);
    Ok(SecurityStatus {
        withdrawals_paused_until: keep_if_future(row.withdrawals_paused_until),
        allowlist_enabled: row.allowlist_enabled,
        allowlist_ends_at: keep_if_future(row.allowlist_ends_at),
        recovery_code_count: row.recovery_code_count,
    })
}

/// Tells the user's devices, after the commit, to fetch the status again.
pub fn publish_status(transaction: &mut WriteTransaction, user_id: Id) {
    stream::publish_change(transaction, user_id, "security");
}

/// Cancels the user's sends that have not left, and refuses whatever moves value out for the next 24 hours.
pub async fn pause_withdrawals(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE users SET withdrawals_paused_until = ? WHERE id = ?",
        transaction.now + SECURITY_DELAY,
        user_id
    )
    .execute(transaction.connection())
    .await?;
    publish_status(transaction, user_id);
    transfers::cancel_revocable_sends(transaction, user_id).await
}

/// Whether withdrawals were paused at `time` or have been at any moment after it.
pub async fn has_paused_since(executor: impl SqliteExecutor<'_>, user_id: Id, time: Timestamp) -> ApiResult<bool> {
    // The end of the latest pause stays stored after it has passed.
    Ok(get_status(executor, user_id, time).await?.withdrawals_paused_until.is_some())
}

pub async fn check_withdrawals_not_paused(
    executor: impl SqliteExecutor<'_>,
    user_id: Id,
    now: Timestamp,
) -> ApiResult<()> {
    let Some(paused_until) = get_status(executor, user_id, now).await?.withdrawals_paused_until else { return Ok(()) };
    Err(ApiError::forbidden("withdrawals_paused", format!("withdrawals are paused until {paused_until}"))
        .with_argument("hours", count_hours_until(paused_until, now)))
}

/// Rounded up, so that a user who waits this long is not refused again.
pub fn count_hours_until(time: Timestamp, now: Timestamp) -> i64 {
    (time - now - TimeDelta::milliseconds(1)).num_hours() + 1
}
