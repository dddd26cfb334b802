//! The second factor: switching it on and off, and checking it.

use super::{
    attempts::AttemptCounter,
    codes::{is_numeric_code, normalize_code},
    recovery_codes::{consume_recovery_code, delete_recovery_codes},
    totp::{consume_totp_code, store_secret},
};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    transaction::WriteTransaction,
    users,
};

/// Switches TOTP on with `secret`, of at least 16 bytes, without asking for a first code.
pub async fn enable_totp(transaction: &mut WriteTransaction, user_id: Id, secret: &[u8]) -> ApiResult<()> {
    store_secret(transaction, user_id, secret).await?;
    set_two_factor_enabled(transaction, user_id, true).await
}

/// Switches TOTP off and erases the secret and the recovery codes.
pub async fn disable_totp(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    sqlx::query!("DELETE FROM totp_secrets WHERE user_id = ?", user_id).execute(transaction.connection()).await?;
    delete_recovery_codes(transaction, user_id).await?;
    set_two_factor_enabled(transaction, user_id, false).await
}

pub async fn set_two_factor_enabled(
    transaction: &mut WriteTransaction,
    user_id: Id,
    is_enabled: bool,
) -> ApiResult<()> {
    sqlx::query!("UPDATE users SET two_factor_enabled = ? WHERE id = ?", is_enabled, user_id)
        .execute(transaction.connection())
        .await?;
    users::publish_user(transaction, user_id).await?;
    Ok(())
}

/// Whether `code` is a TOTP or recovery code of the user. The caller must commit, so that a wrong code is counted.
pub async fn consume_second_factor(transaction: &mut WriteTransaction, user_id: Id, code: &str) -> ApiResult<bool> {
    let attempts = AttemptCounter::open(transaction, &format!("second_factor:{user_id}")).await?;
    let code = normalize_code(code);
    let is_correct = if is_numeric_code(&code) {
        consume_totp_code(transaction, user_id, &code).await?
    } else {
        consume_recovery_code(transaction, user_id, &code).await?
    };
    if !is_correct {
        attempts.record_failure(transaction).await?;
    }
    Ok(is_correct)
}

/// Like [`redeem_second_factor`], and refuses a recovery code, which does not prove that the authenticator is at hand.
pub async fn redeem_totp_code(transaction: WriteTransaction, user_id: Id, code: &str) -> ApiResult<WriteTransaction> {
    if !is_numeric_code(&normalize_code(code)) {
        return Err(ApiError::unprocessable("totp_invalid", "totpCode must have 6 digits"));
    }
    redeem_second_factor(transaction, user_id, code).await
}

/// Uses up `code`. For a wrong code it commits the failed attempt and returns the refusal.
pub async fn redeem_second_factor(
    mut transaction: WriteTransaction,
    user_id: Id,
    code: &str,
) -> ApiResult<WriteTransaction> {
    if consume_second_factor(&mut transaction, user_id, code).await? {
        return Ok(transaction);
    }
    transaction.commit().await?;
    Err(ApiError::unprocessable("totp_invalid", "the code is neither a current TOTP code nor an unused recovery code"))
}
