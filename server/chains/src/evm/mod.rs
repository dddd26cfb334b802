//! The gateway for Ethereum and the networks that share its JSON-RPC interface.

mod accounts;
mod blocks;
mod fees;
mod outgoing;
mod rpc;
mod scanner;
mod sweeps;
mod units;
mod wallet;
mod withdrawals;

use std::{sync::Arc, time::Duration};

use anyhow::Context;
use async_trait::async_trait;
use tokio::sync::Mutex;
use url::Url;

pub use self::wallet::EvmWallet;
use self::{
    rpc::EvmRpc,
    scanner::{Position, Window},
};
use crate::{
    ChainGateway, ChainKind, GatewayError, Network,
    gateway::{
        ChainAsset, DepositAddress, DepositScan, Holdings, SignedWithdrawal, WithdrawalRequest, WithdrawalStatus,
    },
    node::check_tip_age,
    store::{ChainStore, ScopedStore},
};

const MAX_TIP_AGE: Duration = Duration::from_secs(10 * 60);

pub struct EvmGateway {
    network: Network,
    chain_id: u64,
    rpc: EvmRpc,
    wallet: Arc<EvmWallet>,
    store: ScopedStore,
    /// Its lock is the gateway's: it also serialises every use of nonces and open transactions.
    window: Mutex<Window>,
}

impl EvmGateway {
    pub fn new(network: Network, url: Url, wallet: Arc<EvmWallet>, store: Arc<dyn ChainStore>) -> anyhow::Result<Self> {
        Ok(Self {
            network,
            chain_id: network.evm_chain_id().with_context(|| format!("network {network} is not an EVM network"))?,
            rpc: EvmRpc::new(url)?,
            wallet,
            store: ScopedStore::new(store, network.id()),
            window: Mutex::default(),
        })
    }

    /// Fixes where scans begin. It waits for the gateway's lock only the first time.
    async fn initialise_position(&self) -> Result<Position, GatewayError> {
        if let Some(position) = self.find_position().await? {
            return Ok(position);
        }
        let _lock = self.window.lock().await;
        self.load_or_create_position().await
    }

    async fn check_node(&self) -> Result<(), GatewayError> {
        let chain_id = self.rpc.get_chain_id().await?;
        if chain_id != self.chain_id {
            return Err(GatewayError::WrongChain(format!("chain id is {chain_id}, expected {}", self.chain_id)));
        }
        if self.rpc.is_syncing().await? {
            return Err(GatewayError::Behind("synchronisation is in progress".to_owned()));
        }
        check_tip_age(self.rpc.get_tip().await?.timestamp, MAX_TIP_AGE)
    }
}

#[async_trait]
impl ChainGateway for EvmGateway {
    /// EVM addresses look the same on every chain.
    fn chain_kind(&self) -> ChainKind {
        ChainKind::Mainnet
    }

    async fn check_health(&self) -> Result<(), GatewayError> {
        self.check_node().await?;
        self.check_position(self.initialise_position().await?).await
    }

    async fn get_deposit_address(&self, index: u32) -> Result<DepositAddress, GatewayError> {
        self.initialise_position().await?;
        let address = self.wallet.issue_address(index).await?;
        Ok(DepositAddress { address: address.to_string(), memo: None })
    }

    async fn scan_deposits(&self, assets: &[ChainAsset], cursor: Option<&str>) -> Result<DepositScan, GatewayError> {
        let mut window = self.window.lock().await;
        self.scan_blocks(&mut window, assets, cursor).await
    }

    async fn sign_withdrawal(&self, request: &WithdrawalRequest) -> Result<SignedWithdrawal, GatewayError> {
        let _lock = self.window.lock().await;
        let tx_hash = self.sign_or_find_withdrawal(request).await?;
        Ok(SignedWithdrawal { tx_hash: tx_hash.to_string() })
    }

    async fn discard_unsent_withdrawal(&self, withdrawal_id: &str) -> Result<bool, GatewayError> {
        let _lock = self.window.lock().await;
        self.delete_withdrawal_if_unsent(withdrawal_id).await
    }

    async fn broadcast_withdrawal(&self, withdrawal_id: &str) -> Result<(), GatewayError> {
        let _lock = self.window.lock().await;
        self.send_withdrawal(withdrawal_id).await
    }

    async fn get_withdrawal_status(&self, withdrawal_id: &str) -> Result<WithdrawalStatus, GatewayError> {
        let window = self.window.lock().await;
        self.read_withdrawal_status(&window, withdrawal_id).await
    }

    async fn sweep_deposits(&self, assets: &[ChainAsset]) -> Result<(), GatewayError> {
        let _lock = self.window.lock().await;
        let tip = self.rpc.get_tip().await?;
        let resend_result = self.resend_unmined_transactions(&tip).await;
        resend_result.and(self.start_sweeps(assets, &tip).await)
    }

    async fn get_holdings(&self, assets: &[ChainAsset]) -> Result<Holdings, GatewayError> {
        let _lock = self.window.lock().await;
        Ok(Holdings {
            hot_wallet_address: self.wallet.get_hot_address().to_string(),
            assets: self.sum_holdings(assets).await?,
        })
    }
}
