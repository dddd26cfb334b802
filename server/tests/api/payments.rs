use chrono::TimeDelta;
use sterna_fakes::CardBehavior;
use sterna_server::{
    lite::parse_cents,
    payments::{NewPayment, get_usable_card, start_payment},
    providers::PaymentStatus,
};

use crate::harness::{Response, TestApp, TestUser, Value, json};

async fn start_with_card(behavior: &str) -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "card": behavior, "balances": { "USD": "200", "ETH": "1" } })).await;
    (app, user)
}

async fn trade_by_card(user: &TestUser, side: &str, symbol: &str) -> Value {
    let body = json!({ "side": side, "symbol": symbol, "fiatAmount": "100", "paymentMethodId": user.account.payment_method_id });
    let quote_id = user.post("/quotes", body).await.expect_id();
    user.post("/orders", json!({ "quoteId": quote_id })).await.expect_success()
}

async fn buy_bitcoin(user: &TestUser) -> Value {
    trade_by_card(user, "buy", "BTC").await
}

async fn get_latest_order(user: &TestUser) -> Value {
    user.list("/orders").await.remove(0)
}

async fn move_cash(user: &TestUser, path: &str, amount: &str) -> Response {
    user.post_with_key(path, "key", json!({ "amount": amount, "paymentMethodId": user.account.payment_method_id }))
        .await
}

async fn fill_in_card_form(app: &TestApp, user: &TestUser) -> Value {
    let form = user.post("/payment-methods/forms", json!({})).await.expect_success();
    app.fakes.payments.submit_card_form(form["formId"].as_str().unwrap(), CardBehavior::Succeeds.build_card());
    json!({ "formId": form["formId"] })
}

#[actix_web::test]
async fn card_buy_of_100_usd_pays_a_1_usd_fee() {
    let (app, user) = start_with_card("succeeds").await;
    let order = buy_bitcoin(&user).await;
    assert_eq!([&order["status"], &order["fee"], &order["filledQty"]], ["filled", "1", "0.00198"]);
    assert_eq!(user.get_balance("BTC").await[0], "0.00198");
    assert_eq!(app.fakes.payments.list_operation_cents(), [10_000]);
}

#[actix_web::test]
async fn declined_charge_fails_the_order_and_credits_nothing() {
    let (_app, user) = start_with_card("declines").await;
    let order = buy_bitcoin(&user).await;
    assert_eq!([&order["status"], &order["failureReason"]], ["failed", "card_declined"]);
    assert_eq!(user.get_balance("BTC").await[0], "0");
}

#[actix_web::test]
async fn pending_charge_that_succeeds_in_time_fills_the_order() {
    let (app, user) = start_with_card("pending").await;
    assert_eq!(buy_bitcoin(&user).await["status"], "open");
    app.fakes.payments.set_all_statuses(PaymentStatus::Succeeded);
    app.advance_time(TimeDelta::minutes(14)).await;
    assert_eq!(user.get_balance("BTC").await[0], "0.00198");
}

#[actix_web::test]
async fn charge_pending_for_15_minutes_fails_the_order() {
    let (app, user) = start_with_card("pending").await;
    buy_bitcoin(&user).await;
    app.advance_time(TimeDelta::minutes(15)).await;
    assert_eq!(get_latest_order(&user).await["failureReason"], "charge_timed_out");
}

#[actix_web::test]
async fn charge_that_succeeds_after_the_timeout_is_refunded() {
    let (app, user) = start_with_card("pending").await;
    buy_bitcoin(&user).await;
    app.advance_time(TimeDelta::minutes(15)).await;
    app.fakes.payments.set_all_statuses(PaymentStatus::Succeeded);
    app.advance_time(TimeDelta::minutes(1)).await;
    assert_eq!(app.fakes.payments.count_refunds(), 1);
    assert_eq!(user.get_balance("BTC").await[0], "0");
}

#[actix_web::test]
async fn charge_that_succeeds_after_a_price_move_is_refunded() {
    let (app, user) = start_with_card("pending").await;
    buy_bitcoin(&user).await;
    app.set_price("BTC", "51000").await;
    app.fakes.payments.set_all_statuses(PaymentStatus::Succeeded);
    app.run_jobs().await;
    assert_eq!(get_latest_order(&user).await["failureReason"], "price_changed");
    assert_eq!(app.fakes.payments.count_refunds(), 1);
}

