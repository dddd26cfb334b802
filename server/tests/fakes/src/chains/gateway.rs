use std::{sync::Arc, time::Duration};

use async_trait::async_trait;
use rand::{RngExt, SeedableRng, rngs::StdRng};
use rust_decimal::Decimal;
use sterna_chains::{
    ChainGateway, ChainKind, GatewayError, Network,
    address::encode_address,
    gateway::{
        AssetHolding, ChainAsset, DepositAddress, DepositScan, Holdings, ObservedDeposit, SignedWithdrawal,
        WithdrawalRequest, WithdrawalStatus,
    },
};

use super::{
    Chain, ChainFault, FakeChains, FakeWithdrawal, WITHDRAWAL_CONFIRMATION_TIME, build_watch_key, generate_tx_hash,
};

// Above every user's index, which is a `u32`.
const SHARED_ADDRESS_SEED: u64 = 1 << 32;
const HOT_WALLET_SEED: u64 = 1 << 33;
const FIRST_MEMO: u32 = 100_000;
const SLOW_NODE_DELAY: Duration = Duration::from_millis(40);

pub struct FakeChainGateway {
    pub network: Network,
    pub chains: Arc<FakeChains>,
}

impl FakeChainGateway {
    fn derive_address(&self, seed: u64) -> String {
        encode_address(self.network, &StdRng::seed_from_u64(seed).random())
    }

    /// Returns the fault that is set, and fails when it makes the whole node unusable.
    fn check_node(&self) -> Result<Option<ChainFault>, GatewayError> {
        match self.chains.read_chain(self.network, |chain| chain.fault) {
            Some(ChainFault::NodeDown) => Err(GatewayError::Unavailable("connection refused".to_owned())),
            Some(ChainFault::NodeBehind) => Err(GatewayError::Behind("the last block is too old".to_owned())),
            fault => Ok(fault),
        }
    }

    fn find_withdrawal(&self, withdrawal_id: &str) -> Option<FakeWithdrawal> {
        self.chains.read_chain(self.network, |chain| chain.withdrawals.get(withdrawal_id).cloned())
    }

    fn sum_holding(&self, chain: &Chain, symbol: &str) -> Decimal {
        let funding = chain.hot_wallet_funding.get(symbol).copied().unwrap_or_default();
        let deposited: Decimal = (chain.outputs.values())
            .filter(|output| output.symbol == symbol && output.confirmations >= self.network.required_confirmations())
            .map(|output| output.amount)
            .sum();
        let withdrawn: Decimal = (chain.withdrawals.values())
            .filter(|withdrawal| withdrawal.symbol == symbol && withdrawal.broadcast_at.is_some())
            .map(|withdrawal| withdrawal.amount)
            .sum();
        (funding + deposited - withdrawn).max(Decimal::ZERO)
    }
}

#[async_trait]
impl ChainGateway for FakeChainGateway {
    fn chain_kind(&self) -> ChainKind {
        ChainKind::Mainnet
    }

    async fn check_health(&self) -> Result<(), GatewayError> {
        self.check_node().map(|_| ())
    }

    /// On a network with memos all users share one address, as they do on real exchanges.
    async fn get_deposit_address(&self, index: u32) -> Result<DepositAddress, GatewayError> {
        self.check_node()?;
        let memo = self.network.memo_kind().map(|_| (FIRST_MEMO + index).to_string());
        let address = self.derive_address(if memo.is_some() { SHARED_ADDRESS_SEED } else { index.into() });
        self.chains.update(|state| state.watched_addresses.insert(build_watch_key(self.network, &address)));
        Ok(DepositAddress { address, memo })
    }

    async fn scan_deposits(&self, assets: &[ChainAsset], cursor: Option<&str>) -> Result<DepositScan, GatewayError> {
        self.check_node()?;
        let covered_sequence: u64 = cursor.and_then(|cursor| cursor.parse().ok()).unwrap_or(0);
        Ok(self.chains.read_chain(self.network, |chain| {
            let deposits = (chain.outputs.iter())
                .filter(|(sequence, output)| {
                    **sequence > covered_sequence || output.confirmations < self.network.required_confirmations()
                })
                .map(|(_, output)| output.clone())
                .filter(|output| assets.iter().any(|asset| asset.symbol == output.symbol))
                .map(|output| ObservedDeposit {
                    tx_hash: output.tx_hash,
                    output_index: output.output_index,
                    address: output.address,
                    memo: output.memo,
                    symbol: output.symbol,
                    amount: output.amount,
                    confirmations: output.confirmations,
                })
                .collect();
            DepositScan { deposits, cursor: chain.last_sequence.to_string(), has_reached_tip: true }
        }))
    }

