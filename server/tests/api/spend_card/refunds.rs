use sterna_server::ledger::{self, HouseAccount};

use super::*;

async fn start_with_spend(usd: &str) -> Cardholder {
    let holder = Cardholder::start().await;
    holder.authorize_spend("spend", usd).await;
    holder
}

async fn send_refund(holder: &Cardholder, id: &str, usd: &str) -> Response {
    let event = json!({ "type": "refund", "id": id, "authorizationId": "spend", "fiatAmount": usd });
    holder.send_signed_webhook(event.to_string()).await
}

#[tokio::test]
async fn repeated_refund_credits_usd_once() {
    let holder = start_with_spend("20").await;

    send_refund(&holder, "refund", "20").await.expect_success();
    send_refund(&holder, "refund", "20").await.expect_success();

    assert_eq!([holder.get_available("USD").await, holder.get_available("ETH").await], ["20", "0.99"]);
}

#[tokio::test]
async fn refund_reaches_notifications_and_activity() {
    let holder = start_with_spend("20").await;

    send_refund(&holder, "refund", "5").await.expect_success();

    assert_eq!(holder.user.list("/notifications").await[0]["title"], "Refund from Corner Coffee");
    let event = &holder.user.list("/activity").await[0];
    assert_eq!([&event["kind"], &event["amount"], &event["symbol"]], ["card_refund", "5", "USD"]);
}

#[tokio::test]
async fn partial_refunds_cannot_exceed_the_spend() {
    let holder = start_with_spend("20").await;
    send_refund(&holder, "first", "15").await.expect_success();

    send_refund(&holder, "second", "5.01").await.assert_error(422, "refund_exceeds_spend");
}

#[tokio::test]
async fn declined_spend_cannot_be_refunded() {
    let holder = start_with_spend("9000").await;

    send_refund(&holder, "refund", "20").await.assert_error(404, "not_found");
}

#[tokio::test]
async fn refund_for_a_deleted_account_goes_to_suspense() {
    let holder = start_with_spend("20").await;
    holder.app.execute_sql("UPDATE users SET status = 'deleted'").await;

    send_refund(&holder, "refund", "20").await.expect_success();

    let holding = ledger::get_holding(holder.app.state.readers(), HouseAccount::Suspense, "USD").await.unwrap();
    assert_eq!(holding.available.to_usd_string().to_string(), "20");
}

#[tokio::test]
async fn admins_are_told_of_a_refund_in_suspense() {
    let holder = start_with_spend("20").await;
    holder.app.execute_sql("UPDATE users SET status = 'deleted'").await;
    let admin = holder.app.create_admin().await;

    send_refund(&holder, "refund", "20").await.expect_success();

    assert_eq!(holder.app.list_mail(&admin.account.email).await[0].subject, "A card refund has no owner");
}

#[tokio::test]
async fn refund_in_suspense_is_assigned_once() {
    let holder = start_with_spend("20").await;
    holder.app.execute_sql("UPDATE users SET status = 'deleted'").await;
    send_refund(&holder, "refund", "20").await.expect_success();
    let (admin, recipient) = (holder.app.create_admin().await, holder.app.create_user(json!({})).await);
    let refund = admin.list("/admin/suspense-refunds").await.remove(0);
    let path = format!("/admin/suspense-refunds/{}/assign", refund["id"].as_str().unwrap());
    let body = json!({ "userId": recipient.account.user_id });

    admin.post(&path, body.clone()).await.expect_success();
    admin.post(&path, body).await.assert_error(404, "not_found");

    assert_eq!(recipient.get_balance("USD").await[0], "20");
}
