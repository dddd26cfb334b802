//! The operator's settings that `GET /config` publishes.

use clap::{Parser, error::ErrorKind};
use sterna_server::config::Config;

use crate::harness::{TestApp, Value, json};

fn parse_settings(flags: &[&str]) -> Result<Config, clap::Error> {
    let required = ["sterna-server", "--data-directory=data", "--secret-key=a secret key that is used only in tests"];
    Config::try_parse_from(required.iter().chain(flags))
}

async fn get_published_settings(app: &TestApp) -> Value {
    let config = app.anonymous.get("/config").await.expect_success();
    json!([config["supportEmail"], config["termsUrl"], config["privacyUrl"]])
}

#[actix_web::test]
async fn support_address_and_legal_urls_are_null_by_default() {
    assert_eq!(get_published_settings(&TestApp::start().await).await, json!([null, null, null]));
}

#[actix_web::test]
async fn support_address_and_legal_urls_are_published_without_a_session() {
    let settings = parse_settings(&[
        "--support-email=help@example.com",
        "--terms-url=https://example.com/terms",
        "--privacy-url=https://example.com/privacy",
    ])
    .unwrap();
    let app = TestApp::start_with(|config, _| {
        config.support_email = settings.support_email;
        config.terms_url = settings.terms_url;
        config.privacy_url = settings.privacy_url;
    })
    .await;
    let expected = json!(["help@example.com", "https://example.com/terms", "https://example.com/privacy"]);
    assert_eq!(get_published_settings(&app).await, expected);
}

#[test]
fn legal_url_must_be_https_without_credentials() {
    for flag in ["--terms-url", "--privacy-url"] {
        for url in ["http://example.com", "example.com/terms", "sterna://terms", "https://user:secret@example.com"] {
            assert_eq!(parse_settings(&[flag, url]).unwrap_err().kind(), ErrorKind::ValueValidation, "{flag} {url}");
        }
    }
}

#[test]
fn support_address_must_be_a_bare_address() {
    for address in ["support", "Sterna <help@example.com>"] {
        let error = parse_settings(&["--support-email", address]).unwrap_err();
        assert_eq!(error.kind(), ErrorKind::ValueValidation, "{address}");
    }
}
