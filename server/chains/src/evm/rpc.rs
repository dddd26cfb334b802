//! The JSON-RPC calls that the adapter makes.
//!
//! State is always read by block hash (EIP-1898) and logs one block at a time (EIP-234). So related
//! answers describe one chain during a reorganisation, and no node's range limit applies.

use alloy::{
    eips::{BlockId, BlockNumberOrTag},
    primitives::{Address, B256, Bytes, U64, U128, U256},
    rpc::{
        client::RpcClient,
        types::{Filter, Log, TransactionRequest},
    },
    sol,
    sol_types::{SolCall, SolEvent},
    transports::{RpcError, TransportError},
};
use serde::{Deserialize, de::DeserializeOwned, de::IgnoredAny};
use serde_json::{Value, json};
use url::Url;

use crate::{GatewayError, node::build_http_client};

sol! {
    event Transfer(address indexed from, address indexed to, uint256 value);
    function transfer(address to, uint256 value) returns (bool);
    function balanceOf(address owner) returns (uint256);
}

// These types name only the fields that every EVM network has: rollups add transaction types that
// alloy's Ethereum types refuse to parse.

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Block<T> {
    #[serde(with = "alloy::serde::quantity")]
    pub number: u64,
    pub hash: B256,
    pub parent_hash: B256,
    #[serde(with = "alloy::serde::quantity")]
    pub timestamp: u64,
    #[serde(default, with = "alloy::serde::quantity")]
    pub base_fee_per_gas: u128,
    pub transactions: Vec<T>,
}

pub type Header = Block<IgnoredAny>;

#[derive(Deserialize)]
pub struct Transaction {
    pub hash: B256,
    #[serde(default, rename = "type", with = "alloy::serde::quantity")]
    pub type_id: u8,
    pub from: Address,
    pub to: Option<Address>,
    #[serde(default, with = "alloy::serde::quantity")]
    pub nonce: u64,
    #[serde(default)]
    pub value: U256,
    #[serde(default)]
    pub input: Bytes,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Receipt {
    pub block_hash: B256,
    #[serde(rename = "status", with = "alloy::serde::quantity")]
    pub has_succeeded: bool,
    gas_used: U256,
    effective_gas_price: U256,
    /// What OP Stack networks charge besides gas.
    l1_fee: Option<U256>,
    pub logs: Vec<Log>,
}

impl Receipt {
    pub fn get_fee(&self) -> U256 {
        self.gas_used * self.effective_gas_price + self.l1_fee.unwrap_or_default()
    }
}

pub struct EvmRpc {
    client: RpcClient,
}

impl EvmRpc {
    pub fn new(url: Url) -> reqwest::Result<Self> {
        Ok(Self { client: RpcClient::new_http_with_client(build_http_client()?, url) })
    }

    pub async fn get_chain_id(&self) -> Result<u64, GatewayError> {
        Ok(self.request::<U64>("eth_chainId", json!([])).await?.to())
    }

    pub async fn is_syncing(&self) -> Result<bool, GatewayError> {
        Ok(self.request::<Value>("eth_syncing", json!([])).await? != Value::Bool(false))
    }

    pub async fn get_tip(&self) -> Result<Header, GatewayError> {
        self.get_block_by_tag(BlockNumberOrTag::Latest, false).await
    }

    pub async fn get_header(&self, number: u64) -> Result<Header, GatewayError> {
        self.get_block_by_tag(number.into(), false).await
    }

    pub async fn get_block(&self, number: u64) -> Result<Block<Transaction>, GatewayError> {
        self.get_block_by_tag(number.into(), true).await
    }

    pub async fn get_transfer_logs(&self, block_hash: B256, tokens: &[Address]) -> Result<Vec<Log>, GatewayError> {
        // An empty address list would match every contract.
        if tokens.is_empty() {
            return Ok(Vec::new());
        }
        let filter =
            Filter::new().at_block_hash(block_hash).address(tokens.to_vec()).event_signature(Transfer::SIGNATURE_HASH);
        self.request("eth_getLogs", json!([filter])).await
    }

    /// Fails if the transaction has left the block `block_hash`.
    pub async fn get_receipt(&self, tx_hash: B256, block_hash: B256) -> Result<Receipt, GatewayError> {
        let receipt: Option<Receipt> = self.request("eth_getTransactionReceipt", json!([tx_hash])).await?;
        receipt.filter(|receipt| receipt.block_hash == block_hash).ok_or_else(|| {
            GatewayError::Unavailable(format!("transaction {tx_hash} has no receipt in block {block_hash}"))
        })
    }

    /// `token` is `None` for the native coin.
    pub async fn get_balance(
        &self,
        owner: Address,
        token: Option<Address>,
        block_hash: B256,
    ) -> Result<U256, GatewayError> {
        match token {
            Some(token) => self.read_number(token, balanceOfCall { owner }.abi_encode(), block_hash).await,
            None => self.request("eth_getBalance", json!([owner, BlockId::hash(block_hash)])).await,
        }
    }

