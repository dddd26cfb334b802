//! A Pro order while the engine holds it.

use rust_decimal::Decimal;
use sterna_order_book::{self as book, Lots, Ticks};

use super::scale::Scale;
use crate::{
    error::ApiResult,
    id::Id,
    money::{Amount, USD},
    orders::{CancelReason, FailureReason, Order, OrderRow, OrderSource, OrderStatus, OrderType, Side, TimeInForce},
    time::Timestamp,
};

#[derive(Clone, Copy, Debug)]
pub struct LiveOrder {
    pub id: Id,
    pub user_id: Id,
    pub side: Side,
    pub order_type: OrderType,
    pub time_in_force: TimeInForce,
    pub status: OrderStatus,
    pub cancel_reason: Option<CancelReason>,
    /// For a market order, the edge of its band.
    pub limit_price: Ticks,
    pub stop_price: Option<Ticks>,
    pub lots: Lots,
    pub filled_lots: Lots,
    pub filled_value: Amount,
    pub fee: Amount,
    pub maker_rate: Decimal,
    pub taker_rate: Decimal,
    /// What the ledger has locked for this order. An order locks nothing until it has to wait.
    pub locked: Amount,
    /// Time priority in the book, lowest first. `None` until the order rests there.
    pub priority: Option<i64>,
    pub created_at: Timestamp,
    pub triggered_at: Option<Timestamp>,
}

impl LiveOrder {
    pub fn is_open(&self) -> bool {
        matches!(self.status, OrderStatus::Open | OrderStatus::PartiallyFilled)
    }

    /// The stop price of an order that is still waiting for it.
    pub fn get_pending_stop_price(&self) -> Option<Ticks> {
        self.stop_price.filter(|_| self.triggered_at.is_none())
    }

    pub fn get_remaining_lots(&self) -> Lots {
        self.lots - self.filled_lots
    }

    /// The asset that the order pays with. `symbol` is its coin.
    pub fn get_funding_symbol<'a>(&self, symbol: &'a str) -> &'a str {
        match self.side {
            Side::Buy => USD,
            Side::Sell => symbol,
        }
    }

    /// The most that the unfilled part can cost: the coins of a sell, or the USD and fee of a buy.
    pub fn compute_hold(&self, scale: &Scale) -> ApiResult<Amount> {
        let lots = if self.is_open() { self.get_remaining_lots() } else { 0 };
        match self.side {
            Side::Buy => scale.compute_cost(self.limit_price, lots, self.maker_rate.max(self.taker_rate)),
            Side::Sell => scale.to_amount(lots),
        }
    }

    pub fn add_fill(&mut self, lots: Lots, value: Amount, fee: Amount) -> ApiResult<()> {
        self.filled_lots += lots;
        self.filled_value = self.filled_value.checked_add(value)?;
        self.fee = self.fee.checked_add(fee)?;
        self.status = if self.filled_lots == self.lots { OrderStatus::Filled } else { OrderStatus::PartiallyFilled };
        Ok(())
    }

    pub fn cancel(&mut self, reason: CancelReason) {
        self.status = OrderStatus::Cancelled;
        self.cancel_reason = Some(reason);
    }

    pub fn to_book_order(self) -> book::Order {
        book::Order {
            id: self.id.0.cast_unsigned(),
            owner: self.user_id.0.cast_unsigned(),
            side: self.side.into(),
            price: self.limit_price,
            quantity: self.get_remaining_lots(),
            time_in_force: match self.time_in_force {
                TimeInForce::Gtc => book::TimeInForce::GoodTillCancelled,
                TimeInForce::Ioc => book::TimeInForce::ImmediateOrCancel,
                TimeInForce::Fok => book::TimeInForce::FillOrKill,
                TimeInForce::PostOnly => book::TimeInForce::PostOnly,
            },
        }
    }

    pub fn to_order(self, symbol: &str, scale: &Scale) -> ApiResult<Order> {
        self.to_row(symbol, scale)?.into_order_with_decimals(scale.decimals)
    }

    pub fn to_row(self, symbol: &str, scale: &Scale) -> ApiResult<OrderRow> {
        Ok(OrderRow {
            id: self.id,
            user_id: self.user_id,
            symbol: symbol.to_owned(),
            side: self.side,
            order_type: self.order_type,
            source: OrderSource::Pro,
            status: self.status,
            quantity: scale.to_amount(self.lots)?,
            filled_quantity: scale.to_amount(self.filled_lots)?,
            filled_value: self.filled_value,
            fee: self.fee,
            // An empty price band is the only way for a Pro order to fail.
            failure_reason: (self.status == OrderStatus::Failed).then_some(FailureReason::PriceChanged),
            created_at: self.created_at,
            fill_price: None,
            fee_rate: None,
            fiat_amount: None,
            card_label: None,
            limit_price: (self.order_type != OrderType::Market).then(|| scale.to_price(self.limit_price)),
            stop_price: self.stop_price.map(|price| scale.to_price(price)),
            time_in_force: Some(self.time_in_force),
            cancel_reason: self.cancel_reason,
            triggered_at: self.triggered_at,
        })
    }
}

impl From<Side> for book::Side {
    fn from(side: Side) -> Self {
        match side {
            Side::Buy => Self::Buy,
            Side::Sell => Self::Sell,
        }
    }
}
