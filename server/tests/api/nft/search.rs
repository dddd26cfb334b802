use super::*;

/// More items than a search takes as candidates. Item N costs N ETH when N is even, and N USDT when it is odd.
async fn start_with_many_items() -> (Market, TestUser) {
    let market = Market::start().await;
    let sql = "WITH RECURSIVE numbers (id) AS (SELECT 1 UNION ALL SELECT id + 1 FROM numbers WHERE id < 600)
        INSERT INTO nft_items (collection_id, title, description, search_text, image, thumbnail, owner_id, list_price,
                               price_symbol, listed_at, created_at)
        SELECT 1, 'Ridge ' || id, '', 'ridge ' || id, '', '', -2, id * iif(id % 2, 1000000, 100000000),
               iif(id % 2, 'USDT', 'ETH'), id, id
        FROM numbers";
    market.app.execute_sql(sql).await;
    let visitor = market.create_collector().await;
    (market, visitor)
}

#[tokio::test]
async fn common_word_lists_the_newest_matches() {
    let (market, visitor) = start_with_many_items().await;
    market.add_item("Low Tide", "1", "ETH").await;

    assert_eq!(list_titles(&visitor, "/nft?search=ridge&limit=2").await, ["Ridge 600", "Ridge 599"]);
}

#[tokio::test]
async fn rare_word_lists_its_matches_by_price() {
    let (_market, visitor) = start_with_many_items().await;

    let titles = list_titles(&visitor, "/nft?search=ridge 59&sort=highest_price&limit=2").await;

    assert_eq!(titles, ["Ridge 598", "Ridge 596"]);
}

#[tokio::test]
async fn later_page_by_price_continues_from_one_coin_to_the_next() {
    let (_market, visitor) = start_with_many_items().await;

    assert_eq!(list_titles(&visitor, "/nft?sort=lowest_price&cursor=299&limit=2").await, ["Ridge 599", "Ridge 2"]);
}

#[tokio::test]
async fn unlisted_item_comes_after_the_listings_in_both_price_orders() {
    let market = Market::start().await;
    let path = market.add_item("Dusk Ridge", "1", "ETH").await;
    market.add_item("Low Tide", "2", "ETH").await;
    market.admin.delete(&format!("/admin{path}/listing")).await.expect_success();

    for sort in ["lowest_price", "highest_price"] {
        assert_eq!(list_titles(&market.admin, &format!("/admin/nft?sort={sort}")).await, ["Low Tide", "Dusk Ridge"]);
    }
}
