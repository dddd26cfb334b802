//! Follows the chain and finds deposits.
//!
//! Blocks with too few confirmations stay in an in-memory window, where a reorganisation replaces
//! them. A final block is applied exactly once: one write moves the position, updates the accounts,
//! settles the wallet's own transactions and queues the deposits. The caller's cursor is the last
//! block whose deposits it has committed, and removes them from that queue.

use alloy::primitives::{Address, B256, U256};
use futures_util::future::try_join_all;
use serde::{Deserialize, Serialize};

use super::{
    EvmGateway,
    accounts::AccountUpdates,
    blocks::{Payment, SampledBalance, ScannedBlock},
    rpc::Header,
    sweeps::format_sweep_key,
    units::{find_asset, parse_contract, to_coins},
};
use crate::{
    GatewayError,
    gateway::{ChainAsset, DepositScan, ObservedDeposit},
    node::build_deep_reorganisation_error,
    store::Change,
};

const MAX_BLOCKS_PER_SCAN: u64 = 200;
const MAX_BALANCE_SAMPLES_PER_SCAN: usize = 200;
const MAX_CONCURRENT_REQUESTS: usize = 8;

const POSITION_KEY: &str = "position";
const DEPOSIT_PREFIX: &str = "deposit/";

/// The last block that was applied.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct Position {
    number: u64,
    hash: B256,
}

#[derive(Default)]
pub struct Window {
    /// Consecutive blocks after the position.
    pub blocks: Vec<ScannedBlock>,
    next_sample_index: u32,
}

impl EvmGateway {
    pub(super) async fn find_position(&self) -> Result<Option<Position>, GatewayError> {
        self.store.get(POSITION_KEY).await
    }

    /// The first call starts at the tip, below which no address had been given out on this network.
    /// The caller holds the gateway's lock.
    pub(super) async fn load_or_create_position(&self) -> Result<Position, GatewayError> {
        if let Some(position) = self.find_position().await? {
            return Ok(position);
        }
        self.check_node().await?;
        let tip = self.rpc.get_tip().await?;
        let start = self.rpc.get_header(self.get_last_final_number(tip.number)).await?;
        let position = Position { number: start.number, hash: start.hash };
        self.store.write(vec![Change::put(POSITION_KEY, &position)]).await?;
        Ok(position)
    }

    pub(super) async fn check_position(&self, position: Position) -> Result<(), GatewayError> {
        if self.rpc.get_header(position.number).await?.hash != position.hash {
            return Err(build_deep_reorganisation_error(position.hash));
        }
        Ok(())
    }

    pub(super) async fn scan_blocks(
        &self,
        window: &mut Window,
        assets: &[ChainAsset],
        cursor: Option<&str>,
    ) -> Result<DepositScan, GatewayError> {
        let position = self.load_or_create_position().await?;
        self.check_position(position).await?;
        let tip = self.rpc.get_tip().await?;

        self.drop_stale_blocks(window, position, &tip).await?;
        self.extend_window(window, position, &tip, assets).await?;
        let last_number = window.blocks.last().map_or(position.number, |block| block.number);
        let has_reached_tip = last_number >= tip.number;
        if has_reached_tip {
            self.sample_balances(window).await?;
        }
        // Counted from the last block that was read: only those are known to extend the window.
        let position = self.apply_final_blocks(window, position, self.get_last_final_number(last_number)).await?;

        let final_payments = self.list_uncommitted_deposits(cursor).await?;
        let recent_payments = window.blocks.iter().flat_map(|block| &block.payments);
        let deposits = final_payments
            .iter()
            .map(|payment| (payment, self.network.required_confirmations()))
            .chain(recent_payments.map(|payment| (payment, count_confirmations(payment.block_number, last_number))))
            .filter_map(|(payment, confirmations)| describe_deposit(payment, confirmations, assets))
            .collect();
        Ok(DepositScan { deposits, cursor: position.number.to_string(), has_reached_tip })
    }

    fn get_last_final_number(&self, tip_number: u64) -> u64 {
        (tip_number + 1).saturating_sub(self.network.required_confirmations().into())
    }

    async fn drop_stale_blocks(
        &self,
        window: &mut Window,
        position: Position,
        tip: &Header,
    ) -> Result<(), GatewayError> {
        window.blocks.retain(|block| block.number > position.number && block.number <= tip.number);
        while let Some(block) = window.blocks.last() {
            if self.rpc.get_header(block.number).await?.hash == block.hash {
                break;
            }
            window.blocks.pop();
        }
        Ok(())
    }

    async fn extend_window(
        &self,
        window: &mut Window,
        position: Position,
        tip: &Header,
        assets: &[ChainAsset],
    ) -> Result<(), GatewayError> {
        let tokens: Vec<Address> = assets.iter().filter_map(|asset| parse_contract(asset).ok().flatten()).collect();
        let mut last = window.blocks.last().map_or(position, get_position);
        let numbers: Vec<u64> = (last.number + 1..=tip.number.min(last.number + MAX_BLOCKS_PER_SCAN)).collect();

        for chunk in numbers.chunks(MAX_CONCURRENT_REQUESTS) {
            for block in try_join_all(chunk.iter().map(|number| self.read_block(*number, &tokens))).await? {
                if block.parent_hash != last.hash {
                    // A reorganisation during this scan. The next scan drops the stale blocks.
                    return Ok(());
                }
                last = get_position(&block);
                window.blocks.push(block);
            }
        }
        Ok(())
    }

