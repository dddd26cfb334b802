use super::*;

/// A user without funds, and a fully confirmed payment to their address that is not yet on the chain.
async fn prepare_deposit(symbol: &str, network: Network, amount: &str) -> (TestApp, TestUser, FakeOutput) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({})).await;
    let output = build_output(&get_deposit_address(&user, symbol, network.id()).await, symbol, amount);
    (app, user, output)
}

#[tokio::test]
async fn deposit_shows_its_progress_and_is_not_credited_early() {
    let (app, user, output) = prepare_deposit("BTC", Network::Bitcoin, "0.5").await;
    process_output(&app, Network::Bitcoin, FakeOutput { confirmations: 2, ..output }).await;
    let deposit = &user.list("/transfers").await[0];
    assert_eq!(
        json!([deposit["status"], deposit["confirmations"], deposit["requiredConfirmations"]]),
        json!(["pending", 2, 3])
    );
    assert_eq!(user.get_balance("BTC").await[0], "0");
}

#[tokio::test]
async fn deposit_is_credited_once_at_the_required_confirmations() {
    let (app, user, output) = prepare_deposit("BTC", Network::Bitcoin, "0.5").await;
    for (confirmations, expected_balance) in [(1, "0"), (3, "0.5"), (3, "0.5"), (2, "0.5"), (4, "0.5")] {
        process_output(&app, Network::Bitcoin, FakeOutput { confirmations, ..output.clone() }).await;
        assert_eq!(user.get_balance("BTC").await[0], expected_balance, "at {confirmations} confirmations");
    }
    assert_eq!(list_notification_kinds(&user).await, ["deposit_credited"]);
}

#[tokio::test]
async fn rescan_from_the_start_credits_nothing_again() {
    let (app, user, output) = prepare_deposit("BTC", Network::Bitcoin, "0.5").await;
    process_output(&app, Network::Bitcoin, output).await;
    app.execute_sql("DELETE FROM deposit_cursors").await;
    app.run_jobs().await;
    assert_eq!(user.get_balance("BTC").await[0], "0.5");
}

#[tokio::test]
async fn two_outputs_of_one_transaction_are_both_credited() {
    let (app, user, output) = prepare_deposit("BTC", Network::Bitcoin, "0.5").await;
    process_output(&app, Network::Bitcoin, output.clone()).await;
    process_output(&app, Network::Bitcoin, FakeOutput { output_index: 1, ..output }).await;
    assert_eq!(user.get_balance("BTC").await[0], "1");
}

#[tokio::test]
async fn same_transaction_hash_on_two_evm_networks_is_credited_twice() {
    let (app, user, output) = prepare_deposit("ETH", Network::Ethereum, "1").await;
    process_output(&app, Network::Ethereum, output.clone()).await;
    process_output(&app, Network::Base, output).await;
    assert_eq!(user.get_balance("ETH").await[0], "2");
}

#[tokio::test]
async fn output_to_a_foreign_address_is_not_credited() {
    let (app, user, output) = prepare_deposit("BTC", Network::Bitcoin, "0.1").await;
    process_output(&app, Network::Bitcoin, build_output(&json!({ "address": BITCOIN_ADDRESS }), "BTC", "0.4")).await;
    process_output(&app, Network::Bitcoin, FakeOutput { output_index: 1, ..output }).await;
    assert_eq!(user.get_balance("BTC").await[0], "0.1");
}

#[tokio::test]
async fn orphaned_deposit_and_its_replacement_credit_once() {
    let (app, user, output) = prepare_deposit("BTC", Network::Bitcoin, "0.5").await;
    process_output(&app, Network::Bitcoin, FakeOutput { confirmations: 1, ..output.clone() }).await;
    app.fakes.chains.orphan_transaction(Network::Bitcoin, &output.tx_hash);
    process_output(&app, Network::Bitcoin, FakeOutput { tx_hash: "replacement".to_owned(), ..output }).await;
    assert_eq!(user.get_balance("BTC").await[0], "0.5");
    assert_eq!(user.list("/transfers").await[1]["failureReason"], "reorganised");
}

#[tokio::test]
async fn orphaned_deposit_that_is_mined_again_is_credited_with_its_new_amount() {
    let (app, user, output) = prepare_deposit("ETH", Network::Ethereum, "2").await;
    process_output(&app, Network::Ethereum, FakeOutput { confirmations: 1, ..output.clone() }).await;
    app.fakes.chains.orphan_transaction(Network::Ethereum, &output.tx_hash);
    app.run_jobs().await;
    process_output(&app, Network::Ethereum, FakeOutput { amount: 1.into(), ..output }).await;
    assert_eq!(user.get_balance("ETH").await[0], "1");
}

