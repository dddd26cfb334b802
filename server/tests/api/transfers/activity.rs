use super::*;

/// Kind, status and amount of each event, newest first.
async fn summarise_activity(user: &TestUser) -> Value {
    user.list("/activity").await.iter().map(|event| json!([event["kind"], event["status"], event["amount"]])).collect()
}

#[tokio::test]
async fn withdrawal_stays_one_event_until_it_is_completed() {
    let (app, user) = start_with_sender().await;
    create_confirmed_send(&app, &user, build_bitcoin_send("0.1")).await;
    assert_eq!(summarise_activity(&user).await, json!([["withdrawal", "pending", "-0.1"]]));
    mine_withdrawals(&app).await;
    assert_eq!(summarise_activity(&user).await, json!([["withdrawal", "completed", "-0.1"]]));
}

#[tokio::test]
async fn cancelled_send_shows_as_cancelled() {
    let (_app, user) = start_with_sender().await;
    let id = user.post("/transfers", build_bitcoin_send("0.1")).await.expect_id();
    cancel_transfer(&user, &id).await.expect_success();
    assert_eq!(summarise_activity(&user).await, json!([["withdrawal", "cancelled", "-0.1"]]));
}

#[tokio::test]
async fn deposit_that_pays_another_user_after_a_reorganisation_fails_for_the_first() {
    let (app, first_user) = start_with_sender().await;
    let second_user = app.create_user(json!({})).await;
    for (user, confirmations) in [(&first_user, 1), (&second_user, 12)] {
        let output = build_output(&get_deposit_address(user, "ETH", "ethereum").await, "ETH", "2");
        process_output(&app, Network::Ethereum, FakeOutput { confirmations, ..output }).await;
    }
    assert_eq!(summarise_activity(&first_user).await, json!([["deposit", "failed", "2"]]));
    assert_eq!(summarise_activity(&second_user).await, json!([["deposit", "completed", "2"]]));
}
