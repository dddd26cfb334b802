//! Withdrawals from the hot wallet.
//!
//! A withdrawal takes its nonce at its first broadcast, not when it is signed. So an unsent one can be
//! discarded without leaving a gap that would block later transactions.

use alloy::primitives::{Address, B256};
use serde::{Deserialize, Serialize};

use super::{
    EvmGateway,
    blocks::SentTransaction,
    outgoing::{Call, OutgoingTransaction, Purpose},
    scanner::{Window, count_confirmations},
    units::{parse_contract, to_base_units},
};
use crate::{
    GatewayError,
    gateway::{WithdrawalRequest, WithdrawalStatus},
    node::{build_own_address_error, build_unsigned_withdrawal_error, format_withdrawal_key},
    store::Change,
};

#[derive(Serialize, Deserialize)]
enum WithdrawalRecord {
    Unsent(Box<OutgoingTransaction>),
    Open { nonce: u64 },
    Settled { tx_hash: B256, failure: Option<String> },
}

impl EvmGateway {
    pub(super) async fn sign_or_find_withdrawal(&self, request: &WithdrawalRequest) -> Result<B256, GatewayError> {
        match self.find_withdrawal(&request.id).await? {
            Some(WithdrawalRecord::Unsent(transaction)) => Ok(transaction.get_hash()),
            Some(WithdrawalRecord::Open { nonce }) => {
                Ok(self.load_hot_transaction(&request.id, nonce).await?.get_hash())
            }
            Some(WithdrawalRecord::Settled { tx_hash, .. }) => Ok(tx_hash),
            None => self.sign_new_withdrawal(request).await,
        }
    }

    pub(super) async fn delete_withdrawal_if_unsent(&self, withdrawal_id: &str) -> Result<bool, GatewayError> {
        match self.find_withdrawal(withdrawal_id).await? {
            None => Ok(true),
            Some(WithdrawalRecord::Unsent(_)) => {
                self.store.write(vec![Change::delete(format_withdrawal_key(withdrawal_id))]).await?;
                Ok(true)
            }
            Some(WithdrawalRecord::Open { .. } | WithdrawalRecord::Settled { .. }) => Ok(false),
        }
    }

    pub(super) async fn send_withdrawal(&self, withdrawal_id: &str) -> Result<(), GatewayError> {
        match self.load_withdrawal(withdrawal_id).await? {
            WithdrawalRecord::Unsent(transaction) => {
                self.open_withdrawal(withdrawal_id, &transaction).await?;
                self.broadcast_transaction(&transaction).await
            }
            WithdrawalRecord::Open { nonce } => {
                self.broadcast_transaction(&self.load_hot_transaction(withdrawal_id, nonce).await?).await
            }
            WithdrawalRecord::Settled { .. } => Ok(()),
        }
    }

    pub(super) async fn read_withdrawal_status(
        &self,
        window: &Window,
        withdrawal_id: &str,
    ) -> Result<WithdrawalStatus, GatewayError> {
        let open = match self.load_withdrawal(withdrawal_id).await? {
            WithdrawalRecord::Unsent(transaction) => {
                return Ok(WithdrawalStatus::Pending { tx_hash: transaction.get_hash().to_string() });
            }
            WithdrawalRecord::Open { nonce } => self.load_hot_transaction(withdrawal_id, nonce).await?,
            WithdrawalRecord::Settled { tx_hash, failure } => {
                let tx_hash = tx_hash.to_string();
                return Ok(match failure {
                    Some(reason) => WithdrawalStatus::Failed { tx_hash, reason },
                    None => WithdrawalStatus::Confirmed { tx_hash },
                });
            }
        };

        let tip_number = window.blocks.last().map_or(0, |block| block.number);
        let confirming = window.blocks.iter().find_map(|block| {
            let mined = block
                .sent_transactions
                .iter()
                .find(|mined| mined.sender == open.sender && mined.nonce == open.nonce)?;
            Some(WithdrawalStatus::Confirming {
                tx_hash: mined.hash.to_string(),
                confirmations: count_confirmations(block.number, tip_number),
            })
        });
        Ok(confirming.unwrap_or_else(|| WithdrawalStatus::Pending { tx_hash: open.get_hash().to_string() }))
    }

