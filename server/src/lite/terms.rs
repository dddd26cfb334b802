//! The arithmetic of a Lite trade. Rounding never favours the user over the treasury.

use rust_decimal::{Decimal, dec};

use crate::{
    error::{ApiError, ApiResult},
    money::{Amount, CENT_DECIMALS, DecimalString, Rounding, USD_DECIMALS, divide, multiply},
    orders::Side,
};

pub const MIN_PURCHASE_USD: Decimal = dec!(10);
pub const MIN_SALE_USD: Decimal = dec!(1);
const MAX_PRICE_MOVE: Decimal = dec!(0.01);
const CENT: Amount = Amount(10_i64.pow(USD_DECIMALS - CENT_DECIMALS));

/// The amounts of one trade. Its USD amounts are whole cents.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct Terms {
    pub side: Side,
    pub price: Decimal,
    pub fee_rate: Decimal,
    pub coin_decimals: u32,
    /// The USD that the fee is taken from: what a buyer pays, or what a seller's coins are worth.
    pub fiat_amount: Amount,
    pub coin_amount: Amount,
    pub fee: Amount,
}

impl Terms {
    /// Terms without amounts. Follow it with [`Self::with_fiat_amount`] or [`Self::with_coin_amount`].
    pub fn new(side: Side, price: Decimal, fee_rate: Decimal, coin_decimals: u32) -> Self {
        let zero = Amount::ZERO;
        Self { side, price, fee_rate, coin_decimals, fiat_amount: zero, coin_amount: zero, fee: zero }
    }

    pub fn with_fiat_amount(self, fiat_amount: Amount) -> ApiResult<Self> {
        let fee = compute_fee(fiat_amount, self.fee_rate)?;
        let (coin_value, rounding) = match self.side {
            Side::Buy => (fiat_amount.checked_sub(fee)?, Rounding::Down),
            Side::Sell => (fiat_amount, Rounding::Up),
        };
        let coins = divide(coin_value.to_decimal(USD_DECIMALS), self.price)?;
        Ok(Self { fiat_amount, fee, coin_amount: Amount::from_decimal(coins, self.coin_decimals, rounding)?, ..self })
    }

    pub fn with_coin_amount(self, coin_amount: Amount) -> ApiResult<Self> {
        let coin_value = multiply(coin_amount.to_decimal(self.coin_decimals), self.price)?;
        let fiat_amount = match self.side {
            Side::Buy => compute_cost(coin_value, self.fee_rate)?,
            Side::Sell => round_to_cents(coin_value, Rounding::Down)?,
        };
        Ok(Self { fiat_amount, coin_amount, fee: compute_fee(fiat_amount, self.fee_rate)?, ..self })
    }

    /// The USD that the treasury receives for a buy, or the seller for a sale.
    pub fn get_net_amount(&self) -> ApiResult<Amount> {
        self.fiat_amount.checked_sub(self.fee)
    }

    /// The terms at which the trade fills, or `None` when the price has moved by more than 1%.
    ///
    /// The quoted price holds while the move is within the fee rate. Past that, waiting to confirm would be a riskless
    /// profit, so the current price applies. What the user hands over stays as quoted.
    pub fn reprice(self, current_price: Decimal) -> ApiResult<Option<Self>> {
        let price_move = (current_price - self.price).abs();
        if price_move > multiply(self.price, MAX_PRICE_MOVE)? {
            return Ok(None);
        }
        if price_move <= multiply(self.price, self.fee_rate)? {
            return Ok(Some(self));
        }
        let current = Self { price: current_price, ..self };
        let terms = match self.side {
            Side::Buy => current.with_fiat_amount(self.fiat_amount)?,
            Side::Sell => current.with_coin_amount(self.coin_amount)?,
        };
        Ok(Some(terms).filter(|terms| terms.coin_amount > Amount::ZERO))
    }

    pub fn check_minimums(&self) -> ApiResult<()> {
        check_minimum(self.fiat_amount, if self.side == Side::Buy { MIN_PURCHASE_USD } else { MIN_SALE_USD })?;
        if self.coin_amount == Amount::ZERO {
            let detail = format!("fiatAmount {} buys less than one minor unit", self.fiat_amount.to_usd_string());
            return Err(ApiError::unprocessable("amount_buys_nothing", detail));
        }
        Ok(())
    }
}