    /// Calls a function that returns one `uint256`. An address without code yields zero.
    pub async fn read_number(&self, contract: Address, input: Vec<u8>, block_hash: B256) -> Result<U256, GatewayError> {
        let params = json!([{ "to": contract, "data": Bytes::from(input) }, BlockId::hash(block_hash)]);
        let output: Bytes = self.request("eth_call", params).await?;
        Ok(output.get(..32).map(U256::from_be_slice).unwrap_or_default())
    }

    pub async fn get_transaction_count(&self, sender: Address, block_hash: B256) -> Result<u64, GatewayError> {
        let params = json!([sender, BlockId::hash(block_hash)]);
        Ok(self.request::<U64>("eth_getTransactionCount", params).await?.to())
    }

    pub async fn get_priority_fee(&self) -> Result<u128, GatewayError> {
        Ok(self.request::<U128>("eth_maxPriorityFeePerGas", json!([])).await?.saturating_to())
    }

    /// Returns the output of `call`, or `Rejected` if it fails in the EVM.
    pub async fn simulate_call(&self, call: &TransactionRequest) -> Result<Bytes, GatewayError> {
        self.execute_call("eth_call", call).await
    }

    /// Returns `Rejected` if `call` fails in the EVM.
    pub async fn estimate_gas(&self, call: &TransactionRequest) -> Result<u64, GatewayError> {
        Ok(self.execute_call::<U64>("eth_estimateGas", call).await?.to())
    }

    pub async fn send_raw_transaction(&self, raw: &Bytes) -> Result<(), GatewayError> {
        self.request::<B256>("eth_sendRawTransaction", json!([raw])).await.map(drop)
    }

    pub async fn has_transaction(&self, tx_hash: B256) -> Result<bool, GatewayError> {
        let transaction: Option<IgnoredAny> = self.request("eth_getTransactionByHash", json!([tx_hash])).await?;
        Ok(transaction.is_some())
    }

    async fn get_block_by_tag<T>(
        &self,
        tag: BlockNumberOrTag,
        include_transactions: bool,
    ) -> Result<Block<T>, GatewayError>
    where
        T: DeserializeOwned,
    {
        let block: Option<Block<T>> = self.request("eth_getBlockByNumber", json!([tag, include_transactions])).await?;
        block.ok_or_else(|| GatewayError::Behind(format!("block {tag} is missing")))
    }

    async fn execute_call<T: DeserializeOwned>(
        &self,
        method: &'static str,
        call: &TransactionRequest,
    ) -> Result<T, GatewayError> {
        self.send_request(method, json!([call, BlockNumberOrTag::Latest])).await.map_err(|error| {
            match error.as_error_resp() {
                Some(response) if is_execution_failure(&response.message) => {
                    GatewayError::Rejected(response.message.to_string())
                }
                _ => to_gateway_error(method, &error),
            }
        })
    }

    async fn request<T: DeserializeOwned>(&self, method: &'static str, params: Value) -> Result<T, GatewayError> {
        self.send_request(method, params).await.map_err(|error| to_gateway_error(method, &error))
    }

    async fn send_request<T: DeserializeOwned>(
        &self,
        method: &'static str,
        params: Value,
    ) -> Result<T, TransportError> {
        let result: Box<serde_json::value::RawValue> = self.client.request(method, params).await?;
        serde_json::from_str(result.get()).map_err(|error| RpcError::deser_err(error, result.get()))
    }
}

/// Clients share no error code for a failed execution, so only the message tells it from a fault of
/// the node.
fn is_execution_failure(message: &str) -> bool {
    let message = message.to_lowercase();
    ["revert", "invalid opcode", "invalid jump", "out of gas", "gas required exceeds", "evm error"]
        .iter()
        .any(|marker| message.contains(marker))
}

/// Omits transport details, because they quote the node's URL and any credentials in it.
fn to_gateway_error(method: &str, error: &TransportError) -> GatewayError {
    let cause = match error {
        RpcError::ErrorResp(response) => format!("error {}: {}", response.code, response.message),
        RpcError::DeserError { err, .. } => format!("unexpected response: {err}"),
        _ => "no response".to_owned(),
    };
    GatewayError::Unavailable(format!("{method}: {cause}"))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn fee_of_an_op_stack_receipt_includes_the_l1_fee() {
        let receipt: Receipt = serde_json::from_value(json!({
            "blockHash": B256::ZERO, "status": "0x1", "logs": [],
            "gasUsed": "0x5208", "effectiveGasPrice": "0x2", "l1Fee": "0x64",
        }))
        .unwrap();
        assert_eq!(receipt.get_fee(), U256::from(42_100));
    }

    #[test]
    fn rollup_system_transaction_without_nonce_is_parsed() {
        let transaction: Transaction = serde_json::from_value(json!({
            "hash": B256::ZERO, "type": "0x7e", "from": Address::ZERO, "to": null, "mint": "0x0",
        }))
        .unwrap();
        assert_eq!(transaction.type_id, 0x7e);
    }

    #[test]
    fn fault_of_the_node_is_not_an_execution_failure() {
        assert!(!is_execution_failure("missing trie node"));
    }
}
