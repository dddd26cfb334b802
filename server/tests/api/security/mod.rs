mod allowlist;
mod devices;
mod email;
mod passwords;
mod reauthentication;
mod two_factor;
mod two_factor_reset;
mod withdrawals;

use chrono::TimeDelta;
use totp_rs::Totp;

use crate::{
    harness::{Client, Response, TestApp, TestUser, Value, json},
    transfers::read_code,
};

pub const NEW_PASSWORD: &str = "a new long password";
const MAX_AUTHENTICATION_AGE: TimeDelta = TimeDelta::minutes(15);
const TOTP_STEP: TimeDelta = TimeDelta::seconds(30);

/// An authenticator app that scanned the set-up QR code, and the recovery codes that came with it.
pub struct Authenticator {
    totp: Totp,
    recovery_codes: Vec<String>,
}

impl Authenticator {
    pub fn get_code(&self, app: &TestApp) -> String {
        generate_code(app, &self.totp)
    }
}

fn generate_code(app: &TestApp, totp: &Totp) -> String {
    totp.generate(app.state.now().to_date_time().timestamp().unsigned_abs()).to_string()
}

/// A code that differs from `code` in every digit.
fn build_wrong_code(code: &str) -> String {
    code.bytes().map(|digit| char::from(b'0' + (digit - b'0' + 1) % 10)).collect()
}

/// A running server and a user with 1 BTC, 100 USD and a card.
async fn start_with_user() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "BTC": "1", "USD": "100" }, "card": "succeeds" })).await;
    (app, user)
}

async fn set_up_totp(app: &TestApp, user: &TestUser) -> Totp {
    user.post("/auth/two-factor/email-code", json!({})).await.expect_success();
    let body = json!({ "password": user.account.password, "emailCode": read_code(app, user).await });
    let setup = user.post("/auth/two-factor/setup", body).await.expect_success();
    Totp::from_url(setup["uri"].as_str().unwrap()).unwrap()
}

/// Switches TOTP on, and moves to the next step, whose code is unused.
pub async fn enable_two_factor(app: &TestApp, user: &TestUser) -> Authenticator {
    let totp = set_up_totp(app, user).await;
    let body =
        user.post("/auth/two-factor/enable", json!({ "code": generate_code(app, &totp) })).await.expect_success();
    app.advance_time(TOTP_STEP).await;
    Authenticator { totp, recovery_codes: serde_json::from_value(body["recoveryCodes"].clone()).unwrap() }
}

/// Signs in with the user's credentials and any `overrides`.
async fn sign_in(app: &TestApp, user: &TestUser, overrides: Value) -> Response {
    let mut body = json!({ "email": user.account.email, "password": user.account.password });
    body.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
    app.anonymous.post("/auth/login", body).await
}

async fn sign_in_device(app: &TestApp, user: &TestUser, name: &str) -> Client {
    let tokens = sign_in(app, user, json!({ "deviceId": name, "deviceName": name })).await.expect_success();
    app.anonymous.with_token(tokens["accessToken"].as_str().unwrap())
}

/// A session whose sign-in was 15 minutes ago, with a refreshed access token.
pub async fn start_stale_session(app: &TestApp, user: &TestUser) -> Client {
    let tokens = sign_in(app, user, json!({})).await.expect_success();
    app.advance_time(MAX_AUTHENTICATION_AGE).await;
    let body = json!({ "refreshToken": tokens["refreshToken"] });
    let tokens = app.anonymous.post("/auth/refresh", body).await.expect_success();
    app.anonymous.with_token(tokens["accessToken"].as_str().unwrap())
}

pub async fn change_password(user: &TestUser) -> Response {
    user.post("/auth/password", json!({ "currentPassword": user.account.password, "newPassword": NEW_PASSWORD })).await
}

async fn list_mail_subjects(app: &TestApp, user: &TestUser) -> Vec<String> {
    app.list_mail(&user.account.email).await.into_iter().map(|mail| mail.subject).collect()
}
