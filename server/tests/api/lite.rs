use chrono::TimeDelta;
use futures_util::future::join_all;

use crate::harness::{Response, TestApp, TestUser, Value, json};

async fn start_with_balances(balances: Value) -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": balances })).await;
    (app, user)
}

async fn request_buy_quote(user: &TestUser, fiat_amount: &str) -> Response {
    user.post("/quotes", json!({ "side": "buy", "symbol": "BTC", "fiatAmount": fiat_amount })).await
}

async fn confirm_quote(user: &TestUser, quote_id: &str) -> Response {
    user.post("/orders", json!({ "quoteId": quote_id })).await
}

async fn execute_trade(user: &TestUser, quote_request: Value) -> Value {
    let quote_id = user.post("/quotes", quote_request).await.expect_id();
    confirm_quote(user, &quote_id).await.expect_success()
}

#[actix_web::test]
async fn buy_from_the_balance_pays_the_taker_rate() {
    let (_app, user) = start_with_balances(json!({ "USD": "500" })).await;
    execute_trade(&user, json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "100" })).await;
    assert_eq!(user.get_balance("BTC").await, ["0.001999", "0", "0"]);
    assert_eq!(user.get_balance("USD").await, ["400", "0", "0"]);
}

#[actix_web::test]
async fn buy_of_a_coin_amount_delivers_exactly_that_amount() {
    let (_app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let order = execute_trade(&user, json!({ "side": "buy", "symbol": " btc ", "coinAmount": "0.002" })).await;
    assert_eq!([&order["filledQty"], &order["total"]], ["0.002", "100.06"]);
}

#[actix_web::test]
async fn sell_credits_the_proceeds_less_the_fee() {
    let (_app, user) = start_with_balances(json!({ "BTC": "0.01" })).await;
    execute_trade(&user, json!({ "side": "sell", "symbol": "BTC", "fiatAmount": "100" })).await;
    assert_eq!(user.get_balance("BTC").await[0], "0.008");
    assert_eq!(user.get_balance("USD").await[0], "99.95");
}

#[actix_web::test]
async fn sale_keeps_the_average_cost() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    app.execute_sql("UPDATE fee_schedules SET taker_rate = '0'").await;
    execute_trade(&user, json!({ "side": "buy", "symbol": "BTC", "coinAmount": "0.002" })).await;
    app.set_price("BTC", "60000").await;
    execute_trade(&user, json!({ "side": "buy", "symbol": "BTC", "coinAmount": "0.002" })).await;
    execute_trade(&user, json!({ "side": "sell", "symbol": "BTC", "coinAmount": "0.003" })).await;
    assert_eq!(user.list("/balances").await[0]["averageCost"], "55000");
}

#[actix_web::test]
async fn invalid_amount_is_refused_with_its_cause() {
    let (_app, user) = start_with_balances(json!({ "USD": "500" })).await;
    for (amount, status, code) in [
        ("-100", 422, "amount_not_positive"),
        ("0", 422, "amount_not_positive"),
        ("100.001", 422, "amount_too_precise"),
        ("9.99", 422, "below_minimum_usd"),
        ("500.01", 422, "insufficient_funds"),
        ("99999999999999999999", 422, "amount_too_large"),
        ("1e2", 400, "invalid_request"),
    ] {
        request_buy_quote(&user, amount).await.assert_error(status, code);
    }
}

#[actix_web::test]
async fn unverified_user_gets_no_quote() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "kycStatus": "pending", "balances": { "USD": "500" } })).await;
    request_buy_quote(&user, "100").await.assert_error(403, "kyc_required");
}

#[actix_web::test]
async fn price_older_than_30_seconds_gives_no_quote() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    app.fakes.clock.advance(TimeDelta::seconds(31));
    request_buy_quote(&user, "100").await.assert_error(409, "price_stale");
}

#[actix_web::test]
async fn price_from_before_a_backward_clock_step_gives_no_quote() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    app.fakes.clock.advance(TimeDelta::seconds(-31));
    request_buy_quote(&user, "100").await.assert_error(409, "price_stale");
}

#[actix_web::test]
async fn treasury_refuses_what_it_cannot_cover() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    app.set_price("BTC", "1").await;
    request_buy_quote(&user, "100").await.assert_error(422, "insufficient_liquidity");
}

#[actix_web::test]
async fn quote_is_expired_after_11_seconds() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let quote_id = request_buy_quote(&user, "100").await.expect_id();
    app.advance_time(TimeDelta::seconds(11)).await;
    confirm_quote(&user, &quote_id).await.assert_error(409, "quote_expired");
}