#[tokio::test]
async fn deposit_that_reverts_in_its_final_block_is_not_credited() {
    let (app, user, output) = prepare_deposit("ETH", Network::Ethereum, "2").await;
    process_output(&app, Network::Ethereum, FakeOutput { confirmations: 1, ..output.clone() }).await;
    process_output(&app, Network::Ethereum, FakeOutput { is_reverted: true, ..output }).await;
    assert_eq!(user.list("/transfers").await[0]["status"], "failed");
    assert_eq!(user.get_balance("ETH").await[0], "0");
}

#[tokio::test]
async fn deposit_rounds_down_to_the_ledgers_precision() {
    let (app, user, output) = prepare_deposit("USDT", Network::Bsc, "1.23456789").await;
    process_output(&app, Network::Bsc, output).await;
    assert_eq!(user.get_balance("USDT").await[0], "1.234567");
}

#[tokio::test]
async fn deposit_below_the_ledgers_precision_is_ignored() {
    let (app, user, output) = prepare_deposit("USDT", Network::Bsc, "0.00000001").await;
    process_output(&app, Network::Bsc, output).await;
    assert!(user.list("/transfers").await.is_empty());
}

/// Deposits 25 XRP without a memo. Returns its intended owner, an admin, and the path that assigns it.
async fn start_with_deposit_in_suspense() -> (TestApp, TestUser, TestUser, String) {
    let (app, user, output) = prepare_deposit("XRP", Network::Xrp, "25").await;
    process_output(&app, Network::Xrp, FakeOutput { memo: None, ..output }).await;
    let admin = app.create_admin().await;
    let id = admin.list("/admin/suspense-deposits").await[0]["id"].as_str().unwrap().to_owned();
    (app, user, admin, format!("/admin/suspense-deposits/{id}/assign"))
}

#[tokio::test]
async fn deposit_without_a_memo_is_credited_when_staff_assign_it() {
    let (_app, user, admin, path) = start_with_deposit_in_suspense().await;
    assert_eq!(user.get_balance("XRP").await[0], "0");
    admin.post(&path, json!({ "userId": user.account.user_id })).await.expect_success();
    assert_eq!(user.get_balance("XRP").await[0], "25");
}

#[tokio::test]
async fn deposit_in_suspense_is_assigned_once() {
    let (_app, user, admin, path) = start_with_deposit_in_suspense().await;
    let body = json!({ "userId": user.account.user_id });
    admin.post(&path, body.clone()).await.expect_success();
    admin.post(&path, body).await.assert_error(409, "deposit_not_in_suspense");
}

#[tokio::test]
async fn deposit_in_suspense_is_found_by_its_memo_in_any_case() {
    let (app, _user, output) = prepare_deposit("XRP", Network::Xrp, "25").await;
    process_output(&app, Network::Xrp, FakeOutput { memo: Some("ИВАН".to_owned()), ..output }).await;
    let admin = app.create_admin().await;
    assert_eq!(admin.list("/admin/suspense-deposits?search=иван").await.len(), 1);
    assert_eq!(admin.list("/admin/suspense-deposits?search=анна").await.len(), 0);
}

#[tokio::test]
async fn deposit_of_a_user_deleted_before_its_confirmation_goes_to_suspense() {
    let (app, _user, output) = prepare_deposit("BTC", Network::Bitcoin, "0.5").await;
    process_output(&app, Network::Bitcoin, FakeOutput { confirmations: 1, ..output.clone() }).await;
    app.execute_sql("UPDATE users SET status = 'deleted'").await;
    process_output(&app, Network::Bitcoin, output).await;
    assert_eq!(app.create_admin().await.list("/admin/suspense-deposits").await[0]["amount"], "0.5");
}

#[tokio::test]
async fn deposit_in_suspense_cannot_be_assigned_to_staff() {
    let (_app, _user, admin, path) = start_with_deposit_in_suspense().await;
    admin.post(&path, json!({ "userId": admin.account.user_id })).await.assert_error(404, "not_found");
}

#[tokio::test]
async fn deposit_beyond_the_ledgers_range_does_not_block_later_ones() {
    // The second amount fits an `i64` by itself, but not together with the treasury's USDT.
    for excessive_amount in ["10000000000000", "9223372036854"] {
        let (app, user, output) = prepare_deposit("USDT", Network::Ethereum, excessive_amount).await;
        process_output(&app, Network::Ethereum, output.clone()).await;
        process_output(&app, Network::Ethereum, FakeOutput { output_index: 1, amount: 5.into(), ..output }).await;
        assert_eq!(user.get_balance("USDT").await[0], "5");
    }
}
