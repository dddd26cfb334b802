use sterna_fakes::ChainFault;

use super::*;

async fn list_ether_network_statuses(app: &TestApp) -> Vec<Value> {
    app.anonymous.list("/assets/ETH/networks").await.iter().map(|network| network["status"].clone()).collect()
}

async fn assert_bitcoin_is_refused(app: &TestApp, code: &str) {
    let user = app.create_user(json!({ "balances": { "BTC": "1" } })).await;
    user.post("/deposit-addresses", json!({ "symbol": "BTC", "network": "bitcoin" })).await.assert_error(503, code);
    user.post("/transfers", build_bitcoin_send("0.1")).await.assert_error(503, code);
}

#[tokio::test]
async fn network_list_states_fee_minimum_and_confirmations() {
    let app = TestApp::start().await;
    let expected = json!({
        "network": "bitcoin", "name": "Bitcoin", "status": "available", "withdrawFee": "0.00005",
        "minWithdraw": "0.0001", "requiredConfirmations": 3, "memoKind": null, "contract": null,
    });
    assert_eq!(app.anonymous.list("/assets/BTC/networks").await, [expected]);
}

#[tokio::test]
async fn deposit_address_is_valid_on_every_network() {
    let (_app, user) = start_with_sender().await;
    for network in Network::ALL {
        let address = get_deposit_address(&user, network.native_symbol(), network.id()).await["address"].clone();
        let parsed = user.post("/addresses/parse", json!({ "network": network, "text": address })).await;
        assert_eq!(parsed.expect_success()["address"], address);
    }
}

#[tokio::test]
async fn deposit_address_is_stable() {
    let (_app, user) = start_with_sender().await;
    let address = get_deposit_address(&user, "BTC", "bitcoin").await;
    assert_eq!(get_deposit_address(&user, "BTC", "bitcoin").await, address);
}

#[tokio::test]
async fn each_user_has_their_own_deposit_address() {
    let (app, user) = start_with_sender().await;
    let address = get_deposit_address(&user, "BTC", "bitcoin").await;
    assert_ne!(get_deposit_address(&app.create_user(json!({})).await, "BTC", "bitcoin").await, address);
}

#[tokio::test]
async fn node_that_is_behind_pauses_only_its_network_until_it_recovers() {
    let app = TestApp::start().await;
    app.fakes.chains.set_fault(Network::Ethereum, Some(ChainFault::NodeBehind));
    app.run_jobs().await;
    assert_eq!(list_ether_network_statuses(&app).await, ["paused", "available", "available", "available"]);
    app.fakes.chains.set_fault(Network::Ethereum, None);
    app.run_jobs().await;
    assert_eq!(list_ether_network_statuses(&app).await, ["available"; 4]);
}

#[tokio::test]
async fn staff_see_why_a_network_is_paused() {
    let app = TestApp::start().await;
    app.fakes.chains.set_fault(Network::Bitcoin, Some(ChainFault::NodeDown));
    app.run_jobs().await;
    let report = &app.create_admin().await.list("/admin/networks").await[0];
    assert_eq!(report["nodeError"], "node is unavailable: connection refused");
}

#[tokio::test]
async fn paused_network_gives_no_address_and_takes_no_send() {
    let app = TestApp::start().await;
    app.fakes.chains.set_fault(Network::Bitcoin, Some(ChainFault::NodeDown));
    app.run_jobs().await;
    assert_bitcoin_is_refused(&app, "network_paused").await;
}

#[tokio::test]
async fn network_without_a_gateway_gives_no_address_and_takes_no_send() {
    let app = TestApp::start_with(|_, providers| providers.chains.clear()).await;
    assert_eq!(list_ether_network_statuses(&app).await, ["unavailable"; 4]);
    assert_bitcoin_is_refused(&app, "provider_not_configured").await;
}

#[tokio::test]
async fn admin_sees_what_the_hot_wallet_holds() {
    let app = TestApp::start().await;
    app.fakes.chains.fund_hot_wallet(Network::Bitcoin, "BTC", rust_decimal::dec!(1.5));
    let wallet = app.create_admin().await.get("/admin/networks/bitcoin/hot-wallet").await.expect_success();
    assert_eq!(wallet["holdings"], json!({ "BTC": "1.5" }));
}
