//! The gateway for Bitcoin and Litecoin, through a Bitcoin Core wallet that holds the keys.

mod deposits;
mod rpc;
mod withdrawals;

use std::{path::PathBuf, sync::Arc, time::Duration};

use anyhow::Context;
use async_trait::async_trait;
use rust_decimal::Decimal;
use serde::Deserialize;
use serde_json::json;
use tokio::sync::Mutex;
use url::Url;

use self::{
    deposits::HOT_WALLET_KEY,
    rpc::{WalletRpc, deserialize_amount},
};
use crate::{
    ChainGateway, ChainKind, GatewayError, Network,
    gateway::{
        AssetHolding, ChainAsset, DepositAddress, DepositScan, Holdings, SignedWithdrawal, WithdrawalRequest,
        WithdrawalStatus,
    },
    node::check_tip_age,
    store::{ChainStore, ScopedStore},
};

/// Above the longest ordinary interval between two Bitcoin blocks.
const MAX_TIP_AGE: Duration = Duration::from_secs(3 * 60 * 60);
/// A header arrives shortly before its block.
const MAX_MISSING_BLOCKS: u64 = 1;

pub struct BitcoinCoreSettings {
    pub network: Network,
    pub chain_kind: ChainKind,
    /// The wallet's endpoint, such as `http://127.0.0.1:8332/wallet/sterna`.
    pub url: Url,
    /// A file that holds `user:password`, such as the node's `.cookie`.
    pub credentials_path: PathBuf,
}

pub struct BitcoinCoreGateway {
    network: Network,
    chain_kind: ChainKind,
    genesis_hash: &'static str,
    rpc: WalletRpc,
    store: ScopedStore,
    /// Serialises address creation and coin selection.
    lock: Mutex<()>,
}

#[derive(Deserialize)]
struct BlockchainInfo {
    blocks: u64,
    headers: u64,
    #[serde(rename = "bestblockhash")]
    tip_hash: String,
    #[serde(rename = "initialblockdownload")]
    is_in_initial_download: bool,
}

#[derive(Deserialize)]
struct BlockHeader {
    /// -1 outside the main chain.
    confirmations: i64,
    time: u64,
}

#[derive(Deserialize)]
struct AddressInfo {
    #[serde(rename = "ismine")]
    is_mine: bool,
}

#[derive(Deserialize)]
struct Balances {
    mine: OwnBalances,
}

#[derive(Deserialize)]
struct OwnBalances {
    /// Mined payments and the wallet's own change.
    #[serde(deserialize_with = "deserialize_amount")]
    trusted: Decimal,
}

impl BitcoinCoreGateway {
    pub fn new(settings: BitcoinCoreSettings, store: Arc<dyn ChainStore>) -> anyhow::Result<Self> {
        let BitcoinCoreSettings { network, chain_kind, url, credentials_path } = settings;
        Ok(Self {
            network,
            chain_kind,
            genesis_hash: get_genesis_hash(network, chain_kind)
                .with_context(|| format!("network {network} has no Bitcoin Core adapter"))?,
            rpc: WalletRpc::new(url, credentials_path)?,
            store: ScopedStore::new(store, network.id()),
            lock: Mutex::default(),
        })
    }

    async fn check_node(&self) -> Result<(), GatewayError> {
        // Bitcoin and Litecoin both call their chain "main", so only the genesis block tells them apart.
        let genesis_hash: String = self.rpc.call("getblockhash", json!([0])).await?;
        if genesis_hash != self.genesis_hash {
            return Err(GatewayError::WrongChain(format!(
                "genesis block is {genesis_hash}, expected {}",
                self.genesis_hash
            )));
        }
        let info: BlockchainInfo = self.rpc.call("getblockchaininfo", json!([])).await?;
        if info.is_in_initial_download || info.headers > info.blocks + MAX_MISSING_BLOCKS {
            return Err(GatewayError::Behind("synchronisation is in progress".to_owned()));
        }
        let tip: BlockHeader = self.rpc.call("getblockheader", json!([info.tip_hash])).await?;
        check_tip_age(tip.time, MAX_TIP_AGE)?;
        self.check_wallet().await
    }

    /// Another wallet would see no deposit to the addresses that users already have.
    async fn check_wallet(&self) -> Result<(), GatewayError> {
        let Some(address) = self.store.get::<String>(HOT_WALLET_KEY).await? else {
            return self.get_balance().await.map(drop);
        };
        if !self.is_own_address(&address).await? {
            return Err(GatewayError::Unavailable(format!("loaded wallet does not own address {address}")));
        }
        Ok(())
    }

