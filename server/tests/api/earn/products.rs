use super::Saver;
use crate::harness::json;

#[actix_web::test]
async fn high_rate_needs_confirmation() {
    let saver = Saver::start_flexible().await;
    saver.update_product(json!({ "apr": "0.5" })).await.assert_error(422, "apr_needs_confirmation");
    let product = saver.update_product(json!({ "apr": "0.5", "confirmHighRate": true })).await.expect_success();
    assert_eq!(product["apr"], "0.5");
}

#[actix_web::test]
async fn new_product_with_a_high_rate_needs_confirmation() {
    let saver = Saver::start_flexible().await;
    let product = json!({ "symbol": "ETH", "type": "flexible", "apr": "0.5", "minAmount": "1" });
    saver.admin.post("/admin/earn/products", product).await.assert_error(422, "apr_needs_confirmation");
}

#[actix_web::test]
async fn percentage_given_as_the_fraction_is_refused() {
    let saver = Saver::start_flexible().await;
    saver.update_product(json!({ "apr": "5.4", "confirmHighRate": true })).await.assert_error(422, "apr_invalid");
}

#[actix_web::test]
async fn locked_product_needs_a_term() {
    let saver = Saver::start_flexible().await;
    let product = json!({ "symbol": "ETH", "type": "locked", "apr": "0.05", "minAmount": "1" });
    saver.admin.post("/admin/earn/products", product).await.assert_error(422, "term_invalid");
}

#[actix_web::test]
async fn rate_change_is_in_the_staff_log() {
    let saver = Saver::start_flexible().await;
    saver.update_product(json!({ "apr": "0.06" })).await.expect_success();
    let sql = "SELECT before_json ->> 'apr', after_json ->> 'apr' FROM staff_log WHERE action = 'earn_product.update'";
    let rates: (String, String) = sqlx::query_as(sql).fetch_one(saver.app.state.readers()).await.unwrap();
    assert_eq!(rates, ("0.073".to_owned(), "0.06".to_owned()));
}

#[actix_web::test]
async fn closed_product_is_unlisted() {
    let saver = Saver::start_flexible().await;
    saver.update_product(json!({ "isOpen": false })).await.expect_success();
    assert!(saver.user.list("/earn/products").await.is_empty());
}

#[actix_web::test]
async fn closed_product_refuses_subscriptions() {
    let saver = Saver::start_flexible().await;
    saver.update_product(json!({ "isOpen": false })).await.expect_success();
    saver.subscribe("1000").await.assert_error(409, "earn_product_closed");
}

#[actix_web::test]
async fn report_totals_the_principal_and_the_committed_interest() {
    let saver = Saver::start_locked().await;
    saver.subscribe("1000").await.expect_success();
    saver.advance_days(10).await;
    let report = &saver.admin.list("/admin/earn/products").await[0];
    assert_eq!([&report["totalAmount"], &report["committedInterest"]], ["1000", "4"]);
}

#[actix_web::test]
async fn user_cannot_edit_a_product() {
    let saver = Saver::start_flexible().await;
    let path = format!("/admin/earn/products/{}", saver.product_id);
    saver.user.patch(&path, json!({ "apr": "0.1" })).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn report_shares_the_interest_figures_among_the_products_of_one_asset() {
    let saver = Saver::start_locked().await;
    saver.subscribe("1000").await.expect_success();
    for symbol in ["BTC", "USDT"] {
        let product = json!({ "symbol": symbol, "type": "flexible", "apr": "0.01", "minAmount": "1" });
        saver.admin.post("/admin/earn/products", product).await.expect_success();
    }

    let reports = saver.admin.list("/admin/earn/products").await;

    let figures: Vec<_> =
        reports.iter().map(|report| [&report["committedInterest"], &report["fundedInterest"]]).collect();
    assert_eq!(figures, [["6", "1000"], ["0", "0"], ["6", "1000"]]);
}
