mod anvil;
mod exchange;
mod litecoind;
mod proxy;

use std::net::SocketAddr;

pub use anvil::{Anvil, MNEMONIC, USDT_ON_BSC, USDT_ON_ETHEREUM, encode_call};
pub use exchange::{Exchange, start_app};
pub use litecoind::Litecoind;
pub use proxy::{Interruption, StallingProxy};
pub use rust_decimal::{Decimal, dec};
pub use serde_json::{Value, json};
use sterna_chains::Network;
use sterna_server::providers::nodes::NodeConfig;

pub use crate::api_harness::process::{Process, build_server_command, find_free_address, find_program, wait_until};

/// A private chain that mines only when a test asks, and a funded account that is not the exchange's.
pub trait TestNode: Sized {
    /// The JSON-RPC method that sends a transaction.
    const BROADCAST_METHOD: &str;

    async fn start() -> Self;

    fn get_network(&self) -> Network;

    fn get_rpc_address(&self) -> SocketAddr;

    /// The settings with which a server reaches this node at `rpc_address`.
    fn build_config(&self, rpc_address: SocketAddr) -> NodeConfig;

    /// Pays native coins without mining a block, and returns the transaction's hash.
    async fn send_payment(&self, address: &str, amount: Decimal) -> String;

    async fn mine_blocks(&self, block_count: u32);

    /// Reorganises the chain so that the mined payment `tx_hash` never happened.
    async fn undo_payment(&self, tx_hash: &str);

    /// An empty address outside the exchange.
    async fn create_address(&self) -> String;

    /// The native coins that `address` has received in blocks.
    async fn get_received_amount(&self, address: &str) -> Decimal;

    /// What the exchange has paid in gas or miner fees.
    async fn sum_exchange_fees(&self) -> Decimal;

    fn stop(&mut self);
}

/// Runs each `async fn(Exchange<impl TestNode>)` as one test on anvil and one on litecoind.
macro_rules! test_on_each_node {
    ($($scenario:ident),+ $(,)?) => {$(
        mod $scenario {
            use crate::harness::{Anvil, Exchange, Litecoind};

            #[tokio::test]
            async fn on_anvil() {
                super::$scenario(Exchange::<Anvil>::start().await).await;
            }

            #[tokio::test]
            async fn on_litecoind() {
                super::$scenario(Exchange::<Litecoind>::start().await).await;
            }
        }
    )+};
}
pub(crate) use test_on_each_node;

pub fn build_http_client() -> reqwest::Client {
    reqwest::Client::builder().no_proxy().tls_certs_only([]).build().unwrap()
}

/// Sends a JSON-RPC call, and returns its result or a description of its failure.
async fn send_rpc(request: reqwest::RequestBuilder, method: &str, params: Value) -> Result<Value, String> {
    let body = json!({ "jsonrpc": "2.0", "id": 0, "method": method, "params": params });
    let response = request.json(&body).send().await.map_err(|error| format!("{method}: {error}"))?;
    let mut body: Value = response.json().await.map_err(|error| format!("{method}: {error}"))?;
    match body["error"].take() {
        Value::Null => Ok(body["result"].take()),
        error => Err(format!("{method}: {error}")),
    }
}
