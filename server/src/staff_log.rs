//! The append-only log of what staff do.

use serde::Serialize;

use crate::{error::ApiResult, id::Id, state::AppState, transaction::WriteTransaction};

const MERGED_PAGES_PER_TRANSACTION: i64 = 500;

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

/// Merges the segments of the log's search index, of which each entry adds one.
pub async fn merge_log_index(state: AppState) -> ApiResult<()> {
    loop {
        let mut transaction = state.begin_write().await?;
        let previous_change_count = count_changes(&mut transaction).await?;
        sqlx::query("INSERT INTO staff_log_search (staff_log_search, rank) VALUES ('merge', ?)")
            .bind(MERGED_PAGES_PER_TRANSACTION)
            .execute(transaction.connection())
            .await?;
        // FTS5 documents a difference below 2 as the sign that nothing was left to merge.
        let is_merged = count_changes(&mut transaction).await? - previous_change_count < 2;
        transaction.commit().await?;
        if is_merged {
            return Ok(());
        }
    }
}

async fn count_changes(transaction: &mut WriteTransaction) -> sqlx::Result<i64> {
    sqlx::query_scalar("SELECT total_changes()").fetch_one(transaction.connection()).await
}
