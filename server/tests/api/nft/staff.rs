use super::*;

#[tokio::test]
async fn thumbnail_is_a_small_public_square_with_cache_headers() {
    let market = Market::start().await;
    let item = market.upload_item("Wide", "1", "ETH", draw_image(700, 600)).await.expect_success();

    let request = market.app.anonymous.build_request(Method::GET, item["thumbnailUrl"].as_str().unwrap());
    let response = request.send().await.unwrap();

    assert_eq!(response.headers()["cache-control"], "public, max-age=31536000, immutable");
    let thumbnail = image::load_from_memory(&response.bytes().await.unwrap()).unwrap();
    assert_eq!((thumbnail.width(), thumbnail.height()), (540, 540));
}

#[tokio::test]
async fn image_is_served_as_uploaded() {
    let market = Market::start().await;
    let item = market.upload_item("Small", "1", "ETH", draw_image(6, 4)).await.expect_success();

    let request = market.app.anonymous.build_request(Method::GET, item["imageUrl"].as_str().unwrap());

    assert_eq!(request.send().await.unwrap().bytes().await.unwrap(), draw_image(6, 4));
}

#[tokio::test]
async fn truncated_image_is_refused() {
    let market = Market::start().await;
    let mut image = draw_image(200, 200);
    image.truncate(image.len() / 2);

    market.upload_item("Broken", "1", "ETH", image).await.assert_error(422, "image_unreadable");
}

#[tokio::test]
async fn collection_name_is_unique_in_any_case() {
    let market = Market::start().await;

    let response = market.admin.post("/admin/nft/collections", json!({ "name": " horizons " })).await;

    response.assert_error(409, "nft_collection_exists");
}

#[tokio::test]
async fn staff_cannot_change_the_listing_of_a_user() {
    let market = Market::start().await;
    let (_seller, path) = market.create_seller().await;

    list_item(&market.admin, &format!("/admin{path}"), "0.01").await.assert_error(403, "nft_not_owned");
}

#[tokio::test]
async fn staff_actions_are_logged() {
    let market = Market::start().await;
    let path = market.add_item("Dusk Ridge", "1", "ETH").await;
    market.admin.delete(&format!("/admin{path}/listing")).await.expect_success();

    let query = sqlx::query_scalar("SELECT action FROM staff_log ORDER BY id");
    let actions: Vec<String> = query.fetch_all(market.app.state.readers()).await.unwrap();

    assert_eq!(actions, ["nft.create_collection", "nft.create", "nft.delist"]);
}
