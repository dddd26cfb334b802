use super::*;

const USDT_CONTRACT: &str = "0xdac17f958d2ee523a2206206994597c13d831ec7";

async fn parse_text(network: &str, text: &str) -> Response {
    let (_app, user) = start_with_sender().await;
    user.post("/addresses/parse", json!({ "network": network, "text": text })).await
}

async fn preview_xrp_send(memo: &str) -> Response {
    let (_app, user) = start_with_sender().await;
    let address = create_external_address(Network::Xrp);
    user.post("/transfers/preview", json!({ "symbol": "XRP", "network": "xrp", "address": address, "memo": memo }))
        .await
}

fn build_token_uri(contract: &str, chain_id: u64) -> String {
    let recipient = create_external_address(Network::Ethereum);
    format!("ethereum:{contract}@{chain_id}/transfer?address={recipient}&uint256=2500000")
}

#[tokio::test]
async fn address_between_a_space_and_a_newline_is_accepted() {
    let parsed = parse_text("bitcoin", &format!(" {BITCOIN_ADDRESS}\n")).await.expect_success();
    assert_eq!(parsed["address"], BITCOIN_ADDRESS);
}

#[tokio::test]
async fn upper_case_uri_is_accepted() {
    let parsed = parse_text("bitcoin", &format!("BITCOIN:{}", BITCOIN_ADDRESS.to_uppercase())).await.expect_success();
    assert_eq!(parsed["address"], BITCOIN_ADDRESS);
}

#[tokio::test]
async fn mixed_case_address_is_refused() {
    parse_text("bitcoin", &BITCOIN_ADDRESS.replace("bc1", "BC1")).await.assert_error(422, "address_mixed_case");
}

#[tokio::test]
async fn bip21_uri_fills_symbol_and_amount() {
    let parsed = parse_text("bitcoin", &format!("bitcoin:{BITCOIN_ADDRESS}?amount=0.25&label=Shop")).await;
    let expected =
        json!({ "address": BITCOIN_ADDRESS, "network": "bitcoin", "symbol": "BTC", "amount": "0.25", "memo": null });
    assert_eq!(parsed.expect_success(), expected);
}

#[tokio::test]
async fn uri_amount_with_a_comma_is_refused() {
    let response = parse_text("bitcoin", &format!("bitcoin:{BITCOIN_ADDRESS}?amount=2,5")).await;
    response.assert_error(422, "payment_request_amount_invalid");
}

#[tokio::test]
async fn token_uri_pays_the_recipient_and_not_the_contract() {
    let parsed = parse_text("ethereum", &build_token_uri(USDT_CONTRACT, 1)).await.expect_success();
    let address = create_external_address(Network::Ethereum);
    assert_eq!(
        parsed,
        json!({ "address": address, "network": "ethereum", "symbol": "USDT", "amount": "2.5", "memo": null })
    );
}

#[tokio::test]
async fn uri_for_an_unknown_token_is_refused() {
    let uri = build_token_uri(&create_external_address(Network::Ethereum), 1);
    parse_text("ethereum", &uri).await.assert_error(422, "unknown_token");
}

#[tokio::test]
async fn uri_for_an_unknown_chain_is_refused() {
    parse_text("ethereum", &build_token_uri(USDT_CONTRACT, 999)).await.assert_error(422, "unknown_network");
}

#[tokio::test]
async fn uri_for_another_network_is_refused_by_default() {
    parse_text("base", &build_token_uri(USDT_CONTRACT, 1)).await.assert_error(422, "address_wrong_network");
}

/// The network and symbol of a URI for Polygon, read while `symbol` on Ethereum is selected.
async fn parse_polygon_uri(symbol: &str) -> Value {
    let (_app, user) = start_with_sender().await;
    let text = format!("ethereum:{}@137", create_external_address(Network::Polygon));
    let body = json!({ "network": "ethereum", "symbol": symbol, "text": text, "allowOtherNetwork": true });
    let parsed = user.post("/addresses/parse", body).await.expect_success();
    json!([parsed["network"], parsed["symbol"]])
}

#[tokio::test]
async fn uri_for_another_network_keeps_a_coin_that_it_carries() {
    assert_eq!(parse_polygon_uri("USDC").await, json!(["polygon", null]));
}

#[tokio::test]
async fn uri_for_another_network_replaces_a_coin_that_it_lacks() {
    assert_eq!(parse_polygon_uri("SHIB").await, json!(["polygon", "POL"]));
}

#[tokio::test]
async fn unknown_network_is_refused() {
    parse_text("moonchain", BITCOIN_ADDRESS).await.assert_error(422, "unknown_network");
}

#[tokio::test]
async fn qr_code_of_a_web_page_is_refused() {
    parse_text("bitcoin", "https://example.com/menu").await.assert_error(422, "payment_request_invalid");
}

#[tokio::test]
async fn mistyped_address_is_refused() {
    parse_text("bitcoin", &BITCOIN_ADDRESS.replace("508", "580")).await.assert_error(422, "address_checksum_invalid");
}

#[tokio::test]
async fn testnet_address_is_refused() {
    parse_text("bitcoin", "tb1qw508d6qejxtdg4y5r3zarvary0c5xw7kxpjzsx").await.assert_error(422, "address_testnet");
}

#[tokio::test]
async fn address_of_another_network_names_both_networks() {
    let response = parse_text("litecoin", BITCOIN_ADDRESS).await;
    assert_eq!(response.body["message"], "This address is for Bitcoin, but you chose Litecoin.");
}

#[tokio::test]
async fn token_contract_is_refused_on_every_evm_network() {
    for network in ["ethereum", "base"] {
        parse_text(network, USDT_CONTRACT).await.assert_error(422, "address_is_contract");
    }
}

#[tokio::test]
async fn xrp_tag_with_a_trailing_space_is_accepted() {
    assert_eq!(preview_xrp_send("77 ").await.expect_success()["memo"], "77");
}

#[tokio::test]
async fn xrp_tag_with_letters_is_refused() {
    preview_xrp_send("abc").await.assert_error(422, "memo_tag_invalid");
}
