//! What limits a stolen session in the marketplace.

use super::*;
use crate::security::start_stale_session;

#[tokio::test]
async fn stale_session_cannot_buy_from_another_user() {
    let market = Market::start().await;
    let (_seller, path) = market.create_seller().await;
    let session = start_stale_session(&market.app, &market.create_collector().await).await;

    buy_item(&session, &path, "1").await.assert_error(403, "reauthentication_required");

    assert_eq!(session.get_balance("ETH").await, ["2", "0", "0"]);
}

#[tokio::test]
async fn stale_session_can_buy_from_the_house() {
    let market = Market::start().await;
    let path = market.add_item("Dusk Ridge", "1", "ETH").await;
    let session = start_stale_session(&market.app, &market.create_collector().await).await;

    assert_eq!(buy_item(&session, &path, "1").await.status, 200);
}

#[tokio::test]
async fn stale_session_cannot_change_a_price() {
    let market = Market::start().await;
    let (seller, path) = market.create_seller().await;
    let session = start_stale_session(&market.app, &seller).await;

    list_item(&session, &path, "0.01").await.assert_error(403, "reauthentication_required");

    assert_eq!(seller.get(&path).await.expect_success()["listPrice"], "1");
}

#[tokio::test]
async fn purchase_from_another_user_is_mailed_even_with_notifications_off() {
    let market = Market::start().await;
    let (_seller, path) = market.create_seller().await;
    let buyer = market.create_collector().await;
    buyer.patch("/me", json!({ "emailNotifications": false })).await.expect_success();

    buy_item(&buyer, &path, "1").await.expect_success();

    assert_eq!(market.app.list_mail(&buyer.account.email).await[0].subject, "You bought an NFT for 1 ETH");
}
