//! The ledger entries of a batch.
//!
//! Matching does not wait for the database: it only needs the available funds of the users who place orders. The
//! makers' holdings are read once, when the entries are posted.

use rustc_hash::FxHashMap;
use sterna_order_book::Fill;

use super::{
    live_order::LiveOrder,
    scale::{Scale, compute_fee},
    trades::NewTrade,
};
use crate::{
    error::ApiResult,
    id::Id,
    ledger::{self, Account, Bucket, Entry, EntryKind, HouseAccount, Reference},
    money::{Amount, USD},
    orders::Side,
    transaction::WriteTransaction,
};

#[derive(Default)]
pub struct Funds {
    ledger: ledger::Batch,
    /// In the order of events, which the cost basis depends on. No entry overdraws its source.
    entries: Vec<Entry>,
    /// The net effect of `entries` on the available bucket, by owner and symbol.
    available_changes: FxHashMap<(Id, String), Amount>,
}

impl Funds {
    /// Reads the holdings that [`Self::check_available`] will be asked about.
    pub async fn load(&mut self, transaction: &mut WriteTransaction, keys: Vec<(Id, String)>) -> ApiResult<()> {
        self.ledger.load(transaction, keys).await
    }

    pub fn check_available(&self, user_id: Id, symbol: &str, amount: Amount) -> ApiResult<()> {
        let key = (user_id, symbol.to_owned());
        let mut holding = self.ledger.get_holding(&key)?;
        let change = self.available_changes.get(&key).copied().unwrap_or_default();
        holding.available = holding.available.checked_add(change)?.checked_sub(amount)?;
        ledger::check_not_overdrawn(&key, &holding)
    }

    /// Moves funds between available and locked, until `order` holds exactly what its remainder needs.
    pub fn adjust_hold(&mut self, symbol: &str, scale: &Scale, order: &mut LiveOrder) -> ApiResult<()> {
        let hold = order.compute_hold(scale)?;
        let (available, locked) = (Account::available(order.user_id), Account::locked(order.user_id));
        let (from, to, amount) = if hold >= order.locked {
            (available, locked, hold.checked_sub(order.locked)?)
        } else {
            (locked, available, order.locked.checked_sub(hold)?)
        };
        order.locked = hold;
        self.add_entry(build_reference(order).build_entry(from, to, order.get_funding_symbol(symbol), amount))
    }

    /// Exchanges the coins and the USD of `fill`, charges both fees and adds the fill to both orders.
    pub fn settle_fill(
        &mut self,
        symbol: &str,
        scale: &Scale,
        maker: &mut LiveOrder,
        taker: &mut LiveOrder,
        fill: &Fill,
    ) -> ApiResult<NewTrade> {
        let value = scale.compute_value(fill.price, fill.quantity)?;
        let trade = NewTrade {
            price: scale.to_price(fill.price),
            quantity: scale.to_amount(fill.quantity)?,
            value,
            taker_side: taker.side,
            maker_order_id: maker.id,
            taker_order_id: taker.id,
            maker_fee: compute_fee(value, maker.maker_rate)?,
            taker_fee: compute_fee(value, taker.taker_rate)?,
        };
        maker.add_fill(fill.quantity, value, trade.maker_fee)?;
        taker.add_fill(fill.quantity, value, trade.taker_fee)?;

        let ((buyer, buyer_fee), (seller, seller_fee)) = match taker.side {
            Side::Buy => ((taker, trade.taker_fee), (maker, trade.maker_fee)),
            Side::Sell => ((maker, trade.maker_fee), (taker, trade.taker_fee)),
        };
        let cost = value.checked_add(buyer_fee)?;
        let (usd_source, coin_source) = (draw_funds(buyer, cost)?, draw_funds(seller, trade.quantity)?);
        let (buy, sell) = (build_reference(buyer), build_reference(seller));
        let (buyer_account, seller_account) = (Account::available(buyer.user_id), Account::available(seller.user_id));
        self.add_entry(sell.build_entry(coin_source, buyer_account, symbol, trade.quantity).with_cost(cost))?;
        self.add_entry(buy.build_entry(usd_source, seller_account, USD, value))?;
        self.add_entry(buy.build_entry(usd_source, HouseAccount::Fees, USD, buyer_fee))?;
        self.add_entry(sell.build_entry(seller_account, HouseAccount::Fees, USD, seller_fee))?;
        Ok(trade)
    }

    pub async fn post(mut self, transaction: &mut WriteTransaction) -> ApiResult<()> {
        self.ledger.load(transaction, self.entries.iter().flat_map(Entry::get_holding_keys)).await?;
        for entry in self.entries {
            self.ledger.apply(&[entry])?;
        }
        self.ledger.write(transaction).await
    }

    fn add_entry(&mut self, entry: Entry) -> ApiResult<()> {
        if entry.amount == Amount::ZERO {
            return Ok(());
        }
        for (account, amount) in [(entry.from, Amount(-entry.amount.0)), (entry.to, entry.amount)] {
            if account.bucket == Bucket::Available {
                let change = self.available_changes.entry((account.owner_id, entry.symbol.clone())).or_default();
                *change = change.checked_add(amount)?;
            }
        }
        self.entries.push(entry);
        Ok(())
    }
}

/// The account that pays `amount` for `order`. A new order pays from available funds, without locking them first.
fn draw_funds(order: &mut LiveOrder, amount: Amount) -> ApiResult<Account> {
    if order.locked == Amount::ZERO {
        return Ok(Account::available(order.user_id));
    }
    order.locked = order.locked.checked_sub(amount)?;
    Ok(Account::locked(order.user_id))
}

fn build_reference(order: &LiveOrder) -> Reference {
    Reference(EntryKind::Order, order.id)
}
