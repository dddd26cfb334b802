use super::{get_last_audit_entry, list_field, start_with_admin};
use crate::{
    harness::{Client, Response, TestUser, json},
    trading::{Exchange, build_limit, place_order},
    transfers::{build_bitcoin_send, create_confirmed_send},
};

async fn change_status(admin: &Client, user: &TestUser, action: &str) -> Response {
    admin.post(&format!("/admin/users/{}/{action}", user.account.user_id), json!({ "reason": "Chargeback" })).await
}

async fn request_quote(user: &Client) -> Response {
    user.post("/quotes", json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "100" })).await
}

#[actix_web::test]
async fn search_finds_a_user_by_part_of_the_address_in_any_case() {
    let (app, admin) = start_with_admin().await;
    for email in ["first@example.com", "second@example.com"] {
        app.create_user(json!({ "email": email })).await;
    }
    assert_eq!(list_field(&admin, "/agent/users?search=%20SECOND", "/email").await, ["second@example.com"]);
}

#[actix_web::test]
async fn user_list_leaves_out_staff() {
    let (_app, admin) = start_with_admin().await;
    assert_eq!(admin.list("/agent/users").await.len(), 0);
}

#[actix_web::test]
async fn detail_holds_recent_orders_and_transfers() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "5000", "BTC": "1" } })).await;
    place_order(&user, build_limit("buy", "1", "1900")).await;
    create_confirmed_send(&app, &user, build_bitcoin_send("0.01")).await;
    let detail = admin.get(&format!("/agent/users/{}", user.account.user_id)).await.expect_success();
    assert_eq!([&detail["orders"][0]["symbol"], &detail["transfers"][0]["amount"]], ["ETH", "0.01"]);
}

#[actix_web::test]
async fn freeze_refuses_the_next_request() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "500" } })).await;
    change_status(&admin, &user, "freeze").await.expect_success();
    request_quote(&user).await.assert_error(403, "account_frozen");
}

#[actix_web::test]
async fn freeze_cancels_open_orders() {
    let exchange = Exchange::start().await;
    place_order(&exchange.buyer, build_limit("buy", "2", "100")).await;
    change_status(&*exchange.app.create_admin().await, &exchange.buyer, "freeze").await.expect_success();
    assert_eq!(exchange.buyer.get_balance("USD").await, ["500", "0", "0"]);
    assert_eq!(exchange.get_book().await["bids"], json!([]));
}

#[actix_web::test]
async fn unfreeze_allows_trading_again() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({ "balances": { "USD": "500" } })).await;
    for action in ["freeze", "unfreeze"] {
        change_status(&admin, &user, action).await.expect_success();
    }
    assert_eq!(request_quote(&user).await.status, 200);
}

#[actix_web::test]
async fn unfreeze_does_not_revive_a_deleted_account() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({})).await;
    app.execute_sql("UPDATE users SET status = 'deleted' WHERE role = 'user'").await;
    change_status(&admin, &user, "unfreeze").await.assert_error(409, "user_status_unchanged");
}

#[actix_web::test]
async fn staff_account_cannot_be_frozen_as_a_user() {
    let (_app, admin) = start_with_admin().await;
    change_status(&admin, &admin, "freeze").await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn audit_entry_says_who_what_before_and_after() {
    let (app, admin) = start_with_admin().await;
    let user = app.create_user(json!({})).await;
    change_status(&admin, &user, "freeze").await.expect_success();
    let entry = get_last_audit_entry(&admin).await;
    assert_eq!([&entry["staffEmail"], &entry["targetEmail"]], [&admin.account.email, &user.account.email]);
    assert_eq!([&entry["action"], &entry["before"]["status"]], ["user.freeze", "active"]);
    assert_eq!(entry["after"], json!({ "status": "frozen", "reason": "Chargeback", "cancelledOrderCount": 0 }));
}

#[actix_web::test]
async fn audit_log_is_searched_by_the_targets_address() {
    let (app, admin) = start_with_admin().await;
    for email in ["first@example.com", "second@example.com"] {
        change_status(&admin, &app.create_user(json!({ "email": email })).await, "freeze").await.expect_success();
    }
    assert_eq!(list_field(&admin, "/admin/audit-log?search=first", "/targetEmail").await, ["first@example.com"]);
}

#[actix_web::test]
async fn audit_log_refuses_changes() {
    let (app, admin) = start_with_admin().await;
    change_status(&admin, &app.create_user(json!({})).await, "freeze").await.expect_success();
    for sql in ["DELETE FROM staff_log", "UPDATE staff_log SET action = ''"] {
        let mut transaction = app.state.begin_write().await.unwrap();
        let error = sqlx::query(sql).execute(transaction.connection()).await.unwrap_err();
        assert!(error.to_string().contains("append-only"), "{error}");
    }
}

#[actix_web::test]
async fn large_withdrawal_is_waiting_work() {
    let (app, admin) = start_with_admin().await;
    for amount in ["0.1", "2"] {
        let user = app.create_user(json!({ "balances": { "BTC": "3" } })).await;
        create_confirmed_send(&app, &user, build_bitcoin_send(amount)).await;
    }
    assert_eq!(admin.get("/admin/waiting-work").await.expect_success()["withdrawalCount"], 1);
    assert_eq!(list_field(&admin, "/admin/withdrawals?needsApproval=true", "/transfer/amount").await, ["2"]);
}

#[actix_web::test]
async fn blocked_country_refuses_sign_up() {
    let (app, admin) = start_with_admin().await;
    admin.put("/admin/countries/pt", json!({ "allowed": false, "cardEnabled": false })).await.expect_success();
    let body = json!({ "email": "new@example.com", "password": "long enough", "country": "PT", "usDeclared": false });
    app.anonymous.post("/auth/signup", body).await.assert_error(403, "country_not_allowed");
}

#[actix_web::test]
async fn united_states_cannot_be_opened() {
    let (_app, admin) = start_with_admin().await;
    let response = admin.put("/admin/countries/US", json!({ "allowed": true, "cardEnabled": false })).await;
    response.assert_error(403, "us_not_allowed");
}
