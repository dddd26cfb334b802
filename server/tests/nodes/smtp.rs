//! The SMTP mailer against mailpit.

use std::{net::SocketAddr, process::Command, sync::Arc};

use chrono::TimeDelta;
use sterna_server::{
    jobs,
    providers::{Mail, Mailer, SmtpMailer},
};
use tempfile::TempDir;

use crate::{api_harness::TestApp, harness::*};

const SENDER: &str = "Sterna <no-reply@example.com>";
const CREDENTIALS: &str = "sterna:smtp-password";

struct Mailpit {
    api_address: SocketAddr,
    _process: Process,
    _directory: TempDir,
}

impl Mailpit {
    async fn start(smtp_address: SocketAddr) -> Self {
        let api_address = find_free_address();
        let directory = TempDir::new().unwrap();
        let process = Process::spawn(
            Command::new(find_program("mailpit", &[]))
                .args(["--listen", &api_address.to_string(), "--smtp", &smtp_address.to_string()])
                .args(["--disable-version-check", "--smtp-disable-rdns", "--smtp-auth-allow-insecure", "--database"])
                .arg(directory.path().join("mail.db"))
                .env("MP_SMTP_AUTH", CREDENTIALS),
        );
        for address in [api_address, smtp_address] {
            wait_until("mailpit listens", async || tokio::net::TcpStream::connect(address).await.is_ok()).await;
        }
        Self { api_address, _process: process, _directory: directory }
    }

    async fn get(&self, path: &str) -> Value {
        let response = build_http_client().get(format!("http://{}/api/v1{path}", self.api_address)).send().await;
        response.unwrap().json().await.unwrap()
    }
}

fn build_mailer(credentials: &str, smtp_address: SocketAddr) -> SmtpMailer {
    SmtpMailer::new(&format!("smtp://{credentials}@{smtp_address}"), SENDER).unwrap()
}

fn build_mail(subject: &str, text: &str) -> Mail {
    Mail { recipient: "ana@example.com".to_owned(), subject: subject.to_owned(), text: text.to_owned() }
}

#[tokio::test]
async fn mail_in_any_script_arrives_unchanged() {
    let smtp_address = find_free_address();
    let mailpit = Mailpit::start(smtp_address).await;
    let mail = build_mail("Подтвердите перевод 确认", &format!("코드 123456\n.\n{}", "x".repeat(1_200)));

    build_mailer(CREDENTIALS, smtp_address).send(&mail).await.unwrap();

    let message = mailpit.get("/message/latest").await;
    assert_eq!(message["From"], json!({ "Name": "Sterna", "Address": "no-reply@example.com" }));
    assert_eq!(message["To"][0]["Address"], mail.recipient);
    assert_eq!(message["Subject"], mail.subject);
    assert_eq!(message["Text"].as_str().unwrap().replace("\r\n", "\n").trim_end(), mail.text);
}

#[tokio::test]
async fn wrong_password_is_an_error() {
    let smtp_address = find_free_address();
    let _mailpit = Mailpit::start(smtp_address).await;

    let result = build_mailer("sterna:wrong", smtp_address).send(&build_mail("Subject", "Text")).await;

    assert_eq!(result.unwrap_err().to_string(), "the SMTP server answered 535");
}

#[tokio::test]
async fn transfer_code_is_delivered_once_the_smtp_server_is_back() {
    let smtp_address = find_free_address();
    let app =
        TestApp::start_with(|_, providers| providers.mailer = Some(Arc::new(build_mailer(CREDENTIALS, smtp_address))))
            .await;
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    let address = "bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4";
    let body = json!({ "symbol": "BTC", "network": "bitcoin", "address": address, "amount": "0.01" });
    user.post("/transfers", body).await.expect_success();
    jobs::run_job(&app.state, "send_due_mail").await.unwrap();

    let mailpit = Mailpit::start(smtp_address).await;
    app.advance_time(TimeDelta::minutes(1)).await;
    app.advance_time(TimeDelta::minutes(1)).await;

    assert_eq!(mailpit.get("/messages").await["total"], 1);
    assert!(mailpit.get("/message/latest").await["Text"].as_str().unwrap().contains(address));
}
