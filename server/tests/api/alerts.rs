use chrono::TimeDelta;

use crate::harness::{Response, TestApp, TestUser, Value, json};

async fn start_with_user() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    (app, user)
}

async fn set_alert(user: &TestUser, direction: &str, target: &str) -> Response {
    user.post("/alerts", json!({ "symbol": "BTC", "direction": direction, "target": target })).await
}

async fn switch_alert(user: &TestUser, id: &str, active: bool) -> Response {
    user.patch(&format!("/alerts/{id}"), json!({ "active": active })).await
}

/// Sets 50 alerts, from 60,001 to 60,050.
async fn fill_alert_limit(user: &TestUser) {
    for target in 60_001..=60_050 {
        set_alert(user, "above", &target.to_string()).await.expect_success();
    }
}

async fn list_titles(user: &TestUser) -> Vec<Value> {
    user.list("/notifications?limit=200").await.iter().map(|notification| notification["title"].clone()).collect()
}

#[actix_web::test]
async fn crossing_the_target_pushes_a_notification() {
    let (app, user) = start_with_user().await;
    let mut socket = user.open_socket().await;
    set_alert(&user, "above", "51000").await.expect_success();
    app.set_price("BTC", "51001").await;
    let notification = &socket.wait_for_message("notification").await["notification"];
    assert_eq!([&notification["title"], &notification["link"]], ["Bitcoin rose above 51000 USD", "asset/BTC"]);
}

#[actix_web::test]
async fn fired_alert_is_inactive_and_dated() {
    let (app, user) = start_with_user().await;
    set_alert(&user, "above", "51000").await.expect_success();
    app.set_price("BTC", "51000").await;
    let alert = &user.list("/alerts").await[0];
    assert_eq!([&alert["active"], &alert["triggeredAt"]], [&json!(false), &json!("2027-01-15T12:00:00.000Z")]);
}

#[actix_web::test]
async fn alert_fires_once_when_the_price_crosses_twice() {
    let (app, user) = start_with_user().await;
    set_alert(&user, "below", "49000").await.expect_success();
    for price in ["48999", "50000", "48000"] {
        app.set_price("BTC", price).await;
    }
    app.run_jobs().await;
    assert_eq!(list_titles(&user).await, ["Bitcoin fell below 49000 USD"]);
}

#[actix_web::test]
async fn tick_fires_only_the_targets_that_it_reaches() {
    let (app, user) = start_with_user().await;
    for (direction, target) in [("above", "99999.99"), ("above", "100000.01"), ("below", "9000")] {
        set_alert(&user, direction, target).await.expect_success();
    }
    app.set_price("BTC", "100000").await;
    assert_eq!(list_titles(&user).await, ["Bitcoin rose above 99999.99 USD"]);
}

#[actix_web::test]
async fn further_target_fires_after_the_nearest_has() {
    let (app, user) = start_with_user().await;
    set_alert(&user, "below", "49000").await.expect_success();
    set_alert(&user, "below", "48000").await.expect_success();
    app.set_price("BTC", "49000").await;
    app.set_price("BTC", "48000").await;
    assert_eq!(list_titles(&user).await, ["Bitcoin fell below 48000 USD", "Bitcoin fell below 49000 USD"]);
}

#[actix_web::test]
async fn fired_alert_appears_in_activity() {
    let (app, user) = start_with_user().await;
    set_alert(&user, "above", "51000").await.expect_success();
    app.set_price("BTC", "52000").await;
    let item = &user.list("/activity").await[0];
    assert_eq!([&item["kind"], &item["details"]["price"]], ["alert_above", "51000"]);
}

#[actix_web::test]
async fn fired_alert_is_mailed() {
    let (app, user) = start_with_user().await;
    set_alert(&user, "above", "51000").await.expect_success();
    app.set_price("BTC", "52000").await;
    assert_eq!(app.list_mail(&user.account.email).await[0].text, "BTC reached 52000 USD.");
}

