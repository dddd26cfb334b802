//! Gas limits and EIP-1559 prices.

use alloy::{
    primitives::{Address, U256, address},
    rpc::types::{TransactionInput, TransactionRequest},
    sol,
    sol_types::SolCall,
};
use serde::{Deserialize, Serialize};

use super::{EvmGateway, outgoing::Call, rpc::Header};
use crate::{GatewayError, Network};

const PLAIN_TRANSFER_GAS: u64 = 21_000;
/// Bounds what a recipient contract can make the operator pay.
const MAX_GAS: u64 = 300_000;
/// Arbitrum charges its L1 data cost as additional gas.
const MAX_ARBITRUM_GAS: u64 = 5_000_000;

const OP_STACK_GAS_PRICE_ORACLE: Address = address!("0x420000000000000000000000000000000000000F");
/// An unsigned token transfer is shorter.
const MAX_TRANSACTION_BYTES: u64 = 160;

sol! {
    function getL1FeeUpperBound(uint256 unsignedTxSize) returns (uint256);
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize)]
pub struct GasPrice {
    pub max_fee: u128,
    pub priority_fee: u128,
}

impl GasPrice {
    /// Leaves room for the base fee to double.
    fn new(base_fee: u128, priority_fee: u128) -> Self {
        Self { max_fee: base_fee * 2 + priority_fee, priority_fee }
    }

    /// Returns `None` while this price is competitive, since paying more would not help. Nodes
    /// accept a replacement only if both fees rise by at least 10%.
    pub fn get_replacement(self, base_fee: u128, priority_fee: u128) -> Option<Self> {
        if self.max_fee >= base_fee + priority_fee && self.priority_fee >= priority_fee {
            return None;
        }
        let raise_fee = |fee: u128| fee + fee / 8 + 1;
        let market = Self::new(base_fee, priority_fee);
        Some(Self {
            max_fee: market.max_fee.max(raise_fee(self.max_fee)),
            priority_fee: market.priority_fee.max(raise_fee(self.priority_fee)),
        })
    }
}

#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct FeeBudget {
    pub gas_limit: u64,
    pub price: GasPrice,
    l1_fee_reserve: U256,
}

impl FeeBudget {
    pub fn get_max_cost(&self) -> U256 {
        U256::from(self.gas_limit) * U256::from(self.price.max_fee) + self.l1_fee_reserve
    }
}

impl EvmGateway {
    /// Returns `Rejected` if `call` would fail or need too much gas.
    pub(super) async fn estimate_fees(
        &self,
        sender: Address,
        call: &Call,
        tip: &Header,
    ) -> Result<FeeBudget, GatewayError> {
        let request = TransactionRequest::default()
            .from(sender)
            .to(call.to)
            .value(call.value)
            .input(TransactionInput::both(call.input.clone()));
        if call.is_token_transfer() {
            // Some tokens return nothing on success, and some return false instead of reverting.
            let output = self.rpc.simulate_call(&request).await?;
            if !output.is_empty() && output.iter().all(|byte| *byte == 0) {
                return Err(GatewayError::Rejected(format!("token {} refused the transfer", call.to)));
            }
        }

        let gas = self.rpc.estimate_gas(&request).await?;
        let max_gas = if self.network == Network::Arbitrum { MAX_ARBITRUM_GAS } else { MAX_GAS };
        if gas > max_gas {
            return Err(GatewayError::Rejected(format!("transfer needs {gas} gas, above the limit of {max_gas}")));
        }
        Ok(FeeBudget {
            // A contract's state, and with it the gas, can change before inclusion.
            gas_limit: if gas == PLAIN_TRANSFER_GAS { gas } else { gas * 2 },
            price: GasPrice::new(tip.base_fee_per_gas, self.rpc.get_priority_fee().await?),
            l1_fee_reserve: self.estimate_l1_fee(tip).await? * U256::from(2),
        })
    }

    async fn estimate_l1_fee(&self, tip: &Header) -> Result<U256, GatewayError> {
        if !matches!(self.network, Network::Base | Network::Optimism) {
            return Ok(U256::ZERO);
        }
        let call = getL1FeeUpperBoundCall { unsignedTxSize: U256::from(MAX_TRANSACTION_BYTES) };
        self.rpc.read_number(OP_STACK_GAS_PRICE_ORACLE, call.abi_encode(), tip.hash).await
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn competitive_price_is_not_replaced() {
        assert_eq!(GasPrice::new(100, 10).get_replacement(150, 10), None);
    }

    #[test]
    fn replacement_follows_a_risen_base_fee() {
        let replacement = GasPrice::new(100, 10).get_replacement(1_000, 10).unwrap();
        assert_eq!(replacement.max_fee, 2_010);
    }

    #[test]
    fn replacement_raises_both_fees_by_at_least_ten_percent() {
        let original = GasPrice::new(1_000, 100);
        let replacement = original.get_replacement(500, 101).unwrap();
        assert!(replacement.max_fee * 10 >= original.max_fee * 11);
        assert!(replacement.priority_fee * 10 >= original.priority_fee * 11);
    }
}
