//! A Pro order as a client sends it, and the market rules that it must meet.

use std::ops::RangeInclusive;

use rust_decimal::{Decimal, dec};
use serde::{Deserialize, Serialize};
use sterna_order_book::{Lots, Ticks};
use utoipa::ToSchema;

use super::scale::Scale;
use crate::{
    error::{ApiError, ApiResult},
    money::{self, DecimalString, Rounding, USD_DECIMALS},
    orders::{OrderType, Side, TimeInForce},
    state::AppState,
};

pub const MIN_ORDER_VALUE: Decimal = dec!(1);
pub const MAX_OPEN_ORDERS: u32 = 200;
pub const MIN_PRICE_RATIO: Decimal = dec!(0.2);
pub const MAX_PRICE_RATIO: Decimal = dec!(5);
pub const MARKET_PRICE_BAND: Decimal = dec!(0.01);

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ProOrderRequest {
    pub symbol: String,
    pub side: Side,
    #[serde(rename = "type")]
    pub order_type: OrderType,
    pub qty: DecimalString,
    /// Required for `limit` and `stop_limit`.
    pub limit_price: Option<DecimalString>,
    /// Required for `stop_limit`.
    pub stop_price: Option<DecimalString>,
    /// The default is `gtc`. A market order takes `ioc`, its default, or `fok`.
    pub time_in_force: Option<TimeInForce>,
    /// A market order fills within 1% of this price. The default is the reference price.
    pub expected_price: Option<DecimalString>,
}

/// A request that meets the market's rules, in the book's units.
pub struct OrderTerms {
    pub lots: Lots,
    /// For a market order, the edge of its band.
    pub limit_price: Ticks,
    pub stop_price: Option<Ticks>,
    pub time_in_force: TimeInForce,
    /// Market orders only.
    pub band: Option<PriceBand>,
}

pub struct PriceBand {
    pub expected_price: Ticks,
    pub prices: RangeInclusive<Ticks>,
}

impl ProOrderRequest {
    pub(super) fn validate(&self, state: &AppState, scale: &Scale) -> ApiResult<OrderTerms> {
        let time_in_force = self.check_parameters()?;
        let lots = scale.parse_quantity(self.qty)?;
        let get_fresh_price = || state.prices.get_fresh_price(&self.symbol, state.now());
        // A price of any age is good enough to catch a typing mistake, so the book outlives a feed outage.
        let reference_price = state.prices.find_last_price(&self.symbol).map_or_else(get_fresh_price, Ok)?;
        let parse_price = |name, price| {
            let ticks = scale.parse_price(name, price)?;
            check_price_range(name, price, reference_price).map(|()| ticks)
        };

        let (limit_price, band) = match self.limit_price {
            Some(price) => (parse_price("limitPrice", price)?, None),
            None => {
                let expected_price = self.expected_price.map_or_else(get_fresh_price, |price| Ok(price.0))?;
                check_price_range("expectedPrice", expected_price.into(), reference_price)?;
                let band = build_band(expected_price, scale)?;
                (if self.side == Side::Buy { *band.prices.end() } else { *band.prices.start() }, Some(band))
            }
        };
        let stop_price = self.stop_price.map(|price| parse_price("stopPrice", price)).transpose()?;
        if let Some(stop_price) = self.stop_price {
            check_stop_not_reached(self.side, stop_price, reference_price)?;
        }
        let valuation_price = band.as_ref().map_or(limit_price, |band| band.expected_price);
        check_minimum_value(scale.compute_value(valuation_price, lots)?.to_decimal(USD_DECIMALS))?;
        Ok(OrderTerms { lots, limit_price, stop_price, time_in_force, band })
    }

    /// Refuses a parameter that the order's type lacks or does not take, and returns the time in force.
    fn check_parameters(&self) -> ApiResult<TimeInForce> {
        let is_market = self.order_type == OrderType::Market;
        let prices = [
            ("limitPrice", self.limit_price, !is_market),
            ("stopPrice", self.stop_price, self.order_type == OrderType::StopLimit),
        ];
        for (name, price, is_required) in prices {
            if price.is_some() != is_required {
                let rule = if is_required { "is required for" } else { "does not apply to" };
                return Err(ApiError::invalid_request(format!("{name} {rule} type {:?}", self.order_type)));
            }
        }
        match self.time_in_force {
            Some(value @ (TimeInForce::Gtc | TimeInForce::PostOnly)) if is_market => {
                Err(ApiError::invalid_request(format!("timeInForce {value:?} does not apply to type Market")))
            }
            Some(value) => Ok(value),
            None if is_market => Ok(TimeInForce::Ioc),
            None => Ok(TimeInForce::Gtc),
        }
    }
}

/// Rounds inwards, so that no price in the band is more than 1% from `expected_price`.
fn build_band(expected_price: Decimal, scale: &Scale) -> ApiResult<PriceBand> {
    let find_edge = |ratio, rounding| scale.round_to_ticks(money::multiply(expected_price, ratio)?, rounding);
    let lowest = find_edge(Decimal::ONE - MARKET_PRICE_BAND, Rounding::Up)?;
    let highest = find_edge(Decimal::ONE + MARKET_PRICE_BAND, Rounding::Down)?;
    Ok(PriceBand { expected_price: scale.round_to_ticks(expected_price, Rounding::HalfUp)?, prices: lowest..=highest })
}

fn check_price_range(name: &str, price: DecimalString, reference_price: Decimal) -> ApiResult<()> {
    let minimum = DecimalString(money::multiply(reference_price, MIN_PRICE_RATIO)?);
    let maximum = DecimalString(money::multiply(reference_price, MAX_PRICE_RATIO)?);
    if (minimum..=maximum).contains(&price) {
        return Ok(());
    }
    let detail = format!("{name} must be from {minimum} to {maximum}, got {price}");
    let error = ApiError::unprocessable("price_out_of_range", detail);
    Err(error.with_argument("minimum", minimum).with_argument("maximum", maximum))
}

fn check_stop_not_reached(side: Side, stop_price: DecimalString, reference_price: Decimal) -> ApiResult<()> {
    let (code, relation) = match side {
        Side::Buy if stop_price.0 <= reference_price => ("stop_price_too_low", "above"),
        Side::Sell if stop_price.0 >= reference_price => ("stop_price_too_high", "below"),
        _ => return Ok(()),
    };
    let detail = format!("stopPrice must be {relation} the reference price {reference_price}, got {stop_price}");
    Err(ApiError::unprocessable(code, detail).with_argument("price", DecimalString(reference_price)))
}

fn check_minimum_value(value: Decimal) -> ApiResult<()> {
    if value >= MIN_ORDER_VALUE {
        return Ok(());
    }
    let detail = format!("qty * price must be at least {MIN_ORDER_VALUE} USD, got {}", value.normalize());
    Err(ApiError::unprocessable("order_too_small", detail).with_argument("minimum", DecimalString(MIN_ORDER_VALUE)))
}
