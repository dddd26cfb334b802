mod activity;
mod address_book;
mod addresses;
mod approval;
mod codes;
mod deposits;
mod internal;
mod networks;
mod pauses;
mod sends;
mod withdrawals;

use sterna_chains::Network;
use sterna_fakes::{FakeOutput, WITHDRAWAL_CONFIRMATION_TIME};
use sterna_server::jobs;

use crate::harness::{Response, TestApp, TestUser, Value, json};

pub const BITCOIN_ADDRESS: &str = "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4";

/// A valid address that belongs to no Sterna user.
pub fn create_external_address(network: Network) -> String {
    sterna_chains::address::encode_address(network, b"an address outside of Sterna 001")
}

/// A running server and a user who holds 1 BTC. The withdrawal fee is 0.00005 BTC.
async fn start_with_sender() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    (app, user)
}

pub fn build_bitcoin_send(amount: &str) -> Value {
    json!({ "symbol": "BTC", "network": "bitcoin", "address": BITCOIN_ADDRESS, "amount": amount })
}

/// The newest code that was mailed to the user.
pub async fn read_code(app: &TestApp, user: &TestUser) -> String {
    jobs::run_job(&app.state, "send_due_mail").await.unwrap();
    app.fakes.mailer.find_code(&user.account.email).unwrap()
}

pub async fn confirm_with_code(user: &TestUser, id: &str, code: &str) -> Response {
    user.post(&format!("/transfers/{id}/confirm"), json!({ "code": code })).await
}

/// Creates a send, confirms it with the mailed code and returns its id.
pub async fn create_confirmed_send(app: &TestApp, user: &TestUser, body: Value) -> String {
    let id = user.post("/transfers", body).await.expect_id();
    confirm_with_code(user, &id, &read_code(app, user).await).await.expect_id()
}

/// Runs the jobs until a pending withdrawal is broadcast and has all of its confirmations.
async fn mine_withdrawals(app: &TestApp) {
    app.run_jobs().await;
    app.advance_time(WITHDRAWAL_CONFIRMATION_TIME).await;
}

async fn get_transfer(user: &TestUser, id: &str) -> Value {
    user.get(&format!("/transfers/{id}")).await.expect_success()
}

async fn cancel_transfer(user: &TestUser, id: &str) -> Response {
    user.post(&format!("/transfers/{id}/cancel"), json!({})).await
}

async fn get_deposit_address(user: &TestUser, symbol: &str, network: &str) -> Value {
    user.post("/deposit-addresses", json!({ "symbol": symbol, "network": network })).await.expect_success()
}

/// A fully confirmed payment to `deposit_address`, the result of `POST /deposit-addresses`.
pub fn build_output(deposit_address: &Value, symbol: &str, amount: &str) -> FakeOutput {
    FakeOutput {
        tx_hash: "first".to_owned(),
        output_index: 0,
        address: deposit_address["address"].as_str().unwrap().to_owned(),
        memo: deposit_address["memo"].as_str().map(str::to_owned),
        symbol: symbol.to_owned(),
        amount: amount.parse().unwrap(),
        confirmations: 1000,
        is_reverted: false,
    }
}

pub async fn process_output(app: &TestApp, network: Network, output: FakeOutput) {
    app.fakes.chains.report_output(network, output);
    app.run_jobs().await;
}

async fn list_notification_kinds(user: &TestUser) -> Vec<Value> {
    user.list("/notifications").await.iter().map(|notification| notification["kind"].clone()).collect()
}
