//! Exact amounts, prices and rates.

mod amount;
mod decimal_string;

pub use amount::{Amount, Rounding};
pub use decimal_string::DecimalString;
use rust_decimal::Decimal;

use crate::error::{ApiError, ApiResult};

/// The settlement currency of every trade.
pub const USD: &str = "USD";
/// The ledger's precision for USD.
pub const USD_DECIMALS: u32 = 8;
/// The precision of card amounts.
pub const CENT_DECIMALS: u32 = 2;

/// Multiplies, where the `*` operator would panic on overflow.
pub fn multiply(left: Decimal, right: Decimal) -> ApiResult<Decimal> {
    left.checked_mul(right).ok_or_else(|| build_overflow_error(format!("{left} * {right} overflows")))
}

/// Divides, where the `/` operator would panic on overflow or a zero divisor.
pub fn divide(dividend: Decimal, divisor: Decimal) -> ApiResult<Decimal> {
    dividend.checked_div(divisor).ok_or_else(|| build_overflow_error(format!("{dividend} / {divisor} overflows")))
}

/// Refuses the request parameter `name` unless it is above zero.
pub fn check_positive(name: &str, input: DecimalString) -> ApiResult<()> {
    if input.0 > Decimal::ZERO {
        return Ok(());
    }
    Err(ApiError::unprocessable("amount_not_positive", format!("{name} must be greater than 0, got {input}")))
}

pub fn build_overflow_error(detail: String) -> ApiError {
    ApiError::unprocessable("amount_too_large", detail)
}
