use super::*;

#[actix_web::test]
async fn market_rules_are_public() {
    let exchange = Exchange::start().await;
    let rules = exchange.app.anonymous.get("/markets/eth").await.expect_success();
    assert_eq!(get_fields(&rules, ["tickSize", "lotSize", "minOrderValue"]), ["0.01", "0.00001", "1"]);
}

#[actix_web::test]
async fn price_between_ticks_is_refused_and_locks_nothing() {
    let exchange = Exchange::start().await;
    exchange.app.set_price("ETH", "10").await;
    exchange.buyer.post("/orders", build_limit("buy", "1", "10.005")).await.assert_error(422, "price_off_tick");
    assert_eq!(exchange.buyer.get_balance("USD").await, ["500", "0", "0"]);
}

#[actix_web::test]
async fn quantity_between_lots_is_refused() {
    let exchange = Exchange::start().await;
    exchange.buyer.post("/orders", build_limit("buy", "1.000001", "100")).await.assert_error(422, "quantity_off_lot");
}

#[actix_web::test]
async fn negative_quantity_is_refused() {
    let exchange = Exchange::start().await;
    exchange.buyer.post("/orders", build_limit("buy", "-1", "100")).await.assert_error(422, "amount_not_positive");
}

#[actix_web::test]
async fn quantity_past_the_ledger_range_is_refused() {
    let exchange = Exchange::start().await;
    exchange
        .buyer
        .post("/orders", build_limit("buy", "99999999999999999999", "100"))
        .await
        .assert_error(422, "amount_too_large");
}

#[actix_web::test]
async fn order_below_the_minimum_value_is_refused() {
    let exchange = Exchange::start().await;
    exchange.buyer.post("/orders", build_limit("buy", "0.00999", "100")).await.assert_error(422, "order_too_small");
}

#[actix_web::test]
async fn price_below_a_fifth_of_the_reference_is_refused() {
    let exchange = Exchange::start().await;
    exchange.buyer.post("/orders", build_limit("buy", "1", "19.99")).await.assert_error(422, "price_out_of_range");
}

#[actix_web::test]
async fn price_above_five_times_the_reference_is_refused() {
    let exchange = Exchange::start().await;
    exchange.buyer.post("/orders", build_limit("buy", "0.1", "500.01")).await.assert_error(422, "price_out_of_range");
}

#[actix_web::test]
async fn limit_order_without_a_price_is_refused() {
    let exchange = Exchange::start().await;
    exchange
        .buyer
        .post("/orders", set_field(build_market("buy", "1"), "type", "limit"))
        .await
        .assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn market_order_with_a_limit_price_is_refused() {
    let exchange = Exchange::start().await;
    exchange
        .buyer
        .post("/orders", set_field(build_market("buy", "1"), "limitPrice", "100"))
        .await
        .assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn market_order_needs_a_fresh_reference_price() {
    let exchange = Exchange::start().await;
    exchange.app.fakes.clock.advance(chrono::TimeDelta::seconds(31));
    exchange.buyer.post("/orders", build_market("buy", "1")).await.assert_error(409, "price_stale");
}

#[actix_web::test]
async fn frozen_user_cannot_place_orders() {
    let exchange = Exchange::start().await;
    exchange.app.execute_sql("UPDATE users SET status = 'frozen'").await;
    exchange.buyer.post("/orders", build_limit("buy", "1", "100")).await.assert_error(403, "account_frozen");
}

#[actix_web::test]
async fn unverified_user_cannot_place_orders() {
    let exchange = Exchange::start().await;
    exchange.app.execute_sql("UPDATE users SET kyc_status = 'pending'").await;
    exchange.buyer.post("/orders", build_limit("buy", "1", "100")).await.assert_error(403, "kyc_required");
}

#[actix_web::test]
async fn open_orders_are_limited_per_market() {
    let exchange = Exchange::start().await;
    let requests = (0..200).map(|_| place_order(&exchange.buyer, build_limit("buy", "0.01", "100")));
    futures_util::future::join_all(requests).await;
    exchange.buyer.post("/orders", build_limit("buy", "0.01", "100")).await.assert_error(422, "too_many_open_orders");
}
