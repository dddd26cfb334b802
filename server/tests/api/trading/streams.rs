use super::*;

#[actix_web::test]
async fn diff_continues_the_snapshot() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "101")).await;
    let mut socket = exchange.app.anonymous.open_socket().await;
    socket.subscribe("book:ETH").await;
    let snapshot = exchange.get_book().await;
    place_order(&exchange.buyer, build_limit("buy", "3", "101")).await;
    let diff = socket.wait_for_message("book").await;
    assert_eq!(diff["sequence"], snapshot["sequence"].as_i64().unwrap() + 1);
    assert_eq!([&diff["bids"], &diff["asks"]], [&json!([["101", "2"]]), &json!([["101", "0"]])]);
}

#[actix_web::test]
async fn snapshot_totals_the_best_levels() {
    let exchange = Exchange::start().await;
    for price in ["98", "99", "99", "97"] {
        place_order(&exchange.buyer, build_limit("buy", "1", price)).await;
    }
    let book = exchange.app.anonymous.get("/markets/ETH/book?depth=2").await.expect_success();
    assert_eq!(book["bids"], json!([["99", "2"], ["98", "1"]]));
}

#[actix_web::test]
async fn published_trades_match_the_stored_ones() {
    let exchange = Exchange::start().await;
    let mut socket = exchange.app.anonymous.open_socket().await;
    socket.subscribe("trades:ETH").await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    place_order(&exchange.seller, build_limit("sell", "1", "101")).await;
    place_order(&exchange.buyer, build_market("buy", "2")).await;
    let mut stored_trades = exchange.app.anonymous.list("/markets/ETH/trades").await;
    stored_trades.reverse();
    assert_eq!(get_fields(&stored_trades[1], ["price", "qty", "side"]), ["101", "1", "buy"]);
    assert_eq!(socket.wait_for_message("trades").await["items"], json!(stored_trades));
}

#[actix_web::test]
async fn maker_is_told_of_its_fill() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    let mut socket = exchange.seller.open_socket().await;
    place_order(&exchange.buyer, build_market("buy", "1")).await;
    assert_eq!(socket.wait_for_message("order").await["order"]["status"], "filled");
}

#[actix_web::test]
async fn maker_is_told_of_its_balances() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    let mut socket = exchange.seller.open_socket().await;
    place_order(&exchange.buyer, build_market("buy", "1")).await;
    assert_eq!(socket.wait_for_message("balances").await["items"][1]["available"], "100");
}

#[actix_web::test]
async fn candle_carries_the_traded_volume() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "2", "100")).await;
    place_order(&exchange.buyer, build_market("buy", "1.5")).await;
    let candles = exchange.app.anonymous.list("/markets/ETH/candles?interval=1m").await;
    assert_eq!(candles.last().unwrap()["volume"], "1.5");
}
