use actix_web::{
    delete, get,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{
    cancellation,
    depth::BookLevels,
    request::{MARKET_PRICE_BAND, MAX_OPEN_ORDERS, MAX_PRICE_RATIO, MIN_ORDER_VALUE, MIN_PRICE_RATIO},
    trades::{self, Fill, Trade},
};
use crate::{
    api_keys::{ReadAccess, TradeAccess},
    error::{ApiError, ApiResult},
    http::{Json, Page, PageQuery, RateLimit, ServiceConfig},
    id::Id,
    money::DecimalString,
    orders::{CancelReason, Order, get_order_row},
    state::AppState,
};

const DEFAULT_BOOK_DEPTH: usize = 100;
const MAX_BOOK_DEPTH: usize = 1000;

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(cancel_order).service(cancel_all_orders).service(list_order_fills);
    routes.service(get_market_rules).service(get_book).service(list_market_trades);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct MarketRules {
    symbol: String,
    /// False while the market is halted.
    tradable: bool,
    /// Every price is a multiple of this, in USD.
    tick_size: DecimalString,
    /// Every quantity is a multiple of this, in the coin.
    lot_size: DecimalString,
    /// The least `qty` times price, in USD.
    min_order_value: DecimalString,
    /// Per user, in this market.
    max_open_orders: u32,
    /// The lowest price of an order, as a multiple of the reference price.
    min_price_ratio: DecimalString,
    max_price_ratio: DecimalString,
    /// How far from `expectedPrice` a market order may fill, as a fraction.
    market_price_band: DecimalString,
}

#[derive(Deserialize, IntoParams)]
struct BookQuery {
    /// Levels per side: 100 by default and 1000 at most.
    depth: Option<usize>,
}

#[derive(Deserialize, IntoParams)]
#[serde(deny_unknown_fields)]
struct CancelAllQuery {
    /// Without it, the orders of every market are cancelled.
    symbol: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct CancelAllResult {
    cancelled_count: usize,
}

/// The limits that an order in this market must meet.
#[utoipa::path(security(()), responses((status = OK, body = MarketRules)))]
#[get("/markets/{symbol}")]
async fn get_market_rules(state: AppState, symbol: Path<String>) -> ApiResult<Json<MarketRules>> {
    let asset = state.catalog.get_asset(&symbol)?;
    Ok(Json(MarketRules {
        symbol: asset.symbol.clone(),
        tradable: asset.tradable,
        tick_size: asset.tick_size.into(),
        lot_size: asset.lot_size.into(),
        min_order_value: MIN_ORDER_VALUE.into(),
        max_open_orders: MAX_OPEN_ORDERS,
        min_price_ratio: MIN_PRICE_RATIO.into(),
        max_price_ratio: MAX_PRICE_RATIO.into(),
        market_price_band: MARKET_PRICE_BAND.into(),
    }))
}

/// A snapshot of the order book. The WebSocket channel `book:SYMBOL` continues it.
#[utoipa::path(security(()), params(BookQuery), responses((status = OK, body = BookLevels)))]
#[get("/markets/{symbol}/book")]
async fn get_book(state: AppState, symbol: Path<String>, query: Query<BookQuery>) -> ApiResult<Json<BookLevels>> {
    let depth = query.depth.unwrap_or(DEFAULT_BOOK_DEPTH);
    if !(1..=MAX_BOOK_DEPTH).contains(&depth) {
        return Err(ApiError::invalid_request(format!("depth must be from 1 to {MAX_BOOK_DEPTH}, got {depth}")));
    }
    Ok(Json(state.engine.depths.get_snapshot(&state.catalog.get_asset(&symbol)?.symbol, depth)))
}

/// The market's trades, newest first.
#[utoipa::path(security(()), params(PageQuery), responses((status = OK, body = Page<Trade>)))]
#[get("/markets/{symbol}/trades")]
async fn list_market_trades(
    state: AppState,
    symbol: Path<String>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Trade>>> {
    let asset = state.catalog.get_asset(&symbol)?;
    Ok(Json(trades::list_trades(&state, &asset, &page).await?))
}

/// The fills of one of the caller's Pro orders, newest first.
#[utoipa::path(params(("id" = String, Path), PageQuery), responses((status = OK, body = Page<Fill>)))]
#[get("/orders/{id}/fills")]
async fn list_order_fills(
    state: AppState,
    caller: ReadAccess,
    id: Path<Id>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Fill>>> {
    let order = get_order_row(state.readers(), caller.user_id, *id).await?;
    Ok(Json(trades::list_fills(&state, order.id, state.catalog.get_decimals(&order.symbol)?, &page).await?))
}

/// Cancels a Pro order and releases its funds. Cancelling it again returns the same order.
#[utoipa::path(params(("id" = String, Path)), responses((status = OK, body = Order)))]
#[delete("/orders/{id}")]
async fn cancel_order(state: AppState, caller: TradeAccess, id: Path<Id>) -> ApiResult<Json<Order>> {
    state.rate_limits.check(RateLimit::OrderPerUser, caller.user_id)?;
    Ok(Json(cancellation::cancel_order(&state, caller.user_id, *id).await?))
}

/// Cancels the caller's open Pro orders.
#[utoipa::path(params(CancelAllQuery), responses((status = OK, body = CancelAllResult)))]
#[delete("/orders")]
async fn cancel_all_orders(
    state: AppState,
    caller: TradeAccess,
    query: Query<CancelAllQuery>,
) -> ApiResult<Json<CancelAllResult>> {
    state.rate_limits.check(RateLimit::CancelAllPerUser, caller.user_id)?;
    let asset = query.symbol.as_deref().map(|symbol| state.catalog.get_asset(symbol)).transpose()?;
    // A task of its own: a disconnecting client would roll the batch back, and its books would have to be read again.
    let task = tokio::spawn(async move {
        let symbol = asset.as_ref().map(|asset| asset.symbol.as_str());
        let mut transaction = state.begin_write().await?;
        let cancelled_count =
            cancellation::cancel_user_orders(&mut transaction, caller.user_id, symbol, CancelReason::Requested).await?;
        transaction.commit().await?;
        Ok(Json(CancelAllResult { cancelled_count }))
    });
    task.await?
}
