use chrono::TimeDelta;

use super::*;
use crate::{
    security::enable_two_factor, spend_card::apply_for_card, support::open_thread, transfers::BITCOIN_ADDRESS,
};

async fn count_rows(app: &TestApp, sql: &'static str) -> i64 {
    sqlx::query_scalar(sql).fetch_one(app.state.readers()).await.unwrap()
}

#[actix_web::test]
async fn deletion_ends_the_session() {
    let (_app, user) = start_with_user(json!({})).await;
    user.delete("/me").await.expect_success();
    user.get("/me").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn deleted_account_cannot_sign_in() {
    let (app, user) = start_with_user(json!({})).await;
    user.delete("/me").await.expect_success();
    let body = json!({ "email": user.account.email, "password": user.account.password });
    app.anonymous.post("/auth/login", body).await.assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn address_of_a_deleted_account_signs_up_as_a_new_account() {
    let (app, user) = start_with_user(json!({})).await;
    user.delete("/me").await.expect_success();
    let body = json!({ "email": user.account.email, "password": "new password", "country": "PT", "usDeclared": false });
    let tokens = app.anonymous.post("/auth/signup", body).await.expect_success();
    assert_ne!(tokens["user"]["id"], json!(user.account.user_id));
}

#[actix_web::test]
async fn deletion_is_mailed_to_the_former_address() {
    let (app, user) = start_with_user(json!({})).await;
    user.delete("/me").await.expect_success();
    assert_eq!(app.list_mail(&user.account.email).await[0].subject, "Your Sterna account is deleted");
}

#[actix_web::test]
async fn deletion_disconnects_api_keys() {
    let (_app, user) = start_with_user(json!({})).await;
    let key = user.post("/api-keys", json!({ "name": "Bot", "scopes": ["read"] })).await.expect_success();
    let bot = user.with_token(key["secret"].as_str().unwrap());
    let mut socket = bot.open_socket().await;
    user.delete("/me").await.expect_success();
    assert_eq!(socket.receive_message().await, None);
}

#[actix_web::test]
async fn deletion_stops_recurring_buys() {
    let (app, user) = start_with_user(json!({ "card": "declines" })).await;
    let card_id = user.account.payment_method_id;
    let plan = json!({ "symbol": "BTC", "fiatAmount": "50", "frequency": "daily", "paymentMethodId": card_id });
    user.post("/recurring", plan).await.expect_success();
    user.delete("/me").await.expect_success();
    let run_count = count_rows(&app, "SELECT count(*) FROM recurring_runs").await;
    app.advance_time(TimeDelta::days(2)).await;
    assert_eq!(count_rows(&app, "SELECT count(*) FROM recurring_runs").await, run_count);
}

#[actix_web::test]
async fn deletion_closes_the_sterna_card() {
    let (app, user) = start_with_user(json!({})).await;
    apply_for_card(&user).await.expect_success();
    user.delete("/me").await.expect_success();
    assert_eq!(count_rows(&app, "SELECT count(*) FROM spend_cards WHERE status = 'closed'").await, 1);
}

#[actix_web::test]
async fn deletion_closes_the_support_chat() {
    let (app, user) = start_with_user(json!({})).await;
    open_thread(&user, "en").await;
    user.delete("/me").await.expect_success();
    assert_eq!(count_rows(&app, "SELECT count(*) FROM chat_threads WHERE status = 'closed'").await, 1);
}

#[actix_web::test]
async fn deletion_erases_credentials_and_personal_lists() {
    let (app, user) = start_with_user(json!({ "card": "succeeds" })).await;
    enable_two_factor(&app, &user).await;
    user.put("/watchlist/BTC", json!({})).await.expect_success();
    for (path, body) in [
        ("/alerts", json!({ "symbol": "BTC", "direction": "above", "target": "60000" })),
        ("/api-keys", json!({ "name": "Bot", "scopes": ["read"] })),
        ("/address-book", json!({ "label": "Savings", "network": "bitcoin", "address": BITCOIN_ADDRESS })),
    ] {
        user.post(path, body).await.expect_success();
    }
    user.delete("/me").await.expect_success();

    for sql in [
        "SELECT count(*) FROM users WHERE email LIKE '%@%' OR password_hash != ''",
        "SELECT count(*) FROM payment_methods WHERE provider_token != '' OR removed_at IS NULL",
        "SELECT count(*) FROM totp_secrets",
        "SELECT count(*) FROM recovery_codes",
        "SELECT count(*) FROM sessions",
        "SELECT count(*) FROM watchlist",
        "SELECT count(*) FROM price_alerts",
        "SELECT count(*) FROM api_keys",
        "SELECT count(*) FROM address_book",
    ] {
        assert_eq!(count_rows(&app, sql).await, 0, "{sql}");
    }
}

#[actix_web::test]
async fn deletion_retains_the_identity_submission() {
    let (app, user) = start_with_user(json!({ "kycStatus": "rejected" })).await;
    user.delete("/me").await.expect_success();
    assert_eq!(count_rows(&app, "SELECT count(*) FROM kyc_submissions").await, 1);
}
