use std::collections::HashMap;

use chrono::TimeDelta;
use parking_lot::RwLock;
use rust_decimal::Decimal;

use crate::{
    error::{ApiError, ApiResult},
    money::USD,
    state::AppState,
    time::Timestamp,
};

const MAX_PRICE_AGE: TimeDelta = TimeDelta::seconds(30);

/// The latest reference price of each coin, in USD.
#[derive(Default)]
pub struct PriceBoard(RwLock<HashMap<String, (Decimal, Timestamp)>>);

impl PriceBoard {
    /// The latest price of a coin or USD, whatever its age. Use it for display, never to move money.
    pub fn find_last_price(&self, symbol: &str) -> Option<Decimal> {
        if symbol == USD { Some(Decimal::ONE) } else { self.0.read().get(symbol).map(|(price, _)| *price) }
    }

    /// The price of a coin or USD, refused when it is older than 30 seconds.
    pub fn get_fresh_price(&self, symbol: &str, now: Timestamp) -> ApiResult<Decimal> {
        match self.0.read().get(symbol) {
            Some((price, published_at)) if now - *published_at <= MAX_PRICE_AGE => Ok(*price),
            _ if symbol == USD => Ok(Decimal::ONE),
            _ => Err(ApiError::conflict("price_stale", format!("symbol {symbol} has no price from the last 30 s"))),
        }
    }
}

/// Publishes reference prices, given as symbol and USD price.
pub async fn publish_prices(state: &AppState, prices: Vec<(String, Decimal)>) -> ApiResult<()> {
    let now = state.now();
    state.prices.0.write().extend(prices.into_iter().map(|(symbol, price)| (symbol, (price, now))));
    Ok(())
}
