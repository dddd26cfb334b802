//! Whether a balance can leave the account by a sale, a send or a payout.

use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;

use crate::{
    error::ApiResult,
    lite::MIN_SALE_USD,
    markets::Asset,
    money::{self, USD},
    state::AppState,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Liquidity {
    /// It can be sold, sent or cashed out.
    Liquid,
    /// Worth less than the minimum of a sale and of a payout.
    Small,
    /// Of any value, and cannot be sold, sent or cashed out at present.
    Illiquid,
}

pub fn classify_balance(state: &AppState, symbol: &str, amount: Decimal) -> ApiResult<Liquidity> {
    let (value_usd, can_leave) = if symbol == USD {
        (Some(amount), state.providers.payments.is_some())
    } else {
        let asset = state.catalog.get_asset(symbol)?;
        let value_usd = state.prices.find_last_price(symbol).map(|price| money::multiply(amount, price)).transpose()?;
        let can_sell = asset.tradable && value_usd.is_some();
        (value_usd, can_sell || can_send(state, &asset, amount))
    };
    Ok(match value_usd {
        Some(value_usd) if value_usd < MIN_SALE_USD => Liquidity::Small,
        _ if can_leave => Liquidity::Liquid,
        _ => Liquidity::Illiquid,
    })
}

fn can_send(state: &AppState, asset: &Asset, amount: Decimal) -> bool {
    asset.networks.iter().any(|terms| {
        let has_node = state.providers.chains.keys().any(|network| network.id() == terms.network);
        has_node && amount - terms.withdraw_fee >= terms.min_withdraw
    })
}
