use chrono::TimeDelta;
use sterna_chains::Network;
use sterna_fakes::FakeOutput;
use sterna_server::ledger::{self, HouseAccount};

use crate::{
    harness::{Response, TestApp, TestUser, Value, json},
    security::enable_two_factor,
    spend_card::apply_for_card,
    support::open_thread,
    transfers::{BITCOIN_ADDRESS, build_bitcoin_send, build_output, process_output},
};

async fn start_with_user(options: Value) -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(options).await;
    (app, user)
}

async fn get_blockers(user: &TestUser) -> Value {
    user.get("/me/deletion").await.expect_success()
}

async fn donate_balances(user: &TestUser, symbols: &[&str]) -> Response {
    user.post("/me/deletion/donations", json!({ "symbols": symbols })).await
}

async fn count_rows(app: &TestApp, sql: &'static str) -> i64 {
    sqlx::query_scalar(sql).fetch_one(app.state.readers()).await.unwrap()
}

#[actix_web::test]
async fn deletion_ends_the_session() {
    let (_app, user) = start_with_user(json!({})).await;
    user.delete("/me").await.expect_success();
    user.get("/me").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn deleted_account_cannot_sign_in() {
    let (app, user) = start_with_user(json!({})).await;
    user.delete("/me").await.expect_success();
    let body = json!({ "email": user.account.email, "password": user.account.password });
    app.anonymous.post("/auth/login", body).await.assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn address_of_a_deleted_account_signs_up_as_a_new_account() {
    let (app, user) = start_with_user(json!({})).await;
    user.delete("/me").await.expect_success();
    let body = json!({ "email": user.account.email, "password": "new password", "country": "PT", "usDeclared": false });
    let tokens = app.anonymous.post("/auth/signup", body).await.expect_success();
    assert_ne!(tokens["user"]["id"], json!(user.account.user_id));
}

#[actix_web::test]
async fn deletion_is_mailed_to_the_former_address() {
    let (app, user) = start_with_user(json!({})).await;
    user.delete("/me").await.expect_success();
    assert_eq!(app.list_mail(&user.account.email).await[0].subject, "Your Sterna account is deleted");
}

#[actix_web::test]
async fn balance_is_listed_and_refuses_deletion() {
    let (_app, user) = start_with_user(json!({ "balances": { "BTC": "0.5" } })).await;
    let expected = json!([{ "symbol": "BTC", "available": "0.5", "isSmall": false }]);
    assert_eq!(get_blockers(&user).await["balances"], expected);
    user.delete("/me").await.assert_error(409, "account_not_empty");
}

#[actix_web::test]
async fn open_order_is_listed_and_refuses_deletion() {
    let (_app, user) = start_with_user(json!({ "balances": { "BTC": "1" } })).await;
    let order = json!({ "symbol": "BTC", "side": "sell", "type": "limit", "qty": "1", "limitPrice": "60000" });
    user.post("/orders", order).await.expect_success();
    assert_eq!(get_blockers(&user).await["openOrderCount"], 1);
    user.delete("/me").await.assert_error(409, "account_not_empty");
}

#[actix_web::test]
async fn pending_send_is_listed() {
    let (_app, user) = start_with_user(json!({ "balances": { "BTC": "1" } })).await;
    user.post("/transfers", build_bitcoin_send("0.1")).await.expect_success();
    assert_eq!(get_blockers(&user).await["pendingTransferCount"], 1);
}

#[actix_web::test]
async fn unconfirmed_deposit_refuses_deletion() {
    let (app, user) = start_with_user(json!({})).await;
    let target = json!({ "symbol": "BTC", "network": "bitcoin" });
    let address = user.post("/deposit-addresses", target).await.expect_success();
    let output = FakeOutput { confirmations: 1, ..build_output(&address, "BTC", "1") };
    process_output(&app, Network::Bitcoin, output).await;
    user.delete("/me").await.assert_error(409, "account_not_empty");
}

#[actix_web::test]
async fn pending_card_charge_refuses_deletion() {
    let (_app, user) = start_with_user(json!({ "card": "pending" })).await;
    let body = json!({ "amount": "50", "paymentMethodId": user.account.payment_method_id });
    user.post("/cash/deposits", body).await.expect_success();
    user.delete("/me").await.assert_error(409, "account_not_empty");
}

#[actix_web::test]
async fn earn_position_is_listed_and_refuses_deletion() {
    let (app, user) = start_with_user(json!({ "balances": { "USDT": "100" } })).await;
    app.fund_house(HouseAccount::EarnInterest, json!({ "USDT": "100" })).await;
    let product = json!({ "symbol": "USDT", "type": "flexible", "apr": "0.05", "minAmount": "10" });
    let product_id = app.create_admin().await.post("/admin/earn/products", product).await.expect_id();
    user.post("/earn/subscribe", json!({ "productId": product_id, "amount": "100" })).await.expect_success();
    assert_eq!(get_blockers(&user).await["hasEarnPositions"], true);
    user.delete("/me").await.assert_error(409, "account_not_empty");
}

#[actix_web::test]
async fn frozen_account_cannot_be_deleted() {
    let (app, user) = start_with_user(json!({})).await;
    app.execute_sql("UPDATE users SET status = 'frozen'").await;
    user.delete("/me").await.assert_error(403, "account_frozen");
}

#[actix_web::test]
async fn donating_small_balances_makes_deletion_possible() {
    let (_app, user) = start_with_user(json!({ "balances": { "BTC": "0.00001999", "USD": "0.999" } })).await;
    donate_balances(&user, &["BTC", "USD"]).await.expect_success();
    assert_eq!(user.delete("/me").await.status, 204);
}

#[actix_web::test]
async fn repeated_donation_credits_the_fund_once() {
    let (app, user) = start_with_user(json!({ "balances": { "BTC": "0.00000007" } })).await;
    for _ in 0..2 {
        donate_balances(&user, &["BTC"]).await.expect_success();
    }
    let holding = ledger::get_holding(app.state.readers(), HouseAccount::ProtectionFund, "BTC").await.unwrap();
    assert_eq!(holding.available.0, 7);
}

#[actix_web::test]
async fn donation_with_a_balance_that_can_be_sold_gives_nothing() {
    let (_app, user) = start_with_user(json!({ "balances": { "USD": "0.5", "BTC": "0.00002" } })).await;
    donate_balances(&user, &["USD", "BTC"]).await.assert_error(422, "balance_not_small");
    assert_eq!(user.get_balance("USD").await, ["0.5", "0", "0"]);
}

#[actix_web::test]
async fn coin_without_a_price_is_small_only_below_the_minimum_send() {
    let (app, holder) = start_with_user(json!({ "balances": { "SOL": "100" } })).await;
    let dust_holder = app.create_user(json!({ "balances": { "SOL": "0.00001" } })).await;
    assert_eq!(get_blockers(&holder).await["balances"][0]["isSmall"], false);
    assert_eq!(get_blockers(&dust_holder).await["balances"][0]["isSmall"], true);
}

async fn halt_at_price(app: &TestApp, symbol: &str, price: &str) {
    app.set_price(symbol, price).await;
    app.create_admin().await.post(&format!("/admin/assets/{symbol}/halt"), json!({})).await.expect_success();
}

#[actix_web::test]
async fn valuable_balance_of_a_halted_coin_without_a_network_is_not_small() {
    let (app, user) = start_with_user(json!({ "balances": { "DOT": "10000" } })).await;
    halt_at_price(&app, "DOT", "5").await;
    donate_balances(&user, &["DOT"]).await.assert_error(422, "balance_not_small");
}

#[actix_web::test]
async fn halted_coin_whose_network_has_no_node_can_be_small() {
    let app = TestApp::start_with(|_, providers| providers.chains.clear()).await;
    let user = app.create_user(json!({ "balances": { "SOL": "1" } })).await;
    halt_at_price(&app, "SOL", "50").await;
    assert_eq!(get_blockers(&user).await["balances"][0]["isSmall"], true);
}

#[actix_web::test]
async fn deletion_revokes_and_disconnects_api_keys() {
    let (_app, user) = start_with_user(json!({})).await;
    let key = user.post("/api-keys", json!({ "name": "Bot", "scopes": ["read"] })).await.expect_success();
    let bot = user.with_token(key["secret"].as_str().unwrap());
    let mut socket = bot.open_socket().await;
    user.delete("/me").await.expect_success();
    bot.get("/balances").await.assert_error(401, "unauthorized");
    assert_eq!(socket.receive_message().await, None);
}

#[actix_web::test]
async fn deletion_stops_recurring_buys() {
    let (app, user) = start_with_user(json!({ "card": "declines" })).await;
    let card_id = user.account.payment_method_id;
    let plan = json!({ "symbol": "BTC", "fiatAmount": "50", "frequency": "daily", "paymentMethodId": card_id });
    user.post("/recurring", plan).await.expect_success();
    user.delete("/me").await.expect_success();
    let run_count = count_rows(&app, "SELECT count(*) FROM recurring_runs").await;
    app.advance_time(TimeDelta::days(2)).await;
    assert_eq!(count_rows(&app, "SELECT count(*) FROM recurring_runs").await, run_count);
}

#[actix_web::test]
async fn deletion_closes_the_sterna_card() {
    let (app, user) = start_with_user(json!({})).await;
    apply_for_card(&user).await.expect_success();
    user.delete("/me").await.expect_success();
    assert_eq!(count_rows(&app, "SELECT count(*) FROM spend_cards WHERE status = 'closed'").await, 1);
}

#[actix_web::test]
async fn deletion_closes_the_support_chat() {
    let (app, user) = start_with_user(json!({})).await;
    open_thread(&user, "en").await;
    user.delete("/me").await.expect_success();
    assert_eq!(count_rows(&app, "SELECT count(*) FROM chat_threads WHERE status = 'closed'").await, 1);
}

#[actix_web::test]
async fn deletion_erases_credentials_and_personal_lists() {
    let (app, user) = start_with_user(json!({ "card": "succeeds" })).await;
    enable_two_factor(&app, &user).await;
    user.put("/watchlist/BTC", json!({})).await.expect_success();
    for (path, body) in [
        ("/alerts", json!({ "symbol": "BTC", "direction": "above", "target": "60000" })),
        ("/api-keys", json!({ "name": "Bot", "scopes": ["read"] })),
        ("/address-book", json!({ "label": "Savings", "network": "bitcoin", "address": BITCOIN_ADDRESS })),
    ] {
        user.post(path, body).await.expect_success();
    }
    user.delete("/me").await.expect_success();

    for sql in [
        "SELECT count(*) FROM users WHERE email LIKE '%@%' OR password_hash != ''",
        "SELECT count(*) FROM payment_methods WHERE provider_token != '' OR removed_at IS NULL",
        "SELECT count(*) FROM totp_secrets",
        "SELECT count(*) FROM recovery_codes",
        "SELECT count(*) FROM sessions",
        "SELECT count(*) FROM watchlist",
        "SELECT count(*) FROM price_alerts",
        "SELECT count(*) FROM api_keys",
        "SELECT count(*) FROM address_book",
    ] {
        assert_eq!(count_rows(&app, sql).await, 0, "{sql}");
    }
}

#[actix_web::test]
async fn deletion_retains_the_identity_submission() {
    let (app, user) = start_with_user(json!({ "kycStatus": "rejected" })).await;
    user.delete("/me").await.expect_success();
    assert_eq!(count_rows(&app, "SELECT count(*) FROM kyc_submissions").await, 1);
}
