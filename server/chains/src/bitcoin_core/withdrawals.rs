//! Withdrawals as raw transactions.
//!
//! `sendtoaddress` signs and broadcasts in one call, so a lost answer could lead to a second
//! payment. Here a withdrawal gets one transaction, which is stored before the node may relay it.

use std::collections::HashSet;

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize, de::IgnoredAny};
use serde_json::json;

use super::{
    BitcoinCoreGateway,
    deposits::Category,
    rpc::{
        INVALID_ADDRESS_OR_KEY, RpcError, TYPE_ERROR, VERIFY_ALREADY_IN_CHAIN, WALLET_ERROR, WALLET_INSUFFICIENT_FUNDS,
    },
};
use crate::{
    GatewayError,
    gateway::{WithdrawalRequest, WithdrawalStatus},
    node::{build_own_address_error, build_unsigned_withdrawal_error, format_withdrawal_key},
    store::Change,
};

const RESERVED_INPUTS_PREFIX: &str = "reserved-inputs/";

#[derive(Clone, PartialEq, Eq, Hash, Serialize, Deserialize)]
struct Outpoint {
    txid: String,
    vout: u32,
}

#[derive(Serialize, Deserialize)]
struct StoredWithdrawal {
    txid: String,
    hex: String,
    inputs: Vec<Outpoint>,
    address: String,
    amount: Decimal,
    /// The tip before signing. A conflicting transaction can only be in a later block.
    block_hash: String,
    /// Set before the node is first asked to relay the transaction.
    is_sent: bool,
}

#[derive(Deserialize)]
struct UnspentOutput {
    txid: String,
    /// Absent for Litecoin's MWEB outputs.
    vout: Option<u32>,
    confirmations: u32,
    /// Absent for change.
    label: Option<String>,
}

#[derive(Deserialize)]
struct RawTransaction {
    hex: String,
}

#[derive(Deserialize)]
struct DecodedTransaction {
    txid: String,
    vin: Vec<Outpoint>,
}

#[derive(Deserialize)]
struct WalletTransaction {
    confirmations: i64,
    decoded: DecodedTransaction,
}

#[derive(Deserialize)]
struct MempoolVerdict {
    #[serde(rename = "reject-reason")]
    reject_reason: Option<String>,
}

/// The mined transaction that spent a withdrawal's inputs.
struct Spend {
    txid: String,
    confirmations: u32,
    pays_recipient: bool,
}

impl BitcoinCoreGateway {
    /// The caller holds the gateway's lock.
    pub(super) async fn sign_or_find_withdrawal(&self, request: &WithdrawalRequest) -> Result<String, GatewayError> {
        if let Some(stored) = self.find_withdrawal(&request.id).await? {
            return Ok(stored.txid);
        }

        if self.is_own_address(&request.address).await? && !self.is_deposit_address(&request.address).await? {
            return Err(build_own_address_error(&request.address));
        }
        let block_hash = self.rpc.call("getbestblockhash", json!([])).await?;
        self.lock_unusable_outputs().await?;
        let hex = self.build_signed_transaction(request).await?;
        let decoded: DecodedTransaction = self.rpc.call("decoderawtransaction", json!([hex])).await?;
        let withdrawal = StoredWithdrawal {
            txid: decoded.txid,
            hex,
            inputs: decoded.vin,
            address: request.address.clone(),
            amount: request.amount,
            block_hash,
            is_sent: false,
        };
        let reservation = Change::put(format_reservation_key(&request.id), &withdrawal.inputs);
        self.store.write(vec![Change::put(format_withdrawal_key(&request.id), &withdrawal), reservation]).await?;
        Ok(withdrawal.txid)
    }

    /// Also frees the transaction's inputs for other withdrawals.
    pub(super) async fn delete_withdrawal_if_unsent(&self, withdrawal_id: &str) -> Result<bool, GatewayError> {
        let Some(withdrawal) = self.find_withdrawal(withdrawal_id).await? else { return Ok(true) };
        if !withdrawal.is_sent {
            let keys = [format_withdrawal_key(withdrawal_id), format_reservation_key(withdrawal_id)];
            self.store.write(keys.map(Change::delete).into()).await?;
        }
        Ok(!withdrawal.is_sent)
    }

