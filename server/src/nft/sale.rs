//! A purchase: payment and ownership move in one transaction.

use rust_decimal::{Decimal, dec};

use super::{
    NftItem,
    item::get_item,
    ownership::{change_owner, get_owner_id},
};
use crate::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    error::{ApiError, ApiResult},
    i18n::Arguments,
    id::Id,
    ledger::{self, Account, EntryKind, HouseAccount, Reference, is_user},
    mail,
    money::{Amount, CENT_DECIMALS, DecimalString, Rounding, multiply},
    notifications::{self, NewNotification},
    security,
    transaction::WriteTransaction,
    users,
};

/// The share of the price that the seller pays, rounded down to the coin's precision.
pub const SELLER_FEE_RATE: Decimal = dec!(0.02);

struct Sale<'a> {
    id: Id,
    item: &'a NftItem,
    price: Decimal,
    fee: Decimal,
}

/// Buys the item when it is still listed at the price that the buyer saw.
pub async fn buy_item(
    transaction: &mut WriteTransaction,
    buyer_id: Id,
    nft_id: Id,
    expected_price: DecimalString,
    expected_symbol: &str,
) -> ApiResult<NftItem> {
    users::get_user(transaction.connection(), buyer_id).await?.check_can_move_money()?;
    let item = get_item(transaction.connection(), buyer_id, nft_id).await?;
    let price = check_listing(&item, buyer_id, expected_price, expected_symbol)?;
    let seller_id = get_owner_id(transaction, nft_id).await?;
    if is_user(seller_id) {
        // Paying another user a price of their choice is a send by another name.
        let now = transaction.now;
        security::check_indirect_withdrawal(transaction.connection(), buyer_id, now).await?;
    }

    let symbol = &item.price_symbol;
    let decimals = transaction.state.catalog.get_decimals(symbol)?;
    let price_amount = Amount::from_decimal(price, decimals, Rounding::Down)?;
    let fee_amount = Amount::from_decimal(multiply(price, SELLER_FEE_RATE)?, decimals, Rounding::Down)?;
    let sale_id = sqlx::query_scalar!(
        r#"INSERT INTO nft_sales (nft_id, seller_id, buyer_id, symbol, price, fee, created_at)
           VALUES (?, ?, ?, ?, ?, ?, ?) RETURNING id AS "id!: Id""#,
        nft_id,
        seller_id,
        buyer_id,
        symbol,
        price_amount,
        fee_amount,
        transaction.now
    )
    .fetch_one(transaction.connection())
    .await?;
    let (reference, buyer) = (Reference(EntryKind::Nft, sale_id), Account::available(buyer_id));
    let entries = [
        reference.build_entry(buyer, Account::available(seller_id), symbol, price_amount.checked_sub(fee_amount)?),
        reference.build_entry(buyer, HouseAccount::Fees, symbol, fee_amount),
    ];
    ledger::post(transaction, &entries).await?;
    change_owner(transaction, nft_id, seller_id, buyer_id).await?;

    let sale = Sale { id: sale_id, item: &item, price, fee: fee_amount.to_decimal(decimals) };
    let purchase = sale.build_event(transaction, buyer_id, ActivityKind::NftBought, -price);
    activity::record(transaction, &[purchase]).await?;
    if is_user(seller_id) {
        sale.inform_seller(transaction, seller_id).await?;
        mail::enqueue_template(transaction, buyer_id, "nft_bought", &sale.build_arguments()).await?;
    }
    get_item(transaction.connection(), buyer_id, nft_id).await
}

/// Returns the list price.
fn check_listing(
    item: &NftItem,
    buyer_id: Id,
    expected_price: DecimalString,
    expected_symbol: &str,
) -> ApiResult<Decimal> {
    let NftItem { id, price_symbol: symbol, .. } = item;
    if item.owner_id == Some(buyer_id) {
        return Err(ApiError::conflict("nft_own_item", format!("the buyer owns NFT {id}")));
    }
    let Some(price) = item.list_price else {
        return Err(ApiError::conflict("nft_not_listed", format!("NFT {id} is not listed")));
    };
    if price != expected_price || !symbol.eq_ignore_ascii_case(expected_symbol.trim()) {
        let detail =
            format!("expectedPrice is {expected_price} {expected_symbol}, but NFT {id} costs {price} {symbol}");
        return Err(ApiError::conflict("nft_price_changed", detail)
            .with_argument("price", price)
            .with_argument("symbol", symbol.as_str()));
    }
    Ok(price.0)
}

impl Sale<'_> {
    fn build_event(
        &self,
        transaction: &WriteTransaction,
        user_id: Id,
        kind: ActivityKind,
        amount: Decimal,
    ) -> ActivityEvent {
        let coin_price = transaction.state.prices.find_last_price(&self.item.price_symbol);
        let value_usd = coin_price.and_then(|coin_price| coin_price.checked_mul(amount.abs()));
        ActivityEvent {
            user_id,
            kind,
            reference_id: self.id,
            status: ActivityStatus::Completed,
            symbol: self.item.price_symbol.clone(),
            amount: Some(amount.into()),
            value_usd: value_usd.map(|value| Rounding::HalfUp.apply(value, CENT_DECIMALS).into()),
            details: ActivityDetails { counterparty: Some(self.item.title.clone()), ..Default::default() },
        }
    }

    fn build_arguments(&self) -> Arguments {
        vec![
            ("title", self.item.title.as_str().into()),
            ("price", DecimalString(self.price).into()),
            ("symbol", self.item.price_symbol.as_str().into()),
        ]
    }

    async fn inform_seller(&self, transaction: &mut WriteTransaction, seller_id: Id) -> ApiResult<()> {
        let proceeds = self.price - self.fee;
        let mut event = self.build_event(transaction, seller_id, ActivityKind::NftSold, proceeds);
        event.details.fee = Some(self.fee.into());
        event.details.fee_symbol = Some(event.symbol.clone());
        activity::record(transaction, &[event]).await?;

        let mut arguments = self.build_arguments();
        arguments.push(("proceeds", DecimalString(proceeds).into()));
        let link = format!("nft/{}", self.item.id);
        let notification = NewNotification { kind: "nft_sold", arguments, link, is_mailed: true };
        notifications::notify(transaction, seller_id, notification).await
    }
}
