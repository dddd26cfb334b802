use std::fs;

use tempfile::TempDir;

use crate::harness::TestApp;

async fn start_with_console() -> (TestApp, TempDir) {
    let directory = TempDir::new().unwrap();
    fs::create_dir(directory.path().join("assets")).unwrap();
    fs::write(directory.path().join("index.html"), "page").unwrap();
    fs::write(directory.path().join("assets/index.js"), "script").unwrap();
    let app = TestApp::start_with(|config, _| config.console_directory = Some(directory.path().to_owned())).await;
    (app, directory)
}

#[actix_web::test]
async fn every_console_page_gets_the_index_file() {
    let (app, _directory) = start_with_console().await;
    for path in ["/console", "/console/", "/console/users/7"] {
        assert_eq!(app.anonymous.get(path).await.body, "page");
    }
}

#[actix_web::test]
async fn console_page_allows_only_its_own_scripts() {
    let (app, _directory) = start_with_console().await;
    let response = app.anonymous.get("/console/").await;
    assert!(response.headers["content-security-policy"].to_str().unwrap().contains("script-src 'self';"));
}

#[actix_web::test]
async fn console_asset_is_served() {
    let (app, _directory) = start_with_console().await;
    assert_eq!(app.anonymous.get("/console/assets/index.js").await.body, "script");
}

#[actix_web::test]
async fn missing_console_asset_is_not_found() {
    let (app, _directory) = start_with_console().await;
    assert_eq!(app.anonymous.get("/console/assets/missing.js").await.status, 404);
}

#[actix_web::test]
async fn console_is_absent_without_its_setting() {
    let app = TestApp::start().await;
    assert_eq!(app.anonymous.get("/console/").await.status, 404);
}
