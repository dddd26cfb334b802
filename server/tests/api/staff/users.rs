use super::{change_status, start_with_admin};
use crate::{
    harness::{Client, Response, json},
    trading::{Exchange, build_limit, place_order},
    transfers::{build_bitcoin_send, create_confirmed_send},
};

async fn request_quote(user: &Client) -> Response {
    user.post("/quotes", json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "100" })).await
}

#[actix_web::test]
async fn user_list_leaves_out_staff() {
    let (_app, admin) = start_with_admin().await;
    assert_eq!(admin.list("/agent/users").await.len(), 0);
}

#[actix_web::test]
async fn detail_holds_recent_orders_and_transfers() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "5000", "BTC": "1" } })).await;
    place_order(&user, build_limit("buy", "1", "1900")).await;
    create_confirmed_send(&app, &user, build_bitcoin_send("0.01")).await;
    let detail = admin.get(&format!("/agent/users/{}", user.account.user_id)).await.expect_success();
    assert_eq!([&detail["orders"][0]["symbol"], &detail["transfers"][0]["amount"]], ["ETH", "0.01"]);
}

#[actix_web::test]
async fn freeze_refuses_the_next_request() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "500" } })).await;
    change_status(&admin, &user, "freeze").await.expect_success();
    request_quote(&user).await.assert_error(403, "account_frozen");
}

#[actix_web::test]
async fn freeze_cancels_open_orders() {
    let exchange = Exchange::start().await;
    place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
    change_status(&*exchange.app.create_admin().await, &exchange.buyer, "freeze").await.expect_success();
    assert_eq!(exchange.buyer.get_balance("USD").await, ["500", "0", "0"]);
    assert_eq!(exchange.get_book().await["bids"], json!([]));
}

#[actix_web::test]
async fn unfreeze_allows_trading_again() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "500" } })).await;
    for action in ["freeze", "unfreeze"] {
        change_status(&admin, &user, action).await.expect_success();
    }
    assert_eq!(request_quote(&user).await.status, 200);
}

#[actix_web::test]
async fn unfreeze_does_not_revive_a_deleted_account() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({})).await;
    app.execute_sql("UPDATE users SET status = 'deleted' WHERE role = 'user'").await;
    change_status(&admin, &user, "unfreeze").await.assert_error(409, "user_status_unchanged");
}

#[actix_web::test]
async fn staff_account_cannot_be_frozen_as_a_user() {
    let (_app, admin) = start_with_admin().await;
    change_status(&admin, &admin, "freeze").await.assert_error(404, "not_found");
}
