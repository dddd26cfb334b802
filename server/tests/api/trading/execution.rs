use super::*;

#[actix_web::test]
async fn order_fills_at_the_maker_prices_best_first() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "102")).await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    let order = place_order(&exchange.buyer, build_limit("buy", "1.6", "105")).await;
    assert_eq!(get_fields(&order, ["status", "filledQty", "avgPrice"]), ["filled", "1.6", "100.75"]);
}

#[actix_web::test]
async fn maker_is_partially_filled() {
    let exchange = Exchange::start().await;
    let maker = place_order(&exchange.seller, build_limit("sell", "3", "100")).await;
    place_order(&exchange.buyer, build_limit("buy", "1", "100")).await;
    let maker = reload_order(&exchange.seller, &maker).await;
    assert_eq!(get_fields(&maker, ["status", "filledQty"]), ["partially_filled", "1"]);
}

#[actix_web::test]
async fn immediate_or_cancel_expires_its_remainder() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    let order = place_order(&exchange.buyer, set_field(build_limit("buy", "2", "100"), "timeInForce", "ioc")).await;
    assert_eq!(get_fields(&order, ["status", "filledQty", "cancelReason"]), ["cancelled", "1", "expired"]);
}

#[actix_web::test]
async fn fill_or_kill_takes_nothing_when_the_book_is_short() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    let order = place_order(&exchange.buyer, set_field(build_limit("buy", "2", "100"), "timeInForce", "fok")).await;
    assert_eq!(get_fields(&order, ["status", "filledQty"]), ["cancelled", "0"]);
}

#[actix_web::test]
async fn post_only_that_would_trade_is_cancelled() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    let order =
        place_order(&exchange.buyer, set_field(build_limit("buy", "1", "100"), "timeInForce", "post_only")).await;
    assert_eq!(get_fields(&order, ["status", "cancelReason"]), ["cancelled", "post_only"]);
}

#[actix_web::test]
async fn self_trade_cancels_the_incoming_remainder() {
    let exchange = Exchange::start().await;
    let trader = exchange.create_trader().await;
    place_order(&exchange.seller, build_limit("sell", "1", "99")).await;
    place_order(&trader, build_limit("sell", "1", "100")).await;
    let order = place_order(&trader, build_limit("buy", "2", "100")).await;
    assert_eq!(get_fields(&order, ["filledQty", "cancelReason"]), ["1", "self_trade"]);
    assert_eq!(exchange.get_book().await["asks"], json!([["100", "1"]]));
}

#[actix_web::test]
async fn market_order_stops_at_the_edge_of_its_band() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "101")).await;
    place_order(&exchange.seller, build_limit("sell", "1", "101.01")).await;
    let order = place_order(&exchange.buyer, build_market("buy", "2")).await;
    assert_eq!(get_fields(&order, ["status", "filledQty", "avgPrice"]), ["cancelled", "1", "101"]);
}

#[actix_web::test]
async fn market_order_fails_when_the_book_is_worse_than_its_band() {
    let exchange = Exchange::start().await;
    place_order(&exchange.buyer, build_limit("buy", "1", "98.99")).await;
    let order = place_order(&exchange.seller, build_market("sell", "1")).await;
    assert_eq!(get_fields(&order, ["status", "failureReason"]), ["failed", "price_changed"]);
}

#[actix_web::test]
async fn market_order_fails_when_the_book_is_better_than_its_band() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "98.99")).await;
    assert_eq!(place_order(&exchange.buyer, build_market("buy", "1")).await["failureReason"], "price_changed");
}

#[actix_web::test]
async fn expected_price_moves_the_band() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "110")).await;
    let order = place_order(&exchange.buyer, set_field(build_market("buy", "1"), "expectedPrice", "109.5")).await;
    assert_eq!(order["status"], "filled");
}

#[actix_web::test]
async fn filled_order_cannot_be_cancelled() {
    let exchange = Exchange::start().await;
    let order = place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    place_order(&exchange.buyer, build_market("buy", "1")).await;
    exchange.seller.delete(&get_order_path(&order)).await.assert_error(409, "order_not_cancellable");
}

#[actix_web::test]
async fn another_users_order_cannot_be_cancelled() {
    let exchange = Exchange::start().await;
    let order = place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    exchange.buyer.delete(&get_order_path(&order)).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn fills_show_the_orders_own_side_of_each_trade() {
    let exchange = Exchange::start_with_fees().await;
    place_order(&exchange.seller, build_limit("sell", "1", "99")).await;
    let order = place_order(&exchange.buyer, build_limit("buy", "3", "100")).await;
    place_order(&exchange.seller, build_limit("sell", "2", "100")).await;
    let fills = exchange.buyer.list(&format!("{}/fills", get_order_path(&order))).await;
    let fills: Vec<_> =
        fills.iter().map(|fill| (get_fields(fill, ["price", "qty", "fee"]), fill["isMaker"] == true)).collect();
    assert_eq!(fills, [(["100", "2", "0.04"], true), (["99", "1", "0.0495"], false)]);
}

#[actix_web::test]
async fn another_users_fills_are_hidden() {
    let exchange = Exchange::start().await;
    let order = place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    exchange.buyer.get(&format!("{}/fills", get_order_path(&order))).await.assert_error(404, "not_found");
}
