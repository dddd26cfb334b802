use secrecy::ExposeSecret;
use sterna_chains::Network;
use sterna_server::transfers;

use crate::harness::*;

async fn start_with_usdt() -> Exchange<Anvil> {
    let exchange = Exchange::<Anvil>::start().await;
    exchange.node.install_token(USDT_ON_ETHEREUM).await;
    exchange
}

/// Deposits 25 USDT, and confirms the deposit, the gas funding and the sweep in turn.
async fn deposit_and_sweep_usdt(exchange: &Exchange<Anvil>) {
    exchange.node.mint_tokens(USDT_ON_ETHEREUM, &exchange.deposit_address, 25_000_000).await;
    for _ in 0..3 {
        exchange.confirm_transactions().await;
    }
}

#[tokio::test]
async fn native_deposit_rounds_down_to_the_ledger_precision() {
    let exchange = Exchange::<Anvil>::start().await;
    exchange.make_deposit(dec!(0.999999999999999999)).await;
    assert_eq!(exchange.get_available_balance("ETH").await, dec!(0.99999999));
}

#[tokio::test]
async fn reverted_transaction_is_not_credited() {
    let exchange = Exchange::<Anvil>::start().await;
    exchange.node.install_token(&exchange.deposit_address).await;

    let tx_hash = exchange.node.send_payment(&exchange.deposit_address, dec!(2)).await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.node.call("eth_getTransactionReceipt", json!([tx_hash])).await["status"], "0x0");
    assert!(exchange.list_deposits().await.is_empty());
}

#[tokio::test]
async fn token_deposits_of_one_block_are_each_credited() {
    let exchange = start_with_usdt().await;
    exchange.node.mint_tokens(USDT_ON_ETHEREUM, &exchange.deposit_address, 2_500_000).await;
    exchange.node.mint_tokens(USDT_ON_ETHEREUM, &exchange.deposit_address, 1).await;
    exchange.confirm_transactions().await;
    assert_eq!(exchange.get_available_balance("USDT").await, dec!(2.500001));
}

#[tokio::test]
async fn token_uses_the_decimals_of_its_network() {
    let exchange = Exchange::start_on(Anvil::start_network(Network::Bsc, &[]).await).await;
    exchange.node.install_token(USDT_ON_BSC).await;
    exchange.node.mint_tokens(USDT_ON_BSC, &exchange.deposit_address, 2_500_000_000_000_000_000).await;
    exchange.confirm_transactions().await;
    assert_eq!(exchange.get_available_balance("USDT").await, dec!(2.5));
}

#[tokio::test]
async fn uncatalogued_token_is_not_credited() {
    let exchange = Exchange::<Anvil>::start().await;
    let token = exchange.node.create_address().await;
    exchange.node.install_token(&token).await;

    exchange.node.mint_tokens(&token, &exchange.deposit_address, 2_500_000).await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.node.get_token_balance(&token, &exchange.deposit_address).await, 2_500_000);
    assert!(exchange.list_deposits().await.is_empty());
}

#[tokio::test]
async fn coins_sent_by_a_contract_are_credited_once() {
    let exchange = start_with_usdt().await;
    exchange.make_deposit(dec!(1)).await;

    exchange
        .node
        .send(USDT_ON_ETHEREUM, dec!(0.25), &encode_call("forward(address)", &[&exchange.deposit_address]))
        .await;
    for _ in 0..4 {
        exchange.confirm_transactions().await;
    }

    assert_eq!(exchange.get_available_balance("ETH").await, dec!(1.25));
}

#[tokio::test]
async fn coins_sent_by_a_contract_during_a_sweep_are_credited_in_full() {
    let exchange = start_with_usdt().await;
    exchange.node.send_payment(&exchange.deposit_address, dec!(1)).await;
    exchange.confirm_transactions().await;

    exchange
        .node
        .send(USDT_ON_ETHEREUM, dec!(0.25), &encode_call("forward(address)", &[&exchange.deposit_address]))
        .await;
    exchange.confirm_transactions().await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_available_balance("ETH").await, dec!(1.25));
}

#[tokio::test]
async fn reorganised_coins_from_a_contract_are_not_credited() {
    let exchange = start_with_usdt().await;
    exchange.mine_blocks(1).await;
    let data = encode_call("forward(address)", &[&exchange.deposit_address]);
    let tx_hash = exchange.node.send(USDT_ON_ETHEREUM, dec!(0.25), &data).await;
    exchange.mine_blocks(2).await;
    assert_eq!(exchange.node.get_received_amount(&exchange.deposit_address).await, dec!(0.25));

    exchange.node.undo_payment(&tx_hash).await;
    exchange.confirm_transactions().await;

    assert!(exchange.list_deposits().await.is_empty());
}

