//! Ledger entries summed per user, asset and period, so that a chart's cost does not grow with the number of trades.

use std::collections::{HashMap, hash_map::Entry};

use rust_decimal::{Decimal, dec};
use sqlx::SqliteConnection;

use crate::{
    error::ApiResult,
    id::Id,
    markets::{self, CandleInterval, ChartRange},
    money::{Amount, Rounding, multiply},
    state::AppState,
    time::Timestamp,
};

/// The precision of `usd_value`. It is below the ledger's, so that a period's sum does not overflow.
pub(super) const VALUE_DECIMALS: u32 = 4;
/// Only a wrong price gives a larger value. Its overflow would stop [`sum_holding_changes`] for every user.
const MAX_CHANGE_USD: Decimal = dec!(100_000_000_000);
/// Orders wait for each transaction.
const ENTRIES_PER_TRANSACTION: i64 = 5000;
const DELETED_ROWS_PER_TRANSACTION: u32 = 5000;

/// The net change of one user's holding over the period that starts at `open_time`.
pub(super) struct QuantityChange {
    pub user_id: Id,
    pub symbol: String,
    pub open_time: Timestamp,
    pub quantity: Amount,
}

/// A [`QuantityChange`] with its USD value at the time.
pub(super) struct HoldingChange {
    pub user_id: Id,
    pub symbol: String,
    pub open_time: Timestamp,
    pub quantity: Amount,
    pub usd_value: Amount,
}

/// Adds the ledger entries after the cursor to `holding_changes`.
pub async fn sum_holding_changes(state: AppState) -> ApiResult<()> {
    let cursor = sqlx::query!(
        r#"SELECT last_entry_id, (SELECT coalesce(max(id), 0) FROM ledger_entries) AS "newest_entry_id!: i64"
           FROM holding_changes_cursor"#
    )
    .fetch_one(state.readers())
    .await?;
    for after_id in (cursor.last_entry_id..cursor.newest_entry_id).step_by(ENTRIES_PER_TRANSACTION as usize) {
        let last_id = cursor.newest_entry_id.min(after_id + ENTRIES_PER_TRANSACTION);
        let changes = add_usd_values(&state, sum_entries(&state, after_id, last_id).await?).await?;
        store_changes(&state, &changes, after_id, last_id).await?;
    }
    Ok(())
}

/// Deletes the changes that no chart reaches any more.
pub async fn prune_holding_changes(state: AppState) -> ApiResult<()> {
    for range in ChartRange::ALL {
        while delete_expired_changes(&state, range).await? == u64::from(DELETED_ROWS_PER_TRANSACTION) {}
    }
    Ok(())
}

/// Returns the number of deleted rows.
async fn delete_expired_changes(state: &AppState, range: ChartRange) -> ApiResult<u64> {
    let mut transaction = state.begin_write().await?;
    let result = sqlx::query!(
        "DELETE FROM holding_changes WHERE (interval, open_time, user_id, symbol) IN (
             SELECT interval, open_time, user_id, symbol FROM holding_changes WHERE interval = ? AND open_time < ? LIMIT ?
         )",
        range.get_interval(),
        range.get_start(transaction.now),
        DELETED_ROWS_PER_TRANSACTION
    )
    .execute(transaction.connection())
    .await?;
    transaction.commit().await?;
    Ok(result.rows_affected())
}

/// The user's summed changes over `range`.
pub(super) async fn load_summed_changes(
    connection: &mut SqliteConnection,
    user_id: Id,
    range: ChartRange,
    now: Timestamp,
) -> ApiResult<Vec<HoldingChange>> {
    let open_times: Vec<i64> = range.list_open_times(now).iter().map(|time| time.0).collect();
    let query = sqlx::query_as!(
        HoldingChange,
        "SELECT user_id, symbol, open_time, quantity, usd_value FROM holding_changes
         WHERE interval = ? AND open_time IN (SELECT value FROM json_each(?)) AND user_id = ?",
        range.get_interval(),
        serde_json::to_string(&open_times)?,
        user_id
    );
    Ok(query.fetch_all(connection).await?)
}

/// The user's changes that [`sum_holding_changes`] has not reached yet.
pub(super) async fn load_recent_changes(
    connection: &mut SqliteConnection,
    user_id: Id,
) -> ApiResult<Vec<QuantityChange>> {
    let query = sqlx::query_as!(
        QuantityChange,
        r#"WITH first_entry AS (
               SELECT id, created_at FROM ledger_entries
               WHERE id > (SELECT last_entry_id FROM holding_changes_cursor) ORDER BY id LIMIT 1
           )
           SELECT user_id AS "user_id!: Id", symbol AS "symbol!", created_at / ?2 * ?2 AS "open_time!: Timestamp",
                  sum(quantity) AS "quantity!: Amount"
           FROM (
               SELECT to_owner AS user_id, symbol, created_at, amount AS quantity FROM ledger_entries
               WHERE to_owner = ?1 AND from_owner != to_owner
                   AND created_at >= (SELECT created_at FROM first_entry) AND +id >= (SELECT id FROM first_entry)
               UNION ALL
               SELECT from_owner, symbol, created_at, -amount FROM ledger_entries
               WHERE from_owner = ?1 AND from_owner != to_owner
                   AND created_at >= (SELECT created_at FROM first_entry) AND +id >= (SELECT id FROM first_entry)
           )
           GROUP BY 2, 3"#,
        user_id,
        get_shortest_period_ms()
    );
    Ok(query.fetch_all(connection).await?)
}

