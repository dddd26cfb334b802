use chrono::TimeDelta;
use rust_decimal::dec;
use sterna_server::markets;

use crate::harness::*;

async fn list_candle_field(app: &TestApp, query: &str, field: &str) -> Vec<Value> {
    let candles = app.anonymous.list(&format!("/markets/BTC/candles?{query}")).await;
    candles.iter().map(|candle| candle[field].clone()).collect()
}

/// Publishes each BTC price one `step` after the previous one.
async fn publish_series(app: &TestApp, step: TimeDelta, prices: &[&str]) {
    for price in prices {
        app.advance_time(step).await;
        app.set_price("BTC", price).await;
    }
}

#[tokio::test]
async fn candle_holds_the_prices_of_its_period() {
    let app = TestApp::start().await;
    publish_series(&app, TimeDelta::minutes(1), &["52000", "49000", "51000"]).await;

    let candles = app.anonymous.list("/markets/BTC/candles?interval=15m").await;

    let expected = json!({
        "openTime": "2027-01-15T12:00:00.000Z",
        "open": "50000", "high": "52000", "low": "49000", "close": "51000", "volume": "0",
    });
    assert_eq!(candles, [expected]);
}

#[tokio::test]
async fn trade_adds_volume_without_moving_the_price() {
    let app = TestApp::start().await;

    markets::record_trade(&app.state, "BTC", dec!(50100), dec!(0.25));

    assert_eq!(list_candle_field(&app, "interval=1m", "volume").await, ["0.25"]);
    assert_eq!(list_candle_field(&app, "interval=1m", "high").await, ["50000"]);
}

#[tokio::test]
async fn open_candle_continues_after_a_restart() {
    let mut app = TestApp::start().await;
    markets::record_trade(&app.state, "BTC", dec!(50000), dec!(0.25));
    app.run_jobs().await;
    app.restart().await;

    markets::record_trade(&app.state, "BTC", dec!(50000), dec!(0.5));
    app.run_jobs().await;

    assert_eq!(list_candle_field(&app, "interval=1d", "volume").await, ["0.75"]);
}

#[tokio::test]
async fn cursor_leads_to_older_candles() {
    let app = TestApp::start().await;
    publish_series(&app, TimeDelta::minutes(1), &["50001", "50002", "50003"]).await;
    let page = app.anonymous.get("/markets/BTC/candles?interval=1m&limit=2").await.expect_success();

    let query = format!("interval=1m&limit=2&cursor={}", page["nextCursor"].as_str().unwrap());

    assert_eq!([&page["items"][0]["close"], &page["items"][1]["close"]], ["50002", "50003"]);
    assert_eq!(list_candle_field(&app, &query, "close").await, ["50000", "50001"]);
}

#[tokio::test]
async fn unknown_interval_is_refused() {
    let app = TestApp::start().await;

    app.anonymous.get("/markets/BTC/candles?interval=2m").await.assert_error(400, "invalid_request");
}

#[tokio::test]
async fn only_candles_past_their_retention_are_pruned() {
    let app = TestApp::start().await;
    app.run_jobs().await;

    app.advance_time(TimeDelta::days(15)).await;

    let old_intervals: Vec<String> =
        sqlx::query_scalar("SELECT interval FROM candles WHERE symbol = 'BTC' AND open_time < ? ORDER BY 1")
            .bind(app.state.now() - TimeDelta::days(14))
            .fetch_all(app.state.readers())
            .await
            .unwrap();
    assert_eq!(old_intervals, ["1d", "1h", "4h"]);
}

#[tokio::test]
async fn price_line_runs_from_the_first_price_to_the_latest() {
    let app = TestApp::start().await;
    publish_series(&app, TimeDelta::minutes(70), &["51000", "52000"]).await;

    let line = app.anonymous.get("/markets/btc/history?range=1W").await.expect_success();

    let expected = json!([
        { "ts": "2027-01-15T12:00:00.000Z", "value": "50000" },
        { "ts": "2027-01-15T13:00:00.000Z", "value": "50000" },
        { "ts": "2027-01-15T14:00:00.000Z", "value": "51000" },
        { "ts": "2027-01-15T14:20:00.000Z", "value": "52000" },
    ]);
    assert_eq!(line["points"], expected);
}

#[tokio::test]
async fn price_line_starts_with_the_last_price_before_its_range() {
    let app = TestApp::start().await;
    app.set_price("BTC", "45000").await;
    publish_series(&app, TimeDelta::days(5), &["46000", "47000"]).await;

    let line = app.anonymous.get("/markets/BTC/history?range=1W").await.expect_success();

    assert_eq!(line["points"][0], json!({ "ts": "2027-01-18T12:00:00.000Z", "value": "45000" }));
}

#[tokio::test]
async fn coin_without_a_price_has_an_empty_line() {
    let app = TestApp::start().await;

    assert_eq!(app.anonymous.get("/markets/SOL/history?range=1Y").await.body["points"], json!([]));
}

#[tokio::test]
async fn sparkline_has_one_price_per_hour_and_the_latest() {
    let app = TestApp::start().await;
    publish_series(&app, TimeDelta::minutes(15), &["50001", "50002", "50003", "50004", "50005"]).await;

    let sparklines = app.anonymous.list("/sparklines").await;

    assert_eq!(sparklines[0], json!({ "symbol": "BTC", "prices": ["50000", "50003", "50005"] }));
}
