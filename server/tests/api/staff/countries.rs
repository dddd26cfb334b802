use super::start_with_admin;
use crate::harness::json;

#[actix_web::test]
async fn blocked_country_refuses_sign_up() {
    let (app, admin) = start_with_admin().await;
    admin.put("/admin/countries/pt", json!({ "allowed": false, "cardEnabled": false })).await.expect_success();
    let body = json!({ "email": "new@example.com", "password": "long enough", "country": "PT", "usDeclared": false });
    app.anonymous.post("/auth/signup", body).await.assert_error(403, "country_not_allowed");
}

#[actix_web::test]
async fn united_states_cannot_be_opened() {
    let (_app, admin) = start_with_admin().await;
    let response = admin.put("/admin/countries/US", json!({ "allowed": true, "cardEnabled": false })).await;
    response.assert_error(403, "us_not_allowed");
}
