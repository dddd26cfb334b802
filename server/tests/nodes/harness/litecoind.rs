use std::{net::SocketAddr, path::PathBuf, process::Command};

use sterna_chains::{ChainKind, Network};
use sterna_server::providers::nodes::NodeConfig;
use tempfile::TempDir;

use super::{
    Decimal, Process, TestNode, Value, build_http_client, find_free_address, find_program, json, send_rpc, wait_until,
};

/// Debian's `/usr/bin/litecoind` is a wrapper that writes to the home directory.
const DEBIAN_DIRECTORY: &str = "/usr/lib/litecoin";
const OFFLINE_ARGUMENTS: &str = "-regtest -rpcbind=127.0.0.1 -rpcallowip=127.0.0.1 -listen=0 -connect=0 -dnsseed=0 -dns=0 -discover=0 -listenonion=0 -networkactive=0";
/// A mining reward can be spent after 100 more blocks.
const INITIAL_BLOCK_COUNT: u32 = 105;

const EXCHANGE_WALLET: &str = "exchange";
const PAYER_WALLET: &str = "payer";

pub struct Litecoind {
    address: SocketAddr,
    client: reqwest::Client,
    process: Process,
    directory: TempDir,
}

impl Litecoind {
    pub async fn start_empty() -> Self {
        let address = find_free_address();
        let directory = TempDir::new().unwrap();
        let process = Process::spawn(
            Command::new(find_program("litecoind", &[DEBIAN_DIRECTORY.into()]))
                .args(OFFLINE_ARGUMENTS.split(' '))
                .args([
                    "-fallbackfee=0.0001",
                    "-keypool=10",
                    "-mempoolreplacement=1",
                    &format!("-rpcport={}", address.port()),
                ])
                .arg(format!("-datadir={}", directory.path().display())),
        );
        let node = Self { address, client: build_http_client(), process, directory };
        wait_until("litecoind answers", async || node.try_call("", "getblockcount", json!([])).await.is_ok()).await;
        for wallet in [EXCHANGE_WALLET, PAYER_WALLET] {
            node.call_payer("createwallet", json!([wallet])).await;
        }
        node
    }

    /// Takes all headers of `peer` but only its first `block_count` blocks, like a node that is catching up.
    pub async fn copy_chain(&self, peer: &Self, block_count: u64) {
        for height in 1..=peer.call_payer("getblockcount", json!([])).await.as_u64().unwrap() {
            let hash = peer.call_payer("getblockhash", json!([height])).await;
            let (get_method, submit_method) =
                if height <= block_count { ("getblock", "submitblock") } else { ("getblockheader", "submitheader") };
            self.call_payer(submit_method, json!([peer.call_payer(get_method, json!([hash, false])).await])).await;
        }
    }

    pub async fn call_payer(&self, method: &str, params: Value) -> Value {
        self.try_call(PAYER_WALLET, method, params).await.unwrap()
    }

    /// Uses the exchange's wallet directly, as an operator could.
    pub async fn call_exchange(&self, method: &str, params: Value) -> Value {
        self.try_call(EXCHANGE_WALLET, method, params).await.unwrap()
    }

    fn get_cookie_path(&self) -> PathBuf {
        self.directory.path().join("regtest/.cookie")
    }

    async fn try_call(&self, wallet: &str, method: &str, params: Value) -> Result<Value, String> {
        let cookie = std::fs::read_to_string(self.get_cookie_path()).map_err(|error| error.to_string())?;
        let (user, password) = cookie.split_once(':').unwrap();
        let request = self.client.post(format!("http://{}/wallet/{wallet}", self.address));
        send_rpc(request.basic_auth(user, Some(password)), method, params).await
    }
}

impl TestNode for Litecoind {
    const BROADCAST_METHOD: &str = "sendrawtransaction";

    async fn start() -> Self {
        let node = Self::start_empty().await;
        node.mine_blocks(INITIAL_BLOCK_COUNT).await;
        node
    }

    fn get_network(&self) -> Network {
        Network::Litecoin
    }

    fn get_rpc_address(&self) -> SocketAddr {
        self.address
    }

    fn build_config(&self, rpc_address: SocketAddr) -> NodeConfig {
        NodeConfig {
            node_urls: Some(format!("litecoin=http://{rpc_address}/wallet/{EXCHANGE_WALLET}").into()),
            litecoin_credentials_file: Some(self.get_cookie_path()),
            bitcoin_core_chain: ChainKind::Regtest,
            ..NodeConfig::default()
        }
    }

    async fn send_payment(&self, address: &str, amount: Decimal) -> String {
        self.call_payer("sendtoaddress", json!([address, amount])).await.as_str().unwrap().to_owned()
    }

    async fn mine_blocks(&self, block_count: u32) {
        self.call_payer("generatetoaddress", json!([block_count, self.create_address().await])).await;
    }

    async fn undo_payment(&self, tx_hash: &str) {
        let payment = self.call_payer("gettransaction", json!({ "txid": tx_hash, "verbose": true })).await;
        self.call_payer("invalidateblock", json!([payment["blockhash"]])).await;

        // The payment is back in the mempool, so the new chain must spend its input elsewhere.
        let input = &payment["decoded"]["vin"][0];
        let address = self.create_address().await;
        let params = json!([[{ "txid": input["txid"], "vout": input["vout"] }], { &address: "1" }]);
        let unsigned = self.call_payer("createrawtransaction", params).await;
        let double_spend = self.call_payer("signrawtransactionwithwallet", json!([unsigned])).await;
        self.call_payer("generateblock", json!([address, [double_spend["hex"]]])).await;
    }

    async fn create_address(&self) -> String {
        self.call_payer("getnewaddress", json!([])).await.as_str().unwrap().to_owned()
    }

    async fn get_received_amount(&self, address: &str) -> Decimal {
        parse_amount(&self.call_payer("getreceivedbyaddress", json!([address])).await)
    }

    async fn sum_exchange_fees(&self) -> Decimal {
        let entries = self.call_exchange("listtransactions", json!(["*", 100])).await;
        let sends = entries.as_array().unwrap().iter().filter(|entry| entry["category"] == "send");
        sends.map(|entry| -parse_amount(&entry["fee"])).sum()
    }

    fn stop(&mut self) {
        self.process.kill();
    }
}

fn parse_amount(value: &Value) -> Decimal {
    format!("{:.8}", value.as_f64().unwrap()).parse().unwrap()
}
