use chrono::TimeDelta;
use sterna_fakes::ChainFault;
use sterna_server::{
    ledger::{self, HouseAccount},
    money::Amount,
    transfers::process_network,
};

use super::*;

/// A confirmed send of 0.1 BTC that no job has seen yet.
pub(super) async fn start_with_pending_withdrawal(fault: Option<ChainFault>) -> (TestApp, TestUser, String) {
    let (app, user) = start_with_sender().await;
    let id = create_confirmed_send(&app, &user, build_bitcoin_send("0.1")).await;
    app.fakes.chains.set_fault(Network::Bitcoin, fault);
    (app, user, id)
}

/// The number of broadcasts of each signed transaction.
pub(super) fn list_broadcast_counts(app: &TestApp) -> Vec<u32> {
    app.fakes.chains.list_withdrawals(Network::Bitcoin).iter().map(|withdrawal| withdrawal.broadcast_count).collect()
}

#[tokio::test]
async fn status_runs_from_pending_through_broadcast_to_confirmed() {
    let (app, user, id) = start_with_pending_withdrawal(None).await;
    let mut progress = Vec::new();
    for seconds in [0, 10, 20, 0] {
        let transfer = get_transfer(&user, &id).await;
        progress.push(json!([transfer["status"], transfer["confirmations"]]));
        app.advance_time(TimeDelta::seconds(seconds)).await;
    }
    assert_eq!(json!(progress), json!([["pending", 0], ["broadcast", 0], ["broadcast", 1], ["confirmed", 3]]));
}

#[tokio::test]
async fn recipient_gets_the_amount_and_the_house_gets_the_fee() {
    let (app, _user, _id) = start_with_pending_withdrawal(None).await;
    mine_withdrawals(&app).await;
    let withdrawal = app.fakes.chains.list_withdrawals(Network::Bitcoin).remove(0);
    assert_eq!((withdrawal.address.as_str(), withdrawal.amount), (BITCOIN_ADDRESS, rust_decimal::dec!(0.1)));
    let fees = ledger::get_holding(app.state.readers(), HouseAccount::Fees, "BTC").await.unwrap();
    let fund = ledger::get_holding(app.state.readers(), HouseAccount::ProtectionFund, "BTC").await.unwrap();
    assert_eq!([fees.available, fund.available], [Amount(4500), Amount(500)]);
}

#[tokio::test]
async fn confirmed_withdrawal_notifies_the_user() {
    let (app, user, _id) = start_with_pending_withdrawal(None).await;
    mine_withdrawals(&app).await;
    assert_eq!(user.list("/notifications").await[0]["title"], "You sent 0.1 BTC");
}

#[tokio::test]
async fn send_without_its_code_is_never_signed() {
    let (app, user) = start_with_sender().await;
    user.post("/transfers", build_bitcoin_send("0.1")).await.expect_success();
    app.run_jobs().await;
    assert!(list_broadcast_counts(&app).is_empty());
}

#[tokio::test]
async fn two_job_runs_at_once_broadcast_and_debit_once() {
    let (app, user, _id) = start_with_pending_withdrawal(None).await;
    for _ in 0..2 {
        tokio::try_join!(process_network(&app.state, Network::Bitcoin), process_network(&app.state, Network::Bitcoin))
            .unwrap();
        app.fakes.clock.advance(WITHDRAWAL_CONFIRMATION_TIME);
    }
    assert_eq!(list_broadcast_counts(&app), [1]);
    assert_eq!(user.get_balance("BTC").await, ["0.89995", "0", "0"]);
}

#[tokio::test]
async fn timeout_after_broadcast_neither_refunds_nor_pays_twice() {
    let (app, user, id) = start_with_pending_withdrawal(Some(ChainFault::TimeoutAfterBroadcast)).await;
    app.run_jobs().await;
    assert_eq!(user.get_balance("BTC").await, ["0.89995", "0.10005", "0"]);
    mine_withdrawals(&app).await;
    assert_eq!(get_transfer(&user, &id).await["status"], "confirmed");
    assert_eq!(list_broadcast_counts(&app), [1]);
}

#[tokio::test]
async fn timeout_after_signing_pays_once() {
    let (app, user, id) = start_with_pending_withdrawal(Some(ChainFault::TimeoutAfterSigning)).await;
    app.run_jobs().await;
    app.fakes.chains.set_fault(Network::Bitcoin, None);
    mine_withdrawals(&app).await;
    assert_eq!(get_transfer(&user, &id).await["status"], "confirmed");
    assert_eq!(list_broadcast_counts(&app), [1]);
}

