use std::{collections::BTreeMap, num::NonZeroUsize, ops::Deref};

use actix_web::dev::ServerHandle;
use chrono::{DateTime, TimeDelta, Utc};
use parking_lot::Mutex;
use rust_decimal::Decimal;
use serde_json::{Value, json};
use sterna_fakes::{FakeClock, Fakes, TestAccount, create_test_account, fund_account};
use sterna_server::{
    audit,
    config::Config,
    database, jobs,
    ledger::HouseAccount,
    markets,
    providers::{Mail, Providers},
    startup::build_server,
    state::AppState,
};
use tempfile::TempDir;

use super::Client;

const START_TIME: &str = "2027-01-15T12:00:00Z";

/// A running server with fake providers. Its clock stands still and its jobs run only when a test asks.
pub struct TestApp {
    pub state: AppState,
    pub fakes: Fakes,
    /// A client that is not signed in.
    pub anonymous: Client,
    prices: Mutex<BTreeMap<String, Decimal>>,
    server: ServerHandle,
    directory: TempDir,
}

/// A signed-in client and its account.
pub struct TestUser {
    pub account: TestAccount,
    client: Client,
}

impl Deref for TestUser {
    type Target = Client;

    fn deref(&self) -> &Client {
        &self.client
    }
}

impl TestApp {
    /// Starts with BTC at 50,000, ETH at 2,000 and USDT at 1, and a treasury that holds them and USD.
    pub async fn start() -> Self {
        Self::start_with(|_, _| {}).await
    }

    pub async fn start_with(customize: impl FnOnce(&mut Config, &mut Providers)) -> Self {
        let directory = TempDir::new().unwrap();
        let fakes = Fakes::new(FakeClock::frozen(START_TIME.parse::<DateTime<Utc>>().unwrap().into()));
        let mut config = Config::new(directory.path(), "a secret key that is used only in tests").unwrap();
        config.listen_address = ([127, 0, 0, 1], 0).into();
        config.worker_count = NonZeroUsize::new(2);
        config.rate_limits = false;
        let mut providers = fakes.to_providers();
        customize(&mut config, &mut providers);

        let (state, anonymous, server) = spawn_server(config, providers).await;
        let app = Self { state, fakes, anonymous, prices: Mutex::default(), server, directory };
        for (symbol, price) in [("BTC", "50000"), ("ETH", "2000"), ("USDT", "1")] {
            app.set_price(symbol, price).await;
        }
        let inventory = json!({ "BTC": "10", "ETH": "100", "USDT": "1000000", "USD": "1000000" });
        app.fund_house(HouseAccount::Treasury, inventory).await;
        app
    }

    /// Starts a new server on the same port and database. Existing clients keep working.
    pub async fn restart(&mut self) {
        self.server.stop(false).await;
        self.state.database.close().await;
        let mut config = self.state.config.clone();
        config.listen_address = self.anonymous.address;
        (self.state, self.anonymous, self.server) = spawn_server(config, self.state.providers.clone()).await;
        self.republish_prices().await;
    }

    /// `options` is the body of `POST /dev/users`, such as `{"balances": {"USD": "500"}, "card": "succeeds"}`.
    pub async fn create_user(&self, options: Value) -> TestUser {
        let account = create_test_account(&self.state, serde_json::from_value(options).unwrap()).await.unwrap();
        TestUser { client: self.anonymous.with_token(&account.access_token), account }
    }

    pub async fn create_admin(&self) -> TestUser {
        self.create_user(json!({ "role": "admin" })).await
    }

    pub async fn fund_house(&self, account: HouseAccount, amounts: Value) {
        let amounts: BTreeMap<_, _> = serde_json::from_value(amounts).unwrap();
        let mut transaction = self.state.begin_write().await.unwrap();
        fund_account(&mut transaction, account, amounts).await.unwrap();
        transaction.commit().await.unwrap();
    }

    pub async fn set_price(&self, symbol: &str, price: &str) {
        let price = price.parse().unwrap();
        self.prices.lock().insert(symbol.to_owned(), price);
        markets::publish_prices(&self.state, vec![(symbol.to_owned(), price)]).await.unwrap();
    }

    /// Moves the clock, publishes the same prices again and runs every job.
    pub async fn advance_time(&self, duration: TimeDelta) {
        self.fakes.clock.advance(duration);
        self.republish_prices().await;
        self.run_jobs().await;
    }

    pub async fn run_jobs(&self) {
        jobs::run_all_jobs(&self.state).await.unwrap();
    }

    /// Sends the outbox and returns the mail to `recipient`, newest first.
    pub async fn list_mail(&self, recipient: &str) -> Vec<Mail> {
        jobs::run_job(&self.state, "send_due_mail").await.unwrap();
        self.fakes.mailer.list_mail(recipient)
    }

    /// Runs SQL, to set up a state that no route produces.
    pub async fn execute_sql(&self, sql: &'static str) {
        let mut transaction = self.state.begin_write().await.unwrap();
        sqlx::raw_sql(sql).execute(transaction.connection()).await.unwrap();
        transaction.commit().await.unwrap();
    }

    async fn republish_prices(&self) {
        let prices = self.prices.lock().clone();
        markets::publish_prices(&self.state, prices.into_iter().collect()).await.unwrap();
    }
}

async fn spawn_server(config: Config, providers: Providers) -> (AppState, Client, ServerHandle) {
    let application = build_server(config, providers).await.unwrap();
    let handle = application.server.handle();
    tokio::spawn(application.server);
    (application.state, Client::new(application.address), handle)
}

impl Drop for TestApp {
    /// Audits on a thread of its own, because `drop` cannot await.
    fn drop(&mut self) {
        if std::thread::panicking() {
            return;
        }
        let directory = self.directory.path().to_owned();
        let audit_thread = std::thread::spawn(move || {
            tokio::runtime::Builder::new_current_thread().enable_all().build().unwrap().block_on(async {
                audit::find_violations(&database::open_read_pool(&directory).await.unwrap()).await.unwrap()
            })
        });
        assert_eq!(audit_thread.join().unwrap(), Vec::<String>::new(), "the ledger audit found violations");
    }
}
