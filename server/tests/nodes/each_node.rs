//! What both adapters must do alike.

use crate::harness::*;

test_on_each_node!(
    deposit_is_credited_at_the_confirmation_count,
    deposit_is_credited_once_across_a_restart,
    reorganised_deposit_is_not_credited,
    reorganisation_of_a_final_block_pauses_the_network,
    operator_funding_is_not_a_deposit,
    withdrawal_arrives_in_full,
    withdrawals_of_one_run_all_arrive,
    signing_a_withdrawal_again_returns_the_same_transaction,
    withdrawal_to_the_hot_wallet_is_refunded,
    holdings_match_the_ledger,
    empty_hot_wallet_leaves_the_withdrawal_pending_and_tells_staff,
    withdrawal_is_paid_once_the_hot_wallet_is_funded,
    stopped_node_pauses_its_network,
);

async fn deposit_is_credited_at_the_confirmation_count(exchange: Exchange<impl TestNode>) {
    let last_pending_count = exchange.network.required_confirmations() - 1;
    exchange.node.send_payment(&exchange.deposit_address, dec!(1.23456789)).await;

    exchange.mine_blocks(last_pending_count).await;
    assert_eq!(exchange.list_deposits().await[0]["confirmations"], last_pending_count);
    assert_eq!(exchange.get_available_balance(exchange.symbol).await, dec!(0));

    exchange.mine_blocks(1).await;
    assert_eq!(exchange.get_available_balance(exchange.symbol).await, dec!(1.23456789));
}

async fn deposit_is_credited_once_across_a_restart(mut exchange: Exchange<impl TestNode>) {
    exchange.make_deposit(dec!(1)).await;
    exchange.node.send_payment(&exchange.deposit_address, dec!(0.5)).await;
    exchange.mine_blocks(1).await;

    exchange.app.restart().await;
    exchange.confirm_transactions().await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_available_balance(exchange.symbol).await, dec!(1.5));
}

async fn reorganised_deposit_is_not_credited(exchange: Exchange<impl TestNode>) {
    let tx_hash = exchange.node.send_payment(&exchange.deposit_address, dec!(0.5)).await;
    exchange.mine_blocks(2).await;
    assert_eq!(exchange.list_deposits().await[0]["status"], "pending");

    exchange.node.undo_payment(&tx_hash).await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.list_deposits().await[0]["failureReason"], "reorganised");
    assert_eq!(exchange.get_available_balance(exchange.symbol).await, dec!(0));
}

async fn reorganisation_of_a_final_block_pauses_the_network(exchange: Exchange<impl TestNode>) {
    let tx_hash = exchange.node.send_payment(&exchange.deposit_address, dec!(0.5)).await;
    exchange.confirm_transactions().await;

    exchange.node.undo_payment(&tx_hash).await;
    exchange.confirm_transactions().await;

    let report = exchange.get_network_report().await;
    assert_eq!(report["status"], "paused");
    assert!(report["nodeError"].as_str().unwrap().contains("reorganised away"), "{report}");
}

async fn operator_funding_is_not_a_deposit(exchange: Exchange<impl TestNode>) {
    exchange.fund_hot_wallet(dec!(3)).await;
    exchange.run_chain_job().await;

    assert_eq!(exchange.get_holding(exchange.symbol).await, dec!(3));
    assert!(exchange.app.create_admin().await.list("/admin/suspense-deposits").await.is_empty());
}

async fn withdrawal_arrives_in_full(exchange: Exchange<impl TestNode>) {
    exchange.make_deposit(dec!(1)).await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;

    exchange.run_chain_job().await;
    exchange.mine_blocks(exchange.network.required_confirmations() - 1).await;
    assert_eq!(exchange.get_transfer(&id).await["status"], "broadcast");
    exchange.mine_blocks(1).await;

    assert_eq!(exchange.get_transfer(&id).await["status"], "confirmed");
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.4));
}

async fn withdrawals_of_one_run_all_arrive(exchange: Exchange<impl TestNode>) {
    exchange.make_deposit(dec!(1)).await;
    let mut recipients = Vec::new();
    for _ in 0..3 {
        recipients.push(exchange.request_native_withdrawal(dec!(0.2)).await.1);
    }

    exchange.run_chain_job().await;
    exchange.mine_blocks(1).await;

    for recipient in recipients {
        assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.2));
    }
}

async fn signing_a_withdrawal_again_returns_the_same_transaction(mut exchange: Exchange<impl TestNode>) {
    exchange.make_deposit(dec!(1)).await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;
    let tx_hash = exchange.get_transfer(&id).await["txHash"].clone();

    // What a crash between signing and committing the hash leaves.
    exchange.app.execute_sql("UPDATE transfers SET status = 'pending', tx_hash = NULL WHERE kind = 'withdrawal'").await;
    exchange.app.restart().await;
    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.get_transfer(&id).await["txHash"], tx_hash);
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.4));
}

async fn withdrawal_to_the_hot_wallet_is_refunded(exchange: Exchange<impl TestNode>) {
    exchange.make_deposit(dec!(1)).await;
    let hot_address = exchange.get_holdings().await.hot_wallet_address;
    let id = exchange.request_withdrawal(exchange.symbol, &hot_address, dec!(0.4)).await;

    exchange.run_chain_job().await;

    assert_eq!(exchange.get_transfer(&id).await["status"], "failed");
    assert_eq!(exchange.get_available_balance(exchange.symbol).await, dec!(1));
}

async fn holdings_match_the_ledger(exchange: Exchange<impl TestNode>) {
    exchange.make_deposit(dec!(1)).await;
    let (id, _) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;

    let house_fee: Decimal = exchange.get_transfer(&id).await["fee"].as_str().unwrap().parse().unwrap();
    let ledger_total = exchange.get_available_balance(exchange.symbol).await + house_fee;
    let network_fees = exchange.node.sum_exchange_fees().await;
    assert_eq!(ledger_total, dec!(0.6));
    assert_eq!(exchange.get_holding(exchange.symbol).await, (ledger_total - network_fees).trunc_with_scale(8));
}

async fn empty_hot_wallet_leaves_the_withdrawal_pending_and_tells_staff(mut exchange: Exchange<impl TestNode>) {
    let admin = exchange.app.create_admin().await;
    exchange.user = exchange.app.create_user(json!({ "balances": { exchange.symbol: "1" } })).await;
    let (id, _) = exchange.request_native_withdrawal(dec!(0.4)).await;

    exchange.run_chain_job().await;

    assert_eq!(exchange.get_transfer(&id).await["status"], "pending");
    assert_eq!(exchange.get_network_report().await["underfundedSymbols"], json!([exchange.symbol]));
    assert_eq!(admin.list("/notifications").await[0]["kind"], "hot_wallet_low");
}

async fn withdrawal_is_paid_once_the_hot_wallet_is_funded(mut exchange: Exchange<impl TestNode>) {
    exchange.user = exchange.app.create_user(json!({ "balances": { exchange.symbol: "1" } })).await;
    let (_, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;

    exchange.fund_hot_wallet(dec!(1)).await;
    exchange.run_chain_job().await;
    exchange.mine_blocks(1).await;

    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.4));
}

async fn stopped_node_pauses_its_network(mut exchange: Exchange<impl TestNode>) {
    exchange.node.stop();
    exchange.run_chain_job().await;

    assert_eq!(exchange.get_network_report().await["status"], "paused");
    let body = json!({ "symbol": exchange.symbol, "network": exchange.network });
    exchange.user.post("/deposit-addresses", body).await.assert_error(503, "network_paused");
}
