use sterna_server::ledger;

use super::*;
use crate::{
    harness::Response,
    security::{NEW_PASSWORD, change_password, enable_two_factor},
};

/// `body` may override the user's password.
async fn post_donation(user: &TestUser, mut body: Value) -> Response {
    body.as_object_mut().unwrap().entry("password").or_insert(json!(user.account.password));
    user.post("/me/deletion/donations", body).await
}

async fn get_liquidity(user: &TestUser) -> Value {
    get_blockers(user).await["balances"][0]["liquidity"].clone()
}

async fn start_with_small_cash() -> (TestApp, TestUser) {
    start_with_user(json!({ "balances": { "USD": "0.5" } })).await
}

async fn halt_at_price(app: &TestApp, symbol: &str, price: &str) {
    app.set_price(symbol, price).await;
    app.create_admin().await.post(&format!("/admin/assets/{symbol}/halt"), json!({})).await.expect_success();
}

/// A user with 50,000 USD of a halted coin that has no network.
async fn start_with_halted_coin() -> (TestApp, TestUser) {
    let (app, user) = start_with_user(json!({ "balances": { "DOT": "10000" } })).await;
    halt_at_price(&app, "DOT", "5").await;
    (app, user)
}

#[actix_web::test]
async fn donating_small_balances_makes_deletion_possible() {
    let (_app, user) = start_with_user(json!({ "balances": { "BTC": "0.00001999", "USD": "0.999" } })).await;
    post_donation(&user, json!({ "smallSymbols": ["BTC", "USD"] })).await.expect_success();
    assert_eq!(user.delete("/me").await.status, 204);
}

#[actix_web::test]
async fn repeated_donation_credits_the_fund_once() {
    let (app, user) = start_with_user(json!({ "balances": { "BTC": "0.00000007" } })).await;
    for _ in 0..2 {
        post_donation(&user, json!({ "smallSymbols": ["BTC"] })).await.expect_success();
    }
    let holding = ledger::get_holding(app.state.readers(), HouseAccount::ProtectionFund, "BTC").await.unwrap();
    assert_eq!(holding.available.0, 7);
}

#[actix_web::test]
async fn donation_with_a_balance_that_can_be_sold_gives_nothing() {
    let (_app, user) = start_with_user(json!({ "balances": { "USD": "0.5", "BTC": "0.00002" } })).await;
    post_donation(&user, json!({ "smallSymbols": ["USD", "BTC"] })).await.assert_error(422, "balance_not_donatable");
    assert_eq!(user.get_balance("USD").await, ["0.5", "0", "0"]);
}

#[actix_web::test]
async fn donating_an_illiquid_balance_makes_deletion_possible() {
    let (_app, user) = start_with_halted_coin().await;
    post_donation(&user, json!({ "illiquidSymbols": ["DOT"] })).await.expect_success();
    assert_eq!(user.delete("/me").await.status, 204);
}

#[actix_web::test]
async fn illiquid_balance_is_not_donated_as_a_small_one() {
    let (_app, user) = start_with_halted_coin().await;
    post_donation(&user, json!({ "smallSymbols": ["DOT"] })).await.assert_error(422, "balance_not_donatable");
}

#[actix_web::test]
async fn balance_is_not_donated_once_trading_has_resumed() {
    let (app, user) = start_with_halted_coin().await;
    app.create_admin().await.post("/admin/assets/DOT/resume", json!({})).await.expect_success();
    post_donation(&user, json!({ "illiquidSymbols": ["DOT"] })).await.assert_error(422, "balance_not_donatable");
}

#[actix_web::test]
async fn coin_without_a_price_is_illiquid_only_below_the_minimum_send() {
    for (amount, expected_liquidity) in [("100", "liquid"), ("0.00001", "illiquid")] {
        let (_app, user) = start_with_user(json!({ "balances": { "SOL": amount } })).await;
        assert_eq!(get_liquidity(&user).await, expected_liquidity, "{amount}");
    }
}

#[actix_web::test]
async fn halted_coin_whose_network_has_no_node_is_illiquid() {
    let app = TestApp::start_with(|_, providers| providers.chains.clear()).await;
    let user = app.create_user(json!({ "balances": { "SOL": "1" } })).await;
    halt_at_price(&app, "SOL", "50").await;
    assert_eq!(get_liquidity(&user).await, "illiquid");
}

#[actix_web::test]
async fn cash_is_illiquid_without_a_payment_provider() {
    let app = TestApp::start_with(|_, providers| providers.payments = None).await;
    let user = app.create_user(json!({ "balances": { "USD": "500" } })).await;
    assert_eq!(get_liquidity(&user).await, "illiquid");
}

#[actix_web::test]
async fn donation_needs_the_password() {
    let (_app, user) = start_with_small_cash().await;
    post_donation(&user, json!({ "smallSymbols": ["USD"], "password": "wrong" }))
        .await
        .assert_error(422, "wrong_password");
}

#[actix_web::test]
async fn donation_needs_the_second_factor() {
    let (app, user) = start_with_small_cash().await;
    enable_two_factor(&app, &user).await;
    post_donation(&user, json!({ "smallSymbols": ["USD"] })).await.assert_error(403, "totp_required");
}

#[actix_web::test]
async fn withdrawal_pause_refuses_a_donation() {
    let (_app, user) = start_with_small_cash().await;
    change_password(&user).await.expect_success();
    let response = post_donation(&user, json!({ "smallSymbols": ["USD"], "password": NEW_PASSWORD })).await;
    response.assert_error(403, "withdrawals_paused");
}

#[actix_web::test]
async fn donation_is_mailed() {
    let (app, user) = start_with_small_cash().await;
    post_donation(&user, json!({ "smallSymbols": ["USD"] })).await.expect_success();
    assert_eq!(app.list_mail(&user.account.email).await[0].subject, "You gave to the protection fund");
}
