//! Reduces a block to what concerns the wallet.

use std::collections::HashMap;

use alloy::{
    primitives::{Address, B256, U256},
    rpc::types::Log,
    sol_types::SolEvent,
};
use serde::{Deserialize, Serialize};

use super::{
    EvmGateway,
    outgoing::{Call, Purpose},
    rpc::{Receipt, Transaction, Transfer},
};
use crate::GatewayError;

/// Higher types are rollups' system transactions, whose `value` has other meanings. Balance
/// reconciliation finds what they pay.
const MAX_STANDARD_TRANSACTION_TYPE: u8 = 4;

pub struct ScannedBlock {
    pub number: u64,
    pub hash: B256,
    pub parent_hash: B256,
    pub payments: Vec<Payment>,
    pub sent_transactions: Vec<SentTransaction>,
    /// Native balances of some deposit addresses, read while this block was the tip, because nodes
    /// prune older state.
    pub sampled_balances: Vec<SampledBalance>,
}

/// A payment to a deposit address.
#[derive(Clone, Serialize, Deserialize)]
pub struct Payment {
    pub block_number: u64,
    pub tx_hash: B256,
    /// 0 for a transaction's value; its token transfers to deposit addresses count from 1.
    pub output_index: u32,
    pub recipient: Address,
    pub token: Option<Address>,
    pub amount: U256,
    /// Sent by the hot wallet to pay for a sweep, and therefore not a deposit.
    pub is_gas_funding: bool,
}

/// A transaction of the hot wallet or of a deposit address.
pub struct SentTransaction {
    pub hash: B256,
    pub sender: Address,
    pub nonce: u64,
    pub call: Call,
    pub has_succeeded: bool,
    pub fee: U256,
    /// The contract and amount of each token transfer from `sender`.
    pub sent_tokens: Vec<(Address, U256)>,
}

pub struct SampledBalance {
    pub index: u32,
    pub address: Address,
    pub balance: U256,
}

impl EvmGateway {
    pub(super) async fn read_block(&self, number: u64, tokens: &[Address]) -> Result<ScannedBlock, GatewayError> {
        let block = self.rpc.get_block(number).await?;
        let logs = self.rpc.get_transfer_logs(block.hash, tokens).await?;
        let mut payments = self.find_token_payments(number, &logs);
        let mut sent_transactions = Vec::new();

        for transaction in &block.transactions {
            if transaction.type_id > MAX_STANDARD_TRANSACTION_TYPE {
                continue;
            }
            let is_own =
                transaction.from == self.wallet.get_hot_address() || self.wallet.is_deposit_address(transaction.from);
            let paid_address =
                transaction.to.filter(|to| !transaction.value.is_zero() && self.wallet.is_deposit_address(*to));
            if !is_own && paid_address.is_none() {
                continue;
            }

            let receipt = self.rpc.get_receipt(transaction.hash, block.hash).await?;
            if is_own {
                sent_transactions.push(describe_sent_transaction(transaction, &receipt));
            }
            if let Some(recipient) = paid_address.filter(|_| receipt.has_succeeded) {
                payments.push(Payment {
                    block_number: number,
                    tx_hash: transaction.hash,
                    output_index: 0,
                    recipient,
                    token: None,
                    amount: transaction.value,
                    is_gas_funding: is_own && self.is_gas_funding(transaction).await?,
                });
            }
        }

        Ok(ScannedBlock {
            number,
            hash: block.hash,
            parent_hash: block.parent_hash,
            payments,
            sent_transactions,
            sampled_balances: Vec::new(),
        })
    }

    fn find_token_payments(&self, block_number: u64, logs: &[Log]) -> Vec<Payment> {
        let mut payment_counts = HashMap::<B256, u32>::new();
        let mut payments = Vec::new();
        for log in logs {
            let (Some(tx_hash), Some(transfer)) = (log.transaction_hash, decode_transfer(log)) else {
                continue;
            };
            if !self.wallet.is_deposit_address(transfer.to) {
                continue;
            }
            let payment_count = payment_counts.entry(tx_hash).or_default();
            *payment_count += 1;
            payments.push(Payment {
                block_number,
                tx_hash,
                output_index: *payment_count,
                recipient: transfer.to,
                token: Some(log.address()),
                amount: transfer.value,
                is_gas_funding: false,
            });
        }
        payments
    }

    /// The sender alone does not decide this: a withdrawal may also pay a deposit address.
    async fn is_gas_funding(&self, transaction: &Transaction) -> Result<bool, GatewayError> {
        let outgoing = self.find_open_transaction(transaction.from, transaction.nonce).await?;
        Ok(outgoing.is_some_and(|outgoing| {
            outgoing.purpose == Purpose::GasFunding && Some(outgoing.call.to) == transaction.to
        }))
    }
}

fn describe_sent_transaction(transaction: &Transaction, receipt: &Receipt) -> SentTransaction {
    let sent_tokens = receipt.logs.iter().filter_map(|log| {
        let transfer = decode_transfer(log).filter(|transfer| transfer.from == transaction.from)?;
        Some((log.address(), transfer.value))
    });
    SentTransaction {
        hash: transaction.hash,
        sender: transaction.from,
        nonce: transaction.nonce,
        call: Call {
            to: transaction.to.unwrap_or_default(),
            value: transaction.value,
            input: transaction.input.clone(),
        },
        has_succeeded: receipt.has_succeeded,
        fee: receipt.get_fee(),
        sent_tokens: sent_tokens.collect(),
    }
}

/// Ignores transfers of zero, which anyone can emit in anyone's name.
fn decode_transfer(log: &Log) -> Option<Transfer> {
    Transfer::decode_log_data(log.data()).ok().filter(|transfer| !transfer.value.is_zero())
}
