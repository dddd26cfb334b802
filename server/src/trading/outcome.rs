//! Stores what a batch did to its markets, and publishes it after the commit.

use super::{
    depth::DepthUpdate,
    market::Market,
    storage::{self, StoredOrder},
    trades::{self, Trade},
};
use crate::{
    activity,
    error::ApiResult,
    markets,
    orders::{Order, OrderStatus},
    state::AppState,
    stream::{ServerMessage, Topic},
    transaction::WriteTransaction,
};

pub async fn record_changes(
    transaction: &mut WriteTransaction,
    markets: impl Iterator<Item = Market> + Send,
) -> ApiResult<()> {
    let mut stored_orders = Vec::new();
    let mut activity_events = Vec::new();
    let mut sequences = Vec::new();
    for mut market in markets {
        let changes = std::mem::take(&mut market.changes);
        let mut orders = Vec::with_capacity(changes.orders.len());
        for live_order in changes.orders.into_values() {
            let row = live_order.to_row(&market.symbol, &market.scale)?;
            let order = row.clone().into_order_with_decimals(market.scale.decimals)?;
            // Orders that are placed and cancelled without a fill would bury everything else in Activity.
            if live_order.filled_lots > 0 || live_order.status == OrderStatus::Failed {
                activity_events.push(order.to_activity_event());
            }
            stored_orders.push(StoredOrder { row, live_order });
            orders.push(order);
        }
        if !changes.levels.is_empty() {
            market.sequence += 1;
            sequences.push((market.symbol.clone(), market.sequence));
        }
        let trades = trades::insert_trades(transaction, &market, &changes.trades).await?;
        let depth_update = DepthUpdate::new(&market, &changes.levels, changes.is_reloaded);
        transaction.after_commit(move |state| {
            state.engine.depths.publish_update(&state.hub, depth_update);
            publish_trades(state, &market.symbol, trades);
            publish_orders(state, orders);
            state.engine.markets.lock().insert(market.symbol.clone(), market);
        });
    }
    storage::store_orders(transaction.connection(), &stored_orders).await?;
    storage::store_sequences(transaction.connection(), &sequences).await?;
    activity::record(transaction, &activity_events).await
}

fn publish_trades(state: &AppState, symbol: &str, items: Vec<Trade>) {
    if items.is_empty() {
        return;
    }
    for trade in &items {
        markets::record_trade(state, symbol, trade.price.0, trade.qty.0);
    }
    let symbol = symbol.to_owned();
    state.hub.publish(&Topic::Trades(symbol.clone()), &ServerMessage::Trades { symbol, items });
}

fn publish_orders(state: &AppState, orders: Vec<Order>) {
    for order in orders {
        state.hub.publish(&Topic::Trading(order.user_id), &ServerMessage::Order { order: Box::new(order) });
    }
}
