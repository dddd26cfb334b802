//! Simulated blockchains. Deposits have the confirmations that a caller gives them; withdrawals confirm with time.

mod gateway;

use std::{
    collections::{BTreeMap, BTreeSet, HashMap},
    fs,
    path::PathBuf,
    sync::{Arc, OnceLock},
};

use chrono::TimeDelta;
use parking_lot::Mutex;
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use sterna_chains::{ChainGateway, Network};
use sterna_server::{providers::Clock, time::Timestamp, transfers::get_address_space};

use self::gateway::FakeChainGateway;

/// The time from a withdrawal's broadcast to its last required confirmation.
pub const WITHDRAWAL_CONFIRMATION_TIME: TimeDelta = TimeDelta::seconds(30);

/// One output of a transaction, to any address.
#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct FakeOutput {
    pub tx_hash: String,
    pub output_index: u32,
    pub address: String,
    pub memo: Option<String>,
    pub symbol: String,
    pub amount: Decimal,
    pub confirmations: u32,
    /// A reverted transaction is in a block and moves nothing.
    pub is_reverted: bool,
}

#[derive(Clone, Debug, Serialize, Deserialize)]
pub struct FakeWithdrawal {
    pub tx_hash: String,
    pub address: String,
    pub memo: Option<String>,
    pub symbol: String,
    pub amount: Decimal,
    pub broadcast_at: Option<Timestamp>,
    pub broadcast_count: u32,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ChainFault {
    NodeDown,
    NodeBehind,
    EmptyHotWallet,
    /// Signing and broadcasting take long enough for requests to arrive meanwhile.
    SlowNode,
    /// The transaction is signed and stored, and the answer is lost.
    TimeoutAfterSigning,
    /// The node accepts the transaction, and the answer is lost.
    TimeoutAfterBroadcast,
    /// The node fails while the transaction is being built, so nothing is stored.
    TimeoutBeforeSigning,
    RejectWithdrawals,
    RevertWithdrawals,
}

#[derive(Default, Serialize, Deserialize)]
struct Chain {
    /// By sequence number, which the scan cursor counts. An output gets a new one whenever it is reported.
    outputs: BTreeMap<u64, FakeOutput>,
    last_sequence: u64,
    withdrawals: BTreeMap<String, FakeWithdrawal>,
    hot_wallet_funding: BTreeMap<String, Decimal>,
    #[serde(skip)]
    fault: Option<ChainFault>,
}

#[derive(Default, Serialize, Deserialize)]
struct ChainsState {
    chains: BTreeMap<Network, Chain>,
    /// Address space and address.
    watched_addresses: BTreeSet<(String, String)>,
}

pub struct FakeChains {
    clock: Arc<dyn Clock>,
    state: Mutex<ChainsState>,
    state_file: OnceLock<PathBuf>,
}

impl FakeChains {
    pub fn new(clock: Arc<dyn Clock>) -> Self {
        Self { clock, state: Mutex::default(), state_file: OnceLock::new() }
    }

    /// Loads the chains from `path` when it exists, and writes every later change to it.
    pub fn persist_to(&self, path: PathBuf) -> anyhow::Result<()> {
        if path.exists() {
            *self.state.lock() = serde_json::from_slice(&fs::read(&path)?)?;
        }
        self.state_file.set(path).map_err(|path| anyhow::anyhow!("cannot also persist to {}", path.display()))
    }

    /// A gateway for every network.
    pub fn to_gateways(self: &Arc<Self>) -> HashMap<Network, Arc<dyn ChainGateway>> {
        let build_gateway =
            |network| Arc::new(FakeChainGateway { network, chains: self.clone() }) as Arc<dyn ChainGateway>;
        Network::ALL.map(|network| (network, build_gateway(network))).into()
    }

    /// Adds an output, or replaces the one with the same transaction and index. An output to an address that no
    /// gateway issued is not seen.
    pub fn report_output(&self, network: Network, output: FakeOutput) {
        self.update(|state| {
            let is_watched = state.watched_addresses.contains(&build_watch_key(network, &output.address));
            let chain = state.chains.entry(network).or_default();
            chain
                .outputs
                .retain(|_, other| (&other.tx_hash, other.output_index) != (&output.tx_hash, output.output_index));
            if is_watched && !output.is_reverted {
                chain.last_sequence += 1;
                chain.outputs.insert(chain.last_sequence, output);
            }
        });
    }

    /// Removes a transaction, as a reorganisation does.
    pub fn orphan_transaction(&self, network: Network, tx_hash: &str) {
        self.update_chain(network, |chain| chain.outputs.retain(|_, output| output.tx_hash != tx_hash));
    }

    /// Adds to the reported holdings. Only [`ChainFault::EmptyHotWallet`] makes a withdrawal lack funds.
    pub fn fund_hot_wallet(&self, network: Network, symbol: &str, amount: Decimal) {
        self.update_chain(network, |chain| *chain.hot_wallet_funding.entry(symbol.to_owned()).or_default() += amount);
    }

    pub fn set_fault(&self, network: Network, fault: Option<ChainFault>) {
        self.update_chain(network, |chain| chain.fault = fault);
    }

    /// Every transaction that was signed on `network` and not discarded.
    pub fn list_withdrawals(&self, network: Network) -> Vec<FakeWithdrawal> {
        self.read_chain(network, |chain| chain.withdrawals.values().cloned().collect())
    }

    fn read_chain<T>(&self, network: Network, read: impl FnOnce(&Chain) -> T) -> T {
        read(self.state.lock().chains.entry(network).or_default())
    }

    fn update_chain<T>(&self, network: Network, change: impl FnOnce(&mut Chain) -> T) -> T {
        self.update(|state| change(state.chains.entry(network).or_default()))
    }

    fn update<T>(&self, change: impl FnOnce(&mut ChainsState) -> T) -> T {
        let mut state = self.state.lock();
        let result = change(&mut state);
        if let Some(path) = self.state_file.get() {
            // The rename is atomic, so a killed server leaves a whole file.
            let temporary_path = path.with_extension("tmp");
            let json = serde_json::to_vec(&*state).expect("the state has only string and integer keys");
            (fs::write(&temporary_path, json).and_then(|()| fs::rename(&temporary_path, path)))
                .unwrap_or_else(|error| panic!("cannot write {}: {error}", path.display()));
        }
        result
    }
}

/// 32 random bytes in hexadecimal, with the prefix that the network's explorers show.
pub fn generate_tx_hash(network: Network) -> String {
    let prefix = if network.evm_chain_id().is_some() { "0x" } else { "" };
    format!("{prefix}{:032x}{:032x}", rand::random::<u128>(), rand::random::<u128>())
}

fn build_watch_key(network: Network, address: &str) -> (String, String) {
    (get_address_space(network).to_owned(), address.to_owned())
}
