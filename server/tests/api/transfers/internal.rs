use super::*;

const DELETE_NEWEST_USER: &str = "UPDATE users SET status = 'deleted' WHERE id = (SELECT max(id) FROM users)";

struct InternalSend {
    app: TestApp,
    sender: TestUser,
    recipient: TestUser,
    /// Sends the sender's whole balance of 100 to the recipient's deposit address.
    body: Value,
}

async fn prepare_send(symbol: &str, network: &str) -> InternalSend {
    let app = TestApp::start().await;
    let sender = app.create_user(json!({ "balances": { symbol: "100" } })).await;
    let recipient = app.create_user(json!({})).await;
    let target = get_deposit_address(&recipient, symbol, network).await;
    let body = json!({ "symbol": symbol, "network": network, "address": target["address"], "memo": target["memo"], "amount": "100" });
    InternalSend { app, sender, recipient, body }
}

#[tokio::test]
async fn internal_send_settles_at_once_and_free() {
    let InternalSend { app, sender, recipient, body } = prepare_send("BTC", "bitcoin").await;
    create_confirmed_send(&app, &sender, body).await;
    assert_eq!(sender.get_balance("BTC").await, ["0", "0", "0"]);
    assert_eq!(recipient.get_balance("BTC").await, ["100", "0", "0"]);
}

#[tokio::test]
async fn internal_send_never_reaches_the_chain() {
    let InternalSend { app, sender, body, .. } = prepare_send("BTC", "bitcoin").await;
    create_confirmed_send(&app, &sender, body).await;
    mine_withdrawals(&app).await;
    assert!(app.fakes.chains.list_withdrawals(Network::Bitcoin).is_empty());
}

#[tokio::test]
async fn internal_send_waits_for_its_code() {
    let InternalSend { app, sender, recipient, body } = prepare_send("BTC", "bitcoin").await;
    sender.post("/transfers", body).await.expect_success();
    app.run_jobs().await;
    assert_eq!(recipient.get_balance("BTC").await, ["0", "0", "0"]);
}

#[tokio::test]
async fn internal_send_must_reach_the_minimum() {
    let mut send = prepare_send("BTC", "bitcoin").await;
    send.body["amount"] = json!("0.00001");
    send.sender.post("/transfers", send.body).await.assert_error(422, "amount_below_minimum_withdrawal");
}

#[tokio::test]
async fn memo_selects_the_recipient_of_a_shared_address() {
    let InternalSend { app, sender, recipient, body } = prepare_send("XRP", "xrp").await;
    get_deposit_address(&sender, "XRP", "xrp").await;
    create_confirmed_send(&app, &sender, body).await;
    let deposit = &recipient.list("/transfers").await[0];
    assert_eq!(json!([deposit["kind"], deposit["amount"], deposit["isInternal"]]), json!(["deposit", "100", true]));
}

#[tokio::test]
async fn unknown_or_missing_memo_is_refused() {
    let mut send = prepare_send("XRP", "xrp").await;
    for memo in [json!("5"), Value::Null] {
        send.body["memo"] = memo;
        send.sender.post("/transfers", send.body.clone()).await.assert_error(422, "memo_unknown");
    }
}

#[tokio::test]
async fn evm_address_is_internal_in_lower_case_and_on_another_evm_network() {
    let mut send = prepare_send("ETH", "ethereum").await;
    send.body["network"] = json!("base");
    send.body["address"] = json!(send.body["address"].as_str().unwrap().to_lowercase());
    assert_eq!(send.sender.post("/transfers/preview", send.body).await.expect_success()["isInternal"], true);
}

#[tokio::test]
async fn send_to_the_senders_own_address_is_refused() {
    let send = prepare_send("BTC", "bitcoin").await;
    send.recipient.post("/transfers", send.body).await.assert_error(422, "address_is_own");
}

#[tokio::test]
async fn send_to_a_deleted_user_is_refused() {
    let send = prepare_send("BTC", "bitcoin").await;
    send.app.execute_sql(DELETE_NEWEST_USER).await;
    send.sender.post("/transfers", send.body).await.assert_error(422, "recipient_closed");
}

#[tokio::test]
async fn recipient_deleted_before_confirmation_releases_the_funds() {
    let InternalSend { app, sender, body, .. } = prepare_send("BTC", "bitcoin").await;
    let id = sender.post("/transfers", body).await.expect_id();
    app.execute_sql(DELETE_NEWEST_USER).await;
    confirm_with_code(&sender, &id, &read_code(&app, &sender).await).await.assert_error(409, "recipient_closed");
    assert_eq!(sender.get_balance("BTC").await, ["100", "0", "0"]);
}
