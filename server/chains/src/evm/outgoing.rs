//! Signs, stores, broadcasts and replaces the wallet's own transactions.
//!
//! A nonce is taken in the same write that stores its signed transaction, so nonces have no gaps.
//! The transaction stays open, and is rebroadcast, until a final block has used that nonce.

use std::collections::HashMap;

use alloy::{
    consensus::{SignableTransaction, TxEip1559},
    eips::Encodable2718,
    network::TxSignerSync,
    primitives::{Address, B256, Bytes, U256, keccak256},
    sol_types::SolCall,
};
use serde::{Deserialize, Serialize};

use super::{
    EvmGateway,
    accounts::Account,
    blocks::SentTransaction,
    fees::FeeBudget,
    rpc::{Header, transferCall},
    withdrawals::record_outcome,
};
use crate::{GatewayError, store::Change};

/// Measured in block timestamps, so that a halted chain causes no replacements.
const REPLACEMENT_TIMEOUT_SECONDS: u64 = 180;

const OPEN_PREFIX: &str = "open/";

#[derive(Clone, PartialEq, Eq, Serialize, Deserialize)]
pub struct Call {
    pub to: Address,
    pub value: U256,
    pub input: Bytes,
}

impl Call {
    /// `token` is `None` for the native coin.
    pub fn build_transfer(token: Option<Address>, recipient: Address, amount: U256) -> Self {
        match token {
            Some(token) => Self {
                to: token,
                value: U256::ZERO,
                input: transferCall { to: recipient, value: amount }.abi_encode().into(),
            },
            None => Self { to: recipient, value: amount, input: Bytes::new() },
        }
    }

    pub fn is_token_transfer(&self) -> bool {
        !self.input.is_empty()
    }

    fn get_token_amount(&self, token: Address) -> U256 {
        match transferCall::abi_decode(&self.input) {
            Ok(transfer) if self.to == token => transfer.value,
            _ => U256::ZERO,
        }
    }
}

#[derive(Clone, PartialEq, Eq, Serialize, Deserialize)]
pub enum Purpose {
    Withdrawal { id: String },
    GasFunding,
    Sweep,
}

#[derive(Clone, Serialize, Deserialize)]
pub struct OutgoingTransaction {
    pub purpose: Purpose,
    pub sender: Address,
    pub nonce: u64,
    pub call: Call,
    fees: FeeBudget,
    signed_at: u64,
    raw: Bytes,
}

impl OutgoingTransaction {
    pub fn get_hash(&self) -> B256 {
        keccak256(&self.raw)
    }

    /// The writes that store this transaction and take its nonce.
    pub fn build_insertion(&self) -> Vec<Change> {
        vec![self.build_update(), Change::put(format_nonce_key(self.sender), &(self.nonce + 1))]
    }

    fn build_update(&self) -> Change {
        Change::put(format_open_key(self.sender, self.nonce), self)
    }

    fn get_max_spend(&self, token: Option<Address>) -> U256 {
        match token {
            Some(token) => self.call.get_token_amount(token),
            None => self.call.value + self.fees.get_max_cost(),
        }
    }
}

impl EvmGateway {
    pub(super) async fn find_open_transaction(
        &self,
        sender: Address,
        nonce: u64,
    ) -> Result<Option<OutgoingTransaction>, GatewayError> {
        self.store.get(&format_open_key(sender, nonce)).await
    }

    /// Ordered by sender, then nonce.
    pub(super) async fn list_open_transactions(&self) -> Result<Vec<OutgoingTransaction>, GatewayError> {
        self.store.list(OPEN_PREFIX).await
    }

    /// Fails unless the hot wallet can spend `amount` besides its transactions that are in no block.
    pub(super) async fn check_hot_balance(
        &self,
        token: Option<Address>,
        symbol: &str,
        amount: U256,
        tip: &Header,
    ) -> Result<(), GatewayError> {
        let hot_address = self.wallet.get_hot_address();
        let mined_count = self.rpc.get_transaction_count(hot_address, tip.hash).await?;
        let open: Vec<OutgoingTransaction> = self.store.list(&format!("{OPEN_PREFIX}{hot_address}/")).await?;
        let unmined = open.iter().filter(|transaction| transaction.nonce >= mined_count);
        let reserved: U256 = unmined.map(|transaction| transaction.get_max_spend(token)).sum();
        if self.rpc.get_balance(hot_address, token, tip.hash).await? < reserved.saturating_add(amount) {
            return Err(GatewayError::InsufficientFunds { symbol: symbol.to_owned() });
        }
        Ok(())
    }

    pub(super) async fn check_hot_native_balance(&self, amount: U256, tip: &Header) -> Result<(), GatewayError> {
        self.check_hot_balance(None, self.network.native_symbol(), amount, tip).await
    }

    pub(super) async fn load_next_nonce(&self, sender: Address) -> Result<u64, GatewayError> {
        Ok(self.store.get(&format_nonce_key(sender)).await?.unwrap_or(0))
    }

