use serde::{Deserialize, Serialize};
use sqlx::SqliteExecutor;
use utoipa::ToSchema;

use crate::{
    activity::{ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    id::{Id, serialize_row_ids},
    markets::Catalog,
    money::{Amount, DecimalString, USD, USD_DECIMALS},
    time::Timestamp,
};

const AVERAGE_PRICE_SIGNIFICANT_DIGITS: u32 = 12;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum Side {
    Buy,
    Sell,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum OrderType {
    Market,
    Limit,
    StopLimit,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum TimeInForce {
    Gtc,
    Ioc,
    Fok,
    PostOnly,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type, strum::Display)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum OrderSource {
    Lite,
    Pro,
    Recurring,
}

/// A Lite order is `open` while its card charge is pending.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum OrderStatus {
    Open,
    PartiallyFilled,
    Filled,
    Cancelled,
    Failed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type, strum::Display)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
#[strum(serialize_all = "snake_case")]
pub enum FailureReason {
    CardDeclined,
    ChargeTimedOut,
    InsufficientLiquidity,
    PriceChanged,
    TradingHalted,
}

/// Why the unfilled part of a Pro order was cancelled.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum CancelReason {
    Requested,
    /// A market, IOC or FOK order found too little to trade with.
    Expired,
    /// A post-only order would have traded at once.
    PostOnly,
    /// The order would have traded with another order of the same user.
    SelfTrade,
    AccountFrozen,
    TradingHalted,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Order {
    pub id: Id,
    pub user_id: Id,
    pub symbol: String,
    pub side: Side,
    #[serde(rename = "type")]
    pub order_type: OrderType,
    pub source: OrderSource,
    pub status: OrderStatus,
    pub qty: DecimalString,
    pub filled_qty: DecimalString,
    /// Null until something has filled.
    pub avg_price: Option<DecimalString>,
    /// USD paid in fees so far.
    pub fee: DecimalString,
    /// USD paid for a buy or received for a sell so far, after the fee.
    pub total: DecimalString,
    pub failure_reason: Option<FailureReason>,
    pub created_at: Timestamp,
    /// Lite only: the rate of `fee`.
    pub fee_rate: Option<DecimalString>,
    /// Lite only: the USD amount that the fee is taken from.
    pub fiat_amount: Option<DecimalString>,
    /// Lite only: the card that pays or is paid, such as `Visa •••• 4242`. Null for the USD balance.
    pub card_label: Option<String>,
    pub limit_price: Option<DecimalString>,
    pub stop_price: Option<DecimalString>,
    pub time_in_force: Option<TimeInForce>,
    pub cancel_reason: Option<CancelReason>,
    /// When a stop-limit order's stop price was reached. Null while it waits.
    pub triggered_at: Option<Timestamp>,
}

/// A row of `orders`.
#[derive(Clone, Debug)]
pub struct OrderRow {
    pub id: Id,
    pub user_id: Id,
    pub symbol: String,
    pub side: Side,
    pub order_type: OrderType,
    pub source: OrderSource,
    pub status: OrderStatus,
    pub quantity: Amount,
    pub filled_quantity: Amount,
    pub filled_value: Amount,
    pub fee: Amount,
    pub failure_reason: Option<FailureReason>,
    pub created_at: Timestamp,
    pub fill_price: Option<DecimalString>,
    pub fee_rate: Option<DecimalString>,
    pub fiat_amount: Option<Amount>,
    pub card_label: Option<String>,
    pub limit_price: Option<DecimalString>,
    pub stop_price: Option<DecimalString>,
    pub time_in_force: Option<TimeInForce>,
    pub cancel_reason: Option<CancelReason>,
    pub triggered_at: Option<Timestamp>,
}

impl OrderRow {
    pub fn into_order(self, catalog: &Catalog) -> ApiResult<Order> {
        let decimals = catalog.get_decimals(&self.symbol)?;
        self.into_order_with_decimals(decimals)
    }

    /// `decimals` is the precision of the order's coin.
    pub fn into_order_with_decimals(self, decimals: u32) -> ApiResult<Order> {
        let average_price = (self.filled_value.to_decimal(USD_DECIMALS))
            .checked_div(self.filled_quantity.to_decimal(decimals))
            .and_then(|price| price.round_sf(AVERAGE_PRICE_SIGNIFICANT_DIGITS));
        let total = match self.side {
            Side::Buy => self.filled_value.checked_add(self.fee)?,
            Side::Sell => self.filled_value.checked_sub(self.fee)?,
        };
        Ok(Order {
            id: self.id,
            user_id: self.user_id,
            symbol: self.symbol,
            side: self.side,
            order_type: self.order_type,
            source: self.source,
            status: self.status,
            qty: self.quantity.to_decimal_string(decimals),
            filled_qty: self.filled_quantity.to_decimal_string(decimals),
            avg_price: average_price.map(|price| self.fill_price.unwrap_or(price.into())),
            fee: self.fee.to_usd_string(),
            total: total.to_usd_string(),
            failure_reason: self.failure_reason,
            created_at: self.created_at,
            fee_rate: self.fee_rate,
            fiat_amount: self.fiat_amount.map(Amount::to_usd_string),
            card_label: self.card_label,
            limit_price: self.limit_price,
            stop_price: self.stop_price,
            time_in_force: self.time_in_force,
            cancel_reason: self.cancel_reason,
            triggered_at: self.triggered_at,
        })
    }
}

impl Order {
    pub fn to_activity_event(&self) -> ActivityEvent {
        let has_fills = !self.filled_qty.0.is_zero();
        let quantity = if has_fills { self.filled_qty.0 } else { self.qty.0 };
        let (kind, amount) = match self.side {
            Side::Buy => (ActivityKind::Buy, quantity),
            Side::Sell => (ActivityKind::Sell, -quantity),
        };
        let status = match self.status {
            OrderStatus::Open | OrderStatus::PartiallyFilled => ActivityStatus::Pending,
            OrderStatus::Cancelled if !has_fills => ActivityStatus::Cancelled,
            OrderStatus::Filled | OrderStatus::Cancelled => ActivityStatus::Completed,
            OrderStatus::Failed => ActivityStatus::Failed,
        };
        ActivityEvent {
            user_id: self.user_id,
            kind,
            reference_id: self.id,
            status,
            symbol: self.symbol.clone(),
            amount: Some(amount.into()),
            value_usd: if has_fills { Some(self.total) } else { self.fiat_amount },
            details: ActivityDetails {
                counterparty: self.card_label.clone(),
                price: self.avg_price.or(self.limit_price),
                fee: has_fills.then_some(self.fee),
                fee_symbol: has_fills.then(|| USD.to_owned()),
                failure_reason: self.failure_reason.map(|reason| reason.to_string()),
                variant: Some(self.source.to_string()),
                ..ActivityDetails::default()
            },
        }
    }
}

pub async fn get_order_row(executor: impl SqliteExecutor<'_>, user_id: Id, order_id: Id) -> ApiResult<OrderRow> {
    let row = list_order_rows(executor, user_id, &[order_id]).await?.pop();
    row.ok_or_else(|| ApiError::not_found("order", order_id))
}

/// The user's orders among `order_ids`, in that order.
pub async fn list_order_rows(
    executor: impl SqliteExecutor<'_>,
    user_id: Id,
    order_ids: &[Id],
) -> ApiResult<Vec<OrderRow>> {
    let rows = sqlx::query_as!(
        OrderRow,
        r#"SELECT orders.id, user_id, symbol, side AS "side: _", order_type AS "order_type: _",
                  source AS "source: _", status AS "status: _", quantity, filled_quantity, filled_value, fee,
                  failure_reason AS "failure_reason: _", created_at, fill_price AS "fill_price: _",
                  fee_rate AS "fee_rate: _", fiat_amount AS "fiat_amount: _", card_label,
                  limit_price AS "limit_price: _", stop_price AS "stop_price: _", time_in_force AS "time_in_force: _",
                  cancel_reason AS "cancel_reason: _", triggered_at AS "triggered_at: _"
           FROM jsonb_each(?) CROSS JOIN orders ON orders.id = value WHERE user_id = ?"#,
        serialize_row_ids(order_ids)?,
        user_id
    )
    .fetch_all(executor)
    .await?;
    Ok(rows)
}
