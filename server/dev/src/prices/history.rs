//! Invents the candles of the time when the server was not running: a year at first, later the gap since it stopped.

use std::fmt::Write;

use chrono::TimeDelta;
use rand::{RngExt, SeedableRng, rngs::SmallRng};
use sterna_server::{
    markets::{Asset, CandleInterval, ChartRange},
    state::AppState,
    time::Timestamp,
};

use super::model::{MS_PER_DAY, PriceModel, convert_to_float, draw_shock, get_current_price};

const ONE_MINUTE_HISTORY: TimeDelta = TimeDelta::minutes(90);
/// The largest coin's traded value. It falls with rank.
const TOP_DAILY_VOLUME_USD: f64 = 2_000_000.0;

/// One step of the walk. Steps get shorter towards now, so that each chart has just the detail that it shows.
struct Step {
    start: Timestamp,
    days: f64,
    interval: CandleInterval,
    market_shock: f64,
}

#[derive(Clone, Copy)]
struct SimulatedCandle {
    open_time: Timestamp,
    open: f64,
    high: f64,
    low: f64,
    close: f64,
    volume: f64,
}

/// Writes candles from `gap_start`, or from a year ago, that end at each coin's current price.
pub async fn fill_history(state: &AppState, gap_start: Option<Timestamp>) -> anyhow::Result<()> {
    let mut transaction = state.begin_write().await?;
    let now = transaction.now;
    let year_start = ChartRange::Year.get_start(now);
    let start = gap_start.map_or(year_start, |time| time.max(year_start));
    if now - start < CandleInterval::OneMinute.get_duration() {
        return Ok(());
    }

    let mut random = SmallRng::seed_from_u64(now.0 as u64);
    let steps = list_steps(start, now, &mut random);
    for asset in state.catalog.list_assets() {
        let steps = &steps[steps.partition_point(|step| step.start < asset.listed_at)..];
        let end_price = convert_to_float(get_current_price(state, &asset));
        let candles = simulate_steps(&asset, steps, end_price, gap_start.is_some(), &mut random);
        // A conflict is the candle that was open when the server stopped.
        sqlx::query(
            "INSERT INTO candles (symbol, interval, open_time, open, high, low, close, volume)
             SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, value ->> 6
             FROM jsonb_each(?) WHERE TRUE
             ON CONFLICT DO UPDATE SET close = excluded.close,
                 high = iif(excluded.high + 0 > high + 0, excluded.high, high),
                 low = iif(excluded.low + 0 < low + 0, excluded.low, low)",
        )
        .bind(&asset.symbol)
        .bind(serialize_rows(&asset, steps, &candles)?)
        .execute(transaction.connection())
        .await?;
    }
    Ok(transaction.commit().await?)
}

fn list_steps(start: Timestamp, now: Timestamp, random: &mut SmallRng) -> Vec<Step> {
    let segment_ends = [
        (CandleInterval::OneDay, ChartRange::Month.get_start(now)),
        (CandleInterval::FourHours, ChartRange::Week.get_start(now)),
        (CandleInterval::OneHour, ChartRange::Day.get_start(now)),
        (CandleInterval::FifteenMinutes, now - ONE_MINUTE_HISTORY),
        (CandleInterval::OneMinute, now + CandleInterval::OneMinute.get_duration()),
    ];
    let mut steps = Vec::new();
    let mut time = start;
    for (interval, segment_end) in segment_ends {
        while time < interval.get_open_time(segment_end) {
            let next_time = interval.get_open_time(time) + interval.get_duration();
            let days = (next_time.0 - time.0) as f64 / MS_PER_DAY;
            steps.push(Step { start: time, days, interval, market_shock: draw_shock(random) });
            time = next_time;
        }
    }
    steps
}

