use super::*;

async fn start_sale() -> (Market, TestUser, TestUser, String) {
    let market = Market::start().await;
    let (seller, path) = market.create_seller().await;
    let buyer = market.create_collector().await;
    (market, seller, buyer, path)
}

#[tokio::test]
async fn purchase_moves_ownership_and_pays_the_seller_less_the_fee() {
    let (market, seller, buyer, path) = start_sale().await;

    let item = buy_item(&buyer, &path, "1.00").await.expect_success();

    assert_eq!([&item["ownerId"], &item["status"]], [&json!(buyer.account.user_id), &json!("owned")]);
    assert_eq!(seller.get(&path).await.expect_success()["status"], "sold");
    assert_eq!(buyer.get_balance("ETH").await, ["1", "0", "0"]);
    assert_eq!(seller.get_balance("ETH").await, ["0.98", "0", "0"]);
    // The seller's own purchase paid 0.04.
    assert_eq!(market.get_house_ether(HouseAccount::Fees).await, "0.06");
}

#[tokio::test]
async fn seller_is_notified_of_the_proceeds() {
    let (_market, seller, buyer, path) = start_sale().await;

    buy_item(&buyer, &path, "1").await.expect_success();

    let notification = &seller.list("/notifications").await[0];
    assert_eq!(notification["title"], "You sold Dusk Ridge");
    assert_eq!(notification["body"], "It sold for 1 ETH. After the fee, 0.98 ETH is in your wallet.");
}

#[tokio::test]
async fn sale_appears_in_the_activity_of_both_users() {
    let (_market, seller, buyer, path) = start_sale().await;

    buy_item(&buyer, &path, "1").await.expect_success();

    let (purchase, sale) = (&buyer.list("/activity").await[0], &seller.list("/activity").await[0]);
    assert_eq!([&purchase["kind"], &purchase["amount"], &purchase["valueUsd"]], ["nft_bought", "-1", "2000"]);
    assert_eq!([&sale["kind"], &sale["amount"], &sale["details"]["fee"]], ["nft_sold", "0.98", "0.02"]);
}

#[tokio::test]
async fn exactly_one_of_two_concurrent_buyers_wins() {
    let (market, seller, buyer, path) = start_sale().await;
    let rival = market.create_collector().await;

    let (first, second) = tokio::join!(buy_item(&buyer, &path, "1"), buy_item(&rival, &path, "1"));

    let (loser, refusal) = if first.status == 200 { (&rival, second) } else { (&buyer, first) };
    refusal.assert_error(409, "nft_not_listed");
    assert_eq!(loser.get_balance("ETH").await, ["2", "0", "0"]);
    assert_eq!(seller.get_balance("ETH").await, ["0.98", "0", "0"]);
}

#[tokio::test]
async fn repeated_purchase_returns_the_first_result_and_pays_once() {
    let (_market, _seller, buyer, path) = start_sale().await;
    let path = format!("{path}/buy");

    let first = buyer.post_with_key(&path, "key", build_purchase("1")).await.expect_success();
    let second = buyer.post_with_key(&path, "key", build_purchase("1")).await.expect_success();

    assert_eq!(first, second);
    assert_eq!(buyer.get_balance("ETH").await, ["1", "0", "0"]);
}

#[tokio::test]
async fn changed_price_is_refused() {
    let (_market, seller, buyer, path) = start_sale().await;
    list_item(&seller, &path, "1.5").await.expect_success();

    buy_item(&buyer, &path, "1").await.assert_error(409, "nft_price_changed");
}

#[tokio::test]
async fn same_number_in_another_coin_is_refused() {
    let (_market, seller, buyer, path) = start_sale().await;
    seller.put(&format!("{path}/listing"), json!({ "listPrice": "1", "priceSymbol": "BTC" })).await.expect_success();

    buy_item(&buyer, &path, "1").await.assert_error(409, "nft_price_changed");
}

#[tokio::test]
async fn delisted_item_is_refused() {
    let (_market, seller, buyer, path) = start_sale().await;
    seller.delete(&format!("{path}/listing")).await.expect_success();

    buy_item(&buyer, &path, "1").await.assert_error(409, "nft_not_listed");
}

