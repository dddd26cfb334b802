use reqwest::{
    Method,
    multipart::{Form, Part},
};
use sterna_fakes::draw_selfie;

use super::{list_field, start_with_admin};
use crate::{
    harness::{Client, Response, Value, json},
    trading::{Exchange, build_limit, place_order},
    transfers::{build_bitcoin_send, create_confirmed_send},
};

const CONTRACT: &str = "0x5aAeb6053F3E94C9b9A09f33669435E7Ef1BeAed";
const USDT_CONTRACT: &str = "0xdac17f958d2ee523a2206206994597c13d831ec7";

fn build_settings() -> Value {
    json!({
        "symbol": " tern ", "name": "Tern", "decimals": 6, "tickSize": "0.0001", "lotSize": "0.01", "color": "#22c7b5",
        "networks": [{
            "network": "ethereum", "contract": CONTRACT.to_lowercase(), "chainDecimals": 18,
            "minWithdraw": "10", "withdrawFee": "0",
        }],
    })
}

async fn send_form(admin: &Client, method: Method, path: &str, settings: &Value, form: Form) -> Response {
    Response::receive(admin.build_request(method, path).multipart(form.text("settings", settings.to_string()))).await
}

async fn create_asset(admin: &Client, settings: &Value) -> Response {
    send_form(admin, Method::POST, "/admin/assets", settings, Form::new()).await
}

async fn get_settings(admin: &Client, symbol: &str) -> Value {
    let settings = list_field(admin, &format!("/admin/assets?search={symbol}"), "/settings").await;
    settings.into_iter().find(|settings| settings["symbol"] == symbol).unwrap()
}

async fn edit_asset(admin: &Client, symbol: &str, field: &str, value: Value) -> Response {
    let mut settings = get_settings(admin, symbol).await;
    settings[field] = value;
    send_form(admin, Method::PUT, &format!("/admin/assets/{symbol}"), &settings, Form::new()).await
}

#[actix_web::test]
async fn listed_coin_is_in_the_catalogue_with_its_logo() {
    let (app, admin) = start_with_admin().await;
    let form = Form::new().part("logo", Part::bytes(draw_selfie()));
    send_form(&admin, Method::POST, "/admin/assets", &build_settings(), form).await.expect_success();
    let asset = app.anonymous.list("/assets").await.pop().unwrap();
    assert_eq!((&asset["symbol"], &asset["networks"]), (&json!("TERN"), &json!(["ethereum"])));
    assert_eq!(app.anonymous.get(asset["logoUrl"].as_str().unwrap()).await.status, 200);
}

#[actix_web::test]
async fn listing_tells_open_apps_to_fetch_the_catalogue() {
    let (app, admin) = start_with_admin().await;
    let mut socket = app.anonymous.open_socket().await;
    socket.subscribe("prices").await;
    create_asset(&admin, &build_settings()).await.expect_success();
    assert_eq!(socket.wait_for_message("changed").await["resource"], "assets");
}

#[actix_web::test]
async fn contract_is_stored_in_its_canonical_spelling() {
    let (_app, admin) = start_with_admin().await;
    assert_eq!(create_asset(&admin, &build_settings()).await.expect_success()["networks"][0]["contract"], CONTRACT);
}

