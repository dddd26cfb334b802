use super::*;
use crate::transfers::build_bitcoin_send;

async fn start_unconfirmed() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "emailConfirmed": false, "balances": { "BTC": "1" } })).await;
    (app, user)
}

async fn request_code(app: &TestApp, user: &TestUser) -> String {
    user.post("/auth/email/code", json!({})).await.expect_success();
    read_code(app, user).await
}

async fn confirm_email(user: &TestUser, code: &str) -> Response {
    user.post("/auth/email/confirm", json!({ "code": code })).await
}

#[actix_web::test]
async fn send_needs_a_confirmed_address() {
    let (app, user) = start_unconfirmed().await;
    user.post("/transfers", build_bitcoin_send("0.01")).await.assert_error(403, "email_not_confirmed");
    confirm_email(&user, &request_code(&app, &user).await).await.expect_success();
    assert_eq!(user.post("/transfers", build_bitcoin_send("0.01")).await.status, 200);
}

#[actix_web::test]
async fn wrong_code_is_refused() {
    let (app, user) = start_unconfirmed().await;
    let code = build_wrong_code(&request_code(&app, &user).await);
    confirm_email(&user, &code).await.assert_error(422, "email_code_invalid");
}

#[actix_web::test]
async fn code_expires_after_15_minutes() {
    let (app, user) = start_unconfirmed().await;
    let code = request_code(&app, &user).await;
    app.fakes.clock.advance(TimeDelta::minutes(15));
    confirm_email(&user, &code).await.assert_error(422, "email_code_invalid");
}

#[actix_web::test]
async fn second_code_within_a_minute_is_refused() {
    let (app, user) = start_unconfirmed().await;
    request_code(&app, &user).await;
    user.post("/auth/email/code", json!({})).await.assert_error(429, "code_recently_sent");
}

#[actix_web::test]
async fn new_code_does_not_reset_the_wrong_attempts() {
    let (app, user) = start_unconfirmed().await;
    let wrong_code = build_wrong_code(&request_code(&app, &user).await);
    for _ in 0..5 {
        confirm_email(&user, &wrong_code).await;
    }
    app.advance_time(TimeDelta::minutes(1)).await;
    confirm_email(&user, &request_code(&app, &user).await).await.assert_error(429, "too_many_codes");
}

#[actix_web::test]
async fn confirmation_code_does_not_reset_a_password() {
    let (app, user) = start_unconfirmed().await;
    let code = request_code(&app, &user).await;
    let body = json!({ "email": user.account.email, "code": code, "newPassword": NEW_PASSWORD });
    app.anonymous.post("/auth/password/reset", body).await.assert_error(422, "email_code_invalid");
}
