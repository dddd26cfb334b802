mod browsing;
mod deletion;
mod purchases;
mod search;
mod sessions;
mod staff;

use std::io::Cursor;

use image::{ImageFormat, RgbImage};
use reqwest::{
    Method,
    multipart::{Form, Part},
};
use sterna_server::{
    id::Id,
    ledger::{self, HouseAccount},
    nft, security,
};

use crate::harness::*;

struct Market {
    app: TestApp,
    admin: TestUser,
    collection_id: String,
}

impl Market {
    async fn start() -> Self {
        let app = TestApp::start().await;
        let admin = app.create_admin().await;
        let collection_id = admin.post("/admin/nft/collections", json!({ "name": "Horizons" })).await.expect_id();
        Self { app, admin, collection_id }
    }

    async fn upload_item(&self, title: &str, price: &str, symbol: &str, image: Vec<u8>) -> Response {
        let form = Form::new()
            .text("collectionId", self.collection_id.clone())
            .text("title", title.to_owned())
            .text("listPrice", price.to_owned())
            .text("priceSymbol", symbol.to_owned())
            .part("image", Part::bytes(image).file_name("artwork.png"));
        Response::receive(self.admin.build_request(Method::POST, "/admin/nft").multipart(form)).await
    }

    /// Returns the item's path.
    async fn add_item(&self, title: &str, price: &str, symbol: &str) -> String {
        format!("/nft/{}", self.upload_item(title, price, symbol, draw_image(4, 4)).await.expect_id())
    }

    async fn create_collector(&self) -> TestUser {
        self.app.create_user(json!({ "balances": { "ETH": "2" } })).await
    }

    /// A user who paid all of their 2 ETH for an item and listed it at 1 ETH, and the item's path.
    async fn create_seller(&self) -> (TestUser, String) {
        let (seller, path) = (self.create_collector().await, self.add_item("Dusk Ridge", "2", "ETH").await);
        buy_item(&seller, &path, "2").await.expect_success();
        list_item(&seller, &path, "1").await.expect_success();
        (seller, path)
    }

    async fn pause_withdrawals(&self, user: &TestUser) {
        let mut transaction = self.app.state.begin_write().await.unwrap();
        security::pause_withdrawals(&mut transaction, user.account.user_id).await.unwrap();
        transaction.commit().await.unwrap();
    }

    async fn donate_item(&self, user: &TestUser, path: &str) {
        let nft_id = Id(path.trim_start_matches("/nft/").parse().unwrap());
        let mut transaction = self.app.state.begin_write().await.unwrap();
        nft::donate_nft(&mut transaction, user.account.user_id, nft_id).await.unwrap();
        transaction.commit().await.unwrap();
    }

    async fn get_house_ether(&self, account: HouseAccount) -> String {
        let holding = ledger::get_holding(self.app.state.readers(), account, "ETH").await.unwrap();
        holding.available.to_decimal_string(8).to_string()
    }
}

pub fn draw_image(width: u32, height: u32) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    RgbImage::new(width, height).write_to(&mut output, ImageFormat::Png).unwrap();
    output.into_inner()
}

fn build_purchase(price: &str) -> Value {
    json!({ "expectedPrice": price, "expectedPriceSymbol": "ETH" })
}

async fn buy_item(buyer: &Client, path: &str, price: &str) -> Response {
    buyer.post(&format!("{path}/buy"), build_purchase(price)).await
}

async fn list_item(owner: &Client, path: &str, price: &str) -> Response {
    owner.put(&format!("{path}/listing"), json!({ "listPrice": price, "priceSymbol": "eth" })).await
}

async fn list_titles(client: &Client, path: &str) -> Vec<Value> {
    client.list(path).await.iter().map(|item| item["title"].clone()).collect()
}
