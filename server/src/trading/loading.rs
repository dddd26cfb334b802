//! Reads open orders and their owners from the database.

use std::collections::BTreeSet;

use futures_util::TryStreamExt;
use rustc_hash::FxHashMap;
use serde::Deserialize;
use sqlx::SqliteConnection;

use super::{live_order::LiveOrder, market::Market, scale::Scale};
use crate::{
    error::ApiResult,
    id::Id,
    ledger::{Account, Hold},
    money::{Amount, DecimalString},
    orders::{OrderStatus, OrderType, Side, TimeInForce},
    time::Timestamp,
    users::{KycStatus, UserStatus},
};

/// What placing an order needs to know about its user.
#[derive(Deserialize)]
pub struct Trader {
    id: i64,
    pub status: UserStatus,
    pub kyc_status: KycStatus,
    pub maker_rate: DecimalString,
    pub taker_rate: DecimalString,
}

pub async fn load_traders(
    connection: &mut SqliteConnection,
    user_ids: &BTreeSet<i64>,
) -> ApiResult<FxHashMap<Id, Trader>> {
    // One JSON value, because SQLx wakes this task once for every row.
    let rows_json = sqlx::query_scalar!(
        r#"SELECT json_group_array(json_array(users.id, status, kyc_status, maker_rate, taker_rate)) AS "rows!: String"
           FROM jsonb_each(?) CROSS JOIN users ON users.id = value CROSS JOIN fee_schedules ON tier = fee_tier"#,
        serde_json::to_string(user_ids)?
    )
    .fetch_one(connection)
    .await?;
    let traders: Vec<Trader> = serde_json::from_str(&rows_json)?;
    Ok(traders.into_iter().map(|trader| (Id(trader.id), trader)).collect())
}

pub async fn get_last_order_id(connection: &mut SqliteConnection) -> ApiResult<Id> {
    let id = sqlx::query_scalar!("SELECT id FROM orders ORDER BY id DESC LIMIT 1").fetch_optional(connection).await?;
    Ok(Id(id.unwrap_or(0)))
}

pub async fn load_markets(connection: &mut SqliteConnection, scales: Vec<(String, Scale)>) -> ApiResult<Vec<Market>> {
    if scales.is_empty() {
        return Ok(Vec::new());
    }
    let rows = sqlx::query!("SELECT symbol, sequence FROM book_sequences").fetch_all(&mut *connection).await?;
    let sequences: FxHashMap<_, _> = rows.into_iter().map(|row| (row.symbol, row.sequence)).collect();
    let markets = load_open_orders(connection, scales).await?.into_iter().map(|(symbol, (scale, orders))| {
        let sequence = sequences.get(&symbol).copied().unwrap_or(0);
        Market::restore(symbol, scale, sequence, orders)
    });
    markets.collect()
}

/// The funds that the open Pro orders lock, for the audit.
pub async fn list_holds(connection: &mut SqliteConnection) -> ApiResult<Vec<Hold>> {
    let assets = sqlx::query!(
        r#"SELECT symbol, tick_size AS "tick_size: DecimalString", lot_size AS "lot_size: DecimalString",
                  decimals AS "decimals: u32"
           FROM assets"#
    )
    .fetch_all(&mut *connection)
    .await?;
    let scales = assets
        .into_iter()
        .map(|asset| Ok((asset.symbol, Scale::new(asset.tick_size.0, asset.lot_size.0, asset.decimals)?)))
        .collect::<ApiResult<_>>()?;
    let mut holds = Vec::new();
    for (symbol, (_, orders)) in load_open_orders(connection, scales).await? {
        holds.extend(orders.iter().map(|order| Hold {
            account: Account::locked(order.user_id),
            symbol: order.get_funding_symbol(&symbol).to_owned(),
            amount: order.locked,
        }));
    }
    Ok(holds)
}

async fn load_open_orders(
    connection: &mut SqliteConnection,
    scales: Vec<(String, Scale)>,
) -> ApiResult<FxHashMap<String, (Scale, Vec<LiveOrder>)>> {
    let mut markets: FxHashMap<_, _> = scales.into_iter().map(|(symbol, scale)| (symbol, (scale, vec![]))).collect();
    // The subquery collects the ids from the index, so that the table is then read in its stored order.
    let mut rows = sqlx::query!(
        r#"SELECT id, user_id, symbol, side AS "side: Side", time_in_force AS "time_in_force!: TimeInForce",
                  limit_price AS "limit_price!: DecimalString", stop_price AS "stop_price: DecimalString",
                  quantity, filled_quantity, filled_value, fee, maker_rate AS "maker_rate!: DecimalString",
                  taker_rate AS "taker_rate!: DecimalString", priority, created_at, triggered_at
           FROM orders
           WHERE source = 'pro' AND id IN (
               SELECT id FROM orders
               WHERE status IN ('open', 'partially_filled') AND symbol IN (SELECT value FROM jsonb_each(?))
           )"#,
        serde_json::to_string(&markets.keys().collect::<Vec<_>>())?
    )
    .fetch(connection);
    while let Some(row) = rows.try_next().await? {
        let Some((scale, orders)) = markets.get_mut(&row.symbol) else { continue };
        let mut order = LiveOrder {
            id: Id(row.id),
            user_id: Id(row.user_id),
            side: row.side,
            order_type: if row.stop_price.is_some() { OrderType::StopLimit } else { OrderType::Limit },
            time_in_force: row.time_in_force,
            status: if row.filled_quantity > 0 { OrderStatus::PartiallyFilled } else { OrderStatus::Open },
            cancel_reason: None,
            limit_price: scale.parse_price("limit_price", row.limit_price)?,
            stop_price: row.stop_price.map(|price| scale.parse_price("stop_price", price)).transpose()?,
            lots: scale.to_lots(Amount(row.quantity))?,
            filled_lots: scale.to_lots(Amount(row.filled_quantity))?,
            filled_value: Amount(row.filled_value),
            fee: Amount(row.fee),
            maker_rate: row.maker_rate.0,
            taker_rate: row.taker_rate.0,
            locked: Amount::ZERO,
            priority: row.priority,
            created_at: Timestamp(row.created_at),
            triggered_at: row.triggered_at.map(Timestamp),
        };
        order.locked = order.compute_hold(scale)?;
        orders.push(order);
    }
    Ok(markets)
}
