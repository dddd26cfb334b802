use chrono::TimeDelta;
use sterna_server::{
    activity::{self, ActivityDetails, ActivityEvent, ActivityKind, ActivityStatus},
    id::Id,
};

use crate::harness::{TestApp, TestUser, Value, json};

fn build_event(user: &TestUser, reference_id: i64) -> ActivityEvent {
    ActivityEvent {
        user_id: user.account.user_id,
        kind: ActivityKind::Withdrawal,
        reference_id: Id(reference_id),
        status: ActivityStatus::Pending,
        symbol: "BTC".to_owned(),
        amount: Some("-0.5".parse().unwrap()),
        value_usd: None,
        details: ActivityDetails::default(),
    }
}

async fn record_events(app: &TestApp, events: impl IntoIterator<Item = ActivityEvent>) {
    let mut transaction = app.state.begin_write().await.unwrap();
    activity::record(&mut transaction, &Vec::from_iter(events)).await.unwrap();
    transaction.commit().await.unwrap();
}

async fn start_with_user() -> (TestApp, TestUser) {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "card": "succeeds" })).await;
    (app, user)
}

async fn list_references(user: &TestUser, query: &str) -> Vec<Value> {
    user.list(&format!("/activity?{query}")).await.iter().map(|item| item["referenceId"].clone()).collect()
}

async fn download_statement(user: &TestUser) -> Vec<csv::StringRecord> {
    let body = user.get("/activity/statement").await.expect_success();
    csv::Reader::from_reader(body.as_str().unwrap().as_bytes()).records().map(Result::unwrap).collect()
}

#[actix_web::test]
async fn card_buy_is_one_completed_item() {
    let (_app, user) = start_with_user().await;
    let body = json!({ "side": "buy", "symbol": "BTC", "fiatAmount": "100", "paymentMethodId": user.account.payment_method_id });
    user.post("/orders", json!({ "quoteId": user.post("/quotes", body).await.expect_id() })).await.expect_success();
    let [item] = &user.list("/activity").await[..] else { panic!("expected one item") };
    assert_eq!(
        [&item["kind"], &item["status"], &item["amount"], &item["valueUsd"]],
        ["buy", "completed", "0.00198", "100"]
    );
}

#[actix_web::test]
async fn cursor_continues_among_events_of_the_same_millisecond() {
    let (app, user) = start_with_user().await;
    record_events(&app, (1..=3).map(|id| build_event(&user, id))).await;
    let first_page = user.get("/activity?limit=2").await.expect_success();
    let query = format!("limit=2&cursor={}", first_page["nextCursor"].as_str().unwrap());
    assert_eq!(list_references(&user, &query).await, ["1"]);
}

#[actix_web::test]
async fn category_and_symbol_filters_combine() {
    let (app, user) = start_with_user().await;
    let ether_event = ActivityEvent { symbol: "ETH".to_owned(), ..build_event(&user, 2) };
    let order_event = ActivityEvent { kind: ActivityKind::Buy, ..build_event(&user, 3) };
    record_events(&app, [build_event(&user, 1), ether_event, order_event]).await;
    assert_eq!(list_references(&user, "category=transfer&symbol=btc").await, ["1"]);
}

#[actix_web::test]
async fn date_range_includes_its_start_and_excludes_its_end() {
    let (app, user) = start_with_user().await;
    for id in 1..=3 {
        record_events(&app, [build_event(&user, id)]).await;
        app.fakes.clock.advance(TimeDelta::days(1));
    }
    assert_eq!(list_references(&user, "from=2027-01-16T12:00:00Z&to=2027-01-17T12:00:00Z").await, ["2"]);
}

#[actix_web::test]
async fn reversed_date_range_is_refused() {
    let (_app, user) = start_with_user().await;
    let response = user.get("/activity/statement?from=2027-02-01T00:00:00Z&to=2027-01-01T00:00:00Z").await;
    response.assert_error(422, "invalid_date_range");
}

#[actix_web::test]
async fn another_users_item_is_not_found() {
    let (app, user) = start_with_user().await;
    record_events(&app, [build_event(&user, 1)]).await;
    let path = format!("/activity/{}", user.list("/activity").await[0]["id"].as_str().unwrap());
    app.create_user(json!({})).await.get(&path).await.assert_error(404, "not_found");
}

#[actix_web::test]
async fn statement_holds_every_event_across_chunks() {
    let (app, user) = start_with_user().await;
    record_events(&app, (1..=450).map(|id| build_event(&user, id))).await;
    assert_eq!(download_statement(&user).await.len(), 450);
}

#[actix_web::test]
async fn statement_escapes_formulas_in_text_but_not_negative_amounts() {
    let (app, user) = start_with_user().await;
    let details = ActivityDetails { memo: Some("=SUM(A1);@B2".to_owned()), ..ActivityDetails::default() };
    record_events(&app, [ActivityEvent { details, ..build_event(&user, 1) }]).await;
    let row = download_statement(&user).await.remove(0);
    assert_eq!([&row[4], &row[11]], ["-0.5", "'=SUM(A1);'@B2"]);
}
