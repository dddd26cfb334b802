use std::{
    io::Write,
    net::SocketAddr,
    path::{Path, PathBuf},
    process::Command,
};

use alloy::primitives::{Address, keccak256};
use sterna_chains::Network;
use sterna_server::providers::nodes::NodeConfig;
use tempfile::{NamedTempFile, TempDir};
use uuid::Uuid;

use super::{
    Decimal, Process, TestNode, Value, build_http_client, find_free_address, find_program, json, send_rpc, wait_until,
};

/// A BIP-39 test vector. It is not anvil's own mnemonic, so the exchange starts with nothing.
pub const MNEMONIC: &str = "legal winner thank year wave sausage worth useful legal winner thank yellow";
pub const USDT_ON_ETHEREUM: &str = "0xdac17f958d2ee523a2206206994597c13d831ec7";
pub const USDT_ON_BSC: &str = "0x55d398326f99059ff775485246999027b3197955";

/// The first of anvil's funded accounts.
const PAYER: &str = "0xf39fd6e51aad88f6f4ce6ab8827279cfffb92266";
const NATIVE_DECIMALS: u32 = 18;
const TOKEN_CODE: &str = include_str!("../contracts/TestToken.hex");

pub struct Anvil {
    network: Network,
    address: SocketAddr,
    client: reqwest::Client,
    process: Process,
    mnemonic_file: NamedTempFile,
    _cache_directory: TempDir,
}

impl Anvil {
    pub async fn start_network(network: Network, extra_arguments: &[&str]) -> Self {
        let address = find_free_address();
        let cache_directory = TempDir::new().unwrap();
        let process = Process::spawn(
            Command::new(find_program("anvil", &list_package_directories()))
                .args(["--host", "127.0.0.1", "--port", &address.port().to_string(), "--no-mining", "--quiet"])
                .args(["--accounts", "1", "--chain-id", &network.evm_chain_id().unwrap().to_string()])
                .arg("--cache-path")
                .arg(cache_directory.path())
                .args(extra_arguments),
        );
        let mut mnemonic_file = NamedTempFile::new().unwrap();
        writeln!(mnemonic_file, "{MNEMONIC}").unwrap();
        let client = build_http_client();
        let anvil = Self { network, address, client, process, mnemonic_file, _cache_directory: cache_directory };
        wait_until("anvil answers", async || anvil.try_call("eth_chainId", json!([])).await.is_ok()).await;
        anvil
    }

    pub async fn call(&self, method: &str, params: Value) -> Value {
        self.try_call(method, params).await.unwrap()
    }

    /// Sends a transaction from the funded account. Its gas is fixed, so it may revert in its block.
    pub async fn send(&self, to: &str, amount: Decimal, data: &str) -> String {
        let value = format!("{:#x}", to_wei(amount));
        let transaction = json!({ "from": PAYER, "to": to, "value": value, "data": data, "gas": "0x30000" });
        self.call("eth_sendTransaction", json!([transaction])).await.as_str().unwrap().to_owned()
    }

    pub async fn install_token(&self, address: &str) {
        self.call("anvil_setCode", json!([address, format!("0x{}", TOKEN_CODE.trim())])).await;
    }

    pub async fn mint_tokens(&self, token: &str, recipient: &str, base_units: u128) {
        let data = encode_call("mint(address,uint256)", &[recipient, &format!("{base_units:x}")]);
        self.send(token, Decimal::ZERO, &data).await;
    }

    pub async fn get_token_balance(&self, token: &str, owner: &str) -> u128 {
        let call = json!({ "to": token, "data": encode_call("balanceOf(address)", &[owner]) });
        parse_quantity(&self.call("eth_call", json!([call, "latest"])).await)
    }

    pub async fn get_transaction_count(&self, sender: &str) -> u128 {
        parse_quantity(&self.call("eth_getTransactionCount", json!([sender, "latest"])).await)
    }

