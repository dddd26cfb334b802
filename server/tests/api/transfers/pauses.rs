//! A withdrawal pause that begins after the chain job has claimed a withdrawal.

use chrono::TimeDelta;
use sterna_fakes::ChainFault;

use super::{
    withdrawals::{list_broadcast_counts, start_with_pending_withdrawal},
    *,
};
use crate::security::change_password;

const PAUSE_DURATION: TimeDelta = TimeDelta::hours(24);

/// Makes a pause begin in the job's commit of the transaction hash.
async fn pause_on_signing(app: &TestApp) {
    app.execute_sql(
        "CREATE TRIGGER pause_on_signing AFTER UPDATE ON transfers WHEN NEW.tx_hash IS NOT NULL
         BEGIN UPDATE users SET withdrawals_paused_until = NEW.created_at + 24 * 3600 * 1000; END",
    )
    .await;
}

#[tokio::test]
async fn pause_cancels_a_withdrawal_that_a_crash_left_claimed() {
    let (app, user, id) = start_with_pending_withdrawal(None).await;
    app.execute_sql("UPDATE transfers SET is_irrevocable = TRUE").await;
    change_password(&user).await.expect_success();
    app.run_jobs().await;
    assert_eq!(get_transfer(&user, &id).await["failureReason"], "cancelled");
}

#[tokio::test]
async fn pause_during_signing_cancels_the_withdrawal_in_the_same_run() {
    let (app, user, _id) = start_with_pending_withdrawal(None).await;
    pause_on_signing(&app).await;
    app.run_jobs().await;
    assert_eq!(user.get_balance("BTC").await, ["1", "0", "0"]);
    assert!(list_broadcast_counts(&app).is_empty());
}

#[tokio::test]
async fn claimed_withdrawal_is_cancelled_when_its_node_returns_after_the_pause() {
    let (app, user, id) = start_with_pending_withdrawal(Some(ChainFault::NodeDown)).await;
    app.execute_sql("UPDATE transfers SET is_irrevocable = TRUE").await;
    change_password(&user).await.expect_success();
    app.advance_time(PAUSE_DURATION).await;

    app.fakes.chains.set_fault(Network::Bitcoin, None);
    mine_withdrawals(&app).await;

    assert_eq!(get_transfer(&user, &id).await["failureReason"], "cancelled");
    assert!(list_broadcast_counts(&app).is_empty());
}

#[tokio::test]
async fn withdrawal_that_reached_the_node_before_a_pause_is_not_refunded() {
    let (app, user, _id) = start_with_pending_withdrawal(Some(ChainFault::TimeoutAfterBroadcast)).await;
    app.run_jobs().await;
    change_password(&user).await.expect_success();
    mine_withdrawals(&app).await;
    assert_eq!(user.get_balance("BTC").await, ["0.89995", "0", "0"]);
}

#[tokio::test]
async fn withdrawal_created_as_a_pause_ends_is_broadcast() {
    let (app, user) = start_with_sender().await;
    change_password(&user).await.expect_success();
    app.advance_time(PAUSE_DURATION).await;
    create_confirmed_send(&app, &user, build_bitcoin_send("0.1")).await;
    app.run_jobs().await;
    assert_eq!(list_broadcast_counts(&app), [1]);
}