pub fn compute_fee(fiat_amount: Amount, fee_rate: Decimal) -> ApiResult<Amount> {
    round_to_cents(multiply(fiat_amount.to_decimal(USD_DECIMALS), fee_rate)?, Rounding::HalfUp)
}

/// Converts the request parameter `name`, a USD amount in whole cents.
pub fn parse_cents(name: &str, input: DecimalString) -> ApiResult<Amount> {
    Amount::from_input(name, input, CENT_DECIMALS)?;
    Amount::from_input(name, input, USD_DECIMALS)
}

pub fn check_minimum(amount: Amount, minimum_usd: Decimal) -> ApiResult<()> {
    if amount.to_decimal(USD_DECIMALS) < minimum_usd {
        let detail = format!("the amount must be at least {minimum_usd} USD, got {}", amount.to_usd_string());
        return Err(
            ApiError::unprocessable("below_minimum_usd", detail).with_argument("minimum", DecimalString(minimum_usd))
        );
    }
    Ok(())
}

/// The cents to pay so that `coin_value` remains after the fee.
fn compute_cost(coin_value: Decimal, fee_rate: Decimal) -> ApiResult<Amount> {
    let mut cost = round_to_cents(divide(coin_value, Decimal::ONE - fee_rate)?, Rounding::Up)?;
    // A fee that rounds up can leave a fraction of a cent too little.
    while cost.checked_sub(compute_fee(cost, fee_rate)?)?.to_decimal(USD_DECIMALS) < coin_value {
        cost = cost.checked_add(CENT)?;
    }
    Ok(cost)
}

fn round_to_cents(usd: Decimal, rounding: Rounding) -> ApiResult<Amount> {
    Amount::from_decimal(rounding.apply(usd, CENT_DECIMALS), USD_DECIMALS, rounding)
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;

    fn convert_usd(usd: Decimal) -> Amount {
        round_to_cents(usd, Rounding::Down).unwrap()
    }

    fn build_terms(side: Side, price: Decimal, fee_rate: Decimal, usd: Decimal) -> Terms {
        Terms::new(side, price, fee_rate, 8).with_fiat_amount(convert_usd(usd)).unwrap()
    }

    #[test]
    fn buy_truncates_the_coin_amount() {
        assert_eq!(build_terms(Side::Buy, dec!(70000), dec!(0.01), dec!(100)).coin_amount, Amount(141_428));
    }

    #[test]
    fn sell_rounds_the_coin_amount_up() {
        assert_eq!(build_terms(Side::Sell, dec!(30000), dec!(0.0005), dec!(100)).coin_amount, Amount(333_334));
    }

    #[test]
    fn fee_rounds_half_up_to_a_cent() {
        assert_eq!(compute_fee(convert_usd(dec!(12.50)), dec!(0.01)).unwrap(), convert_usd(dec!(0.13)));
    }

    #[test]
    fn proceeds_of_a_coin_amount_round_down() {
        let terms = Terms::new(Side::Sell, dec!(49999.99), dec!(0), 8).with_coin_amount(Amount(100_000));
        assert_eq!(terms.unwrap().fiat_amount, convert_usd(dec!(49.99)));
    }

    #[test]
    fn move_equal_to_the_fee_rate_keeps_the_quoted_terms() {
        let terms = build_terms(Side::Buy, dec!(50000), dec!(0.01), dec!(100));
        assert_eq!(terms.reprice(dec!(50500)).unwrap(), Some(terms));
    }

    #[test]
    fn move_past_one_percent_fails_whatever_the_fee_rate() {
        let terms = build_terms(Side::Buy, dec!(50000), dec!(0.03), dec!(100));
        assert_eq!(terms.reprice(dec!(49499.99)).unwrap(), None);
    }

    proptest! {
        #[test]
        fn cost_of_a_coin_amount_covers_its_value(units in 1..10_000_000_000_i64, cents in 1..10_000_000_i64) {
            let price = Decimal::new(cents, 2);
            let terms = Terms::new(Side::Buy, price, dec!(0.01), 8).with_coin_amount(Amount(units)).unwrap();
            prop_assert!(terms.get_net_amount().unwrap().to_decimal(USD_DECIMALS) >= Decimal::new(units, 8) * price);
        }
    }
}
