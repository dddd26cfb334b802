use sterna_chains::Network;

use crate::harness::*;

/// The user has 1 ETH and 100 USDT, and the hot wallet has at least as much.
async fn start_funded() -> Exchange<Anvil> {
    let mut exchange = Exchange::<Anvil>::start().await;
    exchange.user = exchange.app.create_user(json!({ "balances": { "ETH": "1", "USDT": "100" } })).await;
    exchange.node.install_token(USDT_ON_ETHEREUM).await;
    exchange.node.mint_tokens(USDT_ON_ETHEREUM, &exchange.get_holdings().await.hot_wallet_address, 100_000_000).await;
    exchange.fund_hot_wallet(dec!(2)).await;
    exchange
}

#[tokio::test]
async fn every_evm_network_takes_a_deposit_and_pays_a_withdrawal() {
    for network in Network::ALL.into_iter().filter(|network| network.evm_chain_id().is_some()) {
        let exchange = Exchange::start_on(Anvil::start_network(network, &[]).await).await;
        exchange.make_deposit(dec!(100)).await;
        let (id, recipient) = exchange.request_native_withdrawal(dec!(50)).await;
        exchange.run_chain_job().await;
        exchange.confirm_transactions().await;

        assert_eq!(exchange.get_transfer(&id).await["status"], "confirmed", "{network}");
        assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(50), "{network}");
    }
}

#[tokio::test]
async fn token_withdrawal_arrives_in_full() {
    let exchange = start_funded().await;
    let recipient = exchange.node.create_address().await;
    let id = exchange.request_withdrawal("USDT", &recipient, dec!(12.345678)).await;
    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_transfer(&id).await["status"], "confirmed");
    assert_eq!(exchange.node.get_token_balance(USDT_ON_ETHEREUM, &recipient).await, 12_345_678);
}

#[tokio::test]
async fn unmined_withdrawal_reserves_its_coins() {
    let mut exchange = start_funded().await;
    exchange.user = exchange.app.create_user(json!({ "balances": { "ETH": "3" } })).await;
    let (first_id, _) = exchange.request_native_withdrawal(dec!(1.2)).await;
    let (second_id, _) = exchange.request_native_withdrawal(dec!(1.2)).await;

    exchange.run_chain_job().await;

    assert_eq!(exchange.get_transfer(&first_id).await["status"], "broadcast");
    assert_eq!(exchange.get_transfer(&second_id).await["txHash"], Value::Null);
}

#[tokio::test]
async fn rejected_withdrawal_leaves_no_gap_in_the_nonces() {
    let exchange = start_funded().await;
    let (rejected_id, contract) = exchange.request_native_withdrawal(dec!(0.1)).await;
    exchange.node.install_token(&contract).await;
    let (_, recipient) = exchange.request_native_withdrawal(dec!(0.2)).await;

    exchange.run_chain_job().await;
    exchange.mine_blocks(1).await;

    assert_eq!(exchange.get_transfer(&rejected_id).await["status"], "failed");
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.2));
}

#[tokio::test]
async fn withdrawal_that_reverts_in_its_block_is_refunded() {
    let exchange = start_funded().await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.1)).await;
    exchange.run_chain_job().await;

    exchange.node.install_token(&recipient).await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_transfer(&id).await["status"], "failed");
    assert_eq!(exchange.get_available_balance("ETH").await, dec!(1));
}

#[tokio::test]
async fn token_transfer_that_returns_false_in_its_block_is_refunded() {
    let exchange = start_funded().await;
    let id = exchange.request_withdrawal("USDT", &exchange.node.create_address().await, dec!(20)).await;
    exchange.run_chain_job().await;

    // The pause is mined first, and the withdrawal after its rebroadcast.
    exchange.node.call("anvil_dropAllTransactions", json!([])).await;
    exchange.node.send(USDT_ON_ETHEREUM, dec!(0), &encode_call("pause()", &[])).await;
    exchange.mine_blocks(1).await;
    exchange.confirm_transactions().await;

    let transfer = exchange.get_transfer(&id).await;
    assert_eq!(exchange.node.call("eth_getTransactionReceipt", json!([transfer["txHash"]])).await["status"], "0x1");
    assert_eq!(transfer["status"], "failed");
    assert_eq!(exchange.get_available_balance("USDT").await, dec!(100));
}

#[tokio::test]
async fn stuck_withdrawal_is_replaced_at_the_same_nonce() {
    let exchange = start_funded().await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;
    let stuck_hash = exchange.get_transfer(&id).await["txHash"].clone();

    exchange.node.mine_with_high_base_fee().await;
    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;

    let transfer = exchange.get_transfer(&id).await;
    assert_eq!(transfer["status"], "confirmed");
    assert_ne!(transfer["txHash"], stuck_hash);
    assert_eq!(exchange.node.call("eth_getTransactionByHash", json!([transfer["txHash"]])).await["nonce"], "0x0");
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.4));
}

#[tokio::test]
async fn reorganised_withdrawal_is_broadcast_again() {
    let exchange = start_funded().await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;
    exchange.mine_blocks(2).await;

    exchange.node.undo_payment(exchange.get_transfer(&id).await["txHash"].as_str().unwrap()).await;
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0));
    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_transfer(&id).await["status"], "confirmed");
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.4));
}

#[tokio::test]
async fn withdrawal_whose_nonce_the_operator_used_is_refunded() {
    let exchange = start_funded().await;
    let hot_address = exchange.get_holdings().await.hot_wallet_address;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;

    exchange.node.call("anvil_dropAllTransactions", json!([])).await;
    exchange.node.call("anvil_impersonateAccount", json!([hot_address])).await;
    exchange
        .node
        .call("eth_sendTransaction", json!([{ "from": hot_address, "to": hot_address, "nonce": "0x0" }]))
        .await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_transfer(&id).await["status"], "failed");
    assert_eq!(exchange.get_available_balance("ETH").await, dec!(1));
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0));
}

#[tokio::test]
async fn unsent_withdrawal_whose_nonce_was_taken_is_not_broadcast() {
    let exchange = start_funded().await;
    for id in ["first", "second"] {
        exchange.sign_withdrawal(id, &exchange.node.create_address().await, dec!(0.1)).await.unwrap();
    }
    exchange.get_gateway().broadcast_withdrawal("second").await.unwrap();

    let error = exchange.get_gateway().broadcast_withdrawal("first").await.unwrap_err();

    assert_eq!(error.to_string(), "node is unavailable: nonce 0 of withdrawal first is taken");
}
