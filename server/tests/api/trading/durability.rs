use futures_util::future::{join_all, select_all};

use super::*;

#[actix_web::test]
async fn book_is_identical_after_a_restart() {
    let mut exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "2", "101")).await;
    place_order(&exchange.seller, build_limit("sell", "1", "102")).await;
    place_order(&exchange.seller, build_stop("sell", "1", "90", "89")).await;
    place_order(&exchange.buyer, build_limit("buy", "1", "99")).await;
    place_order(&exchange.buyer, build_limit("buy", "0.5", "101")).await;
    let book = exchange.get_book().await;
    exchange.app.restart().await;
    assert_eq!(exchange.get_book().await, book);
}

#[actix_web::test]
async fn triggered_stop_keeps_its_later_time_priority_after_a_restart() {
    let mut exchange = Exchange::start().await;
    place_order(&exchange.seller, build_stop("sell", "1", "95", "96")).await;
    let first_in_book = place_order(&exchange.seller, build_limit("sell", "1", "96")).await;
    exchange.app.set_price("ETH", "95").await;
    exchange.app.restart().await;
    place_order(&exchange.buyer, build_limit("buy", "1", "96")).await;
    assert_eq!(reload_order(&exchange.seller, &first_in_book).await["status"], "filled");
}

#[actix_web::test]
async fn waiting_stop_triggers_after_a_restart() {
    let mut exchange = Exchange::start().await;
    place_order(&exchange.seller, build_stop("sell", "1", "95", "94")).await;
    exchange.app.restart().await;
    exchange.app.set_price("ETH", "95").await;
    assert_eq!(exchange.get_book().await["asks"], json!([["94", "1"]]));
}

#[actix_web::test]
async fn failed_write_leaves_the_maker_in_the_book() {
    let exchange = Exchange::start().await;
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    exchange
        .app
        .execute_sql("CREATE TRIGGER fault BEFORE INSERT ON trades BEGIN SELECT RAISE(ABORT, 'fault'); END")
        .await;
    exchange.buyer.post("/orders", build_limit("buy", "1", "100")).await.assert_error(500, "internal_error");
    exchange.app.execute_sql("DROP TRIGGER fault").await;
    assert_eq!(place_order(&exchange.buyer, build_limit("buy", "1", "100")).await["status"], "filled");
}

#[actix_web::test]
async fn repeated_key_returns_the_first_result() {
    let exchange = Exchange::start().await;
    let first = exchange.buyer.post_with_key("/orders", "key", build_limit("buy", "1", "100")).await.expect_success();
    place_order(&exchange.seller, build_limit("sell", "1", "100")).await;
    let repeat = exchange.buyer.post_with_key("/orders", "key", build_limit("buy", "1", "100")).await.expect_success();
    assert_eq!(repeat, first);
}

#[actix_web::test]
async fn concurrent_repeats_place_one_order() {
    let exchange = Exchange::start().await;
    join_all((0..20).map(|_| exchange.buyer.post_with_key("/orders", "key", build_limit("buy", "1", "100")))).await;
    assert_eq!(exchange.buyer.get_balance("USD").await, ["400", "100", "0"]);
}

#[actix_web::test]
async fn key_with_another_body_is_refused() {
    let exchange = Exchange::start().await;
    exchange.buyer.post_with_key("/orders", "key", build_limit("buy", "1", "100")).await.expect_success();
    let response = exchange.buyer.post_with_key("/orders", "key", build_limit("buy", "2", "100")).await;
    response.assert_error(409, "idempotency_key_reused");
}

#[actix_web::test]
async fn full_queue_answers_503_with_retry_after() {
    let app = TestApp::start_with(|config, _| config.order_queue_capacity = std::num::NonZeroUsize::MIN).await;
    let user = app.create_user(json!({})).await;
    let _blocking_transaction = app.state.begin_write().await.unwrap();
    let requests = (0..5).map(|_| Box::pin(user.post("/orders", build_limit("buy", "1", "2000"))));
    let (first_response, ..) = select_all(requests).await;
    first_response.assert_error(503, "trading_busy");
    assert_eq!(first_response.headers["retry-after"], "1");
}
