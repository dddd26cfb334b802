use super::{list_field, start_with_admin};
use crate::harness::{Client, Value, json};

const FUNDINGS_PATH: &str = "/admin/house/fundings";

fn build_funding(direction: &str, amount: &str) -> Value {
    json!({ "account": "earn_interest", "direction": direction, "symbol": "usdt", "amount": amount, "reference": "Wire 17" })
}

async fn list_interest_balances(admin: &Client) -> Vec<Value> {
    list_field(admin, "/admin/house/balances?account=earn_interest", "/available").await
}

#[actix_web::test]
async fn repeated_funding_request_credits_once() {
    let (_app, admin) = start_with_admin().await;
    for _ in 0..2 {
        admin.post_with_key(FUNDINGS_PATH, "key", build_funding("deposit", "250")).await.expect_success();
    }
    assert_eq!(list_interest_balances(&admin).await, ["250"]);
    assert_eq!(list_field(&admin, FUNDINGS_PATH, "/reference").await, ["Wire 17"]);
}

#[actix_web::test]
async fn withdrawal_lowers_the_balance() {
    let (_app, admin) = start_with_admin().await;
    admin.post(FUNDINGS_PATH, build_funding("deposit", "250")).await.expect_success();
    admin.post(FUNDINGS_PATH, build_funding("withdrawal", "100")).await.expect_success();
    assert_eq!(list_interest_balances(&admin).await, ["150"]);
}

#[actix_web::test]
async fn withdrawal_above_the_balance_is_refused_and_not_recorded() {
    let (_app, admin) = start_with_admin().await;
    admin.post(FUNDINGS_PATH, build_funding("withdrawal", "1")).await.assert_error(422, "insufficient_funds");
    assert_eq!(admin.list(FUNDINGS_PATH).await.len(), 0);
}

#[actix_web::test]
async fn negative_funding_is_refused() {
    let (_app, admin) = start_with_admin().await;
    admin.post(FUNDINGS_PATH, build_funding("deposit", "-5")).await.assert_error(422, "amount_not_positive");
}

async fn count_matches(reference: &str, term: &str) -> usize {
    let (_app, admin) = start_with_admin().await;
    let mut funding = build_funding("deposit", "250");
    funding["reference"] = json!(reference);
    admin.post(FUNDINGS_PATH, funding).await.expect_success();
    admin.list(&format!("{FUNDINGS_PATH}?search={term}")).await.len()
}

#[actix_web::test]
async fn search_finds_a_reference_in_any_script_and_case() {
    for (reference, term) in
        [("ПЕРЕВОД 17", "перевод"), ("перевод", "ПЕРЕВОД"), ("İŞLEM", "işlem"), ("Straße", "straße")]
    {
        assert_eq!(count_matches(reference, term).await, 1, "{term}");
    }
}

#[actix_web::test]
async fn pattern_characters_in_a_search_are_literal() {
    for (term, expected_count) in [("e*7", 0), ("w%3Fre", 0), ("wire%00", 0), ("[17]", 1)] {
        assert_eq!(count_matches("Wire [17]", term).await, expected_count, "{term}");
    }
}

#[actix_web::test]
async fn balances_page_by_symbol() {
    let (_app, admin) = start_with_admin().await;
    let path = "/admin/house/balances?account=treasury&cursor=BTC&limit=2";
    assert_eq!(list_field(&admin, path, "/symbol").await, ["ETH", "USD"]);
}