    pub(super) async fn send_withdrawal(&self, withdrawal_id: &str) -> Result<(), GatewayError> {
        let mut withdrawal = self.load_withdrawal(withdrawal_id).await?;
        if !withdrawal.is_sent {
            withdrawal.is_sent = true;
            self.store.write(vec![Change::put(format_withdrawal_key(withdrawal_id), &withdrawal)]).await?;
        }
        match self.rpc.call::<IgnoredAny>("sendrawtransaction", json!([withdrawal.hex])).await {
            Ok(_) => Ok(()),
            Err(error) if error.code == Some(VERIFY_ALREADY_IN_CHAIN) => Ok(()),
            // Once its outputs are spent too, a mined transaction is refused for missing inputs.
            Err(_) if self.find_spend(&withdrawal).await?.is_some() => Ok(()),
            Err(error) => Err(error.into()),
        }
    }

    pub(super) async fn read_withdrawal_status(&self, withdrawal_id: &str) -> Result<WithdrawalStatus, GatewayError> {
        let withdrawal = self.load_withdrawal(withdrawal_id).await?;
        let Some(Spend { txid: tx_hash, confirmations, pays_recipient }) = self.find_spend(&withdrawal).await? else {
            return Ok(WithdrawalStatus::Pending { tx_hash: withdrawal.txid });
        };
        if confirmations < self.network.required_confirmations() {
            return Ok(WithdrawalStatus::Confirming { tx_hash, confirmations });
        }

        self.store.write(vec![Change::delete(format_reservation_key(withdrawal_id))]).await?;
        Ok(if pays_recipient {
            WithdrawalStatus::Confirmed { tx_hash }
        } else {
            WithdrawalStatus::Failed { tx_hash, reason: "another transaction spent its inputs".to_owned() }
        })
    }

    /// Keeps coin selection from the inputs of other withdrawals, and from payments that a
    /// reorganisation could still undo. Locks do not outlive the node, so they are set each time.
    async fn lock_unusable_outputs(&self) -> Result<(), GatewayError> {
        let reservations: Vec<Vec<Outpoint>> = self.store.list(RESERVED_INPUTS_PREFIX).await?;
        let reserved: HashSet<Outpoint> = reservations.into_iter().flatten().collect();

        self.rpc.call::<bool>("lockunspent", json!([true])).await?;
        let outputs: Vec<UnspentOutput> = self.rpc.call("listunspent", json!([0])).await?;
        let unusable: Vec<Outpoint> = outputs
            .into_iter()
            .filter_map(|output| {
                let outpoint = Outpoint { txid: output.txid, vout: output.vout? };
                let is_reversible =
                    output.label.is_some() && output.confirmations < self.network.required_confirmations();
                (is_reversible || reserved.contains(&outpoint)).then_some(outpoint)
            })
            .collect();
        if !unusable.is_empty() {
            self.rpc.call::<bool>("lockunspent", json!([false, unusable])).await?;
        }
        Ok(())
    }

    async fn build_signed_transaction(&self, request: &WithdrawalRequest) -> Result<String, GatewayError> {
        let outputs = json!([{ request.address.as_str(): request.amount.normalize().to_string() }]);
        let unfunded: String =
            self.rpc.call("createrawtransaction", json!([[], outputs])).await.map_err(|error| match error.code {
                Some(INVALID_ADDRESS_OR_KEY | TYPE_ERROR) => GatewayError::Rejected(error.message),
                _ => error.into(),
            })?;
        let funded: RawTransaction = self
            .rpc
            .call("fundrawtransaction", json!([unfunded, { "replaceable": true }]))
            .await
            .map_err(|error| self.classify_funding_error(error))?;
        let signed: RawTransaction = self.rpc.call("signrawtransactionwithwallet", json!([funded.hex])).await?;

        // This also finds missing signatures. A transaction that cannot be relayed is never stored.
        let [verdict]: [MempoolVerdict; 1] = self.rpc.call("testmempoolaccept", json!([[signed.hex]])).await?;
        match verdict.reject_reason {
            Some(reason) => Err(GatewayError::Unavailable(format!("testmempoolaccept: {reason}"))),
            None => Ok(signed.hex),
        }
    }

