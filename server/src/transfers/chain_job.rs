//! The job that keeps transfers in step with each blockchain.

use std::{collections::BTreeSet, time::Duration};

use futures_util::future::join_all;
use sterna_chains::{ChainGateway, GatewayError, Network, gateway::ChainAsset};

use super::{
    deposits,
    networks::{NetworkHealth, list_chain_assets},
    withdrawals,
};
use crate::{
    error::{ApiError, ApiResult},
    notifications,
    state::AppState,
};

/// How long the job waits for a network. A slower one finishes in the background, and later runs skip it until then.
const NETWORK_WAIT_TIMEOUT: Duration = Duration::from_secs(15);

/// One job run on one network.
pub struct ChainRun<'a> {
    pub state: &'a AppState,
    pub network: Network,
    pub gateway: &'a dyn ChainGateway,
    pub assets: Vec<ChainAsset>,
    pub underfunded_symbols: BTreeSet<String>,
}

#[derive(Debug, thiserror::Error)]
pub enum ChainRunError {
    #[error(transparent)]
    Gateway(#[from] GatewayError),
    #[error(transparent)]
    Server(#[from] ApiError),
}

/// Processes every network that has a gateway, each in its own task.
pub async fn process_networks(state: AppState) -> ApiResult<()> {
    let tasks = state.providers.chains.keys().map(|&network| {
        let state = state.clone();
        tokio::spawn(async move {
            let Ok(_guard) = state.network_monitor.get_run_lock(network).try_lock() else { return Ok(()) };
            (run_network(&state, network).await)
                .inspect_err(|error| tracing::error!(%network, %error, "network run failed"))
        })
    });
    let results = tokio::time::timeout(NETWORK_WAIT_TIMEOUT, join_all(tasks)).await.unwrap_or_default();
    results.into_iter().try_for_each(|result| result?)
}

/// Waits for a run in progress on `network`, then processes it.
pub async fn process_network(state: &AppState, network: Network) -> ApiResult<()> {
    let _guard = state.network_monitor.get_run_lock(network).lock().await;
    run_network(state, network).await
}

async fn run_network(state: &AppState, network: Network) -> ApiResult<()> {
    let mut run = ChainRun {
        state,
        network,
        gateway: state.providers.require_chain(network)?,
        assets: list_chain_assets(&state.catalog, network),
        underfunded_symbols: BTreeSet::new(),
    };
    let result = synchronise_network(&mut run).await;

    let previous = state.network_monitor.get_health(network);
    let mut health = NetworkHealth { checked_at: Some(state.now()), ..previous.clone() };
    match &result {
        Ok(()) => {
            report_underfunding(&run, &previous).await?;
            health.node_error = None;
            health.underfunded_symbols = run.underfunded_symbols;
        }
        Err(error) => health.node_error = Some(error.to_string()),
    }
    if health.node_error != previous.node_error {
        tracing::warn!(%network, node_error = health.node_error, "network health changed");
    }
    state.network_monitor.set_health(network, health);
    match result {
        Err(ChainRunError::Server(error)) => Err(error),
        _ => Ok(()),
    }
}

async fn synchronise_network(run: &mut ChainRun<'_>) -> Result<(), ChainRunError> {
    run.gateway.check_health().await?;
    deposits::scan_deposits(run).await?;
    withdrawals::process_withdrawals(run).await?;
    match run.gateway.sweep_deposits(&run.assets).await {
        Ok(()) => {}
        Err(GatewayError::InsufficientFunds { symbol }) => {
            run.underfunded_symbols.insert(symbol);
        }
        Err(error) => tracing::warn!(network = %run.network, %error, "sweep failed"),
    }
    Ok(())
}

/// Tells admins once when the hot wallet runs short of an asset, not on every run.
async fn report_underfunding(run: &ChainRun<'_>, previous: &NetworkHealth) -> ApiResult<()> {
    for symbol in run.underfunded_symbols.difference(&previous.underfunded_symbols) {
        let arguments = vec![("symbol", symbol.as_str().into()), ("network", run.network.display_name().into())];
        let mut transaction = run.state.begin_write().await?;
        notifications::notify_admins(&mut transaction, "hot_wallet_low", arguments).await?;
        transaction.commit().await?;
    }
    Ok(())
}
