//! One coin's open orders, and how a new order executes against them.

use std::{
    collections::{BTreeMap, BTreeSet, VecDeque},
    ops::RangeInclusive,
};

use rust_decimal::Decimal;
use rustc_hash::FxHashMap;
use sterna_order_book::{self as book, Fill, OrderBook, Outcome, Ticks};

use super::{
    funds::Funds,
    live_order::LiveOrder,
    request::{MAX_OPEN_ORDERS, PriceBand},
    scale::Scale,
    trades::NewTrade,
};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    money::{Amount, Rounding},
    orders::{CancelReason, OrderStatus, Side, TimeInForce},
    time::Timestamp,
};

pub struct Market {
    pub symbol: String,
    pub scale: Scale,
    pub book: OrderBook,
    /// The number of the latest diff.
    pub sequence: i64,
    pub changes: Changes,
    /// The resting orders, and the stop orders that wait for their trigger.
    orders: FxHashMap<Id, LiveOrder>,
    order_counts_by_user: FxHashMap<Id, u32>,
    buy_stops: BTreeSet<(Ticks, Id)>,
    sell_stops: BTreeSet<(Ticks, Id)>,
    last_priority: i64,
}

/// What the current batch has to store and publish.
#[derive(Default)]
pub struct Changes {
    /// The market was read from the database, so the published depth is replaced instead of patched.
    pub is_reloaded: bool,
    pub orders: BTreeMap<Id, LiveOrder>,
    pub levels: BTreeSet<(book::Side, Ticks)>,
    pub trades: Vec<NewTrade>,
}

impl Market {
    /// Rebuilds a market from its open orders.
    pub fn restore(symbol: String, scale: Scale, sequence: i64, mut orders: Vec<LiveOrder>) -> ApiResult<Self> {
        let mut market = Self {
            symbol,
            scale,
            book: OrderBook::default(),
            sequence,
            changes: Changes { is_reloaded: true, ..Changes::default() },
            orders: FxHashMap::with_capacity_and_hasher(orders.len(), Default::default()),
            order_counts_by_user: FxHashMap::default(),
            buy_stops: BTreeSet::new(),
            sell_stops: BTreeSet::new(),
            last_priority: orders.iter().filter_map(|order| order.priority).max().unwrap_or(0),
        };
        // From the worst price to the best, because the book adds a level fastest at its best end.
        orders.sort_by_cached_key(|order| match order.side {
            Side::Buy => (order.limit_price, order.priority),
            Side::Sell => (Ticks::MAX - order.limit_price, order.priority),
        });
        for order in orders {
            if order.get_pending_stop_price().is_none() {
                let execution = market.book.submit(order.to_book_order()).map_err(ApiError::internal)?;
                if execution.outcome != Outcome::Resting || !execution.fills.is_empty() {
                    return Err(ApiError::internal(format!("stored order {} crosses the book", order.id)));
                }
            }
            market.insert_order(order);
        }
        Ok(market)
    }

    /// Refuses an order that could wait in a market where its user already has the most open orders allowed.
    pub fn check_order_count(&self, order: &LiveOrder) -> ApiResult<()> {
        let can_rest = matches!(order.time_in_force, TimeInForce::Gtc | TimeInForce::PostOnly);
        let order_count = self.order_counts_by_user.get(&order.user_id).copied().unwrap_or(0);
        if order_count < MAX_OPEN_ORDERS || !(can_rest || order.stop_price.is_some()) {
            return Ok(());
        }
        let detail = format!("symbol {} allows {MAX_OPEN_ORDERS} open orders per user", self.symbol);
        let error = ApiError::unprocessable("too_many_open_orders", detail);
        Err(error.with_argument("maximum", i64::from(MAX_OPEN_ORDERS)))
    }

    /// What a market buy needs: the cost of its fills, and of any remainder at the expected price.
    pub fn compute_market_cost(&self, order: &LiveOrder, band: &PriceBand) -> ApiResult<Amount> {
        let (mut cost, mut remaining_lots) = (Amount::ZERO, order.lots);
        for fill in self.book.preview_fills(&order.to_book_order()) {
            cost = cost.checked_add(self.scale.compute_cost(fill.price, fill.quantity, order.taker_rate)?)?;
            remaining_lots -= fill.quantity;
        }
        cost.checked_add(self.scale.compute_cost(band.expected_price, remaining_lots, order.taker_rate)?)
    }

    /// Executes a funded order and the stop orders that its trades trigger. Returns its state after all of them.
    pub fn place_order(
        &mut self,
        mut order: LiveOrder,
        band: Option<&PriceBand>,
        funds: &mut Funds,
    ) -> ApiResult<LiveOrder> {
        let best_level = || self.book.iter_levels(book::Side::from(order.side).opposite()).next();
        if band.is_some_and(|band| !best_level().is_some_and(|level| band.prices.contains(&level.price))) {
            order.status = OrderStatus::Failed;
            self.store_order(order, funds)?;
        } else if order.stop_price.is_some() {
            self.store_order(order, funds)?;
        } else if let Some(traded_prices) = self.execute_order(order, funds)? {
            self.trigger_stops(traded_prices, order.created_at, funds)?;
        }
        Ok(self.changes.orders[&order.id])
    }

