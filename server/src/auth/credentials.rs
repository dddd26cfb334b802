//! Checks of a password and the second factor, at sign-in and before a sensitive change.

use super::{two_factor::redeem_second_factor, verify_password};
use crate::{
    error::{ApiError, ApiResult},
    http::RateLimit,
    id::Id,
    state::AppState,
    transaction::WriteTransaction,
    users::Email,
};

/// Evidence that the caller knew the password whose hash was `password_hash`.
pub struct VerifiedPassword {
    pub user_id: Id,
    password_hash: String,
}

impl VerifiedPassword {
    /// For a sign-in. An unknown address and a wrong password take the same work and get the same refusal.
    pub async fn verify_by_email(state: &AppState, email: &Email, password: String) -> ApiResult<Self> {
        state.rate_limits.check(RateLimit::SignInPerAccount, email.as_str())?;
        let account = sqlx::query_as!(
            Self,
            "SELECT id AS user_id, password_hash FROM users WHERE email = ? AND status != 'deleted'",
            email
        )
        .fetch_optional(state.readers())
        .await?;
        let is_correct = verify_password(password, account.as_ref().map(|row| row.password_hash.clone())).await?;
        account.filter(|_| is_correct).ok_or_else(build_credentials_error)
    }

    /// For a signed-in user. The refusal is 422, because a client answers 401 with a token refresh.
    pub async fn verify_by_user(state: &AppState, user_id: Id, password: String) -> ApiResult<Self> {
        state.rate_limits.check(RateLimit::PasswordPerUser, user_id)?;
        let password_hash = sqlx::query_scalar!("SELECT password_hash FROM users WHERE id = ?", user_id)
            .fetch_one(state.readers())
            .await?;
        if !verify_password(password, Some(password_hash.clone())).await? {
            return Err(ApiError::unprocessable("wrong_password", "password does not match the account"));
        }
        Ok(Self { user_id, password_hash })
    }

    /// Begins the write that the password authorizes, after using up `totp_code` if the account has a second factor.
    ///
    /// Hashing runs outside the transaction, so this also refuses a password that was replaced meanwhile.
    pub async fn begin_write(&self, state: &AppState, totp_code: Option<&str>) -> ApiResult<WriteTransaction> {
        let mut transaction = state.begin_write().await?;
        let has_second_factor = sqlx::query_scalar!(
            r#"SELECT two_factor_enabled AS "two_factor_enabled: bool" FROM users WHERE id = ? AND password_hash = ?"#,
            self.user_id,
            self.password_hash
        )
        .fetch_optional(transaction.connection())
        .await?
        .ok_or_else(build_credentials_error)?;
        if !has_second_factor {
            return Ok(transaction);
        }
        match totp_code.filter(|code| !code.trim().is_empty()) {
            Some(code) => redeem_second_factor(transaction, self.user_id, code).await,
            None => Err(ApiError::forbidden("totp_required", "totpCode is missing and the account has TOTP on")),
        }
    }
}

fn build_credentials_error() -> ApiError {
    ApiError::unauthorized("invalid_credentials", "email and password match no account")
}
