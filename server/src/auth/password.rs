use std::sync::LazyLock;

use argon2::{
    Argon2,
    password_hash::{PasswordHasher, PasswordVerifier, phc::PasswordHash},
};
use tokio::sync::Semaphore;

use crate::error::{ApiError, ApiResult};

const MIN_PASSWORD_LENGTH: usize = 8;
const MAX_PASSWORD_LENGTH: usize = 128;

/// Each hash takes 19 MiB, so a burst of sign-ins queues here instead of exhausting memory.
static HASHING_PERMITS: Semaphore = Semaphore::const_new(4);

/// Verified in place of an unknown user's hash, so that the response time reveals nothing.
static UNKNOWN_USER_HASH: LazyLock<ApiResult<String>> = LazyLock::new(|| compute_hash(""));

/// Checks the length of a password that a user chose, and hashes it.
pub async fn hash_new_password(password: String) -> ApiResult<String> {
    if !(MIN_PASSWORD_LENGTH..=MAX_PASSWORD_LENGTH).contains(&password.chars().count()) {
        let detail = format!("password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters");
        return Err(ApiError::unprocessable("invalid_password_length", detail)
            .with_argument("minimum", MIN_PASSWORD_LENGTH as i64)
            .with_argument("maximum", MAX_PASSWORD_LENGTH as i64));
    }
    run_hashing(move || compute_hash(&password)).await
}

/// False when there is no `stored_hash`, after the same work as for a wrong password.
pub async fn verify_password(password: String, stored_hash: Option<String>) -> ApiResult<bool> {
    run_hashing(move || {
        let has_account = stored_hash.is_some();
        let hash_text = stored_hash.map_or_else(|| UNKNOWN_USER_HASH.clone(), Ok)?;
        let hash = PasswordHash::new(&hash_text).map_err(ApiError::internal)?;
        Ok(Argon2::default().verify_password(password.as_bytes(), &hash).is_ok() && has_account)
    })
    .await
}

fn compute_hash(password: &str) -> ApiResult<String> {
    let hash: PasswordHash = Argon2::default().hash_password(password.as_bytes()).map_err(ApiError::internal)?;
    Ok(hash.to_string())
}

async fn run_hashing<T: Send + 'static>(work: impl FnOnce() -> ApiResult<T> + Send + 'static) -> ApiResult<T> {
    let permit = HASHING_PERMITS.acquire().await.map_err(ApiError::internal)?;
    tokio::task::spawn_blocking(move || {
        let _permit = permit;
        work()
    })
    .await?
}
