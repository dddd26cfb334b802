//! The treasury's inventory, and past purchases of the login with holdings.

use anyhow::Context;
use rust_decimal::{Decimal, dec};
use sterna_fakes::{Fakes, TestAccount, fund_account};
use sterna_server::{
    ledger::HouseAccount,
    lite::{self, Terms},
    money::USD,
    orders::{OrderSource, Side},
    payments,
    state::AppState,
    transfers, users,
};

use super::past::PastState;

const INVENTORY_USD_PER_COIN: Decimal = dec!(2_000_000);
const TREASURY_CASH_USD: Decimal = dec!(100_000_000);

/// Days ago, symbol and USD paid by card, oldest first.
const PURCHASES: [(i64, &str, Decimal); 8] = [
    (300, "BTC", dec!(2500)),
    (210, "ETH", dec!(1500)),
    (150, "BTC", dec!(2000)),
    (90, "USDT", dec!(3000)),
    (45, "SOL", dec!(750)),
    (20, "ETH", dec!(1000)),
    (6, "LINK", dec!(250)),
    (2, "BTC", dec!(1000)),
];

/// Puts the inventory on the fake chains as well, so that the reserves page shows it.
pub async fn fund_treasury(state: &AppState, fakes: &Fakes) -> anyhow::Result<()> {
    let mut inventory = vec![(USD.to_owned(), TREASURY_CASH_USD.into())];
    for asset in state.catalog.list_assets() {
        let price = state.prices.find_last_price(&asset.symbol).context("the price feed starts before the seed")?;
        let amount = (INVENTORY_USD_PER_COIN / price).ceil();
        if let Some(entry) = asset.networks.first() {
            fakes.chains.fund_hot_wallet(transfers::parse_network(&entry.network)?, &asset.symbol, amount);
        }
        inventory.push((asset.symbol.clone(), amount.into()));
    }
    let mut transaction = state.begin_write().await?;
    fund_account(&mut transaction, HouseAccount::Treasury, inventory).await?;
    Ok(transaction.commit().await?)
}

/// Buys and deposits through the ordinary code.
pub async fn seed_past_activity(state: &AppState, fakes: &Fakes, account: &TestAccount) -> anyhow::Result<()> {
    let past = PastState::open(state, fakes).await?;
    for (days_ago, symbol, usd) in PURCHASES {
        past.set_days_ago(days_ago);
        buy_at_past_price(&past, account, symbol, usd).await?;
    }
    let mut transaction = past.state.begin_write().await?;
    fund_account(&mut transaction, account.user_id, [(USD.to_owned(), dec!(2500).into())]).await?;
    transaction.commit().await?;
    super::transfers::seed_completed_deposits(&past.state, fakes, account).await?;
    past.close().await;
    Ok(())
}

async fn buy_at_past_price(past: &PastState, account: &TestAccount, symbol: &str, usd: Decimal) -> anyhow::Result<()> {
    let state = &past.state;
    let price = past.publish_price(symbol).await?;
    let mut transaction = state.begin_write().await?;
    let card_rate = users::get_user(transaction.connection(), account.user_id).await?.fee_schedule.card_rate;
    let card = payments::find_usable_card(&mut transaction, account.user_id, account.payment_method_id).await?;
    let terms = Terms::new(Side::Buy, price, card_rate.0, state.catalog.get_decimals(symbol)?)
        .with_fiat_amount(lite::parse_cents("usd", usd.into())?)?;
    let order = lite::place_order(&mut transaction, account.user_id, symbol, terms, card, OrderSource::Lite).await?;
    transaction.commit().await?;
    payments::process_payment(state, order.payment_id.context("a card buy has a payment")?).await;
    Ok(())
}
