use reqwest::Method;
use rust_decimal::Decimal;
use sterna_fakes::draw_id_photo;
use sterna_server::{
    markets::{self, Logo},
    money::USD_DECIMALS,
    uploads::Image,
};

use crate::harness::*;

async fn get_bitcoin_logo_url(app: &TestApp) -> String {
    app.anonymous.list("/assets").await[0]["logoUrl"].as_str().unwrap().to_owned()
}

async fn download_image(app: &TestApp, url: &str) -> Image {
    let response = app.anonymous.build_request(Method::GET, url).send().await.unwrap();
    Image::parse("logo", response.bytes().await.unwrap()).unwrap()
}

#[tokio::test]
async fn assets_are_listed_by_rank() {
    let app = TestApp::start().await;

    let assets = app.anonymous.list("/assets").await;

    assert_eq!(assets.len(), 240);
    assert_eq!([&assets[0]["symbol"], &assets[1]["symbol"]], ["BTC", "ETH"]);
    assert_eq!(assets[1]["networks"], json!(["ethereum", "arbitrum", "base", "optimism"]));
}

#[tokio::test]
async fn coin_added_by_an_upgrade_ranks_after_the_stored_ones() {
    let mut app = TestApp::start().await;
    app.execute_sql("DELETE FROM asset_networks WHERE symbol = 'SOL'; DELETE FROM assets WHERE symbol = 'SOL'").await;

    app.restart().await;

    let last_asset = app.anonymous.list("/assets").await.pop().unwrap();
    assert_eq!([&last_asset["symbol"], &last_asset["rank"]], [&json!("SOL"), &json!(241)]);
}

#[tokio::test]
async fn every_shipped_asset_has_a_logo() {
    let app = TestApp::start().await;

    for asset in app.anonymous.list("/assets").await {
        assert!(asset["logoUrl"].is_string(), "{} has no logo", asset["symbol"]);
    }
}

#[tokio::test]
async fn every_fill_is_a_whole_number_of_minor_units() {
    let app = TestApp::start().await;

    for asset in app.state.catalog.list_assets() {
        assert!(asset.lot_size.normalize().scale() <= asset.decimals, "{} lot", asset.symbol);
        assert!((asset.tick_size * asset.lot_size).normalize().scale() <= USD_DECIMALS, "{} value", asset.symbol);
    }
}

#[tokio::test]
async fn every_network_can_carry_the_ledger_precision() {
    let app = TestApp::start().await;

    for asset in app.state.catalog.list_assets() {
        for network in &asset.networks {
            let amounts = [network.min_withdraw, network.withdraw_fee];
            assert!(asset.decimals <= network.chain_decimals, "{} on {}", asset.symbol, network.network);
            assert!(amounts.iter().all(|amount| *amount > Decimal::ZERO && amount.scale() <= asset.decimals));
        }
    }
}

#[tokio::test]
async fn logo_may_be_cached() {
    let app = TestApp::start().await;

    let response = app.anonymous.get(&get_bitcoin_logo_url(&app).await).await;

    assert_eq!(response.headers["content-type"], "image/png");
    assert_eq!(response.headers["cache-control"], "public, max-age=31536000, immutable");
}

#[tokio::test]
async fn uploaded_logo_replaces_the_shipped_one_under_a_new_url() {
    let app = TestApp::start().await;
    let shipped_url = get_bitcoin_logo_url(&app).await;
    let shipped_logo = download_image(&app, &shipped_url).await;
    let logo = Logo::from_image(Image::parse("logo", draw_id_photo().into()).unwrap()).await.unwrap();

    let mut transaction = app.state.begin_write().await.unwrap();
    markets::store_logo(&mut transaction, "BTC", logo).await.unwrap();
    transaction.commit().await.unwrap();

    let uploaded_url = get_bitcoin_logo_url(&app).await;
    let uploaded_logo = download_image(&app, &uploaded_url).await;
    assert_ne!(uploaded_url, shipped_url);
    assert_ne!(uploaded_logo.bytes, shipped_logo.bytes);
    assert_eq!((uploaded_logo.width, uploaded_logo.height), (128, 128));
}

#[tokio::test]
async fn unknown_coin_has_no_logo() {
    let app = TestApp::start().await;

    app.anonymous.get("/assets/NOPE/logo").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn watchlist_holds_each_coin_once_by_rank() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "kycStatus": "none" })).await;

    for symbol in ["eth", "BTC", "ETH"] {
        user.put(&format!("/watchlist/{symbol}"), json!({})).await.expect_success();
    }

    assert_eq!(user.get("/watchlist").await.body["symbols"], json!(["BTC", "ETH"]));
}

#[tokio::test]
async fn removing_a_coin_changes_only_the_callers_watchlist() {
    let app = TestApp::start().await;
    let (user, other_user) = (app.create_user(json!({})).await, app.create_user(json!({})).await);
    user.put("/watchlist/BTC", json!({})).await.expect_success();
    other_user.put("/watchlist/BTC", json!({})).await.expect_success();

    let watchlist = user.delete("/watchlist/BTC").await.expect_success();

    assert_eq!(watchlist["symbols"], json!([]));
    assert_eq!(other_user.get("/watchlist").await.body["symbols"], json!(["BTC"]));
}

#[tokio::test]
async fn unknown_coin_cannot_be_watched() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;

    user.put("/watchlist/NOPE", json!({})).await.assert_error(422, "unknown_asset");
}
