use super::*;

async fn start_with_three_items() -> (Market, TestUser) {
    let market = Market::start().await;
    market.add_item("Dusk Ridge", "0.5", "ETH").await;
    market.add_item("Утро в горах", "0.1", "BTC").await;
    market.add_item("Low Tide", "900", "USDT").await;
    let visitor = market.app.create_user(json!({ "kycStatus": "none" })).await;
    (market, visitor)
}

#[tokio::test]
async fn unverified_user_sees_the_newest_listings_first() {
    let (_market, visitor) = start_with_three_items().await;

    assert_eq!(list_titles(&visitor, "/nft").await, ["Low Tide", "Утро в горах", "Dusk Ridge"]);
}

#[tokio::test]
async fn prices_in_different_coins_sort_by_usd_value() {
    let (_market, visitor) = start_with_three_items().await;

    assert_eq!(list_titles(&visitor, "/nft?sort=lowest_price").await, ["Low Tide", "Dusk Ridge", "Утро в горах"]);
    assert_eq!(list_titles(&visitor, "/nft?sort=highest_price").await, ["Утро в горах", "Dusk Ridge", "Low Tide"]);
}

#[tokio::test]
async fn search_matches_two_characters_inside_a_word() {
    let (_market, visitor) = start_with_three_items().await;

    assert_eq!(list_titles(&visitor, "/nft?search=тр").await, ["Утро в горах"]);
}

#[tokio::test]
async fn search_matches_words_of_the_title_and_the_collection_in_any_case() {
    let (_market, visitor) = start_with_three_items().await;

    assert_eq!(list_titles(&visitor, "/nft?search= horizons  УТРО").await, ["Утро в горах"]);
}

#[tokio::test]
async fn collection_filter_leaves_out_other_collections() {
    let (mut market, visitor) = start_with_three_items().await;
    market.collection_id = market.admin.post("/admin/nft/collections", json!({ "name": "Orbits" })).await.expect_id();
    market.add_item("Halo", "1", "ETH").await;

    assert_eq!(list_titles(&visitor, &format!("/nft?collectionId={}", market.collection_id)).await, ["Halo"]);
}

#[tokio::test]
async fn cursor_continues_the_sorted_list() {
    let (_market, visitor) = start_with_three_items().await;

    let first_page = visitor.get("/nft?sort=lowest_price&limit=2").await.expect_success();

    let path = format!("/nft?sort=lowest_price&cursor={}", first_page["nextCursor"].as_str().unwrap());
    assert_eq!(list_titles(&visitor, &path).await, ["Утро в горах"]);
}

#[tokio::test]
async fn delisted_item_leaves_the_marketplace_and_stays_with_its_owner() {
    let market = Market::start().await;
    let (seller, path) = market.create_seller().await;

    let item = seller.delete(&format!("{path}/listing")).await.expect_success();

    assert_eq!([&item["status"], &item["listPrice"]], [&json!("owned"), &Value::Null]);
    assert!(seller.list("/nft").await.is_empty());
    assert_eq!(list_titles(&seller, "/nft/owned").await, ["Dusk Ridge"]);
}

#[tokio::test]
async fn only_the_owner_changes_a_listing() {
    let market = Market::start().await;
    let (_seller, path) = market.create_seller().await;
    let other_user = market.create_collector().await;

    list_item(&other_user, &path, "0.01").await.assert_error(403, "nft_not_owned");
    other_user.delete(&format!("{path}/listing")).await.assert_error(403, "nft_not_owned");
}

#[tokio::test]
async fn list_price_must_be_positive() {
    let market = Market::start().await;
    let (seller, path) = market.create_seller().await;

    list_item(&seller, &path, "0").await.assert_error(422, "amount_not_positive");
}

#[tokio::test]
async fn list_price_must_fit_the_coins_precision() {
    let market = Market::start().await;
    let (seller, path) = market.create_seller().await;

    list_item(&seller, &path, "0.000000001").await.assert_error(422, "amount_too_precise");
}

#[tokio::test]
async fn sale_history_names_only_the_caller() {
    let market = Market::start().await;
    let (_seller, path) = market.create_seller().await;
    let buyer = market.create_collector().await;
    buy_item(&buyer, &path, "1").await.expect_success();

    let sales = buyer.list(&format!("{path}/sales")).await;

    let summaries: Vec<_> = sales.iter().map(|sale| [&sale["price"], &sale["seller"], &sale["buyer"]]).collect();
    assert_eq!(json!(summaries), json!([["1", "other_user", "caller"], ["2", "house", "other_user"]]));
}
