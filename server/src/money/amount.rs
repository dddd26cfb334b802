use rust_decimal::{Decimal, RoundingStrategy, prelude::ToPrimitive};
use serde::{Deserialize, Serialize};

use super::{DecimalString, USD_DECIMALS, build_overflow_error, check_positive, multiply};
use crate::error::{ApiError, ApiResult};

/// A count of an asset's minor units. It serialises as an integer, for bulk SQL; the API uses [`DecimalString`].
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, sqlx::Type)]
#[sqlx(transparent)]
pub struct Amount(pub i64);

#[derive(Clone, Copy, Debug)]
pub enum Rounding {
    Down,
    Up,
    HalfUp,
}

impl Rounding {
    pub fn apply(self, value: Decimal, decimals: u32) -> Decimal {
        let strategy = match self {
            Self::Down => RoundingStrategy::ToZero,
            Self::Up => RoundingStrategy::AwayFromZero,
            Self::HalfUp => RoundingStrategy::MidpointAwayFromZero,
        };
        value.round_dp_with_strategy(decimals, strategy)
    }
}

impl Amount {
    pub const ZERO: Self = Self(0);

    /// Converts the request parameter `name`, which must be positive and have at most `decimals` places.
    pub fn from_input(name: &str, input: DecimalString, decimals: u32) -> ApiResult<Self> {
        check_positive(name, input)?;
        if input.0.normalize().scale() > decimals {
            let detail = format!("{name} allows {decimals} decimal places, got {input}");
            return Err(
                ApiError::unprocessable("amount_too_precise", detail).with_argument("decimals", i64::from(decimals))
            );
        }
        Self::from_decimal(input.0, decimals, Rounding::Down)
            .map_err(|_| build_overflow_error(format!("{name} is too large, got {input}")))
    }

    /// Converts a computed value, in whole units, to minor units.
    pub fn from_decimal(value: Decimal, decimals: u32, rounding: Rounding) -> ApiResult<Self> {
        let units_per_whole = Decimal::from(10_i64.pow(decimals));
        multiply(rounding.apply(value, decimals), units_per_whole)?
            .to_i64()
            .map(Self)
            .ok_or_else(|| build_overflow_error(format!("{value} exceeds the ledger's range")))
    }

    pub fn to_decimal(self, decimals: u32) -> Decimal {
        Decimal::new(self.0, decimals)
    }

    pub fn to_decimal_string(self, decimals: u32) -> DecimalString {
        DecimalString(self.to_decimal(decimals))
    }

    pub fn to_usd_string(self) -> DecimalString {
        self.to_decimal_string(USD_DECIMALS)
    }

    pub fn checked_add(self, other: Self) -> ApiResult<Self> {
        let sum = self.0.checked_add(other.0).map(Self);
        sum.ok_or_else(|| build_overflow_error(format!("{} + {} overflows", self.0, other.0)))
    }

    pub fn checked_sub(self, other: Self) -> ApiResult<Self> {
        let difference = self.0.checked_sub(other.0).map(Self);
        difference.ok_or_else(|| build_overflow_error(format!("{} - {} overflows", self.0, other.0)))
    }
}

impl From<i64> for Amount {
    fn from(minor_units: i64) -> Self {
        Self(minor_units)
    }
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    fn get_error_code(input: Decimal, decimals: u32) -> &'static str {
        Amount::from_input("amount", input.into(), decimals).unwrap_err().code
    }

    #[test]
    fn input_converts_to_minor_units() {
        let amount = Amount::from_input("amount", dec!(0.00198).into(), 8);
        assert_eq!(amount.unwrap(), Amount(198_000));
    }

    #[test]
    fn trailing_zeros_do_not_count_as_precision() {
        assert_eq!(Amount::from_input("amount", dec!(3.000).into(), 0).unwrap(), Amount(3));
    }

    #[test]
    fn over_precise_input_is_refused() {
        assert_eq!(get_error_code(dec!(0.5), 0), "amount_too_precise");
    }

    #[test]
    fn zero_input_is_refused() {
        assert_eq!(get_error_code(dec!(0), 8), "amount_not_positive");
    }

    #[test]
    fn input_past_the_ledger_range_is_refused() {
        assert_eq!(get_error_code(Decimal::MAX, 8), "amount_too_large");
    }

    #[test]
    fn half_up_rounds_a_midpoint_away_from_zero() {
        assert_eq!(Rounding::HalfUp.apply(dec!(0.125), 2), dec!(0.13));
    }
}