#[tokio::test]
async fn own_item_is_refused() {
    let (_market, seller, _buyer, path) = start_sale().await;

    buy_item(&seller, &path, "1").await.assert_error(409, "nft_own_item");
}

#[tokio::test]
async fn insufficient_funds_leave_the_item_listed() {
    let (market, _seller, _buyer, path) = start_sale().await;
    let buyer = market.app.create_user(json!({ "balances": { "ETH": "0.99999999" } })).await;

    buy_item(&buyer, &path, "1").await.assert_error(422, "insufficient_funds");

    assert_eq!(buyer.get(&path).await.expect_success()["status"], "listed");
}

#[tokio::test]
async fn unverified_user_can_neither_buy_nor_list() {
    let (market, _seller, _buyer, path) = start_sale().await;
    let user = market.app.create_user(json!({ "kycStatus": "none", "balances": { "ETH": "2" } })).await;

    buy_item(&user, &path, "1").await.assert_error(403, "kyc_required");
    list_item(&user, &path, "1").await.assert_error(403, "kyc_required");
}

#[tokio::test]
async fn listing_of_a_frozen_account_is_hidden_and_refused() {
    let (market, _seller, buyer, path) = start_sale().await;
    market.app.execute_sql("UPDATE users SET status = 'frozen' WHERE id IN (SELECT owner_id FROM nft_items)").await;

    assert!(buyer.list("/nft").await.is_empty());
    buy_item(&buyer, &path, "1").await.assert_error(409, "nft_not_listed");
}

#[tokio::test]
async fn withdrawal_pause_refuses_a_purchase_from_a_user() {
    let (market, _seller, buyer, path) = start_sale().await;
    market.pause_withdrawals(&buyer).await;

    buy_item(&buyer, &path, "1").await.assert_error(403, "withdrawals_paused");
}

#[tokio::test]
async fn withdrawal_pause_refuses_a_listing() {
    let (market, seller, _buyer, path) = start_sale().await;
    market.pause_withdrawals(&seller).await;

    list_item(&seller, &path, "0.01").await.assert_error(403, "withdrawals_paused");
}

#[tokio::test]
async fn donated_item_leaves_its_owner_and_the_marketplace() {
    let (market, seller, _buyer, path) = start_sale().await;

    market.donate_item(&seller, &path).await;

    assert!(seller.list("/nft/owned").await.is_empty());
    assert!(seller.list("/nft").await.is_empty());
}

#[tokio::test]
async fn sale_of_a_donated_item_pays_the_protection_fund() {
    let (market, seller, buyer, path) = start_sale().await;
    market.donate_item(&seller, &path).await;
    list_item(&market.admin, &format!("/admin{path}"), "1").await.expect_success();

    buy_item(&buyer, &path, "1").await.expect_success();

    assert_eq!(market.get_house_ether(HouseAccount::ProtectionFund).await, "0.98");
}

#[tokio::test]
async fn allowlist_refuses_a_purchase_from_a_user() {
    let (_market, _seller, buyer, path) = start_sale().await;
    buyer.put("/me/allowlist", json!({ "enabled": true })).await.expect_success();

    buy_item(&buyer, &path, "1").await.assert_error(403, "blocked_by_allowlist");
}

#[tokio::test]
async fn allowlist_refuses_a_listing() {
    let (_market, seller, _buyer, path) = start_sale().await;
    seller.put("/me/allowlist", json!({ "enabled": true })).await.expect_success();

    list_item(&seller, &path, "0.01").await.assert_error(403, "blocked_by_allowlist");
}

#[tokio::test]
async fn allowlist_permits_a_purchase_from_the_house() {
    let market = Market::start().await;
    let (buyer, path) = (market.create_collector().await, market.add_item("Dusk Ridge", "2", "ETH").await);
    buyer.put("/me/allowlist", json!({ "enabled": true })).await.expect_success();

    assert_eq!(buy_item(&buyer, &path, "2").await.status, 200);
}
