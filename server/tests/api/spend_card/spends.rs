use super::*;

impl Cardholder {
    async fn assert_declined(&self, usd: &str, reason: &str) {
        let balance = self.get_available("ETH").await;
        let decision = self.authorize_spend("declined", usd).await;
        assert_eq!(decision, json!({ "approved": false, "declineReason": reason }));
        assert_eq!(self.get_available("ETH").await, balance);
    }
}

#[tokio::test]
async fn spend_converts_the_funding_coin_at_the_current_price_rounding_up() {
    let holder = Cardholder::start().await;
    holder.app.set_price("ETH", "3000").await;

    assert_eq!(holder.authorize_spend("a", "10").await["approved"], true);

    assert_eq!(holder.get_available("ETH").await, "0.99666666");
    let spend = &holder.user.list("/card/spends").await[0];
    assert_eq!([&spend["status"], &spend["fiatAmount"], &spend["coinAmount"]], ["approved", "10", "0.00333334"]);
}

#[tokio::test]
async fn spend_reaches_notifications_and_activity() {
    let holder = Cardholder::start().await;

    holder.authorize_spend("a", "20").await;

    assert_eq!(holder.user.list("/notifications").await[0]["title"], "Paid 20 USD at Corner Coffee");
    let event = &holder.user.list("/activity").await[0];
    assert_eq!([&event["kind"], &event["amount"], &event["status"]], ["card_spend", "-0.01", "completed"]);
}

#[tokio::test]
async fn decline_reaches_notifications_and_activity() {
    let holder = Cardholder::start().await;

    holder.authorize_spend("a", "9000").await;

    assert_eq!(holder.user.list("/notifications").await[0]["body"], "You don’t have enough ETH available.");
    let event = &holder.user.list("/activity").await[0];
    assert_eq!([&event["status"], &event["details"]["failureReason"]], ["failed", "insufficient_funds"]);
}

#[tokio::test]
async fn spend_uses_the_changed_funding_coin() {
    let holder = Cardholder::start().await;

    holder.user.patch("/card", json!({ "fundingSymbol": "BTC" })).await.expect_success();

    holder.assert_declined("20", "insufficient_funds").await;
}

#[tokio::test]
async fn whole_balance_can_be_spent_but_not_a_cent_more() {
    let holder = Cardholder::start().await;

    holder.assert_declined("2000.01", "insufficient_funds").await;
    assert_eq!(holder.authorize_spend("a", "2000").await["approved"], true);
}

#[tokio::test]
async fn frozen_card_declines_until_it_is_unfrozen() {
    let holder = Cardholder::start().await;

    holder.user.post("/card/freeze", json!({})).await.expect_success();
    holder.assert_declined("20", "card_frozen").await;

    holder.user.post("/card/unfreeze", json!({})).await.expect_success();
    assert_eq!(holder.authorize_spend("a", "20").await["approved"], true);
}

#[tokio::test]
async fn frozen_account_declines() {
    let holder = Cardholder::start().await;
    holder.app.execute_sql("UPDATE users SET status = 'frozen'").await;

    holder.assert_declined("20", "account_frozen").await;
}

#[tokio::test]
async fn stale_price_declines() {
    let holder = Cardholder::start().await;
    holder.app.fakes.clock.advance(TimeDelta::seconds(31));

    holder.assert_declined("20", "price_stale").await;
}

#[tokio::test]
async fn closed_card_declines() {
    let holder = Cardholder::start().await;
    close_card(&holder.app, &holder.user).await;

    holder.assert_declined("20", "card_unavailable").await;
}

#[tokio::test]
async fn card_declines_once_its_country_is_disabled() {
    let holder = Cardholder::start().await;
    holder.app.execute_sql("UPDATE countries SET card_enabled = FALSE").await;

    holder.assert_declined("20", "card_unavailable").await;
}

#[tokio::test]
async fn halted_funding_coin_declines() {
    let mut holder = Cardholder::start().await;
    holder.app.execute_sql("UPDATE assets SET tradable = FALSE WHERE symbol = 'ETH'").await;
    holder.app.restart().await;

    holder.assert_declined("20", "trading_halted").await;
}

#[tokio::test]
async fn spend_over_the_daily_limit_declines() {
    let app = TestApp::start_with(|config, _| config.lite_daily_limit_usd = "100".parse().unwrap()).await;
    let holder = Cardholder::start_in(app).await;
    holder.authorize_spend("a", "80").await;

    holder.assert_declined("20.01", "daily_limit_exceeded").await;
}

#[tokio::test]
async fn spend_that_the_treasury_cannot_pay_declines() {
    let app = TestApp::start_with(|config, _| config.lite_daily_limit_usd = "9000000".parse().unwrap()).await;
    let holder = Cardholder::start_in(app).await;
    holder.app.set_price("ETH", "2000000").await;

    holder.assert_declined("1000000.01", "insufficient_liquidity").await;
}

#[tokio::test]
async fn repeated_webhook_spends_once() {
    let holder = Cardholder::start().await;

    let (first, second) = tokio::join!(holder.authorize_spend("a", "20"), holder.authorize_spend("a", "20"));

    assert_eq!([&first["approved"], &second["approved"]], [true, true]);
    assert_eq!(holder.get_available("ETH").await, "0.99");
}

#[tokio::test]
async fn repeated_declined_webhook_stays_declined() {
    let holder = Cardholder::start().await;
    holder.user.post("/card/freeze", json!({})).await.expect_success();
    holder.assert_declined("20", "card_frozen").await;

    holder.user.post("/card/unfreeze", json!({})).await.expect_success();

    holder.assert_declined("20", "card_frozen").await;
}

#[tokio::test]
async fn event_id_with_another_amount_is_refused() {
    let holder = Cardholder::start().await;
    holder.authorize_spend("a", "20").await;

    holder.send_signed_webhook(holder.build_authorization("a", "500")).await.assert_error(409, "card_event_conflict");
}

#[tokio::test]
async fn negative_amount_is_refused() {
    let holder = Cardholder::start().await;

    holder.send_signed_webhook(holder.build_authorization("a", "-20")).await.assert_error(422, "amount_not_positive");
}

#[tokio::test]
async fn unsigned_webhook_is_refused() {
    let holder = Cardholder::start().await;

    holder.send_webhook(holder.build_authorization("a", "20"), "").await.assert_error(401, "signature_invalid");
}

#[tokio::test]
async fn signature_of_another_body_is_refused() {
    let holder = Cardholder::start().await;
    let signature = holder.app.fakes.card_issuer.sign(holder.build_authorization("a", "1").as_bytes());

    let response = holder.send_webhook(holder.build_authorization("a", "20"), &signature).await;

    response.assert_error(401, "signature_invalid");
}

#[tokio::test]
async fn late_webhook_is_refused() {
    let holder = Cardholder::start().await;
    let body = holder.build_authorization("a", "20");
    let signature = holder.app.fakes.card_issuer.sign(body.as_bytes());

    holder.app.advance_time(TimeDelta::seconds(301)).await;

    holder.send_webhook(body, &signature).await.assert_error(401, "signature_expired");
}
