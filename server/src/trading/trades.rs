//! Trades: public as a market's tape, private as an order's fills.

use serde::Serialize;
use utoipa::ToSchema;

use super::market::Market;
use crate::{
    error::ApiResult,
    http::{Page, PageQuery},
    id::Id,
    markets::Asset,
    money::{Amount, DecimalString},
    orders::Side,
    state::AppState,
    time::Timestamp,
    transaction::WriteTransaction,
};

pub struct NewTrade {
    pub price: DecimalString,
    pub quantity: Amount,
    /// In USD.
    pub value: Amount,
    pub taker_side: Side,
    pub maker_order_id: Id,
    pub taker_order_id: Id,
    pub maker_fee: Amount,
    pub taker_fee: Amount,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct Trade {
    pub id: Id,
    pub symbol: String,
    pub price: DecimalString,
    pub qty: DecimalString,
    /// The taker's side.
    pub side: Side,
    pub ts: Timestamp,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Fill {
    /// The id of the public trade.
    pub id: Id,
    pub price: DecimalString,
    pub qty: DecimalString,
    /// In USD.
    pub fee: DecimalString,
    pub is_maker: bool,
    pub ts: Timestamp,
}

pub async fn insert_trades(
    transaction: &mut WriteTransaction,
    market: &Market,
    trades: &[NewTrade],
) -> ApiResult<Vec<Trade>> {
    if trades.is_empty() {
        return Ok(Vec::new());
    }
    let rows: Vec<_> = trades
        .iter()
        .map(|NewTrade { price, quantity, value, taker_side, maker_order_id, taker_order_id, maker_fee, taker_fee }| {
            (price, quantity, value, taker_side, maker_order_id.0, taker_order_id.0, maker_fee, taker_fee)
        })
        .collect();
    let result = sqlx::query!(
        "INSERT INTO trades
             (price, quantity, value, taker_side, maker_order_id, taker_order_id, maker_fee, taker_fee, symbol,
              created_at)
         SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6,
                value ->> 7, ?, ?
         FROM jsonb_each(?)",
        market.symbol,
        transaction.now,
        serde_json::to_string(&rows)?
    )
    .execute(transaction.connection())
    .await?;
    // One statement gives its rows consecutive ids.
    let first_id = result.last_insert_rowid() - trades.len() as i64 + 1;
    let public_trades = trades.iter().zip(first_id..).map(|(trade, id)| Trade {
        id: Id(id),
        symbol: market.symbol.clone(),
        price: trade.price,
        qty: trade.quantity.to_decimal_string(market.scale.decimals),
        side: trade.taker_side,
        ts: transaction.now,
    });
    Ok(public_trades.collect())
}

/// Newest first.
pub async fn list_trades(state: &AppState, asset: &Asset, page: &PageQuery) -> ApiResult<Page<Trade>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!: Id", price AS "price: DecimalString", quantity, taker_side AS "taker_side: Side", created_at
           FROM trades WHERE symbol = ? AND id < ? ORDER BY id DESC LIMIT ?"#,
        asset.symbol,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    let trades = rows.into_iter().map(|row| Trade {
        id: row.id,
        symbol: asset.symbol.clone(),
        price: row.price,
        qty: Amount(row.quantity).to_decimal_string(asset.decimals),
        side: row.taker_side,
        ts: row.created_at.into(),
    });
    Ok(page.build_page(trades.collect(), |trade| trade.id))
}

/// Newest first. `decimals` is the precision of the order's coin.
/// The unary `+` makes SQLite search by order instead of scanning by id.
pub async fn list_fills(state: &AppState, order_id: Id, decimals: u32, page: &PageQuery) -> ApiResult<Page<Fill>> {
    let rows = sqlx::query!(
        r#"SELECT id AS "id!: Id", price AS "price: DecimalString", quantity, maker_order_id, maker_fee, taker_fee,
                  created_at
           FROM trades WHERE (maker_order_id = ?1 OR taker_order_id = ?1) AND +id < ?2 ORDER BY +id DESC LIMIT ?3"#,
        order_id,
        page.get_before_id()?,
        page.get_row_limit()?
    )
    .fetch_all(state.readers())
    .await?;
    let fills = rows.into_iter().map(|row| {
        let is_maker = row.maker_order_id == order_id.0;
        Fill {
            id: row.id,
            price: row.price,
            qty: Amount(row.quantity).to_decimal_string(decimals),
            fee: Amount(if is_maker { row.maker_fee } else { row.taker_fee }).to_usd_string(),
            is_maker,
            ts: row.created_at.into(),
        }
    });
    Ok(page.build_page(fills.collect(), |fill| fill.id))
}
