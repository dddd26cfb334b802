//! Deposit addresses, and the outputs that pay them.

use rust_decimal::Decimal;
use serde::{Deserialize, de::IgnoredAny};
use serde_json::json;

use super::{BitcoinCoreGateway, BlockHeader, rpc::deserialize_amount};
use crate::{
    GatewayError,
    gateway::{DepositScan, ObservedDeposit},
    node::build_deep_reorganisation_error,
    store::Change,
};

pub const HOT_WALLET_KEY: &str = "hot-wallet";

#[derive(Deserialize)]
pub struct WalletHistory {
    pub transactions: Vec<WalletEntry>,
    #[serde(rename = "lastblock")]
    last_block_hash: String,
}

/// One output that the wallet received or sent.
#[derive(Deserialize)]
pub struct WalletEntry {
    pub txid: String,
    vout: Option<u32>,
    pub address: Option<String>,
    pub category: Category,
    /// Negative for `Category::Send`.
    #[serde(deserialize_with = "deserialize_amount")]
    pub amount: Decimal,
    /// Negative while a conflicting transaction is in the chain.
    pub confirmations: i64,
}

#[derive(Deserialize, PartialEq, Eq)]
#[serde(rename_all = "lowercase")]
pub enum Category {
    Send,
    Receive,
    /// A mining reward that can be spent.
    Generate,
    /// A mining reward with 100 confirmations or fewer.
    Immature,
    #[serde(other)]
    Other,
}

impl BitcoinCoreGateway {
    pub(super) async fn load_or_create_hot_address(&self) -> Result<String, GatewayError> {
        if let Some(address) = self.store.get(HOT_WALLET_KEY).await? {
            return Ok(address);
        }
        let address = self.create_address("sterna-funding").await?;
        self.store.write(vec![Change::put(HOT_WALLET_KEY, &address)]).await?;
        Ok(address)
    }

    pub(super) async fn load_or_create_deposit_address(&self, index: u32) -> Result<String, GatewayError> {
        let address_key = format!("address/{index}");
        if let Some(address) = self.store.get(&address_key).await? {
            return Ok(address);
        }
        // Ties the database to this wallet before any user can pay it.
        self.load_or_create_hot_address().await?;
        let address = self.create_address(&format!("sterna-deposit-{index}")).await?;
        let changes = vec![Change::put(address_key, &address), Change::put(format_index_key(&address), &index)];
        self.store.write(changes).await?;
        Ok(address)
    }

    /// Lists the wallet's entries after `block_hash`, those outside the chain included.
    pub(super) async fn list_since_block(&self, block_hash: Option<&str>) -> Result<WalletHistory, GatewayError> {
        let params = json!({
            "blockhash": block_hash.unwrap_or_default(),
            "target_confirmations": self.network.required_confirmations(),
            "include_watchonly": false,
            "include_removed": false,
        });
        Ok(self.rpc.call("listsinceblock", params).await?)
    }

    pub(super) async fn is_in_mempool(&self, txid: &str) -> Result<bool, GatewayError> {
        Ok(self.rpc.find::<IgnoredAny>("getmempoolentry", json!([txid])).await?.is_some())
    }

    /// The cursor is the hash of the newest block that had the required confirmations.
    pub(super) async fn scan_wallet(&self, cursor: Option<&str>) -> Result<DepositScan, GatewayError> {
        let cursor = cursor.filter(|block_hash| !block_hash.is_empty());
        if let Some(block_hash) = cursor {
            let header: BlockHeader = self.rpc.call("getblockheader", json!([block_hash])).await?;
            if header.confirmations < 0 {
                return Err(build_deep_reorganisation_error(block_hash));
            }
        }

        let history = self.list_since_block(cursor).await?;
        let mut next_cursor = history.last_block_hash;
        let mut deposits = Vec::new();
        for entry in history.transactions {
            let is_immature = entry.category == Category::Immature;
            let Some(mut deposit) = self.describe_deposit(entry).await? else { continue };
            if is_immature {
                // A mining reward is credited once it can be spent, so the cursor waits for it.
                deposit.confirmations = deposit.confirmations.min(self.network.required_confirmations() - 1);
                next_cursor = cursor.unwrap_or_default().to_owned();
            }
            deposits.push(deposit);
        }
        Ok(DepositScan { deposits, cursor: next_cursor, has_reached_tip: true })
    }

    async fn describe_deposit(&self, entry: WalletEntry) -> Result<Option<ObservedDeposit>, GatewayError> {
        let is_incoming = matches!(entry.category, Category::Receive | Category::Generate | Category::Immature);
        let (Some(address), Some(output_index), Ok(confirmations)) =
            (entry.address, entry.vout, u32::try_from(entry.confirmations))
        else {
            return Ok(None);
        };
        if !is_incoming || entry.amount.is_zero() || !self.is_deposit_address(&address).await? {
            return Ok(None);
        }
        // The wallet keeps listing a transaction that was replaced or evicted.
        if confirmations == 0 && !self.is_in_mempool(&entry.txid).await? {
            return Ok(None);
        }
        Ok(Some(ObservedDeposit {
            tx_hash: entry.txid,
            output_index,
            address,
            memo: None,
            symbol: self.network.native_symbol().to_owned(),
            amount: entry.amount,
            confirmations,
        }))
    }

    async fn create_address(&self, label: &str) -> Result<String, GatewayError> {
        self.check_node().await?;
        let address: String = self.rpc.call("getnewaddress", json!([label, "bech32"])).await?;
        // A wallet that was restored from a backup can repeat addresses.
        let is_hot_address = self.store.get::<String>(HOT_WALLET_KEY).await?.as_ref() == Some(&address);
        if is_hot_address || self.is_deposit_address(&address).await? {
            return Err(GatewayError::Unavailable(format!("wallet returned address {address} a second time")));
        }
        Ok(address)
    }

    pub(super) async fn is_deposit_address(&self, address: &str) -> Result<bool, GatewayError> {
        Ok(self.store.get::<u32>(&format_index_key(address)).await?.is_some())
    }
}

fn format_index_key(address: &str) -> String {
    format!("index/{address}")
}
