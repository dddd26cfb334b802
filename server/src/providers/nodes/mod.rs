//! Builds the `ChainGateway` of each node that the operator has configured.

mod config;
mod store;

use std::{
    collections::BTreeMap,
    os::unix::fs::PermissionsExt,
    path::{Path, PathBuf},
    sync::Arc,
};

use anyhow::{Context, bail, ensure};
use futures_util::future::try_join_all;
use secrecy::{ExposeSecret, SecretString};
use sterna_chains::{
    ChainGateway, GatewayError, Network, NetworkFamily,
    bitcoin_core::{BitcoinCoreGateway, BitcoinCoreSettings},
    evm::{EvmGateway, EvmWallet},
    store::ChainStore,
};

pub use self::config::NodeConfig;
use self::store::SqliteChainStore;
use crate::database::Database;

const GROUP_AND_OTHER_PERMISSIONS: u32 = 0o077;

/// Fails on a wrong setting, a wrong key or a node on the wrong chain. A node that is only down
/// or behind does not keep the other networks from starting.
pub async fn connect_gateways(
    config: &NodeConfig,
    database: Arc<Database>,
) -> anyhow::Result<BTreeMap<Network, Arc<dyn ChainGateway>>> {
    let store: Arc<dyn ChainStore> = Arc::new(SqliteChainStore(database));
    let urls = config.parse_urls()?;
    let evm_wallet = match &config.evm_mnemonic_file {
        Some(path) => Some(Arc::new(EvmWallet::open(read_mnemonic(path)?.expose_secret(), store.clone()).await?)),
        None => None,
    };

    let mut gateways = BTreeMap::<Network, Arc<dyn ChainGateway>>::new();
    for (network, url) in urls {
        if network.family() == NetworkFamily::Evm {
            let wallet =
                evm_wallet.clone().with_context(|| format!("network {network} needs STERNA_EVM_MNEMONIC_FILE"))?;
            gateways.insert(network, Arc::new(EvmGateway::new(network, url, wallet, store.clone())?));
        } else {
            let credentials_path = get_credentials_path(config, network)?;
            let settings =
                BitcoinCoreSettings { network, chain_kind: config.bitcoin_core_chain, url, credentials_path };
            gateways.insert(network, Arc::new(BitcoinCoreGateway::new(settings, store.clone())?));
        }
    }
    try_join_all(gateways.iter().map(|(network, gateway)| check_chain(*network, gateway.as_ref()))).await?;
    Ok(gateways)
}

async fn check_chain(network: Network, gateway: &dyn ChainGateway) -> anyhow::Result<()> {
    match gateway.check_health().await {
        Ok(()) => tracing::info!(%network, "node is ready"),
        Err(error @ GatewayError::WrongChain(_)) => bail!("{network} {error}"),
        Err(error) => tracing::warn!(%network, %error, "network starts paused"),
    }
    Ok(())
}

fn get_credentials_path(config: &NodeConfig, network: Network) -> anyhow::Result<PathBuf> {
    let (path, variable) = match network {
        Network::Bitcoin => (&config.bitcoin_credentials_file, "STERNA_BITCOIN_CREDENTIALS_FILE"),
        Network::Litecoin => (&config.litecoin_credentials_file, "STERNA_LITECOIN_CREDENTIALS_FILE"),
        _ => bail!("network {network} in STERNA_NODE_URLS has no adapter"),
    };
    path.clone().with_context(|| format!("network {network} needs {variable}"))
}

/// The path is left out of errors: an operator may have put the mnemonic itself in the variable.
fn read_mnemonic(path: &Path) -> anyhow::Result<SecretString> {
    let mnemonic = std::fs::read_to_string(path).context("cannot read STERNA_EVM_MNEMONIC_FILE")?.into();
    let mode = std::fs::metadata(path)?.permissions().mode() & 0o777;
    ensure!(
        mode & GROUP_AND_OTHER_PERMISSIONS == 0,
        "STERNA_EVM_MNEMONIC_FILE has mode {mode:o}; only its owner may have access"
    );
    Ok(mnemonic)
}
