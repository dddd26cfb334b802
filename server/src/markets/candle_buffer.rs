//! Recent candles in memory. Ticks and trades change them here, and a job writes them in one batch.

use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use super::{CandleInterval, ChartRange};
use crate::{money::DecimalString, time::Timestamp};

/// Reference prices over one period, and the quantity traded on the order book.
#[derive(Clone, Copy, Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Candle {
    pub open_time: Timestamp,
    pub open: DecimalString,
    pub high: DecimalString,
    pub low: DecimalString,
    pub close: DecimalString,
    /// In the coin.
    pub volume: DecimalString,
}

struct BufferedCandle {
    candle: Candle,
    is_saved: bool,
}

/// One coin's candles per interval, oldest first: the unsaved ones, the latest one, and those of the 24 h window.
#[derive(Default)]
pub(super) struct CandleBuffer([Vec<BufferedCandle>; CandleInterval::ALL.len()]);

/// The time from which the candles of `interval` are held in memory, along with the last one before it.
pub(super) fn get_buffer_start(interval: CandleInterval, now: Timestamp) -> Timestamp {
    if interval == ChartRange::Day.get_interval() {
        ChartRange::Day.get_start(now)
    } else {
        interval.get_open_time(now)
    }
}

impl CandleBuffer {
    pub fn restore(&mut self, interval: CandleInterval, candles: Vec<Candle>) {
        self.0[interval as usize] =
            candles.into_iter().map(|candle| BufferedCandle { candle, is_saved: true }).collect();
    }

    pub fn record_price(&mut self, price: DecimalString, now: Timestamp) {
        for interval in CandleInterval::ALL {
            let candle = self.open_current_candle(interval, price, now);
            candle.high = candle.high.max(price);
            candle.low = candle.low.min(price);
            candle.close = price;
        }
    }

    /// `price` is used only to open a period that has no candle yet.
    pub fn record_volume(&mut self, price: DecimalString, quantity: Decimal, now: Timestamp) {
        for interval in CandleInterval::ALL {
            let candle = self.open_current_candle(interval, price, now);
            candle.volume.0 = candle.volume.0.saturating_add(quantity);
        }
    }

    pub fn list_candles(&self, interval: CandleInterval) -> impl DoubleEndedIterator<Item = &Candle> {
        self.0[interval as usize].iter().map(|entry| &entry.candle)
    }

    pub fn list_unsaved(&self) -> impl Iterator<Item = (CandleInterval, Candle)> {
        CandleInterval::ALL.into_iter().flat_map(|interval| {
            let unsaved = self.0[interval as usize].iter().filter(|entry| !entry.is_saved);
            unsaved.map(move |entry| (interval, entry.candle))
        })
    }

    /// Marks `candle` as saved unless it has changed since, and frees the older candles that are no longer needed.
    pub fn mark_saved(&mut self, interval: CandleInterval, candle: &Candle, now: Timestamp) {
        let entries = &mut self.0[interval as usize];
        if let Some(entry) = entries.iter_mut().rfind(|entry| entry.candle == *candle) {
            entry.is_saved = true;
        }
        let start = get_buffer_start(interval, now);
        let old_count = entries.iter().take_while(|entry| entry.is_saved && entry.candle.open_time < start).count();
        entries.drain(..old_count.saturating_sub(1));
    }

    /// The price at the start of the 24 h window, or the first price of a coin that is newer than that.
    pub fn find_day_open(&self, now: Timestamp) -> Option<DecimalString> {
        let start = ChartRange::Day.get_start(now);
        let mut candles = self.list_candles(ChartRange::Day.get_interval()).peekable();
        let first_open = candles.peek()?.open;
        Some(candles.take_while(|candle| candle.open_time < start).last().map_or(first_open, |candle| candle.close))
    }

    /// The candles of the 24 h window.
    pub fn list_day_candles(&self, now: Timestamp) -> impl Iterator<Item = &Candle> {
        let start = ChartRange::Day.get_start(now);
        self.list_candles(ChartRange::Day.get_interval()).skip_while(move |candle| candle.open_time < start)
    }

    /// After a backward step of the clock, the latest candle stays the current one.
    fn open_current_candle(&mut self, interval: CandleInterval, price: DecimalString, now: Timestamp) -> &mut Candle {
        let open_time = interval.get_open_time(now);
        let entries = &mut self.0[interval as usize];
        if entries.last().is_none_or(|entry| entry.candle.open_time < open_time) {
            let volume = DecimalString::default();
            let candle = Candle { open_time, open: price, high: price, low: price, close: price, volume };
            entries.push(BufferedCandle { candle, is_saved: false });
        }
        let entry = entries.last_mut().expect("an empty list has just received a candle");
        entry.is_saved = false;
        &mut entry.candle
    }
}

#[cfg(test)]
mod tests {
    use chrono::TimeDelta;

    use super::*;

    const START: Timestamp = Timestamp(20_000 * 86_400_000);

    fn record_price(buffer: &mut CandleBuffer, minute: i64, price: i64) {
        buffer.record_price(Decimal::from(price).into(), START + TimeDelta::minutes(minute));
    }

    fn save_all(buffer: &mut CandleBuffer, minute: i64) {
        for (interval, candle) in buffer.list_unsaved().collect::<Vec<_>>() {
            buffer.mark_saved(interval, &candle, START + TimeDelta::minutes(minute));
        }
    }

    #[test]
    fn candle_that_changes_during_a_save_stays_unsaved() {
        let mut buffer = CandleBuffer::default();
        record_price(&mut buffer, 0, 100);
        let (interval, written_candle) = buffer.list_unsaved().next().unwrap();

        record_price(&mut buffer, 0, 101);
        buffer.mark_saved(interval, &written_candle, START);

        assert_eq!(buffer.list_unsaved().count(), CandleInterval::ALL.len());
    }

    #[test]
    fn saved_candles_are_freed_as_time_passes() {
        let mut buffer = CandleBuffer::default();
        for minute in (0..3 * 24 * 60).step_by(15) {
            record_price(&mut buffer, minute, 100);
            save_all(&mut buffer, minute);
        }

        let counts = CandleInterval::ALL.map(|interval| buffer.list_candles(interval).count());
        assert_eq!(counts, [2, 98, 2, 2, 2]);
    }

    #[test]
    fn backward_clock_step_updates_the_latest_candle() {
        let mut buffer = CandleBuffer::default();
        record_price(&mut buffer, 5, 100);
        record_price(&mut buffer, 4, 90);

        let closes: Vec<_> = buffer.list_candles(CandleInterval::OneMinute).map(|candle| candle.close.0).collect();
        assert_eq!(closes, [Decimal::from(90)]);
    }
}