    async fn is_own_address(&self, address: &str) -> Result<bool, GatewayError> {
        let info: Option<AddressInfo> = self.rpc.find("getaddressinfo", json!([address])).await?;
        Ok(info.is_some_and(|info| info.is_mine))
    }

    async fn get_balance(&self) -> Result<Decimal, GatewayError> {
        Ok(self.rpc.call::<Balances>("getbalances", json!([])).await?.mine.trusted)
    }
}

#[async_trait]
impl ChainGateway for BitcoinCoreGateway {
    fn chain_kind(&self) -> ChainKind {
        self.chain_kind
    }

    async fn check_health(&self) -> Result<(), GatewayError> {
        self.check_node().await
    }

    async fn get_deposit_address(&self, index: u32) -> Result<DepositAddress, GatewayError> {
        let _lock = self.lock.lock().await;
        Ok(DepositAddress { address: self.load_or_create_deposit_address(index).await?, memo: None })
    }

    async fn scan_deposits(&self, _assets: &[ChainAsset], cursor: Option<&str>) -> Result<DepositScan, GatewayError> {
        self.scan_wallet(cursor).await
    }

    async fn sign_withdrawal(&self, request: &WithdrawalRequest) -> Result<SignedWithdrawal, GatewayError> {
        let _lock = self.lock.lock().await;
        Ok(SignedWithdrawal { tx_hash: self.sign_or_find_withdrawal(request).await? })
    }

    async fn discard_unsent_withdrawal(&self, withdrawal_id: &str) -> Result<bool, GatewayError> {
        let _lock = self.lock.lock().await;
        self.delete_withdrawal_if_unsent(withdrawal_id).await
    }

    async fn broadcast_withdrawal(&self, withdrawal_id: &str) -> Result<(), GatewayError> {
        // A broadcast between listing and locking outputs would make the locking fail.
        let _lock = self.lock.lock().await;
        self.send_withdrawal(withdrawal_id).await
    }

    async fn get_withdrawal_status(&self, withdrawal_id: &str) -> Result<WithdrawalStatus, GatewayError> {
        self.read_withdrawal_status(withdrawal_id).await
    }

    /// Deposits arrive in the wallet that pays withdrawals, so there is nothing to move.
    async fn sweep_deposits(&self, _assets: &[ChainAsset]) -> Result<(), GatewayError> {
        Ok(())
    }

    async fn get_holdings(&self, _assets: &[ChainAsset]) -> Result<Holdings, GatewayError> {
        let _lock = self.lock.lock().await;
        Ok(Holdings {
            hot_wallet_address: self.load_or_create_hot_address().await?,
            assets: vec![AssetHolding {
                symbol: self.network.native_symbol().to_owned(),
                amount: self.get_balance().await?,
            }],
        })
    }
}

fn get_genesis_hash(network: Network, chain_kind: ChainKind) -> Option<&'static str> {
    match (network, chain_kind) {
        (Network::Bitcoin, ChainKind::Mainnet) => {
            Some("000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f")
        }
        (Network::Bitcoin, ChainKind::Regtest) => {
            Some("0f9188f13cb7b2c71f2a335e3a4fc328bf5beb436012afca590b1a11466e2206")
        }
        (Network::Litecoin, ChainKind::Mainnet) => {
            Some("12a765e31ffd4059bada1e25190f6e98c99d9714d334efa41a195a7e7e04bfe2")
        }
        (Network::Litecoin, ChainKind::Regtest) => {
            Some("530827f38f93b43ed12af0b3ad25a288dc02ed74d6d7857862df51fc56c416f9")
        }
        _ => None,
    }
}

#[cfg(test)]
mod tests {
    use bitcoin::constants::genesis_block;

    use super::*;

    #[test]
    fn bitcoin_genesis_hashes_match_the_bitcoin_crate() {
        for (chain_kind, chain) in
            [(ChainKind::Mainnet, bitcoin::Network::Bitcoin), (ChainKind::Regtest, bitcoin::Network::Regtest)]
        {
            let expected_hash = genesis_block(chain).block_hash().to_string();
            assert_eq!(get_genesis_hash(Network::Bitcoin, chain_kind), Some(expected_hash.as_str()));
        }
    }
}
