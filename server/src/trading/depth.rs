//! The committed level totals of every book. Snapshots read them without waiting for a batch in progress.

use std::collections::{BTreeMap, BTreeSet};

use parking_lot::RwLock;
use rustc_hash::FxHashMap;
use serde::Serialize;
use sterna_order_book::{Side, Ticks};
use utoipa::ToSchema;

use super::{market::Market, scale::Scale};
use crate::{
    money::DecimalString,
    stream::{Hub, ServerMessage, Topic},
};

/// A snapshot of a book, or a diff. Each level is `[price, qty]`, best price first.
#[derive(Debug, Default, Serialize, ToSchema)]
pub struct BookLevels {
    pub symbol: String,
    /// Grows by one with each diff. A snapshot includes every diff up to its own sequence.
    pub sequence: i64,
    pub bids: Vec<(DecimalString, DecimalString)>,
    pub asks: Vec<(DecimalString, DecimalString)>,
}

/// Total lots by price.
struct Depth {
    scale: Scale,
    sequence: i64,
    bids: BTreeMap<Ticks, u128>,
    asks: BTreeMap<Ticks, u128>,
}

pub struct DepthUpdate {
    symbol: String,
    /// The whole book, when the published one cannot be patched.
    replacement: Option<Depth>,
    /// The changed levels. A total of 0 removes its level.
    diff: Depth,
}

#[derive(Default)]
pub struct Depths(RwLock<FxHashMap<String, Depth>>);

impl DepthUpdate {
    pub fn new(market: &Market, changed_levels: &BTreeSet<(Side, Ticks)>, is_reloaded: bool) -> Self {
        let (scale, sequence, book) = (market.scale, market.sequence, &market.book);
        let list_all = |side| book.iter_levels(side).map(|level| (level.price, level.quantity)).collect();
        let list_changed = |side| {
            let levels = changed_levels.range((side, Ticks::MIN)..=(side, Ticks::MAX));
            levels.map(|&(_, price)| (price, book.get_level_quantity(side, price))).collect()
        };
        Self {
            symbol: market.symbol.clone(),
            replacement: is_reloaded.then(|| Depth {
                scale,
                sequence,
                bids: list_all(Side::Buy),
                asks: list_all(Side::Sell),
            }),
            diff: Depth { scale, sequence, bids: list_changed(Side::Buy), asks: list_changed(Side::Sell) },
        }
    }
}

impl Depths {
    /// The best `level_count` levels of each side.
    pub fn get_snapshot(&self, symbol: &str, level_count: usize) -> BookLevels {
        match self.0.read().get(symbol) {
            Some(depth) => depth.to_levels(symbol, level_count),
            None => BookLevels { symbol: symbol.to_owned(), ..BookLevels::default() },
        }
    }

    /// Updates the snapshot first: a client that subscribes and then fetches it misses no diff.
    pub fn publish_update(&self, hub: &Hub, DepthUpdate { symbol, replacement, diff }: DepthUpdate) {
        if let Some(depth) = replacement {
            self.0.write().insert(symbol.clone(), depth);
        } else if let Some(depth) = self.0.write().get_mut(&symbol) {
            depth.apply_diff(&diff);
        }
        let topic = Topic::Book(symbol.clone());
        if diff.bids.len() + diff.asks.len() > 0 && hub.has_subscribers(&topic) {
            hub.publish(&topic, &ServerMessage::Book(diff.to_levels(&symbol, usize::MAX)));
        }
    }
}

impl Depth {
    fn apply_diff(&mut self, diff: &Self) {
        self.sequence = diff.sequence;
        for (levels, changes) in [(&mut self.bids, &diff.bids), (&mut self.asks, &diff.asks)] {
            for (&price, &lots) in changes {
                if lots == 0 {
                    levels.remove(&price);
                } else {
                    levels.insert(price, lots);
                }
            }
        }
    }

    fn to_levels(&self, symbol: &str, level_count: usize) -> BookLevels {
        let convert = |(price, lots): (&Ticks, &u128)| (self.scale.to_price(*price), self.scale.to_quantity(*lots));
        BookLevels {
            symbol: symbol.to_owned(),
            sequence: self.sequence,
            bids: self.bids.iter().rev().take(level_count).map(convert).collect(),
            asks: self.asks.iter().take(level_count).map(convert).collect(),
        }
    }
}
