//! Moves final deposits to the hot wallet, and reports what the wallet holds.
//!
//! An address has one open transaction at a time. Its tokens go first, after the hot wallet has
//! sent the gas for them if necessary; its native coins go last.

use std::collections::HashSet;

use alloy::primitives::{Address, U256};

use super::{
    EvmGateway,
    accounts::{ACCOUNT_PREFIX, Account},
    fees::FeeBudget,
    outgoing::{Call, Purpose},
    rpc::Header,
    units::{find_asset, parse_contract, to_coins},
};
use crate::{
    GatewayError,
    gateway::{AssetHolding, ChainAsset},
    store::Change,
};

const SWEEP_PREFIX: &str = "sweep/";
/// Bounds the time for which withdrawals wait for the gateway's lock.
const MAX_ADDRESSES_PER_RUN: usize = 50;
/// Native coins wait until the highest possible fee is at most this fraction of them.
const MIN_BALANCE_TO_FEE_RATIO: u64 = 10;

enum SweepProgress {
    Sent,
    /// A balance is worth sweeping, but not at present.
    Postponed,
    Finished,
}

impl EvmGateway {
    pub(super) async fn start_sweeps(&self, assets: &[ChainAsset], tip: &Header) -> Result<(), GatewayError> {
        let addresses_in_sweep = self.list_addresses_in_sweep().await?;
        let mut addresses: Vec<Address> = self.store.list(SWEEP_PREFIX).await?;
        addresses.retain(|address| !addresses_in_sweep.contains(address));
        // Each block selects another batch, so that postponed addresses cannot starve the rest.
        let batches: Vec<&[Address]> = addresses.chunks(MAX_ADDRESSES_PER_RUN).collect();
        let Some(batch_index) = (tip.number as usize).checked_rem(batches.len()) else {
            return Ok(());
        };

        let mut result = Ok(());
        for &address in batches[batch_index] {
            match self.sweep_address(address, assets, tip).await {
                Ok(SweepProgress::Sent | SweepProgress::Postponed) => {}
                Ok(SweepProgress::Finished) => {
                    self.store.write(vec![Change::delete(format_sweep_key(address))]).await?
                }
                // Other addresses may need no gas, and their sweeps refill the hot wallet.
                Err(error @ GatewayError::InsufficientFunds { .. }) => result = Err(error),
                Err(error) => return Err(error),
            }
        }
        result
    }

    pub(super) async fn sum_holdings(&self, assets: &[ChainAsset]) -> Result<Vec<AssetHolding>, GatewayError> {
        let tip = self.rpc.get_tip().await?;
        // Stored balances lag behind a sweep in progress, and would count its coins twice.
        let mut live_addresses = self.list_addresses_in_sweep().await?;
        live_addresses.insert(self.wallet.get_hot_address());
        let mut idle_accounts: Vec<Account> = self.store.list(ACCOUNT_PREFIX).await?;
        idle_accounts.retain(|account| !live_addresses.contains(&account.address));

        let mut holdings = Vec::new();
        for asset in assets {
            let token = parse_contract(asset)?;
            let mut total: U256 = idle_accounts.iter().map(|account| account.get_balance(token)).sum();
            for address in &live_addresses {
                total += self.rpc.get_balance(*address, token, tip.hash).await?;
            }
            let amount = to_coins(total, asset.decimals).ok_or_else(|| {
                GatewayError::Unavailable(format!("holding of {total} base units of {} is out of range", asset.symbol))
            })?;
            holdings.push(AssetHolding { symbol: asset.symbol.clone(), amount });
        }
        Ok(holdings)
    }

    async fn list_addresses_in_sweep(&self) -> Result<HashSet<Address>, GatewayError> {
        let open = self.list_open_transactions().await?;
        let addresses = open.iter().filter_map(|transaction| match transaction.purpose {
            Purpose::Sweep => Some(transaction.sender),
            Purpose::GasFunding => Some(transaction.call.to),
            Purpose::Withdrawal { .. } => None,
        });
        Ok(addresses.collect())
    }

    async fn sweep_address(
        &self,
        address: Address,
        assets: &[ChainAsset],
        tip: &Header,
    ) -> Result<SweepProgress, GatewayError> {
        let account = Account::load(&self.store, address).await?;
        let mut progress = SweepProgress::Finished;
        let tokens = account.token_balances.keys().copied().map(Some);
        for token in tokens.chain([None]) {
            let Some(asset) = find_asset(assets, token) else { continue };
            let stored_balance = account.get_balance(token);
            if !is_worth_sweeping(stored_balance, asset) {
                continue;
            }
            let balance = self.rpc.get_balance(address, token, tip.hash).await?.min(stored_balance);
            if !is_worth_sweeping(balance, asset) {
                continue;
            }
            match self.sweep_balance(&account, token, balance, tip).await {
                Ok(SweepProgress::Sent) => return Ok(SweepProgress::Sent),
                Ok(_) => progress = SweepProgress::Postponed,
                Err(GatewayError::Rejected(reason)) => {
                    tracing::warn!(network = %self.network, %address, symbol = asset.symbol, reason, "sweep was rejected");
                    progress = SweepProgress::Postponed;
                }
                Err(error) => return Err(error),
            }
        }
        Ok(progress)
    }

    async fn sweep_balance(
        &self,
        account: &Account,
        token: Option<Address>,
        balance: U256,
        tip: &Header,
    ) -> Result<SweepProgress, GatewayError> {
        let mut call = Call::build_transfer(token, self.wallet.get_hot_address(), balance);
        let fees = self.estimate_fees(account.address, &call, tip).await?;
        let max_cost = fees.get_max_cost();

        if token.is_none() {
            if balance < max_cost * U256::from(MIN_BALANCE_TO_FEE_RATIO) {
                return Ok(SweepProgress::Postponed);
            }
            call.value = balance - max_cost;
        } else if account.native_balance < max_cost {
            // With a margin, since prices move while the funding is confirmed.
            let amount = max_cost + max_cost / U256::from(2) - account.native_balance;
            return self.fund_gas(account.address, amount, tip).await;
        }
        self.send_transaction(Purpose::Sweep, account.address, call, fees, tip).await
    }

    async fn fund_gas(&self, address: Address, amount: U256, tip: &Header) -> Result<SweepProgress, GatewayError> {
        let hot_address = self.wallet.get_hot_address();
        let call = Call::build_transfer(None, address, amount);
        // First, because the estimate fails with no clear cause when the value is not covered.
        self.check_hot_native_balance(amount, tip).await?;
        let fees = self.estimate_fees(hot_address, &call, tip).await?;
        self.check_hot_native_balance(amount + fees.get_max_cost(), tip).await?;
        self.send_transaction(Purpose::GasFunding, hot_address, call, fees, tip).await
    }

    async fn send_transaction(
        &self,
        purpose: Purpose,
        sender: Address,
        call: Call,
        fees: FeeBudget,
        tip: &Header,
    ) -> Result<SweepProgress, GatewayError> {
        let transaction = self.sign_next_transaction(purpose, sender, call, fees, tip).await?;
        self.store.write(transaction.build_insertion()).await?;
        self.broadcast_transaction(&transaction).await?;
        Ok(SweepProgress::Sent)
    }
}

pub fn format_sweep_key(address: Address) -> String {
    format!("{SWEEP_PREFIX}{address}")
}

fn is_worth_sweeping(balance: U256, asset: &ChainAsset) -> bool {
    to_coins(balance, asset.decimals).is_some_and(|amount| !amount.is_zero() && amount >= asset.min_sweep_amount)
}
