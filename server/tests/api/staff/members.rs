use sterna_fakes::{encode_staff_totp_secret, generate_totp_code};
use sterna_server::{staff, state::AppState};

use super::{get_last_audit_entry, list_field, start_with_admin};
use crate::{
    harness::{Client, Response, TestApp, TestUser, Value, json},
    support::{open_thread, post_action},
};

const EMAIL: &str = "member@example.com";

async fn sign_in(app: &TestApp, body: Value) -> Client {
    let tokens = app.anonymous.post("/auth/login", body).await.expect_success();
    app.anonymous.with_token(tokens["accessToken"].as_str().unwrap())
}

async fn sign_in_and_set_up_totp(app: &TestApp, password: &Value) -> Client {
    let member = sign_in(app, json!({ "email": EMAIL, "password": password })).await;
    let setup = member.post("/auth/two-factor/setup", json!({ "password": password })).await.expect_success();
    let code = generate_totp_code(setup["secret"].as_str().unwrap(), app.state.now()).unwrap();
    member.post("/auth/two-factor/enable", json!({ "code": code })).await.expect_success();
    member
}

async fn add_agent(admin: &Client) -> Value {
    let body = json!({ "email": EMAIL, "role": "agent", "languages": ["tr"] });
    admin.post("/admin/staff", body).await.expect_success()["password"].take()
}

async fn deactivate_member(admin: &Client, member: &TestUser) -> Response {
    let body = json!({ "role": "agent", "languages": ["en"], "isActive": false });
    admin.put(&format!("/admin/staff/{}", member.account.user_id), body).await
}

#[actix_web::test]
async fn first_admin_works_after_setting_up_totp() {
    let app = TestApp::start().await;
    let password = staff::create_admin(&app.state, EMAIL, false).await.unwrap();
    let admin = sign_in_and_set_up_totp(&app, &password.into()).await;
    assert_eq!(admin.list("/admin/staff").await[0]["role"], "admin");
}

#[actix_web::test]
async fn create_admin_does_not_take_over_a_users_account() {
    let app = TestApp::start().await;
    app.create_user(json!({ "email": EMAIL })).await;
    assert_eq!(staff::create_admin(&app.state, EMAIL, false).await.unwrap_err().code, "email_taken");
}

#[actix_web::test]
async fn reset_from_the_command_line_refuses_a_users_account() {
    let app = TestApp::start().await;
    app.create_user(json!({ "email": EMAIL })).await;
    assert_eq!(staff::create_admin(&app.state, EMAIL, true).await.unwrap_err().code, "not_found");
}

#[actix_web::test]
async fn reset_from_the_command_line_ends_sessions_of_the_running_server() {
    let (app, admin) = start_with_admin().await;
    admin.get("/admin/staff").await.expect_success();
    let command_state = AppState::open(app.state.config.clone(), app.state.providers.clone()).await.unwrap();
    staff::create_admin(&command_state, &admin.account.email, true).await.unwrap();
    admin.get("/admin/staff").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn new_member_must_set_up_totp_first() {
    let (app, admin) = start_with_admin().await;
    let agent = sign_in(&app, json!({ "email": EMAIL, "password": add_agent(&admin).await })).await;
    agent.get("/agent/users").await.assert_error(403, "two_factor_setup_required");
}

#[actix_web::test]
async fn new_agent_answers_the_chosen_languages() {
    let (app, admin) = start_with_admin().await;
    let agent = sign_in_and_set_up_totp(&app, &add_agent(&admin).await).await;
    assert_eq!(agent.get("/agent/support/summary").await.expect_success()["languages"], json!(["tr"]));
}

#[actix_web::test]
async fn each_listed_member_has_their_own_languages() {
    let (_app, admin) = start_with_admin().await;
    add_agent(&admin).await;
    let languages = list_field(&admin, "/admin/staff", "/languages").await;
    assert_eq!(languages, [json!(["tr"]), json!(["en", "zh", "ru", "es", "pt", "tr", "ko", "vi"])]);
}

#[actix_web::test]
async fn generated_password_is_not_in_the_audit_log() {
    let (_app, admin) = start_with_admin().await;
    let password = add_agent(&admin).await;
    let entry = get_last_audit_entry(&admin).await;
    assert_eq!(entry["action"], "staff.create");
    assert!(!entry.to_string().contains(password.as_str().unwrap()));
}

#[actix_web::test]
async fn staff_sign_in_needs_the_totp_code() {
    let (app, admin) = start_with_admin().await;
    let mut body = json!({ "email": admin.account.email, "password": admin.account.password });
    app.anonymous.post("/auth/login", body.clone()).await.assert_error(403, "totp_required");
    body["totpCode"] = generate_totp_code(&encode_staff_totp_secret(), app.state.now()).unwrap().into();
    assert_eq!(sign_in(&app, body).await.get("/admin/overview").await.status, 200);
}

#[actix_web::test]
async fn deactivation_ends_the_members_session() {
    let (app, admin) = start_with_admin().await;
    let agent = app.create_user(json!({ "role": "agent" })).await;
    deactivate_member(&admin, &agent).await.expect_success();
    agent.get("/agent/users").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn deactivation_returns_the_members_chats_to_the_queue() {
    let (app, admin) = start_with_admin().await;
    let agent = app.create_user(json!({ "role": "agent" })).await;
    let thread = open_thread(&*app.create_user(json!({})).await, "en").await;
    post_action(&agent, &thread, "claim").await.expect_success();
    deactivate_member(&admin, &agent).await.expect_success();
    assert_eq!(admin.list("/agent/support/threads?queue=waiting").await.len(), 1);
}

#[actix_web::test]
async fn admin_cannot_remove_their_own_access() {
    let (_app, admin) = start_with_admin().await;
    deactivate_member(&admin, &admin).await.assert_error(409, "own_staff_account");
}

#[actix_web::test]
async fn user_cannot_be_promoted_to_staff() {
    let (app, admin) = start_with_admin().await;
    deactivate_member(&admin, &app.create_user(json!({})).await).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn reset_replaces_the_password_and_totp() {
    let (app, admin) = start_with_admin().await;
    let agent = app.create_user(json!({ "role": "agent", "email": EMAIL })).await;
    let path = format!("/admin/staff/{}/reset-access", agent.account.user_id);
    let credentials = admin.post(&path, json!({})).await.expect_success();
    assert_eq!(agent.get("/agent/users").await.status, 401);
    assert_eq!(sign_in_and_set_up_totp(&app, &credentials["password"]).await.get("/agent/users").await.status, 200);
}
