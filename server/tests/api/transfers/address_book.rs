use super::*;

const KNOWN_ADDRESS: &str = "0x12ab111111111111111111111111111111117890";
const LOOKALIKE_ADDRESS: &str = "0x12ab222222222222222222222222222222227890";

async fn save_address(user: &TestUser, network: &str, address: &str) -> Response {
    user.post("/address-book", json!({ "label": " Savings ", "network": network, "address": address })).await
}

fn build_ether_send(address: &str) -> Value {
    json!({ "symbol": "ETH", "network": "ethereum", "address": address, "amount": "0.1" })
}

async fn preview_after_paying_known_address(address: &str) -> Value {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "ETH": "1" } })).await;
    create_confirmed_send(&app, &user, build_ether_send(KNOWN_ADDRESS)).await;
    user.post("/transfers/preview", build_ether_send(address)).await.expect_success()
}

#[tokio::test]
async fn saved_address_is_listed_in_canonical_form() {
    let (_app, user) = start_with_sender().await;
    save_address(&user, "bitcoin", &BITCOIN_ADDRESS.to_uppercase()).await.expect_success();
    let entry = &user.list("/address-book").await[0];
    assert_eq!([&entry["label"], &entry["address"]], ["Savings", BITCOIN_ADDRESS]);
}

#[tokio::test]
async fn invalid_address_is_not_saved() {
    let (_app, user) = start_with_sender().await;
    save_address(&user, "bitcoin", "hello").await.assert_error(422, "address_invalid");
}

#[tokio::test]
async fn address_is_saved_only_once() {
    let (_app, user) = start_with_sender().await;
    save_address(&user, "bitcoin", BITCOIN_ADDRESS).await.expect_success();
    save_address(&user, "bitcoin", BITCOIN_ADDRESS).await.assert_error(409, "address_already_saved");
}

#[tokio::test]
async fn saved_address_can_be_renamed() {
    let (_app, user) = start_with_sender().await;
    let id = save_address(&user, "bitcoin", BITCOIN_ADDRESS).await.expect_id();
    user.patch(&format!("/address-book/{id}"), json!({ "label": "Cold wallet" })).await.expect_success();
    assert_eq!(user.list("/address-book").await[0]["label"], "Cold wallet");
}

#[tokio::test]
async fn only_its_owner_can_delete_a_saved_address() {
    let (app, user) = start_with_sender().await;
    let path = format!("/address-book/{}", save_address(&user, "bitcoin", BITCOIN_ADDRESS).await.expect_id());
    app.create_user(json!({})).await.delete(&path).await.assert_error(404, "not_found");
    user.delete(&path).await.expect_success();
    assert!(user.list("/address-book").await.is_empty());
}

#[tokio::test]
async fn lookalike_of_a_paid_address_gets_a_warning() {
    let preview = preview_after_paying_known_address(LOOKALIKE_ADDRESS).await;
    assert_eq!(preview["similarAddress"].as_str().unwrap().to_lowercase(), KNOWN_ADDRESS);
}

#[tokio::test]
async fn paid_address_gets_no_warning() {
    let preview = preview_after_paying_known_address(KNOWN_ADDRESS).await;
    assert_eq!([&preview["isNewAddress"], &preview["similarAddress"]], [&json!(false), &Value::Null]);
}

#[tokio::test]
async fn unrelated_new_address_gets_no_warning() {
    let preview = preview_after_paying_known_address(&create_external_address(Network::Ethereum)).await;
    assert_eq!([&preview["isNewAddress"], &preview["similarAddress"]], [&json!(true), &Value::Null]);
}

#[tokio::test]
async fn lookalike_of_a_saved_address_gets_a_warning() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "ETH": "1" } })).await;
    let saved = save_address(&user, "base", KNOWN_ADDRESS).await.expect_success();
    let preview = user.post("/transfers/preview", build_ether_send(LOOKALIKE_ADDRESS)).await.expect_success();
    assert_eq!(preview["similarAddress"], saved["address"]);
}