    /// Mines a block, five minutes later, whose base fee of 100 gwei excludes every waiting transaction.
    pub async fn mine_with_high_base_fee(&self) {
        self.call("anvil_setNextBlockBaseFeePerGas", json!([100_000_000_000_u64])).await;
        self.call("evm_increaseTime", json!([300])).await;
        self.mine_blocks(1).await;
    }

    async fn get_tip_number(&self) -> u128 {
        parse_quantity(&self.call("eth_blockNumber", json!([])).await)
    }

    async fn try_call(&self, method: &str, params: Value) -> Result<Value, String> {
        send_rpc(self.client.post(format!("http://{}", self.address)), method, params).await
    }
}

impl TestNode for Anvil {
    const BROADCAST_METHOD: &str = "eth_sendRawTransaction";

    async fn start() -> Self {
        Self::start_network(Network::Ethereum, &[]).await
    }

    fn get_network(&self) -> Network {
        self.network
    }

    fn get_rpc_address(&self) -> SocketAddr {
        self.address
    }

    fn build_config(&self, rpc_address: SocketAddr) -> NodeConfig {
        NodeConfig {
            node_urls: Some(format!("{}=http://{rpc_address}", self.network).into()),
            evm_mnemonic_file: Some(self.mnemonic_file.path().to_owned()),
            ..NodeConfig::default()
        }
    }

    async fn send_payment(&self, address: &str, amount: Decimal) -> String {
        self.send(address, amount, "0x").await
    }

    async fn mine_blocks(&self, block_count: u32) {
        self.call("anvil_mine", json!([block_count])).await;
    }

    async fn undo_payment(&self, tx_hash: &str) {
        let receipt = self.call("eth_getTransactionReceipt", json!([tx_hash])).await;
        let depth = u32::try_from(self.get_tip_number().await + 1 - parse_quantity(&receipt["blockNumber"])).unwrap();
        self.call("anvil_reorg", json!([depth, []])).await;
    }

    async fn create_address(&self) -> String {
        Address::from_word(keccak256(Uuid::new_v4())).to_string()
    }

    async fn get_received_amount(&self, address: &str) -> Decimal {
        to_coins(parse_quantity(&self.call("eth_getBalance", json!([address, "latest"])).await))
    }

    async fn sum_exchange_fees(&self) -> Decimal {
        let mut total_wei = 0;
        for number in 1..=self.get_tip_number().await {
            let receipts = self.call("eth_getBlockReceipts", json!([format!("{number:#x}")])).await;
            for receipt in receipts.as_array().unwrap().iter().filter(|receipt| receipt["from"] != PAYER) {
                total_wei += parse_quantity(&receipt["gasUsed"]) * parse_quantity(&receipt["effectiveGasPrice"]);
            }
        }
        to_coins(total_wei)
    }

    fn stop(&mut self) {
        self.process.kill();
    }
}

/// Encodes a call whose `arguments` are addresses or numbers, in hexadecimal.
pub fn encode_call(signature: &str, arguments: &[&str]) -> String {
    let words: String =
        arguments.iter().map(|argument| format!("{:0>64}", argument.trim_start_matches("0x"))).collect();
    format!("0x{}{words}", hex::encode(&keccak256(signature)[..4]))
}

/// npm installs the binary in a package named after the platform. Its `anvil` command is a wrapper,
/// whose child would survive SIGKILL.
fn list_package_directories() -> Vec<PathBuf> {
    let packages = Path::new(env!("CARGO_MANIFEST_DIR")).join("../node_modules/@foundry-rs").read_dir();
    packages.into_iter().flatten().map(|package| package.unwrap().path().join("bin")).collect()
}

fn parse_quantity(value: &Value) -> u128 {
    u128::from_str_radix(value.as_str().unwrap().trim_start_matches("0x"), 16).unwrap()
}

fn to_wei(mut amount: Decimal) -> i128 {
    amount.rescale(NATIVE_DECIMALS);
    amount.mantissa()
}

fn to_coins(wei: u128) -> Decimal {
    Decimal::from_i128_with_scale(wei.try_into().unwrap(), NATIVE_DECIMALS)
}