    async fn sign_withdrawal(&self, request: &WithdrawalRequest) -> Result<SignedWithdrawal, GatewayError> {
        let fault = self.check_node()?;
        delay_if_slow(fault).await;
        if let Some(withdrawal) = self.find_withdrawal(&request.id) {
            return Ok(SignedWithdrawal { tx_hash: withdrawal.tx_hash });
        }
        let symbol = request.asset.symbol.clone();
        match fault {
            Some(ChainFault::EmptyHotWallet) => return Err(GatewayError::InsufficientFunds { symbol }),
            Some(ChainFault::TimeoutBeforeSigning) => return Err(build_timeout_error()),
            Some(ChainFault::RejectWithdrawals) => {
                return Err(GatewayError::Rejected("the recipient reverts".to_owned()));
            }
            _ => {}
        }
        let withdrawal = FakeWithdrawal {
            tx_hash: generate_tx_hash(self.network),
            address: request.address.clone(),
            memo: request.memo.clone(),
            symbol,
            amount: request.amount,
            broadcast_at: None,
            broadcast_count: 0,
        };
        let tx_hash = self.chains.update_chain(self.network, |chain| {
            chain.withdrawals.entry(request.id.clone()).or_insert(withdrawal).tx_hash.clone()
        });
        match fault {
            Some(ChainFault::TimeoutAfterSigning) => Err(build_timeout_error()),
            _ => Ok(SignedWithdrawal { tx_hash }),
        }
    }

    async fn discard_unsent_withdrawal(&self, withdrawal_id: &str) -> Result<bool, GatewayError> {
        Ok(self.chains.update_chain(self.network, |chain| {
            chain.withdrawals.retain(|id, withdrawal| id != withdrawal_id || withdrawal.broadcast_at.is_some());
            !chain.withdrawals.contains_key(withdrawal_id)
        }))
    }

    async fn broadcast_withdrawal(&self, withdrawal_id: &str) -> Result<(), GatewayError> {
        let fault = self.check_node()?;
        delay_if_slow(fault).await;
        self.chains.update_chain(self.network, |chain| {
            let withdrawal =
                chain.withdrawals.get_mut(withdrawal_id).ok_or_else(|| build_unsigned_error(withdrawal_id))?;
            withdrawal.broadcast_at.get_or_insert(self.chains.clock.now());
            withdrawal.broadcast_count += 1;
            match fault {
                Some(ChainFault::TimeoutAfterBroadcast) => Err(build_timeout_error()),
                _ => Ok(()),
            }
        })
    }

    async fn get_withdrawal_status(&self, withdrawal_id: &str) -> Result<WithdrawalStatus, GatewayError> {
        let fault = self.check_node()?;
        let FakeWithdrawal { tx_hash, broadcast_at, .. } =
            self.find_withdrawal(withdrawal_id).ok_or_else(|| build_unsigned_error(withdrawal_id))?;
        let Some(broadcast_at) = broadcast_at else { return Ok(WithdrawalStatus::Pending { tx_hash }) };
        let elapsed = self.chains.clock.now() - broadcast_at;
        if elapsed < WITHDRAWAL_CONFIRMATION_TIME {
            let block_time = WITHDRAWAL_CONFIRMATION_TIME / self.network.required_confirmations().cast_signed();
            let confirmations = u32::try_from(elapsed.num_milliseconds() / block_time.num_milliseconds()).unwrap_or(0);
            return Ok(WithdrawalStatus::Confirming { tx_hash, confirmations });
        }
        Ok(match fault {
            Some(ChainFault::RevertWithdrawals) => WithdrawalStatus::Failed { tx_hash, reason: "reverted".to_owned() },
            _ => WithdrawalStatus::Confirmed { tx_hash },
        })
    }

    /// Holdings count deposits wherever they are, so there is nothing to move.
    async fn sweep_deposits(&self, _assets: &[ChainAsset]) -> Result<(), GatewayError> {
        self.check_health().await
    }

    async fn get_holdings(&self, assets: &[ChainAsset]) -> Result<Holdings, GatewayError> {
        self.check_node()?;
        let assets = self.chains.read_chain(self.network, |chain| {
            (assets.iter())
                .map(|asset| AssetHolding {
                    symbol: asset.symbol.clone(),
                    amount: self.sum_holding(chain, &asset.symbol),
                })
                .collect()
        });
        Ok(Holdings { hot_wallet_address: self.derive_address(HOT_WALLET_SEED), assets })
    }
}

async fn delay_if_slow(fault: Option<ChainFault>) {
    if fault == Some(ChainFault::SlowNode) {
        tokio::time::sleep(SLOW_NODE_DELAY).await;
    }
}

fn build_timeout_error() -> GatewayError {
    GatewayError::Unavailable("the request timed out".to_owned())
}

fn build_unsigned_error(withdrawal_id: &str) -> GatewayError {
    GatewayError::Unavailable(format!("withdrawal {withdrawal_id} was never signed"))
}
