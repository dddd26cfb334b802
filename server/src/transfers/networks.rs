//! Which networks an asset moves on, and whether each is usable now.

use std::collections::{BTreeSet, HashMap};

use parking_lot::RwLock;
use serde::Serialize;
use sterna_chains::{ChainGateway, ChainKind, Network, NetworkFamily, gateway::ChainAsset};
use tokio::sync::Mutex;
use utoipa::ToSchema;

use crate::{
    error::{ApiError, ApiResult},
    markets::{Asset, AssetNetwork, Catalog},
    state::AppState,
    time::Timestamp,
};

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum NetworkStatus {
    Available,
    /// The node is down or behind.
    Paused,
    /// The operator runs no node for the network.
    Unavailable,
}

/// What the last job run on a network found.
#[derive(Clone, Debug, Default)]
pub struct NetworkHealth {
    pub node_error: Option<String>,
    /// The assets of which the hot wallet holds too little for a withdrawal or a sweep.
    pub underfunded_symbols: BTreeSet<String>,
    pub checked_at: Option<Timestamp>,
}

pub struct NetworkMonitor {
    health: RwLock<HashMap<Network, NetworkHealth>>,
    run_locks: HashMap<Network, Mutex<()>>,
}

impl Default for NetworkMonitor {
    fn default() -> Self {
        Self { health: RwLock::default(), run_locks: Network::ALL.map(|network| (network, Mutex::default())).into() }
    }
}

impl NetworkMonitor {
    pub(super) fn get_health(&self, network: Network) -> NetworkHealth {
        self.health.read().get(&network).cloned().unwrap_or_default()
    }

    pub(super) fn set_health(&self, network: Network, health: NetworkHealth) {
        self.health.write().insert(network, health);
    }

    /// Held for a whole job run, so that no two runs work on one network at once.
    pub(super) fn get_run_lock(&self, network: Network) -> &Mutex<()> {
        &self.run_locks[&network]
    }
}

pub fn parse_network(text: &str) -> ApiResult<Network> {
    (text.trim().to_ascii_lowercase().parse())
        .map_err(|_| ApiError::unprocessable("unknown_network", format!("network {text:?} is not supported")))
}

pub fn get_asset_network(asset: &Asset, network: Network) -> ApiResult<&AssetNetwork> {
    asset.networks.iter().find(|entry| entry.network == network.id()).ok_or_else(|| {
        ApiError::unprocessable("asset_not_on_network", format!("symbol {} is not on network {network}", asset.symbol))
            .with_argument("symbol", asset.symbol.as_str())
            .with_argument("network", network.display_name())
    })
}

pub fn get_chain_asset(asset: &Asset, network: Network) -> ApiResult<ChainAsset> {
    let entry = get_asset_network(asset, network)?;
    Ok(ChainAsset {
        symbol: asset.symbol.clone(),
        contract: entry.contract.clone(),
        decimals: entry.chain_decimals,
        min_sweep_amount: entry.min_withdraw,
    })
}

/// The catalogue's assets on `network`, as gateways take them.
pub fn list_chain_assets(catalog: &Catalog, network: Network) -> Vec<ChainAsset> {
    catalog.list_assets().iter().filter_map(|asset| get_chain_asset(asset, network).ok()).collect()
}

/// Networks with the same address space give one address the same owner.
pub fn get_address_space(network: Network) -> &'static str {
    if network.family() == NetworkFamily::Evm { "evm" } else { network.id() }
}

pub fn get_chain_kind(state: &AppState, network: Network) -> ChainKind {
    state.providers.chains.get(&network).map(|gateway| gateway.chain_kind()).unwrap_or_default()
}

pub fn get_network_status(state: &AppState, network: Network) -> NetworkStatus {
    if !state.providers.chains.contains_key(&network) {
        NetworkStatus::Unavailable
    } else if state.network_monitor.get_health(network).node_error.is_some() {
        NetworkStatus::Paused
    } else {
        NetworkStatus::Available
    }
}

/// Refuses a network that has no gateway or is paused.
pub fn get_available_gateway(state: &AppState, network: Network) -> ApiResult<&dyn ChainGateway> {
    if get_network_status(state, network) == NetworkStatus::Paused {
        return Err(build_paused_error(network));
    }
    state.providers.require_chain(network)
}

pub fn build_paused_error(network: Network) -> ApiError {
    ApiError::unavailable("network_paused", format!("the node of network {network} is down or behind"))
        .with_argument("network", network.display_name())
}
