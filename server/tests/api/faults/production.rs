//! What the production binary must not log or serve.

use reqwest::Method;
use sterna_fakes::generate_totp_code;
use sterna_server::providers::{Clock, SystemClock};
use tempfile::TempDir;

use super::server_process::{Installation, SECRET_KEY, ServerProcess, read_queued_code};
use crate::harness::{Response, Value, json, process::wait_until};

const EMAIL: &str = "private.person@example.com";
const PASSWORD: &str = "first private passphrase";
const NEW_PASSWORD: &str = "second private passphrase";

fn get_text(object: &Value, name: &str) -> String {
    object[name].as_str().unwrap_or_else(|| panic!("{object} has no {name}")).to_owned()
}

/// Signs up, confirms the address and resets the password, with mistakes on the way. Returns the secrets.
async fn use_account_routes(server: &ServerProcess) -> Vec<String> {
    let anonymous = &server.anonymous;
    let sign_up = json!({ "email": EMAIL, "password": PASSWORD, "country": "PT", "usDeclared": false });
    let session = anonymous.post("/auth/signup", sign_up.clone()).await.expect_success();
    assert_eq!(anonymous.post("/auth/signup", sign_up).await.status, 409);
    let [access_token, refresh_token] = ["accessToken", "refreshToken"].map(|name| get_text(&session, name));
    let user = anonymous.with_token(&access_token);
    user.open_socket().await;
    user.post("/auth/email/code", json!({})).await;
    let email_code = read_queued_code(&server.database, EMAIL).await;
    user.post("/auth/email/confirm", json!({ "code": email_code })).await.expect_success();
    anonymous.post("/auth/refresh", json!({ "refreshToken": refresh_token })).await.expect_success();
    for password in [json!(NEW_PASSWORD), json!([PASSWORD])] {
        assert!(anonymous.post("/auth/login", json!({ "email": EMAIL, "password": password })).await.status >= 400);
    }
    anonymous.post("/auth/password/forgot", json!({ "email": EMAIL })).await.expect_success();
    let has_new_code = async || read_queued_code(&server.database, EMAIL).await != email_code;
    wait_until("the reset code is queued", has_new_code).await;
    let reset_code = read_queued_code(&server.database, EMAIL).await;
    let reset = json!({ "email": EMAIL, "code": reset_code, "newPassword": NEW_PASSWORD });
    anonymous.post("/auth/password/reset", reset).await.expect_success();
    vec![access_token, refresh_token, email_code, reset_code, PASSWORD.to_owned(), NEW_PASSWORD.to_owned()]
}

/// Uses an API key, a send's code and an admin's TOTP code. Returns the secrets.
async fn use_other_credentials(installation: &Installation, server: &ServerProcess) -> Vec<String> {
    let (account, admin) = (&installation.users[0], &installation.admin);
    let user = server.connect(account);
    let key = user.post("/api-keys", json!({ "name": "Bot", "scopes": ["read"] })).await.expect_success();
    let key_secret = get_text(&key, "secret");
    server.anonymous.with_token(&key_secret).get("/balances").await.expect_success();

    let address = &installation.recipient_address;
    let send = json!({ "symbol": "BTC", "network": "bitcoin", "address": address, "amount": "0.01" });
    let id = user.post("/transfers", send).await.expect_id();
    let send_code = read_queued_code(&server.database, &account.email).await;
    user.post(&format!("/transfers/{id}/confirm"), json!({ "code": send_code })).await.expect_success();

    let totp_code = generate_totp_code(&sterna_fakes::encode_staff_totp_secret(), SystemClock.now()).unwrap();
    let sign_in = json!({ "email": admin.email, "password": admin.password, "totpCode": totp_code });
    server.anonymous.post("/auth/login", sign_in).await.expect_success();
    server.connect(admin).get(&format!("/agent/users?search={EMAIL}")).await.expect_success();
    vec![key_secret, send_code, totp_code, account.access_token.clone(), admin.password.to_owned()]
}

/// The log without the fields whose random digits can spell a six-digit code.
fn remove_numeric_fields(log: &str) -> String {
    let pattern = regex_lite::Regex::new(r#""(timestamp|request_id|duration_us)":[^,}]*"#).unwrap();
    pattern.replace_all(log, "").into_owned()
}

#[actix_web::test]
async fn log_holds_no_secret_or_email_address() {
    let installation = Installation::create(TempDir::new().unwrap()).await;
    let server = installation.start_server().await;
    let mut secrets = vec![SECRET_KEY.to_owned(), "example.com".to_owned()];
    secrets.extend(use_account_routes(&server).await);
    secrets.extend(use_other_credentials(&installation, &server).await);
    wait_until("a refused mail is logged", async || server.read_log().contains("answered 550")).await;

    let log = remove_numeric_fields(&server.read_log());
    assert!(log.contains("/auth/password/reset"), "{log}");
    secrets.retain(|secret| log.contains(secret));
    assert_eq!(secrets, Vec::<String>::new());
}

#[actix_web::test]
async fn dev_routes_are_not_served() {
    let installation = Installation::create(TempDir::new().unwrap()).await;
    let server = installation.start_server().await;
    let admin = server.connect(&installation.admin);
    let names =
        ["audit", "card-refunds", "card-spends", "clock", "deposits", "faults", "mail", "prices", "totp", "users"];
    for name in names {
        for method in [Method::GET, Method::POST] {
            let request = admin.build_request(method, &format!("/dev/{name}"));
            Response::receive(request).await.assert_error(404, "not_found");
        }
    }
}
