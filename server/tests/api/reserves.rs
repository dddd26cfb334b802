use chrono::TimeDelta;
use rust_decimal::dec;
use sterna_chains::Network;
use sterna_fakes::ChainFault;
use sterna_server::ledger::HouseAccount;

use crate::harness::{TestApp, Value, json};

async fn get_fund_balance(app: &TestApp) -> Value {
    app.anonymous.get("/protection-fund").await.expect_success()["balances"][0]["available"].clone()
}

async fn get_snapshot(app: &TestApp) -> Value {
    app.anonymous.get("/reserves").await.expect_success()["snapshot"].clone()
}

async fn start_with_holders(symbol: &str, amounts: &[&str]) -> TestApp {
    let app = TestApp::start().await;
    for amount in amounts {
        app.create_user(json!({ "balances": { symbol: amount } })).await;
    }
    app
}

#[actix_web::test]
async fn fund_receives_a_tenth_of_the_fees_once_a_day() {
    let app = TestApp::start().await;
    app.fund_house(HouseAccount::Fees, json!({ "USD": "100" })).await;
    app.run_jobs().await;
    app.fund_house(HouseAccount::Fees, json!({ "USD": "50" })).await;
    app.run_jobs().await;
    assert_eq!(get_fund_balance(&app).await, "10");
}

#[actix_web::test]
async fn fund_takes_no_second_share_of_earlier_fees() {
    let app = TestApp::start().await;
    app.fund_house(HouseAccount::Fees, json!({ "USD": "100" })).await;
    app.run_jobs().await;
    app.fund_house(HouseAccount::Fees, json!({ "USD": "50" })).await;
    app.advance_time(TimeDelta::days(3)).await;
    let history = app.anonymous.list("/protection-fund/history").await;
    assert_eq!(history.iter().map(|entry| &entry["amount"]).collect::<Vec<_>>(), ["5", "10"]);
}

#[actix_web::test]
async fn contribution_in_one_asset_does_not_delay_another() {
    let app = TestApp::start().await;
    app.fund_house(HouseAccount::Fees, json!({ "USD": "100" })).await;
    app.run_jobs().await;
    app.fund_house(HouseAccount::Fees, json!({ "ETH": "2" })).await;
    app.run_jobs().await;
    let history = app.anonymous.list("/protection-fund/history").await;
    assert_eq!(history.iter().map(|entry| &entry["amount"]).collect::<Vec<_>>(), ["0.2", "10"]);
}

#[actix_web::test]
async fn snapshot_sums_users_and_leaves_out_the_house() {
    let app = start_with_holders("BTC", &["0.5", "0.25", "1"]).await;
    app.run_jobs().await;
    assert_eq!(get_snapshot(&app).await["assets"][0]["liabilities"], "1.75");
}

#[actix_web::test]
async fn snapshot_is_not_repeated_within_a_day() {
    let app = start_with_holders("BTC", &["1"]).await;
    app.run_jobs().await;
    let first_snapshot = get_snapshot(&app).await;
    app.advance_time(TimeDelta::hours(11)).await;
    assert_eq!(get_snapshot(&app).await, first_snapshot);
}

#[actix_web::test]
async fn holdings_add_up_across_networks() {
    let app = start_with_holders("ETH", &["3"]).await;
    app.fakes.chains.fund_hot_wallet(Network::Ethereum, "ETH", dec!(2));
    app.fakes.chains.fund_hot_wallet(Network::Base, "ETH", dec!(1));
    app.run_jobs().await;
    assert_eq!(get_snapshot(&app).await["assets"][0]["status"], "covered");
}

#[actix_web::test]
async fn holdings_below_liabilities_are_a_shortfall() {
    let app = start_with_holders("BTC", &["1"]).await;
    app.fakes.chains.fund_hot_wallet(Network::Bitcoin, "BTC", dec!(0.99999999));
    app.run_jobs().await;
    assert_eq!(get_snapshot(&app).await["assets"][0]["status"], "shortfall");
}

#[actix_web::test]
async fn one_unreachable_node_makes_the_holdings_unknown() {
    let app = start_with_holders("ETH", &["3"]).await;
    app.fakes.chains.set_fault(Network::Base, Some(ChainFault::NodeDown));
    app.run_jobs().await;
    assert_eq!(get_snapshot(&app).await["assets"][0]["status"], "unknown");
}

#[actix_web::test]
async fn proof_of_the_next_day_adds_up_to_the_liabilities() {
    let app = start_with_holders("BTC", &["1", "2", "4", "8"]).await;
    app.run_jobs().await;
    let user = app.create_user(json!({ "balances": { "BTC": "16" } })).await;
    app.advance_time(TimeDelta::days(1)).await;
    let proof = &user.get("/reserves/proof").await.expect_success()["balances"][0];
    let sibling_totals = proof["path"].as_array().unwrap().iter().map(|step| step["total"].as_str().unwrap());
    assert_eq!(proof["amount"], "16");
    assert_eq!(sibling_totals.map(|total| total.parse::<i64>().unwrap()).sum::<i64>(), 15);
}
