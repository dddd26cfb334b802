//! The simulated exchange, its users and what the outside world has paid in.

use std::collections::BTreeMap;

use futures_util::future::{join, join_all};
use parking_lot::Mutex;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use rust_decimal::{Decimal, dec, prelude::ToPrimitive};
use sterna_chains::Network;
use sterna_fakes::{CARD_REVIEW_TIME, FakeOutput};
use sterna_server::{audit, ledger::HouseAccount};

use super::actions::Actor;
use crate::{
    faults::{
        fixtures::{create_earn_product, create_nft},
        is_server_fault,
    },
    harness::{Response, TestApp, TestUser, Value, json},
};

const CARD_BEHAVIORS: [&str; 6] = ["succeeds", "succeeds", "succeeds", "pending", "pending", "declines"];
const NFT_COUNT: usize = 6;

#[derive(Clone, Copy)]
pub struct Coin {
    pub symbol: &'static str,
    pub network: Network,
    /// Prices stay within a few percent of it.
    pub price: Decimal,
}

pub const COINS: [Coin; 2] = [
    Coin { symbol: "BTC", network: Network::Bitcoin, price: dec!(50000) },
    Coin { symbol: "ETH", network: Network::Ethereum, price: dec!(2000) },
];

pub struct World {
    pub app: TestApp,
    pub admin: TestUser,
    pub users: Vec<TestUser>,
    /// An Earn product in ETH.
    pub flexible_product_id: String,
    /// By route, with `{id}` for each number.
    pub success_counts: Mutex<BTreeMap<String, usize>>,
    /// The outputs that no reorganisation has removed.
    pub(super) deposits: Mutex<Vec<(Network, FakeOutput)>>,
    pub(super) authorization_ids: Mutex<Vec<Value>>,
    last_serial_number: Mutex<i64>,
}

impl World {
    pub async fn start() -> Self {
        let app = TestApp::start_with(|config, _| config.withdrawal_approval_threshold_usd = dec!(400).into()).await;
        app.fund_house(HouseAccount::Treasury, json!({ "BTC": "1000", "ETH": "10000", "USD": "10000000" })).await;
        app.fund_house(HouseAccount::EarnInterest, json!({ "BTC": "1", "ETH": "20" })).await;
        let mut users = Vec::new();
        for card in CARD_BEHAVIORS {
            let balances = json!({ "USD": "5000", "BTC": "0.1", "ETH": "3" });
            let user = app.create_user(json!({ "card": card, "balances": balances })).await;
            user.post("/card", json!({ "fundingSymbol": "ETH" })).await.expect_success();
            users.push(user);
        }
        app.advance_time(CARD_REVIEW_TIME).await;
        let admin = app.create_admin().await;
        let flexible_product_id = create_earn_product(&admin, "ETH", None).await;
        create_earn_product(&admin, "BTC", Some(7)).await;
        for _ in 0..NFT_COUNT {
            create_nft(&admin).await;
        }
        Self {
            app,
            admin,
            users,
            flexible_product_id,
            success_counts: Mutex::default(),
            deposits: Mutex::default(),
            authorization_ids: Mutex::default(),
            last_serial_number: Mutex::default(),
        }
    }

    /// Each user takes two actions at once, while every job runs.
    pub async fn run_actions(&self, random: &mut StdRng) {
        let actors = (self.users.iter().chain(&self.users)).map(|user| Actor {
            world: self,
            user,
            random: StdRng::seed_from_u64(random.random()),
        });
        join(join_all(actors.map(Actor::take_random_action)), self.app.run_jobs()).await;
    }

    pub async fn assert_clean_audit(&self) {
        assert_eq!(audit::find_violations(self.app.state.readers()).await.unwrap(), Vec::<String>::new());
    }

    /// Fails on a server fault, and counts a success.
    pub(super) fn check_response(&self, path: &str, response: &Response) {
        assert!(!is_server_fault(response), "{path} answered {response:?}");
        assert_ne!(response.status, 400, "the simulation sent a malformed request to {path}: {response:?}");
        if response.status < 300 {
            let segments = path.split('/').map(|segment| if segment.parse::<u64>().is_ok() { "{id}" } else { segment });
            *self.success_counts.lock().entry(segments.collect::<Vec<_>>().join("/")).or_default() += 1;
        }
    }

    pub fn generate_serial_number(&self) -> i64 {
        let mut number = self.last_serial_number.lock();
        *number += 1;
        *number
    }

    pub(super) fn sum_deposits(&self, network: Network) -> Decimal {
        self.deposits.lock().iter().filter(|(other, _)| *other == network).map(|(_, output)| output.amount).sum()
    }
}

/// USD, BTC and ETH all have 8 ledger decimals.
pub fn convert_to_minor_units(amount: Decimal) -> i64 {
    (amount * dec!(100_000_000)).to_i64().unwrap()
}
