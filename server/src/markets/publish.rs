//! The only ways in which prices, FX rates and traded volume enter the board.

use rust_decimal::{Decimal, dec};

use super::prices::LastPrice;
use crate::{
    alerts,
    error::{ApiError, ApiResult},
    money::{DecimalString, USD},
    state::AppState,
    stream::{ServerMessage, Topic},
    trading,
    users::DISPLAY_FIATS,
};

pub const MAX_PRICE: Decimal = dec!(1_000_000_000);
const MAX_PRICE_DECIMALS: u32 = 18;

/// Publishes reference prices, given as symbol and USD price. One invalid entry refuses them all.
pub async fn publish_prices(state: &AppState, prices: Vec<(String, Decimal)>) -> ApiResult<()> {
    publish_feed_update(state, prices, Vec::new()).await
}

/// Publishes `prices` and `fx_rates`, the latter as currency and units per USD. One invalid entry refuses them all.
pub async fn publish_feed_update(
    state: &AppState,
    prices: Vec<(String, Decimal)>,
    fx_rates: Vec<(String, Decimal)>,
) -> ApiResult<()> {
    let fx_rates =
        fx_rates.iter().map(|(currency, rate)| parse_fx_rate(currency, *rate)).collect::<ApiResult<Vec<_>>>()?;
    let prices = parse_prices(state, prices)?;
    state.prices.fx_rates.write().extend(fx_rates);
    if prices.is_empty() {
        return Ok(());
    }
    let _guard = state.prices.publication_lock.lock().await;
    state.hub.publish(&Topic::Prices, &record_prices(state, &prices));
    run_price_triggers(state, &prices).await
}

/// Everything that a price change sets off. It sees each tick once, in order, when the board already holds it.
async fn run_price_triggers(state: &AppState, prices: &[(String, Decimal)]) -> ApiResult<()> {
    let stop_order_result = trading::trigger_stop_orders(state, prices).await;
    stop_order_result.and(alerts::fire_crossed_alerts(state, prices).await)
}

/// Adds a committed trade's `quantity`, in whole coins, to the current candles. It does not touch the database.
pub fn record_trade(state: &AppState, symbol: &str, price: Decimal, quantity: Decimal) {
    let mut markets = state.prices.markets.write();
    let market = markets.entry(symbol.to_owned()).or_default();
    let candle_price = market.last_price.map_or(price.into(), |last| last.price);
    market.candles.record_volume(candle_price, quantity, state.now());
}

fn record_prices(state: &AppState, prices: &[(String, Decimal)]) -> ServerMessage {
    let now = state.now();
    let mut markets = state.prices.markets.write();
    let mut items = Vec::with_capacity(prices.len());
    for (symbol, price) in prices {
        let price = DecimalString(*price);
        let market = markets.entry(symbol.clone()).or_default();
        market.last_price = Some(LastPrice { price, published_at: now });
        market.candles.record_price(price, now);
        items.push((symbol.clone(), price, market.compute_day_change(price, now)));
    }
    ServerMessage::Prices { ts: now, items }
}

fn parse_prices(state: &AppState, prices: Vec<(String, Decimal)>) -> ApiResult<Vec<(String, Decimal)>> {
    let parse_entry = |(symbol, price): (String, Decimal)| {
        let symbol = state.catalog.get_asset(&symbol)?.symbol.clone();
        check_price(&symbol, price)?;
        Ok((symbol, price))
    };
    prices.into_iter().map(parse_entry).collect()
}

fn parse_fx_rate(currency: &str, rate: Decimal) -> ApiResult<(String, DecimalString)> {
    let code = currency.trim().to_ascii_uppercase();
    if code == USD || !DISPLAY_FIATS.contains(&code.as_str()) {
        let detail = format!("fxRates currency {currency:?} must be one of {DISPLAY_FIATS:?} other than USD");
        return Err(ApiError::unprocessable("unknown_fiat", detail));
    }
    check_price(&code, rate)?;
    Ok((code, rate.into()))
}

pub fn check_price(symbol: &str, price: Decimal) -> ApiResult<()> {
    if price > Decimal::ZERO && price <= MAX_PRICE && price.normalize().scale() <= MAX_PRICE_DECIMALS {
        return Ok(());
    }
    let detail = format!(
        "{symbol} must be above 0 and at most {MAX_PRICE}, with up to {MAX_PRICE_DECIMALS} decimal places, got {price}"
    );
    Err(ApiError::unprocessable("price_invalid", detail).with_argument("symbol", symbol))
}
