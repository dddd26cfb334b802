//! What happens to the exchange between the users' actions.

use std::time::Duration;

use chrono::TimeDelta;
use rand::{RngExt, rngs::StdRng, seq::IndexedRandom};
use sterna_fakes::ChainFault;
use sterna_server::providers::PaymentStatus;

use super::{
    actions::generate_price,
    world::{COINS, World},
};
use crate::harness::{TestUser, json};

const CHAIN_FAULTS: [ChainFault; 7] = [
    ChainFault::NodeDown,
    ChainFault::NodeBehind,
    ChainFault::EmptyHotWallet,
    ChainFault::SlowNode,
    ChainFault::TimeoutAfterSigning,
    ChainFault::TimeoutAfterBroadcast,
    ChainFault::RejectWithdrawals,
];
/// The negative one is a correction of the system clock.
const CLOCK_JUMP_SECONDS: [i64; 8] = [-90, 1, 20, 40, 16 * 60, 3 * 3600, 25 * 3600, 9 * 24 * 3600];

impl World {
    pub async fn apply_random_event(&mut self, random: &mut StdRng) {
        let fakes = self.app.fakes.clone();
        let coin = *COINS.choose(random).unwrap();
        self.app.set_price(coin.symbol, &generate_price(random, coin)).await;
        match random.random_range(0..20) {
            0..5 => self.app.advance_time(TimeDelta::seconds(*CLOCK_JUMP_SECONDS.choose(random).unwrap())).await,
            5..7 => fakes.chains.set_fault(coin.network, CHAIN_FAULTS.choose(random).copied()),
            7 => fakes.payments.set_losing_responses(true),
            8 => fakes.payments.set_response_delay(Duration::from_millis(random.random_range(10..80))),
            9 => fakes.mailer.set_failing(true),
            10 => fakes.payments.resolve_pending(PaymentStatus::Succeeded),
            11 => fakes.payments.resolve_pending(PaymentStatus::Declined),
            12 => self.reorganize_chains(random),
            13 => self.confirm_deposits(),
            14 => self.set_user_status(self.users.choose(random).unwrap(), "freeze").await,
            15 => self.review_withdrawals(["approve", "approve", "reject"].choose(random).unwrap()).await,
            16 => self.app.restart().await,
            _ => self.clear_faults().await,
        }
    }

    /// Ends every fault, and lets everything that is in progress finish.
    pub async fn settle(&self) {
        self.clear_faults().await;
        for user in &self.users {
            user.delete("/orders").await.expect_success();
            for plan in user.list("/recurring").await {
                user.delete(&format!("/recurring/{}", plan["id"].as_str().unwrap())).await.expect_success();
            }
        }
        self.confirm_deposits();
        self.review_withdrawals("approve").await;
        for _ in 0..4 {
            self.app.fakes.payments.resolve_pending(PaymentStatus::Succeeded);
            self.app.advance_time(TimeDelta::days(1)).await;
        }
    }

    async fn clear_faults(&self) {
        let fakes = &self.app.fakes;
        fakes.payments.set_losing_responses(false);
        fakes.payments.set_response_delay(Duration::ZERO);
        fakes.mailer.set_failing(false);
        for coin in COINS {
            fakes.chains.set_fault(coin.network, None);
        }
        for user in &self.users {
            self.set_user_status(user, "unfreeze").await;
        }
    }

    /// Removes about half of the deposits that lack confirmations.
    fn reorganize_chains(&self, random: &mut StdRng) {
        self.deposits.lock().retain(|(network, output)| {
            let is_orphaned = output.confirmations < network.required_confirmations() && random.random_bool(0.5);
            if is_orphaned {
                self.app.fakes.chains.orphan_transaction(*network, &output.tx_hash);
            }
            !is_orphaned
        });
    }

    /// Reports the deposits that are already credited again too, as a rescan would.
    fn confirm_deposits(&self) {
        for (network, output) in self.deposits.lock().iter_mut() {
            output.confirmations = network.required_confirmations();
            self.app.fakes.chains.report_output(*network, output.clone());
        }
    }

    async fn set_user_status(&self, user: &TestUser, action: &str) {
        self.post_as_admin(&format!("/admin/users/{}/{action}", user.account.user_id)).await;
    }

    async fn review_withdrawals(&self, decision: &str) {
        for withdrawal in self.admin.list("/admin/withdrawals?needsApproval=true&limit=200").await {
            let id = withdrawal["id"].as_str().or(withdrawal["transfer"]["id"].as_str()).unwrap();
            self.post_as_admin(&format!("/admin/withdrawals/{id}/{decision}")).await;
        }
    }

    async fn post_as_admin(&self, path: &str) {
        self.check_response(path, &self.admin.post(path, json!({ "reason": "Routine review" })).await);
    }
}
