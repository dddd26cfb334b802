use super::{list_field, start_with_admin};
use crate::harness::{Client, TestUser, Value, json};

fn build_rates(taker_rate: &str) -> Value {
    json!({ "makerRate": "0.0002", "takerRate": taker_rate, "cardRate": "0.01" })
}

async fn get_quote_fee(user: &Client) -> Value {
    let request = json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "100" });
    user.post("/quotes", request).await.expect_success()["fee"].take()
}

async fn move_to_new_tier(admin: &Client, user: &TestUser) {
    admin.put("/admin/fees/VIP%201", build_rates("0.0003")).await.expect_success();
    let path = format!("/admin/users/{}/fee-tier", user.account.user_id);
    admin.put(&path, json!({ "tier": "vip-1" })).await.expect_success();
}

#[actix_web::test]
async fn changed_rate_applies_to_the_next_quote() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "500" } })).await;
    admin.put("/admin/fees/standard", build_rates("0.004")).await.expect_success();
    assert_eq!(get_quote_fee(&user).await, "0.4");
}

#[actix_web::test]
async fn user_moved_to_a_tier_pays_its_rate() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "500" } })).await;
    move_to_new_tier(&admin, &user).await;
    assert_eq!(get_quote_fee(&user).await, "0.03");
}

#[actix_web::test]
async fn rate_outside_the_range_is_refused_even_when_confirmed() {
    let (_app, admin) = start_with_admin().await;
    for rate in ["0.5", "-0.001", "0.0002001"] {
        let mut body = build_rates(rate);
        body["isConfirmed"] = true.into();
        admin.put("/admin/fees/standard", body).await.assert_error(422, "rate_out_of_range");
    }
}

#[actix_web::test]
async fn unusual_rate_is_saved_only_when_confirmed() {
    let (_app, admin) = start_with_admin().await;
    let mut body = build_rates("0.05");
    admin.put("/admin/fees/standard", body.clone()).await.assert_error(422, "rate_needs_confirmation");
    body["isConfirmed"] = true.into();
    assert_eq!(admin.put("/admin/fees/standard", body).await.expect_success()["takerRate"], "0.05");
}

#[actix_web::test]
async fn maker_rate_above_the_taker_rate_is_refused() {
    let (_app, admin) = start_with_admin().await;
    admin.put("/admin/fees/standard", build_rates("0.0001")).await.assert_error(422, "maker_rate_above_taker_rate");
}

#[actix_web::test]
async fn new_tier_does_not_replace_an_existing_one() {
    let (_app, admin) = start_with_admin().await;
    let mut body = build_rates("0.001");
    body["isNew"] = true.into();
    admin.put("/admin/fees/Standard", body).await.assert_error(409, "fee_tier_exists");
}

#[actix_web::test]
async fn unused_tier_can_be_deleted() {
    let (_app, admin) = start_with_admin().await;
    admin.put("/admin/fees/vip", build_rates("0.0003")).await.expect_success();
    admin.delete("/admin/fees/vip").await.expect_success();
    assert_eq!(admin.list("/admin/fees").await.len(), 1);
}

#[actix_web::test]
async fn standard_tier_cannot_be_deleted() {
    let (_app, admin) = start_with_admin().await;
    admin.delete("/admin/fees/standard").await.assert_error(409, "fee_tier_in_use");
}

#[actix_web::test]
async fn tier_with_a_user_cannot_be_deleted() {
    let (app, admin) = start_with_admin().await;
    move_to_new_tier(&admin, &app.create_user(json!({})).await).await;
    admin.delete("/admin/fees/vip-1").await.assert_error(409, "fee_tier_in_use");
}

#[actix_web::test]
async fn user_counts_follow_a_change_of_tier() {
    let (app, admin) = start_with_admin().await;
    move_to_new_tier(&admin, &app.create_user(json!({})).await).await;
    assert_eq!(list_field(&admin, "/admin/fees", "/userCount").await, [0, 1]);
}

#[actix_web::test]
async fn changed_rate_tells_open_apps_to_fetch_the_user() {
    let (app, admin) = start_with_admin().await;
    let mut socket = app.create_user(json!({})).await.open_socket().await;
    admin.put("/admin/fees/standard", build_rates("0.004")).await.expect_success();
    assert_eq!(socket.wait_for_message("changed").await["resource"], "user");
}
