//! The prices and sizes that the market maker quotes.

use rand::{RngExt, rngs::SmallRng};
use rust_decimal::{Decimal, dec};
use sterna_server::{markets::Asset, orders::Side};

pub struct Ladder {
    level_count: u32,
    /// The least distance between levels, as a fraction of the price.
    spacing: Decimal,
}

/// For a market whose book someone is watching.
pub const DENSE_LADDER: Ladder = Ladder { level_count: 20, spacing: dec!(0.0001) };
/// For every other market: few orders, which stay valid while the price drifts.
pub const SPARSE_LADDER: Ladder = Ladder { level_count: 2, spacing: dec!(0.0015) };

/// How far the best quote of a sparse ladder may be from the price. A market order's band is 1%.
const MAX_QUOTE_DISTANCE: Decimal = dec!(0.008);

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Quote {
    pub side: Side,
    pub price: Decimal,
}

impl Ladder {
    /// Levels lie on a fixed grid, so that a small move of `price` replaces only the ladder's ends.
    pub fn list_quotes(&self, price: Decimal, tick_size: Decimal) -> Vec<Quote> {
        let mut steps = (0..15).flat_map(|exponent| [1, 2, 5].map(|digit| digit * 10_i64.pow(exponent)));
        let ticks = steps.find(|ticks| tick_size * Decimal::from(*ticks) >= price * self.spacing);
        let step = tick_size * Decimal::from(ticks.unwrap_or(1));
        let nearest_price = (price / step).round() * step;
        let quotes = (1..=self.level_count).map(|level| step * Decimal::from(level)).flat_map(|distance| {
            [
                Quote { side: Side::Buy, price: nearest_price - distance },
                Quote { side: Side::Sell, price: nearest_price + distance },
            ]
        });
        quotes.filter(|quote| quote.price > Decimal::ZERO).collect()
    }
}

/// Whether a market order at `price` would still reach both the best bid and the best ask of `quotes`.
pub fn is_centered(quotes: impl Iterator<Item = Quote> + Clone, price: Decimal) -> bool {
    let list_prices = |side| quotes.clone().filter(move |quote| quote.side == side).map(|quote| quote.price);
    let is_near = |quote_price: Decimal| (quote_price - price).abs() < price * MAX_QUOTE_DISTANCE;
    list_prices(Side::Buy).max().is_some_and(is_near) && list_prices(Side::Sell).min().is_some_and(is_near)
}

/// A random quantity worth up to `max_value_usd`, in whole lots. Small ones are the most frequent.
pub fn draw_quantity(asset: &Asset, price: Decimal, max_value_usd: i64, random: &mut SmallRng) -> Decimal {
    let limit = random.random_range(max_value_usd / 5..=max_value_usd);
    let value = Decimal::from(random.random_range(max_value_usd / 20..=limit));
    (value / price / asset.lot_size).ceil() * asset.lot_size
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn quotes_lie_on_a_round_grid_around_the_price() {
        let quotes = SPARSE_LADDER.list_quotes(dec!(50012.34), dec!(0.01));
        let prices: Vec<_> = quotes.iter().map(|quote| quote.price).collect();
        assert_eq!(prices, [dec!(49900), dec!(50100), dec!(49800), dec!(50200)]);
    }

    #[test]
    fn ladder_is_off_center_once_the_price_drifts_away_from_one_side() {
        let quotes = SPARSE_LADDER.list_quotes(dec!(50000), dec!(0.01));
        let results = [dec!(50200), dec!(50400)].map(|price| is_centered(quotes.iter().copied(), price));
        assert_eq!(results, [true, false]);
    }
}