    /// Does nothing when the order is not open.
    pub fn cancel_order(&mut self, id: Id, reason: CancelReason, funds: &mut Funds) -> ApiResult<()> {
        let Some(mut order) = self.remove_order(id) else { return Ok(()) };
        if self.book.cancel(id.0.cast_unsigned()).is_some() {
            self.changes.levels.insert((order.side.into(), order.limit_price));
        }
        order.cancel(reason);
        self.store_order(order, funds)
    }

    pub fn list_order_ids(&self) -> Vec<Id> {
        self.orders.keys().copied().collect()
    }

    pub fn has_stops_at(&self, reference_price: Decimal) -> bool {
        self.find_reached_ticks(reference_price).is_some_and(|prices| !self.list_reached_stops(&prices).is_empty())
    }

    pub fn trigger_stops_at(&mut self, reference_price: Decimal, now: Timestamp, funds: &mut Funds) -> ApiResult<()> {
        self.find_reached_ticks(reference_price).map_or(Ok(()), |prices| self.trigger_stops(prices, now, funds))
    }

    /// Between two ticks, a price has fallen only to the upper one and has risen only to the lower one.
    fn find_reached_ticks(&self, price: Decimal) -> Option<RangeInclusive<Ticks>> {
        let round = |rounding| self.scale.round_to_ticks(price, rounding).ok();
        Some(round(Rounding::Up)?..=round(Rounding::Down)?)
    }

    /// The stop orders that a fall to the start of `prices` or a rise to its end triggers, oldest first.
    fn list_reached_stops(&self, prices: &RangeInclusive<Ticks>) -> Vec<Id> {
        let sells = self.sell_stops.range((*prices.start(), Id(i64::MIN))..);
        let buys = self.buy_stops.range(..=(*prices.end(), Id(i64::MAX)));
        let mut ids: Vec<Id> = sells.chain(buys).map(|(_, id)| *id).collect();
        ids.sort_unstable();
        ids
    }

    fn trigger_stops(&mut self, prices: RangeInclusive<Ticks>, now: Timestamp, funds: &mut Funds) -> ApiResult<()> {
        let mut price_moves = VecDeque::from([prices]);
        while let Some(prices) = price_moves.pop_front() {
            for id in self.list_reached_stops(&prices) {
                let Some(order) = self.remove_order(id) else { continue };
                price_moves.extend(self.execute_order(LiveOrder { triggered_at: Some(now), ..order }, funds)?);
            }
        }
        Ok(())
    }

    /// Matches `order` and returns the range of the prices that it traded at.
    fn execute_order(&mut self, mut order: LiveOrder, funds: &mut Funds) -> ApiResult<Option<RangeInclusive<Ticks>>> {
        let execution = self.book.submit(order.to_book_order()).map_err(ApiError::internal)?;
        let (outcome, fills) = (execution.outcome, execution.fills.to_vec());
        for fill in &fills {
            self.settle_fill(&mut order, fill, funds)?;
        }
        match outcome {
            Outcome::Filled => {}
            Outcome::Resting => {
                self.last_priority += 1;
                order.priority = Some(self.last_priority);
                self.changes.levels.insert((order.side.into(), order.limit_price));
            }
            Outcome::Expired if order.time_in_force == TimeInForce::PostOnly => order.cancel(CancelReason::PostOnly),
            Outcome::Expired => order.cancel(CancelReason::Expired),
            Outcome::SelfTradePrevented => order.cancel(CancelReason::SelfTrade),
        }
        self.store_order(order, funds)?;
        let prices = fills.iter().map(|fill| fill.price);
        Ok(prices.clone().min().zip(prices.max()).map(|(lowest, highest)| lowest..=highest))
    }

    fn settle_fill(&mut self, taker: &mut LiveOrder, fill: &Fill, funds: &mut Funds) -> ApiResult<()> {
        let maker = self.remove_order(Id(fill.maker_id.cast_signed()));
        let mut maker = maker.ok_or_else(|| ApiError::internal(format!("{fill:?} names an order that is not open")))?;
        let trade = funds.settle_fill(&self.symbol, &self.scale, &mut maker, taker, fill)?;
        self.changes.trades.push(trade);
        self.changes.levels.insert((maker.side.into(), fill.price));
        self.store_order(maker, funds)
    }

    /// Locks what `order` still needs or releases the rest, and keeps it while it is open.
    fn store_order(&mut self, mut order: LiveOrder, funds: &mut Funds) -> ApiResult<()> {
        funds.adjust_hold(&self.symbol, &self.scale, &mut order)?;
        self.changes.orders.insert(order.id, order);
        if order.is_open() {
            self.insert_order(order);
        }
        Ok(())
    }

    fn insert_order(&mut self, order: LiveOrder) {
        if let Some(stop_price) = order.get_pending_stop_price() {
            self.get_stops_mut(order.side).insert((stop_price, order.id));
        }
        *self.order_counts_by_user.entry(order.user_id).or_default() += 1;
        self.orders.insert(order.id, order);
    }

    /// Leaves the book alone.
    fn remove_order(&mut self, id: Id) -> Option<LiveOrder> {
        let order = self.orders.remove(&id)?;
        if let Some(stop_price) = order.get_pending_stop_price() {
            self.get_stops_mut(order.side).remove(&(stop_price, id));
        }
        *self.order_counts_by_user.entry(order.user_id).or_default() -= 1;
        Some(order)
    }

    fn get_stops_mut(&mut self, side: Side) -> &mut BTreeSet<(Ticks, Id)> {
        match side {
            Side::Buy => &mut self.buy_stops,
            Side::Sell => &mut self.sell_stops,
        }
    }
}
