//! The append-only log of what staff do.

use serde::Serialize;

use crate::{error::ApiResult, id::Id, transaction::WriteTransaction};

/// Records `action` (such as `kyc.approve`) on `target` (such as `user:42`), in the transaction that performs it.
/// Pass `&()` for a state that does not exist.
pub async fn record(
    transaction: &mut WriteTransaction,
    staff_id: Id,
    action: &str,
    target: &str,
    before: &impl Serialize,
    after: &impl Serialize,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO staff_log (staff_id, action, target, before_json, after_json, created_at)
         VALUES (?, ?, ?, ?, ?, ?)",
        staff_id,
        action,
        target,
        serde_json::to_string(before)?,
        serde_json::to_string(after)?,
        transaction.now
    )
    .execute(transaction.connection())
    .await?;
    Ok(())
}
