//! Many trading commands within one write transaction.

use std::collections::BTreeSet;

use rust_decimal::Decimal;
use rustc_hash::FxHashMap;

use super::{
    funds::Funds,
    live_order::LiveOrder,
    loading::{self, Trader},
    market::Market,
    outcome,
    request::{PriceBand, ProOrderRequest},
    scale::Scale,
};
use crate::{
    error::{ApiError, ApiResult},
    id::Id,
    money::{Amount, USD},
    orders::{CancelReason, Order, OrderStatus, Side},
    state::AppState,
    time::Timestamp,
    transaction::WriteTransaction,
    users,
};

/// Takes its markets out of the engine, and returns them only when the transaction commits. After a rollback they are
/// missing, and the next batch reads them from the database. So memory never keeps a change that was not stored.
pub struct Batch {
    state: AppState,
    now: Timestamp,
    markets: FxHashMap<String, Market>,
    funds: Funds,
    traders: FxHashMap<Id, Trader>,
    last_order_id: Id,
}

/// An order that has passed every check.
pub struct AcceptedOrder {
    symbol: String,
    order: LiveOrder,
    band: Option<PriceBand>,
}

impl Batch {
    pub async fn begin(transaction: &mut WriteTransaction, symbols: BTreeSet<String>) -> ApiResult<Self> {
        let state = transaction.state.clone();
        let mut markets = FxHashMap::default();
        let mut missing_symbols = Vec::new();
        for symbol in symbols {
            let market = state.engine.markets.lock().remove(&symbol);
            // Staff can change the tick or lot size of a market without open orders.
            let asset = state.catalog.get_asset(&symbol)?;
            let scale = Scale::new(asset.tick_size, asset.lot_size, asset.decimals)?;
            match market.filter(|market| market.scale == scale) {
                Some(market) => _ = markets.insert(symbol, market),
                None => missing_symbols.push((symbol, scale)),
            }
        }
        for market in loading::load_markets(transaction.connection(), missing_symbols).await? {
            markets.insert(market.symbol.clone(), market);
        }
        Ok(Self {
            now: transaction.now,
            markets,
            funds: Funds::default(),
            traders: FxHashMap::default(),
            last_order_id: Id(0),
            state,
        })
    }

    /// Reads what [`Self::check_order`] needs for these users' requests.
    pub async fn prepare_orders(
        &mut self,
        transaction: &mut WriteTransaction,
        requests: &[(Id, &ProOrderRequest)],
    ) -> ApiResult<()> {
        if requests.is_empty() {
            return Ok(());
        }
        let user_ids: BTreeSet<i64> = requests.iter().map(|(user_id, _)| user_id.0).collect();
        self.traders = loading::load_traders(transaction.connection(), &user_ids).await?;
        self.last_order_id = loading::get_last_order_id(transaction.connection()).await?;
        let holding_keys = requests.iter().map(|(user_id, request)| match request.side {
            Side::Buy => (*user_id, USD.to_owned()),
            Side::Sell => (*user_id, request.symbol.clone()),
        });
        self.funds.load(transaction, holding_keys.collect()).await
    }

    /// An error is a refusal of this one order: nothing has changed. `request.symbol` must be canonical.
    pub fn check_order(&self, user_id: Id, request: &ProOrderRequest) -> ApiResult<AcceptedOrder> {
        let trader = self.traders.get(&user_id).ok_or_else(|| ApiError::not_found("user", user_id))?;
        users::check_can_move_money(trader.status, trader.kyc_status)?;
        self.state.catalog.get_tradable_asset(&request.symbol)?;
        let market = self.markets.get(&request.symbol).ok_or_else(|| build_market_error(&request.symbol))?;
        let terms = request.validate(&self.state, &market.scale)?;
        let order = LiveOrder {
            id: Id(self.last_order_id.0 + 1),
            user_id,
            side: request.side,
            order_type: request.order_type,
            time_in_force: terms.time_in_force,
            status: OrderStatus::Open,
            cancel_reason: None,
            limit_price: terms.limit_price,
            stop_price: terms.stop_price,
            lots: terms.lots,
            filled_lots: 0,
            filled_value: Amount::ZERO,
            fee: Amount::ZERO,
            maker_rate: trader.maker_rate.0,
            taker_rate: trader.taker_rate.0,
            locked: Amount::ZERO,
            priority: None,
            created_at: self.now,
            triggered_at: None,
        };
        market.check_order_count(&order)?;
        let required_amount = match &terms.band {
            Some(band) if order.side == Side::Buy => market.compute_market_cost(&order, band)?,
            _ => order.compute_hold(&market.scale)?,
        };
        self.funds.check_available(user_id, order.get_funding_symbol(&market.symbol), required_amount)?;
        Ok(AcceptedOrder { symbol: request.symbol.clone(), order, band: terms.band })
    }

    /// After an error from this or a later method, the transaction must be dropped.
    pub fn place_order(&mut self, AcceptedOrder { symbol, order, band }: AcceptedOrder) -> ApiResult<Order> {
        self.last_order_id = order.id;
        let (market, funds) = self.get_market_mut(&symbol)?;
        let order = market.place_order(order, band.as_ref(), funds)?;
        order.to_order(&symbol, &market.scale)
    }

    /// Does nothing when the order is not open.
    pub fn cancel_order(&mut self, symbol: &str, order_id: Id, reason: CancelReason) -> ApiResult<()> {
        let (market, funds) = self.get_market_mut(symbol)?;
        market.cancel_order(order_id, reason, funds)
    }

    pub fn cancel_all_orders(&mut self, symbol: &str, reason: CancelReason) -> ApiResult<()> {
        let (market, funds) = self.get_market_mut(symbol)?;
        market.list_order_ids().into_iter().try_for_each(|order_id| market.cancel_order(order_id, reason, funds))
    }

    pub fn trigger_stop_orders(&mut self, symbol: &str, reference_price: Decimal) -> ApiResult<()> {
        let now = self.now;
        let (market, funds) = self.get_market_mut(symbol)?;
        market.trigger_stops_at(reference_price, now, funds)
    }

    /// Writes every change, and publishes it after the commit.
    pub async fn finish(self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        outcome::record_changes(transaction, self.markets.into_values()).await?;
        self.funds.post(transaction).await
    }

    fn get_market_mut(&mut self, symbol: &str) -> ApiResult<(&mut Market, &mut Funds)> {
        let market = self.markets.get_mut(symbol).ok_or_else(|| build_market_error(symbol))?;
        Ok((market, &mut self.funds))
    }
}

fn build_market_error(symbol: &str) -> ApiError {
    ApiError::internal(format!("market {symbol} is not part of the batch"))
}
