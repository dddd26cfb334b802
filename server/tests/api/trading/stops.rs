use super::*;

#[actix_web::test]
async fn waiting_stop_locks_funds_outside_the_book() {
    let exchange = Exchange::start().await;
    place_order(&exchange.buyer, build_stop("buy", "1", "105", "106")).await;
    assert_eq!(exchange.buyer.get_balance("USD").await, ["394", "106", "0"]);
    assert_eq!(exchange.get_book().await["bids"], json!([]));
}

#[actix_web::test]
async fn trade_at_the_stop_price_triggers_the_order() {
    let exchange = Exchange::start().await;
    let stop = place_order(&exchange.buyer, build_stop("buy", "1", "105", "106")).await;
    place_order(&exchange.seller, build_limit("sell", "2", "105")).await;
    place_order(&*exchange.create_trader().await, build_limit("buy", "1", "105")).await;
    assert_eq!(reload_order(&exchange.buyer, &stop).await["status"], "filled");
    assert_eq!(exchange.buyer.get_balance("USD").await, ["395", "0", "0"]);
}

#[actix_web::test]
async fn trade_short_of_the_stop_price_leaves_the_order_waiting() {
    let exchange = Exchange::start().await;
    let stop = place_order(&exchange.buyer, build_stop("buy", "1", "105", "106")).await;
    place_order(&exchange.seller, build_limit("sell", "2", "104.99")).await;
    place_order(&*exchange.create_trader().await, build_limit("buy", "1", "105")).await;
    assert_eq!(reload_order(&exchange.buyer, &stop).await["triggeredAt"], Value::Null);
}

#[actix_web::test]
async fn reference_price_triggers_the_order_without_a_trade() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_stop("sell", "1", "95", "94")).await;
    exchange.app.set_price("ETH", "95").await;
    assert_eq!(exchange.get_book().await["asks"], json!([["94", "1"]]));
}

#[actix_web::test]
async fn triggered_stop_triggers_the_next_one() {
    let exchange = Exchange::start().await;
    place_order(&exchange.buyer, build_limit("buy", "1", "95")).await;
    place_order(&exchange.buyer, build_limit("buy", "2", "90")).await;
    place_order(&exchange.seller, build_stop("sell", "1", "95", "90")).await;
    let last_stop = place_order(&exchange.seller, build_stop("sell", "1", "90", "90")).await;
    place_order(&*exchange.create_trader().await, build_limit("sell", "1", "95")).await;
    assert_eq!(reload_order(&exchange.seller, &last_stop).await["status"], "filled");
}

#[actix_web::test]
async fn cancelled_stop_never_triggers() {
    let exchange = Exchange::start().await;
    let stop = place_order(&exchange.seller, build_stop("sell", "1", "95", "94")).await;
    cancel_order(&exchange.seller, &stop).await;
    exchange.app.set_price("ETH", "90").await;
    assert_eq!(exchange.get_book().await["asks"], json!([]));
}

#[actix_web::test]
async fn stop_price_that_is_already_reached_is_refused() {
    let exchange = Exchange::start().await;
    exchange.buyer.post("/orders", build_stop("buy", "1", "99", "101")).await.assert_error(422, "stop_price_too_low");
}
