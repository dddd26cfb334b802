use super::*;
use crate::transfers::build_bitcoin_send;

async fn start_with_two_factor() -> (TestApp, TestUser, Authenticator) {
    let (app, user) = start_with_user().await;
    let authenticator = enable_two_factor(&app, &user).await;
    (app, user, authenticator)
}

async fn sign_in_with_code(app: &TestApp, user: &TestUser, code: &str) -> Response {
    sign_in(app, user, json!({ "totpCode": code })).await
}

async fn post_credentials(user: &TestUser, path: &str, code: &str) -> Response {
    user.post(path, json!({ "password": user.account.password, "code": code })).await
}

#[actix_web::test]
async fn setup_uri_names_sterna_and_the_account() {
    let (app, user) = start_with_user().await;
    let totp = set_up_totp(&app, &user).await;
    assert_eq!((totp.issuer(), totp.account_name()), (Some("Sterna"), user.account.email.as_str()));
}

#[actix_web::test]
async fn setup_with_the_password_alone_is_refused() {
    let (_app, user) = start_with_user().await;
    let body = json!({ "password": user.account.password, "emailCode": "123456" });
    user.post("/auth/two-factor/setup", body).await.assert_error(422, "email_code_invalid");
}

#[actix_web::test]
async fn setup_with_a_wrong_password_is_refused() {
    let (_app, user) = start_with_user().await;
    user.post("/auth/two-factor/setup", json!({ "password": "wrong" })).await.assert_error(422, "wrong_password");
}

#[actix_web::test]
async fn setup_cannot_replace_an_active_secret() {
    let (_app, user, _) = start_with_two_factor().await;
    let response = user.post("/auth/two-factor/setup", json!({ "password": user.account.password })).await;
    response.assert_error(409, "two_factor_already_enabled");
}

#[actix_web::test]
async fn unfinished_setup_does_not_affect_sign_in() {
    let (app, user) = start_with_user().await;
    set_up_totp(&app, &user).await;
    assert_eq!(sign_in(&app, &user, json!({})).await.status, 200);
}

#[actix_web::test]
async fn enabling_with_a_wrong_code_is_refused() {
    let (app, user) = start_with_user().await;
    let code = build_wrong_code(&generate_code(&app, &set_up_totp(&app, &user).await));
    user.post("/auth/two-factor/enable", json!({ "code": code })).await.assert_error(422, "totp_invalid");
}

#[actix_web::test]
async fn enabling_ends_other_sessions() {
    let (app, user) = start_with_user().await;
    let tablet = sign_in_device(&app, &user, "Tablet").await;
    enable_two_factor(&app, &user).await;
    assert_eq!((tablet.get("/me").await.status, user.get("/me").await.status), (401, 200));
}

#[actix_web::test]
async fn secret_is_not_stored_in_plain_form() {
    let (app, _, authenticator) = start_with_two_factor().await;
    let stored: Vec<u8> =
        sqlx::query_scalar("SELECT ciphertext FROM totp_secrets").fetch_one(app.state.readers()).await.unwrap();
    let secret = authenticator.totp.secret().as_bytes();
    assert!(!stored.windows(secret.len()).any(|window| window == secret));
}

#[actix_web::test]
async fn sign_in_without_a_code_asks_for_one() {
    let (app, user, _) = start_with_two_factor().await;
    sign_in(&app, &user, json!({})).await.assert_error(403, "totp_required");
}

#[actix_web::test]
async fn wrong_password_does_not_reveal_the_second_factor() {
    let (app, user, _) = start_with_two_factor().await;
    sign_in(&app, &user, json!({ "password": "wrong" })).await.assert_error(401, "invalid_credentials");
}

#[actix_web::test]
async fn sign_in_accepts_a_code_grouped_with_a_space() {
    let (app, user, authenticator) = start_with_two_factor().await;
    let code = authenticator.get_code(&app);
    assert_eq!(sign_in_with_code(&app, &user, &format!("{} {}", &code[..3], &code[3..])).await.status, 200);
}

#[actix_web::test]
async fn code_works_once() {
    let (app, user, authenticator) = start_with_two_factor().await;
    let code = authenticator.get_code(&app);
    sign_in_with_code(&app, &user, &code).await.expect_success();
    sign_in_with_code(&app, &user, &code).await.assert_error(422, "totp_used");
}

#[actix_web::test]
async fn code_of_the_previous_step_is_accepted() {
    let (app, user, authenticator) = start_with_two_factor().await;
    let code = authenticator.get_code(&app);
    app.advance_time(TOTP_STEP).await;
    assert_eq!(sign_in_with_code(&app, &user, &code).await.status, 200);
}

