use super::*;

const UNKNOWN_EMAIL: &str = "nobody@example.com";

async fn request_reset(app: &TestApp, email: &str) -> Response {
    app.anonymous.post("/auth/password/forgot", json!({ "email": email })).await
}

async fn request_reset_code(app: &TestApp, user: &TestUser) -> String {
    request_reset(app, &user.account.email).await.expect_success();
    read_code(app, user).await
}

async fn submit_reset(app: &TestApp, email: &str, code: &str, password: &str) -> Response {
    app.anonymous.post("/auth/password/reset", json!({ "email": email, "code": code, "newPassword": password })).await
}

async fn reset_password(app: &TestApp, user: &TestUser) {
    let code = request_reset_code(app, user).await;
    submit_reset(app, &user.account.email, &code, NEW_PASSWORD).await.expect_success();
}

#[actix_web::test]
async fn change_replaces_the_password() {
    let (app, user) = start_with_user().await;
    change_password(&user).await.expect_success();
    sign_in(&app, &user, json!({})).await.assert_error(401, "invalid_credentials");
    assert_eq!(sign_in(&app, &user, json!({ "password": NEW_PASSWORD })).await.status, 200);
}

#[actix_web::test]
async fn change_ends_only_the_other_sessions() {
    let (app, user) = start_with_user().await;
    let tablet = sign_in_device(&app, &user, "Tablet").await;
    change_password(&user).await.expect_success();
    assert_eq!((tablet.get("/me").await.status, user.get("/me").await.status), (401, 200));
}

#[actix_web::test]
async fn change_with_a_wrong_current_password_is_refused() {
    let (_app, user) = start_with_user().await;
    let body = json!({ "currentPassword": "wrong", "newPassword": NEW_PASSWORD });
    user.post("/auth/password", body).await.assert_error(422, "wrong_password");
}

#[actix_web::test]
async fn change_to_the_same_password_is_refused() {
    let (_app, user) = start_with_user().await;
    let body = json!({ "currentPassword": user.account.password, "newPassword": user.account.password });
    user.post("/auth/password", body).await.assert_error(422, "password_unchanged");
}

#[actix_web::test]
async fn change_needs_the_second_factor() {
    let (app, user) = start_with_user().await;
    enable_two_factor(&app, &user).await;
    change_password(&user).await.assert_error(403, "totp_required");
}

#[actix_web::test]
async fn change_revokes_api_keys() {
    let (app, user) = start_with_user().await;
    let key = user.post("/api-keys", json!({ "name": "Bot", "scopes": ["read"] })).await.expect_success();
    change_password(&user).await.expect_success();
    assert_eq!(app.anonymous.with_token(key["secret"].as_str().unwrap()).get("/balances").await.status, 401);
}

#[actix_web::test]
async fn change_is_mailed() {
    let (app, user) = start_with_user().await;
    change_password(&user).await.expect_success();
    assert_eq!(list_mail_subjects(&app, &user).await, ["Your Sterna password was changed"]);
}

#[actix_web::test]
async fn reset_ends_every_session() {
    let (app, user) = start_with_user().await;
    reset_password(&app, &user).await;
    user.get("/me").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn reset_pauses_withdrawals() {
    let (app, user) = start_with_user().await;
    reset_password(&app, &user).await;
    let tokens = sign_in(&app, &user, json!({ "password": NEW_PASSWORD })).await.expect_success();
    let status = app.anonymous.with_token(tokens["accessToken"].as_str().unwrap()).get("/me/security").await;
    assert_eq!(status.expect_success()["withdrawalsPausedUntil"], json!(app.state.now() + TimeDelta::hours(24)));
}

#[actix_web::test]
async fn reset_keeps_the_second_factor() {
    let (app, user) = start_with_user().await;
    enable_two_factor(&app, &user).await;
    reset_password(&app, &user).await;
    sign_in(&app, &user, json!({ "password": NEW_PASSWORD })).await.assert_error(403, "totp_required");
}

#[actix_web::test]
async fn reset_code_works_once() {
    let (app, user) = start_with_user().await;
    let code = request_reset_code(&app, &user).await;
    submit_reset(&app, &user.account.email, &code, NEW_PASSWORD).await.expect_success();
    submit_reset(&app, &user.account.email, &code, "another password").await.assert_error(422, "email_code_invalid");
}

#[actix_web::test]
async fn refused_password_does_not_use_up_the_reset_code() {
    let (app, user) = start_with_user().await;
    let code = request_reset_code(&app, &user).await;
    submit_reset(&app, &user.account.email, &code, "short").await.assert_error(422, "invalid_password_length");
    assert_eq!(submit_reset(&app, &user.account.email, &code, NEW_PASSWORD).await.status, 204);
}

/// The responses to two requests for a code and six wrong codes.
async fn list_reset_responses(app: &TestApp, email: &str) -> Vec<(u16, Value)> {
    let mut responses = vec![request_reset(app, email).await, request_reset(app, email).await];
    for _ in 0..6 {
        responses.push(submit_reset(app, email, "000000", NEW_PASSWORD).await);
    }
    responses.into_iter().map(|response| (response.status, response.body)).collect()
}

#[actix_web::test]
async fn reset_answers_an_unknown_address_like_a_known_one() {
    let (app, user) = start_with_user().await;
    assert_eq!(list_reset_responses(&app, UNKNOWN_EMAIL).await, list_reset_responses(&app, &user.account.email).await);
}

#[actix_web::test]
async fn unknown_address_gets_no_mail() {
    let app = TestApp::start().await;
    request_reset(&app, UNKNOWN_EMAIL).await.expect_success();
    assert!(app.list_mail(UNKNOWN_EMAIL).await.is_empty());
}