#[actix_web::test]
async fn invalid_setting_is_refused_with_its_cause() {
    let (_app, admin) = start_with_admin().await;
    let cases = [
        ("/symbol", json!("usd"), "asset_symbol_invalid"),
        ("/symbol", json!("A/B"), "asset_symbol_invalid"),
        ("/symbol", json!("ETH"), "contract_not_expected"),
        ("/color", json!("teal"), "asset_color_invalid"),
        ("/decimals", json!(9), "asset_decimals_invalid"),
        ("/lotSize", json!("0.0000001"), "asset_lot_invalid"),
        ("/tickSize", json!("0.0000001"), "asset_tick_invalid"),
        ("/tickSize", json!("0"), "asset_tick_invalid"),
        ("/networks/0/network", json!("moon"), "unknown_network"),
        ("/networks/0/network", json!("bitcoin"), "network_has_no_tokens"),
        ("/networks/0/network", json!("solana"), "contract_invalid"),
        ("/networks/0/contract", json!(" "), "contract_missing"),
        ("/networks/0/contract", json!(USDT_CONTRACT), "contract_taken"),
        ("/networks/0/chainDecimals", json!(5), "network_decimals_invalid"),
        ("/networks/0/minWithdraw", json!("0"), "network_withdrawal_invalid"),
        ("/networks/0/withdrawFee", json!("-1"), "network_withdrawal_invalid"),
    ];
    for (pointer, value, code) in cases {
        let mut settings = build_settings();
        *settings.pointer_mut(pointer).unwrap() = value;
        create_asset(&admin, &settings).await.assert_error(422, code);
    }
}

#[actix_web::test]
async fn symbol_is_listed_once() {
    let (_app, admin) = start_with_admin().await;
    create_asset(&admin, &build_settings()).await.expect_success();
    create_asset(&admin, &build_settings()).await.assert_error(409, "asset_exists");
}

#[actix_web::test]
async fn every_shipped_coin_passes_the_listing_rules_unchanged() {
    let (app, _admin) = start_with_admin().await;
    for asset in app.state.catalog.list_assets() {
        let settings = sterna_server::markets::AssetSettings::from(&*asset);
        let parsed_settings = settings.clone().parse(&app.state.catalog).unwrap();
        assert_eq!(json!(parsed_settings), json!(settings));
    }
}

#[actix_web::test]
async fn decimals_of_a_listed_coin_cannot_change() {
    let (_app, admin) = start_with_admin().await;
    edit_asset(&admin, "ETH", "decimals", json!(7)).await.assert_error(422, "asset_decimals_fixed");
}

#[actix_web::test]
async fn network_with_transfers_cannot_be_removed() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    create_confirmed_send(&app, &user, build_bitcoin_send("0.01")).await;
    edit_asset(&admin, "BTC", "networks", json!([])).await.assert_error(409, "network_in_use");
}

#[actix_web::test]
async fn removed_network_stays_removed_after_a_restart() {
    let (mut app, admin) = start_with_admin().await;
    edit_asset(&admin, "BTC", "networks", json!([])).await.expect_success();
    app.restart().await;
    assert_eq!(get_settings(&admin, "BTC").await["networks"], json!([]));
}

#[actix_web::test]
async fn new_tick_size_cancels_open_orders_and_applies_to_the_next() {
    let Exchange { app, buyer, .. } = Exchange::start().await;
    place_order(&buyer, build_limit("buy", "1", "99.99")).await;
    edit_asset(&*app.create_admin().await, "ETH", "tickSize", json!("0.5")).await.expect_success();
    assert_eq!(buyer.get_balance("USD").await, ["500", "0", "0"]);
    buyer.post("/orders", build_limit("buy", "1", "99.99")).await.assert_error(422, "price_off_tick");
}

#[actix_web::test]
async fn halt_cancels_open_orders_and_refuses_new_ones() {
    let Exchange { app, buyer, .. } = Exchange::start().await;
    place_order(&buyer, build_limit("buy", "1", "99")).await;
    app.create_admin().await.post("/admin/assets/ETH/halt", json!({})).await.expect_success();
    assert_eq!(buyer.get_balance("USD").await, ["500", "0", "0"]);
    buyer.post("/orders", build_limit("buy", "1", "99")).await.assert_error(409, "trading_halted");
}

#[actix_web::test]
async fn resumed_market_takes_orders_again() {
    let Exchange { app, buyer, .. } = Exchange::start().await;
    let admin = app.create_admin().await;
    for action in ["halt", "resume"] {
        admin.post(&format!("/admin/assets/ETH/{action}"), json!({})).await.expect_success();
    }
    assert_eq!(place_order(&buyer, build_limit("buy", "1", "99")).await["status"], "open");
}
