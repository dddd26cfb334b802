//! Cancels one order, a user's orders or a market's orders. Each releases the locked funds.

use super::{
    batch::Batch,
    engine::{Command, submit_command},
};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    orders::{CancelReason, Order, OrderSource, OrderStatus, get_order_row},
    state::AppState,
    transaction::WriteTransaction,
};

/// Cancels one of the user's orders. Cancelling it again returns the same order.
pub async fn cancel_order(state: &AppState, user_id: Id, order_id: Id) -> ApiResult<Order> {
    let mut row = get_order_row(state.readers(), user_id, order_id).await?;
    if row.source == OrderSource::Pro && matches!(row.status, OrderStatus::Open | OrderStatus::PartiallyFilled) {
        submit_command(state, Command::Cancel { symbol: row.symbol, order_id }).await?;
        row = get_order_row(state.readers(), user_id, order_id).await?;
    }
    if row.status != OrderStatus::Cancelled {
        let detail = format!("order {order_id} has source {} and status {:?}", row.source, row.status);
        return Err(ApiError::conflict("order_not_cancellable", detail));
    }
    row.into_order(&state.catalog)
}

/// Cancels the user's open Pro orders in the market of `symbol`, or in every market, and counts them.
pub async fn cancel_user_orders(
    transaction: &mut WriteTransaction,
    user_id: Id,
    symbol: Option<&str>,
    reason: CancelReason,
) -> ApiResult<usize> {
    let orders = sqlx::query!(
        r#"SELECT id AS "id!: Id", symbol FROM orders INDEXED BY open_orders_by_user
           WHERE user_id = ?1 AND status IN ('open', 'partially_filled') AND (?2 IS NULL OR symbol = ?2)
               AND source = 'pro'"#,
        user_id,
        symbol
    )
    .fetch_all(transaction.connection())
    .await?;
    let symbols = orders.iter().map(|order| order.symbol.clone()).collect();
    let mut batch = Batch::begin(transaction, symbols).await?;
    for order in &orders {
        batch.cancel_order(&order.symbol, order.id, reason)?;
    }
    batch.finish(transaction).await?;
    Ok(orders.len())
}

/// Cancels every open order of a market. Call it in the transaction that halts the market or changes its tick or lot
/// size. `symbol` must be canonical.
pub async fn cancel_market_orders(transaction: &mut WriteTransaction, symbol: &str) -> ApiResult<()> {
    let mut batch = Batch::begin(transaction, [symbol.to_owned()].into()).await?;
    batch.cancel_all_orders(symbol, CancelReason::TradingHalted)?;
    batch.finish(transaction).await
}