#[tokio::test]
async fn withdrawal_that_may_have_reached_the_node_cannot_be_cancelled() {
    let (app, user, id) = start_with_pending_withdrawal(Some(ChainFault::TimeoutAfterBroadcast)).await;
    app.run_jobs().await;
    cancel_transfer(&user, &id).await.assert_error(409, "transfer_not_cancellable");
}

#[tokio::test]
async fn rejected_or_reverted_withdrawal_releases_amount_and_fee() {
    for fault in [ChainFault::RejectWithdrawals, ChainFault::RevertWithdrawals] {
        let (app, user, id) = start_with_pending_withdrawal(Some(fault)).await;
        mine_withdrawals(&app).await;
        assert_eq!(get_transfer(&user, &id).await["failureReason"], "rejected_by_network");
        assert_eq!(user.get_balance("BTC").await, ["1", "0", "0"]);
    }
}

#[tokio::test]
async fn frozen_account_holds_its_withdrawal_until_it_is_unfrozen() {
    let (app, _user, _id) = start_with_pending_withdrawal(None).await;
    app.execute_sql("UPDATE users SET status = 'frozen'").await;
    app.run_jobs().await;
    assert!(list_broadcast_counts(&app).is_empty());
    app.execute_sql("UPDATE users SET status = 'active'").await;
    app.run_jobs().await;
    assert_eq!(list_broadcast_counts(&app), [1]);
}

#[tokio::test]
async fn withdrawal_waits_for_a_down_node_or_an_empty_hot_wallet() {
    for fault in [ChainFault::NodeDown, ChainFault::EmptyHotWallet] {
        let (app, user, id) = start_with_pending_withdrawal(Some(fault)).await;
        app.run_jobs().await;
        assert_eq!(get_transfer(&user, &id).await["holdReason"], "network_delay");
        app.fakes.chains.set_fault(Network::Bitcoin, None);
        app.run_jobs().await;
        assert_eq!(get_transfer(&user, &id).await["status"], "broadcast");
    }
}

#[tokio::test]
async fn empty_hot_wallet_tells_admins_once() {
    let (app, _user, _id) = start_with_pending_withdrawal(Some(ChainFault::EmptyHotWallet)).await;
    let admin = app.create_admin().await;
    app.run_jobs().await;
    app.run_jobs().await;
    assert_eq!(list_notification_kinds(&admin).await, ["hot_wallet_low"]);
    assert_eq!(admin.list("/admin/networks").await[0]["underfundedSymbols"], json!(["BTC"]));
}

#[tokio::test]
async fn withdrawal_that_a_fault_left_unsent_can_be_cancelled() {
    for fault in [ChainFault::EmptyHotWallet, ChainFault::TimeoutBeforeSigning, ChainFault::TimeoutAfterSigning] {
        let (app, user, id) = start_with_pending_withdrawal(Some(fault)).await;
        app.run_jobs().await;
        cancel_transfer(&user, &id).await.expect_success();
        assert_eq!(user.get_balance("BTC").await, ["1", "0", "0"], "{fault:?}");
    }
}

#[tokio::test]
async fn freeze_holds_a_withdrawal_that_a_crash_left_unsigned() {
    let (app, _user, _id) = start_with_pending_withdrawal(None).await;
    app.execute_sql("UPDATE transfers SET is_irrevocable = TRUE; UPDATE users SET status = 'frozen'").await;
    app.run_jobs().await;
    assert!(list_broadcast_counts(&app).is_empty());
}

#[tokio::test]
async fn freeze_during_signing_holds_the_withdrawal() {
    let (app, user, id) = start_with_pending_withdrawal(None).await;
    app.execute_sql(
        "CREATE TRIGGER freeze_on_signing AFTER UPDATE ON transfers WHEN NEW.tx_hash IS NOT NULL
         BEGIN UPDATE users SET status = 'frozen'; END",
    )
    .await;
    app.run_jobs().await;
    let transfer = get_transfer(&user, &id).await;
    assert_eq!(json!([transfer["status"], transfer["txHash"], transfer["canCancel"]]), json!(["pending", null, true]));
    assert!(list_broadcast_counts(&app).is_empty());
}

#[tokio::test]
async fn withdrawal_that_reached_the_node_before_a_freeze_is_settled() {
    let (app, user, id) = start_with_pending_withdrawal(Some(ChainFault::TimeoutAfterBroadcast)).await;
    app.run_jobs().await;
    app.execute_sql("UPDATE users SET status = 'frozen'").await;
    mine_withdrawals(&app).await;
    assert_eq!(get_transfer(&user, &id).await["status"], "confirmed");
}
