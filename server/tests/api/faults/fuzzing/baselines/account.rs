//! Sign-in, security and the user's own settings.

use sterna_fakes::{TEST_PASSWORD, generate_totp_code};
use uuid::Uuid;

use super::{Baseline, Route, get_first_id};
use crate::{
    harness::{TestApp, TestUser, Value, json},
    security::{NEW_PASSWORD, enable_two_factor},
    transfers::{BITCOIN_ADDRESS, read_code},
};

pub async fn prepare_baseline(app: &TestApp, route: &Route) -> Option<Baseline> {
    let options = match route.name.as_str() {
        "POST /auth/email/code" | "POST /auth/email/confirm" => json!({ "emailConfirmed": false }),
        "POST /kyc" => json!({ "kycStatus": "none" }),
        "POST /me/deletion/donations" => json!({ "balances": { "BTC": "0.00000001" } }),
        "GET /me/deletion" => return None,
        _ => json!({}),
    };
    let user = app.create_user(options).await;
    let mut baseline = Baseline::new(&user);
    baseline.bodies.extend(prepare_body(app, &user, route).await);
    if let Some((collection, _)) = route.template.split_once("/{id}") {
        baseline = baseline.with_id(prepare_id(&user, collection).await);
    }
    Some(baseline)
}

async fn prepare_body(app: &TestApp, user: &TestUser, route: &Route) -> Option<Value> {
    let email = &user.account.email;
    Some(match route.name.as_str() {
        "POST /alerts" => build_alert(),
        "POST /auth/email/confirm" => {
            user.post("/auth/email/code", json!({})).await.expect_success();
            json!({ "code": read_code(app, user).await })
        }
        "POST /auth/login" => json!({ "email": email, "password": TEST_PASSWORD }),
        "POST /auth/password" => json!({ "currentPassword": TEST_PASSWORD, "newPassword": NEW_PASSWORD }),
        "POST /auth/password/forgot" => json!({ "email": email }),
        "POST /auth/password/reset" => {
            user.post("/auth/password/forgot", json!({ "email": email })).await.expect_success();
            json!({ "email": email, "code": read_code(app, user).await, "newPassword": NEW_PASSWORD })
        }
        "POST /auth/reauthenticate" => json!({ "password": TEST_PASSWORD }),
        "POST /auth/refresh" => json!({ "refreshToken": user.account.refresh_token }),
        "POST /auth/signup" => {
            let email = format!("{}@example.com", Uuid::new_v4());
            json!({ "email": email, "password": NEW_PASSWORD, "country": "PT", "usDeclared": false })
        }
        "POST /auth/two-factor/setup" => prepare_two_factor_setup(app, user).await,
        "POST /auth/two-factor/enable" => {
            let request = prepare_two_factor_setup(app, user).await;
            let setup = user.post("/auth/two-factor/setup", request).await.expect_success();
            json!({ "code": generate_totp_code(setup["secret"].as_str().unwrap(), app.state.now()).unwrap() })
        }
        "POST /auth/two-factor/disable" | "POST /auth/two-factor/recovery-codes" => {
            json!({ "password": TEST_PASSWORD, "code": enable_two_factor(app, user).await.get_code(app) })
        }
        "POST /me/deletion/donations" => json!({ "smallSymbols": ["BTC"], "password": TEST_PASSWORD }),
        _ => return None,
    })
}

async fn prepare_id(user: &TestUser, collection: &str) -> Value {
    let body = match collection {
        "/address-book" => json!({ "label": "Savings", "network": "bitcoin", "address": BITCOIN_ADDRESS }),
        "/alerts" => build_alert(),
        "/api-keys" => json!({ "name": "Bot", "scopes": ["read"] }),
        _ => return get_first_id(user, collection).await,
    };
    user.post(collection, body).await.expect_success();
    get_first_id(user, collection).await
}

async fn prepare_two_factor_setup(app: &TestApp, user: &TestUser) -> Value {
    user.post("/auth/two-factor/email-code", json!({})).await.expect_success();
    json!({ "password": TEST_PASSWORD, "emailCode": read_code(app, user).await })
}

fn build_alert() -> Value {
    json!({ "symbol": "BTC", "direction": "above", "target": "60000" })
}
