use sterna_fakes::TEST_PASSWORD;

use super::*;

async fn request_card_form(session: &Client) -> Response {
    session.post("/payment-methods/forms", json!({})).await
}

async fn reauthenticate(session: &Client, password: &str) -> Response {
    session.post("/auth/reauthenticate", json!({ "password": password })).await
}

#[actix_web::test]
async fn card_can_be_added_within_15_minutes_of_the_sign_in() {
    let (app, user) = start_with_user().await;
    let session = sign_in_device(&app, &user, "Phone").await;
    app.advance_time(MAX_AUTHENTICATION_AGE - TimeDelta::seconds(1)).await;
    assert_eq!(request_card_form(&session).await.status, 200);
}

#[actix_web::test]
async fn stale_session_cannot_add_a_card() {
    let (app, user) = start_with_user().await;
    let session = start_stale_session(&app, &user).await;
    request_card_form(&session).await.assert_error(403, "reauthentication_required");
}

#[actix_web::test]
async fn stale_session_can_cash_out_to_a_saved_card() {
    let (app, user) = start_with_user().await;
    let session = start_stale_session(&app, &user).await;
    let body = json!({ "amount": "50", "paymentMethodId": user.account.payment_method_id });
    assert_eq!(session.post("/cash/withdrawals", body).await.expect_success()["status"], "succeeded");
}

#[actix_web::test]
async fn password_lets_a_stale_session_add_a_card() {
    let (app, user) = start_with_user().await;
    let session = start_stale_session(&app, &user).await;
    reauthenticate(&session, TEST_PASSWORD).await.expect_success();
    assert_eq!(request_card_form(&session).await.status, 200);
}

#[actix_web::test]
async fn wrong_password_leaves_the_session_stale() {
    let (app, user) = start_with_user().await;
    let session = start_stale_session(&app, &user).await;
    reauthenticate(&session, "a wrong password").await.assert_error(422, "wrong_password");
    request_card_form(&session).await.assert_error(403, "reauthentication_required");
}

#[actix_web::test]
async fn reauthentication_does_not_apply_to_another_session() {
    let (app, user) = start_with_user().await;
    let session = start_stale_session(&app, &user).await;
    reauthenticate(&user, TEST_PASSWORD).await.expect_success();
    request_card_form(&session).await.assert_error(403, "reauthentication_required");
}

#[actix_web::test]
async fn reauthentication_lasts_15_minutes() {
    let (app, user) = start_with_user().await;
    reauthenticate(&user, TEST_PASSWORD).await.expect_success();
    app.advance_time(MAX_AUTHENTICATION_AGE).await;
    request_card_form(&user).await.assert_error(403, "reauthentication_required");
}

#[actix_web::test]
async fn reauthentication_needs_the_second_factor_when_it_is_on() {
    let (app, user) = start_with_user().await;
    enable_two_factor(&app, &user).await;
    reauthenticate(&user, TEST_PASSWORD).await.assert_error(403, "totp_required");
}
