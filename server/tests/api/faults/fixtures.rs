//! Records and requests that several fault tests need.

use reqwest::{
    Method, RequestBuilder,
    multipart::{Form, Part},
};
use sterna_server::{id::Id, spend_card::SIGNATURE_HEADER};
use uuid::Uuid;

use crate::{
    harness::{Client, Response, TestApp, Value, json},
    nft::draw_image,
};

pub const CARD_WEBHOOK_PATH: &str = "/webhooks/card-issuer";
/// In ETH.
const NFT_PRICE: &str = "0.05";

/// A product with `term_days` is locked.
pub async fn create_earn_product(admin: &Client, symbol: &str, term_days: Option<i64>) -> String {
    let product_type = if term_days.is_some() { "locked" } else { "flexible" };
    let product =
        json!({ "symbol": symbol, "type": product_type, "apr": "0.05", "termDays": term_days, "minAmount": "0.0001" });
    admin.post("/admin/earn/products", product).await.expect_id()
}

pub async fn create_nft_collection(admin: &Client) -> String {
    admin.post("/admin/nft/collections", json!({ "name": Uuid::new_v4() })).await.expect_id()
}

/// An item that the house has listed.
pub async fn create_nft(admin: &Client) -> String {
    let form = Form::new()
        .text("collectionId", create_nft_collection(admin).await)
        .text("title", "Horizon")
        .text("listPrice", NFT_PRICE)
        .text("priceSymbol", "ETH")
        .part("image", Part::bytes(draw_image(4, 4)));
    Response::receive(admin.build_request(Method::POST, "/admin/nft").multipart(form)).await.expect_id()
}

pub async fn create_owned_nft(admin: &Client, owner: &Client) -> String {
    let id = create_nft(admin).await;
    owner.post(&format!("/nft/{id}/buy"), build_nft_purchase()).await.expect_id()
}

pub fn build_nft_listing() -> Value {
    json!({ "listPrice": NFT_PRICE, "priceSymbol": "ETH" })
}

pub fn build_nft_purchase() -> Value {
    json!({ "expectedPrice": NFT_PRICE, "expectedPriceSymbol": "ETH" })
}

/// The issuer's event for a spend with the card of `user_id`.
pub async fn build_card_authorization(app: &TestApp, user_id: Id, usd: &str) -> Value {
    let query = sqlx::query_scalar("SELECT issuer_card_id FROM spend_cards WHERE user_id = ?");
    let card_id: String = query.bind(user_id).fetch_one(app.state.readers()).await.unwrap();
    json!({ "type": "authorization", "id": Uuid::new_v4(), "cardId": card_id, "merchant": "Shop", "fiatAmount": usd })
}

pub fn build_card_refund(authorization_id: &Value, usd: &str) -> Value {
    json!({ "type": "refund", "id": Uuid::new_v4(), "authorizationId": authorization_id, "fiatAmount": usd })
}

pub fn build_card_webhook(app: &TestApp, event: &Value) -> RequestBuilder {
    let body = event.to_string();
    let signature = app.fakes.card_issuer.sign(body.as_bytes());
    app.anonymous.build_request(Method::POST, CARD_WEBHOOK_PATH).header(SIGNATURE_HEADER, signature).body(body)
}
