use super::*;

#[actix_web::test]
async fn limit_buy_locks_its_value_and_the_taker_fee() {
    let exchange = Exchange::start_with_fees().await;
    place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
    assert_eq!(exchange.buyer.get_balance("USD").await, ["299.9", "200.1", "0"]);
}

#[actix_web::test]
async fn cancelling_limit_buy_unlocks_its_funds() {
    let exchange = Exchange::start().await;
    let order = place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
    cancel_order(&exchange.buyer, &order).await;
    assert_eq!(exchange.buyer.get_balance("USD").await, ["500", "0", "0"]);
}

#[actix_web::test]
async fn cancelling_twice_releases_the_remainder_once() {
    let exchange = Exchange::start().await;
    let first = place_order(&exchange.seller, build_limit("sell", "0.3", "100")).await;
    place_order(&exchange.seller, build_limit("sell", "0.5", "100")).await;
    place_order(&exchange.buyer, build_limit("buy", "0.1", "100")).await;
    cancel_order(&exchange.seller, &first).await;
    cancel_order(&exchange.seller, &first).await;
    assert_eq!(exchange.seller.get_balance("ETH").await, ["9.4", "0.5", "0"]);
}

#[actix_web::test]
async fn fill_at_a_better_price_locks_only_the_remainder() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "90")).await;
    place_order(&exchange.buyer, build_limit("buy", "3", "100")).await;
    assert_eq!(exchange.buyer.get_balance("USD").await, ["210", "200", "0"]);
}

#[actix_web::test]
async fn taker_pays_the_taker_rate() {
    let exchange = Exchange::start_with_fees().await;
    place_order(&exchange.seller, build_limit("sell", "2", "100")).await;
    let order = place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
    assert_eq!(get_fields(&order, ["fee", "total"]), ["0.1", "200.1"]);
    assert_eq!(exchange.buyer.get_balance("USD").await, ["299.9", "0", "0"]);
}

#[actix_web::test]
async fn maker_buy_pays_the_maker_rate_and_gets_the_rest_of_its_hold_back() {
    let exchange = Exchange::start_with_fees().await;
    place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
    place_order(&exchange.seller, build_limit("sell", "2", "100")).await;
    assert_eq!(exchange.buyer.get_balance("USD").await, ["299.96", "0", "0"]);
}

#[actix_web::test]
async fn seller_pays_the_fee_from_the_proceeds() {
    let exchange = Exchange::start_with_fees().await;
    place_order(&exchange.seller, build_limit("sell", "2", "100")).await;
    place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
    assert_eq!(exchange.seller.get_balance("USD").await, ["199.96", "0", "0"]);
}

#[actix_web::test]
async fn order_keeps_the_fee_rates_of_its_placement() {
    let exchange = Exchange::start_with_fees().await;
    let order = place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
    exchange.app.execute_sql("UPDATE fee_schedules SET maker_rate = '0.05'").await;
    place_order(&exchange.seller, build_limit("sell", "2", "100")).await;
    assert_eq!(reload_order(&exchange.buyer, &order).await["fee"], "0.04");
}

#[actix_web::test]
async fn buy_that_cannot_cover_its_fee_is_refused_without_an_order() {
    let exchange = Exchange::start_with_fees().await;
    exchange.buyer.post("/orders", build_limit("buy", "5", "100")).await.assert_error(422, "insufficient_funds");
    assert_eq!(exchange.buyer.list("/orders").await, Vec::<Value>::new());
}

#[actix_web::test]
async fn market_buy_needs_only_what_its_fills_cost() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "5", "100")).await;
    assert_eq!(place_order(&exchange.buyer, build_market("buy", "5")).await["status"], "filled");
}

#[actix_web::test]
async fn order_dropped_after_its_funds_check_leaves_no_hold() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    place_order(&exchange.buyer, set_field(build_limit("buy", "2", "100"), "timeInForce", "fok")).await;
    assert_eq!(exchange.buyer.get_balance("USD").await, ["500", "0", "0"]);
}

#[actix_web::test]
async fn concurrent_orders_cannot_spend_the_same_funds() {
    let exchange = Exchange::start().await;
    let requests = (0..20).map(|_| exchange.buyer.post("/orders", build_limit("buy", "2", "100")));
    let responses = futures_util::future::join_all(requests).await;
    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 2);
}

#[actix_web::test]
async fn fill_sets_the_average_cost_with_the_fee() {
    let exchange = Exchange::start_with_fees().await;
    place_order(&exchange.seller, build_limit("sell", "2", "100")).await;
    place_order(&exchange.buyer, build_market("buy", "2")).await;
    let balances = exchange.buyer.list("/balances").await;
    let coin = balances.iter().find(|balance| balance["symbol"] == "ETH").unwrap();
    assert_eq!(coin["averageCost"], "100.05");
}

#[actix_web::test]
async fn cancel_all_releases_only_the_named_market() {
    let exchange = Exchange::start().await;
    place_order(&exchange.buyer, build_limit("buy", "1", "100")).await;
    place_order(&exchange.buyer, build_limit("buy", "1", "99")).await;
    place_order(&exchange.buyer, set_field(build_limit("buy", "0.001", "50000"), "symbol", "BTC")).await;
    let result = exchange.buyer.delete("/orders?symbol=ETH").await.expect_success();
    assert_eq!(result["cancelledCount"], 2);
    assert_eq!(exchange.buyer.get_balance("USD").await, ["450", "50", "0"]);
}

#[actix_web::test]
async fn cancel_all_leaves_the_orders_of_other_users() {
    let exchange = Exchange::start().await;
    place_order(&exchange.buyer, build_limit("buy", "1", "99")).await;
    place_order(&exchange.seller, build_limit("sell", "1", "101")).await;
    exchange.buyer.delete("/orders").await.expect_success();
    let book = exchange.get_book().await;
    assert_eq!([&book["bids"], &book["asks"]], [&json!([]), &json!([["101", "1"]])]);
}

#[actix_web::test]
async fn cancelling_a_market_releases_every_users_funds() {
    let exchange = Exchange::start().await;
    place_order(&exchange.buyer, build_stop("buy", "1", "110", "111")).await;
    place_order(&exchange.seller, build_limit("sell", "1", "101")).await;
    let mut transaction = exchange.app.state.begin_write().await.unwrap();
    sterna_server::trading::cancel_market_orders(&mut transaction, "ETH").await.unwrap();
    transaction.commit().await.unwrap();
    assert_eq!(exchange.buyer.get_balance("USD").await, ["500", "0", "0"]);
    assert_eq!(exchange.seller.get_balance("ETH").await, ["10", "0", "0"]);
}
