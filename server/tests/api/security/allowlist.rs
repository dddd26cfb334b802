use super::*;
use crate::transfers::{BITCOIN_ADDRESS, build_bitcoin_send};

const DELAY: TimeDelta = TimeDelta::hours(24);

async fn start_with_allowlist() -> (TestApp, TestUser) {
    let (app, user) = start_with_user().await;
    set_allowlist(&user, true).await;
    (app, user)
}

async fn set_allowlist(user: &TestUser, is_enabled: bool) {
    user.put("/me/allowlist", json!({ "enabled": is_enabled })).await.expect_success();
}

async fn save_address(user: &TestUser) {
    let body = json!({ "label": "Savings", "network": "bitcoin", "address": BITCOIN_ADDRESS });
    user.post("/address-book", body).await.expect_success();
}

async fn create_send(user: &TestUser) -> Response {
    user.post("/transfers", build_bitcoin_send("0.01")).await
}

#[actix_web::test]
async fn send_to_an_unsaved_address_is_refused() {
    let (_app, user) = start_with_allowlist().await;
    create_send(&user).await.assert_error(403, "address_not_allowlisted");
}

#[actix_web::test]
async fn saved_address_can_receive_after_24_hours() {
    let (app, user) = start_with_allowlist().await;
    save_address(&user).await;
    app.advance_time(DELAY - TimeDelta::seconds(1)).await;
    create_send(&user).await.assert_error(403, "address_allowlisted_recently");
    app.advance_time(TimeDelta::seconds(1)).await;
    assert_eq!(create_send(&user).await.status, 200);
}

#[actix_web::test]
async fn saved_address_with_another_memo_is_refused() {
    let (app, user) = start_with_allowlist().await;
    let address = crate::transfers::create_external_address("xrp".parse().unwrap());
    let entry = json!({ "label": "Exchange", "network": "xrp", "address": address, "memo": "1" });
    user.post("/address-book", entry).await.expect_success();
    app.advance_time(DELAY).await;
    let send = json!({ "symbol": "XRP", "network": "xrp", "address": address, "memo": "2" });
    user.post("/transfers/preview", send).await.assert_error(403, "address_not_allowlisted");
}

#[actix_web::test]
async fn switching_off_takes_effect_after_24_hours() {
    let (app, user) = start_with_allowlist().await;
    set_allowlist(&user, false).await;
    create_send(&user).await.assert_error(403, "address_not_allowlisted");
    app.advance_time(DELAY).await;
    assert_eq!(create_send(&user).await.status, 200);
}

#[actix_web::test]
async fn switching_back_on_cancels_the_pending_end() {
    let (app, user) = start_with_allowlist().await;
    set_allowlist(&user, false).await;
    set_allowlist(&user, true).await;
    app.advance_time(DELAY).await;
    create_send(&user).await.assert_error(403, "address_not_allowlisted");
}

#[actix_web::test]
async fn switching_off_an_allowlist_that_was_never_on_restricts_nothing() {
    let (_app, user) = start_with_user().await;
    set_allowlist(&user, false).await;
    assert_eq!(create_send(&user).await.status, 200);
}

#[actix_web::test]
async fn switching_off_is_mailed() {
    let (app, user) = start_with_allowlist().await;
    set_allowlist(&user, false).await;
    assert_eq!(list_mail_subjects(&app, &user).await, ["Your allowlist turns off in 24 hours"]);
}

#[actix_web::test]
async fn new_entry_is_mailed() {
    let (app, user) = start_with_allowlist().await;
    save_address(&user).await;
    assert!(app.list_mail(&user.account.email).await[0].text.contains(BITCOIN_ADDRESS));
}
