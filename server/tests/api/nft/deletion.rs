use super::*;

async fn donate_listed_item(user: &TestUser, path: &str) -> Response {
    let body = json!({ "password": user.account.password, "nftIds": [path.trim_start_matches("/nft/")] });
    user.post("/me/deletion/donations", body).await
}

#[actix_web::test]
async fn nft_is_listed_as_a_blocker_and_refuses_deletion() {
    let market = Market::start().await;
    let (seller, _) = market.create_seller().await;
    assert_eq!(seller.get("/me/deletion").await.expect_success()["nfts"][0]["title"], "Dusk Ridge");
    seller.delete("/me").await.assert_error(409, "account_not_empty");
}

#[actix_web::test]
async fn donating_an_nft_makes_deletion_possible() {
    let market = Market::start().await;
    let (seller, path) = market.create_seller().await;
    donate_listed_item(&seller, &path).await.expect_success();
    assert_eq!(seller.delete("/me").await.status, 204);
}

#[actix_web::test]
async fn nft_of_another_user_cannot_be_donated() {
    let market = Market::start().await;
    let (_, path) = market.create_seller().await;
    donate_listed_item(&market.create_collector().await, &path).await.assert_error(403, "nft_not_owned");
}
