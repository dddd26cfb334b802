use sterna_chains::GatewayError;
use sterna_server::state::AppState;

use crate::harness::*;

#[tokio::test]
async fn only_the_output_to_the_user_is_credited() {
    let exchange = Exchange::<Litecoind>::start().await;
    let outputs = json!({ exchange.node.create_address().await: "0.4", &exchange.deposit_address: "0.1" });
    exchange.node.call_payer("sendmany", json!(["", outputs])).await;
    exchange.confirm_transactions().await;
    assert_eq!(exchange.get_available_balance("LTC").await, dec!(0.1));
}

#[tokio::test]
async fn one_transaction_credits_each_user_that_it_pays() {
    let exchange = Exchange::<Litecoind>::start().await;
    let other_user = exchange.app.create_user(json!({})).await;
    let issued =
        other_user.post("/deposit-addresses", json!({ "symbol": "LTC", "network": "litecoin" })).await.expect_success();

    let outputs = json!({ issued["address"].as_str().unwrap(): "0.4", &exchange.deposit_address: "0.1" });
    exchange.node.call_payer("sendmany", json!(["", outputs])).await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_available_balance("LTC").await, dec!(0.1));
    assert_eq!(other_user.get_balance("LTC").await[0], "0.4");
}

#[tokio::test]
async fn deposit_replaced_by_its_sender_is_credited_once() {
    let exchange = Exchange::<Litecoind>::start().await;
    let payment = json!({ "address": exchange.deposit_address, "amount": "0.5", "replaceable": true });
    let txid = exchange.node.call_payer("sendtoaddress", payment).await;
    exchange.run_chain_job().await;
    assert_eq!(exchange.list_deposits().await[0]["confirmations"], 0);

    let replacement = exchange.node.call_payer("bumpfee", json!([txid])).await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.list_deposits().await[0]["txHash"], replacement["txid"]);
    assert_eq!(exchange.get_available_balance("LTC").await, dec!(0.5));
}

#[tokio::test]
async fn mining_reward_is_credited_once_it_is_mature() {
    let exchange = Exchange::<Litecoind>::start().await;
    exchange.node.call_payer("generatetoaddress", json!([1, exchange.deposit_address])).await;
    exchange.mine_blocks(99).await;
    assert_eq!(exchange.get_available_balance("LTC").await, dec!(0));

    exchange.mine_blocks(1).await;
    assert_eq!(exchange.get_available_balance("LTC").await, dec!(50));
}

#[tokio::test]
async fn withdrawal_does_not_spend_a_deposit_that_is_still_confirming() {
    let mut exchange = Exchange::<Litecoind>::start().await;
    exchange.node.send_payment(&exchange.deposit_address, dec!(1)).await;
    exchange.user = exchange.app.create_user(json!({ "balances": { "LTC": "1" } })).await;
    let (id, _) = exchange.request_native_withdrawal(dec!(0.4)).await;

    exchange.mine_blocks(1).await;

    assert_eq!(exchange.get_transfer(&id).await["txHash"], Value::Null);
}

#[tokio::test]
async fn withdrawal_whose_fee_the_operator_raised_is_confirmed() {
    let exchange = Exchange::<Litecoind>::start().await;
    exchange.make_deposit(dec!(1)).await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;

    let replacement = exchange.node.call_exchange("bumpfee", json!([exchange.get_transfer(&id).await["txHash"]])).await;
    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;

    let transfer = exchange.get_transfer(&id).await;
    assert_eq!((&transfer["status"], &transfer["txHash"]), (&json!("confirmed"), &replacement["txid"]));
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.4));
}

#[tokio::test]
async fn withdrawal_whose_input_the_operator_spent_is_refunded() {
    let exchange = Exchange::<Litecoind>::start().await;
    exchange.make_deposit(dec!(1)).await;
    let input = exchange.node.call_exchange("listunspent", json!([])).await[0].clone();
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;

    let params =
        json!([[{ "txid": input["txid"], "vout": input["vout"] }], { exchange.node.create_address().await: "0.999" }]);
    let unsigned = exchange.node.call_exchange("createrawtransaction", params).await;
    let signed = exchange.node.call_exchange("signrawtransactionwithwallet", json!([unsigned])).await;
    exchange.node.call_exchange("generateblock", json!([exchange.node.create_address().await, [signed["hex"]]])).await;
    exchange.run_chain_job().await;
    assert_eq!(exchange.get_transfer(&id).await["status"], "broadcast");
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_transfer(&id).await["status"], "failed");
    assert_eq!(exchange.get_available_balance("LTC").await, dec!(1));
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0));
}

#[tokio::test]
async fn withdrawals_signed_before_any_broadcast_share_no_input() {
    let exchange = Exchange::<Litecoind>::start().await;
    exchange.make_deposit(dec!(1)).await;
    let address = exchange.node.create_address().await;
    exchange.sign_withdrawal("first", &address, dec!(0.4)).await.unwrap();

    let result = exchange.sign_withdrawal("second", &address, dec!(0.4)).await;

    assert!(matches!(result, Err(GatewayError::InsufficientFunds { .. })), "{result:?}");
}

#[tokio::test]
async fn another_wallet_pauses_the_network() {
    let exchange = Exchange::<Litecoind>::start().await;
    let other_node = Litecoind::start().await;
    let mut config = exchange.app.state.config.clone();
    config.nodes = other_node.build_config(other_node.get_rpc_address());
    let state = AppState::open(config, exchange.app.state.providers.clone()).await.unwrap();

    let error = state.providers.chains[&exchange.network].check_health().await.unwrap_err();

    assert!(error.to_string().contains("loaded wallet does not own address"), "{error}");
}
