use chrono::TimeDelta;

use crate::harness::*;

async fn get_price(app: &TestApp, symbol: &str) -> Value {
    app.anonymous.list("/prices").await.into_iter().find(|price| price["symbol"] == symbol).unwrap()
}

async fn send_feed_update(app: &TestApp, body: Value) -> Response {
    app.create_admin().await.put("/admin/prices", body).await
}

#[tokio::test]
async fn feed_sets_prices_and_fx_rates() {
    let app = TestApp::start().await;

    send_feed_update(&app, json!({ "prices": { "sol": "57.60" }, "fxRates": { "EUR": "0.88" } }))
        .await
        .expect_success();

    assert_eq!(get_price(&app, "SOL").await["price"], "57.6");
    assert_eq!(app.anonymous.get("/prices").await.body["fxRates"], json!({ "EUR": "0.88", "USD": "1" }));
}

#[tokio::test]
async fn price_set_by_an_admin_goes_to_the_staff_log() {
    let app = TestApp::start().await;

    send_feed_update(&app, json!({ "prices": { "BTC": "51000" } })).await.expect_success();

    let query = sqlx::query_as("SELECT before_json ->> '$.prices.BTC', after_json ->> '$.prices.BTC' FROM staff_log");
    let (before, after): (String, String) = query.fetch_one(app.state.readers()).await.unwrap();
    assert_eq!([before, after], ["50000", "51000"]);
}

#[tokio::test]
async fn user_cannot_set_prices() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;

    user.put("/admin/prices", json!({ "prices": { "BTC": "1" } })).await.assert_error(403, "forbidden");
}

#[tokio::test]
async fn price_out_of_range_is_refused() {
    let app = TestApp::start().await;

    for price in ["0", "-1", "1000000001", "0.0000000000000000001"] {
        send_feed_update(&app, json!({ "prices": { "BTC": price } })).await.assert_error(422, "price_invalid");
    }
}

#[tokio::test]
async fn unknown_symbol_refuses_the_whole_update() {
    let app = TestApp::start().await;
    let update = json!({ "prices": { "BTC": "51000", "NOPE": "1" }, "fxRates": { "EUR": "0.88" } });

    send_feed_update(&app, update).await.assert_error(422, "unknown_asset");

    assert_eq!(get_price(&app, "BTC").await["price"], "50000");
    assert_eq!(app.anonymous.get("/prices").await.body["fxRates"], json!({ "USD": "1" }));
}

#[tokio::test]
async fn unknown_currency_is_refused() {
    let app = TestApp::start().await;

    send_feed_update(&app, json!({ "fxRates": { "XYZ": "2" } })).await.assert_error(422, "unknown_fiat");
}

#[tokio::test]
async fn tick_holds_symbol_price_and_change() {
    let app = TestApp::start().await;
    let mut socket = app.anonymous.open_socket().await;
    socket.subscribe("prices").await;

    app.set_price("BTC", "51000").await;

    assert_eq!(socket.wait_for_message("prices").await["items"], json!([["BTC", "51000", "0.02"]]));
}

#[tokio::test]
async fn statistics_cover_the_last_24_hours() {
    let app = TestApp::start().await;
    for price in ["90000", "10000", "40000"] {
        app.set_price("BTC", price).await;
    }
    app.advance_time(TimeDelta::hours(25)).await;
    for price in ["46000", "39000", "44000"] {
        app.set_price("BTC", price).await;
    }

    let price = get_price(&app, "BTC").await;

    assert_eq!([&price["change24h"], &price["high24h"], &price["low24h"]], ["0.1", "46000", "39000"]);
}

#[tokio::test]
async fn prices_statistics_and_fx_rates_survive_a_restart() {
    let mut app = TestApp::start().await;
    send_feed_update(&app, json!({ "prices": { "SOL": "50" }, "fxRates": { "EUR": "0.88" } })).await.expect_success();
    send_feed_update(&app, json!({ "prices": { "SOL": "60" } })).await.expect_success();
    app.run_jobs().await;
    let prices_before = app.anonymous.get("/prices").await.expect_success();

    app.restart().await;

    assert_eq!(app.anonymous.get("/prices").await.body, prices_before);
}

#[tokio::test]
async fn price_restored_after_downtime_is_stale() {
    let mut app = TestApp::start().await;
    send_feed_update(&app, json!({ "prices": { "SOL": "50" } })).await.expect_success();
    app.advance_time(TimeDelta::seconds(31)).await;

    app.restart().await;

    assert_eq!(app.state.prices.get_fresh_price("SOL", app.state.now()).unwrap_err().code, "price_stale");
}