#[actix_web::test]
async fn alert_switched_back_on_fires_again() {
    let (app, user) = start_with_user().await;
    let id = set_alert(&user, "above", "51000").await.expect_id();
    app.set_price("BTC", "52000").await;
    app.set_price("BTC", "50000").await;
    switch_alert(&user, &id, true).await.expect_success();
    app.set_price("BTC", "52000").await;
    assert_eq!(user.list("/activity").await.len(), 2);
}

#[actix_web::test]
async fn switched_off_alert_does_not_fire() {
    let (app, user) = start_with_user().await;
    let id = set_alert(&user, "above", "51000").await.expect_id();
    switch_alert(&user, &id, false).await.expect_success();
    app.set_price("BTC", "53000").await;
    assert!(list_titles(&user).await.is_empty());
}

#[actix_web::test]
async fn deleted_alert_does_not_fire() {
    let (app, user) = start_with_user().await;
    let id = set_alert(&user, "above", "51000").await.expect_id();
    user.delete(&format!("/alerts/{id}")).await.expect_success();
    app.set_price("BTC", "53000").await;
    assert!(list_titles(&user).await.is_empty());
}

#[actix_web::test]
async fn alert_survives_a_restart() {
    let (mut app, user) = start_with_user().await;
    set_alert(&user, "above", "51000").await.expect_success();
    app.restart().await;
    app.set_price("BTC", "51001").await;
    assert_eq!(list_titles(&user).await.len(), 1);
}

#[actix_web::test]
async fn firings_beyond_one_batch_are_delivered_once_after_a_restart() {
    let (mut app, first_user) = start_with_user().await;
    let users = [first_user, app.create_user(json!({})).await, app.create_user(json!({})).await];
    for user in &users {
        fill_alert_limit(user).await;
    }
    app.set_price("BTC", "70000").await;
    app.restart().await;
    app.advance_time(TimeDelta::seconds(1)).await;
    for user in &users {
        assert_eq!(list_titles(user).await.len(), 50);
    }
}

#[actix_web::test]
async fn passed_target_is_refused() {
    let (_app, user) = start_with_user().await;
    set_alert(&user, "above", "50000").await.assert_error(422, "alert_already_above");
    set_alert(&user, "below", "50001").await.assert_error(422, "alert_already_below");
    assert!(user.list("/alerts").await.is_empty());
}

#[actix_web::test]
async fn switching_on_a_passed_target_is_refused() {
    let (app, user) = start_with_user().await;
    let id = set_alert(&user, "above", "51000").await.expect_id();
    app.set_price("BTC", "52000").await;
    switch_alert(&user, &id, true).await.assert_error(422, "alert_already_above");
}

#[actix_web::test]
async fn target_out_of_range_is_refused() {
    let (_app, user) = start_with_user().await;
    set_alert(&user, "below", "0").await.assert_error(422, "price_invalid");
    set_alert(&user, "above", "99999999999").await.assert_error(422, "price_invalid");
}

#[actix_web::test]
async fn fifty_first_active_alert_is_refused() {
    let (_app, user) = start_with_user().await;
    fill_alert_limit(&user).await;
    set_alert(&user, "above", "70000").await.assert_error(422, "too_many_active_alerts");
}

#[actix_web::test]
async fn switching_on_past_the_limit_is_refused() {
    let (_app, user) = start_with_user().await;
    let id = set_alert(&user, "above", "70000").await.expect_id();
    switch_alert(&user, &id, false).await.expect_success();
    fill_alert_limit(&user).await;
    switch_alert(&user, &id, true).await.assert_error(422, "too_many_active_alerts");
}

#[actix_web::test]
async fn setting_the_same_alert_twice_keeps_one() {
    let (_app, user) = start_with_user().await;
    let first_id = set_alert(&user, "above", "51000").await.expect_id();
    assert_eq!(set_alert(&user, "above", "51000.00").await.expect_id(), first_id);
}

#[actix_web::test]
async fn another_users_alert_is_not_found() {
    let (app, user) = start_with_user().await;
    let id = set_alert(&user, "above", "51000").await.expect_id();
    let other_user = app.create_user(json!({})).await;
    switch_alert(&other_user, &id, false).await.assert_error(404, "not_found");
    other_user.delete(&format!("/alerts/{id}")).await.assert_error(404, "not_found");
}
