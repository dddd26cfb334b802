use sqlx::AssertSqlSafe;

use crate::{database::SEARCH_TABLES, error::ApiResult, state::AppState, transaction::WriteTransaction};

const PAGES_PER_TRANSACTION: i64 = 500;

/// Merges the segments that writes have added to the search tables.
pub async fn merge_search_segments(state: AppState) -> ApiResult<()> {
    for table in SEARCH_TABLES {
        while merge_pages(&state, table).await? {}
    }
    Ok(())
}

/// Returns whether `table` had anything to merge.
async fn merge_pages(state: &AppState, table: &str) -> ApiResult<bool> {
    let mut transaction = state.begin_write().await?;
    let previous_change_count = count_changes(&mut transaction).await?;
    let sql = format!("INSERT INTO {table} ({table}, rank) VALUES ('merge', {PAGES_PER_TRANSACTION})");
    sqlx::query(AssertSqlSafe(sql)).execute(transaction.connection()).await?;
    // The command counts as one change by itself.
    let has_merged = count_changes(&mut transaction).await? - previous_change_count > 1;
    transaction.commit().await?;
    Ok(has_merged)
}

async fn count_changes(transaction: &mut WriteTransaction) -> sqlx::Result<i64> {
    sqlx::query_scalar("SELECT total_changes()").fetch_one(transaction.connection()).await
}
