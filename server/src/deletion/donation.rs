//! Giving the protection fund a balance or an NFT that has no other way out.

use super::liquidity::{Liquidity, classify_balance};
use crate::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    id::Id,
    ledger::{self, Account, EntryKind, HouseAccount, Reference},
    money::Amount,
    nft,
    transaction::WriteTransaction,
};

/// Moves the available balance in `symbol` to the fund. An empty balance changes nothing, so a retry is harmless.
///
/// `expected_liquidity` is what the user was shown, so that consent for a small balance never covers a valuable one.
pub async fn donate_balance(
    transaction: &mut WriteTransaction,
    user_id: Id,
    symbol: &str,
    expected_liquidity: Liquidity,
) -> ApiResult<()> {
    let symbol = &symbol.trim().to_ascii_uppercase();
    let decimals = transaction.state.catalog.get_decimals(symbol)?;
    let amount = ledger::get_holding(transaction.connection(), user_id, symbol).await?.available;
    if amount == Amount::ZERO {
        return Ok(());
    }
    let whole_units = amount.to_decimal(decimals);
    let liquidity = classify_balance(&transaction.state, symbol, whole_units)?;
    if liquidity != expected_liquidity {
        let detail = format!("the balance of {whole_units} {symbol} is {liquidity:?}, expected {expected_liquidity:?}");
        return Err(ApiError::unprocessable("balance_not_donatable", detail).with_argument("symbol", symbol.as_str()));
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
