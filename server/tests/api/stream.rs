use crate::harness::{TestApp, json};

#[actix_web::test]
async fn settings_change_reaches_the_users_socket() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let mut socket = user.open_socket().await;
    user.patch("/me", json!({ "fiat": "eur" })).await.expect_success();
    assert_eq!(socket.wait_for_message("user").await["user"]["fiat"], "EUR");
}

#[actix_web::test]
async fn sign_out_closes_the_sessions_socket() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let mut socket = user.open_socket().await;
    user.post("/auth/logout", json!({})).await.expect_success();
    assert_eq!(socket.receive_message().await, None);
}

#[actix_web::test]
async fn invalid_token_gets_an_error_message() {
    let app = TestApp::start().await;
    let mut socket = app.anonymous.open_socket().await;
    socket.send(json!({ "type": "auth", "token": "invalid" })).await;
    assert_eq!(socket.wait_for_message("error").await["code"], "unauthorized");
}