#[actix_web::test]
async fn concurrent_confirmations_use_a_quote_once() {
    let (_app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let quote_id = request_buy_quote(&user, "100").await.expect_id();
    let responses = join_all((0..5).map(|_| confirm_quote(&user, &quote_id))).await;
    assert_eq!(responses.iter().filter(|response| response.body["code"] == "quote_used").count(), 4);
    assert_eq!(user.get_balance("USD").await[0], "400");
}

#[actix_web::test]
async fn another_users_quote_is_not_found() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let quote_id = request_buy_quote(&user, "100").await.expect_id();
    confirm_quote(&app.create_user(json!({})).await, &quote_id).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn another_users_order_is_not_found() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let order = execute_trade(&user, json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "100" })).await;
    let path = format!("/orders/{}", order["id"].as_str().unwrap());
    app.create_user(json!({})).await.get(&path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn confirmation_without_funds_creates_no_order() {
    let (_app, user) = start_with_balances(json!({ "USD": "100" })).await;
    let quote_id = request_buy_quote(&user, "100").await.expect_id();
    execute_trade(&user, json!({ "side": "buy", "symbol": "ETH", "fiatAmount": "50" })).await;
    confirm_quote(&user, &quote_id).await.assert_error(422, "insufficient_funds");
    assert_eq!(user.list("/orders").await.len(), 1);
}

#[actix_web::test]
async fn repeated_key_returns_the_first_order() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let body = json!({ "quoteId": request_buy_quote(&user, "100").await.expect_id() });
    let first_order = user.post_with_key("/orders", "key", body.clone()).await.expect_success();
    app.advance_time(TimeDelta::minutes(1)).await;
    assert_eq!(user.post_with_key("/orders", "key", body).await.expect_success(), first_order);
}

#[actix_web::test]
async fn repeated_key_returns_the_first_order_after_a_freeze() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let body = json!({ "quoteId": request_buy_quote(&user, "100").await.expect_id() });
    let first_id = user.post_with_key("/orders", "key", body.clone()).await.expect_id();
    app.execute_sql("UPDATE users SET status = 'frozen'").await;
    assert_eq!(user.post_with_key("/orders", "key", body).await.expect_id(), first_id);
}

#[actix_web::test]
async fn frozen_user_cannot_confirm_a_quote() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let quote_id = request_buy_quote(&user, "100").await.expect_id();
    app.execute_sql("UPDATE users SET status = 'frozen'").await;
    confirm_quote(&user, &quote_id).await.assert_error(403, "account_frozen");
}

#[actix_web::test]
async fn key_reused_with_another_body_is_a_conflict() {
    let (_app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let first_body = json!({ "quoteId": request_buy_quote(&user, "100").await.expect_id() });
    let second_body = json!({ "quoteId": request_buy_quote(&user, "100").await.expect_id() });
    user.post_with_key("/orders", "key", first_body).await.expect_success();
    user.post_with_key("/orders", "key", second_body).await.assert_error(409, "idempotency_key_reused");
}

#[actix_web::test]
async fn move_within_the_fee_rate_fills_at_the_quoted_price() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let quote_id = request_buy_quote(&user, "100").await.expect_id();
    app.set_price("BTC", "49975").await;
    assert_eq!(confirm_quote(&user, &quote_id).await.expect_success()["avgPrice"], "50000");
}

#[actix_web::test]
async fn move_past_the_fee_rate_fills_at_the_current_price() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let quote_id = request_buy_quote(&user, "100").await.expect_id();
    app.set_price("BTC", "50026").await;
    assert_eq!(confirm_quote(&user, &quote_id).await.expect_success()["avgPrice"], "50026");
}

#[actix_web::test]
async fn move_past_one_percent_fails_the_order() {
    let (app, user) = start_with_balances(json!({ "USD": "500" })).await;
    let quote_id = request_buy_quote(&user, "100").await.expect_id();
    app.set_price("BTC", "50501").await;
    assert_eq!(confirm_quote(&user, &quote_id).await.expect_success()["failureReason"], "price_changed");
    assert_eq!(user.get_balance("USD").await[0], "500");
}

#[actix_web::test]
async fn daily_limit_counts_orders_confirmed_after_the_quote() {
    let (_app, user) = start_with_balances(json!({ "USD": "200000" })).await;
    let quote_id = request_buy_quote(&user, "60000").await.expect_id();
    execute_trade(&user, json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "60000" })).await;
    confirm_quote(&user, &quote_id).await.assert_error(422, "daily_limit_exceeded");
}
