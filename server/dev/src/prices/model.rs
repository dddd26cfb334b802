//! The random walk that both the history and the live feed follow.

use std::{collections::HashMap, sync::LazyLock};

use rand::{RngExt, rngs::SmallRng};
use rust_decimal::{Decimal, prelude::ToPrimitive};
use sterna_server::{markets::Asset, state::AppState};

pub const MS_PER_DAY: f64 = 86_400_000.0;

const STARTING_PRICES_CSV: &str = include_str!("../../data/starting_prices.csv");
/// A coin that is less volatile than this is a stablecoin.
const STABLECOIN_VOLATILITY_LIMIT: f64 = 0.001;
/// The weights of the whole market's move and of a coin's own. Their squares sum to one.
const SHOCK_WEIGHTS: (f64, f64) = (0.6, 0.8);

static MODELS: LazyLock<HashMap<&str, PriceModel>> = LazyLock::new(|| {
    let parse_row = |row: Vec<&'static str>| {
        let starting_price = row[1].parse().expect("starting_prices.csv has a decimal price");
        let daily_volatility = row[2].parse().expect("starting_prices.csv has a decimal volatility");
        (row[0], PriceModel { starting_price, daily_volatility })
    };
    split_csv(STARTING_PRICES_CSV).map(parse_row).collect()
});

#[derive(Clone, Copy)]
pub struct PriceModel {
    pub starting_price: Decimal,
    /// The standard deviation of one day's log return.
    pub daily_volatility: f64,
}

impl PriceModel {
    /// A coin that staff listed starts at a price of five significant digits.
    pub fn for_asset(asset: &Asset) -> Self {
        MODELS.get(asset.symbol.as_str()).copied().unwrap_or_else(|| Self {
            starting_price: asset.tick_size.saturating_mul(Decimal::from(10_000)),
            daily_volatility: 0.05,
        })
    }

    /// The log distance from the walk's mean after `days`, given the distance before.
    pub fn advance(&self, distance: f64, days: f64, market_shock: f64, random: &mut SmallRng) -> f64 {
        let reversion_days = if self.daily_volatility < STABLECOIN_VOLATILITY_LIMIT { 1.0 } else { 150.0 };
        let shock = SHOCK_WEIGHTS.0 * market_shock + SHOCK_WEIGHTS.1 * draw_shock(random);
        distance * (-days / reversion_days).exp() + self.daily_volatility * days.sqrt() * shock
    }
}

/// The published price, or the starting price before there is one.
pub fn get_current_price(state: &AppState, asset: &Asset) -> Decimal {
    state.prices.find_last_price(&asset.symbol).unwrap_or_else(|| PriceModel::for_asset(asset).starting_price)
}

/// A logistic variate of mean 0 and variance 1. Like real returns, it has heavier tails than a normal one.
pub fn draw_shock(random: &mut SmallRng) -> f64 {
    let probability = random.random::<f64>().max(1e-6);
    (probability / (1.0 - probability)).ln() * 3.0_f64.sqrt() / std::f64::consts::PI
}

pub fn convert_to_float(value: Decimal) -> f64 {
    value.to_f64().expect("every Decimal is within the range of f64")
}

/// The rows after the header of a CSV file without quoted fields.
pub fn split_csv(text: &str) -> impl Iterator<Item = Vec<&str>> {
    text.lines().skip(1).map(|line| line.split(',').collect())
}

#[cfg(test)]
mod tests {
    use rand::SeedableRng;

    use super::*;

    #[test]
    fn stablecoin_stays_within_half_a_percent_for_a_year() {
        let mut random = SmallRng::seed_from_u64(1);
        let mut distance = 0.0;
        for _ in 0..365 * 24 {
            distance = MODELS["USDT"].advance(distance, 1.0 / 24.0, draw_shock(&mut random), &mut random);
            assert!(distance.abs() < 0.005, "the log distance from 1 USD is {distance}");
        }
    }
}
