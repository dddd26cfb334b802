//! The production binary as a child process, on a database with a few accounts.

use std::{fs, net::SocketAddr, path::PathBuf, process::Command};

use chrono::TimeDelta;
use sqlx::SqlitePool;
use sterna_chains::Network;
use sterna_fakes::{FakeClock, Fakes, TestAccount, create_test_account, fund_account};
use sterna_server::{audit, config::Config, database, ledger::HouseAccount, startup::build_server, state::AppState};
use tempfile::TempDir;
use tokio::{
    io::{AsyncBufReadExt, AsyncWriteExt, BufReader},
    net::{TcpListener, TcpStream},
};

use super::fixtures::{create_earn_product, create_owned_nft};
use crate::harness::{
    Client, Value, json,
    process::{Process, build_server_command, wait_until},
};

pub const SECRET_KEY: &str = "a secret key that is used only in tests";
const USER_COUNT: usize = 6;

/// What outlives a server process.
pub struct Installation {
    pub admin: TestAccount,
    /// Each holds USD, ETH and BTC.
    pub users: Vec<TestAccount>,
    /// Holds ETH.
    pub recipient: TestAccount,
    /// The recipient's Bitcoin deposit address.
    pub recipient_address: String,
    /// A flexible product in ETH.
    pub earn_product_id: String,
    /// One NFT of each user.
    pub nft_ids: Vec<String>,
    directory: TempDir,
    config: Config,
    smtp_address: SocketAddr,
}

pub struct ServerProcess {
    pub process: Process,
    pub anonymous: Client,
    /// Close it before the next start, so that the server has to recover the WAL by itself.
    pub database: SqlitePool,
    log_path: PathBuf,
}

impl Installation {
    pub async fn create(directory: TempDir) -> Self {
        let mut config = Config::new(&directory.path().join("data"), SECRET_KEY).unwrap();
        config.listen_address = ([127, 0, 0, 1], 0).into();
        let providers = Fakes::new(FakeClock::running(TimeDelta::zero())).to_providers();
        let application = build_server(config.clone(), providers).await.unwrap();
        let (state, server) = (application.state, application.server.handle());
        tokio::spawn(application.server);
        let create_account =
            async |options: Value| create_test_account(&state, serde_json::from_value(options).unwrap()).await.unwrap();
        let connect = |account: &TestAccount| Client::new(application.address).with_token(&account.access_token);

        fund_house(&state).await;
        let admin = create_account(json!({ "role": "admin" })).await;
        let earn_product_id = create_earn_product(&connect(&admin), "ETH", None).await;
        let (mut users, mut nft_ids) = (Vec::new(), Vec::new());
        for _ in 0..USER_COUNT {
            let user = create_account(json!({ "balances": { "USD": "1000000", "ETH": "500", "BTC": "50" } })).await;
            nft_ids.push(create_owned_nft(&connect(&admin), &connect(&user)).await);
            users.push(user);
        }
        let recipient = create_account(json!({ "balances": { "ETH": "500" } })).await;
        let request = json!({ "symbol": "BTC", "network": Network::Bitcoin });
        let response = connect(&recipient).post("/deposit-addresses", request).await;
        let recipient_address = response.expect_success()["address"].as_str().unwrap().to_owned();
        server.stop(false).await;
        state.database.close().await;
        let smtp_address = start_smtp_server().await;
        Self { admin, users, recipient, recipient_address, earn_product_id, nft_ids, directory, config, smtp_address }
    }

    /// Starts a server that logs to a file beside its data.
    pub async fn start_server(&self) -> ServerProcess {
        let log_path = self.directory.path().join("server.log");
        fs::write(&log_path, "").unwrap();
        let server_command = build_server_command(&self.config);
        let process = Process::spawn(
            // With SIGXFSZ ignored, a write past the file size limit fails instead of ending the process.
            Command::new("/bin/sh")
                .args(["-c", r#"trap '' XFSZ; exec "$0" serve >> "$1" 2>&1"#])
                .arg(server_command.get_program())
                .arg(&log_path)
                .env_clear()
                .envs(server_command.get_envs().filter_map(|(name, value)| Some((name, value?))))
                .env("STERNA_SMTP_URL", format!("smtp://{}", self.smtp_address))
                .env("STERNA_MAIL_SENDER", "no-reply@sterna.test"),
        );
        let find_address = || {
            let log = fs::read_to_string(&log_path).unwrap();
            let mut lines = log.lines().filter_map(|line| serde_json::from_str::<Value>(line).ok());
            lines.find(|line| line["message"] == "listening")?["address"].as_str()?.parse().ok()
        };
        wait_until("the server listens", async || find_address().is_some()).await;
        let anonymous = Client::new(find_address().unwrap());
        let database = database::open_read_pool(&self.config.data_directory).await.unwrap();
        let server = ServerProcess { process, anonymous, database, log_path };
        server.connect(&self.admin).put("/admin/prices", build_feed_update()).await.expect_success();
        server
    }
}

pub fn build_feed_update() -> Value {
    json!({ "prices": { "ETH": "2000", "BTC": "50000" } })
}

async fn fund_house(state: &AppState) {
    let mut transaction = state.begin_write().await.unwrap();
    for account in [HouseAccount::Treasury, HouseAccount::EarnInterest] {
        let amounts = ["ETH", "USD"].map(|symbol| (symbol.to_owned(), "1000000".parse().unwrap()));
        fund_account(&mut transaction, account, amounts).await.unwrap();
    }
    transaction.commit().await.unwrap();
}

impl ServerProcess {
    pub fn connect(&self, account: &TestAccount) -> Client {
        self.anonymous.with_token(&account.access_token)
    }

    pub fn read_log(&self) -> String {
        fs::read_to_string(&self.log_path).unwrap()
    }

    pub async fn assert_clean_audit(&self) {
        assert_eq!(audit::find_violations(&self.database).await.unwrap(), Vec::<String>::new());
    }
}

/// The newest code in the outbox for `recipient`. Mail stays there, because the SMTP server refuses it.
pub async fn read_queued_code(database: &SqlitePool, recipient: &str) -> String {
    let query = sqlx::query_scalar("SELECT text FROM mail_outbox WHERE recipient = ? ORDER BY id DESC LIMIT 5");
    let texts: Vec<String> = query.bind(recipient).fetch_all(database).await.unwrap();
    let mut words = texts.iter().flat_map(|text| text.split_whitespace());
    words.find(|word| word.len() == 6 && word.parse::<u32>().is_ok()).expect("no code is queued").to_owned()
}

/// Refuses every recipient and quotes the address, as real servers do.
async fn start_smtp_server() -> SocketAddr {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let address = listener.local_addr().unwrap();
    tokio::spawn(async move {
        while let Ok((stream, _)) = listener.accept().await {
            tokio::spawn(answer_smtp_commands(stream));
        }
    });
    address
}

async fn answer_smtp_commands(mut stream: TcpStream) -> std::io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(line) = lines.next_line().await? {
        let reply = line.strip_prefix("RCPT TO:").map_or("250 ok".to_owned(), |address| format!("550 {address}"));
        writer.write_all(format!("{reply}\r\n").as_bytes()).await?;
    }
    Ok(())
}