    /// Reads the next deposit addresses in rotation, once for each tip.
    async fn sample_balances(&self, window: &mut Window) -> Result<(), GatewayError> {
        let Some(tip) = window.blocks.last_mut().filter(|tip| tip.sampled_balances.is_empty()) else {
            return Ok(());
        };
        let block_hash = tip.hash;
        let addresses = self.wallet.list_addresses(window.next_sample_index, MAX_BALANCE_SAMPLES_PER_SCAN);
        for chunk in addresses.chunks(MAX_CONCURRENT_REQUESTS) {
            let requests = chunk.iter().map(|(_, address)| self.rpc.get_balance(*address, None, block_hash));
            let balances = try_join_all(requests).await?;
            for (&(index, address), balance) in chunk.iter().zip(balances) {
                tip.sampled_balances.push(SampledBalance { index, address, balance });
                window.next_sample_index = index + 1;
            }
        }
        Ok(())
    }

    async fn apply_final_blocks(
        &self,
        window: &mut Window,
        position: Position,
        last_final_number: u64,
    ) -> Result<Position, GatewayError> {
        let final_count = window.blocks.partition_point(|block| block.number <= last_final_number);
        let final_blocks = &window.blocks[..final_count];
        let Some(new_position) = final_blocks.last().map(get_position) else {
            return Ok(position);
        };

        let mut accounts = AccountUpdates::default();
        let mut changes = vec![Change::put(POSITION_KEY, &new_position)];
        for block in final_blocks {
            for payment in &block.payments {
                accounts.load(&self.store, payment.recipient).await?.add_payment(payment);
                changes.extend(queue_payment(payment));
            }
            for transaction in &block.sent_transactions {
                accounts.load(&self.store, transaction.sender).await?.subtract_transaction(transaction);
                changes.extend(self.settle_transaction(transaction).await?);
            }
            for sample in &block.sampled_balances {
                let account = accounts.load(&self.store, sample.address).await?;
                if let Some(payment) = find_unlogged_payment(block, sample, account.native_balance) {
                    changes.extend(queue_payment(&payment));
                }
                account.native_balance = sample.balance;
            }
        }
        changes.extend(accounts.into_changes());

        self.store.write(changes).await?;
        window.blocks.drain(..final_count);
        Ok(new_position)
    }

    async fn list_uncommitted_deposits(&self, cursor: Option<&str>) -> Result<Vec<Payment>, GatewayError> {
        let committed_number: u64 = cursor
            .map_or(Ok(0), str::parse)
            .map_err(|_| GatewayError::Unavailable(format!("cursor {cursor:?} is not a block number")))?;
        let queued: Vec<Payment> = self.store.list(DEPOSIT_PREFIX).await?;
        let (committed, uncommitted): (Vec<_>, Vec<_>) =
            queued.into_iter().partition(|payment| payment.block_number <= committed_number);
        let deletions = committed.iter().map(|payment| Change::delete(format_deposit_key(payment)));
        self.store.write(deletions.collect()).await?;
        Ok(uncommitted)
    }
}

pub fn count_confirmations(block_number: u64, tip_number: u64) -> u32 {
    u32::try_from((tip_number + 1).saturating_sub(block_number)).unwrap_or(u32::MAX)
}

fn get_position(block: &ScannedBlock) -> Position {
    Position { number: block.number, hash: block.hash }
}

/// Native coins that a contract sends leave no log. They show as a balance above the one that the
/// address's known transactions explain.
fn find_unlogged_payment(block: &ScannedBlock, sample: &SampledBalance, expected_balance: U256) -> Option<Payment> {
    if sample.balance < expected_balance {
        tracing::warn!(address = %sample.address, balance = %sample.balance, %expected_balance, "deposit address holds less than expected");
    }
    (sample.balance > expected_balance).then(|| Payment {
        block_number: block.number,
        tx_hash: block.hash,
        output_index: sample.index,
        recipient: sample.address,
        token: None,
        amount: sample.balance - expected_balance,
        is_gas_funding: false,
    })
}

fn queue_payment(payment: &Payment) -> [Change; 2] {
    [
        Change::put(format_deposit_key(payment), payment),
        Change::put(format_sweep_key(payment.recipient), &payment.recipient),
    ]
}

fn format_deposit_key(payment: &Payment) -> String {
    format!("{DEPOSIT_PREFIX}{:020}/{}/{}", payment.block_number, payment.tx_hash, payment.output_index)
}

fn describe_deposit(payment: &Payment, confirmations: u32, assets: &[ChainAsset]) -> Option<ObservedDeposit> {
    let asset = find_asset(assets, payment.token).filter(|_| !payment.is_gas_funding)?;
    let Some(amount) = to_coins(payment.amount, asset.decimals) else {
        tracing::error!(tx_hash = %payment.tx_hash, symbol = asset.symbol, "deposit exceeds any possible supply");
        return None;
    };
    (!amount.is_zero()).then(|| ObservedDeposit {
        tx_hash: payment.tx_hash.to_string(),
        output_index: payment.output_index,
        address: payment.recipient.to_string(),
        memo: None,
        symbol: asset.symbol.clone(),
        amount,
        confirmations,
    })
}
