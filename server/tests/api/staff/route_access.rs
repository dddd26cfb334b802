//! Calls every operation of `openapi.json` as each kind of caller, so that a new route is covered without a new test.

use reqwest::Method;

use crate::harness::{Client, Response, TestApp, TestUser, Value, json};

/// A route that needs no session is listed here on purpose.
const PUBLIC_ROUTES: &[&str] = &[
    "GET /assets",
    "GET /assets/{symbol}/logo",
    "GET /assets/{symbol}/networks",
    "GET /config",
    "GET /countries",
    "GET /health",
    "GET /markets/{symbol}",
    "GET /markets/{symbol}/book",
    "GET /markets/{symbol}/candles",
    "GET /markets/{symbol}/history",
    "GET /markets/{symbol}/trades",
    "GET /nft/{id}/image",
    "GET /nft/{id}/thumbnail",
    "GET /prices",
    "GET /protection-fund",
    "GET /protection-fund/history",
    "GET /ready",
    "GET /reserves",
    "GET /sparklines",
    "GET /ws",
    "POST /auth/login",
    "POST /auth/password/forgot",
    "POST /auth/password/reset",
    "POST /auth/refresh",
    "POST /auth/signup",
    "POST /webhooks/card-issuer",
];

struct Route {
    method: Method,
    template: String,
    is_documented_as_public: bool,
    body: Value,
}

#[derive(Clone, Copy, PartialEq)]
enum Audience {
    Public,
    /// The caller's own account, for users and staff alike.
    Account,
    Users,
    Agents,
    Admins,
}

impl Route {
    fn get_name(&self) -> String {
        format!("{} {}", self.method, self.template)
    }

    fn get_audience(&self) -> Audience {
        match self.template.split('/').nth(1) {
            _ if PUBLIC_ROUTES.contains(&self.get_name().as_str()) => Audience::Public,
            _ if ["GET /me", "GET /notifications"].contains(&self.get_name().as_str()) => Audience::Account,
            Some("auth") => Audience::Account,
            Some("agent") => Audience::Agents,
            Some("admin") => Audience::Admins,
            _ => Audience::Users,
        }
    }

    /// The request is well-formed, so that only the caller can be the reason for a 401 or a 403.
    async fn call(&self, client: &Client) -> Response {
        let segments =
            self.template.split('/').map(|segment| if segment.starts_with('{') { "999999" } else { segment });
        let path = segments.collect::<Vec<_>>().join("/");
        Response::receive(client.build_request(self.method.clone(), &path).json(&self.body)).await
    }
}

/// The smallest value that `schema` allows.
fn build_example(document: &Value, schema: &Value) -> Value {
    if let Some(reference) = schema["$ref"].as_str() {
        return build_example(document, document.pointer(reference.trim_start_matches('#')).unwrap());
    }
    match schema["type"].as_str() {
        _ if schema["oneOf"].is_array() => build_example(document, &schema["oneOf"][0]),
        _ if schema["enum"].is_array() => schema["enum"][0].clone(),
        Some("string") => json!("1"),
        Some("integer") => json!(1),
        Some("boolean") => json!(false),
        Some("array") => json!([]),
        _ => {
            let names = schema["required"].as_array().into_iter().flatten().filter_map(Value::as_str);
            names.map(|name| (name, build_example(document, &schema["properties"][name]))).collect()
        }
    }
}

fn list_routes() -> Vec<Route> {
    let document: Value = serde_json::from_str(include_str!("../../../openapi.json")).unwrap();
    let mut routes = Vec::new();
    for (template, operations) in document["paths"].as_object().unwrap() {
        for (method, operation) in operations.as_object().unwrap() {
            routes.push(Route {
                method: method.to_uppercase().parse().unwrap(),
                template: template.clone(),
                is_documented_as_public: operation["security"] == json!([{}]),
                body: build_example(&document, &operation["requestBody"]["content"]["application/json"]["schema"]),
            });
        }
    }
    routes
}

/// Asserts that each route of `audiences` answers `client` with a status for which `is_expected` holds.
async fn assert_statuses(client: &Client, audiences: &[Audience], is_expected: impl Fn(u16) -> bool) {
    let routes: Vec<_> = list_routes().into_iter().filter(|route| audiences.contains(&route.get_audience())).collect();
    assert!(!routes.is_empty());
    let mut mismatches = Vec::new();
    for route in routes {
        let response = route.call(client).await;
        if !is_expected(response.status) {
            mismatches.push(format!("{} answered {} {}", route.get_name(), response.status, response.body["code"]));
        }
    }
    assert_eq!(mismatches, Vec::<String>::new());
}

async fn assert_forbidden(client: &Client, audiences: &[Audience]) {
    assert_statuses(client, audiences, |status| status == 403).await;
}

async fn assert_admitted(client: &Client, audiences: &[Audience]) {
    assert_statuses(client, audiences, |status| ![401, 403, 500].contains(&status)).await;
}

async fn start_with_role(role: &str) -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let account = app.create_user(json!({ "role": role })).await;
    (app, account)
}

#[test]
fn only_the_listed_routes_are_documented_as_public() {
    let public_routes = list_routes().into_iter().filter(|route| route.is_documented_as_public);
    let mut names: Vec<_> = public_routes.map(|route| route.get_name()).collect();
    names.sort();
    assert_eq!(names, PUBLIC_ROUTES);
}

#[actix_web::test]
async fn anonymous_caller_is_refused_by_every_route_that_is_not_public() {
    let app = TestApp::start().await;
    let audiences = [Audience::Account, Audience::Users, Audience::Agents, Audience::Admins];
    assert_statuses(&app.anonymous, &audiences, |status| status == 401).await;
}

#[actix_web::test]
async fn user_is_refused_by_every_staff_route() {
    let (_app, user) = start_with_role("user").await;
    assert_forbidden(&user, &[Audience::Agents, Audience::Admins]).await;
}

#[actix_web::test]
async fn agent_is_refused_by_every_admin_and_user_route() {
    let (_app, agent) = start_with_role("agent").await;
    assert_forbidden(&agent, &[Audience::Admins, Audience::Users]).await;
}

#[actix_web::test]
async fn admin_is_refused_by_every_user_route() {
    let (_app, admin) = start_with_role("admin").await;
    assert_forbidden(&admin, &[Audience::Users]).await;
}

#[actix_web::test]
async fn admin_without_totp_is_refused_by_every_staff_route() {
    let (app, admin) = start_with_role("admin").await;
    app.execute_sql("UPDATE users SET two_factor_enabled = FALSE").await;
    assert_forbidden(&admin, &[Audience::Agents, Audience::Admins]).await;
}

#[actix_web::test]
async fn trader_key_is_refused_by_every_staff_and_account_route() {
    let (app, user) = start_with_role("user").await;
    let key = user.post("/api-keys", json!({ "name": "Bot", "scopes": ["read", "trade"] })).await.expect_success();
    let bot = app.anonymous.with_token(key["secret"].as_str().unwrap());
    assert_forbidden(&bot, &[Audience::Account, Audience::Agents, Audience::Admins]).await;
}

#[actix_web::test]
async fn agent_is_admitted_to_every_agent_route() {
    let (_app, agent) = start_with_role("agent").await;
    assert_admitted(&agent, &[Audience::Agents]).await;
}

#[actix_web::test]
async fn admin_is_admitted_to_every_staff_route() {
    let (_app, admin) = start_with_role("admin").await;
    assert_admitted(&admin, &[Audience::Agents, Audience::Admins]).await;
}
