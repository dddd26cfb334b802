//! The price board: what is known about each coin's price right now.

use std::collections::{BTreeMap, HashMap};

use chrono::TimeDelta;
use parking_lot::RwLock;
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::{Candle, CandleInterval, candle_buffer::CandleBuffer};
use crate::{
    error::{ApiError, ApiResult},
    money::{DecimalString, Rounding, USD},
    time::Timestamp,
};

const MAX_PRICE_AGE: TimeDelta = TimeDelta::seconds(30);
const CHANGE_RATE_DECIMALS: u32 = 4;

#[derive(Debug, Serialize, ToSchema)]
pub struct Price {
    pub symbol: String,
    /// Always `USD`.
    pub quote: &'static str,
    pub price: DecimalString,
    /// A fraction: `0.025` is a rise of 2.5%.
    pub change24h: DecimalString,
    pub high24h: DecimalString,
    pub low24h: DecimalString,
    /// When the price was published.
    pub ts: Timestamp,
}

#[derive(Clone, Copy)]
pub(super) struct LastPrice {
    pub price: DecimalString,
    pub published_at: Timestamp,
}

#[derive(Default)]
pub(super) struct Market {
    pub last_price: Option<LastPrice>,
    pub candles: CandleBuffer,
}

/// The latest reference prices in USD, the recent candles, and the FX rates.
#[derive(Default)]
pub struct PriceBoard {
    pub(super) markets: RwLock<HashMap<String, Market>>,
    /// Units of each display currency per USD.
    pub(super) fx_rates: RwLock<BTreeMap<String, DecimalString>>,
    /// Held for a whole publication, so that clients and price triggers see ticks in one order.
    pub(super) publication_lock: tokio::sync::Mutex<()>,
}

impl PriceBoard {
    /// The latest price of a coin or USD, whatever its age. Use it for display, never to move money.
    pub fn find_last_price(&self, symbol: &str) -> Option<Decimal> {
        if symbol == USD { Some(Decimal::ONE) } else { Some(self.markets.read().get(symbol)?.last_price?.price.0) }
    }

    /// The price of a coin or USD, refused when it is older than 30 seconds.
    /// A price dated further than that in the future predates a backward step of the clock, so its age is unknown.
    pub fn get_fresh_price(&self, symbol: &str, now: Timestamp) -> ApiResult<Decimal> {
        match self.markets.read().get(symbol).and_then(|market| market.last_price) {
            Some(last) if (now - last.published_at).abs() <= MAX_PRICE_AGE => Ok(last.price.0),
            _ if symbol == USD => Ok(Decimal::ONE),
            _ => Err(ApiError::conflict("price_stale", format!("symbol {symbol} has no price from the last 30 s"))),
        }
    }

    /// A coin's latest price with its 24 h statistics.
    pub fn find_price(&self, symbol: &str, now: Timestamp) -> Option<Price> {
        let markets = self.markets.read();
        let market = markets.get(symbol)?;
        let LastPrice { price, published_at } = market.last_price?;
        let (low24h, high24h) = (market.candles.list_day_candles(now))
            .fold((price, price), |(low, high), candle| (low.min(candle.low), high.max(candle.high)));
        let change24h = market.compute_day_change(price, now);
        Some(Price { symbol: symbol.to_owned(), quote: USD, price, change24h, high24h, low24h, ts: published_at })
    }

    /// Units of each display currency per USD, USD included.
    pub fn get_fx_rates(&self) -> BTreeMap<String, DecimalString> {
        let mut rates = self.fx_rates.read().clone();
        rates.insert(USD.to_owned(), Decimal::ONE.into());
        rates
    }

    pub(super) fn list_buffered_candles(&self, symbol: &str, interval: CandleInterval) -> Vec<Candle> {
        let markets = self.markets.read();
        markets.get(symbol).map(|market| market.candles.list_candles(interval).copied().collect()).unwrap_or_default()
    }
}

impl Market {
    pub fn compute_day_change(&self, price: DecimalString, now: Timestamp) -> DecimalString {
        let day_open = self.candles.find_day_open(now).unwrap_or(price);
        compute_change_rate(price.0 - day_open.0, day_open.0)
    }
}

/// `change` as a fraction of `base`, or zero when `base` is zero.
pub fn compute_change_rate(change: Decimal, base: Decimal) -> DecimalString {
    Rounding::HalfUp.apply(change.checked_div(base).unwrap_or_default(), CHANGE_RATE_DECIMALS).into()
}
