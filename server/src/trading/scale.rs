//! Converts between the API's decimals, the book's ticks and lots, and the ledger's minor units.

use rust_decimal::{Decimal, prelude::ToPrimitive};
use sterna_order_book::{Lots, Ticks};

use crate::{
    error::{ApiError, ApiResult},
    money::{self, Amount, DecimalString, Rounding, USD_DECIMALS, build_overflow_error},
};

/// A rate with this many decimals times any `Amount` fits an `i128`.
const MAX_RATE_DECIMALS: u32 = 18;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Scale {
    pub tick_size: Decimal,
    pub lot_size: Decimal,
    /// The ledger's precision for the coin.
    pub decimals: u32,
    lot_amount: Amount,
    /// The USD value of one lot at a price of one tick.
    lot_tick_value: Amount,
}

impl Scale {
    pub fn new(tick_size: Decimal, lot_size: Decimal, decimals: u32) -> ApiResult<Self> {
        let lot_tick_value = money::multiply(tick_size, lot_size)?;
        Ok(Self {
            tick_size,
            lot_size,
            decimals,
            lot_amount: Amount::from_input("lotSize", lot_size.into(), decimals)?,
            lot_tick_value: Amount::from_input("tickSize * lotSize", lot_tick_value.into(), USD_DECIMALS)?,
        })
    }

    /// Converts the price parameter `name`, which must be a multiple of the tick size.
    pub fn parse_price(&self, name: &str, price: DecimalString) -> ApiResult<Ticks> {
        count_steps(name, price, self.tick_size, "price_off_tick")
    }

    pub fn parse_quantity(&self, quantity: DecimalString) -> ApiResult<Lots> {
        let lots = count_steps("qty", quantity, self.lot_size, "quantity_off_lot")?;
        self.to_amount(lots)?;
        Ok(lots)
    }

    pub fn round_to_ticks(&self, price: Decimal, rounding: Rounding) -> ApiResult<Ticks> {
        let ticks = rounding.apply(money::divide(price, self.tick_size)?, 0).to_u64();
        ticks.ok_or_else(|| build_overflow_error(format!("price {price} exceeds the book's range")))
    }

    pub fn to_price(self, ticks: Ticks) -> DecimalString {
        Decimal::from(ticks).saturating_mul(self.tick_size).into()
    }

    /// `lots` may be a level's total.
    pub fn to_quantity(self, lots: u128) -> DecimalString {
        Decimal::from(lots).saturating_mul(self.lot_size).into()
    }

    pub fn to_amount(self, lots: Lots) -> ApiResult<Amount> {
        multiply_amount(self.lot_amount, lots)
    }

    pub fn to_lots(self, amount: Amount) -> ApiResult<Lots> {
        let lots = u64::try_from(amount.0 / self.lot_amount.0).ok().filter(|_| amount.0 % self.lot_amount.0 == 0);
        lots.ok_or_else(|| ApiError::internal(format!("{amount:?} is not a multiple of lot size {}", self.lot_size)))
    }

    /// The exact USD value of `lots` at `price`.
    pub fn compute_value(&self, price: Ticks, lots: Lots) -> ApiResult<Amount> {
        multiply_amount(multiply_amount(self.lot_tick_value, price)?, lots)
    }

    /// What a buyer pays for `lots` at `price`, fee included.
    pub fn compute_cost(&self, price: Ticks, lots: Lots, fee_rate: Decimal) -> ApiResult<Amount> {
        let value = self.compute_value(price, lots)?;
        value.checked_add(compute_fee(value, fee_rate)?)
    }
}

/// Rounds down, so that the fees of an order's fills never add up to more than the fee that it locked.
pub fn compute_fee(value: Amount, rate: Decimal) -> ApiResult<Amount> {
    let rate = Rounding::Down.apply(rate, MAX_RATE_DECIMALS);
    let fee = rate.mantissa().checked_mul(value.0.into()).map(|product| product / 10_i128.pow(rate.scale()));
    let fee = fee.and_then(|fee| i64::try_from(fee).ok()).map(Amount);
    fee.ok_or_else(|| build_overflow_error(format!("the fee of {value:?} at rate {rate} overflows")))
}

fn count_steps(name: &str, value: DecimalString, step: Decimal, code: &'static str) -> ApiResult<u64> {
    money::check_positive(name, value)?;
    if value.0.checked_rem(step) != Some(Decimal::ZERO) {
        let step = DecimalString(step);
        let detail = format!("{name} must be a multiple of {step}, got {value}");
        return Err(ApiError::unprocessable(code, detail).with_argument("step", step));
    }
    let count = value.0.checked_div(step).and_then(|count| count.to_u64());
    count.ok_or_else(|| build_overflow_error(format!("{name} is too large, got {value}")))
}

fn multiply_amount(amount: Amount, factor: u64) -> ApiResult<Amount> {
    let product = i64::try_from(i128::from(amount.0) * i128::from(factor)).map(Amount);
    product.map_err(|_| build_overflow_error(format!("qty or price is too large: {} * {factor} overflows", amount.0)))
}
