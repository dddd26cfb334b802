use chrono::TimeDelta;

use super::*;

struct AwaitingSend {
    app: TestApp,
    user: TestUser,
    id: String,
    code: String,
}

impl AwaitingSend {
    async fn start() -> Self {
        let (app, user) = start_with_sender().await;
        let id = user.post("/transfers", build_bitcoin_send("0.1")).await.expect_id();
        let code = read_code(&app, &user).await;
        Self { app, user, id, code }
    }

    /// Starts another send of the same user.
    async fn replace_transfer(&mut self) {
        self.id = self.user.post("/transfers", build_bitcoin_send("0.1")).await.expect_id();
        self.code = read_code(&self.app, &self.user).await;
    }

    async fn submit_code(&self) -> Response {
        confirm_with_code(&self.user, &self.id, &self.code).await
    }

    /// Returns the last response.
    async fn submit_wrong_codes(&self, count: usize) -> Response {
        let wrong_code = if self.code == "000000" { "000001" } else { "000000" };
        for _ in 1..count {
            confirm_with_code(&self.user, &self.id, wrong_code).await;
        }
        confirm_with_code(&self.user, &self.id, wrong_code).await
    }

    async fn resend_after(&self, seconds: i64) -> Response {
        self.app.advance_time(TimeDelta::seconds(seconds)).await;
        self.user.post(&format!("/transfers/{}/resend-code", self.id), json!({})).await
    }
}

#[tokio::test]
async fn mail_states_amount_and_address() {
    let send = AwaitingSend::start().await;
    let text = send.app.list_mail(&send.user.account.email).await.remove(0).text;
    assert!(text.contains(&format!("0.1 BTC on Bitcoin to this address:\n{BITCOIN_ADDRESS}")), "{text}");
}

#[tokio::test]
async fn mail_states_the_memo() {
    let app = TestApp::start().await;
    let user = app.create_user(json!({ "balances": { "XRP": "100" } })).await;
    let address = create_external_address(Network::Xrp);
    let body = json!({ "symbol": "XRP", "network": "xrp", "address": address, "memo": "77", "amount": "50" });
    user.post("/transfers", body).await.expect_success();
    let mail = app.list_mail(&user.account.email).await.remove(0);
    assert_eq!(mail.subject, "Confirm sending 50 XRP");
    assert!(mail.text.contains("Memo: 77"), "{}", mail.text);
}

#[tokio::test]
async fn code_grouped_with_spaces_is_accepted() {
    let send = AwaitingSend::start().await;
    let code = format!("{} {} ", &send.code[..3], &send.code[3..]);
    assert_eq!(confirm_with_code(&send.user, &send.id, &code).await.expect_success()["status"], "pending");
}

#[tokio::test]
async fn incomplete_code_costs_no_attempt() {
    let send = AwaitingSend::start().await;
    confirm_with_code(&send.user, &send.id, "123").await.assert_error(422, "transfer_code_malformed");
    assert_eq!(get_transfer(&send.user, &send.id).await["codeAttemptsLeft"], 5);
}

#[tokio::test]
async fn code_of_another_transfer_is_refused() {
    let mut send = AwaitingSend::start().await;
    let first_id = send.id.clone();
    send.replace_transfer().await;
    confirm_with_code(&send.user, &first_id, &send.code).await.assert_error(422, "transfer_code_invalid");
}

#[tokio::test]
async fn right_code_is_accepted_at_the_fifth_attempt() {
    let send = AwaitingSend::start().await;
    let response = send.submit_wrong_codes(4).await;
    assert_eq!(response.body["message"], "That code isn’t right. You have 1 attempt left.");
    assert_eq!(send.submit_code().await.expect_success()["status"], "pending");
}

#[tokio::test]
async fn fifth_wrong_code_fails_the_send_and_releases_the_funds() {
    let send = AwaitingSend::start().await;
    send.submit_wrong_codes(5).await;
    send.submit_code().await.assert_error(409, "transfer_code_attempts_exceeded");
    assert_eq!(send.user.get_balance("BTC").await, ["1", "0", "0"]);
}

#[tokio::test]
async fn wrong_codes_across_transfers_pause_sending() {
    let mut send = AwaitingSend::start().await;
    for _ in 0..5 {
        send.replace_transfer().await;
        send.submit_wrong_codes(5).await;
    }
    send.user.post("/transfers", build_bitcoin_send("0.1")).await.assert_error(429, "transfer_codes_locked");
}

#[tokio::test]
async fn code_is_valid_until_ten_minutes_have_passed() {
    let send = AwaitingSend::start().await;
    send.app.advance_time(TimeDelta::seconds(599)).await;
    assert_eq!(send.submit_code().await.expect_success()["status"], "pending");
}

#[tokio::test]
async fn expired_code_is_refused_before_the_expiry_job_runs() {
    let send = AwaitingSend::start().await;
    send.app.fakes.clock.advance(TimeDelta::minutes(10));
    send.submit_code().await.assert_error(409, "transfer_code_expired");
}

#[tokio::test]
async fn expiry_releases_the_funds() {
    let send = AwaitingSend::start().await;
    send.app.advance_time(TimeDelta::minutes(10)).await;
    assert_eq!(get_transfer(&send.user, &send.id).await["failureReason"], "code_expired");
    assert_eq!(send.user.get_balance("BTC").await, ["1", "0", "0"]);
}

#[tokio::test]
async fn cancelled_send_cannot_be_confirmed() {
    let send = AwaitingSend::start().await;
    cancel_transfer(&send.user, &send.id).await.expect_success();
    send.submit_code().await.assert_error(409, "transfer_closed");
}

#[tokio::test]
async fn resent_code_replaces_the_previous_one() {
    let send = AwaitingSend::start().await;
    send.resend_after(60).await.expect_success();
    send.submit_code().await.assert_error(422, "transfer_code_invalid");
    confirm_with_code(&send.user, &send.id, &read_code(&send.app, &send.user).await).await.expect_success();
}

#[tokio::test]
async fn resending_does_not_restore_attempts() {
    let send = AwaitingSend::start().await;
    send.submit_wrong_codes(2).await;
    assert_eq!(send.resend_after(60).await.expect_success()["codeAttemptsLeft"], 3);
}

#[tokio::test]
async fn resending_within_a_minute_is_refused() {
    AwaitingSend::start().await.resend_after(59).await.assert_error(429, "rate_limited");
}

#[tokio::test]
async fn fourth_resend_is_refused() {
    let send = AwaitingSend::start().await;
    for _ in 0..3 {
        send.resend_after(60).await.expect_success();
    }
    send.resend_after(60).await.assert_error(409, "transfer_code_resend_limit");
}

#[tokio::test]
async fn retried_confirmation_returns_the_same_transfer_and_debits_once() {
    let send = AwaitingSend::start().await;
    send.submit_code().await.expect_success();
    assert_eq!(send.submit_code().await.expect_id(), send.id);
    mine_withdrawals(&send.app).await;
    assert_eq!(send.user.get_balance("BTC").await, ["0.89995", "0", "0"]);
}
