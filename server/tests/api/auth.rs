use chrono::TimeDelta;
use sterna_server::auth;

use crate::harness::{Response, TestApp, Value, json};

const EMAIL: &str = "user@example.com";
const PASSWORD: &str = "correct horse battery";

async fn sign_up(app: &TestApp, overrides: Value) -> Response {
    let mut body = json!({ "email": EMAIL, "password": PASSWORD, "country": "PT", "usDeclared": false });
    body.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    app.anonymous.post("/auth/signup", body).await
}

async fn sign_in(app: &TestApp, email: &str, password: &str) -> Response {
    app.anonymous.post("/auth/login", json!({ "email": email, "password": password })).await
}

async fn refresh_tokens(app: &TestApp, tokens: &Value) -> Response {
    app.anonymous.post("/auth/refresh", json!({ "refreshToken": tokens["refreshToken"] })).await
}

async fn get_me(app: &TestApp, token: &Value) -> Response {
    app.anonymous.with_token(token.as_str().unwrap()).get("/me").await
}

async fn start_signed_up() -> (TestApp, Value) {
    let app = TestApp::start().await;
    let tokens = sign_up(&app, json!({})).await.expect_success();
    (app, tokens)
}

#[actix_web::test]
async fn sign_up_starts_a_session_of_an_unverified_user() {
    let (app, tokens) = start_signed_up().await;
    assert_eq!(get_me(&app, &tokens["accessToken"]).await.expect_success()["kycStatus"], "none");
}

#[actix_web::test]
async fn sign_up_from_the_us_or_a_territory_is_refused() {
    let app = TestApp::start().await;
    for country in ["US", " us ", "PR", "GU", "VI", "AS", "MP", "UM"] {
        sign_up(&app, json!({ "country": country })).await.assert_error(403, "us_not_allowed");
    }
}

#[actix_web::test]
async fn sign_up_with_a_us_declaration_creates_no_account() {
    let app = TestApp::start().await;
    sign_up(&app, json!({ "usDeclared": true })).await.assert_error(403, "us_not_allowed");
    sign_in(&app, EMAIL, PASSWORD).await.assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn sign_up_from_a_closed_country_is_refused() {
    let app = TestApp::start().await;
    sign_up(&app, json!({ "country": "KP" })).await.assert_error(403, "country_not_allowed");
}

#[actix_web::test]
async fn sign_up_with_a_short_password_is_refused() {
    let app = TestApp::start().await;
    sign_up(&app, json!({ "password": "short" })).await.assert_error(422, "invalid_password_length");
}

#[actix_web::test]
async fn sign_up_with_a_taken_email_in_another_case_is_refused() {
    let (app, _) = start_signed_up().await;
    sign_up(&app, json!({ "email": "USER@example.com" })).await.assert_error(409, "email_taken");
}

#[actix_web::test]
async fn sign_in_ignores_email_case_and_spaces() {
    let (app, _) = start_signed_up().await;
    assert_eq!(sign_in(&app, " User@Example.COM ", PASSWORD).await.expect_success()["user"]["email"], EMAIL);
}

#[actix_web::test]
async fn sign_in_answers_a_wrong_password_like_an_unknown_email() {
    let (app, _) = start_signed_up().await;
    let wrong_password = sign_in(&app, EMAIL, "wrong password").await;
    let unknown_email = sign_in(&app, "other@example.com", "").await;
    assert_eq!((wrong_password.status, wrong_password.body), (401, unknown_email.body));
}

#[actix_web::test]
async fn sign_in_from_a_device_in_the_us_is_refused() {
    let (app, _) = start_signed_up().await;
    let body = json!({ "email": EMAIL, "password": PASSWORD, "deviceCountry": "US" });
    app.anonymous.post("/auth/login", body).await.assert_error(403, "us_not_allowed");
}

#[actix_web::test]
async fn repeated_sign_in_attempts_on_one_account_are_rate_limited() {
    let app = TestApp::start_with(|config, _| config.rate_limits = true).await;
    for _ in 0..10 {
        sign_in(&app, EMAIL, "wrong password").await;
    }
    sign_in(&app, EMAIL, "wrong password").await.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn access_token_expires_after_15_minutes() {
    let (app, tokens) = start_signed_up().await;
    app.advance_time(TimeDelta::minutes(15)).await;
    get_me(&app, &tokens["accessToken"]).await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn refresh_token_is_not_an_access_token() {
    let (app, tokens) = start_signed_up().await;
    get_me(&app, &tokens["refreshToken"]).await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn refresh_whose_response_was_lost_can_be_repeated() {
    let (app, tokens) = start_signed_up().await;
    refresh_tokens(&app, &tokens).await.expect_success();
    let retried_tokens = refresh_tokens(&app, &tokens).await.expect_success();
    assert_eq!(refresh_tokens(&app, &retried_tokens).await.status, 200);
}

#[actix_web::test]
async fn reusing_a_rotated_refresh_token_ends_the_session() {
    let (app, first_tokens) = start_signed_up().await;
    let second_tokens = refresh_tokens(&app, &first_tokens).await.expect_success();
    let third_tokens = refresh_tokens(&app, &second_tokens).await.expect_success();
    refresh_tokens(&app, &first_tokens).await.assert_error(401, "unauthorized");
    get_me(&app, &third_tokens["accessToken"]).await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn sign_out_invalidates_the_access_token() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    user.post("/auth/logout", json!({})).await.expect_success();
    user.get("/me").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn session_that_ends_during_its_request_cannot_write() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let caller = auth::authenticate_token(&app.state, &user.account.access_token).await.unwrap();
    user.post("/auth/logout", json!({})).await.expect_success();
    assert_eq!(caller.begin_write(&app.state).await.err().map(|error| error.code), Some("unauthorized"));
}
