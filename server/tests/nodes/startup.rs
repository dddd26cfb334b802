//! Settings, keys and the identity of nodes.

use std::{
    fs::{self, Permissions},
    os::unix::fs::PermissionsExt,
    path::Path,
    time::Duration,
};

use alloy::signers::local::MnemonicBuilder;
use secrecy::ExposeSecret;
use sterna_chains::{ChainKind, Network};
use sterna_server::{config::Config, providers::nodes::NodeConfig, transfers};
use tempfile::TempDir;

use crate::harness::*;

const EXIT_TIMEOUT: Duration = Duration::from_secs(120);

/// Runs the production binary, and returns the error with which it refuses to start.
async fn read_startup_error(data_directory: &Path, nodes: NodeConfig) -> String {
    let mut config = Config::new(data_directory, "a secret key that is used only in tests").unwrap();
    config.listen_address = find_free_address();
    config.nodes = nodes;
    let mut command = tokio::process::Command::from(build_server_command(&config));
    let output = tokio::time::timeout(EXIT_TIMEOUT, command.kill_on_drop(true).output()).await;
    let output = output.expect("the server started").unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

async fn assert_startup_fails(nodes: NodeConfig, expected_error: &str) {
    let error = read_startup_error(TempDir::new().unwrap().path(), nodes).await;
    assert!(error.contains(expected_error), "{error}");
}

/// Starts Ethereum on `anvil` and Litecoin on `litecoind`, and returns each one's status after a job run.
async fn list_statuses(anvil: &Anvil, litecoind: &Litecoind) -> [Value; 2] {
    let ethereum = anvil.build_config(anvil.get_rpc_address());
    let litecoin = litecoind.build_config(litecoind.get_rpc_address());
    let urls = [&ethereum, &litecoin].map(|nodes| nodes.node_urls.as_ref().unwrap().expose_secret()).join(",");
    let app = start_app(NodeConfig {
        node_urls: Some(urls.into()),
        evm_mnemonic_file: ethereum.evm_mnemonic_file,
        ..litecoin
    })
    .await;
    transfers::process_networks(app.state.clone()).await.unwrap();

    let reports = app.create_admin().await.list("/admin/networks").await;
    ["ethereum", "litecoin"].map(|id| reports.iter().find(|report| report["network"] == id).unwrap()["status"].clone())
}

#[tokio::test]
async fn wrong_chain_id_stops_the_server() {
    let anvil = Anvil::start_network(Network::Polygon, &[]).await;
    let mut nodes = anvil.build_config(anvil.get_rpc_address());
    nodes.node_urls = Some(format!("ethereum=http://{}", anvil.get_rpc_address()).into());
    assert_startup_fails(nodes, "chain id is 137, expected 1").await;
}

#[tokio::test]
async fn regtest_node_is_refused_as_mainnet() {
    let litecoind = Litecoind::start().await;
    let mut nodes = litecoind.build_config(litecoind.get_rpc_address());
    nodes.bitcoin_core_chain = ChainKind::Mainnet;
    assert_startup_fails(nodes, "litecoin node follows the wrong chain").await;
}

#[tokio::test]
async fn url_for_a_network_without_an_adapter_stops_the_server() {
    let nodes = NodeConfig {
        node_urls: Some(format!("solana=http://{}", find_free_address()).into()),
        ..NodeConfig::default()
    };
    assert_startup_fails(nodes, "solana in STERNA_NODE_URLS has no adapter").await;
}

#[tokio::test]
async fn mnemonic_file_that_others_can_read_stops_the_server() {
    let anvil = Anvil::start().await;
    let nodes = anvil.build_config(anvil.get_rpc_address());
    fs::set_permissions(nodes.evm_mnemonic_file.as_ref().unwrap(), Permissions::from_mode(0o644)).unwrap();
    assert_startup_fails(nodes, "STERNA_EVM_MNEMONIC_FILE has mode 644").await;
}

#[tokio::test]
async fn changed_mnemonic_stops_the_server() {
    let exchange = Exchange::<Anvil>::start().await;
    let config = &exchange.app.state.config;
    fs::write(config.nodes.evm_mnemonic_file.as_ref().unwrap(), format!("{}wrong", "zoo ".repeat(11))).unwrap();

    let error = read_startup_error(&config.data_directory, config.nodes.clone()).await;

    assert!(error.contains("the database belongs to"), "{error}");
}

#[tokio::test]
async fn database_holds_no_key() {
    let exchange = Exchange::<Anvil>::start().await;
    exchange.make_deposit(dec!(1)).await;
    exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;

    let query = sqlx::query_scalar("SELECT lower(group_concat(key || value)) FROM chain_state");
    let state: String = query.fetch_one(exchange.app.state.readers()).await.unwrap();
    assert!(!state.contains(MNEMONIC));
    for path in ["m/44'/60'/0'/0/0", "m/44'/60'/1'/0/1"] {
        let signer = MnemonicBuilder::from_phrase(MNEMONIC).derivation_path(path).unwrap().build().unwrap();
        assert!(state.contains(&hex::encode(signer.address())), "{path} is not in use");
        assert!(!state.contains(&hex::encode(signer.to_bytes())));
    }
}

#[tokio::test]
async fn node_that_is_down_pauses_only_its_network() {
    let (mut anvil, litecoind) = (Anvil::start().await, Litecoind::start().await);
    anvil.stop();
    assert_eq!(list_statuses(&anvil, &litecoind).await, ["paused", "available"]);
}

#[tokio::test]
async fn evm_node_with_an_old_tip_pauses_only_its_network() {
    let anvil = Anvil::start_network(Network::Ethereum, &["--timestamp", "1700000000"]).await;
    assert_eq!(list_statuses(&anvil, &Litecoind::start().await).await, ["paused", "available"]);
}

#[tokio::test]
async fn litecoin_node_with_missing_blocks_pauses_only_its_network() {
    let (litecoind, peer) = (Litecoind::start_empty().await, Litecoind::start_empty().await);
    peer.mine_blocks(4).await;
    litecoind.copy_chain(&peer, 1).await;
    assert_eq!(list_statuses(&Anvil::start().await, &litecoind).await, ["available", "paused"]);
}

#[tokio::test]
async fn network_without_a_node_gives_out_no_address() {
    let exchange = Exchange::<Anvil>::start().await;
    let response = exchange.user.post("/deposit-addresses", json!({ "symbol": "SOL", "network": "solana" })).await;
    assert_eq!(response.status, 503);
    assert_eq!(exchange.user.list("/assets/SOL/networks").await[0]["status"], "unavailable");
}