    /// Signs `call` with the sender's next nonce. The caller holds the gateway's lock, and writes
    /// `build_insertion` before the transaction leaves the process.
    pub(super) async fn sign_next_transaction(
        &self,
        purpose: Purpose,
        sender: Address,
        call: Call,
        fees: FeeBudget,
        tip: &Header,
    ) -> Result<OutgoingTransaction, GatewayError> {
        let stored_nonce = self.load_next_nonce(sender).await?;
        // The chain is ahead after the operator has used the key elsewhere, as for cold storage.
        let nonce = self.rpc.get_transaction_count(sender, tip.hash).await?.max(stored_nonce);
        let raw = self.sign_call(sender, nonce, &call, &fees)?;
        Ok(OutgoingTransaction { purpose, sender, nonce, call, fees, signed_at: tip.timestamp, raw })
    }

    pub(super) async fn broadcast_transaction(&self, transaction: &OutgoingTransaction) -> Result<(), GatewayError> {
        let Err(error) = self.rpc.send_raw_transaction(&transaction.raw).await else {
            return Ok(());
        };
        // Clients word "already known" and "nonce too low" differently, so ask for the facts.
        if self.rpc.has_transaction(transaction.get_hash()).await? {
            return Ok(());
        }
        let tip = self.rpc.get_tip().await?;
        let mined_count = self.rpc.get_transaction_count(transaction.sender, tip.hash).await?;
        if mined_count > transaction.nonce { Ok(()) } else { Err(error) }
    }

    /// Rebroadcasts every transaction that is in no block, at a higher price if it is stuck. One
    /// failure does not stop the others.
    pub(super) async fn resend_unmined_transactions(&self, tip: &Header) -> Result<(), GatewayError> {
        let mut mined_counts = HashMap::new();
        let mut result = Ok(());
        for transaction in self.list_open_transactions().await? {
            let sender = transaction.sender;
            let mined_count = match mined_counts.get(&sender) {
                Some(count) => *count,
                None => self.rpc.get_transaction_count(sender, tip.hash).await?,
            };
            mined_counts.insert(sender, mined_count);
            if transaction.nonce < mined_count {
                continue;
            }
            let transaction = match self.replace_if_stuck(&transaction, tip).await {
                Ok(replacement) => replacement.unwrap_or(transaction),
                Err(error) => {
                    result = result.and(Err(error));
                    transaction
                }
            };
            result = result.and(self.broadcast_transaction(&transaction).await);
        }
        result
    }

    /// Returns the writes that close the open transaction whose nonce `mined` has used for good.
    pub(super) async fn settle_transaction(&self, mined: &SentTransaction) -> Result<Vec<Change>, GatewayError> {
        let Some(open) = self.find_open_transaction(mined.sender, mined.nonce).await? else {
            return Ok(Vec::new());
        };
        let mut changes = vec![Change::delete(format_open_key(open.sender, open.nonce))];
        if let Purpose::Withdrawal { id } = &open.purpose {
            changes.push(record_outcome(id, &open.call, mined));
        }
        Ok(changes)
    }

    async fn replace_if_stuck(
        &self,
        stuck: &OutgoingTransaction,
        tip: &Header,
    ) -> Result<Option<OutgoingTransaction>, GatewayError> {
        if tip.timestamp < stuck.signed_at + REPLACEMENT_TIMEOUT_SECONDS {
            return Ok(None);
        }
        let priority_fee = self.rpc.get_priority_fee().await?;
        let Some(price) = stuck.fees.price.get_replacement(tip.base_fee_per_gas, priority_fee) else {
            return Ok(None);
        };
        let mut replacement = stuck.clone();
        replacement.fees.price = price;
        replacement.signed_at = tip.timestamp;

        let extra_cost = replacement.fees.get_max_cost() - stuck.fees.get_max_cost();
        if stuck.purpose == Purpose::Sweep {
            // A sweep pays from its own address, or else waits for prices to fall.
            replacement.call.value = stuck.call.value.saturating_sub(extra_cost);
            let account = Account::load(&self.store, stuck.sender).await?;
            if replacement.get_max_spend(None) > account.native_balance {
                return Ok(None);
            }
        } else {
            self.check_hot_native_balance(extra_cost, tip).await?;
        }

        replacement.raw = self.sign_call(stuck.sender, stuck.nonce, &replacement.call, &replacement.fees)?;
        self.store.write(vec![replacement.build_update()]).await?;
        tracing::info!(network = %self.network, stuck = %stuck.get_hash(), replacement = %replacement.get_hash(), "replaced a stuck transaction");
        Ok(Some(replacement))
    }

    fn sign_call(&self, sender: Address, nonce: u64, call: &Call, fees: &FeeBudget) -> Result<Bytes, GatewayError> {
        let mut transaction = TxEip1559 {
            chain_id: self.chain_id,
            nonce,
            gas_limit: fees.gas_limit,
            max_fee_per_gas: fees.price.max_fee,
            max_priority_fee_per_gas: fees.price.priority_fee,
            to: call.to.into(),
            value: call.value,
            input: call.input.clone(),
            access_list: Default::default(),
        };
        let signature = self
            .wallet
            .get_signer(sender)?
            .sign_transaction_sync(&mut transaction)
            .map_err(|error| GatewayError::Unavailable(format!("signing for {sender} failed: {error}")))?;
        Ok(transaction.into_signed(signature).encoded_2718().into())
    }
}

fn format_open_key(sender: Address, nonce: u64) -> String {
    format!("{OPEN_PREFIX}{sender}/{nonce:020}")
}

fn format_nonce_key(sender: Address) -> String {
    format!("next-nonce/{sender}")
}
