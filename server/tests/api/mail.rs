use chrono::TimeDelta;
use sterna_server::{mail, providers::Mail};

use crate::{
    harness::{TestApp, json},
    transfers::build_bitcoin_send,
};

const RECIPIENT: &str = "holder@example.com";

async fn enqueue_alerts(app: &TestApp, recipient: &str, count: usize) {
    let alert = Mail { recipient: recipient.to_owned(), subject: "Alert".to_owned(), text: "BTC rose".to_owned() };
    let mut transaction = app.state.begin_write().await.unwrap();
    for _ in 0..count {
        mail::enqueue(&mut transaction, &alert).await.unwrap();
    }
    transaction.commit().await.unwrap();
}

#[actix_web::test]
async fn one_time_code_goes_in_the_first_batch_of_a_backlog() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    enqueue_alerts(&app, &user.account.email, 30).await;
    user.post("/transfers", build_bitcoin_send("0.1")).await.expect_success();
    let sent_mail = app.list_mail(&user.account.email).await;
    assert_eq!(sent_mail.iter().rev().position(|mail| mail.text.starts_with("Your code is")), Some(9));
}

#[actix_web::test]
async fn one_run_sends_a_burst_once() {
    let app = TestApp::start().await;
    enqueue_alerts(&app, RECIPIENT, 250).await;
    assert_eq!(app.list_mail(RECIPIENT).await.len(), 250);
}

#[actix_web::test]
async fn failed_mail_is_sent_once_the_server_is_back() {
    let app = TestApp::start().await;
    enqueue_alerts(&app, RECIPIENT, 15).await;
    app.fakes.mailer.set_failing(true);
    app.run_jobs().await;
    app.fakes.mailer.set_failing(false);
    app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(app.list_mail(RECIPIENT).await.len(), 15);
}

#[actix_web::test]
async fn switching_the_allowlist_cannot_flood_a_mailbox() {
    let app = TestApp::start_with(|config, _| config.rate_limits = true).await;
    let user = app.create_user(json!({})).await;
    for enabled in [true, false].repeat(15) {
        user.put("/me/allowlist", json!({ "enabled": enabled })).await.expect_success();
    }
    user.put("/me/allowlist", json!({ "enabled": true })).await.assert_error(429, "rate_limited");
}

#[actix_web::test]
async fn starting_sends_cannot_flood_the_outbox() {
    let app = TestApp::start_with(|config, _| config.rate_limits = true).await;
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    for _ in 0..60 {
        user.post("/transfers", build_bitcoin_send("0.001")).await.expect_success();
    }
    user.post("/transfers", build_bitcoin_send("0.001")).await.assert_error(429, "rate_limited");
}
