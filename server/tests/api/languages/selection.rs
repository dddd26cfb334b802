use reqwest::{Method, header::ACCEPT_LANGUAGE};
use sterna_server::{
    i18n::{Argument, Language, translate},
    money::DecimalString,
};

use crate::harness::{Response, TestApp, TestUser, json};

async fn get_not_found_message(accept_language: &str) -> String {
    let app = TestApp::start().await;
    let request = app.anonymous.build_request(Method::GET, "/unknown").header(ACCEPT_LANGUAGE, accept_language);
    Response::receive(request).await.body["message"].as_str().unwrap().to_owned()
}

async fn create_russian_user(app: &TestApp) -> TestUser {
    let user = app.create_user(json!({})).await;
    user.patch("/me", json!({ "language": "ru" })).await.expect_success();
    user
}

#[actix_web::test]
async fn error_message_ignores_the_script_and_region_of_accept_language() {
    assert_eq!(get_not_found_message("zh-Hans-CN").await, "未找到相关内容。");
}

#[actix_web::test]
async fn error_message_uses_the_highest_ranked_supported_language() {
    assert_eq!(get_not_found_message("de, en;q=0.5, pt-PT;q=0.8").await, "Não encontramos isso.");
}

#[actix_web::test]
async fn error_message_is_english_for_an_unsupported_language() {
    assert_eq!(get_not_found_message("de").await, "We couldn’t find that.");
}

#[actix_web::test]
async fn sign_up_stores_the_language_of_the_request() {
    let app = TestApp::start().await;
    let body = json!({ "email": "user@example.com", "password": "correct horse battery", "country": "KR", "usDeclared": false });
    let request = app.anonymous.build_request(Method::POST, "/auth/signup").header(ACCEPT_LANGUAGE, "ko").json(&body);
    let tokens = Response::receive(request).await.expect_success();

    let user = app.anonymous.with_token(tokens["accessToken"].as_str().unwrap());
    assert_eq!(user.get("/me").await.expect_success()["language"], "ko");
}

#[actix_web::test]
async fn mail_is_in_the_language_of_the_account() {
    let app = TestApp::start().await;
    let user = create_russian_user(&app).await;
    user.post("/api-keys", json!({ "name": "Bot", "scopes": ["read"] })).await.expect_success();

    let mail = app.list_mail(&user.account.email).await;
    assert_eq!(mail.last().unwrap().subject, "Новый API-ключ в аккаунте Sterna");
}

#[actix_web::test]
async fn notification_is_in_the_language_of_its_recipient() {
    let app = TestApp::start().await;
    let user = create_russian_user(&app).await;
    let path = format!("/admin/users/{}/freeze", user.account.user_id);
    app.create_admin().await.post(&path, json!({ "reason": "Review" })).await.expect_success();

    assert_eq!(user.list("/notifications").await[0]["title"], "Аккаунт заморожен");
}

#[test]
fn count_selects_the_russian_plural_form() {
    for (minutes, ending) in [(1, "1 минуту."), (3, "3 минуты."), (11, "11 минут."), (21, "21 минуту.")]
    {
        let message = translate(Language::Ru, "error-too_many_codes", &vec![("minutes", Argument::Count(minutes))]);
        assert!(message.ends_with(ending), "{message}");
    }
}

#[test]
fn decimal_has_the_separator_of_the_language() {
    let arguments = vec![("minimum", DecimalString("2.5".parse().unwrap()).into())];
    assert_eq!(translate(Language::Es, "error-below_minimum_usd", &arguments), "El mínimo es 2,5 USD.");
}
