//! TOTP secrets (RFC 6238: SHA-1, 6 digits, 30 s), encrypted at rest.

use chacha20poly1305::{
    XChaCha20Poly1305, XNonce,
    aead::{Aead, KeyInit, Payload},
};
use serde::Serialize;
use totp_rs::{Builder, Totp};
use utoipa::ToSchema;

use crate::{
    config::Config,
    error::{ApiError, ApiResult},
    id::Id,
    transaction::WriteTransaction,
};

const ISSUER: &str = "Sterna";
/// Codes of this many steps before and after the current one are accepted, for clocks that drift.
const STEP_SKEW: u16 = 1;

#[derive(Serialize, ToSchema)]
pub struct TotpSetup {
    /// Base32, for typing into an authenticator app.
    secret: String,
    /// The `otpauth://` URI, for a QR code.
    uri: String,
}

/// Stores a random secret, which applies once two-factor authentication is switched on.
pub async fn create_secret(transaction: &mut WriteTransaction, user_id: Id, email: &str) -> ApiResult<TotpSetup> {
    let secret: [u8; 20] = rand::random();
    store_secret(transaction, user_id, &secret).await?;
    // A colon separates the issuer from the account name in the URI.
    let totp = build_totp(&secret, &email.replace(':', ""))?;
    Ok(TotpSetup { secret: totp.secret().to_base32(), uri: totp.to_url().map_err(ApiError::internal)? })
}

/// The user's id is authenticated data, so a ciphertext copied to another row does not decrypt.
pub async fn store_secret(transaction: &mut WriteTransaction, user_id: Id, secret: &[u8]) -> ApiResult<()> {
    let nonce: [u8; 24] = rand::random();
    let ciphertext = build_cipher(&transaction.state.config)
        .encrypt(&nonce.into(), Payload { msg: secret, aad: &user_id.0.to_be_bytes() })
        .map_err(ApiError::internal)?;
    sqlx::query!(
        "INSERT OR REPLACE INTO totp_secrets (user_id, nonce, ciphertext, last_used_step) VALUES (?, ?, ?, 0)",
        user_id,
        nonce.as_slice(),
        ciphertext
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}

/// Whether `code` is a current code of the user. A match uses up that code and every earlier one.
pub async fn consume_totp_code(transaction: &mut WriteTransaction, user_id: Id, code: &str) -> ApiResult<bool> {
    let row = sqlx::query!("SELECT nonce, ciphertext, last_used_step FROM totp_secrets WHERE user_id = ?", user_id)
        .fetch_optional(transaction.connection())
        .await?
        .ok_or_else(|| ApiError::conflict("two_factor_not_set_up", format!("user {user_id} has no TOTP secret")))?;
    let nonce = XNonce::try_from(row.nonce.as_slice()).map_err(ApiError::internal)?;
    let secret = build_cipher(&transaction.state.config)
        .decrypt(&nonce, Payload { msg: &row.ciphertext, aad: &user_id.0.to_be_bytes() })
        .map_err(|_| ApiError::internal(format!("the TOTP secret of user {user_id} does not decrypt with this key")))?;

    let unix_seconds = transaction.now.to_date_time().timestamp().unsigned_abs();
    let Some(step) = build_totp(&secret, "")?.check(code, unix_seconds) else { return Ok(false) };
    let step = step as i64;
    if step <= row.last_used_step {
        return Err(ApiError::unprocessable("totp_used", format!("the code of step {step} or a later one was used")));
    }
    sqlx::query!("UPDATE totp_secrets SET last_used_step = ? WHERE user_id = ?", step, user_id)
        .execute(transaction.connection())
        .await?;
    Ok(true)
}

fn build_totp(secret: &[u8], account_name: &str) -> ApiResult<Totp> {
    let builder = Builder::new().with_secret(secret).with_skew(STEP_SKEW);
    builder.with_issuer(Some(ISSUER)).with_account_name(account_name).build().map_err(ApiError::internal)
}

fn build_cipher(config: &Config) -> XChaCha20Poly1305 {
    XChaCha20Poly1305::new(&config.derive_key("TOTP secret").into())
}
