//! One-time codes that prove access to a mailbox.

use actix_web::http::StatusCode;
use chrono::TimeDelta;

use super::{
    attempts::AttemptCounter,
    codes::{compute_digest, generate_numeric_code, is_numeric_code, normalize_code},
};
use crate::{
    error::{ApiError, ApiResult},
    http::RateLimit,
    id::Id,
    mail,
    state::AppState,
    transaction::WriteTransaction,
    users,
};

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const RESEND_INTERVAL: TimeDelta = TimeDelta::seconds(60);

/// In snake case it is also the name of the mail template.
#[derive(Clone, Copy, strum::Display)]
#[strum(serialize_all = "snake_case")]
pub enum CodePurpose {
    ConfirmEmail,
    ResetPassword,
    SetUpTwoFactor,
}

pub async fn mail_code_to_user(state: &AppState, user_id: Id, purpose: CodePurpose) -> ApiResult<()> {
    let email = users::get_user(state.readers(), user_id).await?.email;
    mail_code(state, &email, purpose).await
}

/// Replaces the code of `email`. An address without an account gets the same write and result, but no mail.
pub async fn mail_code(state: &AppState, email: &str, purpose: CodePurpose) -> ApiResult<()> {
    state.providers.require_mailer()?;
    let code = generate_numeric_code();
    let mut transaction = state.begin_write().await?;
    let result = sqlx::query!(
        "INSERT INTO email_codes (email, purpose, code_digest, created_at) VALUES (?, ?, ?, ?)
         ON CONFLICT DO UPDATE SET code_digest = excluded.code_digest, created_at = excluded.created_at
         WHERE created_at <= ?",
        email,
        purpose.to_string(),
        compute_code_digest(state, email, &code),
        transaction.now,
        transaction.now - RESEND_INTERVAL
    )
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() == 0 {
        let seconds = RESEND_INTERVAL.num_seconds().unsigned_abs();
        let detail = format!("a code for {purpose} was requested within the last {seconds} s");
        return Err(
            ApiError::new(StatusCode::TOO_MANY_REQUESTS, "code_recently_sent", detail).with_retry_after(seconds)
        );
    }
    state.rate_limits.check(RateLimit::CodeMailPerAccount, email)?;
    if let Some(user_id) = find_user_id(&mut transaction, email).await? {
        mail::enqueue_code(&mut transaction, user_id, &purpose.to_string(), &vec![("code", code.into())]).await?;
    }
    transaction.commit().await
}

/// Uses up `code` and returns the account of `email`.
///
/// It takes the transaction because a wrong code must be counted: in that case it commits and returns the refusal.
pub async fn redeem_email_code(
    mut transaction: WriteTransaction,
    email: &str,
    purpose: CodePurpose,
    code: &str,
) -> ApiResult<(WriteTransaction, Id)> {
    let code = normalize_code(code);
    if !is_numeric_code(&code) {
        return Err(ApiError::unprocessable("email_code_malformed", "the mailed code must be 6 digits"));
    }
    let attempts = AttemptCounter::open(&mut transaction, &format!("{purpose}:{email}")).await?;
    let result = sqlx::query!(
        "DELETE FROM email_codes WHERE email = ? AND purpose = ? AND code_digest = ? AND created_at > ?",
        email,
        purpose.to_string(),
        compute_code_digest(&transaction.state, email, &code),
        transaction.now - CODE_LIFETIME
    )
    .execute(transaction.connection())
    .await?;
    if result.rows_affected() == 1
        && let Some(user_id) = find_user_id(&mut transaction, email).await?
    {
        return Ok((transaction, user_id));
    }
    attempts.record_failure(&mut transaction).await?;
    transaction.commit().await?;
    Err(ApiError::unprocessable("email_code_invalid", format!("the code for {purpose} is wrong, used or expired")))
}

pub async fn mark_email_confirmed(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<users::User> {
    sqlx::query!("UPDATE users SET email_confirmed = TRUE WHERE id = ?", user_id)
        .execute(transaction.connection())
        .await?;
    users::publish_user(transaction, user_id).await
}

pub async fn delete_expired_codes(transaction: &mut WriteTransaction) -> ApiResult<()> {
    sqlx::query!("DELETE FROM email_codes WHERE created_at <= ?", transaction.now - CODE_LIFETIME)
        .execute(transaction.connection())
        .await?;
    Ok(())
}

async fn find_user_id(transaction: &mut WriteTransaction, email: &str) -> ApiResult<Option<Id>> {
    let query =
        sqlx::query_scalar!(r#"SELECT id AS "id: Id" FROM users WHERE email = ? AND status != 'deleted'"#, email);
    Ok(query.fetch_optional(transaction.connection()).await?)
}

fn compute_code_digest(state: &AppState, email: &str, code: &str) -> Vec<u8> {
    compute_digest(&state.config, "e-mail code", &format!("{email}:{code}"))
}
