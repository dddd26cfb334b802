use chrono::TimeDelta;

use crate::{error::ApiResult, state::AppState};

const IDEMPOTENCY_KEY_RETENTION: TimeDelta = TimeDelta::days(7);
const QUOTE_RETENTION: TimeDelta = TimeDelta::days(1);
const ROWS_PER_TRANSACTION: u32 = 1000;

/// Deletes old quotes and idempotency keys. Row ids follow time, so only the oldest rows are looked at.
pub async fn prune_expired_rows(state: AppState) -> ApiResult<()> {
    loop {
        let mut transaction = state.begin_write().await?;
        let deleted_keys = sqlx::query!(
            "DELETE FROM idempotency_keys
             WHERE rowid IN (SELECT rowid FROM idempotency_keys ORDER BY rowid LIMIT ?) AND created_at < ?",
            ROWS_PER_TRANSACTION,
            transaction.now - IDEMPOTENCY_KEY_RETENTION
        )
        .execute(transaction.connection())
        .await?;
        let deleted_quotes = sqlx::query!(
            "DELETE FROM quotes WHERE id IN (SELECT id FROM quotes ORDER BY id LIMIT ?) AND expires_at < ?",
            ROWS_PER_TRANSACTION,
            transaction.now - QUOTE_RETENTION
        )
        .execute(transaction.connection())
        .await?;
        transaction.commit().await?;
        if deleted_keys.rows_affected().max(deleted_quotes.rows_affected()) < ROWS_PER_TRANSACTION.into() {
            return Ok(());
        }
    }
}
