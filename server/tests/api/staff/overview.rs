use chrono::TimeDelta;
use sterna_server::ledger::HouseAccount;

use super::{list_field, start_with_admin};
use crate::{
    harness::{Client, Value, json},
    trading::{Exchange, build_limit, place_order},
    transfers::{build_bitcoin_send, create_confirmed_send},
};

async fn get_overview_days(admin: &Client) -> Value {
    admin.get("/admin/overview").await.expect_success()["days"].take()
}

/// `[userCount, approvedUserCount]`.
async fn get_user_counts(admin: &Client) -> [Value; 2] {
    let overview = admin.get("/admin/overview").await.expect_success();
    ["userCount", "approvedUserCount"].map(|field| overview[field].clone())
}

async fn trade_two_coins(exchange: &Exchange) {
    place_order(&exchange.seller, build_limit("sell", "2", "100")).await;
    place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
}

#[actix_web::test]
async fn book_trade_counts_once_with_both_fees() {
    let exchange = Exchange::start_with_fees().await;
    trade_two_coins(&exchange).await;
    let today = &get_overview_days(&*exchange.app.create_admin().await).await[13];
    assert_eq!([&today["proVolume"], &today["fees"]], ["200", "0.14"]);
}

#[actix_web::test]
async fn lite_trade_counts_on_its_day() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "500" } })).await;
    let quote_id =
        user.post("/quotes", json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "100" })).await.expect_id();
    user.post("/orders", json!({ "quoteId": quote_id })).await.expect_success();
    app.advance_time(TimeDelta::days(1)).await;
    let days = get_overview_days(&admin).await;
    assert_eq!([&days[12]["liteVolume"], &days[13]["liteVolume"]], ["99.95", "0"]);
}

#[actix_web::test]
async fn trades_of_one_day_add_up() {
    let exchange = Exchange::start_with_fees().await;
    for _ in 0..2 {
        trade_two_coins(&exchange).await;
    }
    let today = &get_overview_days(&*exchange.app.create_admin().await).await[13];
    assert_eq!([&today["proVolume"], &today["fees"]], ["400", "0.28"]);
}

#[actix_web::test]
async fn daily_total_stops_at_the_largest_amount() {
    let exchange = Exchange::start_with_fees().await;
    trade_two_coins(&exchange).await;
    exchange.app.execute_sql("UPDATE daily_totals SET amount = 9223372036854775806").await;
    trade_two_coins(&exchange).await;
    let today = &get_overview_days(&*exchange.app.create_admin().await).await[13];
    assert_eq!(today["proVolume"], "92233720368.54775807");
}

#[actix_web::test]
async fn operators_funding_is_not_a_fee() {
    let (app, admin) = start_with_admin().await;
    app.fund_house(HouseAccount::Fees, json!({ "USD": "100" })).await;
    assert_eq!(get_overview_days(&admin).await[13]["fees"], "0");
}

#[actix_web::test]
async fn user_counts_follow_an_identity_approval() {
    let (app, admin) = start_with_admin().await;
    for _ in 0..2 {
        app.create_user(json!({ "kycStatus": "pending" })).await;
    }
    admin.post("/admin/kyc/1/approve", json!({})).await.expect_success();
    assert_eq!(get_user_counts(&admin).await, [2, 1]);
}

#[actix_web::test]
async fn deleted_account_is_not_counted() {
    let (app, admin) = start_with_admin().await;
    app.create_user(json!({})).await.delete("/me").await.expect_success();
    assert_eq!(get_user_counts(&admin).await, [0, 0]);
}

#[actix_web::test]
async fn large_withdrawal_is_waiting_work() {
    let (app, admin) = start_with_admin().await;
    for amount in ["0.1", "2"] {
        let user = app.create_user(json!({ "balances": { "BTC": "3" } })).await;
        create_confirmed_send(&app, &user, build_bitcoin_send(amount)).await;
    }
    assert_eq!(admin.get("/admin/waiting-work").await.expect_success()["withdrawalCount"], 1);
    assert_eq!(list_field(&admin, "/admin/withdrawals?needsApproval=true", "/transfer/amount").await, ["2"]);
}
