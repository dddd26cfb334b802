use super::Saver;
use crate::harness::json;

#[actix_web::test]
async fn subscribing_moves_the_amount_to_earning() {
    let saver = Saver::start_flexible().await;
    saver.subscribe("1000").await.expect_success();
    assert_eq!(saver.get_balance().await, ["9000", "0", "1000"]);
}

#[actix_web::test]
async fn subscription_appears_in_activity() {
    let saver = Saver::start_locked().await;
    saver.subscribe("1000").await.expect_success();
    let item = &saver.user.list("/activity").await[0];
    assert_eq!([&item["kind"], &item["amount"], &item["details"]["variant"]], ["earn_subscribed", "-1000", "locked"]);
}

#[actix_web::test]
async fn repeated_request_subscribes_once() {
    let saver = Saver::start_flexible().await;
    for _ in 0..2 {
        let body = json!({ "productId": saver.product_id, "amount": "1000" });
        saver.user.post_with_key("/earn/subscribe", "key", body).await.expect_success();
    }
    assert_eq!(saver.get_balance().await[2], "1000");
}

#[actix_web::test]
async fn amount_below_the_minimum_is_refused() {
    Saver::start_flexible().await.subscribe("9.999999").await.assert_error(422, "below_minimum_amount");
}

#[actix_web::test]
async fn amount_above_the_balance_is_refused() {
    Saver::start_flexible().await.subscribe("10000.000001").await.assert_error(422, "insufficient_funds");
}

#[actix_web::test]
async fn rate_that_changed_since_the_preview_is_refused() {
    let saver = Saver::start_locked().await;
    saver.update_product(json!({ "apr": "0.01" })).await.expect_success();
    let body = json!({ "productId": saver.product_id, "amount": "1000", "expectedApr": "0.073" });
    saver.user.post("/earn/subscribe", body).await.assert_error(409, "apr_changed");
}

#[actix_web::test]
async fn frozen_account_cannot_subscribe() {
    let saver = Saver::start_flexible().await;
    saver.app.execute_sql("UPDATE users SET status = 'frozen'").await;
    saver.subscribe("1000").await.assert_error(403, "account_frozen");
}

#[actix_web::test]
async fn unverified_account_cannot_subscribe() {
    let saver = Saver::start_flexible().await;
    saver.app.execute_sql("UPDATE users SET kyc_status = 'pending'").await;
    saver.subscribe("1000").await.assert_error(403, "kyc_required");
}

#[actix_web::test]
async fn flexible_subscription_needs_30_funded_days() {
    let saver = Saver::start(None, "6").await;
    saver.subscribe("1000.001").await.assert_error(422, "earn_not_funded");
    saver.subscribe("1000").await.expect_success();
}

#[actix_web::test]
async fn funds_promised_to_earlier_positions_are_not_promised_again() {
    let saver = Saver::start(Some(90), "18").await;
    saver.subscribe("1000").await.expect_success();
    saver.advance_days(10).await;
    saver.subscribe("10").await.assert_error(422, "earn_not_funded");
    assert_eq!(saver.get_balance().await[2], "1000");
}
