//! The one-time code that confirms a send.

use actix_web::http::StatusCode;
use chrono::TimeDelta;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::record::TransferRecord;
use crate::{
    auth,
    config::Config,
    error::{ApiError, ApiResult},
    id::Id,
    mail,
    time::Timestamp,
    transaction::WriteTransaction,
    users,
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const RESEND_INTERVAL: TimeDelta = TimeDelta::seconds(60);
const MAX_SEND_COUNT: i64 = 4;
/// Per transfer. A new code does not reset the count.
const MAX_ATTEMPT_COUNT: i64 = 5;
/// Per user. Without it, each new transfer would allow five more guesses.
const MAX_DAILY_ATTEMPT_COUNT: i64 = 25;

/// Where the user finds the code.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum TransferCodeKind {
    Email,
    Totp,
}

pub fn get_kind(record: &TransferRecord) -> TransferCodeKind {
    if record.code_hash.is_some() { TransferCodeKind::Email } else { TransferCodeKind::Totp }
}

/// Mails a new code, which replaces the previous one, unless the user has TOTP on. The caller saves `record`.
pub async fn issue_code(transaction: &mut WriteTransaction, record: &mut TransferRecord) -> ApiResult<()> {
    record.code_expires_at = Some(transaction.now + CODE_LIFETIME);
    if uses_totp(transaction, record).await? {
        record.code_hash = None;
        return Ok(());
    }
    transaction.state.providers.require_mailer()?;
    let code = auth::generate_numeric_code();
    record.code_hash = Some(compute_code_digest(&transaction.state.config, record.id, &code));
    record.code_send_count += 1;

    let mut arguments = record.build_arguments(&transaction.state.catalog)?;
    arguments.push(("code", code.into()));
    arguments.extend(record.payment.memo.as_deref().map(|memo| ("memo", memo.into())));
    let template = if record.payment.memo.is_some() { "transfer_code_with_memo" } else { "transfer_code" };
    mail::enqueue_code(transaction, record.get_owner_id()?, template, &arguments).await
}

/// Whether `code` confirms the transfer. The caller counts a wrong one.
pub async fn verify_code(transaction: &mut WriteTransaction, record: &TransferRecord, code: &str) -> ApiResult<bool> {
    check_daily_attempts(transaction, record.get_owner_id()?).await?;
    let code = parse_code(code)?;
    if uses_totp(transaction, record).await? {
        return auth::consume_second_factor(transaction, record.get_owner_id()?, &code).await;
    }
    Ok(record.code_hash == Some(compute_code_digest(&transaction.state.config, record.id, &code)))
}

pub fn has_expired(record: &TransferRecord, now: Timestamp) -> bool {
    record.code_expires_at.is_some_and(|expires_at| expires_at <= now)
}

pub fn count_attempts_left(record: &TransferRecord) -> i64 {
    MAX_ATTEMPT_COUNT - record.failed_attempt_count
}

/// When another code may be sent, or `None` when no more can be.
pub fn find_resend_time(record: &TransferRecord) -> Option<Timestamp> {
    let sent_at = record.code_expires_at? - CODE_LIFETIME;
    let can_resend = get_kind(record) == TransferCodeKind::Email && record.code_send_count < MAX_SEND_COUNT;
    can_resend.then_some(sent_at + RESEND_INTERVAL)
}

pub async fn check_daily_attempts(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    let attempt_count = sqlx::query_scalar!(
        r#"SELECT coalesce(sum(failed_attempt_count), 0) AS "count!: i64" FROM transfers
           WHERE user_id = ? AND created_at > ?"#,
        user_id,
        transaction.now - TimeDelta::days(1)
    )
    .fetch_one(transaction.connection())
    .await?;
    if attempt_count >= MAX_DAILY_ATTEMPT_COUNT {
        let detail = format!("{attempt_count} wrong codes in 24 hours reach the limit of {MAX_DAILY_ATTEMPT_COUNT}");
        return Err(ApiError::new(StatusCode::TOO_MANY_REQUESTS, "transfer_codes_locked", detail));
    }
    Ok(())
}

async fn uses_totp(transaction: &mut WriteTransaction, record: &TransferRecord) -> ApiResult<bool> {
    Ok(users::get_user(transaction.connection(), record.get_owner_id()?).await?.two_factor_enabled)
}

fn parse_code(text: &str) -> ApiResult<String> {
    let code = auth::normalize_code(text);
    if !auth::is_numeric_code(&code) {
        return Err(ApiError::unprocessable("transfer_code_malformed", "code must be 6 digits"));
    }
    Ok(code)
}

fn compute_code_digest(config: &Config, transfer_id: Id, code: &str) -> Vec<u8> {
    auth::compute_digest(config, "transfer code", &format!("{transfer_id}:{code}"))
}
