use super::*;

/// The threshold is 5,000 USD, which is 0.1 BTC.
async fn start_with_send(amount: &str) -> (TestApp, TestUser, String) {
    let app = TestApp::start_with(|config, _| config.withdrawal_approval_threshold_usd = "5000".parse().unwrap()).await;
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    let id = create_confirmed_send(&app, &user, build_bitcoin_send(amount)).await;
    app.run_jobs().await;
    (app, user, id)
}

async fn review_withdrawal(admin: &TestUser, id: &str, decision: &str) -> Response {
    admin.post(&format!("/admin/withdrawals/{id}/{decision}"), json!({})).await
}

#[tokio::test]
async fn withdrawal_at_the_threshold_needs_no_approval() {
    let (_app, user, id) = start_with_send("0.1").await;
    assert_eq!(get_transfer(&user, &id).await["status"], "broadcast");
}

#[tokio::test]
async fn withdrawal_above_the_threshold_waits_in_the_staff_list() {
    let (app, user, _id) = start_with_send("0.1001").await;
    let entry = &app.create_admin().await.list("/admin/withdrawals").await[0];
    assert_eq!([&entry["userEmail"], &entry["transfer"]["holdReason"]], [&user.account.email, "staff_approval"]);
    assert!(app.fakes.chains.list_withdrawals(Network::Bitcoin).is_empty());
}

#[tokio::test]
async fn withdrawal_of_an_asset_without_a_price_needs_approval() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "LTC": "2" } })).await;
    let body = json!({ "symbol": "LTC", "network": "litecoin", "address": create_external_address(Network::Litecoin), "amount": "1" });
    assert_eq!(user.post("/transfers/preview", body).await.expect_success()["requiresApproval"], true);
}

#[tokio::test]
async fn approved_withdrawal_is_broadcast() {
    let (app, user, id) = start_with_send("0.5").await;
    review_withdrawal(&app.create_admin().await, &id, "approve").await.expect_success();
    app.run_jobs().await;
    assert_eq!(get_transfer(&user, &id).await["status"], "broadcast");
}

#[tokio::test]
async fn rejection_releases_the_funds() {
    let (app, user, id) = start_with_send("0.5").await;
    review_withdrawal(&app.create_admin().await, &id, "reject").await.expect_success();
    assert_eq!(user.get_balance("BTC").await, ["1", "0", "0"]);
}

#[tokio::test]
async fn rejection_notifies_the_user() {
    let (app, user, id) = start_with_send("0.5").await;
    review_withdrawal(&app.create_admin().await, &id, "reject").await.expect_success();
    assert_eq!(list_notification_kinds(&user).await, ["withdrawal_failed"]);
}

#[tokio::test]
async fn open_withdrawal_is_found_by_its_symbol_in_any_case() {
    let (app, _user, _id) = start_with_send("0.5").await;
    let admin = app.create_admin().await;
    assert_eq!(admin.list("/admin/withdrawals?search=btc").await.len(), 1);
    assert_eq!(admin.list("/admin/withdrawals?search=usdt").await.len(), 0);
}

#[tokio::test]
async fn approval_updates_the_other_consoles() {
    let (app, _user, id) = start_with_send("0.5").await;
    let mut socket = app.create_admin().await.open_socket().await;
    review_withdrawal(&app.create_admin().await, &id, "approve").await.expect_success();
    assert_eq!(socket.wait_for_message("changed").await["resource"], "transfers");
}

#[tokio::test]
async fn broadcast_withdrawal_cannot_be_rejected() {
    let (app, _user, id) = start_with_send("0.1").await;
    review_withdrawal(&app.create_admin().await, &id, "reject").await.assert_error(409, "transfer_not_cancellable");
}

#[tokio::test]
async fn cancelled_withdrawal_cannot_be_approved() {
    let (app, user, id) = start_with_send("0.5").await;
    cancel_transfer(&user, &id).await.expect_success();
    review_withdrawal(&app.create_admin().await, &id, "approve")
        .await
        .assert_error(409, "withdrawal_not_awaiting_approval");
}

#[tokio::test]
async fn admin_cannot_approve_their_own_withdrawal() {
    let (app, admin, id) = start_with_send("0.5").await;
    app.execute_sql("UPDATE users SET role = 'admin', two_factor_enabled = TRUE").await;
    review_withdrawal(&admin, &id, "approve").await.assert_error(403, "approval_of_own_withdrawal");
}

async fn read_requires_approval(user: &TestUser, amount: &str) -> Value {
    user.post("/transfers/preview", build_bitcoin_send(amount)).await.expect_success()["requiresApproval"].clone()
}

#[tokio::test]
async fn withdrawal_that_takes_the_daily_total_above_the_threshold_waits() {
    let (app, user, _id) = start_with_send("0.06").await;
    let id = create_confirmed_send(&app, &user, build_bitcoin_send("0.06")).await;
    app.run_jobs().await;
    assert_eq!(get_transfer(&user, &id).await["holdReason"], "staff_approval");
}

#[tokio::test]
async fn send_counts_towards_the_daily_total_until_it_is_cancelled() {
    let (_app, user, _id) = start_with_send("0.01").await;
    let id = user.post("/transfers", build_bitcoin_send("0.05")).await.expect_id();
    assert_eq!(read_requires_approval(&user, "0.05").await, true);
    cancel_transfer(&user, &id).await.expect_success();
    assert_eq!(read_requires_approval(&user, "0.05").await, false);
}

#[tokio::test]
async fn withdrawal_leaves_the_daily_total_after_24_hours() {
    let (app, user, _id) = start_with_send("0.1").await;
    app.advance_time(chrono::TimeDelta::hours(24)).await;
    assert_eq!(read_requires_approval(&user, "0.1").await, false);
}
