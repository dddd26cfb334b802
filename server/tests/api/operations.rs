use std::fs;

use chrono::TimeDelta;
use futures_util::future::join;
use reqwest::Method;
use sterna_server::{audit, config::Config, operations, state::AppState};
use tempfile::TempDir;

use crate::harness::{Client, Response, TestApp, TestUser, json};

async fn buy_bitcoin(user: &TestUser, idempotency_key: &str) {
    let quote_id =
        user.post("/quotes", json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "10" })).await.expect_id();
    user.post_with_key("/orders", idempotency_key, json!({ "quoteId": quote_id })).await.expect_success();
}

async fn count_rows(state: &AppState, sql: &'static str) -> i64 {
    sqlx::query_scalar(sql).fetch_one(state.readers()).await.unwrap()
}

async fn start_with_one_order() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "USD": "1000" } })).await;
    buy_bitcoin(&user, "first").await;
    (app, user)
}

/// Signs in to a different account from a different claimed address each time, and returns the last status.
async fn sign_in_from_40_forwarded_addresses(app: &TestApp) -> u16 {
    let mut status = 0;
    for index in 0..40 {
        let request = app.anonymous.build_request(Method::POST, "/auth/login");
        let request = request.header("X-Forwarded-For", format!("192.0.2.{index}"));
        status = Response::receive(request.json(&json!({ "email": "invalid", "password": "" }))).await.status;
    }
    status
}

#[actix_web::test]
async fn backup_taken_during_trading_restores_with_a_clean_audit() {
    let (app, user) = start_with_one_order().await;
    let parent_directory = TempDir::new().unwrap();
    let output_directory = parent_directory.path().join("backup");
    let trading = async {
        for index in 0..20 {
            buy_bitcoin(&user, &index.to_string()).await;
        }
    };
    join(operations::create_backup(&app.state.config.data_directory, &output_directory), trading).await.0.unwrap();

    let config = Config { data_directory: output_directory, ..app.state.config.clone() };
    let restored_state = AppState::open(config, app.fakes.to_providers()).await.unwrap();
    assert_eq!(audit::find_violations(restored_state.readers()).await.unwrap(), Vec::<String>::new());
    assert!(count_rows(&restored_state, "SELECT count(*) FROM orders").await >= 1);
}

#[actix_web::test]
async fn backup_includes_the_uploads() {
    let app = TestApp::start().await;
    let uploads_directory = app.state.config.data_directory.join("uploads");
    fs::create_dir_all(&uploads_directory).unwrap();
    fs::write(uploads_directory.join("photo.jpg"), "content").unwrap();
    let parent_directory = TempDir::new().unwrap();
    let output_directory = parent_directory.path().join("backup");
    operations::create_backup(&app.state.config.data_directory, &output_directory).await.unwrap();
    assert_eq!(fs::read_to_string(output_directory.join("uploads/photo.jpg")).unwrap(), "content");
}

#[actix_web::test]
async fn backup_refuses_to_overwrite_a_directory() {
    let app = TestApp::start().await;
    let data_directory = &app.state.config.data_directory;
    let error = operations::create_backup(data_directory, data_directory).await.unwrap_err();
    assert!(error.to_string().ends_with("already exists"), "{error}");
}

#[test]
fn second_server_on_one_data_directory_refuses_to_start() {
    let directory = TempDir::new().unwrap();
    let _lock = operations::lock_data_directory(directory.path()).unwrap();
    let output = std::process::Command::new(env!("CARGO_BIN_EXE_sterna-server"))
        .args(["serve", "--listen-address", "127.0.0.1:0", "--secret-key", &"k".repeat(32)])
        .env("STERNA_DATA_DIRECTORY", directory.path())
        .output()
        .unwrap();
    assert!(String::from_utf8_lossy(&output.stderr).contains("another server is using"), "{output:?}");
}

#[actix_web::test]
async fn quotes_are_pruned_after_a_day() {
    let (app, _user) = start_with_one_order().await;
    app.advance_time(TimeDelta::hours(25)).await;
    assert_eq!(count_rows(&app.state, "SELECT count(*) FROM quotes").await, 0);
}

#[actix_web::test]
async fn idempotency_keys_are_kept_for_seven_days() {
    let (app, user) = start_with_one_order().await;
    app.advance_time(TimeDelta::days(2)).await;
    buy_bitcoin(&user, "second").await;
    app.advance_time(TimeDelta::days(6)).await;
    let keys: Vec<String> =
        sqlx::query_scalar("SELECT key FROM idempotency_keys").fetch_all(app.state.readers()).await.unwrap();
    assert_eq!(keys, ["second"]);
}

#[actix_web::test]
async fn metrics_count_requests_by_route_pattern() {
    let (app, user) = start_with_one_order().await;
    user.get("/orders/1").await.expect_success();
    let (server, address) = operations::bind_metrics_server(app.state.clone(), ([127, 0, 0, 1], 0).into()).unwrap();
    tokio::spawn(server);
    let text = Client::new(address).get("/metrics").await.expect_success();
    let expected_line = r#"sterna_http_request_duration_seconds_count{route="/orders/{id}",status="200"} 1"#;
    assert!(text.as_str().unwrap().contains(expected_line), "{text}");
}

#[actix_web::test]
async fn metrics_are_not_on_the_public_listener() {
    TestApp::start().await.anonymous.get("/metrics").await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn server_is_not_ready_while_writes_are_blocked() {
    let app = TestApp::start().await;
    let _transaction = app.state.begin_write().await.unwrap();
    app.anonymous.get("/ready").await.assert_error(503, "not_ready");
}

#[actix_web::test]
async fn forwarded_address_is_ignored_without_a_trusted_proxy() {
    let app = TestApp::start_with(|config, _| config.rate_limits = true).await;
    assert_eq!(sign_in_from_40_forwarded_addresses(&app).await, 429);
}

#[actix_web::test]
async fn forwarded_address_is_used_behind_a_trusted_proxy() {
    let app = TestApp::start_with(|config, _| {
        config.rate_limits = true;
        config.trusted_proxies = vec![[127, 0, 0, 1].into()];
    })
    .await;
    assert_eq!(sign_in_from_40_forwarded_addresses(&app).await, 422);
}

#[actix_web::test]
async fn account_data_is_not_cacheable() {
    let (_app, user) = start_with_one_order().await;
    assert_eq!(user.get("/balances").await.headers["cache-control"], "no-store");
}

#[actix_web::test]
async fn logo_is_cacheable() {
    let response = TestApp::start().await.anonymous.get("/assets/BTC/logo").await;
    assert!(response.headers["cache-control"].to_str().unwrap().contains("max-age"), "{:?}", response.headers);
}
