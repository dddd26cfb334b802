use sterna_server::security;

use super::*;
use crate::security::start_stale_session;

#[tokio::test]
async fn every_route_refuses_a_country_without_the_card() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "country": "VN" })).await;

    apply_for_card(&user).await.assert_error(403, "card_not_offered");
    user.patch("/card", json!({ "fundingSymbol": "BTC" })).await.assert_error(403, "card_not_offered");
    for path in ["/card", "/card/spends"] {
        user.get(path).await.assert_error(403, "card_not_offered");
    }
    for path in ["/card/freeze", "/card/unfreeze", "/card/details-page"] {
        user.post(path, json!({})).await.assert_error(403, "card_not_offered");
    }
}

#[tokio::test]
async fn server_without_an_issuer_reports_the_card_as_unavailable() {
    let app = TestApp::start_with(|_, providers| providers.card_issuer = None).await;
    let user = app.create_user(json!({})).await;

    assert_eq!(user.get("/config").await.expect_success()["features"]["spendCard"], false);
    apply_for_card(&user).await.assert_error(503, "provider_not_configured");
}

#[tokio::test]
async fn application_needs_an_approved_identity() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "kycStatus": "none" })).await;

    apply_for_card(&user).await.assert_error(403, "kyc_required");
}

#[tokio::test]
async fn application_is_pending_until_the_issuer_decides() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    app.run_jobs().await;

    assert_eq!(get_card(&user).await["status"], "applied");
    user.post("/card/unfreeze", json!({})).await.assert_error(409, "card_not_issued");
}

#[tokio::test]
async fn issued_card_is_active() {
    let Cardholder { app: _app, user, .. } = Cardholder::start().await;

    let card = get_card(&user).await;

    assert_eq!(json!([card["status"], card["expMonth"], card["expYear"]]), json!(["active", 1, 2030]));
}

#[tokio::test]
async fn holder_is_notified_of_the_issued_card() {
    let Cardholder { app: _app, user, .. } = Cardholder::start().await;

    let card = get_card(&user).await;

    let expected_body = format!("Your card ending in {} can be used now.", card["last4"].as_str().unwrap());
    assert_eq!(user.list("/notifications").await[0]["body"], expected_body);
}

#[tokio::test]
async fn second_application_is_refused() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;

    apply_for_card(&user).await.assert_error(409, "card_exists");
}

#[tokio::test]
async fn declined_applicant_may_apply_again() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    app.fakes.card_issuer.set_behavior(IssuerBehavior::Declines);

    app.advance_time(CARD_REVIEW_TIME).await;

    assert_eq!(get_card(&user).await["status"], "declined");
    assert_eq!(apply_for_card(&user).await.expect_success()["status"], "applied");
}

#[tokio::test]
async fn application_outlasts_an_outage_of_the_issuer() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    app.fakes.card_issuer.set_behavior(IssuerBehavior::Unreachable);
    app.advance_time(CARD_REVIEW_TIME).await;

    app.fakes.card_issuer.set_behavior(IssuerBehavior::Approves);
    app.run_jobs().await;

    assert_eq!(get_card(&user).await["status"], "active");
}

#[tokio::test]
async fn details_are_a_page_of_the_issuer() {
    let holder = Cardholder::start().await;

    let page = holder.user.post("/card/details-page", json!({})).await.expect_success();

    assert!(page["url"].as_str().unwrap().starts_with("/fake-card-issuer/details/"));
}

#[tokio::test]
async fn withdrawal_pause_hides_the_details() {
    let holder = Cardholder::start().await;
    let mut transaction = holder.app.state.begin_write().await.unwrap();
    security::pause_withdrawals(&mut transaction, holder.user.account.user_id).await.unwrap();
    transaction.commit().await.unwrap();

    holder.user.post("/card/details-page", json!({})).await.assert_error(403, "withdrawals_paused");
}

#[tokio::test]
async fn closed_card_is_closed_at_the_issuer_once() {
    let holder = Cardholder::start().await;
    close_card(&holder.app, &holder.user).await;

    holder.app.run_jobs().await;
    holder.app.run_jobs().await;

    assert_eq!(holder.app.fakes.card_issuer.list_closed_card_ids(), [holder.issuer_card_id.as_str()]);
}

#[tokio::test]
async fn card_issued_after_its_application_was_closed_is_closed_too() {
    let app = TestApp::start().await;
    let user = create_applicant(&app).await;
    close_card(&app, &user).await;

    app.advance_time(CARD_REVIEW_TIME).await;
    app.run_jobs().await;

    assert_eq!(get_card(&user).await, Value::Null);
    assert_eq!(app.fakes.card_issuer.list_closed_card_ids().len(), 1);
}

#[tokio::test]
async fn allowlist_hides_the_details() {
    let holder = Cardholder::start().await;
    holder.user.put("/me/allowlist", json!({ "enabled": true })).await.expect_success();

    holder.user.post("/card/details-page", json!({})).await.assert_error(403, "blocked_by_allowlist");
}

#[tokio::test]
async fn stale_session_cannot_see_the_details() {
    let holder = Cardholder::start().await;
    let session = start_stale_session(&holder.app, &holder.user).await;

    session.post("/card/details-page", json!({})).await.assert_error(403, "reauthentication_required");
}