#[actix_web::test]
async fn charge_that_succeeds_after_a_trading_halt_is_refunded() {
    let (app, user) = start_with_card("pending").await;
    buy_bitcoin(&user).await;
    app.create_admin().await.post("/admin/assets/BTC/halt", json!({})).await.expect_success();
    app.fakes.payments.set_all_statuses(PaymentStatus::Succeeded);
    app.run_jobs().await;
    assert_eq!(get_latest_order(&user).await["failureReason"], "trading_halted");
    assert_eq!(app.fakes.payments.count_refunds(), 1);
}

#[actix_web::test]
async fn older_failure_after_a_success_changes_nothing() {
    let (app, user) = start_with_card("succeeds").await;
    buy_bitcoin(&user).await;
    app.fakes.payments.set_all_statuses(PaymentStatus::Declined);
    app.advance_time(TimeDelta::minutes(20)).await;
    assert_eq!(get_latest_order(&user).await["status"], "filled");
    assert_eq!(user.get_balance("BTC").await[0], "0.00198");
}

#[actix_web::test]
async fn lost_charge_response_is_reconciled_after_a_restart() {
    let (mut app, user) = start_with_card("succeeds").await;
    app.fakes.payments.set_losing_responses(true);
    assert_eq!(buy_bitcoin(&user).await["status"], "open");
    app.fakes.payments.set_losing_responses(false);
    app.restart().await;
    app.run_jobs().await;
    assert_eq!(user.get_balance("BTC").await[0], "0.00198");
    assert_eq!(app.fakes.payments.list_operation_cents(), [10_000]);
}

#[actix_web::test]
async fn sale_to_a_card_pays_out_the_proceeds() {
    let (app, user) = start_with_card("succeeds").await;
    trade_by_card(&user, "sell", "ETH").await;
    assert_eq!(app.fakes.payments.list_operation_cents(), [9_995]);
    assert_eq!(user.get_balance("USD").await, ["200", "0", "0"]);
}

#[actix_web::test]
async fn declined_payout_leaves_the_proceeds_in_the_balance() {
    let (_app, user) = start_with_card("declines").await;
    trade_by_card(&user, "sell", "ETH").await;
    assert_eq!(user.get_balance("USD").await, ["299.95", "0", "0"]);
}

#[actix_web::test]
async fn repeated_cash_deposit_credits_once_less_the_card_fee() {
    let (_app, user) = start_with_card("succeeds").await;
    move_cash(&user, "/cash/deposits", "100").await.expect_success();
    move_cash(&user, "/cash/deposits", "100").await.expect_success();
    assert_eq!(user.get_balance("USD").await[0], "299");
}

#[actix_web::test]
async fn payout_without_an_outcome_stays_locked() {
    let (app, user) = start_with_card("pending").await;
    move_cash(&user, "/cash/withdrawals", "50").await.expect_success();
    app.advance_time(TimeDelta::days(2)).await;
    assert_eq!(user.get_balance("USD").await, ["150", "50", "0"]);
}

#[actix_web::test]
async fn frozen_accounts_payout_is_sent_only_after_the_freeze() {
    let (app, user) = start_with_card("succeeds").await;
    let user_id = user.account.user_id;
    let mut transaction = app.state.begin_write().await.unwrap();
    let card = get_usable_card(&mut transaction, user_id, user.account.payment_method_id.unwrap()).await.unwrap();
    let amount = parse_cents("amount", "50".parse().unwrap()).unwrap();
    start_payment(&mut transaction, user_id, NewPayment::for_payout(card, amount)).await.unwrap();
    transaction.commit().await.unwrap();

    app.execute_sql("UPDATE users SET status = 'frozen'").await;
    app.run_jobs().await;
    assert!(app.fakes.payments.list_operation_cents().is_empty());

    app.execute_sql("UPDATE users SET status = 'active'").await;
    app.run_jobs().await;
    assert_eq!(app.fakes.payments.list_operation_cents(), [5_000]);
}