#[tokio::test]
async fn token_deposit_is_swept_to_the_hot_wallet() {
    let exchange = start_with_usdt().await;
    exchange.fund_hot_wallet(dec!(1)).await;
    deposit_and_sweep_usdt(&exchange).await;

    let hot_address = exchange.get_holdings().await.hot_wallet_address;
    assert_eq!(exchange.node.get_token_balance(USDT_ON_ETHEREUM, &hot_address).await, 25_000_000);
}

#[tokio::test]
async fn gas_sent_for_a_sweep_is_not_credited() {
    let exchange = start_with_usdt().await;
    exchange.fund_hot_wallet(dec!(1)).await;
    deposit_and_sweep_usdt(&exchange).await;
    exchange.confirm_transactions().await;

    assert!(exchange.node.get_received_amount(&exchange.deposit_address).await > dec!(0));
    assert_eq!(exchange.get_available_balance("ETH").await, dec!(0));
}

#[tokio::test]
async fn sweep_without_gas_tells_staff() {
    let exchange = start_with_usdt().await;
    deposit_and_sweep_usdt(&exchange).await;
    assert_eq!(exchange.get_network_report().await["underfundedSymbols"], json!(["ETH"]));
}

#[tokio::test]
async fn token_dust_costs_no_gas() {
    let exchange = start_with_usdt().await;
    exchange.fund_hot_wallet(dec!(1)).await;
    exchange.node.mint_tokens(USDT_ON_ETHEREUM, &exchange.deposit_address, 10_000).await;
    exchange.confirm_transactions().await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_available_balance("USDT").await, dec!(0.01));
    assert_eq!(exchange.node.sum_exchange_fees().await, dec!(0));
}

#[tokio::test]
async fn holdings_count_a_deposit_once_throughout_its_sweep() {
    let exchange = start_with_usdt().await;
    exchange.fund_hot_wallet(dec!(1)).await;
    exchange.node.mint_tokens(USDT_ON_ETHEREUM, &exchange.deposit_address, 25_000_000).await;
    exchange.confirm_transactions().await;

    for _ in 0..5 {
        assert_eq!(exchange.get_holding("USDT").await, dec!(25));
        exchange.mine_blocks(6).await;
    }
}

#[tokio::test]
async fn stuck_sweep_is_replaced() {
    let exchange = Exchange::<Anvil>::start().await;
    exchange.node.send_payment(&exchange.deposit_address, dec!(1)).await;
    exchange.confirm_transactions().await;

    exchange.node.mine_with_high_base_fee().await;
    assert_eq!(exchange.node.get_transaction_count(&exchange.deposit_address).await, 0);
    exchange.run_chain_job().await;
    exchange.mine_blocks(1).await;

    assert!(exchange.node.get_received_amount(&exchange.get_holdings().await.hot_wallet_address).await > dec!(0.99));
}

#[tokio::test]
async fn deposits_are_found_after_long_downtime_on_a_pruned_node() {
    let exchange = Exchange::start_on(Anvil::start_network(Network::Ethereum, &["--prune-history", "4"]).await).await;
    exchange.node.send_payment(&exchange.deposit_address, dec!(1)).await;
    exchange.node.mine_blocks(450).await;
    exchange.node.send_payment(&exchange.deposit_address, dec!(2)).await;

    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_available_balance("ETH").await, dec!(3));
}

#[tokio::test]
async fn deposit_on_another_evm_network_reaches_the_same_user() {
    let (ethereum, base) = (Anvil::start().await, Anvil::start_network(Network::Base, &[]).await);
    let mut nodes = ethereum.build_config(ethereum.get_rpc_address());
    let urls = format!("{},base=http://{}", nodes.node_urls.unwrap().expose_secret(), base.get_rpc_address());
    nodes.node_urls = Some(urls.into());
    let app = start_app(nodes).await;
    let user = app.create_user(json!({})).await;
    let issued =
        user.post("/deposit-addresses", json!({ "symbol": "ETH", "network": "ethereum" })).await.expect_success();

    base.send_payment(issued["address"].as_str().unwrap(), dec!(1)).await;
    base.mine_blocks(Network::Base.required_confirmations() + 5).await;
    transfers::process_network(&app.state, Network::Base).await.unwrap();

    assert_eq!(user.get_balance("ETH").await[0], "1");
}
