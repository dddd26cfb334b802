//! Who is told to fetch `/me` again after a change to a fee tier or a country.

use super::start_with_admin;
use crate::harness::{Socket, Value, json};

fn build_rates() -> Value {
    json!({ "makerRate": "0.0002", "takerRate": "0.004", "cardRate": "0.01" })
}

/// A connection's messages keep their order, so any that was published earlier comes before this reply.
async fn assert_no_message(socket: &mut Socket) {
    socket.send(json!({ "type": "subscribe", "channel": "book:BTC" })).await;
    assert_eq!(socket.receive_message().await.unwrap()["type"], "subscribed");
}

#[actix_web::test]
async fn changed_rate_is_told_only_to_the_users_of_its_tier() {
    let (app, admin) = start_with_admin().await;
    let (standard_user, vip_user) = (app.create_user(json!({})).await, app.create_user(json!({})).await);
    admin.put("/admin/fees/vip", build_rates()).await.expect_success();
    let tier_path = format!("/admin/users/{}/fee-tier", vip_user.account.user_id);
    admin.put(&tier_path, json!({ "tier": "vip" })).await.expect_success();
    let (mut standard_socket, mut vip_socket) = (standard_user.open_socket().await, vip_user.open_socket().await);

    admin.put("/admin/fees/vip", build_rates()).await.expect_success();

    assert_eq!(vip_socket.wait_for_message("changed").await["resource"], "user");
    assert_no_message(&mut standard_socket).await;
}

#[actix_web::test]
async fn changed_country_is_told_only_to_its_residents() {
    let (app, admin) = start_with_admin().await;
    let mut resident_socket = app.create_user(json!({ "country": "PT" })).await.open_socket().await;
    let mut other_socket = app.create_user(json!({ "country": "ES" })).await.open_socket().await;

    admin.put("/admin/countries/pt", json!({ "allowed": true, "cardEnabled": false })).await.expect_success();

    assert_eq!(resident_socket.wait_for_message("changed").await["resource"], "user");
    assert_no_message(&mut other_socket).await;
}
