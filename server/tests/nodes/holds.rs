//! Until its first broadcast, a freeze holds a signed withdrawal and a pause cancels it, on both adapters.

use crate::harness::*;

test_on_each_node!(
    broadcast_withdrawal_is_not_discarded,
    freeze_holds_a_signed_withdrawal,
    held_withdrawal_does_not_block_another_user,
    held_withdrawal_is_paid_once_after_the_freeze,
    freeze_holds_a_withdrawal_that_a_crash_left_signed,
    ended_pause_cancels_a_signed_withdrawal,
    cancelled_withdrawal_frees_its_nonce_or_inputs,
);

async fn broadcast_withdrawal_is_not_discarded(exchange: Exchange<impl TestNode>) {
    exchange.make_deposit(dec!(1)).await;
    let (id, _) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.run_chain_job().await;
    assert!(!exchange.get_gateway().discard_unsent_withdrawal(&id).await.unwrap());
}

/// Runs the job on a withdrawal of 0.4, and freezes its owner as soon as it is signed. Returns the recipient.
async fn freeze_owner_after_signing(exchange: &Exchange<impl TestNode>) -> String {
    exchange.make_deposit(dec!(1)).await;
    let (_, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    let trigger = "CREATE TRIGGER freeze_on_signing AFTER UPDATE ON transfers WHEN NEW.tx_hash IS NOT NULL
                   BEGIN UPDATE users SET status = 'frozen'; END";
    exchange.app.execute_sql(trigger).await;
    exchange.run_chain_job().await;
    exchange.app.execute_sql("DROP TRIGGER freeze_on_signing").await;
    recipient
}

async fn freeze_holds_a_signed_withdrawal(exchange: Exchange<impl TestNode>) {
    let recipient = freeze_owner_after_signing(&exchange).await;
    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;
    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0));
}

async fn held_withdrawal_does_not_block_another_user(mut exchange: Exchange<impl TestNode>) {
    freeze_owner_after_signing(&exchange).await;
    exchange.user = exchange.app.create_user(json!({ "balances": { exchange.symbol: "1" } })).await;
    let (_, recipient) = exchange.request_native_withdrawal(dec!(0.8)).await;

    exchange.run_chain_job().await;
    exchange.mine_blocks(1).await;

    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.8));
}

async fn held_withdrawal_is_paid_once_after_the_freeze(exchange: Exchange<impl TestNode>) {
    let recipient = freeze_owner_after_signing(&exchange).await;
    exchange.app.execute_sql("UPDATE users SET status = 'active'").await;

    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.4));
}

async fn freeze_holds_a_withdrawal_that_a_crash_left_signed(mut exchange: Exchange<impl TestNode>) {
    exchange.make_deposit(dec!(1)).await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.sign_withdrawal(&id, &recipient, dec!(0.4)).await.unwrap();
    exchange.app.execute_sql("UPDATE transfers SET is_irrevocable = TRUE; UPDATE users SET status = 'frozen'").await;

    exchange.app.restart().await;
    exchange.run_chain_job().await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0));
}

/// Runs the job on a withdrawal of 0.4 that was signed before a pause, which has ended. Returns the recipient.
async fn run_job_after_pause(exchange: &Exchange<impl TestNode>) -> String {
    exchange.make_deposit(dec!(1)).await;
    let (id, recipient) = exchange.request_native_withdrawal(dec!(0.4)).await;
    exchange.sign_withdrawal(&id, &recipient, dec!(0.4)).await.unwrap();
    let sql = "UPDATE users SET withdrawals_paused_until = (SELECT max(created_at) FROM transfers);
               UPDATE transfers SET is_irrevocable = TRUE, created_at = created_at - 1 WHERE kind = 'withdrawal'";
    exchange.app.execute_sql(sql).await;
    exchange.run_chain_job().await;
    recipient
}

async fn ended_pause_cancels_a_signed_withdrawal(exchange: Exchange<impl TestNode>) {
    let recipient = run_job_after_pause(&exchange).await;
    exchange.confirm_transactions().await;

    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0));
    assert_eq!(exchange.user.get_balance(exchange.symbol).await, ["1", "0", "0"]);
}

async fn cancelled_withdrawal_frees_its_nonce_or_inputs(exchange: Exchange<impl TestNode>) {
    run_job_after_pause(&exchange).await;
    let (_, recipient) = exchange.request_native_withdrawal(dec!(0.8)).await;

    exchange.run_chain_job().await;
    exchange.mine_blocks(1).await;

    assert_eq!(exchange.node.get_received_amount(&recipient).await, dec!(0.8));
}
