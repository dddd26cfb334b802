use sterna_fakes::generate_staff_totp_code;

use super::*;
use crate::transfers::build_bitcoin_send;

/// A user with TOTP on, and an admin.
struct Recovery {
    app: TestApp,
    user: TestUser,
    admin: TestUser,
}

impl Recovery {
    async fn start() -> Self {
        let (app, user) = start_with_user().await;
        enable_two_factor(&app, &user).await;
        let admin = app.create_admin().await;
        Self { app, user, admin }
    }

    async fn start_after_reset() -> Self {
        let recovery = Self::start().await;
        request_reset(&recovery.admin, &recovery.user, recovery.build_request()).await.expect_success();
        recovery
    }

    fn get_staff_code(&self) -> String {
        generate_staff_totp_code(self.app.state.now())
    }

    fn build_request(&self) -> Value {
        json!({ "reason": "Lost phone", "totpCode": self.get_staff_code() })
    }

    async fn reset_with_code(&self, code: &str) -> Response {
        request_reset(&self.admin, &self.user, json!({ "reason": "Lost phone", "totpCode": code })).await
    }
}

async fn request_reset(caller: &Client, target: &TestUser, body: Value) -> Response {
    caller.post(&format!("/admin/users/{}/reset-two-factor", target.account.user_id), body).await
}

#[actix_web::test]
async fn user_signs_in_with_the_password_alone() {
    let Recovery { app, user, .. } = Recovery::start_after_reset().await;
    assert_eq!(sign_in(&app, &user, json!({})).await.expect_success()["user"]["twoFactorEnabled"], false);
}

#[actix_web::test]
async fn reset_ends_the_sessions() {
    let recovery = Recovery::start_after_reset().await;
    recovery.user.get("/me").await.assert_error(401, "unauthorized");
}

#[actix_web::test]
async fn reset_revokes_the_api_keys() {
    let recovery = Recovery::start().await;
    let key = recovery.user.post("/api-keys", json!({ "name": "Bot", "scopes": ["read"] })).await.expect_success();
    let bot = recovery.app.anonymous.with_token(key["secret"].as_str().unwrap());
    bot.get("/balances").await.expect_success();
    recovery.reset_with_code(&recovery.get_staff_code()).await.expect_success();
    assert_eq!(bot.get("/balances").await.status, 401);
}

#[actix_web::test]
async fn reset_pauses_withdrawals() {
    let Recovery { app, user, .. } = Recovery::start_after_reset().await;
    let phone = sign_in_device(&app, &user, "New phone").await;
    phone.post("/transfers", build_bitcoin_send("0.01")).await.assert_error(403, "withdrawals_paused");
}

#[actix_web::test]
async fn reset_is_mailed() {
    let Recovery { app, user, .. } = Recovery::start_after_reset().await;
    assert_eq!(list_mail_subjects(&app, &user).await[0], "Support reset your 2-factor authentication");
}

#[actix_web::test]
async fn reset_is_in_the_staff_log_with_its_reason() {
    let recovery = Recovery::start_after_reset().await;
    let entry = recovery.admin.list("/admin/audit-log").await.remove(0);
    assert_eq!([&entry["action"], &entry["after"]["reason"]], ["user.reset_two_factor", "Lost phone"]);
}

#[actix_web::test]
async fn reset_needs_a_reason() {
    let recovery = Recovery::start().await;
    let body = json!({ "reason": " ", "totpCode": recovery.get_staff_code() });
    request_reset(&recovery.admin, &recovery.user, body).await.assert_error(422, "text_empty");
}

#[actix_web::test]
async fn wrong_code_leaves_totp_on() {
    let recovery = Recovery::start().await;
    recovery.reset_with_code(&build_wrong_code(&recovery.get_staff_code())).await.assert_error(422, "totp_invalid");
    assert_eq!(recovery.user.get("/me").await.expect_success()["twoFactorEnabled"], true);
}

#[actix_web::test]
async fn five_wrong_codes_block_the_right_one() {
    let recovery = Recovery::start().await;
    let code = recovery.get_staff_code();
    for _ in 0..5 {
        recovery.reset_with_code(&build_wrong_code(&code)).await;
    }
    recovery.reset_with_code(&code).await.assert_error(429, "too_many_codes");
}

#[actix_web::test]
async fn one_code_resets_one_user() {
    let recovery = Recovery::start().await;
    let other_user = recovery.app.create_user(json!({})).await;
    enable_two_factor(&recovery.app, &other_user).await;
    request_reset(&recovery.admin, &other_user, recovery.build_request()).await.expect_success();
    recovery.reset_with_code(&recovery.get_staff_code()).await.assert_error(422, "totp_used");
}

#[actix_web::test]
async fn recovery_code_of_the_admin_is_refused() {
    let recovery = Recovery::start().await;
    let credentials = json!({ "password": recovery.admin.account.password, "code": recovery.get_staff_code() });
    let codes = recovery.admin.post("/auth/two-factor/recovery-codes", credentials).await.expect_success();
    recovery.reset_with_code(codes["recoveryCodes"][0].as_str().unwrap()).await.assert_error(422, "totp_invalid");
}

#[actix_web::test]
async fn agent_cannot_reset() {
    let recovery = Recovery::start().await;
    let agent = recovery.app.create_user(json!({ "role": "agent" })).await;
    request_reset(&agent, &recovery.user, recovery.build_request()).await.assert_error(403, "forbidden");
}

#[actix_web::test]
async fn staff_account_cannot_be_reset() {
    let recovery = Recovery::start().await;
    let other_admin = recovery.app.create_admin().await;
    request_reset(&recovery.admin, &other_admin, recovery.build_request()).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn account_with_totp_off_cannot_be_reset() {
    let recovery = Recovery::start_after_reset().await;
    recovery.reset_with_code(&recovery.get_staff_code()).await.assert_error(409, "two_factor_not_set_up");
}
