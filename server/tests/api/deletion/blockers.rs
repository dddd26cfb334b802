use sterna_chains::Network;
use sterna_fakes::FakeOutput;

use super::*;
use crate::transfers::{build_bitcoin_send, build_output, process_output};

#[actix_web::test]
async fn balance_is_listed_and_refuses_deletion() {
    let (_app, user) = start_with_user(json!({ "balances": { "BTC": "0.5" } })).await;
    let expected = json!([{ "symbol": "BTC", "available": "0.5", "liquidity": "liquid" }]);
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
