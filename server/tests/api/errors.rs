use reqwest::Method;

use crate::harness::{Response, TestApp, json};

#[actix_web::test]
async fn malformed_json_is_a_400() {
    let app = TestApp::start().await;
    let request = app.anonymous.build_request(Method::POST, "/auth/login").body("{\"email\":");
    Response::receive(request).await.assert_error(400, "invalid_request");
}

#[actix_web::test]
async fn wrong_type_names_the_field() {
    let app = TestApp::start().await;
    let response = app.anonymous.post("/auth/login", json!({ "email": 7, "password": "" })).await;
    assert!(response.body["detail"].as_str().unwrap().contains("email: invalid type"), "{}", response.body);
}

#[actix_web::test]
async fn unknown_route_has_the_error_format() {
    let app = TestApp::start().await;
    app.anonymous.get("/unknown").await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn admin_scope_refuses_a_user_before_routing() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    user.get("/admin/unknown").await.assert_error(403, "forbidden");
}
