//! Single-use codes that replace TOTP when the authenticator is lost.

use super::codes::{compute_digest, normalize_code};
use crate::{error::ApiResult, id::Id, mail, security, transaction::WriteTransaction};

const CODE_COUNT: usize = 10;
const GROUP_LENGTH: usize = 5;
/// Without 0, 1, I, L and O, which are misread as each other.
const ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/// Invalidates the user's codes and returns new ones. Only their digests are stored.
pub async fn replace_recovery_codes(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<Vec<String>> {
    delete_recovery_codes(transaction, user_id).await?;
    let codes: Vec<String> = (0..CODE_COUNT).map(|_| format!("{}-{}", generate_group(), generate_group())).collect();
    for code in &codes {
        let code_digest = compute_code_digest(transaction, user_id, code);
        sqlx::query!("INSERT INTO recovery_codes (user_id, code_digest) VALUES (?, ?)", user_id, code_digest)
            .execute(transaction.connection())
            .await?;
    }
    Ok(codes)
}

pub async fn delete_recovery_codes(transaction: &mut WriteTransaction, user_id: Id) -> ApiResult<()> {
    sqlx::query!("DELETE FROM recovery_codes WHERE user_id = ?", user_id).execute(transaction.connection()).await?;
    security::publish_status(transaction, user_id);
    Ok(())
}

/// Whether `code` is an unused code of the user. A match uses it up and tells the user by mail.
pub async fn consume_recovery_code(transaction: &mut WriteTransaction, user_id: Id, code: &str) -> ApiResult<bool> {
    let code_digest = compute_code_digest(transaction, user_id, code);
    let result = sqlx::query!("DELETE FROM recovery_codes WHERE user_id = ? AND code_digest = ?", user_id, code_digest)
        .execute(transaction.connection())
        .await?;
    if result.rows_affected() == 0 {
        return Ok(false);
    }
    security::publish_status(transaction, user_id);
    mail::enqueue_template(transaction, user_id, "recovery_code_used", &Vec::new()).await?;
    Ok(true)
}

fn generate_group() -> String {
    (0..GROUP_LENGTH).map(|_| char::from(ALPHABET[rand::random_range(0..ALPHABET.len())])).collect()
}

fn compute_code_digest(transaction: &WriteTransaction, user_id: Id, code: &str) -> Vec<u8> {
    compute_digest(&transaction.state.config, "recovery code", &format!("{user_id}:{}", normalize_code(code)))
}
