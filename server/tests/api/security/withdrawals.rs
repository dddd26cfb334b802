use super::*;
use crate::transfers::{build_bitcoin_send, confirm_with_code, create_confirmed_send};

async fn create_send(user: &TestUser) -> Response {
    user.post("/transfers", build_bitcoin_send("0.01")).await
}

#[actix_web::test]
async fn send_expects_a_mailed_code_without_totp() {
    let (_app, user) = start_with_user().await;
    assert_eq!(create_send(&user).await.expect_success()["codeKind"], "email");
}

#[actix_web::test]
async fn send_with_totp_on_expects_totp_and_offers_no_resend() {
    let (app, user) = start_with_user().await;
    enable_two_factor(&app, &user).await;
    let transfer = create_send(&user).await.expect_success();
    assert_eq!((&transfer["codeKind"], &transfer["codeResendAt"]), (&json!("totp"), &Value::Null));
}

#[actix_web::test]
async fn one_totp_code_for_two_withdrawals_is_refused_the_second_time() {
    let (app, user) = start_with_user().await;
    let code = enable_two_factor(&app, &user).await.get_code(&app);
    let (first_id, second_id) = (create_send(&user).await.expect_id(), create_send(&user).await.expect_id());
    assert_eq!(confirm_with_code(&user, &first_id, &code).await.expect_success()["status"], "pending");
    confirm_with_code(&user, &second_id, &code).await.assert_error(422, "totp_used");
}

#[actix_web::test]
async fn retried_totp_confirmation_returns_the_same_transfer() {
    let (app, user) = start_with_user().await;
    let code = enable_two_factor(&app, &user).await.get_code(&app);
    let id = create_send(&user).await.expect_id();
    confirm_with_code(&user, &id, &code).await.expect_success();
    assert_eq!(confirm_with_code(&user, &id, &code).await.expect_id(), id);
}

#[actix_web::test]
async fn mailed_code_stops_working_once_totp_is_on() {
    let (app, user) = start_with_user().await;
    let id = create_send(&user).await.expect_id();
    let mailed_code = read_code(&app, &user).await;
    enable_two_factor(&app, &user).await;
    confirm_with_code(&user, &id, &mailed_code).await.assert_error(422, "transfer_code_invalid");
}

#[actix_web::test]
async fn password_change_pauses_sends_for_24_hours() {
    let (app, user) = start_with_user().await;
    change_password(&user).await.expect_success();
    app.advance_time(TimeDelta::hours(24) - TimeDelta::seconds(1)).await;
    create_send(&user).await.assert_error(403, "withdrawals_paused");
    app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(create_send(&user).await.status, 200);
}

#[actix_web::test]
async fn password_change_cancels_an_unsigned_send() {
    let (app, user) = start_with_user().await;
    create_confirmed_send(&app, &user, build_bitcoin_send("0.01")).await;
    change_password(&user).await.expect_success();
    assert_eq!(user.get_balance("BTC").await, ["1", "0", "0"]);
}

#[actix_web::test]
async fn pause_refuses_cashing_out() {
    let (_app, user) = start_with_user().await;
    change_password(&user).await.expect_success();
    let body = json!({ "amount": "50", "paymentMethodId": user.account.payment_method_id });
    user.post("/cash/withdrawals", body).await.assert_error(403, "withdrawals_paused");
}

fn build_sale_to_card(user: &TestUser) -> Value {
    json!({ "side": "sell", "symbol": "BTC", "fiatAmount": "50", "paymentMethodId": user.account.payment_method_id })
}

#[actix_web::test]
async fn pause_refuses_the_quote_of_a_sale_to_a_card() {
    let (_app, user) = start_with_user().await;
    change_password(&user).await.expect_success();
    user.post("/quotes", build_sale_to_card(&user)).await.assert_error(403, "withdrawals_paused");
}

#[actix_web::test]
async fn pause_refuses_a_sale_to_a_card_that_was_quoted_before_it() {
    let (_app, user) = start_with_user().await;
    let quote_id = user.post("/quotes", build_sale_to_card(&user)).await.expect_id();
    change_password(&user).await.expect_success();
    user.post("/orders", json!({ "quoteId": quote_id })).await.assert_error(403, "withdrawals_paused");
}

#[actix_web::test]
async fn pause_allows_adding_cash() {
    let (_app, user) = start_with_user().await;
    change_password(&user).await.expect_success();
    let body = json!({ "amount": "50", "paymentMethodId": user.account.payment_method_id });
    assert_eq!(user.post("/cash/deposits", body).await.status, 200);
}