    async fn sign_new_withdrawal(&self, request: &WithdrawalRequest) -> Result<B256, GatewayError> {
        let asset = &request.asset;
        let token = parse_contract(asset)?;
        let recipient: Address = request
            .address
            .parse()
            .map_err(|_| GatewayError::Rejected(format!("address {:?} is invalid", request.address)))?;
        let hot_address = self.wallet.get_hot_address();
        if recipient == hot_address {
            return Err(build_own_address_error(&request.address));
        }
        let amount = to_base_units(request.amount, asset.decimals).ok_or_else(|| {
            GatewayError::Rejected(format!("amount {} does not fit {} decimals", request.amount, asset.decimals))
        })?;
        // Outcomes come from scanned blocks, so the scan must start before this transaction.
        self.load_or_create_position().await?;

        let tip = self.rpc.get_tip().await?;
        let call = Call::build_transfer(token, recipient, amount);
        // First, because the estimate would report a lack of tokens as a rejection.
        self.check_hot_balance(token, &asset.symbol, amount, &tip).await?;
        let fees = match self.estimate_fees(hot_address, &call, &tip).await {
            Ok(fees) => fees,
            Err(error) => {
                // An earlier withdrawal may have been mined since the check.
                self.check_hot_balance(token, &asset.symbol, amount, &self.rpc.get_tip().await?).await?;
                return Err(error);
            }
        };
        self.check_hot_native_balance(call.value + fees.get_max_cost(), &tip).await?;

        let purpose = Purpose::Withdrawal { id: request.id.clone() };
        let transaction = self.sign_next_transaction(purpose, hot_address, call, fees, &tip).await?;
        let tx_hash = transaction.get_hash();
        let record = WithdrawalRecord::Unsent(Box::new(transaction));
        self.store.write(vec![Change::put(format_withdrawal_key(&request.id), &record)]).await?;
        Ok(tx_hash)
    }

    /// Takes the transaction's nonce, unless another transaction has taken it since the signing.
    async fn open_withdrawal(
        &self,
        withdrawal_id: &str,
        transaction: &OutgoingTransaction,
    ) -> Result<(), GatewayError> {
        let nonce = transaction.nonce;
        if nonce < self.load_next_nonce(transaction.sender).await? {
            return Err(GatewayError::Unavailable(format!("nonce {nonce} of withdrawal {withdrawal_id} is taken")));
        }
        let mut changes = transaction.build_insertion();
        changes.push(Change::put(format_withdrawal_key(withdrawal_id), &WithdrawalRecord::Open { nonce }));
        self.store.write(changes).await
    }

    async fn find_withdrawal(&self, withdrawal_id: &str) -> Result<Option<WithdrawalRecord>, GatewayError> {
        self.store.get(&format_withdrawal_key(withdrawal_id)).await
    }

    async fn load_withdrawal(&self, withdrawal_id: &str) -> Result<WithdrawalRecord, GatewayError> {
        let record = self.find_withdrawal(withdrawal_id).await?;
        record.ok_or_else(|| build_unsigned_withdrawal_error(withdrawal_id))
    }

    async fn load_hot_transaction(&self, withdrawal_id: &str, nonce: u64) -> Result<OutgoingTransaction, GatewayError> {
        let transaction = self.find_open_transaction(self.wallet.get_hot_address(), nonce).await?;
        transaction.ok_or_else(|| build_unsigned_withdrawal_error(withdrawal_id))
    }
}

/// Compares calls, not hashes: any replacement at the same nonce pays the recipient equally.
pub fn record_outcome(withdrawal_id: &str, signed_call: &Call, mined: &SentTransaction) -> Change {
    let has_moved_tokens = mined.sent_tokens.iter().any(|(token, _)| *token == signed_call.to);
    let failure = if mined.call != *signed_call {
        Some("another transaction used its nonce")
    } else if !mined.has_succeeded {
        Some("transaction reverted")
    } else if signed_call.is_token_transfer() && !has_moved_tokens {
        Some("token contract moved no tokens")
    } else {
        None
    };
    let record = WithdrawalRecord::Settled { tx_hash: mined.hash, failure: failure.map(str::to_owned) };
    Change::put(format_withdrawal_key(withdrawal_id), &record)
}
