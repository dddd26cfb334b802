use super::*;

const NEW_DEVICE_SUBJECT: &str = "New sign-in to your Sterna account";

async fn get_session_id(client: &Client) -> String {
    client.list("/auth/sessions").await[0]["id"].as_str().unwrap().to_owned()
}

async fn revoke_session(user: &TestUser, device: &Client) -> Response {
    user.delete(&format!("/auth/sessions/{}", get_session_id(device).await)).await
}

#[actix_web::test]
async fn list_starts_with_the_calling_device() {
    let (app, user) = start_with_user().await;
    let phone = sign_in_device(&app, &user, "Phone").await;
    sign_in_device(&app, &user, "Tablet").await;
    let sessions = phone.list("/auth/sessions").await;
    assert_eq!((&sessions[0]["deviceName"], &sessions[0]["isCurrent"]), (&json!("Phone"), &json!(true)));
}

#[actix_web::test]
async fn revoked_device_is_signed_out() {
    let (app, user) = start_with_user().await;
    let tablet = sign_in_device(&app, &user, "Tablet").await;
    revoke_session(&user, &tablet).await.expect_success();
    tablet.get("/me").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn session_of_another_user_cannot_be_revoked() {
    let (app, user) = start_with_user().await;
    let other_user = app.create_user(json!({})).await;
    revoke_session(&user, &other_user).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn mail_on_a_new_device_names_it() {
    let (app, user) = start_with_user().await;
    sign_in_device(&app, &user, "Tablet").await;
    assert!(app.list_mail(&user.account.email).await[0].text.contains("Device: Tablet\nIP address: 127.0.0.1"));
}

#[actix_web::test]
async fn known_device_causes_no_second_mail() {
    let (app, user) = start_with_user().await;
    sign_in_device(&app, &user, "Tablet").await.post("/auth/logout", json!({})).await.expect_success();
    sign_in_device(&app, &user, "Tablet").await;
    assert_eq!(list_mail_subjects(&app, &user).await, [NEW_DEVICE_SUBJECT]);
}

#[actix_web::test]
async fn revoked_device_counts_as_new() {
    let (app, user) = start_with_user().await;
    revoke_session(&user, &sign_in_device(&app, &user, "Tablet").await).await.expect_success();
    sign_in_device(&app, &user, "Tablet").await;
    assert_eq!(list_mail_subjects(&app, &user).await, [NEW_DEVICE_SUBJECT; 2]);
}

#[actix_web::test]
async fn sign_in_without_a_device_id_is_always_mailed() {
    let (app, user) = start_with_user().await;
    for _ in 0..2 {
        sign_in(&app, &user, json!({})).await.expect_success();
    }
    assert_eq!(list_mail_subjects(&app, &user).await, [NEW_DEVICE_SUBJECT; 2]);
}

#[actix_web::test]
async fn session_is_deleted_when_its_refresh_token_expires() {
    let (app, user) = start_with_user().await;
    sign_in_device(&app, &user, "Tablet").await;
    app.advance_time(TimeDelta::days(60)).await;
    let query = sqlx::query_scalar::<_, i64>("SELECT count(*) FROM sessions WHERE device_name = 'Tablet'");
    assert_eq!(query.fetch_one(app.state.readers()).await.unwrap(), 0);
}
