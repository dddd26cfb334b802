//! Giving the protection fund a balance or an NFT that has no other way out.

use rust_decimal::Decimal;

use crate::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    id::Id,
    ledger::{self, Account, EntryKind, HouseAccount, Reference},
    lite::{MIN_PURCHASE_USD, MIN_SALE_USD},
    money::{self, Amount, USD},
    nft,
    state::AppState,
    transaction::WriteTransaction,
};

/// A halt can be temporary, so a valuable balance is never offered as a small one.
const MAX_SMALL_BALANCE_USD: Decimal = Decimal::ONE_HUNDRED;

/// Whether `amount` is below the minimum of a sale or a payout, or can be neither sold nor sent and is worth little.
pub fn is_small_balance(state: &AppState, symbol: &str, amount: Decimal) -> ApiResult<bool> {
    if symbol == USD {
        // Without payouts, cash can leave only as a purchased coin.
        let minimum = if state.providers.payments.is_some() { MIN_SALE_USD } else { MIN_PURCHASE_USD };
        return Ok(amount < minimum);
    }
    let asset = state.catalog.get_asset(symbol)?;
    let value_usd = state.prices.find_last_price(symbol).map(|price| money::multiply(amount, price)).transpose()?;
    if value_usd.is_some_and(|value| value < MIN_SALE_USD) {
        return Ok(true);
    }
    let can_sell = asset.tradable && value_usd.is_some();
    let can_send = asset.networks.iter().any(|terms| {
        let has_node = state.providers.chains.keys().any(|network| network.id() == terms.network);
        has_node && amount - terms.withdraw_fee >= terms.min_withdraw
    });
    Ok(!can_sell && !can_send && value_usd.is_none_or(|value| value < MAX_SMALL_BALANCE_USD))
}

/// Moves the available balance in `symbol` to the fund. An empty balance changes nothing, so a retry is harmless.
pub async fn donate_balance(transaction: &mut WriteTransaction, user_id: Id, symbol: &str) -> ApiResult<()> {
    let decimals = transaction.state.catalog.get_decimals(symbol)?;
    let amount = ledger::get_holding(transaction.connection(), user_id, symbol).await?.available;
    if amount == Amount::ZERO {
        return Ok(());
    }
    let whole_units = amount.to_decimal(decimals);
    if !is_small_balance(&transaction.state, symbol, whole_units)? {
        let detail = format!("the balance of {whole_units} {symbol} can be sold or sent");
        return Err(ApiError::unprocessable("balance_not_small", detail).with_argument("symbol", symbol));
    }

    let id = insert_donation(transaction, user_id, symbol, Some(amount), None).await?;
    let reference = Reference(EntryKind::Donation, id);
    let entry = reference.build_entry(Account::available(user_id), HouseAccount::ProtectionFund, symbol, amount);
    ledger::post(transaction, &[entry]).await?;
    let event = ActivityEvent { amount: Some((-whole_units).into()), ..build_event(user_id, id, symbol) };
    activity::record(transaction, &[event]).await
}

pub async fn donate_nft(transaction: &mut WriteTransaction, user_id: Id, nft_id: Id) -> ApiResult<()> {
    let item = nft::donate_nft(transaction, user_id, nft_id).await?;
    let id = insert_donation(transaction, user_id, &item.price_symbol, None, Some(nft_id)).await?;
    let details =
        ActivityDetails { counterparty: Some(item.title), variant: Some("nft".to_owned()), ..Default::default() };
    activity::record(transaction, &[ActivityEvent { details, ..build_event(user_id, id, &item.price_symbol) }]).await
}

async fn insert_donation(
    transaction: &mut WriteTransaction,
    user_id: Id,
    symbol: &str,
    amount: Option<Amount>,
    nft_id: Option<Id>,
) -> ApiResult<Id> {
    let query = sqlx::query_scalar!(
        r#"INSERT INTO donations (user_id, symbol, amount, nft_id) VALUES (?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        user_id,
        symbol,
        amount,
        nft_id
    );
    Ok(query.fetch_one(transaction.connection()).await?)
}

fn build_event(user_id: Id, donation_id: Id, symbol: &str) -> ActivityEvent {
    ActivityEvent {
        user_id,
        kind: ActivityKind::Donation,
        reference_id: donation_id,
        status: ActivityStatus::Completed,
        symbol: symbol.to_owned(),
        amount: None,
        value_usd: None,
        details: ActivityDetails::default(),
    }
}