/// Values each change at the price of its time. A coin that has never had a price counts as zero.
pub(super) async fn add_usd_values(state: &AppState, changes: Vec<QuantityChange>) -> ApiResult<Vec<HoldingChange>> {
    let mut prices: HashMap<(String, Timestamp), Decimal> = HashMap::new();
    let day_start = ChartRange::Day.get_start(state.now());
    let mut valued_changes = Vec::with_capacity(changes.len());
    for QuantityChange { user_id, symbol, open_time, quantity } in changes {
        // Older changes are priced by the day, so that a long backlog needs few lookups.
        let period = if open_time < day_start { CandleInterval::OneDay.get_open_time(open_time) } else { open_time };
        let price = match prices.entry((symbol.clone(), period)) {
            Entry::Occupied(entry) => *entry.get(),
            Entry::Vacant(entry) => {
                *entry.insert(markets::find_period_close(state, &symbol, period).await?.unwrap_or_default())
            }
        };
        let value = multiply(quantity.to_decimal(state.catalog.get_decimals(&symbol)?), price)?;
        let usd_value =
            Amount::from_decimal(value.clamp(-MAX_CHANGE_USD, MAX_CHANGE_USD), VALUE_DECIMALS, Rounding::HalfUp)?;
        valued_changes.push(HoldingChange { user_id, symbol, open_time, quantity, usd_value });
    }
    Ok(valued_changes)
}

async fn sum_entries(state: &AppState, after_id: i64, last_id: i64) -> ApiResult<Vec<QuantityChange>> {
    let query = sqlx::query_as!(
        QuantityChange,
        r#"SELECT user_id AS "user_id!: Id", symbol AS "symbol!", created_at / ?3 * ?3 AS "open_time!: Timestamp",
                  sum(quantity) AS "quantity!: Amount"
           FROM (
               SELECT to_owner AS user_id, symbol, created_at, amount AS quantity FROM ledger_entries NOT INDEXED
               WHERE id > ?1 AND id <= ?2 AND from_owner != to_owner AND to_owner > 0
               UNION ALL
               SELECT from_owner, symbol, created_at, -amount FROM ledger_entries NOT INDEXED
               WHERE id > ?1 AND id <= ?2 AND from_owner != to_owner AND from_owner > 0
           )
           GROUP BY 1, 2, 3"#,
        after_id,
        last_id,
        get_shortest_period_ms()
    );
    Ok(query.fetch_all(state.readers()).await?)
}

/// Stores the changes of the entries in `after_id + 1..=last_id`, unless the cursor has already left `after_id`.
async fn store_changes(state: &AppState, changes: &[HoldingChange], after_id: i64, last_id: i64) -> ApiResult<()> {
    let mut rows = Vec::new();
    for range in ChartRange::ALL {
        let (interval, start) = (range.get_interval(), range.get_start(state.now()));
        let changes_in_range = changes.iter().filter(|change| change.open_time >= start);
        rows.extend(changes_in_range.map(|HoldingChange { user_id, symbol, open_time, quantity, usd_value }| {
            (interval, interval.get_open_time(*open_time).0, user_id.0, symbol, quantity, usd_value)
        }));
    }
    let rows = serde_json::to_string(&rows)?;

    let mut transaction = state.begin_write().await?;
    let cursor_update =
        sqlx::query!("UPDATE holding_changes_cursor SET last_entry_id = ? WHERE last_entry_id = ?", last_id, after_id)
            .execute(transaction.connection())
            .await?;
    if cursor_update.rows_affected() == 0 {
        return Ok(());
    }
    sqlx::query!(
        "INSERT INTO holding_changes (interval, open_time, user_id, symbol, quantity, usd_value)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
         FROM jsonb_each(?) WHERE TRUE
         ON CONFLICT DO UPDATE SET quantity = quantity + excluded.quantity, usd_value = usd_value + excluded.usd_value",
        rows
    )
    .execute(transaction.connection())
    .await?;
    transaction.commit().await
}

fn get_shortest_period_ms() -> i64 {
    ChartRange::Day.get_interval().get_duration().num_milliseconds()
}
