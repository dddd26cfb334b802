//! Conversion between catalogue assets and their on-chain representation.

use alloy::primitives::{Address, U256};
use rust_decimal::Decimal;

use crate::{
    GatewayError,
    gateway::{ChainAsset, MAX_AMOUNT_SCALE},
};

/// Returns the token contract of `asset`, or `None` for the native coin.
pub fn parse_contract(asset: &ChainAsset) -> Result<Option<Address>, GatewayError> {
    let parse = |contract: &str| {
        contract.parse().map_err(|_| {
            GatewayError::Unavailable(format!("contract {contract:?} of {} is not an address", asset.symbol))
        })
    };
    asset.contract.as_deref().map(parse).transpose()
}

pub fn find_asset(assets: &[ChainAsset], token: Option<Address>) -> Option<&ChainAsset> {
    assets.iter().find(|asset| parse_contract(asset).is_ok_and(|contract| contract == token))
}

/// Rounds down to [`MAX_AMOUNT_SCALE`]. Returns `None` if the result does not fit a `Decimal`.
pub fn to_coins(base_units: U256, decimals: u32) -> Option<Decimal> {
    let scale = decimals.min(MAX_AMOUNT_SCALE);
    let mantissa = i128::try_from(base_units / get_power_of_ten(decimals - scale)?).ok()?;
    let amount = Decimal::try_from_i128_with_scale(mantissa, scale).ok()?;
    Some(amount.normalize())
}

/// Returns `None` if `amount` is negative or has more than `decimals` decimal places.
pub fn to_base_units(amount: Decimal, decimals: u32) -> Option<U256> {
    let amount = amount.normalize();
    let mantissa = U256::try_from(amount.mantissa()).ok()?;
    mantissa.checked_mul(get_power_of_ten(decimals.checked_sub(amount.scale())?)?)
}

fn get_power_of_ten(exponent: u32) -> Option<U256> {
    U256::from(10).checked_pow(U256::from(exponent))
}

#[cfg(test)]
mod tests {
    use rust_decimal::dec;

    use super::*;

    #[test]
    fn same_amount_has_different_base_units_per_network() {
        assert_eq!(to_base_units(dec!(2.5), 6), Some(U256::from(2_500_000)));
        assert_eq!(to_base_units(dec!(2.5), 18), Some(U256::from(2_500_000_000_000_000_000_u64)));
    }

    #[test]
    fn amount_finer_than_the_token_is_refused() {
        assert_eq!(to_base_units(dec!(0.5), 0), None);
    }

    #[test]
    fn trailing_zeros_do_not_count_as_decimal_places() {
        assert_eq!(to_base_units(dec!(3.00), 0), Some(U256::from(3)));
    }

    #[test]
    fn negative_amount_is_refused() {
        assert_eq!(to_base_units(dec!(-1), 18), None);
    }

    #[test]
    fn base_units_round_down_to_eight_decimal_places() {
        assert_eq!(to_coins(U256::from(1_999_999_999_999_999_999_u64), 18), Some(dec!(1.99999999)));
    }

    #[test]
    fn quadrillion_tokens_with_eighteen_decimals_convert_exactly() {
        let base_units = U256::from(10).pow(U256::from(33));
        assert_eq!(to_coins(base_units, 18), Some(dec!(1_000_000_000_000_000)));
    }

    #[test]
    fn amount_beyond_a_decimal_is_refused() {
        assert_eq!(to_coins(U256::MAX, 18), None);
    }
}