    /// The wallet reports most funding failures under one code, so the message decides.
    fn classify_funding_error(&self, error: RpcError) -> GatewayError {
        if !matches!(error.code, Some(WALLET_ERROR | WALLET_INSUFFICIENT_FUNDS)) {
            return error.into();
        }
        let message = error.message.to_lowercase();
        if message.contains("insufficient funds") || message.contains("exceeds your balance") {
            GatewayError::InsufficientFunds { symbol: self.network.native_symbol().to_owned() }
        } else if message.contains("amount too small") {
            GatewayError::Rejected(error.message)
        } else {
            error.into()
        }
    }

    async fn find_spend(&self, withdrawal: &StoredWithdrawal) -> Result<Option<Spend>, GatewayError> {
        if let Some((confirmations, _)) = self.find_mined_transaction(&withdrawal.txid).await? {
            return Ok(Some(Spend { txid: withdrawal.txid.clone(), confirmations, pays_recipient: true }));
        }
        if self.is_in_mempool(&withdrawal.txid).await? {
            return Ok(None);
        }
        self.find_conflicting_spend(withdrawal).await
    }

    /// Finds the operator's own spend of the inputs, such as a `bumpfee`. The wallet's conflict
    /// marks are no proof: they miss a transaction that was never broadcast.
    async fn find_conflicting_spend(&self, withdrawal: &StoredWithdrawal) -> Result<Option<Spend>, GatewayError> {
        let mut entries = self.list_since_block(Some(&withdrawal.block_hash)).await?.transactions;
        entries.retain(|entry| entry.category == Category::Send && entry.confirmations > 0);
        for entry in &entries {
            let Some((confirmations, inputs)) = self.find_mined_transaction(&entry.txid).await? else {
                continue;
            };
            if inputs.iter().any(|input| withdrawal.inputs.contains(input)) {
                let pays_recipient = entries.iter().any(|output| {
                    output.txid == entry.txid
                        && output.address.as_ref() == Some(&withdrawal.address)
                        && -output.amount == withdrawal.amount
                });
                return Ok(Some(Spend { txid: entry.txid.clone(), confirmations, pays_recipient }));
            }
        }
        Ok(None)
    }

    /// Returns the confirmations and inputs of a wallet transaction that is in the chain.
    async fn find_mined_transaction(&self, txid: &str) -> Result<Option<(u32, Vec<Outpoint>)>, GatewayError> {
        let params = json!({ "txid": txid, "verbose": true });
        let transaction: Option<WalletTransaction> = self.rpc.find("gettransaction", params).await?;
        Ok(transaction.and_then(|transaction| {
            let confirmations = u32::try_from(transaction.confirmations).ok().filter(|count| *count > 0)?;
            Some((confirmations, transaction.decoded.vin))
        }))
    }

    async fn find_withdrawal(&self, withdrawal_id: &str) -> Result<Option<StoredWithdrawal>, GatewayError> {
        self.store.get(&format_withdrawal_key(withdrawal_id)).await
    }

    async fn load_withdrawal(&self, withdrawal_id: &str) -> Result<StoredWithdrawal, GatewayError> {
        let withdrawal = self.find_withdrawal(withdrawal_id).await?;
        withdrawal.ok_or_else(|| build_unsigned_withdrawal_error(withdrawal_id))
    }
}

fn format_reservation_key(withdrawal_id: &str) -> String {
    format!("{RESERVED_INPUTS_PREFIX}{withdrawal_id}")
}
