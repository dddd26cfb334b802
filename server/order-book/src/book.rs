use rustc_hash::FxHashMap;

use crate::ladder::{Ladder, QueueEntry};
use crate::{
    Execution, Fill, InvalidOrder, LevelTotal, Lots, Order, OrderId, Outcome, OwnerId, Side, Ticks, TimeInForce,
};

/// A queue is compacted once it has this many entries per resting order, which keeps a cancel
/// at amortised constant cost and the queue's memory proportional to its orders.
const COMPACTION_RATIO: usize = 4;
const MIN_COMPACTION_LENGTH: usize = 64;

#[derive(Debug, Clone, Copy)]
struct RestingOrder {
    owner: OwnerId,
    side: Side,
    price: Ticks,
    remaining: Lots,
    arrival: u64,
}

type RestingOrders = FxHashMap<OrderId, RestingOrder>;

/// The resting orders of one market.
#[derive(Debug, Clone)]
pub struct OrderBook {
    orders: RestingOrders,
    /// Indexed by `Side`.
    ladders: [Ladder; 2],
    arrival_count: u64,
    /// The fills of the latest `submit`; reused so that matching does not allocate.
    fills: Vec<Fill>,
}

impl Default for OrderBook {
    fn default() -> Self {
        Self {
            orders: RestingOrders::default(),
            ladders: [Ladder::new(Side::Buy), Ladder::new(Side::Sell)],
            arrival_count: 0,
            fills: Vec::new(),
        }
    }
}

impl OrderBook {
    /// Matches `order` against the opposite side, best price first and oldest first within a
    /// price, then rests or drops the remainder. An error leaves the book unchanged.
    #[inline]
    pub fn submit(&mut self, order: Order) -> Result<Execution<'_>, InvalidOrder> {
        if order.quantity == 0 {
            return Err(InvalidOrder::ZeroQuantity(order.id));
        }
        if self.orders.contains_key(&order.id) {
            return Err(InvalidOrder::DuplicateId(order.id));
        }
        self.fills.clear();
        let outcome = match order.time_in_force {
            TimeInForce::PostOnly if self.find_crossing_price(&order).is_some() => Outcome::Expired,
            TimeInForce::FillOrKill if !self.can_fill_completely(&order) => Outcome::Expired,
            _ => self.execute_order(&order),
        };
        let fills = &self.fills;
        Ok(Execution { outcome, fills })
    }

    /// Removes a resting order and returns its unfilled quantity.
    #[inline]
    pub fn cancel(&mut self, id: OrderId) -> Option<Lots> {
        let order = self.orders.remove(&id)?;
        let ladder = &mut self.ladders[order.side as usize];
        let level = ladder.get_level_mut(order.price);
        level.order_count -= 1;
        level.quantity -= u128::from(order.remaining);
        if level.order_count == 0 {
            level.queue.clear();
            ladder.release_level(order.price);
        } else if level.queue.len() > MIN_COMPACTION_LENGTH.max(level.order_count * COMPACTION_RATIO) {
            let is_resting = |entry: &QueueEntry| find_resting(&self.orders, *entry).is_some();
            level.queue.retain(is_resting);
        }
        Some(order.remaining)
    }

    /// Returns the fills that `order` would get as an immediate-or-cancel order, without
    /// changing the book.
    pub fn preview_fills(&self, order: &Order) -> impl Iterator<Item = Fill> {
        let ladder = &self.ladders[order.side.opposite() as usize];
        let mut remaining = order.quantity;
        ladder
            .iter()
            .take_while(|(price, _)| ladder.is_crossed(*price, order.price))
            .flat_map(|(_, level)| &level.queue)
            .filter_map(|entry| Some((entry.id, find_resting(&self.orders, *entry)?)))
            .take_while(|(_, maker)| maker.owner != order.owner)
            .map_while(move |(maker_id, maker)| {
                let quantity = remaining.min(maker.remaining);
                remaining -= quantity;
                (quantity > 0).then_some(Fill { maker_id, price: maker.price, quantity })
            })
    }

    /// Iterates over the levels of `side`, from the best price to the worst.
    pub fn iter_levels(&self, side: Side) -> impl Iterator<Item = LevelTotal> {
        let levels = self.ladders[side as usize].iter();
        levels.map(|(price, level)| LevelTotal { price, quantity: level.quantity })
    }

    /// Returns the total quantity at `price`, which is 0 for an absent level.
    pub fn get_level_quantity(&self, side: Side, price: Ticks) -> u128 {
        let level = self.ladders[side as usize].get_level(price);
        level.map_or(0, |level| level.quantity)
    }

    pub fn count_orders(&self) -> usize {
        self.orders.len()
    }

    #[inline]
    fn find_crossing_price(&self, order: &Order) -> Option<Ticks> {
        self.ladders[order.side.opposite() as usize].find_crossing_price(order.price)
    }

    fn can_fill_completely(&self, order: &Order) -> bool {
        let fills = self.preview_fills(order);
        fills.map(|fill| fill.quantity).sum::<Lots>() == order.quantity
    }

    #[inline]
    fn execute_order(&mut self, order: &Order) -> Outcome {
        let mut remaining = order.quantity;
        while let Some(price) = self.find_crossing_price(order) {
            if let Some(outcome) = self.match_level(order, price, &mut remaining) {
                return outcome;
            }
        }
        match order.time_in_force {
            TimeInForce::ImmediateOrCancel | TimeInForce::FillOrKill => Outcome::Expired,
            TimeInForce::GoodTillCancelled | TimeInForce::PostOnly => {
                self.rest_order(order, remaining);
                Outcome::Resting
            }
        }
    }

    /// Fills `taker` from the level at `price`. Returns `None` when the level ran out first.
    fn match_level(&mut self, taker: &Order, price: Ticks, remaining: &mut Lots) -> Option<Outcome> {
        let ladder = &mut self.ladders[taker.side.opposite() as usize];
        let level = ladder.get_level_mut(price);
        while *remaining > 0 && level.order_count > 0 {
            let entry = level.queue[0];
            let maker = self.orders.get_mut(&entry.id);
            let Some(maker) = maker.filter(|maker| maker.arrival == entry.arrival) else {
                level.queue.pop_front();
                continue;
            };
            if maker.owner == taker.owner {
                return Some(Outcome::SelfTradePrevented);
            }
            let quantity = maker.remaining.min(*remaining);
            *remaining -= quantity;
            maker.remaining -= quantity;
            level.quantity -= u128::from(quantity);
            self.fills.push(Fill { maker_id: entry.id, price, quantity });
            if maker.remaining == 0 {
                self.orders.remove(&entry.id);
                level.queue.pop_front();
                level.order_count -= 1;
            }
        }
        if level.order_count == 0 {
            level.queue.clear();
            ladder.release_level(price);
        }
        (*remaining == 0).then_some(Outcome::Filled)
    }

    #[inline]
    fn rest_order(&mut self, order: &Order, remaining: Lots) {
        self.arrival_count += 1;
        let (id, arrival) = (order.id, self.arrival_count);
        let entry = QueueEntry { id, arrival };
        self.ladders[order.side as usize].push_order(order.price, entry, remaining);
        let resting_order =
            RestingOrder { owner: order.owner, side: order.side, price: order.price, remaining, arrival };
        self.orders.insert(id, resting_order);
    }
}

/// Returns `None` when the order of `entry` was cancelled.
fn find_resting(orders: &RestingOrders, entry: QueueEntry) -> Option<&RestingOrder> {
    let order = orders.get(&entry.id);
    order.filter(|order| order.arrival == entry.arrival)
}