#[actix_web::test]
async fn cash_out_above_the_balance_is_refused() {
    let (_app, user) = start_with_card("succeeds").await;
    move_cash(&user, "/cash/withdrawals", "200.01").await.assert_error(422, "insufficient_funds");
}

#[actix_web::test]
async fn another_users_card_is_not_found() {
    let (app, owner) = start_with_card("succeeds").await;
    let body = json!({ "amount": "100", "paymentMethodId": owner.account.payment_method_id });
    app.create_user(json!({})).await.post("/cash/deposits", body).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn saving_one_form_twice_adds_one_card() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let body = fill_in_card_form(&app, &user).await;
    user.post("/payment-methods", body.clone()).await.expect_success();
    user.post("/payment-methods", body).await.expect_success();
    assert_eq!(user.list("/payment-methods").await.len(), 1);
}

#[actix_web::test]
async fn another_users_form_saves_no_card() {
    let (app, owner) = start_with_card("succeeds").await;
    let body = fill_in_card_form(&app, &owner).await;
    app.create_user(json!({})).await.post("/payment-methods", body).await.assert_error(422, "card_not_saved");
}

#[actix_web::test]
async fn removing_the_default_card_promotes_another() {
    let (app, user) = start_with_card("succeeds").await;
    let second_card = user.post("/payment-methods", fill_in_card_form(&app, &user).await).await.expect_success();
    assert_eq!(second_card["isDefault"], false);
    user.delete(&format!("/payment-methods/{}", user.account.payment_method_id.unwrap())).await.expect_success();
    assert_eq!(user.list("/payment-methods").await[0]["isDefault"], true);
}

#[actix_web::test]
async fn card_routes_answer_503_without_a_provider() {
    let app = TestApp::start_with(|_, providers| providers.payments = None).await;
    let user = app.create_user(json!({})).await;
    user.post("/payment-methods/forms", json!({})).await.assert_error(503, "provider_not_configured");
}

async fn start_with_allowlist() -> (TestApp, TestUser) {
    let (app, user) = start_with_card("succeeds").await;
    user.put("/me/allowlist", json!({ "enabled": true })).await.expect_success();
    (app, user)
}

#[actix_web::test]
async fn allowlist_permits_a_payout_24_hours_after_the_card_was_saved() {
    let (app, user) = start_with_allowlist().await;
    app.advance_time(TimeDelta::hours(24) - TimeDelta::seconds(1)).await;
    move_cash(&user, "/cash/withdrawals", "50").await.assert_error(403, "card_saved_recently");
    app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(move_cash(&user, "/cash/withdrawals", "50").await.status, 200);
}

#[actix_web::test]
async fn allowlist_refuses_the_quote_of_a_sale_to_a_new_card() {
    let (_app, user) = start_with_allowlist().await;
    let card_id = user.account.payment_method_id;
    let body = json!({ "side": "sell", "symbol": "ETH", "fiatAmount": "100", "paymentMethodId": card_id });
    user.post("/quotes", body).await.assert_error(403, "card_saved_recently");
}

#[actix_web::test]
async fn allowlist_permits_a_purchase_with_a_new_card() {
    let (_app, user) = start_with_allowlist().await;
    assert_eq!(buy_bitcoin(&user).await["status"], "filled");
}

#[actix_web::test]
async fn card_saved_under_the_allowlist_is_mailed_once() {
    let (app, user) = start_with_allowlist().await;
    let body = fill_in_card_form(&app, &user).await;
    user.post("/payment-methods", body.clone()).await.expect_success();
    user.post("/payment-methods", body).await.expect_success();
    let subjects: Vec<_> = app.list_mail(&user.account.email).await.into_iter().map(|mail| mail.subject).collect();
    assert_eq!(subjects, ["A card was added to your account"]);
}

#[actix_web::test]
async fn card_saved_without_the_allowlist_is_mailed() {
    let (app, user) = start_with_card("succeeds").await;
    user.post("/payment-methods", fill_in_card_form(&app, &user).await).await.expect_success();
    assert!(app.list_mail(&user.account.email).await[0].text.contains("Visa •••• 4242 was added"));
}
