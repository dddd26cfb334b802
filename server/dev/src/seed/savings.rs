//! Earn products, and the positions, recurring buy and alerts of the login with holdings.

use anyhow::Context;
use rust_decimal::{Decimal, dec};
use sterna_fakes::{Fakes, TestAccount, fund_account};
use sterna_server::{
    alerts::{self, AlertDirection, NewAlert},
    earn::{self, EarnType, NewEarnProduct},
    id::Id,
    ledger::HouseAccount,
    recurring::{self, Frequency, NewPlan},
    state::AppState,
};

use super::past::PastState;

const INTEREST_FUNDS_USD_PER_PRODUCT: Decimal = dec!(250_000);
const HISTORY_DAY_COUNT: i64 = 16;

/// Symbol, APR, term in days and minimum amount.
const PRODUCTS: [(&str, Decimal, Option<i64>, Decimal); 10] = [
    ("USDT", dec!(0.054), None, dec!(10)),
    ("USDT", dec!(0.068), Some(30), dec!(50)),
    ("USDC", dec!(0.052), None, dec!(10)),
    ("USDC", dec!(0.071), Some(30), dec!(50)),
    ("SOL", dec!(0.065), Some(60), dec!(0.1)),
    ("ETH", dec!(0.028), None, dec!(0.01)),
    ("ETH", dec!(0.036), Some(90), dec!(0.05)),
    ("BTC", dec!(0.009), None, dec!(0.001)),
    ("DOT", dec!(0.105), Some(90), dec!(5)),
    ("ADA", dec!(0.024), None, dec!(25)),
];

/// Days ago, an index into `PRODUCTS` and the amount.
const SUBSCRIPTIONS: [(i64, usize, Decimal); 2] = [(HISTORY_DAY_COUNT, 0, dec!(1000)), (12, 1, dec!(1000))];

/// Symbol, direction and the target as a multiple of the current price.
const ALERTS: [(&str, AlertDirection, Decimal); 3] = [
    ("ETH", AlertDirection::Above, dec!(1.2)),
    ("BTC", AlertDirection::Below, dec!(0.9)),
    ("BTC", AlertDirection::Above, dec!(1.1)),
];

/// Returns the ids in the order of `PRODUCTS`.
pub async fn seed_products(state: &AppState) -> anyhow::Result<Vec<Id>> {
    let mut transaction = state.begin_write().await?;
    let mut product_ids = Vec::new();
    for (symbol, apr, term_days, min_amount) in PRODUCTS {
        let product = NewEarnProduct {
            symbol: symbol.to_owned(),
            product_type: if term_days.is_some() { EarnType::Locked } else { EarnType::Flexible },
            apr: apr.into(),
            term_days,
            min_amount: min_amount.into(),
            confirm_high_rate: None,
        };
        product_ids.push(earn::insert_product(&mut transaction, &product).await?);
        let funds = (INTEREST_FUNDS_USD_PER_PRODUCT / get_price(state, symbol)?).ceil();
        fund_account(&mut transaction, HouseAccount::EarnInterest, [(product.symbol, funds.into())]).await?;
    }
    transaction.commit().await?;
    Ok(product_ids)
}

/// Replays the last days through the ordinary jobs, which gives the positions their interest and the plan its runs.
pub async fn seed_savings(
    state: &AppState,
    fakes: &Fakes,
    account: &TestAccount,
    product_ids: &[Id],
) -> anyhow::Result<()> {
    let past = PastState::open(state, fakes).await?;
    past.set_days_ago(HISTORY_DAY_COUNT);
    start_weekly_plan(&past.state, account).await?;
    for days_ago in (0..=HISTORY_DAY_COUNT).rev() {
        past.set_days_ago(days_ago);
        past.publish_price("USDT").await?;
        past.publish_price("BTC").await?;
        for (_, product_index, amount) in SUBSCRIPTIONS.into_iter().filter(|subscription| subscription.0 == days_ago) {
            let mut transaction = past.state.begin_write().await?;
            earn::subscribe(&mut transaction, account.user_id, product_ids[product_index], amount.into()).await?;
            transaction.commit().await?;
        }
        earn::accrue_interest(past.state.clone()).await?;
        recurring::run_due_plans(past.state.clone()).await?;
    }
    past.close().await;
    Ok(())
}

pub async fn seed_alerts(state: &AppState, account: &TestAccount) -> anyhow::Result<()> {
    let mut transaction = state.begin_write().await?;
    for (symbol, direction, multiple) in ALERTS {
        let target = (get_price(state, symbol)? * multiple).round_sf(2).context("the target is out of range")?;
        let alert = NewAlert { symbol: symbol.to_owned(), direction, target: target.into() };
        alerts::insert_alert(&mut transaction, account.user_id, alert).await?;
    }
    Ok(transaction.commit().await?)
}

async fn start_weekly_plan(state: &AppState, account: &TestAccount) -> anyhow::Result<()> {
    let plan = NewPlan {
        symbol: "BTC".to_owned(),
        fiat_amount: dec!(50).into(),
        frequency: Frequency::Weekly,
        payment_method_id: account.payment_method_id.context("the login with holdings has a card")?,
        buy_now: Some(true),
    };
    let mut transaction = state.begin_write().await?;
    recurring::insert_plan(&mut transaction, account.user_id, &plan).await?;
    Ok(transaction.commit().await?)
}

fn get_price(state: &AppState, symbol: &str) -> anyhow::Result<Decimal> {
    state.prices.find_last_price(symbol).context("the price feed starts before the seed")
}