#[actix_web::test]
async fn code_from_two_steps_ago_is_refused() {
    let (app, user, authenticator) = start_with_two_factor().await;
    let code = authenticator.get_code(&app);
    app.advance_time(TOTP_STEP * 2).await;
    sign_in_with_code(&app, &user, &code).await.assert_error(422, "totp_invalid");
}

async fn enter_five_wrong_codes(app: &TestApp, user: &TestUser) {
    for _ in 0..5 {
        sign_in_with_code(app, user, "AAAAA-AAAAA").await.assert_error(422, "totp_invalid");
    }
}

#[actix_web::test]
async fn five_wrong_codes_block_the_right_one_after_a_restart() {
    let (mut app, user, authenticator) = start_with_two_factor().await;
    enter_five_wrong_codes(&app, &user).await;
    app.restart().await;
    sign_in_with_code(&app, &user, &authenticator.get_code(&app)).await.assert_error(429, "too_many_codes");
}

#[actix_web::test]
async fn block_ends_after_15_minutes() {
    let (app, user, authenticator) = start_with_two_factor().await;
    enter_five_wrong_codes(&app, &user).await;
    app.advance_time(TimeDelta::minutes(15)).await;
    assert_eq!(sign_in_with_code(&app, &user, &authenticator.get_code(&app)).await.status, 200);
}

#[actix_web::test]
async fn twenty_wrong_codes_block_for_the_rest_of_the_day() {
    let (app, user, authenticator) = start_with_two_factor().await;
    for _ in 0..4 {
        enter_five_wrong_codes(&app, &user).await;
        app.advance_time(TimeDelta::hours(1)).await;
    }
    sign_in_with_code(&app, &user, &authenticator.get_code(&app)).await.assert_error(429, "too_many_codes");
}

#[actix_web::test]
async fn recovery_code_is_accepted_in_lower_case_without_its_hyphen() {
    let (app, user, authenticator) = start_with_two_factor().await;
    let code = authenticator.recovery_codes[0].to_lowercase().replace('-', "");
    assert_eq!(sign_in_with_code(&app, &user, &code).await.status, 200);
}

#[actix_web::test]
async fn recovery_code_works_once() {
    let (app, user, authenticator) = start_with_two_factor().await;
    sign_in_with_code(&app, &user, &authenticator.recovery_codes[0]).await.expect_success();
    sign_in_with_code(&app, &user, &authenticator.recovery_codes[0]).await.assert_error(422, "totp_invalid");
}

#[actix_web::test]
async fn new_recovery_codes_invalidate_the_old_ones() {
    let (app, user, authenticator) = start_with_two_factor().await;
    post_credentials(&user, "/auth/two-factor/recovery-codes", &authenticator.get_code(&app)).await.expect_success();
    sign_in_with_code(&app, &user, &authenticator.recovery_codes[0]).await.assert_error(422, "totp_invalid");
}

#[actix_web::test]
async fn disabling_with_a_recovery_code_restores_sign_in_by_password() {
    let (app, user, authenticator) = start_with_two_factor().await;
    post_credentials(&user, "/auth/two-factor/disable", &authenticator.recovery_codes[0]).await.expect_success();
    assert_eq!(sign_in(&app, &user, json!({})).await.expect_success()["user"]["twoFactorEnabled"], false);
}

#[actix_web::test]
async fn disabling_without_a_code_is_refused() {
    let (_app, user, _) = start_with_two_factor().await;
    post_credentials(&user, "/auth/two-factor/disable", "").await.assert_error(403, "totp_required");
}

#[actix_web::test]
async fn disabling_pauses_withdrawals() {
    let (app, user, authenticator) = start_with_two_factor().await;
    post_credentials(&user, "/auth/two-factor/disable", &authenticator.get_code(&app)).await.expect_success();
    user.post("/transfers", build_bitcoin_send("0.1")).await.assert_error(403, "withdrawals_paused");
}

#[actix_web::test]
async fn disabling_cancels_a_send_that_has_not_left() {
    let (app, user, authenticator) = start_with_two_factor().await;
    user.post("/transfers", build_bitcoin_send("0.1")).await.expect_success();
    post_credentials(&user, "/auth/two-factor/disable", &authenticator.get_code(&app)).await.expect_success();
    assert_eq!(user.get_balance("BTC").await, ["1", "0", "0"]);
}
