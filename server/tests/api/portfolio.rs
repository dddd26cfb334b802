use chrono::TimeDelta;
use sterna_server::{
    jobs,
    ledger::{self, Account, EntryKind, HouseAccount, Reference},
    money::Amount,
};

use crate::harness::*;

const ONE_BITCOIN: Amount = Amount(100_000_000);

async fn move_bitcoin(app: &TestApp, from: impl Into<Account>, to: impl Into<Account>) {
    let entry = Reference(EntryKind::Funding, 0.into()).build_entry(from, to, "BTC", ONE_BITCOIN);
    let mut transaction = app.state.begin_write().await.unwrap();
    ledger::post(&mut transaction, &[entry]).await.unwrap();
    transaction.commit().await.unwrap();
}

async fn deposit_bitcoin(app: &TestApp, user: &TestUser) {
    move_bitcoin(app, HouseAccount::ExternalClearing, Account::available(user.account.user_id)).await;
}

/// A user who has held 1 BTC at 50,000 for two days.
async fn create_holder(app: &TestApp) -> TestUser {
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    app.advance_time(TimeDelta::days(2)).await;
    user
}

async fn get_history(user: &TestUser, range: &str) -> Value {
    user.get(&format!("/portfolio/history?range={range}")).await.expect_success()
}

/// `[value, change, changeRate]`.
async fn get_summary(user: &TestUser, range: &str) -> [Value; 3] {
    let history = get_history(user, range).await;
    ["value", "change", "changeRate"].map(|field| history[field].clone())
}

#[tokio::test]
async fn empty_portfolio_is_zero() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;

    assert_eq!(get_summary(&user, "1D").await, ["0", "0", "0"]);
}

#[tokio::test]
async fn price_rise_is_a_gain() {
    let app = TestApp::start().await;
    let user = create_holder(&app).await;

    app.set_price("BTC", "55000").await;

    assert_eq!(get_summary(&user, "1D").await, ["55000", "5000", "0.1"]);
}

#[tokio::test]
async fn deposit_is_not_a_gain() {
    let app = TestApp::start().await;
    app.set_price("BTC", "60000").await;

    let user = app.create_user(json!({ "balances": { "BTC": "1", "USD": "250" } })).await;

    assert_eq!(get_summary(&user, "1D").await, ["60250", "0", "0"]);
}

#[tokio::test]
async fn deposit_gains_from_its_own_price() {
    let app = TestApp::start().await;
    let user = create_holder(&app).await;
    app.set_price("BTC", "60000").await;
    deposit_bitcoin(&app, &user).await;
    app.advance_time(TimeDelta::seconds(10)).await;

    app.set_price("BTC", "61000").await;

    assert_eq!(get_summary(&user, "1D").await, ["122000", "12000", "0.1091"]);
}

#[tokio::test]
async fn withdrawal_keeps_the_gain_made_before_it() {
    let app = TestApp::start().await;
    let user = create_holder(&app).await;
    app.set_price("BTC", "55000").await;

    move_bitcoin(&app, Account::available(user.account.user_id), HouseAccount::ExternalClearing).await;

    assert_eq!(get_summary(&user, "1D").await, ["0", "5000", "0.1"]);
}

#[tokio::test]
async fn locked_coins_are_still_held() {
    let app = TestApp::start().await;
    let user = create_holder(&app).await;
    let (available, locked) = (Account::available(user.account.user_id), Account::locked(user.account.user_id));

    move_bitcoin(&app, available, locked).await;
    let summary = get_summary(&user, "1D").await;
    move_bitcoin(&app, locked, available).await;

    assert_eq!(summary, ["50000", "0", "0"]);
}

#[tokio::test]
async fn points_value_past_holdings_at_past_prices() {
    let app = TestApp::start().await;
    let user = create_holder(&app).await;
    app.set_price("BTC", "60000").await;
    app.advance_time(TimeDelta::days(1)).await;
    deposit_bitcoin(&app, &user).await;
    app.advance_time(TimeDelta::days(1)).await;
    app.set_price("BTC", "40000").await;

    let history = get_history(&user, "1Y").await;

    let values: Vec<_> = history["points"].as_array().unwrap().iter().map(|point| &point["value"]).collect();
    assert_eq!(values[values.len() - 6..], ["0", "50000", "50000", "60000", "120000", "80000"]);
}

#[tokio::test]
async fn history_is_the_same_before_and_after_entries_are_summed() {
    let app = TestApp::start().await;
    let user = create_holder(&app).await;
    deposit_bitcoin(&app, &user).await;
    let history_before = get_history(&user, "1M").await;

    app.run_jobs().await;
    app.run_jobs().await;

    assert_eq!(get_history(&user, "1M").await, history_before);
}

#[tokio::test]
async fn deposit_at_an_extreme_price_does_not_stop_the_summing_job() {
    let app = TestApp::start().await;
    app.set_price("USDT", "1000000000").await;
    app.create_user(json!({ "balances": { "USDT": "1000000" } })).await;

    jobs::run_job(&app.state, "sum_holding_changes").await.unwrap();
}

#[tokio::test]
async fn other_users_deposits_are_left_out() {
    let app = TestApp::start().await;
    let user = create_holder(&app).await;
    let history_before = get_history(&user, "1W").await;

    app.create_user(json!({ "balances": { "BTC": "3" } })).await;
    app.run_jobs().await;

    assert_eq!(get_history(&user, "1W").await, history_before);
}

#[tokio::test]
async fn unknown_range_is_refused() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;

    user.get("/portfolio/history?range=2Y").await.assert_error(400, "invalid_request");
}
