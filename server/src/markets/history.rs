//! Past prices: stored candles, with the unsaved ones laid over them.

use std::collections::{BTreeMap, HashMap};

use rust_decimal::Decimal;

use super::{Candle, CandleInterval, ChartRange, storage::load_candles};
use crate::{error::ApiResult, money::DecimalString, state::AppState, time::Timestamp};

/// One coin's candles of one interval, by open time.
#[derive(Default)]
pub struct PriceHistory(BTreeMap<Timestamp, Candle>);

impl PriceHistory {
    /// `buffered` must be read before `stored`: a save between the two reads then loses no candle.
    fn merge(buffered: Vec<Candle>, stored: Vec<Candle>) -> Self {
        Self(stored.into_iter().chain(buffered).map(|candle| (candle.open_time, candle)).collect())
    }

    /// The last known price at the start of a period. `None` before the coin's first candle.
    pub fn find_price_at(&self, open_time: Timestamp) -> Option<Decimal> {
        match self.0.range(..open_time).next_back() {
            Some((_, candle)) => Some(candle.close.0),
            None => self.0.get(&open_time).map(|candle| candle.open.0),
        }
    }

    pub fn find_first_price(&self) -> Option<Decimal> {
        self.0.values().next().map(|candle| candle.open.0)
    }
}

/// The history of each of `symbols` over `range`.
pub async fn load_price_histories(
    state: &AppState,
    symbols: &[String],
    range: ChartRange,
    now: Timestamp,
) -> ApiResult<HashMap<String, PriceHistory>> {
    let interval = range.get_interval();
    let buffered: Vec<_> = symbols.iter().map(|symbol| state.prices.list_buffered_candles(symbol, interval)).collect();
    let mut stored = load_candles(state, symbols, interval, range.get_start(now)).await?;
    let histories = symbols.iter().zip(buffered).map(|(symbol, buffered)| {
        (symbol.clone(), PriceHistory::merge(buffered, stored.remove(symbol).unwrap_or_default()))
    });
    Ok(histories.collect())
}

/// Up to `limit` candles that open before `before`, newest first.
pub(super) async fn list_candles_before(
    state: &AppState,
    symbol: &str,
    interval: CandleInterval,
    before: Timestamp,
    limit: i64,
) -> ApiResult<Vec<Candle>> {
    let buffered = state.prices.list_buffered_candles(symbol, interval);
    let stored = sqlx::query_as!(
        Candle,
        r#"SELECT open_time, open AS "open: DecimalString", high AS "high: DecimalString",
                  low AS "low: DecimalString", close AS "close: DecimalString", volume AS "volume: DecimalString"
           FROM candles WHERE symbol = ? AND interval = ? AND open_time < ? ORDER BY open_time DESC LIMIT ?"#,
        symbol,
        interval,
        before,
        limit
    )
    .fetch_all(state.readers())
    .await?;
    let history = PriceHistory::merge(buffered, stored);
    Ok(history.0.range(..before).rev().take(limit as usize).map(|(_, candle)| *candle).collect())
}

/// The price of a coin or USD at the end of the period that contains `time`: the period is 15 minutes within the
/// last 24 hours and a day before that. It is the latest price while the period lasts, and the first one before any.
pub async fn find_period_close(state: &AppState, symbol: &str, time: Timestamp) -> ApiResult<Option<Decimal>> {
    let recent_candles = state.prices.list_buffered_candles(symbol, ChartRange::Day.get_interval());
    let Some(first_candle) = recent_candles.first() else { return Ok(state.prices.find_last_price(symbol)) };
    if let Some(candle) = recent_candles.iter().rfind(|candle| candle.open_time <= time) {
        return Ok(Some(candle.close.0));
    }
    if time >= ChartRange::Day.get_start(state.now()) {
        return Ok(Some(first_candle.open.0));
    }
    let daily_candles = list_candles_before(state, symbol, CandleInterval::OneDay, Timestamp(time.0 + 1), 1).await?;
    Ok(Some(daily_candles.first().map_or(first_candle.open, |candle| candle.close).0))
}
