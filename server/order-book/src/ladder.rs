//! The price levels of one side of the book.

use std::collections::VecDeque;

use rustc_hash::FxHashMap;

use crate::{Lots, OrderId, Side, Ticks};

/// Emptied levels are kept, because orders tend to return to the same prices. They are swept
/// once they outnumber both this minimum and the levels that hold orders.
const MIN_SWEPT_LEVEL_COUNT: usize = 1024;

#[derive(Debug, Clone, Copy)]
pub(crate) struct QueueEntry {
    pub id: OrderId,
    /// Distinguishes a resting order from a cancelled one that had the same `id`.
    pub arrival: u64,
}

#[derive(Debug, Clone, Default)]
pub(crate) struct Level {
    /// Oldest first. Entries of cancelled orders stay until matching or compaction drops them.
    pub queue: VecDeque<QueueEntry>,
    /// Counts resting orders only.
    pub order_count: usize,
    pub quantity: u128,
    /// Whether the level's price is in `Ladder::prices`.
    is_listed: bool,
}

#[derive(Debug, Clone)]
pub(crate) struct Ladder {
    side: Side,
    /// Sorted from worst to best: most changes are near the best price and move few elements.
    /// The last level always holds an order; the others may be empty.
    prices: Vec<Ticks>,
    levels: FxHashMap<Ticks, Level>,
    occupied_level_count: usize,
}

impl Ladder {
    pub fn new(side: Side) -> Self {
        Self { side, prices: Vec::new(), levels: FxHashMap::default(), occupied_level_count: 0 }
    }

    /// Returns the best price, if an opposite order limited to `limit_price` would trade at it.
    #[inline]
    pub fn find_crossing_price(&self, limit_price: Ticks) -> Option<Ticks> {
        let best_price = *self.prices.last()?;
        self.is_crossed(best_price, limit_price).then_some(best_price)
    }

    #[inline]
    pub fn is_crossed(&self, level_price: Ticks, limit_price: Ticks) -> bool {
        match self.side {
            Side::Buy => level_price >= limit_price,
            Side::Sell => level_price <= limit_price,
        }
    }

    /// Iterates over the levels that hold orders, from the best price to the worst.
    pub fn iter(&self) -> impl Iterator<Item = (Ticks, &Level)> {
        let prices = self.prices.iter().rev();
        let levels = prices.map(|price| (*price, &self.levels[price]));
        levels.filter(|(_, level)| level.order_count > 0)
    }

    pub fn get_level(&self, price: Ticks) -> Option<&Level> {
        self.levels.get(&price)
    }

    /// Panics when `price` has no level.
    #[inline]
    pub fn get_level_mut(&mut self, price: Ticks) -> &mut Level {
        let level = self.levels.get_mut(&price);
        level.expect("every listed or resting price has a level")
    }

    #[inline]
    pub fn push_order(&mut self, price: Ticks, entry: QueueEntry, quantity: Lots) {
        let level = self.levels.entry(price).or_default();
        self.occupied_level_count += usize::from(level.order_count == 0);
        level.queue.push_back(entry);
        level.order_count += 1;
        level.quantity += u128::from(quantity);
        if !level.is_listed {
            level.is_listed = true;
            let index = match self.side {
                Side::Buy => self.prices.partition_point(|other| *other < price),
                Side::Sell => self.prices.partition_point(|other| *other > price),
            };
            self.prices.insert(index, price);
        }
    }

    /// Must be called when the last order has left the level at `price`.
    #[inline]
    pub fn release_level(&mut self, price: Ticks) {
        self.occupied_level_count -= 1;
        if self.prices.last() == Some(&price) {
            self.unlist_empty_best_levels();
        }
        let empty_level_count = self.levels.len() - self.occupied_level_count;
        if empty_level_count > MIN_SWEPT_LEVEL_COUNT.max(self.occupied_level_count) {
            self.levels.retain(|_, level| level.order_count > 0);
            self.prices.retain(|price| self.levels.contains_key(price));
        }
    }

    fn unlist_empty_best_levels(&mut self) {
        while let Some(&price) = self.prices.last() {
            let level = self.get_level_mut(price);
            if level.order_count > 0 {
                break;
            }
            level.is_listed = false;
            self.prices.pop();
        }
    }
}
