//! Writes a batch's orders with one statement.

use sqlx::SqliteConnection;

use super::live_order::LiveOrder;
use crate::{error::ApiResult, money::DecimalString, orders::OrderRow};

pub struct StoredOrder {
    pub row: OrderRow,
    /// Has the columns that only the engine reads.
    pub live_order: LiveOrder,
}

/// Inserts the new orders and updates the others.
pub async fn store_orders(connection: &mut SqliteConnection, orders: &[StoredOrder]) -> ApiResult<()> {
    if orders.is_empty() {
        return Ok(());
    }
    let rows: Vec<_> = orders
        .iter()
        .map(|StoredOrder { row, live_order }| {
            let terms = (
                row.user_id.0,
                &row.symbol,
                row.side,
                row.order_type,
                row.quantity,
                row.limit_price,
                row.stop_price,
                row.time_in_force,
                DecimalString(live_order.maker_rate),
                DecimalString(live_order.taker_rate),
                row.created_at.0,
            );
            let triggered_at = row.triggered_at.map(|time| time.0);
            (
                row.id.0,
                row.status,
                row.filled_quantity,
                row.filled_value,
                row.fee,
                row.failure_reason,
                row.cancel_reason,
                triggered_at,
                live_order.priority,
                terms,
            )
        })
        .collect();
    // `WHERE TRUE` tells SQLite's parser that `ON` starts the upsert.
    sqlx::query!(
        "INSERT INTO orders
             (id, status, filled_quantity, filled_value, fee, failure_reason, cancel_reason, triggered_at, priority,
              user_id, symbol, side, order_type, quantity, limit_price, stop_price, time_in_force, maker_rate,
              taker_rate, created_at, source)
         SELECT value ->> '$[0]', value ->> '$[1]', value ->> '$[2]', value ->> '$[3]', value ->> '$[4]',
                value ->> '$[5]', value ->> '$[6]', value ->> '$[7]', value ->> '$[8]',
                value ->> '$[9][0]', value ->> '$[9][1]', value ->> '$[9][2]', value ->> '$[9][3]',
                value ->> '$[9][4]', value ->> '$[9][5]', value ->> '$[9][6]', value ->> '$[9][7]',
                value ->> '$[9][8]', value ->> '$[9][9]', value ->> '$[9][10]', 'pro'
         FROM jsonb_each(?) WHERE TRUE
         ON CONFLICT (id) DO UPDATE SET status = excluded.status, filled_quantity = excluded.filled_quantity,
             filled_value = excluded.filled_value, fee = excluded.fee, cancel_reason = excluded.cancel_reason,
             triggered_at = excluded.triggered_at, priority = excluded.priority",
        serde_json::to_string(&rows)?
    )
    .execute(connection)
    .await?;
    Ok(())
}

/// `sequences` holds each changed market's symbol and the number of its diff.
pub async fn store_sequences(connection: &mut SqliteConnection, sequences: &[(String, i64)]) -> ApiResult<()> {
    if sequences.is_empty() {
        return Ok(());
    }
    sqlx::query!(
        "REPLACE INTO book_sequences (symbol, sequence) SELECT value ->> 0, value ->> 1 FROM jsonb_each(?)",
        serde_json::to_string(sequences)?
    )
    .execute(connection)
    .await?;
    Ok(())
}
