use std::slice;

use actix_web::{
    get,
    web::{Path, Query},
};
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::{Candle, CandleInterval, RangeQuery, history::list_candles_before, load_price_histories};
use crate::{
    error::ApiResult,
    http::{Json, Page, PageQuery, ServiceConfig},
    money::DecimalString,
    state::AppState,
    time::Timestamp,
};

/// A sparkline has one price per hour, which is every fourth candle of the 24 h window.
const SPARKLINE_STEP: usize = 4;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct CandleQuery {
    #[param(inline)]
    interval: CandleInterval,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct HistoryPoint {
    pub ts: Timestamp,
    /// In USD.
    pub value: DecimalString,
}

#[derive(Serialize, ToSchema)]
struct PriceLine {
    /// Oldest first. The last point is the latest price.
    points: Vec<HistoryPoint>,
}

#[derive(Serialize, ToSchema)]
struct Sparkline {
    symbol: String,
    /// Hourly over the last 24 hours, oldest first, ending with the latest price.
    prices: Vec<DecimalString>,
}

pub fn configure_routes(routes: &mut ServiceConfig) {
    routes.service(list_candles).service(get_price_line).service(list_sparklines);
}

/// The latest candles, oldest first. `nextCursor` leads to older ones.
#[utoipa::path(params(CandleQuery, PageQuery), responses((status = OK, body = Page<Candle>)), security(()))]
#[get("/markets/{symbol}/candles")]
async fn list_candles(
    state: AppState,
    symbol: Path<String>,
    query: Query<CandleQuery>,
    page: Query<PageQuery>,
) -> ApiResult<Json<Page<Candle>>> {
    let asset = state.catalog.get_asset(&symbol)?;
    let before = Timestamp(page.get_before_id()?.0);
    let candles = list_candles_before(&state, &asset.symbol, query.interval, before, page.get_row_limit()?).await?;
    let mut page = page.build_page(candles, |candle| candle.open_time.0);
    page.items.reverse();
    Ok(Json(page))
}

#[utoipa::path(params(RangeQuery), responses((status = OK, body = PriceLine)), security(()))]
#[get("/markets/{symbol}/history")]
async fn get_price_line(state: AppState, symbol: Path<String>, query: Query<RangeQuery>) -> ApiResult<Json<PriceLine>> {
    let symbol = &state.catalog.get_asset(&symbol)?.symbol;
    let now = state.now();
    let histories = load_price_histories(&state, slice::from_ref(symbol), query.range, now).await?;
    let past_prices = query.range.list_open_times(now).into_iter().map(|ts| (ts, histories[symbol].find_price_at(ts)));
    let points = past_prices
        .chain([(now, state.prices.find_last_price(symbol))])
        .filter_map(|(ts, price)| Some(HistoryPoint { ts, value: price?.into() }))
        .collect();
    Ok(Json(PriceLine { points }))
}

/// A small line for every coin that has a price, by rank.
#[utoipa::path(responses((status = OK, body = Page<Sparkline>)), security(()))]
#[get("/sparklines")]
async fn list_sparklines(state: AppState) -> Json<Page<Sparkline>> {
    let now = state.now();
    let assets = state.catalog.list_assets();
    let markets = state.prices.markets.read();
    let sparklines = assets.iter().filter_map(|asset| {
        let market = markets.get(&asset.symbol)?;
        let mut prices = vec![market.candles.find_day_open(now)?];
        prices.extend(market.candles.list_day_candles(now).step_by(SPARKLINE_STEP).skip(1).map(|candle| candle.open));
        prices.push(market.last_price?.price);
        Some(Sparkline { symbol: asset.symbol.clone(), prices })
    });
    Json(Page::complete(sparklines.collect()))
}