/// One candle per step. The walk ends at `end_price`, and also starts there when it fills a gap.
fn simulate_steps(
    asset: &Asset,
    steps: &[Step],
    end_price: f64,
    is_gap: bool,
    random: &mut SmallRng,
) -> Vec<SimulatedCandle> {
    let model = PriceModel::for_asset(asset);
    let mut distances = Vec::with_capacity(steps.len());
    let mut distance = 0.0;
    for step in steps {
        distance = model.advance(distance, step.days, step.market_shock, random);
        distances.push(distance);
    }

    let total_days: f64 = steps.iter().map(|step| step.days).sum();
    let compute_offset = |days: f64| if is_gap { distance * days / total_days } else { distance };
    let daily_volume = TOP_DAILY_VOLUME_USD / asset.rank.max(1) as f64 / end_price;
    let mut elapsed_days = 0.0;
    let mut open = end_price * (-compute_offset(0.0)).exp();
    let mut candles = Vec::with_capacity(steps.len());
    for (step, step_distance) in steps.iter().zip(distances) {
        elapsed_days += step.days;
        let close = end_price * (step_distance - compute_offset(elapsed_days)).exp();
        let max_wick = model.daily_volatility * step.days.sqrt() * 0.6;
        let high = open.max(close) * (1.0 + max_wick * random.random::<f64>());
        let low = open.min(close) * (1.0 - max_wick * random.random::<f64>());
        let volume = daily_volume * step.days * (high / low - 1.0) / (2.0 * max_wick);
        candles.push(SimulatedCandle { open_time: step.start, open, high, low, close, volume });
        open = close;
    }
    candles
}

/// Merges the candles of the steps that are no longer than `interval` into candles of that interval.
fn merge_candles(interval: CandleInterval, steps: &[Step], candles: &[SimulatedCandle]) -> Vec<SimulatedCandle> {
    let first_index = steps.partition_point(|step| step.interval.get_duration() > interval.get_duration());
    let mut merged: Vec<SimulatedCandle> = Vec::new();
    for candle in &candles[first_index..] {
        let open_time = interval.get_open_time(candle.open_time);
        match merged.last_mut() {
            Some(last) if last.open_time == open_time => {
                last.high = last.high.max(candle.high);
                last.low = last.low.min(candle.low);
                last.close = candle.close;
                last.volume += candle.volume;
            }
            _ => merged.push(SimulatedCandle { open_time, ..*candle }),
        }
    }
    merged
}

/// Formats the JSON rows directly: in a debug build, `Decimal` and serde take seconds over a year of every coin.
fn serialize_rows(asset: &Asset, steps: &[Step], candles: &[SimulatedCandle]) -> anyhow::Result<String> {
    let places = asset.tick_size.normalize().scale() as usize;
    let lot_places = asset.lot_size.normalize().scale() as usize;
    let mut rows = String::new();
    for interval in CandleInterval::ALL {
        let name = serde_json::to_string(&interval)?;
        for SimulatedCandle { open_time, open, high, low, close, volume } in merge_candles(interval, steps, candles) {
            let time = open_time.0;
            write!(rows, r#"[{name},{time},"{open:.places$}","{high:.places$}","{low:.places$}","#)?;
            write!(rows, r#""{close:.places$}","{volume:.lot_places$}"],"#)?;
        }
    }
    Ok(format!("[{}]", rows.trim_end_matches(',')))
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    const NOW: Timestamp = Timestamp(1_800_000_123_456);

    fn simulate_since(start: Timestamp, is_gap: bool) -> (Vec<Step>, Vec<SimulatedCandle>) {
        let asset = Asset {
            symbol: "BTC".to_owned(),
            name: "Bitcoin".to_owned(),
            decimals: 8,
            tick_size: dec!(0.01),
            lot_size: dec!(0.000001),
            color: "#F7931A".to_owned(),
            rank: 1,
            tradable: true,
            listed_at: start,
            networks: Vec::new(),
        };
        let mut random = SmallRng::seed_from_u64(1);
        let steps = list_steps(start, NOW, &mut random);
        let candles = simulate_steps(&asset, &steps, 50_000.0, is_gap, &mut random);
        (steps, candles)
    }

    #[test]
    fn first_history_has_a_candle_for_every_point_of_every_chart() {
        let (steps, candles) = simulate_since(ChartRange::Year.get_start(NOW), false);

        for range in ChartRange::ALL {
            let merged = merge_candles(range.get_interval(), &steps, &candles);
            let open_times: Vec<_> = merged.iter().map(|candle| candle.open_time).collect();
            assert!(open_times.ends_with(&range.list_open_times(NOW)), "{range:?} has a missing candle");
        }
    }

    #[test]
    fn gap_starts_and_ends_at_the_current_price() {
        let (_, candles) = simulate_since(NOW - TimeDelta::days(3), true);

        assert_eq!([candles[0].open, candles.last().unwrap().close].map(f64::round), [50_000.0; 2]);
    }
}
