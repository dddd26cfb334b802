//! The arithmetic of interest. It is all integers, so nothing is lost to rounding.

use chrono::TimeDelta;
use rust_decimal::Decimal;

use crate::{
    error::{ApiError, ApiResult},
    money::{Amount, DecimalString, build_overflow_error},
};

pub(super) const DAY: TimeDelta = TimeDelta::days(1);
const APR_DECIMALS: u32 = 6;
const MILLION: i64 = 10_i64.pow(APR_DECIMALS);
/// Divides `amount × apr × days` into minor units.
const DIVISOR: i128 = 365 * MILLION as i128;

/// An annual rate, in millionths.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, sqlx::Type)]
#[sqlx(transparent)]
pub(super) struct Apr(pub i64);

#[derive(Debug, PartialEq, Eq)]
pub(super) struct Interest {
    pub amount: Amount,
    /// The fraction of a minor unit that is left over, as a numerator over [`DIVISOR`].
    pub remainder: i64,
}

impl Apr {
    /// Converts the request parameter `apr`, a fraction above 0 and up to 1.
    pub fn from_input(input: DecimalString) -> ApiResult<Self> {
        match Amount::from_input("apr", input, APR_DECIMALS) {
            Ok(Amount(millionths)) if millionths <= MILLION => Ok(Self(millionths)),
            _ => Err(ApiError::unprocessable(
                "apr_invalid",
                format!("apr must be above 0 and at most 1, with up to {APR_DECIMALS} decimal places, got {input}"),
            )),
        }
    }

    pub fn to_decimal_string(self) -> DecimalString {
        Decimal::new(self.0, APR_DECIMALS).into()
    }

    /// The interest on `principal` for `day_count` days, with the `remainder` carried from the days before.
    pub fn compute_interest(self, principal: Amount, day_count: i64, remainder: i64) -> ApiResult<Interest> {
        let numerator = i128::from(principal.0) * i128::from(self.0) * i128::from(day_count) + i128::from(remainder);
        let minor_units = i64::try_from(numerator / DIVISOR)
            .map_err(|_| build_overflow_error(format!("the interest on {} overflows", principal.0)))?;
        Ok(Interest { amount: Amount(minor_units), remainder: (numerator % DIVISOR) as i64 })
    }
}

impl From<i64> for Apr {
    fn from(millionths: i64) -> Self {
        Self(millionths)
    }
}

#[cfg(test)]
mod tests {
    use proptest::proptest;

    use super::*;

    proptest! {
        #[test]
        fn daily_interest_sums_to_the_interest_of_the_term(
            principal in 1..i64::MAX / 2, apr in 1..=MILLION, day_count in 1..400_i64
        ) {
            let mut sum = Interest { amount: Amount::ZERO, remainder: 0 };
            for _ in 0..day_count {
                let day = Apr(apr).compute_interest(Amount(principal), 1, sum.remainder).unwrap();
                sum = Interest { amount: sum.amount.checked_add(day.amount).unwrap(), ..day };
            }
            assert_eq!(sum, Apr(apr).compute_interest(Amount(principal), day_count, 0).unwrap());
        }
    }
}
