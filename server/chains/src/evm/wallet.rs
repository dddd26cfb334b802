//! The keys and deposit addresses that all EVM networks share.

use std::{
    collections::{BTreeMap, HashMap},
    sync::Arc,
};

use alloy::{
    primitives::Address,
    signers::local::{MnemonicBuilder, MnemonicKey, PrivateKeySigner},
};
use anyhow::{anyhow, ensure};
use parking_lot::RwLock;

use crate::{
    GatewayError,
    store::{ChainStore, Change, ScopedStore},
};

const HOT_WALLET_PATH: &str = "m/44'/60'/0'/0/0";
/// A separate hardened account, so that no deposit key leads to the hot wallet's.
const DEPOSIT_PARENT_PATH: &str = "m/44'/60'/1'/0";
const MAX_INDEX: u32 = (1 << 31) - 1;

const HOT_WALLET_KEY: &str = "hot-wallet";
const ADDRESS_PREFIX: &str = "address/";

/// Holds private keys, and therefore implements neither `Debug` nor `Serialize`.
pub struct EvmWallet {
    hot_signer: PrivateKeySigner,
    deposit_parent: MnemonicKey,
    issued: RwLock<IssuedAddresses>,
    store: ScopedStore,
}

#[derive(Default)]
struct IssuedAddresses {
    by_index: BTreeMap<u32, Address>,
    by_address: HashMap<Address, u32>,
}

impl IssuedAddresses {
    fn insert(&mut self, index: u32, address: Address) {
        self.by_index.insert(index, address);
        self.by_address.insert(address, index);
    }
}

impl EvmWallet {
    /// Fails if `store` was first used with another `mnemonic`, whose addresses users may still pay.
    pub async fn open(mnemonic: &str, store: Arc<dyn ChainStore>) -> anyhow::Result<Self> {
        let hot_signer = derive_key(mnemonic, HOT_WALLET_PATH)?.signer();
        let deposit_parent = derive_key(mnemonic, DEPOSIT_PARENT_PATH)?;
        let store = ScopedStore::new(store, "evm");

        let hot_address = hot_signer.address();
        match store.get::<Address>(HOT_WALLET_KEY).await? {
            Some(stored_address) => ensure!(
                stored_address == hot_address,
                "mnemonic derives hot wallet {hot_address}, but the database belongs to {stored_address}"
            ),
            None => store.write(vec![Change::put(HOT_WALLET_KEY, &hot_address)]).await?,
        }

        let mut issued = IssuedAddresses::default();
        for (index, address) in store.list(ADDRESS_PREFIX).await? {
            issued.insert(index, address);
        }
        Ok(Self { hot_signer, deposit_parent, issued: RwLock::new(issued), store })
    }

    pub fn get_hot_address(&self) -> Address {
        self.hot_signer.address()
    }

    pub(super) async fn issue_address(&self, index: u32) -> Result<Address, GatewayError> {
        let address = self.derive_deposit_signer(index)?.address();
        if !self.is_deposit_address(address) {
            let change = Change::put(format!("{ADDRESS_PREFIX}{index}"), &(index, address));
            self.store.write(vec![change]).await?;
            self.issued.write().insert(index, address);
        }
        Ok(address)
    }

    pub(super) fn find_index(&self, address: Address) -> Option<u32> {
        self.issued.read().by_address.get(&address).copied()
    }

    pub(super) fn is_deposit_address(&self, address: Address) -> bool {
        self.find_index(address).is_some()
    }

    /// Returns up to `limit` addresses from `start_index` on, continuing from the lowest index.
    pub(super) fn list_addresses(&self, start_index: u32, limit: usize) -> Vec<(u32, Address)> {
        let addresses = &self.issued.read().by_index;
        let rotation = addresses.range(start_index..).chain(addresses.range(..start_index));
        rotation.take(limit).map(|(index, address)| (*index, *address)).collect()
    }

    pub(super) fn get_signer(&self, address: Address) -> Result<PrivateKeySigner, GatewayError> {
        if address == self.get_hot_address() {
            return Ok(self.hot_signer.clone());
        }
        let index = self
            .find_index(address)
            .ok_or_else(|| GatewayError::Unavailable(format!("wallet has no key for {address}")))?;
        self.derive_deposit_signer(index)
    }

    fn derive_deposit_signer(&self, index: u32) -> Result<PrivateKeySigner, GatewayError> {
        match self.deposit_parent.child(index) {
            Ok(key) if index <= MAX_INDEX => Ok(key.signer()),
            _ => Err(GatewayError::Unavailable(format!("no deposit key exists for index {index}"))),
        }
    }
}

/// Discards the library's error, which quotes the mnemonic's words.
fn derive_key(mnemonic: &str, path: &str) -> anyhow::Result<MnemonicKey> {
    let phrase = mnemonic.split_whitespace().collect::<Vec<_>>().join(" ");
    MnemonicBuilder::from_phrase(phrase)
        .derivation_path(path)
        .and_then(|builder| builder.build_key())
        .map_err(|_| anyhow!("mnemonic is not a valid English BIP-39 phrase"))
}

#[cfg(test)]
mod tests {
    use alloy::primitives::address;

    use super::*;

    #[test]
    fn hot_wallet_is_the_first_account_of_standard_wallets() {
        let mnemonic = "test test test test test test test test test test test junk\n";
        let key = derive_key(mnemonic, HOT_WALLET_PATH).unwrap();
        assert_eq!(key.signer().address(), address!("0xf39Fd6e51aad88F6F4ce6aB8827279cffFb92266"));
    }

    #[test]
    fn error_for_an_invalid_mnemonic_quotes_none_of_its_words() {
        let mnemonic = ["zebra"; 12].join(" ");
        let error = derive_key(&mnemonic, HOT_WALLET_PATH).err().unwrap();
        assert!(!format!("{error:?}").contains("zebra"));
    }
}
