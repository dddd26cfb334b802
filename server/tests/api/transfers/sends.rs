use futures_util::future::join_all;

use super::*;

#[tokio::test]
async fn new_send_locks_amount_and_fee() {
    let (_app, user) = start_with_sender().await;
    let transfer = user.post("/transfers", build_bitcoin_send("0.1")).await.expect_success();
    assert_eq!(transfer["status"], "awaiting_code");
    assert_eq!(user.get_balance("BTC").await, ["0.89995", "0.10005", "0"]);
}

#[tokio::test]
async fn amount_plus_fee_above_available_is_refused() {
    let (_app, user) = start_with_sender().await;
    user.post("/transfers", build_bitcoin_send("0.99996")).await.assert_error(422, "insufficient_funds");
    assert!(user.list("/transfers").await.is_empty());
}

#[tokio::test]
async fn amount_below_the_minimum_is_refused() {
    let (_app, user) = start_with_sender().await;
    user.post("/transfers", build_bitcoin_send("0.00009")).await.assert_error(422, "amount_below_minimum_withdrawal");
}

#[tokio::test]
async fn max_amount_empties_the_available_balance() {
    let (_app, user) = start_with_sender().await;
    let preview = user.post("/transfers/preview", build_bitcoin_send("0.1")).await.expect_success();
    user.post("/transfers", build_bitcoin_send(preview["maxAmount"].as_str().unwrap())).await.expect_success();
    assert_eq!(user.get_balance("BTC").await, ["0", "1", "0"]);
}

#[tokio::test]
async fn max_amount_is_zero_when_the_fee_exceeds_the_balance() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "ETH": "0.0001" } })).await;
    let body = json!({ "symbol": "ETH", "network": "ethereum", "address": create_external_address(Network::Ethereum) });
    let preview = user.post("/transfers/preview", body).await.expect_success();
    assert_eq!([&preview["fee"], &preview["maxAmount"]], ["0.0005", "0"]);
}

/// A user with 7 of an asset that has no decimals, no fee and a minimum of 1.
async fn start_with_indivisible_asset() -> (TestApp, TestUser) {
    let mut app = TestApp::start().await;
    app.execute_sql("UPDATE asset_networks SET min_withdraw = '1', withdraw_fee = '0' WHERE symbol = 'SLP'").await;
    app.restart().await;
    app.set_price("SLP", "0.001").await;
    let user = app.create_user(json!({ "balances": { "SLP": "7" } })).await;
    (app, user)
}

fn build_indivisible_send(amount: &str) -> Value {
    json!({ "symbol": "SLP", "network": "ethereum", "address": create_external_address(Network::Ethereum), "amount": amount })
}

#[tokio::test]
async fn sending_3_of_7_indivisible_units_leaves_4() {
    let (app, user) = start_with_indivisible_asset().await;
    create_confirmed_send(&app, &user, build_indivisible_send("3")).await;
    mine_withdrawals(&app).await;
    assert_eq!(user.get_balance("SLP").await, ["4", "0", "0"]);
}

#[tokio::test]
async fn fraction_of_an_indivisible_unit_is_refused() {
    let (_app, user) = start_with_indivisible_asset().await;
    user.post("/transfers", build_indivisible_send("0.5")).await.assert_error(422, "amount_too_precise");
}

#[tokio::test]
async fn concurrent_sends_never_overdraw() {
    let (_app, user) = start_with_sender().await;
    let responses = join_all((0..20).map(|_| user.post("/transfers", build_bitcoin_send("0.3")))).await;
    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 3);
    assert_eq!(user.get_balance("BTC").await, ["0.09985", "0.90015", "0"]);
}

#[tokio::test]
async fn repeated_idempotency_key_creates_one_send() {
    let (_app, user) = start_with_sender().await;
    let first_id = user.post_with_key("/transfers", "key", build_bitcoin_send("0.1")).await.expect_id();
    assert_eq!(user.post_with_key("/transfers", "key", build_bitcoin_send("0.1")).await.expect_id(), first_id);
    assert_eq!(user.get_balance("BTC").await[1], "0.10005");
}

#[tokio::test]
async fn cancelling_twice_releases_the_funds_once() {
    let (_app, user) = start_with_sender().await;
    user.post("/transfers", build_bitcoin_send("0.2")).await.expect_success();
    let id = user.post("/transfers", build_bitcoin_send("0.1")).await.expect_id();
    cancel_transfer(&user, &id).await.expect_success();
    assert_eq!(cancel_transfer(&user, &id).await.expect_success()["failureReason"], "cancelled");
    assert_eq!(user.get_balance("BTC").await, ["0.79995", "0.20005", "0"]);
}

#[tokio::test]
async fn unverified_user_cannot_send() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "kycStatus": "pending", "balances": { "BTC": "1" } })).await;
    user.post("/transfers", build_bitcoin_send("0.1")).await.assert_error(403, "kyc_required");
}

#[tokio::test]
async fn another_users_transfer_is_not_found() {
    let (app, user) = start_with_sender().await;
    let id = user.post("/transfers", build_bitcoin_send("0.1")).await.expect_id();
    let other_user = app.create_user(json!({})).await;
    other_user.get(&format!("/transfers/{id}")).await.assert_error(404, "not_found");
    cancel_transfer(&other_user, &id).await.assert_error(404, "not_found");
    confirm_with_code(&other_user, &id, &read_code(&app, &user).await).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn asset_is_refused_on_a_network_that_does_not_carry_it() {
    let (_app, user) = start_with_sender().await;
    let body = json!({ "symbol": "BTC", "network": "base", "address": create_external_address(Network::Base), "amount": "0.1" });
    user.post("/transfers", body).await.assert_error(422, "asset_not_on_network");
}

#[tokio::test]
async fn transfer_list_is_filtered_by_kind_and_symbol() {
    let (_app, user) = start_with_sender().await;
    user.post("/transfers", build_bitcoin_send("0.1")).await.expect_success();
    for (query, expected_count) in [("kind=withdrawal&symbol=btc", 1), ("kind=deposit", 0), ("symbol=ETH", 0)] {
        assert_eq!(user.list(&format!("/transfers?{query}")).await.len(), expected_count, "{query}");
    }
}
